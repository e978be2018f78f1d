people-and-things:
  title: Inimesed ja asjad
  patterns:
    one-who-does:
      name: Kirjeldamine selle kaudu, mida keegi või miski teeb
      shape:
        - S V O , kes V …
        - S , mis V … , V …
      notes: relative-after-noun relative-with(kes) animate-or-thing(kes,mis)
      forms:
        - mehaanik → mehaanik, kes parandab
        - praam → praam, mis läheb
    thing-acted-on:
      name: Kirjeldamine selle kaudu, mida millegagi tehakse
      shape:
        - S , mille S V , V C
        - S V O , mille S V
      notes: relative-word-form relative-word-first whole-or-partial-object
      forms:
        - mis → mille, mida
        - kes → kelle, keda
  sentences:
    one-who-does.1:
      say: S [ ma=i ] | V tunnen=know-person | O [ üht=one ] mehaanikut=mechanic , | S2 kes=RELATIVE@relative-with(kes) | V2 parandab=repair | O2 vanu=old mootorrattaid=motorcycle+PLURAL .
      clauses: 2=in-O
      also: S V O , S2 O2 V2
      not: kes > mis @animate-or-thing(kes,mis) / keda / kelle @relative-word-form
    one-who-does.2:
      say: S naine=woman , | S2 kes=RELATIVE@relative-with(kes) | V2 elab=live | P2 ülakorrusel=upstairs , | V on=be | C arhitekt=architect .
      clauses: 2=in-S
      also: S , S2 P2 V2 , V C
      not: kes > mis @animate-or-thing(kes,mis) / kes ta @word-not-needed(ta) / keda @relative-word-form
    one-who-does.3:
      say: X [ kas=QUESTION ] | S see=this | V on=be | C [ see=that ] praam=ferry , | S2 mis=RELATIVE@animate-or-thing(kes,mis) | V2 läheb=go | P2 saarele=island+to ?
      clauses: 2=in-C
      also: (X S V / V S) C , S2 (V2 P2)
      not: mis > kes @animate-or-thing(kes,mis) / mida / mille @relative-word-form
    one-who-does.4:
      say: S [ me=we ] | V vajame=need | O vabatahtlikke=volunteer+PLURAL , | S2 kes=RELATIVE@relative-with(kes) | V2 räägivad=speak | M2 soravalt=fluently | O2 kaht=two keelt=language .
      clauses: 2=in-O
      also: S V O , S2 (V2 O2 M2 / (O2 M2) V2)
    one-who-does.5:
      say: E [ minu=my ] naabritel=neighbor+PLURAL+ADESSIVE | V on=be>have | S kutsikas=puppy , | S2 kes=RELATIVE@animate-or-thing(kes,mis) | V2 haugub=bark | T2 kogu=whole>all öö=night .
      clauses: 2=in-S
      also: E V S , S2 T2 V2
    thing-acted-on.1:
      say: S pirukas=pie , | O2 mille=RELATIVE+GENITIVE@relative-word-form | S2 Tom=tom | V2 küpsetas=bake+PAST , | V on=be | C [ väga=very ] maitsev=delicious .
      clauses: 2=in-S
      also: S , O2 V2 S2 , V C
      not: mille > kelle @animate-or-thing(kes,mis) / millel / millele @relative-word-form
    thing-acted-on.2:
      say: S ma=i | V ei=not saa=can | Vb avada=open | O dokumenti=document , | O2 mille=RELATIVE+GENITIVE@relative-word-form | S2 [ te=you:teie+POLITE ] | V2 saatsite=send+PAST .
      clauses: 2=in-O
      also:
        - S V O , O2 S2 V2 , Vb / O , O2 S2 V2 , (V S Vb / S Vb V)
        - S V O Vb , O2 S2 V2
    thing-acted-on.3:
      say: S Sara=sara | V kannab=wear | O kaelakeed=necklace , | O2 mille=RELATIVE+GENITIVE@relative-word-form | S2 Omar=omar | R2 [ talle=she+to ] | V2@verb-last-after(mille) kinkis=give:kinkima+PAST .
      clauses: 2=in-O
      also: S V O , O2 (V2 R2 S2 / S2 V2 R2 / R2 V2 S2)
      not: mille > kelle @animate-or-thing(kes,mis) / et @relative-with(mille) / millest @relative-word-form
    thing-acted-on.4:
      say: S raamatupidaja=accountant , | O2 kelle=RELATIVE+GENITIVE@relative-word-form | S2 [ me=we ] | V2 palkasime=hire+PAST , | V on=be | C väga=very usaldusväärne=reliable .
      clauses: 2=in-S
      not: kelle > mille @animate-or-thing(kes,mis) / kes / kellel @relative-word-form
    thing-acted-on.5:
      say: P kus=where | V on=be | S [ need=that+PLURAL ] suveniirid=souvenir+PLURAL , | O2 mis=RELATIVE@relative-with(mis) | S2 [ sa=you ] | V2 ostsid=buy+PAST ?
      clauses: 2=in-S
      also:
        - P S V , O2 S2 V2
        - P S , O2 S2 V2 , V
    story.1:
      say: S Mia=mia | V ei=not leia=find | O kindaid=glove+PLURAL , | O2 mille=RELATIVE | S2 ta=she | T2 eelmisel=last-previous talvel=winter | V2@verb-last-after(mille) kudus=knit+PAST .
      clauses: 2=in-O
    story.2:
      say: S ta=she | V küsib=ask | R naabrilt=neighbor+from härra_Silvalt=mr-silva+from , | S2 kes=RELATIVE | V2 märkab=notice | O2 kõike=everything .
      clauses: 2=in-R
    story.3:
      say: S ma=i | V tunnen=know-person | O üht=one varast=thief , | S2 kes=RELATIVE | V2 varastab=steal | O2 pehmeid=soft ja=and sooje=warm asju=thing+PLURAL .
      clauses: 2=in-O
    story.4:
      say: P tema=his keldris=basement+in | V magab=sleep | Pb kinnaste=glove+PLURAL peal=on | S@new-subject-last kolm=three tillukest=tiny kassipoega=kitten .
    story.5:
      say: S Mia=mia | V andestab=forgive | R nende=their emale=mother+to | L2 ja=and | V2 toob=bring | R2 talle=she+to | X2 ka=also | O2 salli=scarf .
      clauses: 2=main
  questions:
    - Kus kindad on? | Keldris. | Aias. | Voodi all.
    - Mida Mia kassiemale toob? | Salli. | Piima. | Padja.

arrangements:
  title: Kokkulepped
  patterns:
    real-condition:
      name: Mis juhtub teatud tingimusel
      shape:
        - kui S … V , V S …
        - S V … , kui S V
      notes: condition-with(kui) verb-first-after-clause present-for-future
    exception-or-requirement:
      name: Ainus erand või nõue
      shape:
        - S V , kui just ei V
        - S V , kui S vaid V
        - S V , peaasi et S V
      notes: unless-with(kui_just_ei) as-long-as-with(kui_vaid) provided-with(peaasi_et)
  sentences:
    real-condition.1:
      say: L2 kui=if@condition-with(kui) | T2 homme=tomorrow | V2 sajab=rain-verb , | V jätame=cancel:ära_jätma | S [ me=we ] | O pikniku=picnic | Vb ära=cancel:ära_jätma+PART@split-verb(ära_jätma) .
      also:
        - S V (O Vb) , L2 T2 V2 / L2 T2 V2 , V S Vb O / (S V (T2 O) Vb / T2 V S O Vb) , L2 V2
        - L2 V2 T2 , V S O Vb / S V O Vb , L2 V2 T2
      not: kui > kas @word-for-this-sense(kui,kas) / et / millal @condition-with(kui)
    real-condition.2:
      say: L2 kui=if@condition-with(kui) | S2 [ te=you:teie+POLITE ] | V2 registreerute=register | T2 täna=today , | V saate=get | O allahindlust=discount .
      also: L2 S2 T2 V2 , V O / L2 (T2 V2) , V S2 O / S2 V O , L2 (T2 V2) / (V O) , L2 S2 (T2 V2)
    real-condition.3:
      say: V helistage=call+IMPERATIVE | R [ mulle=i+to ] | T kohe=immediately , | L2 kui=if@condition-with(kui) | S2 valu=pain | V2 läheb=go>become | C2 hullemaks=bad:hull+COMPARATIVE+TRANSLATIVE .
      also: V (R T) , L2 S2 (V2 C2) / L2 S2 (V2 C2) , V (R T)
      not: kui > kas @word-for-this-sense(kui,kas) / kuidas / millal @condition-with(kui)
    real-condition.4:
      say: L2 kui=if@condition-with(kui) | S2 Leo=leo | O2 viisa=visa | V2@verb-last-after(kui) saab=get , | L@correlative-opens-main(siis) siis=then | V lendab=fly | S ta=he | P Indiasse=india+to .
      also:
        - L2 S2 (V2 O2) , L (V S) P / S2 V P L , L2 S (O2 V2)
        - L2 S2 (V2 O2) , V S P ~L
        - S2 V P , L2 S (O2 V2) ~L
        - S2 V P L , L2 (O2 V2) ~S
        - S2 V P , L2 (O2 V2) ~S ~L
    real-condition.5:
      say: X [ kas=QUESTION ] | S [ ma=i ] | V saan=get | O raha=money>refund | Vb tagasi=back>refund , | L2 kui=if@condition-with(kui) | S2 sandaalid=sandal+PLURAL | V2 ei=not sobi=fit ?
      also:
        - (X S O Vb V / V S O Vb) , L2 S2 V2 / L2 S2 V2 , X S V O Vb
        - X S V Vb O , L2 S2 V2
      not: kui > et / millal / kuidas @condition-with(kui)
    exception-or-requirement.1:
      say: S ma=i | V ei=not helista=call | R [ sulle=you+to ] , | L2 kui=if>unless | S2 asi=matter>it | X2 [ just=unless+PART@unless-with(kui_just_ei) ] | C2 kiireloomuline=urgent | V2@verb-last-after(kui) ei=not ole=be .
      also:
        - S (V R) , L2 S2 (X2 (C2 V2) / V2 X2 C2) / L2 S2 (X2 (C2 V2) / V2 X2 C2) , (V S R / S R V)
        - S (V R) , L2 (S2 X2) (V2 C2) / L2 (S2 X2) (V2 C2) , (V S R / S R V)
    exception-or-requirement.2:
      say: S [ sa=you ] | V võid=may-allowed:võima | O mu=my kaubikut=van | Vb laenata=borrow , | L2 peaasi_et=as-long-as:peaasi_et@provided-with(peaasi_et) | V2 sõidad=drive+you | M2 ettevaatlikult=carefully .
      also: (S V (O Vb) / O V S Vb) , L2 (V2 M2) / V (O Vb) , L2 S (V2 M2)
      not: peaasi_et > nii_pikk_kui / peaasi_mis / sama_pikalt_et @provided-with(peaasi_et)
    exception-or-requirement.3:
      say: S me=we | V ei=not saa=get | O lauda=table , | L2 kui=if>unless@unless-with(kui_…_ei) | E2 [ meil=we+ADESSIVE ] | V2 ei=not ole=be>have | S2 broneeringut=reservation .
      also:
        - (S V O / O S V) , L2 E2 (V2 S2) / L2 E2 (V2 S2) , (V S O / S O V)
        - S O V , L2 E2 (V2 S2)
      not: ole broneeringut > ole broneering @negation-case(PARTITIVE) / on broneeringut / oleme broneeringut @plain-verb-with(ei)
    exception-or-requirement.4:
      say: V@verb-before-new-subject sobib=fit>be+fine-acceptable | S@new-subject-last iga=every>any hostel=hostel , | L2 kui=as-long-as@as-long-as-with(kui_vaid) | S2 see=it | X2 [ vaid=as-long-as+PART ] | C2 puhas=clean | V2@verb-last-after(kui) on=be .
      also:
        - (V S) , L2 (S2 X2) (C2 V2) / L2 (S2 X2) (C2 V2) , V S
        - (V S) , L2 S2 V2 X2 C2
      not: kui > kas @word-for-this-sense(kui,kas) / nii_pikk_kui / millal @as-long-as-with(kui_vaid)
    exception-or-requirement.5:
      say: S orkester=orchestra | V mängib=play-music | P õues=outdoors , | L2 kui=if>unless | X2 [ just=unless+PART@unless-with(kui_just_ei) ] | S2 tormi=storm | V2@verb-last-after(kui) ei=not tule=come>exist .
      also:
        - S V P , L2 (X2 V2) S2 / L2 X2 (S2 V2) , V S P / S V P , L2 S2 X2 V2
        - L2 S2 X2 V2 , V S P
      not: ei tule > mitte tuleb @negation-with(ei) / ei tuleb / ei tulema @plain-verb-with(ei)
    story.1:
      say: L2 kui=if | S2 sa=you | T2 laupäeval=saturday+on | O2 last=child>babysit | V2@verb-last-after(kui) hoiad=hold>babysit , | V teen=make>cook | S ma=i | R sulle=you+for | O õhtusöögi=dinner .
    story.2:
      say: S Niina=nina | V kõhkleb=hesitate , | L2 sest=because | S2 ta=she | V2 mäletab=remember | T2 ikka_veel=still | O2 Omari=omar+GENITIVE>his kohutavat=horrible kapsasuppi=cabbage+soup .
    story.3:
      say: L2 kui=if>unless | S2 sa=you | V2 ei=not aita=help , | V jääme=miss-event | S me=we>i Saraga=sara+with | O džässikontserdist=jazz+concert | Vb ilma=miss-event+PART .
    story.4:
      say: S ma=i | V tulen=come , | L2 kui=as-long-as | S2 sa=you | X2 vaid=as-long-as+PART | V2 lubad=promise , | L3 et=that-clause | V3 ei=not tee_süüa=cook !
      clauses: 3=O2
    story.5:
      say: T laupäeval=saturday+on | V tellib=order | S Omar=omar | O pitsat=pizza | L2 ja=and | S2 tema=his tütar=daughter | V2 tänab=thank | O2 Niinat=nina | M2 soojalt=warmly .
      clauses: 2=main
  questions:
    - Kuhu Omar ja Sara minna tahavad? | Kontserdile. | Pulma. | Restorani.
    - Mida peab Omar lubama? | Et ta ei tee süüa. | Et ta ei jää hiljaks. | Et ta ei laula.

what-happened:
  title: Mis juhtus
  patterns:
    background-and-event:
      name: Mis oli pooleli, kui midagi juhtus
      shape:
        - S V+s parajasti O , kui S V+s
        - sel ajal kui S V+s , V+s S
      notes: progressive-with(parajasti) when-with(kui) whole-or-partial-object
      forms: triikisin särgi ära → triikisin parajasti särki
    before-after-doing:
      name: Üks tegevus enne või pärast teist
      shape:
        - enne V+mist V S O
        - pärast V+mist V S O
        - V O , enne kui S V
      notes: before-with(enne) after-with(pärast) preposition-takes-case(enne,PARTITIVE)
      forms:
        - minema → minek → enne minekut
        - pakkima → pakkimine → pärast pakkimist
  sentences:
    background-and-event.1:
      say: S [ ma=i ] | V triikisin=iron-verb+PAST | X [ parajasti=PROGRESSIVE@progressive-with(parajasti) ] | O särki=shirt+PARTITIVE@whole-or-partial-object , | L2 kui=when-link | S2 telefon=phone | V2 helises=ring-verb+PAST .
      also:
        - (S (V X) O / S V O X) , L2 (S2 V2) / L2 (S2 V2) , V S X O
        - X V S O , L2 (S2 V2) / L2 S (X O V / V X O) , V2 S2 / S2 V2 , L2 S (X O V / V X O)
      not: särki > särgi @whole-or-partial-object / särk / särgil @object-case(PARTITIVE)
    background-and-event.2:
      say: S Niina=nina | V vigastas=hurt-injure+PAST | O [ oma=own>her ] rannet=wrist , | L2 kui=when-link>while@when-with(kui) | S2 ta=she | O2 tennist=tennis | V2@verb-last-after(kui) mängis=play+PAST .
      also:
        - S V O , L2 (O2 V2) ~S2
        - S V O , L2 S2 V2 O2 / L2 S (O2 V2) , V S2 O / L2 S2 (O2 V2) , V S O
      not: mängis > mängib @tense-matches-time / oli mängima / oli mängis @simple-form-for-progress
    background-and-event.3:
      say: S [ me=we ] | V ületasime=cross+PAST | X [ parajasti=PROGRESSIVE@progressive-with(parajasti) ] | O silda=bridge+PARTITIVE@whole-or-partial-object , | L2 kui=when-link | S2 mootor=engine | V2 seiskus=stop:seiskuma+PAST .
      also:
        - S X V O , L2 S2 V2 / L2 S2 V2 , V S X O / L2 S X O V , V2 S2 / S2 V2 , L2 S X O V
        - S (V (X O) / X V O) , L2 (S2 V2) / X V S O , L2 S2 V2 / L2 S V X O , V2 S2 / S2 V2 , L2 S V X O
      not: silda > silla @whole-or-partial-object / sild / sillale @object-case(PARTITIVE)
    background-and-event.4:
      say: L2 sel_ajal_kui=while@when-with(sel_ajal_kui) | S2 kõik=everyone | V2 magasid=sleep+PAST , | V sisenes=enter+PAST | P majja=house+into | S@new-subject-last murdvaras=burglar .
      also:
        - L2 S2 V2 , V S P / (S V P / P V S) , L2 S2 V2
        - S V , L2 S2 V2 , P
    background-and-event.5:
      say: O mida=what | S [ te=you:teie+POLITE ] | X [ parajasti=PROGRESSIVE@progressive-with(parajasti) ] | V tegite=do+PAST , | L2 kui=when-link | O2 plahvatust=explosion | V2@verb-last-after(kui) kuulsite=hear+PAST+you ?
      also:
        - O S (X V) , L2 (O2 V2) / O (X V) , L2 S (O2 V2) / L2 (O2 V2) , O S X V
        - L2 S (O2 V2) , O X V / O V S X , L2 (O2 V2)
    before-after-doing.1:
      say: V pese=wash+IMPERATIVE | O käsi=hand+PLURAL , | L2 enne=before@before-with(enne_kui) kui=than | S2 [ sa=you ] | O2 haava=wound | V2@verb-last-after(enne_kui) puudutad=touch .
      also:
        - V O , L2 S2 V2 O2 / L2 S2 (O2 V2) , V O
        - pese enne käsi, kui sa haava puudutad.
      not: enne kui > enne @word-needed(kui) / enne et / ees kui @before-with(enne_kui)
    before-after-doing.2:
      say: T pärast=after@after-with(pärast) kohvri=suitcase+GENITIVE lahtipakkimist=unpack+VERBAL_NOUN | V tegi=make+PAST>take | S Mia=mia | O lühikese=short uinaku=nap .
      also: S V (T O)
      not: lahtipakkimist > lahtipakkimine / lahtipakkimise @preposition-takes-case(pärast,PARTITIVE) / lahti_pakkima @form-needed(VERBAL_NOUN)
    before-after-doing.3:
      say: S [ ma=i ] | V vaatan=look>check | T enne=before@before-with(enne) kalale=fish+to>fish-verb minekut=go+VERBAL_NOUN | Tb alati=always | O ilmateadet=forecast .
      also:
        - S V (T Tb O) / T V S (Tb O) / Tb T V S O / Tb V S (T O) / O V S Tb T
        - S Tb V (T O) / T S V Tb O
    before-after-doing.4:
      say: L2 pärast_seda=after:pärast_seda@after-with(pärast_seda_kui) kui=when-link | S2 või=butter | V2 on=PERFECT | V2b sulanud=melt , | V lisa=add+IMPERATIVE | O ülejäänud=other:ülejäänud koostisosad=ingredient+PLURAL .
      also:
        - L2 S2 V2b V2 , V O / V O , L2 S2 (V2 V2b)
        - kui või on sulanud, lisa ülejäänud koostisosad.
        - lisa ülejäänud koostisosad, kui või on sulanud.
        - kui või sulanud on, lisa ülejäänud koostisosad.
        - lisa ülejäänud koostisosad, kui või sulanud on.
        - O V , L2 S2 (V2 V2b)
    before-after-doing.5:
      say: S nad=they | V arutasid=discuss+PAST | O lepingut=agreement | T enne=before@before-with(enne) [ selle=it+GENITIVE ] allkirjastamist=sign+VERBAL_NOUN .
      also: S V T O / T (V S) O / O V S T
      not: allkirjastamist > allkirjastamine @preposition-takes-case(enne,PARTITIVE) / allkirjastama / allkirjastada @form-needed(VERBAL_NOUN)
    story.1:
      say: S Leo=leo | V ootas=wait+PAST | M koos=with Miaga=mia+with | P lennujaamas=airport+in , | L2 kui=when-link | V2 märkas=notice+PAST+he | O2 üht=one probleemi=problem .
    story.2:
      say: T enne=before kodust=home+from lahkumist=leave+VERBAL_NOUN | V panin=put+PAST | S ma=i | O passi=passport | P kindlasse=safe:kindel kohta=place+into , | L2 aga=but | P2 kuhu=where-to>where ?
      clauses: 2=main
    story.3:
      say: T pärast=after kogu=whole>all tema=his pagasi=luggage läbiotsimist=search-through+VERBAL_NOUN | S Mia=mia | V ohkas=sigh+PAST | L2 ja=and | V2 istus=sit-down+PAST | V2b maha=sit-down+PART .
      clauses: 2=main
    story.4:
      say: S Leo=leo | V tellis=order+PAST>call | X parajasti=PROGRESSIVE | O taksot=taxi , | L2 kui=when-link | S2 Mia=mia>she | M2 äkki=suddenly | V2@verb-last-after(kui) itsitama=giggle hakkas=begin+PAST .
    story.5:
      say: O mida=what | S sa=you | P teises=other käes=hand+in | V hoiad=hold ?
  questions:
    - Kus pass oli? | Leo käes. | Leo pagasis. | Leo kodus.
    - Mida Leo tegi, kui Mia itsitama hakkas? | Tellis taksot. | Ostis piletit. | Avas kohvrit.

goals:
  title: Eesmärgid
  patterns:
    own-purpose:
      name: Milleks midagi tehakse
      shape: S V O , et O V+da
      notes: purpose-with(et) form-needed(INFINITIVE) shared-subject
      forms:
        - avama → et avada
        - vaatama → et vaadata
    purpose-for-others:
      name: Millegi tegemine kellegi teise heaks
      shape:
        - S V , et S saaks Vb+da
        - S V , et S ei V+ks
      notes: purpose-for-other-with(et) form-needed(CONDITIONAL)
      forms:
        - ma saan → et ma saaksin
        - te ei kuku → et te ei kukuks
  sentences:
    own-purpose.1:
      say: S Tom=tom | V kogub=collect>save-money | O raha=money , | L2 et=so-that@purpose-with(et) | V2@infinitive-first avada=open+INFINITIVE | O2 restoran=restaurant .
      also: S V O , L2 O2 V2 / L2 (O2 V2) , V S O
      not: avada > avama @form-of-word(avama,avada) / avab / avamine @form-needed(INFINITIVE)
    own-purpose.2:
      say: S [ ma=i ] | V teen=do | O joogat=yoga , | L2 et=so-that@purpose-with(et) | O2 stressi=stress | V2@infinitive-last vähendada=reduce+INFINITIVE .
      also: (S V O / O V S) , L2 (O2 V2) / L2 (O2 V2) , V S O
      not: vähendada > vähendama @form-of-word(vähendama,vähendada) / vähendab / vähendamine @form-needed(INFINITIVE)
    own-purpose.3:
      say: S Niina=nina | V õpib=study | M kõvasti=hard-adv , | L2 et=so-that@purpose-with(et) | O2 stipendiumi=scholarship | V2@infinitive-last saada=get+INFINITIVE .
      also: S V M , L2 V2 O2 / L2 (O2 V2) , V S M
    own-purpose.4:
      say: S [ me=we ] | V ronisime=climb+PAST | P künkale=hill+on , | L2 et=so-that@purpose-with(et) | O2 päikesetõusu=sunrise | V2@infinitive-last vaadata=watch+INFINITIVE .
      also: S V P , L2 V2 O2 / L2 (O2 V2) , V S P
      not: et > jaoks / sest / eest @purpose-with(et)
    own-purpose.5:
      say: V vajutage=press+IMPERATIVE | O rohelist=green nuppu=button , | L2 et=so-that@purpose-with(et) | O2 makse=payment | V2@infinitive-last kinnitada=confirm+INFINITIVE .
      also: V O , L2 V2 O2 / L2 (O2 V2) , V O
    purpose-for-others.1:
      say: V rääkige=speak+IMPERATIVE | M aeglaselt=slowly , | L2 et=so-that@purpose-for-other-with(et) | S2 [ ma=i ] | V2 saaksin=can+CONDITIONAL | O2 kõike=everything | V2b tõlkida=translate .
      also:
        - V M , L2 S2 (V2 V2b O2 / O2 V2b V2) / L2 S2 (V2 (O2 V2b) / O2 V2b V2) , V M
        - V M , L2 S2 O2 V2 V2b
      not: saaksin > saada / saama @form-needed(CONDITIONAL) / saaksid @verb-agrees
    purpose-for-others.2:
      say: S Omar=omar | V tõmbas=pull+PAST>close | O kardinad=curtain+PLURAL | Vb ette=in-front:ette>close , | L2 et=so-that@purpose-for-other-with(et) | S2 Sara=sara | V2 saaks=can+CONDITIONAL | V2b magada=sleep .
      also: S V (O Vb) , L2 S2 (V2 V2b) / L2 S2 (V2 V2b) , V S O Vb
      not: saaks > saada / saama @form-needed(CONDITIONAL) / saaksin @verb-agrees
    purpose-for-others.3:
      say: S [ ma=i ] | V hoian=hold | O redelit=ladder , | L2 et=so-that@purpose-for-other-with(et) | S2 te=you:teie+POLITE | V2 ei=not kukuks=fall+CONDITIONAL .
      also: L2 S2 V2 , V S O
      not: kukuks > kukkuda / kukkuma / kukute @form-needed(CONDITIONAL)
    purpose-for-others.4:
      say: S [ me=we ] | V sosistame=whisper , | L2 et=so-that@purpose-for-other-with(et) | S2 lapsed=child+PLURAL | O2 [ meid=we ] | V2 ei=not kuuleks=hear+CONDITIONAL .
      also:
        - S V , L2 S2 V2 O2 / L2 S2 (O2 V2) , (S V)
        - S V , L2 O2 S2 V2
    purpose-for-others.5:
      say: S ta=she | V joonistas=draw+PAST | O skeemi=diagram , | L2 et=so-that@purpose-for-other-with(et) | S2 kõik=everyone | V2b aru=understand+PART | V2@verb-last-after(et) saaksid=understand+CONDITIONAL .
      also: S V O , L2 S2 V2 V2b / L2 S2 (V2 V2b) , V S O
    story.1:
      say: S Tom=tom | V müüb=sell | O oma=own>his kaubiku=van | Vb maha=sell+PART , | L2 et=so-that | V2@infinitive-first osta=buy | R2 uuele=new restoranile=restaurant+for | O2 seadmeid=equipment .
    story.2:
      say: T esimesel=first õhtul=evening+on | V ei=not ole=exist | P naabruskonnas=neighborhood+in | S elektrit=electricity .
    story.3:
      say: S härra_Silva=mr-silva | V toob=bring | O küünlaid=candle+PLURAL , | L2 et=so-that | S2 Tom=tom | V2 saaks=can+CONDITIONAL | V2b süüa_teha=cook .
    story.4:
      say: S tänava=street+GENITIVE ainus=only-adj valgustatud=bright:valgustatud aken=window | V meelitab=attract | T varsti=soon | Vb ligi=attract+PART | O uudishimuliku=curious rahvahulga=crowd .
    story.5:
      say: T järgmisel=next õhtul=evening | V kustutab=turn-off | S Tom=tom | O tuled=light-lamp+PLURAL | X@focus-last ise=self .
  questions:
    - Mille Tom maha müüb? | Kaubiku. | Pliidi. | Korteri.
    - Mis toob inimesed restorani? | Valgus aknas. | Toidu lõhn. | Madalad hinnad.

passing-it-on:
  title: Sõnade edasiandmine
  patterns:
    reporting-statements:
      name: Mida keegi ütles
      shape: S ütles , et S V …
      notes: that-clause-with(et) reported-tense-stays
      forms: Ma olen väsinud. → Ta ütles, et on väsinud.
    question-inside:
      name: Küsimus lause sees
      shape:
        - S V , kas S V …
        - S V , kus S … V
      notes: indirect-question-with(kas) reported-tense-stays content-after-verb
      forms: Kas see on tasuta? → Ta küsis, kas see on tasuta.
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V ütles=say+PAST , | L2 et=that-clause | S2 [ ta=she ] | V2 on=be@reported-tense-stays | C2 kurnatud=exhausted .
      clauses: 2=O
      not: et ta on > mis ta on @that-clause-with(et) / et ta olen / et ta olema @verb-agrees
    reporting-statements.2:
      say: S üürileandja=landlord | V ütles=tell+PAST | R [ mulle=i+to ] , | L2 et=that-clause | S2 üür=rent-noun | V2 sisaldab=include@reported-tense-stays | O2 elektrit=electricity .
      clauses: 2=O
      also: R V S , L2 S2 V2 O2
      not: mulle > mind / mul / ma @receiver-case(ALLATIVE)
    reporting-statements.3:
      say: S Niina=nina | V ütleb=say , | L2 et=that-clause@that-clause-with(et) | S2 [ ta=she ] | V2 on=be | M2 maapähklite=peanut+PLURAL vastu=against | C2 allergiline=allergic .
      clauses: 2=O
      also: S V , L2 S2 V2 C2 M2
    reporting-statements.4:
      say: S [ sa=you ] | V ütlesid=tell+PAST | R [ mulle=i+to ] , | L2 et=that-clause | S2 kaste=sauce | V2 ei=not ole=be@reported-tense-stays | C2 vürtsikas=spicy !
      clauses: 2=O
      also: S V R , L2 S2 C2 V2 / R V S , L2 S2 V2 C2
    reporting-statements.5:
      say: S lennufirma=airline | V teatas=announce+PAST , | L2 et=that-clause | S2 lend=flight | V2 hilineb=late:hilinema>be+late@reported-tense-stays .
      clauses: 2=O
      not: hilineb > oleks hilinema / oli hilineda @reported-tense-stays / hilinevad @verb-agrees
    question-inside.1:
      say: X [ kas=QUESTION ] | S [ te=you:teie+POLITE ] | V teate=know , | P2 kus=where@indirect-question-with(kus) | V2 on=be | S2 lähim=near-adj:lähedane+SUPERLATIVE apteek=pharmacy ?
      clauses: 2=O
      also: (X S V / V S) , P2 (V2 S2)
    question-inside.2:
      say: S Mia=mia | V küsis=ask+PAST , | L2 kas=whether@indirect-question-with(kas) | S2 kohaletoimetamine=delivery | V2 on=be@reported-tense-stays | C2 tasuta=free-of-charge .
      clauses: 2=O
      also: S V , L2 S2 C2 V2
      not: kas > kui @word-for-this-sense(kas,kui) / et / või @indirect-question-with(kas)
    question-inside.3:
      say: S ma=i | V ei=not mäleta=remember , | M2 kui_palju=how-much@indirect-question-with(kui_palju) | S2 kindlustus=insurance | V2 maksab=cost .
      clauses: 2=O
      also: S V , M2 V2 S2 / M2 (S2 V2) , S V
      not: kui_palju > kuidas_palju / mis_palju @fixed-expression(kui_palju) / kas kui_palju @word-not-needed(kas)
    question-inside.4:
      say: S professor=professor | V selgitas=explain+PAST , | M2 miks=why@indirect-question-with(miks) | S2 katse=experiment | V2 ebaõnnestus=fail+PAST .
      clauses: 2=O
      also: S V , M2 V2 S2
    question-inside.5:
      say: X [ kas=QUESTION ] | S [ te=you:teie+POLITE ] | V saaksite=can+CONDITIONAL | Vb kontrollida=check , | L2 kas=whether@indirect-question-with(kas) | S2 mu=my pakk=package | V2 on=PERFECT | V2b saabunud=arrive ?
      clauses: 2=O
      also: (X S V / V S) Vb , L2 S2 (V2 V2b)
      not: kas mu > kui mu @word-for-this-sense(kas,kui) / või mu / mis mu @indirect-question-with(kas)
    story.1:
      say: S Leo=leo | V ütleb=tell | R Tomile=tom+to , | L2 et=that-clause | T2 täna_õhtul=tonight | V2 tuleb=come | S2@new-subject-last kuulus=famous toidukriitik=food+critic .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V ei=not tea=know , | C2 kes=who | S2 see=that kriitik=critic | V2 on=be , | L3 seega=so | V3 saab=get | S3 iga=every külaline=guest | O3 tasuta=free-of-charge magustoidu=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T keskööl=midnight+at | V helistab=call | S Leo=leo | L2 ja=and | V2 küsib=ask , | L3 kas=whether | S3 õhtu=evening | V3 läks=go+PAST | M3 hästi=well .
      clauses: 2=main 3=O2
    story.4:
      say: S kõik=everyone | V olid=be+PAST | C vaimustuses=delighted , | L2 aga=but | S2 milline=which külaline=guest | V2 oli=be+PAST | C2 kriitik=critic ?
      clauses: 2=main
    story.5:
      say: X vabandust=sorry , | S ma=i | V ajasin=confuse-mix-up+PAST | O kuupäevad=date+PLURAL | Vb segi=confuse-mix-up+PART | L2 ja=and | S2 kriitik=critic | V2 tuleb=come | T2 homme=tomorrow .
      clauses: 2=main
  questions:
    - Mida Tom igale külalisele annab? | Magustoitu. | Kohvi. | Allahindlust.
    - Miks Leo vabandust palub? | Ta eksis päevaga. | Ta unustas maksta. | Ta äratas Tomi üles.

at-work:
  title: Tööl
  patterns:
    asking-someone-to:
      name: Palumine ja käskimine
      shape:
        - S palub E+l Vb+da O
        - S tahab , et S V+ks
      notes: verb-takes-case(paluma,ADESSIVE) ask-someone-with(-da)
      forms:
        - Mia → palus Mial tulla
        - ma → käskis mul tulla
        - ma tulen → tahate, et ma tuleksin
    how-long-since:
      name: Kui kaua ja mis ajast
      shape:
        - S on Vb+nud kuus aastat
        - S on Vb+nud T+st saadik
      notes: auxiliary-forms-tense(olema,PERFECT) since-with(saadik) postposition-takes-case(saadik,ELATIVE)
      forms: teisipäev → teisipäevast saadik
  sentences:
    asking-someone-to.1:
      say: S proua_Novak=ms-novak | V palus=ask-request+PAST | E@doer-after-verb Mial=mia+ADESSIVE@verb-takes-case(paluma,ADESSIVE) | O esitluse=presentation | Vb koostada=prepare:koostama+INFINITIVE .
      also: S V E Vb O / S V O Vb E
      not: koostada > koostama @form-of-word(koostama,koostada) / koostab / koostas @verb-form-after(paluma,INFINITIVE)
    asking-someone-to.2:
      say: S [ mu=my ] ülemus=boss | V käskis=tell-instruct+PAST | E@doer-after-verb mul=i+ADESSIVE@verb-takes-case(käskima,ADESSIVE) | O veebilehte=website | Vb uuendada=update+INFINITIVE .
      also: S V E Vb O / E V S (O Vb)
      not: mul > ma / mulle / minust @verb-takes-case(käskima,ADESSIVE)
    asking-someone-to.3:
      say: X [ kas=QUESTION ] | S [ te=you:teie+POLITE ] | V soovite=want:soovima , | L2 et=that-clause@ask-someone-with(et) | S2 [ ma=i ] | P2 koosolekul=meeting+at | V2@verb-last-after(et) osaleksin=attend+CONDITIONAL ?
      clauses: 2=O
      also: (X S V / V S) , L2 S2 (P2 V2)
      not: osaleksin > osaleda / osalema @demand-takes-form(CONDITIONAL) / osaleksite @verb-agrees
    asking-someone-to.4:
      say: S Omar=omar | V käskis=tell-instruct+PAST | E@doer-after-verb [ oma=own>his ] õpilastel=student:õpilane+PLURAL+ADESSIVE@verb-takes-case(käskima,ADESSIVE) | O [ ennast=self>he ] | Vb mitte=not:mitte@negation-with(mitte) katkestada=interrupt+INFINITIVE .
      also:
        - S V E Vb O
        - Omar käskis oma õpilastel mitte ennast katkestada.
      not: mitte > ei / ära / pole @negation-with(mitte)
    asking-someone-to.5:
      say: X [ olge_hea=please:olge_hea ] , | V paluge=ask-request+IMPERATIVE | E@doer-after-verb neil=they+ADESSIVE@verb-takes-case(paluma,ADESSIVE) | O kaup=goods | T esmaspäeval=monday+on | Vb kohale_tuua=deliver+INFINITIVE .
      also: X , V E (O T Vb) / V E (O T Vb) , X
    how-long-since.1:
      say: S Sara=sara | V on=PERFECT@auxiliary-forms-tense(olema,PERFECT) | P selles=this kliinikus=clinic+in | Vb töötanud=work | T@focus-last kuus=six aastat=year .
      also: S V (P Vb T) / P V S (Vb T) / T V S (P Vb)
      not: kuus aastat > kuueks aastaks / kuue aasta_jaoks @duration-with(kuus_aastat) / kuus aasta @number-takes-form(kuus,PARTITIVE)
    how-long-since.2:
      say: T kui_kaua=how-long@duration-with(kui_kaua) | S [ te=you:teie+POLITE ] | V olete=PERFECT | C ajakirjanik=journalist | Vb olnud=be+PARTICIPLE ?
      also: T ((S V) (C Vb) / S C (V Vb))
      not: kui_kaua > kui_pikk / kuidas_kaua / kui_kaugel @fixed-expression(kui_kaua)
    how-long-since.3:
      say: S [ me=we ] | V oleme=PERFECT | O teie=your:teie otsust=decision | Vb oodanud=wait | T@focus-last teisipäevast=tuesday+ELATIVE [ saadik=since@since-with(saadik) ] .
      also: S V (O Vb T) / T V S (O Vb) / O V S (Vb T)
      not: teisipäevast > teisipäeval / teisipäev / teisipäeva @postposition-takes-case(saadik,ELATIVE)
    how-long-since.4:
      say: S ta=he | V on=PERFECT | Vb [ olnud=be+PARTICIPLE ] | C töötu=unemployed | T sellest=it+ELATIVE saadik=since@since-with(sellest_saadik) , | L2 kui=when-link | O2 tehas=factory | V2 suleti=close+IMPERSONAL+PAST .
      also:
        - S V C Vb T , L2 O2 V2 / T , L2 O2 V2 , V S (C Vb)
        - S V T (C Vb) , L2 O2 V2 / S V T , L2 O2 V2 , (C Vb)
    how-long-since.5:
      say: S [ ma=i ] | V olen=PERFECT@auxiliary-forms-tense(olema,PERFECT) | O neid=this+PLURAL tulemusi=result+PLURAL | T kolm=three tundi=hour | Vb analüüsinud=analyze .
      also: S V (O T Vb) / T V S (O Vb) / O V S (T Vb)
    story.1:
      say: S proua_Novak=ms-novak | V palub=ask-request | E@doer-after-verb Mial=mia+ADESSIVE | R pagariärile=bakery+for | O logo=logo | Vb kujundada=design-verb .
    story.2:
      say: S ma=i | V olen=PERFECT | T esmaspäevast=monday saadik=since | Vb joonistanud=draw | L2 ja=and | S2 kõik=all>every ideed=idea+PLURAL | V2 on=be | C2 kasutud=useless !
      clauses: 2=main
    story.3:
      say: S proua_Novak=ms-novak | V lükkab=reject | O kümme=ten joonistust=drawing | Vb tagasi=reject+PART , | L2 aga=but | V2 jääb=stay | V2b põrnitsema=stare | O2 lihtsat=plain pruuni=brown ringi=circle .
      clauses: 2=main
    story.4:
      say: S ma=i | V tahan=want , | L2 et=that-clause | S2 te=you:teie+POLITE | V2 saadaksite=send+CONDITIONAL | O2 selle=this suurepärase=magnificent küpsise=cookie | R2 pagarile=baker+to .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V noogutab=nod | L2 ja=and | V2 tänab=thank | M2 salaja=secretly | O2 kohvitassi=coffee+cup , | S3 mis=RELATIVE | O3 selle=that jälje=mark | V3@verb-last-after(mis) jättis=leave-behind+PAST .
      clauses: 2=main 3=in-O2
  questions:
    - Kellel on logo vaja? | Pagaril. | Arstil. | Juuksuril.
    - Millest pruun ring tekkis? | Kohvitassist. | Katkisest pastakast. | Šokolaadiküpsisest.

then-and-now:
  title: Enne ja nüüd
  patterns:
    past-habits:
      name: Kunagised harjumused
      shape:
        - varem V+s S O
        - S V+s vanasti O
      notes: past-habit-with(varem) past-habit-with(vanasti) tense-matches-time
      forms: ma mängin → varem mängisin
    start-stop-become:
      name: Alustamine, lõpetamine ja muutumine
      shape:
        - S hakkab Vb+ma
        - S lõpetab V+mise
        - S saab C+ks
      notes: start-stop-with(hakkama) become-with(saama) complement-case(TRANSLATIVE)
      forms:
        - raseerima → lõpetasin raseerimise
        - teadlane → saab teadlaseks
        - kuivem → muutub kuivemaks
  sentences:
    past-habits.1:
      say: T varem=formerly@past-habit-with(varem) | V mängisin=play-music+PAST | S [ ma=i ] | Tb iga=every päev=day | O flööti=flute .
      also:
        - (T (V S) / S V T) (Tb O) / S V O T Tb / O V S T Tb
        - S T V (Tb O)
        - S V (Tb O) ~T
      not: mängisin > mängin @tense-matches-time / kasutasin mängida @past-habit-with(varem) / mängis @verb-agrees
    past-habits.2:
      say: S härra_Silva=mr-silva | V projekteeris=design-verb:projekteerima+PAST | T varem=formerly@past-habit-with(varem) | O laevamootoreid=ship+engine+PLURAL .
      also: T V S O / S V O T
      not: projekteeris > projekteerib @tense-matches-time / projekteerisin / projekteerima @verb-agrees
    past-habits.3:
      say: T vanasti=formerly:vanasti@past-habit-with(vanasti) | V ujusime=swim+PAST | S [ me=we ] | P kose=waterfall lähedal=near .
      also:
        - T S V P / S V (T P) / P V S T
        - S T V P
    past-habits.4:
      say: X [ kas=QUESTION ] | S [ te=you:teie+POLITE ] | V kogusite=collect+PAST | T varem=formerly@past-habit-with(varem) | O postkaarte=postcard+PLURAL ?
      also: X (S T (V O) / T (V S) O / S V O T) / V S T O
    past-habits.5:
      say: T vanasti=formerly:vanasti@past-habit-with(vanasti) | V ei=not lukustanud=lock+PAST | S [ mu=my ] vanemad=parent+PLURAL | O [ oma=own>their ] ust=door .
      also:
        - S V (T O) / (T S) (O V)
        - O S T V / O V S T
      not: lukustanud > lukusta @tense-matches-time / lukustasid / lukustas @past-negation-with(ei_lukustanud)
    start-stop-become.1:
      say: S Mia=mia | V on=PERFECT | Vb hakanud=begin>start@start-stop-with(hakkama) | P jõusaalis=gym+in | Vc käima=go:käima .
      also:
        - S V (Vb Vc P / P Vc Vb)
        - S V P Vb Vc
      not: käima > käia / käib / käimine @fixed-pair(hakkama,-ma)
    start-stop-become.2:
      say: X [ kas=QUESTION ] | S teie=your:teie tütar=daughter | T öösiti=night+every | Xb enam=more:enam>stop-doing@start-stop-with(enam_ei) | V ei=not köhi=cough ?
      also:
        - X S (T Xb V)
        - X T (S Xb V / V S Xb)
    start-stop-become.3:
      say: S Niina=nina | V tahab=want | T pärast=after [ ülikooli=university ] lõpetamist=graduation | C teadlaseks=researcher+TRANSLATIVE@complement-case(TRANSLATIVE) | Vb saada=become .
      also: S V (T C Vb) / T V S (C Vb)
      not: teadlaseks > teadlane / teadlasena / teadlasele @complement-case(TRANSLATIVE)
    start-stop-become.4:
      say: S [ ma=i ] | V lõpetasin=stop-doing+PAST@start-stop-with(lõpetama) | O raseerimise=shave+VERBAL_NOUN , | L2 sest=because | V2 tahtsin=want+PAST+i | O2 habet=beard .
      also: V O , L2 S V2 O2
      not: raseerimise > raseerima / raseerida / raseerisin @form-needed(VERBAL_NOUN)
    start-stop-become.5:
      say: S selle=this piirkonna=region+GENITIVE kliima=climate | V muutub=become:muutuma@become-with(muutuma) | C kuivemaks=dry+COMPARATIVE+TRANSLATIVE .
      not: kuivemaks > kuivem / kuivemat / kuivemana @complement-case(TRANSLATIVE)
    story.1:
      say: T vanasti=formerly:vanasti | V tantsis=dance+PAST | S härra_Silva=mr-silva | M oma=own>his naisega=wife+with | P purskkaevu=fountain juures=at>next-to .
    story.2:
      say: L2 kui=when-link>after | S2 naine=wife>she | V2 suri=die+PAST , | V ei=not käinud=go:käima+PAST | S ta=he | P seal=there | X enam=more:enam>stop-doing | L3 ja=and | V3 muutus=become:muutuma+PAST | C3 üksildaseks=lonely .
      clauses: 3=main
    story.3:
      say: T ühel=one pühapäeval=sunday | V viib=take-somewhere | S Omar=omar | O ta=he | P sinna=there:sinna | L2 ja=and | V2 hakkab=begin>start | V2b mängima=play-music | O2 tema=his naise=wife+GENITIVE>her lemmiklaulu=favorite+song .
      clauses: 2=main
    story.4:
      say: S Omari=omar+GENITIVE väike=small tütar=daughter | V haarab=grab | O härra_Silva=mr-silva+GENITIVE kätest=hand+PLURAL | L2 ja=and | S2 nad=they | V2 tantsivad=dance .
      clauses: 2=main
    story.5:
      say: X ka=also | S mu=my naine=wife | V astus=step-verb+PAST | R mulle=i+to>my | T ikka=always:ikka | P jala=foot peale=on:peale !
  questions:
    - Kus härra Silva vanasti oma naisega tantsis? | Purskkaevu juures. | Sillal. | Oma aias.
    - Kes tantsib härra Silvaga nüüd? | Omari tütar. | Omari naine. | Omari ema.

the-news:
  title: Uudised
  patterns:
    what-was-done:
      name: Mida millegagi tehti
      shape:
        - T V+ti O
        - O V+takse T
        - P on Vb+tud O
      notes: passive-with(-ti) passive-with(-takse) object-case(NOMINATIVE)
      forms:
        - vahistama → vahistatakse, vahistati, on vahistatud
        - hoiatama → ei hoiatata, ei hoiatatud
        - kahjustama → sai kahjustada
    people-in-general:
      name: Mida inimesed üldiselt teevad
      shape:
        - P V+takse O
        - O ei tohiks Vb+da
      notes: people-in-general-with(-takse)
      forms:
        - tähistama → tähistatakse
        - sööma → süüakse
        - tegema → tehakse
  sentences:
    what-was-done.1:
      say: S vana=old sild=bridge | V sai=get+PAST>PASSIVE@passive-with(sai_kahjustada) | M tormis=storm+in | Vb kahjustada=damage-verb+INFINITIVE .
      also: S V Vb M / M V (S Vb)
    what-was-done.2:
      say: T eile=yesterday | V@verb-second vahistati=arrest+IMPERSONAL+PAST@passive-with(-ti) | P piiril=border+at | O kaks=two meest=man .
      also: T V O P / P V (T O) / O V (T P)
      not: vahistati > vahistatakse @tense-matches-time / olid vahistati @word-not-needed(olid) / vahistas @form-needed(IMPERSONAL)
    what-was-done.3:
      say: O@topic-first raamatukogu=library | V ehitatakse=rebuild+IMPERSONAL@passive-with(-takse) | T järgmisel=next aastal=year | Vb ümber=rebuild+PART .
      also: O V Vb T / T V (O Vb)
      not: ehitatakse > ehitab / ehitama @form-needed(IMPERSONAL) / on ehitatakse @word-not-needed(on)
    what-was-done.4:
      say: P koopast=cave+from | V on=PERFECT | Vb avastatud=discover+IMPERSONAL@passive-with(on_avastatud) | O@focus-last haruldane=rare ämblik=spider .
      also:
        - O V (P Vb) / P V O Vb
        - koopast avastati haruldane ämblik.
        - haruldane ämblik avastati koopast.
      not: avastatud > avastati / avastada / avastatakse @form-needed(PARTICIPLE)
    what-was-done.5:
      say: O@topic-first meid=we+PARTITIVE | V ei=not hoiatatud=warn+IMPERSONAL+PAST@passive-with(ei_hoiatatud) | M riskide=risk+PLURAL eest=about:eest@verb-takes-preposition(hoiatama,eest) .
      also:
        - (O M) V
        - M V O
      not: hoiatatud > hoiatati / hoiatasime / hoiatatakse @past-negation-with(ei_hoiatatud)
    people-in-general.1:
      say: P Indias=india+in | V kasutatakse=use+IMPERSONAL>people+cook@people-in-general-with(-takse) | T toiduvalmistamisel=cooking:toiduvalmistamine+at>cook | O palju=many erinevaid=different vürtse=spice+PLURAL .
      also: P V O T / T V P O
      not: kasutatakse > kasutab / kasutama @people-in-general-with(-takse) / inimesed kasutatakse @word-not-needed(inimesed)
    people-in-general.2:
      say: O@topic-first toitu=food | V raisatakse=waste+IMPERSONAL@people-in-general-with(-takse) | M tohutus=huge koguses=amount+in .
      also: V M O / M O V / M V O
    people-in-general.3:
      say: O@topic-first iga=every pealkirja=headline | V ei=not tohiks=may-allowed+CONDITIONAL>should@people-in-general-with(ei_tohiks) | Vb uskuda=believe .
      also: V (O Vb) / O Vb V
    people-in-general.4:
      say: M kuidas=how | P siin=here | T tavaliselt=normally | O pulmi=wedding | V tähistatakse=celebrate+IMPERSONAL@people-in-general-with(-takse) ?
      also: M (P T O V)
      not: tähistatakse > tähistab / tähistama @people-in-general-with(-takse) / inimesed tähistatakse @word-not-needed(inimesed)
    people-in-general.5:
      say: P rannakülades=coastal+village+PLURAL+in | V süüakse=eat+IMPERSONAL@people-in-general-with(süüakse) | X üldiselt=generally | O rohkem=more kala=fish .
      also:
        - X V P O / O V X P
        - rannakülades süüakse kala üldiselt rohkem.
        - rannakülades süüakse üldiselt kala rohkem.
        - üldiselt süüakse rannakülades kala rohkem.
        - kala süüakse rannakülades üldiselt rohkem.
      not: süüakse > sööb @people-in-general-with(süüakse) / söötakse / söödakse @form-of-word(sööma,süüakse)
    story.1:
      say: O@topic-first Leo=leo+GENITIVE tõsiseid=serious majandusartikleid=economy+article+PLURAL | V loetakse=read+IMPERSONAL | T harva=rarely .
    story.2:
      say: T ühel_päeval=one-day | V ronib=climb | S ta=he | P puu=tree otsa=up:otsa , | L2 et=so-that | O2 papagoid=parrot | V2@infinitive-last päästa=rescue , | L3 ega=nor>and+not | V3 saa=can | X3 enam=more:enam | P3 alla=down>descend .
      clauses: 3=main
    story.3:
      say: S papagoi=parrot | V lendab=fly | P koju=home+to , | L2 aga=but | O2@emphasis-first Leo=leo | V2 päästavad=rescue | S2@new-subject-last tuletõrjujad=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T järgmisel=next hommikul=morning | V avaldatakse=publish+IMPERSONAL>print | O tema=his foto=photo | P igas=every ajalehes=newspaper+in .
    story.5:
      say: T pärast=after kümmet=ten aastat=year | V olen=be | S ma=i | Tb lõpuks=finally | C kuulsus=celebrity !
  questions:
    - Millest Leo artiklid räägivad? | Majandusest. | Metsloomadest. | Kuulsatest inimestest.
    - Mis papagoist saab? | Ta lendab koju. | Tuletõrjujad püüavad ta kinni. | Ta jääb puu otsa.

guessing:
  title: Oletused
  patterns:
    what-may-be:
      name: Mis võib olla tõsi
      shape:
        - S võib Vb+da …
        - S ei pruugi … Vb+da
      notes: possibility-with(võima) possibility-with(ei_pruugi) verb-form-after(võima,INFINITIVE)
      forms:
        - on → võib olla
        - ei jõua → ei pruugi jõuda
    must-or-seems:
      name: Mis on kindlasti tõsi või tundub nii
      shape:
        - S peab olema C
        - S on kindlasti C
        - S tundub C
      notes: deduction-with(peab_olema) deduction-with(kindlasti) seeming-with(tunduma)
  sentences:
    what-may-be.1:
      say: S võtmed=key+PLURAL | V võivad=may@possibility-with(võima) | Vb olla=be+INFINITIVE | P su=your seljakotis=backpack+in .
      also: S V P Vb / P V (S Vb)
      not: võivad olla > võivad olema @form-of-word(olema,olla) / võivad on @one-verb-changes / võin olla @verb-agrees
    what-may-be.2:
      say: E teil=you:teie+ADESSIVE | V võib=may@possibility-with(võima) | Vb olla=be>have | S kerge=mild nakkus=infection .
      also: E V S Vb
      not: võib olla > võite olla @have-as-existence(võib_olla) / võib olema @form-of-word(olema,olla) / võib ole @verb-form-after(võima,INFINITIVE)
    what-may-be.3:
      say: T täna_öösel=tonight:täna_öösel | V võib=may@possibility-with(võima) | Vb tulla=come>exist | S@new-subject-last lumetorm=snowstorm .
      also: T V S Vb / S V (T Vb)
    what-may-be.4:
      say: V ärge=not:ära+IMPERATIVE+PLURAL | O neid=that+PLURAL seeni=mushroom+PLURAL | Vb sööge=eat , | L2 [ sest=because ] | S2 need=they:need | V2 võivad=may@possibility-with(võima) | V2b olla=be | C2 mürgised=poisonous .
      also: (V (O Vb) / O V Vb) , L2 S2 V2 (V2b C2)
    what-may-be.5:
      say: S me=we | V ei=not pruugi=may:pruukima@possibility-with(ei_pruugi) | T enne=before päikeseloojangut=sunset | P sadamasse=harbor+to | Vb jõuda=reach .
      also:
        - S V (T P Vb) / T V S (P Vb) / P V S (T Vb)
        - S T P Vb V
      not: pruugi > pruugime / pruugib / pruukima @plain-verb-with(ei)
    must-or-seems.1:
      say: S [ te=you:teie+POLITE ] | V olete=be | X kindlasti=certain:kindlasti>must-deduction@deduction-with(kindlasti) | M [ oma=own>your ] tütre=daughter üle=over:üle>of | C väga=very uhke=proud .
      also:
        - S V (X C M / M X C) / X V S (M C)
        - (S X) V (M C)
    must-or-seems.2:
      say: S proua_Novak=ms-novak | V tundub=seem@seeming-with(tunduma) | M minu=my edusammudega=progress+with | C rahul=satisfied | Vb [ olevat=be+PARTICIPLE ] .
      also: S V (M C Vb) / M V S (C Vb)
      not: olevat > on / olema / olla @form-of-word(olema,olevat)
    must-or-seems.3:
      say: P nendes=this+PLURAL arvutustes=calculation+PLURAL+in | V peab=must-deduction@deduction-with(peab_olema) | Vb olema=exist | S@existing-thing-after-verb viga=mistake .
      also: P V S Vb / S V (Vb P)
      not: olema > olla / ole @fixed-pair(pidama,-ma) / on @one-verb-changes
    must-or-seems.4:
      say: S selle=this hotelli=hotel+GENITIVE hinnad=price+PLURAL | V tunduvad=seem@seeming-with(tunduma) | C mõistlikud=reasonable .
      not: tunduvad > tunnevad @word-for-this-sense(tunduma,tundma) / tundub / tunduma @verb-agrees
    must-or-seems.5:
      say: S see=this käevõru=bracelet | V on=be | C väga=very odav=cheap , | L2 seega=so | V2 peab=must-deduction@deduction-with(peab_olema) | S2 see=it | V2b olema=be | C2 võltsitud=fake .
      clauses: 2=main
      also: S V C , (L2 (V2 S2) / S2 V2 L2) (V2b C2)
    story.1:
      say: S Sara=sara | V tuleb=come | P koju=home+to | L2 ja=and | V2 leiab=find | P2 laualt=table+from | O2 kummalise=strange musta=black eseme=object .
      clauses: 2=main
    story.2:
      say: S ta=she | V arvab=think , | L2 et=that-clause | S2 see=it | V2 võib=may | V2b olla=be | C2 kivi=rock | M2 Omari=omar+GENITIVE vulkaanitunni=volcano+lesson jaoks=for .
      clauses: 2=O
    story.3:
      say: S see=this | V peab=must-deduction | Vb olema=be | C miljon=million aastat=year vana=old !
    story.4:
      say: S Omar=omar | V tundub=seem | C kohmetu=embarrassed | L2 ja=and | V2 paneb=put | P2 sellele=it+on | M2 vaikselt=quietly | O2 küünla=candle .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V suudleb=kiss | O teda=he | L2 ja=and | V2 sööb=eat | M2 vapralt=bravely | O2 tüki=piece oma=own>her sünnipäevakooki=birthday+cake .
      clauses: 2=main
  questions:
    - Mis see ese Sara arvates on? | Kivi. | Müts. | Mänguasi.
    - Mis see ese tegelikult on? | Kook. | Lamp. | Leivapäts.

obstacles:
  title: Takistused
  patterns:
    too-or-enough:
      name: Liiga palju või piisavalt
      shape:
        - S on liiga C
        - S on piisavalt C , et V+da
      notes: too-much-with(liiga) enough-with(piisavalt)
    against-expectation:
      name: Mis on kõigest hoolimata tõsi
      shape:
        - kuigi S V … , V S …
        - S V … , kuigi S V …
      notes: although-with(kuigi) verb-first-after-clause
  sentences:
    too-or-enough.1:
      say: S see=this tänav=street | V on=be | M bussi=bus jaoks=for | C liiga=too@too-much-with(liiga) kitsas=narrow .
      also: S V C M / M V S C
      not: liiga kitsas > kitsas liiga @word-before-word(liiga,kitsas) / liiga palju kitsas @word-not-needed(palju) / liigne kitsas @too-much-with(liiga)
    too-or-enough.2:
      say: S nuga=knife | V ei=not ole=be | C piisavalt=enough@enough-with(piisavalt) terav=sharp , | L2 et=so-that | O2 ananassi=pineapple | V2@infinitive-last lõigata=cut .
      also: S V C , L2 V2 O2 / L2 (O2 V2) , V S C
      not: piisavalt terav > piisav terav / piisab terav @enough-with(piisavalt) / terav piisavalt @word-before-word(piisavalt,terav)
    too-or-enough.3:
      say: E mul=i+ADESSIVE | V ei=not ole=be>have | S piisavalt=enough@enough-with(piisavalt) kannatlikkust=patience , | L2 et=so-that | O2 malet=chess | V2@infinitive-last mängida=play .
      also:
        - E V S , L2 V2 O2 / L2 (O2 V2) , V E S
        - E V S (O2 V2) ~L2
        - mul ei ole kannatlikkust piisavalt, et malet mängida.
        - mul ei ole kannatlikkust piisavalt, et mängida malet.
    too-or-enough.4:
      say: P ookeanis=ocean+in | V on=exist | S@existing-thing-after-verb liiga=too@too-much-with(liiga_palju) palju=much plasti=plastic .
      also:
        - S V P
        - ookeanis on plasti liiga palju.
        - plasti on ookeanis liiga palju.
      not: liiga palju plasti > palju liiga plasti @word-before-word(liiga,palju) / liiga palju plast @number-takes-form(palju,PARTITIVE) / liigne palju plasti @too-much-with(liiga)
    too-or-enough.5:
      say: X [ kas=QUESTION ] | S teie=your:teie poeg=son | V on=be | C piisavalt=enough@enough-with(piisavalt) vana=old , | L2 et=so-that | M2@manner-before-verb üksi=alone | V2@infinitive-last reisida=travel ?
      also: (X S V / V S) C , L2 (M2 V2)
    against-expectation.1:
      say: L2 kuigi=although@although-with(kuigi) | S2 rada=path | V2 oli=be+PAST | C2 järsk=steep , | V jõudsime=reach+PAST | S [ me=we ] | P tippu=top+to .
      also:
        - S V P , L2 S2 V2 C2
        - L2 S2 C2 V2 , V S P / S V P , L2 S2 C2 V2
        - L2 S2 (V2 C2) , S V P
      not: kuigi > hoolimata / vaatamata @although-with(kuigi) / kuigi et @word-not-needed(et)
    against-expectation.2:
      say: L2 kuigi=although@although-with(kuigi) | S2 ta=she | V2 on=be | C2 andekas=talented , | V ei=not ole=be>have | E tal=she+ADESSIVE | S eriti=much:eriti enesekindlust=confidence .
      also:
        - E V S , L2 S2 V2 C2 / L2 S2 V2 C2 , E V S
        - L2 S2 C2 V2 , (V E) S / E V S , L2 S2 C2 V2 / L2 S2 V2 C2 , E S V / E S V , L2 S2 V2 C2
    against-expectation.3:
      say: S [ ma=i ] | V armastan=love | O [ oma=own>my ] ametit=profession , | L2 kuigi=although@although-with(kuigi) | S2 see=it | V2 on=be | T2 sageli=often | C2 pingeline=stressful .
      also:
        - S V O , L2 T2 V2 S2 C2 / L2 (S2 V2 T2 / T2 V2 S2) C2 , V S O
        - S V O , L2 S2 T2 (V2 C2)
        - L2 S2 V2 T2 C2 , S V O
      not: kuigi see > hoolimata see @although-with(kuigi) / see kuigi @linker-first / kuigi et see @word-not-needed(et)
    against-expectation.4:
      say: L2 kuigi=although@although-with(kuigi) | S2 nad=they | V2 tülitsevad=argue | T2 sageli=often , | V austavad=respect-verb | S nad=they | O teineteist=each-other .
      also:
        - L2 S2 T2 V2 , V S O / S V O , L2 S2 (V2 T2)
        - S V O , L2 (V2 T2) ~S2
        - L2 S2 (T2 V2) , S V O
    against-expectation.5:
      say: S ta=he | V tundis=recognize+PAST | O mu=i | Vb ära=recognize+PART , | L2 kuigi=although@although-with(kuigi) | S2 [ ma=i ] | V2 kandsin=wear+PAST | O2 kiivrit=helmet .
      also:
        - S V O Vb , L2 S2 O2 V2 / L2 S2 (V2 O2) , V S O Vb
        - L2 S2 (V2 O2) , S V O Vb
      not: kuigi > vaatamata / isegi_et / hoolimata @although-with(kuigi)
    story.1:
      say: S Tomi=tom+GENITIVE restoran=restaurant | V on=be | M Niina=nina+GENITIVE sünnipäevapeo=birthday+party jaoks=for | C liiga=too väike=small .
    story.2:
      say: L2 kuigi=although | S2 toitu=food | V2 jätkub=suffice:jätkuma>have+enough | R2 kõigile=everyone+for , | V on=be>have | E tal=he+ADESSIVE | S ainult=only kaksteist=twelve tooli=chair .
    story.3:
      say: L2 kuigi=although | S2 härra_Silva=mr-silva | V2 vihkab=hate | O2 valju=loud muusikat=music , | V pakub=offer | S ta=he | M lahkelt=generously:lahkelt | O oma=own>his aeda=garden .
    story.4:
      say: T keskööl=midnight+at | V on=be | S üliõpilased=student+PLURAL | M tantsimiseks=dance+VERBAL_NOUN+for | C liiga=too väsinud=tired | L2 ja=and | S2 muusika=music | V2 vaikib=stop:vaikima .
      clauses: 2=main
    story.5:
      say: X@particle-first(palun) palun=please | O@fragment-alone ainult=only üks=one laul=song veel=more:veel | L2 ja=and | M2@fragment-alone natuke=a-little valjemini=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Mida Tomil piisavalt ei ole? | Toole. | Toitu. | Taldrikuid.
    - Kes tahab keskööl veel muusikat? | Härra Silva. | Niina. | Üliõpilased.
