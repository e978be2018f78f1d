first-sentences:
  title: De första meningarna
  patterns:
    who-does-what:
      name: Vem gör vad
      shape: S V O
      notes: verb-second object-after-verb present-for-habit
      forms:
        - tala → jag talar, vi talar
        - dricka → hon dricker, de dricker
    who-someone-is:
      name: Vem någon är
      shape: S är C
      notes: be-for-identity(är) word-never-changes(är) no-article
      forms:
        - vara → jag är, hon är, vi är
        - en läkare → Sara är läkare
  sentences:
    who-does-what.1:
      say: S Mia=mia | V dricker=drink@present-for-habit | O te=tea .
      also: O V S
      not: dricker te > te dricker @verb-second / dricka te @form-needed(PRESENT) / är dricker te @word-not-needed(är)
    who-does-what.2:
      say: S jag=i | V talar=speak@present-for-habit | O engelska=english .
      also: O V S
      not: jag talar > mig talar @subject-case(NOMINATIVE) / jag tala @form-needed(PRESENT) / jag är talar @word-not-needed(är)
    who-does-what.3:
      say: S vi=we | V behöver=need | O en=INDEFINITE@indefinite-new(en) taxi=taxi .
      also:
        - vi behöver taxi.
        - O V S
      not: behöver en taxi > en taxi behöver @verb-second / behöver taxi en @word-before-noun(en) / behöva en taxi @form-needed(PRESENT)
    who-does-what.4:
      say: S Omar=omar | V köper=buy | O bröd=bread@no-article .
      also: O V S
      not: köper bröd > bröd köper @verb-second / köpa bröd @form-needed(PRESENT) / är köper bröd @word-not-needed(är)
    who-does-what.5:
      say: S barnen=child+PLURAL+DEFINITE@definite-ending | V äter=eat | O äpplen=apple+PLURAL .
      also: O V S
      not: äter äpplen > äpplen äter @verb-second / äta äpplen @form-needed(PRESENT) / är äter äpplen @word-not-needed(är)
    who-someone-is.1:
      say: S Sara=sara | V är=be@be-for-identity(är) | C läkare=doctor@no-article .
      not: är läkare > läkare @word-needed(är) / läkare är @verb-second / vara läkare @form-needed(PRESENT)
    who-someone-is.2:
      say: S jag=i | V är=be@be-for-identity(är) | C student=student@no-article .
      not: jag är > jag @word-needed(är) / jag vara @form-needed(PRESENT) / mig är @subject-case(NOMINATIVE)
    who-someone-is.3:
      say: S han=he | V är=be@be-for-identity(är) | C lärare=teacher@no-article .
      not: är lärare > lärare är @verb-second / lärare @word-needed(är) / vara lärare @form-needed(PRESENT)
    who-someone-is.4:
      say: S vi=we | V är=be@word-never-changes(är) | C grannar=neighbor+PLURAL@plural-form .
      not: är grannar > grannar @word-needed(är) / grannar är @verb-second / är en grannar @word-not-needed(en)
    who-someone-is.5:
      say: S du=you | V är=be@be-for-identity(är) | C [ en=INDEFINITE ] konstnär=artist !
      not: är en > en @word-needed(är) / vara en @form-needed(PRESENT) / är ett @noun-gender(konstnär,COMMON_GENDER)
    story.1:
      say: S Tom=tom och=and Mia=mia | V är=be | C grannar=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V lagar=cook:laga | O fisk=fish .
    story.3:
      say: S Mia=mia | V öppnar=open | O fönstret=window+DEFINITE@definite-ending .
    story.4:
      say: S en=INDEFINITE katt=cat | V stjäl=steal | O fisken=fish+DEFINITE !
    story.5:
      say: S Tom=tom och=and Mia=mia | V skrattar=laugh .
    story.6:
      say: S de=they | V äter=eat | O bröd=bread .
    story.7:
      say: T nu=now | V är=be | S de=they | C vänner=friend+PLURAL .
  questions:
    - Vem öppnar fönstret? | Mia. | Tom. | Katten.
    - Vad äter Tom och Mia? | Bröd. | Fisk. | Äpplen.

daily-life:
  title: Vardagen
  patterns:
    saying-when:
      name: Säga när
      shape:
        - S V O T
        - T V S O
      notes: time-after-verb subject-after-verb-second time-marker(på)
      forms:
        - en morgon → på morgonen
        - en söndag → på söndagar
        - nio → klockan nio
    saying-where:
      name: Säga var
      shape:
        - S V P
        - P V S
      notes: place-after-verb place-marker(på) definite-ending
      forms:
        - ett bord → på bordet
        - en säng → under sängen
        - hem → hemma
  sentences:
    saying-when.1:
      say: S Nina=nina | V springer=run | T på=on>in@time-marker(på) morgonen=morning+DEFINITE .
      also: T V S
      not: springer på morgonen > på morgonen springer @verb-second / springer i morgonen @time-marker(på) / springer morgonen på @word-before-noun(på)
    saying-when.2:
      say: S jag=i | V jobbar=work | T i_dag=today .
      also: T V S
      not: jag jobbar i_dag > i_dag jag jobbar / jag i_dag jobbar @verb-second / jag jobbar på i_dag @word-not-needed(på)
    saying-when.3:
      say: S banken=bank+DEFINITE | V öppnar=open | T [ klockan=oclock@time-marker(klockan) ] nio=nine .
      also: T V S
      not: klockan nio > nio klockan @word-before-word(klockan,nio) / på klockan nio @word-not-needed(på) / i klockan nio @word-not-needed(i)
    saying-when.4:
      say: S vi=we | V spelar=play | O fotboll=soccer | T på=on@time-marker(på) söndagar=sunday+PLURAL .
      also: T V S O / O V S T
      not: på söndagar > i söndagar / till söndagar @time-marker(på) / söndagar på @word-before-noun(på)
    saying-when.5:
      say: S han=he | V skriver=write | T på=on>at@time-marker(på) natten=night+DEFINITE .
      also: T V S
      not: skriver på natten > på natten skriver @verb-second / skriver natten @word-needed(på) / skriver på natt @definite-ending
    saying-where.1:
      say: S Sara=sara | V jobbar=work | P på=on>at@place-marker(på) [ ett=INDEFINITE ] sjukhus=hospital .
      also: P V S
      not: på ett > ett @word-needed(på) / till ett @place-marker(på) / på en @noun-gender(sjukhus,NEUTER)
    saying-where.2:
      say: S jag=i | V bor=live | P nära=near@place-marker(nära) floden=river+DEFINITE@definite-ending .
      also: P V S
      not: bor nära floden > nära floden bor @verb-second / bor floden nära @word-before-noun(nära) / bor nära av floden @word-not-needed(av)
    saying-where.3:
      say: S nycklarna=key+PLURAL+DEFINITE | V ligger=lie>be@be-for-state(ligger) | P på=on@place-marker(på) bordet=table+DEFINITE .
      also: P V S
      not: ligger på bordet > på bordet ligger @verb-second / ligger bordet på @word-before-noun(på) / lägger på bordet @transitive-pair(ligga,lägga)
    saying-where.4:
      say: S katten=cat+DEFINITE | V sover=sleep | P under=under@place-marker(under) sängen=bed+DEFINITE .
      also: P V S
      not: under sängen > sängen under @word-before-noun(under) / under av sängen @word-not-needed(av) / under säng @definite-ending
    saying-where.5:
      say: S vi=we | V är=be | P hemma=at+home:hemma@word-for-this-sense(hemma,hem) .
      also: P V S
      not: hemma > hem @word-for-this-sense(hemma,hem) / på hemma @word-not-needed(på) / i hemma @word-not-needed(i)
    story.1:
      say: S Omar=omar | V jobbar=work | P på=on>at en=INDEFINITE skola=school .
    story.2:
      say: T i_dag=today | V vaknar=wake-up | S han=he | Tb sent=late-adv .
    story.3:
      say: S han=he | V äter=eat | O frukost=breakfast | P på=on bussen=bus+DEFINITE .
    story.4:
      say: T klockan=oclock åtta=eight | V är=be | S han=he | P i=in klassrummet=classroom+DEFINITE .
    story.5:
      say: L men=but | S barnen=child+PLURAL+DEFINITE | V är=be | X inte=not | P där=there .
    story.6:
      say: S Sara=sara | V ringer=call | T klockan=oclock nio=nine .
    story.7:
      say: X@address-first Omar=omar , | S det=PLACEHOLDER | V är=be | C helgdag=holiday | T i_dag=today !
  questions:
    - Var äter Omar frukost? | På bussen. | Hemma. | I skolan.
    - När ringer Sara? | Klockan nio. | Klockan åtta. | På natten.

yes-and-no:
  title: Ja och nej
  patterns:
    saying-no:
      name: Säga nej
      shape: S V inte O
      notes: negation-with(inte) negation-after-verb
      forms: jag äter → jag äter inte
    yes-no-questions:
      name: Frågor som besvaras med ja eller nej
      shape: V S O ?
      notes: verb-first-in-question subject-after-verb-in-question
      forms: du talar → talar du?
  sentences:
    saying-no.1:
      say: S jag=i | V äter=eat | X inte=not@negation-with(inte) | O kött=meat .
      also: O V S X
      not: äter inte > inte äter @negation-after-verb / äter nej @word-for-this-sense(inte,nej) / gör inte äter @word-not-needed(gör)
    saying-no.2:
      say: S Mia=mia | V dricker=drink | X inte=not@negation-with(inte) | O kaffe=coffee .
      also: O V (S X)
      not: dricker inte kaffe > inte dricker kaffe @negation-after-verb / dricker kaffe inte @word-before-word(inte,kaffe) / dricker nej kaffe @word-for-this-sense(inte,nej)
    saying-no.3:
      say: X förlåt=sorry , | S jag=i | V förstår=understand | Xb inte=not@negation-with(inte) .
      also: S V Xb , X
      not: förstår inte > inte förstår @negation-after-verb / förstår nej @word-for-this-sense(inte,nej) / gör inte förstår @word-not-needed(gör)
    saying-no.4:
      say: S vi=we | V är=be | X inte=not@negation-with(inte) | C turister=tourist+PLURAL .
      also: C V S X
      not: är inte > inte är @negation-after-verb / inte @word-needed(är) / är nej @word-for-this-sense(inte,nej)
    saying-no.5:
      say: S telefonen=phone+DEFINITE | V ligger=lie>be | X inte=not@negation-with(inte) | P i=in väskan=bag+DEFINITE .
      also: P V (S X)
    yes-no-questions.1:
      say: V talar=speak@verb-first-in-question | S du=you | O engelska=english ?
      not: talar du engelska > du engelska talar @verb-first-in-question / talar engelska du @object-after-subject / gör du talar engelska @word-not-needed(gör)
    yes-no-questions.2:
      say: V behöver=need@verb-first-in-question | S du=you | O hjälp=help-noun ?
      not: behöver du > gör du behöver @word-not-needed(gör) / behöva du @form-needed(PRESENT) / behöver dig @subject-case(NOMINATIVE)
    yes-no-questions.3:
      say: V stannar=stop@verb-first-in-question | S tåget=train+DEFINITE | P här=here ?
      not: stannar tåget > gör tåget stannar @word-not-needed(gör) / är tåget stannar @word-not-needed(är) / stanna tåget @form-needed(PRESENT)
    yes-no-questions.4:
      say: V är=be@verb-first-in-question | S Leo=leo | P på=on>at hotellet=hotel+DEFINITE ?
    yes-no-questions.5:
      say: V vet=know@verb-first-in-question | S de=they | O adressen=address+DEFINITE ?
      not: vet de adressen > de adressen vet @verb-first-in-question / vet adressen de @object-after-subject / veta de adressen @form-needed(PRESENT)
    story.1:
      say: S katten=cat+DEFINITE | V äter=eat | X inte=not , | L2 och=and | S2 herr_Silva=mr-silva | V2 ringer=call | R2 till=to Sara=sara .
      clauses: 2=main
    story.2:
      say: V behöver=need | S katten=cat+DEFINITE | O medicin=medicine ?
    story.3:
      say: X tyvärr=unfortunately>sorry , | S jag=i | V vet=know | Xb inte=not .
    story.4:
      say: T på=on>in kvällen=evening+DEFINITE | V ser=see | S Sara=sara | O Tom=tom och=and katten=cat+DEFINITE | P i=in trädgården=garden+DEFINITE .
    story.5:
      say: X@address-first Tom=tom , | V matar=feed | S du=you | O katten=cat+DEFINITE ?
    story.6:
      say: X ja=yes , | L och=and | S Mia=mia | V matar=feed | Xb också=also | O katten=cat+DEFINITE .
    story.7:
      say: X@address-first herr_Silva=mr-silva , | S katten=cat+DEFINITE | V behöver=need | Xb inte=not | O någon=any läkare=doctor !
  questions:
    - Var ser Sara katten? | I trädgården. | Under sängen. | Nära floden.
    - Vem matar katten? | Tom och Mia. | Sara och Omar. | Leo och Nina.

family:
  title: Familjen
  patterns:
    having-something:
      name: Säga vad man har
      shape: S har O
      notes: have-with(har) article-agrees
      forms:
        - ha → har
        - en bil → ingen bil
    whose-it-is:
      name: Säga vems något är
      shape:
        - S är min …
        - S är Saras …
      notes: owner-before-thing possessive-agrees owner-case(GENITIVE)
      forms:
        - min → mitt, mina
        - din → ditt, dina
        - vår → vårt, våra
        - Sara → Saras
  sentences:
    having-something.1:
      say: S Tom=tom | V har=have@have-with(har) | O [ en=INDEFINITE ] hund=dog .
      also: O V S
      not: har en > ha en @form-needed(PRESENT) / har ett @noun-gender(hund,COMMON_GENDER) / finns en @have-with(har)
    having-something.2:
      say: S jag=i | V har=have@have-with(har) | O en=INDEFINITE storebror=older-brother .
      also: O V S
      not: jag har > mig har / jag finns @have-with(har) / jag ha @form-needed(PRESENT)
    having-something.3:
      say: V har=have@have-with(har) | S du=you | O barn=child+PLURAL ?
      not: har du > finns du / har dig @have-with(har) / ha du @form-needed(PRESENT)
    having-something.4:
      say: S de=they | V har=have@have-with(har) | O en=INDEFINITE dotter=daughter .
      also: O V S
    having-something.5:
      say: S vi=we | V har=have | O ingen=none>not@single-negative(ingen) bil=car .
      also:
        - vi har inte bil.
        - bil har vi inte.
        - O V S
      not: ingen > inte ingen @single-negative(ingen) / inget @noun-gender(bil,COMMON_GENDER) / nej @word-for-this-sense(ingen,nej)
    whose-it-is.1:
      say: S det_här=this | V är=be | C min=my@possessive-agrees familj=family .
      not: min familj > mitt familj / mina familj @possessive-agrees / familj min @owner-before-thing
    whose-it-is.2:
      say: S Omar=omar | V är=be | C Saras=sara+GENITIVE@owner-before-thing man=husband .
      also: C V S
      not: Saras man > man Saras @owner-before-thing / Sara man @owner-case(GENITIVE) / Saras en man @word-not-needed(en)
    whose-it-is.3:
      say: V är=be | S det_här=this | C ditt=your+NEUTER@possessive-agrees paraply=umbrella ?
      not: ditt > din / dina @possessive-agrees / du @form-needed(POSSESSIVE)
    whose-it-is.4:
      say: S hennes=her@word-never-changes(hennes) mamma=mother | V är=be | C sjuksköterska=nurse .
      not: hennes mamma > hon mamma @form-needed(POSSESSIVE) / sin mamma @word-for-this-sense(hennes,sin) / mamma hennes @owner-before-thing
    whose-it-is.5:
      say: S våra=our+PLURAL@possessive-agrees föräldrar=parent+PLURAL | V har=have | O [ en=INDEFINITE ] bondgård=farm .
      not: våra > vår / vårt @possessive-agrees / oss @form-needed(POSSESSIVE)
    story.1:
      say: S Mia=mia | V hittar=find | O ett=INDEFINITE foto=photo | P i=in herr_Silvas=mr-silva+GENITIVE bok=book .
    story.2:
      say: P på=on>in fotot=photo+DEFINITE | V sitter=sit>be | S en=INDEFINITE ung=young man=man | Pb på=on en=INDEFINITE motorcykel=motorcycle .
    story.3:
      say: V är=be | S det_här=this | C din=your son=son ?
    story.4:
      say: X nej=no , | S det=it>that | V är=be | C jag=i !
    story.5:
      say: S motorcykeln=motorcycle+DEFINITE | V står=stand>be | P i=in mitt=my garage=garage , | L2 och=and | S2 jag=i | V2 har=have | O2 nyckeln=key+DEFINITE .
      clauses: 2=main
    story.6:
      say: V har=have | S du=you | O tid=time | T i_dag=today ?
    story.7:
      say: T på=on>in eftermiddagen=afternoon+DEFINITE | V ser=see | S grannarna=neighbor+PLURAL+DEFINITE | O Mia=mia och=and herr_Silva=mr-silva | P på=on motorcykeln=motorcycle+DEFINITE !
  questions:
    - Var hittar Mia fotot? | I en bok. | I en väska. | I garaget.
    - Vem är mannen på fotot? | Herr Silva. | Herr Silvas son. | Saras man.

at-home:
  title: Hemma
  patterns:
    describing-things:
      name: Hur något är
      shape: S är C
      notes: complement-after-verb adjective-agrees
      forms:
        - kall → kallt, kalla
        - vacker → vackert, vackra
        - liten → litet, små
    what-is-there:
      name: Säga vad som finns på en plats
      shape:
        - det finns S P
        - P finns det S
      notes: existence-with(det_finns) placeholder-subject(det)
      forms: det finns → finns det?
  sentences:
    describing-things.1:
      say: S köket=kitchen+DEFINITE | V är=be | C litet=small+NEUTER@adjective-agrees .
      not: är litet > är liten / är små @adjective-agrees / litet @word-needed(är)
    describing-things.2:
      say: S vattnet=water+DEFINITE | V är=be | C kallt=cold+NEUTER@adjective-agrees .
      not: är kallt > är kall / är kalla @adjective-agrees / kallt är @verb-second
    describing-things.3:
      say: S ditt=your hus=house | V är=be | C vackert=beautiful+NEUTER@adjective-agrees !
      not: är vackert > är vacker / är vackra @adjective-agrees / vackert @word-needed(är)
    describing-things.4:
      say: V är=be | S handdukarna=towel+PLURAL+DEFINITE | C rena=clean+PLURAL@adjective-agrees ?
      not: handdukarna rena > handdukarna ren / handdukarna rent @adjective-agrees / rena handdukarna @subject-before-complement
    describing-things.5:
      say: S jag=i | V är=be | C väldigt=very:väldigt@word-before-word(väldigt,trött) trött=tired .
    what-is-there.1:
      say: X det=PLACEHOLDER | V finns=exist@existence-with(det_finns) | S@existing-thing-after-verb ett=INDEFINITE träd=tree | P i=in trädgården=garden+DEFINITE .
      also: P V X S / P V S / S V X P / S V P ~X
      not: det finns > det har / den finns @existence-with(det_finns) / det finnas @form-needed(PRESENT)
    what-is-there.2:
      say: X det=PLACEHOLDER | V finns=exist@existence-with(det_finns) | S@existing-thing-after-verb koppar=cup+PLURAL | P på=on hyllan=shelf+DEFINITE .
      also: P V X S / P V S / S V X P / S V P ~X
      not: det finns > de finns @word-never-changes(det) / det har @existence-with(det_finns) / det finnas @form-needed(PRESENT)
    what-is-there.3:
      say: V finns=exist@existence-with(det_finns) | X det=PLACEHOLDER | S@existing-thing-after-verb [ en=INDEFINITE ] dusch=shower | P i=in badrummet=bathroom+DEFINITE ?
      also: V S P ~X
      not: finns det > har det @existence-with(det_finns) / finns den @word-never-changes(det) / finnas det @form-needed(PRESENT)
    what-is-there.4:
      say: X det=PLACEHOLDER | V finns=exist@existence-with(det_finns) | S@existing-thing-after-verb ingen=none@single-negative(ingen) mjölk=milk | P i=in kylskåpet=fridge+DEFINITE .
      also: P V X S / P V S / S V X P / S V P ~X
      not: ingen > inget @noun-gender(mjölk,COMMON_GENDER) / inga @word-agrees-with(ingen,mjölk) / nej @word-for-this-sense(ingen,nej)
    what-is-there.5:
      say: X det=PLACEHOLDER | V finns=exist@existence-with(det_finns) | S@existing-thing-after-verb en=INDEFINITE mus=mouse | P i=in mitt=my rum=room !
      also: P V X S / P V S / S V X P / S V P ~X
    story.1:
      say: S Mias=mia+GENITIVE lägenhet=apartment | V är=be | C fin=nice , | L2 men=but | X2 det=PLACEHOLDER | V2 finns=exist | S2@existing-thing-after-verb inga=none stolar=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: T i_dag=today | V är=be | S det=PLACEHOLDER | C hennes=her födelsedag=birthday , | L2 och=and | S2 hon=she | V2 är=be | C2 ensam=alone .
      clauses: 2=main
    story.3:
      say: T på=on>in kvällen=evening+DEFINITE | V hör=hear | S hon=she | O ett=INDEFINITE ljud=noise .
    story.4:
      say: X det=PLACEHOLDER | V står=stand>exist | S@existing-thing-after-verb folk=people:folk | P utanför=outside-of>at dörren=door+DEFINITE !
    story.5:
      say: S det=it>they | V är=be | C hennes=her grannar=neighbor+PLURAL .
    story.6:
      say: S Tom=tom | V har_med_sig=bring:ha_med_sig | O en=INDEFINITE tårta=cake , | L2 och=and | S2 alla=everyone | V2 har_med_sig=bring:ha_med_sig | O2 en=INDEFINITE stol=chair .
      clauses: 2=main
    story.7:
      say: T nu=now | V är=be | S lägenheten=apartment+DEFINITE | C full=full , | L2 och=and | S2 Mia=mia | V2 är=be | C2 glad=happy .
      clauses: 2=main
  questions:
    - Vem står utanför dörren? | Mias grannar. | Mias föräldrar. | Mias storebror.
    - Vad har alla med sig? | En stol. | En kopp. | En bok.

food:
  title: Mat
  patterns:
    liking-things:
      name: Säga vad man gillar
      shape:
        - S gillar O
        - S tycker om O
      notes: like-with(gilla) split-verb(tycka_om)
      forms: tycker om → tycker inte om
    wanting-and-ordering:
      name: Vilja ha och beställa
      shape:
        - S vill ha O
        - S skulle vilja ha O , tack
      notes: want-with(vill_ha) request-with(skulle_vilja)
      forms:
        - vill ha → vill inte ha
        - vill → skulle vilja
  sentences:
    liking-things.1:
      say: S jag=i | V gillar=like@like-with(gilla) | O choklad=chocolate .
      also: O V S
      not: jag gillar > mig gillar @like-with(gilla) / jag gillar om @verb-takes-direct-object(gilla) / jag gilla @form-needed(PRESENT)
    liking-things.2:
      say: V gillar=like@like-with(gilla) | S du=you | O ost=cheese ?
      not: du ost > dig ost / ost dig @like-with(gilla) / du om ost @verb-takes-direct-object(gilla)
    liking-things.3:
      say: S min=my dotter=daughter | V tycker=like:tycka_om@split-verb(tycka_om) | X inte=not | Vb om=like:tycka_om+PART | O grönsaker=vegetable+PLURAL .
      also: O V (S X) Vb
      not: tycker inte om > tycker om inte / inte tycker om @negation-after-verb / tycker inte @word-needed(om)
    liking-things.4:
      say: S vi=we | V tycker=like:tycka_om@split-verb(tycka_om) | Vb om=like:tycka_om+PART | O den_här=this restaurangen=restaurant+DEFINITE .
      also: O V S Vb
      not: om den_här restaurangen > den_här restaurangen @word-needed(om) / om den_här restaurang @definite-ending / om det_här restaurangen @noun-gender(restaurang,COMMON_GENDER)
    liking-things.5:
      say: S barnen=child+PLURAL+DEFINITE | V älskar=love@like-with(älska) | O glass=ice-cream .
      also: O V S
    wanting-and-ordering.1:
      say: S jag=i | V vill=want@want-with(vill_ha) ha=have | O en=INDEFINITE smörgås=sandwich .
      also: en smörgås vill jag ha.
      not: vill ha > vill @word-needed(ha) / vill har / vill att ha @plain-verb-with(vill)
    wanting-and-ordering.2:
      say: V vill=want@want-with(vill_ha) | S du=you | Vb ha=have>want | O socker=sugar ?
      not: du ha > du @word-needed(ha) / ha du @subject-after-verb-in-question / du att ha @plain-verb-with(vill)
    wanting-and-ordering.3:
      say: S hon=she | V vill=want@want-with(vill_ha) | X inte=not | Vb ha=have>want | O ris=rice .
      also: O V S X Vb
      not: vill inte ha > vill ha inte / inte vill ha @negation-after-verb / vill inte @word-needed(ha)
    wanting-and-ordering.4:
      say: S jag=i | V skulle=CONDITIONAL@request-with(skulle_vilja) vilja=want ha=have | O [ en=INDEFINITE ] sallad=salad , | X [ tack=please ] .
      also:
        - jag vill ha en sallad, tack.
        - en sallad skulle jag vilja ha, tack.
      not: vilja ha > vill ha @plain-verb-with(skulle) / vilja @word-needed(ha) / vilja att ha @word-not-needed(att)
    wanting-and-ordering.5:
      say: S vi=we | V skulle=CONDITIONAL@request-with(skulle_vilja) vilja=want ha=have | O juice=juice , | X [ tack=please ] .
      also: juice skulle vi vilja ha, tack.
    story.1:
      say: S Sara=sara | V är=be | C hungrig=hungry | L2 och=and | V2 vill=want ha=have | O2 soppa=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V lagar_mat=cook , | L2 men=but | S2 hans=his soppa=soup | V2 är=be | C2 väldigt=very:väldigt salt=salty .
      clauses: 2=main
    story.3:
      say: V gillar=like | S du=you | O min=my soppa=soup ?
    story.4:
      say: S jag=i | V gillar=like | O skålen=bowl+DEFINITE .
    story.5:
      say: S Omar=omar | V smakar=taste-verb | O på=on soppan=soup+DEFINITE | L2 och=and | V2 ringer=call | R2 till=to en=INDEFINITE restaurang=restaurant .
      clauses: 2=main
    story.6:
      say: S vi=we | V skulle=CONDITIONAL vilja=want ha=have | O en=INDEFINITE pizza=pizza , | X tack=please .
    story.7:
      say: S servitören=waiter+DEFINITE | V kan=can>know | T redan=already | O deras=their adress=address .
  questions:
    - Vad gillar Sara? | Skålen. | Soppan. | Brödet.
    - Vad beställer Omar? | En pizza. | En sallad. | Ris.

shopping:
  title: I affären
  patterns:
    what-kind:
      name: Säga vilken sort
      shape:
        - S V en vit …
        - S V den vita …
      notes: adjective-before-noun adjective-agrees definite-repeated
      forms:
        - en röd klänning → den röda klänningen
        - ett stort hus → det stora huset
        - en ny sko → nya skor
    counting-and-amounts:
      name: Antal och mängd
      shape:
        - S V tre O
        - S V lite O
      notes: word-before-noun(tre) plural-form
      forms:
        - en flaska → två flaskor
        - en tomat → tre tomater
        - en rock → fem rockar
        - ett ägg → sex ägg
  sentences:
    what-kind.1:
      say: S jag=i | V vill=want ha=have | O en=INDEFINITE vit=white@adjective-before-noun skjorta=shirt .
      also: en vit skjorta vill jag ha.
      not: vit skjorta > skjorta vit @adjective-before-noun / vitt skjorta / vita skjorta @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V behöver=need | O nya=new+PLURAL@adjective-agrees skor=shoe+PLURAL .
      also: O V S
      not: nya skor > ny skor / nytt skor @adjective-agrees / skor nya @adjective-before-noun
    what-kind.3:
      say: V har=have | S du=you | O en=INDEFINITE stor=big@adjective-before-noun låda=box ?
      not: stor låda > låda stor @adjective-before-noun / stort låda / stora låda @adjective-agrees
    what-kind.4:
      say: S hon=she | V gillar=like | O den=DEFINITE röda=red+DEFINITE@definite-repeated klänningen=dress+DEFINITE .
      also: O V S
      not: röda klänningen > röd klänningen @definite-repeated / röda klänning @definite-ending / klänningen röda @adjective-before-noun
    what-kind.5:
      say: S det=it>that | V är=be | C ett=INDEFINITE bra=good@word-never-changes(bra) pris=price .
      also: det är bra pris.
    counting-and-amounts.1:
      say: S Tom=tom | V köper=buy | O tre=three tomater=tomato+PLURAL@plural-form .
      also: O V S
      not: tre tomater > tre tomat @plural-form / tomater tre @word-before-noun(tre) / tre av tomater @word-not-needed(av)
    counting-and-amounts.2:
      say: S vi=we | V behöver=need | O sex=six@word-before-noun(sex) ägg=egg+PLURAL .
      also: O V S
    counting-and-amounts.3:
      say: S jag=i | V skulle=CONDITIONAL vilja=want ha=have | O två=two flaskor=bottle+PLURAL@plural-form vatten=water .
      also: två flaskor vatten skulle jag vilja ha.
      not: två flaskor > två flaska @plural-form / två flaskor av @word-not-needed(av) / flaskor två @word-before-noun(två)
    counting-and-amounts.4:
      say: X det=PLACEHOLDER | V finns=exist | S@existing-thing-after-verb många=many affärer=store+PLURAL@plural-form | P på=on den_här=this gatan=street+DEFINITE .
      also: P V X S / P V S / S V X P / S V P ~X
      not: många affärer > många affär @plural-form / affärer många @word-before-noun(många) / många av affärer @word-not-needed(av)
    counting-and-amounts.5:
      say: S jag=i | V har=have | O lite=a-little@partitive-amount(lite) pengar=money .
      also: O V S
      not: lite > liten @word-for-this-sense(lite,liten) / en lite @word-not-needed(en) / lite av @word-not-needed(av)
    story.1:
      say: S Leo=leo | V vill=want ha=have | O en=INDEFINITE ny=new rock=coat .
    story.2:
      say: S han=he och=and Mia=mia | V är=be | P i=in en=INDEFINITE dyr=expensive affär=store .
    story.3:
      say: S Leo=leo | V provar=try-on | O fem=five svarta=black rockar=coat+PLURAL och=and fyra=four blå=blue rockar=coat+PLURAL .
    story.4:
      say: S han=he | V gillar=like | X inte=not | O de_här=this+PLURAL rockarna=coat+PLURAL+DEFINITE .
    story.5:
      say: T sedan=then | V ser=see | S han=he | O en=INDEFINITE brun=brown rock=coat | P på=on en=INDEFINITE stol=chair .
    story.6:
      say: S jag=i | V vill=want ha=have | O den_här=this snygga=beautiful:snygg rocken=coat+DEFINITE !
    story.7:
      say: X@address-first Leo=leo , | S det_där=that | V är=be | C din=your gamla=old rock=coat .
  questions:
    - Hur många svarta rockar provar Leo? | Fem. | Fyra. | Två.
    - Vilken rock gillar Leo? | Sin gamla rock. | En blå rock. | Mias rock.

getting-to-know-you:
  title: Lära känna varandra
  patterns:
    asking-what-who:
      name: Fråga vad och vem
      shape:
        - vad V S ?
        - vem V O ?
      notes: question-word-first verb-after-question-word
    asking-where-when:
      name: Fråga var och när
      shape:
        - var V S ?
        - när V S ?
      notes: question-word-first verb-after-question-word subject-after-verb-in-question
  sentences:
    asking-what-who.1:
      say: O vad=what@question-word-first | V studerar=study | S du=you ?
      not: studerar du > du studerar @verb-after-question-word / är du studerar @word-not-needed(är) / studera du @form-needed(PRESENT)
    asking-what-who.2:
      say: C vad=what@word-for-this-sense(vad,hur) | V heter=call-name:heta>name | S du=you>your ?
      not: vad heter du > vad du heter @verb-after-question-word / hur heter du @word-for-this-sense(vad,hur) / vad heter dig @subject-case(NOMINATIVE)
    asking-what-who.3:
      say: C vem=who@question-word-first | V är=be | S den_där=that långa=tall kvinnan=woman+DEFINITE ?
      not: vem är > är vem @question-word-first / vem @word-needed(är) / vem vara @form-needed(PRESENT)
    asking-what-who.4:
      say: O vad=what@question-word-first | V betyder=mean | S det_här=this ordet=word+DEFINITE ?
      not: betyder det_här ordet > det_här ordet betyder @verb-after-question-word / betyder den_här ordet @noun-gender(ord,NEUTER) / betyder det_här ord @definite-ending
    asking-what-who.5:
      say: S vem=who@question-word-first | V har=have | O en=INDEFINITE fråga=question ?
    asking-where-when.1:
      say: P var=where@question-word-first | V bor=live | S du=you ?
      not: var bor du > var du bor @verb-after-question-word / där bor du @word-for-this-sense(var,där) / var bo du @form-needed(PRESENT)
    asking-where-when.2:
      say: T när=when@question-word-first | V börjar=start | S festen=party+DEFINITE ?
      not: börjar festen > festen börjar @verb-after-question-word / gör festen börjar @word-not-needed(gör) / börja festen @form-needed(PRESENT)
    asking-where-when.3:
      say: P var=where@question-word-first | V är=be | S toaletten=restroom+DEFINITE ?
      not: är toaletten > toaletten är @verb-after-question-word / toaletten @word-needed(är) / är toalett @definite-ending
    asking-where-when.4:
      say: T när=when@question-word-first | V stänger=close | S biblioteket=library+DEFINITE ?
      not: stänger biblioteket > biblioteket stänger @verb-after-question-word / gör biblioteket stänger @word-not-needed(gör) / stänga biblioteket @form-needed(PRESENT)
    asking-where-when.5:
      say: P var=where@question-word-first | V är=be | S våra=our gäster=guest+PLURAL ?
    story.1:
      say: S Leo=leo | V pratar=talk | M med=with en=INDEFINITE kvinna=woman | P på=on tåget=train+DEFINITE .
    story.2:
      say: P var=where | V jobbar=work | S du=you ?
    story.3:
      say: S jag=i | V jobbar=work | P på=on>in ett=INDEFINITE kontor=office | Pb nära=near den=DEFINITE gamla=old bron=bridge+DEFINITE .
    story.4:
      say: S min=my lillasyster=younger-sister | V jobbar=work | X också=also | P där=there , | L2 och=and | S2 hennes=her chef=boss | V2 är=be | C2 mycket=very sträng=strict !
      clauses: 2=main
    story.5:
      say: C vad=what | V heter=call-name:heta>name | S din=your lillasyster=younger-sister ?
    story.6:
      say: S hon=she>her | V heter=call-name:heta>name | C Mia=mia .
    story.7:
      say: S jag=i | V är=be | C hennes=her mycket=very stränga=strict chef=boss .
  questions:
    - Var ligger kontoret? | Nära bron. | Nära biblioteket. | Nära hotellet.
    - Vem är kvinnan på tåget? | Mias chef. | Mias läkare. | Mias granne.

in-town:
  title: På stan
  patterns:
    going-and-coming:
      name: Till och från en plats
      shape:
        - S V till P
        - S V från P
      notes: destination-marker(till) source-marker(från) place-after-verb
      forms:
        - gå → går
        - åka → åker
        - komma → kommer
    giving-instructions:
      name: Ge instruktioner
      shape:
        - V O
        - V inte O
      notes: command-form verb-first-in-command negative-command-with(inte)
      forms:
        - öppnar → öppna!
        - svänger → sväng!
        - glömmer → glöm inte!
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V går=go | P till=to@destination-marker(till) marknaden=market+DEFINITE .
      also: P V S
      not: till marknaden > marknaden @word-needed(till) / marknaden till @word-before-noun(till) / att marknaden @destination-marker(till)
    going-and-coming.2:
      say: S det_här=this tåget=train+DEFINITE | V kommer=come | P från=from@source-marker(från) Paris=paris .
      also: P V S
      not: från Paris > av Paris @source-marker(från) / Paris från @word-before-noun(från) / Paris @word-needed(från)
    going-and-coming.3:
      say: V går=go | S den_här=this bussen=bus+DEFINITE | P till=to@destination-marker(till) flygplatsen=airport+DEFINITE ?
      not: till flygplatsen > i flygplatsen / att flygplatsen @destination-marker(till) / flygplatsen till @word-before-noun(till)
    going-and-coming.4:
      say: S vi=we | V åker=go:åka@motion-verb-kind(åka) | P till=to@destination-marker(till) stranden=beach+DEFINITE | T på=on lördagar=saturday+PLURAL .
      also: T V S P / P V S T / S V T P
      not: åker till stranden > till stranden åker @verb-second / åker stranden @word-needed(till) / åker i stranden @destination-marker(till)
    going-and-coming.5:
      say: S jag=i | V går=walk@motion-verb-kind(gå) | P från=from@source-marker(från) stationen=station+DEFINITE | Pb till=to@destination-marker(till) kontoret=office+DEFINITE .
      also: S V Pb P / P V S Pb / P Pb V S / Pb V S P
    giving-instructions.1:
      say: V öppna=open+IMPERATIVE@command-form | O dörren=door+DEFINITE , | X [ är_du_snäll=please:är_du_snäll@request-with(är_du_snäll) ] .
      not: öppna dörren > dörren öppna @verb-first-in-command / öppnar dörren / att öppna dörren @command-form
    giving-instructions.2:
      say: V sväng=turn+IMPERATIVE@command-form | P [ till=to ] höger=right-direction | Pb vid=at hörnet=corner+DEFINITE .
      also: V Pb P / Pb , V P
      not: sväng > svänga / svänger / att svänga @command-form
    giving-instructions.3:
      say: V titta=look+IMPERATIVE@command-form | O på=on>at@verb-takes-preposition(titta,på) kartan=map+DEFINITE .
      not: titta på > tittar på @command-form / titta / titta vid @verb-takes-preposition(titta,på)
    giving-instructions.4:
      say: V glöm=forget+IMPERATIVE | X inte=not@negative-command-with(inte) | O din=your biljett=ticket !
      not: glöm inte > inte glöm @negation-after-verb / glömma inte / glömmer inte @command-form
    giving-instructions.5:
      say: V vänta=wait+IMPERATIVE@command-form | P här=here , | X [ tack=please ] .
      not: vänta här > här vänta @verb-first-in-command / väntar här / att vänta här @command-form
    story.1:
      say: S Mia=mia | V går=go | P till=to parken=park+DEFINITE | M med=with Toms=tom+GENITIVE hund=dog .
    story.2:
      say: S hon=she | V glömmer=forget | O vägen=way-route+DEFINITE hem=home:hem | L2 och=and | V2 ringer=call | R2 till=to Tom=tom .
      clauses: 2=main
    story.3:
      say: V oroa_dig=worry+IMPERATIVE | X inte=not , | V2 följ_efter=follow:följa_efter+IMPERATIVE | O2 hunden=dog+DEFINITE .
      clauses: 2=main
    story.4:
      say: S hunden=dog+DEFINITE | V springer=run | P från=from parken=park+DEFINITE | Pb till=to marknaden=market+DEFINITE .
    story.5:
      say: P där=there | V sitter=sit | S hunden=dog+DEFINITE | L2 och=and | V2 tittar=look | O2 på=on>at ett=INDEFINITE stort=big ben=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V väntar=wait | T@duration-after-verb i=for-duration tio=ten minuter=minute+PLURAL | L2 och=and | V2 köper=buy | T2 sedan=then | O2 benet=bone+DEFINITE .
      clauses: 2=main
    story.7:
      say: T nu=now | V minns=remember | S hunden=dog+DEFINITE | O vägen=way-route+DEFINITE hem=home:hem !
  questions:
    - Vart springer hunden? | Till marknaden. | Till stationen. | Till stranden.
    - Vad köper Mia? | Ett ben. | En karta. | En biljett.

free-time:
  title: Fritid
  patterns:
    being-able:
      name: Säga vad man kan
      shape:
        - S kan Vb
        - S kan inte Vb
      notes: ability-with(kan) plain-verb-with(kan)
      forms:
        - simmar → kan simma
        - sjunger → kan sjunga
    how-often:
      name: Säga hur ofta
      shape:
        - S V ofta O
        - S V O varje dag
        - ibland V S O
      notes: frequency-after-verb verb-second
      forms:
        - en dag → varje dag
        - en vecka → en gång i veckan
  sentences:
    being-able.1:
      say: S jag=i | V kan=can@ability-with(kan) | Vb simma=swim+INFINITIVE .
      also: Vb V S
      not: kan simma > kan simmar / kan att simma @plain-verb-with(kan) / simma kan @helper-before-verb
    being-able.2:
      say: S Omar=omar | V kan=can@ability-with(kan) | Vb spela=play-music+INFINITIVE | O gitarr=guitar@no-article .
      also: O V S Vb / Vb O V S
      not: spela gitarr > spelar gitarr / att spela gitarr @plain-verb-with(kan) / gitarr spela @object-after-verb
    being-able.3:
      say: V kan=can@ability-with(kan) | S du=you | Vb dansa=dance+INFINITIVE ?
      not: kan du dansa > kan dansa du @subject-after-verb-in-question / kan du att dansa @plain-verb-with(kan) / kunna du dansa @form-needed(PRESENT)
    being-able.4:
      say: S [ min=my ] pappa=father | V kan=can@ability-with(kan) | X inte=not | Vb sjunga=sing+INFINITIVE .
      also: Vb V (S X)
      not: kan inte sjunga > inte kan sjunga / kan sjunga inte @negation-after-verb / kan inte sjunger @plain-verb-with(kan)
    being-able.5:
      say: S vi=we | V kan=can@ability-with(kan) | Vb komma=come+INFINITIVE | T i_morgon=tomorrow .
      also: T V S Vb
    how-often.1:
      say: S Leo=leo | V reser=travel | T ofta=often@frequency-after-verb .
      also: T V S
      not: Leo reser ofta > Leo ofta reser @frequency-after-verb / ofta Leo reser @verb-second / Leo resa ofta @present-for-habit
    how-often.2:
      say: S jag=i | V läser=read | T varje=every@word-before-noun(varje) dag=day .
      also: T V S
      not: läser varje dag > varje dag läser @verb-second / läser varje dagar @number-takes-form(varje,SINGULAR) / läser på varje dag @word-not-needed(på)
    how-often.3:
      say: T ibland=sometimes | V tittar=watch | S vi=we | O på=on@verb-takes-preposition(titta,på) gamla=old filmer=movie+PLURAL .
      also:
        - S V (T O) / O V S T
        - gamla filmer tittar vi på ibland.
        - gamla filmer tittar vi ibland på.
      not: ibland tittar vi > ibland vi tittar @verb-second / vi ibland tittar @frequency-after-verb / ibland titta vi @present-for-habit
    how-often.4:
      say: S hon=she | V lyssnar=listen | T alltid=always@frequency-after-verb | O på=on>to@verb-takes-preposition(lyssna,på) musik=music | P i=in bilen=car+DEFINITE .
      also:
        - P V S T O / O V S T P / T V S O P
        - musik lyssnar hon alltid på i bilen.
      not: lyssnar alltid på > alltid lyssnar på @frequency-after-verb / lyssnar på alltid @word-before-word(alltid,på) / lyssnar alltid @verb-takes-preposition(lyssna,på)
    how-often.5:
      say: S de=they | V spelar=play | O tennis=tennis | T en_gång=once@fixed-expression(en_gång_i_veckan) i=in>every veckan=week+DEFINITE .
      also: T V S O / O V S T
    story.1:
      say: S Nina=nina | V går=go | T ofta=often | P till=to floden=river+DEFINITE , | L2 men=but | S2 hon=she | V2 kan=can | X2 inte=not | V2b simma=swim .
      clauses: 2=main
    story.2:
      say: S herr_Silva=mr-silva | V simmar=swim | P där=there | T varje=every morgon=morning .
    story.3:
      say: V kan=can | S du=you | Vb lära=teach | O mig=i+OBJECT ?
    story.4:
      say: "X ja=yes , | L men=but | S jag=i | V behöver=need | Xb också=also | O hjälp=help-noun : | S2 jag=i | V2 kan=can | X2 inte=not | V2b skicka=send | O2 foton=photo+PLURAL ."
      clauses: 2=main
    story.5:
      say: S de=they | V övar=practice-verb | M tillsammans=together | T varje=every lördag=saturday .
    story.6:
      say: T nu=now | V kan=can | S Nina=nina | Vb simma=swim .
    story.7:
      say: L och=and | S herr_Silva=mr-silva | V skickar=send | O tjugo=twenty foton=photo+PLURAL på=on>of sin=his:sin@own-possessive(sin) katt=cat | T varje=every dag=day !
  questions:
    - Hur ofta övar Nina och herr Silva tillsammans? | Varje lördag. | Varje morgon. | Varje söndag.
    - Vad finns på herr Silvas foton? | Hans katt. | Hans trädgård. | Floden.
