first-sentences:
  title: Fyrstu setningarnar
  patterns:
    who-does-what:
      name: Hver gerir hvað
      shape: S V O
      notes: verb-second verb-agrees object-case(ACCUSATIVE)
      forms:
        - drekka → ég drekk, hún drekkur
        - tala → ég tala, hún talar, við tölum
        - leigubíll → leigubíl
    who-someone-is:
      name: Hver einhver er
      shape: S V C
      notes: be-for-identity(vera) complement-case(NOMINATIVE) no-article
      forms:
        - ég er, þú ert, hún er
        - við erum, þið eruð, þau eru
  sentences:
    who-does-what.1:
      say: S Mía=mia | V drekkur=drink@verb-agrees | O te=tea .
      not: drekkur te > te drekkur @verb-second / drekka te / drekk te @verb-agrees
    who-does-what.2:
      say: S ég=i | V tala=speak@verb-agrees | O ensku=english+ACCUSATIVE@object-case(ACCUSATIVE) .
      not: tala ensku > ensku tala @verb-second / talar ensku @verb-agrees / tala enska @object-case(ACCUSATIVE)
    who-does-what.3:
      say: S við=we | V þurfum=need@verb-agrees | O leigubíl=taxi+ACCUSATIVE@object-case(ACCUSATIVE) .
      not: þurfum leigubíl > leigubíl þurfum @verb-second / þurfa leigubíl @verb-agrees / þurfum leigubíll @object-case(ACCUSATIVE)
    who-does-what.4:
      say: S Ómar=omar | V kaupir=buy@verb-agrees | O brauð=bread .
      not: kaupir brauð > brauð kaupir @verb-second / kaupa brauð / kaupum brauð @verb-agrees
    who-does-what.5:
      say: S börnin=child+PLURAL+DEFINITE@definite-ending | V borða=eat@verb-agrees | O epli=apple .
      not: borða epli > epli borða @verb-second / borðar epli / borðum epli @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V er=be@be-for-identity(er) | C læknir=doctor@no-article .
      not: er læknir > læknir @word-needed(er) / ert læknir @verb-agrees / er lækni @complement-case(NOMINATIVE)
    who-someone-is.2:
      say: S ég=i | V er=be@verb-agrees | C háskólanemi=student .
      not: er háskólanemi > háskólanemi @word-needed(er) / ert háskólanemi @verb-agrees / er háskólanema @complement-case(NOMINATIVE)
    who-someone-is.3:
      say: S hann=he | V er=be@be-for-identity(er) | C kennari=teacher .
      not: er kennari > kennari er @verb-second / eru kennari @verb-agrees / er kennara @complement-case(NOMINATIVE)
    who-someone-is.4:
      say: S við=we | V erum=be@verb-agrees | C nágrannar=neighbor+PLURAL@plural-form .
      not: erum nágrannar > eru nágrannar / er nágrannar @verb-agrees / erum nágranni @plural-form
    who-someone-is.5:
      say: S þú=you | V ert=be@verb-agrees | C listamaður=artist !
      not: ert listamaður > er listamaður @verb-agrees / listamaður ert @verb-second / ert listamann @complement-case(NOMINATIVE)
    story.1:
      say: S Tom=tom og=and Mía=mia | V eru=be | C nágrannar=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V eldar=cook | O fisk=fish .
    story.3:
      say: S Mía=mia | V opnar=open | O gluggann=window+DEFINITE .
    story.4:
      say: S köttur=cat | V stelur=steal | O fiskinum=fish+DEFINITE@verb-takes-case(stela,DATIVE) !
    story.5:
      say: S Tom=tom og=and Mía=mia | V hlæja=laugh .
    story.6:
      say: S þau=they | V borða=eat | O brauð=bread .
    story.7:
      say: T núna=now | V eru=be | S þau=they | C vinir=friend+PLURAL .
  questions:
    - Hver opnar gluggann? | Mía. | Tom. | Kötturinn.
    - Hvað borða Tom og Mía? | Brauð. | Fisk. | Epli.

daily-life:
  title: Daglegt líf
  patterns:
    saying-when:
      name: Að segja hvenær
      shape:
        - S V O T
        - T V S O
      notes: time-after-verb subject-after-verb-second
      forms:
        - morgunn → á morgnana
        - nótt → á nóttunni
        - sunnudagur → á sunnudögum
        - níu → klukkan níu
    saying-where:
      name: Að segja hvar
      shape: S V P
      notes: place-after-verb location-case(DATIVE)
      forms:
        - borðið → á borðinu
        - rúmið → undir rúminu
        - áin → nálægt ánni
  sentences:
    saying-when.1:
      say: S Nína=nina | V hleypur=run | T á=on>in@time-marker(á) morgnana=morning+PLURAL+DEFINITE .
      also: T V S
      not: hleypur á morgnana > á morgnana hleypur @verb-second / hleypur í morgnana @time-marker(á) / hleypur morgnana á @word-before-noun(á)
    saying-when.2:
      say: S ég=i | V vinn=work | T í_dag=today@fixed-expression(í_dag) .
      also: T V S
      not: ég vinn í_dag > í_dag ég vinn / ég í_dag vinn @verb-second / ég vinnur í_dag @verb-agrees
    saying-when.3:
      say: S bankinn=bank+DEFINITE | V opnar=open | T klukkan=oclock@time-marker(klukkan) níu=nine .
      also: T V S
      not: klukkan níu > níu klukkan @word-before-word(klukkan,níu) / á klukkan níu @word-not-needed(á) / í klukkan níu @word-not-needed(í)
    saying-when.4:
      say: S við=we | V spilum=play | O fótbolta=soccer | T á=on@time-marker(á) sunnudögum=sunday+PLURAL .
      also: T V S O
      not: á sunnudögum > í sunnudögum @time-marker(á) / á sunnudagar @time-case(DATIVE) / sunnudögum á @word-before-noun(á)
    saying-when.5:
      say: S hann=he | V skrifar=write | T á=at@time-marker(á) nóttunni=night+DEFINITE .
      also: T V S
    saying-where.1:
      say: S Sara=sara | V vinnur=work | P á=at@place-marker(á) sjúkrahúsi=hospital+DATIVE@location-case(DATIVE) .
      also: P V S
      not: á sjúkrahúsi > á sjúkrahús @location-case(DATIVE) / sjúkrahúsi á @word-before-noun(á) / til sjúkrahúsi @place-marker(á)
    saying-where.2:
      say: S ég=i | V bý=live | P nálægt=near ánni=river+DEFINITE+DATIVE@preposition-takes-case(nálægt,DATIVE) .
      also: P V S
      not: nálægt ánni > nálægt áin / nálægt ána @preposition-takes-case(nálægt,DATIVE) / nálægt af ánni @word-not-needed(af)
    saying-where.3:
      say: S lyklarnir=key+PLURAL+DEFINITE | V eru=be | P á=on borðinu=table+DEFINITE+DATIVE@location-case(DATIVE) .
      also: P V S
      not: eru á borðinu > eru á borðið @location-case(DATIVE) / á borðinu eru @verb-second / er á borðinu @verb-agrees
    saying-where.4:
      say: S kötturinn=cat+DEFINITE | V sefur=sleep | P undir=under rúminu=bed+DEFINITE+DATIVE@location-case(DATIVE) .
      also: P V S
      not: undir rúminu > undir rúmið / undir rúmsins @location-case(DATIVE) / rúminu undir @word-before-noun(undir)
    saying-where.5:
      say: S við=we | V erum=be | P heima=at+home:heima@word-for-this-sense(heima,heim) .
      also: P V S
      not: heima > heim @word-for-this-sense(heima,heim) / á heima @word-not-needed(á) / í heima @word-not-needed(í)
    story.1:
      say: S Ómar=omar | V vinnur=work | P í=in>at skóla=school .
    story.2:
      say: T í_dag=today | V vaknar=wake-up | S hann=he | Tb seint=late-adv .
    story.3:
      say: S hann=he | V borðar=eat | O morgunmat=breakfast | P í=in>on strætó=bus .
    story.4:
      say: T klukkan=oclock átta=eight | V er=be | S hann=he | P í=in kennslustofunni=classroom+DEFINITE .
    story.5:
      say: L en=but | S börnin=child+PLURAL+DEFINITE | V eru=be | X ekki=not | P þar=there .
    story.6:
      say: S Sara=sara | V hringir=call | T klukkan=oclock níu=nine .
    story.7:
      say: X Ómar=omar , | T í_dag=today | V er=be | S frídagur=holiday !
  questions:
    - Hvar borðar Ómar morgunmat? | Í strætó. | Heima. | Í skólanum.
    - Hvenær hringir Sara? | Klukkan níu. | Klukkan átta. | Um nóttina.

yes-and-no:
  title: Já og nei
  patterns:
    saying-no:
      name: Að neita
      shape: S V ekki O
      notes: negation-with(ekki) negation-after-verb
      forms: ég skil → ég skil ekki
    yes-no-questions:
      name: Já- og nei-spurningar
      shape: V S O ?
      notes: verb-first-in-question subject-after-verb-in-question
      forms:
        - þú talar → talar þú?
        - talar þú → talarðu
  sentences:
    saying-no.1:
      say: S ég=i | V borða=eat | X ekki=not@negation-with(ekki) | O kjöt=meat .
      also: O V S X
      not: borða ekki > ekki borða @negation-after-verb / borða nei @negation-with(ekki) / geri ekki borða @word-not-needed(geri)
    saying-no.2:
      say: S Mía=mia | V drekkur=drink | X ekki=not@negation-with(ekki) | O kaffi=coffee .
      also: O V S X
      not: drekkur ekki > ekki drekkur @negation-after-verb / drekkur nei @negation-with(ekki) / drekka ekki @verb-agrees
    saying-no.3:
      say: Xb fyrirgefðu=sorry , | S ég=i | V skil=understand | X ekki=not@negation-with(ekki) .
      also: S V X , Xb
      not: skil ekki > ekki skil @negation-after-verb / nei skil @negation-with(ekki) / skilur ekki @verb-agrees
    saying-no.4:
      say: S við=we | V erum=be | X ekki=not@negation-with(ekki) | C ferðamenn=tourist+PLURAL .
      also: C V S X
      not: erum ekki > ekki erum @negation-after-verb / ekki @word-needed(erum) / erum nei @negation-with(ekki)
    saying-no.5:
      say: S síminn=phone+DEFINITE | V er=be | X ekki=not@negation-with(ekki) | P í=in töskunni=bag+DEFINITE .
      also: P V S X
    yes-no-questions.1:
      say: V talar=speak@verb-first-in-question | S þú=you | O ensku=english ?
      not: talar þú ensku > talar ensku þú @object-after-subject / gerir þú tala ensku @word-not-needed(gerir) / tala þú ensku @verb-agrees
    yes-no-questions.2:
      say: V þarft=need@verb-first-in-question | S þú=you | O hjálp=help-noun ?
      not: þarft þú hjálp > þarft hjálp þú @object-after-subject / þarf þú hjálp / þurfa þú hjálp @verb-agrees
    yes-no-questions.3:
      say: V stoppar=stop@verb-first-in-question | S lestin=train+DEFINITE | P hér=here ?
      not: stoppar lestin hér > lestin hér stoppar @verb-first-in-question / gerir lestin stoppa hér @word-not-needed(gerir) / stoppa lestin hér @verb-agrees
    yes-no-questions.4:
      say: V er=be@verb-first-in-question | S Leó=leo | P á=at hótelinu=hotel+DEFINITE ?
    yes-no-questions.5:
      say: V vita=know@verb-first-in-question | S þau=they | O heimilisfangið=address+DEFINITE ?
      not: vita þau > gera þau vita @word-not-needed(gera) / veit þau @verb-agrees / vita þeim @subject-case(NOMINATIVE)
    story.1:
      say: S kötturinn=cat+DEFINITE | V borðar=eat | X ekki=not | L2 og=and | S2 herra_Silva=mr-silva | V2 hringir=call | O2 í=in>to Söru=sara .
      clauses: 2=main
    story.2:
      say: V þarf=need | S kötturinn=cat+DEFINITE | O lyf=medicine ?
    story.3:
      say: Xb því_miður=unfortunately>sorry , | S ég=i | V veit=know | O það=it | X ekki=not .
    story.4:
      say: T um=about>in kvöldið=evening+DEFINITE | V sér=see | S Sara=sara | O Tom=tom og=and köttinn=cat+DEFINITE | P í=in garðinum=garden+DEFINITE .
    story.5:
      say: X Tom=tom , | V gefur=give>feed | S þú=you | R kettinum=cat+DEFINITE+DATIVE | Vb að=INFINITIVE borða=eat>feed ?
    story.6:
      say: X já=yes , | L og=and | S Mía=mia | V gefur=give>feed | R kettinum=cat+DEFINITE+DATIVE | Xb líka=also | Vb að=INFINITIVE borða=eat>feed .
    story.7:
      say: Xb herra_Silva=mr-silva , | S kötturinn=cat+DEFINITE | V þarf=need | X ekki=not | O lækni=doctor !
  questions:
    - Hvar sér Sara köttinn? | Í garðinum. | Undir rúminu. | Nálægt ánni.
    - Hver gefur kettinum að borða? | Tom og Mía. | Sara og Ómar. | Leó og Nína.

family:
  title: Fjölskyldan
  patterns:
    having-something:
      name: Að segja hvað maður á
      shape: S V O
      notes: have-with(eiga) object-case(ACCUSATIVE) stem-changes(eiga)
      forms:
        - ég á, þú átt, hún á
        - við eigum, þið eigið, þau eiga
        - hundur → hund
    whose-it-is:
      name: Að segja hver á eitthvað
      shape:
        - S V … minn
        - … hennar V C
      notes: owner-after-thing possessive-agrees owner-case(GENITIVE)
      forms:
        - bíllinn minn, bókin mín, húsið mitt
        - Sara → Söru
        - Ómar → Ómars
  sentences:
    having-something.1:
      say: S Tom=tom | V á=have@have-with(eiga) | O hund=dog+ACCUSATIVE@object-case(ACCUSATIVE) .
      not: á hund > á hundur @object-case(ACCUSATIVE) / eiga hund / átt hund @verb-agrees
    having-something.2:
      say: S ég=i | V á=have@have-with(eiga) | O eldri_bróður=older-brother+ACCUSATIVE .
      not: á eldri_bróður > á eldri_bróðir @object-case(ACCUSATIVE) / eiga eldri_bróður @verb-agrees / eldri_bróður á @verb-second
    having-something.3:
      say: V átt=have@have-with(eiga) | S þú=you | O börn=child+PLURAL ?
      not: átt > á / eiga / eigum @verb-agrees
    having-something.4:
      say: S þau=they | V eiga=have@have-with(eiga) | O dóttur=daughter+ACCUSATIVE .
      not: eiga dóttur > eiga dóttir @object-case(ACCUSATIVE) / á dóttur / eigum dóttur @verb-agrees
    having-something.5:
      say: S við=we | V eigum=have@have-with(eiga) | X ekki=not | O bíl=car+ACCUSATIVE .
      also: O V S X
    whose-it-is.1:
      say: S þetta=this | V er=be | C fjölskyldan=family+DEFINITE mín=my@owner-after-thing .
      not: fjölskyldan mín > mín fjölskyldan @owner-after-thing / fjölskyldan minn / fjölskyldan mitt @possessive-agrees
    whose-it-is.2:
      say: S Ómar=omar | V er=be | C eiginmaður=husband Söru=sara+GENITIVE@owner-case(GENITIVE) .
      also: C V S
      not: Söru > Sara @owner-case(GENITIVE) / af Söru @word-not-needed(af) / til Söru @word-not-needed(til)
    whose-it-is.3:
      say: V er=be | S þetta=this | C regnhlífin=umbrella+DEFINITE þín=your@possessive-agrees ?
      not: regnhlífin þín > þín regnhlífin @owner-after-thing / regnhlífin þinn / regnhlífin þitt @possessive-agrees
    whose-it-is.4:
      say: S mamma=mother hennar=her@owner-after-thing | V er=be | C hjúkrunarfræðingur=nurse .
      also: hennar mamma er hjúkrunarfræðingur.
      not: hennar > hún / hana / henni @owner-case(GENITIVE)
    whose-it-is.5:
      say: S foreldrar=parent+PLURAL okkar=our@owner-after-thing | V eiga=have | O bóndabæ=farm .
      also: okkar foreldrar eiga bóndabæ.
    story.1:
      say: S Mía=mia | V finnur=find | O mynd=photo | P í=in bók=book herra_Silva=mr-silva+GENITIVE .
    story.2:
      say: P á=on>in myndinni=photo+DEFINITE | V er=be | S ungur=young maður=man | Pb á=on mótorhjóli=motorcycle .
    story.3:
      say: V er=be | S þetta=this | C sonur=son þinn=your ?
    story.4:
      say: X nei=no , | S þetta=this>that | V er=be | C ég=i !
    story.5:
      say: S mótorhjólið=motorcycle+DEFINITE | V er=be | P í=in bílskúrnum=garage+DEFINITE mínum=my | L2 og=and | S2 ég=i | V2 er=be>have með=with>have | O2 lykilinn=key+DEFINITE .
      clauses: 2=main
    story.6:
      say: V hefur=have:hafa | S þú=you | O tíma=time | T í_dag=today ?
    story.7:
      say: T síðdegis=in+afternoon | V sjá=see | S nágrannarnir=neighbor+PLURAL+DEFINITE | O Míu=mia og=and herra_Silva=mr-silva | P á=on mótorhjólinu=motorcycle+DEFINITE !
  questions:
    - Hvar finnur Mía myndina? | Í bók. | Í tösku. | Í bílskúrnum.
    - Hver er maðurinn á myndinni? | Herra Silva. | Sonur herra Silva. | Eiginmaður Söru.

at-home:
  title: Heima
  patterns:
    describing-things:
      name: Hvernig eitthvað er
      shape: S V C
      notes: complement-after-verb adjective-agrees
      forms:
        - hann er kaldur, hún er köld, það er kalt
        - lítill, lítil, lítið
    what-is-there:
      name: Að segja hvað er á staðnum
      shape:
        - það V S P
        - P V S
      notes: existence-with(það_er) existing-thing-after-verb verb-agrees
      forms:
        - það er bolli → það eru bollar
        - það er sturta → er sturta?
  sentences:
    describing-things.1:
      say: S eldhúsið=kitchen+DEFINITE | V er=be | C lítið=small+NEUTER@adjective-agrees .
      not: lítið > lítill / lítil / litlir @adjective-agrees
    describing-things.2:
      say: S vatnið=water+DEFINITE | V er=be | C kalt=cold+NEUTER@adjective-agrees .
      not: er kalt > er kaldur / er köld @noun-gender(vatn,NEUTER) / kalt er @verb-second
    describing-things.3:
      say: S húsið=house+DEFINITE þitt=your | V er=be | C fallegt=beautiful+NEUTER@adjective-agrees !
      also: C V S
    describing-things.4:
      say: V eru=be | S handklæðin=towel+PLURAL+DEFINITE | C hrein=clean+PLURAL@adjective-agrees ?
      not: hrein > hreint / hreinir / hreinar @adjective-agrees
    describing-things.5:
      say: S ég=i | V er=be | C mjög=very þreytt=tired+FEMININE@form-matches-speaker .
      not: mjög þreytt > mjög þreyttur @form-matches-speaker / þreytt mjög @word-before-word(mjög,þreytt) / mjög þreyttar @adjective-agrees
    what-is-there.1:
      say: X það=PLACEHOLDER@existence-with(það_er) | V er=exist | S@existing-thing-after-verb tré=tree | P í=in garðinum=garden+DEFINITE .
      also: (P V S / S V P) ~X
      not: það er > það eru @verb-agrees / það hefur @existence-with(það_er) / það @word-needed(er)
    what-is-there.2:
      say: X það=PLACEHOLDER | V eru=exist@verb-agrees | S@existing-thing-after-verb bollar=cup+PLURAL | P á=on hillunni=shelf+DEFINITE .
      also: (P V S / S V P) ~X
      not: það eru > það er @verb-agrees / það hafa @existence-with(það_eru) / það @word-needed(eru)
    what-is-there.3:
      say: V er=exist@existence-with(er) | S sturta=shower | P á=on>in baðherberginu=bathroom+DEFINITE ?
      not: er sturta > eru sturta @verb-agrees / hefur sturta @existence-with(er) / er sturtu @subject-case(NOMINATIVE)
    what-is-there.4:
      say: X það=PLACEHOLDER | V er=exist | S@existing-thing-after-verb engin=none@absence-with(engin) mjólk=milk | P í=in ísskápnum=fridge+DEFINITE .
      also:
        - (P V S / S V P) ~X
        - það er ekki mjólk í ísskápnum.
        - í ísskápnum er ekki mjólk.
      not: engin > enginn / ekkert @noun-gender(mjólk,FEMININE) / ekki engin @single-negative(engin)
    what-is-there.5:
      say: X það=PLACEHOLDER@existence-with(það_er) | V er=exist | S@existing-thing-after-verb mús=mouse | P í=in herberginu=room+DEFINITE mínu=my !
      also: (P V S / S V P) ~X
    story.1:
      say: S íbúðin=apartment+DEFINITE hennar=her Míu=mia+GENITIVE | V er=be | C fín=nice | L2 en=but | X2 það=PLACEHOLDER | V2 eru=exist | S2 engir=none stólar=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: T í_dag=today | V á=have>be | S hún=she>her | O afmæli=birthday | L2 og=and | S2 hún=she | V2 er=be | C2 ein=alone .
      clauses: 2=main
    story.3:
      say: T um=about>in kvöldið=evening+DEFINITE | V heyrir=hear | S hún=she | O hljóð=noise .
    story.4:
      say: X það=PLACEHOLDER | V er=exist | S fólk=people | P við=next-to>at dyrnar=door+DEFINITE !
    story.5:
      say: S þetta=this>they | V eru=be | C nágrannar=neighbor+PLURAL hennar=her .
    story.6:
      say: S Tom=tom | V kemur=come>bring með=with>bring | O köku=cake | L2 og=and | S2 allir=everyone | V2 koma=come>bring með=with>bring | O2 stól=chair .
      clauses: 2=main
    story.7:
      say: T núna=now | V er=be | S íbúðin=apartment+DEFINITE | C full=full | L2 og=and | S2 Mía=mia | V2 er=be | C2 glöð=happy .
      clauses: 2=main
  questions:
    - Hverjir eru við dyrnar? | Nágrannar Míu. | Foreldrar Míu. | Eldri bróðir Míu.
    - Hvað koma allir með? | Stól. | Bolla. | Bók.

food:
  title: Matur
  patterns:
    liking-things:
      name: Að segja hvað manni finnst gott
      shape: E finnst S C
      notes: experiencer-case(DATIVE) liked-thing-is-subject(finnast) adjective-agrees
      forms:
        - ég → mér finnst
        - þú → þér finnst
        - við → okkur finnst
        - góður, góð, gott
    wanting-and-ordering:
      name: Að vilja og panta
      shape:
        - S V O
        - S V að fá O
      notes: want-with(vilja) request-with(ætla_að_fá) object-case(ACCUSATIVE)
      forms:
        - ég vil, þú vilt, hún vill
        - ég ætla að fá, við ætlum að fá
  sentences:
    liking-things.1:
      say: E mér=i+DATIVE@experiencer-case(DATIVE) | V finnst=seem:finnast>like | S súkkulaði=chocolate | C gott=good>like .
      also: (S V E C / E V C S)
      not: mér > ég / mig / mín @experiencer-case(DATIVE)
    liking-things.2:
      say: V finnst=seem:finnast>like | E þér=you+DATIVE@experiencer-case(DATIVE) | S ostur=cheese | C góður=good>like@adjective-agrees ?
      also: V E C S
      not: þér ostur góður > þú ostur góður / þig ostur góður @experiencer-case(DATIVE) / þér ostur góð @adjective-agrees
    liking-things.3:
      say: E dóttur=daughter+DATIVE@experiencer-case(DATIVE) minni=my | V finnst=seem:finnast>like | S grænmeti=vegetable | X ekki=not | C gott=good>like .
      also:
        - (S V E X C / E V X S C)
        - E V X C S
    liking-things.4:
      say: E okkur=we+DATIVE@experiencer-case(DATIVE) | V finnst=seem:finnast>like | S þessi=this veitingastaður=restaurant | C góður=good>like .
      also: S V E C
      not: okkur finnst > við finnst / okkar finnst @experiencer-case(DATIVE) / okkur finnumst @liked-thing-is-subject(finnast)
    liking-things.5:
      say: S börnin=child+PLURAL+DEFINITE | V elska=love@like-with(elska) | O ís=ice-cream .
      not: börnin elska > börnunum elska @like-with(elska) / börnin elskar / börnin elskum @verb-agrees
    wanting-and-ordering.1:
      say: S ég=i | V vil=want@want-with(vilja) | Vb [ fá=get ] | O samloku=sandwich+ACCUSATIVE .
      not: vil fá samloku > vilja fá samloku @verb-agrees / vil að fá samloku @plain-verb-with(vilja) / vil fá samloka @object-case(ACCUSATIVE)
    wanting-and-ordering.2:
      say: V viltu=want+you@contraction(vilt,þú) | O sykur=sugar ?
      not: viltu sykur > vilja sykur / vil sykur @verb-agrees / viltu sykri @object-case(ACCUSATIVE)
    wanting-and-ordering.3:
      say: S hún=she | V vill=want@want-with(vilja) | X ekki=not | O hrísgrjón=rice .
      also: O V S X
      not: vill ekki > vil ekki / vilt ekki @verb-agrees / ekki vill @negation-after-verb
    wanting-and-ordering.4:
      say: S ég=i | V ætla=plan-verb>want@request-with(ætla_að_fá) | Vb að=INFINITIVE fá=get>want | O salat=salad , | X [ takk=thank-you>please ] .
      not: ætla að fá > ætla fá @word-needed(að) / ætla að fæ @one-verb-changes / ætlar að fá @verb-agrees
    wanting-and-ordering.5:
      say: S við=we | V ætlum=plan-verb>want@request-with(ætla_að_fá) | Vb að=INFINITIVE fá=get>want | O safa=juice+ACCUSATIVE , | X [ takk=thank-you>please ] .
    story.1:
      say: S Sara=sara | V er=be | C svöng=hungry | L2 og=and | V2 vill=want | O2 súpu=soup .
      clauses: 2=main
    story.2:
      say: S Ómar=omar | V eldar=cook | L2 en=but | S2 súpan=soup+DEFINITE hans=his | V2 er=be | C2 mjög=very sölt=salty .
      clauses: 2=main
    story.3:
      say: V finnst=seem:finnast>like | E þér=you+DATIVE | S súpan=soup+DEFINITE mín=my | C góð=good>like ?
    story.4:
      say: E mér=i+DATIVE | V finnst=seem:finnast>like | S skálin=bowl+DEFINITE | C fín=nice>like .
    story.5:
      say: S Ómar=omar | V smakkar=taste-verb | O súpuna=soup+DEFINITE | L2 og=and | V2 hringir=call | P2 á=on>to veitingastað=restaurant .
      clauses: 2=main
    story.6:
      say: S við=we | V ætlum=plan-verb>want | Vb að=INFINITIVE fá=get>want | O pítsu=pizza , | X takk=thank-you>please .
    story.7:
      say: S þjónninn=waiter+DEFINITE | V veit=know | T nú_þegar=already | O heimilisfangið=address+DEFINITE þeirra=their .
  questions:
    - Hvað finnst Söru fínt? | Skálin. | Súpan. | Brauðið.
    - Hvað pantar Ómar? | Pítsu. | Salat. | Hrísgrjón.

shopping:
  title: Í búðinni
  patterns:
    what-kind:
      name: Að segja hvers konar
      shape: S V O
      notes: adjective-before-noun adjective-agrees definite-repeated
      forms:
        - hvít skyrta → hvíta skyrtu
        - stór kassi → stóran kassa
        - rauður kjóll → rauði kjóllinn
    counting-and-amounts:
      name: Fjöldi og magn
      shape: S V O
      notes: plural-form word-agrees-with(þrír,tómatar)
      forms:
        - tveir, tvær, tvö
        - þrír, þrjár, þrjú
        - þrír tómatar → þrjá tómata
  sentences:
    what-kind.1:
      say: S ég=i | V vil=want | Vb [ fá=get ] | O hvíta=white@adjective-agrees skyrtu=shirt .
      not: hvíta skyrtu > skyrtu hvíta @adjective-before-noun / hvítan skyrtu / hvít skyrtu @adjective-agrees
    what-kind.2:
      say: S Nína=nina | V þarf=need | O nýja=new@adjective-agrees skó=shoe+PLURAL .
      not: nýja skó > skó nýja @adjective-before-noun / nýir skó / nýjar skó @adjective-agrees
    what-kind.3:
      say: V áttu=have+you@contraction(átt,þú) | O stóran=big@adjective-agrees kassa=box ?
      not: stóran kassa > kassa stóran @adjective-before-noun / stór kassa / stórt kassa @adjective-agrees
    what-kind.4:
      say: E henni=she+DATIVE | V finnst=seem:finnast>like | S rauði=red@definite-repeated kjóllinn=dress+DEFINITE | C fallegur=beautiful>like .
      also: S V E C
    what-kind.5:
      say: S það=it>that | V er=be | C gott=good@adjective-agrees verð=price .
      not: gott > góður / góð / góðan @noun-gender(verð,NEUTER)
    counting-and-amounts.1:
      say: S Tom=tom | V kaupir=buy | O þrjá=three@word-agrees-with(þrjá,tómata) tómata=tomato+PLURAL .
      not: þrjá tómata > þrír tómata / þrjú tómata @word-agrees-with(þrjá,tómata) / þrjá tómat @plural-form
    counting-and-amounts.2:
      say: S við=we | V þurfum=need | O sex=six@word-never-changes(sex) egg=egg+PLURAL .
    counting-and-amounts.3:
      say: S ég=i | V ætla=plan-verb>want | Vb að=INFINITIVE fá=get>want | O tvær=two@word-agrees-with(tvær,flöskur) flöskur=bottle+PLURAL af=of vatni=water .
      not: tvær flöskur > tvo flöskur / tvö flöskur @noun-gender(flaska,FEMININE) / tvær flösku @plural-form
    counting-and-amounts.4:
      say: X það=PLACEHOLDER | V eru=exist | S margar=many@word-agrees-with(margar,búðir) búðir=store+PLURAL | P við=next-to>on þessa=this götu=street .
      also: (P V S / S V P) ~X
      not: margar búðir > margir búðir / mörg búðir @noun-gender(búð,FEMININE) / margar búð @plural-form
    counting-and-amounts.5:
      say: S ég=i | V á=have | O smá=a-little:smá@word-never-changes(smá) pening=money .
    story.1:
      say: S Leó=leo | V vill=want | Vb fá=get | O nýjan=new frakka=coat .
    story.2:
      say: S hann=he og=and Mía=mia | V eru=be | P í=in dýrri=expensive búð=store .
    story.3:
      say: S Leó=leo | V mátar=try-on | O fimm=five svarta=black frakka=coat og=and fjóra=four bláa=blue frakka=coat .
    story.4:
      say: E honum=he+DATIVE | V finnast=seem:finnast>like | S þessir=this frakkar=coat+PLURAL | X ekki=not | C fallegir=beautiful>like .
    story.5:
      say: T þá=then | V sér=see | S hann=he | O brúnan=brown frakka=coat | P á=on stól=chair .
    story.6:
      say: S ég=i | V vil=want | O þennan=this fallega=beautiful frakka=coat !
    story.7:
      say: X Leó=leo , | S þetta=this>that | V er=be | C gamli=old frakkinn=coat+DEFINITE þinn=your .
  questions:
    - Hvað mátar Leó marga svarta frakka? | Fimm. | Fjóra. | Tvo.
    - Hvaða frakki finnst Leó fallegur? | Gamli frakkinn hans. | Blár frakki. | Frakkinn hennar Míu.

getting-to-know-you:
  title: Að kynnast
  patterns:
    asking-what-who:
      name: Að spyrja hvað og hver
      shape:
        - hvað V S ?
        - hver V O ?
      notes: question-word-first verb-after-question-word
    asking-where-when:
      name: Að spyrja hvar og hvenær
      shape:
        - hvar V S ?
        - hvenær V S ?
      notes: question-word-first verb-after-question-word
  sentences:
    asking-what-who.1:
      say: O hvað=what@question-word-first | V ert=be>study | S þú=you | Vb að=INFINITIVE læra=study ?
      not: hvað ert þú > hvað þú ert @verb-after-question-word / ert hvað þú @question-word-first / hvað er þú @verb-agrees
    asking-what-who.2:
      say: C hvað=what@question-word-first | V heitir=be:heita+name | S þú=you>your ?
      not: hvað heitir þú > hvað þú heitir @verb-after-question-word / hvernig heitir þú @word-for-this-sense(hvað,hvernig) / hvað heiti þú @verb-agrees
    asking-what-who.3:
      say: C hver=who@question-word-first | V er=be | S þessi=this>that hávaxna=tall kona=woman ?
    asking-what-who.4:
      say: O hvað=what@question-word-first | V þýðir=mean | S þetta=this orð=word ?
      not: þýðir þetta orð > þetta orð þýðir @verb-after-question-word / þýða þetta orð @verb-agrees / þýðir þennan orð @noun-gender(orð,NEUTER)
    asking-what-who.5:
      say: S hver=who@question-word-first | V er=be>have með=with>have@have-with(vera_með) | O spurningu=question ?
    asking-where-when.1:
      say: P hvar=where@question-word-first | V býrð=live | S þú=you ?
      not: hvar býrð þú > hvar þú býrð @verb-after-question-word / hvert býrð þú @word-for-this-sense(hvar,hvert) / hvar býr þú @verb-agrees
    asking-where-when.2:
      say: T hvenær=when@question-word-first | V byrjar=start | S veislan=party+DEFINITE ?
      not: hvenær byrjar veislan > hvenær veislan byrjar @verb-after-question-word / þegar byrjar veislan @word-for-this-sense(hvenær,þegar) / hvenær byrja veislan @verb-agrees
    asking-where-when.3:
      say: P hvar=where@question-word-first | V er=be | S klósettið=restroom+DEFINITE ?
      not: er klósettið > klósettið er @verb-after-question-word / klósettið @word-needed(er) / eru klósettið @verb-agrees
    asking-where-when.4:
      say: T hvenær=when@question-word-first | V lokar=close | S bókasafnið=library+DEFINITE ?
    asking-where-when.5:
      say: P hvar=where@question-word-first | V eru=be | S gestirnir=guest+PLURAL+DEFINITE okkar=our ?
      not: eru gestirnir okkar > gestirnir okkar eru @verb-after-question-word / er gestirnir okkar @verb-agrees / eru okkar gestirnir @owner-after-thing
    story.1:
      say: S Leó=leo | V talar=talk | O við=with:við konu=woman | P í=in>on lestinni=train+DEFINITE .
    story.2:
      say: P hvar=where | V vinnur=work | S þú=you ?
    story.3:
      say: S ég=i | V vinn=work | P á=on>in skrifstofu=office | Pb nálægt=near gömlu=old brúnni=bridge+DEFINITE .
    story.4:
      say: S yngri_systir=younger-sister mín=my | V vinnur=work | X líka=also | P þar=there | L2 og=and | S2 yfirmaður=boss hennar=her | V2 er=be | C2 mjög=very strangur=strict !
      clauses: 2=main
    story.5:
      say: C hvað=what | V heitir=be:heita+name | S yngri_systir=younger-sister þín=your ?
    story.6:
      say: S hún=she>her | V heitir=be:heita+name | C Mía=mia .
    story.7:
      say: S ég=i | V er=be | C þessi=this mjög=very strangi=strict yfirmaður=boss hennar=her .
  questions:
    - Hvar er skrifstofan? | Nálægt brúnni. | Nálægt bókasafninu. | Nálægt hótelinu.
    - Hver er konan í lestinni? | Yfirmaður Míu. | Læknir Míu. | Nágranni Míu.

in-town:
  title: Í bænum
  patterns:
    going-and-coming:
      name: Að fara á stað og koma frá stað
      shape: S V P
      notes: destination-case(ACCUSATIVE) preposition-takes-case(frá,DATIVE)
      forms:
        - er á markaðnum → fer á markaðinn
        - er á ströndinni → fer á ströndina
        - lestarstöðin → frá lestarstöðinni
    giving-instructions:
      name: Að gefa fyrirmæli
      shape:
        - V O
        - ekki V O
      notes: command-form verb-first-in-command negative-command-with(ekki)
      forms:
        - opna → opnaðu, opnið
        - bíða → bíddu, bíðið
        - gleyma → ekki gleyma
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V fer=go | P á=on>to markaðinn=market+DEFINITE+ACCUSATIVE@destination-case(ACCUSATIVE) .
      also: P V S
      not: fer á markaðinn > fer á markaðurinn @destination-case(ACCUSATIVE) / fer markaðinn @word-needed(á) / fara á markaðinn @verb-agrees
    going-and-coming.2:
      say: S þessi=this lest=train | V kemur=come | P frá=from@source-marker(frá) París=paris .
      also: P V S
    going-and-coming.3:
      say: V fer=go | S þessi=this strætó=bus | P á=on>to flugvöllinn=airport+DEFINITE+ACCUSATIVE@destination-case(ACCUSATIVE) ?
      not: á flugvöllinn > á flugvellinum / á flugvöllurinn @destination-case(ACCUSATIVE) / flugvöllinn á @word-before-noun(á)
    going-and-coming.4:
      say: S við=we | V förum=go | P á=on>to ströndina=beach+DEFINITE+ACCUSATIVE@destination-case(ACCUSATIVE) | T á=on laugardögum=saturday+PLURAL .
      also: (T V S P / S V T P / P V S T)
      not: ströndina > ströndinni / ströndin / strandarinnar @destination-case(ACCUSATIVE)
    going-and-coming.5:
      say: S ég=i | V geng=walk | P frá=from@source-marker(frá) lestarstöðinni=station+DEFINITE+DATIVE | Pb á=on>to skrifstofuna=office+DEFINITE+ACCUSATIVE .
      also:
        - (S V Pb P / P V S Pb)
        - Pb V S P
      not: lestarstöðinni > lestarstöðin / lestarstöðina / lestarstöðvarinnar @preposition-takes-case(frá,DATIVE)
    giving-instructions.1:
      say: X [ vinsamlegast=please ] | V opnaðu=open+IMPERATIVE@command-form | O dyrnar=door+DEFINITE .
      also: (V X O / V O , X)
      not: opnaðu dyrnar > opnar dyrnar / að opna dyrnar @command-form / dyrnar opnaðu @verb-first-in-command
    giving-instructions.2:
      say: V beygðu=turn+IMPERATIVE@command-form | P til_hægri=right-direction | Pb á=at horninu=corner+DEFINITE .
      also: V Pb P
      not: beygðu til_hægri > beygir til_hægri / að beygja til_hægri @command-form / til_hægri beygðu @verb-first-in-command
    giving-instructions.3:
      say: V líttu=look:líta+IMPERATIVE@command-form | O á=at kortið=map+DEFINITE .
      not: líttu á > lítur á @command-form / líttu / líttu til @verb-takes-preposition(líta,á)
    giving-instructions.4:
      say: X ekki=not@negative-command-with(ekki) | V@verb-after-negation gleyma=forget+INFINITIVE | O miðanum=ticket+DEFINITE+DATIVE@verb-takes-case(gleyma,DATIVE) [ þínum=your ] !
      not: ekki gleyma > nei gleyma @negative-command-with(ekki) / ekki gleymir @verb-form-after(ekki,INFINITIVE) / gleyma ekki @word-before-word(ekki,gleyma)
    giving-instructions.5:
      say: X [ vinsamlegast=please ] | V bíðið=wait+IMPERATIVE+PLURAL@form-matches-listener | P hér=here .
      also: (V X P / V P , X)
    story.1:
      say: S Mía=mia | V fer=go | P í=in>to almenningsgarðinn=park+DEFINITE | M með=with hundinn=dog+DEFINITE hans=his Toms=tom+GENITIVE .
    story.2:
      say: S hún=she | V gleymir=forget | O leiðinni=way-route+DEFINITE heim=home:heim | L2 og=and | V2 hringir=call | O2 í=in>to Tom=tom .
      clauses: 2=main
    story.3:
      say: V hafðu=have:hafa+IMPERATIVE>worry | X ekki=not | O áhyggjur=worry , | V2 eltu=follow+IMPERATIVE | O2 hundinn=dog+DEFINITE .
      clauses: 2=main
    story.4:
      say: S hundurinn=dog+DEFINITE | V hleypur=run | P úr=from:úr almenningsgarðinum=park+DEFINITE | Pb á=on>to markaðinn=market+DEFINITE .
    story.5:
      say: P þar=there | V situr=sit | S hundurinn=dog+DEFINITE | L2 og=and | V2 horfir=look | O2 á=at stórt=big bein=bone .
      clauses: 2=main
    story.6:
      say: S Mía=mia | V bíður=wait | T í=for-duration tíu=ten mínútur=minute+PLURAL | L2 og=and | V2 kaupir=buy | T2 svo=then:svo | O2 beinið=bone+DEFINITE .
      clauses: 2=main
    story.7:
      say: T núna=now | V man=remember | S hundurinn=dog+DEFINITE | O leiðina=way-route+DEFINITE heim=home:heim !
  questions:
    - Hvert hleypur hundurinn? | Á markaðinn. | Á lestarstöðina. | Á ströndina.
    - Hvað kaupir Mía? | Bein. | Kort. | Miða.

free-time:
  title: Frítími
  patterns:
    being-able:
      name: Að segja hvað maður kann og getur
      shape:
        - S kann að Vb
        - S getur Vb
      notes: skill-or-possibility(kunna,geta) verb-form-after(kunna,INFINITIVE) verb-form-after(geta,SUPINE)
      forms:
        - synda → ég kann að synda
        - koma → ég get komið
    how-often:
      name: Að segja hversu oft
      shape:
        - S V T O
        - S V O T
      notes: frequency-after-verb present-for-habit
      forms:
        - alltaf, oft, stundum
        - dagur → á hverjum degi
        - vika → einu sinni í viku
  sentences:
    being-able.1:
      say: S ég=i | V kann=can:kunna@skill-or-possibility(kunna,geta) | Vb að=INFINITIVE synda=swim .
      not: kann að synda > kann synda @word-needed(að) / kann að syndi @one-verb-changes / kunna að synda @verb-agrees
    being-able.2:
      say: S Ómar=omar | V kann=can:kunna@ability-with(kunna) | Vb [ að=INFINITIVE spila=play-music ] | O á=on@verb-takes-preposition(spila,á) gítar=guitar .
      not: kann að spila > kann spila @word-needed(að) / kann að spilar @one-verb-changes / kannt að spila @verb-agrees
    being-able.3:
      say: V kanntu=can:kunna+you@contraction(kannt,þú) | Vb að=INFINITIVE dansa=dance ?
      not: að dansa > dansa @word-needed(að) / að dansar @one-verb-changes / dansað @verb-form-after(kunna,INFINITIVE)
    being-able.4:
      say: S pabbi=father [ minn=my ] | V kann=can:kunna@ability-with(kunna) | X ekki=not | Vb að=INFINITIVE syngja=sing .
    being-able.5:
      say: S við=we | V getum=can@skill-or-possibility(kunna,geta) | Vb komið=come+SUPINE@verb-form-after(geta,SUPINE) | T á_morgun=tomorrow .
      also: T V S Vb
      not: komið > koma / að koma / komum @verb-form-after(geta,SUPINE)
    how-often.1:
      say: S Leó=leo | V ferðast=travel | T oft=often@frequency-after-verb .
      also: T V S
      not: Leó ferðast oft > Leó oft ferðast @frequency-after-verb / oft Leó ferðast @verb-second / Leó ferðumst oft @verb-agrees
    how-often.2:
      say: S ég=i | V les=read | T á=on hverjum=every@fixed-expression(á_hverjum_degi) degi=day .
      also: T V S
      not: les á hverjum degi > á hverjum degi les @verb-second / les á hver dagur @time-case(DATIVE) / les á hverri degi @noun-gender(dagur,MASCULINE)
    how-often.3:
      say: S við=we | V horfum=watch | T stundum=sometimes@frequency-after-verb | O á=on gamlar=old bíómyndir=movie+PLURAL .
      also: (T V S O / S V O T)
      not: við horfum stundum > við stundum horfum @frequency-after-verb / stundum við horfum @verb-second / við horfa stundum @verb-agrees
    how-often.4:
      say: S hún=she | V hlustar=listen | T alltaf=always@frequency-after-verb | O á=on>to tónlist=music | P í=in bílnum=car+DEFINITE .
      also: (P V S T O / T V S O P)
    how-often.5:
      say: S þær=they+FEMININE | V spila=play | O tennis=tennis | T einu_sinni=once@fixed-expression(einu_sinni_í_viku) í=in>every viku=week .
      also: T V S O
    story.1:
      say: S Nína=nina | V fer=go | T oft=often | P niður=down að=to:að ánni=river+DEFINITE | L2 en=but | S2 hún=she | V2 kann=can:kunna | X2 ekki=not | V2b að=INFINITIVE synda=swim .
      clauses: 2=main
    story.2:
      say: S herra_Silva=mr-silva | V syndir=swim | P þar=there | T á=on hverjum=every morgni=morning .
    story.3:
      say: V getur=can | S þú=you | Vb kennt=teach+SUPINE | R mér=i+DATIVE ?
    story.4:
      say: X já=yes , | L en=but | S ég=i | V þarf=need | Xb líka=also | O hjálp=help-noun , | S2 ég=i | V2 kann=can:kunna | X2 ekki=not | V2b að=INFINITIVE senda=send | O2 myndir=photo+PLURAL .
      clauses: 2=main
    story.5:
      say: S þau=they | V æfa=practice-verb sig=REFLEXIVE | M saman=together | T á=on hverjum=every laugardegi=saturday .
    story.6:
      say: T núna=now | V kann=can:kunna | S Nína=nina | Vb að=INFINITIVE synda=swim .
    story.7:
      say: L og=and | S herra_Silva=mr-silva | V sendir=send | O tuttugu=twenty myndir=photo+PLURAL af=of kettinum=cat+DEFINITE sínum=his:sinn | T á=on hverjum=every degi=day !
  questions:
    - Hversu oft æfa Nína og herra Silva sig saman? | Á hverjum laugardegi. | Á hverjum morgni. | Á hverjum sunnudegi.
    - Hvað er á myndunum hans herra Silva? | Kötturinn hans. | Garðurinn hans. | Áin.
