people-and-things:
  title: Fólk og hlutir
  patterns:
    one-who-does:
      name: Að lýsa einhverjum út frá því sem hann gerir
      shape:
        - S V O sem V …
        - S sem V … V C
      notes: relative-with(sem) relative-after-noun word-never-changes(sem)
    thing-acted-on:
      name: Að lýsa hlut út frá því sem gert er við hann
      shape:
        - S sem S V V C
        - S V O sem S V
      notes: relative-with(sem) word-needed(sem) relative-after-noun
  sentences:
    one-who-does.1:
      say: S ég=i | V þekki=know-person | O bifvélavirkja=mechanic | L2 sem=RELATIVE@relative-with(sem) | V2 gerir=repair við=repair+PART | O2 gömul=old mótorhjól=motorcycle+PLURAL .
      clauses: 2=in-O
      not: sem gerir > hver gerir @word-for-this-sense(sem,hver) / sem hann gerir @word-not-needed(hann) / sem geri @verb-agrees
    one-who-does.2:
      say: S konan=woman+DEFINITE | L2 sem=RELATIVE@relative-with(sem) | V2 býr=live | P2 uppi=upstairs | V er=be | C arkitekt=architect .
      clauses: 2=in-S
      also: S L2 P2 V2 V C
      not: sem býr > hver býr @word-for-this-sense(sem,hver) / býr @word-needed(sem) / sem hún býr @word-not-needed(hún)
    one-who-does.3:
      say: V er=be | S þetta=this | C ferjan=ferry+DEFINITE | L2 sem=RELATIVE@relative-with(sem) | V2 fer=go | P2 [ út=out ] í=in>to eyjuna=island+DEFINITE ?
      clauses: 2=in-C
      not: sem > að @word-for-this-sense(sem,að) / hvað / hvaða @relative-with(sem)
    one-who-does.4:
      say: S við=we | V þurfum=need | O sjálfboðaliða=volunteer+PLURAL | L2 sem=RELATIVE@relative-with(sem) | V2 tala=speak | O2 tvö=two tungumál=language+PLURAL | M2 reiprennandi=fluently .
      clauses: 2=in-O
      also: S V O L2 V2 M2 O2
    one-who-does.5:
      say: S nágrannar=neighbor+PLURAL mínir=my | V eiga=have | O hvolp=puppy | L2 sem=RELATIVE@relative-with(sem) | V2 geltir=bark | T2 alla=all nóttina=night+DEFINITE .
      clauses: 2=in-O
      also: mínir nágrannar eiga hvolp sem geltir alla nóttina.
    thing-acted-on.1:
      say: S bakan=pie+DEFINITE | L2 sem=RELATIVE@relative-with(sem) | S2 Tom=tom | V2 bakaði=bake+PAST | V er=be | C ljúffeng=delicious .
      clauses: 2=in-S
      not: sem Tom bakaði > Tom bakaði @word-needed(sem) / að Tom bakaði @word-for-this-sense(sem,að) / sem Tom bakaði hana @word-not-needed(hana)
    thing-acted-on.2:
      say: S ég=i | V get=can | X ekki=not | Vb opnað=open+SUPINE | O skjalið=document+DEFINITE | L2 sem=RELATIVE@relative-with(sem) | S2 þú=you | V2 sendir=send+PAST .
      clauses: 2=in-O
      also: O L2 S2 V2 V S X Vb
      not: sem þú sendir > þú sendir @word-needed(sem) / hvað þú sendir @relative-with(sem) / sem þú sendir það @word-not-needed(það)
    thing-acted-on.3:
      say: S Sara=sara | V er=be>wear með=with>wear | O hálsmenið=necklace+DEFINITE | L2 sem=RELATIVE@relative-with(sem) | S2 Ómar=omar | V2 gaf=give+PAST | R2 henni=she .
      clauses: 2=in-O
    thing-acted-on.4:
      say: S bókarinn=accountant+DEFINITE | L2 sem=RELATIVE@relative-with(sem) | S2 við=we | V2 réðum=hire+PAST | V er=be | C mjög=very áreiðanlegur=reliable .
      clauses: 2=in-S
      not: sem við réðum > við réðum @word-needed(sem) / hvern við réðum @relative-with(sem) / sem við réðum hann @word-not-needed(hann)
    thing-acted-on.5:
      say: P hvar=where | V eru=be | S minjagripirnir=souvenir+PLURAL+DEFINITE | L2 sem=RELATIVE@relative-with(sem) | S2 þú=you | V2 keyptir=buy+PAST ?
      clauses: 2=in-S
    story.1:
      say: S Mía=mia | V finnur=find | X ekki=not | O vettlingana=glove:vettlingur+PLURAL+DEFINITE | L2 sem=RELATIVE | S2 hún=she | V2 prjónaði=knit+PAST | T2 síðasta=last-previous vetur=winter .
      clauses: 2=in-O
    story.2:
      say: S hún=she | V spyr=ask | O herra_Silva=mr-silva , | Ob@aside-after-phrase nágrannann=neighbor+DEFINITE | L2 sem=RELATIVE | V2 tekur_eftir=notice | O2 öllu=everything .
      clauses: 2=in-Ob
    story.3:
      say: S ég=i | V þekki=know-person | O þjóf=thief | L2 sem=RELATIVE | V2 stelur=steal | O2 mjúkum=soft og=and hlýjum=warm hlutum=thing+PLURAL .
      clauses: 2=in-O
    story.4:
      say: P í=in kjallaranum=basement+DEFINITE hans=his | V sofa=sleep | S þrír=three pínulitlir=tiny kettlingar=kitten+PLURAL | Pb á=on vettlingunum=glove:vettlingur+PLURAL+DEFINITE .
    story.5:
      say: S Mía=mia | V fyrirgefur=forgive | O mömmu=mother þeirra=their | L2 og=and | V2 færir=bring:færa | R2 henni=she | X2 líka=also | O2 trefil=scarf .
      clauses: 2=main
  questions:
    - Hvar eru vettlingarnir? | Í kjallara. | Úti í garði. | Undir rúmi.
    - Hvað færir Mía mömmu kettlinganna? | Trefil. | Mjólk. | Kodda.

arrangements:
  title: Ráðagerðir
  patterns:
    real-condition:
      name: Að segja hvað gerist ef skilyrði er uppfyllt
      shape:
        - ef S V … V S …
        - S V … ef S V …
      notes: condition-with(ef) verb-form-after(ef,INDICATIVE) verb-first-after-clause
    exception-or-requirement:
      name: Að nefna einu undantekninguna eða kröfuna
      shape:
        - S V ekki … nema S V …
        - S V … svo framarlega sem S V …
      notes: unless-with(nema) verb-form-after(nema,SUBJUNCTIVE) as-long-as-with(svo_framarlega_sem)
      forms:
        - það er → nema það sé
        - það kemur → nema það komi
  sentences:
    real-condition.1:
      say: L2 ef=if@condition-with(ef) | S2 [ það=PLACEHOLDER ] | V2 rignir=rain-verb | T2 á_morgun=tomorrow | V aflýsum=cancel | S við=we | O lautarferðinni=picnic+DEFINITE .
      also:
        - S V O L2 S2 V2 T2
        - S V O T2 L2 S2 V2
      not: rignir > rigni @verb-form-after(ef,INDICATIVE) / rigndi @tense-matches-time / mun rignir @one-verb-changes
    real-condition.2:
      say: L2 ef=if@condition-with(ef) | S2 þú=you | V2 skráir=register þig=REFLEXIVE | T2 í_dag=today | V færð=get | S þú=you | O afslátt=discount .
      also: S V O L2 S2 V2 T2
      not: færð þú > þú færð @verb-first-after-clause / fær þú / fá þú @verb-agrees
    real-condition.3:
      say: V hringdu=call+IMPERATIVE | T strax=immediately | O í=in>to mig=i | L2 ef=if@condition-with(ef) | S2 verkurinn=pain+DEFINITE | V2 verður=become | C2 verri=bad+COMPARATIVE .
      also: (V O T L2 S2 V2 C2 / L2 S2 V2 C2 , V (T O))
    real-condition.4:
      say: L2 ef=if@condition-with(ef) | S2 Leó=leo | V2 fær=get | O2 vegabréfsáritun=visa | V flýgur=fly | S hann=he | P til=to Indlands=india .
      also: (S2 V P L2 S V2 O2 / L2 S V2 O2 V S2 P)
      not: flýgur hann > hann flýgur @verb-first-after-clause / fljúga hann @verb-agrees / flaug hann @tense-matches-time
    real-condition.5:
      say: V get=can | S ég=i | Vb fengið=get+SUPINE | O endurgreiðslu=refund | L2 ef=if@condition-with(ef) | S2 sandalarnir=sandal+PLURAL+DEFINITE | V2 passa=fit | X2 ekki=not ?
      also: L2 S2 V2 X2 , V S Vb O
      not: ef sandalarnir passa > hvort sandalarnir passa @word-for-this-sense(ef,hvort) / ef sandalarnir passi @verb-form-after(ef,INDICATIVE) / ef passa sandalarnir @subject-before-verb
    exception-or-requirement.1:
      say: S ég=i | V hringi=call | X ekki=not | O [ í=in>to þig=you ] | L2 nema=unless@unless-with(nema) | S2 það=it | V2 sé=be+SUBJUNCTIVE@verb-form-after(nema,SUBJUNCTIVE) | C2 áríðandi=urgent .
      also: L2 S2 V2 C2 V S X O
      not: sé > er / vera @verb-form-after(nema,SUBJUNCTIVE) / séu @verb-agrees
    exception-or-requirement.2:
      say: S þú=you | V mátt=may-allowed | Vb fá=get>borrow | O sendibílinn=van+DEFINITE minn=my | C lánaðan=lend+PARTICIPLE>borrow | L2 svo_framarlega_sem=as-long-as@as-long-as-with(svo_framarlega_sem) | S2 þú=you | V2 keyrir=drive | M2 varlega=carefully .
      also: (S V Vb C O L2 S2 V2 M2 / L2 S2 V2 M2 V S Vb (O C))
    exception-or-requirement.3:
      say: S við=we | V fáum=get | X ekki=not | O borð=table | L2 nema=unless@unless-with(nema) | S2 við=we | V2 eigum=have+SUBJUNCTIVE | C2 pantað=book-verb+PARTICIPLE>reservation .
      also:
        - L2 S2 V2 C2 V S X O
        - við fáum ekki borð nema eiga pantað.
      not: nema við eigum > án við eigum @unless-with(nema) / nema eigum við @subject-before-verb / nema við eiga @verb-agrees
    exception-or-requirement.4:
      say: S hvaða=which>any farfuglaheimili=hostel sem_er=any+PART | V dugar=suffice:duga>be+fine-acceptable | L2 svo_framarlega_sem=as-long-as@as-long-as-with(svo_framarlega_sem) | S2 það=it | V2 er=be | C2 hreint=clean .
      also: L2 S2 V2 C2 V S
    exception-or-requirement.5:
      say: S hljómsveitin=orchestra+DEFINITE | V spilar=play-music | P utandyra=outdoors | L2 nema=unless@unless-with(nema) | X2 það=PLACEHOLDER | V2 komi=come+SUBJUNCTIVE>exist@verb-form-after(nema,SUBJUNCTIVE) | S2 óveður=storm .
      also:
        - L2 X2 V2 S2 V S P
        - (S V P L2 S2 V2 / L2 S2 V2 V S P) ~X2
        - S V P L2 V2 S2 ~X2
      not: komi > kemur / koma / kom @verb-form-after(nema,SUBJUNCTIVE)
    story.1:
      say: L2 ef=if | S2 þú=you | V2 passar=babysit | T2 á=on laugardaginn=saturday+DEFINITE | V skal=VOLITIONAL | S ég=i | Vb elda=cook | O kvöldmat=dinner | R handa=for:handa þér=you .
    story.2:
      say: S Nína=nina | V hikar=hesitate | L2 af_því_að=because | S2 hún=she | V2 man=remember | T2 enn=still | O2 eftir=after hræðilegu=horrible kálsúpunni=cabbage+soup+DEFINITE hans=his .
    story.3:
      say: S við=we>i+and Sara=sara | V missum_af=miss-event | O djasstónleikunum=jazz+concert+DEFINITE | L2 nema=unless | S2 þú=you | V2 hjálpir=help+SUBJUNCTIVE | O2 okkur=we .
    story.4:
      say: S ég=i | V kem=come | L2 svo_framarlega_sem=as-long-as | S2 þú=you | V2 lofar=promise | V2b að=INFINITIVE elda=cook | X2@negation-after-denied ekki=not !
    story.5:
      say: T á=on laugardeginum=saturday+DEFINITE | V pantar=order | S Ómar=omar | O pítsu=pizza | L2 og=and | S2 dóttir=daughter hans=his | V2 þakkar=thank | O2 Nínu=nina | M2 innilega=warmly .
      clauses: 2=main
  questions:
    - Hvert vilja Ómar og Sara fara? | Á tónleika. | Í brúðkaup. | Á veitingastað.
    - Hverju verður Ómar að lofa? | Að elda ekki. | Að koma ekki of seint. | Að syngja ekki.

what-happened:
  title: Hvað gerðist?
  patterns:
    background-and-event:
      name: Að segja hvað stóð yfir þegar eitthvað gerðist
      shape:
        - S var að Vb … þegar S V
        - S V … meðan S var að Vb
      notes: progressive-with(var_að) when-with(þegar)
      forms:
        - ég er að strauja → ég var að strauja
        - við erum að fara → við vorum að fara
    before-after-doing:
      name: Að segja hvað gerist á undan og hvað á eftir
      shape:
        - S V … áður en S V …
        - eftir að hafa Vb … V S …
      notes: before-with(áður_en) after-with(eftir_að) verb-first-after-clause
      forms: taka → eftir að hafa tekið
  sentences:
    background-and-event.1:
      say: S ég=i | V var=be+PAST@background-and-event(var_að_strauja,hringdi) | Vb að=INFINITIVE strauja=iron-verb | O skyrtu=shirt | L2 þegar=when-link | S2 síminn=phone+DEFINITE | V2 hringdi=ring-verb+PAST .
      also: L2 S2 V2 V S Vb O
      not: var að strauja > var strauja @word-needed(að) / er að strauja @tense-matches-time / var að straujað @verb-form-after(að,INFINITIVE)
    background-and-event.2:
      say: S Nína=nina | V meiddi=hurt-injure+PAST | O sig=REFLEXIVE>hurt-injure | P á=on úlnliðnum=wrist+DEFINITE | L2 meðan=while | S2 hún=she | V2 var=be+PAST@progressive-with(var_að) | V2b að=INFINITIVE spila=play | O2 tennis=tennis .
      also: (L2 S2 V2 V2b O2 V S O P / L2 S V2 V2b O2 V S2 O P)
    background-and-event.3:
      say: S við=we | V vorum=be+PAST@progressive-with(vorum_að) | Vb að=INFINITIVE fara=go>cross | P yfir=across brúna=bridge+DEFINITE | L2 þegar=when-link | S2 vélin=engine+DEFINITE | V2 stoppaði=stop+PAST .
      also: L2 S2 V2 V S Vb P
      not: vorum að fara > vorum fara @word-needed(að) / voru að fara @verb-agrees / erum að fara @tense-matches-time
    background-and-event.4:
      say: L2 meðan=while | S2 allir=everyone | V2 sváfu=sleep+PAST@background-and-event(sváfu,fór) | V fór=go+PAST>enter | S innbrotsþjófur=burglar | P inn_í=into húsið=house+DEFINITE .
      also: S V P L2 S2 V2
      not: fór innbrotsþjófur > innbrotsþjófur fór @verb-first-after-clause / fóru innbrotsþjófur @verb-agrees / farið innbrotsþjófur @form-needed(PAST)
    background-and-event.5:
      say: O hvað=what | V varstu=be+PAST+you@progressive-with(varst_að) | Vb að=INFINITIVE gera=do | L2 þegar=when-link | S2 þú=you | V2 heyrðir=hear+PAST | O2 sprenginguna=explosion+DEFINITE ?
      also: L2 S2 V2 O2 , O V Vb
    before-after-doing.1:
      say: V þvoðu=wash+IMPERATIVE [ þér=REFLEXIVE | O um=about ] hendurnar=hand+PLURAL+DEFINITE | L2 áður_en=before@before-with(áður_en) | S2 þú=you | V2 snertir=touch | O2 sárið=wound+DEFINITE .
      also: L2 S2 V2 O2 , V O
      not: áður_en > áður @word-needed(en) / fyrir @word-for-this-sense(áður_en,fyrir) / á_undan @word-for-this-sense(áður_en,á_undan)
    before-after-doing.2:
      say: L2 eftir=after@after-with(eftir_að) | V2 að=INFINITIVE hafa=AUXILIARY | V2b tekið=take+SUPINE>unpack upp=up>unpack | P2 úr=out:úr ferðatöskunni=suitcase+DEFINITE | V fékk=get+PAST>take | S Mía=mia | R sér=REFLEXIVE | O stuttan=short blund=nap .
      also: S V R O L2 V2 V2b P2
      not: hafa tekið > hafa taka / hafa tók @verb-form-after(hafa,SUPINE) / tekið @word-needed(hafa)
    before-after-doing.3:
      say: S ég=i | V athuga=check | T alltaf=always | O veðurspána=forecast+DEFINITE | L2 áður_en=before@before-with(áður_en) | S2 ég=i | V2 fer=go | V2b að=INFINITIVE veiða=fish-verb .
      also: (S V O T L2 S2 V2 V2b / L2 S2 V2 V2b V S (T O) / T V S O L2 S2 V2 V2b)
      not: áður_en ég fer > áður_en fer ég @subject-before-verb / áður_en ég fara @verb-agrees / fyrir ég fer @word-for-this-sense(áður_en,fyrir)
    before-after-doing.4:
      say: V bættu=add+IMPERATIVE | O hinum=other:hinn hráefnunum=ingredient+PLURAL+DEFINITE | Vb við=add+PART | L2 eftir=after@after-with(eftir_að) að=that-clause | S2 smjörið=butter+DEFINITE | V2 bráðnar=melt .
      also: (V Vb O L2 S2 V2 / L2 S2 V2 , V (O Vb))
      not: eftir að smjörið bráðnar > eftir smjörið bráðnar @word-needed(að) / eftir að bráðnar smjörið @subject-before-verb / eftir að smjörið bráðna @verb-agrees
    before-after-doing.5:
      say: S þau=they | V ræddu=discuss+PAST | O samninginn=agreement+DEFINITE | L2 áður_en=before@before-with(áður_en) | S2 þau=they | V2 skrifuðu=write+PAST>sign undir=under>sign | O2 hann=he>it .
      also:
        - L2 S2 V2 O2 V S O
        - áður en þau skrifuðu undir samninginn ræddu þau hann.
        - (S V O L2 S2 V2 / L2 S2 V2 V S O) ~O2
    story.1:
      say: S Leó=leo | V var=be+PAST | Vb að=INFINITIVE bíða=wait | P á=at flugvellinum=airport+DEFINITE | M með=with Míu=mia | L2 þegar=when-link | S2 hann=he | V2 tók_eftir=notice+PAST | O2 vandamáli=problem .
    story.2:
      say: L2 áður_en=before | S2 ég=i | V2 fór=leave+PAST | P2 að_heiman=from+home | V@verb-first-after-clause setti=put+PAST | S@subject-after-verb-second ég=i | O vegabréfið=passport+DEFINITE mitt=my | P á=on>in öruggan=safe stað=place , | L3 en=but | P3 hvar=where ?
      clauses: 3=main
    story.3:
      say: L2 eftir=after | V2 að=INFINITIVE hafa=AUXILIARY | V2b leitað=search-through+SUPINE | P2 í=in öllum=all farangrinum=luggage+DEFINITE hans=his | V andvarpaði=sigh+PAST | S Mía=mia | L3 og=and | V3 settist=sit-down+PAST .
      clauses: 3=main
    story.4:
      say: S Leó=leo | V var=be+PAST | Vb að=INFINITIVE hringja=call | O á=on>for leigubíl=taxi | L2 þegar=when-link | S2 hún=she | V2 flissaði=giggle+PAST | T2 allt_í_einu=suddenly .
    story.5:
      say: O á=on hverju=what | V heldurðu=hold+you | P í=in hinni=other:hinn hendinni=hand+DEFINITE ?
  questions:
    - Hvar var vegabréfið? | Í hendi Leós. | Í farangri Leós. | Heima hjá Leó.
    - Hvað var Leó að gera þegar Mía flissaði? | Hringja á leigubíl. | Kaupa miða. | Opna ferðatösku.

goals:
  title: Markmið
  patterns:
    own-purpose:
      name: Að segja til hvers maður gerir eitthvað
      shape: S V … til að V O
      notes: purpose-with(til_að) verb-form-after(til_að,INFINITIVE) shared-subject
    purpose-for-others:
      name: Að gera eitthvað vegna annarra
      shape: S V … svo að S V …
      notes: purpose-for-other-with(svo_að) subjunctive-for-unreal
      forms:
        - ég get → svo að ég geti
        - hún gat → svo að hún gæti
        - þú dettur → svo að þú dettir ekki
  sentences:
    own-purpose.1:
      say: S Tom=tom | V er=be+PROGRESSIVE | Vb að=INFINITIVE safna=save-money | O [ peningum=money ] | L2 til=so-that@purpose-with(til_að) að=so-that+PART | V2 opna=open | O2 veitingastað=restaurant .
      also: L2 V2 O2 V S Vb O
      not: til að opna > til opna @word-needed(að) / fyrir að opna @purpose-with(til_að) / til að opnar @verb-form-after(til_að,INFINITIVE)
    own-purpose.2:
      say: S ég=i | V stunda=do:stunda | O jóga=yoga | L2 til=so-that@purpose-with(til_að) að=so-that+PART | V2 minnka=reduce | O2 streitu=stress .
      also: L2 V2 O2 V S O
      not: til að > að @word-needed(til) / til @word-needed(að) / fyrir að @purpose-with(til_að)
    own-purpose.3:
      say: S Nína=nina | V lærir=study | M af_kappi=hard-adv | L2 til=so-that@purpose-with(til_að) [ þess=it ] að=so-that+PART | V2 fá=get | O2 námsstyrk=scholarship .
      also: L2 V2 O2 V S M
    own-purpose.4:
      say: S við=we | V gengum=walk+PAST>climb | P [ upp=up ] á=on hæðina=hill+DEFINITE | L2 til=so-that@purpose-with(til_að) að=so-that+PART | V2 horfa=watch | O2 á=on sólarupprásina=sunrise+DEFINITE .
      also:
        - L2 V2 O2 V S P
      not: horfa > horfum / horfðum / horft @verb-form-after(til_að,INFINITIVE)
    own-purpose.5:
      say: V ýttu=press+IMPERATIVE | O á=on græna=green takkann=button+DEFINITE | L2 til=so-that@purpose-with(til_að) að=so-that+PART | V2 staðfesta=confirm | O2 greiðsluna=payment+DEFINITE .
      also: L2 V2 O2 , V O
    purpose-for-others.1:
      say: V talaðu=speak+IMPERATIVE | M hægt=slowly | L2 svo=so-that:svo_að@purpose-for-other-with(svo_að) [ að=that-clause ] | S2 ég=i | V2 geti=can+SUBJUNCTIVE | V2b þýtt=translate+SUPINE | O2 allt=everything .
      also: L2 S2 V2 V2b O2 , V M
      not: ég geti > geti ég @subject-before-verb / ég geta @form-needed(SUBJUNCTIVE) / ég getir @verb-agrees
    purpose-for-others.2:
      say: S Ómar=omar | V dró=close:draga_fyrir+PAST | O [ gardínurnar=curtain+PLURAL+DEFINITE ] | Vb fyrir=close:draga_fyrir+PART | L2 svo=so-that:svo_að@purpose-for-other-with(svo_að) [ að=that-clause ] | S2 Sara=sara | V2 gæti=can+PAST+SUBJUNCTIVE | V2b sofið=sleep+SUPINE .
      also: (S V Vb O L2 S2 V2 V2b / L2 S2 V2 V2b V S (O Vb))
      not: Sara gæti > gæti Sara @subject-before-verb / Sara geta @form-needed(SUBJUNCTIVE) / Sara gætu @verb-agrees
    purpose-for-others.3:
      say: S ég=i | V skal=VOLITIONAL | Vb halda=hold | O við=against:við stigann=ladder+DEFINITE | L2 svo=so-that:svo_að@purpose-for-other-with(svo_að) [ að=that-clause ] | S2 þú=you | V2 dettir=fall+SUBJUNCTIVE | X2 ekki=not .
      also: L2 S2 V2 X2 V S Vb O
      not: dettir > detta / dottið @form-needed(SUBJUNCTIVE) / detti @verb-agrees
    purpose-for-others.4:
      say: S við=we | V hvíslum=whisper | L2 svo=so-that:svo_að@purpose-for-other-with(svo_að) [ að=that-clause ] | S2 börnin=child+PLURAL+DEFINITE | V2 heyri=hear+SUBJUNCTIVE | X2 ekki=not | O2 [ í=in okkur=we ] .
      also: L2 S2 V2 X2 O2 V S
    purpose-for-others.5:
      say: S hún=she | V teiknaði=draw+PAST | O skýringarmynd=diagram | L2 svo=so-that:svo_að@purpose-for-other-with(svo_að) [ að=that-clause ] | S2 allir=everyone | V2 gætu=can+PAST+SUBJUNCTIVE | V2b skilið=understand+SUPINE | O2 [ þetta=this ] .
      also: L2 S2 V2 V2b O2 V S O
    story.1:
      say: S Tom=tom | V selur=sell | O sendibílinn=van+DEFINITE sinn=his:sinn | L2 til_að=so-that | V2 kaupa=buy | O2 búnað=equipment | R2 fyrir=for nýja=new veitingastaðinn=restaurant+DEFINITE .
    story.2:
      say: T fyrsta=first kvöldið=evening+DEFINITE | V er=exist | S ekkert=none rafmagn=electricity | P í=in hverfinu=neighborhood+DEFINITE .
    story.3:
      say: S herra_Silva=mr-silva | V kemur_með=bring | O kerti=candle+PLURAL | L2 svo_að=so-that:svo_að | S2 Tom=tom | V2 geti=can+SUBJUNCTIVE | V2b eldað=cook+SUPINE .
    story.4:
      say: S eini=only-adj upplýsti=bright:upplýstur glugginn=window+DEFINITE í=in>on götunni=street+DEFINITE | V laðar=attract | T fljótlega=soon | Vb að=attract+PART sér=REFLEXIVE | O forvitinn=curious mannfjölda=crowd .
    story.5:
      say: T næsta=next kvöld=evening | V slekkur=turn-off | S Tom=tom | O ljósin=light-lamp+PLURAL+DEFINITE | M sjálfur=self .
  questions:
    - Hvað selur Tom? | Sendibílinn sinn. | Eldavélina sína. | Íbúðina sína.
    - Hvað laðar fólk að veitingastaðnum? | Ljósið í glugganum. | Matarlyktin. | Lágt verð.

passing-it-on:
  title: Haft eftir öðrum
  patterns:
    reporting-statements:
      name: Að greina frá því sem einhver sagði
      shape: S V að S V …
      notes: that-clause-with(að) verb-form-after(segja_að,SUBJUNCTIVE) reported-tense-shifts
      forms:
        - hún er → hún segir að hún sé
        - hún er → hún sagði að hún væri
    question-inside:
      name: Að fella spurningu inn í setningu
      shape:
        - S V hvar S V
        - S V hvort S V …
      notes: indirect-question-order indirect-question-with(hvort) verb-form-after(spyrja_hvort,SUBJUNCTIVE)
      forms: hvar er apótekið? → veistu hvar apótekið er?
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V sagði=say+PAST | L2 [ að=that-clause ] | S2 hún=she | V2 væri=be+PAST+SUBJUNCTIVE@verb-form-after(segja_að,SUBJUNCTIVE) | C2 uppgefin=exhausted .
      clauses: 2=O
      not: væri > er / vera @verb-form-after(segja_að,SUBJUNCTIVE) / væru @verb-agrees
    reporting-statements.2:
      say: S leigusalinn=landlord+DEFINITE | V sagði=tell+PAST | R mér=i | L2 að=that-clause | S2 rafmagn=electricity | V2 væri=be+PAST+SUBJUNCTIVE@reported-tense-shifts | C2 innifalið=include:innifela+PARTICIPLE | P2 í=in leigunni=rent-noun+DEFINITE .
      clauses: 2=O
      also: S V R L2 P2 V2 (S2 C2)
    reporting-statements.3:
      say: S Nína=nina | V segir=say | L2 [ að=that-clause ] | S2 hún=she | V2 sé=be+SUBJUNCTIVE@verb-form-after(segja_að,SUBJUNCTIVE) | C2 með_ofnæmi=allergic | M2 fyrir=for>to jarðhnetum=peanut+PLURAL .
      clauses: 2=O
      not: hún sé > sé hún @subject-before-verb / hún vera @verb-form-after(segja_að,SUBJUNCTIVE) / hún séu @verb-agrees
    reporting-statements.4:
      say: S þú=you | V sagðir=tell+PAST | R [ mér=i ] | L2 að=that-clause | S2 sósan=sauce+DEFINITE | V2 væri=be+PAST+SUBJUNCTIVE@reported-tense-shifts | X2 ekki=not | C2 sterk=spicy !
      clauses: 2=O
      not: væri ekki > er ekki / vera ekki @verb-form-after(segja_að,SUBJUNCTIVE) / værir ekki @verb-agrees
    reporting-statements.5:
      say: S flugfélagið=airline+DEFINITE | V tilkynnti=announce+PAST | L2 að=that-clause | S2 flugið=flight+DEFINITE | V2 yrði=become+PAST+SUBJUNCTIVE>be@reported-tense-shifts | C2 á_eftir_áætlun=late:á_eftir_áætlun .
      clauses: 2=O
    question-inside.1:
      say: V veistu=know+you | P2 hvar=where | S2 næsta=next>near-adj apótek=pharmacy | V2 er=be@indirect-question-order ?
      clauses: 2=O
    question-inside.2:
      say: S Mía=mia | V spurði=ask+PAST | L2 hvort=whether@indirect-question-with(hvort) | S2 heimsendingin=delivery+DEFINITE | V2 væri=be+PAST+SUBJUNCTIVE | C2 ókeypis=free-of-charge .
      clauses: 2=O
      not: hvort heimsendingin væri > ef heimsendingin væri @word-for-this-sense(hvort,ef) / hvort væri heimsendingin @indirect-question-order / hvort heimsendingin er @verb-form-after(spyrja_hvort,SUBJUNCTIVE)
    question-inside.3:
      say: S ég=i | V man=remember | X ekki=not | O2 hvað=what>how-much | S2 tryggingin=insurance+DEFINITE | V2 kostar=cost@indirect-question-order .
      clauses: 2=O
      also: (X V S O2 S2 V2 / O2 S2 V2 V S X)
      not: tryggingin kostar > kostar tryggingin @indirect-question-order / tryggingin kosta @verb-agrees / trygginguna kostar @subject-case(NOMINATIVE)
    question-inside.4:
      say: S prófessorinn=professor+DEFINITE | V útskýrði=explain+PAST | M2 af_hverju=why | S2 tilraunin=experiment+DEFINITE | V2 mistókst=fail+PAST@indirect-question-order .
      clauses: 2=O
      not: af_hverju tilraunin mistókst > af_hverju mistókst tilraunin @indirect-question-order / af_því tilraunin mistókst @word-for-this-sense(af_hverju,af_því) / af_hverju tilraunin mistókust @verb-agrees
    question-inside.5:
      say: V gætirðu=can+SUBJUNCTIVE+you | Vb athugað=check+SUPINE | L2 hvort=whether@indirect-question-with(hvort) | S2 pakkinn=package+DEFINITE [ minn=my ] | V2 sé=be+SUBJUNCTIVE | V2b kominn=arrive+PARTICIPLE ?
      clauses: 2=O
    story.1:
      say: S Leó=leo | V segir=tell | R Tom=tom | L2 að=that-clause | S2 frægur=famous matargagnrýnandi=food+critic | V2 komi=come+SUBJUNCTIVE | T2 í_kvöld=tonight .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V veit=know | X ekki=not | C2 hver=who | S2 gagnrýnandinn=critic+DEFINITE | V2 er=be | L3 svo_að=so | S3 allir=all>every gestirnir=guest+PLURAL+DEFINITE | V3 fá=get | O3 ókeypis=free-of-charge eftirrétt=dessert .
      clauses: 2=O
    story.3:
      say: T á=at miðnætti=midnight | V hringir=call | S Leó=leo | L2 og=and | V2 spyr=ask | L3 hvort=whether | S3 kvöldið=evening+DEFINITE | V3 hafi=AUXILIARY+SUBJUNCTIVE | V3b gengið=go:ganga+SUPINE | M3 vel=well .
      clauses: 2=main 3=O2
    story.4:
      say: S allir=everyone | V voru=be+PAST | C hæstánægðir=delighted , | L2 en=but | S2 hvaða=which gestur=guest | V2 var=be+PAST | C2 gagnrýnandinn=critic+DEFINITE ?
      clauses: 2=main
    story.5:
      say: X fyrirgefðu=sorry , | S ég=i | V ruglaðist_á=confuse-mix-up+PAST | O dagsetningum=date+PLURAL | L2 og=and | S2 gagnrýnandinn=critic+DEFINITE | V2 kemur=come | T2 á_morgun=tomorrow .
      clauses: 2=main
  questions:
    - Hvað gefur Tom öllum gestunum? | Eftirrétt. | Kaffi. | Afslátt.
    - Af hverju biðst Leó afsökunar? | Hann ruglaðist á dögum. | Hann gleymdi að borga. | Hann vakti Tom.

at-work:
  title: Í vinnunni
  patterns:
    asking-someone-to:
      name: Að biðja einhvern eða segja honum að gera eitthvað
      shape:
        - S biður O að V …
        - S segir R að V …
        - S vill að S V …
      notes: ask-someone-with(að) verb-takes-case(biðja,ACCUSATIVE) receiver-case(DATIVE) verb-form-after(vilja_að,SUBJUNCTIVE)
      forms:
        - hún bað mig að koma
        - hún sagði mér að koma
        - hún vill að ég komi
    how-long-since:
      name: Að segja hversu lengi og síðan hvenær
      shape:
        - S hefur Vb … í T
        - S hefur Vb … síðan T
      notes: perfect-for-continuing duration-with(í) since-with(síðan)
      forms:
        - sex ár → í sex ár
        - þriðjudagur → síðan á þriðjudag
  sentences:
    asking-someone-to.1:
      say: S frú_Novak=ms-novak | V bað=ask-request+PAST | O Míu=mia | V2@infinitive-first [ um=about ] að=INFINITIVE@ask-someone-with(að) undirbúa=prepare | O2 kynningu=presentation .
      clauses: 2=Ob
      not: bað Míu > spurði Míu @word-for-this-sense(biðja,spyrja) / bað Mía @verb-takes-case(biðja,ACCUSATIVE) / bað við Míu @verb-takes-direct-object(biðja)
    asking-someone-to.2:
      say: S yfirmaður=boss minn=my | V sagði=tell-instruct+PAST | R mér=i+DATIVE | V2@infinitive-first að=INFINITIVE@ask-someone-with(að) uppfæra=update | O2 vefsíðuna=website+DEFINITE .
      clauses: 2=O
      also: minn yfirmaður sagði mér að uppfæra vefsíðuna.
      not: mér að uppfæra > mig að uppfæra @receiver-case(DATIVE) / mér uppfæra @word-needed(að) / mér að uppfæri @form-needed(INFINITIVE)
    asking-someone-to.3:
      say: V viltu=want+you | L2 [ að=that-clause@ask-someone-with(að) ] | S2 ég=i | V2 mæti=attend+SUBJUNCTIVE | P2 á=on>to fundinn=meeting+DEFINITE ?
      clauses: 2=O
      not: að ég mæti > mig að mæta / að ég mæta @verb-form-after(vilja_að,SUBJUNCTIVE) / að mér mæti @subject-case(NOMINATIVE)
    asking-someone-to.4:
      say: S Ómar=omar | V sagði=tell-instruct+PAST | R nemendum=student:nemandi+PLURAL [ sínum=his:sinn ] | V2@infinitive-first að=INFINITIVE@ask-someone-with(að) grípa=interrupt | X2@negation-after-denied ekki=not | V2b fram_í=interrupt+PART | O2 [ fyrir=for sér=REFLEXIVE>he ] .
      clauses: 2=O
      also: Ómar sagði sínum nemendum að grípa ekki fram í fyrir sér.
    asking-someone-to.5:
      say: X [ vinsamlegast=please ] | V biddu=ask-request+IMPERATIVE | O þau=they | V2@infinitive-first að=INFINITIVE@ask-someone-with(að) afhenda=deliver | O2 vörurnar=goods+DEFINITE | T2 á=on mánudaginn=monday+DEFINITE .
      clauses: 2=Ob
      also: (V O X V2 O2 T2 / V O V2 O2 T2 , X)
    how-long-since.1:
      say: S Sara=sara | V hefur=AUXILIARY@perfect-for-continuing | Vb unnið=work+SUPINE | P á=at þessari=this læknastofu=clinic | T í=for-duration@duration-with(í) sex=six ár=year+PLURAL .
      also:
        - (S V Vb T P / T V S Vb P / P V S Vb T)
        - S V T Vb P
      not: í sex ár > fyrir sex ár / síðan sex ár @duration-with(í) / í sex árum @time-case(ACCUSATIVE)
    how-long-since.2:
      say: T hversu_lengi=how-long | V hefur=AUXILIARY@perfect-for-continuing | S þú=you | Vb verið=be+SUPINE | C blaðamaður=journalist ?
      not: hefur þú verið > þú hefur verið @verb-after-question-word / hefur þú vera @verb-form-after(hafa,SUPINE) / hef þú verið @verb-agrees
    how-long-since.3:
      say: S við=we | V höfum=AUXILIARY | Vb beðið=wait+SUPINE | O eftir=after>for ákvörðun=decision þinni=your | T síðan=since@since-with(síðan) á=on þriðjudag=tuesday .
      also:
        - (T V S Vb O / S V Vb T O)
        - við höfum beðið eftir þinni ákvörðun síðan á þriðjudag.
      not: höfum beðið > bíðum @perfect-for-continuing / höfum bíða @verb-form-after(hafa,SUPINE) / hafa beðið @verb-agrees
    how-long-since.4:
      say: S hann=he | V hefur=AUXILIARY | Vb verið=be+SUPINE | C atvinnulaus=unemployed | L2 síðan=since@since-with(síðan) | S2 verksmiðjunni=factory+DEFINITE+DATIVE@verb-takes-case(loka,DATIVE) | V2 var=PASSIVE+PAST | V2b lokað=close+PARTICIPLE .
      also: L2 S2 V2 V2b V S Vb C
    how-long-since.5:
      say: S ég=i | V hef=AUXILIARY | Vb verið=be+SUPINE | Vc að=INFINITIVE greina=analyze | O þessar=this niðurstöður=result+PLURAL | T í=for-duration@duration-with(í) þrjá=three klukkutíma=hour+PLURAL .
      also:
        - (T V S Vb Vc O / S V Vb T Vc O / O V S Vb Vc T)
        - S V T Vb Vc O
    story.1:
      say: S frú_Novak=ms-novak | V biður=ask-request | O Míu=mia | V2@infinitive-first að=INFINITIVE hanna=design-verb | O2 merki=logo | R2 fyrir=for bakarí=bakery .
      clauses: 2=Ob
    story.2:
      say: S ég=i | V hef=AUXILIARY | Vb verið=be+SUPINE | Vc að=INFINITIVE teikna=draw | T síðan=since á=on mánudag=monday | L2 og=and | S2 allar=all>every hugmyndirnar=idea+PLURAL+DEFINITE | V2 eru=be | C2 gagnslausar=useless !
      clauses: 2=main
    story.3:
      say: S frú_Novak=ms-novak | V hafnar=reject | O tíu=ten teikningum=drawing+PLURAL | L2 en=but | V2 starir=stare | O2 á=at einfaldan=plain brúnan=brown hring=circle .
      clauses: 2=main
    story.4:
      say: S ég=i | V vil=want | L2 að=that-clause | S2 þú=you | V2 sendir=send+SUBJUNCTIVE | R2 bakaranum=baker+DEFINITE | O2 þessa=this stórkostlegu=magnificent smáköku=cookie .
      clauses: 2=O
    story.5:
      say: S Mía=mia | V kinkar_kolli=nod | L2 og=and | V2 þakkar=thank | M2 í_hljóði=secretly:í_hljóði | O2 kaffibollanum=coffee+cup+DEFINITE | L3 sem=RELATIVE | V3 skildi_eftir=leave-behind+PAST | O3 farið=mark+DEFINITE .
      clauses: 2=main 3=in-O2
  questions:
    - Hver þarf merki? | Bakari. | Læknir. | Hárgreiðslumaður.
    - Eftir hvað var brúni hringurinn? | Kaffibolla. | Brotinn penna. | Súkkulaðiköku.

then-and-now:
  title: Fyrr og nú
  patterns:
    past-habits:
      name: Að tala um gamlar venjur
      shape:
        - S var vanur að Vb …
        - áður V S …
      notes: past-habit-with(var_vanur_að) past-habit-with(áður) adjective-agrees
      forms: hann var vanur, hún var vön, þau voru vön
    start-stop-become:
      name: Að byrja, hætta og verða
      shape:
        - S byrjar að Vb
        - S hættir að Vb
        - S verður C
      notes: start-stop-with(byrja_að) start-stop-with(hætta_að) become-with(verða)
      forms:
        - hann er byrjaður, hún er byrjuð
        - hann er hættur, hún er hætt
  sentences:
    past-habits.1:
      say: S ég=i | V var=be+PAST | C vön=accustomed@past-habit-with(var_vön_að) | Vb að=INFINITIVE spila=play-music | O á=on flautu=flute | T á=on hverjum=every degi=day .
      also: (T V S C Vb O / S V C Vb T O)
      not: vön að spila > vanur að spila @form-matches-speaker / vön spila @word-needed(að) / vön að spilað @form-needed(INFINITIVE)
    past-habits.2:
      say: S herra_Silva=mr-silva | V hannaði=design-verb+PAST | T áður=formerly@past-habit-with(áður) | O vélar=engine+PLURAL fyrir=for skip=ship+PLURAL .
      also: (T V S O / S V O T)
      not: hannaði áður > áður hannaði @verb-second / hannar áður @tense-matches-time / notaði að hanna @past-habit-with(áður)
    past-habits.3:
      say: S við=we | V vorum=be+PAST | C vön=accustomed@past-habit-with(vorum_vön_að) | Vb að=INFINITIVE synda=swim | P nálægt=near fossinum=waterfall+DEFINITE .
      also: P V S C Vb
      not: vorum vön að > vorum vanur að @adjective-agrees / vorum vön @word-needed(að) / notuðum að @past-habit-with(vorum_vön_að)
    past-habits.4:
      say: V safnaðir=collect+PAST | S þú=you | O póstkortum=postcard+PLURAL@verb-takes-case(safna,DATIVE) | T áður_fyrr=formerly:áður_fyrr@past-habit-with(áður_fyrr) ?
      also: V S T O
    past-habits.5:
      say: S foreldrar=parent+PLURAL mínir=my | V voru=be+PAST | X ekki=not | C vanir=accustomed@past-habit-with(voru_vanir_að) | Vb að=INFINITIVE læsa=lock | O dyrunum=door+DEFINITE .
      also:
        - mínir foreldrar voru ekki vanir að læsa dyrunum.
        - foreldrar mínir voru vanir að læsa ekki dyrunum.
        - X V S C Vb O
    start-stop-become.1:
      say: S Mía=mia | V er=be | Vb byrjuð=start+PARTICIPLE@start-stop-with(byrja_að) | Vc að=INFINITIVE fara=go | P í=in>to ræktina=gym:ræktin .
      not: byrjuð að fara > byrjaður að fara @adjective-agrees / byrjuð fara @word-needed(að) / byrjuð að fer @form-needed(INFINITIVE)
    start-stop-become.2:
      say: V er=be | S dóttir=daughter ykkar=your:ykkar | Vb hætt=stop-doing+PARTICIPLE@start-stop-with(hætta_að) | Vc að=INFINITIVE hósta=cough | T á=at nóttunni=night+DEFINITE ?
      not: hætt að > stoppuð að @word-for-this-sense(hætta,stoppa) / hættur að @adjective-agrees / hætt @word-needed(að)
    start-stop-become.3:
      say: S Nína=nina | V vill=want | Vb verða=become@become-with(verða) | C vísindamaður=researcher | T eftir=after útskrift=graduation .
      also: (T V S Vb C / S V T Vb C)
      not: verða vísindamaður > verða vísindamann @complement-case(NOMINATIVE) / að verða vísindamaður @plain-verb-with(vilja) / verður vísindamaður @one-verb-changes
    start-stop-become.4:
      say: S ég=i | V hætti=stop-doing+PAST@start-stop-with(hætta_að) | Vb að=INFINITIVE raka=shave mig=REFLEXIVE | L2 af_því_að=because | S2 ég=i | V2 vildi=want+PAST | V2b [ fá=get ] | O2 skegg=beard .
      also: L2 S2 V2 V2b O2 V S Vb
    start-stop-become.5:
      say: S loftslagið=climate+DEFINITE | P@place-after-subject á=on>in þessu=this svæði=region | V er=be+PROGRESSIVE | Vb að=INFINITIVE verða=become@become-with(verða) | C þurrara=dry+COMPARATIVE .
      also: (P V S Vb C / S V Vb C P)
    story.1:
      say: S herra_Silva=mr-silva | V var=be+PAST | C vanur=accustomed | Vb að=INFINITIVE dansa=dance | M@manner-after-verb við=with:við konuna=wife+DEFINITE sína=his:sinn | P hjá=next-to:hjá gosbrunninum=fountain+DEFINITE .
    story.2:
      say: L2 eftir=after að=that-clause | S2 hún=she | V2 dó=die+PAST | V hætti=stop-doing+PAST | S hann=he | Vb að=INFINITIVE fara=go | P þangað=there:þangað | L3 og=and | V3 varð=become+PAST | C3 einmana=lonely .
      clauses: 3=main
    story.3:
      say: T einn=one sunnudaginn=sunday+DEFINITE | V fer=go>take-somewhere | S Ómar=omar | O með=with hann=he | P þangað=there:þangað | L2 og=and | V2 byrjar=start | V2b að=INFINITIVE spila=play-music | O2 uppáhaldslagið=favorite+song+DEFINITE hennar=her .
      clauses: 2=main
    story.4:
      say: S litla=small dóttir=daughter Ómars=omar+GENITIVE | V grípur=grab | O í=in hendur=hand+PLURAL herra_Silva=mr-silva | L2 og=and | S2 þau=they | V2 dansa=dance .
      clauses: 2=main
    story.5:
      say: S konan=wife+DEFINITE mín=my | V var=be+PAST | X líka=also | C vön=accustomed | Vb að=INFINITIVE stíga=step-verb | P á=on fæturna=foot+PLURAL+DEFINITE á=on mér=i>my !
  questions:
    - Hvar voru herra Silva og konan hans vön að dansa? | Hjá gosbrunninum. | Á brúnni. | Í garðinum sínum.
    - Hver dansar við herra Silva núna? | Dóttir Ómars. | Konan hans Ómars. | Mamma Ómars.

the-news:
  title: Fréttir
  patterns:
    what-was-done:
      name: Að segja hvað var gert við eitthvað
      shape:
        - S var Vb
        - S verður Vb
        - S V+st
      notes: passive-with(vera) verb-agrees-gender transitive-pair(skemmast,skemma)
      forms:
        - hann var handtekinn, hún var handtekin, þeir voru handteknir
        - endurbyggja → verður endurbyggt
        - skemma → skemmast
        - finna → finnast
    people-in-general:
      name: Að segja hvað fólk gerir almennt
      shape:
        - fólk V …
        - maður V …
      notes: people-in-general-with(fólk) people-in-general-with(maður) verb-form-after(fólk,SINGULAR)
      forms:
        - þau borða → fólk borðar
        - ég ætti → maður ætti
  sentences:
    what-was-done.1:
      say: S gamla=old brúin=bridge+DEFINITE | V skemmdist=damage-verb:skemmast+PAST@transitive-pair(skemmast,skemma) | M í=in>by óveðrinu=storm+DEFINITE .
      also: M V S
      not: skemmdist > skemmdi @transitive-pair(skemmast,skemma) / var skemmdist @word-not-needed(var) / skemmdust @verb-agrees
    what-was-done.2:
      say: S tveir=two menn=man+PLURAL | V voru=PASSIVE+PAST@passive-with(vera) | Vb handteknir=arrest+PARTICIPLE | P við=next-to>at landamærin=border+DEFINITE | T í_gær=yesterday .
      also:
        - (T V S Vb P / P V S Vb T / S V Vb T P / S V T Vb P / T V Vb S P)
        - P V Vb S T
      not: voru handteknir > voru handtekinn / voru handteknar @adjective-agrees / var handteknir @verb-agrees
    what-was-done.3:
      say: S bókasafnið=library+DEFINITE | V verður=PASSIVE+FUTURE@passive-with(verða) | Vb endurbyggt=rebuild+PARTICIPLE | T á=on næsta=next ári=year .
      also: T V S Vb
      not: endurbyggt > endurbyggður / endurbyggð @verb-agrees-gender / endurbyggja @form-needed(PARTICIPLE)
    what-was-done.4:
      say: S sjaldgæf=rare könguló=spider | V hefur=AUXILIARY | Vb fundist=find:finnast+SUPINE>discover@passive-with(-st) | P í=in helli=cave .
      also: (P V S Vb / P V Vb S / Vb V S P)
    what-was-done.5:
      say: S við=we | V vorum=PASSIVE+PAST@passive-with(vera) | X ekki=not | Vb vöruð=warn+PARTICIPLE | O við=against:við>about áhættunni=risk+DEFINITE .
      also: X V S Vb O
    people-in-general.1:
      say: P á=on>in Indlandi=india | V eldar=cook | S fólk=people@people-in-general-with(fólk) | M með=with mörgum=many ólíkum=different kryddum=spice+PLURAL .
      also: (S P V M / S V M P)
      not: eldar fólk > elda fólk @form-needed(SINGULAR) / fólk eldar @verb-second / eldar fólki @subject-case(NOMINATIVE)
    people-in-general.2:
      say: S fólk=people@people-in-general-with(fólk) | V sóar=waste | O gríðarlegu=huge magni=amount af=of mat=food .
      not: fólk sóar > fólk sóa / fólk sóum @verb-form-after(fólk,SINGULAR) / fólki sóar @subject-case(NOMINATIVE)
    people-in-general.3:
      say: S maður=one-general@people-in-general-with(maður) | V ætti=should+SUBJUNCTIVE | X ekki=not | Vb að=INFINITIVE trúa=believe | O öllum=all>every fyrirsögnum=headline+PLURAL .
      also:
        - X V S Vb O
        - O V S X Vb
      not: maður ætti > einn ætti @word-for-this-sense(maður,einn) / manni ætti @subject-case(NOMINATIVE) / maður ættu @verb-agrees
    people-in-general.4:
      say: M hvernig=how | V fagnar=celebrate | S fólk=people@people-in-general-with(fólk) | T venjulega=normally | O brúðkaupi=wedding | P hér=here ?
      also:
        - M V S (P T O / O T P / O P T)
        - M V S P O T
    people-in-general.5:
      say: P í=in sjávarþorpum=coastal+village+PLURAL | V borðar=eat | S fólk=people@people-in-general-with(fólk) | T yfirleitt=generally | O meiri=more fisk=fish .
      also: (S P V T O / S V T O P / T V S (P O))
    story.1:
      say: S fólk=people | V les=read | T sjaldan=rarely | O alvarlegar=serious greinar=article+PLURAL Leós=leo+GENITIVE um=about efnahagsmál=economy .
    story.2:
      say: T dag_einn=one-day | V klifrar=climb | S hann=he | P upp=up í=in tré=tree | L2 til_að=so-that | V2 bjarga=rescue | O2 páfagauki=parrot | L3 og=and | V3 kemst=can:komast+go | X3 ekki=not | P3 niður=down>descend .
      clauses: 3=main
    story.3:
      say: S páfagaukurinn=parrot+DEFINITE | V flýgur=fly | P heim=home:heim | L2 en=but | S2 Leó=leo | V2 er=PASSIVE | V2b bjargað=rescue+PARTICIPLE | M2@doer-after-verb af=by:af slökkviliðsmönnum=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T morguninn=morning+DEFINITE eftir=after>next | V er=PASSIVE | S mynd=photo af=of honum=he>his | Vb birt=publish:birta+PARTICIPLE>print | P í=in öllum=all>every dagblöðum=newspaper+PLURAL .
    story.5:
      say: T eftir=after tíu=ten ár=year+PLURAL | V er=be | S ég=i | Tb loksins=finally | Vb orðinn=become+PARTICIPLE | C stjarna=celebrity !
  questions:
    - Um hvað eru greinar Leós? | Efnahagsmál. | Villt dýr. | Frægt fólk.
    - Hvað verður um páfagaukinn? | Hann flýgur heim. | Slökkviliðsmenn ná honum. | Hann situr áfram í trénu.

guessing:
  title: Ágiskanir
  patterns:
    what-may-be:
      name: Að segja hvað gæti verið satt
      shape:
        - S gæti Vb …
        - S V kannski …
      notes: possibility-with(gæti) verb-form-after(geta,SUPINE) possibility-with(kannski)
      forms:
        - hann er → hann gæti verið
        - ég gæti, þú gætir, þeir gætu
    must-or-seems:
      name: Að segja hvað hlýtur að vera eða virðist vera satt
      shape:
        - S hlýtur að Vb …
        - S virðist C
      notes: deduction-with(hljóta_að) seeming-with(virðast)
      forms:
        - ég hlýt, þú hlýtur, þau hljóta
        - hún virðist, þau virðast
  sentences:
    what-may-be.1:
      say: S lyklarnir=key+PLURAL+DEFINITE | V gætu=may+SUBJUNCTIVE@possibility-with(gæti) | Vb verið=be+SUPINE | P í=in bakpokanum=backpack+DEFINITE [ þínum=your ] .
      also: P V S Vb
      not: gætu verið > gætu vera / gætu að vera @verb-form-after(geta,SUPINE) / gæti verið @verb-agrees
    what-may-be.2:
      say: S þú=you | V gætir=may+SUBJUNCTIVE@possibility-with(gæti) | Vb verið=be+SUPINE>have með=with>have | O væga=mild sýkingu=infection .
      not: gætir verið > gætir vera @verb-form-after(geta,SUPINE) / gæti verið / gætu verið @verb-agrees
    what-may-be.3:
      say: X það=PLACEHOLDER | V gæti=may+SUBJUNCTIVE@possibility-with(gæti) | Vb komið=come+SUPINE>exist | S@existing-thing-after-verb bylur=snowstorm | T í_kvöld=tonight .
      also: (T V Vb S / T V S Vb / S V Vb T) ~X
      not: komið > koma / að koma / kemur @verb-form-after(geta,SUPINE)
    what-may-be.4:
      say: X ekki=not | V@verb-after-negation borða=eat | O þessa=this>that sveppi=mushroom+PLURAL | L2 því=because:því_að [ að=that-clause ] | S2 þeir=they | V2 gætu=may+SUBJUNCTIVE@possibility-with(gæti) | V2b verið=be+SUPINE | C2 eitraðir=poisonous .
      also: X V O , S2 V2 V2b C2 ~L2
    what-may-be.5:
      say: S við=we | V náum=reach:ná | Xb kannski=perhaps>may@possibility-with(kannski) | X ekki=not | P til=to hafnar=harbor | T fyrir=before:fyrir sólsetur=sunset .
      also: (Xb V S X P T / Xb S V X P T / T V S Xb X P)
    must-or-seems.1:
      say: S þú=you | V hlýtur=must-deduction@deduction-with(hljóta_að) | Vb að=INFINITIVE vera=be | C mjög=very stolt=proud | M af=of dóttur=daughter þinni=your .
      not: hlýtur að vera > hlýtur vera @word-needed(að) / hlýtur að ert @one-verb-changes / hlýt að vera @verb-agrees
    must-or-seems.2:
      say: S frú_Novak=ms-novak | V virðist=seem@seeming-with(virðast) | Vb [ vera=be ] | C ánægð=satisfied | M með=with framfarir=progress mínar=my .
      also: frú Novak virðist vera ánægð með mínar framfarir.
      not: virðist vera ánægð > virðist að vera ánægð @plain-verb-with(virðast) / virðast vera ánægð @verb-agrees / virðist vera ánægður @adjective-agrees
    must-or-seems.3:
      say: X það=PLACEHOLDER | V hlýtur=must-deduction@deduction-with(hljóta_að) | Vb að=INFINITIVE vera=exist | S@existing-thing-after-verb villa=mistake:villa | P í=in þessum=this útreikningum=calculation+PLURAL .
      also: (P V Vb S / S V Vb P) ~X
      not: að vera > vera @word-needed(að) / verið @form-needed(INFINITIVE) / að sé @one-verb-changes
    must-or-seems.4:
      say: S verðið=price+DEFINITE | P@place-after-subject á=at þessu=this hóteli=hotel | V virðist=seem@seeming-with(virðast) | C sanngjarnt=reasonable .
      also: (S V C P / P V S C)
    must-or-seems.5:
      say: S þetta=this armband=bracelet | V er=be | C mjög=very ódýrt=cheap | L2 svo=so [ að=so+PART ] | S2 það=it | V2 hlýtur=must-deduction@deduction-with(hljóta_að) | V2b að=INFINITIVE vera=be | C2 óekta=fake .
      also:
        - þetta er mjög ódýrt armband svo að það hlýtur að vera óekta.
        - S V C , S2 V2 V2b C2 ~L2
    story.1:
      say: S Sara=sara | V kemur=come | P heim=home:heim | L2 og=and | V2 finnur=find | O2 skrýtinn=strange svartan=black hlut=object | P2 á=on borðinu=table+DEFINITE .
      clauses: 2=main
    story.2:
      say: S hún=she | V heldur=think | L2 að=that-clause | S2 þetta=this>it | V2 gæti=may+SUBJUNCTIVE | V2b verið=be+SUPINE | C2 steinn=rock | M2@manner-after-verb fyrir=for kennslustund=lesson Ómars=omar+GENITIVE um=about eldfjöll=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: S þetta=this | V hlýtur=must-deduction | Vb að=INFINITIVE vera=be | C milljón=million ára=year+PLURAL gamalt=old !
    story.4:
      say: S Ómar=omar | V virðist=seem | C vandræðalegur=embarrassed | L2 og=and | V2 setur=put | M2 þegjandi=silently>quietly | O2 kerti=candle | P2 á=on hlutinn=object+DEFINITE>it .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V kyssir=kiss | O hann=he | L2 og=and | V2 borðar=eat | M2 hugrökk=brave>bravely | O2 bita=piece af=of afmæliskökunni=birthday+cake+DEFINITE sinni=her:sinn .
      clauses: 2=main
  questions:
    - Hvað heldur Sara að hluturinn sé? | Steinn. | Hattur. | Leikfang.
    - Hvað er hluturinn í raun og veru? | Kaka. | Lampi. | Brauð.

obstacles:
  title: Hindranir
  patterns:
    too-or-enough:
      name: Að segja að eitthvað sé of mikið eða nóg
      shape:
        - S V of C fyrir …
        - S V nógu C til að V …
      notes: too-much-with(of) enough-with(nógu) word-never-changes(nógu)
      forms:
        - þröngur → of þröngur
        - beittur → nógu beittur
        - þolinmæði → næg þolinmæði
    against-expectation:
      name: Að segja að eitthvað gildi samt
      shape:
        - þótt S V … V S …
        - S V … þótt S V …
      notes: although-with(þótt) verb-form-after(þótt,SUBJUNCTIVE) verb-first-after-clause
      forms:
        - hún er → þótt hún sé
        - hann var → þótt hann væri
        - þau rífast → þótt þau rífist
  sentences:
    too-or-enough.1:
      say: S þessi=this gata=street | V er=be | C of=too@too-much-with(of) þröng=narrow | M fyrir=for strætó=bus .
      also: M V S C
      not: of þröng > þröng of @word-before-word(of,þröng) / of þröngur / of þröngt @adjective-agrees
    too-or-enough.2:
      say: S hnífurinn=knife+DEFINITE | V er=be | X ekki=not | C nógu=enough@enough-with(nógu) beittur=sharp | L2 til_að=so-that | V2 skera=cut | O2 ananasinn=pineapple+DEFINITE .
      not: nógu beittur > beittur nógu @word-before-word(nógu,beittur) / nógur beittur @word-never-changes(nógu) / nógu beitt @adjective-agrees
    too-or-enough.3:
      say: S ég=i | V hef=have:hafa | X ekki=not | O næga=enough:nægur@enough-with(nægur) þolinmæði=patience | L2 til_að=so-that | V2 tefla=play:tefla | O2 [ skák=chess ] .
    too-or-enough.4:
      say: X það=PLACEHOLDER | V er=exist | S of=too@too-much-with(of) mikið=much plast=plastic | P í=in hafinu=ocean+DEFINITE .
      also: (P V S / S V P) ~X
      not: of mikið > mikið of @word-before-word(of,mikið) / of mikill / of mikil @noun-gender(plast,NEUTER)
    too-or-enough.5:
      say: V er=be | S sonur=son þinn=your | C nógu=enough@enough-with(nógu) gamall=old | L2 til_að=so-that | V2 ferðast=travel | M2 einn=alone ?
    against-expectation.1:
      say: L2 þótt=although@although-with(þótt) | S2 stígurinn=path+DEFINITE | V2 væri=be+PAST+SUBJUNCTIVE@verb-form-after(þótt,SUBJUNCTIVE) | C2 brattur=steep | V komumst=reach:komast+PAST | S við=we | P á=on>to toppinn=top+DEFINITE .
      also: S V P L2 S2 V2 C2
      not: væri > var / er @verb-form-after(þótt,SUBJUNCTIVE) / væru @verb-agrees
    against-expectation.2:
      say: L2 þótt=although@although-with(þótt) | S2 hún=she | V2 sé=be+SUBJUNCTIVE | C2 hæfileikarík=talented | V hefur=have:hafa | S hún=she | X ekki=not | O mikið=much sjálfstraust=confidence .
      also: S V X O L2 S2 V2 C2
      not: sé hæfileikarík hefur hún > er hæfileikarík hefur hún @verb-form-after(þótt,SUBJUNCTIVE) / sé hæfileikarík hún hefur @verb-first-after-clause / sé hæfileikarík en hefur hún @word-not-needed(en)
    against-expectation.3:
      say: S ég=i | V elska=love | O starfið=profession+DEFINITE mitt=my | L2 þótt=although@although-with(þótt) | S2 það=it | V2 sé=be+SUBJUNCTIVE | T2 oft=often | C2 stressandi=stressful .
      also:
        - (L2 S2 V2 T2 C2 V S O / S V O L2 T2 V2 S2 C2)
        - L2 O V2 T2 C2 V S S2
    against-expectation.4:
      say: L2 þótt=although@although-with(þótt) | S2 þau=they | V2 rífist=argue+SUBJUNCTIVE | T2 oft=often | V virða=respect-verb | S þau=they | O hvort_annað=each-other .
      also: S V O L2 S2 V2 T2
      not: rífist oft virða þau > rífast oft virða þau @verb-form-after(þótt,SUBJUNCTIVE) / rífist oft þau virða @verb-first-after-clause / rífist oft en virða þau @word-not-needed(en)
    against-expectation.5:
      say: S hann=he | V þekkti=recognize+PAST | O mig=i | L2 [ jafnvel=even ] þótt=although@although-with(þótt) | S2 ég=i | V2 væri=be+PAST+SUBJUNCTIVE>wear með=with>wear | O2 hjálm=helmet .
      also: L2 S2 V2 O2 V S O
    story.1:
      say: S veitingastaður=restaurant Toms=tom+GENITIVE | V er=be | C of=too lítill=small | M fyrir=for afmælisveislu=birthday+party Nínu=nina+GENITIVE .
    story.2:
      say: L2 þótt=although | S2 hann=he | V2 eigi=have+SUBJUNCTIVE | O2 nægan=enough:nægur mat=food | R2 handa=for:handa öllum=everyone | V á=have | S hann=he | O aðeins=only tólf=twelve stóla=chair+PLURAL .
    story.3:
      say: L2 þótt=although | S2 herra_Silva=mr-silva | V2 hati=hate+SUBJUNCTIVE | O2 háværa=loud tónlist=music | V býður=offer | S hann=he | M af_örlæti=generously | Vb fram=offer+PART | O garðinn=garden+DEFINITE sinn=his:sinn .
    story.4:
      say: T á=at miðnætti=midnight | V eru=be | S háskólanemarnir=student+PLURAL+DEFINITE | C of=too þreyttir=tired | L2 til_að=so-that | V2 dansa=dance | L3 og=and | S3 tónlistin=music+DEFINITE | V3 þagnar=stop:þagna .
      clauses: 3=main
    story.5:
      say: O@fragment-alone bara=only:bara eitt=one lag=song í_viðbót=more:í_viðbót , | X takk=thank-you>please , | L2 og=and | M2@fragment-alone aðeins=slightly>a-little hærra=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Hverju á Tom ekki nóg af? | Stólum. | Mat. | Diskum.
    - Hver vill meiri tónlist á miðnætti? | Herra Silva. | Nína. | Háskólanemarnir.
