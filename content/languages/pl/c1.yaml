emphasis:
  title: Z naciskiem
  patterns:
    singling-out:
      name: Wyróżnianie osoby lub rzeczy
      shape:
        - to S V O
        - to właśnie P V O
      notes: single-out-with(to) word-not-needed(który)
      forms: Nina znalazła → to Nina znalazła
    leading-up:
      name: Prowadzenie do sedna
      shape:
        - tym , co V O , jest S
        - wszystko , czego V , to C
      notes: lead-up-with(tym) fixed-pair(to,co) new-subject-last
      forms:
        - podziwiam coś → to, co podziwiam
        - potrzebuję czegoś → to, czego potrzebuję
  sentences:
    singling-out.1:
      say: X@particle-before-focus(to) to=EMPHASIS@single-out-with(to) | S Nina=nina | V znalazła=find+PAST | O skamieniałość=fossil | P koło=near:koło starego=old mostu=bridge .
      also: X S (V P) O
      not: Nina znalazła > Nina która znalazła @word-not-needed(która) / Nina kto znalazła @word-not-needed(kto) / była Nina znalazła @word-not-needed(była)
    singling-out.2:
      say: X@particle-before-focus(to) to=EMPHASIS@single-out-with(to) [ właśnie=precisely:właśnie ] | S prostota=simplicity tego=this projektu=design | V czyni=make:czynić | O go=it:on | C tak=so-degree pięknym=beautiful .
      also:
        - właśnie prostota tego projektu czyni go tak pięknym.
        - to prostota tego projektu właśnie czyni go tak pięknym.
    singling-out.3:
      say: X@particle-before-focus(to) to=EMPHASIS@single-out-with(to) | S pani=you:pani+POLITE | V dodała=add+PAST>reassure | R mi=i+DATIVE | O otuchy=reassurance>reassure , | L2 kiedy=when-link | V2 chciałam=want+PAST+i | V2b zamknąć=close:zamknąć | O2 pracownię=studio .
      also: X S R V O , L2 V2 V2b O2 / L2 V2 V2b O2 , X S (V R) O
      not: to pani dodała > to pani która dodała @word-not-needed(która) / ono pani dodała @single-out-with(to) / to pani dodało @verb-agrees-gender
    singling-out.4:
      say: X@particle-before-focus(to) to=EMPHASIS@single-out-with(to) | P w=in Tokio=tokyo | T po_raz_pierwszy=first-time | V współpracowałyśmy=collaborate+PAST+we | O przy=on:przy dużym=large projekcie=project .
      also: X P V (T O)
      not: to w Tokio > ono w Tokio @single-out-with(to) / to w Tokio że @word-not-needed(że) / w to Tokio @particle-before-focus(to)
    singling-out.5:
      say: X@particle-before-focus(to) to=EMPHASIS@single-out-with(to) | S jego=his sarkazm=sarcasm , | Sb [ a=and:a ] nie=not krytyka=criticism , | V obraża=offend | O kolegów=colleague+PLURAL .
      also:
        - X S V O , Sb
        - O V S , Sb ~X
        - to sarkazm, a nie krytyka, obraża jego kolegów.
        - to nie krytyka, a jego sarkazm obraża kolegów.
        - to nie jego krytyka, a sarkazm obraża kolegów.
    leading-up.1:
      say: C tym=this:to>what@lead-up-with(tym) , | O2 czego=what+RELATIVE | V2 potrzebuję=need+i , | V jest=be | S@new-subject-last przestronny=spacious pokój=room z=with dobrą=good wentylacją=ventilation .
      clauses: 2=in-C
      also: S V C , O2 V2
      not: czego > czym / czemu @verb-takes-case(potrzebować,GENITIVE) / że @fixed-pair(to,co)
    leading-up.2:
      say: C tym=this:to>what@lead-up-with(tym) , | O2 co=what+RELATIVE | M2 najbardziej=most | V2 podziwiamy=admire+we | P2 w=in Ninie=nina , | V jest=be | S@new-subject-last [ jej=her ] hart_ducha=resilience w=in trudnych=difficult chwilach=times-period:chwile .
      clauses: 2=in-C
      also:
        - C , O2 (M2 V2 P2) , V S / S V C , O2 (M2 V2 P2)
        - (M2 V2 P2) S ~C ~O2 ~V
    leading-up.3:
      say: C tym=this:to>what@lead-up-with(tym) , | S2 co=what+RELATIVE | V2 niepokoi=worry-someone | O2 badaczy=researcher+PLURAL , | V jest=be | S@new-subject-last utrata=loss bioróżnorodności=biodiversity w=in naszych=our rzekach=river+PLURAL .
      clauses: 2=in-C
      also:
        - C , S2 O2 V2 , V S / S V C , S2 (V2 O2)
        - O2 V2 S ~C ~S2 ~V
      not: co > czego @subject-case(NOMINATIVE) / że / która @fixed-pair(to,co)
    leading-up.4:
      say: S wszystko=everything>all@lead-up-with(wszystko) , | O2 czego=what+RELATIVE | V2 chcę=want+i | T2 po=after nużącym=tedious spotkaniu=meeting , | V to=this:to>be | C orzeźwiający=refreshing spacer=walk-noun .
      clauses: 2=in-S
      also: S , O2 T2 V2 , V C / C V S , O2 (V2 T2) / T2 S , O2 V2 , V C / T2 C V S , O2 V2
      not: czego > które / że @fixed-pair(wszystko,co) / czym @verb-takes-case(chcieć,GENITIVE)
    leading-up.5:
      say: C tym=this:to>what@lead-up-with(tym) , | O2 co=what+RELATIVE | V2 powinien=should | S2 pan=you:pan+POLITE | V2b zrobić=do:zrobić | T2 najpierw=first-adv , | V jest=be | S@new-subject-last odłączenie=unplug+VERBAL_NOUN wszystkich=all>every urządzeń=appliance+PLURAL w=in kuchni=kitchen .
      clauses: 2=in-C
      also: C , O2 ((V2 S2) (V2b T2) / T2 V2 S2 V2b) , V S / S V C , O2 V2 S2 (V2b T2)
    story.1:
      say: T każdego=every ranka=morning:ranek | S pan_Silva=mr-silva | V odkrywał=discover:odkrywać , | L2 że=that-clause | P2 z=from jego=his ogrodu=garden | V2 zniknęła=disappear | S2@new-subject-last kolejna=other:kolejny sadzonka=seedling .
      clauses: 2=O
    story.2:
      say: V jestem=be+i | C pewien=certain , | L2 że=that-clause | X2@particle-before-focus(to) to=EMPHASIS | S2 pański=your:pański pies=dog | V2 niszczy=destroy | O2 moje=my warzywa=vegetable .
      clauses: 2=O
    story.3:
      say: S Tom=tom | M niechętnie=reluctantly | V zgodził=agree-consent się=REFLEXIVE | Vb spędzić=spend-time | Mb z=with nim=he | O chłodną=chilly noc=night | Mc na=on pilnowaniu=watch:pilnować+VERBAL_NOUN ogrodu=garden .
    story.4:
      say: C tym=this:to>what , | O2 co=what+RELATIVE | V2 zobaczyli=see:zobaczyć+they | T2 o=at:o północy=midnight , | V była=be | S@new-subject-last armia=army ślimaków=snail | V3@relative-after-noun maszerujących=march-verb+PARTICIPLE | P3 w_stronę=toward sałaty=lettuce .
      clauses: 2=in-C 3=in-S
    story.5:
      say: T następnego=next dnia=day | S pies=dog | V otrzymał=receive | O oficjalne=formal przeprosiny=apology i=and ogromną=enormous kość=bone .
  questions:
    - Co niszczyło warzywa? | Ślimaki. | Gołębie. | Pies Toma.
    - Co pies dostał oprócz przeprosin? | Kość. | Piłkę. | Koc.

whatever-happens:
  title: Cokolwiek się stanie
  patterns:
    no-matter-how:
      name: Gdy stopień nie ma znaczenia
      shape:
        - bez względu na to , jak M V , S V
        - nieważne , jak M V , S V
      notes: no-matter-with(bez_względu_na_to) no-matter-with(nieważne) opener-first(jak)
    covering-every-case:
      name: W każdym możliwym przypadku
      shape:
        - cokolwiek V , S V
        - czy V , czy nie , S V
      notes: no-matter-with(-kolwiek) whether-or-not-with(czy_nie)
      forms:
        - co → cokolwiek
        - kto → ktokolwiek
        - dokąd → dokądkolwiek
        - którą → którąkolwiek
  sentences:
    no-matter-how.1:
      say: L2 bez_względu_na=no-matter@no-matter-with(bez_względu_na_to) to=it , | C2@opener-first(jak) jak=how zmęczona=tired | V2 jest=be | S2 Sara=sara , | T zawsze=always | V jest=be+she | C taktowna=tactful | M wobec=toward:wobec pacjentów=patient+PLURAL .
      also:
        - L2 , C2 (V2 S2) , (T V) (C M) / S2 (T V) (C M) , L2 , C2 V2 / L2 , C2 V2 , S2 (T V) (C M) / S2 , L2 , C2 V2 , (T V) (C M) / L2 , C2 V2 S2 , M (T V) C
        - bez względu na to, jak Sara jest zmęczona, zawsze jest taktowna wobec pacjentów.
        - Sara zawsze jest taktowna wobec pacjentów, bez względu na to, jak jest zmęczona.
        - Sara jest zawsze taktowna wobec pacjentów, bez względu na to, jak jest zmęczona.
        - bez względu na to, jak jest zmęczona, Sara zawsze jest taktowna wobec pacjentów.
      not: to , jak > jak @word-needed(to) / tym , jak @preposition-takes-case(bez_względu_na,ACCUSATIVE) / to , tak @word-for-this-sense(jak,tak)
    no-matter-how.2:
      say: L2 nieważne=no-matter:nieważne@no-matter-with(nieważne) , | M2@opener-first(jak) jak=how [ bardzo=very>much ] | O2 mi=i+DATIVE | V2 schlebiasz=flatter+you , | V nie=not pożyczę=lend+FUTURE+i | R ci=you+DATIVE | O samochodu=car .
      also: L2 , M2 (O2 V2) , (V R O / O R V) / V R O , L2 , M2 (O2 V2)
    no-matter-how.3:
      say: L2 bez_względu_na=no-matter@no-matter-with(bez_względu_na_to) to=it , | T2@opener-first(jak) jak=how często=often | V2 sprzątamy=clean-verb:sprzątać+we | O2 balkon=balcony , | S gołębie=pigeon+PLURAL | T zawsze=always | V wracają=return:wracać .
      also: L2 , T2 V2 O2 , (S V T / T (S V)) / S (T V) , L2 , T2 V2 O2
      not: jak często > ile często @word-for-this-sense(jak,ile) / często jak @opener-first(jak) / jak częsty @form-needed(ADVERBIAL)
    no-matter-how.4:
      say: S dziennikarz=journalist | V musi=must | Vb sprawdzić=check | O każdą=every plotkę=rumor , | L2 niezależnie_od=no-matter:niezależnie_od@no-matter-with(niezależnie_od_tego) tego=it , | M2@opener-first(jak) jak=how wiarygodnie=plausible:wiarygodnie | V2 brzmi=sound-verb .
      also: L2 , M2 V2 , S V Vb O / (S O) V Vb , L2 , M2 V2
      not: tego , jak > to , jak / tym , jak @preposition-takes-case(od,GENITIVE) / jak @word-needed(tego)
    no-matter-how.5:
      say: C2@opener-first(jakkolwiek) jakkolwiek=no-matter:jakkolwiek+how@no-matter-with(jakkolwiek) przytłaczające=daunting | V2 wydawałoby=seem+CONDITIONAL się=REFLEXIVE | S2 [ to=this ] zadanie=task , | S te=this kobiety=woman+PLURAL | O je=it:ono | V ukończą=finish+FUTURE .
      also: C2 (V2 S2) , S (O V) / S V S2 , C2 V2 ~O
    covering-every-case.1:
      say: S2 cokolwiek=whatever@no-matter-with(cokolwiek) | X2 się=REFLEXIVE | V2 wydarzy=happen+FUTURE | P2 w=at:w pracy=work-noun , | T zawsze=always | V możesz=can+you | R mi=i+DATIVE | X się=REFLEXIVE | Vb zwierzyć=confide .
      also:
        - S2 ((X2 V2) P2 / X2 P2 V2) , (T V (R X) Vb / V R X T Vb / (T V) Vb (R X) / V T R X Vb) / T V (R X) Vb , S2 (X2 V2) P2
        - S2 P2 X2 V2 , (T V) R X Vb / (V T R X Vb / V R X T Vb) , S2 (X2 V2) P2
      not: cokolwiek > czegokolwiek / czymkolwiek @subject-case(NOMINATIVE) / coś @no-matter-with(cokolwiek)
    covering-every-case.2:
      say: S2 ktokolwiek=whoever@no-matter-with(ktokolwiek) | V2 zaprojektował=design-verb:zaprojektować+PAST | O2 ten=this pomysłowy=ingenious mechanizm=mechanism , | V wiedział=know+PAST | O dużo=much | Ob o=about zegarach=clock+PLURAL .
      clauses: 2=S
      also:
        - S2 V2 O2 , (O V Ob / (V Ob) O)
        - S2 V2 O2 , O Ob V
      not: ktokolwiek > kogokolwiek / kimkolwiek / komukolwiek @subject-case(NOMINATIVE)
    covering-every-case.3:
      say: V musimy=must+we | Vb zapłacić=pay | O fakturę=invoice , | L2 czy=whether@whether-or-not-with(czy_nie) | S2 efekt=result:efekt | E2 nam=we+DATIVE | X2 się=REFLEXIVE | V2 podoba=like:podobać_się , | X2b@repeat-left-out czy=or:czy nie=not .
      also:
        - V Vb O , L2 (S2 (E2-X2 V2)) , X2b / L2 (S2 (E2-X2 V2)) , X2b , (V Vb O / O V Vb) / V Vb O , L2 E2 X2 S2 V2 , X2b / L2 E2 X2 S2 V2 , X2b , V Vb O
        - (V Vb O / O V Vb) , L2 (S2 V2-(E2 X2)) , X2b / L2 (S2 V2-(E2 X2)) , X2b , (V Vb O / O V Vb) / O V Vb , L2 S2 E2 X2 V2 , X2b
    covering-every-case.4:
      say: P2@opener-first(dokądkolwiek) dokądkolwiek=wherever:dokądkolwiek@no-matter-with(dokądkolwiek) | S2 Mia=mia | V2 idzie=go , | V zabiera=take:zabierać+she | O szkicownik=sketchbook i=and kilka=a-few ołówków=pencil+PLURAL .
      also:
        - P2 V2 S2 , V O / P2 V2 , S2 V O / S2 V O , P2 V2 / S2 , P2 V2 , V O
        - dokądkolwiek Mia idzie, zabiera kilka ołówków i szkicownik.
    covering-every-case.5:
      say: O2@opener-first(którąkolwiek) którąkolwiek=whichever@no-matter-with(którykolwiek) trasę=itinerary | S2 pan=you:pan+POLITE | V2 wybierze=choose+FUTURE , | V spędzi=spend-time+FUTURE | S pan=you:pan+POLITE | O dwie=two noce=night+PLURAL | P na=on półwyspie=peninsula .
      also:
        - O2 (S2 V2) , (V S (O P) / O V S P / P V S O) / V S (O P) , O2 (S2 V2)
        - O2 (S2 V2) , V (O P) ~S
      not: którąkolwiek > którykolwiek / którakolwiek / którekolwiek @adjective-agrees
    story.1:
      say: S Omar=omar | V obiecał=promise | R córce=daughter , | L2 że=that-clause | V2 zagra=play-music:zagrać+he | O2 na=on gitarze=guitar | P2 na=at:na jej=her przyjęciu=party , | S3 cokolwiek=whatever | V3 się=REFLEXIVE wydarzy=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T tego=that:ten dnia=day | V nie=not mógł=can+he | Vb znaleźć=find | O gitary=guitar , | L2 bez_względu_na=no-matter to=it , | M2 jak=how usilnie=hard-adv:usilnie | V2 szukał=search+he .
    story.3:
      say: L2 czy=whether | V2 masz=have+you | O2 instrument=instrument , | X2@repeat-left-out czy=or:czy nie=not , | S dziesięcioro=ten dzieci=child | V oczekuje=expect | O koncertu=concert .
    story.4:
      say: V rozdał=hand-out+he | O garnki=pot i=and drewniane=wooden łyżki=spoon , | L2 a=and:a | S2 spontaniczny=spontaneous koncert=concert | V2 okazał=turn-out>be się=REFLEXIVE | C2 fenomenalnym=phenomenal sukcesem=success .
      clauses: 2=main
    story.5:
      say: S to=that:to | C najlepsza=good+SUPERLATIVE rzecz=thing , | S2 jaka=RELATIVE | T2 kiedykolwiek=ever:kiedykolwiek | V2 wyszła=come:wyjść | P2 z=out twoich=your garnków=pot .
      clauses: 2=in-C
  questions:
    - Jaki problem miał Omar? | Zgubił gitarę. | Zranił się w rękę. | Zapomniał piosenek.
    - Co dzieci robiły z garnkami? | Grały na nich. | Gotowały w nich zupę. | Budowały z nich wieżę.

hindsight:
  title: Z perspektywy czasu
  patterns:
    another-present:
      name: Jak inna przeszłość zmieniłaby dzień dzisiejszy
      shape: gdyby S V+ł … , V+łby teraz C
      notes: mixed-condition unreal-past-with(gdyby) person-ending-on(gdyby)
      forms: gdybyś wtedy włożyła → teraz nie miałabyś
    deducing-the-past:
      name: Domyślanie się, co się stało
      shape:
        - S musiał Vb+ć O
        - S mógł Vb+ć O
        - S nie mógł Vb+ć
      notes: past-deduction-with(musiał) possibility-with(mógł) one-verb-changes
  sentences:
    another-present.1:
      say: L2 gdybym=if:gdyby+i@mixed-condition | T2 wczoraj_wieczorem=last-night | V2 naładował=charge-battery | O2 telefon=phone , | V nie=not błądzilibyśmy=lost:błądzić+CONDITIONAL+we | T teraz=now .
      also: L2 (T2 V2 O2 / V2 (T2 O2)) , (V T) / (V T) , L2 (T2 V2 O2 / V2 (T2 O2))
      not: błądzilibyśmy > błądzimy / błądziliśmy / będziemy błądzić @form-needed(CONDITIONAL)
    another-present.2:
      say: L2 gdybyś=if:gdyby+you@mixed-condition | V2 włożyła=wear:włożyć | O2 lepsze=good+COMPARATIVE buty=shoe+PLURAL , | V nie=not miałabyś=have+CONDITIONAL+you | T teraz=now | O pęcherzy=blister+PLURAL .
      also: L2 V2 O2 , (T V O / V O T) / ((T V) O / V O T) , L2 V2 O2
      not: włożyła > włożyłaś @person-ending-on(gdyby) / włożysz / włożyłabyś @verb-form-after(gdyby,PAST)
    another-present.3:
      say: V byłby=be+CONDITIONAL+he@mixed-condition | T dziś=today:dziś | C stolarzem=carpenter , | L2 gdyby=if:gdyby | V2 ukończył=finish+he | O2 naukę_zawodu=apprenticeship .
      also: (T V C / V C T) , L2 V2 O2 / L2 V2 O2 , ((T V) C / V C T)
      not: byłby > jest / był / będzie @form-needed(CONDITIONAL)
    another-present.4:
      say: L2 gdyby=if:gdyby@mixed-condition | V2 nie=not roztrwonili=squander+they | O2 spadku=inheritance , | T nadal=still | V mieliby=own-verb:mieć+CONDITIONAL+they | O [ ten=this ] sad=orchard .
      also: L2 V2 O2 , V T O / (T V) O , L2 V2 O2
    another-present.5:
      say: X [ czy=QUESTION ] | S Sara=sara | V byłaby=be+CONDITIONAL@mixed-condition | T dziś=today:dziś | C lekarką=doctor:lekarka , | L2 gdyby=if:gdyby | S2 [ jej=her ] rodzice=parent+PLURAL | V2 nie=not poświęcili=sacrifice-verb | O2 tak=so-degree wiele=much:wiele ?
      also: X ((S T) V C / S V (T C)) , L2 S2 (V2 O2) / L2 S2 (V2 O2) , X S (V T) C / X L2 S2 (V2 O2) , S (V T) C
    deducing-the-past.1:
      say: S ktoś=someone | V musiał=must-deduction+PAST@past-deduction-with(musiał) | Vb zjeść=eat:zjeść | O ciasto=cake:ciasto , | L2 bo=because | P2 wszędzie=everywhere | V2 [ są=exist ] | S2 okruszki=crumb+PLURAL .
      also:
        - S V Vb O , L2 (S2 V2 P2 / V2 (S2 P2))
        - (S V O Vb / O (S V) Vb / V S Vb O) , L2 P2 V2 S2
      not: musiał zjeść > musi zjadł / musiał zjadł @one-verb-changes / musiał mieć zjeść @word-not-needed(mieć)
    deducing-the-past.2:
      say: S [ twój=your ] paszport=passport | V nie=not mógł=can+PAST@past-deduction-with(nie_mógł) | Vb stracić_ważności=expire , | L2 bo=because | V2 odnowiłeś=renew+PAST+you | O2 go=it:on | T2 dopiero=only:dopiero w=in zeszłym=last-previous roku=year .
      also: S V Vb , L2 (T2 (V2 O2))
    deducing-the-past.3:
      say: V mogłem=may+PAST+i@possibility-with(mogłem) | Vb zapodziać=misplace | O paragon=receipt , | L2 gdy=while | V2 sprzątałem=tidy-verb+PAST+i | O2 biuro=office .
      also: L2 V2 O2 , V Vb O / (O V) Vb , L2 V2 O2
      not: mogłem zapodziać > mogę zapodziałem / mogłem zapodziałem @one-verb-changes / mogłam zapodziać @form-matches-speaker
    deducing-the-past.4:
      say: S kaloryfery=radiator+PLURAL | V są=be | C zimne=cold , | L2 więc=so | S2 ogrzewanie=heating | V2 musiało=must-deduction+PAST@past-deduction-with(musiało) | X2 się=REFLEXIVE | V2b wyłączyć=stop:wyłączyć_się | T2 w=in nocy=night .
      clauses: 2=main
      also:
        - S V C , L2 ((S2 T2) V2 (X2 V2b) / S2 V2 (X2 V2b) T2 / S2 V2 (X2 T2) V2b)
        - S V C , L2 (S2 V2 T2 V2b X2 / T2 V2 (X2 V2b) S2)
      not: musiało > musiał / musiała @verb-agrees-gender / musieć @verb-agrees
    deducing-the-past.5:
      say: S alpiniści=mountaineer+PLURAL | V mogli=may+PAST@possibility-with(mogli) | Vb zawrócić=turn-back | M z_powodu=because-of trudnego=difficult terenu=terrain .
      also: (S M) V Vb / S V M Vb
    story.1:
      say: S Mia=mia | V znalazła=find | P pod=at:pod drzwiami=door pracowni=studio | O bukiet=bouquet fiołków=violet , | L2 ale=but | V2 nie=not było=exist | P2 przy=at nim=it:on | O2 żadnego=none liściku=note .
      clauses: 2=main
    story.2:
      say: S jakiś=some:jakiś nieśmiały=timid wielbiciel=admirer | V musiał=must-deduction | O je=they:one | R dla=for ciebie=you | Vb zostawić=leave-behind | L2 i=and | V2 uciec=run-away .
      clauses: 2=main
    story.3:
      say: L2 gdybym=if:gdyby+i | V2 przyszła=come | P2 do=to pracy=work-noun | T2 na_czas=on-time , | V wiedziałabym=know+CONDITIONAL+i , | C3 kto=who | S3 to=it | V3 jest=be .
      clauses: 3=O
    story.4:
      say: T cały=whole>all dzień=day | V snuły_domysły=speculate+they , | L2 aż=until | V2@verb-before-new-subject wpadł=rush-in | S2 Omar=omar , | V3 szukając=look-for+CONVERB | O3 prezentu=gift dla=for Sary=sara .
      clauses: 3=under-2
    story.5:
      say: V musiałem=must-deduction+i | Vb zostawić=leave-behind | P tu=here:tu | O kwiaty=flower , | L2 gdy=while | V2 wiązałem=tie+i | O2 sznurowadło=shoelace !
  questions:
    - Dla kogo naprawdę były kwiaty? | Dla Sary. | Dla Mii. | Dla Niny.
    - Po co Omar najpewniej odłożył kwiaty? | Żeby zawiązać sznurowadło. | Żeby odebrać telefon. | Żeby poszukać kluczy.

saying-it-briefly:
  title: Krótko mówiąc
  patterns:
    act-after-act:
      name: Zwięzłe łączenie kolejnych czynności
      shape:
        - V+wszy O , S V
        - V+łszy O , S V
      notes: after-with(-wszy) shared-subject perfective-for-whole
      forms:
        - zebrał → zebrawszy
        - zjadł → zjadłszy
        - oszukać → oszukany
    accompanying-circumstance:
      name: Co dzieje się w tym samym czasie
      shape:
        - S V , V+ąc O
        - S V z M
      notes: accompanying-with(-ąc) shared-subject
      forms:
        - ściskają → ściskając
        - wspominają → wspominając
        - idą → idąc
  sentences:
    act-after-act.1:
      say: V2 przestudiowawszy=scrutinize+CONVERB@after-with(-wszy) | O2 każdą=every stronę=page umowy=contract , | S pani_Novak=ms-novak | T w_końcu=finally | O ją=it:ona | V podpisała=sign+PAST .
      also: V2 O2 , S (T V O / V O T / O T V) / S , V2 O2 , (T (O V) / V O T) / S T (O V) , V2 O2
      not: przestudiowawszy > przestudiować / przestudiowana / mając przestudiować @after-with(-wszy)
    act-after-act.2:
      say: V2 wychowawszy=grow-up:wychować_się+CONVERB@shared-subject się=REFLEXIVE | P2 w=in Kanadzie=canada , | V jestem=be+i | C przyzwyczajona=accustomed | M do=to długich=long , mroźnych=cold:mroźny zim=winter+PLURAL .
      also:
        - V C M , V2 P2
        - wychowawszy się w Kanadzie, jestem przyzwyczajona do mroźnych, długich zim.
    act-after-act.3:
      say: V2 wyremontowawszy=renovate+CONVERB@after-with(-wszy) | O2 kuchnię=kitchen , | V nie=not mieliśmy=have+PAST+we | T [ już=already>remain ] | O pieniędzy=money | M na=for:na nowe=new meble=furniture .
      also: V2 O2 , (T V O M / M V T O) / (V T) O M , V2 O2
      not: wyremontowawszy > wyremontować / wyremontowani @after-with(-wszy) / po wyremontowawszy @word-not-needed(po)
    act-after-act.4:
      say: V2 zebrawszy=collect:zebrać+CONVERB@after-with(-wszy) | O2 dość=enough:dość okazów=specimen+PLURAL , | S badaczki=researcher:badaczka+PLURAL | V wróciły=return+PAST | P do=to laboratorium=laboratory .
      also: S , V2 O2 , V P / S V P , V2 O2
      not: zebrawszy > zebrane / zebrać / mając zebrać @after-with(-wszy)
    act-after-act.5:
      say: T2 raz=once | V2 oszukany=cheat-swindle+PASSIVE+PARTICIPLE@shared-subject , | S Tom=tom | V jest=be | T teraz=now | C nieufny=wary | M wobec=toward:wobec wyjątkowo=unusually tanich=cheap ofert=offer-noun+PLURAL .
      also:
        - (T2 V2) , S (V T) C M / S , (T2 V2) , (V T) C M
        - (T2 V2) , S (V T) M C
    accompanying-circumstance.1:
      say: S Leo=leo | V biegł=run:biec+PAST | P wzdłuż=along peronu=platform , | V2 ściskając=clutch+CONVERB@accompanying-with(-ąc) | P2 w=in [ jednej=one ] ręce=hand | O2 bilet=ticket .
      also: S V P , (V2 O2 P2 / P2 V2 O2) / V2 (O2 P2) , S V P / S , V2 (O2 P2) , V P
      not: ściskając > ściskać / ściskany / ściskanie @accompanying-with(-ąc)
    accompanying-circumstance.2:
      say: V czekałyśmy=wait+PAST+we | O na=for:na ostatni=last autobus=bus | M z=with@accompanying-with(z) palcami=finger+PLURAL | Mb zdrętwiałymi=numb | Mc z=because-of:z zimna=cold-noun .
      also:
        - M Mb Mc V O / V M Mb Mc O / V O M Mc Mb
    accompanying-circumstance.3:
      say: S dwaj=two sędziwi=elderly przyjaciele=friend+PLURAL | V siedzieli=sit+PAST | P w=in ogrodzie=garden , | V2 wspominając=reminisce+CONVERB@accompanying-with(-ąc) | O2 młodość=youth .
      also: V2 O2 , S V P / S , V2 O2 , V P / P V S , V2 O2
      not: wspominając > wspominać / wspominani / wspominanie @accompanying-with(-ąc)
    accompanying-circumstance.4:
      say: V nie=not mogę=can+i | X się=REFLEXIVE | Vb skupić=concentrate | O na=on pracy=work-noun , | V2 słysząc=hear+CONVERB>with@accompanying-with(-ąc) | P2 za=behind>outside-of oknem=window | O2 trąbiące=honk+PARTICIPLE samochody=car+PLURAL .
      also:
        - V (X Vb) O , V2 (P2 O2) / V2 (P2 O2) , V (X Vb) O
        - nie mogę się skupić na pracy, słysząc samochody trąbiące za oknem.
        - nie mogę skupić się na pracy, słysząc samochody trąbiące za oknem.
        - nie mogę się skupić na pracy, słysząc trąbiące za oknem samochody.
        - słysząc samochody trąbiące za oknem, nie mogę się skupić na pracy.
    accompanying-circumstance.5:
      say: S pasażerowie=passenger+PLURAL | V wysiedli=leave:wysiąść+PAST | P z=from dusznego=stuffy pociągu=train , | V2 narzekając=grumble:narzekać+CONVERB@accompanying-with(-ąc) | O2 na=about:na duże=big>long opóźnienie=delay .
      also: V2 O2 , S V P / S , V2 O2 , V P
      not: narzekając > narzekać / narzekanie / narzekawszy @accompanying-with(-ąc)
    story.1:
      say: V2 zamknąwszy=close:zamknąć+CONVERB | O2 restaurację=restaurant | T2 na=for:na noc=night , | S Tom=tom | V usłyszał=hear:usłyszeć , | L3 że=that-clause | S3 coś=something | V3 szeleści=rustle | P3 wśród=among pudełek=box .
      clauses: 3=O
    story.2:
      say: V skradał=creep+he się=REFLEXIVE | P w_stronę=toward hałasu=noise | M z=with bijącym=pound-beat:bić sercem=heart i=and patelnią=frying-pan w=in ręce=hand .
    story.3:
      say: M zamiast=instead-of złodzieja=thief | V znalazł=find+he | O bezdomnego=stray kotka=kitten | V2@relative-after-noun obgryzającego=gnaw+PARTICIPLE | O2 kawałek=piece chleba=bread .
      clauses: 2=in-O
    story.4:
      say: V2 zjadłszy=eat:zjeść+CONVERB | O2 najlepszą=good+SUPERLATIVE rybę=fish Toma=tom , | S mały=small gość=guest | V zasnął=fall-asleep | P w=in jego=his czapce=hat .
    story.5:
      say: S malutki=tiny smakosz=gourmet | V jada=dine | P tam=there | T teraz=now | Tb co=every:co wieczór=evening | L2 i=and | T2 jeszcze=yet nigdy=never | V2 nie=not zapłacił=pay | O2 rachunku=bill .
      clauses: 2=main
  questions:
    - Kto hałasował? | Kotek. | Złodziej. | Jeż.
    - Gdzie zasnął gość? | W czapce Toma. | W pudełku. | Na patelni.

reports:
  title: Sprawozdania
  patterns:
    naming-an-action:
      name: Czynność ujęta jako rzecz
      shape: V+nie … V O
      notes: action-as-noun-with(-nie) form-needed(GENITIVE)
      forms:
        - wyburzyć teatr → wyburzenie teatru
        - odkryć gatunek → odkrycie gatunku
        - kontrolować sprzęt → kontrola sprzętu
    formal-links:
      name: Łączenie myśli w stylu oficjalnym
      shape:
        - ze względu na M S V
        - zgodnie z M S V
      notes: formal-link-with(ze_względu_na) preposition-takes-case(z_powodu,GENITIVE) preposition-takes-case(zgodnie_z,INSTRUMENTAL)
      forms:
        - faktura → w sprawie faktury
        - awaria → z powodu awarii
        - koszty → pod względem kosztów
  sentences:
    naming-an-action.1:
      say: S renowacja=restoration@action-as-noun-with(renowacja) starego=old mostu=bridge+GENITIVE | V potrwa=take-time+FUTURE | T co_najmniej=at-least dwa=two lata=year+PLURAL .
      also: T V S
      not: starego mostu > stary most / starego most @form-needed(GENITIVE) / od starego mostu @word-not-needed(od)
    naming-an-action.2:
      say: S wyburzenie=demolition@action-as-noun-with(-nie) teatru=theater+GENITIVE | V wywołało=provoke+PAST | O falę=wave skarg=complaint+PLURAL okolicznych=local:okoliczny mieszkańców=resident+PLURAL .
      also: O V S
      not: wyburzenie teatru > wyburzenie teatr @form-needed(GENITIVE) / wyburzyć teatru / wyburzając teatru @form-needed(VERBAL_NOUN)
    naming-an-action.3:
      say: S regularna=regular kontrola=inspection@action-as-noun-with(kontrola) sprzętu=equipment+GENITIVE | M znacząco=substantially | V zmniejsza=reduce:zmniejszać | O prawdopodobieństwo=likelihood wypadku=accident .
      also:
        - S V (M O)
        - O M V S
    naming-an-action.4:
      say: S nasza=our współpraca=collaboration z=with uniwersytetem=university | V doprowadziła=lead-to+PAST | O do=to odkrycia=discovery@action-as-noun-with(-cie) nowego=new gatunku=species+GENITIVE .
      also: O V S
      not: odkrycia > odkryć / odkryli @form-needed(VERBAL_NOUN) / odkrycie @preposition-takes-case(do,GENITIVE)
    naming-an-action.5:
      say: S zawieszenie=suspension@action-as-noun-with(-nie) połączenia=service-transport+GENITIVE promowego=ferry:promowy | M zupełnie=completely | V odcięło=cut:odciąć+PAST>leave-in-state+isolated | O kilka=a-few wiosek=village+PLURAL | P od=from:od świata=world>isolated .
      also: S (M V (O P) / V (M O P))
    formal-links.1:
      say: M ze_względu=in-view-of@formal-link-with(ze_względu_na) na=in-view-of+PART uszkodzenia=damage+PLURAL konstrukcji=structural:konstrukcja | S biblioteka=library | V pozostanie=remain+FUTURE | C zamknięta=closed | T do_odwołania=indefinitely .
      also: (M S) (V (C T) / T V C) / S V (C T) M
      not: ze_względu na > ze_względu / ze_względu do / na ze_względu @fixed-expression(ze_względu_na)
    formal-links.2:
      say: V piszę=write+i | M w_sprawie=with-regard-to@formal-link-with(w_sprawie) faktury=invoice+GENITIVE , | O2 którą=RELATIVE | V2 wysłał=send+PAST | S2 pan=you:pan+POLITE | T2 w=in zeszłym=last-previous tygodniu=week .
      clauses: 2=in-M
      also: V M , O2 (T2 (V2 S2)) / V M , O2 S2 T2 V2
      not: faktury > faktura / fakturę / fakturze @preposition-takes-case(w_sprawie,GENITIVE)
    formal-links.3:
      say: M z_powodu=owing-to@formal-link-with(z_powodu) awarii=malfunction technicznej=technical | V musieliśmy=must+PAST+we | Vb przełożyć=postpone | O pańską=your:pański+POLITE wizytę=appointment .
      also:
        - V Vb O M / V M Vb O
        - z powodu technicznej awarii musieliśmy przełożyć pańską wizytę.
        - musieliśmy przełożyć pańską wizytę z powodu technicznej awarii.
    formal-links.4:
      say: M zgodnie_z=in-accordance-with@formal-link-with(zgodnie_z) nowymi=new zasadami=rule+PLURAL+INSTRUMENTAL | S wszyscy=all:wszyscy kandydaci=applicant+PLURAL | V muszą=must | Vb spełniać=meet-satisfy | O te_same=same kryteria=criterion+PLURAL .
      also: S (M V) Vb O / S V Vb O M
      not: nowymi zasadami > nowe zasady / nowymi zasady / nowymi zasad @preposition-takes-case(zgodnie_z,INSTRUMENTAL)
    formal-links.5:
      say: M pod_względem=in-terms-of@formal-link-with(pod_względem) kosztów=cost-noun+PLURAL | S różnica=difference między=between obiema=both:oba>two opcjami=option+PLURAL | V jest=be | C znikoma=negligible .
      also:
        - S (M V) C / S V C M
        - różnica pod względem kosztów między obiema opcjami jest znikoma.
    story.1:
      say: S raport=report Niny=nina | V wykazał=show:wykazać , | L2 że=that-clause | S2 usuwanie=removal dzikiej=wild roślinności=vegetation | V2 jest=be | C2 szkodliwe=detrimental | M2 dla=for pszczół=bee w=in mieście=town .
      clauses: 2=O
    story.2:
      say: M w_świetle=in-view-of:w_świetle tych=this wyników=result | V zalecam=recommend:zalecać+i | O utworzenie=create+VERBAL_NOUN łąki=meadow , | P2 na=on której=RELATIVE>where | V2 będą=FUTURE mogły=can | V2b rozkwitać=flourish | S2@new-subject-last polne_kwiaty=wildflower .
      clauses: 2=in-O
    story.3:
      say: M z_powodu=owing-to ograniczeń=constraint finansowych=financial | S miasto=town | V mogło=can | X@particle-before-focus(jedynie) jedynie=only:jedynie | Vb ufundować=offer:ufundować | O nagrodę=prize za=for:za ogród=garden z=with największą=big+SUPERLATIVE>most liczbą=number:liczba pszczół=bee .
    story.4:
      say: T po=after metodycznej=methodical kontroli=inspection czterdziestu=forty ogrodów=garden | S jurorzy=judge-contest | V ogłosili=announce | O swoją=their:swój decyzję=decision .
    story.5:
      say: C zwycięzcą=winner | V został=become:zostać>be | S@new-subject-last Omar=omar , | S2 który=RELATIVE | T2 od=since kwietnia=april | X2 po_prostu=simply | V2 zapominał=forget:zapominać | V2b skosić=cut:skosić | O2 trawę=grass .
      clauses: 2=in-S
  questions:
    - Dlaczego miasto nie utworzyło łąki? | Brakowało mu pieniędzy. | Brakowało mu ziemi. | Nie ufało raportowi.
    - Dlaczego wygrał Omar? | Nie kosił trawy. | Posadził róże. | Kupił pszczoły.

careful-claims:
  title: Ostrożne sądy
  patterns:
    tendencies-and-appearances:
      name: Skłonności i pozory
      shape:
        - S na ogół V O
        - S zdaje się Vb+ć O
      notes: tendency-with(na_ogół) seeming-with(zdawać_się) one-verb-changes
      forms:
        - łagodzi → zdaje się łagodzić
        - ufam → jestem skłonna ufać
    partial-denial:
      name: Zaprzeczanie tylko częściowe
      shape:
        - S niekoniecznie V C
        - nie wszystko , co V , jest C
        - nie chodzi o to , że V
      notes: partial-denial-with(niekoniecznie) partial-denial-with(nie_zawsze) negation-before-denied
  sentences:
    tendencies-and-appearances.1:
      say: S osoby=person+PLURAL>people wykonujące=do:wykonywać+PARTICIPLE pracę=job siedzącą=sedentary | T na_ogół=generally>tend@tendency-with(na_ogół) | V cierpią=suffer | O na=from:na bóle=pain+PLURAL pleców=back-body i=and zmęczenie=fatigue .
      also:
        - S V T O / T S V O
        - osoby wykonujące siedzącą pracę na ogół cierpią na bóle pleców i zmęczenie.
        - osoby wykonujące pracę siedzącą na ogół cierpią na zmęczenie i bóle pleców.
        - osoby wykonujące siedzącą pracę cierpią na ogół na bóle pleców i zmęczenie.
        - na ogół osoby wykonujące siedzącą pracę cierpią na bóle pleców i zmęczenie.
        - osoby wykonujące siedzącą pracę na ogół cierpią na zmęczenie i bóle pleców.
    tendencies-and-appearances.2:
      say: S nowy=new lek=medicine:lek | V zdaje=seem:zdawać_się@seeming-with(zdawać_się) się=REFLEXIVE | Vb łagodzić=alleviate | O ból=pain , | V2 nie=not>without powodując=cause+CONVERB | O2 poważnych=serious skutków_ubocznych=side-effect+PLURAL .
      also: S , V2 O2 , V Vb O / V2 O2 , S V Vb O
      not: zdaje się łagodzić > zdaje łagodzić @reflexive-verb(się) / zdaje się łagodząc / zdaje się łagodzenie @form-needed(INFINITIVE)
    tendencies-and-appearances.3:
      say: V jestem=be+i | C skłonna=prone:skłonny>tend@tendency-with(skłonny) | Vb ufać=trust | O [ swojej=my:swój ] intuicji=intuition , | L2 kiedy=when-link | V2 muszę=must+i | M2 szybko=quickly | V2b decydować=decide .
      also: (V C) Vb O , L2 V2 (M2 V2b) / L2 V2 (M2 V2b) , (V C) Vb O
      not: skłonna ufać > skłonna ufam / skłonna ufając @form-needed(INFINITIVE) / skłonny ufać @form-matches-speaker
    tendencies-and-appearances.4:
      say: S ten=this obraz=painting | V zdaje=seem:zdawać_się@seeming-with(zdawać_się) się=REFLEXIVE | Vb przedstawiać=portray | O rodzinę=family chłopów=peasant+PLURAL | V2@relative-after-noun wracających=return:wracać+PARTICIPLE | P2 z=from pola=field .
      clauses: 2=in-O
      also: ten obraz zdaje się przedstawiać rodzinę wracających z pola chłopów.
      not: zdaje się > zdaje @reflexive-verb(się) / pojawia się @word-for-this-sense(zdawać_się,pojawiać_się) / zdają się @verb-agrees
    tendencies-and-appearances.5:
      say: S uczniowie=student:uczeń+PLURAL | T częściej=often+COMPARATIVE>more+likely@tendency-with(częściej) | V bujają_w_obłokach=daydream , | L2 kiedy=when-link | S2 lekcje=lesson+PLURAL | V2 są=be | C2 długie=long i=and monotonne=monotonous .
      also:
        - L2 S2 V2 C2 , S (T V) / S V T , L2 S2 V2 C2
        - uczniowie częściej bujają w obłokach, kiedy lekcje są monotonne i długie.
        - kiedy lekcje są monotonne i długie, uczniowie częściej bujają w obłokach.
    partial-denial.1:
      say: S drogie=expensive materiały=material+PLURAL | X niekoniecznie=not+necessarily:niekoniecznie@partial-denial-with(niekoniecznie) | V są=be | C trwalsze=durable+COMPARATIVE | M od=than:od tanich=cheap .
      also: S V X C M
      not: niekoniecznie są > niekonieczne są / niekonieczny są @form-needed(ADVERBIAL) / niekoniecznie jest @verb-agrees
    partial-denial.2:
      say: V nie=not@partial-denial-with(nie_chodzi_o_to) chodzi_o_to=be:chodzić_o , | L2 że=that-clause | V2 jestem=be+i | C2 cyniczna=cynical ; | X3 po_prostu=simply | V3 potrzebuję=need+i | O3 wiarygodnych=credible dowodów=evidence .
      clauses: 2=O 3=main
      also: V , L2 V2 C2 ; V3 X3 O3
    partial-denial.3:
      say: S nie=not@partial-denial-with(nie_wszystko) wszystko=everything , | O2 co=RELATIVE | S2 firma=company | V2 może=can | M2 legalnie=legally | V2b zrobić=do:zrobić , | V jest=be | C etyczne=ethical .
      clauses: 2=in-S
      also: S , O2 (S2 (M2 V2-V2b) / V2 (M2 V2b) S2 / M2 V2 V2b S2) , V C / C V S , O2 S2 V2 (M2 V2b)
      not: nie wszystko > wszystko nie @negation-before-denied / nic wszystko / ani wszystko @partial-denial-with(nie_wszystko)
    partial-denial.4:
      say: V nie=not jesteśmy=be+we | M całkiem=entirely@partial-denial-with(nie_całkiem) | C przekonani=convinced , | L2 że=that-clause | S2 zalety=advantage+PLURAL | V2 przeważają=outweigh | O2 nad=over wadami=drawback+PLURAL .
      clauses: 2=O
      also: nie całkiem jesteśmy przekonani, że zalety przeważają nad wadami.
    partial-denial.5:
      say: S najbardziej=most kompetentni=knowledgeable eksperci=expert+PLURAL | T nie=not@partial-denial-with(nie_zawsze) zawsze=always | V są=be | C najlepszymi=good+SUPERLATIVE nauczycielami=teacher+PLURAL .
      also:
        - T S V C / (C T) V S
        - najbardziej kompetentni eksperci nie są zawsze najlepszymi nauczycielami.
        - S V T C
      not: nie zawsze > nie nigdy / nic zawsze / bez zawsze @partial-denial-with(nie_zawsze)
    story.1:
      say: S pełen_obaw=apprehensive Leo=leo | V poprosił=ask-request | O Sarę=sara | Ob o=for:o szczerą=candid opinię=opinion o=about pierwszym=first rozdziale=chapter swojej=his:swój powieści=novel .
    story.2:
      say: V nie=not chodzi_o_to=be:chodzić_o , | L2 że=that-clause | S2 rozdział=chapter | V2 jest=be | C2 zły=bad , | L3 ale=but | S3 twoja=your bohaterka=heroine | V3 bywa=be:bywać>tend+be | C3 strasznie=terribly sarkastyczna=sarcastic .
      clauses: 2=O 3=main
    story.3:
      say: S to=that:to | X niekoniecznie=not+necessarily:niekoniecznie | C wada=flaw , | L2 bo=because | X2 przecież=EMPHASIS | T2 codziennie=every+day:codziennie | V2 ratuje=save+she | X2b też=also | O2 ludzkie=human życie=life .
    story.4:
      say: S Sara=sara | V czytała=read | T dalej=still:dalej>continue | L2 i=and | V2 odkryła=discover , | L3 że=that-clause | S3 bohaterka=heroine | V3 ma=have | O3 zapominalskiego=forgetful męża=husband z=with gitarą=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X po_namyśle=on-reflection | V stwierdzam=say:stwierdzać+i , | L2 że=that-clause | V2 wydaje=seem+she się=REFLEXIVE | C2 bardzo=very spostrzegawczą=perceptive kobietą=woman o=with:o ogromnej=immense cierpliwości=patience .
      clauses: 2=O
  questions:
    - Co Sara początkowo krytykuje? | Sarkazm bohaterki. | Powolną akcję. | Długie opisy.
    - Dlaczego Sara zmienia zdanie? | Rozpoznaje w bohaterce siebie. | Leo pisze rozdział od nowa. | Omar chwali książkę.

negotiating:
  title: Negocjacje
  patterns:
    setting-terms:
      name: Stawianie warunków
      shape: S V O , pod warunkiem że S V
      notes: provided-with(pod_warunkiem_że) tense-matches-time
    taking-precautions:
      name: Na wszelki wypadek
      shape:
        - S V O na wypadek , gdyby S V+ł
        - S V O , inaczej V …
      notes: in-case-with(na_wypadek) verb-form-after(gdyby,PAST) otherwise-with(inaczej)
      forms: inaczej, w przeciwnym razie
  sentences:
    setting-terms.1:
      say: V podpiszemy=sign+FUTURE+we | O umowę=contract , | L2 pod_warunkiem=on-condition-that@provided-with(pod_warunkiem_że) że=that-clause | V2 naprawi=repair+FUTURE | S2 pan=you:pan+POLITE | O2 instalację_wodną=plumbing .
      also: (V O) , L2 (V2 S2) O2 / L2 (V2 S2) O2 , V O
      not: że naprawi > naprawi @word-needed(że) / czy naprawi @fixed-expression(pod_warunkiem_że) / że naprawić @verb-agrees
    setting-terms.2:
      say: V zamienię=swap+FUTURE+i się=REFLEXIVE | M z=with tobą=you | O dyżurami=shift:dyżur+PLURAL , | L2 o_ile=provided-that@provided-with(o_ile) | T2 wcześniej=beforehand | V2 powiesz=tell+FUTURE+you | R2 kierowniczce=manager .
      also: V (M O) , L2 (T2 V2 R2 / V2 (T2 R2)) / L2 (T2 V2 R2 / V2 (T2 R2)) , V (M O)
    setting-terms.3:
      say: S odwiedzający=visitor+PLURAL | V mogą=may-allowed | Vb wejść=enter | P do=into laboratorium=laboratory , | L2 pod_warunkiem=on-condition-that@provided-with(pod_warunkiem_że) że=that-clause | V2 będą=FUTURE+they przestrzegać=comply | O2 zasad=rule+PLURAL bezpieczeństwa=safety .
      also:
        - L2 V2 O2 , S V Vb P / S , L2 V2 O2 , V Vb P
        - P S V Vb , L2 V2 O2
      not: pod_warunkiem że > pod_warunkiem @word-needed(że) / pod_warunkiem co / że pod_warunkiem @fixed-expression(pod_warunkiem_że)
    setting-terms.4:
      say: V zapisała=bequeath+PAST+she | O [ swój=her:swój ] dom=house | R miastu=town+DATIVE , | L2 pod_warunkiem=on-condition-that@provided-with(pod_warunkiem_że) że=that-clause | V2 stanie=become+FUTURE się=REFLEXIVE | S2 [ on=it:on ] | C2 biblioteką=library .
      also:
        - (V (O R) / O V R) , L2 (V2 S2) C2
        - L2 V2 S2 C2 , V (O R)
    setting-terms.5:
      say: S bank=bank | V sfinansuje=finance-verb+FUTURE | O projekt=project , | L2 o_ile=provided-that@provided-with(o_ile) | V2 będzie=FUTURE>oversee | O2 go=it:on | V2b nadzorować=oversee | S2@new-subject-last doświadczony=experienced inżynier=engineer .
      also: S V O , L2 (S2 V2-(O2 V2b)) / L2 (S2 V2-(O2 V2b)) , S V O / S V O , L2 V2b (O2 V2) S2
      not: o_ile > ile / na_ile @provided-with(o_ile) / o_ile że @word-not-needed(że)
    taking-precautions.1:
      say: X proszę=please | V zachować=keep | O kopię=copy:kopia umowy=agreement | L2 na_wypadek=in-case@in-case-with(na_wypadek) , gdyby=if:gdyby | S2 wykonawca=contractor | V2 zmienił=change>change-mind zdanie=opinion:zdanie .
      also: L2 S2 V2 , X V O
      not: zmienił > zmieni / zmienia / zmieniłby @verb-form-after(gdyby,PAST)
    taking-precautions.2:
      say: V musimy=must+we | T dziś=today:dziś | Vb potwierdzić=confirm | O rezerwację=booking , | L2 [ bo=because ] inaczej=otherwise@otherwise-with(inaczej) | V2 stracimy=forfeit+FUTURE+we | O2 zadatek=deposit .
      clauses: 2=main
      also:
        - (T V Vb O / V Vb (O T) / O V Vb T) , L2 V2 O2
        - musimy dziś potwierdzić rezerwację, bo stracimy zadatek.
      not: inaczej stracimy > inny stracimy / różnie stracimy @otherwise-with(inaczej) / inaczej straciliśmy @tense-matches-time
    taking-precautions.3:
      say: V przyniosłam=bring:przynieść+PAST+i | O kilka=a-few próbek=sample+PLURAL | L2 na_wypadek=in-case@in-case-with(na_wypadek) , gdyby=if:gdyby | S2 klienci=client+PLURAL | V2 chcieli=want | V2b porównać=compare | O2 kolory=color+PLURAL .
      also: L2 S2 V2 V2b O2 , V O
      not: chcieli > chcą / chcieć / chcieliby @verb-form-after(gdyby,PAST)
    taking-precautions.4:
      say: P na=at:na tym=this bazarze=market:bazar | V musisz=must+you | X się=REFLEXIVE | Vb targować=haggle , | L2 inaczej=otherwise@otherwise-with(inaczej) | V2 zapłacisz=pay+FUTURE+you | M2 dwa_razy=twice więcej=more>much .
      clauses: 2=main
      also:
        - (P V-(X Vb)) , L2 V2 M2 / V X P Vb , L2 V2 M2
        - V P (X Vb) , L2 V2 M2
    taking-precautions.5:
      say: X proszę=please | M jasno=clearly:jasno | V sformułować=formulate | O [ swoje=your:swój ] wymagania=requirement+PLURAL , | L2 w_przeciwnym_razie=otherwise:w_przeciwnym_razie@otherwise-with(w_przeciwnym_razie) | T2 od=from:od początku=outset | V2 będą=exist+FUTURE | S2 nieporozumienia=misunderstanding+PLURAL .
      clauses: 2=main
      also: X (M V O / V (M O)) , L2 (T2 V2 S2 / V2 (T2 S2) / S2 V2 T2)
    story.1:
      say: S Mia=mia | V chciała=want | Vb wynająć=rent-verb | O pusty=empty warsztat=workshop pana_Silvy=mr-silva , | L2 ale=but | V2 obawiała=fear-verb się=REFLEXIVE , | L3 że=that-clause | S3 cena=price | V3 będzie=be | C3 zaporowa=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: V przygotowała=prepare+she | O wymyślne=elaborate przemówienie=speech | L2 na_wypadek=in-case , gdyby=if:gdyby | V2 musiała=must+she | X2 się=REFLEXIVE | M2 z=with nim=he | V2b targować=haggle .
    story.3:
      say: V może=may-allowed | S pani=you:pani | O z=from niego=it:on | Vb korzystać=use:korzystać | M za_darmo=for-free , | L2 pod_warunkiem=on-condition-that że=that-clause | T2 w=on:w niedziele=sunday | V2 będzie=FUTURE>drink | S2 pani=you:pani | V2b pić=drink | M2 ze=with mną=i | O2 herbatę=tea .
    story.4:
      say: V musi=must | R mi=i | S pan=you:pan | Vb pozwolić=let:pozwolić | Vc przynosić=bring | O ciasto=cake:ciasto , | L2 inaczej=otherwise | V2 nie=not mogę=can+i | V2b przyjąć=accept | O2 pańskiej=your:pański oferty=offer-noun .
      clauses: 2=main
    story.5:
      say: S ich=their niedzielna=sunday:niedzielny herbata=tea | V stała=become się=REFLEXIVE | C jedynym=only-adj spotkaniem=appointment:spotkanie , | P2 na=for:na które=RELATIVE | S2 Mia=mia | T2 nigdy=never | V2 się=REFLEXIVE nie=not spóźniała=late:spóźniać_się .
      clauses: 2=in-C
  questions:
    - Czego pan Silva chce w zamian? | Towarzystwa w niedziele. | Pomocy w ogrodzie. | Niewielkiego czynszu.
    - Na co nalega Mia? | Na to, żeby przynosić ciasto. | Na to, żeby pomalować ściany. | Na to, żeby podpisać umowę.

drama:
  title: Zwroty akcji
  patterns:
    instant-succession:
      name: Jedno zdarzenie tuż po drugim
      shape:
        - ledwie S V , S V
        - ledwie S V , a już S V
      notes: as-soon-as-with(ledwie) perfective-for-whole
      forms: ledwie, ledwo
    not-until-then:
      name: Podkreślanie, jak późno coś się dzieje
      shape:
        - dopiero gdy S V , S V
        - dopiero po T S V
      notes: only-after-with(dopiero) particle-before-focus(dopiero)
  sentences:
    instant-succession.1:
      say: L2 ledwie=no-sooner@as-soon-as-with(ledwie) | V2 wsiedliśmy=climb:wsiąść+PAST+we | P2 do=into kanu=canoe , | L [ a=and:a ] | T [ już=already ] | V zaczęło=begin+PAST+it | Vb tonąć=sink-verb .
      also: L2 V2 P2 , L V T Vb
      not: a już zaczęło > niż już zaczęło @word-not-needed(niż) / a już zacznie @tense-matches-time / a już zaczął @verb-agrees-gender
    instant-succession.2:
      say: L2 ledwie=no-sooner@as-soon-as-with(ledwie) | S2 burza=storm | V2 dotarła=reach+PAST | P2 do=to miasta=town , | S światła=light-lamp+PLURAL | V zaczęły=begin+PAST | Vb migotać=flicker .
      also: L2 (S2 V2 P2 / P2 V2 S2) , (S V-Vb) / S2 L2 V2 P2 , S V Vb
      not: ledwie > nie wcześniej / tak wkrótce / trudno @as-soon-as-with(ledwie)
    instant-succession.3:
      say: L2 ledwie=hardly@as-soon-as-with(ledwie) | V2 otworzyłem=open:otworzyć+PAST+i | O2 furtkę=gate , | V@verb-before-new-subject zaatakowała=attack+PAST | O mnie=i | S@new-subject-last wściekła=ferocious gęś=goose .
      also: L2 V2 O2 , S (V O)
      not: ledwie otworzyłem > trudno otworzyłem @word-for-this-sense(ledwie,trudno) / ledwie otworzę @tense-matches-time / ledwie miałem otworzyłem @word-not-needed(miałem)
    instant-succession.4:
      say: L2 ledwie=no-sooner@as-soon-as-with(ledwie) | V2 kupili=buy:kupić+PAST+they | O2 akcje=share-stock+PLURAL , | L [ a=and:a ] | S [ ich=their ] cena=price | V runęła=plummet+PAST .
      also: L2 V2 O2 , L V S
    instant-succession.5:
      say: L2 ledwo=barely@as-soon-as-with(ledwo) | S2 Tom=tom | V2 położył=put+PAST | O2 rybę=fish | P2 na=on stole=table , | S kot=cat | V rzucił=pounce+PAST | X się=REFLEXIVE | O na=on nią=it:ona .
      also: (L2 S2) V2 (O2 P2) , (S V X O / S X (O V) / V X O S)
    not-until-then.1:
      say: T dopiero=only:dopiero@only-after-with(dopiero) po=after zapłaceniu=pay+VERBAL_NOUN | V zrozumiałem=realize+PAST+i , | M2 jaki=how:jaki | V2 byłem=be+PAST+i | C2 naiwny=naive .
      clauses: 2=O
      also: (T V) , M2 (V2 C2) / V , M2 (V2 C2) , T
      not: dopiero po > po dopiero @particle-before-focus(dopiero) / dopóki po / jedyny po @only-after-with(dopiero)
    not-until-then.2:
      say: L2 dopiero=only:dopiero>not+until@only-after-with(dopiero) gdy=when-link:gdy | S2 mgła=fog | V2 opadła=clear-disperse+PAST , | V zobaczyliśmy=see:zobaczyć+PAST+we | O sylwetkę=silhouette zamku=castle .
      also: L2 V2 S2 , V O / (V O) , L2 (S2 V2)
      not: dopiero gdy > nie aż / nie dopóki @only-after-with(dopiero) / dopiero dopóki @fixed-expression(dopiero_gdy)
    not-until-then.3:
      say: T dopiero=only:dopiero@only-after-with(dopiero) po=after długim=long śledztwie=investigation | S dyrektor=director | V przyznał=admit:przyznać_się+PAST | X się=REFLEXIVE | O do=to brania=take+VERBAL_NOUN łapówek=bribe+PLURAL .
      also: T S X V O / S (V X) (O T) / S T V X O / O S V X T
    not-until-then.4:
      say: S te=this nasiona=seed+PLURAL | V wykiełkują=sprout+FUTURE | T dopiero=only:dopiero>not+until@only-after-with(dopiero) [ wtedy=at-that-time ] , | L2 gdy=when-link:gdy | S2 gleba=soil | V2 będzie=be+FUTURE | C2 wystarczająco=enough ciepła=warm .
      also:
        - T , L2 S2 V2 C2 , (S V)
        - L2 S2 V2 C2 , T (S V)
      not: wykiełkują dopiero > wykiełkują dopóki / wykiełkują jedyny @only-after-with(dopiero) / wykiełkowały dopiero @tense-matches-time
    not-until-then.5:
      say: L2 dopiero=only:dopiero@only-after-with(dopiero) kiedy=when-link | V2 dotrzecie=reach+FUTURE+you-plural | P2 na=to:na szczyt=summit , | V zobaczycie=see:zobaczyć+FUTURE+you-plural | O całą=whole panoramę=panorama .
      also: (V O) , L2 V2 P2
    story.1:
      say: L2 ledwie=no-sooner | S2 Leo=leo | V2 dotarł=reach | P2 do=to mostu=bridge , | V zobaczył=see:zobaczyć+he | P w=in rzece=river | O małą=small rękę=hand .
    story.2:
      say: M instynktownie=instinctively | V rzucił=plunge+he się=REFLEXIVE | P do=into lodowatej=icy wody=water | L2 i=and | M2 zaciekle=fiercely | V2 walczył=fight | O2 z=with>against nurtem=current-water .
      clauses: 2=main
    story.3:
      say: L2 dopiero=only:dopiero gdy=when-link:gdy>after | V2 przypłynął=swim:przypłynąć+he | P2 z_powrotem=back , | V zauważył=notice+he , | L3 że=that-clause | V3 uratował=rescue+he | O3 dużą=large lalkę=doll .
      clauses: 3=O
    story.4:
      say: S sytuacja=situation | V wydawała=seem się=REFLEXIVE | C niedorzeczna=ludicrous , | L2 dopóki=until:dopóki | V2@verb-before-new-subject nie=not@empty-negative(dopóki) podbiegła=run:podbiec>come+run | P2 do=toward:do niego=he | S2@new-subject-last zapłakana=tear:zapłakany córeczka=daughter:córeczka Sary=sara .
    story.5:
      say: V szukała=search+she | O tej=that:ten lalki=doll | T cały=whole>all dzień=day , | L2 więc=so | V2 jesteś=be+you | T2 teraz=now | C2 jej=her bohaterem=hero .
      clauses: 2=main
  questions:
    - Co Leo wyciągnął z rzeki? | Lalkę. | Dziecko. | Psa.
    - Kogo ta akcja ratunkowa ucieszyła najbardziej? | Córkę Sary. | Młodszą siostrę Toma. | Szefową Mii.

likeness:
  title: Podobieństwa
  patterns:
    imagined-likeness:
      name: Porównanie z czymś wyobrażonym
      shape: S V tak , jakby S V+ł
      notes: as-if-with(jakby) verb-form-after(jakby,PAST) person-ending-on(jakby)
      forms: jakbym, jakbyś, jakby, jakbyśmy, jakbyście
    drawing-a-parallel:
      name: Wskazywanie analogii
      shape: tak jak S V O , tak S V O
      notes: just-as-with(tak_jak) fixed-pair(jak,tak) parallel-halves
  sentences:
    imagined-likeness.1:
      say: V rozmawia=talk+he | O z=with kolegami=colleague+PLURAL | M [ tak=thus ] , | L2 jakby=as-if@as-if-with(jakby) | V2 byli=be+they | C2 jego=his podwładnymi=subordinate+PLURAL .
      also:
        - O V M , L2 V2 C2 / M V O , L2 V2 C2
        - V M O , L2 V2 C2
      not: byli > są / będą / byliby @verb-form-after(jakby,PAST)
    imagined-likeness.2:
      say: V uśmiechnęła=smile+PAST+she się=REFLEXIVE | M z_wyższością=smugly , | L2 jakby=as-if@as-if-with(jakby) | T2 od=from:od początku=beginning | V2 znała=know:znać+she | O2 odpowiedź=answer-noun .
      also: (V M) , L2 (T2 V2 O2 / V2 (T2 O2) / O2 V2 T2)
    imagined-likeness.3:
      say: M dlaczego=why | V patrzysz=look+you | O na=at:na mnie=i , | L2 jakbym=as-if+i@person-ending-on(jakby) | V2 powiedział=say | O2 coś=something nietaktownego=insensitive ?
      also: M O V , L2 V2 O2
      not: jakbym powiedział > jakby powiedziałem / jakbym powiedziałem @person-ending-on(jakby) / jakbym powiem @verb-form-after(jakby,PAST)
    imagined-likeness.4:
      say: S stara=old pralka=washing-machine | V dudni=rumble , | L2 jakby=as-if@as-if-with(jakby) | P2 przez=through kuchnię=kitchen | V2 przejeżdżał=pass:przejeżdżać | S2@new-subject-last pociąg=train .
      also: S V , L2 (S2 V2 P2 / V2 (P2 S2))
    imagined-likeness.5:
      say: V zużywamy=use:zużywać+we | O wodę=water , | L2 jakby=as-if@as-if-with(jakby) | S2 zasoby=resource+PLURAL naszej=our planety=planet | V2 były=be | C2 nieograniczone=limitless .
      also: O V , L2 S2 V2 C2
      not: były > są / byłyby @verb-form-after(jakby,PAST) / byli @verb-agrees-gender
    drawing-a-parallel.1:
      say: L2 [ tak=thus ] jak=as>just-as@just-as-with(tak_jak) | S2 biegacz=runner | V2 potrzebuje=need | O2 wytrzymałości=stamina , | L@correlative-opens-main(tak) tak=thus | S pisarz=writer | V [ potrzebuje=need ] | O cierpliwości=patience .
      also:
        - L2 S2 V2 O2 , S V O ~L
        - S V2 O , L2 S2 V O2 ~L
      not: tak pisarz > więc pisarz / taki pisarz / niż pisarz @fixed-pair(jak,tak)
    drawing-a-parallel.2:
      say: L2 [ tak=thus ] jak=as>just-as@just-as-with(tak_jak) | S2 piosenka=song | V2 może=can | V2b przywołać=evoke | O2 wspomnienia=memory-recollection+PLURAL , | L@correlative-opens-main(tak) tak=thus | V może=can | O to=it@stand-in-word(to_zrobić) | Vb zrobić=do:zrobić | S@new-subject-last znajomy=familiar zapach=smell-noun .
      also:
        - L2 S2 V2 V2b O2 , L (S V-(O Vb))
        - L2 S2 V2 V2b O2 , (S V-(O Vb)) ~L
        - S V2 V2b O2 , L2 S2 / S , L2 S2 , V2 V2b O2 / L2 S2 , S V2 V2b O2 ~L ~V ~O ~Vb
    drawing-a-parallel.3:
      say: L2 [ tak=thus ] jak=as>just-as@just-as-with(tak_jak) | S2 pasożyty=parasite+PLURAL | V2 osłabiają=weaken | O2 drzewo=tree , | L@correlative-opens-main(tak) tak=thus | S kłamstwo=deceit | V osłabia=weaken | O przyjaźń=friendship .
      also:
        - L2 S2 V2 O2 , S V O ~L
        - S V O , L2 S2 V2 O2 ~L
      not: tak jak > tylko jak / tak jako / tak niż @just-as-with(tak_jak)
    drawing-a-parallel.4:
      say: L2 [ tak=thus ] jak=as>just-as@just-as-with(tak_jak) | S2 [ ja=i ] | V2 uczyłam=learn+PAST | X2 się=REFLEXIVE | O2 od=from:od [ swojej=my:swój ] poprzedniczki=predecessor:poprzedniczka , | L@correlative-opens-main(tak) tak=thus | S pan=you:pan+POLITE | V będzie=FUTURE>learn | X się=REFLEXIVE | Vb uczyć=learn | O ode=from:od mnie=i .
      also:
        - L2 S2 (V2 X2) O2 , L (S V) (X Vb) O
        - (S V) (X Vb) O , L2 S2 (V2 X2) O2 ~L
        - L2 S2 (V2 X2) O2 , S V (X Vb) O ~L
        - V X S Vb O , L2 S2 (V2 X2) O2 ~L
        - L2 S2 (V2 X2) O2 , L V X S Vb O
    drawing-a-parallel.5:
      say: S dzieci=child+PLURAL | V potrzebują=need>rely | O otuchy=reassurance | P od=from:od rodziców=parent+PLURAL , | L2 [ tak=thus ] jak=as>just-as@just-as-with(tak_jak) | S2 rośliny=plant+PLURAL | V2 [ potrzebują=need>rely ] | O2 światła=light .
      also:
        - S V P O , L2 S2 V2 O2 / L2 S2 V O2 , S V2 (O P)
      not: tak jak > tak jako / tak niż / taki jak @just-as-with(tak_jak)
    story.1:
      say: S nowa=new praktykantka=apprentice Toma=tom | V wpatrywała=stare się=REFLEXIVE | O w=at:w przypalony=burn sos=sauce , | L2 jakby=as-if | S2 świat=world | V2 się=REFLEXIVE skończył=end-verb .
    story.2:
      say: L2 tak_jak=just-as | S2 dziecko=child | V2 uczy=learn się=REFLEXIVE | V2b chodzić=walk:chodzić , | M2 upadając=fall:upadać+CONVERB , | L@correlative-opens-main(tak) tak=thus | S kucharz=cook-noun | V uczy=learn się=REFLEXIVE | M na=through:na błędach=mistake .
    story.3:
      say: V wyjął=take-out+he | O zupełnie=completely czarną=black patelnię=frying-pan , | V2 trzymając=hold+CONVERB | O2 ją=it:ona , | L3 jakby=as-if | V3 była=be | C3 cennym=precious klejnotem=gem .
      clauses: 3=under-2
    story.4:
      say: V spaliłem=burn:spalić+i | O ją=it:ona>this | T pierwszego=first dnia=day pracy=job jako=as:jako kucharz=cook-noun , | L2 a=and:a | S2 strażacy=firefighter | V2 musieli=must | V2b przyjeżdżać=come:przyjeżdżać | T2 dwa_razy=twice .
      clauses: 2=main
    story.5:
      say: V roześmiała=laugh:roześmiać_się+she się=REFLEXIVE | L2 i=and | V2 zaczęła=begin | M2 od_nowa=again:od_nowa , | L3 a=and:a | P3 nad=over kuchenką=stove | V3 wiszą=hang | T3 teraz=now | S3@new-subject-last dwie=two czarne=black patelnie=frying-pan .
      clauses: 2=main 3=main
  questions:
    - Dlaczego praktykantka była załamana? | Przypaliła sos. | Stłukła talerz. | Tom na nią nakrzyczał.
    - Kto zniszczył starą patelnię? | Tom. | Omar. | Nina.

degrees:
  title: Kwestia stopnia
  patterns:
    even-less-likely:
      name: Wykluczanie czegoś jeszcze mniej prawdopodobnego
      shape:
        - S nie V O , a co dopiero O
        - S nie V , a tym bardziej nie V
      notes: let-alone-with(a_co_dopiero) let-alone-with(a_tym_bardziej) parallel-halves
    correcting-an-impression:
      name: Prostowanie mylnego wrażenia
      shape:
        - S wcale nie V , lecz V
        - S V nie tyle C , ile C
      notes: far-from-with(wcale_nie) not-so-much-with(nie_tyle) fixed-pair(nie_tyle,ile)
  sentences:
    even-less-likely.1:
      say: S Omar=omar | M ledwo=barely | V umie=can:umieć | Vb ugotować=boil | O jajko=egg , | L2 [ a=and:a ] co_dopiero=let-alone@let-alone-with(a_co_dopiero) | V2 przygotować=prepare | O2 wymyślną=elaborate kolację=dinner .
      clauses: 2=main
      also: S (M V) (Vb O) , L2 V2 O2
      not: co_dopiero przygotować > dopiero przygotować @fixed-expression(a_co_dopiero) / co_dopiero przygotowując / co_dopiero przygotowanie @parallel-halves
    even-less-likely.2:
      say: V nie=not mam=have+i | O czasu=time | Vb przeczytać=read:przeczytać | Ob streszczenia=synopsis , | L@let-alone-with(a_co_dopiero) [ a=and:a ] co_dopiero=let-alone@fixed-expression(a_co_dopiero) | Oc całego=whole scenariusza=screenplay .
      not: a co_dopiero > a dopiero / co_dopiero a / a co tylko @fixed-expression(a_co_dopiero)
    even-less-likely.3:
      say: V nie=not stać=afford:stać_na | E nas=we+ACCUSATIVE | O na=for:na mieszkanie=apartment pod_miastem=suburban:pod_miastem , | L@let-alone-with(a_co_dopiero) [ a=and:a ] co_dopiero=let-alone@fixed-expression(a_co_dopiero) | Ob [ na=for:na ] dom=house na=on nabrzeżu=waterfront .
      also: E V O , L Ob / O (E V) , L Ob
    even-less-likely.4:
      say: S nawet=even zawodowiec=professional-noun | V nie=not umiałby=can:umieć+CONDITIONAL | Vb pracować=work | M z=with taką=such precyzją=precision , | L@let-alone-with(a_co_dopiero) [ a=and:a ] co_dopiero=let-alone@fixed-expression(a_co_dopiero) | Sb@repeat-left-out amator=amateur .
      also: M V Vb S , L Sb / S V M Vb , L Sb / S , L Sb , V Vb M
      not: amator > amatora / amatorem / amatorowi @subject-case(NOMINATIVE)
    even-less-likely.5:
      say: T nigdy=never | V nie=not okazał=show:okazać+PAST+he | O [ żadnej=none>any ] skruchy=remorse , | L2 [ a=and:a ] tym_bardziej=all-the-more>let-alone@let-alone-with(a_tym_bardziej) | V2 nie=not przeprosił=apologize+PAST | O2 za=for:za [ swoje=his:swój ] niewybaczalne=inexcusable zachowanie=behavior .
      clauses: 2=main
      also: V T O , L2 V2 O2
    correcting-an-impression.1:
      say: S mieszkańcy_wioski=villager+PLURAL | X wcale=far-from@far-from-with(wcale_nie) | V nie=not byli=be+PAST | C wrogo_nastawieni=hostile:wrogo_nastawiony , | L2 lecz=but-rather | V2 zaprosili=invite+PAST | O2 nas=we | P2 na=to:na wspólny=share:wspólny posiłek=meal .
      clauses: 2=main
      also: S V X C , L2 V2 O2 P2
    correcting-an-impression.2:
      say: S wartość=value tego=this pierścionka=ring | V jest=be | C nie=not tyle=so-degree:tyle@not-so-much-with(nie_tyle) finansowa=financial , | Cb ile=as:ile sentymentalna=sentimental .
      also: wartość tego pierścionka nie tyle jest finansowa, ile sentymentalna.
      not: ile > niż / jako / że @fixed-pair(nie_tyle,ile)
    correcting-an-impression.3:
      say: S te=this biurokratyczne=bureaucratic procedury=procedure+PLURAL | X wcale=far-from@far-from-with(wcale_nie) | V nie=not oszczędzają=save-economize | O czasu=time , | L2 lecz=but-rather | M2 ogromnie=enormously | V2 komplikują=complicate | O2 naszą=our pracę=work-noun .
      clauses: 2=main
      also:
        - S (X V) O , L2 (M2 V2 O2 / V2 (M2 O2))
        - te procedury biurokratyczne wcale nie oszczędzają czasu, lecz ogromnie komplikują naszą pracę.
      not: wcale nie oszczędzają czasu > wcale oszczędzają czasu @negative-concord(wcale) / daleko nie oszczędzają czasu @far-from-with(wcale_nie) / wcale nie oszczędzają czas @negation-case(GENITIVE)
    correcting-an-impression.4:
      say: S jej=her sukces=success | V wynika=come:wynikać | M nie=not tyle=so-degree:tyle@not-so-much-with(nie_tyle) ze=from szczęścia=luck , | Mb ile=as:ile z=from sumiennej=conscientious pracy=work-noun .
      also: jej sukces nie tyle wynika ze szczęścia, ile z sumiennej pracy.
      not: nie tyle > tyle nie / nie dużo / nie bardzo @fixed-pair(nie_tyle,ile)
    correcting-an-impression.5:
      say: S pani=your:pani+POLITE książka=book | X bynajmniej=far-from:bynajmniej_nie@far-from-with(bynajmniej_nie) | V nie=not jest=be | C powierzchowna=superficial , | L2 lecz=but-rather | V2 stawia=raise-question | O2 głębokie=profound pytania=question+PLURAL o=about niesprawiedliwość=injustice .
      clauses: 2=main
      also: S V X C , L2 V2 O2
    story.1:
      say: T przed=before swoim=her:swój pierwszym=first publicznym=public wykładem=lecture | S Nina=nina | V nie=not mogła=can | Vb się=REFLEXIVE odprężyć=relax:odprężyć_się , | L2 a_co_dopiero=let-alone | V2 spać=sleep .
      clauses: 2=main
    story.2:
      say: V boję=afraid:bać_się+i się=REFLEXIVE | O nie=not tyle=so-degree:tyle mówienia=speak+VERBAL_NOUN , | Ob ile=as:ile pytań=question tego=that:ten ekscentrycznego=eccentric profesora=professor .
    story.3:
      say: M ku=to:ku jej=her przerażeniu=dismay | S profesor=professor | T przez_cały=throughout wykład=lecture | V marszczył_brwi=frown , | L2 a=and:a | T2 potem=then | V2 podniósł=raise | O2 rękę=hand .
      clauses: 2=main
    story.4:
      say: X wcale=far-from | V nie=not skrytykował=criticize:skrytykować | O jej=her badań=research , | L2 lecz=but-rather | V2 nazwał=call-name:nazwać+he | O2 je=it:one | C2 wnikliwymi=insightful | L3 i=and | V3 zaproponował=offer | O3 współpracę=collaboration>collaborate .
      clauses: 2=main 3=main
    story.5:
      say: V marszczył_brwi=frown+he | M tylko=only dlatego=because:dlatego_że , | L2 że=because+PART | V2 zostawił=leave-behind+he | O2 okulary=glasses | P2 w=in pociągu=train .
  questions:
    - Co zaproponował profesor? | Współpracę z Niną. | Publikację jej wykładu. | Poprawienie jej błędów.
    - Dlaczego profesor marszczył brwi? | Nie miał okularów. | Źle słyszał. | Bolała go głowa.
