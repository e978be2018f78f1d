emphasis:
  title: Punem accentul
  patterns:
    singling-out:
      name: Cum scoți în evidență o persoană sau un lucru
      shape:
        - S este cel care V O
        - tocmai P V
      notes: single-out-with(cel_care) emphasis-first
      forms:
        - cel care, cea care
        - cei care, cele care
    leading-up:
      name: Cum pregătești ideea principală
      shape:
        - ceea ce V este C
        - tot ce V este C
      notes: lead-up-with(ceea_ce) focus-last
  sentences:
    singling-out.1:
      say: S Nina=nina | V este=be | C cea=that:cel+FEMININE@single-out-with(cea_care) | S2 care=RELATIVE | V2 a=PAST găsit=find | O2 fosila=fossil+DEFINITE | P2 lângă=next-to>near podul=bridge+DEFINITE vechi=old .
      clauses: 2=in-C
      also:
        - C S2 V2 O2 P2 V S / S V C S2 V2 P2 O2
        - S V2 O2 P2 ~V ~C ~S2
      not: cea care > cel care @word-agrees-with(cea,Nina) / cea cine / cea că @single-out-with(cea_care)
    singling-out.2:
      say: X@particle-before-focus(tocmai) tocmai=precisely@single-out-with(tocmai) | S simplitatea=simplicity+DEFINITE acestui=this+GENITIVE design=design | O îl=it+ACCUSATIVE | V face=make | C atât_de=so-degree frumos=beautiful .
      also: S O V C ~X
    singling-out.3:
      say: S dumneavoastră=you:dumneavoastră+POLITE | V sunteți=be | C cea=that:cel+FEMININE@single-out-with(cea_care) | S2 care=RELATIVE | O2 m-~=i+ACCUSATIVE | V2 a=PAST liniștit=reassure | L3 când=when-link | V3 voiam=want+i+IMPERFECT | V3b să=SUBJUNCTIVE închid=close | O3 studioul=studio+DEFINITE .
      clauses: 2=in-C 3=under-2
      also:
        - L3 V3 V3b O3 , S V C S2 O2 V2 / C S2 O2 V2 L3 V3 V3b O3 V S
        - S V C S2 , L3 V3 V3b O3 , O2 V2
      not: sunteți cea care > este cea care @verb-agrees / sunteți cel care @form-matches-listener / sunteți cea cine @single-out-with(cea_care)
    singling-out.4:
      say: P@emphasis-first la=at>in Tokyo=tokyo | V am=PAST+we colaborat=collaborate | T pentru_prima_dată=first-time | O la=at>on un=INDEFINITE proiect=project mare=large .
      also:
        - P V O T / T V O P / V T O P
        - la Tokyo am colaborat pentru prima dată la un mare proiect.
        - V O T P
        - la Tokyo am colaborat la un mare proiect pentru prima dată.
        - pentru prima dată am colaborat la un mare proiect la Tokyo.
        - am colaborat pentru prima dată la un mare proiect la Tokyo.
    singling-out.5:
      say: S sarcasmul=sarcasm+DEFINITE lui=his , | Sb@aside-after-phrase nu=not critica=criticism+DEFINITE , | V este=be | C cel=that:cel@single-out-with(cel_care) | S2 care=RELATIVE | V2 îi=they+ACCUSATIVE jignește=offend | O2 pe=OBJECT colegi=colleague+PLURAL .
      clauses: 2=in-C
      also:
        - S V C S2 V2 O2 , Sb / C S2 V2 O2 V S , Sb
        - S , Sb , V2 O2 / S V2 O2 , Sb ~V ~C ~S2
        - sarcasmul, nu critica lui, este cel care îi jignește pe colegi.
        - sarcasmul, nu critica lui, îi jignește pe colegi.
      not: cel care > cei care @word-agrees-with(cel,sarcasmul) / cel cine / cel că @single-out-with(cel_care)
    leading-up.1:
      say: S2@opener-first(ceea_ce) ceea_ce=RELATIVE@lead-up-with(ceea_ce) | E2 îmi=i+DATIVE | V2 trebuie=need:a_trebui | V este=be | C o=INDEFINITE cameră=room spațioasă=spacious , cu=with ventilație=ventilation bună=good .
      clauses: 2=S
      also:
        - C V S2 E2 V2
        - E2 V2 C ~S2 ~V
    leading-up.2:
      say: O2@opener-first(ceea_ce) [ ceea=that:ceea@lead-up-with(ceea_ce) ] ce=RELATIVE | V2 admirăm=admire+we | M2 cel_mai_mult=most | M2b la=at>about Nina=nina | V este=be | C reziliența=resilience+DEFINITE [ ei=her ] în=in vremuri=times-period grele=difficult .
      clauses: 2=S
      also:
        - O2 V2 M2b M2 V C / C V O2 V2 (M2 M2b)
        - M2b , O2 V2 M2 V C
      not: ceea ce > ceea că / ceea care / cea ce @lead-up-with(ceea_ce)
    leading-up.3:
      say: S2@opener-first(ceea_ce) [ ceea=that:ceea@lead-up-with(ceea_ce) ] ce=RELATIVE | V2 îi=they+ACCUSATIVE îngrijorează=worry-someone | O2 pe=OBJECT cercetători=researcher+PLURAL | V este=be | C pierderea=loss+DEFINITE biodiversității=biodiversity+GENITIVE din=from:din>in râurile=river+PLURAL+DEFINITE noastre=our .
      clauses: 2=S
      also:
        - C V S2 V2 O2
        - C V2 O2 / O2 V2 C ~S2 ~V
      not: ceea ce > ceea că / ceea care / cea ce @lead-up-with(ceea_ce)
    leading-up.4:
      say: O2@opener-first(tot_ce) tot=all@lead-up-with(tot_ce) ce=RELATIVE | V2 vreau=want+i | T2 după=after o=INDEFINITE ședință=meeting plicticoasă=tedious | V este=be | C o=INDEFINITE plimbare=walk-noun înviorătoare=refreshing .
      clauses: 2=S
      also: T2 , O2 V2 V C / C V O2 V2 T2 / T2 , C V O2 V2
      not: tot ce > tot că / tot care / toate că @lead-up-with(tot_ce)
    leading-up.5:
      say: O2@opener-first(ceea_ce) ceea_ce=RELATIVE@lead-up-with(ceea_ce) | V2 ar=CONDITIONAL trebui=must>should | V2b să=SUBJUNCTIVE faceți=do+you+POLITE | T2 mai_întâi=first-adv | V este=be | V3@verb-first-no-subject să=SUBJUNCTIVE scoateți=take-out>unplug | P3 din_priză=unplug+PART | O3 toate=all>every aparatele=appliance+PLURAL+DEFINITE din=from:din>in bucătărie=kitchen .
      clauses: 2=S 3=C
      also:
        - O2 V2 (V2b T2) V V3 (P3 O3) / T2 , O2 V2 V2b V V3 (P3 O3)
        - (T2 V2) V3 (P3 O3) ~O2 ~V2b ~V
    story.1:
      say: T în=in fiecare=every dimineață=morning , | S domnul_Silva=mr-silva | V descoperea=discover+IMPERFECT | L2 că=that-clause | E2 îi=he+DATIVE>his | V2 mai=still:mai>other dispăruse=disappear+PAST_PERFECT | S2@subject-after-verb un=INDEFINITE răsad=seedling | P2 din=from:din grădină=garden .
      clauses: 2=O
    story.2:
      say: V sunt=be+i | C sigur=certain | L2 că=that-clause | S2 tocmai=precisely câinele=dog+DEFINITE dumneavoastră=your:dumneavoastră+POLITE | V2 este=be | C2 cel=that:cel | S3 care=RELATIVE | R3 îmi=i+DATIVE>my | V3 distruge=destroy | O3 legumele=vegetable+PLURAL+DEFINITE .
      clauses: 2=O 3=in-C2
    story.3:
      say: S Tom=tom | V a=PAST acceptat=accept>agree-consent | M fără_tragere_de_inimă=reluctantly | Vb să=SUBJUNCTIVE petreacă=spend-time | O o=INDEFINITE noapte=night răcoroasă=chilly | V2 păzind=watch:a_păzi+GERUND | O2 grădina=garden+DEFINITE | M2 împreună=together cu=with el=he .
    story.4:
      say: O2@opener-first(ceea_ce) ceea_ce=RELATIVE | V2 au=PAST+they văzut=see | T2 la=at miezul_nopții=midnight | V a=PAST fost=be | C o=INDEFINITE armată=army de=of melci=snail+PLURAL | V3 mărșăluind=march-verb+GERUND | P3 spre=toward salata_verde=lettuce+DEFINITE .
      clauses: 2=S 3=in-C
    story.5:
      say: T a_doua=second>next zi=day , | S câinele=dog+DEFINITE | V a=PAST primit=receive | O scuze=apology oficiale=formal și=and un=INDEFINITE os=bone enorm=enormous .
  questions:
    - Cine distrugea legumele? | Melcii. | Porumbeii. | Câinele lui Tom.
    - Ce a primit câinele pe lângă scuze? | Un os. | O minge. | O pătură.

whatever-happens:
  title: Orice s-ar întâmpla
  patterns:
    no-matter-how:
      name: Când gradul nu schimbă nimic
      shape:
        - oricât de C ar fi S , V
        - S V , oricât ar V
      notes: no-matter-with(oricât) form-needed(CONDITIONAL)
      forms:
        - este obosit → oricât de obosit ar fi
        - muncești → oricât ai munci
    covering-every-case:
      name: Toate cazurile posibile
      shape:
        - orice ar V , S V
        - V , fie că V , fie că nu
      notes: no-matter-with(orice) whether-or-not-with(fie_că_…_fie_că_nu)
      forms:
        - ce → orice
        - cine → oricine
        - unde → oriunde
  sentences:
    no-matter-how.1:
      say: C2@opener-first(oricât) oricât=no-matter:oricât@no-matter-with(oricât) de=LINKER obosită=tired | V2 ar=CONDITIONAL fi=be , | S Sara=sara | V este=be | T mereu=always | C plină_de_tact=tactful | M cu=with pacienții=patient+PLURAL+DEFINITE [ ei=her ] .
      also:
        - S V T C M , C2 V2 / S , C2 V2 , V T C M / C2 V2 S , (V T) C M / C2 V2 , S T V C M
        - S T V C M , C2 V2 / S , C2 V2 , T V C M
      not: oricât de > oricât @word-needed(de) / oricum de / orice de @no-matter-with(oricât_de)
    no-matter-how.2:
      say: M2@opener-first(oricât) oricât=no-matter:oricât+much@no-matter-with(oricât) | O2 m-~=i+ACCUSATIVE | V2@verb-after-clitics ai=CONDITIONAL+you flata=flatter , | Xb [ tot=still:tot ] | X nu=not | R ~-ți=you+DATIVE | V@verb-after-clitics împrumut=lend+i | O mașina=car+DEFINITE [ mea=my ] .
      also: Xb X R V O , M2 O2 V2
    no-matter-how.3:
      say: T2@opener-first(oricât) oricât=no-matter:oricât@no-matter-with(oricât) de=LINKER des=often | V2 am=CONDITIONAL+we curăța=clean-verb | O2 balconul=balcony+DEFINITE , | S porumbeii=pigeon+PLURAL+DEFINITE | V se=REFLEXIVE întorc=return | T mereu=always .
      also:
        - T2 V2 O2 , S T V / S (V T) , T2 V2 O2
        - S , T2 V2 O2 , (V T) / T2 V2 O2 , (T V) S
      not: oricât de des > oricât des @word-needed(de) / oricum de des / oricând de des @no-matter-with(oricât_de)
    no-matter-how.4:
      say: S un=INDEFINITE jurnalist=journalist | V trebuie=must | Vb să=SUBJUNCTIVE verifice=check | O orice=any:orice>every zvon=rumor , | C2@opener-first(oricât) oricât=no-matter:oricât@no-matter-with(oricât) de=LINKER plauzibil=plausible | V2 ar=CONDITIONAL suna=sound-verb .
      also: C2 V2 , S V Vb O
    no-matter-how.5:
      say: C2@opener-first(oricât) oricât=no-matter:oricât@no-matter-with(oricât) de=LINKER descurajantă=daunting | V2 ar=CONDITIONAL părea=seem | S2 sarcina=task+DEFINITE , | S aceste=this+PLURAL femei=woman+PLURAL | O o=it+ACCUSATIVE | V vor=FUTURE duce_la_capăt=finish:a_duce_la_capăt .
      also:
        - S O V , C2 V2 S2
        - aceste femei vor duce la capăt sarcina, oricât de descurajantă ar părea.
        - S , C2 V2 S2 , O V
        - oricât de descurajantă ar părea, aceste femei vor duce la capăt sarcina.
      not: oricât de > oricâtă de @word-never-changes(oricât_de) / oricât @word-needed(de) / oricum de @no-matter-with(oricât_de)
    covering-every-case.1:
      say: S2@opener-first(orice) orice=whatever@no-matter-with(orice) | V2 s-ar=REFLEXIVE+CONDITIONAL întâmpla=happen | P2 la=at serviciu=job>work-noun , | V poți=can+you | T oricând=always:oricând | Vb să=SUBJUNCTIVE mi=i+DATIVE te=REFLEXIVE destăinui=confide .
      also:
        - S2 V2 P2 , (T V Vb / V Vb T) / (V T Vb / T V Vb / V Vb T) , S2 V2 P2
        - orice s-ar întâmpla la serviciu, mi te poți destăinui oricând.
        - orice s-ar întâmpla la serviciu, oricând mi te poți destăinui.
        - mi te poți destăinui oricând, orice s-ar întâmpla la serviciu.
      not: orice > oricine / oricare @no-matter-with(orice) / orice că @word-not-needed(că)
    covering-every-case.2:
      say: S2@opener-first(oricine) oricine=whoever@no-matter-with(oricine) | V2 ar=CONDITIONAL fi=PERFECT proiectat=design-verb | O2 acest=this mecanism=mechanism ingenios=ingenious | V știa=know+IMPERFECT | O multe=many>much | M despre=about ceasuri=clock+PLURAL .
      clauses: 2=S
      also: oricine ar fi proiectat acest ingenios mecanism știa multe despre ceasuri.
      not: oricine > oricui @subject-case(NOMINATIVE) / oricine care @word-not-needed(care) / pe oricine @word-not-needed(pe)
    covering-every-case.3:
      say: V trebuie=must | Vb să=SUBJUNCTIVE plătim=pay+we | O factura=invoice+DEFINITE , | L2 fie_că=whether:fie_că@whether-or-not-with(fie_că_…_fie_că_nu) | E2 ne=we+DATIVE | V2 place=like | S2 rezultatul=result+DEFINITE , | L3 fie_că=whether:fie_că>or | X3@repeat-left-out nu=not .
      clauses: 3=beside-2
      also: L2 (E2-V2 S2) , L3 X3 , V Vb O / V Vb O , L2 S2 E2 V2 , L3 X3
    covering-every-case.4:
      say: P2@opener-first(oriunde) oriunde=wherever@no-matter-with(oriunde) | V2 ar=CONDITIONAL merge=go , | S Mia=mia | V ia=take | M [ cu=with ea=she ] | O un=INDEFINITE caiet_de_schițe=sketchbook și=and câteva=a-few creioane=pencil+PLURAL .
      also:
        - S V M O , P2 V2 / P2 V2 S , V M O / S , P2 V2 , V M O / P2 V2 , S V O M
        - oriunde ar merge, Mia ia cu ea câteva creioane și un caiet de schițe.
        - S V O M , P2 V2 / P2 V2 S , V O M
        - Mia ia cu ea câteva creioane și un caiet de schițe, oriunde ar merge.
        - oriunde ar merge Mia, ia cu ea câteva creioane și un caiet de schițe.
    covering-every-case.5:
      say: O2@opener-first(orice) orice=whichever:orice@no-matter-with(orice) itinerar=itinerary | V2 ați=CONDITIONAL+you+POLITE alege=choose , | V veți=FUTURE+you+POLITE petrece=spend-time | O două=two nopți=night+PLURAL | P în=in>on peninsulă=peninsula .
      also: V (O P) , O2 V2 / O2 V2 , V P O
      not: orice itinerar > oricine itinerar / oricum itinerar @no-matter-with(orice) / itinerar orice @word-before-noun(orice)
    story.1:
      say: S Omar=omar | V i-~=she+DATIVE a=PAST promis=promise | R fiicei=daughter+DATIVE sale=his:său | L2 că=that-clause | V2 va=FUTURE cânta=play-music | O2 la=at chitară=guitar | P2 la=at petrecerea=party+DEFINITE ei=her , | S3 orice=whatever | V3 s-ar=REFLEXIVE+CONDITIONAL întâmpla=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T în=in ziua=day+DEFINITE aceea=that | X nu=not | V și-a=REFLEXIVE+PAST+he găsit=find | O chitara=guitar+DEFINITE , | M2@opener-first(oricât) oricât=no-matter:oricât+much | V2 a=PAST căutat=search | O2 ~-o=it+ACCUSATIVE .
    story.3:
      say: L2 fie_că=whether:fie_că | V2 ai=have+you | O2 instrument=instrument , | L3 fie_că=whether:fie_că>or | X3@repeat-left-out nu=not , | S zece=ten copii=child+PLURAL | V așteaptă=wait>expect | O un=INDEFINITE concert=concert .
      clauses: 3=beside-2
    story.4:
      say: V a=PAST+he împărțit=hand-out | O oale=pot+PLURAL și=and linguri=spoon+PLURAL de_lemn=wooden , | L2 iar=and:iar | S2 concertul=concert+DEFINITE spontan=spontaneous | V2 a=PAST avut=have>be | O2 un=INDEFINITE succes=success fenomenal=phenomenal .
      clauses: 2=main
    story.5:
      say: V e=be | C cel_mai=SUPERLATIVE bun=good lucru=thing | S2 care=RELATIVE | V2 a=PAST ieșit=exit>come | T2 vreodată=ever | P2 din=from:din>out oalele=pot+PLURAL+DEFINITE tale=your .
      clauses: 2=in-C
  questions:
    - Ce problemă avea Omar? | Își pierduse chitara. | Se lovise la mână. | Uitase cântecele.
    - Ce au făcut copiii cu oalele? | Au făcut muzică. | Au fiert supă. | Au construit un turn.

hindsight:
  title: Privind în urmă
  patterns:
    another-present:
      name: Cum ar arăta prezentul cu un alt trecut
      shape: dacă aș fi V O , acum aș V
      notes: mixed-condition unreal-past-with(aș_fi) unreal-result-with(aș)
      forms: dacă aș fi învățat, acum aș ști
    deducing-the-past:
      name: Cum deduci ce s-a întâmplat
      shape:
        - S trebuie să fi V O
        - se poate să fi V O
      notes: past-deduction-with(trebuie_să_fi) word-never-changes(să_fi)
      forms:
        - a mâncat → trebuie să fi mâncat
        - a expirat → nu se poate să fi expirat
        - a plecat → o fi plecat
  sentences:
    another-present.1:
      say: L2 dacă=if | V2 [ mi-~=i+DATIVE>my ] aș=CONDITIONAL+i fi=PERFECT încărcat=charge-battery | O2 telefonul=phone+DEFINITE | T2 aseară=last-night:aseară , | T acum=now | X nu=not | V am=CONDITIONAL+we@mixed-condition fi=be | C rătăciți=lost .
      also: L2 (V2 (O2 T2) / T2 V2 O2) , (T X V C / X V (T C)) / (T X V C / X V (T C)) L2 (V2 (O2 T2) / T2 V2 O2)
      not: fi încărcat > încărca @tense-matches-time / avea încărcat @unreal-past-with(aș_fi_încărcat) / încărcat @word-needed(fi)
    another-present.2:
      say: L2 dacă=if | V2 ai=CONDITIONAL+you fi=PERFECT purtat=wear | O2 pantofi=shoe+PLURAL mai=COMPARATIVE>more buni=good , | T acum=now | X nu=not | V ai=CONDITIONAL+you@mixed-condition avea=have | O bășici=blister+PLURAL .
      also: L2 V2 O2 , X V (O T) / (T X V O / X V (O T)) L2 V2 O2
      not: ai avea > ai avut @mixed-condition / ai aveai @verb-form-after(ai,INFINITIVE) / să ai @form-needed(CONDITIONAL)
    another-present.3:
      say: T azi=today | S [ el=he ] | V ar=CONDITIONAL@mixed-condition fi=be | C tâmplar=carpenter | L2 dacă=if | V2 [ și-~=REFLEXIVE+DATIVE>his ] ar=CONDITIONAL fi=PERFECT terminat=finish | O2 ucenicia=apprenticeship+DEFINITE .
      also: S (V (T C) / T V C) L2 V2 O2 / L2 V2 O2 , ((T S) V C / S V (T C))
    another-present.4:
      say: L2 dacă=if | X2 nu=not | V2 [ și-~=REFLEXIVE+DATIVE>their ] ar=CONDITIONAL+they fi=PERFECT irosit=squander | O2 moștenirea=inheritance+DEFINITE , | T încă=still | V ar=CONDITIONAL+they@mixed-condition [ mai=still+PART ] deține=own-verb | O livada=orchard+DEFINITE .
      also:
        - L2 X2 V2 O2 , V (T O) / (T V) O L2 X2 V2 O2
        - dacă nu și-ar fi irosit moștenirea, ar mai deține livada.
        - ar mai deține livada dacă nu și-ar fi irosit moștenirea.
        - dacă nu și-ar fi irosit moștenirea, încă ar mai avea livada.
        - dacă nu și-ar fi irosit moștenirea, ar mai avea încă livada.
        - dacă nu și-ar fi irosit moștenirea, ar mai avea livada.
        - încă ar mai avea livada dacă nu și-ar fi irosit moștenirea.
        - ar mai avea încă livada dacă nu și-ar fi irosit moștenirea.
        - ar mai avea livada dacă nu și-ar fi irosit moștenirea.
      not: fi irosit > avea irosit @unreal-past-with(ar_fi_irosit) / fi irosiți @word-never-changes(irosit) / irosit @word-needed(fi)
    another-present.5:
      say: V ar=CONDITIONAL@mixed-condition fi=be | S Sara=sara | C medic=doctor | T azi=today | L2 dacă=if | S2 părinții=parent+PLURAL+DEFINITE [ ei=her ] | X2 nu=not | V2 ar=CONDITIONAL fi=PERFECT sacrificat=sacrifice-verb | O2 atât_de=so-degree mult=much ?
      also:
        - (V S (C T) / S V (C T) / V T S C / T S V C) L2 S2 X2 V2 O2 / L2 S2 X2 V2 O2 , ((V S) (C T) / V T S C / T S V C)
        - (V S) (C T) L2 X2 V2 S2 O2 / L2 X2 V2 S2 O2 , (V S) (C T)
    deducing-the-past.1:
      say: S cineva=someone | V trebuie=must>must-deduction@past-deduction-with(trebuie_să_fi) | Vb să=SUBJUNCTIVE fi=PERFECT mâncat=eat | O tortul=cake+DEFINITE , | L2 pentru_că=because | V2 sunt=be>exist | S2@existing-thing-after-verb firimituri=crumb+PLURAL | P2 peste_tot=everywhere .
      also: (S V Vb / V Vb S) O , L2 (V2 (S2 P2) / P2 V2 S2) / L2 (V2 S2 P2 / P2 V2 S2) , (S V Vb / V Vb S) O
      not: fi mâncat > a mâncat / aibă mâncat @past-deduction-with(trebuie_să_fi) / fii mâncat @word-never-changes(să_fi)
    deducing-the-past.2:
      say: S pașaportul=passport+DEFINITE [ tău=your ] | X nu=not | V [ se=REFLEXIVE ] poate=can@past-deduction-with(nu_se_poate_să_fi) | Vb să=SUBJUNCTIVE fi=PERFECT expirat=expire , | L2 pentru_că=because | O2 l-~=it+ACCUSATIVE | V2@verb-after-clitics ai=PAST+you reînnoit=renew | T2 abia=only:abia anul=year+DEFINITE trecut=last-previous .
      also:
        - (S X V Vb / X V Vb S) , L2 (O2-V2 T2) / L2 O2 V2 T2 , S X V Vb
        - pașaportul tău nu poate fi expirat, pentru că l-ai reînnoit abia anul trecut.
        - pașaportul tău nu poate fi expirat, pentru că abia anul trecut l-ai reînnoit.
        - pașaportul tău nu se poate să fi expirat, pentru că abia l-ai reînnoit anul trecut.
    deducing-the-past.3:
      say: V [ se=REFLEXIVE ] poate=may@possibility-with(se_poate_să_fi) | Vb să=SUBJUNCTIVE fi=PERFECT rătăcit=misplace | S [ eu=i ] | O bonul=receipt+DEFINITE | L2 în_timp_ce=while | V2 făceam=make+i+IMPERFECT>tidy-verb ordine=tidy-verb+PART | P2 în=in birou=office .
      also:
        - L2 V2 P2 , V Vb S O / S V Vb O L2 V2 P2
        - poate am rătăcit eu bonul în timp ce făceam ordine în birou.
        - poate eu am rătăcit bonul în timp ce făceam ordine în birou.
        - în timp ce făceam ordine în birou, poate am rătăcit eu bonul.
      not: fi rătăcit > am rătăcit @past-deduction-with(să_fi_rătăcit) / fiu rătăcit @word-never-changes(să_fi) / rătăcit @word-needed(fi)
    deducing-the-past.4:
      say: S caloriferele=radiator+PLURAL+DEFINITE | V sunt=be | C reci=cold , | L2 deci=so:deci | S2 încălzirea=heating+DEFINITE | V2 trebuie=must>must-deduction@past-deduction-with(trebuie_să_fi) | V2b să=SUBJUNCTIVE se=REFLEXIVE fi=PERFECT oprit=stop | T2 în_timpul=during nopții=night+GENITIVE .
      clauses: 2=main
      also: S V C , L2 (V2 V2b (S2 T2) / T2 (S2 V2-V2b))
      not: se fi oprit > fi se oprit @word-before-word(se,fi) / se fi oprită @word-never-changes(oprit) / se fie oprit @word-never-changes(să_fi)
    deducing-the-past.5:
      say: S alpiniștii=mountaineer+PLURAL+DEFINITE | V s-ar=REFLEXIVE+CONDITIONAL putea=may@possibility-with(s-ar_putea_să_fi) | Vb să=SUBJUNCTIVE se=REFLEXIVE fi=PERFECT întors=turn-back | M din_cauza=because-of terenului=terrain+GENITIVE dificil=difficult:dificil .
      also:
        - M , S V Vb / V Vb S M
        - M , V Vb S
    story.1:
      say: S Mia=mia | V a=PAST găsit=find | O un=INDEFINITE buchet=bouquet de=of violete=violet+PLURAL | P la=at ușa=door+DEFINITE studioului=studio+GENITIVE ei=her , | L2 dar=but | X2 nu=not | V2 era=be+IMPERFECT>exist | S2@existing-thing-after-verb niciun=none bilețel=note .
      clauses: 2=main
    story.2:
      say: S vreun=some:vreun admirator=admirer timid=timid | V trebuie=must>must-deduction | Vb să=SUBJUNCTIVE ți=you+DATIVE le=they+ACCUSATIVE fi=PERFECT lăsat=leave-behind | L2 și=and | V2 să=SUBJUNCTIVE fi=PERFECT fugit=run-away .
      clauses: 2=main
    story.3:
      say: L2 dacă=if | V2 aș=CONDITIONAL+i fi=PERFECT venit=come | T2 la_timp=on-time | P2 la=to serviciu=job>work-noun , | V aș=CONDITIONAL+i ști=know | C3 cine=who | V3 este=be .
      clauses: 3=O
    story.4:
      say: V au=PAST+they făcut=make>speculate presupuneri=conjecture+PLURAL>speculate | T toată=all ziua=day+DEFINITE , | L2 până=until când=when-link | S2 Omar=omar | V2 a=PAST dat_buzna=rush-in , | V3 căutând=look-for+GERUND | O3 cadoul=gift+DEFINITE pentru=for Sara=sara .
      clauses: 3=under-2
    story.5:
      say: V trebuie=must>must-deduction | Vb să=SUBJUNCTIVE fi=PERFECT lăsat=leave-behind | O florile=flower+PLURAL+DEFINITE | P aici=here | L2 în_timp_ce=while | V2 îmi=i+DATIVE>my legam=tie+i+IMPERFECT | O2 șiretul=shoelace+DEFINITE !
  questions:
    - Pentru cine erau de fapt florile? | Pentru Sara. | Pentru Mia. | Pentru Nina.
    - De ce pusese probabil Omar florile jos? | Ca să-și lege șiretul. | Ca să răspundă la telefon. | Ca să-și caute cheile.

saying-it-briefly:
  title: Pe scurt
  patterns:
    act-after-act:
      name: Cum legi pe scurt o acțiune de următoarea
      shape:
        - după ce a V O , S V
        - V+ând O , S V
      notes: after-with(după_ce) linking-verb-form(crescând) shared-subject
      forms:
        - a crește → crescând
        - a citi → citind
        - a fi înșelat → fiind înșelat
    accompanying-circumstance:
      name: Ce se petrece în același timp
      shape:
        - S V , V+ând O
        - S V , cu …
      notes: accompanying-with(strângând) shared-subject
      forms:
        - a strânge → strângând
        - a bombăni → bombănind
  sentences:
    act-after-act.1:
      say: L2 după=after@after-with(după_ce) ce=after+PART | V2 a=PAST cercetat=scrutinize | O2 fiecare=every pagină=page a=POSSESSIVE contractului=contract+GENITIVE , | S doamna_Novak=ms-novak | O l-~=it+ACCUSATIVE | V a=PAST semnat=sign | T în_sfârșit=finally .
      also:
        - L2 V2 O2 , (S T) O V / S , L2 V2 O2 , O V T / S O V T , L2 V2 O2 / L2 S V2 O2 , O V T
        - S , L2 V2 O2 , T O V
      not: după ce > după / după că / după să @after-with(după_ce)
    act-after-act.2:
      say: V2 crescând=grow-up+GERUND@shared-subject | P2 în=in Canada=canada , | V m-am=REFLEXIVE+PAST+i obișnuit=accustomed:a_se_obișnui | O cu=with>to iernile=winter+PLURAL+DEFINITE lungi=long și=and reci=cold .
      also:
        - V O , V2 P2
        - crescând în Canada, m-am obișnuit cu iernile reci și lungi.
        - m-am obișnuit cu iernile reci și lungi, crescând în Canada.
      not: crescând > având crescut @linking-verb-form(crescând) / crește @form-needed(GERUND) / de crescând @word-not-needed(de)
    act-after-act.3:
      say: L2 după_ce=after:după_ce@after-with(după_ce) | V2 am=PAST+we renovat=renovate | O2 bucătăria=kitchen+DEFINITE , | X nu=not | E [ ne-~=we+DATIVE ] | V au=PAST [ mai=still:mai ] rămas=remain | S bani=money | M pentru=for mobilă=furniture nouă=new .
      also:
        - X E V S M L2 V2 O2
        - L2 V2 O2 , M X E V S
    act-after-act.4:
      say: L2 după=after@after-with(după_ce) ce=after+PART | V2 au=PAST colectat=collect:a_colecta | O2 destule=enough specimene=specimen+PLURAL , | S cercetătoarele=researcher+FEMININE+PLURAL+DEFINITE | V s-au=REFLEXIVE+PAST întors=return | P în=in>to laborator=laboratory .
      also:
        - S V P L2 V2 O2 / S , L2 V2 O2 , V P / L2 S V2 O2 , V P
        - după ce au colectat specimene destule, cercetătoarele s-au întors în laborator.
        - colectând destule specimene, cercetătoarele s-au întors în laborator.
        - cercetătoarele, colectând destule specimene, s-au întors în laborator.
        - cercetătoarele s-au întors în laborator după ce au colectat specimene destule.
      not: ce au colectat > având colectat / colectând / au colectat @after-with(după_ce)
    act-after-act.5:
      say: V2 fiind=be+GERUND@shared-subject înșelat=cheat-swindle | T2 o_dată=once , | S Tom=tom | V este=be | T acum=now | C precaut=wary | M@detail-after-description cu=with>of ofertele=offer-noun+PLURAL+DEFINITE neobișnuit=unusually de=LINKER ieftine=cheap .
      also:
        - (V2 T2 , S / S , V2 T2 ,) (V T C M / T V C M / V C T M) / V2 T2 , T S V C M / S V T C M , V2 T2
        - înșelat o dată, Tom este acum precaut cu ofertele neobișnuit de ieftine.
        - Tom, înșelat o dată, este acum precaut cu ofertele neobișnuit de ieftine.
        - înșelat o dată, acum Tom este precaut cu ofertele neobișnuit de ieftine.
        - fiind o dată înșelat, Tom este acum precaut cu ofertele neobișnuit de ieftine.
    accompanying-circumstance.1:
      say: S Leo=leo | V alerga=run+IMPERFECT | P de-a_lungul=along peronului=platform+GENITIVE , | V2 strângând=clutch+GERUND@accompanying-with(strângând) | O2 biletul=ticket+DEFINITE | P2 într-o=in+one mână=hand .
      also:
        - S V P , V2 P2 O2 / V2 (O2 P2) , S V P / S , V2 (O2 P2) , V P
        - Leo alerga de-a lungul peronului, cu biletul strâns într-o mână.
        - cu biletul strâns într-o mână, Leo alerga de-a lungul peronului.
        - Leo alerga de-a lungul peronului, cu biletul într-o mână.
      not: strângând > strângă / strâns @form-needed(GERUND) / cu strângând @word-not-needed(cu)
    accompanying-circumstance.2:
      say: V așteptam=wait+we+IMPERFECT | O ultimul=last autobuz=bus , | M cu=with@accompanying-with(cu) degetele=finger+PLURAL+DEFINITE amorțite=numb de=of>because-of frig=cold-noun .
      also: M , V O / V , M , O
      not: amorțite > amorțit / amorțiți / amorțită @adjective-agrees
    accompanying-circumstance.3:
      say: S cei=DEFINITE doi=two prieteni=friend+PLURAL în_vârstă=elderly | V stăteau=sit:a_sta+IMPERFECT | P în=in grădină=garden , | V2 depănând=reminisce+GERUND@accompanying-with(depănând) | O2 amintiri=memory-recollection+PLURAL din=from:din>about tinerețe=youth .
      also: V2 O2 , S V P / S , V2 O2 , V P / P V S , V2 O2
    accompanying-circumstance.4:
      say: X nu=not | V mă=REFLEXIVE+i pot=can | Vb concentra=concentrate+INFINITIVE | O la=at>on lucru=work-noun:lucru | M cu=with@accompanying-with(cu) mașinile=car+PLURAL+DEFINITE | V2@relative-after-noun claxonând=honk+GERUND | P2 sub=under>outside-of fereastra=window+DEFINITE mea=my .
      clauses: 2=in-M
      also: M V2 P2 , X V Vb O
    accompanying-circumstance.5:
      say: S pasagerii=passenger+PLURAL+DEFINITE | V au=PAST coborât=descend>leave | P din=from:din trenul=train+DEFINITE neaerisit=stuffy , | V2 bombănind=grumble+GERUND@accompanying-with(bombănind) | M2 din_cauza=because-of>about întârzierii=delay+GENITIVE mari=big>long .
      also: V2 M2 , S V P / S , V2 M2 , V P
      not: bombănind > bombănit / bombăni @form-needed(GERUND) / în bombănind @word-not-needed(în)
    story.1:
      say: L2 după_ce=after:după_ce | V2 a=PAST închis=close | O2 restaurantul=restaurant+DEFINITE | T2 în=in seara=evening+DEFINITE>night aceea=that , | S Tom=tom | V a=PAST auzit=hear | O ceva=something | V3 foșnind=rustle+GERUND | P3 printre=among cutii=box+PLURAL .
    story.2:
      say: V s-a=REFLEXIVE+PAST+he furișat=creep | P spre=toward zgomot=noise , | M cu=with inima=heart+DEFINITE bătându-i=pound-beat+GERUND+his tare=heavily | Mb și=and cu=with o=INDEFINITE tigaie=frying-pan în=in mână=hand .
    story.3:
      say: M în_loc_de=instead-of hoț=thief , | V a=PAST+he găsit=find | O un=INDEFINITE pisoi=kitten fără_stăpân=stray | V2 rozând=gnaw+GERUND | O2 o=INDEFINITE bucată=piece de=of pâine=bread .
      clauses: 2=in-O
    story.4:
      say: L2 după_ce=after:după_ce | V2 a=PAST mâncat=eat | O2 cel_mai=SUPERLATIVE bun=good pește=fish al=POSSESSIVE lui=GENITIVE Tom=tom , | S micul=small+DEFINITE musafir=guest | V a=PAST adormit=fall-asleep | P în=in boneta=hat:bonetă+DEFINITE lui=his .
    story.5:
      say: S minusculul=tiny+DEFINITE gurmet=gourmet | V cinează=dine | T acum=now | P acolo=there | Tb în=in fiecare=every seară=evening | L2 și=and | X2 nu=not | V2 a=PAST plătit=pay | T2 niciodată=never | O2 nota=bill:notă+DEFINITE .
      clauses: 2=main
  questions:
    - Cine făcea zgomot? | Un pisoi. | Un hoț. | Un arici.
    - Unde a adormit musafirul? | În boneta lui Tom. | Într-o cutie. | În tigaie.

reports:
  title: Rapoarte
  patterns:
    naming-an-action:
      name: Acțiunea privită ca lucru
      shape: restaurarea podului V O
      notes: action-as-noun-with(-re) owner-case(GENITIVE)
      forms:
        - a restaura podul → restaurarea podului
        - a descoperi o specie → descoperirea unei specii
    formal-links:
      name: Cum legi ideile în stil oficial
      shape:
        - având în vedere … , S V
        - V cu privire la …
      notes: formal-link-with(având_în_vedere) formal-link-with(cu_privire_la) preposition-takes-case(din_cauza,GENITIVE)
  sentences:
    naming-an-action.1:
      say: S restaurarea=restoration+DEFINITE@action-as-noun-with(restaurarea) podului=bridge+GENITIVE vechi=old | V va=FUTURE dura=take-time | T@duration-after-verb cel_puțin=at-least doi=two ani=year+PLURAL .
      also:
        - restaurarea podului vechi va dura doi ani cel puțin.
        - V T S
      not: podului > podul / de podul / a pod @form-needed(GENITIVE)
    naming-an-action.2:
      say: S demolarea=demolition+DEFINITE@action-as-noun-with(demolarea) teatrului=theater+GENITIVE | V a=PAST stârnit=provoke | O un=INDEFINITE val=wave de=of plângeri=complaint+PLURAL din_partea=from:din_partea localnicilor=resident:localnic+local+PLURAL+GENITIVE .
      not: demolarea teatrului > demolare teatrului @definite-ending / demolarea teatrul @form-needed(GENITIVE) / demolând teatrului @action-as-noun-with(demolarea)
    naming-an-action.3:
      say: S verificarea=inspection:verificare+DEFINITE@action-as-noun-with(verificarea) regulată=regular a=POSSESSIVE@possession-with(a) echipamentului=equipment+GENITIVE | V reduce=reduce | M substanțial=substantially | O probabilitatea=likelihood+DEFINITE unui=INDEFINITE+GENITIVE accident=accident .
      also: S V O M
      not: a echipamentului > echipamentului @word-needed(a) / al echipamentului @word-agrees-with(a,verificarea) / a echipamentul @form-needed(GENITIVE)
    naming-an-action.4:
      say: S colaborarea=collaboration+DEFINITE@action-as-noun-with(colaborarea) noastră=our cu=with universitatea=university+DEFINITE | V a=PAST dus=lead-to | O la=to descoperirea=discovery+DEFINITE unei=INDEFINITE+GENITIVE noi=new specii=species .
      also: colaborarea noastră cu universitatea a dus la descoperirea unei specii noi.
    naming-an-action.5:
      say: S suspendarea=suspension+DEFINITE@action-as-noun-with(suspendarea) curselor=service-transport+PLURAL+GENITIVE de=of feribot=ferry | V a=PAST lăsat=leave-in-state | O câteva=a-few sate=village+PLURAL | C@complement-after-object complet=completely izolate=isolated .
      also:
        - S V C O
        - suspendarea curselor de feribot a lăsat câteva sate izolate complet.
        - suspendarea curselor de feribot a lăsat izolate complet câteva sate.
    formal-links.1:
      say: M având=have+GERUND>in-view-of@formal-link-with(având_în_vedere) în_vedere=in-view-of+PART avariile=damage:avarie+PLURAL+DEFINITE structurale=structural , | S biblioteca=library+DEFINITE | V va=FUTURE rămâne=remain | C închisă=closed | T pe_termen_nelimitat=indefinitely .
      also:
        - S V C T , M / S , M , V C T / M , S V T C
        - S V T C , M
      not: având > avut / avea / fiind @fixed-expression(având_în_vedere)
    formal-links.2:
      say: R [ vă=you+DATIVE+POLITE ] | V scriu=write+i | M cu=with privire=with-regard-to@formal-link-with(cu_privire_la) la=to factura=invoice+DEFINITE | O2 pe=OBJECT care=RELATIVE | V2@verb-after-opener ați=PAST+you+POLITE trimis=send ~-o=it+ACCUSATIVE | T2 săptămâna=week+DEFINITE trecută=last-previous .
      clauses: 2=in-M
      also: R V M O2 T2 V2
      not: cu privire la > cu privire de / în privire la / cu privire @fixed-expression(cu_privire_la)
    formal-links.3:
      say: M din_cauza=owing-to@reason-with(din_cauza) unei=INDEFINITE+GENITIVE defecțiuni=malfunction tehnice=technical , | V am=PAST+we fost=be nevoiți=obliged:nevoit>must | Vb să=SUBJUNCTIVE [ vă=you+DATIVE+POLITE>your ] amânăm=postpone | O programarea=appointment+DEFINITE .
      also: V Vb O M / V , M , Vb O
      not: unei defecțiuni tehnice > o defecțiune tehnică / de defecțiuni tehnice @preposition-takes-case(din_cauza,GENITIVE) / unui defecțiuni tehnice @article-agrees
    formal-links.4:
      say: M în_conformitate_cu=in-accordance-with@formal-link-with(în_conformitate_cu) noile=new+DEFINITE reguli=rule+PLURAL , | S toți=all solicitanții=applicant+PLURAL+DEFINITE | V trebuie=must | Vb să=SUBJUNCTIVE îndeplinească=meet-satisfy | O aceleași=same criterii=criterion+PLURAL .
      also: S V Vb O , M / S , M , V Vb O / S V , M , Vb O
    formal-links.5:
      say: A în_privința=in-terms-of@formal-link-with(în_privința) costurilor=cost-noun+PLURAL+GENITIVE , | S@subject-after-topic diferența=difference+DEFINITE dintre=between:dintre cele=DEFINITE două=two opțiuni=option+PLURAL | V este=be | C neglijabilă=negligible .
      also: S V C A / S , A , V C / S V , A , C
    story.1:
      say: S raportul=report+DEFINITE Ninei=nina+GENITIVE | V arăta=show+IMPERFECT | L2 că=that-clause | S2 îndepărtarea=removal+DEFINITE vegetației=vegetation+GENITIVE sălbatice=wild | V2 era=be+IMPERFECT | C2 dăunătoare=detrimental | R2 pentru=for>to albinele=bee+PLURAL+DEFINITE din=from:din oraș=town .
      clauses: 2=O
    story.2:
      say: M având_în_vedere=in-view-of aceste=this+PLURAL rezultate=result+PLURAL , | V recomand=recommend+i | O crearea=create+VERBAL_NOUN unei=INDEFINITE+GENITIVE pajiști=meadow | P2 unde=where-link | V2 să=SUBJUNCTIVE poată=can | V2b prospera=flourish | S2 florile_de_câmp=wildflower+PLURAL+DEFINITE .
      clauses: 2=in-O
    story.3:
      say: M din_cauza=owing-to constrângerilor=constraint+PLURAL+GENITIVE financiare=financial , | S orașul=town+DEFINITE | V a=PAST putut=can | Vb oferi=offer | O doar=only un=INDEFINITE premiu=prize pentru=for grădina=garden+DEFINITE cu=with cele_mai=SUPERLATIVE>most multe=many albine=bee+PLURAL .
    story.4:
      say: T după=after inspectarea=inspection:inspectare+DEFINITE metodică=methodical a=of:a patruzeci=forty de=LINKER grădini=garden+PLURAL , | S jurații=judge-contest+PLURAL+DEFINITE | V și-~=REFLEXIVE+DATIVE>their au=PAST anunțat=announce | O decizia=decision+DEFINITE .
    story.5:
      say: S câștigătorul=winner+DEFINITE | V a=PAST fost=be | C Omar=omar , | S2 care=RELATIVE | X2 pur_și_simplu=simply | V2 uitase=forget+PAST_PERFECT | T2 din=since:din aprilie=april | V2b să=SUBJUNCTIVE ~-și=REFLEXIVE+DATIVE>his tundă=cut:a_tunde | O2 iarba=grass+DEFINITE .
      clauses: 2=in-C
  questions:
    - De ce nu a amenajat orașul o pajiște? | Nu avea bani. | Nu avea teren. | Se îndoia de raport.
    - De ce a câștigat Omar? | Nu tunsese iarba. | Plantase trandafiri. | Cumpărase albine.

careful-claims:
  title: Afirmații prudente
  patterns:
    tendencies-and-appearances:
      name: Tendințe și aparențe
      shape:
        - S tinde să V
        - S pare să V O
      notes: tendency-with(a_tinde_să) seeming-with(a_părea_să)
      forms:
        - suferă → tinde să sufere, are tendința să sufere
        - ajută → pare să ajute
    partial-denial:
      name: Cum negi doar o parte a unei idei
      shape:
        - S nu V neapărat C
        - nu că aș fi C , dar V
        - nu tot ce V este C
      notes: partial-denial-with(nu_neapărat) partial-denial-with(nu_că)
  sentences:
    tendencies-and-appearances.1:
      say: S oamenii=people+DEFINITE cu=with meserii=job:meserie+PLURAL sedentare=sedentary | V tind=tend@tendency-with(a_tinde_să) | Vb să=SUBJUNCTIVE sufere=suffer | M de=of>from dureri=pain+PLURAL de_spate=of+back-body și=and [ de=of ] oboseală=fatigue .
      also: oamenii cu meserii sedentare tind să sufere de oboseală și de dureri de spate.
      not: tind să sufere > tinde să sufere @verb-agrees / tind să suferă @verb-form-after(să,SUBJUNCTIVE) / tind sufere @word-needed(să)
    tendencies-and-appearances.2:
      say: S noul=new+DEFINITE medicament=medicine | V pare=seem@seeming-with(a_părea_să) | Vb să=SUBJUNCTIVE atenueze=alleviate | O durerea=pain+DEFINITE | L2 fără=without | V2@infinitive-first a=INFINITIVE provoca=cause | O2 efecte_secundare=side-effect+PLURAL grave=serious:grav .
      also:
        - L2 V2 O2 , S V Vb O
        - noul medicament pare să atenueze durerea fără a provoca grave efecte secundare.
      not: să atenueze > să atenuează @verb-form-after(să,SUBJUNCTIVE) / atenueze / atenuând @word-needed(să)
    tendencies-and-appearances.3:
      say: V tind=tend+i@tendency-with(a_tinde_să) | Vb să=SUBJUNCTIVE mă=REFLEXIVE bazez=rely>trust | O pe=on intuiție=intuition | L2 când=when-link | V2 trebuie=must | V2b să=SUBJUNCTIVE decid=decide:a_decide+i | M2 repede=quickly .
      also: L2 V2 V2b M2 , V Vb O
    tendencies-and-appearances.4:
      say: S acest=this tablou=painting | V pare=seem@seeming-with(a_părea_să) | Vb să=SUBJUNCTIVE înfățișeze=portray | O o=INDEFINITE familie=family de=of țărani=peasant+PLURAL | V2 întorcându-se=return+GERUND | P2 de_la=from câmp=field .
      clauses: 2=in-O
      not: pare să > se pare să @word-not-needed(se) / pare de @verb-linker(să) / par să @verb-agrees
    tendencies-and-appearances.5:
      say: S elevii=student:elev+PLURAL+DEFINITE | V sunt=be | C mai=COMPARATIVE>more predispuși=prone>likely@tendency-with(mai_predispuși_să) | Vb să=SUBJUNCTIVE viseze=daydream cu_ochii_deschiși=daydream+PART | L2 când=when-link | S2 lecțiile=lesson+PLURAL+DEFINITE | V2 sunt=be | C2 lungi=long și=and monotone=monotonous .
      also:
        - L2 S2 V2 C2 , S V C Vb
        - elevii sunt mai predispuși să viseze cu ochii deschiși când lecțiile sunt monotone și lungi.
        - S , L2 S2 V2 C2 , V C Vb
        - când lecțiile sunt monotone și lungi, elevii sunt mai predispuși să viseze cu ochii deschiși.
    partial-denial.1:
      say: S materialele=material+PLURAL+DEFINITE scumpe=expensive | X nu=not | V sunt=be | Xb neapărat=necessarily@partial-denial-with(nu_…_neapărat) | C mai=COMPARATIVE>more rezistente=durable | M decât=than cele=DEFINITE@stand-in-word(cele) ieftine=cheap .
      also: S X Xb V C M
      not: nu sunt neapărat > nu sunt de neapărat @word-not-needed(de) / nu sunt neapărate @word-never-changes(neapărat) / nu sunt necesar @word-for-this-sense(neapărat,necesar)
    partial-denial.2:
      say: X nu=not@partial-denial-with(nu_că) | L că=that-clause | V aș=CONDITIONAL+i fi=be | C cinică=cynical+FEMININE ; | V2 am=have+i>need | X2 doar=only>simply | V2b nevoie=need | O2 de=of dovezi=evidence credibile=credible .
      clauses: 2=main
      also: X L V C ; (X2 V2 V2b / V2 V2b X2) O2
      not: nu că > nu ca / nu ce @partial-denial-with(nu_că) / fără că @negation-with(nu)
    partial-denial.3:
      say: S nu=not@partial-denial-with(nu_tot) tot=all>everything | O2 ce=RELATIVE | V2@verb-after-opener poate=can | V2b face=do+INFINITIVE | M2 legal=legally | S2 o=INDEFINITE firmă=company | V este=be | C etic=ethical .
      clauses: 2=in-S
      also:
        - S O2 (V2 V2b S2 M2 / S2 V2 V2b M2) V C
        - S O2 V2 S2 V2b M2 V C
        - nu este etic tot ce poate face legal o firmă.
        - nu este etic tot ce o firmă poate face legal.
      not: nu tot ce > nu tot care / nu tot că @relative-with(ce) / nu toți ce @word-for-this-sense(tot,toți)
    partial-denial.4:
      say: X nu=not | V suntem=be+we | M@detail-before-description pe_deplin=wholly>entirely@partial-denial-with(nu_…_pe_deplin) | C convinși=convinced | L2 că=that-clause | S2 avantajele=advantage+PLURAL+DEFINITE | V2 depășesc=outweigh:a_depăși | O2 dezavantajele=drawback+PLURAL+DEFINITE .
      clauses: 2=O
      also: X V C M L2 S2 V2 O2
    partial-denial.5:
      say: S experții=expert+PLURAL+DEFINITE cei_mai=SUPERLATIVE>most bine_informați=knowledgeable | X nu=not | V sunt=be | T întotdeauna=always:întotdeauna@partial-denial-with(nu_…_întotdeauna) | C [ și=also:și ] cei_mai=SUPERLATIVE buni=good profesori=teacher+PLURAL .
      also:
        - X T S V C / S X T V C
        - X T V S C
    story.1:
      say: M neliniștit=apprehensive , | S Leo=leo | V i-~=she+DATIVE a=PAST cerut=ask-for>ask-request | R@receiver-before-object Sarei=sara+DATIVE | O părerea=opinion+DEFINITE sinceră=candid despre=about primul=first capitol=chapter al=POSSESSIVE romanului=novel+GENITIVE său=his:său .
    story.2:
      say: X nu=not | L că=that-clause | V ar=CONDITIONAL fi=be | C rău=bad | S capitolul=chapter+DEFINITE , | L2 dar=but | S2 eroina=heroine+DEFINITE ta=your | V2 tinde=tend | V2b să=SUBJUNCTIVE fie=be | C2 teribil=terribly de=LINKER sarcastică=sarcastic .
      clauses: 2=main
    story.3:
      say: S ăsta=this:ăsta>that | X nu=not | V e=be | Xb neapărat=necessarily | C un=INDEFINITE defect=flaw , | L2 din_moment_ce=because:din_moment_ce | V2 mai=also+PART și=also:și salvează=save+she | O2 vieți=life+PLURAL | T2 în=in fiecare=every zi=day .
    story.4:
      say: S Sara=sara | V a=PAST continuat=continue | Vb să=SUBJUNCTIVE citească=read | L2 și=and | V2 a=PAST descoperit=discover | L3 că=that-clause | S3 eroina=heroine+DEFINITE | V3 avea=have+IMPERFECT | O3 un=INDEFINITE soț=husband uituc=forgetful , cu=with chitară=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: L2 dacă=if | V2 mă=REFLEXIVE+i gândesc=think:a_se_gândi>on-reflection | M2 mai=COMPARATIVE>more bine=well , | V pare=seem+she | Vb să=SUBJUNCTIVE fie=be | C o=INDEFINITE femeie=woman foarte=very perspicace=perceptive , cu=with o=INDEFINITE răbdare=patience imensă=immense .
  questions:
    - Ce critică Sara la început? | Sarcasmul eroinei. | Acțiunea lentă. | Descrierile lungi.
    - De ce se răzgândește Sara? | Se recunoaște în personaj. | Leo rescrie capitolul. | Omar laudă cartea.

negotiating:
  title: Negocieri
  patterns:
    setting-terms:
      name: Cum pui condițiile unei înțelegeri
      shape:
        - S V , cu condiția să V
        - S V , cu condiția ca S să V
      notes: provided-with(cu_condiția) fixed-pair(ca,să)
    taking-precautions:
      name: Cum te ferești de ce ar putea merge prost
      shape:
        - V O , în caz că S V
        - V O ; altfel , V
      notes: in-case-with(în_caz_că) otherwise-with(altfel)
  sentences:
    setting-terms.1:
      say: V vom=FUTURE+we semna=sign | O contractul=contract+DEFINITE , | L2 cu_condiția=on-condition-that@provided-with(cu_condiția_să) | V2 să=SUBJUNCTIVE reparați=repair+you+POLITE | O2 instalația_sanitară=plumbing+DEFINITE .
      also:
        - L2 V2 O2 , V O
        - vom semna contractul dacă reparați instalația sanitară.
        - dacă reparați instalația sanitară, vom semna contractul.
      not: să reparați > reparați @word-needed(să) / dacă reparați / de reparați @provided-with(cu_condiția_să)
    setting-terms.2:
      say: V fac=make+i>swap schimb=swap | O de=of tură=shift | M cu=with tine=you , | L2 cu_condiția=provided-that@provided-with(cu_condiția_să) | V2 să=SUBJUNCTIVE [ ~-i=she+DATIVE ] spui=tell+you | T2 dinainte=beforehand | R2 șefei=boss+FEMININE+DATIVE>manager .
      also: V O M , L2 V2 R2 T2 / L2 V2 (T2 R2) , V O M
    setting-terms.3:
      say: S vizitatorii=visitor+PLURAL+DEFINITE | V pot=can>may-allowed | Vb intra=enter+INFINITIVE | P în=into laborator=laboratory , | L2 cu_condiția=on-condition-that@provided-with(cu_condiția_să) | V2 să=SUBJUNCTIVE respecte=comply:a_respecta | O2 regulile=rule+PLURAL+DEFINITE de=of siguranță=safety .
      also: L2 V2 O2 , S V Vb P
      not: respecte > respectă / respecta / respectând @verb-form-after(să,SUBJUNCTIVE)
    setting-terms.4:
      say: S [ ea=she ] | V [ și-~=REFLEXIVE+DATIVE>her ] a=PAST lăsat=leave-behind>bequeath | O casa=house+DEFINITE | C moștenire=inheritance>bequeath | R orașului=town+DATIVE , | L2 cu_condiția=on-condition-that@provided-with(cu_condiția_să) | V2 să=SUBJUNCTIVE devină=become+it | C2 bibliotecă=library .
      also:
        - S V (C R O / R O C / C O R / O R C) , L2 V2 C2 / L2 V2 C2 , S V O C R
        - S V R C O , L2 V2 C2
    setting-terms.5:
      say: S banca=bank+DEFINITE | V va=FUTURE finanța=finance-verb | O proiectul=project+DEFINITE , | L2 cu_condiția=provided-that@provided-with(cu_condiția_ca) ca=that-clause:ca | S2 un=INDEFINITE inginer=engineer experimentat=experienced | V2 să=SUBJUNCTIVE ~-l=it+ACCUSATIVE supravegheze=oversee .
      also:
        - L2 S2 V2 , S V O
        - banca va finanța proiectul, cu condiția să-l supravegheze un inginer experimentat.
        - banca va finanța proiectul, cu condiția ca un inginer experimentat să îl supravegheze.
        - banca va finanța proiectul, cu condiția să îl supravegheze un inginer experimentat.
      not: să ~-l supravegheze > îl supraveghează @fixed-pair(ca,să) / să ~-l supraveghează @verb-form-after(să,SUBJUNCTIVE) / să supravegheze ~-l @pronoun-before-verb
    taking-precautions.1:
      say: V păstrați=keep+IMPERATIVE+POLITE | O un=INDEFINITE exemplar=copy al=POSSESSIVE acordului=agreement+GENITIVE , | L2 în=in caz=case>in-case@in-case-with(în_caz_că) că=that-clause | S2 antreprenorul=contractor+DEFINITE | V2 se=REFLEXIVE răzgândește=change-mind .
      also: V O , L2 V2 S2 / L2 (S2 V2) , V O
      not: caz că > caz de / caz ce / caz ca @in-case-with(în_caz_că)
    taking-precautions.2:
      say: V trebuie=must | Vb să=SUBJUNCTIVE confirmăm=confirm+we | O rezervarea=booking+DEFINITE | T azi=today ; | L2 altfel=otherwise@otherwise-with(altfel) , | V2 vom=FUTURE+we pierde=forfeit | O2 avansul=deposit+DEFINITE .
      clauses: 2=main
      also:
        - (T V Vb O / V Vb T O) ; L2 , V2 O2
        - V T Vb O ; L2 , V2 O2
      not: altfel > dacă / deși / altul @otherwise-with(altfel)
    taking-precautions.3:
      say: V am=PAST+i adus=bring | O câteva=a-few mostre=sample:mostră+PLURAL , | L2 în=in caz=case>in-case@in-case-with(în_caz_că) că=that-clause | V2 vor=want | S2 clienții=client+PLURAL+DEFINITE | V2b să=SUBJUNCTIVE compare=compare | O2 culorile=color+PLURAL+DEFINITE .
      also: L2 (S2 V2) V2b O2 , V O / V O , L2 S2 V2 V2b O2
      not: caz că > caz de / caz ce / caz ca @in-case-with(în_caz_că)
    taking-precautions.4:
      say: P în=in>at piața=market+DEFINITE aceasta=this | V trebuie=must | Vb să=SUBJUNCTIVE te=REFLEXIVE+you tocmești=haggle ; | L2 altfel=otherwise@otherwise-with(altfel) , | V2 vei=FUTURE+you plăti=pay | M2 dublu=twice:dublu .
      clauses: 2=main
      also: V Vb P ; L2 , V2 M2
    taking-precautions.5:
      say: X [ vă_rog=please ] , | V formulați=formulate+IMPERATIVE+PLURAL [ ~-vă=you-plural+DATIVE>your ] | M clar=clearly | O cerințele=requirement+PLURAL+DEFINITE ; | L2 altfel=otherwise@otherwise-with(altfel) , | V2 vor=FUTURE apărea=appear>exist | S2@existing-thing-after-verb neînțelegeri=misunderstanding+PLURAL | T2 de_la=from [ bun=good>EMPHASIS ] început=outset .
      clauses: 2=main
      also: (X , V (M O) / V , X , (M O) / V (M O) , X) ; L2 , (V2 (S2 T2) / T2 V2 S2)
    story.1:
      say: S Mia=mia | V voia=want+IMPERFECT | Vb să=SUBJUNCTIVE închirieze=rent-verb | O atelierul=workshop+DEFINITE gol=empty al=POSSESSIVE domnului_Silva=mr-silva+GENITIVE , | L2 dar=but | V2 se=REFLEXIVE temea=fear-verb+IMPERFECT | L3 că=that-clause | S3 prețul=price+DEFINITE | V3 va=FUTURE fi=be | C3 prohibitiv=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V a=PAST+she pregătit=prepare | O un=INDEFINITE discurs=speech elaborat=elaborate , | L2 în_caz_că=in-case | V2 ar=CONDITIONAL fi=PERFECT trebuit=must | V2b să=SUBJUNCTIVE se=REFLEXIVE tocmească=haggle | M2 cu=with el=he .
    story.3:
      say: O îl=it+ACCUSATIVE | V@verb-after-clitics puteți=can+you+POLITE>may-allowed | Vb folosi=use | M gratis=for-free , | L2 cu_condiția=on-condition-that | V2 să=SUBJUNCTIVE beți=drink+you+POLITE | O2 ceai=tea | M2 cu=with mine=i | T2 duminica=sunday+DEFINITE .
    story.4:
      say: V trebuie=must | Vb să=SUBJUNCTIVE mă=i+ACCUSATIVE lăsați=let+you+POLITE | V2 să=SUBJUNCTIVE aduc=bring | S2 eu=i | O2 prăjitura=cake:prăjitură+DEFINITE ; | L3 altfel=otherwise , | X3 nu=not | V3 pot=can+i | V3b accepta=accept | O3 oferta=offer-noun+DEFINITE dumneavoastră=your:dumneavoastră+POLITE .
      clauses: 2=O 3=main
    story.5:
      say: S ceaiul=tea+DEFINITE lor=their de=of duminică=sunday | V a=PAST devenit=become | C singura=only-adj întâlnire=appointment:întâlnire | P2 la=at>for care=RELATIVE | S2 Mia=mia | X2 nu=not | V2 întârzia=late:a_întârzia+IMPERFECT | T2 niciodată=never .
      clauses: 2=in-C
  questions:
    - Ce vrea domnul Silva în schimb? | Companie duminica. | Ajutor în grădină. | O chirie mică.
    - Ce ține neapărat Mia să facă? | Să aducă prăjitura. | Să zugrăvească pereții. | Să semneze un contract.

drama:
  title: Momente dramatice
  patterns:
    instant-succession:
      name: O întâmplare imediat după alta
      shape:
        - abia V O , că S a și V
        - nici nu V bine , că S V
      notes: as-soon-as-with(abia_…_că) earlier-past-with(ajunsese)
      forms:
        - abia ajunsese, că a și plecat
        - nici nu ajunsese bine, că a și plecat
    not-until-then:
      name: Cum subliniezi cât de târziu se întâmplă ceva
      shape:
        - abia după ce V , V
        - S nu V până când nu V
      notes: only-after-with(abia) until-with(până_când)
  sentences:
    instant-succession.1:
      say: T abia=barely>no-sooner@as-soon-as-with(abia_…_că) | V ne=REFLEXIVE+we urcaserăm=climb+PAST_PERFECT | P în=into canoe=canoe , | L2 că=that-clause>when-link | V2 a=PAST+it [ și=already:și ] început=begin | V2b să=SUBJUNCTIVE se=REFLEXIVE scufunde=sink-verb .
      not: că > decât / ca / încât @fixed-pair(abia,că)
    instant-succession.2:
      say: X nici=nor>no-sooner@as-soon-as-with(nici_nu_…_bine_că) nu=not | V ajunsese=reach+PAST_PERFECT | M bine=well | S furtuna=storm+DEFINITE | P în=in oraș=town , | L2 că=that-clause>when-link | S2 luminile=light-lamp+PLURAL+DEFINITE | V2 au=PAST [ și=already:și ] început=begin | V2b să=SUBJUNCTIVE pâlpâie=flicker .
      also: (X V M (S P) / S X V M P / X V S M P) , L2 (S2 V2-V2b)
      not: că > decât / ca / încât @fixed-pair(nici_nu_…_bine,că)
    instant-succession.3:
      say: T abia=hardly@as-soon-as-with(abia_…_când) | V deschisesem=open+i+PAST_PERFECT | O poarta=gate+DEFINITE , | L2 când=when-link | O2 m-~=i+ACCUSATIVE | V2@verb-before-new-subject a=PAST atacat=attack | S2@new-subject-last o=INDEFINITE gâscă=goose feroce=ferocious .
      also: T V O , L2 S2 O2 V2
      not: deschisesem > aveam deschis / eram deschis @earlier-past-with(deschisesem) / deschizând @form-needed(PAST_PERFECT)
    instant-succession.4:
      say: T abia=barely>no-sooner@as-soon-as-with(abia_…_că) | V cumpăraseră=buy+they+PAST_PERFECT | O acțiunile=share-stock+PLURAL+DEFINITE , | L2 că=that-clause>when-link | S2 prețul=price+DEFINITE | V2 s-a=REFLEXIVE+PAST [ și=already:și ] prăbușit=plummet .
      also: T V O , L2 V2 S2
    instant-succession.5:
      say: S Tom=tom | T abia=barely@as-soon-as-with(abia_…_când) | V pusese=put+PAST_PERFECT | O peștele=fish+DEFINITE | P pe=on masă=table , | L2 când=when-link | S2 pisica=cat+DEFINITE | V2 s-a=REFLEXIVE+PAST năpustit=pounce | P2 asupra=on:asupra lui=it:el+GENITIVE .
      also: (S T V / T V S) (O P) , L2 (S2 V2) P2
    not-until-then.1:
      say: L2 abia=only:abia@only-after-with(abia) după_ce=after:după_ce | V2 am=PAST+i plătit=pay | V mi-am=REFLEXIVE+PAST+i dat_seama=realize | C3 cât=how:cât de=LINKER naiv=naive | V3 fusesem=be+i+PAST_PERFECT .
      clauses: 3=O
      also: V C3 V3 L2 V2 / V L2 V2 C3 V3
      not: abia după_ce > abia după_ce să @word-not-needed(să) / abia după @after-with(după_ce) / singur după_ce @only-after-with(abia)
    not-until-then.2:
      say: L2 abia=only:abia>until@only-after-with(abia) când=when-link | V2 s-a=REFLEXIVE+PAST risipit=clear-disperse | S2 ceața=fog+DEFINITE | V am=PAST+we văzut=see | O silueta=silhouette+DEFINITE castelului=castle+GENITIVE .
      also:
        - L2 S2 V2 V O / V O L2 (V2 S2)
        - nu am văzut silueta castelului până când s-a risipit ceața.
        - nu am văzut silueta castelului până când ceața s-a risipit.
        - nu am văzut silueta castelului până s-a risipit ceața.
        - nu am văzut silueta castelului până ceața s-a risipit.
        - până când s-a risipit ceața, nu am văzut silueta castelului.
        - până când ceața s-a risipit, nu am văzut silueta castelului.
        - până s-a risipit ceața, nu am văzut silueta castelului.
      not: abia când > nu până / abia până / singur când @only-after-with(abia_când)
    not-until-then.3:
      say: T abia=only:abia@only-after-with(abia) după=after o=INDEFINITE lungă=long anchetă=investigation | V@verb-after-focus a=PAST recunoscut=admit | S directorul=director+DEFINITE | L2 că=that-clause | V2 luase=take+PAST_PERFECT | O2 mită=bribe .
      clauses: 2=O
      also:
        - T S V L2 V2 O2 / S V T L2 V2 O2 / S V L2 V2 O2 T
        - abia după o anchetă lungă a recunoscut directorul că luase mită.
        - abia după o anchetă lungă directorul a recunoscut că luase mită.
        - directorul a recunoscut că luase mită abia după o anchetă lungă.
        - directorul a recunoscut abia după o anchetă lungă că luase mită.
    not-until-then.4:
      say: S aceste=this+PLURAL semințe=seed+PLURAL | X nu=not | V vor=FUTURE încolți=sprout | L2 până=until@until-with(până) [ când=when-link ] | S2 solul=soil+DEFINITE | V2 [ nu=PARTICLE@empty-negative(până) ] este=be | C2 destul_de=enough cald=warm .
      also:
        - S X V L2 V2 (S2 C2) / L2 (S2 V2) C2 , S X V
        - L2 V2 C2 S2 , S X V
    not-until-then.5:
      say: L2 abia=only:abia@only-after-with(abia) când=when-link | V2 veți=FUTURE+you-plural ajunge=reach | P2 în=in vârf=summit | V veți=FUTURE+you-plural vedea=see | O întreaga=whole+DEFINITE panoramă=panorama .
      also: V O L2 V2 P2
      not: abia când > singur când / abia până / decât când @only-after-with(abia_când)
    story.1:
      say: T abia=barely>no-sooner | V ajunsese=reach+PAST_PERFECT | S Leo=leo | P la=at pod=bridge , | L2 că=that-clause>when-link | V2 a=PAST+he și=already:și văzut=see | O2 o=INDEFINITE mână=hand mică=small | P2 în=in râu=river .
    story.2:
      say: V a=PAST+he plonjat=plunge | M instinctiv=instinctively | P în=into apa=water+DEFINITE rece_ca_gheața=icy:rece_ca_gheața | L2 și=and | V2 a=PAST luptat=fight | M2 cu_înverșunare=fiercely | M2b împotriva=against curentului=current-water+GENITIVE .
      clauses: 2=main
    story.3:
      say: L2 abia=only:abia după_ce=after:după_ce | V2 a=PAST+he înotat=swim | P2 înapoi=back | V a=PAST+he observat=notice | L3 că=that-clause | V3 salvase=rescue+PAST_PERFECT | O3 o=INDEFINITE păpușă=doll mare=large .
      clauses: 3=O
    story.4:
      say: S situația=situation+DEFINITE | V a=PAST părut=seem | C ridicolă=ludicrous | L2 până=until când=when-link | S2 fetița=daughter:fetiță+small+DEFINITE Sarei=sara+GENITIVE | V2 a=PAST venit=come | M2 în_fugă=run:în_fugă | P2 spre=toward el=he , | M2b cu=with lacrimi=tear+PLURAL în=in ochi=eye+PLURAL .
    story.5:
      say: V a=PAST+she căutat=search | O păpușa=doll+DEFINITE asta=this:ăsta>that | T toată=all ziua=day+DEFINITE , | L2 așa_că=so | T2 acum=now | V2 ești=be+you | C2 eroul=hero+DEFINITE ei=her .
      clauses: 2=main
  questions:
    - Ce a scos Leo din râu? | O păpușă. | Un copil. | Un câine.
    - Cine s-a bucurat cel mai mult de salvare? | Fiica Sarei. | Sora mai mică a lui Tom. | Șefa Miei.

likeness:
  title: Asemănări
  patterns:
    imagined-likeness:
      name: Comparația cu ceva închipuit
      shape:
        - S V , ca și cum ar V
        - S V de parcă ar fi V O
      notes: as-if-with(ca_și_cum) as-if-with(de_parcă) form-needed(CONDITIONAL)
      forms:
        - știe → de parcă ar ști
        - a știut → de parcă ar fi știut
    drawing-a-parallel:
      name: Cum faci o paralelă
      shape: așa cum S V O , tot așa S V O
      notes: just-as-with(așa_cum) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S [ el=he ] | V vorbește=talk | M cu=with>to colegii=colleague+PLURAL+DEFINITE | L2 ca=as și=as-if+PART cum=as-if@as-if-with(ca_și_cum) | V2 ar=CONDITIONAL+they fi=be | C2 subalternii=subordinate+PLURAL+DEFINITE lui=his .
      not: ca și cum > ca dacă / cum dacă / că și cum @as-if-with(ca_și_cum)
    imagined-likeness.2:
      say: S [ ea=she ] | V a=PAST zâmbit=smile | M cu_îngâmfare=smugly , | L2 de_parcă=as-if:de_parcă@as-if-with(de_parcă) | V2 ar=CONDITIONAL fi=PERFECT știut=know | O2 răspunsul=answer-noun+DEFINITE | T2 de_la=from început=beginning .
      also: S V M , L2 (V2 T2) O2
      not: ar fi știut > să fi știut @form-needed(CONDITIONAL) / ar avea știut @unreal-past-with(ar_fi_știut) / ar știut @word-needed(fi)
    imagined-likeness.3:
      say: M de_ce=why | V te=REFLEXIVE+you uiți=look | O la=at mine=i | L2 de_parcă=as-if:de_parcă@as-if-with(de_parcă) | V2 aș=CONDITIONAL+i fi=PERFECT spus=say | O2 ceva=something lipsit_de_tact=insensitive ?
    imagined-likeness.4:
      say: S vechea=old+DEFINITE mașină_de_spălat=washing-machine | V huruie=rumble | L2 de_parcă=as-if:de_parcă@as-if-with(de_parcă) | V2 ar=CONDITIONAL trece=pass | S2 un=INDEFINITE tren=train | P2 prin=through bucătărie=kitchen .
      also: S V L2 (S2 V2 P2 / P2 V2 S2 / V2 P2 S2)
      not: ar trece > să treacă @form-needed(CONDITIONAL) / ar treacă / ar trecea @verb-form-after(ar,INFINITIVE)
    imagined-likeness.5:
      say: V folosim=use+we | O apa=water+DEFINITE | L2 ca_și_cum=as-if@as-if-with(ca_și_cum) | S2 resursele=resource+PLURAL+DEFINITE planetei=planet+GENITIVE [ noastre=our ] | V2 ar=CONDITIONAL fi=be | C2 nelimitate=limitless .
      also: V O L2 V2 (C2 S2)
    drawing-a-parallel.1:
      say: L2 așa_cum=just-as@just-as-with(așa_cum) | S2 un=INDEFINITE alergător=runner | V2 are=have>need nevoie=need | O2 de=of rezistență=stamina , | L@correlative-opens-main(așa) [ tot=also:tot ] așa=thus:așa | S [ și=also:și ] un=INDEFINITE scriitor=writer | V are=have>need nevoie=need | O de=of răbdare=patience .
      also:
        - S V O , L2 S2 V2 O2 / L2 S2 V2 O2 , S V O ~L
        - L2 (S2 V2) O2 , L (S V) O
        - așa cum un alergător are nevoie de rezistență, tot așa are și un scriitor nevoie de răbdare.
        - așa cum are un alergător nevoie de rezistență, tot așa are și un scriitor nevoie de răbdare.
      not: așa_cum > așa_că / ca_și_cum / atât_de @just-as-with(așa_cum)
    drawing-a-parallel.2:
      say: L2 așa_cum=just-as@just-as-with(așa_cum) | S2 un=INDEFINITE cântec=song | V2 poate=can | V2b evoca=evoke+INFINITIVE | O2 amintiri=memory-recollection+PLURAL , | L@correlative-opens-main(la_fel) la_fel=thus:la_fel | V [ o=it+ACCUSATIVE ] poate=can | Vb face=do@stand-in-word(face) | S [ și=also:și ] un=INDEFINITE miros=smell-noun cunoscut=familiar .
      also:
        - L2 S2 V2 V2b O2 , L S V Vb
        - așa cum un cântec poate evoca amintiri, la fel poate și un miros cunoscut.
        - așa cum un cântec poate evoca amintiri, la fel și un miros cunoscut.
        - un miros cunoscut poate evoca amintiri, așa cum o poate face și un cântec.
    drawing-a-parallel.3:
      say: L2 așa=thus:așa>just-as cum=just-as@just-as-with(așa_cum) | S2 paraziții=parasite+PLURAL+DEFINITE | V2 slăbesc=weaken | O2 un=INDEFINITE copac=tree , | L@correlative-opens-main(tot_așa) [ tot_așa=thus:tot_așa ] | S înșelăciunea=deceit+DEFINITE | V slăbește=weaken | O o=INDEFINITE prietenie=friendship .
      also:
        - S V O , L2 S2 V2 O2
        - L2 (S2 V2) O2 , L (S V) O / S V O , L2 V2 S2 O2
      not: cum > că / ca / cât @just-as-with(așa_cum)
    drawing-a-parallel.4:
      say: L2 așa=thus:așa>just-as cum=just-as@just-as-with(așa_cum) | S2 [ eu=i ] | V2 am=PAST învățat=learn | P2 de_la=from predecesoarea=predecessor+FEMININE+DEFINITE mea=my , | L@correlative-opens-main(tot_așa) tot_așa=thus:tot_așa | V veți=FUTURE învăța=learn | S [ și=also:și ] dumneavoastră=you:dumneavoastră+POLITE | P de_la=from mine=i .
      also:
        - L2 (S2 V2) P2 , L (V S) P
        - (V S) P , L2 (S2 V2) P2 / L2 (S2 V2) P2 , (V S) P ~L
      not: cum > că / ca / cât @just-as-with(așa_cum)
    drawing-a-parallel.5:
      say: S copiii=child+PLURAL+DEFINITE | V depind=depend>rely | O de=of>on încurajarea=reassurance+DEFINITE părinților=parent+PLURAL+GENITIVE , | L2 așa_cum=just-as@just-as-with(așa_cum) | S2 plantele=plant+PLURAL+DEFINITE | V2 depind=depend>rely | O2 de=of>on lumină=light .
      also: S V O , L2 V2 S2 O2 / L2 (S2 V2) O2 , S V O
    story.1:
      say: S noua=new+DEFINITE ucenică=apprentice+FEMININE a=POSSESSIVE lui=GENITIVE Tom=tom | V se=REFLEXIVE holba=stare+IMPERFECT | O la=at sosul=sauce+DEFINITE ars=burn | L2 de_parcă=as-if:de_parcă | V2 ar=CONDITIONAL fi=PERFECT venit=come | S2 sfârșitul=end+DEFINITE>end-verb lumii=world+GENITIVE .
    story.2:
      say: L2 așa_cum=just-as | S2 un=INDEFINITE copil=child | V2 învață=learn | V2b să=SUBJUNCTIVE meargă=go>walk | M2 căzând=fall+GERUND , | L@correlative-opens-main(tot_așa) tot_așa=thus:tot_așa | S un=INDEFINITE bucătar=cook-noun | V învață=learn | M din=from:din>through greșeli=mistake+PLURAL .
    story.3:
      say: V a=PAST+he scos=take-out | O o=INDEFINITE tigaie=frying-pan complet=completely neagră=black , | V2 ținând=hold+GERUND | O2 ~-o=it+ACCUSATIVE | L3 ca_și_cum=as-if | V3 ar=CONDITIONAL fi=PERFECT fost=be | C3 o=INDEFINITE piatră=rock>gem prețioasă=precious .
      clauses: 3=under-2
    story.4:
      say: O pe=OBJECT asta=this:ăsta | V am=PAST+i ars=burn ~-o=it+ACCUSATIVE | T în=in prima=first mea=my zi=day ca=as bucătar=cook-noun , | L2 iar=and:iar | S2 pompierii=firefighter+PLURAL+DEFINITE | V2 au=PAST trebuit=must | V2b să=SUBJUNCTIVE vină=come | T2 de_două_ori=twice .
      clauses: 2=main
    story.5:
      say: S ea=she | V a=PAST râs=laugh | L2 și=and | V2 a=PAST început=begin | M2 din_nou=again , | L3 iar=and:iar | T3 acum=now | P3 deasupra=over:deasupra aragazului=stove+GENITIVE | V3@verb-before-new-subject atârnă=hang | S3@new-subject-last două=two tigăi=frying-pan+PLURAL negre=black .
      clauses: 2=main 3=main
  questions:
    - De ce era supărată ucenica? | Arsese un sos. | Spărsese o farfurie. | Tom țipase la ea.
    - Cine stricase tigaia cea veche? | Tom. | Omar. | Nina.

degrees:
  title: Nuanțe
  patterns:
    even-less-likely:
      name: Cum excluzi ceva și mai puțin probabil
      shape:
        - S nu V nici O , darămite O
        - S abia V , cu atât mai puțin să V
      notes: let-alone-with(darămite) let-alone-with(cu_atât_mai_puțin)
    correcting-an-impression:
      name: Cum corectezi o impresie greșită
      shape:
        - departe de a V , S V
        - S V nu atât C , cât C
      notes: far-from-with(departe_de_a) not-so-much-with(nu_atât_…_cât)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | X abia=barely | V știe=know>can | Vb să=SUBJUNCTIVE fiarbă=boil | O un=INDEFINITE ou=egg , | L2 darămite=let-alone@let-alone-with(darămite) | V2 să=SUBJUNCTIVE pregătească=prepare | O2 o=INDEFINITE cină=dinner elaborată=elaborate .
      also: X V S Vb O , L2 V2 O2
      not: darămite să pregătească > darămite pregătească @word-needed(să) / darămite să pregătește @verb-form-after(să,SUBJUNCTIVE) / decât să pregătească @let-alone-with(darămite)
    even-less-likely.2:
      say: X nu=not | V am=have+i | O timp=time | V2 să=SUBJUNCTIVE citesc=read | O2 [ nici=nor>even ] rezumatul=synopsis+DEFINITE , | O2b darămite=let-alone@let-alone-with(darămite) tot=all>whole scenariul=screenplay+DEFINITE .
      also: nu am timp nici să citesc rezumatul, darămite tot scenariul.
      not: darămite > decât / deși / ci @let-alone-with(darămite)
    even-less-likely.3:
      say: X nu=not | V ne=REFLEXIVE+we permitem=afford | O [ nici_măcar=even:nici_măcar ] un=INDEFINITE apartament=apartment în=in suburbii=suburb+PLURAL>suburban , | Ob darămite=let-alone@let-alone-with(darămite) o=INDEFINITE casă=house pe=on faleză=waterfront .
    even-less-likely.4:
      say: S nici=nor>even [ măcar=even:măcar ] un=INDEFINITE profesionist=professional-noun | X nu=not@negative-concord(nici) | V ar=CONDITIONAL putea=can | Vb lucra=work+INFINITIVE | M cu=with [ o=INDEFINITE ] asemenea=such precizie=precision , | Sb@long-phrase-last darămite=let-alone@let-alone-with(darămite) un=INDEFINITE amator=amateur .
      also:
        - S , Sb , X V Vb M
        - nici măcar un profesionist nu poate lucra cu o asemenea precizie, darămite un amator.
        - M S X V Vb , Sb
      not: nu ar putea > ar putea @negative-concord(nici) / ar nu putea @negation-before-verb / nu ar poate @verb-form-after(ar,INFINITIVE)
    even-less-likely.5:
      say: S [ el=he ] | X nu=not | V a=PAST arătat=show | T niciodată=never | O [ vreo=any ] remușcare=remorse | L2 [ și=and ] cu_atât_mai_puțin=let-alone:cu_atât_mai_puțin@let-alone-with(cu_atât_mai_puțin) | V2 [ nu=not ] și-a=REFLEXIVE+PAST cerut_scuze=apologize | M2 pentru=for comportamentul=behavior+DEFINITE [ său=his:său ] de_neiertat=inexcusable .
      clauses: 2=main
      also:
        - S T X V O L2 V2 M2 / S X V O T L2 V2 M2
        - T S X V O L2 V2 M2
    correcting-an-impression.1:
      say: L2 departe=far>far-from@far-from-with(departe_de_a) de=from:de | V2@infinitive-first a=INFINITIVE fi=be | C2 ostili=hostile , | S sătenii=villager+PLURAL+DEFINITE | O ne-~=we+ACCUSATIVE | V au=PAST invitat=invite | V3 să=SUBJUNCTIVE luăm=take>share | O3 masa=meal+DEFINITE | M3 cu=with ei=they>their .
      clauses: 3=Ob
      also: S , L2 V2 C2 , O V V3 O3 M3
      not: a fi > fiind / fi / a fie @far-from-with(departe_de_a_fi)
    correcting-an-impression.2:
      say: S valoarea=value+DEFINITE acestui=this+GENITIVE inel=ring | X nu=not | V este=be | C atât=so-degree:atât@not-so-much-with(nu_atât_…_cât) financiară=financial , | Cb cât=as:cât sentimentală=sentimental .
      also: S V X C , Cb
      not: cât > decât / încât / cum @fixed-pair(nu_atât,cât)
    correcting-an-impression.3:
      say: L2 departe_de=far-from@far-from-with(departe_de_a) | V2@infinitive-first a=INFINITIVE economisi=save-economize | O2 timp=time , | S aceste=this+PLURAL proceduri=procedure+PLURAL birocratice=bureaucratic | R [ ne=we+DATIVE>our ] | V complică=complicate | M enorm=enormously | O munca=work-noun+DEFINITE .
      also: (L2 V2 O2 , S / S , L2 V2 O2 ,) R V (M O)
    correcting-an-impression.4:
      say: S succesul=success+DEFINITE ei=her | V vine=come | X@negation-before-denied nu=not | M atât=so-degree:atât@not-so-much-with(nu_atât_…_cât) din=from:din noroc=luck , | Mb cât=as:cât din=from:din muncă=work-noun conștiincioasă=conscientious .
      also: S X V M , Mb
      not: cât > decât / încât / cum @fixed-pair(nu_atât,cât)
    correcting-an-impression.5:
      say: L2 departe_de=far-from@far-from-with(departe_de_a) | V2@infinitive-first a=INFINITIVE fi=be | C2 superficială=superficial , | S cartea=book+DEFINITE dumneavoastră=your:dumneavoastră+POLITE | V ridică=raise-question | O întrebări=question+PLURAL profunde=profound despre=about nedreptate=injustice .
      also: S , L2 V2 C2 , V O
    story.1:
      say: T înainte=before de=of prima=first ei=her prelegere=lecture publică=public , | S Nina=nina | X nu=not | V putea=can+IMPERFECT | Vb nici=nor să=SUBJUNCTIVE se=REFLEXIVE relaxeze=relax , | L2 darămite=let-alone | V2 să=SUBJUNCTIVE doarmă=sleep .
    story.2:
      say: X nu=not | V mă=REFLEXIVE+i tem=fear-verb>afraid | M atât=so-degree:atât de=of vorbit=speak+SUPINE , | Mb cât=as:cât de=of întrebările=question+PLURAL+DEFINITE acelui=that+GENITIVE profesor=professor excentric=eccentric .
    story.3:
      say: M spre=toward>to disperarea=dismay+DEFINITE ei=her , | S profesorul=professor+DEFINITE | V a=PAST stat=stay:a_sta încruntat=frown | T pe_tot_parcursul=throughout prelegerii=lecture+GENITIVE , | T2 apoi=then | V2 a=PAST ridicat=raise | O2 mâna=hand+DEFINITE .
      clauses: 2=main
    story.4:
      say: L2 departe_de=far-from | V2@infinitive-first a=INFINITIVE ~-i=she+DATIVE>her critica=criticize | O2 cercetarea=research+DEFINITE , | V a=PAST+he numit=call-name | O ~-o=it+ACCUSATIVE | C pătrunzătoare=insightful | L3 și=and | V3 s-a=REFLEXIVE+PAST oferit=offer | V3b să=SUBJUNCTIVE colaboreze=collaborate .
      clauses: 3=main
    story.5:
      say: V se=REFLEXIVE încruntase=frown+he+PAST_PERFECT | L2 doar=only pentru_că=because | V2 își=REFLEXIVE+DATIVE>his lăsase=leave-behind+PAST_PERFECT | O2 ochelarii=glasses+DEFINITE | P2 în=in>on tren=train .
  questions:
    - Ce s-a oferit să facă profesorul? | Să lucreze cu Nina. | Să-i publice prelegerea. | Să-i corecteze greșelile.
    - De ce se încruntase profesorul? | Nu avea ochelarii la el. | Nu auzea bine. | Îl durea capul.
