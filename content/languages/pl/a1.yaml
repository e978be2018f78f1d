first-sentences:
  title: Pierwsze zdania
  patterns:
    who-does-what:
      name: Kto co robi
      shape:
        - S V O
        - V O
      notes: verb-agrees object-case(ACCUSATIVE) subject-in-verb
      forms:
        - pić → piję, pijesz, pije
        - jeść → jemy, jecie, jedzą
        - herbata → herbatę
        - chleb → chleb
    who-someone-is:
      name: Kim ktoś jest
      shape: S jest C
      notes: be-for-identity(być) complement-case(INSTRUMENTAL) subject-in-verb
      forms:
        - być → jestem, jesteś, jest, jesteśmy, jesteście, są
        - nauczyciel → nauczycielem
        - lekarka → lekarką
        - sąsiedzi → sąsiadami
  sentences:
    who-does-what.1:
      say: S Mia=mia | V pije=drink@verb-agrees | O herbatę=tea+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: O V S
      not: pije herbatę > pije herbata @object-case(ACCUSATIVE) / piją herbatę / pić herbatę @verb-agrees
    who-does-what.2:
      say: V mówię=speak+i@subject-in-verb | M po=in:po angielsku=english@fixed-expression(po_angielsku) .
      also: M V
      not: po angielsku > angielski / po angielski / angielsku po @fixed-expression(po_angielsku)
      notes: subject-in-verb
    who-does-what.3:
      say: V potrzebujemy=need+we@subject-in-verb | O taksówki=taxi+GENITIVE@verb-takes-case(potrzebować,GENITIVE) .
      also: O V
      not: taksówki > taksówka / taksówką / taksówce @verb-takes-case(potrzebować,GENITIVE)
      notes: subject-in-verb
    who-does-what.4:
      say: S Omar=omar | V kupuje=buy@verb-agrees | O chleb=bread .
      also: O V S
      not: kupuje > kupować / kupują / kupuję @verb-agrees
    who-does-what.5:
      say: S dzieci=child+PLURAL | V jedzą=eat@verb-agrees | O jabłka=apple+PLURAL .
      also: O V S
      not: jedzą > je / jeść / jem @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V jest=be@be-for-identity(jest) | C lekarką=doctor:lekarka+INSTRUMENTAL@complement-case(INSTRUMENTAL) .
      also: C V S
      not: jest lekarką > jest lekarka / jest lekarkę @complement-case(INSTRUMENTAL) / są lekarką @verb-agrees
    who-someone-is.2:
      say: V jestem=be+i@subject-in-verb | C studentką=student:studentka+INSTRUMENTAL@complement-case(INSTRUMENTAL) .
      also: C V
      not: jestem studentką > jestem studentkę / jestem studentki @complement-case(INSTRUMENTAL) / być studentką @verb-agrees
      notes: subject-in-verb
    who-someone-is.3:
      say: S [ on=he ] | V jest=be | C nauczycielem=teacher+INSTRUMENTAL@complement-case(INSTRUMENTAL) .
      also: V S C / C V S
      not: jest nauczycielem > jest nauczyciela / jest nauczycielowi @complement-case(INSTRUMENTAL) / jestem nauczycielem @verb-agrees
    who-someone-is.4:
      say: V jesteśmy=be+we@subject-in-verb | C sąsiadami=neighbor+PLURAL+INSTRUMENTAL@complement-case(INSTRUMENTAL) .
      also: C V
      not: sąsiadami > sąsiadów / sąsiadom @complement-case(INSTRUMENTAL) / sąsiad @plural-form
    who-someone-is.5:
      say: V jesteś=be+you@subject-in-verb | C artystką=artist:artystka+INSTRUMENTAL@complement-case(INSTRUMENTAL) !
      also: C V
      not: artystką > artystkę / artystki @complement-case(INSTRUMENTAL) / artystami @form-matches-listener
    story.1:
      say: S Tom=tom i=and Mia=mia | V są=be | C sąsiadami=neighbor .
    story.2:
      say: S Tom=tom | V przyrządza=cook:przyrządzać | O rybę=fish .
    story.3:
      say: S Mia=mia | V otwiera=open | O okno=window .
    story.4:
      say: S kot=cat | V kradnie=steal | O rybę=fish !
    story.5:
      say: S Tom=tom i=and Mia=mia | V śmieją=laugh się=REFLEXIVE .
    story.6:
      say: V jedzą=eat+they | O chleb=bread .
    story.7:
      say: T teraz=now | V są=be+they | C przyjaciółmi=friend .
  questions:
    - Kto otwiera okno? | Mia. | Tom. | Kot.
    - Co jedzą Tom i Mia? | Chleb. | Rybę. | Jabłka.

daily-life:
  title: Życie codzienne
  patterns:
    saying-when:
      name: Kiedy coś się dzieje
      shape:
        - S V T
        - T V O
      notes: time-first time-after-verb present-for-habit
      forms:
        - noc → w nocy
        - niedziela → w niedziele
        - dziewiąta → o dziewiątej
    saying-where:
      name: Gdzie coś się dzieje
      shape: S V P
      notes: place-after-verb location-case(LOCATIVE) preposition-takes-case(blisko,GENITIVE)
      forms:
        - dom → w domu
        - stół → na stole
        - łóżko → pod łóżkiem
        - rzeka → blisko rzeki
  sentences:
    saying-when.1:
      say: S Nina=nina | V biega=run@present-for-habit | T rano=morning .
      also: (S T) V / T V S
      not: rano > w rano @word-not-needed(w) / o rano @word-not-needed(o) / przy rano @word-not-needed(przy)
    saying-when.2:
      say: T dzisiaj=today@time-first | V pracuję=work+i@subject-in-verb .
      also: V T
      not: dzisiaj pracuję > w dzisiaj pracuję @word-not-needed(w) / o dzisiaj pracuję @word-not-needed(o) / dzisiaj pracować @verb-agrees
    saying-when.3:
      say: O bank=bank | V otwierają=open+they@people-in-general-with(otwierają) | T o=at:o@time-marker(o) [ godzinie=oclock ] dziewiątej=nine:dziewiąta .
      also:
        - T V O / V O T
        - T O V / V T O / O T V
      not: o godzinie dziewiątej > w godzinie dziewiątej @time-marker(o) / o godzinie dziewięć @form-of-word(dziewięć,dziewiątej) / o godzinie dziewiąta @time-case(LOCATIVE)
    saying-when.4:
      say: T w=on:w@time-marker(w) niedziele=sunday+PLURAL | V gramy=play+we | O w=in@verb-takes-preposition(grać,w) piłkę=soccer [ nożną=soccer+PART ] .
      also: V (O T) / O V T
      not: w niedziele > na niedziele / o niedziele @time-marker(w) / w niedzielach @time-case(ACCUSATIVE)
    saying-when.5:
      say: S [ on=he ] | V pisze=write | T w=at:w@time-marker(w) nocy=night .
      also:
        - (S T) V
        - T V S
      not: w nocy > na nocy / o nocy @time-marker(w) / nocy w @word-before-noun(w)
    saying-where.1:
      say: S Sara=sara | V pracuje=work | P w=in@place-marker(w) szpitalu=hospital+LOCATIVE@location-case(LOCATIVE) .
      also:
        - P V S
        - P S V
      not: w szpitalu > w szpital / w szpitala @location-case(LOCATIVE) / do szpitalu @place-marker(w)
    saying-where.2:
      say: V mieszkam=live+i | P blisko=near rzeki=river+GENITIVE@preposition-takes-case(blisko,GENITIVE) .
      also: P V
      not: rzeki > rzeka / rzekę / rzece @preposition-takes-case(blisko,GENITIVE)
    saying-where.3:
      say: S klucze=key+PLURAL | V są=be | P na=on@place-marker(na) stole=table+LOCATIVE@location-case(LOCATIVE) .
      also: P V S
      not: na stole > na stół / na stołu @location-case(LOCATIVE) / stole na @word-before-noun(na)
    saying-where.4:
      say: S kot=cat | V śpi=sleep | P pod=under łóżkiem=bed+INSTRUMENTAL@preposition-takes-case(pod,INSTRUMENTAL) .
      also:
        - P V S
        - P S V
      not: łóżkiem > łóżko / łóżku / łóżka @preposition-takes-case(pod,INSTRUMENTAL)
    saying-where.5:
      say: V jesteśmy=be+we | P w=in domu=home+LOCATIVE@location-case(LOCATIVE) .
      also: P V
    story.1:
      say: S Omar=omar | V pracuje=work | P w=in szkole=school .
    story.2:
      say: T dzisiaj=today | V budzi=wake-up+he się=REFLEXIVE | Tb późno=late-adv .
    story.3:
      say: V je=eat+he | O śniadanie=breakfast | P w=in autobusie=bus .
    story.4:
      say: T o=at:o ósmej=eight:ósma | V jest=be+he | P w=in klasie=classroom .
    story.5:
      say: L ale=but | O@topic-first dzieci=child+GENITIVE | P tam=there | V nie=not ma=have>be@absence-with(nie_ma) .
    story.6:
      say: T o=at:o dziewiątej=nine:dziewiąta | V dzwoni=call | S@new-subject-last Sara=sara .
    story.7:
      say: X Omarze=omar+VOCATIVE@address-form , | T dzisiaj=today | V jest=be | S święto=holiday !
  questions:
    - Gdzie Omar je śniadanie? | W autobusie. | W domu. | W szkole.
    - Kiedy dzwoni Sara? | O dziewiątej. | O ósmej. | W nocy.

yes-and-no:
  title: Tak i nie
  patterns:
    saying-no:
      name: Przeczenie
      shape:
        - S nie V O
        - O nie ma P
      notes: negation-before-verb negation-case(GENITIVE)
      forms:
        - piję kawę → nie piję kawy
        - jem mięso → nie jem mięsa
        - telefon jest → telefonu nie ma
    yes-no-questions:
      name: Pytania z odpowiedzią „tak” lub „nie”
      shape:
        - czy S V O ?
        - V O ?
      notes: question-with(czy) question-by-intonation polite-you(pani)
      forms:
        - mówisz → czy mówisz?
        - czy mówisz? → czy mówi pan?, czy mówi pani?
  sentences:
    saying-no.1:
      say: V nie=not@negation-before-verb jem=eat+i | O mięsa=meat+GENITIVE@negation-case(GENITIVE) .
      also: O V
      not: nie jem mięsa > nie jem mięso / nie jem mięsem @negation-case(GENITIVE) / jem nie mięsa @negation-before-verb
    saying-no.2:
      say: S Mia=mia | V nie=not@negation-before-verb pije=drink | O kawy=coffee+GENITIVE@negation-case(GENITIVE) .
      also:
        - (S O) V
        - O V S
      not: nie pije kawy > nie pije kawę / nie pije kawa @negation-case(GENITIVE) / pije nie kawy @negation-before-verb
    saying-no.3:
      say: X przepraszam=sorry , | V nie=not@negation-before-verb rozumiem=understand+i .
      also: V , X
    saying-no.4:
      say: V nie=not@negation-before-verb jesteśmy=be+we | C turystami=tourist+PLURAL+INSTRUMENTAL .
      also: C V
      not: nie jesteśmy turystami > jesteśmy turystami nie @negation-before-verb / nie jesteśmy turystów / nie jesteśmy turysta @complement-case(INSTRUMENTAL)
    saying-no.5:
      say: O@topic-first telefonu=phone+GENITIVE@negation-case(GENITIVE) | V nie=not ma=have>be@absence-with(nie_ma) | P w=in torbie=bag .
      also: (O V P)
      not: telefonu nie ma > telefon nie ma @negation-case(GENITIVE) / telefonu nie są @absence-with(nie_ma) / telefonu ma nie @negation-before-verb
    yes-no-questions.1:
      say: X [ czy=QUESTION@question-with(czy) ] | V mówi=speak | S pani=you:pani+POLITE@polite-you(pani) | M po=in:po angielsku=english ?
      also: X S V M
      not: mówi pani > mówisz pani / mówić pani @verb-agrees / mówi pan @form-matches-listener
    yes-no-questions.2:
      say: X [ czy=QUESTION@question-with(czy) ] | V potrzebujesz=need+you | O pomocy=help-noun+GENITIVE ?
      not: czy potrzebujesz pomocy > potrzebujesz czy pomocy @question-particle-first(czy) / czy potrzebujesz pomoc @verb-takes-case(potrzebować,GENITIVE) / czy potrzebować pomocy @verb-agrees
    yes-no-questions.3:
      say: X [ czy=QUESTION@question-with(czy) ] | S pociąg=train | Xb się=REFLEXIVE@reflexive-verb(się) | P tutaj=here | V zatrzymuje=stop ?
      also:
        - X (S P (Xb V) / S V Xb P / P V Xb S / P S Xb V / P Xb V S)
        - X (S Xb V P / P S V Xb / V Xb P S)
    yes-no-questions.4:
      say: X [ czy=QUESTION@question-with(czy) ] | S Leo=leo | V jest=be | P w=in hotelu=hotel ?
      also: X (V S P / P V S)
      not: czy Leo jest > Leo jest czy / jest czy Leo @question-particle-first(czy) / czy Leo są @verb-agrees
    yes-no-questions.5:
      say: X [ czy=QUESTION@question-with(czy) ] | S [ oni=they ] | V znają=know:znać | O adres=address ?
      also: X V S O
      not: czy oni znają > oni znają czy @question-particle-first(czy) / czy oni wiedzą @word-for-this-sense(znać,wiedzieć) / czy oni zna @verb-agrees
    story.1:
      say: S kot=cat | V nie=not je=eat | L2 i=and | S2 pan_Silva=mr-silva | V2 dzwoni=call | R2 do=to Sary=sara .
      clauses: 2=main
    story.2:
      say: X czy=QUESTION | S kot=cat | V potrzebuje=need | O lekarstwa=medicine ?
    story.3:
      say: X przepraszam=sorry , | V nie=not wiem=know+i .
    story.4:
      say: T wieczorem=evening | S Sara=sara | V widzi=see | O Toma=tom i=and kota=cat | P w=in ogrodzie=garden .
    story.5:
      say: X Tom=tom , | Xb czy=QUESTION | S ty=you | V karmisz=feed | O tego=this kota=cat ?
    story.6:
      say: X tak=yes , | L i=and | S Mia=mia | Xb też=also | O go=he>cat | V karmi=feed .
    story.7:
      say: X panie_Silva=mr-silva+VOCATIVE , | S kot=cat | V nie=not potrzebuje=need | O lekarza=doctor !
  questions:
    - Gdzie Sara widzi kota? | W ogrodzie. | Pod łóżkiem. | Blisko rzeki.
    - Kto karmi kota? | Tom i Mia. | Sara i Omar. | Leo i Nina.

family:
  title: Rodzina
  patterns:
    having-something:
      name: Co ktoś ma
      shape: S ma O
      notes: have-with(mieć) object-case(ACCUSATIVE) negation-case(GENITIVE)
      forms:
        - mieć → mam, masz, ma, mamy, macie, mają
        - córka → córkę
        - brat → brata
        - mam samochód → nie mam samochodu
    whose-it-is:
      name: Czyje to jest
      shape:
        - to jest mój …
        - S jest C
      notes: possessive-agrees owner-after-thing owner-case(GENITIVE)
      forms:
        - mój, moja, moje
        - twój, twoja, twoje
        - jego, jej, ich
        - Sara → mąż Sary
  sentences:
    having-something.1:
      say: S Tom=tom | V ma=have@have-with(mieć) | O psa=dog+ACCUSATIVE@animate-object .
      also: O V S
      not: ma psa > ma pies / ma psem @object-case(ACCUSATIVE) / mają psa @verb-agrees
    having-something.2:
      say: V mam=have+i@have-with(mieć) | O starszego=old+COMPARATIVE brata=older-brother+ACCUSATIVE@animate-object .
      also: O V
      not: starszego brata > starszy brat / starszego bratem @object-case(ACCUSATIVE) / starszy brata @adjective-agrees
    having-something.3:
      say: X [ czy=QUESTION ] | V ma=have@have-with(mieć) | S pani=you:pani+POLITE@polite-you(pani) | O dzieci=child+PLURAL ?
      also: X S V O
      not: ma pani > masz pani / mają pani @verb-agrees / ma pan @form-matches-listener
    having-something.4:
      say: S [ oni=they ] | V mają=have@have-with(mieć) | O córkę=daughter+ACCUSATIVE .
    having-something.5:
      say: V nie=not mamy=have+we | O samochodu=car+GENITIVE@negation-case(GENITIVE) .
      also: O V
      not: samochodu > samochód / samochodem / samochodzie @negation-case(GENITIVE)
    whose-it-is.1:
      say: S to=this:to | V [ jest=be ] | C moja=my+FEMININE@possessive-agrees rodzina=family .
      also: V S C
      not: moja > mój / moje / moi @possessive-agrees
    whose-it-is.2:
      say: S Omar=omar | V jest=be | C mężem=husband+INSTRUMENTAL Sary=sara+GENITIVE@owner-case(GENITIVE) .
      also:
        - C V S
        - Omar jest Sary mężem.
      not: Sary > Sara / Sarę / Sarą @owner-case(GENITIVE)
    whose-it-is.3:
      say: X [ czy=QUESTION ] | S to=this:to | V [ jest=be ] | C twój=your+MASCULINE@possessive-agrees parasol=umbrella ?
      also: X V S C
      not: twój > twoja / twoje / twoi @possessive-agrees
    whose-it-is.4:
      say: S jej=her@word-never-changes(jej) matka=mother | V jest=be | C pielęgniarką=nurse+INSTRUMENTAL .
      also: C V S
    whose-it-is.5:
      say: S nasi=our+PLURAL@possessive-agrees rodzice=parent+PLURAL | V mają=have | O gospodarstwo=farm .
      also: O V S
      not: nasi > nasze / nasz / nasza @possessive-agrees
    story.1:
      say: S Mia=mia | V znajduje=find:znajdować | O zdjęcie=photo | P w=in książce=book pana_Silvy=mr-silva+GENITIVE .
    story.2:
      say: P na=on zdjęciu=photo | V jest=be | S młody=young mężczyzna=man | Pb na=on motocyklu=motorcycle .
    story.3:
      say: X czy=QUESTION | S to=this:to | C pana=your:pana+POLITE syn=son ?
    story.4:
      say: X nie=no , | S to=that:to | C ja=i !
    story.5:
      say: S motocykl=motorcycle | V jest=be | P w=in moim=my garażu=garage , | L2 a=and:a | S2 ja=i | V2 mam=have | O2 kluczyk=key:kluczyk .
      clauses: 2=main
    story.6:
      say: V ma=have | S pani=you:pani | T dzisiaj=today | O czas=time ?
    story.7:
      say: T po_południu=afternoon:po_południu | S sąsiedzi=neighbor | V widzą=see | O Mię=mia i=and pana_Silvę=mr-silva | P na=on motocyklu=motorcycle !
  questions:
    - Gdzie Mia znajduje zdjęcie? | W książce. | W torbie. | W garażu.
    - Kto jest na zdjęciu? | Pan Silva. | Syn pana Silvy. | Mąż Sary.

at-home:
  title: W domu
  patterns:
    describing-things:
      name: Jakie coś jest
      shape: S jest C
      notes: adjective-agrees complement-after-verb
      forms:
        - dom jest mały
        - kuchnia jest mała
        - okno jest małe
        - okna są małe
    what-is-there:
      name: Co gdzie jest
      shape:
        - P jest S
        - P nie ma O
      notes: existence-with(jest) new-subject-last absence-with(nie_ma)
      forms:
        - jest drzewo → są drzewa
        - jest mleko → nie ma mleka
  sentences:
    describing-things.1:
      say: S kuchnia=kitchen | V jest=be | C mała=small+FEMININE@adjective-agrees .
      also: C V S
      not: mała > mały / małe / mali @adjective-agrees
    describing-things.2:
      say: S woda=water | V jest=be | C zimna=cold+FEMININE@adjective-agrees .
      also: C V S
      not: zimna > zimny / zimne / zimno @adjective-agrees
    describing-things.3:
      say: S pana=your:pana+POLITE dom=house | V jest=be | C piękny=beautiful+MASCULINE@adjective-agrees !
      also:
        - C V S
        - dom pana jest piękny!
    describing-things.4:
      say: X [ czy=QUESTION ] | S ręczniki=towel+PLURAL | V są=be | C czyste=clean+PLURAL@adjective-agrees ?
      also: X C V S
      not: są czyste > są czysty / są czyści @adjective-agrees / jest czyste @verb-agrees
    describing-things.5:
      say: V jestem=be+i | C bardzo=very zmęczona=tired+FEMININE@form-matches-speaker .
      also:
        - C V
        - bardzo jestem zmęczona.
      not: zmęczona > zmęczony / zmęczone / zmęczeni @form-matches-speaker
    what-is-there.1:
      say: P w=in ogrodzie=garden | V jest=exist@existence-with(jest) | S@new-subject-last drzewo=tree .
      also: V (S P) / S V P
      not: jest > ma @existence-with(jest) / są / być @verb-agrees
    what-is-there.2:
      say: P na=on półce=shelf | V są=exist@existence-with(są) | S@new-subject-last filiżanki=cup+PLURAL .
      also: V (S P) / S V P
      not: są > jest / być / jesteście @verb-agrees
    what-is-there.3:
      say: X [ czy=QUESTION ] | P w=in łazience=bathroom | V jest=exist@existence-with(jest) | S@new-subject-last prysznic=shower ?
      also: X (V (S P) / S V P)
    what-is-there.4:
      say: P w=in lodówce=fridge | V nie=not ma=have>exist@absence-with(nie_ma) | O mleka=milk+GENITIVE@negation-case(GENITIVE) .
      also: (P V O)
      not: nie ma mleka > nie jest mleka / nie są mleka @absence-with(nie_ma) / nie ma mleko @negation-case(GENITIVE)
    what-is-there.5:
      say: P w=in moim=my pokoju=room | V jest=exist@existence-with(jest) | S@new-subject-last mysz=mouse !
      also: V (S P) / S V P
    story.1:
      say: S mieszkanie=apartment Mii=mia+GENITIVE | V jest=be | C ładne=nice , | L2 ale=but | V2 nie=not ma=have>exist | P2 w=in nim=it:ono | O2 krzeseł=chair .
      clauses: 2=main
    story.2:
      say: T dzisiaj=today | V są=be | S jej=her urodziny=birthday , | L2 a=and:a | S2 ona=she | V2 jest=be | C2 sama=alone .
      clauses: 2=main
    story.3:
      say: T wieczorem=evening | V słyszy=hear+she | O hałas=noise .
    story.4:
      say: P pod=at:pod drzwiami=door | V są=exist | S jacyś=some:jakiś ludzie=people !
    story.5:
      say: S to=this:to>they | C jej=her sąsiedzi=neighbor .
    story.6:
      say: S Tom=tom | V przynosi=bring | O tort=cake , | L2 a=and:a | S2 każdy=everyone:każdy | V2 przynosi=bring | O2 krzesło=chair .
      clauses: 2=main
    story.7:
      say: T teraz=now | S mieszkanie=apartment | V jest=be | C pełne=full , | L2 a=and:a | S2 Mia=mia | V2 jest=be | C2 szczęśliwa=happy .
      clauses: 2=main
  questions:
    - Kto jest pod drzwiami? | Sąsiedzi Mii. | Rodzice Mii. | Starszy brat Mii.
    - Co przynosi każdy gość? | Krzesło. | Filiżankę. | Książkę.

food:
  title: Jedzenie
  patterns:
    liking-things:
      name: Co ktoś lubi
      shape: S lubi O
      notes: like-with(lubić) object-case(ACCUSATIVE) negation-case(GENITIVE)
      forms:
        - lubić → lubię, lubisz, lubi, lubimy, lubicie, lubią
        - lubię czekoladę → nie lubię czekolady
    wanting-and-ordering:
      name: Życzenia i zamówienia
      shape:
        - chcę O
        - poproszę O
      notes: want-with(chcieć) request-with(poproszę) object-case(ACCUSATIVE)
      forms:
        - chcieć → chcę, chcesz, chce, chcemy, chcecie, chcą
        - sałatka → poproszę sałatkę
  sentences:
    liking-things.1:
      say: V lubię=like+i@like-with(lubić) | O czekoladę=chocolate+ACCUSATIVE .
      also: O V
      not: czekoladę > czekolada / czekoladą / czekoladzie @object-case(ACCUSATIVE)
    liking-things.2:
      say: X [ czy=QUESTION ] | V lubisz=like+you@like-with(lubić) | O ser=cheese ?
      not: lubisz ser > lubić ser @verb-agrees / lubisz serem / lubisz serze @object-case(ACCUSATIVE)
    liking-things.3:
      say: S [ moja=my ] córka=daughter | V nie=not lubi=like@like-with(lubić) | O warzyw=vegetable+PLURAL+GENITIVE@negation-case(GENITIVE) .
      also: (S O) V
      not: lubi warzyw > lubi warzywami / lubi warzywo @negation-case(GENITIVE) / lubią warzyw @verb-agrees
    liking-things.4:
      say: V lubimy=like+we@like-with(lubić) | O tę=this+ACCUSATIVE restaurację=restaurant+ACCUSATIVE .
      also: O V
      not: tę restaurację > ta restauracja / tę restauracja @object-case(ACCUSATIVE) / ten restaurację @noun-gender(restauracja,FEMININE)
    liking-things.5:
      say: S dzieci=child+PLURAL | V uwielbiają=love:uwielbiać@like-with(uwielbiać) | O lody=ice-cream .
      also: O V S
    wanting-and-ordering.1:
      say: V chcę=want+i@want-with(chcieć) | O kanapkę=sandwich+ACCUSATIVE .
      also: O V
      not: chcę kanapkę > chcę kanapka / chcę kanapką @object-case(ACCUSATIVE) / chcieć kanapkę @verb-agrees
    wanting-and-ordering.2:
      say: X [ czy=QUESTION ] | V chce=want@want-with(chcieć) | S pani=you:pani+POLITE | O cukru=sugar+GENITIVE@partitive-amount(cukru) ?
      also: X S V O
      not: chce pani > chcesz pani / chcą pani @verb-agrees / chce pan @form-matches-listener
    wanting-and-ordering.3:
      say: S [ ona=she ] | V nie=not chce=want@want-with(chcieć) | O ryżu=rice+GENITIVE .
      also: (S O) V
      not: chce ryżu > chce ryż / chce ryżem @negation-case(GENITIVE) / chcę ryżu @verb-agrees
    wanting-and-ordering.4:
      say: V poproszę=ask-request+i>want+please+i@request-with(poproszę) | O sałatkę=salad+ACCUSATIVE .
      also: O V
      not: sałatkę > sałatka / sałatką / sałatce @object-case(ACCUSATIVE)
    wanting-and-ordering.5:
      say: V poprosimy=ask-request+we>want+please+we@request-with(poprosimy) | O sok=juice .
      also: O V
      not: poprosimy sok > poprosić sok @verb-agrees / poprosimy sokiem / poprosimy sokowi @object-case(ACCUSATIVE)
    story.1:
      say: S Sara=sara | V jest=be | C głodna=hungry | L2 i=and | V2 chce=want | O2 zupy=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V gotuje=cook , | L2 ale=but | S2 jego=his zupa=soup | V2 jest=be | C2 bardzo=very słona=salty .
      clauses: 2=main
    story.3:
      say: V smakuje=like:smakować@liked-thing-is-subject(smakować) | E ci=you+DATIVE | S moja=my zupa=soup ?
    story.4:
      say: V podoba=like:podobać_się | E mi=i+DATIVE | X się=REFLEXIVE | S miska=bowl .
    story.5:
      say: S Omar=omar | V próbuje=taste-verb | O zupy=soup | L2 i=and | V2 dzwoni=call | R2 do=to restauracji=restaurant .
      clauses: 2=main
    story.6:
      say: V poprosimy=ask-request+we>want+please+we | O pizzę=pizza .
    story.7:
      say: S kelner=waiter | T już=already | V zna=know:znać | O ich=their adres=address .
  questions:
    - Co podoba się Sarze? | Miska. | Zupa. | Chleb.
    - Co zamawia Omar? | Pizzę. | Sałatkę. | Ryż.

shopping:
  title: Zakupy
  patterns:
    what-kind:
      name: Jaki, jaka, jakie
      shape: S V O
      notes: adjective-before-noun adjective-agrees
      forms:
        - duży dom, duża torba, duże pudełko
        - biała koszula → chcę białą koszulę
        - nowe buty → potrzebuję nowych butów
    counting-and-amounts:
      name: Liczby i ilości
      shape:
        - S V trzy O
        - S V dużo O
      notes: number-takes-form(trzy,PLURAL) number-takes-form(sześć,GENITIVE) number-takes-form(dużo,GENITIVE)
      forms:
        - dwa, trzy, cztery jajka
        - pięć, sześć jajek
        - dwa pomidory, dwie butelki
        - sklepy → dużo sklepów
  sentences:
    what-kind.1:
      say: V chcę=want+i | O białą=white+ACCUSATIVE@adjective-agrees koszulę=shirt+ACCUSATIVE .
      also:
        - O V
        - chcę koszulę białą.
      not: białą > biała / biały / białe @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V potrzebuje=need | O nowych=new+GENITIVE@adjective-agrees butów=shoe+PLURAL+GENITIVE@verb-takes-case(potrzebować,GENITIVE) .
      also: O V S
      not: nowych > nowe / nowy / nowego @adjective-agrees
    what-kind.3:
      say: X [ czy=QUESTION ] | V ma=have | S pan=you:pan+POLITE@polite-you(pan) | O duże=big+NEUTER@adjective-agrees pudełko=box ?
      also: X S V O
      not: duże > duży / dużą / duża @noun-gender(pudełko,NEUTER)
    what-kind.4:
      say: V podoba=like:podobać_się@liked-thing-is-subject(podobać_się) | E jej=she+DATIVE | X się=REFLEXIVE | S [ ta=this ] czerwona=red@adjective-before-noun sukienka=dress .
      also:
        - V X E S / S (E X) V / S V (E X)
        - E (V X) S
    what-kind.5:
      say: S to=that:to | V [ jest=be ] | C dobra=good+FEMININE@adjective-agrees cena=price .
      also: V S C
      not: dobra > dobry / dobre / dobrze @adjective-agrees
    counting-and-amounts.1:
      say: S Tom=tom | V kupuje=buy | O trzy=three pomidory=tomato+PLURAL@number-takes-form(trzy,PLURAL) .
      also: O V S
      not: pomidory > pomidor / pomidora @plural-form / pomidorów @object-case(ACCUSATIVE)
    counting-and-amounts.2:
      say: V potrzebujemy=need+we | O sześciu=six+GENITIVE@verb-takes-case(potrzebować,GENITIVE) jajek=egg+PLURAL+GENITIVE@number-takes-form(sześć,GENITIVE) .
      also: O V
      not: jajek > jajka / jajkami @number-takes-form(sześć,GENITIVE) / jajko @plural-form
    counting-and-amounts.3:
      say: V poproszę=ask-request+i>want+i | O dwie=two+FEMININE@noun-gender(butelka,FEMININE) butelki=bottle+PLURAL wody=water+GENITIVE .
      also: O V
      not: dwie butelki wody > dwa butelki wody @noun-gender(butelka,FEMININE) / dwie butelka wody @plural-form / dwie butelki woda @number-takes-form(butelka,GENITIVE)
    counting-and-amounts.4:
      say: P na=on tej=this ulicy=street | V jest=exist | S@new-subject-last dużo=many:dużo sklepów=store+PLURAL+GENITIVE@number-takes-form(dużo,GENITIVE) .
      also:
        - V (S P) / S V P
        - dużo jest sklepów na tej ulicy.
        - na tej ulicy sklepów jest dużo.
        - sklepów na tej ulicy jest dużo.
      not: sklepów > sklepy / sklep / sklepami @number-takes-form(dużo,GENITIVE)
    counting-and-amounts.5:
      say: V mam=have+i | O trochę=a-little pieniędzy=money+GENITIVE@number-takes-form(trochę,GENITIVE) .
      also: O V
    story.1:
      say: S Leo=leo | V chce=want | O nowy=new płaszcz=coat .
    story.2:
      say: S on=he i=and Mia=mia | V są=be | P w=in drogim=expensive sklepie=store .
    story.3:
      say: S Leo=leo | V przymierza=try-on | O pięć=five czarnych=black płaszczy=coat i=and cztery=four niebieskie=blue .
    story.4:
      say: S te=this płaszcze=coat | E mu=he+DATIVE | X się=REFLEXIVE | V nie=not podobają=like:podobać_się .
    story.5:
      say: T potem=then | V widzi=see+he | P na=on krześle=chair | O brązowy=brown płaszcz=coat .
    story.6:
      say: V chcę=want+i | O ten=this piękny=beautiful płaszcz=coat !
    story.7:
      say: X Leo=leo , | S to=that:to | C twój=your stary=old płaszcz=coat .
  questions:
    - Ile czarnych płaszczy przymierza Leo? | Pięć. | Cztery. | Dwa.
    - Który płaszcz podoba się Leo? | Jego stary płaszcz. | Niebieski płaszcz. | Płaszcz Mii.

getting-to-know-you:
  title: Poznajmy się
  patterns:
    asking-what-who:
      name: Pytania „co?” i „kto?”
      shape:
        - co V ?
        - kto V O ?
      notes: question-word-first subject-in-verb
      forms:
        - kto → kim jest …?
        - jak masz na imię?
    asking-where-when:
      name: Pytania „gdzie?” i „kiedy?”
      shape:
        - gdzie V S ?
        - kiedy V S ?
      notes: question-word-first verb-after-question-word
  sentences:
    asking-what-who.1:
      say: O co=what@question-word-first | V studiujesz=study+you ?
      not: co studiujesz > kto studiujesz @word-for-this-sense(co,kto) / czy co studiujesz @word-not-needed(czy) / czym studiujesz @object-case(ACCUSATIVE)
    asking-what-who.2:
      say: M jak=how>what@word-for-this-sense(jak,co) | V ma=have>be | S pani=you:pani+POLITE>you+your | C na=on imię=name@fixed-expression(mieć_na_imię) ?
      also:
        - M S V C
        - M S C ~V
      not: jak ma > co ma @word-for-this-sense(jak,co) / kto ma @word-for-this-sense(jak,kto) / jak masz @verb-agrees
    asking-what-who.3:
      say: C kim=who+INSTRUMENTAL@complement-case(INSTRUMENTAL) | V jest=be | S ta=that:ten wysoka=tall kobieta=woman ?
      not: kim > kogo / komu @complement-case(INSTRUMENTAL) / co @word-for-this-sense(kim,co)
    asking-what-who.4:
      say: O co=what@question-word-first | V znaczy=mean | S to=this słowo=word ?
      also: O S V
    asking-what-who.5:
      say: S kto=who@question-word-first | V ma=have | O pytanie=question ?
      not: kto ma > kogo ma / kim ma @subject-case(NOMINATIVE) / kto mają @verb-agrees
    asking-where-when.1:
      say: P gdzie=where@question-word-first | V mieszkasz=live+you ?
      not: gdzie > dokąd @word-for-this-sense(gdzie,dokąd) / skąd @word-for-this-sense(gdzie,skąd) / czy gdzie @word-not-needed(czy)
    asking-where-when.2:
      say: T kiedy=when@question-word-first | V zaczyna=start:zaczynać_się | X się=REFLEXIVE@reflexive-verb(się) | S przyjęcie=party ?
      also:
        - T X V S / T S X V
        - T S V X
      not: kiedy zaczyna się > się kiedy zaczyna @clitic-second / czy kiedy zaczyna się @word-not-needed(czy) / kiedy zaczynają się @verb-agrees
    asking-where-when.3:
      say: P gdzie=where@question-word-first | V [ jest=be ] | S toaleta=restroom ?
    asking-where-when.4:
      say: T kiedy=when@question-word-first | V zamykają=close+they@people-in-general-with(zamykają) | O bibliotekę=library+ACCUSATIVE ?
      also: T O V
    asking-where-when.5:
      say: P gdzie=where@question-word-first | V [ są=be ] | S [ nasi=our ] goście=guest+PLURAL ?
      not: gdzie są > gdzie jest @verb-agrees / dokąd są @word-for-this-sense(gdzie,dokąd) / gdzie czy są @word-not-needed(czy)
    story.1:
      say: S Leo=leo | V rozmawia=talk | P w=in pociągu=train | M z=with jakąś=some:jakiś kobietą=woman .
    story.2:
      say: P gdzie=where | S pani=you:pani | V pracuje=work ?
    story.3:
      say: V pracuję=work+i | P w=in biurze=office | Pb blisko=near starego=old mostu=bridge .
    story.4:
      say: S moja=my młodsza=young+COMPARATIVE siostra=younger-sister | X też=also | P tam=there | V pracuje=work , | L2 a=and:a | S2 jej=her szefowa=boss | V2 jest=be | C2 bardzo=very surowa=strict !
      clauses: 2=main
    story.5:
      say: M jak=how>what | V ma=have>be | C na=on imię=name | S pana=your:pana młodsza=young+COMPARATIVE siostra=younger-sister ?
    story.6:
      say: V ma=have+she>be | C na=on imię=name | Cb Mia=mia .
    story.7:
      say: X@particle-before-focus(to) to=EMPHASIS | S ja=i | V jestem=be | C jej=her bardzo=very surową=strict szefową=boss .
  questions:
    - Gdzie jest biuro? | Blisko mostu. | Blisko biblioteki. | Blisko hotelu.
    - Kim jest kobieta w pociągu? | Szefową Mii. | Lekarką Mii. | Sąsiadką Mii.

in-town:
  title: W mieście
  patterns:
    going-and-coming:
      name: Dokąd i skąd
      shape:
        - S V do P
        - S V na P
        - S V z P
      notes: preposition-takes-case(do,GENITIVE) destination-marker(na) source-marker(z)
      forms:
        - biuro → do biura, z biura
        - plaża → na plażę, z plaży
        - teraz idę → często chodzę
        - teraz jadę → często jeżdżę
    giving-instructions:
      name: Wydawanie poleceń
      shape:
        - V O !
        - proszę V+ć O
      notes: command-form request-with(proszę) verb-form-after(proszę,INFINITIVE)
      forms:
        - poczekać → poczekaj!, proszę poczekać
        - otworzyć → otwórz!, proszę otworzyć
        - zapomnieć → nie zapomnij!
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V idzie=go | P na=to:na@destination-marker(na) targ=market+ACCUSATIVE .
      also: P V S
      not: na targ > do targ / w targ @destination-marker(na) / na targiem @destination-case(ACCUSATIVE)
    going-and-coming.2:
      say: S ten=this pociąg=train | V jedzie=go:jechać>come | P z=from@source-marker(z) Paryża=paris+GENITIVE .
      also: P V S
      not: Paryża > Paryż / Paryżu / Paryżem @source-case(GENITIVE)
    going-and-coming.3:
      say: X [ czy=QUESTION ] | S ten=this autobus=bus | V jedzie=go:jechać@motion-verb-kind(jechać) | P na=to:na@destination-marker(na) lotnisko=airport ?
      also: X P V S
      not: na lotnisko > do lotnisko @destination-marker(na) / na lotnisku @destination-case(ACCUSATIVE) / lotnisko @word-needed(na)
    going-and-coming.4:
      say: T w=on:w soboty=saturday+PLURAL | V chodzimy=go:chodzić+we@motion-verb-kind(chodzić) | P na=to:na@destination-marker(na) plażę=beach+ACCUSATIVE .
      also: V (P T) / P V T
    going-and-coming.5:
      say: V chodzę=go:chodzić+i>walk+i | M [ pieszo=walk+PART ] | P z=from@source-marker(z) dworca=station+GENITIVE | Pb do=to@destination-marker(do) biura=office+GENITIVE .
      also:
        - V (M P Pb) / P V (M Pb) / M V P Pb / P Pb V M
        - P Pb M V / Pb V (M P)
      not: do biura > do biuro / do biurze @preposition-takes-case(do,GENITIVE) / w biura @destination-marker(do)
    giving-instructions.1:
      say: X proszę=please@request-with(proszę) | V otworzyć=open:otworzyć@verb-form-after(proszę,INFINITIVE) | O drzwi=door .
      also:
        - X O V
        - O X V
      not: otworzyć > otwiera / otworzysz @verb-form-after(proszę,INFINITIVE) / otwórzcie @form-matches-listener
    giving-instructions.2:
      say: P na=at:na rogu=corner | X proszę=please@request-with(proszę) | V skręcić=turn | Pb w_prawo=right-direction .
      also: X V (P Pb) / X P V Pb
    giving-instructions.3:
      say: V popatrz=look:popatrzeć+IMPERATIVE@command-form | O na=at:na mapę=map+ACCUSATIVE .
      not: popatrz na mapę > popatrzy na mapę @command-form / popatrz mapę @verb-takes-preposition(popatrzeć,na) / popatrzcie na mapę @form-matches-listener
    giving-instructions.4:
      say: V nie=not@negative-command-with(nie) zapomnij=forget+IMPERATIVE | O biletu=ticket+GENITIVE !
      also: O V
      not: nie zapomnij biletu > zapomnij nie biletu @negation-before-verb / nie zapomnij bilet @negation-case(GENITIVE) / nie zapomni biletu @command-form
    giving-instructions.5:
      say: X proszę=please@request-with(proszę) | V poczekać=wait:poczekać | P tutaj=here .
      also: X P V / P X V
      not: poczekać > poczekaj @form-matches-listener / czeka / czekacie @verb-form-after(proszę,INFINITIVE)
    story.1:
      say: S Mia=mia | V idzie=go | P do=to parku=park | M z=with psem=dog Toma=tom .
    story.2:
      say: V zapomina=forget:zapominać+she | O drogi=way-route do=to domu=home | L2 i=and | V2 dzwoni=call | R2 do=to Toma=tom .
      clauses: 2=main
    story.3:
      say: V nie=not martw=worry+IMPERATIVE się=REFLEXIVE , | V2 idź=go+IMPERATIVE>follow | P2 za=behind psem=dog .
      clauses: 2=main
    story.4:
      say: S pies=dog | V biegnie=run:biec | P z=from parku=park | Pb na=to:na targ=market .
    story.5:
      say: P tam=there | S pies=dog | V siedzi=sit | L2 i=and | V2 patrzy=look | O2 na=at:na dużą=big kość=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V czeka=wait | T dziesięć=ten minut=minute , | L2 a=and:a | T2 potem=then | V2 kupuje=buy | O2 tę=this kość=bone .
      clauses: 2=main
    story.7:
      say: T teraz=now | S pies=dog | V pamięta=remember | O drogę=way-route do=to domu=home !
  questions:
    - Dokąd biegnie pies? | Na targ. | Na dworzec. | Na plażę.
    - Co kupuje Mia? | Kość. | Mapę. | Bilet.

free-time:
  title: Czas wolny
  patterns:
    being-able:
      name: Co ktoś umie lub może
      shape:
        - S umie Vb+ć
        - S może Vb+ć
      notes: skill-or-possibility(umieć,móc) one-verb-changes
      forms:
        - umieć → umiem, umiesz, umie, umiemy, umiecie, umieją
        - móc → mogę, możesz, może, możemy, możecie, mogą
    how-often:
      name: Jak często
      shape:
        - S często V
        - S V raz w tygodniu
      notes: frequency-before-verb present-for-habit
      forms: zawsze, często, czasem, codziennie
  sentences:
    being-able.1:
      say: V umiem=can:umieć+i@skill-or-possibility(umieć,móc) | Vb pływać=swim+INFINITIVE .
      also: Vb V
      not: pływać > pływam / pływa / pływaj @verb-form-after(umiem,INFINITIVE)
    being-able.2:
      say: S Omar=omar | V umie=can:umieć@ability-with(umieć) | Vb grać=play-music | O na=on@verb-takes-preposition(grać,na) gitarze=guitar .
      also:
        - (S O) V Vb
        - Omar gra na gitarze.
        - S V O Vb
      not: umie grać > umie gra @one-verb-changes / umieć grać @verb-agrees / zna grać @word-for-this-sense(umieć,znać)
    being-able.3:
      say: X [ czy=QUESTION ] | V umiesz=can:umieć+you@ability-with(umieć) | Vb tańczyć=dance ?
      not: umiesz tańczyć > umiesz tańczysz @one-verb-changes / wiesz tańczyć @word-for-this-sense(umieć,wiedzieć) / znasz tańczyć @word-for-this-sense(umieć,znać)
      also: czy tańczysz?
    being-able.4:
      say: S [ mój=my ] ojciec=father | V nie=not umie=can:umieć@ability-with(umieć) | Vb śpiewać=sing .
      also: S Vb V
    being-able.5:
      say: V możemy=can+we@skill-or-possibility(umieć,móc) | Vb przyjść=come | T jutro=tomorrow .
      also:
        - (T V) Vb
        - Vb V T
      not: możemy przyjść > umiemy przyjść @skill-or-possibility(umieć,móc) / możemy przyjdziemy @one-verb-changes / móc przyjść @verb-agrees
    how-often.1:
      say: S Leo=leo | T często=often@frequency-before-verb | V podróżuje=travel .
      also:
        - S V T
        - T S V
      not: często podróżuje > częsty podróżuje @form-needed(ADVERBIAL) / często podróżować / często podróżują @verb-agrees
    how-often.2:
      say: V czytam=read+i@present-for-habit | T codziennie=every+day:codziennie .
      also: T V
      not: codziennie > codzienny @form-needed(ADVERBIAL) / w codziennie @word-not-needed(w) / każdy codziennie @word-not-needed(każdy)
    how-often.3:
      say: T czasem=sometimes@frequency-before-verb | V oglądamy=watch+we | O stare=old filmy=movie+PLURAL .
      also: V (T O) / O (V T)
    how-often.4:
      say: S [ ona=she ] | T zawsze=always@frequency-before-verb | V słucha=listen | O muzyki=music+GENITIVE@verb-takes-case(słuchać,GENITIVE) | P w=in samochodzie=car .
      also:
        - (S P) T V O / S T (P V) O
        - S T V P O / S V T (O P) / P S V T O
      not: słucha muzyki > słucha muzykę @verb-takes-case(słuchać,GENITIVE) / słucha do muzyki @word-not-needed(do) / słuchać muzyki @verb-agrees
    how-often.5:
      say: S [ one=they:one+FEMININE ] | V grają=play | O w=in tenisa=tennis | T raz=once w=in@fixed-expression(raz_w_tygodniu) tygodniu=week .
      also:
        - (S T) V O / S V T O / S O V T
        - S T O V
      not: raz w tygodniu > raz tydzień / raz w tydzień / jeden w tygodniu @fixed-expression(raz_w_tygodniu)
    story.1:
      say: S Nina=nina | T często=often | V chodzi=go:chodzić | P nad=to:nad rzekę=river , | L2 ale=but | V2 nie=not umie=can:umieć+she | V2b pływać=swim .
      clauses: 2=main
    story.2:
      say: S pan_Silva=mr-silva | V pływa=swim | P tam=there | T codziennie=every+day:codziennie rano=morning .
    story.3:
      say: V może=can | S pan=you:pan | O mnie=i | Vb nauczyć=teach ?
    story.4:
      say: "X tak=yes , | L ale=but | S ja=i | Xb też=also | V potrzebuję=need | O pomocy=help-noun : | V2 nie=not umiem=can:umieć+i | V2b wysyłać=send:wysyłać | O2 zdjęć=photo ."
      clauses: 2=main
    story.5:
      say: V ćwiczą=practice-verb+they | M razem=together | T w=on:w każdą=every sobotę=saturday .
    story.6:
      say: T teraz=now | S Nina=nina | V umie=can:umieć | Vb pływać=swim .
    story.7:
      say: L a=and:a | S pan_Silva=mr-silva | T codziennie=every+day:codziennie | V wysyła=send:wysyłać | O dwadzieścia=twenty zdjęć=photo swojego=his:swój kota=cat !
  questions:
    - Jak często Nina i pan Silva ćwiczą razem? | W każdą sobotę. | Codziennie rano. | W każdą niedzielę.
    - Co jest na zdjęciach pana Silvy? | Jego kot. | Jego ogród. | Rzeka.
