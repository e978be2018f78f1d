understatement:
  title: Niedopowiedzenia
  patterns:
    double-negative:
      name: Twierdzenie przez zaprzeczenie przeciwieństwa
      shape:
        - S nie jest nie+C
        - nie mogę powiedzieć , że nie V
      notes: double-negative negation-before-verb
      forms:
        - jest możliwe → nie jest niemożliwe
        - ma zalety → nie jest pozbawiony zalet
    dry-irony:
      name: Chłodna ironia
      shape:
        - S to raczej nie C
        - S bynajmniej nie V C
      notes: understatement-with(raczej_nie) understatement-with(bynajmniej_nie)
  sentences:
    double-negative.1:
      say: S wahania=fluctuate+VERBAL_NOUN cen=price+PLURAL | T o=at:o tej=this porze=time:pora roku=year | V nie=not są=be | C niczym=nothing@negative-concord(niczym) niezwykłym=unusual@double-negative .
      also: T S V C / S V (T C) / (V C) S T / T (V C) S
      not: nie są niczym > są nie niczym @negation-before-verb / nie są nic / nie są niczego @complement-case(INSTRUMENTAL)
    double-negative.2:
      say: S pani=your:pani+POLITE propozycja=proposal | V nie=not jest=be | C pozbawiona=without:pozbawiony@double-negative zalet=merit+PLURAL , | L2 ale=but | V2 wymaga=need:wymagać | O2 bardziej=more:bardziej realistycznego=realistic budżetu=budget .
      clauses: 2=main
      not: pozbawiona zalet > pozbawiona bez zalet @word-not-needed(bez) / pozbawiona zaletami @form-needed(GENITIVE) / pozbawiony zalet @adjective-agrees
    double-negative.3:
      say: S pojednanie=reconciliation obu=both:oba>two rodzin=family+PLURAL | T nawet=even teraz=now | V nie=not jest=be | C niemożliwe=impossible@double-negative .
      also: T S V C / S V (C T) / T V C S
      not: nie jest niemożliwe > jest nie niemożliwe @negation-before-verb / nie jest niemożliwy @adjective-agrees / nie ma niemożliwe @word-for-this-sense(nie_jest,nie_ma)
    double-negative.4:
      say: V nie=not mogę=can+i | Vb powiedzieć=say , | L2 że=that-clause | V2 nie=not@double-negative czuję=feel+i | O2 tęsknoty=nostalgia za=for:za studenckimi=student:studencki latami=year+PLURAL .
      clauses: 2=O
      also: nie mogę powiedzieć, że nie czuję tęsknoty za latami studenckimi.
    double-negative.5:
      say: V nie=not jesteśmy=be+we | C nieświadomi=unaware@double-negative | O ryzyka=risk tak=so-degree>such uciążliwej=arduous podróży=journey .
    dry-irony.1:
      say: S zgubienie=lose+VERBAL_NOUN trzech=three parasoli=umbrella+PLURAL | T w=in [ jeden=one ] tydzień=week | X raczej=hardly-ironic@understatement-with(raczej_nie) | V nie=not jest=be | C dowodem=proof niezawodnej=infallible pamięci=memory .
      also: S T V X C
      not: raczej nie > ledwo nie / ciężko nie / trudno nie @understatement-with(raczej_nie)
    dry-irony.2:
      say: S nasz=our hotel=hotel między=between lotniskiem=airport a=and:a autostradą=highway | X bynajmniej=anything-but@understatement-with(bynajmniej_nie) | V nie=not należał=belong+PAST>be | C do=to spokojnych=tranquil .
      also:
        - S V X C / S (C X) V
        - nasz hotel między autostradą a lotniskiem bynajmniej nie należał do spokojnych.
      not: bynajmniej nie należał > bynajmniej należał @negative-concord(bynajmniej) / nie bynajmniej należał @negation-before-verb / wszystko ale należał @understatement-with(bynajmniej_nie)
    dry-irony.3:
      say: X sądząc_po=judging-by twojej=your wiadomości=message , | S zwięzłość=brevity | V nie=not jest=be | Xb chyba=probably:chyba>exactly@understatement-with(chyba) | C twoim=your największym=great-degree+SUPERLATIVE atutem=strong-point .
      also: X , (S Xb) V C / S (Xb V) C , X / S , X , (Xb V) C
    dry-irony.4:
      say: S dwie=two marchewki=carrot+PLURAL i=and zimny=cold ziemniak=potato | V to=this:to>be | X raczej=hardly-ironic@understatement-with(raczej_nie) nie=not | C wystawna=opulent kolacja=dinner .
      also: zimny ziemniak i dwie marchewki to raczej nie wystawna kolacja.
      not: raczej nie > nie raczej / ciężko / trudno @understatement-with(raczej_nie)
    dry-irony.5:
      say: S jej=her wyjaśnienie=explanation , | M@aside-after-phrase pełne=full technicznego=technical żargonu=jargon , | X bynajmniej=anything-but@understatement-with(bynajmniej_nie) | V nie=not było=be+PAST | C pomocne=helpful | R dla=for początkującego=beginner .
      also:
        - S , M , ((X V) (C R) / R (X V) C)
        - jej pełne technicznego żargonu wyjaśnienie bynajmniej nie było pomocne dla początkującego.
        - jej wyjaśnienie, pełne żargonu technicznego, bynajmniej nie było pomocne dla początkującego.
    story.1:
      say: T po=after godzinach=hour żmudnej=painstaking pracy=work-noun | S Omar=omar | V podał=serve:podać | R Sarze=sara | O zupełnie=completely czarny=black tort=cake urodzinowy=birthday:urodzinowy .
    story.2:
      say: C@emphasis-first arcydzieło=masterpiece | S to=it | X raczej=hardly-ironic | V nie=not jest=be , | L2 ale=but | S2 środek=middle | V2 nie=not jest=be | C2 całkiem=entirely bez=without smaku=flavor .
      clauses: 2=main
    story.3:
      say: S oburzony=indignant Omar=omar | V spróbował=try | Vb ukroić=cut:ukroić | O kawałek=slice | L2 i=and | S2 nóż=knife | V2 się=REFLEXIVE złamał=break-intransitive .
      clauses: 2=main
    story.4:
      say: T wtedy=then:wtedy | V zjawił=arrive:zjawić_się się=REFLEXIVE | S Tom=tom | M z=with nienagannym=impeccable tortem=cake , | O2 który=RELATIVE | S2 Sara=sara | V2 zamówiła=order:zamówić | T2 tydzień=week wcześniej=beforehand .
      clauses: 2=in-M
    story.5:
      say: T po=after dziesięciu=ten latach=year małżeństwa=marriage , | X@aside-after-phrase mój=my drogi=dear , | S ta=this katastrofa=calamity | V nie=not była=be | C całkiem=wholly nieoczekiwana=unexpected .
  questions:
    - Co się stało, gdy Omar spróbował ukroić kawałek? | Złamał się nóż. | Spadł talerz. | Omar skaleczył się w palec.
    - Dlaczego Tom przyniósł tort? | Sara go zamówiła. | Omar wezwał pomoc. | Tort został mu w restauracji.

speeches:
  title: Przemówienia
  patterns:
    rhetorical-question:
      name: Pytanie, które nie wymaga odpowiedzi
      shape:
        - któż nie V O ?
        - na cóż S bez M ?
        - czyż S V ?
      notes: rhetorical-question question-word-first
      forms:
        - kto → któż
        - co → cóż
        - jak → jakże
        - czy → czyż
    balanced-opposites:
      name: Równowaga przeciwieństw
      shape:
        - S V C , a S V C
        - S V nie po to , by V , lecz by V
      notes: parallel-halves whereas-with(a)
  sentences:
    rhetorical-question.1:
      say: S któż=who+EMPHASIS@rhetorical-question z=of>among nas=we | T nigdy=never | V nie=not uległ=succumb+PAST | O pokusie=temptation , | L2 by=so-that:by | V2 odłożyć=postpone:odłożyć+INFINITIVE | O2 trudne=difficult zadanie=task | T2 [ na=for:na później=later>postpone ] ?
      clauses: 2=in-O
      also: S (T V) O , L2 (V2 (O2 T2) / O2 V2 T2)
      not: nigdy nie uległ > nigdy uległ @negative-concord(nigdy) / nigdy nie ulegliśmy / nigdy nie ulegli @verb-agrees
    rhetorical-question.2:
      say: O cóż=what+EMPHASIS@rhetorical-question | V pomyślą=think:pomyśleć+FUTURE | Ob o=about nas=we | S potomni=posterity , | L2 jeśli=if | V2 roztrwonimy=squander+FUTURE+we | O2 wszystko=everything , | O3 co=RELATIVE | V3 odziedziczyliśmy=inherit+PAST+we ?
      clauses: 3=in-O2
      also: O (V Ob S) , L2 V2 O2 , O3 V3 / L2 V2 O2 , O3 V3 , O (V Ob S)
    rhetorical-question.3:
      say: M na=for:na cóż=what+EMPHASIS@rhetorical-question | X się=REFLEXIVE | V zda=use-benefit:zdać_się | S wielki=great-degree talent=talent | Mb bez=without wytrwałości=tenacity , | L2 by=so-that:by | V2 ukończyć=finish+INFINITIVE | O2 dzieło=work-noun:dzieło ?
      clauses: 2=in-Mb
      also: M (V X S / S X V) Mb , L2 V2 O2 / Mb , L2 V2 O2 , M (X V) S
      not: na cóż > cóż @word-needed(na) / na czym / na czego @preposition-takes-case(na,ACCUSATIVE)
    rhetorical-question.4:
      say: M jakże=how+EMPHASIS@rhetorical-question | V mogłabym=can+CONDITIONAL+i | Vb tolerować=condone | O tak=so-degree>such bezduszne=callous zachowanie=behavior | L2 i=and | T2 nadal=still>nevertheless | V2 nazywać=call-name | O2 siebie=self | C2 lekarką=doctor:lekarka ?
      clauses: 2=main
      also:
        - M V Vb O L2 V2 O2 T2 C2
        - M V Vb O L2 T2 O2 V2 C2
    rhetorical-question.5:
      say: X [ czy=QUESTION@rhetorical-question ] | Xb naprawdę=really | V wierzą=believe | S państwo=you-plural:państwo+POLITE@polite-you(państwo) , | L2 że=that-clause | S2 czysta=clean woda=water | V2 to=this:to>be | C2 tylko=only towar=commodity jak=like-similar każdy=every>any inny=other ?
      clauses: 2=O
      also: X (Xb V S) , L2 S2 V2 C2
      not: naprawdę wierzą > naprawdę wierzy / naprawdę wierzysz @verb-agrees / prawdziwy wierzą @form-needed(ADVERBIAL)
    balanced-opposites.1:
      say: O@topic-first zaufanie=trust-noun | V buduje=build się=IMPERSONAL | T przez=during:przez wiele=many lat=year+PLURAL , | L2 a=but:a@parallel-halves | V2 traci=lose:tracić [ się=IMPERSONAL ] | T2 w=in kilka=a-few sekund=second-time+PLURAL .
      clauses: 2=main
      also: (O T V / T V O) , L2 T2 V2 / O V T , L2 T2 V2
      not: a traci > a tracić / a tracąc / a stracony @parallel-halves
    balanced-opposites.2:
      say: S sława=fame | V jest=be | C głośna=loud i=and ulotna=ephemeral , | L2 a=whereas:a@parallel-halves | S2 prawdziwa=genuine przyjaźń=friendship | V2 [ jest=be ] | C2 cicha=quiet i=and trwała=lasting .
      clauses: 2=main
      also:
        - S2 V C2 , L2 S V2 C
        - sława jest ulotna i głośna, a prawdziwa przyjaźń jest trwała i cicha.
        - sława jest ulotna i głośna, a prawdziwa przyjaźń jest cicha i trwała.
        - sława jest głośna i ulotna, a prawdziwa przyjaźń jest trwała i cicha.
      not: cicha i trwała > cichy i trwały @noun-gender(przyjaźń,FEMININE) / cicho i trwała @parallel-halves / cicha i trwały @adjective-agrees
    balanced-opposites.3:
      say: V przyszliśmy=come+PAST+we | X@negation-before-denied nie=not | M [ po_to=so-that:po_to ] , | L2 by=so-that:by | V2 opłakiwać=lament+INFINITIVE | O2 przeszłość=past-noun , | L3 lecz=but-rather@parallel-halves [ by=so-that:by ] | V3 przygotować=prepare:przygotować_się+INFINITIVE | X3 się=REFLEXIVE | O3 na=for:na przyszłość=future .
      clauses: 3=beside-2
      also: (V X) M , L2 V2 O2 , L3 (V3 X3) O3
    balanced-opposites.4:
      say: M w=in samotności=solitude | V nauczyłem=learn:nauczyć_się+PAST+i się=REFLEXIVE | Vb rozumieć=understand | O siebie=self , | L2 a=and:a@parallel-halves | M2 w=in towarzystwie=companionship | V2 [ nauczyłem=learn:nauczyć_się+PAST+i się=REFLEXIVE ] | V2b rozumieć=understand | O2 innych=other .
      clauses: 2=main
      also: V Vb O M , L2 V2 V2b O2 M2 / M2 V Vb O2 , L2 M V2 V2b O
      not: siebie > mnie @word-for-this-sense(siebie,mnie) / sobie / sobą @object-case(ACCUSATIVE)
    balanced-opposites.5:
      say: M z=with każdym=every nowym=new przyjacielem=friend | S nasze=our smutki=sorrow+PLURAL | V maleją=diminish , | L2 a=and:a@parallel-halves | S2 [ nasze=our ] radości=joy+PLURAL | X2 się=REFLEXIVE | V2 mnożą=multiply .
      clauses: 2=main
      also: M (S V) , L2 (S2 (X2 V2) / V2 X2 S2) / S V , L2 S2 (X2 V2) M
    story.1:
      say: S miasto=town | V planowało=plan-verb | Vb zburzyć=demolish | O stary=old , niszczejący=derelict most=bridge , | L2 więc=so | S2 pan_Silva=mr-silva | V2 wstał=stand-up , | L3 by=so-that:by | V3 zabrać_głos=speak:zabrać_głos .
      clauses: 2=main 3=under-2
    story.2:
      say: S któż=who>which z=of państwa=you-plural:państwo | T jako=as:jako dziecko=child | V nie=not uczył=learn się=REFLEXIVE | Vb łowić_ryb=fish-verb | P z=from tego=that:ten mostu=bridge ?
    story.3:
      say: S on=it:on | V wspierał=support | O nas=we | T w=in naszej=our młodości=youth , | L2 a=and:a | S2 my=we | V2 musimy=must | V2b wesprzeć=support:wesprzeć | O2 go=it:on | T2 w=in jego=its starości=old-age .
      clauses: 2=main
    story.4:
      say: T po=after gromkich=resounding oklaskach=applause | S ktoś=someone | V zapytał=ask:zapytać , | T2 jak_długo=how-long | V2 potrwa=take-time | S2 zaplanowanie=plan-verb:zaplanować+VERBAL_NOUN naprawy=repair-noun .
      clauses: 2=O
    story.5:
      say: S pan_Silva=mr-silva | V wyjął=take:wyjąć | P z=from torby=bag | O drobiazgowe=meticulous rysunki_techniczne=technical-drawing , | O2 które=RELATIVE | V2 ukończył=finish+he | T2 dwadzieścia=twenty lat=year wcześniej=earlier .
      clauses: 2=in-O
  questions:
    - O czym pan Silva przypomniał słuchaczom? | O nauce łowienia ryb. | O drodze do szkoły. | O wielkiej powodzi.
    - Co miał w torbie? | Rysunki potrzebne do naprawy. | Zdjęcia żony. | Kamień z mostu.

contracts:
  title: Umowy
  patterns:
    rights-and-duties:
      name: Określanie praw i obowiązków
      shape:
        - S jest zobowiązany do V+nia O
        - S ma prawo Vb+ć O
      notes: formal-duty-with(zobowiązany) formal-right-with(mieć_prawo) preposition-takes-case(do,GENITIVE)
      forms:
        - korzystać → uprawniony do korzystania
        - przestrzegać → zobowiązany do przestrzegania
    remote-condition:
      name: Na wypadek czegoś mało prawdopodobnego
      shape:
        - gdyby S V+ł … , S V
        - w razie V+nia … S V
      notes: remote-condition-with(gdyby) remote-condition-with(w_razie) preposition-takes-case(w_razie,GENITIVE)
      forms:
        - jeśli nie spłaci → w razie niespłacenia
        - spór → w przypadku sporu
  sentences:
    rights-and-duties.1:
      say: S najemca=tenant | V jest=be | C uprawniony=entitled@formal-right-with(uprawniony) | O do=to korzystania=use:korzystać+VERBAL_NOUN z=from ogrodu=garden | L2 i=and | V2 [ jest=be ] | C2 zobowiązany=obliged@formal-duty-with(zobowiązany) | O2 do=to jego=its>it utrzymywania=maintain+VERBAL_NOUN .
      clauses: 2=main
      also: S (V C) O L2 (V2 C2) O2
      not: korzystania > korzystać / korzysta @form-needed(VERBAL_NOUN) / korzystanie @preposition-takes-case(do,GENITIVE)
    rights-and-duties.2:
      say: S wszyscy=all:wszyscy pracownicy=employee+PLURAL | V są=be>require | C zobowiązani=obliged>require@formal-duty-with(zobowiązany) | O do=to przestrzegania=adhere+VERBAL_NOUN | Ob rygorystycznych=stringent zasad=rule+PLURAL bezpieczeństwa=safety | P [ w=in ] laboratorium=laboratory .
      also: S C V O Ob P / S P (V C) O Ob
      not: zobowiązani do > zobowiązane do / zobowiązany do @adjective-agrees / wymagani do @word-for-this-sense(zobowiązani,wymagani)
    rights-and-duties.3:
      say: S umowa=contract | V stanowi=stipulate@formal-duty-with(stanowić) , | L2 że=that-clause | V2 musimy=must+we | V2b opłacić=pay:opłacić | O2 każdą=every fakturę=invoice | T2 w_ciągu=within trzydziestu=thirty dni=day+PLURAL .
      clauses: 2=O
      also:
        - S V , L2 ((O2 V2) V2b T2 / (T2 V2) V2b O2)
        - S V , L2 (V2 V2b T2 O2 / O2 V2 T2 V2b)
    rights-and-duties.4:
      say: M jako=as:jako jedyna=sole spadkobierczyni=beneficiary:spadkobierczyni | V ma=have | S pani=you:pani+POLITE | O prawo=right-entitlement@formal-right-with(mieć_prawo) | Vb przyjąć=accept lub=or:lub odrzucić=refuse:odrzucić | Ob spadek=inheritance .
      also:
        - M (V S) O (Vb Ob) / V S M O Vb Ob / V S O Vb Ob M / S M V O Vb Ob
        - jako jedyna spadkobierczyni ma pani prawo odrzucić lub przyjąć spadek.
        - jako jedyna spadkobierczyni ma pani prawo przyjąć spadek lub odrzucić.
    rights-and-duties.5:
      say: S każdy=every uczestnik=participant | V ma=have | O prawo=right-entitlement@formal-right-with(mieć_prawo) do=to anonimowości=anonymity , | O2 którą=RELATIVE | S2 badacze=researcher+PLURAL | V2 mają=have | O2b obowiązek=duty@formal-duty-with(mieć_obowiązek) | V2b chronić=protect .
      clauses: 2=in-O
      also: S V O , O2 V2 O2b V2b S2
      not: do anonimowości > do anonimowość @preposition-takes-case(do,GENITIVE) / na anonimowości / dla anonimowości @fixed-pair(prawo,do)
    remote-condition.1:
      say: L2 gdyby=if:gdyby@remote-condition-with(gdyby) | S2 którakolwiek=any:którykolwiek ze=of stron=party-contract+PLURAL | V2 nie=not>fail-to wypełniła=fulfill | O2 [ swoich=its:swój ] zobowiązań=obligation+PLURAL umownych=contractual , | S umowa=agreement | T natychmiast=immediately | V wygaśnie=end-verb:wygasnąć+FUTURE .
      also:
        - L2 S2 V2 O2 , S V T / S (T V) , L2 S2 V2 O2
        - gdyby którakolwiek ze stron nie wypełniła swoich umownych zobowiązań, umowa natychmiast wygaśnie.
      not: wypełniła > wypełni / wypełnić / wypełniłaby @verb-form-after(gdyby,PAST)
    remote-condition.2:
      say: L2 gdyby=if:gdyby@remote-condition-with(gdyby) | V2 nie=not>fail-to spłacił=repay | S2 pan=you:pan+POLITE | O2 kredytu=loan | T2 w_terminie=on-time:w_terminie , | V@verb-before-new-subject zostaną=PASSIVE+FUTURE>accrue | Vb naliczone=accrue:naliczyć+PARTICIPLE | S@new-subject-last dodatkowe=additional odsetki=interest-money .
      also: L2 (V2 S2) (O2 T2) , ((V Vb) S / S V Vb) / ((V Vb) S / S V Vb) , L2 (V2 S2) (O2 T2)
    remote-condition.3:
      say: M w=in mało_prawdopodobnym=unlikely przypadku=case@remote-condition-with(w_przypadku) sporu=dispute+GENITIVE | O mediację=mediate+PART | V@verb-before-new-subject poprowadzi=mediate:poprowadzić_mediację+FUTURE | S@new-subject-last niezależna=independent ekspertka=expert:ekspertka .
      also: (M S-V-O) / O V S M / M V O S
      not: sporu > spór / sporem / sporze @preposition-takes-case(w_przypadku,GENITIVE)
    remote-condition.4:
      say: M w_razie=if:w_razie@remote-condition-with(w_razie) [ powstania=arise+VERBAL_NOUN ] [ jakichkolwiek=any ] wątpliwości=doubt-noun+PLURAL | Mb co_do=about:co_do autentyczności=authenticity obrazu=painting | V zwrócimy=refund-verb+FUTURE+we | O pełną=full>whole cenę=price .
      also: V O M Mb
      not: powstania > powstaną / powstać @form-needed(VERBAL_NOUN) / powstanie @preposition-takes-case(w_razie,GENITIVE)
    remote-condition.5:
      say: L2 gdyby=if:gdyby@remote-condition-with(gdyby) | S2 nabywcy=buyer+PLURAL | V2 odstąpili=withdraw | O2 od=from:od transakcji=sale:transakcja , | M bezpowrotnie=irrevocably | V straciliby=forfeit+CONDITIONAL+they | O zadatek=deposit .
      also: L2 S2 V2 O2 , V (M O) / S2 (M V O / V (M O)) , L2 V2 O2 / L2 V2 O2 , S2 M V O
    story.1:
      say: L2 zanim=before:zanim | S2 pan_Silva=mr-silva | V2 zostawił=leave-behind | O2 kota=cat | P2 u=with:u Mii=mia , | V wręczył=hand-verb | R jej=she | O szczegółową=detailed umowę=contract .
    story.2:
      say: S kot=cat | V ma=have>be | O prawo=right-entitlement>entitled do=to kanapy=sofa , | L2 a=and:a | S2 pani=you:pani | V2 jest=be | C2 zobowiązana=obliged | V2b podawać=serve | O2 śniadanie=breakfast | T2 o=at:o piątej=five:piąta .
      clauses: 2=main
    story.3:
      say: L2 gdyby=if:gdyby | X2 się=REFLEXIVE | S2 pani=you:pani | V2 nie=not>fail-to obudziła=wake-up:obudzić_się , | S kot=cat | M bez=without zwłoki=delay:zwłoka | V wyrazi=express | O swoje=its:swój pretensje=grievance .
    story.4:
      say: S Mia=mia | M sumiennie=diligently | V przestrzegała=obey | O umowy=contract | L2 i=and | T2 przez=for:przez cały=whole tydzień=week | T2b ani_razu=never:ani_razu | V2 się=REFLEXIVE nie=not spóźniła=late:spóźnić_się .
      clauses: 2=main
    story.5:
      say: L2 kiedy=when-link | S2 pan_Silva=mr-silva | V2 wrócił=return , | S jej=her zdumieni=astonished klienci=client | V błagali=beg | O go=he | Ob o=for:o przedłużenie=prolong+VERBAL_NOUN umowy=contract .
  questions:
    - Do czego umowa zobowiązywała Mię? | Do podawania śniadania o piątej. | Do podlewania ogrodu. | Do dzwonienia co wieczór.
    - Dlaczego klienci chcieli przedłużenia umowy? | Mia była wreszcie punktualna. | Mia obniżyła ceny. | Lubili bawić się z kotem.

research:
  title: Badania
  patterns:
    to-what-extent:
      name: W jakim stopniu coś jest prawdą
      shape:
        - S V , w jakim stopniu S V O
        - S jest C o tyle , o ile V
      notes: extent-with(w_jakim_stopniu) fixed-pair(o_tyle,o_ile)
      forms: w jakim stopniu, do jakiego stopnia, w jakiej mierze
    denying-an-inference:
      name: Odrzucanie pochopnego wniosku
      shape:
        - to , że S V , nie znaczy , że S V
        - z tego nie wynika , że S V
      notes: deny-inference-with(nie_znaczy) that-clause-with(że)
  sentences:
    to-what-extent.1:
      say: S badanie=study-noun | V sprawdza=examine:sprawdzać , | M2 w=in jakim=which:jaki stopniu=extent@extent-with(w_jakim_stopniu) | S2 brak=lack-noun snu=sleep-noun | V2 wpływa=affect | O2 na=on zdolności=ability+PLURAL poznawcze=cognitive .
      clauses: 2=O
      also: S V , M2 O2 V2 S2
      not: jakim stopniu > jaki stopień / jakim stopień @preposition-takes-case(w,LOCATIVE) / jakiej stopniu @adjective-agrees
    to-what-extent.2:
      say: V nie=not wiemy=know+we | T jeszcze=yet , | M2 w=in jakiej=which:jaki mierze=extent:miara@extent-with(w_jakiej_mierze) | S2 hałas=noise | V2 utrudnia=hinder | O2 komunikację=communication między=between wielorybami=whale+PLURAL .
      clauses: 2=O
      also:
        - T V , M2 S2 V2 O2 / M2 S2 V2 O2 , T V
        - M2 S2 V2 O2 , V T
    to-what-extent.3:
      say: S hipoteza=hypothesis | V jest=be | C użyteczna=useful | M tylko=only o_tyle=extent:o_tyle@fixed-pair(o_tyle,o_ile) , | L2 o_ile=as-long-as>that-clause | V2 można=can:można | O2 ją=it:ona | V2b sprawdzić=test-verb .
      also:
        - S (V (C M) / C V M) , L2 V2 O2 V2b
        - S (V (C M) / M V C) , L2 (V2 O2) V2b
      not: o_ile > niż / o_tyle / jako @fixed-pair(o_tyle,o_ile)
    to-what-extent.4:
      say: V nie=not doceniłam=underestimate+PAST+i | O [ tego=it ] , | M2 do=to jakiego=which:jaki stopnia=degree@extent-with(do_jakiego_stopnia) | S2 [ moje=my ] własne=own uprzedzenia=preconception+PLURAL | V2 mogą=can | V2b zniekształcić=skew | O2 wyniki=result+PLURAL .
      clauses: 2=Ob
      also: nie doceniłam tego, do jakiego stopnia moje uprzedzenia mogą zniekształcić wyniki.
      not: jakiego stopnia > jaki stopień / jakiego stopień / jakiego stopniu @preposition-takes-case(do,GENITIVE)
    to-what-extent.5:
      say: M w=in jakim=which:jaki stopniu=extent@extent-with(w_jakim_stopniu) | S dokładność=accuracy pani=your:pani+POLITE prognoz=forecast+PLURAL | V zależy=depend | O od=on:od lokalnych=local danych=data meteorologicznych=meteorological ?
      also: M (V S O / O V S)
    denying-an-inference.1:
      say: S korelacja=correlation między=between dwoma=two zjawiskami=thing:zjawisko+PLURAL | V nie=not oznacza=mean:oznaczać@deny-inference-with(nie_oznacza) , | L2 że=that-clause | S2 jedno=one | V2 powoduje=cause | O2 drugie=other:drugi .
      clauses: 2=O
      not: że > co / które / bo @that-clause-with(że)
    denying-an-inference.2:
      say: S [ samo=only:samo ] to=it , | L2 że=that-clause>because | S2 wybitny=eminent profesor=professor | V2 popiera=support:popierać | O2 [ jakąś=some:jakiś ] teorię=theory , | V nie=not znaczy=mean@deny-inference-with(nie_znaczy) , | L3 że=that-clause | V3 jest=be | S3 [ ona=it:ona ] | C3 słuszna=correct .
      clauses: 2=in-S 3=O
      also: S , L2 (S2 V2 O2 / O2 V2 S2) , V , L3 (V3 S3) C3
      not: to , że > to , bo / to , co @that-clause-with(że) / tym , że @subject-case(NOMINATIVE)
    denying-an-inference.3:
      say: S zmiana=change-noun | V jest=be | C prawie=almost niezauważalna=imperceptible , | L2 ale=but | V2 nie=not wynika=follow-logically@deny-inference-with(nie_wynika) | P2 z=from tego=it , | L3 że=that-clause | V3 możemy=can+we | O3 ją=it:ona | V3b zignorować=ignore .
      clauses: 2=main 3=S2
      also:
        - S V C , L2 P2 V2 , L3 V3 O3 V3b
        - S V C , L2 (V2 P2) , L3 (O3 V3 V3b / V3 V3b O3)
      not: z tego > z to / z tym @preposition-takes-case(z,GENITIVE) / od tego @verb-takes-preposition(wynikać,z)
    denying-an-inference.4:
      say: S znalezienie=find+VERBAL_NOUN | P tutaj=here | Sb tych=this artefaktów=artifact+PLURAL | V nie=not dowodzi=prove@deny-inference-with(nie_dowodzi) , | L2 że=that-clause | P2 tutaj=here | O2 je=they:one | V2 wykonano=make:wykonać+IMPERSONAL .
      clauses: 2=O
      also: S (P Sb) V , L2 (P2 O2 V2 / V2 O2 P2 / O2 P2 V2)
    denying-an-inference.5:
      say: M z=from tak=so-degree>such skąpych=meager dowodów=evidence | V nie=not można=can:można+one-general | Vb wnioskować=conclude@deny-inference-with(nie_można_wnioskować) , | L2 że=that-clause | S2 ten=this dodatek_do_żywności=food-additive | V2 jest=be | C2 nieszkodliwy=harmless .
      clauses: 2=O
      also: V (M Vb) , L2 S2 V2 C2
    story.1:
      say: S Nina=nina | V mierzyła=measure , | M2 w=in jakim=which:jaki stopniu=extent | S2 kolor=color | V2 wpływa=influence-verb | O2 na=on zachowanie=behavior pszczół=bee .
      clauses: 2=O
    story.2:
      say: S wyniki=result | V wydawały=seem się=REFLEXIVE | C jednoznaczne=unequivocal , | L2 gdyż=because:gdyż | S2 prawie=almost każda=every pszczoła=bee | V2 leciała=fly | P2 do=to niebieskich=blue kwiatów=flower przy=next-to:przy płocie=fence Sary=sara .
    story.3:
      say: S fakt=fact , | L2 że=that-clause | X2 się=REFLEXIVE | P2 tam=there | V2 gromadzą=gather+they , | V nie=not dowodzi=prove , | L3 że=that-clause | V3 wolą=prefer+they | O3 niebieski=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V okazało=turn-out się=REFLEXIVE , | L2 że=that-clause | S2 córeczka=daughter:córeczka Sary=sara | M2 ukradkiem=surreptitiously | V2 podawała=serve | R2 pszczołom=bee | O2 wodę=water z=with cukrem=sugar .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V zrewidowała=revise | O metodologię=methodology , | L2 a=and:a | P2 w=in opublikowanym=publish artykule=article | V2 podziękowała=thank:podziękować | R2 swojej=her:swój najmłodszej=young+SUPERLATIVE współpracowniczce=colleague:współpracowniczka .
      clauses: 2=main
  questions:
    - Dlaczego pszczoły gromadziły się przy płocie? | Dziecko dawało im wodę z cukrem. | Wolały niebieskie kwiaty. | Nie było tam wiatru.
    - Komu Nina podziękowała w artykule? | Córce Sary. | Swojemu profesorowi. | Panu Silvie.

diplomacy:
  title: Dyplomacja
  patterns:
    softened-disagreement:
      name: Łagodny sprzeciw
      shape:
        - zastanawiam się , czy S nie V
        - być może V … , ale czy S nie V+łby ?
      notes: soften-with(zastanawiam_się) soften-with(być_może)
      forms: to pomoże → czy to by nie pomogło?
    tactful-refusal:
      name: Taktowna odmowa
      shape:
        - choć V O , obawiam się , że V
        - chętnie V+łbym O , ale niestety …
      notes: tactful-refusal-with(obawiam_się) tactful-refusal-with(niestety)
      forms:
        - nie możemy → nie jesteśmy w stanie
        - nie chcę → wolałabym nie
  sentences:
    softened-disagreement.1:
      say: X z_całym_szacunkiem=with-all-due-respect , | V zastanawiam=wonder+i@soften-with(zastanawiam_się) się=REFLEXIVE , | L2 czy=whether | S2 ta=this taktyka=tactic | V2 nie=not byłaby=be+CONDITIONAL>may+be | C2 poniekąd=somewhat przeciwskuteczna=counterproductive .
      clauses: 2=O
      also: V , X , L2 S2 V2 C2 / V , L2 S2 V2 C2 , X
      not: się , czy > się , jeśli @word-for-this-sense(czy,jeśli) / się , że @indirect-question-with(czy) / czy @reflexive-verb(się)
    softened-disagreement.2:
      say: V rozumiem=understand+i | O twoją=your frustrację=frustration , | L2 ale=but | V2 nie=not jestem=be+i | C2 pewien=certain@soften-with(nie_jestem_pewien) , | L3 czy=whether | V3 działał=act+PAST+he | M3 ze=because-of:z złośliwości=malice .
      clauses: 2=main 3=O2
      not: pewien , czy > pewien , jeśli @word-for-this-sense(czy,jeśli) / pewna , czy @form-matches-speaker / pewnie , czy @adjective-agrees
    softened-disagreement.3:
      say: X być_może=perhaps>may+quite-possibly@soften-with(być_może) | V masz=have+you | O rację=right-person:racja , | L2 ale=but | X2 [ czy=QUESTION ] | S2 bardziej=more:bardziej pojednawczy=conciliatory ton=tone | V2 nie=not posłużyłby=help:posłużyć+CONDITIONAL | O2 nam=we+DATIVE | M2 lepiej=well+COMPARATIVE>more ?
      clauses: 2=main
      also: X V O , L2 X2 (V2 O2 M2 S2 / S2 (O2 M2) V2 / M2 V2 O2 S2)
    softened-disagreement.4:
      say: V widzimy=see+we | O [ tę=this ] sprawę=matter | M nieco=slightly@soften-with(nieco) inaczej=differently , | L2 gdyż=because:gdyż | S2 rentowność=profitability | V2 nie=not jest=be | C2 naszą=our jedyną=sole troską=concern .
      also:
        - (O V M / M V O / V M O) , L2 S2 V2 C2
        - widzimy tę sprawę nieco inaczej, gdyż rentowność nie jest jedyną naszą troską.
      not: nieco inaczej > nieco inny / nieco inna @form-needed(ADVERBIAL) / mały inaczej @soften-with(nieco)
    softened-disagreement.5:
      say: X być_może=perhaps@soften-with(być_może) | Xb się=REFLEXIVE | V mylę=mistaken:mylić_się+i , | L2 ale=but | S2 te=this liczby=figure-number+PLURAL | X2@adverb-before-verb chyba=probably:chyba>seem@soften-with(chyba) | V2 nie=not potwierdzają=substantiate | O2 pani=your:pani+POLITE tezy=claim-noun:teza .
      clauses: 2=main
      also: X (Xb V) , L2 (S2 (X2 V2) / X2 S2 V2) O2
    tactful-refusal.1:
      say: L2 choć=although:choć | M2 [ bardzo=very ] | V2 doceniam=appreciate+i | O2 pańską=your:pański+POLITE hojną=generous propozycję=proposition , | V obawiam=fear-verb+i>regret+i@tactful-refusal-with(obawiam_się) się=REFLEXIVE , | L3 że=that-clause | V3 muszę=must+i | V3b odmówić=decline .
      clauses: 3=O
      also: L2 V2 M2 O2 , V , L3 V3 V3b / V , L3 V3 V3b , L2 M2 V2 O2
      not: obawiam się , że > obawiam , że @reflexive-verb(się) / obawiam się , żeby / obawiam się , co @that-clause-with(że)
    tactful-refusal.2:
      say: V żałujemy=regret+we , | L2 że=that-clause | V2 nie=not jesteśmy=be+we | C2 w_stanie=able@tactful-refusal-with(nie_być_w_stanie) | V2b dofinansować=subsidize | O2 państwa=your:państwa+POLITE festiwalu=festival | T2 w=in tym=this roku=year .
      clauses: 2=O
      also:
        - V , L2 ((T2 V2) C2 V2b O2 / V2 C2 (T2 V2b) O2)
        - V , L2 V2 C2 V2b T2 O2
      not: w_stanie dofinansować > w_pozycji dofinansować @fixed-expression(być_w_stanie) / w_stanie dofinansujemy / w_stanie dofinansowanie @form-needed(INFINITIVE)
    tactful-refusal.3:
      say: V jestem=be+i | C wzruszona=touched | M waszym=your:wasz zaufaniem=trust-noun , | L2 ale=but | V2 wolałabym=prefer+CONDITIONAL+i@soften-with(wolałabym) | V2b nie=not występować=act:występować | C2 jako=as:jako pośredniczka=intermediary:pośredniczka .
      clauses: 2=main
      also:
        - C V M , L2 V2 V2b C2
        - V M C , L2 V2 V2b C2
      not: wolałabym nie występować > wolałbym nie występować @form-matches-speaker / wolałabym nie występuję @one-verb-changes / wolałabym nie występując @form-needed(INFINITIVE)
    tactful-refusal.4:
      say: M chętnie=gladly | V zredagowałbym=edit+CONDITIONAL+i | O [ tę=this ] antologię=anthology , | L2 ale=but | X2 niestety=unfortunately@tactful-refusal-with(niestety) | V2 mam=have+i>be+my | O2 pełny=full grafik=schedule .
      clauses: 2=main
      also:
        - (M V O / V (M O)) , L2 (X2 V2 O2 / V2 (X2 O2))
        - chętnie zredagowałbym tę antologię, ale niestety grafik mam pełny.
    tactful-refusal.5:
      say: L2 choć=although:choć | V2 nie=not jesteśmy=be+we | C2 przeciwni=averse | O2 przyszłej=future-adj współpracy=collaboration , | X niestety=unfortunately@tactful-refusal-with(niestety) | V nie=not możemy=can+we | Vb przyjąć=accept | O tych=this warunków=terms .
      also: L2 V2 C2 O2 , (V X Vb O / O (X V) Vb / X (O V) Vb / O X Vb V) / (X V) Vb O , L2 V2 C2 O2
    story.1:
      say: S Omar=omar , | S2 który=RELATIVE | V2 uważał=consider-regard | O2 się=self | C2 za=as:za wirtuoza=virtuoso gitary=guitar , | V zaproponował=offer , | L3 że=that-clause | T3 co=every:co wieczór=evening | V3 będzie=FUTURE grać=play-music | P3 w=in restauracji=restaurant Toma=tom .
      clauses: 2=in-S 3=O
    story.2:
      say: L2 choć=although:choć | V2 bardzo=very cenię=value-verb+i | O2 twoją=your ofertę=offer-noun , | V nie=not mógłbym=can+CONDITIONAL+i | Vb pozbawić=deprive | O rodziny=family | Ob twojego=your towarzystwa=companionship .
    story.3:
      say: S to=that:to | C miło=thoughtful:miło z_twojej_strony=you:z_twojej_strony , | L2 ale=but | X2 być_może=perhaps | M2 nieco=slightly | V2 przeceniasz=overestimate+you | O2 nasze=our poświęcenie=sacrifice .
      clauses: 2=main
    story.4:
      say: S Tom=tom | T w_końcu=finally | V wyznał=confess , | L2 że=that-clause | S2 melancholijne=melancholy piosenki=song Omara=omar | V2 doprowadziły=lead-to | T2 kiedyś=once:kiedyś | O2 dwóch=two klientów=customer | M2 do=to płaczu=cry:płacz .
      clauses: 2=O
    story.5:
      say: T teraz=now | S Omar=omar | V gra=play-music | Tb tylko=only w=at:w porze_zamknięcia=closing-time , | L2 a=and:a | S2 goście=guest | V2 rozchodzą=disperse się=REFLEXIVE | T2 w_ciągu=within kilku=a-few minut=minute .
      clauses: 2=main
  questions:
    - Dlaczego Tom początkowo odmówił? | Klienci płakali przez piosenki Omara. | Omar chciał za dużo pieniędzy. | Restauracja była za mała.
    - Kiedy Omar teraz gra? | W porze zamknięcia. | W porze obiadu. | Tylko na urodzinach.

literature:
  title: Literatura
  patterns:
    setting-a-scene:
      name: Kreślenie scenerii
      shape:
        - P V S
        - S V P , a S V P
      notes: imperfective-for-ongoing place-first new-subject-last
    foreshadowing:
      name: Zapowiedź tego, co nastąpi
      shape:
        - S miał Vb+ć O
        - S nie wiedział , że S V
      notes: foreshadow-with(miał) reported-tense-stays
      forms:
        - zrozumiał → miał zrozumieć
        - to było → to miało być
  sentences:
    setting-a-scene.1:
      say: S jezioro=lake | V lśniło=shimmer+IMPERFECTIVE@imperfective-for-ongoing | P w=in blasku_księżyca=moonlight , | L2 a=and:a | P2 po=through:po dolinie=valley | V2 niosło=carry:nieść_się+IMPERFECTIVE>echo-verb się=REFLEXIVE | S2@new-subject-last echo=echo-verb:echo odległego=distant dzwonu=bell .
      clauses: 2=main
      also: (S V P / P (V S)) , L2 (P2 V2 S2 / S2 V2 P2)
      not: lśniło > lśnił / lśniła @verb-agrees-gender / zalśni @tense-matches-time
    setting-a-scene.2:
      say: P na=at:na końcu=end sadu=orchard | V@verb-before-new-subject stał=stand+IMPERFECTIVE@imperfective-for-ongoing | S@new-subject-last surowy=austere dom=house z=with rozchwianymi=rickety drewnianymi=wooden schodami=staircase .
      also:
        - S V P
        - na końcu sadu stał surowy dom z drewnianymi, rozchwianymi schodami.
      not: stał > stało / stała @verb-agrees-gender / stali @verb-agrees
    setting-a-scene.3:
      say: P na_zewnątrz=outside-adv | V szalała=blow:szaleć+IMPERFECTIVE@imperfective-for-ongoing | S@new-subject-last wichura=gale , | L2 a=and:a>while | P2 w_środku=inside-adv | S2 podróżni=traveler+PLURAL | V2 kulili=huddle+IMPERFECTIVE się=REFLEXIVE | P2b wokół=around migoczącej=flicker+PARTICIPLE świecy=candle .
      clauses: 2=main
      also: (P (V S) / S V P) , L2 ((P2 S2) V2 P2b / S2 V2 P2 P2b / P2 P2b V2 S2)
    setting-a-scene.4:
      say: P wysoko=high:wysoko nad=over śpiącym=sleep+PARTICIPLE miastem=town , | Pb na=on ozdobnym=ornate żelaznym=iron:żelazny balkonie=balcony , | V@verb-before-new-subject siedziała=sit+IMPERFECTIVE>perch@imperfective-for-ongoing | S@new-subject-last samotna=solitary sowa=owl .
      also:
        - P S V Pb / Pb , P , V S / S V (P Pb) / P V (S Pb)
        - wysoko nad śpiącym miastem, na żelaznym ozdobnym balkonie, siedziała samotna sowa.
    setting-a-scene.5:
      say: V@verb-before-new-subject trwał=last-verb+IMPERFECTIVE>ebb@imperfective-for-ongoing | S odpływ=tide:odpływ , | L2 a=and:a | S2 pusty=empty port=harbor | V2 pachniał=smell+IMPERFECTIVE | M2 solą=salt+INSTRUMENTAL .
      clauses: 2=main
      also: S V , L2 S2 V2 M2
      not: solą > soli / sól / z solą @verb-takes-case(pachnieć,INSTRUMENTAL)
    foreshadowing.1:
      say: V nie=not wiedziała=know+PAST+she | T [ jeszcze=yet@foreshadow-with(nie_wiedziała_jeszcze) ] , | L2 że=that-clause | S2 ten=this drobiazg=trifle | V2 zmieni=change+FUTURE@reported-tense-stays | O2 bieg=course-direction jej=her życia=life .
      clauses: 2=O
      also: T V , L2 S2 V2 O2
    foreshadowing.2:
      say: T po=after>later latach=year+PLURAL | V miał=have+PAST+he>AUXILIARY+he@foreshadow-with(miał) | Vb wspomnieć=remember:wspomnieć | O jej=her nieodgadniony=inscrutable uśmiech=smile-noun | L2 i=and | T2 w_końcu=finally | V2 zrozumieć=understand:zrozumieć | O2 jego=its znaczenie=meaning .
      clauses: 2=main
      also: (T V) Vb O L2 (T2 V2) O2
      not: miał wspomnieć > miał wspomniał / miał wspomni @one-verb-changes / był wspomnieć @foreshadow-with(miał)
    foreshadowing.3:
      say: S nikt=nobody z=of nas=we | V nie=not podejrzewał=suspect+PAST | T wtedy=at-that-time@foreshadow-with(nie_podejrzewał_wtedy) , | L2 że=that-clause | S2 [ ten=this ] łagodny=gentle deszcz=rain | V2 zwiastuje=herald@reported-tense-stays | O2 powódź=flood stulecia=century .
      clauses: 2=O
      also: (S T) V , L2 S2 V2 O2
    foreshadowing.4:
      say: V@helper-before-verb miało=have+PAST>be@foreshadow-with(miało) | S to=it | Vb być=be | C ich=their ostatnie=last wspólne=together:wspólny lato=summer | T przed=before rozłamem=rift między=between [ ich=their ] rodzinami=family+PLURAL .
      also:
        - S V Vb C T / V Vb S C T
        - miało to być ostatnie ich wspólne lato przed rozłamem między ich rodzinami.
      not: miało to być > miało to było @one-verb-changes / miała to być @verb-agrees-gender / było to być @foreshadow-with(miało)
    foreshadowing.5:
      say: S czas=time | V miał=have+PAST>vindicate@foreshadow-with(miał) | R mi=i+DATIVE | T ostatecznie=eventually | Vb przyznać=admit>vindicate | O rację=right-person:racja>vindicate , | L2 lecz=but:lecz | T2 tamtego=that wieczoru=evening | O2 moje=my ostrzeżenie=warning | V2 przyjęto=receive:przyjąć+IMPERSONAL | M2 z=with drwiną=derision .
      clauses: 2=main
      also: (S V (R T) Vb / S V T Vb R / (S T) V (R Vb)) O , L2 (T2 (O2 V2) / O2 (T2 V2)) M2
      not: przyznać > przyznał / przyzna / przyznałby @one-verb-changes
    story.1:
      say: P nad=over rzeką=river | V wisiała=hang>lie | S@new-subject-last mgła=fog , | L2 a=and:a | S2 jakaś=some:jakiś osamotniona=forlorn postać=figure-person | V2 siedziała=sit , | V3 czekając=wait+CONVERB | O3 na=for:na ostatni=last autobus=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: V był=be | S to=it | C Leo=leo , | V2@relative-after-noun rozmyślający=brood+PARTICIPLE | O2 o=about powieści=novel , | O3 którą=RELATIVE | V3 odrzuciło=reject:odrzucić | T3 już=already | S3@new-subject-last dziewięciu=nine wydawców=publisher .
      clauses: 2=in-C 3=in-O2
    story.3:
      say: V zostawił=leave-behind+he | O rękopis=manuscript | P na=on ławce=bench , | V2 nie=not wiedząc=know+CONVERB , | L3 że=that-clause | S3 ten=it:ten | V3 wróci=return | T3 w_ciągu=within tygodnia=week .
      clauses: 3=O2
    story.4:
      say: S kierowca=driver autobusu=bus | V znalazł=find | O go=it:on , | V2 przeczytał=read:przeczytać | T2 w_jedną_noc=overnight | L3 i=and | V3 przekazał=hand-verb:przekazać | R3 swojej=his:swój córce=daughter , redaktorce=editor .
      clauses: 2=main 3=main
    story.5:
      say: S rękopis=manuscript>it | V wrócił=return | M z=with umową=contract i=and liścikiem=note od=from:od kierowcy=driver , | S2 który=RELATIVE | V2 żądał=demand | O2 dalszego_ciągu=sequel .
      clauses: 2=in-M
  questions:
    - Gdzie Leo zostawił rękopis? | Na ławce. | W autobusie. | W bibliotece.
    - Kim była redaktorka? | Córką kierowcy. | Żoną kierowcy. | Przyjaciółką Mii.

layers:
  title: Warstwy
  patterns:
    nested-clauses:
      name: Jedna myśl wewnątrz drugiej
      shape: S V , że S , który V O , V O
      notes: nested-clauses that-clause-with(że) relative-word-form
    the-aside:
      name: Uwaga na marginesie
      shape:
        - S , trzeba przyznać , V
        - S , jak V , V C
      notes: aside-after-phrase extra-information
      forms: nawiasem mówiąc, trzeba przyznać, jak wiadomo
  sentences:
    nested-clauses.1:
      say: V podejrzewam=suspect+i , | L2 że=that-clause | S2 mężczyzna=man , | S3 który=RELATIVE@nested-clauses | V3 sprzedał=sell:sprzedać+PAST | R3 nam=we+DATIVE | O3 ten=this zabytkowy=antique zegar=clock , | V2 zmyślił=fabricate+PAST | O2 całą=whole historię=story:historia jego=its pochodzenia=origin .
      clauses: 2=O 3=in-S2
      also: V , L2 S2 , S3 R3 V3 O3 , V2 O2 / V , L2 O2 V2 S2 , S3 (V3 R3) O3
      not: który > która / którego @relative-word-form / kto @word-for-this-sense(który,kto)
    nested-clauses.2:
      say: S kustoszka=curator:kustoszka | V przyznała=admit+PAST , | L2 że=that-clause | S2 waza=vase , | O3 którą=RELATIVE@nested-clauses | V3 kupiło=buy:kupić+PAST | S3 muzeum=museum , | V2 jest=be | C2 kopią=copy-imitation .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , O3 S3 V3 , V2 C2
      not: którą > która / które / której @relative-word-form
    nested-clauses.3:
      say: X [ czy=QUESTION ] | V wiesz=know+you , | L2 czy=whether | S2 kierowcy=driver+PLURAL , | S3 których=whose-link@nested-clauses ciężarówki=truck+PLURAL | V3 zderzyły=collide+PAST | X3 się=REFLEXIVE | T3 wczoraj=yesterday , | V2 są=be | T2 nadal=still | P2 w=in szpitalu=hospital ?
      clauses: 2=O 3=in-S2
      also: X V , L2 S2 , S3 (V3 X3 T3 / X3 (V3 T3) / T3 (X3 V3)) , (V2 T2) P2
    nested-clauses.4:
      say: V cieszę=glad:cieszyć_się+i się=REFLEXIVE , | L2 że=that-clause | S2 rozdział=chapter , | O3 który=RELATIVE@nested-clauses | S3 [ moja=my ] redaktorka=editor | V3 uważała=consider-regard+PAST | C3 za=as:za zbędny=superfluous , | V2 stał=become+PAST się=REFLEXIVE | C2 ulubionym=favorite rozdziałem=chapter czytelników=reader+PLURAL .
      clauses: 2=O 3=in-S2
      also: V , L2 S2 , O3 (V3 C3) S3 , V2 C2
    nested-clauses.5:
      say: S lekarze=doctor+PLURAL | V ostrzegają=warn:ostrzegać , | L2 że=that-clause | S2 ludzie=people , | S3 którzy=RELATIVE@nested-clauses | V3 śpią=sleep | M3 za=too mało=little-amount , | V2 są=be | C2 bardziej=more:bardziej podatni=prone | M2 na=to:na infekcje=infection+PLURAL .
      clauses: 2=O 3=in-S2
      also: S V , L2 S2 , S3 M3 V3 , V2 C2 M2 / S V , L2 (C2 M2) V2 S2 , S3 (V3 M3)
      not: którzy > które / których / który @relative-word-form
    the-aside.1:
      say: S decyzja=decision , | X@aside-after-phrase trzeba=must:trzeba@extra-information [ to=it ] powiedzieć=say , | V zapadła=make:zapaść+PAST | M zbyt=too:zbyt szybko=quickly i=and bez=without [ żadnych=any:żaden ] konsultacji=consultation .
      also:
        - X , S V M / S V , X , M / S V M , X
        - decyzja, trzeba to powiedzieć, zapadła bez żadnych konsultacji i zbyt szybko.
      not: trzeba to powiedzieć > musi to powiedzieć @word-for-this-sense(trzeba,musi) / trzeba to powiedziane / trzeba to powie @verb-form-after(trzeba,INFINITIVE)
    the-aside.2:
      say: S [ mój=my ] starszy=old+COMPARATIVE brat=older-brother , | S2 który=RELATIVE , | X2@aside-after-phrase nawiasem=incidentally@fixed-expression(nawiasem_mówiąc) mówiąc=incidentally+PART , | V2 nie_znosi=abhor | O2 długich=long przemówień=speech+PLURAL , | V mówił=speak+PAST | T [ przez=for:przez ] prawie=almost dwie=two godziny=hour+PLURAL .
      clauses: 2=in-S
      also:
        - S , S2 V2 , X2 , O2 , V T
        - mój starszy brat, który, nawiasem mówiąc, nie znosi długich przemówień, mówił prawie przez dwie godziny.
      not: nawiasem mówiąc > nawias mówiąc / nawiasem mówić / nawiasem mówiący @fixed-expression(nawiasem_mówiąc)
    the-aside.3:
      say: S [ ta=this ] górska=mountain:górski droga=road , | L2 jak=as@extra-information | S2 pani=you:pani+POLITE | X2@adverb-before-verb zapewne=probably:zapewne | V2 pamięta=remember , | V ma=have>be | O opinię=opinion>notoriously | C zdradliwej=treacherous | T zimą=winter .
      also:
        - S , L2 ((S2 X2) V2 / X2 V2 S2) , (T V O C / V T O C / V O C T) / L2 ((S2 X2) V2 / X2 V2 S2) , ((S T) V O C / S V T O C / S V O C T)
    the-aside.4:
      say: S jej=her podobieństwo=resemblance do=to matki=mother , | L2 [ i=and ] | V2 [ wcale=EMPHASIS ] nie=not przesadzam=exaggerate+i@extra-information , | V jest=be | C [ wprost=really:wprost ] niesamowite=uncanny .
      also: S V , L2 V2 , C / S V C , L2 V2
    the-aside.5:
      say: S nasza=our metoda=method , | L2 jeśli=if@extra-information | V2 można=can:można+one-general | O2 ją=it:ona | V2b nazwać=call-name:nazwać | C2 metodą=method , | V była=be+PAST | T początkowo=at-first | C dość=rather chaotyczna=haphazard .
      also: S , L2 V2 (O2 V2b) C2 , (T V C / V (T C)) / T S , L2 V2 (O2 V2b) C2 , V C / (S (V T) / T S V) C , L2 V2 (O2 V2b) C2
      not: nazwać metodą > nazwać metodę / nazwać metody @complement-case(INSTRUMENTAL) / nazywa metodą @verb-form-after(można,INFINITIVE)
    story.1:
      say: S Leo=leo | V obawiał=fear-verb się=REFLEXIVE , | L2 że=that-clause | S2 przyjaciele=friend , | O3 na=on których=RELATIVE | V3 wzorował=inspire:wzorować | O3b swoje=his:swój postacie=character-story , | V2 będą=FUTURE>resent | R2 mu=he | V2b mieli_za_złe=resent | O2 te=this portrety=portrait .
      clauses: 2=O 3=in-S2
    story.2:
      say: S powieść=novel , | X@aside-after-phrase trzeba=must:trzeba przyznać=admit , | M szczegółowo=in-detail | V opisywała=describe | O wszystkie=all ich=their dziwactwa=idiosyncrasy .
    story.3:
      say: M ku=to:ku jego=his konsternacji=consternation | S pani_Novak=ms-novak , pierwowzór=model-original wyniosłej=haughty królowej=queen , | V poprosiła=ask-request | O go=he | Ob o=for:o spotkanie=meeting>see .
    story.4:
      say: V uważam=think:uważać+i , | L2 że=that-clause | S2 królowa=queen , | O3 którą=RELATIVE | S3 wszyscy=everyone | V3 nazywają=call-name | C3 trudną=difficult , | V2 jest=be | C2 pańską=your:pański jedyną=sole rozsądną=sensible postacią=character-story .
      clauses: 2=O 3=in-S2
    story.5:
      say: T potem=then , | M bez=without słowa=word wyrzutu=reproach , | V wręczyła=hand-verb+she | R mu=he | O listę=list czterdziestu=forty błędów=mistake ortograficznych=spelling:ortograficzny .
  questions:
    - Co pani Novak sądziła o królowej? | Że jest rozsądna. | Że jest okrutna. | Że jest nudna.
    - Co wręczyła Leo? | Listę błędów. | Pismo od swojego prawnika. | Książkę do podpisania.

near-misses:
  title: O mały włos
  patterns:
    deciding-factor:
      name: Co przesądziło o wszystkim
      shape: gdyby nie S , S V+łby
      notes: were-it-not-with(gdyby_nie) subject-case(NOMINATIVE) unreal-result-with(-by)
    on-the-verge:
      name: O krok od zdarzenia
      shape:
        - S jest na skraju …
        - S jest o krok od V+nia
        - S już miał Vb+ć , gdy V
      notes: on-the-verge-with(na_skraju) on-the-verge-with(już_miał) form-needed(GENITIVE)
  sentences:
    deciding-factor.1:
      say: L2 gdyby=if:gdyby nie=not@were-it-not-with(gdyby_nie) | S2@were-it-not-with(gdyby_nie) coroczna=annual dotacja=subsidy , | S teatr=theater | T [ już=already ] dawno=long-ago | V zostałby=PASSIVE+CONDITIONAL>close | Vb zamknięty=close:zamknąć+PARTICIPLE .
      also:
        - L2 S2 , S V (T Vb) / S (T V Vb / V (T Vb)) , L2 S2 / S , L2 S2 , T V Vb
        - gdyby nie coroczna dotacja, teatr dawno już zostałby zamknięty.
      not: coroczna dotacja > corocznej dotacji / coroczna dotacji / coroczna dotację @subject-case(NOMINATIVE)
    deciding-factor.2:
      say: L2 gdyby=if:gdyby nie=not@were-it-not-with(gdyby_nie) | S2@were-it-not-with(gdyby_nie) pani=your:pani+POLITE mądra=wise rada=counsel , | V podpisałabym=sign+CONDITIONAL+i | O tamtą=that umowę=contract .
      also: V O , L2 S2
      not: podpisałabym > podpisałam / podpiszę @form-needed(CONDITIONAL) / podpisałbym @form-matches-speaker
    deciding-factor.3:
      say: L2 gdyby=if:gdyby nie=not@were-it-not-with(gdyby_nie) | S2@were-it-not-with(gdyby_nie) codzienna=daily mordęga=drudgery zmywania=wash:zmywać+VERBAL_NOUN naczyń=dishes , | S moja=my praca=job | V byłaby=be+CONDITIONAL | C idealna=perfect .
      also: S V C , L2 S2 / S , L2 S2 , V C
      not: gdyby nie > nie gdyby / gdyby bez @fixed-expression(gdyby_nie) / gdyby nie dla @word-not-needed(dla)
    deciding-factor.4:
      say: L2 gdyby=if:gdyby nie=not>without@were-it-not-with(gdyby_nie) | S2@were-it-not-with(gdyby_nie) niezwykła=remarkable zwinność=agility naszej=our bramkarki=goalkeeper:bramkarka , | V przegrałybyśmy=lose-game+CONDITIONAL+we | O finał=final-match .
      also: V O , L2 S2
    deciding-factor.5:
      say: L2 gdyby=if:gdyby nie=not@were-it-not-with(gdyby_nie) | S2@were-it-not-with(gdyby_nie) [ jego=his ] nieśmiałość=timidity , | S wszyscy=everyone | V wiedzieliby=know+CONDITIONAL | O o=about jego=his uzdolnieniach=aptitude+PLURAL muzycznych=music:muzyczny .
      also:
        - S V O , L2 S2
        - gdyby nie jego nieśmiałość, wszyscy wiedzieliby o jego muzycznych uzdolnieniach.
        - wszyscy wiedzieliby o jego muzycznych uzdolnieniach, gdyby nie jego nieśmiałość.
        - S , L2 S2 , V O
    on-the-verge.1:
      say: S firma=company | V była=be+PAST | C na=on skraju=verge@on-the-verge-with(na_skraju) upadku=collapse-noun , | L2 gdy=when-link:gdy | S2 [ pewna=some:pewien ] filantropka=philanthropist:filantropka | V2 spłaciła=pay:spłacić+PAST | O2 jej=its:jej długi=debt+PLURAL .
      also: S V C , L2 O2 V2 S2 / L2 S V C , (S2 V2 O2 / O2 V2 S2) / L2 S2 V2 O2 , S V C
      not: upadku > upadek / upadkiem / upaść @form-needed(GENITIVE)
    on-the-verge.2:
      say: S te=this rzeki=river+PLURAL | V obfitowały=teem+PAST | T niegdyś=formerly | O w=in ryby=fish+PLURAL , | S2 które=RELATIVE | T2 teraz=now | V2 są=be | C2 na=on skraju=verge@on-the-verge-with(na_skraju) wyginięcia=extinction .
      clauses: 2=in-O
      also:
        - (S (V T) / T S V) O , S2 (T2 V2) C2
        - rzeki te obfitowały niegdyś w ryby, które teraz są na skraju wyginięcia.
        - (S (V T) / T S V) O , S2 V2 C2 T2
    on-the-verge.3:
      say: T już=already>verge | V miałam=have+PAST+i>about-to+i@on-the-verge-with(już_miałam) | Vb zganić=rebuke | O [ swojego=my:swój ] asystenta=assistant , | L2 gdy=when-link:gdy | V2 zauważyłam=notice+PAST+i | O2 własny=own błąd=mistake .
      also: V T Vb O , L2 V2 O2 / L2 (T V) Vb O , V2 O2 / L2 V2 O2 , (T V) Vb O
      not: miałam zganić > miałam zganiłam @one-verb-changes / byłam zganić @on-the-verge-with(już_miałam) / miałem zganić @form-matches-speaker
    on-the-verge.4:
      say: T po=after latach=year+PLURAL domysłów=conjecture+PLURAL | S naukowcy=scientist+PLURAL | V są=be | C o_krok=verge:o_krok@on-the-verge-with(o_krok_od) | M od=from:od rozwikłania=unravel+VERBAL_NOUN zagadki=mystery .
      also: S (T V) C M / S V C M T
      not: od rozwikłania > od rozwikłać @form-needed(VERBAL_NOUN) / od rozwikłanie @preposition-takes-case(od,GENITIVE) / rozwikłania @word-needed(od)
    on-the-verge.5:
      say: V była=be+PAST+she | C tak=so-degree uszczęśliwiona=elated | M [ tą=this ] wiadomością=news , | L2 że=that-clause | V2 była=be+PAST+she | C2 bliska=close-adj>verge@on-the-verge-with(bliski) łez=tear+PLURAL .
      also:
        - V M C , L2 V2 C2
        - była tak uszczęśliwiona tą wiadomością, że bliska była łez.
        - tak była uszczęśliwiona tą wiadomością, że była bliska łez.
    story.1:
      say: S Tom=tom | T już=already>verge | V miał=have>about-to+verge | Vb zasnąć=fall-asleep , | L2 gdy=when-link:gdy | S2 jego=his pies=dog | V2 zaczął=begin | M2 histerycznie=hysterically | V2b szczekać=bark .
    story.2:
      say: V2 nie=not mogąc=can+CONVERB>unable | V2b uspokoić=calm-verb | O2 zwierzęcia=animal , | M niechętnie=reluctantly | V poszedł=go:pójść+he>follow+he | O za=behind nim=it:ono | P do=to restauracji=restaurant .
    story.3:
      say: P w=in kuchni=kitchen | S osmalony=singe ręcznik=towel na=on gorącej=hot kuchence=stove | T lada_chwila=about-to:lada_chwila | V miał=have>about-to | Vb się=REFLEXIVE zapalić=catch-fire .
    story.4:
      say: L2 gdyby=if:gdyby nie=not | S2@were-it-not-with(gdyby_nie) bohaterski=heroic pies=dog , | S Tom=tom | V straciłby=lose:stracić+CONDITIONAL | O wszystko=everything .
    story.5:
      say: S bohater=hero-brave | L jednak=however | V zignorował=ignore | O kuchenkę=stove | L2 i=and | M2 tęsknie=wistfully | V2 wpatrywał=gaze się=REFLEXIVE | O2 w=at:w lodówkę=refrigerator .
      clauses: 2=main
  questions:
    - Co miało się lada chwila zapalić? | Ręcznik. | Zasłona. | Karta dań.
    - Co tak naprawdę interesowało psa? | Lodówka. | Dym. | Kot na ulicy.

economy:
  title: Oszczędność słów
  patterns:
    leaving-out-repeats:
      name: Pomijanie tego, co się powtarza
      shape: S V O , a S – O
      notes: repeat-left-out parallel-halves whereas-with(a)
    former-and-latter:
      name: Nawiązywanie po kolei
      shape:
        - ten pierwszy V … , a ten drugi …
        - S i S V odpowiednio O i O
      notes: former-latter-with(ten_pierwszy,ten_drugi) respectively-with(odpowiednio)
      forms:
        - ten pierwszy, ta pierwsza, to pierwsze
        - ten drugi, ta druga, to drugie
  sentences:
    leaving-out-repeats.1:
      say: S jedni=some:jedni>some+people | V znajdują=find:znajdować | O szczęście=happiness | P w=in spontaniczności=spontaneity , | L2 [ a=and:a ] | S2 inni=other@repeat-left-out | P2 w=in starannie=carefully:starannie zaplanowanej=plan-verb:zaplanować+PARTICIPLE rutynie=routine .
      clauses: 2=main
      also: S O V P , L2 S2 P2
      not: inni w > inni @word-needed(w) / innych w @subject-case(NOMINATIVE) / inni robią w @repeat-left-out
    leaving-out-repeats.2:
      say: S [ moja=my ] młodsza=young+COMPARATIVE siostra=younger-sister | V ma=have | O smykałkę=knack | M do=for:do nauk_ścisłych=science:nauki_ścisłe , | L2 a=and:a | S2 ja=i@repeat-left-out | M2@repeat-left-out do=for:do gotowania=cooking .
      clauses: 2=main
      not: ja do > mnie do / mi do @subject-case(NOMINATIVE) / ja @word-needed(do)
    leaving-out-repeats.3:
      say: S pierwszy=first krytyk=critic | V nazwał=call-name:nazwać+PAST | O powieść=novel | C liryczną=lyrical , | S2 drugi=second@repeat-left-out | C2 sentymentalną=sentimental , | L3 [ a=and:a ] | S3 trzeci=third | C3 nużącą=tedious .
      clauses: 2=main 3=main
      not: sentymentalną > sentymentalny / sentymentalna / sentymentalnym @parallel-halves
    leaving-out-repeats.4:
      say: M na=to:na prezentację=presentation | V przeznaczyłyśmy=allot+PAST+we | O dwie=two godziny=hour+PLURAL , | L2 a=and:a@repeat-left-out | M2 na=to:na pytania=question+PLURAL | O2@focus-last tylko=only dziesięć=ten minut=minute+PLURAL .
      clauses: 2=main
      also: (V (O M) / O V M / M V O) , L2 (M2 O2)
    leaving-out-repeats.5:
      say: V mogła=can+PAST+she | Vb udać=feign | O chorobę=illness , | L2 żeby=so-that | V2 uniknąć=avoid:uniknąć+INFINITIVE | O2 spotkania=meeting , | L3 ale=but | V3 nie=not chciała=want+PAST+she>choose+she@repeat-left-out .
      clauses: 3=main
      also: L2 V2 O2 , V Vb O , L3 V3
    former-and-latter.1:
      say: "V mam=have+i | O kota=cat i=and psa=dog : | S2 [ ten=this ] pierwszy=former-first@former-latter-with(ten_pierwszy,ten_drugi) | V2 [ jest=be ] | C2 leniwy=lazy , | L3 [ a=and:a ] | S3 [ ten=this ] drugi=latter | C3 energiczny=energetic ."
      clauses: 2=main 3=main
      not: drugi > dwa / później @former-latter-with(ten_pierwszy,ten_drugi) / druga @adjective-agrees
    former-and-latter.2:
      say: S budynek=building główny=main i=and oficyna=annex | V mają=have | M odpowiednio=respectively@respectively-with(odpowiednio) | O dwadzieścia=twenty i=and dwanaście=twelve pokoi=room+PLURAL .
      also:
        - S V O M
        - główny budynek i oficyna mają odpowiednio dwadzieścia i dwanaście pokoi.
        - oficyna i budynek główny mają odpowiednio dwanaście i dwadzieścia pokoi.
      not: odpowiednio > odpowiedni / odpowiednia @form-needed(ADVERBIAL) / odpowiedzialnie @word-for-this-sense(odpowiednio,odpowiedzialnie)
    former-and-latter.3:
      say: L2 jeśli=if | V2 muszę=must+i | V2b wybierać=choose:wybierać | O2 między=between pochlebstwem=flattery a=and:a szczerą=candid krytyką=criticism , | V wolę=prefer+i | O [ tę=this ] drugą=latter@former-latter-with(to_pierwsze,tę_drugą) .
      also: V O , L2 V2 V2b O2
      not: tę drugą > ta druga / tę druga @object-case(ACCUSATIVE) / tę dwie @former-latter-with(to_pierwsze,tę_drugą)
    former-and-latter.4:
      say: S ich=their syn=son i=and córka=daughter | V studiują=study | M odpowiednio=respectively@respectively-with(odpowiednio) | O zoologię=zoology i=and antropologię=anthropology .
      also:
        - S V O M
        - ich córka i syn studiują odpowiednio antropologię i zoologię.
    former-and-latter.5:
      say: V rozważaliśmy=consider+PAST+we | O zarówno=both drewno=wood , jak=as i=and stal=steel , | L2 ale=but | S2 tylko=only [ ta=this ] druga=latter@former-latter-with(to_pierwsze,ta_druga) | V2 była=be+PAST | C2 dostatecznie=sufficiently trwała=durable .
      clauses: 2=main
      also:
        - V O , L2 C2 V2 S2
        - rozważaliśmy drewno i stal, ale tylko ta druga była dostatecznie trwała.
      not: ta druga > ten drugi / ta drugi / to druga @noun-gender(stal,FEMININE)
    story.1:
      say: "S Tom=tom i=and Omar=omar | V wzięli_udział=take-part | O w=in konkursie=contest na=for:na zupę=soup : | S2 ten=this pierwszy=former-first | M2@manner-after-subject pewny_siebie=confidently:pewny_siebie , | L3 a=and:a | S3 ten=this drugi=latter | M3@manner-after-subject przez_pomyłkę=by-mistake ."
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | V przyniósł=bring:przynieść | O imponującą=formidable kolekcję=collection rzadkich=rare przypraw=spice , | L2 a=and:a | S2 Omar=omar | O2 jedną=one jedyną=sole cebulę=onion .
      clauses: 2=main
    story.3:
      say: M ku=to:ku zdumieniu=amazement wszystkich=everyone | S kucharz=cook-noun i=and nauczyciel=teacher | V zajęli=finish-rank | Mb odpowiednio=respectively | O drugie=second i=and pierwsze=first miejsce=place .
    story.4:
      say: S przerażony=aghast Omar=omar | V odkrył=discover , | L2 że=that-clause | V2 zaniósł=carry:zanieść+he | R2 jurorom=judge-contest | O2 zapasowy=spare garnek=pot Toma=tom .
      clauses: 2=O
    story.5:
      say: S Tom=tom | M wielkodusznie=magnanimous:wielkodusznie | V przyjął=accept>be | O przegraną=lose-game:przegrana z=with samym=self:sam sobą=self , | L2 więc=so | S2 on=he | V2 zachował=keep | O2 medal=medal , | L3 a=and:a | S3 Omar=omar | O3 kwiaty=flower .
      clauses: 2=main 3=main
  questions:
    - Dlaczego Omar wygrał? | Przez pomyłkę podał zupę Toma. | Użył rzadkich przypraw. | Jurorzy uwielbiali cebulę.
    - Co zachował Omar? | Kwiaty. | Medal. | Garnek.

the-last-word:
  title: Ostatnie słowo
  patterns:
    conceding-then-returning:
      name: Ustępstwo i powrót do własnej tezy
      shape:
        - wprawdzie S V , ale V
        - to prawda , że S V , jednak S V
      notes: concede-return-with(wprawdzie,ale) concede-return-with(może_i,ale)
    all-the-more:
      name: Powód, który wszystko wzmacnia
      shape: S jest tym bardziej C , że S V
      notes: all-the-more-with(tym_bardziej) fixed-pair(tym_bardziej,że)
      forms:
        - niezwykły → tym bardziej niezwykły
        - cenny → tym cenniejszy
  sentences:
    conceding-then-returning.1:
      say: X wprawdzie=admittedly@concede-return-with(wprawdzie,ale) | S [ ta=this ] metoda=method | V jest=be | C przestarzała=outmoded , | L2 ale=but | T2 nadal=still | V2 działa=work-function | M2 lepiej=well+COMPARATIVE | M2b niż=than jakakolwiek=any inna=other .
      clauses: 2=main
      also: (X S V / S (X V)) C , L2 (T2 V2) M2 M2b
      not: ale > więc / bo / że @fixed-pair(wprawdzie,ale)
    conceding-then-returning.2:
      say: S [ to=it ] | C prawda=truth>true@concede-return-with(to_prawda,jednak) , | L2 że=that-clause | O2 wiele=many zadań=task+PLURAL | V2 można=can:można | V2b zautomatyzować=automate , | L3 jednak=however>but | S3 ludzki=human osąd=judgment | V3 pozostaje=remain:pozostawać | C3 najważniejszy=paramount .
      clauses: 2=Sb 3=main
      also:
        - S C , L2 (O2 V2-V2b) , ((L3 S3) V3 C3 / S3 V3 L3 C3 / L3 C3 V3 S3 / C3 (V3 L3) S3)
        - S C , L2 V2 O2 V2b , (L3 S3) V3 C3
    conceding-then-returning.3:
      say: X może=perhaps:może>may@concede-return-with(może_i,ale) [ i=EMPHASIS ] | V jest=be+he | C odludkiem=recluse , | L2 ale=but | T2 nigdy=never | V2 nie=not odmówił=refuse+PAST+he | O2 pomocy=help-noun>help | R2 sąsiadowi=neighbor+DATIVE .
      clauses: 2=main
      also: X V C , L2 ((T2 V2) (O2 R2) / R2 T2 V2 O2 / O2 R2 T2 V2)
      not: może i > można i / mógł i / móc i @concede-return-with(może_i,ale)
    conceding-then-returning.4:
      say: V przyznaję=concede+i@concede-return-with(przyznaję,ale) , | L2 [ że=that-clause ] | V2 byłeś=be+PAST+you | C2 zmęczony=tired , | L3 ale=but | S3 to=that:to | V3 nie=not usprawiedliwia=excuse-verb | O3 twoich=your lekceważących=disparaging uwag=remark+PLURAL .
      clauses: 2=O 3=main
      also: V , L2 V2 C2 , L3 V3 S3 O3
    conceding-then-returning.5:
      say: X oczywiście=of-course@concede-return-with(oczywiście,ale) | V mieliśmy=have+PAST+we | O [ swoje=our:swój ] obiekcje=qualm+PLURAL , | L2 ale=but | C2 faktem=fact | V2 pozostaje=remain:pozostawać , | L3 że=that-clause | S3 plan=plan | X3 się=REFLEXIVE | V3 powiódł=succeed+PAST .
      clauses: 2=main 3=S2
      also: (X V) O , L2 (C2 V2) , L3 S3 (X3 V3)
      not: ale faktem > ale faktu / ale fakcie @complement-case(INSTRUMENTAL) / albo faktem @word-for-this-sense(ale,albo)
    all-the-more.1:
      say: S jej=her sukces=success | V jest=be | M tym=all-the-more@all-the-more-with(tym_bardziej) bardziej=more:bardziej | C niezwykły=remarkable , | L2 że=that-clause>because | V2 nie=not miała=have+PAST+she | O2 kogo=anyone:kto>nobody | V2b naśladować=emulate .
      also: S V C , M L2 V2 O2 V2b / S M V C , L2 V2 O2 V2b
      not: tym bardziej > tym bardzo / to bardziej / im bardziej @fixed-expression(tym_bardziej)
    all-the-more.2:
      say: S cisza=silence | V była=be+PAST | M tym=all-the-more@all-the-more-with(tym_bardziej) bardziej=more:bardziej | C niepokojąca=unnerving , | L2 że=that-clause>because | S2 dom=house | V2 był=be+PAST | C2 pełen=full dzieci=child+PLURAL .
      also:
        - S V C , M L2 S2 V2 C2
        - cisza była tym bardziej niepokojąca, że dom pełen był dzieci.
      not: że > niż / żeby / co @fixed-pair(tym_bardziej,że)
    all-the-more.3:
      say: V cenię=value-verb+i | O pani=your:pani+POLITE wizytę=visit-noun | M tym=all-the-more@all-the-more-with(tym_bardziej) bardziej=more:bardziej , | L2 że=that-clause>because | V2 jest=be | S2 pani=you:pani+POLITE | C2 tak=so-degree zajęta=busy .
      also: (M V O / V (M O) / O V M) , L2 (V2 S2) C2
    all-the-more.4:
      say: S [ ten=this ] błąd=mistake | M tym=all-the-more@all-the-more-with(tym_bardziej) bardziej=more:bardziej | V zakrawa=seem:zakrawać>be | C na=on ironię=ironic:ironia , | L2 że=that-clause>because | V2 pojawia=appear:pojawiać_się | X2 się=REFLEXIVE | P2 w=in książce=book o=about dokładności=accuracy .
      also: (S (M V C / V (M C)) / M S V C) , L2 (V2 X2) P2
    all-the-more.5:
      say: V potrzebujemy=need+we | O tej=this biblioteki=library | M tym=all-the-more@all-the-more-with(tym_bardziej) bardziej=more:bardziej , | L2 że=that-clause>because | P2 w=in okolicy=vicinity | V2 nie=not ma=have>exist | O2 [ żadnej=none ] innej=other .
      also: (M V O / V (M O) / O V M) , L2 (P2 V2 O2)
      not: tym bardziej > tym bardzo / wszystko bardziej / im bardziej @fixed-expression(tym_bardziej)
    story.1:
      say: T dziesięć=ten lat=year po=after przyjeździe=arrive:przyjazd do=to miasta=town | S Mia=mia | V zaprosiła=invite | O wszystkich=all:wszyscy przyjaciół=friend | P na=to:na kolację=dinner .
    story.2:
      say: X wprawdzie=admittedly | T często=often | V kazałam=tell-instruct+i | R państwu=you-plural:państwo | Vb czekać=wait , | L2 ale=but | T2 dziś_wieczorem=tonight | V2 przyszłam=arrive:przyjść+i | C2 pierwsza=first .
      clauses: 2=main
    story.3:
      say: S państwa=your:państwa przyjaźń=friendship | V jest=be | C tym=all-the-more cenniejsza=precious+COMPARATIVE , | L2 że=that-clause>because | V2 przyjechałam=come:przyjechać+i | P2 tu=here:tu | C2 jako=as:jako obca=stranger .
    story.4:
      say: M na_mocy=by:na_mocy milczącej=tacit umowy=agreement | S nikt=nobody | V nie=not wspomniał=mention , | L2 że=that-clause | S2 Leo=leo | V2 przestawił=set-clock | O2 jej=her zegarek=watch-noun | M2 o=by:o godzinę=hour do_przodu=ahead .
      clauses: 2=O
    story.5:
      say: X może=perhaps:może>may | T nie=not zawsze=always | V jest=be | S pani=you:pani | C punktualna=punctual , | Xb droga=dear pani=POLITE Mio=mia+VOCATIVE , | L2 ale=but | T2 zawsze=always | C2 warto=worth:warto | V2 było=be | O2@object-after-verb na=for:na panią=you:pani | V2b czekać=wait>wait-noun .
      clauses: 2=main
  questions:
    - Co świętowała Mia? | Dziesięć lat w mieście. | Swoje urodziny. | Otwarcie nowej pracowni.
    - Dlaczego przyszła pierwsza? | Leo przestawił jej zegarek. | Wzięła taksówkę. | Pozostali zabłądzili.
