action.continue: Continuar
action.back: Atrás
action.close: Cerrar
action.cancel: Cancelar
action.retry: Reintentar
action.skip: Omitir
action.start: Empezar
action.listen: Escuchar
action.listen-slowly: Escuchar despacio
action.clear-search: Borrar búsqueda
action.home: Volver a la ruta
state.loading: Cargando…
state.no-results: No hay resultados. Prueba a escribirlo de otra forma.

role.subject: Sujeto
role.verb: Verbo
role.object: Objeto
role.complement: Atributo
role.time: Tiempo
role.place: Lugar
role.receiver: Destinatario
role.topic: Tema
role.experiencer: Persona afectada
role.manner: Modo o causa
role.link: Enlace
role.other: Otro

context.by: habla {{who}}
context.to: "para {{who}}"
context.about: sobre {{who}}
context.female: "{{name}} (mujer)"
context.male: "{{name}} (hombre)"
context.a-man: un hombre
context.a-woman: una mujer
context.men: unos hombres
context.women: unas mujeres
context.a-group: un grupo
context.familiar: informal
context.polite: formal
context.inclusive: «nosotros» incluye al oyente
context.exclusive: «nosotros» sin el oyente

gloss.here: "{{literal}}, aquí: {{sense}}"
why.now.first: Aquí esta parte va al principio.
why.now.last: Aquí esta parte va al final.
why.now.after: Aquí esta parte va después de {{phrase}}.
why.usual.first: Es más habitual que vaya al principio.
why.usual.last: Es más habitual que vaya al final.
why.usual.after: Es más habitual que vaya después de {{phrase}}.

route.title: Convierte palabras en frases
route.source: Hablo
route.target: Quiero aprender
route.search: Buscar idiomas
route.same: Elige dos idiomas distintos para continuar.

level.title: ¿Por dónde quieres empezar?
level.skipping: Los niveles anteriores se marcan como omitidos. Puedes hacerlos cuando quieras.
level.start: Empezar en {{level}}
level.A1.name: Principiante
level.A1.can: Puedo decir cosas sencillas sobre mí y mi vida diaria.
level.A2.name: Básico
level.A2.can: Puedo hablar del pasado, hacer planes y dar razones.
level.B1.name: Intermedio
level.B1.can: Puedo enlazar ideas, poner condiciones y contar lo que dicen otros.
level.B2.name: Intermedio alto
level.B2.can: Puedo plantear hipótesis, lamentar algo y argumentar.
level.C1.name: Avanzado
level.C1.can: Puedo destacar una idea, matizar una afirmación y negociar.
level.C2.name: Maestría
level.C2.can: Puedo expresarme con ironía, con tacto y en estilo formal o literario.

placement.offer: ¿Tienes dudas? Prueba con cinco frases
placement.pass: No lo sé
placement.result: Te sugerimos empezar en {{level}}
placement.score: "Aciertos: {{right}} de {{total}}"
placement.other: Elegir otro nivel

path.power: Poder para formar frases
path.due: por repasar
path.growing: "Estructuras en progreso: {{number}}"
path.level-share: "Estructuras de {{level}} dominadas: {{done}} de {{total}}"
path.resume: Continuar · paso {{step}} de {{total}}
path.free-units: Las tres primeras unidades de A1 son gratis.
path.show-free: Verlas
path.change-route: Cambiar idiomas

status.locked: Bloqueada
status.premium: Premium
status.available: Disponible
status.in-progress: En curso
status.completed: Completada
status.skipped: Omitida

unit.locked: Termina la unidad anterior para desbloquear esta.
unit.leave: Guardar y salir
unit.progress: Progreso
unit.review: Repaso de la unidad
unit.complete: ¡Unidad completada!
unit.level-complete: ¡Nivel {{level}} completado!
unit.accuracy: Aciertos
unit.sentences: Frases
unit.words: Palabras
unit.learned: Lo que has practicado
unit.almost: Ya casi
unit.almost-why: Necesitas {{needed}} para completar esta unidad. Un repaso más te ayudará a afianzarla.
unit.review-again: Repasar otra vez

match.title: Empareja las palabras
match.right: Pareja correcta.
match.wrong: Esas dos no forman pareja.

pattern.title: Nueva estructura
pattern.shape: Cómo se forma
pattern.example: Ejemplo

build.title: Forma la frase
build.answer: Tu respuesta
build.bank: Fichas
build.check: Comprobar
build.hint: Pista
build.hint-step: Pista {{step}} de 3
build.hint-role: "Ahora viene: {{role}}"
build.hint-placed: La siguiente ficha es {{word}}.
build.hint-done: No falta nada. Comprueba tu respuesta.
build.hint-extra: La frase termina antes de {{word}}.
build.right: ¡Correcto!
build.wrong: No del todo
build.wrong-at: Fíjate en la posición {{position}}.
build.missing: Todavía falta algo.
build.tries: "Intentos restantes: {{number}}"
build.solution: Esta es la solución
build.placed: Ficha {{word}} colocada.
build.removed: Ficha {{word}} retirada.
build.insert: Insertar antes de {{word}}
build.tip: Mantén presionada una ficha para ver su significado. Toca entre dos fichas para insertar otra ahí.
build.object: Mi respuesta era correcta
build.objected: Anotado. Esta respuesta no contará como error y aparecerá en Ajustes.

type.title: Escribe la frase
type.by-reading: También puedes escribirla en alfabeto latino.
type.show-tiles: Ver fichas
type.accents: "Ojo con la ortografía: {{word}}"
type.other-form: "{{typed}} es otra forma. Fíjate en los signos que llevan sus letras."
type.other-word: Esta frase no usa {{typed}}, sino otra palabra, así que tu respuesta no se ha evaluado. Inténtalo de nuevo o usa las fichas.

listen.title: Forma la frase que oyes
listen.cannot: Ahora no puedo escuchar

find.title: "Toca esta parte: {{role}}"

xray.button: Rayos X
xray.title: Radiografía de la frase
xray.meaning: Significado
xray.why: Por qué va aquí
xray.unsaid: Conviene saber
xray.also: También es correcto
xray.more: Ver más
xray.clause.main: Oración principal
xray.clause.adverbial: Oración subordinada
xray.clause.relative: Oración de relativo

word.form: Forma de diccionario
word.sentences: Frases con esta palabra

correct.title: Toca el error
correct.choose: Elige lo que debe ir ahí
correct.not-here: Esa parte está bien. Mira otra vez.

story.title: Historia
story.tip: Toca una frase para ver su traducción y su radiografía.
story.question: Pregunta {{number}} de {{total}}
story.translate: Ver traducción
story.reread: Volver a leer la historia

speak.title: Dilo en voz alta
speak.record: Grabar
speak.stop: Detener
speak.play: Reproducir
speak.recording: Grabando… hasta 15 segundos
speak.private: Tu grabación se queda en este dispositivo y se borra cuando sales de la aplicación.
speak.reason: El micrófono te permite grabar una frase y escucharte. Las grabaciones nunca salen de tu dispositivo.
speak.denied: El micrófono está desactivado
speak.open-settings: Abrir ajustes
speak.browser-steps: Permite el micrófono para este sitio en los ajustes del navegador y vuelve a intentarlo.
speak.failed: No se pudo grabar. Inténtalo de nuevo.
speak.no-voice: Este dispositivo no tiene voz para este idioma. Puedes añadir una en sus ajustes de texto a voz.

review.title: Repaso
review.empty: "Nada pendiente. Próximo repaso: {{time}}"
review.none-yet: Aún no hay nada que repasar. Lo que aprendas en cada unidad aparecerá aquí.
review.weakest: Practica lo que más te cuesta
review.done: ¡Repaso terminado!
review.remaining: "Pendientes: {{number}}"
review.more: Seguir

words.title: Palabras
words.search: Buscar palabras
words.empty: Aquí se irán reuniendo las palabras que aprendas.
words.first-unit: Empezar la primera unidad
words.strength: "Dominio: {{box}} de 5"
words.due-now: Toca repasar
words.due: "Próximo repaso: {{date}}"

patterns.title: Estructuras
patterns.search: Buscar estructuras
patterns.practice: Practicar
patterns.mastered: Dominada
patterns.growing: En progreso
patterns.new: Sin empezar

progress.title: Progreso
progress.power-how: Dominas una estructura cuando recuerdas sus cinco frases a lo largo de varios días. Los niveles más altos dan más poder.
progress.mastered: Estructuras dominadas
progress.units: Unidades completadas
progress.of: "{{done}} de {{total}}"
progress.days: Últimos 30 días
progress.streak_one: "{{count}} día de racha"
progress.streak_many: "{{count}} de días de racha"
progress.streak_other: "{{count}} días de racha"
progress.studied: "Días de práctica: {{number}}"

paywall.title: Desbloquea todo el curso
paywall.levels: Todas las unidades, de A1 a C2
paywall.routes: Todos los idiomas, en cualquier combinación
paywall.offline: Sin conexión, sin anuncios y sin cuenta
paywall.plan: Premium anual
paywall.price: "{{price}} al año"
paywall.trial_one: "{{count}} día gratis y después {{price}} al año."
paywall.trial_many: "{{count}} de días gratis y después {{price}} al año."
paywall.trial_other: "{{count}} días gratis y después {{price}} al año."
paywall.renewal: La suscripción se renueva cada año hasta que la canceles. Para evitar el cobro, cancélala en tu cuenta de la tienda al menos 24 horas antes de que termine el año de suscripción o la prueba.
paywall.unavailable: Precio no disponible
paywall.buy: Comprar
paywall.restore: Restaurar compra
paywall.manage: Gestionar suscripción
paywall.nothing: No se encontró ninguna suscripción activa
paywall.pending: Tu compra está pendiente de aprobación. Premium se activará en cuanto la tienda la confirme.
paywall.failed: La tienda no pudo completar la operación.
paywall.active: Premium está activo
paywall.privacy: Política de privacidad
paywall.terms: Condiciones de uso

settings.title: Ajustes
settings.routes: Tus idiomas
settings.routes-note: Cada par de idiomas guarda su propio progreso.
settings.add-route: Añadir idiomas
settings.level: Nivel inicial
settings.theme: Tema
settings.theme.light: Claro
settings.theme.dark: Oscuro
settings.theme.colourful: Colorido
settings.learning: Aprendizaje
settings.speaking: Actividades orales
settings.readings: Pronunciación sobre las palabras
settings.typing: Escribir en Repaso las frases ya sabidas
settings.listening: Ejercicios de escucha en Repaso
settings.tile-speech: Oír cada ficha al tocarla
settings.rate: Velocidad de la voz
settings.slower: Más lenta
settings.faster: Más rápida
settings.data: Tus datos
settings.reset: Reiniciar progreso
settings.reset-ask: ¿Reiniciar el progreso de estos idiomas?
settings.reset-note: Se borrarán sus unidades, repasos y palabras. Esta acción no se puede deshacer.

objections.title: Respuestas que crees correctas
objections.note: Se quedan en este dispositivo, a menos que las exportes.
objections.export: Exportar la lista
objections.clear: Vaciar la lista

backup.export: Exportar copia de seguridad
backup.import: Importar copia de seguridad
backup.anki: Exportar frases para Anki
backup.ask: ¿Reemplazar tu progreso por esta copia de seguridad?
backup.made: Guardada el {{date}}
backup.summary: "Unidades completadas: {{units}} · Elementos de repaso: {{items}}"
backup.warning: Se reemplazará todo el progreso de este dispositivo. La copia de seguridad no incluye Premium.
backup.confirm: Reemplazar
backup.done: Copia de seguridad importada.
backup.cut-off: Esta copia de seguridad está incompleta o dañada. No se ha cambiado nada.
backup.foreign: Este archivo no es una copia de seguridad de esta aplicación. No se ha cambiado nada.
backup.newer: Esta copia de seguridad es de una versión más reciente. Actualiza primero la aplicación. No se ha cambiado nada.
backup.too-large: Este archivo supera los 20 MB, así que no puede ser una copia de seguridad. No se ha cambiado nada.
backup.failed: No se pudo abrir o guardar el archivo.

about.title: Acerca de
about.version: Versión {{version}}
about.privacy: Privacidad
about.privacy-text: No hay cuentas, publicidad ni análisis de uso. Tu progreso y tus grabaciones se quedan en este dispositivo y no se copian en la nube. Para trasladar tu progreso, exporta una copia de seguridad en Ajustes.
about.course: Cómo se hizo el curso
about.course-text: El curso fue escrito y revisado por modelos de lenguaje de inteligencia artificial. No lo ha revisado ningún hablante nativo, así que puede contener errores.
about.checked: Hasta qué punto se ha revisado cada idioma
about.reviews: "Revisiones de modelos independientes: {{number}}"
about.blind-solve: Otro modelo resolvió una muestra de sus ejercicios sin ver las respuestas.
about.spelled: Su ortografía se comprobó con un diccionario.
about.not-spelled: No había un diccionario fiable para comprobar su ortografía.
about.least-checked: "Estos son los idiomas menos revisados: {{languages}}"
about.licences: Licencias
about.licences-text: El texto del curso es propio de la aplicación, que está hecha con estas obras de código abierto.

storage.save-failed: No se pudo guardar tu progreso. Libera espacio y vuelve a intentarlo.
storage.blocked: Este navegador bloquea el almacenamiento, así que perderás tu progreso al cerrarlo.
storage.damaged: Parte del progreso guardado está dañada
storage.damaged-text: Puedes continuar con todo lo que aún se puede leer o empezar de nuevo. No se ha borrado nada.
storage.keep: Conservar lo legible
storage.reset-keep-route: Reiniciar y conservar mis idiomas
storage.reset-all: Reiniciar todo
storage.newer: Tu progreso se guardó con una versión más reciente de la aplicación. Actualízala para continuar. No se ha cambiado nada.

error.title: Algo salió mal
error.text: Tu progreso guardado está a salvo.
error.not-found: Esta página no existe.
error.pack: No se pudo cargar este idioma.
