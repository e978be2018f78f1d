first-sentences:
  title: De første sætninger
  patterns:
    who-does-what:
      name: Hvem gør hvad
      shape: S V O
      notes: verb-second object-after-verb present-for-habit
      forms:
        - drikke → jeg drikker, hun drikker
        - købe → han køber, vi køber
    who-someone-is:
      name: Hvem nogen er
      shape: S er C
      notes: be-for-identity(er) complement-after-verb no-article
      forms:
        - være → jeg er, du er, vi er
        - en læge → Sara er læge
  sentences:
    who-does-what.1:
      say: S Mia=mia | V drikker=drink@present-for-habit | O te=tea .
      not: drikker te > te drikker @verb-second / drikke te @form-needed(PRESENT) / er drikker te @word-not-needed(er)
    who-does-what.2:
      say: S jeg=i | V taler=speak@present-for-habit | O engelsk=english .
      not: taler engelsk > engelsk taler @verb-second / tale engelsk @form-needed(PRESENT) / er taler engelsk @word-not-needed(er)
    who-does-what.3:
      say: S vi=we | V har=have>need brug_for=need@fixed-expression(have_brug_for) | O en=INDEFINITE@indefinite-new(en) taxa=taxi .
      not: har brug_for en taxa > en taxa har brug_for @verb-second / har brug_for taxa en @word-before-noun(en) / have brug_for en taxa @form-needed(PRESENT)
    who-does-what.4:
      say: S Omar=omar | V køber=buy | O brød=bread@no-article .
      not: køber brød > brød køber @verb-second / købe brød @form-needed(PRESENT) / er køber brød @word-not-needed(er)
    who-does-what.5:
      say: S børnene=child+PLURAL+DEFINITE@definite-ending | V spiser=eat | O æbler=apple+PLURAL .
    who-someone-is.1:
      say: S Sara=sara | V er=be@be-for-identity(er) | C læge=doctor@no-article .
      not: er læge > læge @word-needed(er) / læge er @verb-second / være læge @form-needed(PRESENT)
    who-someone-is.2:
      say: S jeg=i | V er=be@be-for-identity(er) | C studerende=student@no-article .
      not: jeg er > jeg @word-needed(er) / jeg være @form-needed(PRESENT) / mig er @subject-case(NOMINATIVE)
    who-someone-is.3:
      say: S han=he | V er=be@be-for-identity(er) | C lærer=teacher@no-article .
      not: han er lærer > han lærer er @verb-second / han være lærer @form-needed(PRESENT) / han er et lærer @no-article
    who-someone-is.4:
      say: S vi=we | V er=be@be-for-identity(er) | C naboer=neighbor+PLURAL@plural-form .
      not: er naboer > naboer @word-needed(er) / naboer er @verb-second / er en naboer @word-not-needed(en)
    who-someone-is.5:
      say: S du=you | V er=be@be-for-identity(er) | C [ en=INDEFINITE ] kunstner=artist !
    story.1:
      say: S Tom=tom og=and Mia=mia | V er=be | C naboer=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V tilbereder=cook:tilberede | O en=INDEFINITE fisk=fish .
    story.3:
      say: S Mia=mia | V åbner=open | O vinduet=window+DEFINITE .
    story.4:
      say: S en=INDEFINITE kat=cat | V stjæler=steal | O fisken=fish+DEFINITE !
    story.5:
      say: S Tom=tom og=and Mia=mia | V griner=laugh .
    story.6:
      say: S de=they | V spiser=eat | O brød=bread .
    story.7:
      say: T nu=now | V er=be | S de=they | C venner=friend+PLURAL .
  questions:
    - Hvem åbner vinduet? | Mia. | Tom. | Katten.
    - Hvad spiser Tom og Mia? | Brød. | Fisk. | Æbler.

daily-life:
  title: Hverdagen
  patterns:
    saying-when:
      name: At sige hvornår
      shape:
        - S V O T
        - T V S O
      notes: time-after-verb subject-after-verb-second
      forms:
        - morgen → om morgenen
        - søndag → om søndagen
        - ni → klokken ni
    saying-where:
      name: At sige hvor
      shape:
        - S V P
        - P V S
      notes: place-after-verb place-marker(på) definite-ending
      forms:
        - et bord → på bordet
        - en seng → under sengen
        - et hjem → hjemme
  sentences:
    saying-when.1:
      say: S Nina=nina | V løber=run | T om=in:om@time-marker(om) morgenen=morning+DEFINITE .
      also: T V S
      not: om morgenen > i morgenen / på morgenen @time-marker(om) / om morgen @form-needed(DEFINITE)
    saying-when.2:
      say: S jeg=i | V arbejder=work | T i_dag=today .
      also: T V S
      not: jeg arbejder i_dag > i_dag jeg arbejder @subject-after-verb-second / jeg i_dag arbejder @verb-second / jeg arbejder på i_dag @word-not-needed(på)
    saying-when.3:
      say: S banken=bank+DEFINITE | V åbner=open | T klokken=oclock@time-marker(klokken) ni=nine .
      also: T V S
      not: klokken ni > ni klokken @word-before-word(klokken,ni) / på klokken ni @word-not-needed(på) / klokke ni @form-needed(DEFINITE)
    saying-when.4:
      say: S vi=we | V spiller=play | O fodbold=soccer | T om=on:om@time-marker(om) søndagen=sunday+DEFINITE .
      also: T V S O / O V S T
      not: vi spiller fodbold om søndagen > om søndagen vi spiller fodbold @subject-after-verb-second / vi om søndagen spiller fodbold @verb-second / vi spiller fodbold i søndagen @time-marker(om)
    saying-when.5:
      say: S han=he | V skriver=write | T om=at:om@time-marker(om) natten=night+DEFINITE .
      also: T V S
    saying-where.1:
      say: S Sara=sara | V arbejder=work | P på=on>at@place-marker(på) et=INDEFINITE hospital=hospital .
      also: P V S
      not: arbejder på et hospital > på et hospital arbejder @verb-second / arbejder et hospital @word-needed(på) / arbejder på en hospital @noun-gender(hospital,NEUTER)
    saying-where.2:
      say: S jeg=i | V bor=live | P tæt_på=near@place-marker(tæt_på) floden=river+DEFINITE .
      also: P V S
    saying-where.3:
      say: S nøglerne=key+PLURAL+DEFINITE | V ligger=lie>be@be-for-state(ligger) | P på=on@place-marker(på) bordet=table+DEFINITE .
      also: P V S
      not: på bordet > bordet på @word-before-noun(på) / på bord @definite-ending / til bordet @place-marker(på)
    saying-where.4:
      say: S katten=cat+DEFINITE | V sover=sleep | P under=under@place-marker(under) sengen=bed+DEFINITE .
      also: P V S
      not: under sengen > sengen under @word-before-noun(under) / under af sengen @word-not-needed(af) / under seng @definite-ending
    saying-where.5:
      say: S vi=we | V er=be | P hjemme=at+home@word-for-this-sense(hjemme,hjem) .
      not: er hjemme > er hjem @word-for-this-sense(hjemme,hjem) / er på hjemme @word-not-needed(på) / hjemme er @verb-second
    story.1:
      say: S Omar=omar | V arbejder=work | P på=on>at en=INDEFINITE skole=school .
    story.2:
      say: T i_dag=today | V vågner=wake-up | S han=he | Tb sent=late-adv .
    story.3:
      say: S han=he | V spiser=eat | O morgenmad=breakfast | P i=in>on bussen=bus+DEFINITE .
    story.4:
      say: T klokken=oclock otte=eight | V er=be | S han=he | P i=in klasseværelset=classroom+DEFINITE .
    story.5:
      say: L men=but | S børnene=child+PLURAL+DEFINITE | V er=be | P der=there | X ikke=not .
    story.6:
      say: S Sara=sara | V ringer=call | T klokken=oclock ni=nine .
    story.7:
      say: X Omar=omar , | S det=PLACEHOLDER | V er=be | C helligdag=holiday | T i_dag=today !
  questions:
    - Hvor spiser Omar morgenmad? | I bussen. | Hjemme. | På skolen.
    - Hvornår ringer Sara? | Klokken ni. | Klokken otte. | Om natten.

yes-and-no:
  title: Ja og nej
  patterns:
    saying-no:
      name: At sige nej
      shape: S V ikke O
      notes: negation-with(ikke) negation-after-verb
      forms:
        - jeg spiser → jeg spiser ikke
        - vi er → vi er ikke
    yes-no-questions:
      name: At stille ja-nej-spørgsmål
      shape: V S O ?
      notes: verb-first-in-question subject-after-verb-in-question
      forms:
        - du taler → taler du?
        - Leo er → er Leo?
  sentences:
    saying-no.1:
      say: S jeg=i | V spiser=eat | X ikke=not@negation-with(ikke) | O kød=meat .
      also: O V S X
      not: spiser ikke > ikke spiser @negation-after-verb / spiser nej @negation-with(ikke) / gør ikke spiser @word-not-needed(gør)
    saying-no.2:
      say: S Mia=mia | V drikker=drink | X ikke=not@negation-with(ikke) | O kaffe=coffee .
      also: O V S X
      not: drikker ikke > ikke drikker @negation-after-verb / drikker nej @negation-with(ikke) / drikke ikke @form-needed(PRESENT)
    saying-no.3:
      say: Xb undskyld=sorry , | S jeg=i | V forstår=understand | O@pronoun-early det=it | X ikke=not@negation-with(ikke) .
      also:
        - Xb , O V S X
        - (S V O / O V S) X , Xb
        - Xb , S V X ~O
        - S V X , Xb ~O
    saying-no.4:
      say: S vi=we | V er=be | X ikke=not@negation-with(ikke) | C turister=tourist+PLURAL .
      also: C V S X
      not: er ikke > ikke er @negation-after-verb / er nej @negation-with(ikke) / ikke @word-needed(er)
    saying-no.5:
      say: S telefonen=phone+DEFINITE | V er=be | X ikke=not@negation-with(ikke) | P i=in tasken=bag+DEFINITE .
      also: P V S X
      not: er ikke > ikke er @negation-after-verb / er ingen @word-for-this-sense(ikke,ingen) / ikke @word-needed(er)
    yes-no-questions.1:
      say: V taler=speak | S du=you | O engelsk=english ?
      not: taler du engelsk > gør du taler engelsk @word-not-needed(gør) / du engelsk taler @verb-first-in-question / tale du engelsk @form-needed(PRESENT)
    yes-no-questions.2:
      say: V har=have>need | S du=you | Vb brug_for=need@split-verb(have_brug_for) | O hjælp=help-noun ?
      not: har du brug_for > har brug_for du @subject-after-verb-in-question / gør du brug_for / er du brug_for @fixed-expression(have_brug_for)
    yes-no-questions.3:
      say: V stopper=stop | S toget=train+DEFINITE | P her=here ?
      not: stopper toget > gør toget stopper @word-not-needed(gør) / er toget stopper @word-not-needed(er) / stoppe toget @form-needed(PRESENT)
    yes-no-questions.4:
      say: V er=be | S Leo=leo | P på=on>at hotellet=hotel+DEFINITE ?
    yes-no-questions.5:
      say: V kender=know:kende@word-for-this-sense(kende,vide) | S de=they | O adressen=address+DEFINITE ?
      not: kender de > gør de kender @word-not-needed(gør) / kende de @form-needed(PRESENT) / kender dem @subject-case(NOMINATIVE)
    story.1:
      say: S katten=cat+DEFINITE | V spiser=eat | X ikke=not , | L2 og=and | S2 hr._Silva=mr-silva | V2 ringer=call | R2 til=to Sara=sara .
      clauses: 2=main
    story.2:
      say: V har=have>need | S katten=cat+DEFINITE | Vb brug_for=need | O medicin=medicine ?
    story.3:
      say: X beklager=sorry:beklager , | O det=it | V ved=know | S jeg=i | Xb ikke=not .
    story.4:
      say: T om=in:om aftenen=evening+DEFINITE | V ser=see | S Sara=sara | O Tom=tom og=and katten=cat+DEFINITE | P i=in haven=garden+DEFINITE .
    story.5:
      say: X Tom=tom , | V fodrer=feed | S du=you | O katten=cat+DEFINITE ?
    story.6:
      say: X ja=yes , | L og=and | S Mia=mia | V fodrer=feed | Xb også=also | O katten=cat+DEFINITE .
    story.7:
      say: X hr._Silva=mr-silva , | S katten=cat+DEFINITE | V har=have>need | Xb ikke=not | Vb brug_for=need | O en=INDEFINITE læge=doctor !
  questions:
    - Hvor ser Sara katten? | I haven. | Under sengen. | Tæt på floden.
    - Hvem fodrer katten? | Tom og Mia. | Sara og Omar. | Leo og Nina.

family:
  title: Familie
  patterns:
    having-something:
      name: At sige, hvad man har
      shape: S har O
      notes: have-with(har) article-agrees
      forms:
        - have → jeg har, de har
        - en hund, et barn
    whose-it-is:
      name: At sige, hvem noget tilhører
      shape:
        - S er min C
        - S er Saras C
      notes: owner-before-thing possessive-agrees
      forms:
        - jeg → min, mit, mine
        - du → din, dit, dine
        - hun, han, vi → hendes, hans, vores
        - Sara → Saras
  sentences:
    having-something.1:
      say: S Tom=tom | V har=have@have-with(har) | O [ en=INDEFINITE ] hund=dog .
      not: har en hund > have en hund @form-needed(PRESENT) / har et hund @noun-gender(hund,COMMON_GENDER) / en hund har @verb-second
    having-something.2:
      say: S jeg=i | V har=have@have-with(har) | O en=INDEFINITE storebror=older-brother .
      not: jeg har en > mig har en @subject-case(NOMINATIVE) / jeg have en @form-needed(PRESENT) / jeg har et @noun-gender(storebror,COMMON_GENDER)
    having-something.3:
      say: V har=have@have-with(har) | S du=you | O børn=child+PLURAL ?
      not: har du børn > gør du har børn @word-not-needed(gør) / have du børn @form-needed(PRESENT) / har du en børn @word-not-needed(en)
    having-something.4:
      say: S de=they | V har=have@have-with(har) | O en=INDEFINITE datter=daughter .
    having-something.5:
      say: S vi=we | V har=have@have-with(har) | X ikke=not | O [ nogen=any ] bil=car .
      also: O V S X
      not: har ikke > ikke har @negation-after-verb / har nej @negation-with(ikke) / have ikke @form-needed(PRESENT)
    whose-it-is.1:
      say: S det=it>this her=here>this | V er=be | C min=my@possessive-agrees familie=family .
      also:
        - her er min familie.
        - det er min familie.
      not: min familie > mit familie / mine familie @possessive-agrees / min familien @form-needed(INDEFINITE)
    whose-it-is.2:
      say: S Omar=omar | V er=be | C Saras=sara+POSSESSIVE@owner-before-thing mand=husband .
      also: C V S
      not: Saras mand > mand Saras @owner-before-thing / Sara mand @owner-case(POSSESSIVE) / Saras manden @form-needed(INDEFINITE)
    whose-it-is.3:
      say: V er=be | S det=it>this [ her=here>this ] | C din=your@possessive-agrees paraply=umbrella ?
      not: din paraply > dit paraply / dine paraply @possessive-agrees / du paraply @form-of-word(du,din)
    whose-it-is.4:
      say: S hendes=her@owner-before-thing mor=mother | V er=be | C sygeplejerske=nurse@no-article .
      not: hendes mor > mor hendes @owner-before-thing / hun mor / hende mor @form-of-word(hun,hendes)
    whose-it-is.5:
      say: S vores=our@word-never-changes(vores) forældre=parent+PLURAL | V har=have | O en=INDEFINITE gård=farm .
    story.1:
      say: S Mia=mia | V finder=find | O et=INDEFINITE billede=photo | P i=in hr._Silvas=mr-silva+POSSESSIVE bog=book .
    story.2:
      say: P på=on>in billedet=photo+DEFINITE | V sidder=sit>be | S en=INDEFINITE ung=young mand=man | Pb på=on en=INDEFINITE motorcykel=motorcycle .
    story.3:
      say: V er=be | S det=it>this | C din=your søn=son ?
    story.4:
      say: X nej=no , | S det=it>that | V er=be | C mig=i !
    story.5:
      say: S motorcyklen=motorcycle+DEFINITE | V står=stand>be | P i=in min=my garage=garage , | L2 og=and | S2 jeg=i | V2 har=have | O2 nøglen=key+DEFINITE .
      clauses: 2=main
    story.6:
      say: V har=have | S du=you | O tid=time | T i_dag=today ?
    story.7:
      say: T om=in:om eftermiddagen=afternoon+DEFINITE | V ser=see | S naboerne=neighbor+PLURAL+DEFINITE | O Mia=mia og=and hr._Silva=mr-silva | P på=on motorcyklen=motorcycle+DEFINITE !
  questions:
    - Hvor finder Mia billedet? | I en bog. | I en taske. | I garagen.
    - Hvem er manden på billedet? | Hr. Silva. | Hr. Silvas søn. | Saras mand.

at-home:
  title: Hjemme
  patterns:
    describing-things:
      name: Hvordan noget er
      shape: S er C
      notes: complement-after-verb adjective-agrees
      forms:
        - kaffen er kold
        - vandet er koldt
        - æblerne er kolde
    what-is-there:
      name: At sige, hvad der er et sted
      shape:
        - der er S P
        - P er der S
      notes: existence-with(der_er) existing-thing-after-verb
      forms:
        - der er → er der?
        - der er → der er ikke
  sentences:
    describing-things.1:
      say: S køkkenet=kitchen+DEFINITE | V er=be | C lille=small .
      not: er lille > lille @word-needed(er) / lille er @verb-second / er små @adjective-agrees
    describing-things.2:
      say: S vandet=water+DEFINITE | V er=be | C koldt=cold+NEUTER@adjective-agrees .
      not: er koldt > er kold @noun-gender(vand,NEUTER) / er kolde @adjective-agrees / koldt er @verb-second
    describing-things.3:
      say: S dit=your hus=house | V er=be | C smukt=beautiful+NEUTER@adjective-agrees !
      not: er smukt > er smuk @noun-gender(hus,NEUTER) / er smukke @adjective-agrees / smukt @word-needed(er)
    describing-things.4:
      say: V er=be | S håndklæderne=towel+PLURAL+DEFINITE | C rene=clean+PLURAL@adjective-agrees ?
      not: håndklæderne rene > håndklæderne ren / håndklæderne rent @plural-form / rene håndklæderne @subject-before-complement
    describing-things.5:
      say: S jeg=i | V er=be | C meget=very@word-before-word(meget,træt) træt=tired .
    what-is-there.1:
      say: X der=PLACEHOLDER@existence-with(der_er) | V er=be>exist | S@existing-thing-after-verb et=INDEFINITE træ=tree | P i=in haven=garden+DEFINITE .
      also:
        - P V X S
        - P V S ~X
      not: der er et > der har et @existence-with(der_er) / der et @word-needed(er) / der er en @noun-gender(træ,NEUTER)
    what-is-there.2:
      say: X der=PLACEHOLDER@existence-with(der_er) | V er=be>exist | S@existing-thing-after-verb kopper=cup+PLURAL | P på=on hylden=shelf+DEFINITE .
      also:
        - P V X S
        - P V S ~X
      not: der er kopper > der har kopper @existence-with(der_er) / er kopper @word-needed(der) / der kopper er @verb-second
    what-is-there.3:
      say: V er=be>exist | X der=PLACEHOLDER@existence-with(der_er) | S@existing-thing-after-verb [ en=INDEFINITE ] bruser=shower | P på=on>in badeværelset=bathroom+DEFINITE ?
      not: er der en > har der en @existence-with(der_er) / der en @word-needed(er) / er der et @noun-gender(bruser,COMMON_GENDER)
    what-is-there.4:
      say: X der=PLACEHOLDER | V er=be>exist | S@existing-thing-after-verb ingen=none@absence-with(ingen) mælk=milk | P i=in køleskabet=fridge+DEFINITE .
      also:
        - P V X S
        - P V S ~X
      not: er ingen > er nej @absence-with(ingen) / har ingen @existence-with(der_er) / ingen er @verb-second
    what-is-there.5:
      say: X der=PLACEHOLDER@existence-with(der_er) | V er=be>exist | S@existing-thing-after-verb en=INDEFINITE mus=mouse | P på=on>in mit=my værelse=room !
      also:
        - P V X S
        - P V S ~X
    story.1:
      say: S Mias=mia+POSSESSIVE lejlighed=apartment | V er=be | C dejlig=nice , | L2 men=but | X2 der=PLACEHOLDER | V2 er=be>exist | S2@existing-thing-after-verb ingen=none stole=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: T i_dag=today | V er=be | S det=PLACEHOLDER | C hendes=her fødselsdag=birthday , | L2 og=and | S2 hun=she | V2 er=be | C2 alene=alone .
      clauses: 2=main
    story.3:
      say: T om=in:om aftenen=evening+DEFINITE | V hører=hear | S hun=she | O en=INDEFINITE lyd=noise .
    story.4:
      say: X der=PLACEHOLDER | V står=stand>exist | S@existing-thing-after-verb folk=people | P ved=at døren=door+DEFINITE !
    story.5:
      say: S det=it>they | V er=be | C hendes=her naboer=neighbor+PLURAL .
    story.6:
      say: S Tom=tom | V har=have>bring | O en=INDEFINITE kage=cake | Vb med=bring+PART , | L2 og=and | S2 alle=everyone | V2 har=have>bring | O2 en=INDEFINITE stol=chair | V2b med=bring+PART .
      clauses: 2=main
    story.7:
      say: T nu=now | V er=be | S lejligheden=apartment+DEFINITE | C fuld=full , | L2 og=and | S2 Mia=mia | V2 er=be | C2 glad=happy .
      clauses: 2=main
  questions:
    - Hvem står ved døren? | Mias naboer. | Mias forældre. | Mias storebror.
    - Hvad har alle med? | En stol. | En kop. | En bog.

food:
  title: Mad
  patterns:
    liking-things:
      name: At sige, hvad man kan lide
      shape:
        - S kan godt lide O
        - S kan ikke lide O
      notes: like-with(kan_lide) split-verb(kan_lide)
      forms:
        - du kan lide → kan du lide?
    wanting-and-ordering:
      name: At ønske og bestille
      shape:
        - S vil have O
        - S vil gerne have O
      notes: want-with(vil_have) request-with(gerne)
      forms:
        - jeg vil have → jeg vil gerne have
        - du vil have → vil du have?
  sentences:
    liking-things.1:
      say: S jeg=i | V kan=like+PART | X [ godt=well ] | Vb lide=like@like-with(kan_lide) | O chokolade=chocolate .
      also: O V S X Vb
      not: kan godt lide > godt lide @word-needed(kan) / kan godt lider / kan godt at lide @plain-verb-with(kan)
    liking-things.2:
      say: V kan=like+PART | S du=you | Vb lide=like@split-verb(kan_lide) | O ost=cheese ?
      not: kan du lide > kan lide du @subject-after-verb-in-question / lider du @word-needed(kan) / kan du lider @plain-verb-with(kan)
    liking-things.3:
      say: S min=my datter=daughter | V kan=like+PART | X ikke=not | Vb lide=like@split-verb(kan_lide) | O grøntsager=vegetable+PLURAL .
      also: O V S X Vb
      not: kan ikke lide > ikke kan lide / kan lide ikke @negation-after-verb / lider ikke @word-needed(kan)
    liking-things.4:
      say: S vi=we | V kan=like+PART | X [ godt=well ] | Vb lide=like@like-with(kan_lide) | O den_her=this:den_her restaurant=restaurant .
      also: O V S X Vb
    liking-things.5:
      say: S børnene=child+PLURAL+DEFINITE | V elsker=love@like-with(elsker) | O is=ice-cream .
      not: elsker is > is elsker @verb-second / kan elsker is @word-not-needed(kan) / elsker til is @verb-takes-direct-object(elske)
    wanting-and-ordering.1:
      say: S jeg=i | V vil=want@want-with(vil_have) | Vb have=have>want | O en=INDEFINITE sandwich=sandwich .
      not: vil have > vil @word-needed(have) / vil har / vil at have @plain-verb-with(vil)
    wanting-and-ordering.2:
      say: V vil=want@want-with(vil_have) | S du=you | Vb have=have>want | O sukker=sugar ?
      not: vil du have > vil have du @subject-after-verb-in-question / vil du @word-needed(have) / vil du har @plain-verb-with(vil)
    wanting-and-ordering.3:
      say: S hun=she | V vil=want@want-with(vil_have) | X ikke=not | Vb have=have>want | O ris=rice .
      also: O V S X Vb
      not: vil ikke have > ikke vil have / vil have ikke @negation-after-verb / vil ikke har @plain-verb-with(vil)
    wanting-and-ordering.4:
      say: S jeg=i | V vil=want | X gerne=gladly@request-with(gerne) | Vb have=have>want | O en=INDEFINITE salat=salad , | Xb tak=thank-you>please .
      also:
        - S V X Vb O ~Xb
        - S V Vb O , Xb ~X
      not: vil gerne have > gerne vil have @verb-second / vil have gerne @word-before-word(gerne,have) / vil gerne har @plain-verb-with(vil)
    wanting-and-ordering.5:
      say: S vi=we | V vil=want | X gerne=gladly@request-with(gerne) | Vb have=have>want | O juice=juice , | Xb tak=thank-you>please .
      also:
        - S V X Vb O ~Xb
        - S V Vb O , Xb ~X
    story.1:
      say: S Sara=sara | V er=be | C sulten=hungry | L2 og=and | V2 vil=want | V2b have=have>want | O2 suppe=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V laver_mad=cook , | L2 men=but | S2 hans=his suppe=soup | V2 er=be | C2 meget=very salt=salty .
      clauses: 2=main
    story.3:
      say: V kan=like+PART | S du=you | Vb lide=like | O min=my suppe=soup ?
    story.4:
      say: S jeg=i | V kan=like+PART | X godt=well | Vb lide=like | O skålen=bowl+DEFINITE .
    story.5:
      say: S Omar=omar | V smager=taste-verb | O på=on suppen=soup+DEFINITE | L2 og=and | V2 ringer=call | R2 til=to en=INDEFINITE restaurant=restaurant .
      clauses: 2=main
    story.6:
      say: S vi=we | V vil=want | X gerne=gladly | Vb have=have>want | O en=INDEFINITE pizza=pizza , | Xb tak=thank-you>please .
    story.7:
      say: S tjeneren=waiter+DEFINITE | V kender=know:kende | T allerede=already | O deres=their adresse=address .
  questions:
    - Hvad kan Sara godt lide? | Skålen. | Suppen. | Brødet.
    - Hvad bestiller Omar? | En pizza. | En salat. | Ris.

shopping:
  title: Indkøb
  patterns:
    what-kind:
      name: At sige hvilken slags
      shape:
        - S V en hvid O
        - S V den hvide O
      notes: adjective-before-noun adjective-agrees
      forms:
        - en hvid skjorte
        - et hvidt hus
        - hvide sko
        - skjorten → den hvide skjorte
    counting-and-amounts:
      name: Antal og mængder
      shape:
        - S V tre O
        - S V mange O
      notes: plural-form word-before-noun(tre)
      forms:
        - en tomat → tre tomater
        - en stol → fire stole
        - et æg → seks æg
        - to flasker vand
  sentences:
    what-kind.1:
      say: S jeg=i | V vil=want | X [ gerne=gladly ] | Vb have=have>want | O en=INDEFINITE hvid=white@adjective-before-noun skjorte=shirt .
      not: hvid skjorte > skjorte hvid @adjective-before-noun / hvidt skjorte / hvide skjorte @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V har=have>need brug_for=need | O nye=new+PLURAL@adjective-agrees sko=shoe+PLURAL .
      not: nye sko > sko nye @adjective-before-noun / ny sko / nyt sko @adjective-agrees
    what-kind.3:
      say: V har=have | S du=you | O en=INDEFINITE stor=big@adjective-before-noun kasse=box ?
    what-kind.4:
      say: S hun=she | V kan=like+PART | X [ godt=well ] | Vb lide=like | O den=DEFINITE@definite-known(den) røde=red@adjective-ending-after(den) kjole=dress .
      also: O V S X Vb
      not: den røde kjole > den rød kjole @adjective-ending-after(den) / røde kjolen @word-needed(den) / det røde kjole @noun-gender(kjole,COMMON_GENDER)
    what-kind.5:
      say: S det=it>that | V er=be | C en=INDEFINITE god=good@adjective-agrees pris=price .
      not: god pris > pris god @adjective-before-noun / godt pris / gode pris @adjective-agrees
    counting-and-amounts.1:
      say: S Tom=tom | V køber=buy | O tre=three tomater=tomato+PLURAL@plural-form .
      not: tre tomater > tre tomat @plural-form / tomater tre @word-before-noun(tre) / tre af tomater @word-not-needed(af)
    counting-and-amounts.2:
      say: S vi=we | V skal_bruge=need:skulle_bruge | O seks=six@word-before-noun(seks) æg=egg+PLURAL .
    counting-and-amounts.3:
      say: S jeg=i | V vil=want | X [ gerne=gladly ] | Vb have=have>want | O to=two flasker=bottle+PLURAL@plural-form vand=water .
      not: flasker vand > flaske vand @plural-form / flasker af vand @word-not-needed(af) / flaskerne vand @form-needed(INDEFINITE)
    counting-and-amounts.4:
      say: X der=PLACEHOLDER | V er=be>exist | S@existing-thing-after-verb mange=many@word-for-this-sense(mange,meget) butikker=store+PLURAL | P på=on den_her=this:den_her gade=street .
      also:
        - P V X S
        - P V S ~X
      not: mange butikker > meget butikker @word-for-this-sense(mange,meget) / mange butik @plural-form / butikker mange @word-before-noun(mange)
    counting-and-amounts.5:
      say: S jeg=i | V har=have | O lidt=a-little@partitive-amount(lidt) penge=money .
      also: O V S
      not: lidt penge > lille penge @word-for-this-sense(lidt,lille) / en lidt penge @word-not-needed(en) / penge lidt @word-before-noun(lidt)
    story.1:
      say: S Leo=leo | V vil=want | Vb have=have>want | O en=INDEFINITE ny=new frakke=coat .
    story.2:
      say: S han=he og=and Mia=mia | V er=be | P i=in en=INDEFINITE dyr=expensive butik=store .
    story.3:
      say: S Leo=leo | V prøver=try-on | O fem=five sorte=black frakker=coat+PLURAL og=and fire=four blå=blue frakker=coat+PLURAL .
    story.4:
      say: S han=he | V kan=like+PART | X ikke=not | Vb lide=like | O de_her=this:den_her+PLURAL frakker=coat+PLURAL .
    story.5:
      say: T så=then | V ser=see | S han=he | O en=INDEFINITE brun=brown frakke=coat | P på=on en=INDEFINITE stol=chair .
    story.6:
      say: S jeg=i | V vil=want | Vb have=have>want | O den_her=this:den_her flotte=beautiful:flot frakke=coat !
    story.7:
      say: X Leo=leo , | S det=it>that | V er=be | C din=your gamle=old frakke=coat .
  questions:
    - Hvor mange sorte frakker prøver Leo? | Fem. | Fire. | To.
    - Hvilken frakke kan Leo lide? | Sin gamle frakke. | En blå frakke. | Mias frakke.

getting-to-know-you:
  title: At lære hinanden at kende
  patterns:
    asking-what-who:
      name: At spørge hvad og hvem
      shape:
        - hvad V S ?
        - hvem V O ?
      notes: question-word-first verb-after-question-word
    asking-where-when:
      name: At spørge hvor og hvornår
      shape:
        - hvor V S ?
        - hvornår V S ?
      notes: question-word-first verb-after-question-word
  sentences:
    asking-what-who.1:
      say: O hvad=what | V studerer=study | S du=you ?
      not: hvad studerer du > hvad du studerer @verb-after-question-word / hvad gør du studerer @word-not-needed(gør) / studerer du hvad @question-word-first
    asking-what-who.2:
      say: C hvad=what | V hedder=be:hedde+name@fixed-expression(hvad_hedder_du) | S du=you>your ?
      not: hvad hedder du > hvad du hedder @verb-after-question-word / hvordan hedder du @word-for-this-sense(hvad,hvordan) / hvad hedder dig @subject-case(NOMINATIVE)
    asking-what-who.3:
      say: C hvem=who | V er=be | S den=that:den høje=tall kvinde=woman [ der=there>that ] ?
      also: hvem er den der høje kvinde?
    asking-what-who.4:
      say: O hvad=what | V betyder=mean | S det_her=this:den_her ord=word ?
      not: betyder det_her ord > det_her ord betyder @verb-after-question-word / gør det_her ord betyder @word-not-needed(gør) / betyder den_her ord @noun-gender(ord,NEUTER)
    asking-what-who.5:
      say: S hvem=who | V har=have | O et=INDEFINITE spørgsmål=question ?
      also: hvem har spørgsmål?
    asking-where-when.1:
      say: P hvor=where | V bor=live | S du=you ?
      not: hvor bor du > hvor du bor @verb-after-question-word / bor du hvor @question-word-first / hvor gør du bor @word-not-needed(gør)
    asking-where-when.2:
      say: T hvornår=when@word-for-this-sense(hvornår,når) | V begynder=start | S festen=party+DEFINITE ?
      not: hvornår begynder festen > hvornår festen begynder @verb-after-question-word / når begynder festen @word-for-this-sense(hvornår,når) / hvornår begynde festen @form-needed(PRESENT)
    asking-where-when.3:
      say: P hvor=where | V er=be | S toilettet=restroom+DEFINITE ?
      not: er toilettet > toilettet er @verb-after-question-word / toilettet @word-needed(er) / er toilet @definite-ending
    asking-where-when.4:
      say: T hvornår=when@word-for-this-sense(hvornår,når) | V lukker=close | S biblioteket=library+DEFINITE ?
      not: hvornår lukker biblioteket > hvornår biblioteket lukker @verb-after-question-word / når lukker biblioteket @word-for-this-sense(hvornår,når) / lukker hvornår biblioteket @question-word-first
    asking-where-when.5:
      say: P hvor=where | V er=be | S vores=our gæster=guest+PLURAL ?
    story.1:
      say: S Leo=leo | V snakker=talk | M med=with en=INDEFINITE kvinde=woman | P i=in>on toget=train+DEFINITE .
    story.2:
      say: P hvor=where | V arbejder=work | S du=you ?
    story.3:
      say: S jeg=i | V arbejder=work | P på=on>in et=INDEFINITE kontor=office | Pb tæt_på=near den=DEFINITE gamle=old bro=bridge .
    story.4:
      say: P der=there | V arbejder=work | S min=my lillesøster=younger-sister | X også=also , | L2 og=and | S2 hendes=her chef=boss | V2 er=be | C2 meget=very streng=strict !
      clauses: 2=main
    story.5:
      say: C hvad=what | V hedder=be:hedde+name | S din=your lillesøster=younger-sister ?
    story.6:
      say: S hun=she>her | V hedder=be:hedde+name | C Mia=mia .
    story.7:
      say: S jeg=i | V er=be | C hendes=her meget=very strenge=strict chef=boss .
  questions:
    - Hvor ligger kontoret? | Tæt på broen. | Tæt på biblioteket. | Tæt på hotellet.
    - Hvem er kvinden i toget? | Mias chef. | Mias læge. | Mias nabo.

in-town:
  title: I byen
  patterns:
    going-and-coming:
      name: Til og fra et sted
      shape:
        - S V til P
        - S V fra P
      notes: destination-marker(til) source-marker(fra)
      forms:
        - jeg går til kontoret
        - bussen kører til lufthavnen
        - vi tager til Paris
    giving-instructions:
      name: At give anvisninger
      shape:
        - V O
        - V ikke O
      notes: command-form verb-first-in-command
      forms:
        - vente → vent
        - dreje → drej
        - glemme → glem ikke
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V går=go | P [ hen=DIRECTIONAL ] til=to@destination-marker(til) markedet=market+DEFINITE .
      not: til markedet > markedet til @word-before-noun(til) / markedet @word-needed(til) / at markedet @destination-marker(til)
    going-and-coming.2:
      say: S det_her=this:den_her tog=train | V kommer=come | P fra=from@source-marker(fra) Paris=paris .
      not: fra Paris > Paris fra @word-before-noun(fra) / af Paris @word-for-this-sense(fra,af) / Paris @word-needed(fra)
    going-and-coming.3:
      say: V kører=drive>go@motion-verb-kind(køre) | S den_her=this:den_her bus=bus | P til=to@destination-marker(til) lufthavnen=airport+DEFINITE ?
      not: til lufthavnen > lufthavnen til @word-before-noun(til) / hos lufthavnen @destination-marker(til) / til lufthavn @definite-ending
    going-and-coming.4:
      say: S vi=we | V tager=take>go@motion-verb-kind(tage) | P til=to@destination-marker(til) stranden=beach+DEFINITE | T om=on:om lørdagen=saturday+DEFINITE .
      also:
        - T V S P
        - S V T P
    going-and-coming.5:
      say: S jeg=i | V går=walk | P fra=from@source-marker(fra) stationen=station+DEFINITE | Pb til=to@destination-marker(til) kontoret=office+DEFINITE .
      also: S V Pb P / P V S Pb / P Pb V S
    giving-instructions.1:
      say: V åbn=open+IMPERATIVE@command-form | X [ venligst=please:venligst ] | O døren=door+DEFINITE .
      also:
        - X V O
        - V O , X
      not: åbn > åbner / åbne / at åbne @command-form
    giving-instructions.2:
      say: V drej=turn+IMPERATIVE@command-form | P til_højre=right-direction | Pb ved=at hjørnet=corner+DEFINITE .
      also: Pb , V P / V Pb P
      not: drej til_højre > drejer til_højre / dreje til_højre @command-form / til_højre drej @verb-first-in-command
    giving-instructions.3:
      say: V kig=look+IMPERATIVE@command-form | O på=on>at@verb-takes-preposition(kigge,på) kortet=map+DEFINITE .
      not: kig på > kigger på / kigge på @command-form / kig @verb-takes-preposition(kigge,på)
    giving-instructions.4:
      say: V glem=forget+IMPERATIVE@command-form | X ikke=not@negative-command-with(ikke) | O din=your billet=ticket !
      not: glem ikke > ikke glem @negation-after-verb / glemmer ikke @command-form / glem nej @negative-command-with(ikke)
    giving-instructions.5:
      say: V vent=wait+IMPERATIVE@command-form | X [ venligst=please:venligst ] | P her=here .
      also: X V P / V P , X
    story.1:
      say: S Mia=mia | V går=go | P hen=DIRECTIONAL i=in>to parken=park+DEFINITE | M med=with Toms=tom+POSSESSIVE hund=dog .
    story.2:
      say: S hun=she | V glemmer=forget | O vejen=way-route+DEFINITE hjem=home | L2 og=and | V2 ringer=call | R2 til=to Tom=tom .
      clauses: 2=main
    story.3:
      say: X@response-first bare_rolig=not+worry , | V følg=follow+IMPERATIVE | O efter=after hunden=dog+DEFINITE .
    story.4:
      say: S hunden=dog+DEFINITE | V løber=run | P fra=from parken=park+DEFINITE | Pb til=to markedet=market+DEFINITE .
    story.5:
      say: P der=there | V sidder=sit | S hunden=dog+DEFINITE | L2 og=and | V2 kigger=look | O2 på=on>at et=INDEFINITE stort=big kødben=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V venter=wait | T i=for-duration ti=ten minutter=minute+PLURAL | L2 og=and | V2 køber=buy | T2 så=then | O2 kødbenet=bone+DEFINITE .
      clauses: 2=main
    story.7:
      say: T nu=now | V kan=can | S hunden=dog+DEFINITE | Vb huske=remember | O vejen=way-route+DEFINITE hjem=home !
  questions:
    - Hvor løber hunden hen? | Til markedet. | Til stationen. | Til stranden.
    - Hvad køber Mia? | Et kødben. | Et kort. | En billet.

free-time:
  title: Fritid
  patterns:
    being-able:
      name: At sige, hvad man kan
      shape:
        - S kan V O
        - S kan ikke V
      notes: ability-with(kan) plain-verb-with(kan)
      forms:
        - jeg svømmer → jeg kan svømme
        - du danser → kan du danse?
    how-often:
      name: At sige hvor ofte
      shape:
        - S V ofte O
        - S V O hver dag
      notes: frequency-after-verb present-for-habit
      forms:
        - altid, ofte, nogle gange, aldrig
        - hver dag, en gang om ugen
  sentences:
    being-able.1:
      say: S jeg=i | V kan=can@ability-with(kan) | Vb svømme=swim@plain-verb-with(kan) .
      not: kan svømme > kan svømmer / kan at svømme @plain-verb-with(kan) / svømme kan @verb-second
    being-able.2:
      say: S Omar=omar | V kan=can@ability-with(kan) | Vb spille=play-music | O guitar=guitar@no-article .
      not: spille guitar > spiller guitar / at spille guitar @plain-verb-with(kan) / guitar spille @object-after-verb
    being-able.3:
      say: V kan=can@ability-with(kan) | S du=you | Vb danse=dance ?
      not: du danse > danse du @subject-after-verb-in-question / du danser / du at danse @plain-verb-with(kan)
    being-able.4:
      say: S min=my far=father | V kan=can@ability-with(kan) | X ikke=not | Vb synge=sing .
      also: Vb V S X
      not: kan ikke synge > ikke kan synge / kan synge ikke @negation-after-verb / kan ikke synger @plain-verb-with(kan)
    being-able.5:
      say: S vi=we | V kan=can@ability-with(kan) | Vb komme=come | T i_morgen=tomorrow .
      also: T V S Vb
    how-often.1:
      say: S Leo=leo | V rejser=travel@present-for-habit | T ofte=often .
      also: T V S
      not: Leo rejser ofte > Leo ofte rejser @frequency-after-verb / ofte Leo rejser @subject-after-verb-second / Leo rejse ofte @form-needed(PRESENT)
    how-often.2:
      say: S jeg=i | V læser=read | T hver=every@word-before-noun(hver) dag=day .
      also: T V S
      not: hver dag > dag hver @word-before-noun(hver) / hvert dag @noun-gender(dag,COMMON_GENDER) / hver dagen @form-needed(INDEFINITE)
    how-often.3:
      say: S vi=we | V ser=watch@present-for-habit | T nogle_gange=sometimes | O gamle=old film=movie+PLURAL .
      also: T V S O / S V O T / O V S T
      not: vi ser nogle_gange > vi nogle_gange ser @frequency-after-verb / nogle_gange vi ser @subject-after-verb-second / vi se nogle_gange @form-needed(PRESENT)
    how-often.4:
      say: S hun=she | V lytter=listen | T altid=always | O til=to@verb-takes-preposition(lytte,til) musik=music | P i=in bilen=car+DEFINITE .
      also:
        - P V S T O
        - T V S O P
      not: lytter altid til > altid lytter til / lytter til altid @frequency-after-verb / lytter altid @verb-takes-preposition(lytte,til)
    how-often.5:
      say: S de=they | V spiller=play | O tennis=tennis | T en_gang=once om=every:om@time-marker(om) ugen=week+DEFINITE .
      also: T V S O / O V S T
    story.1:
      say: S Nina=nina | V går=go | T ofte=often | P ned=down til=to floden=river+DEFINITE , | L2 men=but | S2 hun=she | V2 kan=can | X2 ikke=not | V2b svømme=swim .
      clauses: 2=main
    story.2:
      say: S hr._Silva=mr-silva | V svømmer=swim | P der=there | T hver=every morgen=morning .
    story.3:
      say: V kan=can | S du=you | Vb lære=teach:lære | R mig=i | O det=it ?
    story.4:
      say: "X ja=yes , | L men=but | S jeg=i | V har=have>need | Xb også=also | Vb brug_for=need | O hjælp=help-noun – | S2 jeg=i | V2 kan=can | X2 ikke=not | V2b sende=send | O2 billeder=photo+PLURAL ."
      clauses: 2=main
    story.5:
      say: S de=they | V øver=practice-verb sig=REFLEXIVE | M sammen=together | T hver=every lørdag=saturday .
    story.6:
      say: T nu=now | V kan=can | S Nina=nina | Vb svømme=swim .
    story.7:
      say: L og=and | S hr._Silva=mr-silva | V sender=send | O tyve=twenty billeder=photo+PLURAL af=of sin=his:sin kat=cat | T hver=every dag=day !
  questions:
    - Hvor ofte øver Nina og hr. Silva sig sammen? | Hver lørdag. | Hver morgen. | Hver søndag.
    - Hvad er der på hr. Silvas billeder? | Hans kat. | Hans have. | Floden.
