understatement:
  title: Matipid na pagsasabi
  patterns:
    double-negative:
      name: Pagsang-ayon sa pamamagitan ng pagtanggi sa kabaligtaran
      shape:
        - hindi imposible S
        - hindi naman walang C S
      notes: double-negative soften-with(naman)
    dry-irony:
      name: Pasimpleng panunuya
      shape:
        - hindi naman yata C S
        - malayo sa pagiging C S
      notes: understatement-with(hindi_naman_yata) understatement-with(malayo_sa) clitic-cluster
  sentences:
    double-negative.1:
      say: X hindi=not@double-negative | C kakaiba=unusual | L2 na=that-clause | V2 magbago-bago=fluctuate | S2 ang=SUBJECT [ mga=PLURAL ] presyo=price | T2 sa=at ganitong=this:ganito+LINKER panahon=time:panahon ng=of taon=year .
      clauses: 2=S
      also:
        - T2 , X C L2 V2 S2 / X C T2 L2 V2 S2
        - X C L2 (V2 T2) S2
      not: hindi kakaiba > wala kakaiba / huwag kakaiba @negation-with(hindi) / kakaiba hindi @negation-first
    double-negative.2:
      say: X hindi=not@double-negative | Xb [ naman=SOFTENER ] | C walang=without:wala+LINKER halaga=merit | S ang=SUBJECT panukala=proposal ninyo=your:ninyo , | L2 ngunit=but:ngunit | V2 kailangan=need | E2 [ nito=it ] | O2 ng=OBJECT mas=more makatotohanang=realistic+LINKER badyet=budget .
      clauses: 2=main
      not: hindi naman walang > hindi naman hindi may @absence-with(wala) / naman hindi walang @particle-second(naman) / huwag naman may @double-negative
    double-negative.3:
      say: X hindi=not@double-negative | C imposible=impossible | S ang=SUBJECT pagkakasundo=reconciliation ng=of>between dalawang=two+LINKER pamilya=family , | T kahit=even ngayon=now .
      also: T , X C S / X C T S
    double-negative.4:
      say: X hindi=not@double-negative | E ko=i | V masasabing=can+say+LINKER | X2 hindi=not>none | S2 ako=i | V2 nangungulila=feel+nostalgia:mangulila | O2 sa=for:sa mga=PLURAL taon=year ko=my bilang=as estudyante=student .
      clauses: 2=O
      not: hindi ako nangungulila > wala ako nangungulila @negation-with(hindi) / hindi nangungulila ako @clitic-second / hindi ko nangungulila @word-for-this-sense(ako,ko)
    double-negative.5:
      say: X hindi=not@double-negative | C lingid=unaware:lingid@fixed-expression(hindi_lingid_sa) | E@experiencer-after-verb sa=to amin=we:amin | S ang=SUBJECT [ mga=PLURAL ] panganib=risk ng=of ganoon=such kahirap=arduous na=LINKER paglalakbay=journey .
      also:
        - X C S E
        - hindi lingid sa amin ang mga panganib ng paglalakbay na ganoon kahirap.
    dry-irony.1:
      say: X hindi=not>hardly-ironic | Xb [ naman=SOFTENER ] [ yata=perhaps:yata@understatement-with(hindi_naman_yata) ] | C patunay=proof ng=of di-nagkakamaling=infallible+LINKER memorya=memory | S ang=SUBJECT mawalan=lose:mawalan ng=OBJECT tatlong=three+LINKER payong=umbrella sa=in isang=one+LINKER linggo=week .
      also: S , X Xb C
      not: hindi naman yata > yata hindi naman @particle-second(yata) / naman yata hindi @particle-second(naman) / wala naman yata @negation-with(hindi)
    dry-irony.2:
      say: C malayo=far>anything-but@understatement-with(malayo_sa) sa=from:sa pagiging=become+VERBAL_NOUN>be payapa=tranquil | S ang=SUBJECT hotel=hotel namin=our:namin sa_pagitan=between ng=of paliparan=airport at=and highway=highway .
      also:
        - S , C
        - malayo sa pagiging payapa ang hotel namin sa pagitan ng highway at paliparan.
      not: sa pagiging > sa naging / sa magiging @form-needed(VERBAL_NOUN) / kay pagiging @word-for-this-sense(sa,kay)
    dry-irony.3:
      say: M batay_sa=judging-by mensahe=message mo=your , | X hindi=not [ yata=perhaps:yata>exactly@understatement-with(hindi_yata) ] | C@no-verb-be kaiklian=brevity | S ang=SUBJECT pinakamalaki=most+great-degree mong=your+LINKER kalakasan=strong-point .
      also:
        - X C S , M
        - batay sa mensahe mo, hindi yata pinakamalaki mong kalakasan ang kaiklian.
        - hindi yata pinakamalaki mong kalakasan ang kaiklian, batay sa mensahe mo.
    dry-irony.4:
      say: X hindi=not>hardly-ironic | Xb [ naman=SOFTENER ] [ yata=perhaps:yata@understatement-with(hindi_naman_yata) ] | C marangyang=opulent+LINKER hapunan=dinner | S ang=SUBJECT dalawang=two+LINKER karot=carrot at=and [ isang=one+LINKER ] malamig=cold na=LINKER patatas=potato .
      also:
        - S , X Xb C
        - hindi naman yata marangyang hapunan ang isang malamig na patatas at dalawang karot.
        - hindi naman yata marangyang hapunan ang dalawang karot at isang patatas na malamig.
      not: hindi naman yata > yata hindi naman @particle-second(yata) / naman yata hindi @particle-second(naman) / wala naman yata @negation-with(hindi)
    dry-irony.5:
      say: X malayong=far+LINKER>anything-but@understatement-with(malayong) | V makatulong=helpful:makatulong | R sa=to [ isang=INDEFINITE ] baguhan=beginner | S ang=SUBJECT paliwanag=explanation niyang=her+LINKER | C2 puno=full ng=of [ mga=PLURAL ] teknikal=technical na=LINKER salita=word>jargon .
      clauses: 2=in-S
      also:
        - X V S C2 R / S C2 , X V R / R , X V S C2
        - malayong makatulong sa isang baguhan ang paliwanag niyang puno ng teknikal na mga salita.
        - malayong makatulong sa isang baguhan ang paliwanag niyang puno ng mga salita na teknikal.
    story.1:
      say: T matapos=after:matapos ang=DEFINITE ilang=several+LINKER oras=hour ng=of matiyagang=painstaking+LINKER paggawa=work-noun:paggawa , | V hinainan=serve:hainan | E ni=ERGATIVE Omar=omar | S si=SUBJECT Sara=sara | O ng=OBJECT itim_na_itim=completely+black na=LINKER cake=cake para=for:para sa=to kaarawan=birthday nito=her:nito .
    story.2:
      say: X hindi=not>hardly-ironic | Xb naman=SOFTENER | S ito=it | C obra_maestra=masterpiece , | L2 pero=but | X2 hindi=not | X2b rin=also | C2 lubos=entirely na=LINKER walang=without:wala+LINKER lasa=flavor | S2 ang=SUBJECT gitna=middle .
      clauses: 2=main
    story.3:
      say: M naiinis=indignant na=LINKER | V sinubukan=try | E ni=ERGATIVE Omar=omar | Vb na=LINKER humiwa=cut:humiwa | O ng=OBJECT isang=one+LINKER piraso=piece>slice , | L2 at=and | V2 nabali=break-intransitive | S2 ang=SUBJECT kutsilyo=knife .
      clauses: 2=main
    story.4:
      say: L saka=then:saka | V dumating=arrive | S si=SUBJECT Tom=tom | M dala=with:dala ang=DEFINITE isang=INDEFINITE perpektong=impeccable+LINKER cake=cake , | L2 na=RELATIVE | V2 inorder=order:orderin | E2 ni=ERGATIVE Sara=sara | T2 isang=one+LINKER linggo=week bago=before>beforehand iyon=that .
      clauses: 2=in-M
    story.5:
      say: T matapos=after:matapos ang=DEFINITE sampung=ten+LINKER taong=year+LINKER pagsasama=marriage , | X@aside-after-phrase mahal=dear ko=my , | Xb hindi=not naman=SOFTENER | C@double-negative lubos=wholly na=LINKER di-inaasahan=unexpected | S ang=SUBJECT sakunang=calamity+LINKER ito=this .
  questions:
    - Ano ang nangyari nang subukang humiwa ni Omar? | Nabali ang kutsilyo. | Nahulog ang plato. | Nasugatan ang daliri niya.
    - Bakit nagdala ng cake si Tom? | Inorder ito ni Sara. | Humingi ng tulong si Omar. | Natira ito sa restawran.

speeches:
  title: Mga talumpati
  patterns:
    rhetorical-question:
      name: Tanong na hindi kailangang sagutin
      shape:
        - sino ba ang hindi V
        - ano ang silbi ng …
      notes: rhetorical-question question-word-first
    balanced-opposites:
      name: Pagtitimbang ng dalawang magkasalungat
      shape:
        - T V S , ngunit T V S
        - hindi upang V kundi upang V
      notes: parallel-halves contrast-with(ngunit) fixed-pair(hindi,kundi)
  sentences:
    rhetorical-question.1:
      say: C sino=who@rhetorical-question [ ba=QUESTION ] sa=among:sa atin=we:atin | L2 ang=NOMINALIZER | X2 hindi=not>never | X2b pa=yet | V2 bumigay=succumb | O2 sa=to tuksong=temptation+LINKER | V3 ipagpaliban=postpone | S3 ang=SUBJECT [ isang=INDEFINITE ] mahirap=difficult na=LINKER gawain=task ?
      clauses: 2=S 3=in-O2
      also: sino ba sa atin ang hindi pa bumigay sa tuksong ipagpaliban ang isang gawain na mahirap?
      not: sa atin ang > sa amin ang @inclusive-we(atin,amin) / sa tayo ang @form-of-word(tayo,atin) / sa atin ng @subject-marker(ang)
    rhetorical-question.2:
      say: C ano=what@rhetorical-question | X [ na=CHANGE_OF_STATE lang=only ] | S ang=SUBJECT iisipin=think:isipin+FUTURE | R@receiver-marker(sa) sa=about:sa atin=we:atin | E@agent-with(ng) ng=ERGATIVE susunod_na_salinlahi=posterity | L2 kung=if | V2 lulustayin=squander+FUTURE | E2 natin=we:natin | S2 [ ang=SUBJECT ] lahat=everything ng=of minana=inherit [ natin=our:natin ] ?
      also:
        - C X S E R L2 V2 E2 S2 / L2 V2 E2 S2 , C X S (R E)
        - ano ang iisipin sa atin ng susunod na salinlahi kung lulustayin lang natin ang lahat ng minana natin?
    rhetorical-question.3:
      say: C ano=what@rhetorical-question | S ang=SUBJECT silbi=use-benefit ng=of malaking=great-degree+LINKER talento=talent | L2 kung=if | V2 walang=without:wala+LINKER | O2 tiyagang=tenacity+LINKER | V3 tapusin=finish:tapusin | S3 ang=SUBJECT trabaho=work-noun ?
      clauses: 3=in-O2
      also: L2 V2 O2 V3 S3 , C S
      not: ano ang silbi > sino ang silbi @word-for-this-sense(ano,sino) / ano sa silbi @subject-marker(ang) / ano si silbi @word-for-this-sense(ang,si)
    rhetorical-question.4:
      say: M paano=how@rhetorical-question | E ko=i | X [ pa=still:pa>nevertheless ] | V@verb-after-clitics matatawag=can+call-name | C na=LINKER doktor=doctor | S ang=SUBJECT sarili=self [ ko=my ] | L2 kung=if | V2 kukunsintihin=condone+FUTURE | E2 ko=i | S2 ang=SUBJECT ganoong=such+LINKER walang-pusong=callous+LINKER asal=behavior ?
      also: M E X V S C L2 V2 E2 S2 / L2 V2 E2 S2 , M E X V (C S)
      not: paano ko pa > paano pa ko @word-before-word(ko,pa) / magkano ko pa @word-for-this-sense(paano,magkano) / ko paano pa @clitic-second
    rhetorical-question.5:
      say: V naniniwala=believe | X [ po=POLITE ] | Xb [ ba=QUESTION@rhetorical-question ] | Xc@clitic-cluster talaga=really | S kayo=you-plural | L2 na=that-clause | C2 kalakal=commodity | X2 lamang=only:lamang | S2 ang=SUBJECT malinis=clean na=LINKER tubig=water | M2 gaya_ng=like-similar iba=other ?
      clauses: 2=O
      also:
        - V X Xb (Xc S) L2 C2 X2 (S2 M2) / Xc X Xb V S L2 C2 X2 (S2 M2)
        - Xc X Xb S V L2 C2 X2 (S2 M2)
        - naniniwala po ba talaga kayo na kalakal lamang ang tubig na malinis gaya ng iba?
    balanced-opposites.1:
      say: V nabubuo=build:mabuo | S ang=SUBJECT tiwala=trust-noun | T sa=in [ loob=within:loob>during ng=of ] maraming=many+LINKER taon=year , | L2 ngunit=but:ngunit@parallel-halves | V2 nawawala=lose:mawala | S2 [ ito=it ] | T2 sa=in ilang=a-few+LINKER segundo=second-time .
      clauses: 2=main
      also:
        - (V (S T) / T V S) , L2 (V2 S2 T2 / T2 S2 V2)
        - nabubuo ang tiwala sa maraming taon, ngunit nawawala ito sa loob ng ilang segundo.
      not: ngunit > kundi @word-for-this-sense(ngunit,kundi) / kaysa / upang @contrast-with(ngunit)
    balanced-opposites.2:
      say: C maingay=loud at=and panandalian=ephemeral | S ang=SUBJECT katanyagan=fame , | L2 samantalang=whereas@parallel-halves | C2 tahimik=quiet at=and pangmatagalan=lasting | S2 ang=SUBJECT tunay=genuine na=LINKER pagkakaibigan=friendship .
      also:
        - C2 S2 , L2 C S / L2 C S , C2 S2
        - panandalian at maingay ang katanyagan, samantalang pangmatagalan at tahimik ang tunay na pagkakaibigan.
        - panandalian at maingay ang katanyagan, samantalang tahimik at pangmatagalan ang tunay na pagkakaibigan.
        - maingay at panandalian ang katanyagan, samantalang pangmatagalan at tahimik ang tunay na pagkakaibigan.
        - maingay at panandalian ang katanyagan, samantalang tahimik at pangmatagalan ang pagkakaibigan na tunay.
    balanced-opposites.3:
      say: V naparito=come:pumarito | S tayo=we:tayo | X2 hindi=not | L2 upang=so-that:upang | V2@purpose-with(upang) ipagluksa=lament | S2 ang=SUBJECT nakaraan=past-noun | L3 kundi=but-rather@fixed-pair(hindi,kundi) [ upang=so-that:upang ] | V3 paghandaan=prepare:paghandaan | S3 ang=SUBJECT hinaharap=future .
      clauses: 3=beside-2
      also: X2 S V L2 V2 S2 L3 V3 S3
      not: kundi > kung / kapag / bilang @fixed-pair(hindi,kundi)
    balanced-opposites.4:
      say: M sa=in pag-iisa=solitude@parallel-halves , | V natuto=learn | S akong=i+LINKER | Vb unawain=understand:unawain | O ang=DEFINITE sarili=self , | L2 at=and | M2 sa=in piling=companionship ng=of iba=other , | V2 natuto=learn | S2 akong=i+LINKER | V2b unawain=understand:unawain | O2 ang=DEFINITE kapwa=other:kapwa .
      clauses: 2=main
      also:
        - V S Vb O M , L2 V2 S2 V2b O2 M2 / M2 , V2 S2 V2b O2 , L2 M , V S Vb O
        - V S Vb O M , L2 M2 , V2 S2 V2b O2 / M , V S Vb O , L2 V2 S2 V2b O2 M2
        - sa pag-iisa, natuto akong unawain ang sarili, at sa piling ng kapwa, natuto akong unawain ang iba.
        - natuto akong unawain ang sarili sa pag-iisa, at natuto akong unawain ang iba sa piling ng kapwa.
    balanced-opposites.5:
      say: M sa=with:sa bawat=every bagong=new+LINKER kaibigan=friend , | V nababawasan=diminish | S ang=SUBJECT ating=our:atin+LINKER lungkot=sorrow | L2 at=and@parallel-halves | V2 nadaragdagan=add:madagdagan>multiply | S2 ang=SUBJECT [ ating=our:atin+LINKER ] ligaya=joy .
      clauses: 2=main
      also: V S L2 V2 S2 M / M , V2 S2 L2 V S / V2 S2 L2 V S M
      not: ating lungkot > aming lungkot @inclusive-we(atin,amin) / tayo lungkot @form-of-word(tayo,ating) / lungkot ating @word-before-noun(ating)
    story.1:
      say: V binalak=plan-verb:balakin | E ng=ERGATIVE bayan=town | Vb na=LINKER gibain=demolish | S ang=SUBJECT napabayaang=derelict+LINKER lumang=old+LINKER tulay=bridge , | L2 kaya=so | V2 tumayo=stand-up | S2 si=SUBJECT Ginoong_Silva=mr-silva | L3 upang=so-that:upang | V3 magsalita=speak .
      clauses: 2=main 3=under-2
    story.2:
      say: C sino=who>which ba=QUESTION sa=among:sa inyo=you-plural | L2 ang=NOMINALIZER | X2 hindi=not | V2 natutong=learn+LINKER | V2b mamingwit=fish-verb:mamingwit | P2 sa=from:sa tulay=bridge na=LINKER iyon=that | T2 noong=when-link:noong bata=child pa=still:pa ?
      clauses: 2=S
    story.3:
      say: V inalalayan=support:alalayan | S tayo=we:tayo | E nito=it | T sa=in ating=our:atin+LINKER kabataan=youth , | L2 at=and | V2 dapat=should>must | E2 natin=we:natin | S2 itong=it+LINKER | V2b alalayan=support:alalayan | T2 sa=in katandaan=old-age nito=its .
      clauses: 2=main
    story.4:
      say: T pagkatapos=after ng=of masigabong=resounding+LINKER palakpakan=applause , | V may=exist>someone | Vb nagtanong=ask | L2 kung=whether | T2 gaano_katagal=how-long | V2 aabutin=take-time+FUTURE | S2 ang=SUBJECT pagpaplano=plan-verb:magplano+VERBAL_NOUN ng=of pagkukumpuni=repair-noun .
      clauses: 2=O
    story.5:
      say: V inilabas=take-out>take | E ni=ERGATIVE Ginoong_Silva=mr-silva | P mula_sa=from kanyang=his:kanya+LINKER bag=bag | S ang=SUBJECT mga=PLURAL metikulosong=meticulous+LINKER planong=technical-drawing+RELATIVE | V2 natapos=finish | E2 niya=he | T2 dalawampung=twenty+LINKER taon=year na=already ang_nakalipas=ago>earlier .
      clauses: 2=in-S
  questions:
    - Ano ang ipinaalala ni Ginoong Silva sa mga nakikinig? | Ang pagkatuto nilang mamingwit. | Ang paglalakad papunta sa paaralan. | Ang isang malaking baha.
    - Ano ang laman ng bag niya? | Mga plano para sa pagkukumpuni. | Mga litrato ng asawa niya. | Isang bato mula sa tulay.

contracts:
  title: Mga kontrata
  patterns:
    rights-and-duties:
      name: Paglalahad ng mga karapatan at tungkulin
      shape:
        - may karapatan S na V
        - inaatasan S na V
      notes: formal-right-with(may_karapatan) formal-duty-with(inaatasan) formal-duty-with(tungkulin)
    remote-condition:
      name: Paghahanda sa malabong mangyari
      shape:
        - sakaling V S , V S
        - sakali mang V O , V S
      notes: remote-condition-with(sakaling) verb-form-after(sakaling,INFINITIVE)
  sentences:
    rights-and-duties.1:
      say: V may_karapatan=entitled@formal-right-with(may_karapatan) | S ang=SUBJECT nangungupahan=tenant | L2 na=LINKER | V2 gamitin=use | S2 ang=SUBJECT hardin=garden | L3 at=and | C3 obligado=obliged@formal-duty-with(obligado) | S3 siyang=he+LINKER | V3@verb-linker(-ng) alagaan=maintain | O3 ito=it .
      clauses: 2=O 3=main
      not: na gamitin > na ginamit / na paggamit @form-needed(INFINITIVE) / sa gamitin @verb-linker(na)
    rights-and-duties.2:
      say: V inaatasan=require@formal-duty-with(inaatasan) | S [ ang=SUBJECT ] lahat=all ng=of empleyado=employee | L2 na=LINKER | V2 sumunod=adhere | O2 sa=to mahihigpit=stringent+PLURAL na=LINKER tuntuning=rule+LINKER pangkaligtasan=safety:pangkaligtasan ng=of laboratoryo=laboratory .
      clauses: 2=O
      also:
        - V L2 V2 (S O2)
        - inaatasan ang lahat ng empleyado ng laboratoryo na sumunod sa mahihigpit na tuntuning pangkaligtasan.
        - inaatasan ang lahat ng empleyado na sumunod sa tuntuning pangkaligtasan na mahihigpit ng laboratoryo.
      not: sumunod sa > pagsunod sa / sinunod sa @form-needed(INFINITIVE) / sumunod kay @word-for-this-sense(sa,kay)
    rights-and-duties.3:
      say: V itinatakda=stipulate@formal-duty-with(itinatakda) | E ng=ERGATIVE kontrata=contract | L2 na=that-clause | V2 dapat=should>must | E2 naming=we:namin+LINKER | V2b bayaran=pay:bayaran | S2 ang=SUBJECT bawat=every invoice=invoice | T2 sa_loob_ng=within tatlumpung=thirty+LINKER araw=day .
      clauses: 2=O
      also: V E L2 (V2 E2 V2b T2 / T2 , V2 E2 V2b) S2
    rights-and-duties.4:
      say: M bilang=as tanging=sole+LINKER benepisyaryo=beneficiary , | V may=have:may karapatan=right-entitlement@formal-right-with(may_karapatan) | S kayong=you:kayo+LINKER | V2 tanggapin=accept o=or tanggihan=refuse:tanggihan | S2 ang=SUBJECT mana=inheritance .
      clauses: 2=O
      also:
        - V S V2 S2 M
        - bilang tanging benepisyaryo, may karapatan kayong tanggihan o tanggapin ang mana.
      not: may karapatan kayong > may kayong karapatan @word-before-noun(may) / may karapatan ninyong @word-for-this-sense(kayo,ninyo) / may ang karapatan kayong @word-not-needed(ang)
    rights-and-duties.5:
      say: V may=have:may karapatan=right-entitlement@formal-right-with(may_karapatan) | S ang=SUBJECT bawat=every kalahok=participant | L2 na=LINKER | X2 hindi=not | V2 pangalanan=name:pangalanan>anonymity , | L3 at=and | C3 tungkulin=duty@formal-duty-with(tungkulin) | E3 ng=of mga=PLURAL mananaliksik=researcher | L4 na=LINKER | V4 protektahan=protect | S4 ito=it .
      clauses: 2=O 3=main 4=S3
      also: V L2 X2 V2 S , L3 C3 E3 L4 V4 S4
    remote-condition.1:
      say: L2 sakaling=in-case+LINKER>if@remote-condition-with(sakaling) | X2 hindi=not>fail-to | V2 tuparin=fulfill | E2 ng=ERGATIVE alinmang=either+LINKER>any panig=party-contract | S2 ang=SUBJECT [ mga=PLURAL ] obligasyon=obligation [ nito=its ] ayon_sa_kontrata=contractual , | T agad=immediately [ na=LINKER ] | V matatapos=end-verb+FUTURE | S ang=SUBJECT kasunduan=agreement .
      also:
        - T V S L2 X2 V2 E2 S2
        - sakaling hindi tuparin ng alinmang panig ang mga obligasyon nito ayon sa kontrata, matatapos agad ang kasunduan.
        - matatapos agad ang kasunduan sakaling hindi tuparin ng alinmang panig ang mga obligasyon nito ayon sa kontrata.
    remote-condition.2:
      say: L2 sakaling=in-case+LINKER>if@remote-condition-with(sakaling) | X2 hindi=not>fail-to | E2 ninyo=you:ninyo | V2 mabayaran=can+repay | S2 ang=SUBJECT utang=loan | T2 sa_takdang_oras=on-time:sa_takdang_oras , | V maiipon=accrue+FUTURE | S ang=SUBJECT karagdagang=additional+LINKER interes=interest-money .
      also:
        - L2 X2 E2 V2 T2 S2 , V S / V S L2 X2 E2 V2 (S2 T2)
        - sakaling hindi ninyo mabayaran ang utang sa takdang oras, karagdagang interes ang maiipon.
      not: sakaling hindi ninyo > sakaling wala ninyo @negation-with(hindi) / hindi sakaling ninyo @linker-first / sakaling hindi kayo @word-for-this-sense(ninyo,kayo)
    remote-condition.3:
      say: L2 sakali=in-case>case@remote-condition-with(sakali_mang) mang=even:man+LINKER>unlikely | V2 magkaroon=exist:magkaroon | O2 ng=OBJECT alitan=dispute , | V mamamagitan=mediate+FUTURE | S ang=SUBJECT [ isang=INDEFINITE ] independiyenteng=independent+LINKER eksperto=expert .
      also:
        - V S L2 V2 O2
        - sakali mang magkaroon ng alitan, isang independiyenteng eksperto ang mamamagitan.
        - isang independiyenteng eksperto ang mamamagitan sakali mang magkaroon ng alitan.
      not: sakali mang magkaroon > mang sakali magkaroon @particle-second(man) / sakali mang pagkakaroon @verb-form-after(sakali,INFINITIVE) / magkaroon sakali mang @linker-first
    remote-condition.4:
      say: L2 sakaling=in-case+LINKER>if@remote-condition-with(sakaling) | V2 lumitaw=arise | S2 ang=SUBJECT [ anumang=any+LINKER ] alinlangan=doubt-noun sa=about:sa pagiging_tunay=authenticity ng=of pinta=painting , | V isasauli=refund-verb+FUTURE | E namin=we:namin | S ang=SUBJECT buong=whole+LINKER halaga=price:halaga .
      also: V E S L2 V2 S2
    remote-condition.5:
      say: L2 kung=if | L2b@remote-condition-with(sakaling) sakaling=in-case+LINKER | V2 umatras=withdraw | P2 sa=from:sa bentahan=sale | S2 ang=SUBJECT mga=PLURAL mamimili=buyer , | M tuluyang=irrevocably+LINKER | V mawawala=disappear+FUTURE>forfeit | S ang=SUBJECT kanilang=their:kanila+LINKER deposito=deposit .
      also:
        - L2 L2b V2 S2 P2 , M V S / M V S L2 L2b V2 (P2 S2)
        - L2b V2 (P2 S2) , M V S / M V S L2b V2 (P2 S2) ~L2
        - L2 V2 (P2 S2) , M V S / M V S L2 V2 (P2 S2) ~L2b
      not: umatras > pag-atras / atras @verb-form-after(sakaling,INFINITIVE) / atrasan @actor-voice
    story.1:
      say: L2 bago=before | V2 iwan=leave-behind | R2 kay=with:kay Mia=mia | S2 ang=SUBJECT kanyang=his:kanya+LINKER pusa=cat , | V nag-abot=hand-verb:mag-abot | S si=SUBJECT Ginoong_Silva=mr-silva | O ng=OBJECT isang=INDEFINITE detalyadong=detailed+LINKER kontrata=contract .
    story.2:
      say: V may_karapatan=entitled | O sa=to sopa=sofa | S ang=SUBJECT pusa=cat , | L2 at=and | C2 obligado=obliged | S2 kang=you+LINKER | V2@verb-linker(-ng) maghain=serve:maghain | O2 ng=OBJECT almusal=breakfast | T2 nang=at:nang alas-singko=five:singko+oclock .
      clauses: 2=main
    story.3:
      say: L2 sakaling=in-case+LINKER>if | X2 hindi=not>fail-to | S2 ka=you | V2 magising=wake-up , | T agad=immediately>delay na=LINKER | V ipahahayag=express+FUTURE | E ng=ERGATIVE pusa=cat | S ang=SUBJECT hinaing=grievance nito=its .
    story.4:
      say: M masigasig=diligently na=LINKER | V sumunod=obey | S si=SUBJECT Mia=mia , | L2 at=and | X2 hindi=not>never | S2 siya=she | V2 nahuli=late:mahuli | T2 kahit_minsan=ever>never | T2b sa_loob_ng=for-duration buong=whole+LINKER linggo=week .
      clauses: 2=main
    story.5:
      say: L2 nang=when-link:nang | V2 bumalik=return | S2 si=SUBJECT Ginoong_Silva=mr-silva , | V nagmakaawa=beg | R sa=to kanya=he | S ang=SUBJECT mga=PLURAL namanghang=astonished+LINKER kliyente=client ni=of:ni Mia=mia | L3 na=LINKER | V3 palawigin=prolong | S3 ang=SUBJECT kontrata=contract .
      clauses: 3=O
  questions:
    - Ano ang dapat gawin ni Mia ayon sa kontrata? | Maghain ng almusal nang alas-singko. | Diligan ang hardin. | Tumawag gabi-gabi.
    - Bakit gusto ng mga kliyente na magpatuloy ang kontrata? | Nasa oras na rin sa wakas si Mia. | Nagbaba ng presyo si Mia. | Gusto nilang kalaro ang pusa.

research:
  title: Pananaliksik
  patterns:
    to-what-extent:
      name: Pagsasabi kung hanggang saan totoo ang isang bagay
      shape:
        - V E kung hanggang saan V S
        - V E kung gaano V S
      notes: extent-with(hanggang_saan) extent-with(gaano) indirect-question-with(kung)
    denying-an-inference:
      name: Pagtanggi sa padalos-dalos na kongklusyon
      shape:
        - S ay hindi nangangahulugang …
        - hindi porke V S ay C na
      notes: deny-inference-with(hindi_nangangahulugang) deny-inference-with(hindi_porke)
  sentences:
    to-what-extent.1:
      say: V sinusuri=examine | E ng=ERGATIVE pag-aaral=study-noun | L2 kung=whether | M2 hanggang=until>extent saan=where>extent@extent-with(hanggang_saan) | V2 nakaaapekto=affect | S2 ang=SUBJECT kakulangan=lack-noun sa=of:sa tulog=sleep-noun | O2 sa=to kakayahang=ability+LINKER pangkaisipan=cognitive .
      clauses: 2=O
      also: V E L2 M2 V2 O2 S2
      not: kung hanggang saan > kung hanggang nasaan @word-for-this-sense(saan,nasaan) / kapag hanggang saan @indirect-question-with(kung) / kung saan hanggang @fixed-expression(hanggang_saan)
    to-what-extent.2:
      say: X hindi=not | Xb pa=yet | E namin=we:namin | V alam=know | L2 [ kung=whether ] | M2 gaano=how:gaano>extent@extent-with(gaano) | V2 nakahahadlang=hinder | S2 ang=SUBJECT ingay=noise | O2 sa=to komunikasyon=communication ng=of>between mga=PLURAL balyena=whale .
      clauses: 2=O
      also: X Xb E V L2 M2 V2 O2 S2
      not: kung gaano > kung magkano @word-for-this-sense(gaano,magkano) / kung ilan @word-for-this-sense(gaano,ilan) / kapag gaano @indirect-question-with(kung)
    to-what-extent.3:
      say: C kapaki-pakinabang=useful | X lamang=only:lamang | S ang=SUBJECT [ isang=INDEFINITE ] ipotesis=hypothesis | L2 hangga't=as-long-as:hangga't>extent@extent-with(hangga't) | V2 maaari=can:maaari | S2 itong=it+LINKER | V2b masubok=test-verb .
      also: L2 V2 S2 V2b , C X S
    to-what-extent.4:
      say: V minaliit=underestimate | E ko=i | L2 kung=whether | M2 gaano=how:gaano>degree@extent-with(gaano) | V2 mababaluktot=can+skew | E2 ng=ERGATIVE sarili=own kong=my+LINKER [ mga=PLURAL ] pagkiling=preconception | S2 ang=SUBJECT [ mga=PLURAL ] resulta=result .
      clauses: 2=O
      also: minaliit ko kung gaano mababaluktot ng mga sarili kong pagkiling ang mga resulta.
    to-what-extent.5:
      say: M gaano=how:gaano>extent@extent-with(gaano) | X [ po=POLITE ] | V nakadepende=depend:nakadepende | S ang=SUBJECT katumpakan=accuracy ng=of inyong=your:inyo+LINKER [ mga=PLURAL ] taya=forecast:taya | O sa=on lokal=local na=LINKER datos=data ng_panahon=meteorological:ng_panahon ?
      also:
        - M X V O S
        - gaano po nakadepende ang katumpakan ng inyong mga taya sa datos ng panahon na lokal?
      not: gaano > magkano @word-for-this-sense(gaano,magkano) / ilan @word-for-this-sense(gaano,ilan) / sino @extent-with(gaano)
    denying-an-inference.1:
      say: S@topic-first ang=SUBJECT ugnayan=correlation ng=of>between dalawang=two+LINKER bagay=thing | L ay=TOPIC | X hindi=not | V nangangahulugang=mean:mangahulugan+LINKER@deny-inference-with(hindi_nangangahulugang) | V2 idinudulot=cause:idulot | E2 ng=ERGATIVE isa=one | S2 ang=SUBJECT isa=one>other [ pa=more:pa ] .
      clauses: 2=O
      also:
        - ang ugnayan ng dalawang bagay ay hindi nangangahulugang idinudulot ang isa ng isa pa.
        - S , X V V2 E2 S2 ~L
      not: hindi nangangahulugang > wala nangangahulugang / huwag nangangahulugang @negation-with(hindi) / hindi nangangahulugang sa @word-not-needed(sa)
    denying-an-inference.2:
      say: X hindi=not | L2 porke=because:porke@deny-inference-with(hindi_porke) | V2 sinusuportahan=support | E2 ng=ERGATIVE [ isang=INDEFINITE ] tanyag=eminent na=LINKER propesor=professor | S2 ang=SUBJECT teorya=theory | L ay=TOPIC | C tama=correct | Xb [ na=already ] | S ito=it .
      also:
        - hindi porke sinusuportahan ng tanyag na propesor ang isang teorya ay tama na ito.
        - X L2 V2 E2 S2 , C Xb S ~L
        - hindi porke sinusuportahan ng tanyag na propesor ang isang teorya, tama na ito.
        - hindi porke sinusuportahan ng isang propesor na tanyag ang teorya ay tama na ito.
      not: hindi porke > wala porke / hindi bakit / hindi kaysa @deny-inference-with(hindi_porke)
    denying-an-inference.3:
      say: C halos=almost hindi_mapansin=imperceptible | S ang=SUBJECT pagbabago=change-noun , | L2 ngunit=but:ngunit | X2 hindi=not | S2 [ iyon=that ] | V2 nangangahulugang=follow-logically+LINKER@deny-inference-with(hindi_nangangahulugang) | V3 maaari=can:maaari | E3 natin=we:natin | S3 itong=it+LINKER | V3b balewalain=ignore .
      clauses: 2=main 3=O2
    denying-an-inference.4:
      say: S@topic-first ang=SUBJECT pagkatuklas=discovery>find dito=here ng=of mga=PLURAL artepaktong=artifact+LINKER ito=this | L ay=TOPIC | X hindi=not | V nagpapatunay=prove@deny-inference-with(hindi_nagpapatunay) | L2 na=that-clause | P2 dito=here | V2 ginawa=make:gawin | S2@subject-after-verb ang=SUBJECT mga=PLURAL ito=this>they .
      clauses: 2=O
      also:
        - S L X V L2 V2 (P2 S2)
        - X V S L2 (P2 V2 S2 / V2 (P2 S2)) ~L
        - ang pagkatuklas ng mga artepaktong ito dito ay hindi nagpapatunay na dito ginawa ang mga ito.
        - ang pagkatuklas ng mga artepaktong ito dito ay hindi nagpapatunay na ginawa ang mga ito dito.
      not: nagpapatunay na > nagpapatunay sa / nagpapatunay kay / nagpapatunay ni @that-clause-with(na)
    denying-an-inference.5:
      say: X hindi=not | V mahihinuha=can+conclude@deny-inference-with(hindi_mahihinuha) | M [ mula=from:mula ] sa=at ganitong=such:ganito+LINKER kakaunting=meager+LINKER ebidensiya=evidence | L2 na=that-clause | C2 hindi_nakasasama=harmless | S2 ang=SUBJECT additive=food-additive:additive na=LINKER ito=this [ sa=in pagkain=food ] .
      clauses: 2=O
      also:
        - M , X V L2 C2 S2 / X V L2 C2 S2 M
        - hindi mahihinuha mula sa ganitong kakaunting ebidensiya na hindi nakasasama ang additive sa pagkain na ito.
        - hindi mahihinuha mula sa ganitong kakaunting ebidensiya na hindi nakasasama na additive sa pagkain ito.
    story.1:
      say: V sinusukat=measure | E ni=ERGATIVE Nina=nina | L2 kung=whether | M2 gaano=how:gaano>extent | V2 nakaiimpluwensiya=influence-verb | S2 ang=SUBJECT kulay=color | O2 sa=to kilos=behavior:kilos ng=of mga=PLURAL bubuyog=bee .
      clauses: 2=O
    story.2:
      say: X tila=seem:tila | C malinaw=unequivocal | S ang=SUBJECT mga=PLURAL resulta=result niya=her , | L2 dahil=because | V2 lumipad=fly | S2 ang=SUBJECT halos=almost lahat=all>every ng=of bubuyog=bee | P2 sa=to mga=PLURAL asul=blue na=LINKER bulaklak=flower sa_tabi=next-to ng=of bakod=fence ni=of:ni Sara=sara .
    story.3:
      say: S@topic-first ang=SUBJECT pagtitipon=gather+VERBAL_NOUN nila=their roon=there | L ay=TOPIC | X hindi=not | V nagpapatunay=prove | L2 na=that-clause | V2 mas_gusto=prefer | E2 nila=they | S2 ang=SUBJECT asul=blue .
      clauses: 2=O
    story.4:
      say: V lumabas=turn-out | L2 na=that-clause | M2 palihim=surreptitiously | X2 palang=EMPHASIS+LINKER | V2 binibigyan=give:bigyan>serve | E2 ng=ERGATIVE maliit=small na=LINKER anak=daughter:anak ni=of:ni Sara=sara | S2 ang=SUBJECT mga=PLURAL bubuyog=bee | O2 ng=OBJECT tubig=water na=LINKER may=with:may asukal=sugar .
      clauses: 2=S
    story.5:
      say: V nirebisa=revise | E ni=ERGATIVE Nina=nina | S ang=SUBJECT kanyang=her:kanya+LINKER metodolohiya=methodology | L2 at=and | V2 pinasalamatan=thank:pasalamatan | P2 sa=in inilathalang=publish:ilathala+LINKER artikulo=article | S2 ang=SUBJECT pinakabata=most+young niyang=her+LINKER katrabaho=colleague .
      clauses: 2=main
  questions:
    - Bakit nagtipon ang mga bubuyog sa tabi ng bakod? | Binigyan sila ng isang bata ng tubig na may asukal. | Mas gusto nila ang mga asul na bulaklak. | Walang hangin doon.
    - Sino ang pinasalamatan ni Nina sa artikulo niya? | Ang anak ni Sara. | Ang propesor niya. | Si Ginoong Silva.

diplomacy:
  title: Diplomasya
  patterns:
    softened-disagreement:
      name: Malumanay na pagsalungat
      shape:
        - hindi kaya C S
        - marahil C S , ngunit tila …
      notes: soften-with(hindi_kaya) soften-with(marahil) soften-with(medyo)
    tactful-refusal:
      name: Maayos na pagtanggi
      shape:
        - ikinalulungkot E na hindi V
        - gusto ko sanang V , ngunit …
      notes: tactful-refusal-with(ikinalulungkot) tactful-refusal-with(sana) although-with(bagaman)
  sentences:
    softened-disagreement.1:
      say: X@comment-first mawalang-galang_na=with-all-due-respect [ po=POLITE ] , | Xb hindi=not | Xc@particle-second(kaya) kaya=PRESUMPTIVE>wonder@soften-with(hindi_kaya) | C medyo=somewhat nakasasama=counterproductive | S ang=SUBJECT taktikang=tactic+LINKER ito=this ?
      also:
        - Xb Xc C S , X
        - mawalang-galang na, hindi po kaya medyo nakasasama ang taktikang ito?
      not: hindi kaya > wala kaya / huwag kaya / hindi kaysa @soften-with(hindi_kaya)
    softened-disagreement.2:
      say: V naiintindihan=understand | E ko=i | S ang=SUBJECT pagkainis=frustration mo=your , | L2 pero=but | X2 hindi=not | S2 ako=i | C2 sigurado=certain@soften-with(hindi_ako_sigurado) | L3 na=that-clause | V3 kumilos=act | S3 siya=he | M3 dahil_sa=because-of masamang_hangarin=malice .
      clauses: 2=main 3=O2
      also: V E S , L2 X2 S2 C2 L3 M3 S3 V3
    softened-disagreement.3:
      say: X maaaring=may:maaari+LINKER | C tama=right-person | S ka=you | Xb [ nga=EMPHASIS>quite-possibly ] , | L2 pero=but | X2 hindi=not | X2b@particle-second(kaya) kaya=PRESUMPTIVE@soften-with(hindi_kaya) | V2 [ mas=more ] makatutulong=help:makatulong | R2 sa=to atin=we:atin | S2 ang=SUBJECT [ mas=more ] mahinahong=conciliatory+LINKER tono=tone ?
      clauses: 2=main
      also: X C S Xb , L2 X2 X2b V2 S2 R2
      not: tama ka nga > tama nga ka @word-before-word(ka,nga) / tama mo nga @word-for-this-sense(ka,mo) / nga tama ka @particle-second(nga)
    softened-disagreement.4:
      say: C medyo=slightly@soften-with(medyo) iba=differently | X [ po=POLITE ] | S ang=SUBJECT tingin=opinion:tingin>see namin=our:namin | M sa=on usapin=matter , | L2 dahil=because | X2 hindi=not | X2b lamang=only:lamang>sole | C2 kita=profitability | S2 ang=SUBJECT aming=our:amin+LINKER inaalala=concern:alalahanin .
      also:
        - C X S M , L2 X2 C2 X2b S2 / L2 X2 (X2b C2) S2 , C X S M
        - medyo iba po ang aming tingin sa usapin, dahil hindi lamang kita ang inaalala namin.
        - C S M , L2 X2 (X X2b) C2 S2
    softened-disagreement.5:
      say: X@comment-first marahil=perhaps@soften-with(marahil) | C mali=mistaken | Xb [ po=POLITE ] | S ako=i , | L2 ngunit=but:ngunit | X2 tila=seem:tila | X2b hindi=not | V2 pinatutunayan=substantiate | E2 ng=ERGATIVE mga=PLURAL numerong=figure-number+LINKER ito=this | S2 ang=SUBJECT inyong=your:inyo+LINKER pahayag=claim-noun .
      clauses: 2=main
      also:
        - (X Xb C S / C Xb (X S)) , L2 X2 X2b V2 E2 S2 / X C S , L2 X2 (X2b Xb) V2 E2 S2
        - X C Xb S , L2 X2 X2b V2 S2 E2
      not: ngunit tila hindi > kundi tila hindi @word-for-this-sense(ngunit,kundi) / ngunit tila wala / ngunit tila huwag @negation-with(hindi)
    tactful-refusal.1:
      say: L2 bagaman=although:bagaman | V2 pinahahalagahan=appreciate | E2 ko=i | S2 ang=SUBJECT inyong=your:inyo+LINKER bukas-palad=generous na=LINKER alok=proposition , | V ikinalulungkot=regret@tactful-refusal-with(ikinalulungkot) | E kong=i+LINKER | V3 kailangan=must | E3 kong=i+LINKER | V3b tumanggi=decline .
      clauses: 3=O
      also:
        - V E V3 E3 V3b , L2 V2 E2 S2
        - bagaman pinahahalagahan ko ang inyong alok na bukas-palad, ikinalulungkot kong kailangan kong tumanggi.
        - bagaman pinahahalagahan ko ang inyong bukas-palad na alok, nalulungkot akong kailangan kong tumanggi.
        - bagaman pinahahalagahan ko ang inyong bukas-palad na alok, ikinalulungkot kong kailangan akong tumanggi.
      not: ikinalulungkot kong > ikinalulungkot akong @word-for-this-sense(ko,ako) / nalulungkot kong / kalungkutan kong @tactful-refusal-with(ikinalulungkot)
    tactful-refusal.2:
      say: V ikinalulungkot=regret@tactful-refusal-with(ikinalulungkot) | X [ po=POLITE ] | E namin=we:namin | L2 na=that-clause | V2 wala=not:wala+have | S2 kaming=we:kami+LINKER | O2 kakayahang=ability+LINKER>able | V3 tustusan=subsidize | S3 ang=SUBJECT inyong=your:inyo+LINKER pista=festival | T3 ngayong=now+LINKER>this taon=year .
      clauses: 2=O 3=in-O2
      also: V X E L2 (T3 , V2 S2 O2 V3 S3 / V2 S2 O2 V3 (T3 S3))
    tactful-refusal.3:
      say: V naantig=touched | S ako=i | M sa=by:sa tiwala=trust-noun ninyo=your:ninyo , | L2 pero=but | V2 mas_gusto=prefer | E2 ko=i | X2 sanang=SOFTENER+LINKER@tactful-refusal-with(sana) | X3 hindi=not | V3 maging=become>act | C3 tagapamagitan=intermediary .
      clauses: 2=main 3=O2
      not: ko sanang hindi maging > sanang ko hindi maging @word-before-word(ko,sana) / ko sanang wala maging @negation-with(hindi) / ko sanang hindi pagiging @verb-form-after(gusto,INFINITIVE)
    tactful-refusal.4:
      say: V gusto=want>gladly | E ko=i | X sanang=SOFTENER+LINKER@tactful-refusal-with(sana) | Vb i-edit=edit | S ang=SUBJECT antolohiya=anthology , | L2 ngunit=but:ngunit | X2@comment-first sa_kasamaang-palad=unfortunately , | C2 puno=full | X2b [ na=already ] | S2 ang=SUBJECT iskedyul=schedule ko=my .
      clauses: 2=main
      also: V E X Vb S , L2 C2 X2b S2 , X2
      not: gusto ko sanang > gusto sanang ko @word-before-word(ko,sana) / gusto ako sanang @form-of-word(ako,ko) / ko gusto sanang @clitic-second
    tactful-refusal.5:
      say: L2 bagaman=although:bagaman | X2 hindi=not | S2 kami=we:kami | C2 tutol=averse | M2 sa=to pakikipagtulungan=collaboration sa_hinaharap=future-adj , | X@comment-first sa_kasamaang-palad=unfortunately@tactful-refusal-with(sa_kasamaang-palad) , | Xb hindi=not | E namin=we:namin | V matatanggap=can+accept | S ang=SUBJECT mga=PLURAL kondisyong=terms:kondisyon+LINKER ito=this .
      also: X , Xb E V S , L2 X2 S2 C2 M2 / L2 X2 S2 C2 M2 , Xb E V S , X / X , L2 X2 S2 C2 M2 , Xb E V S
    story.1:
      say: S@topic-first si=SUBJECT Omar=omar , | L2 na=RELATIVE | V2 itinuturing=consider-regard | S2 ang=SUBJECT sarili=self | C2@complement-after-verb na=LINKER maestro=virtuoso sa=on gitara=guitar , | L ay=TOPIC | V nag-alok=offer | Vb na=LINKER tumugtog=play-music | T gabi-gabi=every+evening | P sa=in restawran=restaurant ni=of:ni Tom=tom .
      clauses: 2=in-S
    story.2:
      say: V2 pinahahalagahan=value-verb | E2 ko=i | X2@clitic-cluster man=although:man | S2 ang=SUBJECT alok=offer-noun mo=your , | X hindi=not | S kita=i+you:kita | V kayang=can+LINKER | Vb ipagkait=deprive | R sa=from:sa pamilya=family mo=your .
    story.3:
      say: C napakamaalalahanin=very+thoughtful | S mo=you | X naman=EMPHASIS , | L2 pero=but | X2 baka=perhaps:baka | C2 medyo=slightly sobra=too:sobra>overestimate | S2 ang=SUBJECT tantiya=estimate:tantiya>overestimate mo=your | M2 sa=of:sa sakripisyo=sacrifice namin=our:namin .
      clauses: 2=main
    story.4:
      say: T sa_wakas=finally , | V umamin=confess | S si=SUBJECT Tom=tom | L2 na=that-clause | T2 minsan=once | X2 nang=already+LINKER | V2 napaiyak=cry:mapaiyak+CAUSATIVE | E2 ng=ERGATIVE mapapanglaw=melancholy+PLURAL na=LINKER kanta=song ni=of:ni Omar=omar | S2 ang=SUBJECT dalawang=two+LINKER kostumer=customer .
      clauses: 2=O
    story.5:
      say: T ngayon=now , | V tumutugtog=play-music | X na=CHANGE_OF_STATE lang=only | S si=SUBJECT Omar=omar | Tb sa=at oras_ng_pagsasara=closing-time , | L2 at=and | V2 nag-aalisan=disperse | S2 ang=SUBJECT mga=PLURAL bisita=guest | T2 sa_loob_ng=within ilang=a-few+LINKER minuto=minute .
      clauses: 2=main
  questions:
    - Bakit tumanggi si Tom noong una? | Napaiyak ng mga kanta ni Omar ang mga kostumer. | Masyadong malaki ang hinihingi ni Omar. | Masyadong maliit ang restawran.
    - Kailan tumutugtog si Omar ngayon? | Sa oras ng pagsasara. | Sa tanghalian. | Kapag may kaarawan lang.

literature:
  title: Panitikan
  patterns:
    setting-a-scene:
      name: Paglalarawan ng tagpo
      shape:
        - V P S , at V P S
        - P ay V S
      notes: place-first imperfective-for-ongoing literary-form(ay)
    foreshadowing:
      name: Pagpapahiwatig ng mangyayari
      shape:
        - hindi E akalaing V
        - T , V E S
      notes: foreshadow-with(hindi_akalain) foreshadow-with(pala) form-needed(FUTURE)
  sentences:
    setting-a-scene.1:
      say: V kumikinang=shimmer+IMPERFECTIVE@imperfective-for-ongoing | S ang=SUBJECT lawa=lake | P sa=in liwanag_ng_buwan=moonlight , | L2 at=and | V2 umaalingawngaw=echo-verb | P2 sa=through:sa lambak=valley | S2 ang=SUBJECT [ isang=INDEFINITE ] malayong=distant+LINKER kampana=bell .
      clauses: 2=main
      also:
        - (V (S P) / P , V S) , L2 (V2 (P2 S2) / P2 V2 S2) / V2 (P2 S2) , L2 V (S P)
        - kumikinang ang lawa sa liwanag ng buwan, at isang malayong kampana ang umaalingawngaw sa lambak.
      not: kumikinang > pagkinang / kinang / ikinang @imperfective-for-ongoing
    setting-a-scene.2:
      say: P sa=at dulo=end ng=of taniman=orchard | L ay=TOPIC@literary-form(ay) | V nakatayo=stand:nakatayo | S ang=SUBJECT [ isang=INDEFINITE ] payak=austere na=LINKER bahay=house na=LINKER may=with:may marupok=rickety na=LINKER hagdanang=staircase+LINKER kahoy=wooden .
      also:
        - P V S / V (P S) ~L
        - S L V P
        - sa dulo ng taniman ay nakatayo ang isang bahay na payak na may marupok na hagdanang kahoy.
        - sa dulo ng taniman ay nakatayo ang isang payak na bahay na may hagdanang kahoy na marupok.
        - isang payak na bahay na may marupok na hagdanang kahoy ang nakatayo sa dulo ng taniman.
      not: ay nakatayo > nakatayo ay @linker-before-verb / ay pagtayo @lasting-state(naka-) / ay si nakatayo @word-not-needed(si)
    setting-a-scene.3:
      say: P sa_labas=outside-adv | L ay=TOPIC@literary-form(ay) | V humahagupit=blow:humagupit | S ang=SUBJECT unos=gale , | L2 habang=while | P2 sa_loob=inside-adv | L2b ay=TOPIC | V2 nagsisiksikan=huddle | S2 ang=SUBJECT mga=PLURAL manlalakbay=traveler | P2b sa_paligid=around ng=of aandap-andap=flicker na=LINKER kandila=candle .
      also:
        - (P L V S / S L V P) , L2 (P2 L2b V2 (S2 P2b) / S2 L2b V2 P2 P2b / (P2 S2) L2b V2 P2b)
        - (P V S / V (S P)) , L2 (P2 L2b V2 (S2 P2b) / S2 L2b V2 P2 P2b / (P2 S2) L2b V2 P2b) ~L
        - (P L V S / S L V P) , L2 (P2 V2 (S2 P2b) / V2 (S2 P2) P2b) ~L2b
        - (P V S / V (S P)) , L2 (P2 V2 (S2 P2b) / V2 (S2 P2) P2b) ~L ~L2b
        - sa labas ay humahagupit ang unos, habang sa loob ay nagsisiksikan ang mga manlalakbay sa paligid ng kandila na aandap-andap.
    setting-a-scene.4:
      say: P sa=at kaitaasan=high:kaitaasan+over ng=of natutulog=sleep na=LINKER bayan=town , | V nakadapo=perch:nakadapo@lasting-state(naka-) | S ang=SUBJECT nag-iisang=solitary+LINKER kuwago=owl | Pb sa=on magarbong=ornate+LINKER balkonaheng=balcony+LINKER bakal=iron .
      also:
        - P , V Pb S / V (S Pb-P) / V Pb S P
        - sa kaitaasan ng bayan na natutulog, nakadapo ang nag-iisang kuwago sa magarbong balkonaheng bakal.
        - sa kaitaasan ng natutulog na bayan, nag-iisang kuwago ang nakadapo sa magarbong balkonaheng bakal.
    setting-a-scene.5:
      say: V humuhupa=ebb+IMPERFECTIVE@imperfective-for-ongoing | S ang=SUBJECT taog=tide , | L2 at=and | C2 amoy-asin=smell:amoy+salt | S2 ang=SUBJECT daungang=harbor+LINKER walang_tao=empty:walang_tao .
      clauses: 2=main
      also: C2 S2 , L2 V S
      not: humuhupa ang > paghupa ang @imperfective-for-ongoing / humuhupa si @word-for-this-sense(ang,si) / humuhupa ng @subject-marker(ang)
    foreshadowing.1:
      say: X hindi=not | E niya=she | V akalaing=think:akalain+LINKER>know@foreshadow-with(hindi_akalain) | V2 babaguhin=change+FUTURE | E2 ng=ERGATIVE munting_bagay=trifle na=LINKER ito=this | S2 ang=SUBJECT takbo=course-direction ng=of kanyang=her:kanya+LINKER buhay=life .
      clauses: 2=O
      also: X E V V2 S2 E2
      not: niya akalaing babaguhin > siya akalaing babaguhin @word-for-this-sense(niya,siya) / niya akalaing pagbabago @form-needed(FUTURE) / akalaing niya babaguhin @clitic-second
    foreshadowing.2:
      say: T pagkalipas=later ng=of maraming=many+LINKER taon=year , | V maaalala=remember+FUTURE@foreshadow-with(maaalala) | E niya=he | S ang=SUBJECT mahiwagang=inscrutable+LINKER ngiti=smile-noun nito=her:nito | L2 at=and | V2 mauunawaan=understand:maunawaan+FUTURE | T2 sa_wakas=finally | S2 ang=SUBJECT kahulugan=meaning [ niyon=its:niyon ] .
      clauses: 2=main
      also:
        - (T , V E S / V E S T) L2 (T2 V2 S2 / V2 (S2 T2))
        - V E T S L2 V2 T2 S2
    foreshadowing.3:
      say: V walang=none+LINKER>nobody | S@existing-thing-after-verb sinuman=anyone>nobody sa=among:sa amin=we:amin | L2 ang=NOMINALIZER | V2 naghinala=suspect | T2 noon=at-that-time@foreshadow-with(noon) | L3 na=that-clause | V3 ibinabadya=herald:ibadya | E3 ng=ERGATIVE banayad=gentle na=LINKER ulan=rain | S3 ang=SUBJECT [ pinakamalaking=most+big+LINKER ] baha=flood ng=of siglo=century .
      clauses: 2=C 3=O2
      also:
        - (T2 , V S / V S T2) L2 V2 L3 V3 E3 S3
        - walang sinuman sa amin ang naghinala noon na ibinabadya ng ulan na banayad ang pinakamalaking baha ng siglo.
        - walang sinuman ang naghinala sa amin noon na ibinabadya ng banayad na ulan ang pinakamalaking baha ng siglo.
      not: walang sinuman sa amin > hindi may sinuman sa amin @absence-with(wala) / walang sinuman sa kami @form-of-word(kami,amin) / walang sinuman sa atin @inclusive-we(atin,amin)
    foreshadowing.4:
      say: C iyon=that>it | X [ na=already ] | Xb [ pala=EMPHASIS@foreshadow-with(pala) ] | S ang=SUBJECT huling=last+LINKER tag-araw=summer nilang=their+LINKER magkasama=together | T bago=before ang=DEFINITE hidwaan=rift ng=of>between kanilang=their:kanila+LINKER [ mga=PLURAL ] pamilya=family .
      also: T , C X Xb S
      not: iyon na pala > pala iyon na @particle-second(pala) / iyon pala na @word-before-word(na,pala) / niyon na pala @word-for-this-sense(iyon,niyon)
    foreshadowing.5:
      say: V patutunayan=prove:patunayan+FUTURE>vindicate@foreshadow-with(patutunayan) | X din=also>eventually | E ng=ERGATIVE panahon=time:panahon | L2 na=that-clause | C2 tama=right-person>vindicate | S2 ako=i , | L3 ngunit=but:ngunit | T3 nang=on:nang gabing=evening+LINKER iyon=that , | V3 sinalubong=meet:salubungin>receive | M3 ng=with:ng pangungutya=derision | S3 ang=SUBJECT babala=warning ko=my .
      clauses: 2=O 3=main
      also: V X E L2 C2 S2 , L3 (V3 (M3 S3) T3 / T3 , V3 S3 M3)
    story.1:
      say: V nakalatag=lie:nakalatag | S ang=SUBJECT hamog=fog | P sa=at ibabaw=over:ibabaw ng=of ilog=river , | L2 at=and | V2 nakaupo=sit:nakaupo | S2 ang=SUBJECT isang=INDEFINITE nalulumbay=forlorn na=LINKER anyo=figure-person , | V3 naghihintay=wait | O3 sa=for:sa huling=last+LINKER bus=bus .
      clauses: 2=main 3=under-2
    story.2:
      say: C si=DEFINITE Leo=leo | S iyon=that>it , | V2 nagmumukmok=brood | M2 dahil_sa=because-of nobelang=novel+RELATIVE | V3 tinanggihan=reject | X3 na=already | E3 ng=ERGATIVE siyam=nine na=LINKER tagapaglathala=publisher .
      clauses: 3=in-M2
    story.3:
      say: V iniwan=leave-behind | E niya=he | S ang=SUBJECT manuskrito=manuscript | P sa=on upuan=bench:upuan , | L2 nang=ADVERBIAL | X2 hindi=not | V2 nalalamang=know:malaman+LINKER | V3 babalik=return+FUTURE | S3 ito=it | T3 sa_loob_ng=within isang=one+LINKER linggo=week .
      clauses: 3=O2
    story.4:
      say: V nakita=find:makita | S ito=it | E ng=ERGATIVE drayber=driver ng=of bus=bus , | V2 binasa=read:basahin | T2 nang=for-duration:nang magdamag=overnight , | L3 at=and | V3 iniabot=hand-verb | R3 sa=to anak=daughter:anak niyang=his+LINKER babae=woman , na=RELATIVE isang=INDEFINITE editor=editor .
      clauses: 2=main 3=main
    story.5:
      say: V bumalik=return | S ito=it | M kasama=with ang=DEFINITE isang=INDEFINITE kontrata=contract at=and maikling_sulat=note mula_sa=from drayber=driver , | L2 na=RELATIVE | V2 humihingi=demand:humingi | O2 ng=OBJECT karugtong=sequel .
      clauses: 2=in-M
  questions:
    - Saan iniwan ni Leo ang manuskrito niya? | Sa upuan sa hintayan. | Sa loob ng bus. | Sa aklatan.
    - Sino ang editor? | Ang anak ng drayber. | Ang asawa ng drayber. | Isang kaibigan ni Mia.

layers:
  title: Patong-patong na diwa
  patterns:
    nested-clauses:
      name: Isang kaisipan sa loob ng isa pa
      shape: V E na ang S na V ay C
      notes: nested-clauses that-clause-with(na) relative-with(na)
    the-aside:
      name: Pagsisingit ng puna
      shape: S , … , ay V
      notes: aside-after-phrase topic-marker(ay)
  sentences:
    nested-clauses.1:
      say: V naghihinala=suspect | S ako=i | L2 na=that-clause@nested-clauses | V2 inimbento=fabricate | X2 [ lang=only ] | E2 ng=ERGATIVE lalaking=man+RELATIVE | V3 nagbenta=sell:magbenta | R3 sa=to atin=we:atin | O3 ng=OBJECT antigong=antique+LINKER orasang=clock+LINKER ito=this | S2 ang=SUBJECT buong=whole+LINKER kuwento=story ng=of pinagmulan=origin nito=its .
      clauses: 2=O 3=in-E2
      also:
        - V S L2 V2 X2 E2 V3 O3 R3 S2
        - V S L2 V2 X2 S2 E2 V3 (R3 O3)
      not: lalaking nagbenta > lalaking ibinenta @actor-voice / lalaki nagbenta @relative-with(-ng) / lalaking sino nagbenta @word-not-needed(sino)
    nested-clauses.2:
      say: V inamin=admit | E ng=ERGATIVE kurador=curator | L2 na=that-clause@nested-clauses | C2 kopya=copy-imitation | X2 [ lang=only ] | S2 ang=SUBJECT plorerang=vase+RELATIVE | V3 binili=buy:bilhin | E3 ng=ERGATIVE museo=museum .
      clauses: 2=O 3=in-S2
      not: plorerang binili > plorerang bumili @object-voice / plorera binili @relative-with(-ng) / plorerang alin binili @word-not-needed(alin)
    nested-clauses.3:
      say: V alam=know | E mo=you | X [ ba=QUESTION ] | L2 kung=whether@nested-clauses | C2 nasa=be:nasa+in ospital=hospital | X2 pa=still:pa | S2 ang=SUBJECT mga=PLURAL drayber=driver ng=of [ mga=PLURAL ] trak=truck | L3 na=RELATIVE | V3 nagbanggaan=collide | T3 kahapon=yesterday ?
      clauses: 2=O 3=in-S2
      also:
        - alam mo ba kung nasa ospital pa ang mga drayber ng nagbanggaan na mga trak kahapon?
        - V E X L2 C2 X2 S2 L3 T3 V3
        - alam mo ba kung nasa ospital pa ang mga drayber ng mga nagbanggaan na trak kahapon?
    nested-clauses.4:
      say: V natutuwa=glad | S ako=i | L2 na=that-clause@nested-clauses | V2 naging=become | C2 paborito=favorite ng=of [ mga=PLURAL ] mambabasa=reader | S2 ang=SUBJECT kabanatang=chapter+RELATIVE | V3 itinuring=consider-regard | C3@complement-after-verb na=LINKER kalabisan=superfluous | E3 ng=ERGATIVE editor=editor ko=my .
      clauses: 2=O 3=in-S2
      also: V S L2 V2 C2 S2 V3 E3 C3
    nested-clauses.5:
      say: V nagbababala=warn:magbabala | S ang=SUBJECT [ mga=PLURAL ] doktor=doctor | L2 na=that-clause@nested-clauses | C2 mas=more madaling_kapitan=prone | M2 ng=of impeksiyon=infection | S2 ang=SUBJECT [ mga=PLURAL ] taong=person+RELATIVE>people | C3 kulang=lack:kulang>too+little-amount | M3 sa=in tulog=sleep-noun>sleep .
      clauses: 2=O 3=in-S2
      also: V S L2 C2 S2 C3 M3 M2
      not: taong kulang > tao kulang @relative-with(-ng) / taong sino kulang @word-not-needed(sino) / taong sila kulang @word-not-needed(sila)
    the-aside.1:
      say: S@topic-first ang=SUBJECT desisyon=decision , | X@aside-after-phrase dapat=should>must sabihin=say , | L ay=TOPIC@topic-marker(ay) | V ginawa=make:gawin | M nang=ADVERBIAL masyadong=too+LINKER mabilis=quickly at=and walang=without:wala+LINKER [ anumang=any+LINKER ] konsultasyon=consultation .
      also:
        - X , S L V M / S L V M , X
        - X , V S M / V S M , X ~L
        - S L , X , V M
        - ang desisyon, dapat sabihin, ay ginawa nang walang anumang konsultasyon at masyadong mabilis.
    the-aside.2:
      say: S@topic-first ang=SUBJECT kuya=older-brother ko=my , | L2 na=RELATIVE@extra-information | V2 nasusuklam=abhor:masuklam | X2@clitic-second pa_naman=incidentally:pa_naman | O2 sa=at mahahabang=long+PLURAL+LINKER talumpati=speech , | L ay=TOPIC | V nagsalita=speak | T nang=for-duration:nang halos=almost dalawang=two+LINKER oras=hour .
      clauses: 2=in-S
      also: V T S , L2 V2 X2 O2 / V S , L2 V2 X2 O2 , T ~L
      not: na nasusuklam > sino nasusuklam / alin nasusuklam / ng nasusuklam @relative-with(na)
    the-aside.3:
      say: S@topic-first ang=SUBJECT kalsada=road sa=on bundok=mountain , | L2 gaya_ng=like-similar>as@extra-information | V2 naaalala=remember | X2@clitic-second marahil=perhaps>probably | E2 ninyo=you:ninyo , | L ay=TOPIC | C kilalang=notoriously+LINKER mapanganib=treacherous | T kapag=when-link taglamig=winter .
      also:
        - S , L2 (V2 E2 X2 / X2 V2 E2) , L C T / L2 (V2 (X2 E2) / X2 V2 E2) , S L C T / S L C T , L2 V2 (X2 E2)
        - L2 (V2 (X2 E2) / X2 V2 E2) , C (S T) / C (S T) , L2 V2 (X2 E2) ~L
    the-aside.4:
      say: S@topic-first ang=SUBJECT pagkakahawig=resemblance niya=her sa=to kanyang=her:kanya+LINKER ina=mother:ina , | L2@extra-information at=and | X2 hindi=not | S2 ako=i | V2 nagpapalabis=exaggerate , | L ay=TOPIC@topic-marker(ay) | C talagang=really+LINKER nakapagtataka=uncanny .
      also:
        - S L C , L2 X2 S2 V2
        - C S , L2 X2 S2 V2 ~L
      not: hindi ako nagpapalabis > hindi nagpapalabis ako @clitic-second / hindi ko nagpapalabis @word-for-this-sense(ako,ko) / wala ako nagpapalabis @negation-with(hindi)
    the-aside.5:
      say: S@topic-first ang=SUBJECT paraan=method namin=our:namin , | L2 kung=if@extra-information | V2 matatawag=can+call-name | X2@particle-second(man) [ man=even:man ] | S2 itong=it+LINKER | C2 paraan=method , | L ay=TOPIC | C medyo=rather magulo=haphazard | T noong_una=at-first .
      also:
        - T , S , L2 V2 X2 S2 C2 , L C / S L C T , L2 V2 X2 S2 C2 / S T , L2 V2 X2 S2 C2 , L C
        - (C (S T) / T , C S) , L2 V2 X2 S2 C2 ~L
      not: kung matatawag man > kung man matatawag @particle-second(man) / matatawag kung man @linker-first / kung tumatawag man @object-voice
    story.1:
      say: V nangamba=fear-verb | S si=SUBJECT Leo=leo | L2 na=that-clause | S2@topic-first ang=SUBJECT mga=PLURAL kaibigang=friend+RELATIVE | V3 nagbigay-inspirasyon=inspire | R3 sa=to kanyang=his:kanya+LINKER mga=PLURAL tauhan=character-story | L2b ay=TOPIC | V2 magdaramdam=resent+FUTURE | M2 sa=at pagkakalarawan=portrait:pagkakalarawan sa=of:sa kanila=they .
      clauses: 2=O 3=in-S2
    story.2:
      say: S@topic-first ang=SUBJECT nobela=novel , | X@aside-after-phrase dapat=should>must aminin=admit , | L ay=TOPIC | M detalyadong=in-detail+LINKER | V naglarawan=describe:maglarawan | O sa=OBJECT lahat=all ng=of kanilang=their:kanila+LINKER kakatwang_ugali=idiosyncrasy .
    story.3:
      say: V nabahala=consternation:mabahala | S siya=he | L2 nang=when-link:nang | V2 hilingin=ask-request:hilingin | E2 ni=ERGATIVE Ginang_Novak=ms-novak , ang=DEFINITE modelo=model-original ng=of kanyang=his:kanya+LINKER mapagmataas=haughty na=LINKER reyna=queen , | L3 na=that-clause | V3 makita=see | S3 siya=he .
      clauses: 3=O2
    story.4:
      say: X@comment-first sa=in tingin=opinion:tingin>think ko=my>i , | S@topic-first ang=SUBJECT reyna=queen , | L2 na=RELATIVE | V2 tinatawag=call-name | E2 ng=ERGATIVE lahat=everyone | C2@complement-after-verb na=LINKER mahirap_pakisamahan=difficult:mahirap_pakisamahan , | C ang=DEFINITE tangi=sole mong=your+LINKER matinong=sensible+LINKER tauhan=character-story .
      clauses: 2=in-S
    story.5:
      say: T pagkatapos=then , | M nang=ADVERBIAL walang=without:wala+LINKER anumang=any+LINKER>word sumbat=reproach , | V iniabot=hand-verb | E niya=she | R kay=to:kay Leo=leo>he | S ang=SUBJECT listahan=list ng=of apatnapung=forty+LINKER pagkakamali=mistake sa=in baybay=spelling .
  questions:
    - Ano ang tingin ni Ginang Novak sa reyna? | Matino ito. | Malupit ito. | Nakakabagot ito.
    - Ano ang ibinigay niya kay Leo? | Listahan ng mga pagkakamali. | Sulat mula sa abogado niya. | Librong papipirmahan.

near-misses:
  title: Muntik na
  patterns:
    deciding-factor:
      name: Pagbanggit sa nagpabago ng lahat
      shape: kung hindi dahil sa M , V sana S
      notes: were-it-not-with(kung_hindi_dahil_sa) unreal-result-with(sana)
    on-the-verge:
      name: Malapit na malapit nang mangyari
      shape:
        - nasa bingit na ng C S
        - malapit nang V S
        - V na sana S nang …
      notes: on-the-verge-with(nasa_bingit) on-the-verge-with(malapit_nang) nearly-with(na_sana)
  sentences:
    deciding-factor.1:
      say: L2 kung=if | X2 hindi=not | M2 [ dahil=because@were-it-not-with(kung_hindi_dahil_sa) ] sa=for:sa taunang=annual+LINKER subsidyo=subsidy , | T matagal_na=long-ago | X sanang=CONDITIONAL+LINKER | V nagsara=close:magsara | S ang=SUBJECT teatro=theater .
      also: T X V S L2 X2 M2
      not: kung hindi dahil > kung huwag dahil / kung hindi bakit / hindi kung dahil @fixed-expression(kung_hindi_dahil_sa)
    deciding-factor.2:
      say: L2 kung=if | X2 hindi=not | X2b [ po=POLITE ] | M2 [ dahil=because@were-it-not-with(kung_hindi_dahil_sa) ] sa=for:sa inyong=your:inyo+LINKER matalinong=wise+LINKER payo=counsel , | V pinirmahan=sign | E ko=i | X [ na=already ] | Xb sana=CONDITIONAL | S ang=SUBJECT kontratang=contract+LINKER iyon=that .
      also: V E X Xb S L2 X2 X2b M2 / V E X X2b Xb S L2 X2 M2 / L2 X2 M2 , V E X X2b Xb S
    deciding-factor.3:
      say: L2 kung=if | X2 hindi=not | X2b [ lang=only ] | M2 [ dahil=because@were-it-not-with(kung_hindi_dahil_sa) ] sa=for:sa araw-araw=daily na=LINKER hirap=drudgery ng=of paghuhugas=wash+VERBAL_NOUN ng=of pinggan=dishes , | C perpekto=perfect | X sana=CONDITIONAL | S ang=SUBJECT trabaho=job ko=my .
      also:
        - C X S L2 X2 X2b M2
        - kung hindi lang dahil sa hirap ng araw-araw na paghuhugas ng pinggan, perpekto sana ang trabaho ko.
        - perpekto sana ang trabaho ko kung hindi lang dahil sa hirap ng araw-araw na paghuhugas ng pinggan.
        - L2 X2 X2b M2 , X C S
        - kung hindi lang dahil sa hirap ng paghuhugas ng pinggan araw-araw, perpekto na sana ang trabaho ko.
        - kung hindi lang dahil sa hirap ng paghuhugas ng pinggan araw-araw, perpekto sana ang trabaho ko.
      not: dahil sa > dahil kay @word-for-this-sense(sa,kay) / dahil ni / bakit sa @fixed-expression(kung_hindi_dahil_sa)
    deciding-factor.4:
      say: L2 kung=if | X2 hindi=not>without | M2 [ dahil=because@were-it-not-with(kung_hindi_dahil_sa) ] sa=for:sa kahanga-hangang=remarkable+LINKER liksi=agility ng=of goalkeeper=goalkeeper namin=our:namin , | V natalo=lose-game | X sana=CONDITIONAL | S kami=we:kami | P sa=in kampeonato=final-match .
      also: V (X S) P L2 X2 M2 / L2 X2 M2 , V S X P
      not: kung hindi dahil > kung huwag dahil / kung hindi bakit / hindi kung dahil @fixed-expression(kung_hindi_dahil_sa)
    deciding-factor.5:
      say: L2 kung=if | X2 hindi=not | M2 [ dahil=because@were-it-not-with(kung_hindi_dahil_sa) ] sa=for:sa pagkamahiyain=timidity niya=his , | V alam=know | X sana=CONDITIONAL | E ng=ERGATIVE lahat=everyone | S ang=SUBJECT husay=aptitude niya=his sa=in musika=music .
      also: V X E S L2 X2 M2 / L2 X2 M2 , X V E S
    on-the-verge.1:
      say: C nasa=be:nasa+on bingit=verge@on-the-verge-with(nasa_bingit) | X [ na=already ] | M ng=of pagbagsak=collapse-noun | S ang=SUBJECT kompanya=company | L2 nang=when-link:nang | V2 bayaran=pay:bayaran | E2 ng=ERGATIVE [ isang=INDEFINITE ] pilantropo=philanthropist | S2 ang=SUBJECT [ mga=PLURAL ] utang=debt nito=its .
      also:
        - C M X S L2 V2 E2 S2 / L2 V2 E2 S2 , C X M S
        - L2 V2 E2 S2 , C M X S
        - C X M S L2 V2 S2 E2
      not: pagbagsak > bumagsak / babagsak / ibagsak @form-needed(VERBAL_NOUN)
    on-the-verge.2:
      say: T dating=formerly+LINKER | V nananagana=teem | S ang=SUBJECT mga=PLURAL ilog=river na=LINKER ito=this | O sa=with:sa [ mga=PLURAL ] isdang=fish+RELATIVE | C2 nasa=be:nasa+on bingit=verge@on-the-verge-with(nasa_bingit) | X2 [ na=already ] | T2 ngayon=now | M2 ng=of pagkalipol=extinction .
      clauses: 2=in-O
      also: T V S O (C2 (X2 M2) T2 / T2 C2 X2 M2)
    on-the-verge.3:
      say: V pagagalitan=rebuke+FUTURE | E ko=i | X [ na=already>verge ] sana=CONDITIONAL>verge@nearly-with(na_sana) | S ang=SUBJECT katuwang=assistant [ ko=my ] | L2 nang=when-link:nang | V2 mapansin=notice | E2 ko=i | S2 ang=SUBJECT sarili=own kong=my+LINKER pagkakamali=mistake .
      also: L2 V2 E2 S2 , V E X S
      not: ko na sana > na sana ko @word-before-word(ko,na) / ko sana na @word-before-word(na,sana) / akin na sana @word-for-this-sense(ko,akin)
    on-the-verge.4:
      say: T matapos=after:matapos ang=DEFINITE maraming=many+LINKER taon=year ng=of haka-haka=conjecture , | X malapit=near:malapit>verge@on-the-verge-with(malapit_nang) | Xb nang=already+LINKER | V malutas=unravel | E ng=ERGATIVE mga=PLURAL siyentipiko=scientist | S ang=SUBJECT misteryo=mystery .
      also: X Xb V E S T
      not: malutas > nalutas / paglutas / nilutas @verb-form-after(malapit_nang,INFINITIVE)
    on-the-verge.5:
      say: C tuwang-tuwa=elated | S siya=she | M sa=by:sa balita=news | L2 kaya=so | X2 halos=almost>verge@on-the-verge-with(halos) | V2 maiyak=cry:maiyak>tear | X2b [ na=already ] | S2 [ siya=she ] .
      clauses: 2=main
    story.1:
      say: V makakatulog=fall-asleep+FUTURE | X na=already>verge sana=CONDITIONAL>verge | S si=SUBJECT Tom=tom | L2 nang=when-link:nang | V2 magsimulang=begin+LINKER | V2b tumahol=bark | M2 na=LINKER parang=as-if:parang nagwawala=hysterically | S2 ang=SUBJECT aso=dog niya=his .
    story.2:
      say: L2 dahil=because | X2 hindi=not>unable | V2 mapakalma=can+calm-verb | S2 ang=SUBJECT hayop=animal , | M atubili=reluctantly | E niya=he | S itong=it+LINKER | V@verb-after-clitics sinundan=follow | P sa=to restawran=restaurant .
    story.3:
      say: P sa=in kusina=kitchen , | X malapit_nang=about-to+LINKER | V magliyab=catch-fire | S ang=SUBJECT isang=INDEFINITE nadarang=singe na=LINKER tuwalya=towel sa=on mainit=hot na=LINKER kalan=stove .
    story.4:
      say: L2 kung=if | X2 hindi=not | M2 dahil_sa=because-of magiting=heroic niyang=his+LINKER aso=dog , | V nawala=lose:mawala | X sana=CONDITIONAL | R kay=from:kay Tom=tom | S ang=SUBJECT lahat=everything .
    story.5:
      say: L gayunman=however , | V binalewala=ignore | E ng=ERGATIVE bayani=hero-brave | S ang=SUBJECT kalan=stove | L2 at=and | M2 may_pananabik=wistfully | S2 itong=it+LINKER | V2 nakatitig=gaze:nakatitig | P2 sa=at refrigerator=refrigerator .
      clauses: 2=main
  questions:
    - Ano ang malapit nang magliyab? | Isang tuwalya. | Isang kurtina. | Isang menu.
    - Saan talaga interesado ang aso? | Sa refrigerator. | Sa usok. | Sa isang pusa sa labas.

economy:
  title: Pagtitipid sa salita
  patterns:
    leaving-out-repeats:
      name: Pag-aalis ng nauulit
      shape: V S O , at S naman ay O
      notes: repeat-left-out whereas-with(naman)
    former-and-latter:
      name: Pagtukoy ayon sa pagkakasunod-sunod
      shape:
        - C ang una at C ang huli
        - … , ayon sa pagkakasunod-sunod
      notes: former-latter-with(ang_una,ang_huli) respectively-with(ayon_sa_pagkakasunod-sunod)
  sentences:
    leaving-out-repeats.1:
      say: V nakahahanap=find:makahanap | O ng=OBJECT kaligayahan=happiness | S ang=SUBJECT ilan=some | M sa=in pagiging_biglaan=spontaneity , | L2 at=and | S2@topic-first ang=SUBJECT iba=other | X2 [ naman=CONTRAST@whereas-with(naman) ] , | M2@repeat-left-out sa=in nakagawiang=routine+LINKER maingat=carefully na=LINKER pinlano=plan-verb:planuhin .
      clauses: 2=main
      also:
        - (V (S O M) / M V (S O)) , L2 (S2 X2 , M2 / M2 X2 S2)
        - V (S O M) ; (S2 X2 , M2 / M2 X2 S2) ~L2
    leaving-out-repeats.2:
      say: V may=have:may | O galing=knack | M sa=for:sa agham=science | S ang=SUBJECT nakababatang_kapatid=younger-sister:nakababatang_kapatid ko=my , | L2 [ at=and ] | S2@topic-first ako=i | X2 [ naman=CONTRAST@whereas-with(naman) ] , | M2@repeat-left-out sa=for:sa pagluluto=cooking .
      clauses: 2=main
      also: V O (S M) , L2 (S2 X2 , M2 / M2 X2 S2)
      not: ako naman > naman ako @particle-second(naman) / ko naman @word-for-this-sense(ako,ko) / si ako naman @word-not-needed(si)
    leaving-out-repeats.3:
      say: C matulain=lyrical | S ang=SUBJECT nobela=novel | M ayon_sa=in-accordance-with:ayon_sa>call-name unang=first+LINKER kritiko=critic , | C2@repeat-left-out sentimental=sentimental | M2 sa=for:sa pangalawa=second , | L3 at=and | C3@repeat-left-out nakakabagot=tedious | X3 [ naman=CONTRAST@whereas-with(naman) ] | M3 sa=for:sa pangatlo=third .
      clauses: 2=main 3=main
      also:
        - (C S M / M , C S) , (C2 M2 , L3 C3 X3 M3 / C2 X3 M2 , L3 C3 M3 / M2 , C2 , L3 M3 X3 , C3)
        - (C S M / M , C S) , C2 M2 , C3 X3 M3 ~L3
      not: nakakabagot naman > naman nakakabagot @particle-second(naman) / nakakabagot naman si @word-not-needed(si) / ng nakakabagot naman @word-not-needed(ng)
    leaving-out-repeats.4:
      say: V naglaan=allot | S kami=we:kami | O ng=OBJECT dalawang=two+LINKER oras=hour | R sa=to presentasyon=presentation | L2 at=and | O2@repeat-left-out sampung=ten+LINKER minuto=minute lamang=only:lamang@particle-after-focus(lamang) | R2 sa=to [ mga=PLURAL ] tanong=question .
      clauses: 2=main
      also:
        - V S R O L2 (O2 R2)
        - V S O R L2 R2 , O2
      not: sampung minuto lamang > lamang sampung minuto @particle-after-focus(lamang) / sampu minuto lamang @modifier-linker(-ng) / minuto sampung lamang @word-before-noun(sampung)
    leaving-out-repeats.5:
      say: V puwede=can:puwede | X [ sana=CONDITIONAL ] | S siyang=she+LINKER | Vb magkunwaring=feign+LINKER | C may_sakit=sick>illness | L2 para=so-that | V2 makaiwas=avoid:makaiwas | O2 sa=from:sa pulong=meeting , | L3 pero=but | V3 pinili=choose:piliin | E3 niyang=she+LINKER | X3@repeat-left-out huwag=not:huwag [ na=CHANGE_OF_STATE ] .
      clauses: 3=main
      also: L2 V2 O2 , V X S Vb C , L3 V3 E3 X3
    former-and-latter.1:
      say: V may=have:may | O pusa=cat at=and aso=dog | S ako=i ; | C2 tamad=lazy | S2 ang=SUBJECT una=former-first@former-latter-with(ang_una,ang_huli) | L3 at=and | C3 masigla=energetic | X3 [ naman=CONTRAST ] | S3 ang=SUBJECT huli=latter .
      clauses: 2=main 3=main
      also:
        - V O S ; (S2 , C2 , L3 S3 X3 , C3 / C3 S3 L3 C2 X3 S2)
        - may pusa ako at aso; tamad ang una at masigla naman ang huli.
        - V O S ; C2 S2 , C3 X3 S3 ~L3
      not: ang una > ang dati @former-latter-with(ang_una,ang_huli) / ng una @subject-marker(ang) / si una @word-for-this-sense(ang,si)
    former-and-latter.2:
      say: V may=have:may | O dalawampu=twenty at=and labindalawang=twelve+LINKER kuwarto=room | S ang=SUBJECT pangunahing=main+LINKER gusali=building at=and [ ang=SUBJECT ] karugtong_na_gusali=annex , | X@respectively-with(ayon_sa_pagkakasunod-sunod) ayon_sa_pagkakasunod-sunod=respectively .
      also: X , V O S / V O , X , S
    former-and-latter.3:
      say: L2 kung=if | V2 kailangan=must | E2 kong=i+LINKER | V2b pumili=choose | M2 sa_pagitan=between ng=of pambobola=flattery at=and tapat=candid na=LINKER puna=criticism , | V mas_gusto=prefer | E ko=i | S ang=SUBJECT huli=latter@former-latter-with(ang_una,ang_huli) .
      also:
        - V E S L2 V2 E2 V2b M2
        - kung kailangan kong pumili sa pagitan ng pambobola at puna na tapat, mas gusto ko ang huli.
      not: ang huli > ang mamaya @former-latter-with(ang_una,ang_huli) / si huli @word-for-this-sense(ang,si) / huli ang @word-before-noun(ang)
    former-and-latter.4:
      say: V nag-aaral=study | O ng=OBJECT soolohiya=zoology at=and antropolohiya=anthropology | S ang=SUBJECT kanilang=their:kanila+LINKER anak_na_lalaki=son at=and anak_na_babae=daughter , | X@respectively-with(ayon_sa_pagkakasunod-sunod) ayon_sa_pagkakasunod-sunod=respectively .
      also: V S O , X / X , V (S O)
    former-and-latter.5:
      say: M pareho=both | E naming=we:namin+LINKER | V@verb-after-clitics isinaalang-alang=consider | S ang=SUBJECT kahoy=wood at=and asero=steel , | L2 ngunit=but:ngunit | C2@emphasis-first ang=DEFINITE huli=latter@former-latter-with(ang_una,ang_huli) | X2 lamang=only:lamang | S2 ang=SUBJECT may=have:may sapat=sufficiently na=LINKER tibay=durable:tibay .
      clauses: 2=main
      also:
        - pareho naming isinaalang-alang ang kahoy at asero, ngunit ang huli lamang ang may tibay na sapat.
        - V E M S , L2 C2 X2 S2
      not: ang huli lamang > lamang ang huli @particle-after-focus(lamang) / ang mamaya lamang @former-latter-with(ang_una,ang_huli) / si huli lamang @word-for-this-sense(ang,si)
    story.1:
      say: V sumali=take-part | S sina=SUBJECT+PLURAL Tom=tom at=and Omar=omar | P sa=in paligsahan=contest ng=of sopas=soup ; | C2 kumpiyansa=confidence>confidently | S2 ang=SUBJECT una=former-first , | L3 at=and | V3 napasali=take-part:mapasali | X3 lang=only | M3 nang_di-sinasadya=by-mistake | S3 ang=SUBJECT huli=latter .
      clauses: 2=main 3=main
    story.2:
      say: V nagdala=bring | S si=SUBJECT Tom=tom | O ng=OBJECT kahanga-hangang=formidable+LINKER koleksiyon=collection ng=of mga=PLURAL pambihirang=rare+LINKER pampalasa=spice , | L2 at=and | S2@topic-first si=SUBJECT Omar=omar | X2 naman=CONTRAST , | O2@repeat-left-out ng=OBJECT iisang=sole:iisa+LINKER sibuyas=onion .
      clauses: 2=main
    story.3:
      say: M sa=to pagkamangha=amazement ng=of lahat=everyone , | V pumangalawa=finish-rank:pumangalawa+second | S ang=SUBJECT kusinero=cook-noun | L2 at=and | V2 nanguna=finish-rank:manguna+first | X2 naman=CONTRAST>respectively | S2 ang=SUBJECT guro=teacher .
      clauses: 2=main
    story.4:
      say: V nagimbal=aghast:magimbal | S si=SUBJECT Omar=omar | L2 nang=when-link:nang | V2 matuklasang=discover+LINKER | V3 nadala=carry:madala | E3 niya=he | R3 sa=to mga=PLURAL hurado=judge-contest | S3 ang=SUBJECT reserbang=spare+LINKER kaldero=pot ni=of:ni Tom=tom .
      clauses: 3=O2
    story.5:
      say: M maginoong=magnanimous+LINKER | V tinanggap=accept | E ni=ERGATIVE Tom=tom | S ang=SUBJECT pagkatalo=lose-game+VERBAL_NOUN sa=to sarili=self , | L2 kaya=so | R2 sa=to kanya=he | V2 napunta=go:mapunta>keep | S2 ang=SUBJECT medalya=medal | L3 at=and | R3@repeat-left-out kay=to:kay Omar=omar | S3@repeat-left-out ang=SUBJECT mga=PLURAL bulaklak=flower .
      clauses: 2=main 3=main
  questions:
    - Bakit nanalo si Omar? | Naihain niya nang di-sinasadya ang sopas ni Tom. | Gumamit siya ng mga pambihirang pampalasa. | Mahilig sa sibuyas ang mga hurado.
    - Ano ang napunta kay Omar? | Ang mga bulaklak. | Ang medalya. | Ang kaldero.

the-last-word:
  title: Ang huling salita
  patterns:
    conceding-then-returning:
      name: Pagtanggap sa isang punto bago bumalik sa sariling punto
      shape:
        - totoong C S , ngunit V pa rin
        - C man S , …
      notes: concede-return-with(totoo,ngunit) although-with(man) still-with(pa_rin)
    all-the-more:
      name: Pagbibigay ng dahilang lalong nagpapatindi
      shape: lalo pang C S dahil …
      notes: all-the-more-with(lalo) reason-with(dahil)
  sentences:
    conceding-then-returning.1:
      say: X@comment-first totoong=admittedly+LINKER@concede-return-with(totoo,ngunit) | C makaluma=outmoded | S ang=SUBJECT paraan=method , | L2 ngunit=but:ngunit | M2 mas=more mahusay=well:mahusay | X2 pa_rin=still | S2 itong=it+LINKER | V2@verb-after-clitics gumagana=work-function | M2b kaysa=than [ sa=OBLIQUE ] [ alinmang=whichever+LINKER>any ] iba=other .
      clauses: 2=main
      also: X C S , L2 V2 X2 S2 M2 M2b
      not: ngunit > kundi @word-for-this-sense(ngunit,kundi) / upang / sakaling @concede-return-with(totoo,ngunit)
    conceding-then-returning.2:
      say: C totoong=true+LINKER@concede-return-with(totoo,ngunit) | V2 maaaring=can:maaari+LINKER | V2b gawing_awtomatiko=automate | S2 ang=SUBJECT maraming=many+LINKER gawain=task , | L3 ngunit=but:ngunit | V3 nananatiling=remain+LINKER | C3 pinakamahalaga=paramount | S3 ang=SUBJECT pagpapasya=judgment ng=of tao=person>human .
      clauses: 2=S 3=main
      also:
        - totoong maraming gawain ang maaaring gawing awtomatiko, ngunit nananatiling pinakamahalaga ang pagpapasya ng tao.
        - totoong maraming gawain ang maaaring gawing awtomatiko, ngunit pagpapasya ng tao ang nananatiling pinakamahalaga.
        - totoong maaaring gawing awtomatiko ang maraming gawain, ngunit pagpapasya ng tao ang nananatiling pinakamahalaga.
    conceding-then-returning.3:
      say: C2 mapag-isa=recluse:mapag-isa | X2@particle-second(man) man=although:man>may@although-with(man) | S2 siya=he , | X hindi=not>never | Xb [ naman=CONTRAST>but ] | S siya=he | T kailanman=ever:kailanman>never | V tumangging=refuse+LINKER | Vb tumulong=help | R sa=to kapitbahay=neighbor .
      also: C2 X2 S2 , (T X Xb S V Vb R / X Xb S V Vb R T) / X Xb S T V Vb R , C2 X2 S2
      not: mapag-isa man siya > man mapag-isa siya @particle-second(man) / mapag-isa man niya @word-for-this-sense(siya,niya) / mapag-isa man si siya @word-not-needed(si)
    conceding-then-returning.4:
      say: V tinatanggap=concede@concede-return-with(tinatanggap_ko,pero) | E kong=i+LINKER | C2 pagod=tired | S2 ka=you | T2 [ noon=at-that-time ] , | L3 pero=but | X3 hindi=not | S3@clitic-second iyon=that | C3 dahilan=reason>excuse-verb | M3 [ para=for:para ] sa=to [ mga=PLURAL ] mapanlait=disparaging mong=your+LINKER komento=remark .
      clauses: 2=O 3=main
      also:
        - V E C2 S2 T2 , L3 X3 C3 S3 M3
        - tinatanggap kong pagod ka noon, pero hindi iyon dahilan para sa mapanlait mong mga komento.
    conceding-then-returning.5:
      say: X@comment-first siyempre=of-course@concede-return-with(siyempre,ngunit) , | V nagkaroon=have:magkaroon | S kami=we:kami | O ng=OBJECT [ mga=PLURAL ] agam-agam=qualm , | L2 ngunit=but:ngunit | V2 nananatili=remain | S2 ang=SUBJECT katotohanang=fact+LINKER | V3 nagtagumpay=succeed | S3 ang=SUBJECT plano=plan .
      clauses: 2=main 3=in-S2
      also: V S (X O) , L2 V2 S2 V3 S3
      not: ngunit > kundi @word-for-this-sense(ngunit,kundi) / upang / kaysa @concede-return-with(siyempre,ngunit)
    all-the-more.1:
      say: C lalo=all-the-more@all-the-more-with(lalo) pang=more:pa+LINKER kahanga-hanga=remarkable | S ang=SUBJECT tagumpay=success niya=her | L2 dahil=because | V2 wala=none+have>have+nobody | S2 siyang=she+LINKER | O2 matutularan=can+emulate .
      also: L2 V2 S2 O2 , C S
      not: lalo pang > pang lalo @particle-second(pa) / lahat pang / kaysa pang @all-the-more-with(lalo)
    all-the-more.2:
      say: C lalo=all-the-more@all-the-more-with(lalo) pang=more:pa+LINKER nakakakaba=unnerving | S ang=SUBJECT katahimikan=silence | L2 dahil=because | C2 puno=full | M2 ng=of [ mga=PLURAL ] bata=child | S2 ang=SUBJECT bahay=house .
      also: C S L2 C2 S2 M2 / L2 C2 (M2 S2) , C S
      not: lalo pang > pang lalo @particle-second(pa) / lahat pang / kaysa pang @all-the-more-with(lalo)
    all-the-more.3:
      say: M lalo=all-the-more@all-the-more-with(lalo) | E kong=i+LINKER | V@verb-after-clitics pinahahalagahan=value-verb | S ang=SUBJECT pagdalaw=visit-noun ninyo=your:ninyo | L2 dahil=because | C2 abalang-abala=so-degree+busy | S2 kayo=you:kayo .
      also:
        - L2 C2 S2 , M E V S
        - V E M S L2 C2 S2 / L2 C2 S2 , V E M S
      not: lalo kong pinahahalagahan > kong lalo pinahahalagahan @clitic-second / lalo akong pinahahalagahan @word-for-this-sense(ko,ako) / kaysa kong pinahahalagahan @all-the-more-with(lalo)
    all-the-more.4:
      say: M lalo=all-the-more@all-the-more-with(lalo) pang=more:pa+LINKER | V nagiging=become>be | C kabalintunaan=ironic | S ang=SUBJECT pagkakamali=mistake | L2 dahil=because | V2 lumitaw=appear | S2 [ ito=it ] | P2 sa=in [ isang=INDEFINITE ] libro=book tungkol_sa=about katumpakan=accuracy .
      also:
        - L2 V2 S2 P2 , M V C S / M V C S L2 P2 S2 V2
        - V M C S L2 V2 S2 P2
    all-the-more.5:
      say: M lalo=all-the-more@all-the-more-with(lalo) | E nating=we:natin+LINKER | V@verb-after-clitics kailangan=need | S ang=SUBJECT aklatang=library+LINKER ito=this | L2 dahil=because | V2 walang=none+exist+LINKER | O2@existing-thing-after-verb iba=other | P2 sa=in paligid=vicinity .
      also:
        - L2 V2 O2 P2 , M E V S
        - V E M S L2 V2 O2 P2 / L2 V2 O2 P2 , V E M S
    story.1:
      say: T sampung=ten+LINKER taon=year | L2 matapos=after:matapos | V2 dumating=arrive | P2 sa=in bayan=town , | V inimbitahan=invite | E ni=ERGATIVE Mia=mia | P sa=to hapunan=dinner | S ang=SUBJECT lahat=all ng=of kaibigan=friend niya=her .
    story.2:
      say: X@comment-first totoong=admittedly+LINKER | T madalas=often | E ko=i | S kayong=you-plural+LINKER | V@verb-after-clitics pinaghintay=wait:paghintayin+CAUSATIVE , | L2 pero=but | C2 ako=i | S2 ang=SUBJECT unang=first+LINKER dumating=arrive | T2 ngayong_gabi=tonight:ngayong_gabi .
      clauses: 2=main
    story.3:
      say: C lalo=all-the-more pang=more:pa+LINKER mahalaga=precious | S ang=SUBJECT inyong=your:inyo+LINKER pakikipagkaibigan=friendship:pakikipagkaibigan | L2 dahil=because | V2 dumating=come | S2 ako=i | P2 rito=here | M2 bilang=as estranghero=stranger .
    story.4:
      say: M sa=by:sa tahimik=tacit na=LINKER kasunduan=agreement , | V walang=none+LINKER>nobody | Vb bumanggit=mention:bumanggit | L2 na=that-clause | V2 iniabante=set-clock:iabante+ahead | E2 ni=ERGATIVE Leo=leo | M2 nang=ADVERBIAL isang=one+LINKER oras=hour | S2 ang=SUBJECT relo=watch-noun ni=of:ni Mia=mia .
      clauses: 2=O
    story.5:
      say: X2 hindi=not | S2 ka=you | X2b@clitic-cluster man=although:man>may | T2 laging=always+LINKER | C2 nasa_oras=punctual , | X@address-first mahal=dear kong=my+LINKER Mia=mia , | T lagi=always | Xb namang=CONTRAST+LINKER>but | C@no-verb-be sulit=worth | S@subject-after-complement ang=SUBJECT paghihintay=wait-noun sa=for:sa iyo=you .
  questions:
    - Ano ang ipinagdiriwang ni Mia? | Ang sampung taon niya sa bayan. | Ang kaarawan niya. | Ang bago niyang studio.
    - Bakit siya ang unang dumating? | Binago ni Leo ang oras sa relo niya. | Sumakay siya ng taksi. | Naligaw ang iba.
