emphasis:
  title: Áhersla
  patterns:
    singling-out:
      name: Að draga fram manneskju eða hlut
      shape: það V C sem …
      notes: single-out-with(það_er_…_sem) word-needed(sem) verb-agrees
      forms:
        - það var Nína sem fann
        - það varst þú sem fannst
    leading-up:
      name: Að leiða að aðalatriðinu
      shape: það sem S V er C
      notes: lead-up-with(það_sem) word-for-this-sense(það_sem,hvað)
  sentences:
    singling-out.1:
      say: S það=PLACEHOLDER@single-out-with(það_var_…_sem) | V var=be+PAST | C Nína=nina | L2 sem=RELATIVE | V2 fann=find+PAST | O2 steingervinginn=fossil+DEFINITE | P2 nálægt=near gömlu=old brúnni=bridge+DEFINITE .
      clauses: 2=in-C
      also: C V S L2 V2 O2 P2
      not: sem > hver @word-for-this-sense(sem,hver) / að @word-for-this-sense(sem,að) / sem hún @word-not-needed(hún)
    singling-out.2:
      say: S það=PLACEHOLDER@single-out-with(það_er_…_sem) | V er=be | C einfaldleiki=simplicity þessarar=this hönnunar=design+GENITIVE | L2 sem=RELATIVE | V2 gerir=do>make | O2 hana=she>it | C2 svo=so-degree fallega=beautiful .
      clauses: 2=in-C
      also: C V S L2 V2 O2 C2
    singling-out.3:
      say: S það=PLACEHOLDER@single-out-with(það_varst_…_sem) | V varst=be+PAST@word-agrees-with(varst,þú) | C þú=you | L2 sem=RELATIVE | V2 hughreystir=reassure+PAST | O2 mig=i | L3 þegar=when-link | S3 ég=i | V3 vildi=want+PAST | V3b loka=close | O3 vinnustofunni=studio+DEFINITE .
      clauses: 2=in-C 3=under-2
      also: L3 S3 V3 V3b O3 V S C L2 V2 O2
      not: þú sem > þig sem @complement-case(NOMINATIVE) / þú hver @word-for-this-sense(sem,hver) / þú @word-needed(sem)
    singling-out.4:
      say: S það=PLACEHOLDER@single-out-with(það_var_…_sem) | V var=be+PAST | P í=in Tókýó=tokyo | L2 sem=RELATIVE | S2 við=we | V2 unnum=collaborate+PAST | T2 fyrst=first-adv>first-time | V2b saman=together>collaborate | O2 að=on:að stóru=large verkefni=project .
      clauses: 2=in-P
      also: S V P L2 S2 (T2 V2 V2b O2 / V2 V2b T2 O2)
      not: sem við unnum > hvar við unnum @single-out-with(það_var_…_sem) / við unnum @word-needed(sem) / sem unnum við @subject-before-verb
    singling-out.5:
      say: S það=PLACEHOLDER@single-out-with(það_er_…_sem) | V er=be | C kaldhæðni=sarcasm hans=his , | Cb@aside-after-phrase ekki=not gagnrýni=criticism [ hans=his ] , | L2 sem=RELATIVE | V2 móðgar=offend | O2 vinnufélagana=colleague+PLURAL+DEFINITE .
      clauses: 2=in-C
      also:
        - S V C L2 V2 O2 , Cb
        - C , Cb , V S L2 V2 O2
    leading-up.1:
      say: S það=it>what@lead-up-with(það_sem) | L2 sem=RELATIVE | S2 ég=i | V2 þarf=need | V er=be | C rúmgott=spacious herbergi=room með=with góðri=good loftræstingu=ventilation .
      clauses: 2=in-S
      also: C V S L2 S2 V2
      not: það sem > hvað @word-for-this-sense(það_sem,hvað) / það @word-needed(sem) / það hvað @relative-with(sem)
    leading-up.2:
      say: S það=it>what@lead-up-with(það_sem) | L2 sem=RELATIVE | S2 við=we | V2 dáumst=admire | M2 mest=most | V2b að=admire+PART | P2 í_fari=about:í_fari Nínu=nina | V er=be | C seigla=resilience hennar=her á=on>in erfiðum=difficult tímum=times-period .
      clauses: 2=in-S
      also: (C V S L2 S2 V2 M2 V2b P2 / S P2 L2 S2 V2 M2 V2b V C)
    leading-up.3:
      say: S það=it>what@lead-up-with(það_sem) | L2 sem=RELATIVE | V2 veldur=cause>worry-someone | R2 vísindamönnunum=researcher+PLURAL+DEFINITE | O2 áhyggjum=worry-someone+PART | V er=be | C tap=loss líffræðilegrar_fjölbreytni=biodiversity+GENITIVE í=in ánum=river+PLURAL+DEFINITE okkar=our .
      clauses: 2=in-S
      also: C V S L2 V2 R2 O2
    leading-up.4:
      say: S það=it eina=only-adj>all@lead-up-with(það_eina_sem) | L2 sem=RELATIVE | S2 ég=i | V2 vil=want | T2 eftir=after leiðinlegan=tedious fund=meeting | V er=be | C hressandi=refreshing göngutúr=walk-noun .
      clauses: 2=in-S
      also: (C V S L2 S2 V2 T2 / T2 V C S L2 S2 V2 / T2 V S L2 S2 V2 C)
      not: sem ég vil > ég vil @word-needed(sem) / hvað ég vil @relative-with(sem) / sem vil ég @subject-before-verb
    leading-up.5:
      say: S það=it>what@lead-up-with(það_sem) | L2 sem=RELATIVE | S2 þú=you | V2 ættir=should+SUBJUNCTIVE | V2b að=INFINITIVE gera=do | T2 fyrst=first-adv | V er=be | V3@infinitive-first að=INFINITIVE taka=take>unplug | O3 öll=all>every raftæki=appliance+PLURAL | P3 í=in eldhúsinu=kitchen+DEFINITE | V3b úr_sambandi=unplug+PART .
      clauses: 2=in-S 3=C
      also: S L2 S2 V2 (V2b T2) V V3 (O3 (P3 V3b) / V3b O3 P3)
      not: það sem þú > hvað þú @word-for-this-sense(það_sem,hvað) / það þú @word-needed(sem) / því sem þú @subject-case(NOMINATIVE)
    story.1:
      say: T á=on hverjum=every morgni=morning | V uppgötvaði=discover+PAST | S herra_Silva=mr-silva | L2 að=that-clause | S2 enn=still>other ein=one smáplantan=seedling+DEFINITE | V2 hafði=AUXILIARY+PAST | V2b horfið=disappear+SUPINE | P2 úr=from:úr garðinum=garden+DEFINITE .
      clauses: 2=O
    story.2:
      say: S ég=i | V er=be | C viss=certain um=about | L2 að=that-clause | S2 það=PLACEHOLDER | V2 sé=be+SUBJUNCTIVE | C2 hundurinn=dog+DEFINITE þinn=your | L3 sem=RELATIVE | V3 eyðileggur=destroy | O3 grænmetið=vegetable+DEFINITE mitt=my .
      clauses: 2=O 3=in-C2
    story.3:
      say: S Tom=tom | V samþykkti=agree-consent+PAST | M með_semingi=reluctantly | Vb að=INFINITIVE eyða=spend-time | O svalri=chilly nótt=night | L2 í=in | V2 að=INFINITIVE vakta=watch:vakta | O2 garðinn=garden+DEFINITE | M2 með=with honum=he .
    story.4:
      say: S það=it>what | L2 sem=RELATIVE | S2 þeir=they | V2 sáu=see+PAST | T2 á=at miðnætti=midnight | V var=be+PAST | C her=army snigla=snail+PLURAL+GENITIVE | L3 sem=RELATIVE | V3 þrammaði=march-verb+PAST | P3 í_átt_að=toward salatinu=lettuce+DEFINITE .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T daginn=day+DEFINITE eftir=after>next | V fékk=receive+PAST | S hundurinn=dog+DEFINITE | O formlega=formal afsökunarbeiðni=apology og=and risastórt=enormous bein=bone .
  questions:
    - Hvað var að eyðileggja grænmetið? | Sniglar. | Dúfur. | Hundurinn hans Toms.
    - Hvað fékk hundurinn auk afsökunarbeiðni? | Bein. | Bolta. | Teppi.

whatever-happens:
  title: Hvað sem á dynur
  patterns:
    no-matter-how:
      name: Að segja að stigið breyti engu
      shape: sama hversu C S V , þá V S …
      notes: no-matter-with(sama_hversu) opener-first(hversu) subject-after-verb-second
    covering-every-case:
      name: Að ná yfir öll tilvik
      shape:
        - hvað sem V … V S …
        - hvort sem S V … eða ekki
      notes: no-matter-with(hvað_sem) whether-or-not-with(hvort_sem_…_eða_ekki)
      forms:
        - hver → hver sem
        - hvað → hvað sem
        - hvert → hvert sem
  sentences:
    no-matter-how.1:
      say: L2 sama=no-matter@no-matter-with(sama_hversu) | C2@opener-first(hversu) hversu=how:hversu þreytt=tired | S2 Sara=sara | V2 er=be , | L@correlative-opens-main(þá) [ þá=then ] | V er=be | S hún=she | T alltaf=always | C nærgætin=tactful | M við=with:við sjúklinga=patient+PLURAL sína=her:sinn .
      also:
        - S2 V T C M , L2 C2 S V2
        - L2 C2 S V2 , L V S2 T C M
        - L2 C2 S2 V2 , S V T C M
      not: hversu þreytt Sara er > hversu Sara þreytt er @opener-first(hversu) / hversu þreytt er Sara @subject-before-verb / hvernig þreytt Sara er @word-for-this-sense(hversu,hvernig)
    no-matter-how.2:
      say: L2 sama=no-matter@no-matter-with(sama_hversu) | M2@opener-first(hversu) hversu=how:hversu mikið=much | S2 þú=you | V2 smjaðrar=flatter | O2 [ fyrir=for mér=i ] , | L@correlative-opens-main(þá) [ þá=then ] | V lána=lend | S ég=i | R þér=you | X ekki=not | O bílinn=car+DEFINITE [ minn=my ] .
      also:
        - S V R X O , L2 M2 S2 V2 O2
        - (L2 M2 S2 V2 O2 , L V S R O X / S V R O X , L2 M2 S2 V2 O2)
        - L2 M2 S2 V2 O2 , S V R X O
      not: lána ég þér ekki > ég lána þér ekki @verb-second / lána ég þig ekki @receiver-case(DATIVE) / ekki lána ég þér @negation-after-verb
    no-matter-how.3:
      say: L2 sama=no-matter@no-matter-with(sama_hversu) | T2@opener-first(hversu) hversu=how:hversu oft=often | S2 við=we | V2 þrífum=clean-verb:þrífa | O2 svalirnar=balcony+DEFINITE , | L@correlative-opens-main(þá) [ þá=then ] | V koma=come>return | S dúfurnar=pigeon+PLURAL+DEFINITE | T alltaf=always | Vb aftur=again>return .
      also:
        - S V T Vb , L2 T2 S2 V2 O2
        - L2 T2 S2 V2 O2 , (S V T / T V S) Vb
        - T V S Vb , L2 T2 S2 V2 O2
    no-matter-how.4:
      say: S blaðamaður=journalist | V verður=must | Vb að=INFINITIVE sannreyna=check:sannreyna | O allan=all>every orðróm=rumor , | L2 sama=no-matter@no-matter-with(sama_hversu) | C2@opener-first(hversu) hversu=how:hversu sennilegur=plausible | S2 hann=he>it | V2 virðist=seem>sound-verb .
      also:
        - L2 C2 S2 V2 V S Vb O
      not: hversu sennilegur hann virðist > hvernig sennilegur hann virðist @word-for-this-sense(hversu,hvernig) / hversu sennilegur virðist hann @subject-before-verb / hversu sennilegt hann virðist @adjective-agrees
    no-matter-how.5:
      say: L2 sama=no-matter@no-matter-with(sama_hversu) | C2@opener-first(hversu) hversu=how:hversu yfirþyrmandi=daunting | S2 verkefnið=task+DEFINITE | V2 virðist=seem , | L@correlative-opens-main(þá) [ þá=then ] | V munu=FUTURE | S þessar=this konur=woman+PLURAL | Vb klára=finish | O það=it .
      also:
        - (S V Vb O , L2 C2 S2 V2 / S V Vb S2 , L2 C2 O V2)
        - L2 C2 S2 V2 , S V Vb O
        - L2 C2 O V2 , L V S Vb S2
    covering-every-case.1:
      say: L2 hvað=what>whatever@no-matter-with(hvað_sem) sem=whatever+PART | V2 gerist=happen | P2 í=in>at vinnunni=work-noun+DEFINITE | V getur=can | S þú=you | T alltaf=always | Vb leitað=search>confide | O til=to mín=i .
      also: S V T Vb O , L2 V2 P2
      not: hvað sem gerist > hvað gerist @word-needed(sem) / hvað sem gerast @verb-agrees / hvaða sem gerist @word-for-this-sense(hvað,hvaða)
    covering-every-case.2:
      say: S sá=that>whoever@no-matter-with(sá_sem) | L2 sem=RELATIVE | V2 hannaði=design-verb+PAST | O2 þetta=this hugvitssamlega=ingenious gangverk=mechanism | V vissi=know+PAST | O mikið=much | M um=about klukkur=clock+PLURAL .
      clauses: 2=in-S
    covering-every-case.3:
      say: S við=we | V verðum=must | Vb að=INFINITIVE borga=pay | O reikninginn=invoice+DEFINITE | L2 hvort=whether@whether-or-not-with(hvort_sem_…_eða_ekki) sem=whether+PART | E2 okkur=we+DATIVE | V2 líkar=like:líka | S2 niðurstaðan=result+DEFINITE | X2 eða=or ekki=not .
      also: L2 E2 V2 S2 X2 V S Vb O
      not: eða ekki > eða nei / né ekki / og ekki @fixed-pair(hvort_sem,eða_ekki)
    covering-every-case.4:
      say: L2 hvert=where-to>wherever@no-matter-with(hvert_sem) sem=wherever+PART | S2 Mía=mia | V2 fer=go | V tekur=take | S hún=she | M [ með=with sér=REFLEXIVE ] | O skissubók=sketchbook og=and nokkra=a-few blýanta=pencil+PLURAL .
      also:
        - (L2 S2 V2 V S O M / S2 V (M O) L2 S V2)
        - L2 S V2 V S2 (M O)
        - hvert sem Mía fer tekur hún með sér nokkra blýanta og skissubók.
        - Mía tekur með sér nokkra blýanta og skissubók hvert sem hún fer.
      not: hvert sem Mía fer > hvert sem Mía fara @verb-agrees / hvert Mía fer @word-needed(sem) / hvert sem fer Mía @subject-before-verb
    covering-every-case.5:
      say: O2@opener-first(hvaða) hvaða=which>whichever@no-matter-with(hvaða_…_sem) ferðaáætlun=itinerary | L2@linker-before-verb sem=whichever+PART | S2 þú=you | V2 velur=choose | V gistir=spend-time:gista | S þú=you | T tvær=two nætur=night+PLURAL | P á=on skaganum=peninsula+DEFINITE .
      also: (O2 L2 S2 V2 V S P T / S V (T P) , O2 L2 S2 V2)
    story.1:
      say: S Ómar=omar | V lofaði=promise+PAST | R dóttur=daughter sinni=his:sinn | L2 að=that-clause | S2 hann=he | V2 myndi=CONDITIONAL | V2b spila=play-music | O2 á=on gítar=guitar | P2 í=in>at veislunni=party+DEFINITE hennar=her , | L3 hvað_sem=whatever | V3 gerðist=happen+PAST+SUBJUNCTIVE .
      clauses: 2=O 3=under-2
    story.2:
      say: T þann=that dag=day | V fann=find+PAST | S hann=he | X ekki=not | O gítarinn=guitar+DEFINITE sinn=his:sinn , | L2 sama=no-matter | M2@opener-first(hversu) hversu=how:hversu mikið=much>hard-adv | S2 hann=he | V2 leitaði=search+PAST .
    story.3:
      say: L2 hvort=whether sem=whether+PART | S2 þú=you | V2 ert=be>have með=with>have | O2 hljóðfæri=instrument | X2 eða=or ekki=not | V búast=expect | S tíu=ten börn=child+PLURAL | Vb við=expect+PART | O tónleikum=concert .
    story.4:
      say: S hann=he | V útbýtti=hand-out+PAST | O pottum=pot+PLURAL og=and sleifum=wooden+spoon:sleif+PLURAL | L2 og=and | S2 þessir=this óundirbúnu=spontaneous tónleikar=concert | V2 heppnuðust=succeed+PAST>success | M2 stórkostlega=phenomenal+ADVERBIAL .
      clauses: 2=main
    story.5:
      say: S þetta=this>that | V er=be | C það=it>thing besta=good+SUPERLATIVE | L2 sem=RELATIVE | V2 hefur=AUXILIARY | T2 nokkurn_tíma=ever:nokkurn_tíma | V2b komið=come+SUPINE | P2 úr=out:úr pottunum=pot+PLURAL+DEFINITE þínum=your .
      clauses: 2=in-C
  questions:
    - Hver var vandi Ómars? | Hann hafði týnt gítarnum. | Hann hafði meitt sig á hendi. | Hann hafði gleymt lögunum.
    - Hvað gerðu börnin við pottana? | Þau spiluðu á þá. | Þau elduðu súpu í þeim. | Þau byggðu turn úr þeim.

hindsight:
  title: Eftir á að hyggja
  patterns:
    another-present:
      name: Að ímynda sér hvernig önnur fortíð breytti nútíðinni
      shape: ef S hefði Vb … væri S … núna
      notes: mixed-condition unreal-past-with(hefði) subjunctive-for-unreal
      forms:
        - ég er → ég væri
        - þeir eiga → þeir ættu
    deducing-the-past:
      name: Að álykta hvað gerðist
      shape:
        - S hlýtur að hafa Vb …
        - S gæti hafa Vb …
        - S getur ekki hafa Vb …
      notes: past-deduction-with(hlýtur_að_hafa) possibility-with(gæti_hafa) verb-form-after(hafa,SUPINE)
  sentences:
    another-present.1:
      say: L2 ef=if | S2 ég=i | V2 hefði=AUXILIARY+PAST+SUBJUNCTIVE | V2b hlaðið=charge-battery+SUPINE | O2 símann=phone+DEFINITE [ minn=my ] | T2 í_gærkvöldi=last-night | V værum=be+PAST+SUBJUNCTIVE@mixed-condition | S við=we | X ekki=not | C villt=lost | T núna=now .
      also:
        - S V X C T L2 S2 V2 V2b O2 T2
        - (V2 S2 V2b O2 T2 V S X C T / S V X C T V2 S2 V2b O2 T2) ~L2
        - (T V S X C L2 S2 V2 V2b O2 T2 / L2 S2 V2 V2b O2 T2 V S (X T) C)
      not: værum við > við værum @verb-first-after-clause / erum við / vorum við @subjunctive-for-unreal
    another-present.2:
      say: L2 ef=if | S2 þú=you | V2 hefðir=AUXILIARY+PAST+SUBJUNCTIVE | V2b verið=be+SUPINE>wear | O2 í=in betri=good+COMPARATIVE skóm=shoe+PLURAL | V værir=be+PAST+SUBJUNCTIVE>have@mixed-condition | S þú=you | X ekki=not | O með=with blöðrur=blister+PLURAL | T núna=now .
      also:
        - S V X O T L2 S2 V2 V2b O2
        - (V2 S2 V2b O2 V S X O T / S V X O T V2 S2 V2b O2) ~L2
        - (T V S X O L2 S2 V2 V2b O2 / L2 S2 V2 V2b O2 V S (X T) O)
      not: værir > ert / varst @subjunctive-for-unreal / sért @past-form-for-unreal
    another-present.3:
      say: S hann=he | V væri=be+PAST+SUBJUNCTIVE@mixed-condition | C smiður=carpenter | T í_dag=today | L2 ef=if | S2 hann=he | V2 hefði=AUXILIARY+PAST+SUBJUNCTIVE | V2b klárað=finish+SUPINE | O2 iðnnámið=apprenticeship+DEFINITE .
      also:
        - (T V S C L2 S2 V2 V2b O2 / S V T C L2 S2 V2 V2b O2 / L2 S2 V2 V2b O2 V S (C T))
        - (V2 S2 V2b O2 V S (C T) / S V C T V2 S2 V2b O2) ~L2
      not: hefði klárað > hafði klárað / hefur klárað @unreal-past-with(hefði) / hefði klára @verb-form-after(hafa,SUPINE)
    another-present.4:
      say: L2 ef=if | S2 þeir=they | V2 hefðu=AUXILIARY+PAST+SUBJUNCTIVE | X2 ekki=not | V2b sólundað=squander+SUPINE | O2 arfinum=inheritance+DEFINITE | V ættu=own-verb+PAST+SUBJUNCTIVE@mixed-condition | S þeir=they | T enn=still | O aldingarðinn=orchard+DEFINITE .
      also:
        - (L2 S2 V2 X2 V2b O2 V S O T / S V (T O) L2 S2 V2 X2 V2b O2)
        - (V2 S2 X2 V2b O2 V S (T O) / S V (T O) V2 S2 X2 V2b O2) ~L2
    another-present.5:
      say: V væri=be+PAST+SUBJUNCTIVE@mixed-condition | S Sara=sara | C læknir=doctor | T í_dag=today | L2 ef=if | S2 foreldrar=parent+PLURAL hennar=her | V2 hefðu=AUXILIARY+PAST+SUBJUNCTIVE | X2 ekki=not | V2b fórnað=sacrifice-verb+SUPINE | O2 svo=so-degree miklu=much ?
      also:
        - (V S T C L2 S2 V2 X2 V2b O2 / L2 S2 V2 X2 V2b O2 , V S C T)
        - V S C T V2 S2 X2 V2b O2 ~L2
    deducing-the-past.1:
      say: S einhver=someone | V hlýtur=must-deduction@past-deduction-with(hlýtur_að_hafa) | Vb að=INFINITIVE hafa=AUXILIARY borðað=eat+SUPINE | O kökuna=cake+DEFINITE , | L2 því=because:því_að [ að=that-clause ] | X2 það=PLACEHOLDER | V2 er=exist | S2 mylsna=crumb | P2 alls_staðar=everywhere .
      also:
        - S V Vb O , L2 (S2 V2 P2 / P2 V2 S2) ~X2
        - S V Vb O , L2 X2 V2 P2 S2
      not: hafa borðað > hafa borða @verb-form-after(hafa,SUPINE) / hefur borðað @one-verb-changes / borðað @word-needed(hafa)
    deducing-the-past.2:
      say: S vegabréfið=passport+DEFINITE [ þitt=your ] | V getur=can@past-deduction-with(getur_ekki_verið) | X ekki=not | Vb verið=be+SUPINE | C útrunnið=expire+PARTICIPLE , | L2 því=because:því_að [ að=that-clause ] | S2 þú=you | V2 endurnýjaðir=renew+PAST | O2 það=it | T2 [ bara=only:bara ] í_fyrra=last-previous+year .
    deducing-the-past.3:
      say: S ég=i | V gæti=may+SUBJUNCTIVE@possibility-with(gæti_hafa) | Vb hafa=AUXILIARY týnt=misplace+SUPINE | O kvittuninni=receipt+DEFINITE | L2 meðan=while | S2 ég=i | V2 var=be+PAST | V2b að=INFINITIVE taka_til=tidy-verb | P2 á=on skrifstofunni=office+DEFINITE .
      also: L2 S2 V2 V2b P2 V S Vb O
      not: hafa týnt > hafa týna / hafa týndi @verb-form-after(hafa,SUPINE) / að hafa týnt @word-not-needed(að)
    deducing-the-past.4:
      say: S ofnarnir=radiator+PLURAL+DEFINITE | V eru=be | C kaldir=cold , | L2 svo=so [ að=so+PART ] | S2 kyndingin=heating+DEFINITE | V2 hlýtur=must-deduction@past-deduction-with(hlýtur_að_hafa) | V2b að=INFINITIVE hafa=AUXILIARY stöðvast=stop:stöðvast+SUPINE | T2 í=in>during nótt=night .
      not: hlýtur að hafa > hlýtur hafa @word-needed(að) / hlýtur að hefur @one-verb-changes / hljóta að hafa @verb-agrees
    deducing-the-past.5:
      say: S fjallgöngumennirnir=mountaineer+PLURAL+DEFINITE | V gætu=may+SUBJUNCTIVE@possibility-with(gætu_hafa) | Vb hafa=AUXILIARY snúið_við=turn-back+SUPINE | M vegna=because-of erfiðs=difficult landslags=terrain .
      also: M V S Vb
    story.1:
      say: S Mía=mia | V fann=find+PAST | O fjóluvönd=violet+bouquet | P við=next-to>at dyrnar=door+DEFINITE á=on>of vinnustofunni=studio+DEFINITE sinni=her:sinn , | L2 en=but | S2 enginn=none miði=note | V2 fylgdi=follow:fylgja+PAST>exist .
      clauses: 2=main
    story.2:
      say: S feiminn=timid aðdáandi=admirer | V hlýtur=must-deduction | Vb að=INFINITIVE hafa=AUXILIARY skilið=leave-behind+SUPINE | O blómin=flower+PLURAL+DEFINITE>they | Vc eftir=leave-behind+PART | R handa=for:handa þér=you | L2 og=and | V2 hlaupið_burt=run-away+SUPINE .
      clauses: 2=main
    story.3:
      say: L2 ef=if | S2 ég=i | V2 hefði=AUXILIARY+PAST+SUBJUNCTIVE | V2b mætt=attend+SUPINE>come | P2 í=in>to vinnuna=work-noun+DEFINITE | T2 á_réttum_tíma=on-time | V vissi=know+PAST+SUBJUNCTIVE | S ég=i | C3 hver=who | S3 það=it | V3 er=be .
      clauses: 3=O
    story.4:
      say: S þær=they | V veltu_vöngum=speculate+PAST | T allan=all daginn=day+DEFINITE , | L2 þangað_til=until | S2 Ómar=omar | V2 ruddist_inn=rush-in+PAST | M2 í_leit_að=look-for gjöfinni=gift+DEFINITE sinni=his:sinn handa=for:handa Söru=sara .
    story.5:
      say: S ég=i | V hlýt=must-deduction | Vb að=INFINITIVE hafa=AUXILIARY skilið=leave-behind+SUPINE | O blómin=flower+PLURAL+DEFINITE | Vc eftir=leave-behind+PART | P hér=here | L2 meðan=while | S2 ég=i | V2 var=be+PAST | V2b að=INFINITIVE reima=tie:reima | O2 skóinn=shoe+DEFINITE>shoelace !
  questions:
    - Handa hverri voru blómin í raun? | Söru. | Míu. | Nínu.
    - Af hverju hafði Ómar líklega lagt blómin frá sér? | Til að reima skóinn. | Til að svara í símann. | Til að leita að lyklunum.

saying-it-briefly:
  title: Í stuttu máli
  patterns:
    act-after-act:
      name: Að tengja athafnir í fáum orðum
      shape:
        - eftir að hafa Vb O V S …
        - þar sem S V … V S …
      notes: after-with(eftir_að_hafa) shared-subject verb-first-after-clause
      forms:
        - hún safnaði → eftir að hafa safnað
        - hann var svikinn → eftir að hafa verið svikinn
    accompanying-circumstance:
      name: Að bæta við því sem gerist samtímis
      shape:
        - S V … með O P
        - S V … , V+andi …
        - S V … og V …
      notes: accompanying-with(með) accompanying-with(-andi) word-never-changes(-andi)
      forms:
        - nöldra → nöldrandi
        - flauta → flautandi
  sentences:
    act-after-act.1:
      say: L2 eftir=after@after-with(eftir_að_hafa) | V2 að=INFINITIVE hafa=AUXILIARY | V2b grandskoðað=scrutinize+SUPINE | O2 hverja=every blaðsíðu=page samningsins=contract+DEFINITE+GENITIVE | V undirritaði=sign:undirrita+PAST | S frú_Novak=ms-novak | O hann=he>it | T loksins=finally .
      also:
        - (S V O T L2 V2 V2b O2 / T V S O L2 V2 V2b O2)
      not: undirritaði frú_Novak > frú_Novak undirritaði @verb-first-after-clause / undirritað frú_Novak @form-needed(PAST) / undirrituðu frú_Novak @verb-agrees
    act-after-act.2:
      say: L2 þar_sem=because:þar_sem@reason-with(þar_sem) | S2 ég=i | V2 ólst_upp=grow-up+PAST | P2 í=in Kanada=canada | V er=be | S ég=i | C vön=accustomed | M löngum=long og=and köldum=cold vetrum=winter+PLURAL+DATIVE .
      also:
        - S V C M L2 S2 V2 P2
        - þar sem ég ólst upp í Kanada er ég vön köldum og löngum vetrum.
        - þar sem ég ólst upp í Kanada er ég vön löngum, köldum vetrum.
        - ég er vön löngum, köldum vetrum þar sem ég ólst upp í Kanada.
        - ég er vön köldum og löngum vetrum þar sem ég ólst upp í Kanada.
    act-after-act.3:
      say: L2 eftir=after@after-with(eftir_að_hafa) | V2 að=INFINITIVE hafa=AUXILIARY | V2b gert=renovate+SUPINE | V2c upp=renovate+PART | O2 eldhúsið=kitchen+DEFINITE | V áttum=have+PAST | S við=we | O enga=none peninga=money | C [ eftir=remain:vera_eftir ] | M fyrir=for nýjum=new húsgögnum=furniture .
      also: (L2 V2 V2b O2 V2c V S O C M / S V O C M L2 V2 V2b (V2c O2))
      not: hafa gert > hafa gera @verb-form-after(hafa,SUPINE) / höfðum gert @form-needed(INFINITIVE) / gert @word-needed(hafa)
    act-after-act.4:
      say: L2 eftir=after@after-with(eftir_að_hafa) | V2 að=INFINITIVE hafa=AUXILIARY | V2b safnað=collect+SUPINE | O2 nógu=enough mörgum=many sýnum=specimen+PLURAL | V sneru=return:snúa_aftur+PAST | S vísindakonurnar=researcher:vísindakona+PLURAL+DEFINITE | Vb aftur=again>return | P á=on>to rannsóknarstofuna=laboratory+DEFINITE .
      also: S V Vb P L2 V2 V2b O2
      not: að hafa safnað > hafa safnað @word-needed(að) / að hafa safna / að hafa söfnuðu @verb-form-after(hafa,SUPINE)
    act-after-act.5:
      say: L2 eftir=after@after-with(eftir_að_hafa) | V2 að=INFINITIVE hafa=AUXILIARY | V2b verið=PASSIVE svikinn=cheat-swindle+PARTICIPLE | T2 einu_sinni=once | V er=be | S Tom=tom | T nú=now:nú | C á_varðbergi=wary | M gagnvart=toward:gagnvart>of óvenju=unusually ódýrum=cheap tilboðum=offer-noun+PLURAL .
      also:
        - (L2 V2 T2 V2b V S T C M / (S V T / T V S) C M L2 V2 (V2b T2))
        - (L2 V2 (V2b T2) V S C M / S V C M L2 V2 (V2b T2)) ~T
    accompanying-circumstance.1:
      say: S Leó=leo | V hljóp=run+PAST | P eftir=along brautarpallinum=platform+DEFINITE | L2 og=and@accompanying-with(og) | V2 ríghélt=clutch+PAST | O2 í=in miðann=ticket+DEFINITE | M2 með=with>in annarri=other>one hendi=hand .
      clauses: 2=main
      also: (S V P L2 V2 M2 O2 / S V2 (O2 M2) L2 V P)
    accompanying-circumstance.2:
      say: S við=we | V biðum=wait+PAST | O eftir=after>for síðasta=last strætó=bus | M með=with@accompanying-with(með) fingurna=finger+PLURAL+DEFINITE dofna=numb af=of>because-of kulda=cold-noun .
      also:
        - (M V S O / S V M O)
      not: fingurna dofna > fingurnir dofna @preposition-takes-case(með,ACCUSATIVE) / fingurna dofnir / fingurna dofið @adjective-agrees
    accompanying-circumstance.3:
      say: S öldruðu=elderly vinirnir=friend+PLURAL+DEFINITE tveir=two | V sátu=sit+PAST | P í=in garðinum=garden+DEFINITE | L2 og=and@accompanying-with(og) | V2 rifjuðu_upp=reminisce+PAST | O2 æsku=youth sína=their:sinn .
      clauses: 2=main
      also: P V S L2 V2 O2
      not: rifjuðu_upp > rifjaði_upp @verb-agrees / rifjað_upp / að rifja_upp @form-needed(PAST)
    accompanying-circumstance.4:
      say: S ég=i | V get=can | X ekki=not | Vb einbeitt=concentrate+SUPINE mér=REFLEXIVE | O að=on:að vinnunni=work-noun+DEFINITE | M með=with flautandi=honk+PARTICIPLE@accompanying-with(-andi) bíla=car+PLURAL | P fyrir_utan=outside-of gluggann=window+DEFINITE .
      also:
        - M P V S X Vb O
        - ég get ekki einbeitt mér að vinnunni með bíla flautandi fyrir utan gluggann.
        - með bíla flautandi fyrir utan gluggann get ég ekki einbeitt mér að vinnunni.
    accompanying-circumstance.5:
      say: S farþegarnir=passenger+PLURAL+DEFINITE | V yfirgáfu=leave:yfirgefa+PAST | O loftlausa=stuffy lestina=train+DEFINITE , | V2@infinitive-first nöldrandi=grumble+PARTICIPLE@accompanying-with(-andi) | O2 yfir=over>about langri=long töfinni=delay+DEFINITE .
      also: V2 O2 V S O
      not: nöldrandi > nöldra / nöldrað @accompanying-with(-andi) / og nöldraði @verb-agrees
    story.1:
      say: L2 eftir=after | V2 að=INFINITIVE hafa=AUXILIARY | V2b lokað=close+SUPINE | O2 veitingastaðnum=restaurant+DEFINITE | T2 fyrir=for nóttina=night+DEFINITE | V heyrði=hear+PAST | S Tom=tom | O eitthvað=something | Vb skrjáfa=rustle | P milli=between>among kassanna=box+PLURAL+DEFINITE .
    story.2:
      say: S hann=he | V læddist=creep+PAST | P í_átt_að=toward hljóðinu=noise+DEFINITE | M með=with dúndrandi=pound-beat:dúndra+PARTICIPLE hjartslátt=heart:hjartsláttur og=and steikarpönnu=frying-pan í=in hendinni=hand+DEFINITE .
    story.3:
      say: M í_staðinn_fyrir=instead-of þjóf=thief | V fann=find+PAST | S hann=he | O flækingskettling=stray+kitten | V2@infinitive-first að=INFINITIVE naga=gnaw | O2 brauðbita=bread+piece .
    story.4:
      say: L2 eftir=after | V2 að=INFINITIVE hafa=AUXILIARY | V2b étið=eat:éta+SUPINE | O2 besta=good+SUPERLATIVE fiskinn=fish+DEFINITE hans=his Toms=tom+GENITIVE | V sofnaði=fall-asleep+PAST | S litli=small gesturinn=guest+DEFINITE | P í=in húfunni=hat+DEFINITE hans=his .
    story.5:
      say: S pínulitli=tiny sælkerinn=gourmet+DEFINITE | V snæðir=dine | T nú=now:nú | P þar=there | Tb á=on hverju=every kvöldi=evening | L2 og=and | V2 hefur=AUXILIARY | T2 aldrei=never | V2b borgað=pay+SUPINE | O2 reikning=bill .
      clauses: 2=main
  questions:
    - Hvað olli hljóðinu? | Kettlingur. | Þjófur. | Broddgöltur.
    - Hvar sofnaði gesturinn? | Í húfu Toms. | Í kassa. | Á steikarpönnunni.

reports:
  title: Skýrslur
  patterns:
    naming-an-action:
      name: Að tala um athöfn eins og hlut
      shape: S V O
      notes: action-as-noun-with(-un) owner-case(GENITIVE) owner-after-thing
      forms:
        - skoða → skoðun
        - stöðva → stöðvun
        - rífa leikhúsið → niðurrif leikhússins
    formal-links:
      name: Að tengja hugmyndir á formlegan hátt
      shape:
        - í ljósi … V S …
        - vegna … V S …
        - samkvæmt … V S …
      notes: formal-link-with(í_ljósi) preposition-takes-case(vegna,GENITIVE) preposition-takes-case(samkvæmt,DATIVE) subject-after-verb-second
      forms:
        - bilun → vegna bilunar
        - reglurnar → samkvæmt reglunum
        - reikningurinn → varðandi reikninginn
  sentences:
    naming-an-action.1:
      say: S endurgerð=restoration@action-as-noun-with(endurgerð) gömlu=old brúarinnar=bridge+DEFINITE+GENITIVE | V mun=FUTURE | Vb taka=take-time | X að_minnsta_kosti=at-least | O tvö=two ár=year+PLURAL .
      also: S V (X Vb O / Vb O X)
      not: brúarinnar > brúna / brúnni / brúin @owner-case(GENITIVE)
    naming-an-action.2:
      say: S niðurrif=demolition@action-as-noun-with(niðurrif) leikhússins=theater+DEFINITE+GENITIVE | V vakti=provoke+PAST | O öldu=wave kvartana=complaint+PLURAL+GENITIVE frá=from íbúum=resident+PLURAL á=on svæðinu=area+DEFINITE>local .
      not: niðurrif leikhússins > niðurrif leikhúsið / niðurrif leikhúsinu @owner-case(GENITIVE) / rífa leikhússins @action-as-noun-with(niðurrif)
    naming-an-action.3:
      say: S regluleg=regular skoðun=inspection@action-as-noun-with(-un) búnaðarins=equipment+DEFINITE+GENITIVE | V minnkar=reduce | M verulega=substantially | O líkurnar=likelihood+DEFINITE á=on>of slysi=accident .
      also: S V O M
    naming-an-action.4:
      say: S samstarf=collaboration okkar=our við=with:við háskólann=university+DEFINITE | V leiddi=lead-to+PAST | O til=to uppgötvunar=discovery+GENITIVE@action-as-noun-with(-un) nýrrar=new tegundar=species+GENITIVE .
      not: uppgötvunar > uppgötvun / uppgötvuninni @preposition-takes-case(til,GENITIVE) / uppgötva @action-as-noun-with(-un)
    naming-an-action.5:
      say: S stöðvun=suspension@action-as-noun-with(-un) ferjusiglinga=ferry+service-transport:siglingar+GENITIVE | V hefur=AUXILIARY | Vb einangrað=isolated:einangra+SUPINE>leave-in-state+isolated | O nokkur=a-few þorp=village+PLURAL | M algjörlega=completely .
      also: S V (M Vb) O
    formal-links.1:
      say: M í_ljósi=in-view-of@formal-link-with(í_ljósi) skemmda=damage+GENITIVE á_burðarvirki=structural | V verður=be:verða+FUTURE>remain | S bókasafnið=library+DEFINITE | Vb [ áfram=remain+PART ] | C lokað=closed | T um_óákveðinn_tíma=indefinitely .
      also: (M V S C Vb T / S V (Vb C) T M)
      not: verður bókasafnið > bókasafnið verður @verb-second / verða bókasafnið @verb-agrees / verður bókasafnsins @subject-case(NOMINATIVE)
    formal-links.2:
      say: S ég=i | V skrifa=write | M varðandi=with-regard-to@formal-link-with(varðandi) reikninginn=invoice+DEFINITE | L2 sem=RELATIVE | S2 þú=you | V2 sendir=send+PAST | T2 í=in síðustu=last-previous viku=week .
      clauses: 2=in-M
    formal-links.3:
      say: M vegna=owing-to@formal-link-with(vegna) tæknilegrar=technical bilunar=malfunction+GENITIVE | V höfum=AUXILIARY | S við=we | Vb þurft=need+SUPINE>must | Vc að=INFINITIVE fresta=postpone | O tímanum=appointment+DEFINITE þínum=your .
      also: (S V Vb Vc O M / S V M Vb Vc O)
      not: tæknilegrar bilunar > tæknileg bilun / tæknilegri bilun @preposition-takes-case(vegna,GENITIVE) / af tæknilegrar bilunar @word-not-needed(af)
    formal-links.4:
      say: M samkvæmt=in-accordance-with@formal-link-with(samkvæmt) nýju=new reglunum=rule+PLURAL+DEFINITE+DATIVE | V verða=must | S allir=all umsækjendur=applicant+PLURAL | Vb að=INFINITIVE uppfylla=meet-satisfy | O sömu=same skilyrði=criterion+PLURAL .
      also:
        - (S V Vb O M / S V M Vb O)
        - samkvæmt nýju reglunum verða umsækjendur allir að uppfylla sömu skilyrði.
      not: nýju reglunum > nýju reglurnar / nýju reglnanna @preposition-takes-case(samkvæmt,DATIVE) / með nýju reglunum @word-not-needed(með)
    formal-links.5:
      say: M@manner-first hvað=what>in-terms-of kostnað=cost-noun varðar=in-terms-of+PART@formal-link-with(hvað_…_varðar) | V er=be | S munurinn=difference+DEFINITE á=on>between kostunum=option+PLURAL+DEFINITE tveimur=two | C óverulegur=negligible .
      also:
        - S V C M
        - hvað varðar kostnað er munurinn á kostunum tveimur óverulegur.
        - munurinn á kostunum tveimur er óverulegur hvað varðar kostnað.
        - S V , M , C
    story.1:
      say: S skýrsla=report Nínu=nina+GENITIVE | V sýndi=show+PAST | L2 að=that-clause | S2 eyðing=removal:eyðing villts=wild gróðurs=vegetation+GENITIVE | V2 var=be+PAST | C2 skaðleg=detrimental | R2 býflugum=bee+PLURAL+DATIVE bæjarins=town+DEFINITE+GENITIVE .
      clauses: 2=O
    story.2:
      say: M í_ljósi=in-view-of þessara=this niðurstaðna=result+PLURAL+GENITIVE | V mæli=recommend | S ég=i | Vb með=recommend+PART því=it | Vc að=INFINITIVE útbúa=create:útbúa | O engi=meadow | L2 þar_sem=where-link>where | S2 villiblóm=wildflower+PLURAL | V2 geta=can | V2b dafnað=flourish+SUPINE .
      clauses: 2=in-O
    story.3:
      say: M vegna=owing-to þröngs=narrow>constraint fjárhags=financial:fjárhagur | V gat=can+PAST | S bærinn=town+DEFINITE | X aðeins=only | Vb boðið=offer+SUPINE | O verðlaun=prize fyrir=for garðinn=garden+DEFINITE með=with flestum=most:flestir býflugum=bee+PLURAL .
    story.4:
      say: T eftir=after skipulega=methodical skoðun=inspection á=on>of fjörutíu=forty görðum=garden+PLURAL | V tilkynntu=announce+PAST | S dómararnir=judge-contest+PLURAL+DEFINITE | O ákvörðun=decision sína=their:sinn .
    story.5:
      say: S sigurvegarinn=winner+DEFINITE | V var=be+PAST | C Ómar=omar , | L2 sem=RELATIVE | V2 hafði=AUXILIARY+PAST | X2 einfaldlega=simply | V2b gleymt=forget+SUPINE | V2c að=INFINITIVE slá=cut:slá | O2 grasið=grass+DEFINITE | T2 síðan=since í=in apríl=april .
      clauses: 2=in-C
  questions:
    - Af hverju útbjó bærinn ekki engi? | Hann skorti fé. | Hann skorti land. | Hann efaðist um skýrsluna.
    - Af hverju vann Ómar? | Hann hafði ekki slegið grasið. | Hann hafði gróðursett rósir. | Hann hafði keypt býflugur.

careful-claims:
  title: Varfærnar fullyrðingar
  patterns:
    tendencies-and-appearances:
      name: Að lýsa tilhneigingu og því sem virðist vera
      shape:
        - E hættir til að Vb …
        - S hefur tilhneigingu til að Vb …
        - S virðist Vb …
      notes: tendency-with(hætta_til) tendency-with(hafa_tilhneigingu_til) seeming-with(virðast) plain-verb-with(virðast)
    partial-denial:
      name: Að neita aðeins hluta hugmyndar
      shape:
        - S V ekki endilega C
        - það er ekki það að S V …
      notes: partial-denial-with(ekki_endilega) partial-denial-with(ekki_alveg) word-before-word(ekki,alltaf)
  sentences:
    tendencies-and-appearances.1:
      say: E fólki=people+DATIVE í=in>with kyrrsetustörfum=sedentary+job+PLURAL | V hættir_til=tend:hætta_til@tendency-with(hætta_til) | Vb að=INFINITIVE þjást=suffer | M af=of>from bakverkjum=back-body+pain+PLURAL og=and þreytu=fatigue .
      also: fólki í kyrrsetustörfum hættir til að þjást af þreytu og bakverkjum.
      not: fólki > fólk / fólks / fólkið @experiencer-case(DATIVE)
    tendencies-and-appearances.2:
      say: S nýja=new lyfið=medicine+DEFINITE | V virðist=seem@seeming-with(virðast) | Vb lina=alleviate | O verki=pain+PLURAL | L2 án=without þess=it | V2 að=INFINITIVE valda=cause | O2 alvarlegum=serious aukaverkunum=side-effect+PLURAL .
      also: L2 V2 O2 V S Vb O
      not: lina > að lina @plain-verb-with(virðast) / linar @one-verb-changes / linað @verb-form-after(virðast,INFINITIVE)
    tendencies-and-appearances.3:
      say: S ég=i | V hef=have:hafa>tend | Ob tilhneigingu=tend+PART@tendency-with(hafa_tilhneigingu_til) | Vb til=to að=INFINITIVE treysta=trust | O innsæinu=intuition+DEFINITE | L2 þegar=when-link | S2 ég=i | V2 þarf=need>must | V2b að=INFINITIVE ákveða=decide [ mig=REFLEXIVE ] | M2 fljótt=quickly .
      also: L2 S2 V2 V2b M2 V S Ob Vb O
    tendencies-and-appearances.4:
      say: S þetta=this málverk=painting | V virðist=seem@seeming-with(virðast) | Vb sýna=portray | O bændafjölskyldu=peasant+family | P á=on leið=way-route>return heim=home:heim af=from:af akrinum=field+DEFINITE .
      not: virðist sýna > virðist að sýna @plain-verb-with(virðast) / virðist sýnir @one-verb-changes / virðast sýna @verb-agrees
    tendencies-and-appearances.5:
      say: S nemendur=student:nemandi+PLURAL | V eru=be | C líklegri=likely+COMPARATIVE@tendency-with(líklegri_til) | Vb til=to að=INFINITIVE láta_hugann_reika=daydream | L2 þegar=when-link | S2 kennslustundirnar=lesson+PLURAL+DEFINITE | V2 eru=be | C2 langar=long og=and einhæfar=monotonous .
      also:
        - L2 S2 V2 C2 V S C Vb
        - nemendur eru líklegri til að láta hugann reika þegar kennslustundirnar eru einhæfar og langar.
        - þegar kennslustundirnar eru einhæfar og langar eru nemendur líklegri til að láta hugann reika.
    partial-denial.1:
      say: S dýr=expensive efni=material+PLURAL | V eru=be | X ekki=not endilega=necessarily@partial-denial-with(ekki_endilega) | C endingarbetri=durable+COMPARATIVE | M en=than ódýr=cheap .
      also: ekki eru dýr efni endilega endingarbetri en ódýr.
      not: eru ekki endilega > eru endilega ekki @word-before-word(ekki,endilega) / ekki endilega eru @negation-after-verb / eru engin endilega @partial-denial-with(ekki_endilega)
    partial-denial.2:
      say: S það=PLACEHOLDER | V er=be | X ekki=not@partial-denial-with(það_er_ekki_það_að) | Cb [ það=it ] | L2 að=that-clause | S2 ég=i | V2 sé=be+SUBJUNCTIVE | C2 tortryggin=cynical , | S3 ég=i | V3 þarf=need | X3 bara=only:bara>simply | O3 trúverðugar=credible sannanir=evidence .
      clauses: 2=C 3=main
      also: S3 V3 X3 O3 , S V X Cb L2 S2 V2 C2
    partial-denial.3:
      say: X ekki=not@partial-denial-with(ekki_allt) | V er=be | S allt=everything | C siðlegt=ethical | L2 sem=RELATIVE | S2 fyrirtæki=company | V2 getur=can | V2b gert=do+SUPINE | M2 löglega=legally .
      clauses: 2=in-S
      also: (X V S C L2 S2 V2 M2 V2b / X V S L2 S2 V2 (V2b M2) C / X S L2 S2 V2 (V2b M2) V C)
    partial-denial.4:
      say: S við=we | V erum=be | X ekki=not alveg=entirely@partial-denial-with(ekki_alveg) | C sannfærð=convinced um=about | L2 að=that-clause | S2 kostirnir=advantage+PLURAL+DEFINITE | V2 vegi=outweigh+SUBJUNCTIVE þyngra=heavy+COMPARATIVE>outweigh | M2 en=than gallarnir=drawback+PLURAL+DEFINITE .
      clauses: 2=O
      also: ekki erum við alveg sannfærð um að kostirnir vegi þyngra en gallarnir.
      not: erum ekki alveg > erum alveg ekki @word-before-word(ekki,alveg) / ekki alveg erum @negation-after-verb / eru ekki alveg @verb-agrees
    partial-denial.5:
      say: S fróðustu=knowledgeable+SUPERLATIVE sérfræðingarnir=expert+PLURAL+DEFINITE | V eru=be | X ekki=not@partial-denial-with(ekki_alltaf) | T alltaf=always | C bestu=good+SUPERLATIVE kennararnir=teacher+PLURAL+DEFINITE .
      also: (X V S T C / C V X T S)
      not: eru ekki alltaf > eru alltaf ekki @word-before-word(ekki,alltaf) / ekki alltaf eru @negation-after-verb / er ekki alltaf @verb-agrees
    story.1:
      say: S Leó=leo | V var=be+PAST>feel | C kvíðinn=apprehensive | L2 þegar=when-link | S2 hann=he | V2 bað=ask-request+PAST | O2 Söru=sara | O2b um=about>for hreinskilið=candid álit=opinion á=on>of fyrsta=first kafla=chapter skáldsögu=novel+GENITIVE sinnar=his:sinn .
    story.2:
      say: S það=PLACEHOLDER | V er=be | X ekki=not | Cb það=it | L2 að=that-clause | S2 kaflinn=chapter+DEFINITE | V2 sé=be+SUBJUNCTIVE | C2 slæmur=bad , | L3 en=but | E3 kvenhetjunni=heroine+DEFINITE+DATIVE þinni=your | V3 hættir_til=tend:hætta_til | V3b að=INFINITIVE vera=be | C3 hræðilega=terribly kaldhæðin=sarcastic .
      clauses: 2=C 3=main
    story.3:
      say: S það=it>that | V er=be | X ekki=not endilega=necessarily | C galli=flaw , | L2 því_að=because:því_að | S2 hún=she | V2 bjargar=save | X2 líka=also | O2 mannslífum=life:mannslíf+PLURAL | T2 á=on hverjum=every degi=day .
    story.4:
      say: S Sara=sara | V hélt_áfram=continue+PAST | Vb að=INFINITIVE lesa=read | L2 og=and | V2 uppgötvaði=discover+PAST | L3 að=that-clause | S3 kvenhetjan=heroine+DEFINITE | V3 átti=have+PAST | O3 gleyminn=forgetful eiginmann=husband með=with gítar=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: M við_nánari_umhugsun=on-reflection | V virðist=seem | S hún=she | Vb vera=be | C mjög=very glögg=perceptive kona=woman með=with gífurlega=immense þolinmæði=patience .
  questions:
    - Hvað gagnrýnir Sara í fyrstu? | Kaldhæðni kvenhetjunnar. | Hæga atburðarás. | Langar lýsingar.
    - Af hverju skiptir Sara um skoðun? | Hún þekkir sjálfa sig í sögunni. | Leó endurskrifar kaflann. | Ómar hrósar bókinni.

negotiating:
  title: Samningaviðræður
  patterns:
    setting-terms:
      name: Að setja skilmála
      shape:
        - S V O með því skilyrði að S V …
        - S V O að því tilskildu að S V …
      notes: provided-with(með_því_skilyrði_að) provided-with(að_því_tilskildu_að) demand-takes-form(SUBJUNCTIVE)
    taking-precautions:
      name: Að hafa varann á
      shape:
        - S V O ef S skyldi Vb
        - S V O , annars V S …
      notes: in-case-with(ef_…_skyldi) otherwise-with(annars) linker-takes-first-place(annars)
  sentences:
    setting-terms.1:
      say: S við=we | V skrifum=write>sign | Vb undir=under>sign | O samninginn=contract+DEFINITE | L2 með_því_skilyrði=on-condition-that@provided-with(með_því_skilyrði_að) að=that-clause | S2 þú=you | V2 gerir=repair+SUBJUNCTIVE við=repair+PART | O2 lagnirnar=plumbing+DEFINITE .
      also: L2 S2 V2 O2 V S Vb O
      not: að þú gerir > þú gerir @word-needed(að) / að gerir þú @subject-before-verb / sem þú gerir @word-for-this-sense(að,sem)
    setting-terms.2:
      say: S ég=i | V skal=VOLITIONAL | Vb skipta=swap | O á=on vöktum=shift+PLURAL | M við=with:við þig=you , | L2 að_því_tilskildu=provided-that@provided-with(að_því_tilskildu_að) að=that-clause | S2 þú=you | V2 látir=let:láta+SUBJUNCTIVE>tell | O2 yfirmanninn=boss+DEFINITE>manager | V2b vita=know>tell | T2 fyrirfram=beforehand .
      also: (S V Vb M O , L2 S2 V2 O2 V2b T2 / L2 S2 V2 O2 V2b T2 V S Vb (O M))
      not: látir > lætur / láta @demand-takes-form(SUBJUNCTIVE) / láti @verb-agrees
    setting-terms.3:
      say: S gestir=visitor+PLURAL | V mega=may-allowed | Vb fara=go>enter | P inn=into:inn á=on rannsóknarstofuna=laboratory+DEFINITE | L2 með_því_skilyrði=on-condition-that@provided-with(með_því_skilyrði_að) að=that-clause | S2 þeir=they | V2 fari_eftir=comply+SUBJUNCTIVE | O2 öryggisreglunum=safety+rule+PLURAL+DEFINITE .
      also: (L2 S2 V2 O2 V S Vb P / L2 S V2 O2 V S2 Vb P)
    setting-terms.4:
      say: S hún=she | V ánafnaði=bequeath+PAST | R bænum=town+DEFINITE+DATIVE | O húsið=house+DEFINITE [ sitt=her:sinn ] | L2 með_því_skilyrði=on-condition-that@provided-with(með_því_skilyrði_að) að=that-clause | S2 það=it | V2 yrði=become+PAST+SUBJUNCTIVE | C2 bókasafn=library .
      also: L2 S2 V2 C2 V S R O
      not: yrði > varð / verður @demand-takes-form(SUBJUNCTIVE) / yrðu @verb-agrees
    setting-terms.5:
      say: S bankinn=bank+DEFINITE | V mun=FUTURE | Vb fjármagna=finance-verb | O verkefnið=project+DEFINITE , | L2 að_því_tilskildu=provided-that@provided-with(að_því_tilskildu_að) að=that-clause | S2 reyndur=experienced verkfræðingur=engineer | V2 hafi=have:hafa+SUBJUNCTIVE>oversee umsjón=oversee+PART | O2 með=with því=it .
      also: L2 S2 V2 O2 V S Vb O
    taking-precautions.1:
      say: V geymdu=keep-store+IMPERATIVE>keep | O eintak=copy af=of samningnum=agreement+DEFINITE | L2 ef=if>in-case | S2 verktakinn=contractor+DEFINITE | V2 skyldi=should:skulu+SUBJUNCTIVE@in-case-with(ef_…_skyldi) | V2b skipta_um_skoðun=change-mind .
      also:
        - L2 S2 V2 V2b , V O
        - V O , V2 S2 V2b ~L2
      not: verktakinn skyldi > verktakinn skyldi að @plain-verb-with(skyldi) / skyldi verktakinn @subject-before-verb / verktakinn skyldu @verb-agrees
    taking-precautions.2:
      say: S við=we | V verðum=must | Vb að=INFINITIVE staðfesta=confirm | O bókunina=booking+DEFINITE | T í_dag=today , | L2@linker-takes-first-place(annars) annars=otherwise@otherwise-with(annars) | V2 töpum=forfeit | S2 við=we | O2 innborguninni=deposit+DEFINITE .
      clauses: 2=main
      also:
        - T V S Vb O , L2 V2 S2 O2
        - (S V T Vb O / O V S Vb T) , L2 V2 S2 O2
      not: annars töpum við > annars við töpum @linker-takes-first-place(annars) / annað töpum við @otherwise-with(annars) / annars tapa við @verb-agrees
    taking-precautions.3:
      say: S ég=i | V kom=come+PAST>bring | O með=with nokkur=a-few sýnishorn=sample+PLURAL | L2 ef=if>in-case | S2 viðskiptavinirnir=client+PLURAL+DEFINITE | V2 skyldu=should:skulu+SUBJUNCTIVE@in-case-with(ef_…_skyldu) | V2b vilja=want | V2c bera=compare | V2d saman=compare+PART | O2 litina=color+PLURAL+DEFINITE .
      also: (S V O L2 S2 V2 V2b V2c O2 V2d / L2 S2 V2 V2b V2c (V2d O2) V S O)
    taking-precautions.4:
      say: S þú=you | V verður=must | Vb að=INFINITIVE prútta=haggle | P á=at þessum=this markaði=market , | L2@linker-takes-first-place(annars) annars=otherwise@otherwise-with(annars) | V2 borgar=pay | S2 þú=you | O2 tvöfalt=twice:tvöfalt [ meira=more>much ] .
      clauses: 2=main
      also: P V S Vb , L2 V2 S2 O2
      not: annars borgar þú > annars þú borgar @linker-takes-first-place(annars) / annar borgar þú @otherwise-with(annars) / annars borga þú @verb-agrees
    taking-precautions.5:
      say: X [ vinsamlegast=please ] | V orðið=formulate+IMPERATIVE+PLURAL | O kröfur=requirement+PLURAL ykkar=your:ykkar | M skýrt=clearly , | L2@linker-takes-first-place(annars) annars=otherwise@otherwise-with(annars) | V2 verður=become>exist | S2 misskilningur=misunderstanding | T2 frá=from upphafi=outset .
      clauses: 2=main
      also: (X V) (O M) , L2 V2 S2 T2
    story.1:
      say: S Mía=mia | V vildi=want+PAST | Vb leigja=rent-verb | O tómt=empty verkstæði=workshop herra_Silva=mr-silva | L2 en=but | V2 óttaðist=fear-verb+PAST | L3 að=that-clause | S3 verðið=price+DEFINITE | V3 yrði=become+PAST+SUBJUNCTIVE>be | C3 óviðráðanlegt=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S hún=she | V undirbjó=prepare+PAST | O ítarlega=detailed>elaborate ræðu=speech | L2 ef=if>in-case | S2 hún=she | V2 skyldi=should:skulu+SUBJUNCTIVE | V2b þurfa=need>must | V2c að=INFINITIVE prútta=haggle | M2 við=with:við hann=he .
    story.3:
      say: S þú=you | V mátt=may-allowed | Vb nota=use | O það=it | M ókeypis=for-free , | L2 með_því_skilyrði=on-condition-that að=that-clause | S2 þú=you | V2 drekkir=drink+SUBJUNCTIVE | O2 te=tea | M2 með=with mér=i | T2 á=on sunnudögum=sunday+PLURAL .
    story.4:
      say: S þú=you | V verður=must | Vb að=INFINITIVE leyfa=let | R@receiver-after-verb mér=i | Vc að=INFINITIVE koma_með=bring | O kökuna=cake+DEFINITE , | L2@linker-takes-first-place(annars) annars=otherwise | V2 get=can | S2 ég=i | X2 ekki=not | V2b þegið=accept+SUPINE | O2 boðið=offer-noun:boð+DEFINITE .
      clauses: 2=main
    story.5:
      say: S tedrykkjan=tea:tedrykkja+DEFINITE á=on sunnudögum=sunday+PLURAL | V varð=become+PAST | C eini=only-adj fundurinn=meeting+DEFINITE>appointment | L2 sem=RELATIVE | S2 Mía=mia | V2 kom=come+PAST>be | T2 aldrei=never | T2b of=too seint=late-adv>late | P2 á=on>for .
      clauses: 2=in-C
  questions:
    - Hvað vill herra Silva fá í staðinn? | Félagsskap á sunnudögum. | Hjálp í garðinum. | Lága leigu.
    - Hvers krefst Mía? | Að fá að koma með kökuna. | Að fá að mála veggina. | Að skrifað verði undir samning.

drama:
  title: Dramatík
  patterns:
    instant-succession:
      name: Einn atburður strax á eftir öðrum
      shape:
        - S hafði ekki fyrr Vb … en S V …
        - S hafði varla Vb … þegar S V …
      notes: as-soon-as-with(ekki_fyrr_…_en) fixed-pair(ekki_fyrr,en) earlier-past-with(hafði)
    not-until-then:
      name: Að leggja áherslu á hversu seint eitthvað gerist
      shape:
        - S V ekki … fyrr en …
        - það var ekki fyrr en … að S V …
      notes: only-after-with(ekki_…_fyrr_en) fixed-pair(ekki,fyrr_en)
  sentences:
    instant-succession.1:
      say: S við=we | V vorum=be+PAST | T ekki=not>no-sooner fyrr=no-sooner@as-soon-as-with(ekki_fyrr_…_en) | Vb komin=come+PARTICIPLE>climb | P [ út=out ] í=in>into kanóinn=canoe+DEFINITE | L2 en=than | S2 hann=he>it | V2 byrjaði=begin+PAST | V2b að=INFINITIVE sökkva=sink-verb .
      also:
        - T V S Vb P L2 S2 V2 V2b
        - ekki vorum við fyrr komin út í kanóinn en hann byrjaði að sökkva.
      not: en > sem / og / enn @fixed-pair(ekki_fyrr,en)
    instant-succession.2:
      say: S óveðrið=storm+DEFINITE | V hafði=AUXILIARY+PAST | T ekki=not>no-sooner fyrr=no-sooner@as-soon-as-with(ekki_fyrr_…_en) | Vb náð=reach:ná+SUPINE | P til=to bæjarins=town+DEFINITE | L2 en=than | S2 ljósin=light-lamp+PLURAL+DEFINITE | V2 byrjuðu=begin+PAST | V2b að=INFINITIVE flökta=flicker .
      also:
        - T V S Vb P L2 S2 V2 V2b
        - ekki hafði óveðrið fyrr náð til bæjarins en ljósin byrjuðu að flökta.
    instant-succession.3:
      say: S ég=i | V hafði=AUXILIARY+PAST | X varla=hardly@as-soon-as-with(varla_…_þegar) | Vb opnað=open+SUPINE | O hliðið=gate+DEFINITE | L2 þegar=when-link | S2 grimm=ferocious gæs=goose | V2 réðst=attack+PAST | O2 á=on mig=i .
      also: (S V X / X V S) Vb O L2 (S2 V2 O2 / O2 V2 S2)
      not: ég hafði varla opnað > varla ég hafði opnað @verb-second / ég hef varla opnað @earlier-past-with(hafði) / ég hafði varla opna @verb-form-after(hafa,SUPINE)
    instant-succession.4:
      say: S þau=they | V höfðu=AUXILIARY+PAST | T ekki=not>no-sooner fyrr=no-sooner@as-soon-as-with(ekki_fyrr_…_en) | Vb keypt=buy+SUPINE | O hlutabréfin=share-stock+PLURAL+DEFINITE | L2 en=than | S2 verðið=price+DEFINITE | V2 hríðféll=plummet+PAST .
      also:
        - T V S Vb O L2 S2 V2
        - ekki höfðu þau fyrr keypt hlutabréfin en verðið hríðféll.
      not: ekki fyrr keypt > fyrr ekki keypt @word-before-word(ekki,fyrr) / ekki fyrst keypt @fixed-pair(ekki_fyrr,en) / ekki fyrr kaupa @verb-form-after(hafa,SUPINE)
    instant-succession.5:
      say: S Tom=tom | V hafði=AUXILIARY+PAST | X varla=barely@as-soon-as-with(varla_…_þegar) | Vb sett=put+SUPINE | O fiskinn=fish+DEFINITE | P á=on borðið=table+DEFINITE | L2 þegar=when-link | S2 kötturinn=cat+DEFINITE | V2 stökk=pounce+PAST | P2 á=on hann=he>it .
      also: X V S Vb O P L2 S2 V2 P2
    not-until-then.1:
      say: S ég=i | V skildi=understand+PAST>realize | X ekki=not>only | L2 fyrr_en=until:fyrr_en>after@only-after-with(ekki_…_fyrr_en) | S2 ég=i | V2 hafði=AUXILIARY+PAST | V2b borgað=pay+SUPINE | C3 hversu=how:hversu barnalegur=naive | S3 ég=i | V3 hafði=AUXILIARY+PAST | V3b verið=be+SUPINE .
      clauses: 3=O
      also: (S V X C3 S3 V3 V3b L2 S2 V2 V2b / X L2 S2 V2 V2b V S C3 S3 V3 V3b)
    not-until-then.2:
      say: S það=PLACEHOLDER | V var=be+PAST | X ekki=not | L2 fyrr_en=until:fyrr_en@only-after-with(ekki_fyrr_en) | S2 þokunni=fog+DEFINITE+DATIVE@verb-takes-case(létta,DATIVE) | V2 létti=clear-disperse+PAST | L3 að=that-clause | S3 við=we | V3 sáum=see+PAST | O3 útlínur=silhouette kastalans=castle+DEFINITE+GENITIVE .
      clauses: 3=C
      also: (S3 V3 (X O3) L2 S2 V2 / X L2 S2 V2 V3 S3 O3) ~S ~V ~L3
      not: fyrr_en > þangað_til / áður_en @fixed-pair(ekki,fyrr_en) / fyrr @word-needed(en)
    not-until-then.3:
      say: S forstjórinn=director+DEFINITE | V viðurkenndi=admit+PAST | X ekki=not>only | T fyrr_en=until:fyrr_en>only@only-after-with(ekki_…_fyrr_en) eftir=after langa=long rannsókn=investigation | Vb að=INFINITIVE hafa=AUXILIARY þegið=accept+SUPINE>take | O mútur=bribe .
      also: (S V X Vb O T / X T V S Vb O)
    not-until-then.4:
      say: S þessi=this fræ=seed+PLURAL | V spíra=sprout | X ekki=not | L2 fyrr_en=until:fyrr_en@only-after-with(ekki_…_fyrr_en) | S2 moldin=soil+DEFINITE | V2 er=be | V2b [ orðin=become+PARTICIPLE ] | C2 nógu=enough hlý=warm .
      also: X L2 S2 V2 V2b C2 V S
      not: spíra ekki fyrr_en > ekki spíra fyrr_en @negation-after-verb / spíra ekki fyrr @word-needed(en) / spíra ekki til @fixed-pair(ekki,fyrr_en)
    not-until-then.5:
      say: S þið=you-plural | V sjáið=see | X ekki=not>only | O allt=whole útsýnið=panorama+DEFINITE | L2 fyrr_en=until:fyrr_en>when-link@only-after-with(ekki_…_fyrr_en) | S2 þið=you-plural | V2 komið=reach | P2 á=on>to tindinn=summit+DEFINITE .
      also:
        - X L2 S2 V2 P2 V S O
        - þið sjáið ekki útsýnið allt fyrr en þið komið á tindinn.
      not: fyrr_en þið komið > fyrr þið komið @word-needed(en) / fyrr_en komið þið @subject-before-verb / fyrr_en þið koma @verb-agrees
    story.1:
      say: S Leó=leo | V var=be+PAST | T ekki_fyrr=no-sooner | Vb kominn=reach+PARTICIPLE | P að=to:að brúnni=bridge+DEFINITE | L2 en=than | S2 hann=he | V2 sá=see+PAST | O2 litla=small hönd=hand | P2 í=in ánni=river+DEFINITE .
    story.2:
      say: S hann=he | V stakk=plunge+PAST sér=REFLEXIVE | M ósjálfrátt=instinctively | P út=out í=in>into ískalt=icy vatnið=water+DEFINITE | L2 og=and | V2 barðist=fight+PAST | M2 af_hörku=fiercely | O2 á_móti=against straumnum=current-water+DEFINITE .
      clauses: 2=main
    story.3:
      say: S það=PLACEHOLDER | V var=be+PAST | X ekki=not>only | L2 fyrr_en=until:fyrr_en>after | S2 hann=he | V2 hafði=AUXILIARY+PAST | V2b synt=swim+SUPINE | P2 til_baka=back | L3 að=that-clause | S3 hann=he | V3 tók_eftir=notice+PAST | L4 að=that-clause | S4 hann=he | V4 hafði=AUXILIARY+PAST | V4b bjargað=rescue+SUPINE | O4 stórri=large dúkku=doll .
      clauses: 3=C 4=O3
    story.4:
      say: S staðan=situation+DEFINITE | V virtist=seem+PAST | C hlægileg=ludicrous | L2 þangað_til=until | S2 litla=small dóttir=daughter Söru=sara+GENITIVE | V2 kom=come+PAST | V2b hlaupandi=run+PARTICIPLE | P2 til=to>toward hans=he | M2 með=with tárin=tear+PLURAL+DEFINITE í=in augunum=eye+PLURAL+DEFINITE .
    story.5:
      say: S hún=she | V hefur=AUXILIARY | Vb leitað=search+SUPINE | O að=for:að þessari=this>that dúkku=doll | T í=in allan=all dag=day , | L2 svo_að=so | T2 nú=now:nú | V2 ert=be | S2 þú=you | C2 hetjan=hero-brave+DEFINITE>hero hennar=her .
  questions:
    - Hvað dró Leó upp úr ánni? | Dúkku. | Barn. | Hund.
    - Hver gladdist mest yfir björguninni? | Dóttir Söru. | Yngri systir Toms. | Yfirmaður Míu.

likeness:
  title: Líkingar
  patterns:
    imagined-likeness:
      name: Að líkja við eitthvað ímyndað
      shape: S V … eins og S V …
      notes: as-if-with(eins_og) subjunctive-for-unreal
      forms:
        - hann talar eins og þeir séu
        - hún brosti eins og hún hefði vitað
    drawing-a-parallel:
      name: Að draga upp hliðstæðu
      shape: rétt eins og S V O V S O
      notes: just-as-with(rétt_eins_og) verb-first-after-clause parallel-halves
  sentences:
    imagined-likeness.1:
      say: S hann=he | V talar=talk | O við=with:við>to vinnufélaga=colleague+PLURAL sína=his:sinn | L2 eins_og=as-if@as-if-with(eins_og) | S2 þeir=they | V2 séu=be+SUBJUNCTIVE | C2 undirmenn=subordinate+PLURAL hans=his .
      not: þeir séu > þeir eru / þeir vera @subjunctive-for-unreal / þeir sé @verb-agrees
    imagined-likeness.2:
      say: S hún=she | V brosti=smile+PAST | M drýgindalega=smugly , | L2 eins_og=as-if@as-if-with(eins_og) | S2 hún=she | V2 hefði=AUXILIARY+PAST+SUBJUNCTIVE | V2b vitað=know+SUPINE | O2 svarið=answer-noun+DEFINITE | T2 frá=from upphafi=beginning .
      also: S V M , L2 S2 V2 T2 V2b O2
      not: hefði vitað > hefur vitað @subjunctive-for-unreal / hefði vita / hefði vissi @verb-form-after(hafa,SUPINE)
    imagined-likeness.3:
      say: M af_hverju=why | V horfirðu=look+you | O á=at mig=i | L2 eins_og=as-if@as-if-with(eins_og) | S2 ég=i | V2 hafi=AUXILIARY+SUBJUNCTIVE | V2b sagt=say+SUPINE | O2 eitthvað=something ónærgætið=insensitive ?
    imagined-likeness.4:
      say: S gamla=old þvottavélin=washing-machine+DEFINITE | V drynur=rumble | L2 eins_og=as-if@as-if-with(eins_og) | S2 lest=train | V2 sé=be+SUBJUNCTIVE | V2b að=INFINITIVE fara=go>pass | P2 í_gegnum=through eldhúsið=kitchen+DEFINITE .
      not: lest sé > lest er / lest var @subjunctive-for-unreal / lest séu @verb-agrees
    imagined-likeness.5:
      say: S við=we | V notum=use | O vatn=water | L2 eins_og=as-if@as-if-with(eins_og) | S2 auðlindir=resource+PLURAL jarðarinnar=planet:jörð+DEFINITE+GENITIVE | V2 væru=be+PAST+SUBJUNCTIVE | C2 óþrjótandi=limitless .
    drawing-a-parallel.1:
      say: L2 rétt_eins_og=just-as@just-as-with(rétt_eins_og) | S2 hlaupari=runner | V2 þarf=need | O2 úthald=stamina | V þarf=need | S rithöfundur=writer | O þolinmæði=patience .
      also: S V O , L2 S2 V2 O2
      not: þarf rithöfundur > rithöfundur þarf @verb-first-after-clause / þurfa rithöfundur @verb-agrees / þarf rithöfundi @subject-case(NOMINATIVE)
    drawing-a-parallel.2:
      say: L2 rétt_eins_og=just-as@just-as-with(rétt_eins_og) | S2 lag=song | V2 getur=can | V2b vakið=evoke+SUPINE | O2 minningar=memory-recollection+PLURAL | V getur=can | S kunnugleg=familiar lykt=smell-noun | Vb [ gert=do+SUPINE ] | O það=it@stand-in-word(það) | X [ líka=also>thus ] .
      also:
        - L2 S2 V2 V2b O2 V S X Vb O
        - S V X V2b O2 , L2 S2 V2 Vb O
        - kunnugleg lykt getur vakið minningar rétt eins og lag.
        - kunnugleg lykt getur líka vakið minningar, rétt eins og lag.
        - rétt eins og lag getur kunnugleg lykt líka vakið minningar.
        - kunnugleg lykt getur líka vakið minningar, rétt eins og lag getur gert.
    drawing-a-parallel.3:
      say: L2 rétt_eins_og=just-as@just-as-with(rétt_eins_og) | S2 sníkjudýr=parasite+PLURAL | V2 veikja=weaken | O2 tré=tree | V veikja=weaken | S svik=deceit | O vináttu=friendship .
      also: S V O , L2 S2 V2 O2
      not: veikja svik vináttu > svik veikja vináttu @verb-first-after-clause / veikir svik vináttu @verb-agrees / veikja svik vinátta @object-case(ACCUSATIVE)
    drawing-a-parallel.4:
      say: L2 rétt_eins_og=just-as@just-as-with(rétt_eins_og) | S2 ég=i | V2 lærði=learn+PAST | M2 af=from:af forvera=predecessor mínum=my | V munt=FUTURE | S þú=you | Vb læra=learn | M af=from:af mér=i .
      also: S V Vb M , L2 S2 V2 M2
      not: munt þú læra > þú munt læra @verb-first-after-clause / mun þú læra @verb-agrees / munt þú að læra @plain-verb-with(munu)
    drawing-a-parallel.5:
      say: S börn=child+PLURAL | V reiða=rely | Ob sig=REFLEXIVE | O á=on hughreystingu=reassurance foreldra=parent+PLURAL+GENITIVE [ sinna=their:sinn ] , | L2 rétt_eins_og=just-as@just-as-with(rétt_eins_og) | S2 plöntur=plant+PLURAL | V2 [ reiða=rely sig=REFLEXIVE ] | O2 á=on birtu=light .
      also: L2 S2 V2 O2 V S Ob O
    story.1:
      say: S nýi=new lærlingurinn=apprentice+DEFINITE hans=his Toms=tom+GENITIVE | V starði=stare+PAST | O á=at brenndu=burn+PARTICIPLE sósuna=sauce+DEFINITE sína=her:sinn | L2 eins_og=as-if | S2 heimurinn=world+DEFINITE | V2 hefði=AUXILIARY+PAST+SUBJUNCTIVE | V2b farist=end-verb:farast+SUPINE .
    story.2:
      say: L2 rétt_eins_og=just-as | S2 barn=child | V2 lærir=learn | V2b að=INFINITIVE ganga=walk | M2 með=by því=it að=INFINITIVE detta=fall | V lærir=learn | S kokkur=cook-noun | M af=from:af>through mistökum=mistake .
    story.3:
      say: S hann=he | V tók_fram=take-out+PAST | O kolsvarta=completely+black:kolsvartur pönnu=pan>frying-pan | L2 og=and | V2 hélt=hold+PAST | O2 á=on henni=she>it | L3 eins_og=as-if | S3 hún=she>it | V3 væri=be+PAST+SUBJUNCTIVE | C3 dýrmætur=precious gimsteinn=gem .
      clauses: 2=main 3=under-2
    story.4:
      say: O@emphasis-first þessa=this | V brenndi=burn+PAST | S ég=i | T fyrsta=first daginn=day+DEFINITE minn=my sem=as kokkur=cook-noun , | L2 og=and | S2 slökkviliðið=firefighter:slökkvilið+DEFINITE | V2 þurfti=need+PAST>must | V2b að=INFINITIVE koma=come | T2 tvisvar=twice .
      clauses: 2=main
    story.5:
      say: S hún=she | V hló=laugh+PAST | L2 og=and | V2 byrjaði=begin+PAST | M2 aftur=again , | L3 og=and | T3 nú=now:nú | V3 hanga=hang | S3 tvær=two svartar=black pönnur=pan+PLURAL>frying-pan | P3 yfir=over eldavélinni=stove+DEFINITE .
      clauses: 2=main 3=main
  questions:
    - Af hverju var lærlingurinn miður sín? | Sósan hafði brunnið við. | Diskur hafði brotnað. | Tom hafði öskrað.
    - Hver hafði eyðilagt gömlu pönnuna? | Tom. | Ómar. | Nína.

degrees:
  title: Stigsmunur
  patterns:
    even-less-likely:
      name: Að útiloka það sem er enn ólíklegra
      shape:
        - S V varla … , hvað þá …
        - S V ekki … , hvað þá …
      notes: let-alone-with(hvað_þá) parallel-halves
    correcting-an-impression:
      name: Að leiðrétta ranga mynd
      shape:
        - S V síður en svo … heldur V …
        - S V ekki svo mjög … heldur …
      notes: far-from-with(síður_en_svo) not-so-much-with(ekki_svo_mjög_…_heldur) word-for-this-sense(heldur,en)
  sentences:
    even-less-likely.1:
      say: S Ómar=omar | V getur=can | X varla=barely | Vb soðið=boil+SUPINE | O egg=egg , | L2 hvað_þá=let-alone@let-alone-with(hvað_þá) | V2 útbúið=prepare:útbúa+SUPINE | O2 íburðarmikinn=elaborate kvöldmat=dinner .
      also: X V S Vb O , L2 V2 O2
      not: útbúið > útbúa / útbýr / útbjó @verb-form-after(geta,SUPINE)
    even-less-likely.2:
      say: S ég=i | V hef=have:hafa | X ekki=not | O tíma=time | L2 til_að=so-that | V2 lesa=read | O2 útdráttinn=synopsis+DEFINITE , | O2b hvað_þá=let-alone@let-alone-with(hvað_þá) allt=whole handritið=screenplay+DEFINITE .
      also: ég hef ekki tíma til að lesa útdráttinn, hvað þá handritið allt.
      not: hvað_þá > hvað / þá hvað / hvað_sem @fixed-expression(hvað_þá)
    even-less-likely.3:
      say: S við=we | V höfum=have:hafa>can | X ekki=not | Vb efni_á=afford+PART | O íbúð=apartment í_úthverfi=suburban , | Ob hvað_þá=let-alone@let-alone-with(hvað_þá) húsi=house+DATIVE við=next-to>on sjávarsíðuna=waterfront+DEFINITE .
      not: húsi > hús / húss / húsið @verb-takes-case(hafa_efni_á,DATIVE)
    even-less-likely.4:
      say: S jafnvel=even fagmaður=professional-noun | V gæti=can+SUBJUNCTIVE | X ekki=not | Vb unnið=work+SUPINE | M af=of>with slíkri=such nákvæmni=precision , | Sb@long-phrase-last hvað_þá=let-alone@let-alone-with(hvað_þá) áhugamaður=amateur .
      also: fagmaður gæti jafnvel ekki unnið af slíkri nákvæmni, hvað þá áhugamaður.
    even-less-likely.5:
      say: S hann=he | V sýndi=show+PAST | T aldrei=never | O [ neina=any:neinn ] iðrun=remorse , | L2 hvað_þá=let-alone@let-alone-with(hvað_þá_að) að=that-clause | S2 hann=he | V2 bæðist_afsökunar=apologize+PAST+SUBJUNCTIVE | O2 á=on>for óafsakanlegri=inexcusable hegðun=behavior [ sinni=his:sinn ] .
      also: T V S O , L2 S2 V2 O2
    correcting-an-impression.1:
      say: S þorpsbúarnir=villager+PLURAL+DEFINITE | V voru=be+PAST | X síður_en_svo=far-from:síður_en_svo@far-from-with(síður_en_svo) | C fjandsamlegir=hostile | L2 heldur=but-rather | V2 buðu=invite+PAST | O2 okkur=we | V2b að=INFINITIVE borða=eat>meal | M2 með=with>share sér=REFLEXIVE .
      clauses: 2=main
      also: X V S C L2 V2 O2 V2b M2
      not: heldur buðu > nema buðu @fixed-pair(síður_en_svo,heldur) / heldur bauð @verb-agrees / heldur boðið @form-needed(PAST)
    correcting-an-impression.2:
      say: S gildi=value þessa=this hrings=ring+GENITIVE | V er=be | C ekki=not svo=so-degree mjög=very>much@not-so-much-with(ekki_svo_mjög_…_heldur) fjárhagslegt=financial | Cb heldur=but-rather>as [ frekar=rather ] tilfinningalegt=sentimental .
      not: heldur frekar tilfinningalegt > nema frekar tilfinningalegt @fixed-pair(ekki_svo_mjög,heldur) / heldur frekar tilfinningalegur / heldur frekar tilfinningaleg @adjective-agrees
    correcting-an-impression.3:
      say: S þessi=this skriffinnska=bureaucratic:skriffinnska>bureaucratic+procedure | V sparar=save-economize | X síður_en_svo=far-from:síður_en_svo@far-from-with(síður_en_svo) | O tíma=time | L2 heldur=but-rather | V2 flækir=complicate | O2 vinnu=work-noun okkar=our | M2 gríðarlega=enormously .
      clauses: 2=main
      also: (S V X / X V S) O L2 V2 (O2 M2)
    correcting-an-impression.4:
      say: S árangur=success hennar=her | V stafar=come:stafa | M ekki=not svo=so-degree mjög=very>much@not-so-much-with(ekki_svo_mjög_…_heldur) af=from:af heppni=luck | Mb heldur=but-rather>as [ af=from:af ] samviskusamri=conscientious vinnu=work-noun .
    correcting-an-impression.5:
      say: S bókin=book+DEFINITE þín=your | V er=be | X síður_en_svo=far-from:síður_en_svo@far-from-with(síður_en_svo) | C yfirborðskennd=superficial | L2 heldur=but-rather | V2 vekur=raise-question | O2 djúpar=profound spurningar=question+PLURAL um=about óréttlæti=injustice .
      clauses: 2=main
      also: X V S C L2 V2 O2
      not: heldur vekur > nema vekur @fixed-pair(síður_en_svo,heldur) / heldur vekja @verb-agrees / heldur vaknar @transitive-pair(vakna,vekja)
    story.1:
      say: T fyrir=before:fyrir fyrsta=first opinbera=public fyrirlesturinn=lecture+DEFINITE sinn=her:sinn | V gat=can+PAST | S Nína=nina | X ekki=not | Vb slakað_á=relax+SUPINE , | L2 hvað_þá=let-alone | V2 sofið=sleep+SUPINE .
    story.2:
      say: S ég=i | V er=be | X ekki=not | C svo=so-degree mjög=very>much hrædd=afraid | M við=of:við að=INFINITIVE tala=speak | Mb heldur=but-rather>as við=of:við spurningar=question+PLURAL þessa=this>that sérvitra=eccentric prófessors=professor+GENITIVE .
    story.3:
      say: M henni=she+DATIVE>her til=to hrellingar=dismay | V hleypti=frown+PAST | S prófessorinn=professor+DEFINITE | Vb brúnum=frown+PART | T allan=all>throughout fyrirlesturinn=lecture+DEFINITE | L2 og=and | V2 rétti=raise:rétta_upp+PAST | T2 svo=then:svo | V2b upp=up>raise | O2 hönd=hand .
      clauses: 2=main
    story.4:
      say: S hann=he | V gagnrýndi=criticize+PAST | X síður_en_svo=far-from:síður_en_svo | O rannsókn=research hennar=her | L2 heldur=but-rather | V2 kallaði=call-name+PAST | O2 hana=she>it | C2 skarplega=insightful | L3 og=and | V3 bauð=offer+PAST | O3 samstarf=collaboration>collaborate .
      clauses: 2=main 3=main
    story.5:
      say: S hann=he | V hafði=AUXILIARY+PAST | X aðeins=only | Vb hleypt_brúnum=frown+SUPINE | L2 af_því_að=because | S2 hann=he | V2 hafði=AUXILIARY+PAST | V2b gleymt=forget+SUPINE>leave-behind | O2 gleraugunum=glasses+DEFINITE | P2 í=in>on lestinni=train+DEFINITE .
  questions:
    - Hvað bauðst prófessorinn til að gera? | Vinna með Nínu. | Gefa fyrirlesturinn út. | Leiðrétta villurnar hennar.
    - Af hverju hafði prófessorinn hleypt brúnum? | Hann var ekki með gleraugun. | Hann heyrði illa. | Hann var með höfuðverk.
