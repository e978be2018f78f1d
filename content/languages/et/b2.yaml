imagining:
  title: Kujutlused
  patterns:
    unreal-condition:
      name: Teistsuguse olukorra kujutlemine
      shape:
        - kui S V+ks … , V+ks S …
        - S V+ks … , kui S V+ks …
      notes: unreal-condition-with(kui_…-ks) unreal-result-with(-ks) verb-first-after-clause
      forms:
        - olema → oleksin, oleksid, oleks
        - ostma → ostaksime, ostaksite, ostaksid
        - ei jää → ei jääks
    making-wishes:
      name: Soovi avaldamine
      shape:
        - S sooviks , et S V+ks
        - V+ks S vaid …
      notes: wish-with(sooviksin) wish-with(oleks_vaid) form-needed(CONDITIONAL)
  sentences:
    unreal-condition.1:
      say: L2 kui=if | E2 mul=i+ADESSIVE | V2 oleks=be+CONDITIONAL>have@unreal-condition-with(oleks) | S2 rohkem=more aega=time , | V õpiksin=learn+CONDITIONAL@unreal-result-with(õpiksin) | S [ ma=i ] | O veel=more:veel>other üht=one keelt=language .
      also:
        - S V O , L2 E2 (V2 S2) / L2 E2 S2 V2 , V S O
        - V2 E2 S2 , V S O ~L2
        - kui mul oleks rohkem aega, õpiksin ma üht keelt veel.
        - kui mul oleks aega rohkem, õpiksin ma veel üht keelt.
        - ma õpiksin üht keelt veel, kui mul oleks rohkem aega.
        - ma õpiksin veel üht keelt, kui mul oleks aega rohkem.
      not: õpiksin > õppisin / õppima @form-needed(CONDITIONAL) / õppiksin @form-of-word(õppima,õpiksin)
    unreal-condition.2:
      say: O mida=what | S [ sa=you ] | V teeksid=do+CONDITIONAL , | L2 kui=if | S2 [ sa=you ] | V2 oleksid=be+CONDITIONAL@unreal-condition-with(oleksid) | C2 miljonär=millionaire ?
      also:
        - O S V , L2 S2 C2 V2 / L2 S2 (V2 C2) , O S V
        - O V S , L2 S2 (V2 C2)
      not: oleksid > olid / olla @form-needed(CONDITIONAL) / oleksime @verb-agrees
    unreal-condition.3:
      say: L2 kui=if | S2 meie=our palgad=salary+PLURAL | V2 oleksid=be+CONDITIONAL | C2 kõrgemad=high+COMPARATIVE , | V ostaksime=buy+CONDITIONAL@unreal-result-with(ostaksime) | S [ me=we ] | O suurema=big+COMPARATIVE korteri=apartment .
      also:
        - L2 S2 C2 V2 , V S O / S V O , L2 S2 (V2 C2)
        - V2 S2 C2 , V S O ~L2
      not: ostaksime > ostsime / ostma @form-needed(CONDITIONAL) / ostaksid @verb-agrees
    unreal-condition.4:
      say: S jalgratturid=cyclist+PLURAL | V tunneksid=feel+CONDITIONAL@unreal-result-with(tunneksid) | O end=self>feel@reflexive-verb(end) | M turvalisemalt=safe:turvaliselt+COMPARATIVE , | L2 kui=if | P2 selles=this tunnelis=tunnel+in | V2 oleks=be+CONDITIONAL>have | S2 parem=good+COMPARATIVE valgustus=lighting .
      also:
        - S V O M , L2 P2 S2 V2 / L2 P2 (V2 S2) , V (S O) M
        - V2 P2 S2 , V (S O) M ~L2
        - jalgratturid tunneksid end turvalisemalt, kui valgustus selles tunnelis oleks parem.
        - jalgratturid tunneksid end turvalisemalt, kui selles tunnelis oleks valgustus parem.
        - jalgratturid tunneksid end selles tunnelis turvalisemalt, kui valgustus oleks parem.
    unreal-condition.5:
      say: L2 kui=if | S2 mesilased=bee+PLURAL | V2 kaoksid=disappear+CONDITIONAL@unreal-condition-with(kaoksid) , | V ei=not jääks=survive+CONDITIONAL | S paljud=many taimeliigid=plant+species+PLURAL | Vb ellu=survive+PART .
      also:
        - L2 S2 V2 , (V Vb S / S Vb V) / S V Vb , L2 S2 V2
        - L2 V2 S2 , V S Vb / S V Vb , L2 V2 S2
        - V2 S2 , V S Vb ~L2
    making-wishes.1:
      say: V@emphasis-first oleks=be+CONDITIONAL>have | E mul=i+ADESSIVE | X vaid=only:vaid>wish@wish-with(oleks_vaid) | T hommikuti=morning+every | S rohkem=more energiat=energy !
      also:
        - V (E X (T S) / X E T S / E T X S)
        - V X E S T
        - oleks mul vaid hommikuti energiat rohkem!
    making-wishes.2:
      say: S [ ma=i ] | V sooviksin=wish+CONDITIONAL@wish-with(sooviksin) , | L2 et=that-clause | S2 [ mu=my ] toakaaslane=roommate | V2 ei=not norskaks=snore+CONDITIONAL | M2 nii=so-degree valjusti=loudly .
      clauses: 2=O
      also: S V , L2 S2 M2 V2
      not: norskaks > norsata / norsanud / norskama @form-needed(CONDITIONAL)
    making-wishes.3:
      say: S Sara=sara | V soovib=wish@wish-with(soovima) , | L2 et=that-clause | S2 tema=her töögraafik=schedule:töögraafik | P2@place-after-subject haiglas=hospital+in | V2 oleks=be+CONDITIONAL | C2 paindlikum=flexible+COMPARATIVE .
      clauses: 2=O
      also: S V , L2 (S2 V2 P2 C2 / P2 V2 S2 C2 / S2 P2 C2 V2)
      not: oleks > oli / olema / olla @form-needed(CONDITIONAL)
    making-wishes.4:
      say: S [ me=we ] | V sooviksime=wish+CONDITIONAL@wish-with(sooviksime) , | L2 et=that-clause | S2 [ sa=you ] | V2 saaksid=can+CONDITIONAL | O2 seda=this vikerkaart=rainbow | M2 [ koos=with ] meiega=we+with | V2b näha=see .
      clauses: 2=O
      also:
        - S V , L2 S2 (V2 (O2 M2 V2b) / (O2 M2) V2b V2)
        - me sooviksime, et sa saaksid seda vikerkaart meiega koos näha.
        - me sooviksime, et sa saaksid meiega koos seda vikerkaart näha.
        - me sooviksime, et sa saaksid näha seda vikerkaart meiega koos.
        - me sooviksime, et sa saaksid seda vikerkaart näha meiega koos.
        - me sooviksime, et sa saaksid meiega koos näha seda vikerkaart.
    making-wishes.5:
      say: X [ kas=QUESTION ] | S [ te=you:teie+POLITE ] | V soovite=wish@wish-with(soovima) | T mõnikord=sometimes>ever , | L2 et=that-clause | V2 elaksite=live+CONDITIONAL+you | P2 vaikses=quiet äärelinnas=suburb+in ?
      clauses: 2=O
      also: (X S (V T) / V S T) , L2 (V2 P2) / X V T , L2 S V2 P2
      not: elaksite > elasite / elada / elama @form-needed(CONDITIONAL)
    story.1:
      say: M väsinult=tired+ADVERBIAL ja=and mornilt=gloomy+ADVERBIAL | V koorib=peel | S Tom=tom | P oma=own>his kuumas=hot köögis=kitchen+in | O kartuleid=potato+PLURAL .
    story.2:
      say: V@emphasis-first oleks=be+CONDITIONAL>have | E mul=i+ADESSIVE | X vaid=only:vaid>wish | M restorani=restaurant asemel=instead-of | S jaht=yacht !
    story.3:
      say: L2 kui=if | E2 sul=you+ADESSIVE | V2 oleks=be+CONDITIONAL>have | S2 jaht=yacht , | O mida=what | S sa=you | X siis=then | T kogu=whole>all päeva=day | V teeksid=do+CONDITIONAL ?
    story.4:
      say: S ma=i | V purjetaksin=sail+CONDITIONAL | P mõnele=some saarele=island+to | L2 ja=and | V2 teeksin=make+CONDITIONAL>cook | R2 külaelanikele=villager+PLURAL+for | O2 kalahautist=fish+stew .
      clauses: 2=main
    story.5:
      say: X palju_õnne=congratulations , | S sa=you | V avasid=open+PAST | T äsja=just | O veel=more:veel>other ühe=one restorani=restaurant !
  questions:
    - Mida Tom unistamise ajal teeb? | Koorib kartuleid. | Peseb nõusid. | Küpsetab leiba.
    - Mida Tom saarel teeks? | Teeks inimestele süüa. | Magaks rannas. | Ehitaks maja.

regrets:
  title: Kahetsus
  patterns:
    unreal-past:
      name: Teistsuguse mineviku kujutlemine
      shape: kui S oleks Vb+nud , oleks S Vb+nud
      notes: unreal-past-with(oleks_…-nud) verb-first-after-clause
      forms:
        - jõuaksin → oleksin jõudnud
        - ei tuleks → ei oleks tulnud, poleks tulnud
    past-mistakes:
      name: Mida oleks pidanud tegema
      shape:
        - S oleks pidanud O Vb+ma
        - S ei oleks tohtinud O Vb+da
      notes: should-have-with(oleks_pidanud) fixed-pair(pidama,-ma)
      forms: peaksin lugema → oleksin pidanud lugema
  sentences:
    unreal-past.1:
      say: L2 kui=if | S2 [ ma=i ] | V2 oleksin=be+CONDITIONAL@unreal-past-with(oleksin_lahkunud) | T2 varem=earlier>early | V2b lahkunud=leave+PARTICIPLE , | V oleksin=be+CONDITIONAL+i | P rongile=train+to | Vb jõudnud=catch-transport+PARTICIPLE .
      also:
        - L2 S2 (V2 (T2 V2b) / T2 (V2 V2b)) , V (P Vb) / V (P Vb) , L2 S2 (V2 (T2 V2b) / T2 (V2 V2b))
        - L2 V2 (T2 V2b) , V S2 (P Vb) / S2 V (P Vb) , L2 V2 (T2 V2b)
        - V2 S2 T2 V2b , V (P Vb) ~L2
      not: jõudnud > jõudma / jõudsin / jõuda @form-needed(PARTICIPLE)
    unreal-past.2:
      say: L2 kui=if | S2 [ sa=you ] | V2 oleksid=be+CONDITIONAL@unreal-past-with(oleksid_järginud) | O2 retsepti=recipe | V2b järginud=follow:järgima+PARTICIPLE , | V ei=not oleks=be+CONDITIONAL | S pannkoogid=pancake+PLURAL | Vb [ ära=burn-intransitive+PART ] kõrbenud=burn-intransitive+PARTICIPLE .
      also:
        - L2 S2 (V2 (O2 V2b) / O2 (V2 V2b)) , V S Vb / S V Vb , L2 S2 (V2 (O2 V2b) / O2 (V2 V2b))
        - V2 S2 O2 V2b , V S Vb ~L2
      not: järginud > järgima / järgisid / järgida @form-needed(PARTICIPLE)
    unreal-past.3:
      say: S [ me=we ] | V oleksime=be+CONDITIONAL | T varem=earlier>soon | Vb kohale_jõudnud=arrive:kohale_jõudma+PARTICIPLE , | L2 kui=if | V2 oleksime=be+CONDITIONAL+we@unreal-past-with(oleksime_valinud) | V2b valinud=choose+PARTICIPLE | O2 teise=other marsruudi=route .
      also:
        - S V (T Vb) , L2 V2 (V2b O2) / V T Vb , L2 S V2 (V2b O2) / L2 S V2 (V2b O2) , V (T Vb) / L2 V2 (V2b O2) , V S (T Vb)
        - S V T Vb , L2 O2 (V2 V2b) / L2 S O2 (V2 V2b) , V T Vb
        - V2 S (V2b O2) , V T Vb ~L2
    unreal-past.4:
      say: L2 kui=if | S2 helikopter=helicopter | V2 poleks=not+be+CONDITIONAL@contraction(ei,oleks) | V2b tulnud=come+PARTICIPLE , | V oleksid=be+CONDITIONAL@unreal-past-with(oleksid_uppunud) | S meremehed=sailor+PLURAL | Vb uppunud=drown+PARTICIPLE .
      also:
        - L2 S2 V2b V2 , V S Vb / S V Vb , L2 S2 (V2 V2b)
        - V2 S2 V2b , V S Vb ~L2
      not: poleks > pole / polnud @form-needed(CONDITIONAL) / ei poleks @single-negative(poleks)
    unreal-past.5:
      say: X [ kas=QUESTION ] | S ta=she | V oleks=be+CONDITIONAL | Vb töölt_lahkunud=resign+PARTICIPLE , | L2 kui=if | S2 tööandja=employer | V2 oleks=be+CONDITIONAL@unreal-past-with(oleks_maksnud) | R2 [ talle=she+to ] | M2 rohkem=more | V2b maksnud=pay+PARTICIPLE ?
      also: (X S V / V S) Vb , L2 S2 (V2 (R2 M2 V2b / V2b R2 M2 / R2 V2b M2) / R2 M2 (V2 V2b)) / L2 S2 V2 (R2 M2 V2b / V2b R2 M2) , X S V Vb
    past-mistakes.1:
      say: S [ ma=i ] | V oleksin=be+CONDITIONAL pidanud=must+PARTICIPLE>should@should-have-with(oleksin_pidanud) | O lepingut=contract | M hoolikamalt=carefully:hoolikalt+COMPARATIVE | Vb lugema=read .
      also:
        - S V (O M Vb)
        - lepingut oleksin ma pidanud hoolikamalt lugema.
        - ma oleksin lepingut hoolikamalt lugema pidanud.
        - ma oleksin lepingut pidanud hoolikamalt lugema.
        - lepingut oleksin ma pidanud lugema hoolikamalt.
      not: lugema > lugenud / lugeda / lugesin @fixed-pair(pidama,-ma)
    past-mistakes.2:
      say: S [ te=you:teie+POLITE ] | V oleksite=be+CONDITIONAL pidanud=must+PARTICIPLE>should@should-have-with(oleksite_pidanud) | T enne=before selle=this ravimi=medication võtmist=take-medicine+VERBAL_NOUN | M arstiga=doctor+with | Vb nõu_pidama=consult .
      also:
        - S V (T M Vb)
        - enne selle ravimi võtmist oleksite te pidanud arstiga nõu pidama.
        - enne selle ravimi võtmist oleksite te pidanud nõu pidama arstiga.
        - te oleksite enne selle ravimi võtmist pidanud arstiga nõu pidama.
        - te oleksite enne selle ravimi võtmist arstiga nõu pidama pidanud.
    past-mistakes.3:
      say: S me=we | V ei=not oleks=be+CONDITIONAL tohtinud=may-allowed+PARTICIPLE>should@should-have-with(ei_oleks_tohtinud) | O kõiki=all [ oma=own>our ] sääste=savings | M mööblile=furniture+on | Vb kulutada=spend .
      also:
        - S V (O M Vb)
        - me ei oleks kõiki oma sääste tohtinud mööblile kulutada.
        - me ei oleks kõiki oma sääste mööblile kulutada tohtinud.
        - kõiki oma sääste ei oleks me tohtinud mööblile kulutada.
        - me ei oleks tohtinud oma kõiki sääste mööblile kulutada.
    past-mistakes.4:
      say: S tootja=manufacturer | V oleks=be+CONDITIONAL pidanud=must+PARTICIPLE>should@should-have-with(oleks_pidanud) | O kliente=customer+PLURAL | M vigaste=faulty kaablite=cable+PLURAL eest=about:eest | Vb hoiatama=warn .
      also:
        - S V (O M Vb)
        - tootja oleks kliente pidanud vigaste kaablite eest hoiatama.
        - tootja oleks kliente vigaste kaablite eest hoiatama pidanud.
        - vigaste kaablite eest oleks tootja pidanud kliente hoiatama.
      not: pidanud > pidama / peab / pidi @form-needed(PARTICIPLE)
    past-mistakes.5:
      say: X [ kas=QUESTION ] | S [ ma=i ] | V oleksin=be+CONDITIONAL pidanud=must+PARTICIPLE>should@should-have-with(oleksin_pidanud) | O tema=her kriitikale=criticism+to | M rahulikumalt=calmly+COMPARATIVE | Vb reageerima=respond ?
      also:
        - X S V (O M Vb)
        - oleksin ma pidanud tema kriitikale rahulikumalt reageerima?
        - kas ma oleksin tema kriitikale pidanud rahulikumalt reageerima?
        - kas ma oleksin tema kriitikale rahulikumalt reageerima pidanud?
        - oleksin ma pidanud reageerima tema kriitikale rahulikumalt?
      not: reageerima > reageerinud / reageerida / reageerisin @fixed-pair(pidama,-ma)
    story.1:
      say: S härra_Silva=mr-silva | V tuleb=return | P pikalt=long reisilt=trip+from | Vb tagasi=return+PART | L2 ja=and | V2 leiab=find | V2b eest=find+PART | O2 umbrohtu=weed täis=full aia=garden .
      clauses: 2=main
    story.2:
      say: X andke_andeks=sorry:andke_andeks , | S ma=i | V poleks=not+be+CONDITIONAL tohtinud=may-allowed>should | O teie=your:teie aeda=garden | Vb hooletusse_jätta=neglect .
    story.3:
      say: T siis=then | V avastavad=discover | S nad=they | P heki=hedge tagant=behind+from | O hiiglasliku=enormous kõrvitsa=pumpkin .
    story.4:
      say: L2 kui=if | S2 ma=i | V2 oleksin=be+CONDITIONAL | P2 siin=here | V2b olnud=be+PARTICIPLE , | V oleksin=be+CONDITIONAL+i | O selle=this taime=plant | M koos=together umbrohuga=weed+with | Vb välja_kiskunud=remove:välja_kiskuma .
    story.5:
      say: S kõrvits=pumpkin | V võidab=win | O auhinna=prize | L2 ja=and | S2 Omar=omar | V2 nimetab=call-name | O2 end=self | T2 nüüd=now | M2@manner-after-verb uhkelt=proudly | C2 aednikuks=gardener+TRANSLATIVE .
      clauses: 2=main
  questions:
    - Kus kõrvits kasvab? | Heki taga. | Värava kõrval. | Pingi all.
    - Miks kõrvitsataim ellu jäi? | Omar jättis aia hooletusse. | Omar kastis seda iga päev. | Härra Silva kattis selle kinni.

getting-things-done:
  title: Asjaajamine
  patterns:
    having-things-done:
      name: Millegi teha laskmine
      shape: S laseb O Vb+da
      notes: have-done-with(laskma) verb-form-after(laskma,INFINITIVE)
      forms:
        - parandasin → lasin parandada
        - laskma → ma lasen, ma lasin, ta laskis
    making-and-letting:
      name: Sundimine ja lubamine
      shape:
        - S paneb O Vb+ma
        - S sunnib O Vb+ma
        - S lubab E+l Vb+da
      notes: causative-with(panema) permission-with(lubama) verb-takes-case(lubama,ADESSIVE)
      forms:
        - ma mõtlen → see paneb mind mõtlema
        - ma hoian → ta lubab mul hoida
  sentences:
    having-things-done.1:
      say: S [ ma=i ] | V lasin=let:laskma+CAUSATIVE+PAST@have-done-with(laskma) | O [ oma=own>my ] sülearvuti=laptop | P turu=market lähedal=near [ asuvas=be:asuma+PARTICIPLE ] poes=store+in | Vb [ ära=repair+PART ] parandada=repair .
      also:
        - S V (O P Vb) / O V S (P Vb) / P V S O Vb
        - ma lasin oma sülearvuti ära parandada poes turu lähedal.
        - ma lasin oma sülearvuti poes turu lähedal ära parandada.
      not: parandada > parandatud / parandasin @verb-form-after(laskma,INFINITIVE) / parandama @form-of-word(parandama,parandada)
    having-things-done.2:
      say: S [ me=we ] | V laseme=let:laskma+CAUSATIVE@have-done-with(laskma) | T järgmisel=next nädalal=week | O köögi=kitchen+GENITIVE lae=ceiling | Vb [ üle=paint+PART ] värvida=paint .
      also:
        - S V (T O Vb) / T V S (O Vb) / O V S (T Vb)
        - T S V (O Vb)
    having-things-done.3:
      say: P kus=where | S [ ma=i ] | V saan=can | Vb lasta=let:laskma+CAUSATIVE@have-done-with(laskma) | O [ oma=own>my ] diplomi=diploma | M inglise_keelde=english+into | Vc tõlkida=translate ?
      also: P (S V) (Vb O M Vc / O (Vb M Vc / M Vc Vb / M Vb Vc / Vb Vc M) / Vb (O Vc) M) / P S O M Vc Vb V
    having-things-done.4:
      say: S [ te=you:teie+POLITE ] | V peaksite=should | Vb laskma=let:laskma+CAUSATIVE@have-done-with(laskma) | O [ oma=own>your ] korstna=chimney | T enne=before talve=winter | Vc puhastada=clean-verb .
      also: S V (Vb (O T Vc) / (O T) (Vb Vc) / T Vb (O Vc) / O Vb T Vc) / T V S (Vb (O Vc) / O Vc Vb)
      not: puhastada > puhastatud / puhastate @verb-form-after(laskma,INFINITIVE) / puhastama @form-of-word(puhastama,puhastada)
    having-things-done.5:
      say: S proua_Novak=ms-novak | V laskis=let:laskma+CAUSATIVE+PAST@have-done-with(laskma) | M konverentsiks=conference+for | O uued=new brošüürid=brochure+PLURAL | Vb trükkida=print .
      also:
        - S V (M O Vb) / M V S (O Vb)
        - O V S (M Vb)
      not: trükkida > trükitud / trükkis @verb-form-after(laskma,INFINITIVE) / trükkima @form-of-word(trükkima,trükkida)
    making-and-letting.1:
      say: S klient=client | V sundis=make:sundima+CAUSATIVE+PAST@causative-with(sundima) | O meid=we+PARTITIVE | Ob kujundust=design | T kolm=three korda=time-occasion | Vb muutma=change .
      also: S V O (Ob T Vb) / T V S O (Ob Vb)
      not: muutma > muuta / muutsime / muutnud @fixed-pair(sundima,-ma)
    making-and-letting.2:
      say: S [ mu=my ] majaperenaine=landlady | V lubab=let@permission-with(lubama) | E@doer-after-verb mul=i+ADESSIVE | O [ oma=own>my ] jalgratast=bicycle | P keldris=cellar+in | Vb hoida=keep-store .
      also:
        - S V E (O P Vb)
        - O V S E (P Vb)
      not: mul > mind / ma / minust @verb-takes-case(lubama,ADESSIVE)
    making-and-letting.3:
      say: S see=this meloodia=melody | V paneb=put>CAUSATIVE@causative-with(panema) | O mind=i+PARTITIVE | T alati=always | Ob oma=own>my naisele=wife+to | Vb mõtlema=think:mõtlema .
      also:
        - (S V O T / T V S O) (Ob Vb)
        - S V T O (Ob Vb)
      not: mõtlema > mõelda / mõtlen / mõtleb @fixed-pair(panema,-ma)
    making-and-letting.4:
      say: X [ palun=please ] | V ära=not:ära+IMPERATIVE | Vb lase=let:laskma@permission-with(laskma) | E@doer-after-verb [ oma=own>your ] koeral=dog+ADESSIVE | O vaipa=rug | Vc närida=chew .
      also: ((X V) Vb / V Vb X) E (O Vc) / V Vb E (O Vc) , X / (X V) E O Vc Vb
    making-and-letting.5:
      say: S Sara=sara ja=and Omar=omar | V lubasid=let+PAST@permission-with(lubama) | T eile=yesterday | E@doer-after-verb [ oma=own>their ] tütrel=daughter+ADESSIVE | O kooki=cake | Vb kaunistada=decorate .
      also:
        - (S V (T E) / T V S E) (O Vb) / S V E (O Vb) T
        - Omar ja Sara lubasid eile oma tütrel kooki kaunistada.
        - eile lubasid Omar ja Sara oma tütrel kooki kaunistada.
        - S V E O T Vb
        - Omar ja Sara lubasid oma tütrel eile kooki kaunistada.
        - Omar ja Sara lubasid eile oma tütrel kaunistada kooki.
    story.1:
      say: S Omar=omar | V laseb=let:laskma+CAUSATIVE | O oma=own>his ainsa=only-adj ülikonna=suit | M koolikontserdiks=school+concert+for | Vb ära=clean-verb+PART puhastada=clean-verb .
    story.2:
      say: T enne=before lahkumist=leave+VERBAL_NOUN | V lubab=let | S ta=he | E@doer-after-verb tütrel=daughter+ADESSIVE | P enda=self>his süles=lap+in | O kirsse=cherry+PLURAL | Vb süüa=eat .
    story.3:
      say: P tema=his pintsakule=jacket+on | V ilmub=appear | S@new-subject-last punane=red plekk=stain | L2 ja=and | S2 Sara=sara | V2 sunnib=make:sundima+CAUSATIVE | O2 teda=he | M2 paigal=still-motionless | V2b seisma=stand .
      clauses: 2=main
    story.4:
      say: S Sara=sara>she | V kinnitab=pin-verb | M rahulikult=calmly | P pleki=stain peale=over:peale | O tulbi=tulip .
    story.5:
      say: P kontserdil=concert+at | V ütlevad=say | S kolleegid=colleague+PLURAL , | L2 et=that-clause | S2 Omar=omar>he | V2 pole=not+PERFECT | T2 kunagi=ever>never | C2 nii=so-degree elegantne=elegant | V2b välja_näinud=look-seem .
      clauses: 2=O
  questions:
    - Millest plekk tekib? | Kirssidest. | Tomatisupist. | Punasest värvist.
    - Kuidas Sara probleemi lahendab? | Ta peidab pleki ära. | Ta peseb pintsaku puhtaks. | Ta laenab ülikonna.

cause-and-effect:
  title: Põhjus ja tagajärg
  patterns:
    degree-and-result:
      name: Kui tugev on mõju
      shape: S V nii C , et S V …
      notes: degree-result-with(nii_…_et) clause-after-main
    growing-together:
      name: Kaks asja, mis muutuvad koos
      shape: mida rohkem S V , seda rohkem S V
      notes: the-more-with(mida,seda) comparison-first
      forms: suur, kõrge → mida suurem, seda kõrgem
  sentences:
    degree-and-result.1:
      say: S supp=soup | V oli=be+PAST | C nii=so-degree@degree-result-with(nii_…_et) soolane=salty , | L2 et=that-clause | S2 keegi=anyone>nobody@negative-concord(keegi) | V2 ei=not suutnud=can:suutma+PAST | O2 [ seda=it ] | V2b süüa=eat .
      also: S V C , L2 (S2 (V2 V2b O2 / O2 (V2b V2)) / O2 (V2 (S2 V2b) / S2 V2b V2))
      not: et > kui / mis / sest @fixed-pair(nii,et)
    degree-and-result.2:
      say: S udu=fog | V oli=be+PAST | C nii=so-degree@degree-result-with(nii_…_et) tihe=dense , | L2 et=that-clause | S2 me=we | V2 ei=not näinud=see+PAST | O2 silda=bridge .
      also:
        - S V C , L2 (S2 O2) V2
        - V C S , L2 S2 (O2 V2)
        - udu oli väga tihe, nii et me ei näinud silda.
      not: nii > väga / kui @degree-result-with(nii_…_et) / nii palju @word-not-needed(palju)
    degree-and-result.3:
      say: S ta=she | V rääkis=speak+PAST | M nii=so-degree@degree-result-with(nii_…_et) enesekindlalt=confidently , | L2 et=that-clause | S2 investorid=investor+PLURAL | V2 uskusid=believe+PAST | O2 iga=every sõna=word .
      also: S V M , L2 S2 O2 V2
      not: nii > selline @word-for-this-sense(nii,selline) / kui / sama @degree-result-with(nii_…_et)
    degree-and-result.4:
      say: S päev=day | V oli=be+PAST | C nii=so-degree@degree-result-with(nii_…_et) kurnav=exhausting , | L2 et=that-clause | S2 [ ma=i ] | V2 jäin=fall-asleep+PAST | T2 õhtusöögi=dinner ajal=during | V2b magama=fall-asleep+PART .
      also: (S V C / V C S) , L2 (S2 (V2 (T2 V2b) / T2 V2b V2) / T2 V2 S2 V2b)
    degree-and-result.5:
      say: S kandidaate=candidate+PLURAL+PARTITIVE | V oli=exist+PAST | M nii=so-degree@degree-result-with(nii_…_et) palju=many , | L2 et=that-clause | S2 töövestlused=job-interview+PLURAL | V2 kestsid=last-verb+PAST | T2 kogu=whole>all nädala=week .
      also: (S V M / V M S / M S V) , L2 S2 (V2 T2)
    growing-together.1:
      say: M2@comparison-first mida=LINKER@the-more-with(mida,seda) rohkem=more | S2 [ ma=i ] | V2 harjutan=practice-verb , | M@comparison-first seda=that enesekindlamalt=confidently+COMPARATIVE | S [ ma=i ] | V räägin=speak .
      also: M2 S2 V2 , M V S / S V M , M2 S2 V2
      not: seda > see / nii / sellest @fixed-pair(mida,seda)
    growing-together.2:
      say: C2@comparison-first mida=LINKER@the-more-with(mida,seda) suurem=big+COMPARATIVE | V2 [ on=be ] | S2 laen=loan , | C@comparison-first seda=that kõrgemad=high+COMPARATIVE | V [ on=be ] | S kuumaksed=monthly+payment+PLURAL .
      also: C2 (V2 S2) , C (V S) / S V C , C2 (V2 S2)
      not: mida suurem > mis suurem @the-more-with(mida,seda) / mida suur / mida suurim @form-of-word(suur,suurem)
    growing-together.3:
      say: M2@comparison-first mida=LINKER@the-more-with(mida,seda) rohkem=more | S2 [ te=you:teie+POLITE ] | O2 silmi=eye+PLURAL | V2 hõõrute=rub , | M@comparison-first seda=that rohkem=more | S need=they:need | V sügelevad=itch .
      also: M2 S2 (O2 V2) , M (S V)
    growing-together.4:
      say: M2@comparison-first mida=LINKER@the-more-with(mida,seda) vähem=less | S2 [ me=we ] | O2 plasti=plastic | V2 kasutame=use , | M@comparison-first seda=that vähem=less | V kahjustame=harm-verb | S [ me=we ] | O keskkonda=environment .
      also:
        - M2 ((S2 O2) V2 / S2 V2 O2) , M (V S O / S (V O))
        - S V O M , M2 ((S2 O2) V2 / S2 V2 O2)
    growing-together.5:
      say: T2@comparison-first mida=LINKER@the-more-with(mida,seda) kauem=long-time+COMPARATIVE | S2 põud=drought | V2 kestis=last-verb+PAST , | C@comparison-first seda=that kallimaks=expensive+COMPARATIVE+TRANSLATIVE | V muutus=become:muutuma+PAST | S nisu=wheat .
      also: T2 (S2 V2) , C (V S) / S V C , T2 (S2 V2)
      not: seda kallimaks > see kallimaks @fixed-pair(mida,seda) / seda kalliks @comparative-with(-m) / seda kallim @complement-case(TRANSLATIVE)
    story.1:
      say: S härra_Silva=mr-silva+GENITIVE kass=cat | V ronib=climb | P nii=so-degree kõrgele=high-adv:kõrgele | Pb männi=pine-tree otsa=up:otsa , | L2 et=that-clause | S2 keegi=anyone>nobody | V2 ei=not ulatu=reach:ulatuma | P2 temani=it:tema+TERMINATIVE .
    story.2:
      say: M2@comparison-first mida=LINKER valjemini=loudly+COMPARATIVE | S2 naabrid=neighbor+PLURAL | V2 hüüavad=shout , | P@comparison-first seda=that kaugemale=far+COMPARATIVE | S ta=it:tema | Pb mööda=along oksa=branch | V roomab=crawl .
    story.3:
      say: S Leo=leo | V ronib=climb | P puu=tree otsa=up:otsa , | L2 aga=but | V2 hakkab=begin>become | M2 nii=so-degree | V2b kartma=fear-verb>scared , | L3 et=that-clause | V3 ei=not suuda=can:suutma | V3b liikuda=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S kass=cat | V haigutab=yawn , | V2 astub=step-verb | P2 temast=he üle=over:üle | L3 ja=and | V3 läheb=go>descend | P3 alla=down>descend | M3 õhtusöögile=dinner+to .
      clauses: 2=main 3=main
    story.5:
      say: S härra_Silva=mr-silva | V toob=bring | O redeli=ladder | L2 ja=and | V2 lubab=promise , | L3 et=that-clause | V3 ei=not räägi=speak>tell | O3 sellest=it+about | R3 ühelegi=any:ükski ajakirjanikule=journalist+to .
      clauses: 2=main 3=O2
  questions:
    - Miks Leo enam ei liigu? | Ta kardab. | Ta on viga saanud. | Tema mantel on kinni jäänud.
    - Kellel on lõpuks redelit vaja? | Leol. | Kassil. | Naabri lapsel.

in-what-order:
  title: Mis järjekorras
  patterns:
    earlier-past:
      name: Mis oli juhtunud varem
      shape: kui S V+s , oli S juba Vb+nud
      notes: earlier-past-with(oli_…-nud) auxiliary-forms-tense(olema,PAST_PERFECT)
      forms:
        - kaduma → oli kadunud
        - sulgema → oli suletud
    time-limits:
      name: Millal miski algab või lõpeb
      shape:
        - S V , niipea kui S V
        - S V , kuni S V
        - S ei V enne , kui S V
      notes: as-soon-as-with(niipea_kui) until-with(kuni)
  sentences:
    earlier-past.1:
      say: L2 kui=when-link | S2 [ ma=i ] | P2 saatkonda=embassy+to | V2@verb-last-after(kui) jõudsin=reach+PAST , | V oli=PAST_PERFECT@earlier-past-with(oli_suletud) | S see=it | T juba=already | Vb suletud=close+PARTICIPLE .
      also: L2 S2 V2 P2 , V S T Vb / S V T Vb , L2 S2 (P2 V2)
      not: oli > on @tense-matches-time / olin / olid @verb-agrees
    earlier-past.2:
      say: S Mia=mia | V taipas=realize+PAST , | L2 et=that-clause | S2 [ ta=she ] | V2 oli=PAST_PERFECT@earlier-past-with(oli_mõistnud) | O2 kliendi=client+GENITIVE küsimust=question | V2b valesti=misunderstand+PART mõistnud=misunderstand+PARTICIPLE .
      clauses: 2=O
      also:
        - S V , L2 S2 (V2 V2b O2 / O2 (V2 V2b))
        - Mia taipas, et ta oli mõistnud kliendi küsimust valesti.
        - Mia taipas, et ta oli kliendi küsimust mõistnud valesti.
        - Mia taipas, et ta mõistis kliendi küsimust valesti.
        - Mia taipas, et ta mõistis valesti kliendi küsimust.
        - Mia taipas, et ta kliendi küsimust valesti mõistis.
      not: mõistnud > mõistis / mõistma / mõista @auxiliary-forms-tense(olema,PAST_PERFECT)
    earlier-past.3:
      say: L2 kui=when-link | S2 torumees=plumber | V2 saabus=arrive+PAST , | V olime=PAST_PERFECT@earlier-past-with(olime_kõrvaldanud) | S [ me=we ] | O lekke=leak-noun | T juba=already | Vb kõrvaldanud=fix:kõrvaldama+PARTICIPLE .
      also: L2 (S2 V2) , V S ((O T) Vb / T Vb O) / S V ((O T) Vb / T Vb O) , L2 (S2 V2)
      not: kõrvaldanud > kõrvaldasime / kõrvaldama / kõrvaldada @auxiliary-forms-tense(olema,PAST_PERFECT)
    earlier-past.4:
      say: X [ kas=QUESTION ] | S [ sa=you ] | V olid=PAST_PERFECT@earlier-past-with(olid_kasutanud) | T kunagi=ever | O mikroskoopi=microscope | Vb kasutanud=use , | L2 enne_kui=before:enne_kui | V2 hakkasid=begin+PAST>start+you | O2 bioloogiat=biology | V2b õppima=study ?
      also: (X S V / V S) (T (O Vb) / O T Vb) , L2 (V2 (O2 V2b) / O2 V2b V2) / X V T O Vb , L2 S (V2 (O2 V2b) / O2 V2b V2) / L2 (V2 O2 V2b / O2 V2b V2) , X S V T O Vb
    earlier-past.5:
      say: S reisijad=passenger+PLURAL | V olid=be+PAST | C maruvihased=furious , | L2 sest=because | S2 [ nende=their ] asjad=belongings | V2 olid=PAST_PERFECT@earlier-past-with(olid_kadunud) kadunud=vanish+PARTICIPLE .
    time-limits.1:
      say: S [ ma=i ] | V helistan=call | R [ sulle=you+to ] , | L2 niipea=as-soon-as@as-soon-as-with(niipea_kui) kui=as-soon-as+PART | S2 seminar=seminar | V2 lõpeb=end-verb .
      also:
        - L2 S2 V2 , V S R
        - S V R , L2 V2 S2 / L2 V2 S2 , V S R
      not: niipea kui > niipea et / niivõrd kui @as-soon-as-with(niipea_kui) / niipea @word-needed(kui)
    time-limits.2:
      say: V sega=stir+IMPERATIVE | O massi=mixture:mass | M õrnalt=gently , | L2 kuni=until@until-with(kuni) | S2 see=it | V2 muutub=become:muutuma | C2 ühtlaseks=smooth+TRANSLATIVE .
      also: V (O M) , L2 S2 (V2 C2)
      not: kuni > saadik / ajani / kunagi @until-with(kuni)
    time-limits.3:
      say: L2 niipea=as-soon-as@as-soon-as-with(niipea_kui) kui=as-soon-as+PART | S2 dirigent=conductor | V2 ilmus=appear+PAST , | V hakkas=begin+PAST | S publik=audience | Vb plaksutama=clap .
      also: L2 V2 S2 , V S Vb / S V Vb , L2 (S2 V2)
    time-limits.4:
      say: S me=we | V ei=not saa=can | O projekti=project | Vb alustada=start | T enne=before>until@until-with(enne_kui) , | L2 kui=than>until | V2 oleme=PERFECT+we | O2 makse=payment | V2b [ kätte=receive+PART ] saanud=receive .
      also:
        - (S V (O Vb T) / O V S (Vb T)) , L2 V2 (O2 V2b) / S V O Vb T , L2 O2 (V2 V2b) / T L2 V2 (O2 V2b) , (V S (O Vb) / S O Vb V)
        - T (V S (O Vb) / S O Vb V) , L2 V2 (O2 V2b)
    time-limits.5:
      say: S jalakäijad=pedestrian+PLURAL | V ootasid=wait+PAST | M kannatlikult=patiently , | L2 kuni=until@until-with(kuni) | S2 valgusfoor=traffic-light | C2 roheliseks=green+TRANSLATIVE | V2@verb-last-after(kuni) läks=go+PAST>become .
      also: (S V M / M V S) , L2 S2 (C2 V2)
      not: kuni > saadik / kunagi @until-with(kuni) / kuni et @word-not-needed(et)
    story.1:
      say: S Niina=nina | V töötas=work+PAST | O lõputöö=thesis kallal=on:kallal , | L2 kuni=until | S2 tema=her sülearvuti=laptop | T2 koidikul=dawn+at | M2 äkki=suddenly | V2@verb-last-after(kuni) katki_läks=break-down+PAST .
    story.2:
      say: S ta=she | V polnud=not+PAST_PERFECT | T kunagi=ever>never | O varukoopiat=backup | Vb teinud=make , | L2 seega=so | V2 helistas=call+PAST | S2 ta=she | M2 pisarsilmil=tear+eye | R2 Tomile=tom+to .
      clauses: 2=main
    story.3:
      say: L2 niipea_kui=as-soon-as | S2 Tom=tom>he | O2 uudist=news | V2@verb-last-after(niipea_kui) kuulis=hear+PAST , | V tõi=bring+PAST | S ta=he | R Niinale=nina+to>she | O prinditud=print:printima+PARTICIPLE eksemplari=copy .
    story.4:
      say: S Niina=nina>she | V oli=PAST_PERFECT unustanud=forget , | L2 et=that-clause | V2 oli=PAST_PERFECT | R2 talle=he+to | T2 pühapäeval=sunday+on | O2 mustandi=draft | V2b saatnud=send .
      clauses: 2=O
    story.5:
      say: S ma=i | V ei=not saanud=understand+PAST | O millestki=anything>nothing | Vb aru=understand+PART , | L2 aga=but | V2 olen=PERFECT+i | O2 seda=it | M2 uhkelt=proudly | R2@detail-between-verbs igale=every kliendile=customer+to | V2b näidanud=show !
      clauses: 2=main
  questions:
    - Mille oli Niina unustanud? | Selle, et Tomil on mustand. | Oma parooli. | Eksami kuupäeva.
    - Mida on Tom lõputööga teinud? | Seda klientidele näidanud. | Selle vigu parandanud. | Sellele retsepte kirjutanud.

making-a-case:
  title: Veenmine
  patterns:
    adding-a-point:
      name: Tugevama väite lisamine
      shape:
        - S ei V mitte ainult … , vaid ka …
        - S mitte ainult ei V … , vaid V ka …
      notes: not-only-with(mitte_ainult,vaid_ka) word-for-this-sense(vaid,aga)
    one-or-none:
      name: Üks kahest või mitte kumbki
      shape:
        - S V kas … või …
        - S ei V ei … ega …
      notes: either-or-with(kas_…_või) neither-nor-with(ei_…_ega) negative-concord(ega)
  sentences:
    adding-a-point.1:
      say: S see=this korter=apartment | V ei=not ole=be | C [ mitte=not:mitte ] ainult=only@not-only-with(mitte_ainult,vaid_ka) hubane=cozy , | Cb vaid=but-rather ka=also taskukohane=affordable .
      not: vaid > aga @word-for-this-sense(vaid,aga) / või / ega @not-only-with(mitte_ainult,vaid_ka)
    adding-a-point.2:
      say: S päikeseenergia=solar+energy | V ei=not ole=be | M@standard-before-adjective kivisöest=coal+than@than-with(-st) | C [ mitte=not:mitte ] ainult=only@not-only-with(mitte_ainult,vaid_ka) puhtam=clean+COMPARATIVE , | Cb vaid=but-rather ka=also odavam=cheap+COMPARATIVE .
      also:
        - päikeseenergia ei ole mitte ainult kivisöest puhtam, vaid ka odavam.
        - päikeseenergia ei ole mitte ainult puhtam, vaid ka kivisöest odavam.
        - S V C , Cb M
        - päikeseenergia ei ole mitte ainult puhtam kivisöest, vaid ka odavam.
    adding-a-point.3:
      say: S te=you:teie+POLITE | X mitte=not:mitte ainult=only@not-only-with(mitte_ainult,vaid_ka) | V ei=not tuvastanud=identify+PAST | O probleemi=problem , | L2 vaid=but-rather | V2 leidsite=find+PAST | X2 ka=also | O2 lahenduse=solution .
      clauses: 2=main
      also:
        - S (X V) O , L2 (V2 (X2 O2) / X2 V2 O2)
        - te ei tuvastanud ainult probleemi, vaid leidsite ka lahenduse.
        - te ei tuvastanud ainult probleemi, vaid leidsite lahenduse ka.
    adding-a-point.4:
      say: S vaktsiinid=vaccine+PLURAL | V ei=not kaitse=protect | O [ mitte=not:mitte ] ainult=only@not-only-with(mitte_ainult,vaid_ka) meie=our lapsi=child+PLURAL , | Ob vaid=but-rather [ ka=also ] tervet=whole:terve kogukonda=community .
      not: vaid > aga @word-for-this-sense(vaid,aga) / kuigi / või @not-only-with(mitte_ainult,vaid_ka)
    adding-a-point.5:
      say: S ta=she | V ei=not ole=be | C [ mitte=not:mitte ] ainult=only@not-only-with(mitte_ainult,vaid_ka) mu=my kolleeg=colleague , | Cb vaid=but-rather ka=also [ mu=my ] lähim=close-adj+SUPERLATIVE sõber=friend .
      not: vaid ka > aga ka @word-for-this-sense(vaid,aga) / ka vaid @word-before-word(vaid,ka) / ega ka @not-only-with(mitte_ainult,vaid_ka)
    one-or-none.1:
      say: S [ me=we ] | V võime=can:võima | O konverentsi=conference | L@linker-before-verb [ kas=either@either-or-with(kas_…_või) ] | Vb edasi_lükata=postpone | L2 või=or | O2 [ selle=it ] | P2 veebis=online | V2 korraldada=hold-event .
      clauses: 2=main
      also: (S V (O L) Vb / S V L Vb O / O V S L Vb) L2 (O2 (P2 V2) / V2 O2 P2)
    one-or-none.2:
      say: E mul=i+ADESSIVE | V ei=not ole=be>have | M tülitsemiseks=argument-quarrel:tülitsemine+for | S [ ei=neither ] aega=time ega=nor@neither-nor-with(ei_…_ega) energiat=energy .
      also:
        - E V S M / M V E S / M E V S
        - mul ei ole tülitsemiseks ei energiat ega aega.
        - mul ei ole ei energiat ega aega tülitsemiseks.
        - tülitsemiseks ei ole mul ei energiat ega aega.
      not: ega > vaid / mitte / aga @fixed-pair(ei,ega)
    one-or-none.3:
      say: S [ te=you:teie+POLITE ] | V saate=can | O [ oma=own>your ] avalduse=application | Vb esitada=submit | M [ kas=either@either-or-with(kas_…_või) ] veebis=online või=or isiklikult=in-person .
      also:
        - S V (Vb O M / O M Vb) / O V S Vb M
        - te saate oma avalduse esitada kas isiklikult või veebis.
        - te saate esitada oma avalduse kas isiklikult või veebis.
        - oma avalduse saate te esitada kas isiklikult või veebis.
        - te saate oma avalduse kas isiklikult või veebis esitada.
      not: või > ega / vaid / kui @fixed-pair(kas,või)
    one-or-none.4:
      say: S ei=neither müüja=seller ega=nor@neither-nor-with(ei_…_ega) tootja=manufacturer | V ei=not vastanud=answer+PAST | O mu=my kaebusele=complaint+to .
      also:
        - O V S / S O V
        - ei tootja ega müüja ei vastanud mu kaebusele.
        - mu kaebusele ei vastanud ei tootja ega müüja.
        - ei müüja ega tootja vastanud mu kaebusele.
        - ei tootja ega müüja vastanud mu kaebusele.
        - müüja ega tootja ei vastanud mu kaebusele.
        - tootja ega müüja ei vastanud mu kaebusele.
        - müüja ega tootja mu kaebusele ei vastanud.
        - mu kaebusele ei vastanud müüja ega tootja.
        - mu kaebusele ei vastanud tootja ega müüja.
      not: ei vastanud > vastas / vastasid @negative-concord(ega) / ei vastas @past-negation-with(ei_vastanud)
    one-or-none.5:
      say: L@particle-first(kas) [ kas=either@either-or-with(kas_…_või) ] | S see=this kraadiklaas=thermometer | V on=be | C vigane=faulty | L2 või=or | E2 sul=you+ADESSIVE | V2 on=be>have | S2 kõrge=high palavik=fever .
      clauses: 2=main
      also: (L S V / S V L) C L2 (E2 V2) S2 / (L E2 V2 / E2 V2 L) S2 L2 (S V) C
    story.1:
      say: S Tomi=tom+GENITIVE uus=new magustoit=dessert | V ei=not sisalda=contain | O ainult=only virsikuid=peach+PLURAL , | Ob vaid=but-rather ka=also oliive=olive+PLURAL .
    story.2:
      say: S ei=neither Mia=mia ega=nor Leo=leo | V ei=not suuda=can:suutma | Vb süüa=eat | O rohkem=more kui=than ühe=one lusikatäie=spoonful .
    story.3:
      say: X ausalt_öeldes=frankly | V pead=must | S sa=you | L@linker-before-verb kas=either | O retsepti=recipe | Vb muutma=change | L2 või=or | O2 julgemad=brave+COMPARATIVE sõbrad=friend+PLURAL | V2@verb-after-object leidma=find .
      clauses: 2=main
    story.4:
      say: M veidi=slightly solvunult=offended+ADVERBIAL | V lisab=add | S Tom=tom | O natuke=a-little>some äädikat=vinegar | L2 ja=and | V2 serveerib=serve | O2 magustoitu=dessert | C2 salatina=salad+as .
      clauses: 2=main
    story.5:
      say: S sõbrad=friend+PLURAL | V söövad=eat | O kõik=everything | Vb ära=eat+PART | L2 ja=and | V2 nimetavad=call-name | O2 teda=he | C2 geeniuseks=genius+TRANSLATIVE .
      clauses: 2=main
  questions:
    - Mida Tom roale lisab? | Äädikat. | Mett. | Koort.
    - Mida Mia ja Leo salatist arvavad? | See maitseb neile väga. | See on liiga hapu. | See on liiga magus.

adding-detail:
  title: Üksikasjade lisamine
  patterns:
    owner-or-place:
      name: Kirjeldamine omaniku või koha kaudu
      shape:
        - … , kelle S V …
        - … , kus S V …
      notes: whose-with(kelle) where-clause-with(kus) relative-after-noun
    extra-information:
      name: Teabe lisamine möödaminnes
      shape:
        - S , kes V … , V …
        - S , mis V … , V …
      notes: extra-information relative-after-noun relative-word-form
  sentences:
    owner-or-place.1:
      say: E mul=i+ADESSIVE | V on=be>have | S kolleeg=colleague , | S2 kelle=whose-link@whose-with(kelle) tütar=daughter | V2 mängib=play-music | O2 tšellot=cello .
      clauses: 2=in-S
      also: E V S , S2 O2 V2
      not: kelle > kes / keda @whose-with(kelle) / mille @animate-or-thing(kelle,mille)
    owner-or-place.2:
      say: S see=this | V on=be | C suvila=cottage , | P2 kus=where-link@where-clause-with(kus) | S2 [ me=we ] | V2 veetsime=spend-time+PAST | O2 [ oma=own>our ] esimese=first ühise=together:ühine suve=summer .
      clauses: 2=in-C
      also: S V C , P2 S2 O2 V2
      not: kus > kuhu @word-for-this-sense(kus,kuhu) / kust @word-for-this-sense(kus,kust) / mis @where-clause-with(kus)
    owner-or-place.3:
      say: S reisijad=passenger+PLURAL , | O2 kelle=whose-link@whose-with(kelle) lennud=flight+PLURAL | V2 tühistati=cancel+IMPERSONAL+PAST , | V saavad=receive | O hüvitist=compensation .
      clauses: 2=in-S
      also: O V S , O2 V2
      not: kelle > kes / keda @whose-with(kelle) / mille @animate-or-thing(kelle,mille)
    owner-or-place.4:
      say: X [ kas=QUESTION ] | S [ te=you:teie+POLITE ] | V teate=know | O [ mõnda=some ] kohta=place , | P2 kus=where-link@where-clause-with(kus) | S2 [ ma=i ] | V2 saaksin=can+CONDITIONAL | O2 motorollerit=scooter | V2b rentida=rent-verb:rentima ?
      clauses: 2=in-O
      also: (X S V / V S) O , P2 S2 (V2 (O2 V2b) / O2 (V2 V2b))
    owner-or-place.5:
      say: S Leo=leo | V intervjueeris=interview-verb+PAST | O autorit=author , | S2 kelle=whose-link@whose-with(kelle) esimene=first romaan=novel | V2 sai=become+PAST | C2 menukiks=bestseller+TRANSLATIVE .
      clauses: 2=in-O
      also: S V O , S2 C2 V2
    extra-information.1:
      say: S [ mu=my ] naaber=neighbor , | S2 kes=RELATIVE@extra-information | V2 on=be | C2 pensionile_jäänud=retired insener=engineer , | V parandas=repair+PAST | O mu=my teleskoobi=telescope | Vb [ ära=repair+PART ] .
      clauses: 2=in-S
      also:
        - S , S2 V2 C2 , V Vb O / O V Vb S , S2 V2 C2
        - S , C2 , V O Vb ~S2 ~V2
      not: kes > mis @animate-or-thing(kes,mis) / keda / kellele @relative-word-form
    extra-information.2:
      say: S vana=old veski=mill , | S2 mis=RELATIVE@extra-information | V2 seisis=stand+PAST>be | T2 aastakümneid=decade+PLURAL | C2 tühjana=empty+ESSIVE , | V on=be | T nüüd=now | C muuseum=museum .
      clauses: 2=in-S
      also: S , S2 (V2 C2 T2 / T2 (C2 V2)) , V T C / T V S , S2 (V2 T2 C2 / T2 C2 V2) , C
      not: mis > kes @animate-or-thing(kes,mis) / mida / mille @relative-word-form
    extra-information.3:
      say: S proua_Novak=ms-novak , | S2 kes=RELATIVE@extra-information | T2 harva=seldom | O2 kedagi=anyone | V2@verb-last-after(kes) kiidab=praise , | V nimetas=call-name+PAST | O mu=my visandit=sketch | C meistriteoseks=masterpiece+TRANSLATIVE .
      clauses: 2=in-S
      also: S , S2 (T2 O2 V2) , V O C
    extra-information.4:
      say: S see=this kangas=fabric , | O2 mille=RELATIVE@extra-information | S2 [ ma=i ] | P2 Indiast=india+from | V2@verb-last-after(mille) ostsin=buy+PAST , | V on=be | M käsitsi=hand+by | Vb värvitud=dye+PARTICIPLE .
      clauses: 2=in-S
      also: S , O2 S2 (P2 V2) , V (M Vb)
      not: mille > kelle @animate-or-thing(kes,mis) / millel / millest @relative-word-form
    extra-information.5:
      say: S Leo=leo | V naaseb=return:naasma | T sageli=often | P Kairosse=cairo+to , | P2 kus=where-link@extra-information | S2 ta=he | T2 kunagi=once-formerly | O2 ajakirjandust=journalism | V2@verb-last-after(kus) õppis=study+PAST .
      clauses: 2=in-P
      also: (S V T / T V S) P , P2 S2 (T2 (O2 V2) / V2 T2 O2)
    story.1:
      say: S Mia=mia , | S2 kes=RELATIVE | V2 jumaldab=adore | O2 vanu=old raamatuid=book+PLURAL , | V leiab=find | P turul=market+at | Pb ühe=one raamatu=book vahelt=between+from>in | O foto=photo .
      clauses: 2=in-S
    story.2:
      say: P sellel=it+on | V on=be>show | S noor=young naine=woman | Pb selle=that maja=house+GENITIVE verandal=porch+on , | P2 kus=where-link | V2 elab=live | S2 härra_Silva=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S Mia=mia | V viib=take-somewhere>bring | O foto=photo | R härra_Silvale=mr-silva+to , | S2 kes=RELATIVE | V2 silmitseb=gaze | O2 seda=it | M2 vaikides=silently>silence .
      clauses: 2=in-R
    story.4:
      say: S see=this | V on=be | C mu=my naine=wife , | O2 kelle=whose-link lemmikraamatu=favorite+book | S2 ma=i | T2 nelikümmend=forty aastat=year tagasi=ago | R2 kellelegi=someone+to | V2@verb-last-after(kelle) laenasin=lend+PAST .
      clauses: 2=in-C
    story.5:
      say: T järgmisel=next hommikul=morning | V leiab=find | S ta=he | P oma=own>his verandalt=porch+from | O sellesama=that+same raamatu=book | M koos=with Mia=mia+GENITIVE sedeliga=note+with .
  questions:
    - Mis oli raamatuga juhtunud? | Härra Silva oli selle välja laenanud. | Tema naine oli selle maha müünud. | Varas oli selle ära viinud.
    - Mille härra Silva järgmisel hommikul leiab? | Oma naise lemmikraamatu. | Veel ühe foto. | Vana kirja.

decisions:
  title: Otsused
  patterns:
    action-left-out:
      name: Tegevuse asendamine või ärajätmine
      shape:
        - selle asemel et V+da O , V S O
        - S V O ilma … V+mata
      notes: instead-with(selle_asemel_et) without-doing-with(-mata)
      forms:
        - ostma → selle asemel et osta
        - lugema → lugemata
    preferring-an-action:
      name: Ühe tegevuse eelistamine teisele
      shape:
        - S pigem V O kui V O
        - S eelistab V+mist V+misele
      notes: preference-with(pigem_…_kui) preference-with(eelistama)
      forms: lahendama, kurtma → eelistab lahendamist kurtmisele
  sentences:
    action-left-out.1:
      say: L2 selle_asemel=instead-of@instead-with(selle_asemel_et) et=that-clause | V2@infinitive-first osta=buy+INFINITIVE | O2 uus=new sülearvuti=laptop , | V parandasin=repair+PAST | S [ ma=i ] | O vana=old | Vb [ ära=repair+PART ] .
      also: L2 (V2 O2) , V S (O Vb) / S V O Vb , L2 (V2 O2)
      not: osta > ostma @form-of-word(ostma,osta) / ostmine / ostmata @form-needed(INFINITIVE)
    action-left-out.2:
      say: S ta=he | V allkirjastas=sign+PAST | O üürilepingu=lease | M [ ilma=without ] juristiga=lawyer+with nõu_pidamata=consult+without@without-doing-with(-mata) .
      also: S V M O / M V S O / O V S M
      not: nõu_pidamata > nõu_pidama / nõu_pidada / nõu_pidas @without-doing-with(-mata)
    action-left-out.3:
      say: S [ me=we ] | V peaksime=should | O koostööd=collaboration>cooperate | Vb tegema=do>cooperate , | L2 selle_asemel=instead-of@instead-with(selle_asemel_et) et=that-clause | O2 üksteist=each-other:üksteist | V2@infinitive-last süüdistada=blame+INFINITIVE .
      also: S V (O Vb) , L2 (O2 V2) / L2 (O2 V2) , V S (O Vb)
    action-left-out.4:
      say: X [ kas=QUESTION ] | S [ sa=you ] | V saad=understand | O sellest=this filmist=movie+ELATIVE | Vb aru=understand+PART | M [ ilma=without ] subtiitreid=subtitle+PLURAL lugemata=read+without@without-doing-with(-mata) ?
      also: (X S V / V S) (O Vb M) / X S (O M) Vb V
      not: lugemata > lugema / lugeda / loed @without-doing-with(-mata)
    action-left-out.5:
      say: L2 selle_asemel=instead-of@instead-with(selle_asemel_et) et=that-clause | O2 [ oma=own>their ] klaver=piano | V2@infinitive-last [ maha=sell+PART ] müüa=sell+INFINITIVE , | V annetasid=donate+PAST | S nad=they | O selle=it | R koolile=school+to .
      also:
        - L2 O2 V2 , S V O R / S V O R , L2 O2 V2
        - L2 V2 O2 , V S O R
        - selle asemel et müüa oma klaver maha, annetasid nad selle koolile.
        - selle asemel et müüa maha oma klaver, annetasid nad selle koolile.
    preferring-an-action.1:
      say: S [ ma=i ] | X pigem=rather:pigem>prefer@preference-with(pigem_…_kui) | V kõnnin=walk | L2 kui=than | V2 sõidan=take-transport | M2 rahvast_täis=crowded bussiga=bus+by .
      also:
        - (S (X V) / X (S V)) L2 (V2 M2)
        - ma pigem kõnnin, kui et sõidan rahvast täis bussiga.
        - ma kõnnin pigem, kui et sõidan rahvast täis bussiga.
        - pigem kõnnin ma, kui et sõidan rahvast täis bussiga.
        - pigem ma kõnnin, kui et sõidan rahvast täis bussiga.
        - ma pigem kõnnin, kui et rahvast täis bussiga sõidan.
      not: kui > nagu / et / vaid @fixed-pair(pigem,kui)
    preferring-an-action.2:
      say: X [ kas=QUESTION ] | S [ sa=you ] | V eelistad=prefer@preference-with(eelistama) | O sibulaid=onion+PLURAL | Vb hakkida=chop | L2 või=or | O2 kartuleid=potato+PLURAL | V2@verb-after-object koorida=peel ?
      clauses: 2=main
      also: (X S V / V S) ((O Vb) L2 (O2 V2) / (O2 V2) L2 (O Vb))
      not: hakkida > hakkima @form-of-word(hakkima,hakkida) / hakid / haki @verb-form-after(eelistama,INFINITIVE)
    preferring-an-action.3:
      say: S paljud=many töötajad=employee+PLURAL | V eelistavad=prefer@preference-with(eelistama) | O kodus=home+in töötamist=work+VERBAL_NOUN | Ob igapäevasele=every+day töölesõidule=commute+VERBAL_NOUN+ALLATIVE@than-with(-le) .
      also:
        - S V Ob O / Ob V S O
        - paljud töötajad eelistavad töötamist kodus igapäevasele töölesõidule.
    preferring-an-action.4:
      say: S [ me=we ] | X pigem=rather:pigem>prefer@preference-with(pigem_…_kui) | V kaotame=lose | O raha=money | L2 kui=than | V2 petame=deceive | O2 [ oma=own>our ] kliente=client+PLURAL .
      also:
        - (S (X V) / X (S V)) O L2 (V2 O2)
        - me pigem kaotame raha, kui et petame oma kliente.
        - me kaotame pigem raha, kui et petame oma kliente.
        - pigem kaotame me raha, kui et petame oma kliente.
        - pigem me kaotame raha, kui et petame oma kliente.
        - me pigem kaotame raha, kui et oma kliente petame.
      not: kui > nagu / vaid / et @fixed-pair(pigem,kui)
    preferring-an-action.5:
      say: S Sara=sara | X pigem=rather:pigem>prefer@preference-with(pigem_…_kui) | V lahendab=solve | O probleeme=problem+PLURAL | L2 kui=than | V2 kurdab=complain | O2 nende=they:need üle=about:üle .
      also:
        - (S (X V) / X V S) O L2 (V2 O2)
        - X S V O L2 (V2 O2)
    story.1:
      say: S üks=one mainekas=prestigious Kanada=canada+GENITIVE haigla=hospital | V pakub=offer | R Sarale=sara+to | O hästi_tasustatud=well-paid tööd=job direktorina=director+as .
    story.2:
      say: M tähistamise=celebrate+VERBAL_NOUN asemel=instead-of | V pühib=sweep | S ta=she | Mb sõnagi=word+even lausumata=say:lausuma+without | O terrassi=terrace .
    story.3:
      say: X ausalt_öeldes=frankly | S ma=i | Xb pigem=rather:pigem>prefer | V ravin=treat-medically | O patsiente=patient+PLURAL | L2 kui=than | V2 istun=sit | T2 kogu=whole>all päeva=day | P2 koosolekutel=meeting+PLURAL+at .
    story.4:
      say: V jääme=stay+we | X siis=then | P sellesse=that linna=town+into , | P2 kus=where-link | S2 sa=you | V2 oled=be | C2 õnnelik=happy .
      clauses: 2=in-P
    story.5:
      say: S Sara=sara | V tunneb=feel>be | O kergendust=relieved:kergendus | L2 ja=and | S2 Omar=omar | V2 tunnistab=confess , | L3 et=that-clause | V3 on=PERFECT | O3 nende=their passid=passport+PLURAL | X3 niikuinii=anyway | V3b ära=lose+PART kaotanud=lose .
      clauses: 2=main 3=O2
  questions:
    - Miks Sara seda tööd ei taha? | Ta eelistab patsiente ravida. | Palk on väike. | Kanadas on liiga külm.
    - Mida Omar tunnistab? | Ta on passid ära kaotanud. | Ta on piletid ära ostnud. | Ta kardab lendamist.

in-a-meeting:
  title: Koosolekul
  patterns:
    said-or-believed:
      name: Mida räägitakse või arvatakse
      shape:
        - S V+vat C
        - arvatakse , et S V …
        - teadete järgi V S O
      notes: hearsay-form hearsay-with(-vat) hearsay-with(arvatakse)
      forms:
        - ta on → ta olevat
        - nad plaanivad → nad plaanivat
    recommending-and-insisting:
      name: Soovitamine ja nõudmine
      shape:
        - S soovitab E+l O Vb+da
        - S nõuab , et S V+ks
      notes: verb-takes-case(soovitama,ADESSIVE) demand-takes-form(CONDITIONAL)
  sentences:
    said-or-believed.1:
      say: S uus=new direktor=director | V olevat=be+EVIDENTIAL@hearsay-form | C väga=very nõudlik=demanding .
      not: olevat > olevad / olev / onvat @form-of-word(olema,olevat)
    said-or-believed.2:
      say: V eeldatakse=expect:eeldama+IMPERSONAL@hearsay-with(eeldatakse) , | L2 et=that-clause | S2 meie=our kasum=profit | V2 kasvab=grow>rise | T2 järgmisel=next aastal=year | M2 märkimisväärselt=significantly .
      clauses: 2=O
      also:
        - V , L2 (S2 (V2 M2 T2 / T2 M2 V2) / T2 V2 S2 M2)
        - V , L2 S2 T2 V2 M2
    said-or-believed.3:
      say: V arvatakse=think+IMPERSONAL>believe@hearsay-with(arvatakse) , | L2 et=that-clause | O2@topic-first tulekahju=fire-blaze | V2 põhjustas=cause+PAST | S2@new-subject-last vigane=faulty kaabel=cable .
      clauses: 2=O
      also: V , L2 S2 V2 O2
      not: arvatakse > on arvatakse @word-not-needed(on) / arvama / arvamine @form-needed(IMPERSONAL)
    said-or-believed.4:
      say: M teadete=report:teade+PLURAL>report-verb järgi=judging-by:järgi@hearsay-with(teadete_järgi) | V plaanivad=plan-verb:plaanima | S [ need=this+PLURAL ] kaks=two suurettevõtet=corporation | O ühinemist=merger .
      also: S V M O
      not: teadete järgi > järgi teadete @word-after-noun(järgi) / teated järgi / teateid järgi @postposition-takes-case(järgi,GENITIVE)
    said-or-believed.5:
      say: S projekt=project | V võtab=take-time | X hinnanguliselt=estimate+ADVERBIAL@hearsay-with(hinnanguliselt) | O [ aega=time>take-time ] | T kümme=ten aastat=year>decade .
      also: X V S (O T) / S V (X T O / O X T)
    recommending-and-insisting.1:
      say: S [ ma=i ] | V soovitan=recommend | E@doer-after-verb [ teil=you:teie+ADESSIVE@verb-takes-case(soovitama,ADESSIVE) ] | M [ oma=own>your ] andmetest=data+ELATIVE | O varukoopia=backup | Vb teha=make+INFINITIVE .
      also: S V E (M O Vb)
      not: teha > tegema @form-of-word(tegema,teha) / teete / teeksite @verb-form-after(soovitama,INFINITIVE)
    recommending-and-insisting.2:
      say: S proua_Novak=ms-novak | V nõuab=insist , | L2 et=that-clause | S2 iga=every töötaja=employee | V2 oleks=be+CONDITIONAL@demand-takes-form(CONDITIONAL) | C2 täpne=punctual .
      clauses: 2=O
      also: S V , L2 S2 C2 V2
      not: oleks > olla / olema / ole @demand-takes-form(CONDITIONAL)
    recommending-and-insisting.3:
      say: S [ ma=i ] | V teen_ettepaneku=suggest:ettepanekut_tegema@verb-form-after(ettepanek,INFINITIVE) | Vb lükata=postpone+INFINITIVE | O reklaamikampaania=advertising+campaign | T kevadeni=spring+until | Vc edasi=postpone+PART .
      also: S V (O T Vc Vb / Vb O Vc T / O Vc Vb T / O Vb (T Vc))
    recommending-and-insisting.4:
      say: S töölised=worker+PLURAL | V nõudsid=demand+PAST , | L2 et=that-clause | S2 ettevõte=company | V2 tõstaks=raise+CONDITIONAL@demand-takes-form(CONDITIONAL) | O2 [ nende=their ] palka=wage .
      clauses: 2=O
      also: S V , L2 S2 O2 V2
      not: tõstaks > tõsta / tõstma / tõstis @demand-takes-form(CONDITIONAL)
    recommending-and-insisting.5:
      say: X [ kas=QUESTION ] | S [ te=you:teie+POLITE ] | V soovitate=recommend | E@doer-after-verb [ mul=i+ADESSIVE@verb-takes-case(soovitama,ADESSIVE) ] | O teise=other tarnija=supplier | Vb otsida=look-for ?
      also: (X S V / V S) E (O Vb)
    story.1:
      say: S uus=new klient=client , | X@aside-after-phrase jõukas=wealthy pankur=banker , | V vihkavat=hate+EVIDENTIAL@hearsay-form | O ootamist=wait+VERBAL_NOUN .
    story.2:
      say: S ma=i | V nõuan=insist , | L2 et=that-clause | S2 te=you:teie+POLITE | V2 oleksite=be+CONDITIONAL | T2 homme=tomorrow | T2b täpselt=precisely kell=oclock üheksa=nine | P2 siin=here .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V jääb=stay>arrive | T kakskümmend=twenty minutit=minute | C hiljaks=late-adv:hiljaks_jääma | L2 ja=and | V2 siseneb=enter | M2 närviliselt=nervously | P2 tühja=empty koosolekuruumi=conference-room+into .
      clauses: 2=main
    story.4:
      say: X kas=QUESTION | S me=we | V oleme=PERFECT | M minu=i+GENITIVE pärast=because-of | O kliendi=client | Vb kaotanud=lose ?
    story.5:
      say: O@topic-first teda=he | V oodatakse=expect+IMPERSONAL | T kell=oclock kümme=ten , | L2 aga=but | S2 ma=i | V2 ütlesin=say+PAST | O2 üheksa=nine , | L3 sest=because | V3 tunnen=know:tundma+i | O3 teid=you:teie | M3 hästi=well .
      clauses: 2=main 3=under-2
  questions:
    - Kui palju Mia hilineb? | Kakskümmend minutit. | Viis minutit. | Tund aega.
    - Miks klienti kohal ei ole? | Koosolek algab hiljem. | Ta on juba lahkunud. | Ta jäi rongist maha.

two-sides:
  title: Kaks poolt
  patterns:
    contrasting-facts:
      name: Kahe tõsiasja vastandamine
      shape:
        - S V … , samas kui S V …
        - S V … , S aga V …
      notes: whereas-with(samas_kui) whereas-with(aga) whereas-with(seevastu)
    despite-obstacles:
      name: Mis kehtib takistusest hoolimata
      shape:
        - M+st hoolimata V S O
        - S V , isegi kui S V
      notes: despite-with(hoolimata) postposition-takes-case(hoolimata,ELATIVE) even-if-with(isegi_kui)
      forms: vihm → vihmast hoolimata, vihmale vaatamata
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V on=be | C optimist=optimist , | S2 tema=his naine=wife | L2@linker-after-subject aga=whereas:aga@whereas-with(aga) | V2 [ on=be ] | C2 pessimist=pessimist .
      clauses: 2=main
      also: S V C , (L2 S2 V2 / S2 V2 L2) C2
      not: aga > ega / sest / kuigi @whereas-with(aga)
    contrasting-facts.2:
      say: E mulle=i+to | V meeldib=like | S nüüdisaegne=contemporary arhitektuur=architecture , | L2 samas_kui=whereas@whereas-with(samas_kui) | S2 [ mu=my ] vanem_vend=older-brother | V2 eelistab=prefer | O2 keskaegseid=medieval losse=castle+PLURAL .
      also: S2 V2 O2 , L2 E V S
    contrasting-facts.3:
      say: S linnaelanikkond=urban+population | V kasvab=grow , | L2 samas_kui=whereas@whereas-with(samas_kui) | S2 maaelanikkond=rural+population | V2 kahaneb=shrink .
      also: S2 V2 , L2 S V
      not: samas_kui > sama_kui / samas_et / selle_asemel_et @whereas-with(samas_kui)
    contrasting-facts.4:
      say: E sinul=you+ADESSIVE | V on=be>have | S kindel=fixed palk=salary , | S2 minu=my sissetulek=income | L2@linker-after-subject aga=whereas:aga@whereas-with(aga) | V2 muutub=change-intransitive | T2 iga=every kuu=month .
      clauses: 2=main
      also: E V S , (L2 S2 V2 / S2 V2 L2) T2 / S2 V2 T2 , (L2 E V / E (L2 V)) S
    contrasting-facts.5:
      say: S öökullid=owl+PLURAL | V peavad=hunt | T tavaliselt=usually | Vb jahti=hunt+PART | Tb öösel=night+at , | S2 kotkad=eagle+PLURAL | L2@linker-after-subject seevastu=whereas:seevastu@whereas-with(seevastu) | T2@focus-last päeval=daytime+in .
      clauses: 2=main
      also: (S V (Vb T Tb / T (Vb Tb)) / T V S Vb Tb) , (S2 L2) T2
      not: seevastu > vastu / sest / ega @whereas-with(seevastu)
    despite-obstacles.1:
      say: M tugevast=heavy-intense vihmast=rain+ELATIVE hoolimata=despite@despite-with(hoolimata) | V lõpetas=finish+PAST | S ta=she | O [ oma=own>her ] esimese=first maratoni=marathon .
      also:
        - S V (M O)
        - hoolimata tugevast vihmast lõpetas ta oma esimese maratoni.
        - ta lõpetas oma esimese maratoni hoolimata tugevast vihmast.
        - ta lõpetas hoolimata tugevast vihmast oma esimese maratoni.
      not: tugevast vihmast > tugev vihm / tugeva vihma / tugevale vihmale @postposition-takes-case(hoolimata,ELATIVE)
    despite-obstacles.2:
      say: S [ ma=i ] | V jätkan=continue | O kirjutamist=write+VERBAL_NOUN , | L2 isegi=even>even-if@even-if-with(isegi_kui) kui=if | S2 keegi=anyone>nobody | O2 mu=my romaani=novel | V2 ei=not avalda=publish .
      also:
        - S V O , L2 (S2 V2 O2 / O2 (S2 V2)) / L2 (S2 (O2 V2) / O2 (S2 V2)) , V S O
        - L2 S2 (O2 V2) , S V O / S V O , L2 O2 V2 S2
      not: isegi kui > isegi et / ise kui / isegi kas @even-if-with(isegi_kui)
    despite-obstacles.3:
      say: M [ oma=own>his ] tagasihoidlikust=modest-small pensionist=pension+ELATIVE hoolimata=despite@despite-with(hoolimata) | V aitab=help | S ta=he | O naabreid=neighbor+PLURAL | T alati=always | Mb heldelt=generously .
      also:
        - (M V S / S V M) (T (O Mb) / O T Mb) / S V (T (O Mb) / O T Mb) M
        - hoolimata oma tagasihoidlikust pensionist aitab ta naabreid alati heldelt.
        - hoolimata oma tagasihoidlikust pensionist aitab ta alati heldelt naabreid.
        - hoolimata tagasihoidlikust pensionist aitab ta oma naabreid alati heldelt.
        - hoolimata tagasihoidlikust pensionist aitab ta alati heldelt oma naabreid.
        - tagasihoidlikust pensionist hoolimata aitab ta oma naabreid alati heldelt.
        - tagasihoidlikust pensionist hoolimata aitab ta alati heldelt oma naabreid.
        - ta aitab oma naabreid alati heldelt, hoolimata tagasihoidlikust pensionist.
        - ta aitab naabreid alati heldelt, hoolimata oma tagasihoidlikust pensionist.
        - ta aitab hoolimata oma tagasihoidlikust pensionist naabreid alati heldelt.
        - ta aitab alati heldelt oma naabreid, hoolimata tagasihoidlikust pensionist.
        - ta aitab oma naabreid alati heldelt, tagasihoidlikust pensionist hoolimata.
        - hoolimata tagasihoidlikust pensionist aitab ta alati oma naabreid heldelt.
        - hoolimata oma tagasihoidlikust pensionist aitab ta alati naabreid heldelt.
        - tagasihoidlikust pensionist hoolimata aitab ta alati oma naabreid heldelt.
        - ta aitab tagasihoidlikust pensionist hoolimata oma naabreid alati heldelt.
    despite-obstacles.4:
      say: S [ te=you-plural ] | V peate=must | O reegleid=rule+PLURAL | Vb järgima=obey:järgima , | L2 isegi=even>even-if@even-if-with(isegi_kui) kui=if | S2 need=they:need | V2 tunduvad=seem | C2 absurdsed=absurd .
      also:
        - (S V (O Vb) / O V S Vb) , L2 S2 (V2 C2) / L2 S2 (V2 C2) , V S (O Vb)
        - L2 S2 (V2 C2) , S V (O Vb)
    despite-obstacles.5:
      say: M mitmest=several tagasilöögist=setback+ELATIVE hoolimata=despite@despite-with(hoolimata) | V oleme=be | S [ me=we ] | Mb tulemuse=outcome suhtes=about:suhtes | T endiselt=still:endiselt | C optimistlikud=optimistic .
      also:
        - (M V S / S V M) (T (Mb C) / Mb T C) / S V (T (Mb C) / Mb T C) M
        - hoolimata mitmest tagasilöögist oleme me tulemuse suhtes endiselt optimistlikud.
        - hoolimata mitmest tagasilöögist oleme me endiselt tulemuse suhtes optimistlikud.
        - hoolimata mitmest tagasilöögist oleme me endiselt optimistlikud tulemuse suhtes.
        - me oleme tulemuse suhtes endiselt optimistlikud, hoolimata mitmest tagasilöögist.
        - me oleme hoolimata mitmest tagasilöögist tulemuse suhtes endiselt optimistlikud.
        - me oleme endiselt tulemuse suhtes optimistlikud, hoolimata mitmest tagasilöögist.
        - me oleme hoolimata mitmest tagasilöögist endiselt tulemuse suhtes optimistlikud.
      not: tagasilöögist > tagasilöök / tagasilööki / tagasilöögile @postposition-takes-case(hoolimata,ELATIVE)
    story.1:
      say: S Niina=nina | V tahab=want | O tähti=star+PLURAL | Vb vaadata=watch , | S2 Leo=leo | L2@linker-after-subject aga=whereas:aga | V2 tahab=want | P2 kamina=fireplace juurde=to>next-to | V2b jääda=stay .
      clauses: 2=main
    story.2:
      say: S ma=i | V lähen=go | P künka=hill otsa=up:otsa , | L2 isegi_kui=even-if | V2 pean=must+i | M2 üksi=alone | V2b minema=go .
    story.3:
      say: M jäisest=icy tuulest=wind hoolimata=despite | V kannab=carry | S Leo=leo | O tema=her teleskoopi=telescope | L2 ja=and | V2 toriseb=grumble | T2 pidevalt=constantly .
      clauses: 2=main
    story.4:
      say: P tipus=top+at | V vaatab=look | S ta=he | Pb läbi=through teleskoobi=telescope | L2 ja=and | V2 ahhetab=gasp | M2 hämmastusest=amazement+from .
      clauses: 2=main
    story.5:
      say: T kaks=two tundi=hour hiljem=later | V tahab=want | S Niina=nina | M hirmsasti=desperately:hirmsasti | P koju=home+to | Vb minna=go , | S2 Leo=leo | L2@linker-after-subject aga=whereas:aga | V2 keeldub=refuse | V2b lahkumast=leave .
      clauses: 2=main
  questions:
    - Mida Leo üles minnes teeb? | Kannab teleskoopi. | Laulab laulu. | Teeb pilte.
    - Kes tahab lõpuks koju minna? | Niina. | Leo. | Mõlemad.
