imagining:
  title: Gdybanie
  patterns:
    unreal-condition:
      name: Co by było, gdyby
      shape:
        - gdyby S V+ł … , S V+łby
        - gdybym V+ł … , V+łbym
      notes: unreal-condition-with(gdyby) unreal-result-with(-by) person-ending-on(gdyby)
      forms:
        - gdybym, gdybyś, gdyby, gdybyśmy, gdybyście
        - kupił → kupiłbym, kupiłbyś, kupiłby
        - kupili → kupilibyśmy, kupilibyście, kupiliby
    making-wishes:
      name: Wyrażanie życzeń
      shape:
        - chciałbym Vb+ć O
        - chciałabym , żeby S V+ł
      notes: wish-with(chciałbym) verb-form-after(żeby,PAST)
      forms:
        - chcę → chciałbym, chciałabym
        - chcemy → chcielibyśmy, chciałybyśmy
  sentences:
    unreal-condition.1:
      say: L2 gdybym=if:gdyby+i@unreal-condition-with(gdyby) | V2 miała=have@past-form-for-unreal | O2 więcej=more czasu=time , | V nauczyłabym=learn:nauczyć_się+CONDITIONAL+i@unreal-result-with(-bym) się=REFLEXIVE | O kolejnego=other:kolejny języka=language .
      also: V O , L2 V2 O2
      not: gdybym miała > gdybym mam @verb-form-after(gdyby,PAST) / gdyby miałam / gdybym miałam @person-ending-on(gdyby)
    unreal-condition.2:
      say: O co=what | X@clitic-second byś=CONDITIONAL+you@unreal-result-with(byś) | V zrobił=do:zrobić , | L2 gdybyś=if:gdyby+you@unreal-condition-with(gdyby) | V2 był=be | C2 milionerem=millionaire ?
      also: L2 V2 C2 , O X V
      not: gdybyś był > gdybyś jesteś @verb-form-after(gdyby,PAST) / gdyby byłeś / gdybyś byłeś @person-ending-on(gdyby)
    unreal-condition.3:
      say: L2 gdyby=if:gdyby@unreal-condition-with(gdyby) | S2 nasze=our pensje=salary+PLURAL | V2 były=be | C2 wyższe=high+COMPARATIVE , | V kupilibyśmy=buy:kupić+CONDITIONAL+we | O większe=big+COMPARATIVE mieszkanie=apartment .
      also: V O , L2 S2 V2 C2
      not: kupilibyśmy > kupimy / kupiliśmy / kupujemy @form-needed(CONDITIONAL)
    unreal-condition.4:
      say: S rowerzyści=cyclist+PLURAL | V czuliby=feel:czuć_się+CONDITIONAL@unreal-result-with(-by) się=REFLEXIVE | C bezpieczniej=safe:bezpiecznie+COMPARATIVE , | L2 gdyby=if:gdyby | S2 ten=this tunel=tunnel | V2 miał=have | O2 lepsze=good+COMPARATIVE oświetlenie=lighting .
      also:
        - L2 S2 V2 O2 , S V C
        - S C V , L2 S2 V2 O2
    unreal-condition.5:
      say: L2 gdyby=if:gdyby@unreal-condition-with(gdyby) | S2 pszczoły=bee+PLURAL | V2 zniknęły=disappear , | S wiele=many gatunków=species+PLURAL roślin=plant+PLURAL | V nie=not przetrwałoby=survive+CONDITIONAL .
      also: L2 (S2 V2) , (S V) / S V , L2 (S2 V2)
      not: zniknęły > znikną / znikają / zniknęłyby @verb-form-after(gdyby,PAST)
    making-wishes.1:
      say: V chciałbym=wish+CONDITIONAL+i@wish-with(chciałbym) | Vb mieć=have | T rano=morning | O więcej=more energii=energy .
      also: (V T) Vb O / V Vb O T
      not: chciałbym mieć > chciałbym miałem / chciałbym mam @one-verb-changes / chciałabym mieć @form-matches-speaker
    making-wishes.2:
      say: V chciałabym=wish+CONDITIONAL+i@wish-with(chciałabym) , | L2 żeby=so-that | S2 [ moja=my ] współlokatorka=roommate | V2 nie=not chrapała=snore | M2 tak=so-degree głośno=loudly .
      clauses: 2=O
      also: V , L2 S2 M2 V2
      not: chrapała > chrapie / chrapać / chrapałaby @verb-form-after(żeby,PAST)
    making-wishes.3:
      say: S Sara=sara | V chciałaby=wish+CONDITIONAL@wish-with(chciałaby) , | L2 żeby=so-that | S2 [ jej=her ] grafik=schedule | P2 w=in szpitalu=hospital | V2 był=be | C2 bardziej=more:bardziej elastyczny=flexible .
      clauses: 2=O
      also: S V , L2 P2 S2 V2 C2
      not: był > jest / będzie / byłby @verb-form-after(żeby,PAST)
    making-wishes.4:
      say: V chcielibyśmy=wish+CONDITIONAL+we@wish-with(chcielibyśmy) , | L2 żebyś=so-that+you@person-ending-on(żeby) | V2 mógł=can | V2b zobaczyć=see:zobaczyć | O2 tę=this tęczę=rainbow | M2 [ razem=together ] z=with nami=we .
      clauses: 2=O
      also: V , L2 (V2 (V2b O2 M2) / M2 V2 V2b O2)
    making-wishes.5:
      say: X [ czy=QUESTION ] | V chciałaby=wish+CONDITIONAL@wish-with(chciałaby) | S pani=you:pani+POLITE | T czasem=sometimes>ever | Vb mieszkać=live | P na=in:na cichym=quiet przedmieściu=suburb ?
      also:
        - X (T (V S) / S (T V)) Vb P
        - X (V S) Vb (T P)
    story.1:
      say: S zmęczony=tired i=and ponury=gloomy Tom=tom | V obiera=peel | O ziemniaki=potato | P w=in swojej=his:swój gorącej=hot kuchni=kitchen .
    story.2:
      say: V chciałbym=wish+CONDITIONAL+i | Vb mieć=have | O jacht=yacht | M zamiast=instead-of restauracji=restaurant .
    story.3:
      say: L2 gdybyś=if:gdyby+you | V2 miał=have | O2 jacht=yacht , | O co=what | V byś=CONDITIONAL+you robił=do | T przez=for-duration cały=whole>all dzień=day ?
    story.4:
      say: V popłynąłbym=sail+CONDITIONAL+i | P na=to:na jakąś=some:jakiś wyspę=island | L2 i=and | V2 gotowałbym=cook+CONDITIONAL | O2 gulasz=stew rybny=fish:rybny | R2 dla=for mieszkańców_wioski=villager .
      clauses: 2=main
    story.5:
      say: X gratulacje=congratulations , | T właśnie=just | V otworzyłeś=open:otworzyć+you | O kolejną=other:kolejny restaurację=restaurant !
  questions:
    - Co robi Tom, kiedy marzy? | Obiera ziemniaki. | Zmywa naczynia. | Piecze chleb.
    - Co Tom robiłby na wyspie? | Gotowałby dla ludzi. | Spałby na plaży. | Budowałby dom.

regrets:
  title: Poniewczasie
  patterns:
    unreal-past:
      name: Gdyby przeszłość była inna
      shape:
        - gdybym V+ła T , V+łabym …
        - S V+łby , gdyby S V+ł
      notes: unreal-past-with(gdyby) unreal-result-with(-by) perfective-for-whole
      forms:
        - wyszłam → gdybym wyszła
        - zdążyłam → zdążyłabym
        - wybraliśmy → gdybyśmy wybrali
    past-mistakes:
      name: Co należało zrobić
      shape: S powinien był Vb+ć O
      notes: should-have-with(powinien_był) verb-agrees-gender
      forms:
        - powinienem był, powinnam była
        - powinien był, powinna była
        - powinniśmy byli
  sentences:
    unreal-past.1:
      say: L2 gdybym=if:gdyby+i@unreal-past-with(gdyby) | V2 wyszła=leave | T2 wcześniej=early+COMPARATIVE , | V zdążyłabym=catch-transport+CONDITIONAL+i | O na=for:na pociąg=train .
      also: L2 T2 V2 , V O / V O , L2 (V2 T2)
      not: zdążyłabym > zdążyłam / zdążę @form-needed(CONDITIONAL) / zdążyłbym @form-matches-speaker
    unreal-past.2:
      say: L2 gdybyś=if:gdyby+you@unreal-past-with(gdyby) | V2 trzymał=follow:trzymać_się | X2 się=REFLEXIVE | O2 przepisu=recipe , | S naleśniki=pancake+PLURAL | X@clitic-cluster by=CONDITIONAL@unreal-result-with(by) | Xb się=REFLEXIVE | V nie=not przypaliły=burn-intransitive .
      also: L2 (V2 X2) O2 , S X Xb V / S X Xb V , L2 (V2 X2) O2
      not: gdybyś trzymał > gdyby trzymałeś / gdybyś trzymałeś @person-ending-on(gdyby) / gdybyś trzymasz @verb-form-after(gdyby,PAST)
    unreal-past.3:
      say: V przyjechalibyśmy=arrive+CONDITIONAL+we | T wcześniej=earlier>soon , | L2 gdybyśmy=if:gdyby+we@unreal-past-with(gdyby) | V2 wybrali=choose | O2 inną=other trasę=route .
      also: L2 V2 O2 , (V T) / T V , L2 V2 O2
      not: gdybyśmy wybrali > gdyby wybraliśmy / gdybyśmy wybraliśmy @person-ending-on(gdyby) / gdybyśmy wybierzemy @verb-form-after(gdyby,PAST)
    unreal-past.4:
      say: L2 gdyby=if:gdyby@unreal-past-with(gdyby) | S2 helikopter=helicopter | V2 nie=not przyleciał=come:przylecieć , | S marynarze=sailor+PLURAL | V utonęliby=drown+CONDITIONAL .
      also: L2 (S2 V2) , (S V) / S V , L2 (S2 V2)
    unreal-past.5:
      say: X [ czy=QUESTION ] | V zrezygnowałaby=resign+CONDITIONAL+she | O [ z=from pracy=job ] , | L2 gdyby=if:gdyby@unreal-past-with(gdyby) | S2 pracodawca=employer | V2 płacił=pay:płacić | R2 jej=she+DATIVE | M2 więcej=more ?
      also:
        - X V O , L2 (S2 R2 (V2 M2) / R2 S2 V2 M2) / L2 S2 V2 R2 M2 , X V O / X L2 S2 V2 R2 M2 , V O
        - X V O , L2 S2 M2 R2 V2 / L2 S2 (M2 R2 V2 / R2 (V2 M2)) , X V O
    past-mistakes.1:
      say: V powinienem=should+i [ był=PAST@should-have-with(powinienem_był) ] | M uważniej=carefully:uważnie+COMPARATIVE | Vb przeczytać=read:przeczytać | O umowę=contract .
      also: V Vb (M O) / (V O) (Vb M)
      not: powinienem był > powinienem byłem @person-ending-on(powinien) / powinienem mieć @should-have-with(powinienem_był) / powinnam była @form-matches-speaker
    past-mistakes.2:
      say: V powinien=should@should-have-with(powinien_był) | Vb [ był=PAST ] | S pan=you:pan+POLITE | Vc poradzić=consult | X się=REFLEXIVE | O lekarza=doctor | T przed=before zażyciem=take-medicine:zażyć+VERBAL_NOUN tego=this leku=medication .
      also:
        - (T (V (Vb S) / S V Vb)-(Vc X)-O) / V (Vb S) T Vc X O
        - (T V-(Vb X S / X S Vb)-Vc-O)
    past-mistakes.3:
      say: V nie=not powinniśmy=should+we [ byli=PAST@should-have-with(powinniśmy_byli) ] | Vb wydawać=spend | O wszystkich=all [ naszych=our ] oszczędności=savings | M na=on meble=furniture .
      also:
        - V Vb M O / V O Vb M
        - nie powinniśmy byli wydawać naszych wszystkich oszczędności na meble.
      not: byli wydawać > byliśmy wydawać @person-ending-on(powinni) / byli wydawali @form-needed(INFINITIVE) / był wydawać @verb-agrees
    past-mistakes.4:
      say: S producent=manufacturer | V powinien=should [ był=PAST@should-have-with(powinien_był) ] | Vb ostrzec=warn | O klientów=customer+PLURAL | Ob przed=about:przed wadliwymi=faulty kablami=cable+PLURAL .
      also: S V (O Vb Ob / Vb Ob O)
      not: był ostrzec > była ostrzec @verb-agrees-gender / był ostrzegł / był ostrzeżony @form-needed(INFINITIVE)
    past-mistakes.5:
      say: X [ czy=QUESTION ] | V powinnam=should+i [ była=PAST@should-have-with(powinnam_była) ] | M spokojniej=calmly+COMPARATIVE | Vb zareagować=respond | O na=to:na jej=her krytykę=criticism ?
      also: X (V Vb (M O) / (V O) (Vb M))
    story.1:
      say: S pan_Silva=mr-silva | V wraca=return:wracać | P z=from długiej=long podróży=trip | L2 i=and | V2 zastaje=find:zastawać | O2 ogród=garden | C2 pełen=full chwastów=weed .
      clauses: 2=main
    story.2:
      say: X przepraszam=sorry , | V nie=not powinienem=should+i był=PAST | Vb zaniedbywać=neglect | O pana=your:pana ogrodu=garden .
    story.3:
      say: T potem=then | V odkrywają=discover:odkrywać+they | P za=behind żywopłotem=hedge | O ogromną=enormous dynię=pumpkin .
    story.4:
      say: L2 gdybym=if:gdyby+i | P2 tu=here:tu | V2 był=be , | V usunąłbym=remove+CONDITIONAL+i | O tę=this roślinę=plant | M razem=together z=with chwastami=weed .
    story.5:
      say: S dynia=pumpkin | V zdobywa=win:zdobywać | O nagrodę=prize , | L2 a=and:a | S2 Omar=omar | M2 dumnie=proudly | V2 nazywa=call-name | T2 teraz=now | O2 siebie=self | C2 ogrodnikiem=gardener .
      clauses: 2=main
  questions:
    - Gdzie rośnie dynia? | Za żywopłotem. | Obok furtki. | Pod ławką.
    - Dlaczego dynia przetrwała? | Omar zaniedbał ogród. | Omar codziennie ją podlewał. | Pan Silva ją przykrył.

getting-things-done:
  title: Załatwianie spraw
  patterns:
    having-things-done:
      name: Zlecanie pracy innym
      shape:
        - S oddaje O do naprawy
        - S zleca V+nie O
      notes: have-done-with(oddać_do) have-done-with(zlecić) form-needed(VERBAL_NOUN)
      forms:
        - naprawić → oddać do naprawy
        - wydrukować → zlecić wydrukowanie
    making-and-letting:
      name: Nakaz i pozwolenie
      shape:
        - S każe R Vb+ć O
        - S pozwala R Vb+ć O
        - S sprawia , że V …
      notes: causative-with(kazać) permission-with(pozwalać) verb-takes-case(pozwalać,DATIVE)
  sentences:
    having-things-done.1:
      say: V oddałem=give:oddać+PAST+i@have-done-with(oddać_do) | O laptop=laptop | M do=to naprawy=repair-noun>repair | P w=in sklepie=store koło=near:koło targu=market .
      also:
        - P V (O M) / V M O P / O V M P
        - V O P M
      not: do naprawy > do naprawić @form-needed(VERBAL_NOUN) / do naprawa / do naprawę @preposition-takes-case(do,GENITIVE)
    having-things-done.2:
      say: T w=in przyszłym=next:przyszły tygodniu=week | V malują=paint+they@have-done-with(malują_nam) | R nam=we+DATIVE | O sufit=ceiling | P w=in kuchni=kitchen .
      also:
        - T V R P O / O P V R T / V R (T O-P)
        - T P V R O / T O P V R
    having-things-done.3:
      say: P gdzie=where | V mogę=can+i | Vb zlecić=order:zlecić@have-done-with(zlecić) | O przetłumaczenie=translate+VERBAL_NOUN | Ob [ mojego=my ] dyplomu=diploma+GENITIVE | M na=into:na angielski=english ?
      also: P V Vb O M Ob
      not: przetłumaczenie > przetłumaczony / przetłumaczę / przetłumaczyła @form-needed(VERBAL_NOUN)
    having-things-done.4:
      say: V powinien=should | S pan=you:pan+POLITE | T przed=before zimą=winter | Vb zlecić=order:zlecić@have-done-with(zlecić) | O wyczyszczenie=clean-verb+VERBAL_NOUN komina=chimney+GENITIVE .
      also: T V S Vb O / (V S) Vb (O T) / S V T Vb O
      not: wyczyszczenie komina > wyczyszczony komin / wyczyści komina @form-needed(VERBAL_NOUN) / wyczyszczenie komin @form-needed(GENITIVE)
    having-things-done.5:
      say: S pani_Novak=ms-novak | V zleciła=order:zlecić+PAST@have-done-with(zlecić) | O wydrukowanie=print+VERBAL_NOUN nowych=new broszur=brochure+PLURAL+GENITIVE | M na=for:na konferencję=conference .
      also:
        - (M S) V O
        - S V M O
      not: wydrukowanie > wydrukowała / wydrukowane / wydrukuje @form-needed(VERBAL_NOUN)
    making-and-letting.1:
      say: S klient=client | V kazał=tell-instruct+PAST@causative-with(kazać) | R nam=we+DATIVE | T trzy=three razy=time-occasion | Vb zmieniać=change:zmieniać | O projekt=design .
      also:
        - (S T) V R Vb O / S V R Vb (O T)
        - S R V T Vb O / S V R O Vb T
      not: nam > nas / my / nami @verb-takes-case(kazać,DATIVE)
    making-and-letting.2:
      say: S [ moja=my ] gospodyni=landlady | V pozwala=let@permission-with(pozwalać) | R mi=i+DATIVE | Vb trzymać=keep-store | O rower=bicycle | P w=in piwnicy=cellar .
      also:
        - S (V R) Vb (O P)
        - S V R (O Vb P / P Vb O)
      not: mi trzymać > mną trzymać @verb-takes-case(pozwalać,DATIVE) / mi trzymam / mi trzyma @one-verb-changes
    making-and-letting.3:
      say: S ta=this melodia=melody | T zawsze=always | V sprawia=cause:sprawiać@causative-with(sprawiać) , | L2 że=that-clause | V2 myślę=think+i | O2 o=about [ mojej=my ] żonie=wife .
      clauses: 2=O
      also: S V , L2 T V2 O2 / (T S V / S V T) , L2 V2 O2
    making-and-letting.4:
      say: X [ proszę=please ] , | V nie=not pozwalaj=let+IMPERATIVE@permission-with(pozwalać) | R [ swojemu=your:swój ] psu=dog+DATIVE | Vb gryźć=chew | O dywanu=rug+GENITIVE .
      also: V R Vb O , X / V , X , R Vb O
      not: swojemu psu > swojego psa / swojemu psa / swojemu pies @verb-takes-case(pozwalać,DATIVE)
    making-and-letting.5:
      say: S Sara=sara i=and Omar=omar | V pozwolili=let:pozwolić+PAST@permission-with(pozwolić) | T wczoraj=yesterday | R córce=daughter+DATIVE | Vb udekorować=decorate | O tort=cake .
      also:
        - (S T) V R Vb O / S V R (T Vb-O)
        - Omar i Sara pozwolili wczoraj córce udekorować tort.
        - wczoraj Omar i Sara pozwolili córce udekorować tort.
        - S V R Vb T O
        - Omar i Sara wczoraj pozwolili córce udekorować tort.
    story.1:
      say: T przed=before szkolnym=school:szkolny koncertem=concert | S Omar=omar | V oddaje=give:oddawać | O swój=his:swój jedyny=only-adj garnitur=suit | M do=to czyszczenia=clean-verb:czyścić+VERBAL_NOUN .
    story.2:
      say: T przed=before wyjściem=leave+VERBAL_NOUN | V pozwala=let+he | R córce=daughter | Vb jeść=eat | O czereśnie=cherry | P u=at:u siebie=self na=on kolanach=lap .
    story.3:
      say: P na=on marynarce=jacket | V pojawia=appear:pojawiać_się się=REFLEXIVE | S@new-subject-last czerwona=red plama=stain , | L2 a=and:a | S2 Sara=sara | V2 każe=tell-instruct | R2 mu=he | V2b stać=stand | M2 nieruchomo=still-motionless:nieruchomo .
      clauses: 2=main
    story.4:
      say: M spokojnie=calmly | V przypina=pin-verb+she | O tulipana=tulip | P w=in miejscu=place>over plamy=stain .
    story.5:
      say: P na=at:na koncercie=concert | S koledzy=colleague | V mówią=say:mówić , | L2 że=that-clause | T2 jeszcze=yet nigdy=never | V2 nie=not wyglądał=look-seem+he | C2 tak=so-degree elegancko=elegant:elegancko .
      clauses: 2=O
  questions:
    - Od czego jest plama? | Od czereśni. | Od zupy pomidorowej. | Od czerwonej farby.
    - Jak Sara rozwiązuje problem? | Zakrywa plamę. | Pierze marynarkę. | Pożycza garnitur.

cause-and-effect:
  title: Przyczyna i skutek
  patterns:
    degree-and-result:
      name: Tak bardzo, że…
      shape:
        - S jest tak C , że …
        - S V tak M , że …
      notes: degree-result-with(że) fixed-pair(tak,że)
    growing-together:
      name: Dwie rzeczy, które zmieniają się razem
      shape: im M V , tym M V
      notes: the-more-with(im,tym) comparison-first
      forms:
        - dużo → im więcej
        - mało → im mniej
        - drogi → tym droższy
  sentences:
    degree-and-result.1:
      say: S zupa=soup | V była=be+PAST | C tak=so-degree@fixed-pair(tak,że) słona=salty , | L2 że=that-clause@degree-result-with(że) | S2 nikt=nobody | V2 nie=not mógł=can+PAST | O2 [ jej=it:ona ] | V2b jeść=eat .
      also:
        - S V C , L2 S2 (O2 V2 V2b / V2 V2b O2)
        - C V S , L2 S2 V2 O2 V2b
      not: że > co / jak / niż @fixed-pair(tak,że)
    degree-and-result.2:
      say: S mgła=fog | V była=be+PAST | C tak=so-degree gęsta=dense , | L2 że=that-clause@degree-result-with(że) | V2 nie=not widzieliśmy=see+PAST+we | O2 mostu=bridge .
      also: S V C , L2 O2 V2 / C V S , L2 V2 O2
      not: tak gęsta > więc gęsta @word-for-this-sense(tak,więc) / taki gęsta @adjective-agrees / za gęsta @fixed-pair(tak,że)
    degree-and-result.3:
      say: V mówiła=speak+PAST+she | M tak=so-degree pewnie=confidently , | L2 że=that-clause@degree-result-with(że) | S2 inwestorzy=investor+PLURAL | V2 wierzyli=believe+PAST | O2 w=in każde=every słowo=word .
      also: M V , L2 S2 V2 O2
      not: tak pewnie > taka pewnie @word-for-this-sense(tak,taka) / więc pewnie @word-for-this-sense(tak,więc) / bardzo pewnie @fixed-pair(tak,że)
    degree-and-result.4:
      say: S to=it | V był=be+PAST | C tak=so-degree>such wyczerpujący=exhausting dzień=day , | L2 że=that-clause@degree-result-with(że) | V2 zasnęłam=fall-asleep+PAST+i | T2 przy=at kolacji=dinner .
      also:
        - (S V) C , L2 (V2 T2)
        - dzień był tak wyczerpujący, że zasnęłam przy kolacji.
    degree-and-result.5:
      say: V było=exist+PAST | S tak=so-degree wielu=many kandydatów=candidate+PLURAL , | L2 że=that-clause@degree-result-with(że) | S2 rozmowy_kwalifikacyjne=job-interview+PLURAL | V2 trwały=last-verb+PAST | T2 cały=whole>all tydzień=week .
      also:
        - S V , L2 S2 V2 T2 / V S , L2 T2 V2 S2
        - kandydatów było tak wielu, że rozmowy kwalifikacyjne trwały cały tydzień.
        - tak wielu było kandydatów, że rozmowy kwalifikacyjne trwały cały tydzień.
        - (V S) , L2 S2 T2 V2
    growing-together.1:
      say: M2@comparison-first im=LINKER@the-more-with(im,tym) więcej=more | V2 ćwiczę=practice-verb+i , | M@comparison-first tym=LINKER pewniej=confidently+COMPARATIVE | V@verb-after-focus mówię=speak+i .
      also:
        - V M , M2 V2 / M V , M2 V2
        - im więcej ćwiczę, tym mówię pewniej.
      not: tym pewniej > tym pewnie @comparative-with(-ej) / im pewniej / tak pewniej @fixed-pair(im,tym)
    growing-together.2:
      say: C2@comparison-first im=LINKER@the-more-with(im,tym) większy=big+COMPARATIVE | S2 kredyt=loan , | C@comparison-first tym=LINKER wyższe=high+COMPARATIVE | S miesięczne=monthly raty=payment:rata+PLURAL .
      also:
        - im większy kredyt, tym wyższe raty miesięczne.
        - im kredyt większy, tym miesięczne raty wyższe.
        - im większy kredyt, tym miesięczne raty wyższe.
      not: im większy > im duży / im największy @form-of-word(duży,większy) / ile większy @fixed-pair(im,tym)
      notes: no-verb-be
    growing-together.3:
      say: M2@comparison-first im=LINKER@the-more-with(im,tym) bardziej=more:bardziej | V2 trze=rub | S2 pan=you:pan+POLITE | O2 oczy=eye+PLURAL , | M@comparison-first tym=LINKER bardziej=more:bardziej | V@verb-after-focus będą=FUTURE+they swędzieć=itch .
      also: M2 S2 V2 O2 , M V
    growing-together.4:
      say: M2@comparison-first im=LINKER@the-more-with(im,tym) mniej=less | O2 plastiku=plastic | V2 używamy=use+we , | M@comparison-first tym=LINKER mniej=less | V szkodzimy=harm-verb+we | O środowisku=environment+DATIVE .
      also:
        - M2 V2 O2 , M V O / M V O , M2 (O2 V2)
        - M2 (O2 V2) , M O V
    growing-together.5:
      say: T2@comparison-first im=LINKER@the-more-with(im,tym) dłużej=long-time+COMPARATIVE | V2 trwała=last-verb+PAST | S2 susza=drought , | C@comparison-first tym=LINKER droższa=expensive+COMPARATIVE | V stawała=become:stawać_się+PAST się=REFLEXIVE | S pszenica=wheat .
      also:
        - T2 S2 V2 , C V S / S V C , T2 (V2 S2)
        - im dłużej trwała susza, tym pszenica stawała się droższa.
        - im dłużej trwała susza, tym droższa się stawała pszenica.
        - im dłużej susza trwała, tym pszenica stawała się droższa.
      not: tym droższa > tym droga / tym więcej droga @form-of-word(drogi,droższy) / tak droższa @fixed-pair(im,tym)
    story.1:
      say: S kot=cat pana_Silvy=mr-silva | V wspina=climb się=REFLEXIVE | P na=on sosnę=pine-tree | M tak=so-degree wysoko=high-adv , | L2 że=that-clause | S2 nikt=nobody | V2 nie=not może=can | O2 go=it:on | V2b dosięgnąć=reach:dosięgnąć .
    story.2:
      say: M2@comparison-first im=LINKER głośniej=loudly+COMPARATIVE | S2 sąsiedzi=neighbor | V2 krzyczą=shout , | M@comparison-first tym=LINKER dalej=far+COMPARATIVE | S kot=cat>it | V pełznie=crawl | P po=along:po gałęzi=branch .
    story.3:
      say: S Leo=leo | V wspina=climb się=REFLEXIVE | P na=on drzewo=tree , | L2 ale=but | V2 jest=be>become | C2 tak=so-degree przestraszony=scared , | L3 że=that-clause | V3 nie=not może=can+he | V3b się=REFLEXIVE ruszyć=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S kot=cat | V ziewa=yawn , | V2 przechodzi=step-verb:przechodzić | P2 nad=over nim=he | L3 i=and | V3 schodzi=descend:schodzić | M3 na=for:na kolację=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S pan_Silva=mr-silva | V przynosi=bring | O drabinę=ladder | L2 i=and | V2 obiecuje=promise:obiecywać | V2b nie=not mówić=tell:mówić | O2 o=about tym=it | R2 żadnemu=none>any dziennikarzowi=journalist .
      clauses: 2=main
  questions:
    - Dlaczego Leo przestaje się ruszać? | Boi się. | Jest ranny. | Zaczepił o coś płaszczem.
    - Komu w końcu potrzebna jest drabina? | Leo. | Kotu. | Dziecku sąsiadów.

in-what-order:
  title: Po kolei
  patterns:
    earlier-past:
      name: Co stało się wcześniej
      shape:
        - kiedy S V+ł , S był już C
        - S V+ł , zanim V+ł …
      notes: earlier-past-with(już) perfective-for-whole before-with(zanim)
      forms:
        - naprawić → był już naprawiony
        - zamknąć → była już zamknięta
    time-limits:
      name: Kiedy coś się zaczyna lub kończy
      shape:
        - gdy tylko S V , S V
        - S V , aż S V
        - S V , dopóki nie V
      notes: as-soon-as-with(gdy_tylko) until-with(aż) empty-negative(dopóki)
  sentences:
    earlier-past.1:
      say: L2 kiedy=when-link | V2 dotarłem=reach+PAST+i | P2 do=to ambasady=embassy , | V była=be+PAST+it | T już=already@earlier-past-with(już) | C zamknięta=closed>close .
      also: L2 V2 P2 , T V C
      not: była już zamknięta > jest już zamknięta @tense-matches-time / miała już zamknięta @word-for-this-sense(była,miała) / była już zamknięty @adjective-agrees
    earlier-past.2:
      say: S Mia=mia | V zorientowała=realize:zorientować_się+PAST | X się=REFLEXIVE , | L2 że=that-clause | M2 źle=bad:źle>misunderstand | V2 zrozumiała=understand:zrozumieć+PAST+she>misunderstand+she@perfective-for-whole | O2 pytanie=question klienta=client .
      clauses: 2=O
      also: S (V X) , L2 (M2 V2 O2 / V2 (M2 O2) / O2 V2 M2)
      not: zrozumiała > miała zrozumiała @word-not-needed(miała) / zrozumiał @verb-agrees-gender / zrozumieć @verb-agrees
    earlier-past.3:
      say: L2 zanim=before:zanim>when-link@before-with(zanim) | V2@verb-before-new-subject przyjechał=arrive+PAST | S2 hydraulik=plumber , | V zdążyliśmy=manage:zdążyć+PAST+we@earlier-past-with(zdążyć) | T [ już=already ] | Vb naprawić=fix | O przeciek=leak-noun .
      also: L2 (V2 S2) , (V T) Vb O / (V T) Vb O , L2 (V2 S2)
      not: zdążyliśmy już naprawić > zdążymy już naprawić @tense-matches-time / zdążyliśmy już naprawili / zdążyliśmy już naprawiony @one-verb-changes
    earlier-past.4:
      say: X [ czy=QUESTION ] | V używałaś=use+PAST+you | T kiedyś=ever | O mikroskopu=microscope , | L2 zanim=before:zanim@before-with(zanim) | V2 zaczęłaś=start+PAST+you | V2b studiować=study | O2 biologię=biology ?
      also:
        - X T V O , L2 V2 V2b O2 / X L2 V2 V2b O2 , (V T) O / L2 V2 V2b O2 , X (V T) O
        - X V O T , L2 V2 V2b O2
        - X V O , L2 V2 V2b O2 / L2 V2 V2b O2 , X V O ~T
    earlier-past.5:
      say: S pasażerowie=passenger+PLURAL | V byli=be+PAST | C wściekli=furious , | L2 bo=because | S2 ich=their rzeczy=belongings | V2 zniknęły=vanish+PAST@perfective-for-whole .
      also: S V C , L2 V2 S2
      not: zniknęły > miały zniknęły @word-not-needed(miały) / zniknęli @verb-agrees-gender / zniknąć @verb-agrees
    time-limits.1:
      say: V zadzwonię=call:zadzwonić+FUTURE+i | R [ do=to ciebie=you ] , | L2 gdy=when-link:gdy>as-soon-as tylko=only>as-soon-as@as-soon-as-with(gdy_tylko) | V2 skończy=end-verb+FUTURE | X2 się=REFLEXIVE | S2 seminarium=seminar .
      also:
        - V R , L2 (S2 (X2 V2)) / L2 (S2 (X2 V2)) , V R
        - V R , L2 X2 S2 V2 / L2 X2 S2 V2 , V R
      not: gdy tylko skończy > gdy tylko skończyło @tense-matches-time / gdy tylko będzie skończy @word-not-needed(będzie) / wkrótce tylko skończy @as-soon-as-with(gdy_tylko)
    time-limits.2:
      say: M delikatnie=gently | V mieszaj=stir+IMPERATIVE | O masę=mixture , | L2 aż=until@until-with(aż) | V2 stanie=become+FUTURE | X2 się=REFLEXIVE | C2 gładka=smooth .
      also: (M V O / V (M O) / O (M V)) , L2 (V2 X2) C2
      not: aż stanie > do stanie @word-for-this-sense(aż,do) / aż stała @tense-matches-time / aż stać @verb-agrees
    time-limits.3:
      say: L2 gdy=when-link:gdy>as-soon-as tylko=only>as-soon-as@as-soon-as-with(gdy_tylko) | V2@verb-before-new-subject pojawiła=appear+PAST | X2 się=REFLEXIVE | S2 dyrygentka=conductor:dyrygentka , | S publiczność=audience | V zaczęła=begin+PAST | Vb klaskać=clap .
      also:
        - L2 (S2 (X2 V2)) , S V Vb / S V Vb , L2 (S2 (X2 V2))
        - S , L2 (S2 (X2 V2)) , V Vb
    time-limits.4:
      say: V nie=not możemy=can+we | Vb zacząć=start | O projektu=project , | L2 dopóki=until:dopóki@until-with(dopóki_nie) | V2 nie=not@empty-negative(dopóki) otrzymamy=receive+FUTURE+we | O2 płatności=payment .
      also: L2 V2 O2 , V Vb O / O V Vb , L2 V2 O2
      not: dopóki nie otrzymamy > dopóki otrzymamy @empty-negative(dopóki) / do nie otrzymamy @word-for-this-sense(dopóki,do) / dopóki nie otrzymać @verb-agrees
    time-limits.5:
      say: S piesi=pedestrian+PLURAL | M cierpliwie=patiently | V czekali=wait+PAST , | L2 aż=until@until-with(aż) | S2 światło=traffic-light:światło | V2 zmieni=change-intransitive:zmienić_się>become | X2 się=REFLEXIVE | C2 na=to:na zielone=green .
      also: S (M V) , L2 (S2 (V2 X2)) C2
    story.1:
      say: S Nina=nina | V pisała=write>work | O pracę_dyplomową=thesis , | L2 aż=until | T2 o=at:o świcie=dawn | S2 jej=her laptop=laptop | M2 nagle=suddenly | V2 się=REFLEXIVE zepsuł=break-down .
    story.2:
      say: T nigdy=never | V nie=not zrobiła=make+she | O kopii_zapasowej=backup , | L2 więc=so | M2 cała=whole we=in łzach=tear | V2 zadzwoniła=call:zadzwonić+she | R2 do=to Toma=tom .
      clauses: 2=main
    story.3:
      say: L2 gdy_tylko=as-soon-as | V2 usłyszał=hear:usłyszeć+he | O2 tę=this wiadomość=news , | V przyniósł=bring:przynieść+he | R jej=she | O wydrukowany=print egzemplarz=copy .
    story.4:
      say: V zapomniała=forget+she , | L2 że=that-clause | T2 w=on:w niedzielę=sunday | V2 wysłała=send+she | R2 mu=he | O2 wersję_roboczą=draft .
      clauses: 2=O
    story.5:
      say: O nic=nothing | V nie=not zrozumiałem=understand:zrozumieć+i , | L2 ale=but | M2 z_dumą=proudly:z_dumą | V2 pokazuję=show:pokazywać+i | O2 ją=it:ona | R2 każdemu=every klientowi=customer !
      clauses: 2=main
  questions:
    - O czym zapomniała Nina? | O tym, że Tom ma wersję roboczą. | O swoim haśle. | O terminie egzaminu.
    - Co Tom robi z pracą Niny? | Pokazuje ją klientom. | Poprawia w niej błędy. | Zapisuje na niej przepisy.

making-a-case:
  title: Argumenty
  patterns:
    adding-a-point:
      name: Dodawanie mocniejszego argumentu
      shape:
        - S jest nie tylko C , ale także C
        - S nie tylko V O , ale też V O
      notes: not-only-with(nie_tylko,ale_także) parallel-halves
      forms: ale także, ale też, ale i, lecz także
    one-or-none:
      name: Jedno z dwojga albo żadne
      shape:
        - S V albo … , albo …
        - S nie V ani … , ani …
      notes: either-or-with(albo) neither-nor-with(ani) negative-concord(ani)
  sentences:
    adding-a-point.1:
      say: S to=this mieszkanie=apartment | V jest=be | C nie=not tylko=only@not-only-with(nie_tylko,ale_także) przytulne=cozy , | Cb ale=but [ także=also:także ] niedrogie=affordable .
      also:
        - to mieszkanie nie tylko jest przytulne, ale także niedrogie.
        - to mieszkanie jest nie tylko niedrogie, ale także przytulne.
        - to mieszkanie nie jest tylko przytulne, ale także niedrogie.
      not: ale także > także ale / albo także / niż także @fixed-pair(nie_tylko,ale_także)
    adding-a-point.2:
      say: S energia=energy słoneczna=solar@adjective-after-noun | V jest=be | C nie=not tylko=only@not-only-with(nie_tylko,ale_też) czystsza=clean+COMPARATIVE , | Cb ale=but [ też=also ] tańsza=cheap+COMPARATIVE | M niż=than węgiel=coal .
      also:
        - S V C M , Cb
        - energia słoneczna nie tylko jest czystsza, ale też tańsza niż węgiel.
        - energia słoneczna jest nie tylko tańsza, ale też czystsza niż węgiel.
    adding-a-point.3:
      say: X@particle-before-focus(nie_tylko) nie=not tylko=only@not-only-with(nie_tylko,ale_też) | V rozpoznała=identify+PAST | S pani=you:pani+POLITE | O problem=problem , | L2 ale=but | X2 [ też=also ] | V2 znalazła=find+PAST | O2 rozwiązanie=solution .
      clauses: 2=main
      also: (X V S / S X V) O , L2 (X2 V2) O2
      not: nie tylko > tylko nie / nie jedyny / ani tylko @fixed-expression(nie_tylko)
    adding-a-point.4:
      say: S szczepionki=vaccine+PLURAL | V chronią=protect | O nie=not tylko=only@not-only-with(nie_tylko,lecz_także) nasze=our dzieci=child+PLURAL , | Ob lecz=but:lecz [ także=also:także ] całą=whole społeczność=community .
      also: szczepionki nie tylko chronią nasze dzieci, lecz także całą społeczność.
      not: lecz także całą > także lecz całą / albo także całą @fixed-pair(nie_tylko,lecz_także) / lecz także cała @object-case(ACCUSATIVE)
    adding-a-point.5:
      say: S [ ona=she ] | V jest=be | C nie=not tylko=only@not-only-with(nie_tylko,ale_też) moją=my koleżanką=colleague:koleżanka [ z=from pracy=work-noun ] , | Cb ale=but [ też=also ] najbliższą=close-adj+SUPERLATIVE przyjaciółką=friend:przyjaciółka .
      also:
        - ona nie tylko jest moją koleżanką z pracy, ale też najbliższą przyjaciółką.
        - ona nie jest tylko moją koleżanką z pracy, ale też najbliższą przyjaciółką.
        - ona jest nie tylko koleżanką z pracy, ale też moją najbliższą przyjaciółką.
    one-or-none.1:
      say: V możemy=can+we | L albo=either@either-or-with(albo) | Vb przełożyć=postpone | O konferencję=conference , | L2 albo=or | V2 zorganizować=hold-event | O2 ją=it:ona | M2 online=online .
      clauses: 2=main
      also:
        - (V L) Vb O , L2 (V2 O2) M2 / V O L Vb , L2 V2 O2 M2 / V L V2 O M2 , L2 O2 Vb
        - (V Vb O / V O Vb / O V Vb) L2 (V2 O2) M2 / V V2 O M2 L2 O2 Vb ~L
        - O V L Vb , L2 V2 O2 M2
        - (V L Vb O / (V O) L Vb) , L2 V2 M2 ~O2
    one-or-none.2:
      say: V nie=not@negative-concord(ani) mam=have+i | O ani=neither@neither-nor-with(ani) czasu=time , ani=nor energii=energy | M na=for:na kłótnię=argument-quarrel .
      also:
        - (M V) O
        - nie mam ani energii, ani czasu na kłótnię.
        - nie mam czasu ani energii na kłótnię.
        - nie mam energii ani czasu na kłótnię.
        - na kłótnię nie mam czasu ani energii.
        - nie mam na kłótnię czasu ani energii.
        - na kłótnię nie mam ani energii, ani czasu.
      not: nie mam ani czasu > mam ani czasu @negative-concord(ani) / nie mam albo czasu @fixed-pair(ani,ani) / nie mam ani czas @negation-case(GENITIVE)
    one-or-none.3:
      say: V może=can | S pani=you:pani+POLITE | Vb złożyć=submit | O wniosek=application | M albo=either@either-or-with(albo) online=online , albo=or osobiście=in-person .
      also:
        - O V S Vb M / S V Vb O M / V S O Vb M
        - może pani złożyć wniosek albo osobiście, albo online.
        - wniosek może pani złożyć albo osobiście, albo online.
        - może pani złożyć wniosek online albo osobiście.
        - może pani złożyć wniosek osobiście albo online.
        - wniosek może pani złożyć online albo osobiście.
        - wniosek może pani złożyć osobiście albo online.
        - pani może złożyć wniosek online albo osobiście.
        - może pani wniosek złożyć online albo osobiście.
      not: albo osobiście > ani osobiście / czy osobiście / ale osobiście @either-or-with(albo)
    one-or-none.4:
      say: S ani=neither@neither-nor-with(ani) sprzedawca=seller , ani=nor producent=manufacturer | V nie=not@negative-concord(ani) odpowiedzieli=answer+PAST | O na=to:na moją=my reklamację=complaint:reklamacja .
      also:
        - O (V S)
        - ani producent, ani sprzedawca nie odpowiedzieli na moją reklamację.
        - na moją reklamację nie odpowiedzieli ani producent, ani sprzedawca.
      not: nie odpowiedzieli > odpowiedzieli @negative-concord(ani) / odpowiedzieli nie @negation-before-verb / nie odpowiedziały @verb-agrees-gender
    one-or-none.5:
      say: L albo=either@either-or-with(albo) | S ten=this termometr=thermometer | V jest=be | C wadliwy=faulty , | L2 albo=or | V2 masz=have+you | O2 wysoką=high gorączkę=fever .
      clauses: 2=main
      also:
        - L V2 O2 , L2 S V C
        - S V C L2 V2 O2 ~L
    story.1:
      say: S nowy=new deser=dessert Toma=tom | V zawiera=contain | O nie=not tylko=only brzoskwinie=peach , | Ob ale=but także=also:także oliwki=olive .
    story.2:
      say: S ani=neither Mia=mia , ani=nor Leo=leo | V nie=not mogą=can | Vb zjeść=eat:zjeść | O więcej=more niż=than jedną=one łyżkę=spoonful .
    story.3:
      say: X szczerze_mówiąc=frankly , | V musisz=must+you | L albo=either | Vb zmienić=change | O przepis=recipe , | L2 albo=or | V2 znaleźć=find | O2 odważniejszych=brave+COMPARATIVE przyjaciół=friend .
      clauses: 2=main
    story.4:
      say: S nieco=slightly urażony=offended Tom=tom | V dodaje=add:dodawać | O trochę=some octu=vinegar | L2 i=and | V2 podaje=serve | O2 deser=dessert | C2 jako=as:jako sałatkę=salad .
      clauses: 2=main
    story.5:
      say: S przyjaciele=friend | V zjadają=eat:zjadać | O wszystko=everything | L2 i=and | V2 nazywają=call-name | O2 go=he | C2 geniuszem=genius .
      clauses: 2=main
  questions:
    - Co Tom dodaje do potrawy? | Ocet. | Miód. | Śmietanę.
    - Co Mia i Leo myślą o sałatce? | Bardzo im smakuje. | Jest za kwaśna. | Jest za słodka.

adding-detail:
  title: Więcej szczegółów
  patterns:
    owner-or-place:
      name: Opis przez właściciela lub miejsce
      shape:
        - S V O , którego S V
        - S V O , gdzie S V
        - S V O , w którym S V
      notes: whose-with(którego) where-clause-with(gdzie) relative-word-form
      forms:
        - autor, którego powieść
        - koleżanka, której córka
        - pasażerowie, których loty
    extra-information:
      name: Informacja dodana mimochodem
      shape: S , który V … , V O
      notes: extra-information relative-word-form relative-after-noun
  sentences:
    owner-or-place.1:
      say: V mam=have+i | O koleżankę=colleague:koleżanka , | S2 której=whose-link+FEMININE@whose-with(której) córka=daughter | V2 gra=play-music | O2 na=on wiolonczeli=cello .
      clauses: 2=in-O
      not: której > czyja @word-for-this-sense(której,czyja) / która / którego @relative-word-form
    owner-or-place.2:
      say: S to=this:to | V [ jest=be ] | C domek=cottage , | P2 w=in którym=RELATIVE>where-link@where-clause-with(w_którym) | V2 spędziliśmy=spend-time+PAST+we | M2 razem=together | O2 [ nasze=our ] pierwsze=first lato=summer .
      clauses: 2=in-C
      also:
        - S V C , P2 (M2 V2-O2)
        - V S C , P2 (M2 V2 O2 / V2 (M2 O2))
      not: w którym > w który / w której @relative-word-form / którym @word-needed(w)
    owner-or-place.3:
      say: S pasażerowie=passenger+PLURAL , | S2 których=whose-link+PLURAL@whose-with(których) loty=flight+PLURAL | V2 zostały=PASSIVE odwołane=cancel+PARTICIPLE , | V otrzymają=receive+FUTURE | O odszkodowanie=compensation .
      clauses: 2=in-S
      also: O V S , S2 V2
      not: których > którzy / które @relative-word-form / czyje @word-for-this-sense(których,czyje)
    owner-or-place.4:
      say: X [ czy=QUESTION ] | V zna=know:znać | S pani=you:pani+POLITE | O [ jakieś=some:jakiś ] miejsce=place , | P2 gdzie=where-link@where-clause-with(gdzie) | V2 mogę=can+i | V2b wypożyczyć=rent-verb:wypożyczyć | O2 skuter=scooter ?
      clauses: 2=in-O
      also: X S V O , P2 V2 V2b O2
    owner-or-place.5:
      say: S Leo=leo | V przeprowadził_wywiad=interview-verb+PAST | O z=with autorem=author , | S2 którego=whose-link@whose-with(którego) pierwsza=first powieść=novel | V2 stała=become+PAST się=REFLEXIVE | C2 bestsellerem=bestseller .
      clauses: 2=in-O
      not: którego > której / którym / która @relative-word-form
    extra-information.1:
      say: S [ mój=my ] sąsiad=neighbor , | S2 który=RELATIVE@extra-information | V2 jest=be | C2 emerytowanym=retired inżynierem=engineer , | V naprawił=repair+PAST | R mi=i+DATIVE>my | O teleskop=telescope .
      clauses: 2=in-S
      also: O V R S , S2 V2 C2
      not: który > kto @word-for-this-sense(który,kto) / którego / którym @relative-word-form
    extra-information.2:
      say: S stary=old młyn=mill , | S2 który=RELATIVE@extra-information | T2 przez=for-duration dziesięciolecia=decade:dziesięciolecie+PLURAL | V2 stał=stand+PAST>be | C2 pusty=empty , | V jest=be | T teraz=now | C muzeum=museum .
      clauses: 2=in-S
      also:
        - S , S2 (T2 V2 C2 / V2 (C2 T2)) , (V T) C
        - S , S2 (T2 V2 C2 / V2 (C2 T2)) , V C T / T S , S2 (T2 V2 C2 / V2 (C2 T2)) , V C
    extra-information.3:
      say: S pani_Novak=ms-novak , | S2 która=RELATIVE@extra-information | T2 rzadko=seldom | O2 kogokolwiek=anyone | V2 chwali=praise , | V nazwała=call-name:nazwać+PAST | O mój=my szkic=sketch | C arcydziełem=masterpiece+INSTRUMENTAL .
      clauses: 2=in-S
      also: S , S2 T2 (O2 V2) , (V O) C
      not: która > kto @word-for-this-sense(która,kto) / który / której @relative-word-form
    extra-information.4:
      say: S ta=this tkanina=fabric , | O2 którą=RELATIVE+ACCUSATIVE@extra-information | V2 kupiłem=buy:kupić+PAST+i | P2 w=in Indiach=india , | V została=PASSIVE | Vb ufarbowana=dye+PARTICIPLE | M ręcznie=by+hand:ręcznie .
      clauses: 2=in-S
      also:
        - S , O2 V2 P2 , V M Vb
        - S , O2 P2 V2 , V (M Vb)
      not: którą > która / który @relative-word-form / że @word-for-this-sense(którą,że)
    extra-information.5:
      say: S Leo=leo | T często=often | V wraca=return:wracać | P do=to Kairu=cairo , | P2 gdzie=where-link@extra-information | T2 kiedyś=once-formerly | V2 studiował=study+PAST+he | O2 dziennikarstwo=journalism .
      clauses: 2=in-P
      also: S (T V) P , P2 (T2 V2) O2
    story.1:
      say: S Mia=mia , | S2 która=RELATIVE | V2 uwielbia=adore | O2 stare=old książki=book , | V znajduje=find:znajdować | P na=at:na targu=market | Pb w=in jednej=one z=of nich=they:one | O zdjęcie=photo .
      clauses: 2=in-S
    story.2:
      say: V przedstawia=show:przedstawiać | S ono=it:ono | O młodą=young kobietę=woman | P na=on ganku=porch domu=house , | P2 w=in którym=RELATIVE>where-link | V2 mieszka=live | S2@new-subject-last pan_Silva=mr-silva .
      clauses: 2=in-P
    story.3:
      say: S Mia=mia | V przynosi=bring | O zdjęcie=photo | R panu_Silvie=mr-silva , | S2 który=RELATIVE | V2 wpatruje=gaze się=REFLEXIVE | O2 w=at:w nie=it:ono | M2 w=in milczeniu=silence:milczenie .
      clauses: 2=in-R
    story.4:
      say: S to=this:to | C moja=my żona=wife , | O2 której=whose-link ulubioną=favorite książkę=book | V2 pożyczyłem=lend+i | R2 komuś=someone | T2 czterdzieści=forty lat=year temu=ago .
      clauses: 2=in-C
    story.5:
      say: T następnego=next ranka=morning:ranek | V znajduje=find:znajdować+he | P na=on ganku=porch | O tę=that:ten książkę=book | M z=with liścikiem=note od=from:od Mii=mia .
  questions:
    - Co się kiedyś stało z książką? | Pan Silva ją komuś pożyczył. | Jego żona ją sprzedała. | Zabrał ją złodziej.
    - Co pan Silva znajduje następnego ranka? | Ulubioną książkę żony. | Kolejne zdjęcie. | Stary list.

decisions:
  title: Decyzje
  patterns:
    action-left-out:
      name: Zastąpienie lub pominięcie czynności
      shape:
        - zamiast V+ć O , S V
        - S V bez V+nia O
        - S V , nie V+ąc O
      notes: instead-with(zamiast) verb-form-after(zamiast,INFINITIVE) without-doing-with(bez)
      forms:
        - kupować → zamiast kupować
        - czytać → bez czytania, nie czytając
    preferring-an-action:
      name: Co ktoś woli robić
      shape: S woli Vb+ć , niż V+ć
      notes: preference-with(woleć) than-with(niż)
      forms:
        - woleć → wolę, wolisz, woli, wolimy, wolicie, wolą
        - wolę → wolałbym, wolałabym
  sentences:
    action-left-out.1:
      say: L2 zamiast=instead-of@instead-with(zamiast) | V2 kupować=buy+INFINITIVE | O2 nowy=new laptop=laptop , | V naprawiłam=repair+PAST+i | O stary=old .
      also:
        - V O , L2 V2 O2
        - naprawiłam stary laptop, zamiast kupować nowy.
        - zamiast kupować nowy, naprawiłam stary laptop.
      not: kupować > kupując / kupiłam / kupuję @verb-form-after(zamiast,INFINITIVE)
    action-left-out.2:
      say: V podpisał=sign+PAST+he | O umowę_najmu=lease , | V2 nie=not>without@without-doing-with(nie_radząc_się) radząc=consult:radzić_się+CONVERB się=REFLEXIVE | O2 prawnika=lawyer .
      also: V2 O2 , V O / O V , V2 O2
      not: nie radząc > bez radząc / bez radzić / nie radzić @without-doing-with(nie_radząc_się)
    action-left-out.3:
      say: V powinniśmy=should+we | Vb współpracować=cooperate , | L2 zamiast=instead-of@instead-with(zamiast) | V2 obwiniać=blame+INFINITIVE | X2 się=REFLEXIVE | M2 [ nawzajem=each-other ] .
      also: V Vb , L2 (X2 (V2 M2) / M2 X2 V2) / L2 (V2 X2 M2 / X2 (V2 M2) / M2 X2 V2) , V Vb
    action-left-out.4:
      say: X [ czy=QUESTION ] | V potrafisz=can:potrafić+you | Vb zrozumieć=understand:zrozumieć | O ten=this film=movie | M bez=without@without-doing-with(bez) czytania=read+VERBAL_NOUN napisów=subtitle+PLURAL ?
      also: X (V M) Vb O / X V O Vb M
      not: czytania > czytać / czytając @form-needed(VERBAL_NOUN) / czytanie @preposition-takes-case(bez,GENITIVE)
    action-left-out.5:
      say: L2 zamiast=instead-of@instead-with(zamiast) | V2 sprzedać=sell:sprzedać+INFINITIVE | O2 [ swoje=their:swój ] pianino=piano , | V podarowali=donate+PAST+they | O je=it:ono | R szkole=school+DATIVE .
      also:
        - V (O2 R) , L2 (O V2)
        - L2 (O V2) , V (O2 R)
        - V (O2 R) , L2 V2 / L2 V2 , V (O2 R) ~O
      not: sprzedać > sprzedali / sprzedając / sprzedają @verb-form-after(zamiast,INFINITIVE)
    preferring-an-action.1:
      say: V wolę=prefer+i@preference-with(woleć) | Vb iść=go>walk | M [ pieszo=walk+PART ] , | L2 niż=than | V2 jechać=take-transport+INFINITIVE | M2 zatłoczonym=crowded autobusem=bus+INSTRUMENTAL .
      also: V M Vb , L2 V2 M2
      not: niż jechać > od jechać / do jechać @than-with(niż) / niż jadę @form-needed(INFINITIVE)
    preferring-an-action.2:
      say: V wolisz=prefer+you@preference-with(woleć) | Vb kroić=chop | O cebulę=onion | L2 czy=or:czy | V2 obierać=peel+INFINITIVE | O2 ziemniaki=potato+PLURAL ?
      clauses: 2=main
      also: V V2 O2 L2 Vb O
    preferring-an-action.3:
      say: S wielu=many pracowników=employee+PLURAL | V woli=prefer@preference-with(woleć) | Vb pracować=work | P w=in domu=home , | L2 niż=than | T2 codziennie=every+day:codziennie | V2 dojeżdżać=commute .
      also: S V Vb P , L2 V2 T2
      not: pracować > pracuje / pracując / pracują @verb-form-after(woleć,INFINITIVE)
    preferring-an-action.4:
      say: V wolelibyśmy=prefer+CONDITIONAL+we@preference-with(woleć) | Vb stracić=lose:stracić | O pieniądze=money , | L2 niż=than | V2 oszukiwać=deceive+INFINITIVE | O2 [ naszych=our ] klientów=client+PLURAL .
      not: niż oszukiwać > od oszukiwać @than-with(niż) / niż oszukujemy / niż oszukując @form-needed(INFINITIVE)
    preferring-an-action.5:
      say: S Sara=sara | V woli=prefer@preference-with(woleć) | Vb rozwiązywać=solve | O problemy=problem+PLURAL , | L2 niż=than | O2@object-before-verb na=about:na nie=they:one | V2 narzekać=complain .
      also: S V (Vb O) , L2 (O2 V2)
    story.1:
      say: S prestiżowy=prestigious szpital=hospital w=in Kanadzie=canada | V proponuje=offer:proponować | R Sarze=sara | O dobrze_płatną=well-paid posadę=job:posada dyrektorki=director:dyrektorka .
    story.2:
      say: L2 zamiast=instead-of | V2 świętować=celebrate , | S Sara=sara>she | V zamiata=sweep | O taras=terrace , | V3 nie=not>without mówiąc=say:mówić+CONVERB | O3 ani=even:ani słowa=word .
    story.3:
      say: X szczerze_mówiąc=frankly , | V wolę=prefer+i | Vb leczyć=treat-medically | O pacjentów=patient , | L2 niż=than | T2 cały=whole>all dzień=day | V2 siedzieć=sit | P2 na=in:na spotkaniach=meeting .
    story.4:
      say: L w_takim_razie=then:w_takim_razie | V zostańmy=stay+IMPERATIVE+we | P w=in mieście=town , | P2 w=in którym=RELATIVE>where-link | V2 jesteś=be+you | C2 szczęśliwa=happy .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V czuje=feel>be | O ulgę=relieved:ulga , | L2 a=and:a | S2 Omar=omar | V2 wyznaje=confess:wyznawać , | L3 że=that-clause | X3 i_tak=anyway | V3 zgubił=lose+he | O3 ich=their paszporty=passport .
      clauses: 2=main 3=O2
  questions:
    - Dlaczego Sara nie chce tej posady? | Woli leczyć pacjentów. | Pensja jest niska. | W Kanadzie jest za zimno.
    - Co wyznaje Omar? | Że zgubił paszporty. | Że kupił bilety. | Że boi się latać.

in-a-meeting:
  title: Na zebraniu
  patterns:
    said-or-believed:
      name: Co się mówi lub uważa
      shape:
        - S V podobno C
        - uważa się , że S V
      notes: hearsay-with(podobno) people-in-general-with(się)
      forms: mówi się, uważa się, oczekuje się, szacuje się
    recommending-and-insisting:
      name: Zalecenia i żądania
      shape: S V , żeby S V+ł O
      notes: ask-someone-with(żeby) verb-form-after(żeby,PAST) person-ending-on(żeby)
      forms:
        - radzę, żebyś zrobił
        - proponuję, żebyśmy zrobili
  sentences:
    said-or-believed.1:
      say: S nowa=new dyrektorka=director:dyrektorka | V jest=be | X podobno=say:podobno@hearsay-with(podobno) | C bardzo=very wymagająca=demanding .
      also: (S X) V C
      not: podobno > podobna @word-for-this-sense(podobno,podobna) / mówiona być / mówi @hearsay-with(podobno)
    said-or-believed.2:
      say: V oczekuje=expect się=IMPERSONAL@people-in-general-with(się) , | L2 że=that-clause | T2 w=in przyszłym=next:przyszły roku=year | S2 nasze=our zyski=profit+PLURAL | M2 znacznie=significantly | V2 wzrosną=rise+FUTURE .
      clauses: 2=O
      also:
        - V , L2 ((T2 S2) (M2 V2) / S2 (M2 V2) T2 / T2 M2 V2 S2 / S2 V2 T2 M2)
        - V , L2 S2 T2 V2 M2 / V , L2 T2 V2 M2 S2
    said-or-believed.3:
      say: V uważa=believe:uważać@hearsay-with(uważa_się) się=IMPERSONAL , | L2 że=that-clause | O2@topic-first pożar=fire-blaze | V2 spowodował=cause:spowodować+PAST | S2@new-subject-last wadliwy=faulty kabel=cable .
      clauses: 2=O
      also: V , L2 S2 V2 O2
      not: uważa się > się uważa @clitic-second / uważasz się / uważać się @people-in-general-with(uważa_się)
    said-or-believed.4:
      say: X@comment-first według=in-accordance-with:według@hearsay-with(według_doniesień) doniesień=report:doniesienie+PLURAL>report-verb | S obie=both:oba>two korporacje=corporation+PLURAL | V planują=plan-verb | O fuzję=merger .
      also: S (X V) O / S V O , X
    said-or-believed.5:
      say: V szacuje=estimate się=IMPERSONAL@people-in-general-with(się) , | L2 że=that-clause | S2 projekt=project | V2 potrwa=take-time+FUTURE | T2 dekadę=decade .
      clauses: 2=O
      not: szacuje się > się szacuje @clitic-second / szacować się @people-in-general-with(szacuje_się) / jest szacuje się @word-not-needed(jest)
    recommending-and-insisting.1:
      say: V radzę=recommend+i , | L2 żeby=so-that>that-clause@ask-someone-with(żeby) | V2 zrobiła=make | S2 pani=you:pani+POLITE | O2 kopię_zapasową=backup [ swoich=your:swój ] danych=data .
      clauses: 2=O
      also: V , L2 S2 V2 O2 / V S2 , L2 V2 O2
      not: zrobiła > zrobi / robi / zrobiłaby @verb-form-after(żeby,PAST)
    recommending-and-insisting.2:
      say: S pani_Novak=ms-novak | V nalega=insist , | L2 żeby=so-that>that-clause@ask-someone-with(żeby) | S2 każdy=every pracownik=employee | V2 był=be | C2 punktualny=punctual .
      clauses: 2=O
      not: był > jest / być / będzie @verb-form-after(żeby,PAST)
    recommending-and-insisting.3:
      say: V proponuję=suggest+i , | L2 żebyśmy=so-that+we>that-clause+we@person-ending-on(żeby) | V2 przełożyli=postpone | O2 kampanię=campaign reklamową=advertising:reklamowy | T2 na=until:na wiosnę=spring .
      clauses: 2=O
      also: V , L2 (O2 V2 T2 / V2 T2 O2)
      not: żebyśmy przełożyli > żeby przełożyliśmy / żebyśmy przełożyliśmy @person-ending-on(żeby) / żebyśmy przełożymy @verb-form-after(żeby,PAST)
    recommending-and-insisting.4:
      say: S robotnicy=worker+PLURAL | V żądali=demand+PAST , | L2 aby=so-that:aby>that-clause@ask-someone-with(aby) | S2 firma=company | V2 podniosła=raise | R2 [ im=they+DATIVE>their ] | O2 płace=wage+PLURAL .
      clauses: 2=O
      also: S V , L2 S2 R2 V2 O2
    recommending-and-insisting.5:
      say: X [ czy=QUESTION ] | V radzi=recommend | S pani=you:pani+POLITE , | L2 żebym=so-that+i>that-clause+i@person-ending-on(żeby) | V2 poszukał=look-for:poszukać | O2 innego=other dostawcy=supplier ?
      clauses: 2=O
      also: X S V , L2 V2 O2
    story.1:
      say: S nowy=new klient=client , zamożny=wealthy bankier=banker , | X podobno=say:podobno | V nie_znosi=hate | Vb czekać=wait .
    story.2:
      say: V nalegam=insist+i , | L2 żeby=so-that>that-clause | V2 była=be | S2 pani=you:pani | P2 tu=here:tu | T2 jutro=tomorrow | T2b dokładnie=precisely o=at:o dziewiątej=nine:dziewiąta .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V przychodzi=arrive:przychodzić | T dwadzieścia=twenty minut=minute po_czasie=late-adv:po_czasie | L2 i=and | M2 zdenerwowana=upset>nervously | V2 wchodzi=enter:wchodzić | P2 do=into pustej=empty sali_konferencyjnej=conference-room .
      clauses: 2=main
    story.4:
      say: X czy=QUESTION | M przeze=because-of:przez mnie=i | V straciłyśmy=lose:stracić+we | O klienta=client ?
    story.5:
      say: V spodziewamy=expect:spodziewać_się się=REFLEXIVE | O go=he | T o=at:o dziesiątej=ten:dziesiąta , | L2 ale=but | V2 podałam=say:podać+i | O2 dziewiątą=nine:dziewiąta , | L3 bo=because | M3 dobrze=well | O3 panią=you:pani | V3 znam=know:znać+i .
      clauses: 2=main 3=under-2
  questions:
    - O ile spóźnia się Mia? | O dwadzieścia minut. | O pięć minut. | O godzinę.
    - Dlaczego nie ma klienta? | Spotkanie zaczyna się później. | Już wyszedł. | Spóźnił się na pociąg.

two-sides:
  title: Dwie strony
  patterns:
    contrasting-facts:
      name: Zestawianie dwóch faktów
      shape:
        - S V … , natomiast S V …
        - S V … , podczas gdy S V …
      notes: whereas-with(natomiast) whereas-with(podczas_gdy) parallel-halves
    despite-obstacles:
      name: Co jest prawdą mimo przeszkód
      shape:
        - mimo M S V
        - S V , nawet jeśli S V
      notes: despite-with(mimo) preposition-takes-case(mimo,GENITIVE) even-if-with(nawet_jeśli)
      forms: deszcz → mimo deszczu
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V jest=be | C optymistą=optimist , | L2 natomiast=whereas@whereas-with(natomiast) | S2 [ jego=his ] żona=wife | V2 [ jest=be ] | C2 pesymistką=pessimist:pesymistka .
      clauses: 2=main
      also: S V C , S2 (L2 V2) C2
      not: natomiast > zamiast @word-for-this-sense(natomiast,zamiast) / podczas / mimo @whereas-with(natomiast)
    contrasting-facts.2:
      say: S [ ja=i ] | V lubię=like | O współczesną=contemporary architekturę=architecture , | L2 natomiast=whereas@whereas-with(natomiast) | S2 [ mój=my ] starszy=old+COMPARATIVE brat=older-brother | V2 woli=prefer | O2 średniowieczne=medieval zamki=castle+PLURAL .
      clauses: 2=main
      also:
        - S V O , S2 (L2 V2) O2
        - ja lubię architekturę współczesną, natomiast mój starszy brat woli średniowieczne zamki.
        - ja lubię architekturę współczesną, natomiast mój starszy brat woli zamki średniowieczne.
    contrasting-facts.3:
      say: S liczba=number:liczba ludności=population miejskiej=urban | V rośnie=grow , | L2 podczas=during>whereas@whereas-with(podczas_gdy) gdy=while>whereas | S2 [ liczba=number:liczba ludności=population ] wiejskiej=rural | V2 maleje=shrink .
      also: L2 S V , S2 V2 / V S , L2 V2 S2
      not: podczas gdy > podczas @word-needed(gdy) / gdy podczas / podczas że @fixed-expression(podczas_gdy)
    contrasting-facts.4:
      say: S [ ty=you ] | V masz=have | O stałą=fixed pensję=salary , | L2 natomiast=whereas@whereas-with(natomiast) | S2 moje=my dochody=income+PLURAL | V2 zmieniają=change-intransitive | X2 się=REFLEXIVE | T2 co=every:co miesiąc=month .
      clauses: 2=main
      also: S V O , (L2 S2) (V2 X2 T2 / T2 (X2 V2) / X2 (V2 T2))
    contrasting-facts.5:
      say: S sowy=owl+PLURAL | T zwykle=usually | V polują=hunt | Tb w=at:w nocy=night , | L2 podczas=during>whereas@whereas-with(podczas_gdy) gdy=while>whereas | S2 orły=eagle+PLURAL | V2 [ polują=hunt ] | T2 w=in dzień=daytime .
      also: (S V T / T S V) Tb , L2 S2 V2 T2 / L2 S (T V) Tb , S2 V2 T2 / L2 S2 V T2 , S T V2 Tb
      not: podczas gdy > podczas @word-needed(gdy) / gdy podczas / podczas co @fixed-expression(podczas_gdy)
    despite-obstacles.1:
      say: M mimo=despite@despite-with(mimo) ulewnego=heavy-intense deszczu=rain+GENITIVE | V ukończyła=finish+PAST+she | O [ swój=her:swój ] pierwszy=first maraton=marathon .
      also:
        - (V O) M
        - V M O
      not: ulewnego deszczu > ulewny deszcz / ulewnego deszcz / ulewnym deszczu @preposition-takes-case(mimo,GENITIVE)
    despite-obstacles.2:
      say: V będę=FUTURE+i | Vb pisać=write | T dalej=still:dalej>continue , | L2 nawet=even>even-if@even-if-with(nawet_jeśli) jeśli=if | S2 nikt=nobody | V2 nie=not wyda=publish:wydać+FUTURE | O2 mojej=my powieści=novel .
      also: (V T) Vb , L2 S2 V2 O2 / L2 S2 V2 O2 , ((V T) Vb / V Vb T) / V Vb T , L2 (O2 S2) V2
      not: nawet jeśli > nawet czy / mimo jeśli / nawet że @even-if-with(nawet_jeśli)
    despite-obstacles.3:
      say: M mimo=despite@despite-with(mimo) skromnej=modest-small emerytury=pension+GENITIVE | T zawsze=always | Mb hojnie=generously | V pomaga=help:pomagać+he | O sąsiadom=neighbor+PLURAL+DATIVE .
      also: (M T-(Mb V O / V (Mb O)))
      not: skromnej emerytury > skromna emerytura / skromnej emerytura / skromnej emeryturą @preposition-takes-case(mimo,GENITIVE)
    despite-obstacles.4:
      say: V musicie=must+you-plural | Vb przestrzegać=obey | O zasad=rule+PLURAL , | L2 nawet=even>even-if@even-if-with(nawet_jeśli) jeśli=if | V2 wydają=seem+they | X2 się=REFLEXIVE | C2 absurdalne=absurd .
      also:
        - L2 V2 X2 C2 , V Vb O / (O V-Vb) , L2 (V2 X2) C2
        - V , L2 V2 X2 C2 , Vb O
    despite-obstacles.5:
      say: M mimo=despite@despite-with(mimo) kilku=several niepowodzeń=setback+PLURAL | T nadal=still | V jesteśmy=be+we | C dobrej_myśli=optimistic:dobrej_myśli | Mb co_do=about:co_do wyniku=outcome .
      also:
        - (M (T V)-C-Mb) / M Mb T V C
        - (T V) M C Mb
    story.1:
      say: S Nina=nina | V chce=want | Vb oglądać=watch | O gwiazdy=star , | L2 natomiast=whereas | S2 Leo=leo | V2 chce=want | V2b zostać=stay | P2 przy=next-to:przy kominku=fireplace .
      clauses: 2=main
    story.2:
      say: V pójdę=go:pójść+i | P na=on>up wzgórze=hill , | L2 nawet_jeśli=even-if | V2 będę=FUTURE+i musiała=must | V2b iść=go | M2 sama=alone .
    story.3:
      say: M mimo=despite lodowatego=icy wiatru=wind | S Leo=leo | V niesie=carry:nieść | O jej=her teleskop=telescope | L2 i=and | T2 ciągle=constantly | V2 zrzędzi=grumble .
      clauses: 2=main
    story.4:
      say: P na=at:na szczycie=top | V patrzy=look+he | M przez=through teleskop=telescope | L2 i=and | M2 ze=from zdumienia=amazement | V2 wstrzymuje_oddech=gasp .
      clauses: 2=main
    story.5:
      say: T dwie=two godziny=hour później=later | S Nina=nina | M rozpaczliwie=desperately | V chce=want | Vb iść=go | P do=to domu=home , | L2 natomiast=whereas | S2 Leo=leo | V2 nie=not zamierza=plan-verb:zamierzać>refuse | V2b się=REFLEXIVE ruszyć=move>leave .
      clauses: 2=main
  questions:
    - Co robi Leo w drodze na górę? | Niesie teleskop. | Śpiewa piosenkę. | Robi zdjęcia.
    - Kto w końcu chce iść do domu? | Nina. | Leo. | Oboje.
