first-sentences:
  title: Pirmie teikumi
  patterns:
    who-does-what:
      name: Kas ko dara
      shape: S V O
      notes: verb-agrees object-case(ACCUSATIVE)
      forms:
        - tēja → tēju
        - maize → maizi
        - āboli → ābolus
    who-someone-is:
      name: Kas viņš ir
      shape: S V C
      notes: be-for-identity(būt) complement-case(NOMINATIVE)
      forms:
        - es esmu, tu esi
        - viņš, viņa, viņi ir
        - mēs esam, jūs esat
  sentences:
    who-does-what.1:
      say: S Mija=mia | V dzer=drink | O tēju=tea+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: (S O) V / O V S
      not: tēju > tēja / tējai / tējā @object-case(ACCUSATIVE)
    who-does-what.2:
      say: S [ es=i ] | V runāju=speak@verb-agrees | M angliski=english:angliski+ADVERBIAL .
      also: (S M) V / M V S
      not: runāju > runā / runāt / runājat @verb-agrees
    who-does-what.3:
      say: E mums=we+DATIVE@experiencer-case(DATIVE) | V vajag=need | O@thing-after-experiencer taksometru=taxi+ACCUSATIVE .
      also:
        - (E O) V / O V E
        - V O ~E
    who-does-what.4:
      say: S Omars=omar | V pērk=buy | O maizi=bread+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: (S O) V / O V S
      not: maizi > maize / maizei / maizē @object-case(ACCUSATIVE)
    who-does-what.5:
      say: S bērni=child+PLURAL | V ēd=eat | O ābolus=apple+PLURAL+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: (S O) V / O V S
      not: ābolus > āboli / āboliem / ābols @object-case(ACCUSATIVE)
    who-someone-is.1:
      say: S Sāra=sara | V ir=be@be-for-identity(ir) | C ārste=doctor:ārste+FEMININE .
      also: C V S
      not: ir > esmu / esi / būt @verb-agrees
    who-someone-is.2:
      say: S [ es=i ] | V esmu=be@verb-agrees | C studente=student:studente+FEMININE@form-matches-speaker .
      also: C V S
      not: esmu > ir / esi / būt @verb-agrees
    who-someone-is.3:
      say: S viņš=he | V ir=be@be-for-identity(ir) | C skolotājs=teacher .
      also: C V S
      not: skolotājs > skolotāju / skolotājam / skolotājā @complement-case(NOMINATIVE)
    who-someone-is.4:
      say: S [ mēs=we ] | V esam=be@verb-agrees | C kaimiņi=neighbor+PLURAL@plural-form .
      also: C V S
      not: esam > ir / esmu / būt @verb-agrees
    who-someone-is.5:
      say: S [ tu=you ] | V esi=be@verb-agrees | C māksliniece=artist:māksliniece+FEMININE@form-matches-listener !
      also: C V S
    story.1:
      say: S Toms=tom un=and Mija=mia | V ir=be | C kaimiņi=neighbor+PLURAL .
    story.2:
      say: S Toms=tom | V gatavo=cook | O zivi=fish+ACCUSATIVE .
    story.3:
      say: S Mija=mia | V atver=open | O logu=window+ACCUSATIVE .
    story.4:
      say: S kaķis=cat | V nozog=steal:nozagt | O zivi=fish+ACCUSATIVE !
    story.5:
      say: S Toms=tom un=and Mija=mia | V smejas=laugh .
    story.6:
      say: S viņi=they | V ēd=eat | O maizi=bread+ACCUSATIVE .
    story.7:
      say: T tagad=now | S viņi=they | V ir=be | C draugi=friend+PLURAL .
  questions:
    - Kas atver logu? | Mija. | Toms. | Kaķis.
    - Ko ēd Toms un Mija? | Maizi. | Zivi. | Ābolus.

daily-life:
  title: Ikdiena
  patterns:
    saying-when:
      name: Kad tas notiek
      shape:
        - S V T
        - T S V
      notes: time-case(LOCATIVE) time-first
      forms:
        - nakts → naktī, naktīs
        - svētdiena → svētdienās
        - deviņi → deviņos
    saying-where:
      name: Kur tas ir
      shape:
        - S V P
        - S V uz P
      notes: location-case(LOCATIVE) preposition-takes-case(uz,GENITIVE)
      forms:
        - slimnīca → slimnīcā
        - galds → uz galda
        - gulta → zem gultas
  sentences:
    saying-when.1:
      say: S Nīna=nina | V skrien=run | T no=from>in@time-marker(no) rīta=morning+GENITIVE .
      also: (S T) V / T V S
      not: rīta > rīts / rītu / rītā @preposition-takes-case(no,GENITIVE)
    saying-when.2:
      say: S [ es=i ] | T šodien=today | V strādāju=work .
      also: T (S V) / S V T
      not: strādāju > strādā / strādāt / strādājat @verb-agrees
    saying-when.3:
      say: S banka=bank | V atveras=open:atvērties | T [ pulksten=oclock ] deviņos=nine+at@time-case(LOCATIVE) .
      also: (S T) V / T V S
      not: deviņos > deviņi / deviņus / deviņiem @time-case(LOCATIVE)
    saying-when.4:
      say: T svētdienās=sunday+PLURAL+LOCATIVE@time-case(LOCATIVE) | S [ mēs=we ] | V spēlējam=play | O futbolu=soccer+ACCUSATIVE .
      also: S T V O / S V (T O) / (S O) V T / (S T O) V
      not: svētdienās > svētdiena / svētdienai / svētdienas @time-case(LOCATIVE)
    saying-when.5:
      say: S viņš=he | V raksta=write | T naktīs=night+PLURAL+LOCATIVE@time-case(LOCATIVE) .
      also: (S T) V / T V S
    saying-where.1:
      say: S Sāra=sara | V strādā=work | P slimnīcā=hospital+in@location-case(LOCATIVE) .
      also: (S P) V / P V S
      not: slimnīcā > slimnīca / slimnīcu / slimnīcas @location-case(LOCATIVE)
    saying-where.2:
      say: S [ es=i ] | V dzīvoju=live | P netālu=near no=from@preposition-takes-case(no,GENITIVE) upes=river+GENITIVE .
      also: (S P) V / P V S
      not: upes > upe / upi / upē @preposition-takes-case(no,GENITIVE)
    saying-where.3:
      say: S atslēgas=key+PLURAL | V ir=be | P uz=on@place-marker(uz) galda=table+GENITIVE .
      also: P V S
      not: galda > galds / galdā / galdam @preposition-takes-case(uz,GENITIVE)
    saying-where.4:
      say: S kaķis=cat | V guļ=sleep | P zem=under@preposition-takes-case(zem,GENITIVE) gultas=bed+GENITIVE .
      also: (S P) V / P V S
      not: gultas > gulta / gultu / gultā @preposition-takes-case(zem,GENITIVE)
    saying-where.5:
      say: S [ mēs=we ] | V esam=be | P mājās=home+LOCATIVE@location-case(LOCATIVE) .
      also: (S P) V / P V S
    story.1:
      say: S Omars=omar | V strādā=work | P skolā=school+in .
    story.2:
      say: T šodien=today | S viņš=he | V pamostas=wake-up | Tb@focus-last vēlu=late-adv .
    story.3:
      say: S viņš=he | V ēd=eat | O brokastis=breakfast | P autobusā=bus+in .
    story.4:
      say: T pulksten=oclock astoņos=eight+at | S viņš=he | V ir=be | P klasē=classroom+in .
    story.5:
      say: L bet=but | S bērnu=child+PLURAL+GENITIVE@negation-case(GENITIVE) | P tur=there | V nav=not+be .
    story.6:
      say: T pulksten=oclock deviņos=nine+at | V@verb-before-new-subject zvana=call | S@new-subject-last Sāra=sara .
    story.7:
      say: X Omar=omar+VOCATIVE@address-form , | T šodien=today | V ir=be | S@new-subject-last brīvdiena=holiday !
  questions:
    - Kur Omars ēd brokastis? | Autobusā. | Mājās. | Skolā.
    - Kad zvana Sāra? | Pulksten deviņos. | Pulksten astoņos. | Naktī.

yes-and-no:
  title: Jā un nē
  patterns:
    saying-no:
      name: Noliegums
      shape:
        - S ne+V O
        - S nav P
      notes: negative-in-verb form-of-word(ir,nav)
      forms:
        - dzer → nedzer
        - esam → neesam
        - ir → nav
    yes-no-questions:
      name: Jautājums ar atbildi „jā” vai „nē”
      shape: vai S V O ?
      notes: question-with(vai)
  sentences:
    saying-no.1:
      say: S [ es=i ] | V neēdu=not+eat@negative-in-verb | O gaļu=meat+ACCUSATIVE .
      also: (S O) V / O V S
      not: neēdu > nē ēdu / nav ēdu @negative-in-verb / neēd @verb-agrees
    saying-no.2:
      say: S Mija=mia | V nedzer=not+drink@negative-in-verb | O kafiju=coffee+ACCUSATIVE .
      also: (S O) V / O V S
      not: nedzer > nē dzer / nav dzer / dzer nē @negative-in-verb
    saying-no.3:
      say: X piedodiet=sorry+POLITE , | S [ es=i ] | V nesaprotu=not+understand@negative-in-verb .
      also: S V , X
    saying-no.4:
      say: S [ mēs=we ] | V neesam=not+be@negative-in-verb | C tūristi=tourist+PLURAL .
      also: (S C) V
      not: neesam > nav / neesmu @verb-agrees / esam nē @negative-in-verb
    saying-no.5:
      say: S telefons=phone | V nav=not+be@negative-verb(nav) | P somā=bag+in .
      also: (S P) V
      not: nav > ne ir / ir ne / nē ir @negative-verb(nav)
    yes-no-questions.1:
      say: X [ vai=QUESTION@question-with(vai) ] | S [ jūs=you:jūs+POLITE@polite-you(jūs) ] | V runājat=speak | M angliski=english:angliski+ADVERBIAL ?
      also: X (S M) V
      not: runājat > runā / runāju / runāt @verb-agrees
    yes-no-questions.2:
      say: X [ vai=QUESTION@question-with(vai) ] | E [ tev=you+DATIVE@experiencer-case(DATIVE) ] | V vajag=need | O@thing-after-experiencer palīdzību=help-noun+ACCUSATIVE ?
      also: X (E O) V
      not: tev > tu / tevi / tavs @experiencer-case(DATIVE)
    yes-no-questions.3:
      say: X [ vai=QUESTION@question-with(vai) ] | S vilciens=train | P šeit=here | V apstājas=stop ?
      also: X (S V P / P (S V))
      not: vai > ja / jā / ko @question-with(vai)
    yes-no-questions.4:
      say: X [ vai=QUESTION@question-with(vai) ] | S Leo=leo | V ir=be | P viesnīcā=hotel+in ?
      also: X (P V S / S P V)
      not: vai Leo > Leo vai @question-particle-first(vai) / kas Leo / ko Leo @question-with(vai)
    yes-no-questions.5:
      say: X [ vai=QUESTION@question-with(vai) ] | S viņi=they | V zina=know | O adresi=address+ACCUSATIVE ?
      also: X (S O) V
    story.1:
      say: S kaķis=cat | V neēd=not+eat , | L2 un=and | S2 Silvas_kungs=mr-silva | V2 zvana=call | R2 Sārai=sara+DATIVE .
      clauses: 2=main
    story.2:
      say: X vai=QUESTION | E kaķim=cat+DATIVE | V vajag=need | O@thing-after-experiencer zāles=medicine ?
    story.3:
      say: X piedodiet=sorry+POLITE , | S es=i | V nezinu=not+know .
    story.4:
      say: T vakarā=evening+in | S Sāra=sara | V redz=see | O Tomu=tom un=and kaķi=cat | P dārzā=garden+in .
    story.5:
      say: X Tom=tom+VOCATIVE , | Xb vai=QUESTION | S tu=you | V baro=feed | O kaķi=cat ?
    story.6:
      say: X jā=yes , | L un=and | S Mija=mia | Xb@particle-after-focus(arī) arī=also | V baro=feed | O kaķi=cat .
    story.7:
      say: X Silvas_kungs=mr-silva , | E kaķim=cat+DATIVE | V nevajag=not+need | O@thing-after-experiencer ārstu=doctor !
  questions:
    - Kur Sāra redz kaķi? | Dārzā. | Zem gultas. | Netālu no upes.
    - Kas baro kaķi? | Toms un Mija. | Sāra un Omars. | Leo un Nīna.

family:
  title: Ģimene
  patterns:
    having-something:
      name: Kas man ir
      shape:
        - E ir S
        - E nav S
      notes: have-as-existence(ir) experiencer-case(DATIVE) negation-case(GENITIVE)
      forms:
        - es → man, tu → tev
        - mēs → mums, jūs → jums
        - Toms → Tomam
        - ir mašīna → nav mašīnas
    whose-it-is:
      name: Kam tas pieder
      shape:
        - S V mans/mana C
        - S V Sāras C
      notes: possessive-agrees owner-case(GENITIVE) owner-before-thing
      forms:
        - mans, mana
        - tavs, tava
        - viņa, viņas, mūsu, jūsu, viņu
        - Sāra → Sāras
  sentences:
    having-something.1:
      say: E Tomam=tom+DATIVE@experiencer-case(DATIVE) | V ir=be>have@have-as-existence(ir) | S suns=dog .
      also: S V E / (E S) V
      not: Tomam > Toms / Tomu / Tomā @experiencer-case(DATIVE)
    having-something.2:
      say: E man=i+DATIVE@experiencer-case(DATIVE) | V ir=be>have@have-as-existence(ir) | S vecākais_brālis=older-brother .
      also: S V E / (E S) V
      not: man ir > es ir / mani ir @experiencer-case(DATIVE) / man esmu @have-as-existence(ir)
    having-something.3:
      say: X [ vai=QUESTION ] | E jums=you:jūs+POLITE+DATIVE | V ir=be>have@have-as-existence(ir) | S bērni=child+PLURAL ?
      also: X (E S) V
      not: bērni > bērnus / bērniem / bērnos @subject-case(NOMINATIVE)
    having-something.4:
      say: E viņiem=they+DATIVE | V ir=be>have@have-as-existence(ir) | S meita=daughter .
      also: S V E / (E S) V
    having-something.5:
      say: E mums=we+DATIVE | V nav=not+be>not+have@absence-with(nav) | S mašīnas=car+GENITIVE@negation-case(GENITIVE) .
      also: (E S) V / S V E
      not: mašīnas > mašīnai / mašīnā / mašīnām @negation-case(GENITIVE)
    whose-it-is.1:
      say: S šī=this | V ir=be | C mana=my+FEMININE@possessive-agrees ģimene=family .
      also:
        - C V S
        - šī ģimene ir mana.
      not: mana > mans / mani / manu @possessive-agrees
    whose-it-is.2:
      say: S Omars=omar | V ir=be | C Sāras=sara+GENITIVE@owner-case(GENITIVE) vīrs=husband .
      also: C V S
      not: Sāras vīrs > Sāra vīrs / Sāru vīrs @owner-case(GENITIVE) / vīrs Sāras @owner-before-thing
    whose-it-is.3:
      say: X [ vai=QUESTION ] | S šis=this | V ir=be | C tavs=your@possessive-agrees lietussargs=umbrella ?
      also:
        - X C V S
        - vai šis lietussargs ir tavs?
      not: tavs > tava / tavi / tavu @possessive-agrees
    whose-it-is.4:
      say: S viņas=her@owner-before-thing māte=mother | V ir=be | C medmāsa=nurse .
      also: C V S
    whose-it-is.5:
      say: E mūsu=our@word-never-changes(mūsu) vecākiem=parent:vecāki+PLURAL+DATIVE | V ir=be>have | S [ lauku=rural ] saimniecība=farm .
      also: S V E / (E S) V
    story.1:
      say: S Mija=mia | P Silvas_kunga=mr-silva+GENITIVE grāmatā=book+in | V atrod=find | O fotogrāfiju=photo .
    story.2:
      say: P fotogrāfijā=photo+in | V@verb-before-new-subject ir=be | S@existing-thing-after-verb jauns=young vīrietis=man | Pb uz=on motocikla=motorcycle .
    story.3:
      say: X vai=QUESTION | S tas=that>this | V ir=be | C jūsu=your:jūsu+POLITE dēls=son ?
    story.4:
      say: X nē=no , | C@topic-first tas=that | V esmu=be | S@new-subject-last es=i !
    story.5:
      say: S motocikls=motorcycle | V ir=be | P manā=my garāžā=garage+in , | L2 un=and | E2 man=i+DATIVE | V2 ir=be>have | S2 atslēga=key .
      clauses: 2=main
    story.6:
      say: X vai=QUESTION | E jums=you:jūs+POLITE+DATIVE | T šodien=today | V ir=be>have | S laiks=time ?
    story.7:
      say: T pēcpusdienā=afternoon+in | S kaimiņi=neighbor+PLURAL | V redz=see | O Miju=mia un=and Silvas_kungu=mr-silva | P uz=on motocikla=motorcycle !
  questions:
    - Kur Mija atrod fotogrāfiju? | Grāmatā. | Somā. | Garāžā.
    - Kas ir vīrietis fotogrāfijā? | Silvas kungs. | Silvas kunga dēls. | Sāras vīrs.

at-home:
  title: Mājās
  patterns:
    describing-things:
      name: Kāds tas ir
      shape: S V C
      notes: adjective-agrees
      forms:
        - mazs, maza
        - mazi, mazas
    what-is-there:
      name: Kas kur atrodas
      shape:
        - P ir S
        - P nav S
      notes: existence-with(ir) absence-with(nav) negation-case(GENITIVE)
      forms: ir piens → nav piena
  sentences:
    describing-things.1:
      say: S virtuve=kitchen | V ir=be | C maza=small+FEMININE@adjective-agrees .
      also: C V S
      not: maza > mazs / mazi / mazu @adjective-agrees
    describing-things.2:
      say: S ūdens=water | V ir=be | C auksts=cold+MASCULINE@adjective-agrees .
      also: C V S
      not: auksts > auksta / auksti / aukstu @adjective-agrees
    describing-things.3:
      say: S jūsu=your:jūsu+POLITE māja=house | V ir=be | C skaista=beautiful+FEMININE@adjective-agrees !
      also: C V S
    describing-things.4:
      say: X [ vai=QUESTION ] | S dvieļi=towel+PLURAL | V ir=be | C tīri=clean+PLURAL@adjective-agrees ?
      also: X S C V
      not: tīri > tīrs / tīra / tīras @adjective-agrees
    describing-things.5:
      say: S [ es=i ] | V esmu=be | C ļoti=very nogurusi=tired+FEMININE@form-matches-speaker .
      also:
        - C (S V)
        - es ļoti esmu nogurusi.
      not: nogurusi > noguris / noguruši / nogurušas @form-matches-speaker
    what-is-there.1:
      say: P dārzā=garden+in | V ir=exist@existence-with(ir) | S@existing-thing-after-verb koks=tree .
      also: S V P / (P S) V
      not: koks > koku / kokam / kokā @subject-case(NOMINATIVE)
    what-is-there.2:
      say: P plauktā=shelf+in | V ir=exist@existence-with(ir) | S@existing-thing-after-verb krūzes=cup+PLURAL .
      also: S V P / (P S) V
      not: ir > esam / esat / būt @verb-agrees
    what-is-there.3:
      say: X [ vai=QUESTION ] | P vannasistabā=bathroom+in | V ir=exist@existence-with(ir) | S@existing-thing-after-verb duša=shower ?
      also: X (S V P / (P S) V / V S P)
    what-is-there.4:
      say: P ledusskapī=fridge+in | V nav=not+exist@absence-with(nav) | S@new-subject-last piena=milk+GENITIVE@negation-case(GENITIVE) .
      also: S V P / (P S) V / V S P
      not: piena > pienu / pienam / pienā @negation-case(GENITIVE)
    what-is-there.5:
      say: P manā=my istabā=room+in | V ir=exist@existence-with(ir) | S@existing-thing-after-verb pele=mouse !
      also:
        - S V P
        - P S V
      not: manā istabā > mana istaba / manu istaba @location-case(LOCATIVE) / manu istabā @possessive-agrees
    story.1:
      say: S Mijas=mia+GENITIVE dzīvoklis=apartment | V ir=be | C jauks=nice , | L2 bet=but | P2 tajā=it+in | V2 nav=not+exist | S2@new-subject-last krēslu=chair+PLURAL+GENITIVE .
      clauses: 2=main
    story.2:
      say: T šodien=today | V@verb-before-new-subject ir=be | S@new-subject-last viņas=her dzimšanas_diena=birthday , | L2 un=and | S2 viņa=she | V2 ir=be | C2 viena=alone .
      clauses: 2=main
    story.3:
      say: T vakarā=evening+in | S viņa=she | V dzird=hear | O troksni=noise .
    story.4:
      say: P pie=at durvīm=door | V ir=exist | S@existing-thing-after-verb cilvēki=people !
    story.5:
      say: S tie=they:tie | V ir=be | C viņas=her kaimiņi=neighbor+PLURAL .
    story.6:
      say: S Toms=tom | V atnes=bring | O kūku=cake , | L2 un=and | S2 katrs=everyone:katrs | V2 atnes=bring | O2 krēslu=chair .
      clauses: 2=main
    story.7:
      say: T tagad=now | S dzīvoklis=apartment | V ir=be | C pilns=full , | L2 un=and | S2 Mija=mia | V2 ir=be | C2 laimīga=happy .
      clauses: 2=main
  questions:
    - Kas ir pie durvīm? | Mijas kaimiņi. | Mijas vecāki. | Mijas vecākais brālis.
    - Ko katrs atnes? | Krēslu. | Krūzi. | Grāmatu.

food:
  title: Ēdiens
  patterns:
    liking-things:
      name: Kas man patīk
      shape:
        - E patīk S
        - E garšo S
      notes: liked-thing-is-subject(patikt) experiencer-case(DATIVE)
      forms:
        - man patīk restorāns
        - man garšo siers
    wanting-and-ordering:
      name: Vēlēšanās un pasūtīšana
      shape:
        - S V O
        - S gribētu O , lūdzu
      notes: want-with(gribēt) object-case(ACCUSATIVE) request-with(gribētu)
      forms:
        - es gribu, tu gribi, viņa grib
        - mēs gribam, jūs gribat
        - gribēt → gribētu
  sentences:
    liking-things.1:
      say: E man=i+DATIVE | V garšo=like:garšot@liked-thing-is-subject(garšot) | S šokolāde=chocolate .
      also: (E S) V / S V E
      not: man > es / mani / mans @experiencer-case(DATIVE)
    liking-things.2:
      say: X [ vai=QUESTION ] | E tev=you+DATIVE | V garšo=like:garšot@liked-thing-is-subject(garšot) | S siers=cheese ?
      also: X (E S) V
      not: siers > sieru / sieram / siera @liked-thing-is-subject(garšot)
    liking-things.3:
      say: E [ manai=my ] meitai=daughter+DATIVE@experiencer-case(DATIVE) | V negaršo=not+like:garšot | S dārzeņi=vegetable+PLURAL .
      also: (E S) V / S V E
    liking-things.4:
      say: E mums=we+DATIVE | V patīk=like@liked-thing-is-subject(patikt) | S šis=this restorāns=restaurant .
      also: (E S) V / S V E
      not: mums patīk > mēs patīk / mūs patīk @experiencer-case(DATIVE) / mēs patīkam @liked-thing-is-subject(patikt)
    liking-things.5:
      say: E bērniem=child+PLURAL+DATIVE@experiencer-case(DATIVE) | V [ ļoti=very ] garšo=like:garšot>love | S saldējums=ice-cream .
      also: (E S) V / S V E
      not: bērniem > bērni / bērnus / bērnos @experiencer-case(DATIVE)
    wanting-and-ordering.1:
      say: S [ es=i ] | V gribu=want@want-with(gribēt) | O sviestmaizi=sandwich+ACCUSATIVE .
      also: (S O) V / O V S
      not: sviestmaizi > sviestmaize / sviestmaizei / sviestmaizē @object-case(ACCUSATIVE)
    wanting-and-ordering.2:
      say: X [ vai=QUESTION ] | S [ jūs=you:jūs+POLITE ] | V gribat=want@want-with(gribēt) | O cukuru=sugar+ACCUSATIVE ?
      also: X (S O) V
      not: gribat > grib / gribu / gribēt @verb-agrees
    wanting-and-ordering.3:
      say: S viņa=she | V negrib=not+want@want-with(gribēt) | O rīsus=rice+ACCUSATIVE .
      also: (S O) V / O V S
      not: rīsus > rīsi / rīsiem / rīsos @object-case(ACCUSATIVE)
    wanting-and-ordering.4:
      say: S [ es=i ] | V gribētu=want+CONDITIONAL@request-with(gribētu) | O salātus=salad+ACCUSATIVE , | X [ lūdzu=please ] .
      also: X , S V O / S , X , V O / S V , X , O / (S O) V , X
    wanting-and-ordering.5:
      say: S [ mēs=we ] | V gribētu=want+CONDITIONAL@request-with(gribētu) | O sulu=juice+ACCUSATIVE , | X [ lūdzu=please ] .
      also: X , S V O / S , X , V O / S V , X , O / (S O) V , X
      not: sulu > sula / sulai / sulā @object-case(ACCUSATIVE)
    story.1:
      say: S Sāra=sara | V ir=be | C izsalkusi=hungry | L2 un=and | V2 grib=want | O2 zupu=soup .
      clauses: 2=main
    story.2:
      say: S Omars=omar | V gatavo=cook , | L2 bet=but | S2 viņa=his zupa=soup | V2 ir=be | C2 ļoti=very sāļa=salty .
      clauses: 2=main
    story.3:
      say: X vai=QUESTION | E tev=you+DATIVE | V garšo=like:garšot | S mana=my zupa=soup ?
    story.4:
      say: E man=i+DATIVE | V patīk=like | S bļoda=bowl .
    story.5:
      say: S Omars=omar | V pagaršo=taste-verb | O zupu=soup | L2 un=and | V2 zvana=call | P2 uz=to restorānu=restaurant .
      clauses: 2=main
    story.6:
      say: S mēs=we | V gribētu=want+CONDITIONAL | O picu=pizza , | X lūdzu=please .
    story.7:
      say: S viesmīlis=waiter | T jau=already | V zina=know | O viņu=their adresi=address .
  questions:
    - Kas Sārai patīk? | Bļoda. | Zupa. | Maize.
    - Ko Omars pasūta? | Picu. | Salātus. | Rīsus.

shopping:
  title: Iepirkšanās
  patterns:
    what-kind:
      name: Kāda lieta
      shape:
        - S V baltu O
        - E V sarkanā S
      notes: adjective-before-noun adjective-agrees definite-ending
      forms:
        - balts krekls → baltu kreklu
        - sarkana kleita → sarkanā kleita
        - balts krekls → baltais krekls
    counting-and-amounts:
      name: Skaits un daudzums
      shape:
        - S V trīs O
        - P V daudz S
      notes: word-before-noun(trīs) number-takes-form(daudz,GENITIVE)
      forms:
        - divi, divas
        - seši, sešas
        - veikali → daudz veikalu
        - nauda → mazliet naudas
  sentences:
    what-kind.1:
      say: S [ es=i ] | V gribu=want | O baltu=white+ACCUSATIVE@adjective-agrees kreklu=shirt+ACCUSATIVE .
      also: (S O) V / O V S
      not: baltu > balts / balta / baltam @adjective-agrees
    what-kind.2:
      say: E Nīnai=nina+DATIVE | V vajag=need | O@thing-after-experiencer jaunas=new+PLURAL@adjective-before-noun kurpes=shoe+PLURAL .
      also: (E O) V / O V E
      not: jaunas > jaunus / jauns / jauni @adjective-agrees
    what-kind.3:
      say: X [ vai=QUESTION ] | E jums=you:jūs+POLITE+DATIVE | V ir=be>have | S liela=big+FEMININE@adjective-agrees kaste=box ?
      also: X (E S) V
      not: liela > liels / lielu / lieli @adjective-agrees
    what-kind.4:
      say: E viņai=she+DATIVE | V patīk=like | S sarkanā=red+DEFINITE@definite-ending kleita=dress .
      also: (E S) V / S V E
      not: sarkanā > sarkanais / sarkano / sarkans @adjective-agrees
    what-kind.5:
      say: S tā=that | V ir=be | C laba=good+FEMININE@adjective-before-noun cena=price .
      also:
        - C (S V)
        - tā cena ir laba.
    counting-and-amounts.1:
      say: S Toms=tom | V pērk=buy | O trīs=three@word-before-noun(trīs) tomātus=tomato+PLURAL+ACCUSATIVE .
      also: (S O) V / O V S
      not: tomātus > tomāts @plural-form / tomāti / tomātiem @object-case(ACCUSATIVE)
    counting-and-amounts.2:
      say: E mums=we+DATIVE | V vajag=need | O@thing-after-experiencer sešas=six+FEMININE@word-agrees-with(sešas,olas) olas=egg+PLURAL .
      also:
        - (E O) V / O V E
        - V O ~E
      not: sešas > seši / sešus / sešām @word-agrees-with(sešas,olas)
    counting-and-amounts.3:
      say: S [ es=i ] | V gribētu=want+CONDITIONAL | O divas=two+FEMININE@word-agrees-with(divas,pudeles) pudeles=bottle+PLURAL ūdens=water+GENITIVE@number-takes-form(pudele,GENITIVE) .
      also:
        - (S O) V
        - es gribētu divas ūdens pudeles.
    counting-and-amounts.4:
      say: P šajā=this ielā=street+in | V ir=exist | S@existing-thing-after-verb daudz=many@number-takes-form(daudz,GENITIVE) veikalu=store+PLURAL+GENITIVE .
      also:
        - S V P / V S P
        - veikalu šajā ielā ir daudz.
        - šajā ielā veikalu ir daudz.
      not: veikalu > veikals / veikalus / veikaliem @number-takes-form(daudz,GENITIVE)
    counting-and-amounts.5:
      say: E man=i+DATIVE | V ir=be>have | S mazliet=a-little@number-takes-form(mazliet,GENITIVE) naudas=money+GENITIVE .
      also:
        - (E S) V
        - naudas man ir mazliet.
        - man naudas ir mazliet.
      not: naudas > naudu / naudai / naudā @number-takes-form(mazliet,GENITIVE)
    story.1:
      say: S Leo=leo | V grib=want | O jaunu=new mēteli=coat .
    story.2:
      say: S viņš=he un=and Mija=mia | V ir=be | P dārgā=expensive veikalā=store+in .
    story.3:
      say: S Leo=leo | V pielaiko=try-on | O piecus=five melnus=black un=and četrus=four zilus=blue mēteļus=coat+PLURAL .
    story.4:
      say: S@topic-first šie=this+PLURAL mēteļi=coat+PLURAL | E viņam=he+DATIVE | V nepatīk=not+like .
    story.5:
      say: T tad=then | S viņš=he | P uz=on krēsla=chair | V ierauga=see:ieraudzīt | O brūnu=brown mēteli=coat .
    story.6:
      say: S es=i | V gribu=want | O šo=this skaisto=beautiful+DEFINITE mēteli=coat !
    story.7:
      say: X Leo=leo , | S tas=that | V ir=be | C tavs=your vecais=old+DEFINITE mētelis=coat .
  questions:
    - Cik melnu mēteļu Leo pielaiko? | Piecus. | Četrus. | Divus.
    - Kurš mētelis patīk Leo? | Viņa vecais mētelis. | Zils mētelis. | Mijas mētelis.

getting-to-know-you:
  title: Iepazīšanās
  patterns:
    asking-what-who:
      name: Jautājumi „kas?” un „ko?”
      shape:
        - ko S V ?
        - kas V S ?
      notes: question-word-first form-of-word(kas,ko)
      forms: kas → ko → kam
    asking-where-when:
      name: Jautājumi „kur?” un „kad?”
      shape:
        - kur S V ?
        - kad V S ?
      notes: question-word-first new-subject-last
  sentences:
    asking-what-who.1:
      say: O ko=what+ACCUSATIVE@object-case(ACCUSATIVE) | S [ tu=you ] | V studē=study ?
      also: O V S
      not: ko > kas / kam / kurš @object-case(ACCUSATIVE)
    asking-what-who.2:
      say: M kā=how>what@fixed-expression(kā_jūs_sauc) | O jūs=you:jūs+POLITE>you+your | V sauc=call-name>name+call-name ?
      also: M V O
    asking-what-who.3:
      say: C kas=who | V ir=be | S@focus-last tā=that garā=tall+DEFINITE@adjective-ending-after(tā) sieviete=woman ?
      also:
        - C S V
        - C S ~V
      not: kas > ko / kam / kuru @complement-case(NOMINATIVE)
    asking-what-who.4:
      say: O ko=what+ACCUSATIVE@object-case(ACCUSATIVE) | V nozīmē=mean | S@focus-last šis=this vārds=word ?
      also: O S V
      not: ko > kas / kam / kurš @object-case(ACCUSATIVE)
    asking-what-who.5:
      say: E kam=who+DATIVE@experiencer-case(DATIVE) | V ir=be>have | S jautājums=question ?
      also: E S V
      not: kam > ko / kurš / kuru @experiencer-case(DATIVE)
    asking-where-when.1:
      say: P kur=where | S [ tu=you ] | V dzīvo=live ?
      also: P V S
      not: kur > kurp @word-for-this-sense(kur,kurp) / kurš @word-for-this-sense(kur,kurš) / kas @word-for-this-sense(kur,kas)
    asking-where-when.2:
      say: T kad=when | V sākas=start:sākties@transitive-pair(sākties,sākt) | S@focus-last ballīte=party ?
      also: T S V
      not: sākas > sāk @transitive-pair(sākties,sākt) / sākties / sākos @verb-agrees
    asking-where-when.3:
      say: P kur=where | V ir=be | S@focus-last tualete=restroom ?
      also:
        - P S V
        - P S ~V
      not: tualete > tualeti / tualetei / tualetē @subject-case(NOMINATIVE)
    asking-where-when.4:
      say: T kad=when | V slēdz=close:slēgt@people-in-general-with(slēdz) | O bibliotēku=library+ACCUSATIVE ?
      also: T O V
    asking-where-when.5:
      say: P kur=where | V ir=be | S@focus-last mūsu=our viesi=guest+PLURAL ?
      also:
        - P S V
        - P S ~V
    story.1:
      say: S Leo=leo | P vilcienā=train+in | V sarunājas=talk | M ar=with kādu=some:kāds sievieti=woman .
    story.2:
      say: P kur=where | S jūs=you:jūs+POLITE | V strādājat=work ?
    story.3:
      say: S es=i | V strādāju=work | P birojā=office+in | Pb netālu=near no=from vecā=old+DEFINITE tilta=bridge .
    story.4:
      say: S mana=my jaunākā_māsa=younger-sister | X@particle-after-focus(arī) arī=also | P tur=there | V strādā=work , | L2 un=and | S2 viņas=her priekšniece=boss | V2 ir=be | C2 ļoti=very stingra=strict !
      clauses: 2=main
    story.5:
      say: M kā=how>what | V sauc=call-name>name+call-name | O jūsu=your:jūsu+POLITE jaunāko_māsu=younger-sister ?
    story.6:
      say: O viņu=she+ACCUSATIVE>she+her | V sauc=call-name>name+call-name | C Mija=mia .
    story.7:
      say: S es=i | V esmu=be | C viņas=her ļoti=very stingrā=strict+DEFINITE priekšniece=boss .
  questions:
    - Kur ir birojs? | Netālu no tilta. | Netālu no bibliotēkas. | Netālu no viesnīcas.
    - Kas ir sieviete vilcienā? | Mijas priekšniece. | Mijas ārste. | Mijas kaimiņiene.

in-town:
  title: Pilsētā
  patterns:
    going-and-coming:
      name: Uz kurieni un no kurienes
      shape:
        - S V uz P
        - S V no P
      notes: destination-marker(uz) preposition-takes-case(uz,ACCUSATIVE) preposition-takes-case(no,GENITIVE)
      forms:
        - birojs → uz biroju
        - stacija → no stacijas
    giving-instructions:
      name: Norādījumi
      shape:
        - V O !
        - lūdzu , V+iet O
      notes: command-form form-matches-listener
      forms:
        - atvērt → atver, atveriet
        - paskatīties → paskaties, paskatieties
  sentences:
    going-and-coming.1:
      say: S Toms=tom | V iet=go | P uz=to@destination-marker(uz) tirgu=market+ACCUSATIVE .
      also:
        - (S P) V / P V S
        - Toms iet tirgū.
      not: tirgu > tirgus / tirgū / tirgum @preposition-takes-case(uz,ACCUSATIVE)
    going-and-coming.2:
      say: S šis=this vilciens=train | V nāk=come | P no=from@source-marker(no) Parīzes=paris+GENITIVE .
      also: (S P) V / P V S
      not: Parīzes > Parīze / Parīzi / Parīzē @preposition-takes-case(no,GENITIVE)
    going-and-coming.3:
      say: X [ vai=QUESTION ] | S šis=this autobuss=bus | V brauc=go:braukt@motion-verb-kind(braukt) | P uz=to@destination-marker(uz) lidostu=airport+ACCUSATIVE ?
      also: X ((S P) V / P V S)
      not: lidostu > lidosta / lidostā / lidostai @preposition-takes-case(uz,ACCUSATIVE)
    going-and-coming.4:
      say: T sestdienās=saturday+PLURAL+LOCATIVE | S [ mēs=we ] | V ejam=go | P uz=to@destination-marker(uz) pludmali=beach+ACCUSATIVE .
      also: S T V P / S V (T P) / (S P) V T / (S T P) V
    going-and-coming.5:
      say: S [ es=i ] | V eju=go>walk | M kājām=foot+INSTRUMENTAL>walk | P no=from@source-marker(no) stacijas=station+GENITIVE | Pb uz=to@destination-marker(uz) biroju=office+ACCUSATIVE .
      also: S (V M (P Pb)) / (P Pb) S (V M) / P S V (M Pb) / P S Pb V M / S P V (M Pb) / Pb S P V M / Pb S V (M P)
    giving-instructions.1:
      say: X [ lūdzu=please ] , | V atveriet=open+IMPERATIVE+POLITE@command-form | O durvis=door .
      also:
        - V , X , O / (V O) , X / O , X , V
        - X , O V
      not: atveriet > atver @form-matches-listener / atvēra / atveru @command-form
    giving-instructions.2:
      say: P uz=on>at stūra=corner+GENITIVE | V nogriezieties=turn+IMPERATIVE+POLITE@command-form | Pb pa_labi=right-direction .
      also:
        - V (P Pb) / Pb V P
        - P Pb V
      not: nogriezieties > nogriezies @form-matches-listener / nogriežas / nogriežos @command-form
    giving-instructions.3:
      say: V paskaties=look:paskatīties+IMPERATIVE@command-form | P kartē=map+in .
      also: P V
      not: paskaties > paskatieties @form-matches-listener / paskatās / paskatos @command-form
    giving-instructions.4:
      say: V neaizmirsti=not+forget+IMPERATIVE@negative-command-with(ne-) | O [ savu=own:savs>your@own-possessive(savs) ] biļeti=ticket !
      also: O V
    giving-instructions.5:
      say: X [ lūdzu=please ] , | V pagaidiet=wait:pagaidīt+IMPERATIVE+PLURAL@command-form | P šeit=here .
      also:
        - V , X , P / (V P) , X / X , P V
        - P , X , V
      not: pagaidiet > pagaidi @form-matches-listener / pagaida / pagaidu @command-form
    story.1:
      say: S Mija=mia | M ar=with Toma=tom+GENITIVE suni=dog | V iet=go | P uz=to parku=park .
    story.2:
      say: S viņa=she | V aizmirst=forget | O ceļu=way-route uz=to mājām=home | L2 un=and | V2 zvana=call | R2 Tomam=tom+DATIVE .
      clauses: 2=main
    story.3:
      say: V neuztraucies=not+worry+IMPERATIVE , | V2 seko=follow+IMPERATIVE | O2 sunim=dog+DATIVE@verb-takes-case(sekot,DATIVE) .
      clauses: 2=main
    story.4:
      say: S suns=dog | V skrien=run | P no=from parka=park | Pb uz=to tirgu=market .
    story.5:
      say: P tur=there | S suns=dog | V sēž=sit | L2 un=and | V2 skatās=look | O2 uz=to>at lielu=big kaulu=bone .
      clauses: 2=main
    story.6:
      say: S Mija=mia | V gaida=wait | T@duration-after-verb desmit=ten minūtes=minute+PLURAL | L2 un=and | T2 tad=then | V2 nopērk=buy:nopirkt | O2 kaulu=bone .
      clauses: 2=main
    story.7:
      say: T tagad=now | S suns=dog | V atceras=remember | O ceļu=way-route uz=to mājām=home !
  questions:
    - Uz kurieni skrien suns? | Uz tirgu. | Uz staciju. | Uz pludmali.
    - Ko Mija nopērk? | Kaulu. | Karti. | Biļeti.

free-time:
  title: Brīvais laiks
  patterns:
    being-able:
      name: Ko es protu un varu
      shape:
        - S protu Vb
        - S varu Vb
      notes: skill-or-possibility(prast,varēt) verb-form-after(prast,INFINITIVE)
      forms:
        - es protu, tu proti, viņš prot
        - es varu, tu vari, viņš var
    how-often:
      name: Cik bieži
      shape:
        - S T V O
        - S V katru dienu
      notes: frequency-before-verb time-case(ACCUSATIVE)
  sentences:
    being-able.1:
      say: S [ es=i ] | V protu=can:prast@skill-or-possibility(prast,varēt) | Vb peldēt=swim+INFINITIVE .
      also: (S Vb) V / Vb V S
      not: peldēt > peldu / peld / peldam @verb-form-after(prast,INFINITIVE)
    being-able.2:
      say: S Omars=omar | V prot=can:prast@ability-with(prast) | Vb spēlēt=play-music+INFINITIVE | O ģitāru=guitar .
      also:
        - S V O Vb / (S O) (V Vb) / (Vb O) (S V) / O V Vb S
        - S Vb O V
      not: spēlēt > spēlē / spēlēju / spēlējam @verb-form-after(prast,INFINITIVE)
    being-able.3:
      say: X [ vai=QUESTION ] | S [ tu=you ] | V proti=can:prast@ability-with(prast) | Vb dejot=dance+INFINITIVE ?
      also: X (S Vb) V
      not: proti > prot / protu / prast @verb-agrees
    being-able.4:
      say: S [ mans=my ] tēvs=father | V neprot=not+can:prast@ability-with(prast) | Vb dziedāt=sing+INFINITIVE .
      also: (S Vb) V / Vb V S
    being-able.5:
      say: S [ mēs=we ] | V varam=can@skill-or-possibility(prast,varēt) | Vb atnākt=come:atnākt+INFINITIVE | T@focus-last rīt=tomorrow .
      also: (S T) (V Vb) / S V T Vb / (Vb S) V T
    how-often.1:
      say: S Leo=leo | T bieži=often | V ceļo=travel .
      also: S V T / T S V
    how-often.2:
      say: S [ es=i ] | V lasu=read | T@focus-last katru=every dienu=day+ACCUSATIVE@time-case(ACCUSATIVE) .
      also: (S T) V
      not: katru dienu > katra diena / katru diena / katrs dienu @time-case(ACCUSATIVE)
    how-often.3:
      say: S [ mēs=we ] | T dažreiz=sometimes | V skatāmies=watch | O vecas=old filmas=movie+PLURAL .
      also: T S V O / S V (T O) / (S O) V T / (S T O) V
      not: skatāmies > skatās / skatos / skatīties @verb-agrees
    how-often.4:
      say: S viņa=she | P mašīnā=car+in | T vienmēr=always | V klausās=listen | O mūziku=music@verb-takes-direct-object(klausīties) .
      also:
        - (P S T / S T P) V O / (S T) V (O P) / (S O) T V P / O (S P) T V
        - (S P T) V O / (S P O) (T V) / S O T P V
    how-often.5:
      say: S viņi=they | V spēlē=play | O tenisu=tennis | T@focus-last reizi=once nedēļā=week+in@time-case(LOCATIVE) .
      also:
        - (S T) V O / S V T O / (S O) V T
        - (S T O) V
        - viņi nedēļā reizi spēlē tenisu.
      not: nedēļā > nedēļa / nedēļu / nedēļas @time-case(LOCATIVE)
    story.1:
      say: S Nīna=nina | T bieži=often | V iet=go | P uz=to upi=river , | L2 bet=but | S2 viņa=she | V2 neprot=not+can:prast | V2b peldēt=swim .
      clauses: 2=main
    story.2:
      say: S Silvas_kungs=mr-silva | P tur=there | V peld=swim | T@focus-last katru=every rītu=morning .
    story.3:
      say: X vai=QUESTION | S jūs=you:jūs+POLITE | R man=i+DATIVE | V varat=can | Vb iemācīt=teach ?
    story.4:
      say: "X jā=yes , | L bet=but | E man=i+DATIVE | Xb@particle-after-focus(arī) arī=also | V vajag=need | O@thing-after-experiencer palīdzību=help-noun : | S2 es=i | V2 neprotu=not+can:prast | V2b sūtīt=send | O2 fotogrāfijas=photo+PLURAL ."
      clauses: 2=main
    story.5:
      say: S viņi=they | M kopā=together | V vingrinās=practice-verb | T@focus-last katru=every sestdienu=saturday .
    story.6:
      say: T tagad=now | S Nīna=nina | V prot=can:prast | Vb peldēt=swim .
    story.7:
      say: L un=and | S Silvas_kungs=mr-silva | T katru=every dienu=day | V sūta=send | O divdesmit=twenty sava=own:savs>his kaķa=cat+GENITIVE fotogrāfijas=photo+PLURAL !
  questions:
    - Cik bieži Nīna un Silvas kungs kopā vingrinās? | Katru sestdienu. | Katru rītu. | Katru svētdienu.
    - Kas ir Silvas kunga fotogrāfijās? | Viņa kaķis. | Viņa dārzs. | Upe.
