people-and-things:
  title: Njerëz dhe sende
  patterns:
    one-who-does:
      name: Të përshkruash dikë a diçka me atë që bën
      shape:
        - S V O që V …
        - S që V … V C
      notes: relative-with(që) relative-after-noun word-never-changes(që)
      forms: një mekanik → një mekanik që riparon
    thing-acted-on:
      name: Të përshkruash diçka me atë që i bëhet
      shape:
        - S që V S V C
        - S V O që V
      notes: relative-with(që) word-needed(që) verb-before-subject-after(që)
      forms: Tomi poqi byrekun → byreku që poqi Tomi
  sentences:
    one-who-does.1:
      say: V njoh=know-person+i | O një=INDEFINITE mekanik=mechanic | S2 që=RELATIVE@relative-with(që) | V2 riparon=repair | O2 motoçikleta=motorcycle të=LINKER vjetra=old .
      clauses: 2=in-O
      not: që riparon > kush riparon @word-for-this-sense(që,kush) / riparon @word-needed(që) / që riparojnë @verb-agrees
    one-who-does.2:
      say: S gruaja=woman | S2 që=RELATIVE@relative-with(që) | V2 jeton=live | P2 lart=upstairs | V është=be | C arkitekte=architect+FEMININE .
      clauses: 2=in-S
      also: (V C) S S2 V2 P2
      not: që jeton > kush jeton @word-for-this-sense(që,kush) / se jeton @word-for-this-sense(që,se) / që jetojnë @verb-agrees
    one-who-does.3:
      say: X [ a=QUESTION ] | V@verb-before-subject-after(a) është=be | S ky=this | C trageti=ferry | S2 që=RELATIVE@relative-with(që) | V2 shkon=go | P2 në=to ishull=island ?
      clauses: 2=in-C
      also: S X V C S2 V2 P2 / C S2 V2 P2 X V S
    one-who-does.4:
      say: E@pronoun-before-verb na=we+DATIVE | V@verb-after-clitics duhen=need | S@thing-after-experiencer vullnetarë=volunteer+PLURAL | S2 që=RELATIVE@word-never-changes(që) | V2 flasin=speak | M2 rrjedhshëm=fluently | O2 dy=two gjuhë=language .
      clauses: 2=in-S
      also: E V S S2 V2 O2 M2
      not: që flasin > që flet @verb-agrees / kush flasin @word-for-this-sense(që,kush) / flasin @word-needed(që)
    one-who-does.5:
      say: S fqinjët=neighbor e_mi=my | V kanë=have | O një=INDEFINITE këlysh=puppy | S2 që=RELATIVE@relative-with(që) | V2 leh=bark | T2 gjithë=all natën=night .
      clauses: 2=in-O
      also: S V O S2 T2 V2
      not: që leh > çfarë leh @word-for-this-sense(që,çfarë) / që lehin @verb-agrees / leh @word-needed(që)
    thing-acted-on.1:
      say: S byreku=pie | O2 që=RELATIVE@relative-with(që) | V2@verb-before-subject-after(që) poqi=bake+AORIST | S2 Tomi=tom | V është=be | C i=LINKER shijshëm=delicious .
      clauses: 2=in-S
      also: S O2 S2 V2 V C / (V C) S O2 V2 S2
      not: që poqi Tomi > poqi Tomi @word-needed(që) / çfarë poqi Tomi @word-for-this-sense(që,çfarë) / që poqi Tomit @subject-case(NOMINATIVE)
    thing-acted-on.2:
      say: V nuk=not mund=can | Vb ta=SUBJUNCTIVE+OBJECT hap=open+i | O dokumentin=document | O2 që=RELATIVE@relative-with(që) | V2 dërguat=send+you:ju+AORIST .
      clauses: 2=in-O
      also: O O2 V2 V Vb
      not: që dërguat > dërguat @word-needed(që) / çfarë dërguat @word-for-this-sense(që,çfarë) / që dërgove @polite-you(dërguat)
    thing-acted-on.3:
      say: S Sara=sara | V ka=PERFECT vënë=put>wear | O gjerdanin=necklace | O2 që=RELATIVE@relative-with(që) | R2 i=she+DATIVE | V2@verb-after-clitics dhuroi=give:dhuroj+AORIST | S2 Omari=omar .
      clauses: 2=in-O
      also: S V O O2 S2 R2 V2
      not: që i dhuroi > i dhuroi @word-needed(që) / që dhuroi i @pronoun-before-verb / kush i dhuroi @word-for-this-sense(që,kush)
    thing-acted-on.4:
      say: S llogaritari=accountant | O2 që=RELATIVE@relative-with(që) | V2 punësuam=hire+we+AORIST | V është=be | C shumë=very i=LINKER besueshëm=reliable .
      clauses: 2=in-S
      also: (V C) S O2 V2
    thing-acted-on.5:
      say: P ku=where | V janë=be | S suveniret=souvenir+PLURAL | O2 që=RELATIVE@relative-with(që) | V2 bleve=buy+you+AORIST ?
      clauses: 2=in-S
      also: S O2 V2 P V
      not: që bleve > bleve @word-needed(që) / se bleve @word-for-this-sense(që,se) / që blerë @form-needed(AORIST)
    story.1:
      say: S Mia=mia | V nuk=not po=PROGRESSIVE i=OBJECT gjen=find dot=can:dot | O dorezat=glove | O2 që=RELATIVE | V2 thuri=knit+she+AORIST | T2 dimrin=winter e=LINKER kaluar=last-previous .
      clauses: 2=in-O
    story.2:
      say: S ajo=she | V pyet=ask | O zotin_Silva=mr-silva , | X@aside-after-phrase fqinjin=neighbor | S2 që=RELATIVE | V2 vë_re=notice | O2 gjithçka=everything .
      clauses: 2=in-X
    story.3:
      say: V njoh=know-person+i | O një=INDEFINITE hajdute=thief+FEMININE | S2 që=RELATIVE | V2 vjedh=steal | O2 gjëra=thing të=LINKER buta=soft e=and:e të=LINKER ngrohta=warm .
      clauses: 2=in-O
    story.4:
      say: P në=in bodrumin=basement e_tij=his , | S tri=three kotele=kitten të=LINKER vockla=tiny | V po=PROGRESSIVE flenë=sleep | Pb mbi=on doreza=glove .
    story.5:
      say: S Mia=mia | V e=OBJECT fal=forgive | O nënën=mother e_tyre=their | L2 dhe=and | R2 i=she+DATIVE | V2@verb-after-clitics sjell=bring | O2 edhe=also një=INDEFINITE shall=scarf .
      clauses: 2=main
  questions:
    - Ku janë dorezat? | Në një bodrum. | Në një kopsht. | Nën një krevat.
    - Çfarë i sjell Mia nënës së koteleve? | Një shall. | Pak qumësht. | Një jastëk.

arrangements:
  title: Të merremi vesh
  patterns:
    real-condition:
      name: Çfarë ndodh nëse plotësohet një kusht
      shape:
        - nëse S V , S do të V
        - S V nëse S V
      notes: condition-with(nëse) verb-form-after(nëse,INDICATIVE) present-for-future
    exception-or-requirement:
      name: Përjashtimi ose kushti i vetëm
      shape:
        - S V , përveç nëse V
        - S V , mjafton që të V
      notes: unless-with(përveç_nëse) provided-with(mjafton_që) verb-form-after(mjafton_që,SUBJUNCTIVE)
      forms:
        - është → përveç nëse është
        - është → mjafton që të jetë
  sentences:
    real-condition.1:
      say: L2 nëse=if@condition-with(nëse) | V2 bie_shi=rain-verb | T2 nesër=tomorrow , | V do=FUTURE ta=SUBJUNCTIVE+OBJECT anulojmë=cancel+we | O piknikun=picnic .
      also:
        - L2 (V2 T2) , (V O) / (V O) L2 (V2 T2) / T2 , L2 V2 , (V O)
        - (T2 V O / V T2 O / V O T2) L2 V2
      not: nëse bie_shi > nëse bjerë_shi @verb-form-after(nëse,INDICATIVE) / nëse rënë_shi @form-needed(PRESENT) / bie_shi nëse @linker-first
    real-condition.2:
      say: L2 nëse=if@condition-with(nëse) | V2 regjistroheni=register+you:ju | T2 sot=today , | V [ do=FUTURE të=SUBJUNCTIVE ] merrni=get+you:ju | O [ një=INDEFINITE ] zbritje=discount .
      also: L2 T2 V2 , V O / V O L2 (V2 T2)
      not: regjistroheni > të regjistroheni @verb-form-after(nëse,INDICATIVE) / regjistruar @form-needed(PRESENT) / regjistrohesh @polite-you(regjistroheni)
    real-condition.3:
      say: R më=i+DATIVE | V@verb-after-clitics telefononi=call+IMPERATIVE | T menjëherë=immediately | L2 nëse=if@condition-with(nëse) | S2 dhimbja=pain | V2 shtohet=grow:shtohem>become+bad .
      also: (R-V T) L2 (S2 V2) / L2 (S2 V2) , (R-V T)
    real-condition.4:
      say: L2 nëse=if@condition-with(nëse) | S2 Leo=leo | V2 [ e=OBJECT ] merr=get | O2 vizën=visa , | V do=FUTURE të=SUBJUNCTIVE fluturojë=fly+he | P [ për=for>to ] në=to Indi=india .
      also:
        - L2 V2 O2 , S2 V P / L2 V2 (S2 O2) , V P / S2 V P L2 V2 O2 / V P L2 S2 V2 O2 / S2 , L2 V2 O2 , V P
        - V P L2 V2 S2 O2
      not: merr > marrë @verb-form-after(nëse,INDICATIVE) / marr / marrin @verb-agrees
    real-condition.5:
      say: X [ a=QUESTION ] | V [ mund=can | Vb të=SUBJUNCTIVE ] marr=get+i | O rimbursim=refund | L2 nëse=if@condition-with(nëse) | S2 sandalet=sandal | V2 nuk=not [ më=i+DATIVE ] bien_mirë=fit ?
      also:
        - X V Vb O L2 V2 S2 / L2 (S2 V2) , X V Vb O
        - S2 , L2 V2 , X V Vb O
      not: nuk më bien_mirë > mos më bien_mirë @word-for-this-sense(nuk,mos) / më nuk bien_mirë @word-before-word(nuk,më) / nuk më bie_mirë @verb-agrees
    exception-or-requirement.1:
      say: V nuk=not [ do=FUTURE të=SUBJUNCTIVE ] të=you+DATIVE telefonoj=call+i , | L2 përveç_nëse=unless@unless-with(përveç_nëse) | V2 është=be+it | C2 urgjente=urgent .
      also: L2 V2 C2 , V
      not: përveç_nëse është > përveç është @word-needed(nëse) / përveç_nëse jetë @verb-form-after(përveç_nëse,INDICATIVE) / pa është @unless-with(përveç_nëse)
    exception-or-requirement.2:
      say: V mund=may-allowed | Vb ta=SUBJUNCTIVE+OBJECT marrësh_hua=borrow+you | O furgonin=van tim=my , | L2 mjafton_që=as-long-as@provided-with(mjafton_që) | V2 ta=SUBJUNCTIVE+it ngasësh=drive+you | M2 me_kujdes=carefully .
      also: O V Vb , L2 V2 M2 / L2 V2 M2 , (V-Vb O)
      not: ta ngasësh > ta nget / ta ngave @verb-form-after(mjafton_që,SUBJUNCTIVE) / ngasësh @word-needed(ta)
    exception-or-requirement.3:
      say: V nuk=not [ do=FUTURE të=SUBJUNCTIVE ] gjejmë=find+we>get | O tavolinë=table , | L2 përveç_nëse=unless@unless-with(përveç_nëse) | V2 kemi=have+we | O2 rezervim=reservation .
      also:
        - L2 V2 O2 , V O / O V , L2 V2 O2
        - L2 V2 O2 , O V
    exception-or-requirement.4:
      say: S çdo=every>any bujtinë=hostel | V është=be | C në_rregull=fine-acceptable , | L2 mjafton_që=as-long-as@provided-with(mjafton_që) | V2 të=SUBJUNCTIVE jetë=be+it | C2 e=LINKER pastër=clean .
      also:
        - L2 V2 C2 , S V C / V C S , L2 V2 C2
        - S , L2 V2 C2 , V C
        - L2 V2 C2 , V C S
      not: të jetë > të është @verb-form-after(mjafton_që,SUBJUNCTIVE) / jetë @word-needed(të) / të jenë @verb-agrees
    exception-or-requirement.5:
      say: S orkestra=orchestra | V do=FUTURE të=SUBJUNCTIVE luajë=play-music | P jashtë=outdoors , | L2 përveç_nëse=unless@unless-with(përveç_nëse) | V2 ka=exist | O2@existing-thing-after-verb stuhi=storm .
      also: L2 V2 O2 , S V P / S , L2 V2 O2 , V P
      not: përveç_nëse ka > përveç ka @word-needed(nëse) / përveç_nëse ketë @verb-form-after(përveç_nëse,INDICATIVE) / ka përveç_nëse @linker-first
    story.1:
      say: L2 nëse=if | V2 na=we+DATIVE mban=hold+you>babysit | O2 vajzën=daughter>babysit | T2 të_shtunën=saturday , | V do=FUTURE të=SUBJUNCTIVE të=you+DATIVE gatuaj=cook+i | O darkë=dinner .
    story.2:
      say: S Nina=nina | V ngurron=hesitate , | L2 sepse=because | V2 e=OBJECT mban_mend=remember+she | T2 ende=still | O2 supën=soup e_tij=his të=LINKER tmerrshme=horrible me=with lakër=cabbage .
    story.3:
      say: S unë=i dhe=and Sara=sara | V do=FUTURE ta=SUBJUNCTIVE+OBJECT humbim=miss-event | O koncertin=concert e=of xhazit=jazz | L2 nëse=if>unless | V2 nuk=not na=we ndihmon=help+you .
    story.4:
      say: V do=FUTURE të=SUBJUNCTIVE vij=come+i , | L2 mjafton_që=as-long-as | V2 të=SUBJUNCTIVE premtosh=promise+you | L3 se=that-clause | V3 nuk=not do=FUTURE të=SUBJUNCTIVE gatuash=cook !
      clauses: 3=O2
    story.5:
      say: T të_shtunën=saturday | S Omari=omar | V porosit=order | O picë=pizza | L2 dhe=and | S2 vajza=daughter e_tij=his | V2 e=OBJECT falënderon=thank | M2 përzemërsisht=warmly | O2 Ninën=nina .
      clauses: 2=main
  questions:
    - Ku duan të shkojnë Omari dhe Sara? | Në një koncert. | Në një dasmë. | Në një restorant.
    - Çfarë duhet të premtojë Omari? | Se nuk do të gatuajë. | Se nuk do të vonohet. | Se nuk do të këndojë.

what-happened:
  title: Çfarë ndodhi
  patterns:
    background-and-event:
      name: Çfarë po bëhej kur ndodhi diçka
      shape:
        - S po V O kur V S
        - ndërsa S po V , S V O
      notes: background-and-event(po_hekurosja,ra) progressive-with(po) when-with(kur)
      forms:
        - po kaloj → po kaloja, po kaloje, po kalonte
        - po kalojmë → po kalonim, po kalonit, po kalonin
    before-after-doing:
      name: Një veprim para ose pas një tjetri
      shape:
        - S V O para se të V
        - pasi V , S V O
      notes: before-with(para_se) verb-form-after(para_se,SUBJUNCTIVE) after-with(pasi)
      forms:
        - prek → para se të prekësh
        - zbrazi → pasi zbrazi
        - shkrihet → pasi të shkrihet
  sentences:
    background-and-event.1:
      say: V [ po=PROGRESSIVE ] hekurosja=iron-verb+i+IMPERFECT@background-and-event(po_hekurosja,ra) | O një=INDEFINITE këmishë=shirt | L2 kur=when-link | V2@verb-before-new-subject ra=ring-verb+AORIST | S2@new-subject-last telefoni=phone .
      also:
        - V O L2 S2 V2 / L2 (V2 S2) , V O
        - L2 V O , (V2 S2) / (V2 S2) L2 V O
      not: po hekurosja > po hekuros @tense-matches-time / po hekurosur / isha hekurosja @background-and-event(po_hekurosja,ra)
    background-and-event.2:
      say: S Nina=nina | V lëndoi=hurt-injure+AORIST | O kyçin_e_dorës=wrist | L2 ndërsa=while | V2 [ po=PROGRESSIVE ] luante=play+she+IMPERFECT@background-and-event(po_luante,lëndoi) | O2 tenis=tennis .
      also: L2 V2 O2 , S V O / S , L2 V2 O2 , V O / L2 S V2 O2 , V O
      not: po luante > po luajti @imperfective-for-ongoing / po luan @tense-matches-time / luante po @marker-before-verb(po)
    background-and-event.3:
      say: V [ po=PROGRESSIVE ] kalonim=cross+we+IMPERFECT@background-and-event(po_kalonim,u_fik) | O urën=bridge | L2 kur=when-link | V2@verb-before-new-subject u=REFLEXIVE fik=turn-off+AORIST>stop | S2@new-subject-last motori=engine .
      also: V O L2 S2 V2 / L2 (V2 S2) , V O / L2 V O , (V2 S2) / (V2 S2) L2 V O
      not: po kalonim > po kaluam @imperfective-for-ongoing / po kalojmë @tense-matches-time / ishim kalonim @word-not-needed(ishim)
    background-and-event.4:
      say: L2 ndërsa=while | S2 të_gjithë=everyone | V2 [ po=PROGRESSIVE ] flinin=sleep+IMPERFECT@background-and-event(po_flinin,hyri) , | S një=INDEFINITE hajdut=burglar | V hyri=enter+AORIST | P në=into shtëpi=house .
      also:
        - L2 (S2 V2) , (S V P / P V S / V S P / V P S) / (S V P / P V S / V S P) L2 (S2 V2)
        - S , L2 (S2 V2) , V P
    background-and-event.5:
      say: O çfarë=what | V [ po=PROGRESSIVE ] bënit=do+you:ju+IMPERFECT@background-and-event(po_bënit,dëgjuat) | L2 kur=when-link | V2 dëgjuat=hear+you:ju+AORIST | O2 shpërthimin=explosion ?
      also: L2 V2 O2 , O V
      not: po bënit > po bëni @tense-matches-time / po bëje @polite-you(bënit) / ishit bënit @word-not-needed(ishit)
    before-after-doing.1:
      say: V laji=wash+IMPERATIVE+OBJECT | O duart=hand+PLURAL | L2 para_se=before:para_se@before-with(para_se) | V2 të=SUBJUNCTIVE prekësh=touch+you | O2 plagën=wound .
      also: L2 V2 O2 , (V O) / O V L2 V2 O2
      not: të prekësh > preke / prekur @verb-form-after(para_se,SUBJUNCTIVE) / prekësh @word-needed(të)
    before-after-doing.2:
      say: L2 pasi=after:pasi@after-with(pasi) | V2 zbrazi=unpack+AORIST | O2 valixhen=suitcase , | S Mia=mia | V mori=take+AORIST | O një=INDEFINITE sy_gjumë=nap .
      also:
        - S V O L2 V2 O2 / S , L2 V2 O2 , V O / L2 S V2 O2 , V O
        - L2 V2 S O2 , V O
      not: pasi zbrazi > pas zbrazi @word-for-this-sense(pasi,pas) / pasi zbrazur @form-needed(AORIST) / pasi zbraz @tense-matches-time
    before-after-doing.3:
      say: V [ e=OBJECT ] kontrolloj=check+i | T gjithmonë=always | O parashikimin_e_motit=forecast | L2 para_se=before:para_se@before-with(para_se) | V2 të=SUBJUNCTIVE shkoj=go | M2 për=for peshkim=fish-verb+VERBAL_NOUN .
      also: (T V O / V O T) L2 V2 M2 / L2 V2 M2 , (T V O / V T O / V O T) / T L2 V2 M2 V O
    before-after-doing.4:
      say: L2 pasi=after:pasi@after-with(pasi) | V2 [ të=SUBJUNCTIVE@subjunctive-for-future(pasi) ] shkrihet=melt | S2 gjalpi=butter , | V shto=add+IMPERATIVE | O përbërësit=ingredient e_tjerë=other .
      also: L2 S2 V2 , V O / V O L2 (V2 S2)
      not: pasi të shkrihet > pas të shkrihet @word-for-this-sense(pasi,pas) / pasi të shkrihen @verb-agrees / pasi shkrihej @subjunctive-for-future(pasi)
    before-after-doing.5:
      say: S [ ata=they ] | V [ e=OBJECT ] diskutuan=discuss+AORIST | O marrëveshjen=agreement | L2 para_se=before:para_se@before-with(para_se) | V2 ta=SUBJUNCTIVE+it nënshkruanin=sign+IMPERFECT .
      also:
        - L2 V2 , S V O / S , L2 V2 , V O
        - L2 V2 O , S V / S V L2 V2 O / L2 S V2 , V O / L2 S V2 O , V / S , L2 V2 O , V
      not: ta nënshkruanin > ta nënshkruar / e nënshkruan @verb-form-after(para_se,SUBJUNCTIVE) / nënshkruanin ta @word-before-word(ta,nënshkruanin)
    story.1:
      say: S Leo=leo | V po=PROGRESSIVE priste=wait+IMPERFECT | P në=in>at aeroport=airport | M me=with Mian=mia | L2 kur=when-link | V2 vuri_re=notice+he+AORIST | O2 një=INDEFINITE problem=problem .
    story.2:
      say: L2 para_se=before:para_se | V2 të=SUBJUNCTIVE dilja=go-out>leave | P2 nga=from shtëpia=home , | V e=OBJECT vura=put+i+AORIST | O pasaportën=passport | P në=in një=INDEFINITE vend=place të=LINKER sigurt=safe , | L3 por=but | P3 ku=where ?
      clauses: 3=main
    story.3:
      say: L2 pasi=after:pasi | V2 kontrolloi=search-through+AORIST | O2 gjithë=all bagazhin=luggage e_tij=his , | S Mia=mia | V psherëtiu=sigh+AORIST | L3 dhe=and | V3 u=REFLEXIVE ul=sit-down+AORIST .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V po=PROGRESSIVE thërriste=call:thërras+IMPERFECT | O një=INDEFINITE taksi=taxi | L2 kur=when-link | S2 ajo=she | M2 papritur=suddenly | V2 nisi=begin+AORIST | V2b të=SUBJUNCTIVE kukuriste=giggle .
    story.5:
      say: O çfarë=what | V po=PROGRESSIVE mban=hold+you | P në=in dorën=hand tjetër=other ?
  questions:
    - Ku ishte pasaporta? | Në dorën e Leos. | Në bagazhin e Leos. | Në shtëpinë e Leos.
    - Çfarë po bënte Leo kur Mia nisi të kukuriste? | Po thërriste një taksi. | Po blinte një biletë. | Po hapte një valixhe.

goals:
  title: Synimet
  patterns:
    own-purpose:
      name: Të thuash përse e bën diçka
      shape: S V O për të V …
      notes: purpose-with(për_të) verb-form-after(për_të,PARTICIPLE) shared-subject
      forms:
        - hap → për të hapur
        - konfirmoj → për të konfirmuar
        - marr → për të marrë
    purpose-for-others:
      name: Të bësh diçka për hir të dikujt tjetër
      shape:
        - S V O që S të V
        - S V O që S të mos V
      notes: purpose-for-other-with(që) verb-form-after(të,SUBJUNCTIVE) negation-with(mos)
      forms:
        - ti bie → që të mos biesh
        - ajo flinte → që të flinte
  sentences:
    own-purpose.1:
      say: S Tomi=tom | V [ po=PROGRESSIVE ] kursen=save-money | O [ para=money ] | L2 për=for>so-that@purpose-with(për_të) | V2@infinitive-first të=INFINITIVE hapur=open+PARTICIPLE | O2 [ një=INDEFINITE ] restorant=restaurant .
      also: L2 V2 O2 , S V O / S , L2 V2 O2 , V O
      not: për të hapur > për hapur @word-needed(të) / për të hap / për të hapi @verb-form-after(për_të,PARTICIPLE)
    own-purpose.2:
      say: V bëj=do+i | O joga=yoga | L2 për=for>so-that@purpose-with(për_të) | V2@infinitive-first të=INFINITIVE ulur=reduce+PARTICIPLE | O2 stresin=stress .
      also: L2 V2 O2 , V O
      not: për të ulur > për ulur @word-needed(të) / që të ulur @purpose-with(për_të) / për të ula @verb-form-after(për_të,PARTICIPLE)
    own-purpose.3:
      say: S Nina=nina | V [ po=PROGRESSIVE ] studion=study | M fort=hard-adv | L2 për=for>so-that@purpose-with(për_të) | V2@infinitive-first të=INFINITIVE marrë=get+PARTICIPLE | O2 [ një=INDEFINITE ] bursë=scholarship .
      also: L2 V2 O2 , S V M / S , L2 V2 O2 , V M
    own-purpose.4:
      say: V u=REFLEXIVE ngjitëm=climb+we+AORIST | P në=to kodër=hill | L2 për=for>so-that@purpose-with(për_të) | V2@infinitive-first të=INFINITIVE parë=see+PARTICIPLE>watch | O2 lindjen_e_diellit=sunrise .
      also: L2 V2 O2 , V P / P V L2 V2 O2
      not: për të parë > për të pamë @verb-form-after(për_të,PARTICIPLE) / për parë @word-needed(të) / të për parë @word-before-word(për,të)
    own-purpose.5:
      say: V shtypni=press+IMPERATIVE | O butonin=button e=LINKER gjelbër=green | L2 për=for>so-that@purpose-with(për_të) | V2@infinitive-first të=INFINITIVE konfirmuar=confirm+PARTICIPLE | O2 pagesën=payment .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V flisni=speak+IMPERATIVE | M ngadalë=slowly , | L2 që=so-that@purpose-for-other-with(që) | S2 [ unë=i ] | V2 [ të=SUBJUNCTIVE mund=can ] të=SUBJUNCTIVE përkthej=translate+i | O2 gjithçka=everything .
      also:
        - L2 S2 V2 O2 , V M
        - V M , L2 V2 S2 O2
        - L2 V2 S2 O2 , V M
      not: që > për / se / prandaj @purpose-for-other-with(që)
    purpose-for-others.2:
      say: S Omari=omar | V [ i=OBJECT ] mbylli=close+AORIST | O perdet=curtain , | L2 që=so-that@purpose-for-other-with(që) | S2 Sara=sara | V2 [ të=SUBJUNCTIVE mund=can ] të=SUBJUNCTIVE flinte=sleep+IMPERFECT .
      also: S V O , L2 V2 S2 / L2 (S2 V2) , S V O / S , L2 S2 V2 , V O
      not: flinte > fjeti / fjetur @verb-form-after(të,SUBJUNCTIVE) / flinin @verb-agrees
    purpose-for-others.3:
      say: V do=FUTURE ta=SUBJUNCTIVE+OBJECT mbaj=hold+i | O shkallën=ladder , | L2 [ që=so-that@purpose-for-other-with(që) ] | V2 të=SUBJUNCTIVE mos=not:mos@negation-with(mos) bini=fall+you:ju .
      also: L2 V2 , (V O) / O V , L2 V2
      not: të mos bini > të nuk bini / nuk të bini @negation-with(mos) / të mos biesh @polite-you(bini)
    purpose-for-others.4:
      say: V [ po=PROGRESSIVE ] pëshpëritim=whisper+we , | L2 që=so-that@purpose-for-other-with(që) | S2 fëmijët=child+PLURAL | V2 të=SUBJUNCTIVE mos=not:mos na=we+ACCUSATIVE dëgjojnë=hear .
      also: V , L2 V2 S2 / L2 (S2 V2) , V / V V2 S2 ~L2
      not: të mos na > të nuk na @negation-with(mos) / të na mos @word-before-word(mos,na) / të mos ne @object-case(ACCUSATIVE)
    purpose-for-others.5:
      say: S [ ajo=she ] | V vizatoi=draw+AORIST | O një=INDEFINITE skemë=diagram , | L2 që=so-that@purpose-for-other-with(që) | S2 të_gjithë=everyone | V2 [ të=SUBJUNCTIVE mund=can ] të=SUBJUNCTIVE kuptonin=understand+IMPERFECT .
      also:
        - S V O , L2 V2 S2 / L2 (S2 V2) , S V O
        - S , L2 (S2 V2) , V O
    story.1:
      say: S Tomi=tom | V shet=sell | O furgonin=van | L2 që=so-that | V2 të=SUBJUNCTIVE blejë=buy | O2 pajisje=equipment | R2 për=for restorantin=restaurant e_tij=his të=LINKER ri=new .
    story.2:
      say: T mbrëmjen=evening e=LINKER parë=first , | P në=in lagje=neighborhood | V nuk=not>none ka=exist | O@existing-thing-after-verb energji_elektrike=electricity .
    story.3:
      say: S zoti_Silva=mr-silva | V sjell=bring | O qirinj=candle , | L2 që=so-that | S2 Tomi=tom | V2 të=SUBJUNCTIVE mund=can të=SUBJUNCTIVE gatuajë=cook .
    story.4:
      say: S e_vetmja=only-adj dritare=window e=LINKER ndriçuar=bright e=of rrugës=street | V tërheq=attract | T shpejt=soon | O një=INDEFINITE turmë=crowd kureshtare=curious .
    story.5:
      say: T mbrëmjen=evening tjetër=other>next , | S Tomi=tom | V i=OBJECT fik=turn-off | M vetë=self | O dritat=light-lamp .
  questions:
    - Çfarë shet Tomi? | Furgonin. | Sobën. | Apartamentin.
    - Çfarë i sjell njerëzit në restorant? | Drita në dritare. | Era e ushqimit. | Çmimet e ulëta.

passing-it-on:
  title: Të përcjellësh fjalën
  patterns:
    reporting-statements:
      name: Të tregosh çfarë tha dikush
      shape:
        - S tha se S V …
        - S më tha se S V …
      notes: that-clause-with(se) reported-tense-shifts
      forms:
        - jam → tha se ishte
        - përfshin → tha se përfshinte
        - do të vonohet → tha se do të vonohej
    question-inside:
      name: Pyetja brenda një fjalie
      shape:
        - S V ku / sa / pse V S
        - S V nëse S V
      notes: indirect-question-with(nëse) question-word-first verb-after-question-word
      forms:
        - ku është? → a e dini ku është?
        - a është falas? → pyeti nëse ishte falas
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V tha=say+AORIST | L2 se=that-clause | V2 ishte=be+she+IMPERFECT@reported-tense-shifts | C2 e=LINKER rraskapitur=exhausted .
      clauses: 2=O
      also:
        - V S L2 V2 C2
        - Sara tha se ishte rraskapitur.
      not: se ishte > sa ishte @that-clause-with(se) / se ishin @verb-agrees / se qenë @form-needed(IMPERFECT)
    reporting-statements.2:
      say: S pronari=landlord | R më=i+DATIVE | V tha=tell+AORIST | L2 se=that-clause | S2 qiraja=rent-noun | V2 [ e=OBJECT ] përfshinte=include+IMPERFECT@reported-tense-shifts | O2 energjinë_elektrike=electricity .
      clauses: 2=O
      also: R V S L2 S2 V2 O2
      not: më tha se > tha më se @pronoun-before-verb / më tha sa / më tha të @that-clause-with(se)
    reporting-statements.3:
      say: S Nina=nina | V thotë=say | L2 se=that-clause@that-clause-with(se) | V2 është=be+she | C2 alergjike=allergic | M2 ndaj=to:ndaj kikirikëve=peanut .
      clauses: 2=O
      also:
        - S V L2 M2 V2 C2
        - V S L2 V2 C2 M2
      not: se është > se jetë @verb-form-after(se,INDICATIVE) / të është @that-clause-with(se) / se @word-needed(është)
    reporting-statements.4:
      say: S [ ti=you ] | R më=i+DATIVE | V@verb-after-clitics the=tell+you+AORIST | L2 se=that-clause | S2 salca=sauce | V2 nuk=not ishte=be+IMPERFECT@reported-tense-shifts | C2 djegëse=spicy !
      clauses: 2=O
      also:
        - (S R-V) L2 (S2 V2-C2)
        - (S R-V) L2 V2 S2 C2 / S2 S R V L2 V2 C2
    reporting-statements.5:
      say: S kompania_ajrore=airline | V njoftoi=announce+AORIST | L2 se=that-clause | S2 fluturimi=flight | V2 do=FUTURE të=SUBJUNCTIVE vonohej=late:vonohem+IMPERFECT@reported-tense-shifts .
      clauses: 2=O
      also: S V L2 V2 S2
      not: do të vonohej > do të vonoheshin @verb-agrees / do të vonuar @verb-form-after(të,SUBJUNCTIVE) / të do vonohej @word-before-word(do,të)
    question-inside.1:
      say: X [ a=QUESTION ] | V [ e=it ] dini=know+you:ju | P2 ku=where@indirect-question-with(ku) | V2 është=be | S2 farmacia=pharmacy më=SUPERLATIVE e=LINKER afërt=near-adj ?
      clauses: 2=O
      also: P2 V2 S2 , X V / S2 X V P2 V2 / X V S2 P2 V2
      not: ku është > është ku @question-word-first / ku a është @word-not-needed(a) / nëse ku është @word-not-needed(nëse)
    question-inside.2:
      say: S Mia=mia | V pyeti=ask+AORIST | L2 nëse=whether@indirect-question-with(nëse) | S2 dërgesa=delivery | V2 ishte=be+IMPERFECT | C2 falas=free-of-charge .
      clauses: 2=O
      also: S V L2 V2 (C2 S2)
      not: nëse > që / sikur / sepse @indirect-question-with(nëse)
    question-inside.3:
      say: V nuk=not [ e=it ] mbaj_mend=remember+i | M2 sa=how-much@indirect-question-with(sa) | V2 kushton=cost | S2 sigurimi=insurance .
      clauses: 2=O
      also: M2 V2 S2 , V / S2 V M2 V2 / V S2 M2 V2
      not: sa kushton sigurimi > sa sigurimi kushton @verb-after-question-word / nëse sa kushton sigurimi @word-not-needed(nëse) / sa kushtojnë sigurimi @verb-agrees
    question-inside.4:
      say: S profesoresha=professor+FEMININE | V shpjegoi=explain+AORIST | M2 pse=why@indirect-question-with(pse) | V2 dështoi=fail+AORIST | S2 eksperimenti=experiment .
      clauses: 2=O
      also: S V M2 S2 V2
    question-inside.5:
      say: X [ a=QUESTION ] | V mund=can | Vb të=SUBJUNCTIVE kontrolloni=check+you:ju | L2 nëse=whether@indirect-question-with(nëse) | V2 ka=PERFECT mbërritur=arrive | S2 pakoja=package [ ime=my ] ?
      clauses: 2=O
      also:
        - X V Vb L2 S2 V2
        - mund të kontrolloni a ka mbërritur pakoja ime?
        - S2 X V Vb L2 V2
        - a kontrolloni nëse ka mbërritur pakoja ime?
      not: nëse ka > sikur ka @word-for-this-sense(nëse,sikur) / ka nëse @linker-first / nëse kanë @verb-agrees
    story.1:
      say: S Leo=leo | V i=DATIVE thotë=tell | R@receiver-after-verb Tomit=tom | L2 se=that-clause | T2 sonte=tonight | V2@verb-before-new-subject do=FUTURE të=SUBJUNCTIVE vijë=come | S2@new-subject-last një=INDEFINITE kritik=critic i=LINKER famshëm=famous kuzhine=kitchen>food .
      clauses: 2=O
    story.2:
      say: S Tomi=tom | V nuk=not e=it di=know | C2 kush=who | V2 është=be | S2 kritiku=critic , | L3 prandaj=so | S3 çdo=every klient=customer>guest | V3 merr=get | O3 një=INDEFINITE ëmbëlsirë=dessert falas=free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T në=in>at mesnatë=midnight , | S Leo=leo | V telefonon=call | L2 dhe=and | V2 pyet=ask | L3 nëse=whether | S3 mbrëmja=evening | V3 shkoi=go+AORIST | M3 mirë=well .
      clauses: 2=main 3=O2
    story.4:
      say: S të_gjithë=everyone | V mbetën=remain+AORIST>be | C shumë=very të=LINKER kënaqur=delighted , | L2 por=but | S2 cili=which klient=customer>guest | V2 ishte=be+IMPERFECT | C2 kritiku=critic ?
      clauses: 2=main
    story.5:
      say: X më_fal=sorry , | V ngatërrova=confuse-mix-up+i+AORIST | O datat=date , | S2 kritikja=critic+FEMININE | V2 vjen=come | T2 nesër=tomorrow .
      clauses: 2=main
  questions:
    - Çfarë i jep Tomi çdo klienti? | Një ëmbëlsirë. | Një kafe. | Një zbritje.
    - Pse kërkon falje Leo? | Ngatërroi ditën. | Harroi të paguante. | E zgjoi Tomin.

at-work:
  title: Në punë
  patterns:
    asking-someone-to:
      name: T'i kërkosh ose t'i thuash dikujt të bëjë diçka
      shape:
        - S i V R të V …
        - S i V R të mos V …
      notes: ask-someone-with(të) receiver-case(DATIVE) negation-with(mos)
      forms:
        - i kërkon të përgatitë → i kërkoi të përgatiste
        - u thotë të mos flasin → u tha të mos flisnin
    how-long-since:
      name: Prej sa kohësh dhe që kur
      shape:
        - S V prej T
        - S V që nga T
      notes: present-for-continuing since-with(prej) preposition-takes-case(prej,ABLATIVE)
      forms:
        - gjashtë vjet → prej gjashtë vjetësh
        - tri orë → prej tri orësh
        - e marta → që nga e marta
  sentences:
    asking-someone-to.1:
      say: S zonja_Novak=ms-novak | V i=DATIVE kërkoi=ask-request+AORIST | R Mias=mia+DATIVE | V2 të=SUBJUNCTIVE@ask-someone-with(të) përgatiste=prepare+IMPERFECT | O2 një=INDEFINITE prezantim=presentation .
      clauses: 2=O
      also: (R S) V V2 O2
      not: Mias të përgatiste > Mian të përgatiste @receiver-case(DATIVE) / Mias përgatiste @word-needed(të) / Mias të përgatiti @verb-form-after(të,SUBJUNCTIVE)
    asking-someone-to.2:
      say: S shefja=boss+FEMININE [ ime=my ] | R më=i+DATIVE | V tha=tell-instruct+AORIST | V2 të=SUBJUNCTIVE@ask-someone-with(të) përditësoja=update+IMPERFECT | O2 faqen_e_internetit=website .
      clauses: 2=O
      also: R V S V2 O2
      not: të përditësoja > përditësoja @word-needed(të) / të përditësova / të përditësuar @verb-form-after(të,SUBJUNCTIVE)
    asking-someone-to.3:
      say: X [ a=QUESTION ] | V doni=want+you:ju | L2 [ që=that-clause:që ] | S2 [ unë=i ] | V2 të=SUBJUNCTIVE@ask-someone-with(të) marr_pjesë=attend+i | P2 në=in mbledhje=meeting ?
      clauses: 2=O
      also: X V L2 V2 (S2 P2)
    asking-someone-to.4:
      say: S Omari=omar | V u=DATIVE+PLURAL tha=tell-instruct+AORIST | R nxënësve=student:nxënës+DATIVE [ të_tij=his ] | V2 të=SUBJUNCTIVE mos=not:mos@negation-with(mos) e=he+ACCUSATIVE ndërprisnin=interrupt+IMPERFECT .
      clauses: 2=O
      also: (R S) V V2
      not: të mos e > të nuk e / nuk të e @negation-with(mos) / të e mos @word-before-word(mos,e)
    asking-someone-to.5:
      say: X [ ju_lutem=please ] , | V u=they+DATIVE kërkoni=ask-request+IMPERATIVE | R [ atyre=they+DATIVE ] | V2 t'i=SUBJUNCTIVE+OBJECT@ask-someone-with(të) dorëzojnë=deliver | O2 mallrat=goods | T2 të_hënën=monday .
      clauses: 2=O
      also: X , V R (V2 T2 O2 / O2 V2 T2 / T2 V2 O2) / V R V2 (O2 T2) , X / V R , X , V2 (O2 T2)
      not: t'i dorëzojnë > dorëzojnë @word-needed(të) / t'i dorëzuar / t'i dorëzuan @verb-form-after(të,SUBJUNCTIVE)
    how-long-since.1:
      say: S Sara=sara | V punon=work@present-for-continuing | P në=in>at këtë=this klinikë=clinic | T prej=since:prej>for-duration@since-with(prej) gjashtë=six vjetësh=year+ABLATIVE .
      also:
        - S V T P / (T S) V P / P S V T
        - T V S P
        - P V S T / T P V S
      not: prej gjashtë vjetësh > prej gjashtë vitet / prej gjashtë vit @preposition-takes-case(prej,ABLATIVE) / për gjashtë vjetësh @word-for-this-sense(prej,për)
    how-long-since.2:
      say: T prej=since:prej@since-with(prej) sa_kohësh=how-long | V jeni=be+you:ju@present-for-continuing | C gazetar=journalist ?
      also: C T V
      not: prej sa_kohësh jeni > sa_kohësh prej jeni @word-before-noun(prej) / prej sa_kohësh je @polite-you(jeni) / nga sa_kohësh jeni @word-for-this-sense(prej,nga)
    how-long-since.3:
      say: V [ po=PROGRESSIVE ] e=OBJECT presim=wait+we@present-for-continuing | O vendimin=decision tuaj=your:juaj | T që_nga=since@since-with(që_nga) e_marta=tuesday .
      also:
        - T V O / V T O / O V T
        - po presim vendimin tuaj që nga e marta.
        - që nga e marta po presim vendimin tuaj.
        - po presim që nga e marta vendimin tuaj.
        - (T O) V
      not: që_nga e_marta > që_nga të_martës @preposition-takes-case(që_nga,NOMINATIVE) / për e_marta @since-with(që_nga) / e_marta që_nga @word-before-noun(që_nga)
    how-long-since.4:
      say: S [ ai=he ] | V është=be@present-for-continuing | C i=LINKER papunë=unemployed | L2 që_kur=since:që_kur@since-with(që_kur) | V2 u=REFLEXIVE mbyll=close+AORIST | S2 fabrika=factory .
      also:
        - S V C L2 S2 V2 / L2 (S2 V2) , S V C / S , L2 V2 S2 , V C
        - S , L2 S2 V2 , V C
    how-long-since.5:
      say: V [ po=PROGRESSIVE ] i=OBJECT analizoj=analyze+i@present-for-continuing | O këto=this rezultate=result | T prej=since:prej>for-duration tri=three orësh=hour+ABLATIVE@preposition-takes-case(prej,ABLATIVE) .
      also:
        - T V O / V T O / O V T
        - po analizoj këto rezultate prej tri orësh.
        - prej tri orësh po analizoj këto rezultate.
        - po analizoj prej tri orësh këto rezultate.
        - (T O) V
      not: orësh > orën / orët / ora @preposition-takes-case(prej,ABLATIVE)
    story.1:
      say: S zonja_Novak=ms-novak | V i=DATIVE kërkon=ask-request | R Mias=mia | V2 të=SUBJUNCTIVE krijojë=create>design-verb | O2 një=INDEFINITE logo=logo | R2 për=for një=INDEFINITE furrë_buke=bakery .
      clauses: 2=O
    story.2:
      say: V po=PROGRESSIVE vizatoj=draw+i | T që_nga=since e_hëna=monday | L2 dhe=and | S2 çdo=every ide=idea | V2 është=be | C2 e=LINKER kotë=useless !
      clauses: 2=main
    story.3:
      say: S zonja_Novak=ms-novak | V refuzon=reject | O dhjetë=ten vizatime=drawing , | L2 por=but | V2 ngul_sytë=stare | P2 te=at një=INDEFINITE rreth=circle i=LINKER thjeshtë=plain ngjyrë=color kafe=brown .
      clauses: 2=main
    story.4:
      say: V dua=want+i | V2 t'ia=SUBJUNCTIVE+DATIVE+OBJECT dërgoni=send+you:ju | R2 furrtarit=baker | O2 këtë=this biskotë=cookie të=LINKER mrekullueshme=magnificent .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V pohon_me_kokë=nod | L2 dhe=and | V2 falënderon=thank | M2 fshehurazi=secretly | O2 filxhanin=cup e=of kafesë=coffee | S3 që=RELATIVE | V3 la=leave-behind+AORIST | O3 shenjën=mark .
      clauses: 2=main 3=in-O2
  questions:
    - Kujt i duhet një logo? | Një furrtari. | Një mjeku. | Një floktari.
    - Nga erdhi rrethi ngjyrë kafe? | Nga një filxhan kafeje. | Nga një stilolaps i prishur. | Nga një biskotë me çokollatë.

then-and-now:
  title: Dikur dhe sot
  patterns:
    past-habits:
      name: Zakonet e dikurshme
      shape: dikur S V+nte O
      notes: past-habit-with(luaja) imperfective-for-ongoing
      forms:
        - luaj → luaja, luaje, luante
        - notojmë → notonim, notonit, notonin
    start-stop-become:
      name: Të fillosh, të ndalosh dhe të bëhesh
      shape:
        - S filloi të V
        - S pushoi së V
        - S bëhet C
      notes: start-stop-with(filloj_të) verb-form-after(pushoj_së,VERBAL_NOUN) become-with(bëhem)
      forms:
        - shkon → ka filluar të shkojë
        - kollitet → ka pushuar së kollituri
  sentences:
    past-habits.1:
      say: T [ dikur=formerly ] | V luaja=play-music+i+IMPERFECT@past-habit-with(luaja) | O [ në=in ] flaut=flute | Tb çdo=every ditë=day .
      also:
        - T V Tb O / (T Tb) V O / V O Tb T / V T O Tb
        - Tb V O T / V T Tb O
      not: luaja > luaj @tense-matches-time / luajtur @past-habit-with(luaja) / isha luaja @word-not-needed(isha)
    past-habits.2:
      say: T [ dikur=formerly ] | S zoti_Silva=mr-silva | V projektonte=design-verb+IMPERFECT@past-habit-with(projektonte) | O motorë=engine për=for anije=ship .
      also:
        - S (T V) O / S V O T
        - S V T O
      not: projektonte > projekton @tense-matches-time / projektoja / projektonin @verb-agrees
    past-habits.3:
      say: T [ dikur=formerly ] | V notonim=swim+we+IMPERFECT@past-habit-with(notonim) | P afër=near ujëvarës=waterfall .
      also: (T V P)
    past-habits.4:
      say: X [ a=QUESTION ] | V mblidhnit=collect+you:ju+IMPERFECT@past-habit-with(mblidhnit) | O kartolina=postcard | T [ dikur=formerly ] ?
      also: (X-V O T)
      not: mblidhnit > mblidhni @tense-matches-time / mblidhje @polite-you(mblidhnit) / mbledhur @past-habit-with(mblidhnit)
    past-habits.5:
      say: T [ dikur=formerly ] | S prindërit=parent [ e_mi=my ] | V nuk=not [ e=OBJECT ] kyçnin=lock+IMPERFECT@past-habit-with(kyçnin) | O derën=door .
      also:
        - S (T V) O / S V O T
        - S V T O
      not: kyçnin > kyçin @tense-matches-time / kyçte / kyçnim @verb-agrees
    start-stop-become.1:
      say: S Mia=mia | V ka=PERFECT filluar=start@start-stop-with(filloj_të) | Vb të=SUBJUNCTIVE shkojë=go | P në=to palestër=gym .
      also: V Vb P S / V S Vb P
      not: të shkojë > të shkon / shkuar @verb-form-after(filloj,SUBJUNCTIVE) / shkojë @word-needed(të)
    start-stop-become.2:
      say: X [ a=QUESTION ] | V@verb-before-subject-after(a) ka=PERFECT pushuar=stop-doing@start-stop-with(pushoj_së) | S@subject-after-verb vajza=daughter juaj=your:juaj | Vb së=LINKER kollituri=cough+VERBAL_NOUN | T natën=night ?
      also:
        - S X V Vb T / X V Vb (S T)
        - T X V S Vb / (T S) X V Vb
      not: së kollituri > kollituri @word-needed(së) / së kollitet / së kollitur @form-of-word(kollitem,së_kollituri)
    start-stop-become.3:
      say: T pas=after diplomimit=graduation | S Nina=nina | V dëshiron=want:dëshiroj | Vb të=SUBJUNCTIVE bëhet=become@become-with(bëhem) | C studiuese=researcher+FEMININE .
      also: S V Vb C T / S T V Vb C / S V T Vb C
      not: të bëhet > të bëjë @word-for-this-sense(bëhem,bëj) / bëhet @word-needed(të) / të bëhem @verb-agrees
    start-stop-become.4:
      say: V pushova=stop-doing+i+AORIST@start-stop-with(pushoj_së) | Vb së=LINKER rruari=shave+VERBAL_NOUN , | L2 sepse=because | V2 doja=want+i+IMPERFECT | V2b [ të=SUBJUNCTIVE mbaja=keep ] | O2 mjekër=beard .
      also: L2 V2 V2b O2 , V Vb
    start-stop-become.5:
      say: S klima=climate | P@place-after-subject në=in këtë=this rajon=region | V [ po=PROGRESSIVE ] bëhet=become@become-with(bëhem) | C më=COMPARATIVE e=LINKER thatë=dry .
      also:
        - P S V C / S V C P / V C S P
        - P V (S C)
      not: po bëhet > po bën @word-for-this-sense(bëhem,bëj) / po bëhen @verb-agrees / është bëhet @progressive-with(po)
    story.1:
      say: T dikur=formerly | S zoti_Silva=mr-silva | V kërcente=dance+IMPERFECT | M me=with gruan=wife e_tij=his | P pranë=next-to shatërvanit=fountain .
    story.2:
      say: L2 pasi=after:pasi | S2 ajo=she | V2 vdiq=die+AORIST , | S ai=he | V pushoi=stop-doing+AORIST | Vb së=LINKER shkuari=go+VERBAL_NOUN | P atje=there | L3 dhe=and | V3 mbeti=remain+AORIST>become | C3 i=LINKER vetmuar=lonely .
      clauses: 3=main
    story.3:
      say: T një=one të_diel=sunday , | S Omari=omar | O e=he | V çon=take-somewhere | P atje=there | L2 dhe=and | V2 fillon=start | V2b të=SUBJUNCTIVE luajë=play-music | O2 këngën=song e_saj=her të=LINKER preferuar=favorite .
      clauses: 2=main
    story.4:
      say: S vajza=daughter e=LINKER vogël=small e=of Omarit=omar | V i=DATIVE kap=grab | O duart=hand+PLURAL | R@receiver-after-verb zotit_Silva=mr-silva | L2 dhe=and | S2 të_dy=both>they | V2 kërcejnë=dance .
      clauses: 2=main
    story.5:
      say: S edhe=also gruaja=wife ime=my | V m'i=i+OBJECT shkelte=step-verb+IMPERFECT | O këmbët=foot !
  questions:
    - Ku kërcenin dikur zoti Silva dhe gruaja e tij? | Pranë shatërvanit. | Mbi urë. | Në kopshtin e tyre.
    - Kush kërcen tani me zotin Silva? | Vajza e Omarit. | Gruaja e Omarit. | Nëna e Omarit.

the-news:
  title: Lajmet
  patterns:
    what-was-done:
      name: Të thuash çfarë iu bë diçkaje
      shape:
        - S u V nga E
        - S do të V+het
        - S është V
      notes: passive-with(u) agent-with(nga)
      forms:
        - dëmtoi → u dëmtua
        - arrestuan → u arrestuan
        - do të rindërtojë → do të rindërtohet
        - ka zbuluar → është zbuluar
    people-in-general:
      name: Çfarë bëjnë njerëzit në përgjithësi
      shape:
        - P V+het …
        - njerëzit V O
        - duhet V …
      notes: people-in-general-with(gatuhet) people-in-general-with(njerëzit)
      forms:
        - gatuaj → gatuhet
        - ha → hahet
        - besoj → duhet besuar
  sentences:
    what-was-done.1:
      say: S ura=bridge e=LINKER vjetër=old | V u=PASSIVE@passive-with(u) dëmtua=damage-verb+AORIST | E nga=by@agent-with(nga) stuhia=storm .
      also: E V S / V (S E)
      not: u dëmtua nga > dëmtua nga @word-needed(u) / u dëmtoi nga @form-of-word(dëmtoi,u_dëmtua) / u dëmtua me @agent-with(nga)
    what-was-done.2:
      say: S dy=two burra=man | V u=PASSIVE@passive-with(u) arrestuan=arrest+AORIST | T dje=yesterday | P në=in>at kufi=border .
      also: (S V T P)
      not: u arrestuan > arrestuan u @word-before-word(u,arrestuan) / u arrestua @verb-agrees / ishin arrestuan @passive-with(u)
    what-was-done.3:
      say: S biblioteka=library | V [ do=FUTURE të=SUBJUNCTIVE ] rindërtohet=rebuild+PASSIVE@passive-with(rindërtohet) | T vitin=year e=LINKER ardhshëm=next .
      also: (S V T)
      not: rindërtohet > rindërtojë / rindërtuar @form-needed(PASSIVE) / rindërtohen @verb-agrees
    what-was-done.4:
      say: P në=in një=INDEFINITE shpellë=cave | V@verb-before-new-subject është=PERFECT+PASSIVE@passive-with(është_zbuluar) zbuluar=discover | S@new-subject-last një=INDEFINITE merimangë=spider e=LINKER rrallë=rare .
      also:
        - S V P / V (S P)
        - P S V
    what-was-done.5:
      say: S [ ne=we ] | V nuk=not u=PASSIVE@passive-with(u) paralajmëruam=warn+we+AORIST | M për=about rreziqet=risk+PLURAL .
      also:
        - (M S) V
        - M V S / V S M
      not: nuk u paralajmëruam > u nuk paralajmëruam @word-before-word(nuk,u) / nuk u paralajmëruan @verb-agrees / nuk ishim paralajmëruam @passive-with(u)
    people-in-general.1:
      say: P në=in Indi=india | V gatuhet=cook+IMPERSONAL@people-in-general-with(gatuhet) | M me=with shumë=many erëza=spice të=LINKER ndryshme=different .
      also: V (M P)
      not: gatuhet > gatuhem / gatuar @people-in-general-with(gatuhet) / u gatuhet @word-not-needed(u)
    people-in-general.2:
      say: S njerëzit=people+DEFINITE@people-in-general-with(njerëzit) | V çojnë_dëm=waste | O [ një=INDEFINITE ] sasi=amount të=LINKER stërmadhe=huge ushqimi=food+ABLATIVE .
      also: njerëzit çojnë dëm një sasi ushqimi të stërmadhe.
      not: njerëzit çojnë_dëm > njerëzit çon_dëm @verb-agrees / njerëzve çojnë_dëm @subject-case(NOMINATIVE) / njeri çojnë_dëm @definite-for-general
    people-in-general.3:
      say: V nuk=not duhet=should+one-general | Vb besuar=believe+PARTICIPLE@people-in-general-with(duhet_besuar) | O çdo=every titull=headline .
      also: O V Vb
      not: duhet besuar > duhet beson / duhet të besuar @people-in-general-with(duhet_besuar) / besuar duhet @word-before-word(duhet,besuar)
    people-in-general.4:
      say: M si=how | V festohet=celebrate+PASSIVE@people-in-general-with(festohet) | T zakonisht=normally | S një=INDEFINITE dasmë=wedding | P këtu=here ?
      also: M V (T S P) / P M V (T S) / T M V (S P) / (P T) M V S
    people-in-general.5:
      say: P në=in fshatrat=village bregdetare=coastal | T përgjithësisht=generally | V@verb-before-new-subject hahet=eat+PASSIVE@people-in-general-with(hahet) | S@new-subject-last më_shumë=more peshk=fish .
      also:
        - T P V S / P V T S / T V S P / V T S P
        - P V S T / T V P S
      not: hahet > hahen @verb-agrees / ngrënë @people-in-general-with(hahet) / u hahet @word-not-needed(u)
    story.1:
      say: S njerëzit=people | V i=OBJECT lexojnë=read | T rrallë=rarely | O artikujt=article seriozë=serious të=of Leos=leo për=about ekonominë=economy .
    story.2:
      say: T një_ditë=one-day , | S ai=he | V ngjitet=climb | P në=to një=INDEFINITE pemë=tree | L2 për=for>so-that | V2@infinitive-first të=INFINITIVE shpëtuar=rescue | O2 një=INDEFINITE papagall=parrot | L3 dhe=and | V3 nuk=not zbret=descend dot=can:dot .
      clauses: 3=main
    story.3:
      say: S papagalli=parrot | V fluturon=fly | P për=for>to në=to shtëpi=home , | L2 kurse=whereas>but | S2 Leo=leo | V2 shpëtohet=rescue+PASSIVE | E2 nga=by zjarrfikësit=firefighter .
      clauses: 2=main
    story.4:
      say: T të_nesërmen=next:e_nesërme në=in mëngjes=morning , | S fotografia=photo e_tij=his | V botohet=publish+PASSIVE>print | P në=in çdo=every gazetë=newspaper .
    story.5:
      say: T pas=after dhjetë=ten vjetësh=year , | Tb më_në_fund=finally | V u=REFLEXIVE bëra=become+i+AORIST>be | C i=LINKER famshëm=famous>celebrity !
  questions:
    - Për çfarë flasin artikujt e Leos? | Për ekonominë. | Për kafshët e egra. | Për njerëzit e famshëm.
    - Çfarë ndodh me papagallin? | Fluturon për në shtëpi. | E kapin zjarrfikësit. | Mbetet në pemë.

guessing:
  title: Hamendjet
  patterns:
    what-may-be:
      name: Çfarë mund të jetë e vërtetë
      shape:
        - S mund të V …
        - S mund të mos V …
      notes: possibility-with(mund) verb-form-after(të,SUBJUNCTIVE) negation-with(mos)
      forms:
        - është, janë → mund të jetë, mund të jenë
        - ka → mund të ketë
    must-or-seems:
      name: Çfarë duhet të jetë ose duket e vërtetë
      shape:
        - S duhet të jetë C
        - S duket C
      notes: deduction-with(duhet) seeming-with(duket)
      forms:
        - është → duhet të jetë
        - ka → duhet të ketë
        - ai duket → ata duken
  sentences:
    what-may-be.1:
      say: S çelësat=key+PLURAL | V mund=may@possibility-with(mund) | Vb të=SUBJUNCTIVE jenë=be | P në=in çantën=bag>backpack tënde=your [ të=of shpinës=back-body>backpack ] .
      also: V Vb P S / P V Vb S
      not: jenë > janë @verb-form-after(të,SUBJUNCTIVE) / jetë / jemi @verb-agrees
    what-may-be.2:
      say: S [ ju=you:ju ] | V mund=may@possibility-with(mund) | Vb të=SUBJUNCTIVE keni=have | O [ një=INDEFINITE ] infeksion=infection të=LINKER lehtë=mild .
    what-may-be.3:
      say: T sonte=tonight | V mund=may@possibility-with(mund) | Vb të=SUBJUNCTIVE ketë=exist | O@existing-thing-after-verb [ një=INDEFINITE ] stuhi_bore=snowstorm .
      also: V Vb (O T)
      not: të ketë > të ka / ka / të pasur @verb-form-after(mund,SUBJUNCTIVE)
    what-may-be.4:
      say: V mos=not:mos i=OBJECT hani=eat+IMPERATIVE | O ato=that kërpudha=mushroom , | L2 [ sepse=because ] | V2 mund=may@possibility-with(mund) | V2b të=SUBJUNCTIVE jenë=be+they | C2 helmuese=poisonous .
      also:
        - O V , L2 V2 V2b C2
        - mos hani ato kërpudha, sepse mund të jenë helmuese.
        - L2 V2 V2b C2 , (V O)
      not: mund të jenë > mundin të jenë @word-never-changes(mund) / mund të janë @verb-form-after(të,SUBJUNCTIVE) / mund të jetë @verb-agrees
    what-may-be.5:
      say: V mund=may@possibility-with(mund) | Vb të=SUBJUNCTIVE mos=not:mos@negation-with(mos) arrijmë=reach+we | P në=to port=harbor | T para=before perëndimit_të_diellit=sunset .
      also: V Vb T P / T V Vb P / P V Vb T
      not: të mos arrijmë > të nuk arrijmë / jo të arrijmë @negation-with(mos) / të arrijmë mos @negation-before-verb
    must-or-seems.1:
      say: V duhet=must-deduction@deduction-with(duhet) | Vb të=SUBJUNCTIVE jeni=be+you:ju | C shumë=very krenare=proud+FEMININE | M për=for vajzën=daughter tuaj=your:juaj .
      also: M V Vb C
      not: duhet të jeni > duheni të jeni @word-never-changes(duhet) / duhet të jesh @polite-you(jeni) / të duhet jeni @word-before-word(duhet,të)
    must-or-seems.2:
      say: S zonja_Novak=ms-novak | V duket=seem@seeming-with(duket) | C e=LINKER kënaqur=satisfied | M me=with përparimin=progress tim=my .
      also:
        - M S V C / V C S M
        - M V C S
      not: duket e > duken e @verb-agrees / duket i @adjective-agrees / duhet e @word-for-this-sense(duket,duhet)
    must-or-seems.3:
      say: V duhet=must-deduction@deduction-with(duhet) | Vb të=SUBJUNCTIVE ketë=exist | O@existing-thing-after-verb [ një=INDEFINITE ] gabim=mistake | P në=in këto=this llogaritje=calculation .
      also: P V Vb O / V Vb P O
      not: të ketë > të ka / ka / të pati @verb-form-after(duhet,SUBJUNCTIVE)
    must-or-seems.4:
      say: S çmimet=price+PLURAL | P@place-after-subject në=in>at këtë=this hotel=hotel | V duken=seem@seeming-with(duken) | C të=LINKER arsyeshme=reasonable .
      also:
        - P S V C / S V C P / V C S P
        - P V C S
    must-or-seems.5:
      say: S ky=this byzylyk=bracelet | V është=be | C shumë=very i=LINKER lirë=cheap , | L2 prandaj=so | V2 duhet=must-deduction@deduction-with(duhet) | V2b të=SUBJUNCTIVE jetë=be+it | C2 fals=fake .
      clauses: 2=main
      also:
        - V C S , L2 V2 V2b C2
        - ky byzylyk është shumë lirë, prandaj duhet të jetë fals.
      not: të jetë > të është / të qenë @verb-form-after(të,SUBJUNCTIVE) / të jenë @verb-agrees
    story.1:
      say: S Sara=sara | V vjen=come | P në=to shtëpi=home | L2 dhe=and | V2 gjen=find | P2 mbi=on tavolinë=table | O2 një=INDEFINITE send=object të=LINKER zi=black të=LINKER çuditshëm=strange .
      clauses: 2=main
    story.2:
      say: V mendon=think+she | L2 se=that-clause | V2 mund=may | V2b të=SUBJUNCTIVE jetë=be+it | C2 një=INDEFINITE gur=rock | M2@manner-after-verb për=for mësimin=lesson e=of Omarit=omar mbi=on>about vullkanet=volcano .
      clauses: 2=O
    story.3:
      say: S ky=this | V duhet=must-deduction | Vb të=SUBJUNCTIVE jetë=be | C një=one milion=million vjet=year i=LINKER vjetër=old !
    story.4:
      say: S Omari=omar | V duket=seem | C në_siklet=embarrassed | L2 dhe=and | V2 vë=put | M2 pa_zhurmë=quietly | O2 një=INDEFINITE qiri=candle | P2 mbi=on të=it .
      clauses: 2=main
    story.5:
      say: S Sara=sara | O e=he | V puth=kiss | L2 dhe=and | V2 ha=eat | M2 trimërisht=bravely | O2 një=INDEFINITE copë=piece nga=from>of torta=cake e=of ditëlindjes=birthday së_saj=her .
      clauses: 2=main
  questions:
    - Çfarë mendon Sara se është sendi? | Një gur. | Një kapelë. | Një lodër.
    - Çfarë është në të vërtetë sendi? | Një tortë. | Një llambë. | Një bukë.

obstacles:
  title: Pengesat
  patterns:
    too-or-enough:
      name: Kur diçka është e tepërt ose e mjaftueshme
      shape:
        - S V tepër C për …
        - S V aq C sa të V
      notes: too-much-with(tepër) enough-with(aq_…_sa) verb-form-after(sa_të,SUBJUNCTIVE)
    against-expectation:
      name: Kur diçka vlen gjithsesi
      shape:
        - megjithëse S V , S V
        - S V , edhe pse S V
      notes: although-with(megjithëse) although-with(edhe_pse) verb-form-after(megjithëse,INDICATIVE)
  sentences:
    too-or-enough.1:
      say: S kjo=this rrugë=street | V është=be | C tepër=too@too-much-with(tepër) e=LINKER ngushtë=narrow | M për=for [ një=INDEFINITE ] autobus=bus .
      also:
        - (M S) V C / V C S M
        - M V C S
      not: tepër e ngushtë > e tepër ngushtë @word-before-word(tepër,e) / tepër i ngushtë @adjective-agrees / tepërt e ngushtë @word-never-changes(tepër)
    too-or-enough.2:
      say: S thika=knife | V nuk=not është=be | C aq=so-degree>enough@enough-with(aq_…_sa) e=LINKER mprehtë=sharp | L2 sa=as:sa | V2 të=SUBJUNCTIVE presë=cut | O2 ananasin=pineapple .
      also: V C S L2 V2 O2
      not: sa të presë > se të presë @fixed-pair(aq,sa) / sa të pret @verb-form-after(të,SUBJUNCTIVE) / sa presë @word-needed(të)
    too-or-enough.3:
      say: V nuk=not kam=have+i | O durim=patience të=LINKER mjaftueshëm=enough:i_mjaftueshëm@enough-with(i_mjaftueshëm) | L2 për=for | V2@infinitive-first të=INFINITIVE luajtur=play | O2 shah=chess .
      also:
        - L2 V2 O2 V O
        - nuk kam mjaftueshëm durim për të luajtur shah.
        - nuk kam durim mjaftueshëm për të luajtur shah.
        - për të luajtur shah nuk kam mjaftueshëm durim.
        - për të luajtur shah nuk kam durim mjaftueshëm.
    too-or-enough.4:
      say: P në=in oqean=ocean | V ka=exist | O@existing-thing-after-verb tepër=too@too-much-with(tepër) plastikë=plastic .
      also: V (O P)
      not: tepër plastikë > tepër plastikat / tepër plastikën @form-needed(INDEFINITE) / tepër të plastikë @word-not-needed(të)
    too-or-enough.5:
      say: X [ a=QUESTION ] | V@verb-before-subject-after(a) është=be | S djali=son juaj=your:juaj | C aq=so-degree>enough@enough-with(aq_…_sa) i=LINKER madh=big>old | L2 sa=as:sa | V2 të=SUBJUNCTIVE udhëtojë=travel | M2 vetëm=alone ?
      also: S X V C L2 V2 M2 / X V C S L2 V2 M2
      not: sa të udhëtojë > se të udhëtojë @fixed-pair(aq,sa) / sa të udhëton @verb-form-after(të,SUBJUNCTIVE) / sa udhëtojë @word-needed(të)
    against-expectation.1:
      say: L2 megjithëse=although@although-with(megjithëse) | S2 shtegu=path | V2 ishte=be+IMPERFECT | C2 i=LINKER pjerrët=steep , | V arritëm=reach+we+AORIST | P në=to majë=top .
      also:
        - V P , L2 (S2 V2-C2) / L2 V2 C2 S2 , V P
        - shtegu ishte i pjerrët, megjithatë arritëm në majë.
        - megjithëse shtegu ishte i pjerrët, megjithatë arritëm në majë.
        - L2 V2 S2 C2 , V P
      not: megjithëse > megjithatë @word-for-this-sense(megjithëse,megjithatë) / me_gjithë / përveç @although-with(megjithëse)
    against-expectation.2:
      say: L2 megjithëse=although@although-with(megjithëse) | V2 është=be+she | C2 e=LINKER talentuar=talented , | S [ ajo=she ] | V nuk=not ka=have | O shumë=much vetëbesim=confidence .
      also:
        - S V O , L2 V2 C2 / L2 S V2 C2 , V O / S , L2 V2 C2 , V O
        - L2 C2 , S V O ~V2
      not: megjithëse është > megjithëse jetë @verb-form-after(megjithëse,INDICATIVE) / është megjithëse @linker-first / me_gjithë është @word-for-this-sense(megjithëse,me_gjithë)
    against-expectation.3:
      say: V e=OBJECT dua=love+i | O profesionin=profession tim=my , | L2 megjithëse=although@although-with(megjithëse) | T2 shpesh=often | V2 është=be+it | C2 stresues=stressful .
      also:
        - (V O) , L2 (T2 V2 C2 / V2 T2 C2 / V2 C2 T2) / L2 (T2 V2) C2 , (V O)
        - dua profesionin tim, megjithëse shpesh është stresues.
        - dua profesionin tim, megjithëse është shpesh stresues.
        - megjithëse shpesh është stresues, dua profesionin tim.
        - megjithëse është shpesh stresues, dua profesionin tim.
        - L2 V2 C2 T2 , (V O)
    against-expectation.4:
      say: L2 megjithëse=although@although-with(megjithëse) | V2 grinden=argue+they | T2 shpesh=often , | S [ ata=they ] | V [ e=OBJECT ] respektojnë=respect-verb | O njëri-tjetrin=each-other .
      also: L2 T2 V2 , S V O / S V O , L2 (V2 T2) / L2 S (V2 T2) , V O / S , L2 (V2 T2) , V O
      not: megjithëse grinden > megjithëse të grinden @verb-form-after(megjithëse,INDICATIVE) / me_gjithë grinden @word-for-this-sense(megjithëse,me_gjithë) / grinden megjithëse @linker-first
    against-expectation.5:
      say: S [ ai=he ] | O më=i+ACCUSATIVE | V@verb-after-clitics njohu=recognize+AORIST , | L2 edhe_pse=although:edhe_pse@although-with(edhe_pse) | V2 mbaja=carry+i+IMPERFECT>wear | O2 kaskë=helmet .
      also: L2 V2 O2 , S O V / S , L2 V2 O2 , O V
      not: edhe_pse mbaja > edhe mbaja @word-needed(pse) / edhe_pse të mbaja @verb-form-after(edhe_pse,INDICATIVE) / mbaja edhe_pse @linker-first
    story.1:
      say: S restoranti=restaurant i=of Tomit=tom | V është=be | C tepër=too i=LINKER vogël=small | M për=for festën=party e=of ditëlindjes=birthday së=of Ninës=nina .
    story.2:
      say: L2 megjithëse=although | V2 ka=have+he | O2 mjaft=enough ushqim=food | R2 për=for të_gjithë=everyone , | S ai=he | V ka=have | O vetëm=only dymbëdhjetë=twelve karrige=chair .
    story.3:
      say: L2 megjithëse=although | V2 e=OBJECT urren=hate | O2 muzikën=music e=LINKER lartë=high>loud , | S zoti_Silva=mr-silva | V ofron=offer | M bujarisht=generously | O kopshtin=garden e_tij=his .
    story.4:
      say: T në=in>at mesnatë=midnight , | S studentët=student | V janë=be | C tepër=too të=LINKER lodhur=tired | M për=for të=INFINITIVE kërcyer=dance | L2 dhe=and | S2 muzika=music | V2 ndalon=stop .
      clauses: 2=main
    story.5:
      say: O@fragment-alone vetëm=only edhe=also>more një=one këngë=song , | X ju_lutem=please , | L2 dhe=and | M2@fragment-alone pak=a-little më=COMPARATIVE fort=hard-adv>loudly !
      clauses: 2=main
  questions:
    - Çfarë nuk i mjaftojnë Tomit? | Karriget. | Ushqimet. | Pjatat.
    - Kush kërkon më shumë muzikë në mesnatë? | Zoti Silva. | Nina. | Studentët.
