first-sentences:
  title: De første setningene
  patterns:
    who-does-what:
      name: Hvem gjør hva
      shape: S V O
      notes: verb-second object-after-verb present-for-habit
      forms:
        - å drikke → jeg drikker, hun drikker
        - å kjøpe → han kjøper, vi kjøper
    who-someone-is:
      name: Hvem noen er
      shape: S er C
      notes: be-for-identity(er) complement-after-verb no-article
      forms:
        - å være → jeg er, du er, vi er
        - en lege → hun er lege
  sentences:
    who-does-what.1:
      say: S Mia=mia | V drikker=drink@present-for-habit | O te=tea .
      also: O V S
      not: drikker te > te drikker @verb-second / drikke te @form-needed(PRESENT) / er drikker te @word-not-needed(er)
    who-does-what.2:
      say: S jeg=i | V snakker=speak@present-for-habit | O engelsk=english .
      also: O V S
      not: jeg snakker > meg snakker @subject-case(SUBJECT) / jeg snakke @form-needed(PRESENT) / jeg er snakker @word-not-needed(er)
    who-does-what.3:
      say: S vi=we | V trenger=need | O [ en=INDEFINITE@indefinite-new(en) ] taxi=taxi .
      also: O V S
      not: trenger en taxi > en taxi trenger @verb-second / trenger taxi en @word-before-noun(en) / trenger et taxi @article-agrees
    who-does-what.4:
      say: S Omar=omar | V kjøper=buy | O brød=bread@no-article .
      also: O V S
      not: kjøper brød > brød kjøper @verb-second / kjøpe brød @form-needed(PRESENT) / er kjøper brød @word-not-needed(er)
    who-does-what.5:
      say: S barna=child+PLURAL+DEFINITE@definite-ending | V spiser=eat | O epler=apple+PLURAL .
      also: O V S
      not: spiser epler > epler spiser @verb-second / spise epler @form-needed(PRESENT) / er spiser epler @word-not-needed(er)
    who-someone-is.1:
      say: S Sara=sara | V er=be@be-for-identity(er) | C lege=doctor@no-article .
      not: er lege > lege @word-needed(er) / lege er @verb-second / være lege @form-needed(PRESENT)
    who-someone-is.2:
      say: S jeg=i | V er=be@be-for-identity(er) | C student=student@no-article .
      not: jeg er > jeg @word-needed(er) / meg er @subject-case(SUBJECT) / jeg være @form-needed(PRESENT)
    who-someone-is.3:
      say: S han=he | V er=be@be-for-identity(er) | C lærer=teacher@no-article .
      not: er lærer > lærer er @verb-second / lærer @word-needed(er) / er et lærer @no-article
    who-someone-is.4:
      say: S vi=we | V er=be@be-for-identity(er) | C naboer=neighbor+PLURAL@plural-form .
      not: er naboer > naboer @word-needed(er) / naboer er @verb-second / er en naboer @word-not-needed(en)
    who-someone-is.5:
      say: S du=you | V er=be@be-for-identity(er) | C [ en=INDEFINITE ] kunstner=artist !
    story.1:
      say: S Tom=tom og=and Mia=mia | V er=be | C naboer=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V steker=fry>cook | O en=INDEFINITE fisk=fish .
    story.3:
      say: S Mia=mia | V åpner=open | O vinduet=window+DEFINITE .
    story.4:
      say: S en=INDEFINITE katt=cat | V stjeler=steal | O fisken=fish+DEFINITE !
    story.5:
      say: S Tom=tom og=and Mia=mia | V ler=laugh .
    story.6:
      say: S de=they | V spiser=eat | O brød=bread .
    story.7:
      say: T nå=now | V er=be | S de=they | C venner=friend+PLURAL .
  questions:
    - Hvem åpner vinduet? | Mia. | Tom. | Katten.
    - Hva spiser Tom og Mia? | Brød. | Fisk. | Epler.

daily-life:
  title: Hverdagen
  patterns:
    saying-when:
      name: Si når
      shape:
        - S V O T
        - T V S O
      notes: time-after-verb verb-second subject-after-verb-second
      forms:
        - en morgen → om morgenen
        - en natt → om natten
        - ni → klokken ni
    saying-where:
      name: Si hvor
      shape:
        - S V P
        - P V S
      notes: place-after-verb place-marker(på) definite-ending
      forms:
        - et bord → på bordet
        - en seng → under sengen
        - hjem → hjemme
  sentences:
    saying-when.1:
      say: S Nina=nina | V løper=run | T om=in:om@time-marker(om) morgenen=morning+DEFINITE .
      also: T V S
      not: om morgenen > morgenen om @word-before-noun(om) / i morgenen @time-marker(om) / om morgen @form-needed(DEFINITE)
    saying-when.2:
      say: S jeg=i | V jobber=work | T i_dag=today@fixed-expression(i_dag) .
      also: T V S
      not: jeg jobber i_dag > i_dag jeg jobber / jeg i_dag jobber @verb-second / jeg jobber på i_dag @word-not-needed(på)
    saying-when.3:
      say: S banken=bank+DEFINITE | V åpner=open | T klokken=oclock@time-marker(klokken) ni=nine .
      also:
        - T V S
        - banken åpner ni.
      not: klokken ni > ni klokken @word-before-word(klokken,ni) / på klokken ni @word-not-needed(på) / klokke ni @form-needed(DEFINITE)
    saying-when.4:
      say: S vi=we | V spiller=play | O fotball=soccer | T [ på=on@time-marker(på) ] søndager=sunday+PLURAL .
      also: (T V S O / O V S T)
    saying-when.5:
      say: S han=he | V skriver=write | T om=at:om@time-marker(om) natten=night+DEFINITE .
      also: T V S
      not: han skriver om natten > om natten han skriver / han om natten skriver @verb-second / han skriver natten om @word-before-noun(om)
    saying-where.1:
      say: S Sara=sara | V jobber=work | P på=on>at@place-marker(på) [ et=INDEFINITE ] sykehus=hospital .
      also: P V S
      not: på et sykehus > et sykehus på @word-before-noun(på) / et sykehus @word-needed(på) / på en sykehus @noun-gender(sykehus,NEUTER)
    saying-where.2:
      say: S jeg=i | V bor=live | P nær=near@place-marker(nær) elven=river+DEFINITE .
      also: P V S
    saying-where.3:
      say: S nøklene=key+PLURAL+DEFINITE | V ligger=lie>be | P på=on@place-marker(på) bordet=table+DEFINITE@definite-ending .
      also: P V S
      not: ligger på bordet > på bordet ligger @verb-second / ligger bordet på @word-before-noun(på) / ligger bordet @word-needed(på)
    saying-where.4:
      say: S katten=cat+DEFINITE | V sover=sleep | P under=under@place-marker(under) sengen=bed+DEFINITE .
      also: P V S
      not: under sengen > sengen under @word-before-noun(under) / under av sengen @word-not-needed(av) / under seng @definite-ending
    saying-where.5:
      say: S vi=we | V er=be | P hjemme=at+home@form-of-word(hjem,hjemme) .
      also: P V S
      not: hjemme > hjem @word-for-this-sense(hjemme,hjem) / på hjemme @word-not-needed(på) / i hjemme @word-not-needed(i)
    story.1:
      say: S Omar=omar | V jobber=work | P på=on>at en=INDEFINITE skole=school .
    story.2:
      say: T i_dag=today | V våkner=wake-up | S han=he | Tb sent=late-adv .
    story.3:
      say: S han=he | V spiser=eat | O frokost=breakfast | P på=on bussen=bus+DEFINITE .
    story.4:
      say: T klokken=oclock åtte=eight | V er=be | S han=he | P i=in klasserommet=classroom+DEFINITE .
    story.5:
      say: L men=but | S barna=child+PLURAL+DEFINITE | V er=be | X ikke=not | P der=there .
    story.6:
      say: S Sara=sara | V ringer=call | T klokken=oclock ni=nine .
    story.7:
      say: X Omar=omar , | T i_dag=today | V er=be | S det=PLACEHOLDER | C fridag=holiday !
  questions:
    - Hvor spiser Omar frokost? | På bussen. | Hjemme. | På skolen.
    - Når ringer Sara? | Klokken ni. | Klokken åtte. | Om natten.

yes-and-no:
  title: Ja og nei
  patterns:
    saying-no:
      name: Si nei
      shape: S V ikke O
      notes: negation-with(ikke) negation-after-verb
      forms:
        - jeg spiser → jeg spiser ikke
    yes-no-questions:
      name: Stille ja/nei-spørsmål
      shape: V S O ?
      notes: verb-first-in-question subject-after-verb-in-question
      forms:
        - du snakker → snakker du?
  sentences:
    saying-no.1:
      say: S jeg=i | V spiser=eat | X ikke=not@negation-with(ikke) | O kjøtt=meat .
      also: O V S X
      not: spiser ikke > ikke spiser @negation-after-verb / spiser nei @word-for-this-sense(ikke,nei) / gjør ikke spiser @word-not-needed(gjør)
    saying-no.2:
      say: S Mia=mia | V drikker=drink | X ikke=not@negation-with(ikke) | O kaffe=coffee .
      also: O V (S X)
      not: drikker ikke > ikke drikker @negation-after-verb / drikker nei @word-for-this-sense(ikke,nei) / drikke ikke @form-needed(PRESENT)
    saying-no.3:
      say: X beklager=sorry , | S jeg=i | V forstår=understand | Xb ikke=not@negation-with(ikke) .
      also: S V Xb , X
    saying-no.4:
      say: S vi=we | V er=be | X ikke=not@negation-with(ikke) | C turister=tourist+PLURAL .
      also: C V S X
      not: er ikke > ikke er @negation-after-verb / ikke @word-needed(er) / er nei @word-for-this-sense(ikke,nei)
    saying-no.5:
      say: S telefonen=phone+DEFINITE | V er=be | X ikke=not@negation-with(ikke) | P i=in vesken=bag+DEFINITE .
      also: P V (S X)
      not: er ikke > ikke er @negation-after-verb / ikke @word-needed(er) / er ingen @word-for-this-sense(ikke,ingen)
    yes-no-questions.1:
      say: V snakker=speak@verb-first-in-question | S du=you | O engelsk=english ?
      not: snakker du > gjør du snakker @word-not-needed(gjør) / snakke du @form-needed(PRESENT) / snakker deg @subject-case(SUBJECT)
    yes-no-questions.2:
      say: V trenger=need@verb-first-in-question | S du=you | O hjelp=help-noun ?
      not: trenger du hjelp > du hjelp trenger @verb-first-in-question / trenger hjelp du @object-after-subject / er du trenger hjelp @word-not-needed(er)
    yes-no-questions.3:
      say: V stopper=stop@verb-first-in-question | S toget=train+DEFINITE | P her=here ?
      not: stopper toget her > toget her stopper @verb-first-in-question / gjør toget stopper her @word-not-needed(gjør) / stoppe toget her @form-needed(PRESENT)
    yes-no-questions.4:
      say: V er=be@verb-first-in-question | S Leo=leo | P på=on>at hotellet=hotel+DEFINITE ?
    yes-no-questions.5:
      say: V vet=know@verb-first-in-question | S de=they | O adressen=address+DEFINITE ?
      not: vet de > gjør de vet @word-not-needed(gjør) / vite de @form-needed(PRESENT) / er de vet @word-not-needed(er)
    story.1:
      say: S katten=cat+DEFINITE | V spiser=eat | X ikke=not , | L2 og=and | S2 herr_Silva=mr-silva | V2 ringer=call | O2 Sara=sara .
      clauses: 2=main
    story.2:
      say: V trenger=need | S katten=cat+DEFINITE | O medisin=medicine ?
    story.3:
      say: X beklager=sorry , | S jeg=i | V vet=know | Xb ikke=not .
    story.4:
      say: T om=in:om kvelden=evening+DEFINITE | V ser=see | S Sara=sara | O Tom=tom og=and katten=cat+DEFINITE | P i=in hagen=garden+DEFINITE .
    story.5:
      say: X Tom=tom , | V mater=feed | S du=you | O katten=cat+DEFINITE ?
    story.6:
      say: X ja=yes , | L og=and | S Mia=mia | V mater=feed | Xb også=also | O katten=cat+DEFINITE .
    story.7:
      say: X herr_Silva=mr-silva , | S katten=cat+DEFINITE | V trenger=need | Xb ikke=not | O lege=doctor !
  questions:
    - Hvor ser Sara katten? | I hagen. | Under sengen. | Nær elven.
    - Hvem mater katten? | Tom og Mia. | Sara og Omar. | Leo og Nina.

family:
  title: Familien
  patterns:
    having-something:
      name: Si hva du har
      shape: S har O
      notes: have-with(har) article-agrees
      forms:
        - å ha → har
        - en hund, et barn
    whose-it-is:
      name: Si hvem noe tilhører
      shape:
        - S V … min
        - S V Saras …
      notes: word-after-noun(min) possessive-agrees possession-with(-s)
      forms:
        - en familie → familien min
        - et hus → huset mitt
        - foreldre → foreldrene mine
        - Sara → Saras mann
  sentences:
    having-something.1:
      say: S Tom=tom | V har=have@have-with(har) | O [ en=INDEFINITE ] hund=dog .
      not: har en hund > en hund har @verb-second / ha en hund @form-needed(PRESENT) / har et hund @noun-gender(hund,MASCULINE)
    having-something.2:
      say: S jeg=i | V har=have@have-with(har) | O [ en=INDEFINITE ] storebror=older-brother .
      not: jeg har en > meg har en @have-with(har) / jeg ha en @form-needed(PRESENT) / jeg har et @article-agrees
    having-something.3:
      say: V har=have@have-with(har) | S du=you | O barn=child+PLURAL ?
      not: har du > gjør du har @word-not-needed(gjør) / har deg @subject-case(SUBJECT) / ha du @form-needed(PRESENT)
    having-something.4:
      say: S de=they | V har=have@have-with(har) | O en=INDEFINITE datter=daughter .
    having-something.5:
      say: S vi=we | V har=have@have-with(har) | X ikke=not | O bil=car@no-article .
      also: O V S X
      not: har ikke > ikke har @negation-after-verb / har nei @word-for-this-sense(ikke,nei) / ha ikke @form-needed(PRESENT)
    whose-it-is.1:
      say: S dette=this | V er=be | C familien=family+DEFINITE min=my@word-after-noun(min) .
      not: familien min > familien mitt / familien mine @possessive-agrees / familien meg @word-for-this-sense(min,meg)
    whose-it-is.2:
      say: S Omar=omar | V er=be | C Saras=sara+GENITIVE@possession-with(-s) mann=husband .
      also: C V S
      not: Saras mann > mann Saras @owner-before-thing / Sara mann @possession-with(-s) / Saras en mann @word-not-needed(en)
    whose-it-is.3:
      say: V er=be | S dette=this | C paraplyen=umbrella+DEFINITE din=your@word-after-noun(din) ?
      not: din > ditt / dine @possessive-agrees / deg @word-for-this-sense(din,deg)
    whose-it-is.4:
      say: S moren=mother+DEFINITE hennes=her@word-after-noun(hennes) | V er=be | C sykepleier=nurse .
    whose-it-is.5:
      say: S foreldrene=parent+PLURAL+DEFINITE våre=our+PLURAL@possessive-agrees | V har=have | O [ en=INDEFINITE ] gård=farm .
      not: våre > vår / vårt @possessive-agrees / oss @word-for-this-sense(våre,oss)
    story.1:
      say: S Mia=mia | V finner=find | O et=INDEFINITE bilde=photo | P i=in boken=book+DEFINITE til=to>of herr_Silva=mr-silva .
    story.2:
      say: P på=on>in bildet=photo+DEFINITE | V sitter=sit>be | S en=INDEFINITE ung=young mann=man | Pb på=on en=INDEFINITE motorsykkel=motorcycle .
    story.3:
      say: V er=be | S dette=this | C sønnen=son+DEFINITE din=your ?
    story.4:
      say: X nei=no , | S det=that | V er=be | C meg=i+OBJECT !
    story.5:
      say: S motorsykkelen=motorcycle+DEFINITE | V står=stand>be | P i=in garasjen=garage+DEFINITE min=my , | L2 og=and | S2 jeg=i | V2 har=have | O2 nøkkelen=key+DEFINITE .
      clauses: 2=main
    story.6:
      say: V har=have | S du=you | O tid=time | T i_dag=today ?
    story.7:
      say: T om=in:om ettermiddagen=afternoon+DEFINITE | V ser=see | S naboene=neighbor+PLURAL+DEFINITE | O Mia=mia og=and herr_Silva=mr-silva | P på=on motorsykkelen=motorcycle+DEFINITE !
  questions:
    - Hvor finner Mia bildet? | I en bok. | I en veske. | I garasjen.
    - Hvem er mannen på bildet? | Herr Silva. | Sønnen til herr Silva. | Saras mann.

at-home:
  title: Hjemme
  patterns:
    describing-things:
      name: Hvordan noe er
      shape: S er C
      notes: adjective-agrees complement-after-verb
      forms:
        - kald → kaldt → kalde
        - vakker → vakkert → vakre
        - liten → lite → små
    what-is-there:
      name: Si hva som finnes et sted
      shape:
        - det er … P
        - P er det …
      notes: existence-with(det_er) placeholder-subject(det) existing-thing-after-verb
  sentences:
    describing-things.1:
      say: S kjøkkenet=kitchen+DEFINITE | V er=be | C lite=small+NEUTER@adjective-agrees .
      not: er lite > er liten / er små @adjective-agrees / lite @word-needed(er)
    describing-things.2:
      say: S vannet=water+DEFINITE | V er=be | C kaldt=cold+NEUTER@adjective-agrees .
      not: er kaldt > er kald / er kalde @noun-gender(vann,NEUTER) / kaldt er @verb-second
    describing-things.3:
      say: S huset=house+DEFINITE ditt=your+NEUTER | V er=be | C vakkert=beautiful+NEUTER@adjective-agrees !
      not: er vakkert > er vakker / er vakre @adjective-agrees / vakkert @word-needed(er)
    describing-things.4:
      say: V er=be | S håndklærne=towel+PLURAL+DEFINITE | C rene=clean+PLURAL@adjective-agrees ?
      not: håndklærne rene > håndklærne ren / håndklærne rent @adjective-agrees / rene håndklærne @complement-after-subject
    describing-things.5:
      say: S jeg=i | V er=be | C veldig=very@word-before-word(veldig,trøtt) trøtt=tired .
    what-is-there.1:
      say: S det=PLACEHOLDER | V er=be>exist@existence-with(det_er) | Sb@existing-thing-after-verb et=INDEFINITE tre=tree | P i=in hagen=garden+DEFINITE .
      also: P V S Sb
      not: det er et > er et @word-needed(det) / det har et @existence-with(det_er) / det er en @noun-gender(tre,NEUTER)
    what-is-there.2:
      say: S det=PLACEHOLDER | V står=stand>exist@existence-with(det_står) | Sb@existing-thing-after-verb kopper=cup+PLURAL | P på=on hyllen=shelf+DEFINITE .
      also:
        - P V S Sb
        - P V Sb ~S
      not: det står > de står / den står @word-never-changes(det) / står @word-needed(det)
    what-is-there.3:
      say: V er=be>exist@existence-with(det_er) | S det=PLACEHOLDER | Sb@existing-thing-after-verb dusj=shower | P på=on>in badet=bathroom+DEFINITE ?
      not: er det > er den / er de @word-never-changes(det) / være det @form-needed(PRESENT)
    what-is-there.4:
      say: S det=PLACEHOLDER | V er=be>exist | X ikke=not>none@absence-with(det_er_ikke) | Sb@existing-thing-after-verb melk=milk | P i=in kjøleskapet=fridge+DEFINITE .
      also: (P V S X Sb / Sb V S X P)
      not: det er ikke > det ikke er @negation-after-verb / er ikke @word-needed(det) / det er nei @word-for-this-sense(ikke,nei)
    what-is-there.5:
      say: S det=PLACEHOLDER | V er=be>exist@existence-with(det_er) | Sb@existing-thing-after-verb en=INDEFINITE mus=mouse | P på=on>in rommet=room+DEFINITE mitt=my+NEUTER !
      also: P V S Sb
    story.1:
      say: S Mias=mia+GENITIVE leilighet=apartment | V er=be | C fin=nice , | L2 men=but | S2 det=PLACEHOLDER | V2 er=be>exist | S2b@existing-thing-after-verb ingen=none stoler=chair+PLURAL | P2 der=there .
      clauses: 2=main
    story.2:
      say: T i_dag=today | V er=be | S det=PLACEHOLDER | C bursdagen=birthday+DEFINITE hennes=her , | L2 og=and | S2 hun=she | V2 er=be | C2 alene=alone .
      clauses: 2=main
    story.3:
      say: T om=in:om kvelden=evening+DEFINITE | V hører=hear | S hun=she | O en=INDEFINITE lyd=noise .
    story.4:
      say: S det=PLACEHOLDER | V står=stand>exist | Sb@existing-thing-after-verb folk=people | P utenfor=outside-of>at døren=door+DEFINITE !
    story.5:
      say: S det=it>they | V er=be | C naboene=neighbor+PLURAL+DEFINITE hennes=her .
    story.6:
      say: S Tom=tom | V har_med=bring:ha_med | O en=INDEFINITE kake=cake , | L2 og=and | S2 alle=everyone | V2 har_med=bring:ha_med | O2 en=INDEFINITE stol=chair .
      clauses: 2=main
    story.7:
      say: T nå=now | V er=be | S leiligheten=apartment+DEFINITE | C full=full , | L2 og=and | S2 Mia=mia | V2 er=be | C2 glad=happy .
      clauses: 2=main
  questions:
    - Hvem står utenfor døren? | Naboene til Mia. | Foreldrene til Mia. | Storebroren til Mia.
    - Hva har alle med? | En stol. | En kopp. | En bok.

food:
  title: Mat
  patterns:
    liking-things:
      name: Si hva du liker
      shape: S liker O
      notes: like-with(liker) verb-takes-direct-object(like)
    wanting-and-ordering:
      name: Ønske og bestille
      shape:
        - S vil ha O
        - S vil gjerne ha O
      notes: want-with(vil_ha) request-with(gjerne)
  sentences:
    liking-things.1:
      say: S jeg=i | V liker=like@like-with(liker) | O sjokolade=chocolate .
      also: O V S
      not: jeg liker > meg liker @like-with(liker) / jeg liker på @verb-takes-direct-object(like) / jeg like @form-needed(PRESENT)
    liking-things.2:
      say: V liker=like@like-with(liker) | S du=you | O ost=cheese ?
      not: liker du > liker deg @like-with(liker) / gjør du liker @word-not-needed(gjør) / liker du om @verb-takes-direct-object(like)
    liking-things.3:
      say: S datteren=daughter+DEFINITE min=my | V liker=like@like-with(liker) | X ikke=not | O grønnsaker=vegetable+PLURAL .
      also: O V (S X)
      not: liker ikke > ikke liker @negation-after-verb / like ikke @form-needed(PRESENT) / liker ikke av @verb-takes-direct-object(like)
    liking-things.4:
      say: S vi=we | V liker=like@like-with(liker) | O denne=this restauranten=restaurant+DEFINITE .
      also: O V S
      not: denne > dette / disse @word-agrees-with(denne,restauranten) / på denne @verb-takes-direct-object(like)
    liking-things.5:
      say: S barna=child+PLURAL+DEFINITE | V elsker=love@like-with(elsker) | O is=ice-cream .
      also: O V S
    wanting-and-ordering.1:
      say: S jeg=i | V vil=want@want-with(vil_ha) | Vb ha=have | O [ et=INDEFINITE ] smørbrød=sandwich .
      also: O V S Vb
      not: vil ha > vil @word-needed(ha) / vil å ha @word-not-needed(å) / vil har @verb-form-after(vil,INFINITIVE)
    wanting-and-ordering.2:
      say: V vil=want@want-with(vil_ha) | S du=you | Vb ha=have | O sukker=sugar ?
      not: du ha > du @word-needed(ha) / ha du @word-before-word(du,ha) / du har @verb-form-after(vil,INFINITIVE)
    wanting-and-ordering.3:
      say: S hun=she | V vil=want@want-with(vil_ha) | X ikke=not | Vb ha=have | O ris=rice .
      also: O V S X Vb
      not: vil ikke ha > ikke vil ha @negation-after-verb / vil ha ikke @word-before-word(ikke,ha) / vil ikke @word-needed(ha)
    wanting-and-ordering.4:
      say: S jeg=i | V vil=want | X [ gjerne=gladly@request-with(gjerne) ] | Vb ha=have | O [ en=INDEFINITE ] salat=salad , | Xb [ takk=thank-you>please ] .
      also: O V S X Vb , Xb
      not: vil gjerne ha > gjerne vil ha @verb-second / vil gjerne @word-needed(ha) / vil gjerne å ha @word-not-needed(å)
    wanting-and-ordering.5:
      say: S vi=we | V vil=want | X [ gjerne=gladly@request-with(gjerne) ] | Vb ha=have | O juice=juice , | Xb [ takk=thank-you>please ] .
      also: O V S X Vb , Xb
    story.1:
      say: S Sara=sara | V er=be | C sulten=hungry | L2 og=and | V2 vil=want | V2b ha=have | O2 suppe=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V lager_mat=cook , | L2 men=but | S2 suppen=soup+DEFINITE hans=his | V2 er=be | C2 veldig=very salt=salty .
      clauses: 2=main
    story.3:
      say: V liker=like | S du=you | O suppen=soup+DEFINITE min=my ?
    story.4:
      say: S jeg=i | V liker=like | O skålen=bowl+DEFINITE .
    story.5:
      say: S Omar=omar | V smaker=taste-verb | O på=on suppen=soup+DEFINITE | L2 og=and | V2 ringer=call | R2 til=to en=INDEFINITE restaurant=restaurant .
      clauses: 2=main
    story.6:
      say: S vi=we | V vil=want | X gjerne=gladly | Vb ha=have | O en=INDEFINITE pizza=pizza , | Xb takk=thank-you>please .
    story.7:
      say: S servitøren=waiter+DEFINITE | V vet=know | T allerede=already | O adressen=address+DEFINITE deres=their .
  questions:
    - Hva liker Sara? | Skålen. | Suppen. | Brødet.
    - Hva bestiller Omar? | En pizza. | En salat. | Ris.

shopping:
  title: På handletur
  patterns:
    what-kind:
      name: Si hva slags
      shape:
        - S V en hvit …
        - S V den hvite …
      notes: adjective-before-noun adjective-agrees definite-repeated
      forms:
        - en stor eske → et stort hus → store esker
        - en rød kjole → den røde kjolen
    counting-and-amounts:
      name: Antall og mengder
      shape:
        - S V tre …
        - S V litt …
      notes: plural-form number-takes-form(mange,PLURAL)
      forms:
        - en tomat → tre tomater
        - et egg → seks egg
        - en flaske vann → to flasker vann
  sentences:
    what-kind.1:
      say: S jeg=i | V vil=want | Vb ha=have | O [ en=INDEFINITE ] hvit=white@adjective-before-noun skjorte=shirt .
      also: O V S Vb
      not: hvit skjorte > skjorte hvit @adjective-before-noun / hvitt skjorte / hvite skjorte @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V trenger=need | O nye=new+PLURAL@adjective-agrees sko=shoe+PLURAL .
      also: O V S
      not: nye sko > sko nye @adjective-before-noun / nytt sko @adjective-agrees / en nye sko @word-not-needed(en)
    what-kind.3:
      say: V har=have | S du=you | O en=INDEFINITE stor=big@adjective-before-noun eske=box ?
      not: stor eske > eske stor @adjective-before-noun / stort eske / store eske @adjective-agrees
    what-kind.4:
      say: S hun=she | V liker=like | O den=DEFINITE@definite-known(den) røde=red+DEFINITE@definite-repeated kjolen=dress+DEFINITE .
      also: O V S
      not: den røde > den rød / den rødt @adjective-ending-after(den) / det røde @article-agrees
    what-kind.5:
      say: S det=that | V er=be | C [ en=INDEFINITE ] god=good@adjective-before-noun pris=price .
    counting-and-amounts.1:
      say: S Tom=tom | V kjøper=buy | O tre=three tomater=tomato+PLURAL@plural-form .
      also: O V S
      not: tre tomater > tre tomat @plural-form / tomater tre @word-before-noun(tre) / tre av tomater @word-not-needed(av)
    counting-and-amounts.2:
      say: S vi=we | V trenger=need | O seks=six@word-before-noun(seks) egg=egg+PLURAL .
      also: O V S
    counting-and-amounts.3:
      say: S jeg=i | V vil=want | X [ gjerne=gladly ] | Vb ha=have | O to=two flasker=bottle+PLURAL@plural-form vann=water .
      also: O V S X Vb
      not: to flasker vann > to flaske vann @plural-form / flasker to vann @word-before-noun(to) / to vann flasker @word-before-word(flasker,vann)
    counting-and-amounts.4:
      say: S det=PLACEHOLDER | V er=be>exist | Sb@existing-thing-after-verb mange=many@number-takes-form(mange,PLURAL) butikker=store+PLURAL | P i=in>on denne=this gaten=street+DEFINITE .
      also: P V S Sb
      not: mange butikker > mange butikk @plural-form / butikker mange @word-before-noun(mange) / mange av butikker @word-not-needed(av)
    counting-and-amounts.5:
      say: S jeg=i | V har=have | O litt=a-little@partitive-amount(litt) penger=money .
      also: O V S
      not: litt penger > liten penger @word-for-this-sense(litt,liten) / en litt penger @word-not-needed(en) / penger litt @word-before-noun(litt)
    story.1:
      say: S Leo=leo | V vil=want | Vb ha=have | O en=INDEFINITE ny=new frakk=coat .
    story.2:
      say: S han=he og=and Mia=mia | V er=be | P i=in en=INDEFINITE dyr=expensive butikk=store .
    story.3:
      say: S Leo=leo | V prøver=try-on | O fem=five svarte=black+PLURAL og=and fire=four blå=blue frakker=coat+PLURAL .
    story.4:
      say: S han=he | V liker=like | X ikke=not | O disse=this+PLURAL frakkene=coat+PLURAL+DEFINITE .
    story.5:
      say: T så=then | V ser=see | S han=he | O en=INDEFINITE brun=brown frakk=coat | P på=on en=INDEFINITE stol=chair .
    story.6:
      say: S jeg=i | V vil=want | Vb ha=have | O denne=this flotte=beautiful:flott frakken=coat+DEFINITE !
    story.7:
      say: X Leo=leo , | S det=that | V er=be | C den=DEFINITE gamle=old frakken=coat+DEFINITE din=your .
  questions:
    - Hvor mange svarte frakker prøver Leo? | Fem. | Fire. | To.
    - Hvilken frakk liker Leo? | Den gamle frakken sin. | En blå frakk. | Frakken til Mia.

getting-to-know-you:
  title: Bli kjent
  patterns:
    asking-what-who:
      name: Spørre hva og hvem
      shape:
        - hva V S ?
        - hvem V O ?
      notes: question-word-first verb-after-question-word
    asking-where-when:
      name: Spørre hvor og når
      shape:
        - hvor V S ?
        - når V S ?
      notes: question-word-first verb-after-question-word
  sentences:
    asking-what-who.1:
      say: O hva=what@question-word-first | V studerer=study | S du=you ?
      not: studerer du > du studerer @verb-after-question-word / studere du @form-needed(PRESENT) / er du studerer @word-not-needed(er)
    asking-what-who.2:
      say: C hva=what@question-word-first | V heter=be:hete+name@fixed-expression(hva_heter_du) | S du=you>your ?
      not: hva heter du > hva du heter @verb-after-question-word / hvordan heter du @word-for-this-sense(hva,hvordan) / hvem heter du @word-for-this-sense(hva,hvem)
    asking-what-who.3:
      say: C hvem=who@question-word-first | V er=be | S den=that høye=tall+DEFINITE kvinnen=woman+DEFINITE ?
      not: hvem er > er hvem @question-word-first / hvem @word-needed(er) / hvem være @form-needed(PRESENT)
    asking-what-who.4:
      say: O hva=what@question-word-first | V betyr=mean | S dette=this+NEUTER ordet=word+DEFINITE ?
      not: betyr dette ordet > dette ordet betyr @verb-after-question-word / gjør dette ordet betyr @word-not-needed(gjør) / betyr denne ordet @noun-gender(ord,NEUTER)
    asking-what-who.5:
      say: S hvem=who@question-word-first | V har=have | O [ et=INDEFINITE ] spørsmål=question ?
    asking-where-when.1:
      say: P hvor=where@question-word-first | V bor=live | S du=you ?
      not: bor du > du bor @verb-after-question-word / bo du @form-needed(PRESENT) / gjør du bor @word-not-needed(gjør)
    asking-where-when.2:
      say: T når=when@question-word-first | V begynner=start | S festen=party+DEFINITE ?
      not: begynner festen > festen begynner @verb-after-question-word / begynne festen @form-needed(PRESENT) / gjør festen begynner @word-not-needed(gjør)
    asking-where-when.3:
      say: P hvor=where@question-word-first | V er=be | S toalettet=restroom+DEFINITE ?
      not: hvor er toalettet > hvor toalettet er @verb-after-question-word / hvor toalettet @word-needed(er) / er hvor toalettet @question-word-first
    asking-where-when.4:
      say: T når=when@question-word-first | V stenger=close:stenge | S biblioteket=library+DEFINITE ?
      not: når stenger biblioteket > når biblioteket stenger @verb-after-question-word / stenger når biblioteket @question-word-first / når stenge biblioteket @form-needed(PRESENT)
    asking-where-when.5:
      say: P hvor=where@question-word-first | V er=be | S gjestene=guest+PLURAL+DEFINITE [ våre=our+PLURAL ] ?
    story.1:
      say: S Leo=leo | V snakker=talk | M med=with en=INDEFINITE kvinne=woman | P på=on toget=train+DEFINITE .
    story.2:
      say: P hvor=where | V jobber=work | S du=you ?
    story.3:
      say: S jeg=i | V jobber=work | P på=on>in et=INDEFINITE kontor=office | Pb nær=near den=DEFINITE gamle=old broen=bridge+DEFINITE .
    story.4:
      say: S lillesøsteren=younger-sister+DEFINITE min=my | V jobber=work | X også=also | P der=there , | L2 og=and | S2 sjefen=boss+DEFINITE hennes=her | V2 er=be | C2 veldig=very streng=strict !
      clauses: 2=main
    story.5:
      say: C hva=what | V heter=be:hete+name | S lillesøsteren=younger-sister+DEFINITE din=your ?
    story.6:
      say: S hun=she>her | V heter=be:hete+name | C Mia=mia .
    story.7:
      say: S jeg=i | V er=be | C den=DEFINITE veldig=very strenge=strict sjefen=boss+DEFINITE hennes=her .
  questions:
    - Hvor ligger kontoret? | Nær broen. | Nær biblioteket. | Nær hotellet.
    - Hvem er kvinnen på toget? | Sjefen til Mia. | Legen til Mia. | Naboen til Mia.

in-town:
  title: I byen
  patterns:
    going-and-coming:
      name: Til og fra et sted
      shape:
        - S V til …
        - S V fra …
      notes: destination-marker(til) source-marker(fra)
    giving-instructions:
      name: Si hva noen skal gjøre
      shape:
        - V O
        - ikke V O
      notes: command-form verb-first-in-command negative-command-with(ikke)
      forms:
        - å vente → vent!
        - å se → se!
        - å glemme → ikke glem!
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V går=go:gå | P til=to@destination-marker(til) markedet=market+DEFINITE .
      also: P V S
      not: til markedet > markedet @word-needed(til) / markedet til @word-before-noun(til) / å markedet @word-for-this-sense(til,å)
    going-and-coming.2:
      say: S dette=this+NEUTER toget=train+DEFINITE | V kommer=come | P fra=from@source-marker(fra) Paris=paris .
      also: P V S
      not: fra Paris > av Paris @word-for-this-sense(fra,av) / Paris fra @word-before-noun(fra) / Paris @word-needed(fra)
    going-and-coming.3:
      say: V går=go:gå | S denne=this bussen=bus+DEFINITE | P til=to@destination-marker(til) flyplassen=airport+DEFINITE ?
      not: til flyplassen > flyplassen @word-needed(til) / flyplassen til @word-before-noun(til) / hos flyplassen @destination-marker(til)
    going-and-coming.4:
      say: S vi=we | V drar=go | P til=to@destination-marker(til) stranden=beach+DEFINITE | T på=on lørdager=saturday+PLURAL .
      also:
        - (T V S P / P V S T)
        - vi drar på stranden lørdager.
        - lørdager drar vi på stranden.
        - vi drar til stranden lørdager.
        - lørdager drar vi til stranden.
    going-and-coming.5:
      say: S jeg=i | V går=walk | P fra=from@source-marker(fra) stasjonen=station+DEFINITE | Pb til=to@destination-marker(til) kontoret=office+DEFINITE .
      also:
        - (S V Pb P / P V S Pb / P Pb V S)
        - Pb V S P
      not: fra stasjonen > stasjonen fra @word-before-noun(fra) / av stasjonen @word-for-this-sense(fra,av) / stasjonen @word-needed(fra)
    giving-instructions.1:
      say: V åpne=open+IMPERATIVE@command-form | O døren=door+DEFINITE , | X [ er_du_snill=please:er_du_snill@request-with(er_du_snill) ] .
      not: åpne døren > åpner døren @command-form / å åpne døren @word-not-needed(å) / døren åpne @verb-first-in-command
    giving-instructions.2:
      say: V sving=turn+IMPERATIVE@command-form | P til_høyre=right-direction | Pb ved=at hjørnet=corner+DEFINITE .
      also: Pb , V P
      not: sving > svinger / svinge @command-form / å sving @word-not-needed(å)
    giving-instructions.3:
      say: V se=look+IMPERATIVE@command-form | O på=on>at@verb-takes-preposition(se,på) kartet=map+DEFINITE .
      not: se på > ser på @command-form / på se @verb-first-in-command / se hos @verb-takes-preposition(se,på)
    giving-instructions.4:
      say: X ikke=not@negative-command-with(ikke) | V glem=forget+IMPERATIVE | O billetten=ticket+DEFINITE [ din=your ] !
      also: V X O
      not: ikke glem > nei glem @negative-command-with(ikke) / ikke glemmer @command-form / gjør ikke glem @word-not-needed(gjør)
    giving-instructions.5:
      say: X [ vennligst=please:vennligst@request-with(vennligst) ] | V vent=wait+IMPERATIVE@command-form | P her=here .
      also: V X P
    story.1:
      say: S Mia=mia | V går=go:gå | P til=to parken=park+DEFINITE | M med=with Toms=tom+GENITIVE hund=dog .
    story.2:
      say: S hun=she | V glemmer=forget | O veien=way-route+DEFINITE hjem=home | L2 og=and | V2 ringer=call | O2 Tom=tom .
      clauses: 2=main
    story.3:
      say: X ikke=not | V bekymre_deg=worry+IMPERATIVE , | V2 følg=follow+IMPERATIVE | O2 etter=after hunden=dog+DEFINITE .
      clauses: 2=main
    story.4:
      say: S hunden=dog+DEFINITE | V løper=run | P fra=from parken=park+DEFINITE | Pb til=to markedet=market+DEFINITE .
    story.5:
      say: P der=there | V sitter=sit | S hunden=dog+DEFINITE | L2 og=and | V2 ser=look | O2 på=on>at et=INDEFINITE stort=big+NEUTER bein=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V venter=wait | T i=for-duration ti=ten minutter=minute+PLURAL , | L2 og=and | T2 så=then | V2 kjøper=buy | S2 hun=she | O2 beinet=bone+DEFINITE .
      clauses: 2=main
    story.7:
      say: T nå=now | V husker=remember | S hunden=dog+DEFINITE | O veien=way-route+DEFINITE hjem=home !
  questions:
    - Hvor løper hunden? | Til markedet. | Til stasjonen. | Til stranden.
    - Hva kjøper Mia? | Et bein. | Et kart. | En billett.

free-time:
  title: Fritid
  patterns:
    being-able:
      name: Si hva du kan
      shape: S kan Vb O
      notes: ability-with(kan) plain-verb-with(kan)
      forms:
        - å svømme → jeg kan svømme
        - å synge → han kan ikke synge
    how-often:
      name: Si hvor ofte
      shape:
        - S V ofte O
        - S V O hver dag
      notes: frequency-after-verb verb-second present-for-habit
  sentences:
    being-able.1:
      say: S jeg=i | V kan=can@ability-with(kan) | Vb svømme=swim .
      also: Vb V S
      not: kan svømme > kan å svømme @word-not-needed(å) / kan svømmer @plain-verb-with(kan) / svømme kan @verb-second
    being-able.2:
      say: S Omar=omar | V kan=can@ability-with(kan) | Vb spille=play-music | O gitar=guitar@no-article .
      also:
        - O V S Vb
        - Vb O V S
      not: spille > spiller @plain-verb-with(kan) / å spille @word-not-needed(å) / leke @word-for-this-sense(spille,leke)
    being-able.3:
      say: V kan=can@ability-with(kan) | S du=you | Vb danse=dance ?
      not: kan du danse > kan du danser @plain-verb-with(kan) / kan du å danse @word-not-needed(å) / vet du danse @word-for-this-sense(kan,vet)
    being-able.4:
      say: S faren=father+DEFINITE min=my | V kan=can@ability-with(kan) | X ikke=not | Vb synge=sing .
      also: Vb V (S X)
      not: kan ikke synge > ikke kan synge @negation-after-verb / kan synge ikke @word-before-word(ikke,synge) / kan ikke synger @plain-verb-with(kan)
    being-able.5:
      say: S vi=we | V kan=can@ability-with(kan) | Vb komme=come | T i_morgen=tomorrow .
      also: T V S Vb
    how-often.1:
      say: S Leo=leo | V reiser=travel | T ofte=often@frequency-after-verb .
      also: T V S
      not: Leo reiser ofte > Leo ofte reiser @frequency-after-verb / ofte Leo reiser @verb-second / Leo reise ofte @form-needed(PRESENT)
    how-often.2:
      say: S jeg=i | V leser=read | T hver=every@word-before-noun(hver) dag=day .
      also: T V S
      not: hver dag > hvert dag @word-agrees-with(hver,dag) / dag hver @word-before-noun(hver) / alle dag @word-for-this-sense(hver,alle)
    how-often.3:
      say: T av_og_til=sometimes@fixed-expression(av_og_til) | V ser=watch | S vi=we | O [ på=on ] gamle=old+PLURAL filmer=movie+PLURAL .
      also:
        - S V (T O)
        - gamle filmer ser vi av og til på.
    how-often.4:
      say: S hun=she | V hører=hear>listen | T alltid=always@frequency-after-verb | O [ på=on>to ] musikk=music | P i=in bilen=car+DEFINITE .
      also:
        - P V S T O
        - musikk hører hun alltid på i bilen.
      not: hun hører alltid > hun alltid hører @frequency-after-verb / alltid hun hører @verb-second / hun høre alltid @form-needed(PRESENT)
    how-often.5:
      say: S de=they | V spiller=play | O tennis=tennis | T én_gang=once i=in>every@fixed-expression(én_gang_i_uken) uken=week+DEFINITE .
      also: (T V S O / O V S T)
    story.1:
      say: S Nina=nina | V går=go:gå | T ofte=often | P til=to elven=river+DEFINITE , | L2 men=but | S2 hun=she | V2 kan=can | X2 ikke=not | V2b svømme=swim .
      clauses: 2=main
    story.2:
      say: S herr_Silva=mr-silva | V svømmer=swim | P der=there | T hver=every morgen=morning .
    story.3:
      say: V kan=can | S du=you | Vb lære=teach:lære | R meg=i+OBJECT | O det=it ?
    story.4:
      say: "X ja=yes , | L men=but | S jeg=i | V trenger=need | Xb også=also | O hjelp=help-noun : | S2 Jeg=i | V2 kan=can | X2 ikke=not | V2b sende=send | O2 bilder=photo+PLURAL ."
      clauses: 2=main
    story.5:
      say: S de=they | V øver=practice-verb | M sammen=together | T hver=every lørdag=saturday .
    story.6:
      say: T nå=now | V kan=can | S Nina=nina | Vb svømme=swim .
    story.7:
      say: L og=and | S herr_Silva=mr-silva | V sender=send | O tjue=twenty bilder=photo+PLURAL av=of katten=cat+DEFINITE sin=his:sin@own-possessive(sin) | T hver=every dag=day !
  questions:
    - Hvor ofte øver Nina og herr Silva sammen? | Hver lørdag. | Hver morgen. | Hver søndag.
    - Hva er det på bildene til herr Silva? | Katten hans. | Hagen hans. | Elven.
