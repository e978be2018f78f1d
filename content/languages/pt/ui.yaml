action.continue: Continuar
action.back: Voltar
action.close: Fechar
action.cancel: Cancelar
action.retry: Tentar de novo
action.skip: Pular
action.start: Começar
action.listen: Ouvir
action.listen-slowly: Ouvir devagar
action.clear-search: Limpar busca
action.home: Voltar à trilha
state.loading: Carregando…
state.no-results: Nada encontrado. Tente escrever de outro jeito.

role.subject: Sujeito
role.verb: Verbo
role.object: Objeto
role.complement: Predicativo
role.time: Tempo
role.place: Lugar
role.receiver: Destinatário
role.topic: Tópico
role.experiencer: Pessoa envolvida
role.manner: Modo ou causa
role.link: Conectivo
role.other: Outro

context.by: "Quem fala: {{who}}"
context.to: para {{who}}
context.about: sobre {{who}}
context.female: "{{name}} (f)"
context.male: "{{name}} (m)"
context.a-man: um homem
context.a-woman: uma mulher
context.men: alguns homens
context.women: algumas mulheres
context.a-group: um grupo
context.familiar: informal
context.polite: formal
context.inclusive: “nós” inclui o ouvinte
context.exclusive: “nós” sem o ouvinte

gloss.here: "{{literal}}, aqui: {{sense}}"
why.now.first: Aqui, esta parte vem no início.
why.now.last: Aqui, esta parte vem no fim.
why.now.after: Aqui, esta parte vem depois de {{phrase}}.
why.usual.first: O mais comum é vir no início.
why.usual.last: O mais comum é vir no fim.
why.usual.after: O mais comum é vir depois de {{phrase}}.

route.title: Transforme palavras em frases
route.source: Eu falo
route.target: Estou aprendendo
route.search: Buscar idiomas
route.same: Escolha dois idiomas diferentes para continuar.

level.title: Por onde você quer começar?
level.skipping: Os níveis anteriores ficam marcados como pulados. Você ainda pode fazê-los.
level.start: Começar no {{level}}
level.A1.name: Iniciante
level.A1.can: Consigo dizer coisas simples sobre mim e o dia a dia.
level.A2.name: Básico
level.A2.can: Consigo falar do passado, fazer planos e explicar motivos.
level.B1.name: Intermediário
level.B1.can: Consigo ligar ideias, impor condições e relatar o que os outros dizem.
level.B2.name: Intermediário superior
level.B2.can: Consigo falar de hipóteses e arrependimentos e defender uma ideia.
level.C1.name: Avançado
level.C1.can: Consigo dar ênfase, fazer ressalvas e negociar.
level.C2.name: Domínio pleno
level.C2.can: Consigo usar ironia, tato e estilo formal ou literário.

placement.offer: Em dúvida? Teste com cinco frases
placement.pass: Não sei
placement.result: Sugerimos começar no {{level}}
placement.score: "Acertos: {{right}} de {{total}}"
placement.other: Escolher outro nível

path.power: Poder de montar frases
path.due: para revisar
path.growing: "Estruturas em progresso: {{number}}"
path.level-share: "Estruturas dominadas no {{level}}: {{done}} de {{total}}"
path.resume: Continuar · etapa {{step}} de {{total}}
path.free-units: As três primeiras unidades do A1 são grátis.
path.show-free: Ver unidades
path.change-route: Trocar idiomas

status.locked: Bloqueada
status.premium: Premium
status.available: Disponível
status.in-progress: Em andamento
status.completed: Concluída
status.skipped: Pulada

unit.locked: Conclua a unidade anterior para liberar esta.
unit.leave: Salvar e sair
unit.progress: Progresso
unit.review: Revisão da unidade
unit.complete: Unidade concluída!
unit.level-complete: Nível {{level}} concluído!
unit.accuracy: Acertos
unit.sentences: Frases
unit.words: Palavras
unit.learned: O que você praticou
unit.almost: Quase lá
unit.almost-why: Você precisa de {{needed}} para concluir esta unidade. Mais uma revisão vai ajudar a fixar.
unit.review-again: Revisar de novo

match.title: Combine as palavras
match.right: Par certo.
match.wrong: Essas duas não combinam.

pattern.title: Nova estrutura
pattern.shape: Como se forma
pattern.example: Exemplo

build.title: Monte a frase
build.answer: Sua resposta
build.bank: Peças
build.check: Verificar
build.hint: Dica
build.hint-step: Dica {{step}} de 3
build.hint-role: "A seguir: {{role}}"
build.hint-placed: A próxima peça é {{word}}.
build.hint-done: Não falta nada. Verifique sua resposta.
build.hint-extra: A frase termina antes de {{word}}.
build.right: Correto!
build.wrong: Não é bem assim
build.wrong-at: Observe a posição {{position}}.
build.missing: Ainda falta alguma coisa.
build.tries: "Tentativas restantes: {{number}}"
build.solution: Veja a resposta
build.placed: Peça {{word}} colocada.
build.removed: Peça {{word}} removida.
build.insert: Inserir antes de {{word}}
build.tip: Toque e segure uma peça para ver o significado. Toque entre duas peças para inserir outra ali.
build.object: Minha resposta estava certa
build.objected: Anotado. Esta resposta não conta como erro e fica listada nas Configurações.

type.title: Digite a frase
type.by-reading: Você também pode digitar no alfabeto latino.
type.show-tiles: Mostrar peças
type.accents: "Atenção à grafia: {{word}}"
type.other-form: "{{typed}} é outra forma. Observe os acentos e sinais das letras."
type.other-word: Esta frase usa outra palavra no lugar de {{typed}}, por isso sua resposta não foi avaliada. Tente de novo ou veja as peças.

listen.title: Monte o que você ouvir
listen.cannot: Não posso ouvir agora

find.title: "Toque nesta parte: {{role}}"

xray.button: Raio X
xray.title: Raio X da frase
xray.meaning: Significado
xray.why: Por que aqui
xray.unsaid: Bom saber
xray.also: Também está certo
xray.more: Ver mais
xray.clause.main: Oração principal
xray.clause.adverbial: Oração subordinada
xray.clause.relative: Oração adjetiva

word.form: Forma de dicionário
word.sentences: Frases com esta palavra

correct.title: Toque no erro
correct.choose: Escolha o que entra no lugar
correct.not-here: Essa parte está certa. Olhe de novo.

story.title: História
story.tip: Toque em uma frase para ver a tradução e o raio X.
story.question: Pergunta {{number}} de {{total}}
story.translate: Ver tradução
story.reread: Reler a história

speak.title: Diga em voz alta
speak.record: Gravar
speak.stop: Parar
speak.play: Reproduzir
speak.recording: Gravando… até 15 segundos
speak.private: Sua gravação fica neste aparelho e é apagada quando você sai do aplicativo.
speak.reason: Com o microfone, você grava uma frase e ouve a própria voz. As gravações nunca saem do seu aparelho.
speak.denied: O microfone está desativado
speak.open-settings: Abrir configurações
speak.browser-steps: Permita o uso do microfone neste site nas configurações do navegador e tente de novo.
speak.failed: A gravação não funcionou. Tente de novo.
speak.no-voice: Este aparelho não tem voz para este idioma. Você pode adicionar uma nas configurações de conversão de texto em voz.

review.title: Revisão
review.empty: "Tudo em dia. Próxima revisão: {{time}}"
review.none-yet: Ainda não há nada para revisar. O que você aprende nas unidades volta a aparecer aqui.
review.weakest: Praticar seus pontos fracos
review.done: Revisão concluída!
review.remaining: "Ainda para revisar: {{number}}"
review.more: Continuar

words.title: Palavras
words.search: Buscar palavras
words.empty: As palavras que você aprender vão aparecer aqui.
words.first-unit: Começar a primeira unidade
words.strength: Força {{box}} de 5
words.due-now: Hora de revisar
words.due: "Próxima revisão: {{date}}"

patterns.title: Estruturas
patterns.search: Buscar estruturas
patterns.practice: Praticar
patterns.mastered: Dominada
patterns.growing: Em progresso
patterns.new: Não iniciada

progress.title: Progresso
progress.power-how: Você domina uma estrutura quando se lembra das cinco frases dela ao longo de vários dias. Os níveis mais altos dão mais poder.
progress.mastered: Estruturas dominadas
progress.units: Unidades concluídas
progress.of: "{{done}} de {{total}}"
progress.days: Últimos 30 dias
progress.streak_one: Sequência de {{count}} dia
progress.streak_other: Sequência de {{count}} dias
progress.studied: "Dias de prática: {{number}}"

paywall.title: Libere o curso completo
paywall.levels: Todas as unidades, do A1 ao C2
paywall.routes: Todos os idiomas, em qualquer combinação
paywall.offline: Sem internet, sem anúncios e sem cadastro
paywall.plan: Premium anual
paywall.price: "{{price}} por ano"
paywall.trial_one: Grátis por {{count}} dia, depois {{price}} por ano.
paywall.trial_other: Grátis por {{count}} dias, depois {{price}} por ano.
paywall.renewal: A assinatura é renovada todo ano até você cancelar. Para evitar a cobrança, cancele na sua conta da loja pelo menos 24 horas antes do fim do período anual ou do teste grátis.
paywall.unavailable: Preço indisponível
paywall.buy: Assinar
paywall.restore: Restaurar compra
paywall.manage: Gerenciar assinatura
paywall.nothing: Nenhuma assinatura ativa encontrada
paywall.pending: Sua compra está aguardando aprovação. O Premium será liberado assim que a loja confirmar.
paywall.failed: A loja não conseguiu concluir a operação.
paywall.active: O Premium está ativo
paywall.privacy: Política de privacidade
paywall.terms: Termos de uso

settings.title: Configurações
settings.routes: Seus idiomas
settings.routes-note: Cada par de idiomas tem o seu próprio progresso.
settings.add-route: Adicionar idiomas
settings.level: Nível inicial
settings.theme: Tema
settings.theme.light: Claro
settings.theme.dark: Escuro
settings.theme.colourful: Colorido
settings.learning: Aprendizado
settings.speaking: Atividades de fala
settings.readings: Pronúncia acima das palavras
settings.typing: Digitar frases já fixadas na Revisão
settings.listening: Exercícios de escuta na Revisão
settings.tile-speech: Ouvir a peça ao tocar nela
settings.rate: Velocidade da fala
settings.slower: Mais lenta
settings.faster: Mais rápida
settings.data: Seus dados
settings.reset: Zerar progresso
settings.reset-ask: Zerar o progresso destes idiomas?
settings.reset-note: As unidades, revisões e palavras deles serão apagadas. Não é possível desfazer.

objections.title: Respostas que você considera certas
objections.note: Elas ficam neste aparelho, a menos que você as exporte.
objections.export: Exportar lista
objections.clear: Limpar lista

backup.export: Exportar backup
backup.import: Importar backup
backup.anki: Exportar frases para o Anki
backup.ask: Substituir seu progresso por este backup?
backup.made: Salvo em {{date}}
backup.summary: "Unidades concluídas: {{units}} · Itens de revisão: {{items}}"
backup.warning: Todo o progresso neste aparelho será substituído. O backup não inclui o Premium.
backup.confirm: Substituir
backup.done: Backup importado.
backup.cut-off: Este backup está incompleto ou danificado. Nada foi alterado.
backup.foreign: Este arquivo não é um backup deste aplicativo. Nada foi alterado.
backup.newer: Este backup é de uma versão mais recente. Atualize o aplicativo primeiro. Nada foi alterado.
backup.too-large: Este arquivo tem mais de 20 MB, então não pode ser um backup. Nada foi alterado.
backup.failed: Não foi possível abrir ou salvar o arquivo.

about.title: Sobre
about.version: Versão {{version}}
about.privacy: Privacidade
about.privacy-text: Não há cadastro, anúncios nem coleta de dados de uso. Seu progresso e suas gravações ficam neste aparelho, fora dos backups na nuvem. Para transferir seu progresso, exporte um backup nas Configurações.
about.course: Como o curso foi feito
about.course-text: O curso foi escrito e revisado por modelos de linguagem de IA. Nenhum falante nativo o revisou, por isso ele pode conter erros.
about.checked: Até que ponto cada idioma foi verificado
about.reviews: "Revisões independentes por modelos: {{number}}"
about.blind-solve: Outro modelo resolveu uma amostra dos exercícios sem ver as respostas.
about.spelled: A ortografia foi conferida com um dicionário.
about.not-spelled: Não havia dicionário confiável para conferir a ortografia.
about.least-checked: "Estes são os idiomas menos verificados: {{languages}}"
about.licences: Licenças
about.licences-text: O texto do curso é original do aplicativo, que foi desenvolvido com estes projetos de código aberto.

storage.save-failed: Não foi possível salvar seu progresso. Libere espaço e tente de novo.
storage.blocked: Este navegador bloqueia o armazenamento, então seu progresso será perdido quando você o fechar.
storage.damaged: Parte do progresso salvo está danificada
storage.damaged-text: Você pode continuar com tudo o que ainda está legível ou recomeçar. Nada foi apagado.
storage.keep: Manter o que está legível
storage.reset-keep-route: Zerar, mas manter meus idiomas
storage.reset-all: Zerar tudo
storage.newer: Seu progresso foi salvo por uma versão mais recente do aplicativo. Atualize-o para continuar. Nada foi alterado.

error.title: Algo deu errado
error.text: Seu progresso salvo está seguro.
error.not-found: Esta página não existe.
error.pack: Não foi possível carregar este idioma.
