people-and-things:
  title: Oameni și lucruri
  patterns:
    one-who-does:
      name: Cum descrii pe cineva sau ceva prin ce face
      shape:
        - V O care V O
        - S care V … V C
      notes: relative-with(care) relative-after-noun
      forms:
        - mecanicul care repară
        - voluntarii care vorbesc
    thing-acted-on:
      name: Cum descrii ceva prin ce i se face
      shape:
        - S pe care l-a V S …
        - V O pe care o V
      notes: relative-with(pe_care) pronoun-repeats-noun(îl) relative-after-noun
      forms:
        - documentul pe care l-am trimis
        - plăcinta pe care am copt-o
        - cărțile pe care le-am citit
  sentences:
    one-who-does.1:
      say: V cunosc=know-person+i | O un=INDEFINITE mecanic=mechanic | S2 care=RELATIVE@relative-with(care) | V2 repară=repair | O2 motociclete=motorcycle+PLURAL vechi=old .
      clauses: 2=in-O
      not: care > cine @word-for-this-sense(care,cine) / pe care @word-not-needed(pe) / care el @word-not-needed(el)
    one-who-does.2:
      say: S femeia=woman+DEFINITE | S2 care=RELATIVE@relative-with(care) | V2 locuiește=live | P2 la_etaj=upstairs | V este=be | C arhitectă=architect+FEMININE .
      clauses: 2=in-S
      not: care > cine @word-for-this-sense(care,cine) / pe care @word-not-needed(pe) / că @relative-with(care)
    one-who-does.3:
      say: S acesta=this | V este=be | C feribotul=ferry+DEFINITE | S2 care=RELATIVE@relative-with(care) | V2 merge=go | P2 spre=toward>to insulă=island ?
      clauses: 2=in-C
      also: V S C S2 V2 P2 / C S2 V2 P2 V S
    one-who-does.4:
      say: V avem=have+we>need nevoie=need | O de=of voluntari=volunteer+PLURAL | S2 care=RELATIVE@relative-with(care) | V2 vorbesc=speak | M2 fluent=fluently | O2 două=two limbi=language+PLURAL .
      clauses: 2=in-O
      also: V O S2 V2 O2 M2
      not: care vorbesc > care vorbește @verb-agrees / cine vorbesc @word-for-this-sense(care,cine) / care ei vorbesc @word-not-needed(ei)
    one-who-does.5:
      say: S vecinii=neighbor+PLURAL+DEFINITE [ mei=my ] | V au=have | O un=INDEFINITE cățeluș=puppy | S2 care=RELATIVE@relative-with(care) | V2 latră=bark | T2 toată=all noaptea=night+DEFINITE .
      clauses: 2=in-O
      also: S V O S2 T2 V2
    thing-acted-on.1:
      say: S plăcinta=pie+DEFINITE | O2 pe=OBJECT@object-marker(pe) care=RELATIVE | V2@verb-after-opener a=PAST copt=bake ~-o=it+ACCUSATIVE@pronoun-repeats-noun(o) | S2 Tom=tom | V este=be | C delicioasă=delicious .
      clauses: 2=in-S
      also: S O2 S2 V2 V C / V C S O2 (V2 S2)
      not: copt ~-o > copt @pronoun-repeats-noun(o) / copt ~-l / copt ~-le @word-agrees-with(o,plăcinta)
    thing-acted-on.2:
      say: X nu=not | V pot=can+i | Vb să=SUBJUNCTIVE deschid=open | O documentul=document+DEFINITE | O2 pe=OBJECT care=RELATIVE@relative-with(pe_care) | V2@verb-after-opener l-~=it+ACCUSATIVE@pronoun-repeats-noun(îl) ați=PAST+you+POLITE trimis=send .
      clauses: 2=in-O
      not: pe care l-~ > care l-~ @object-marker(pe) / pe care @pronoun-repeats-noun(îl) / pe cine l-~ @word-for-this-sense(care,cine)
    thing-acted-on.3:
      say: S Sara=sara | V poartă=wear | O colierul=necklace+DEFINITE | O2 pe=OBJECT care=RELATIVE@relative-with(pe_care) | R2 i=she+DATIVE | V2@verb-after-clitics l-~=it+ACCUSATIVE@pronoun-repeats-noun(îl) a=PAST dăruit=give:a_dărui | S2 Omar=omar .
      clauses: 2=in-O
      also: S V O O2 S2 R2 V2
    thing-acted-on.4:
      say: S contabilul=accountant+DEFINITE | O2 pe=OBJECT care=RELATIVE@relative-with(pe_care) | V2@verb-after-opener l-~=he+ACCUSATIVE@pronoun-repeats-noun(îl) am=PAST+we angajat=hire | V este=be | C de=of mare=big>very încredere=trust-noun>reliable .
      clauses: 2=in-S
      also: V C S O2 V2
    thing-acted-on.5:
      say: P unde=where | V sunt=be | S suvenirurile=souvenir+PLURAL+DEFINITE | O2 pe=OBJECT care=RELATIVE@relative-with(pe_care) | V2@verb-after-opener le-~=they+ACCUSATIVE@pronoun-repeats-noun(le) ai=PAST+you cumpărat=buy ?
      clauses: 2=in-S
      also: S O2 V2 P V
      not: pe care le-~ > pe care l-~ @word-agrees-with(le,suvenirurile) / pe care @pronoun-repeats-noun(le) / care le-~ @object-marker(pe)
    story.1:
      say: S Mia=mia | X nu=not | V găsește=find | O mănușile=glove+PLURAL+DEFINITE | O2 pe=OBJECT care=RELATIVE | V2@verb-after-opener le-~=they+ACCUSATIVE a=PAST+she tricotat=knit | T2 iarna=winter+DEFINITE trecută=last-previous .
      clauses: 2=in-O
    story.2:
      say: V îl=he+ACCUSATIVE întreabă=ask+she | O pe=OBJECT domnul_Silva=mr-silva , | Ob@aside-after-phrase vecinul=neighbor+DEFINITE | S2 care=RELATIVE | V2 observă=notice | O2 totul=everything .
      clauses: 2=in-Ob
    story.3:
      say: V cunosc=know-person+i | O o=INDEFINITE hoață=thief+FEMININE | S2 care=RELATIVE | V2 fură=steal | O2 lucruri=thing+PLURAL moi=soft și=and călduroase=warm:călduros .
      clauses: 2=in-O
    story.4:
      say: P în=in subsolul=basement+DEFINITE lui=his , | S trei=three pisoi=kitten+PLURAL mititei=tiny:mititel | V dorm=sleep | Pb pe=on mănuși=glove+PLURAL .
    story.5:
      say: S Mia=mia | V o=she+ACCUSATIVE iartă=forgive | O pe=OBJECT mama=mother+DEFINITE lor=their | L2 și=and | R2 îi=she+DATIVE | V2@verb-after-clitics aduce=bring | O2 și=also:și un=INDEFINITE fular=scarf .
      clauses: 2=main
  questions:
    - Unde sunt mănușile? | Într-un subsol. | Într-o grădină. | Sub un pat.
    - Ce îi aduce Mia mamei pisoilor? | Un fular. | Niște lapte. | O pernă.

arrangements:
  title: Înțelegeri
  patterns:
    real-condition:
      name: Ce se întâmplă cu o condiție
      shape:
        - dacă V , vom V O
        - V O dacă S V
      notes: condition-with(dacă) linker-first
      forms: dacă plouă, dacă va ploua
    exception-or-requirement:
      name: Singura excepție sau singura cerință
      shape:
        - nu V decât dacă V
        - V atâta timp cât V
      notes: unless-with(decât_dacă) as-long-as-with(atâta_timp_cât)
      forms:
        - nu vin decât dacă mă chemi
        - vin dacă nu plouă
  sentences:
    real-condition.1:
      say: L2 dacă=if@condition-with(dacă) | V2 plouă=rain-verb | T2 mâine=tomorrow , | V vom=FUTURE+we anula=cancel | O picnicul=picnic+DEFINITE .
      also: L2 T2 V2 , V O / V O L2 (V2 T2) / T2 , L2 V2 , V O
      not: dacă plouă > dacă să plouă @word-not-needed(să) / dacă plouat @verb-form-after(dacă,INDICATIVE) / plouă dacă @linker-first
    real-condition.2:
      say: L2 dacă=if@condition-with(dacă) | V2 vă=REFLEXIVE+you înscrieți=register+POLITE | T2 azi=today , | V veți=FUTURE+you+POLITE primi=receive>get | O [ o=INDEFINITE ] reducere=discount .
      also:
        - V O L2 V2 T2 / L2 T2 V2 , V O
        - V O L2 T2 V2
      not: vă înscrieți > înscrieți vă @pronoun-before-verb / să vă înscrieți @word-not-needed(să) / se înscrieți @reflexive-verb(vă)
    real-condition.3:
      say: V sunați=call+IMPERATIVE+POLITE | O ~-mă=i+ACCUSATIVE | T imediat=immediately | L2 dacă=if@condition-with(dacă) | S2 durerea=pain+DEFINITE | V2 devine=become | C2 mai=COMPARATIVE>more puternică=heavy-intense>bad .
      also: V O T L2 V2 (C2 S2) / L2 (S2 V2 C2 / V2 (C2 S2)) , V O T
    real-condition.4:
      say: L2 dacă=if@condition-with(dacă) | V2 obține=get | O2 viza=visa+DEFINITE , | S Leo=leo | V va=FUTURE zbura=fly | P în=in>to India=india .
      also: S V P L2 V2 O2 / L2 (S V2) O2 , V P / S , L2 V2 O2 , V P
      not: dacă obține > dacă obțină @verb-form-after(dacă,INDICATIVE) / dacă că obține @word-not-needed(că) / obține dacă @linker-first
    real-condition.5:
      say: V pot=can+i | Vb să=SUBJUNCTIVE primesc=receive>get | O banii=money+DEFINITE>refund înapoi=back>refund | L2 dacă=if@condition-with(dacă) | S2 sandalele=sandal+PLURAL+DEFINITE | X2 nu=not | E2 [ mi=i+DATIVE ] | V2 se=REFLEXIVE potrivesc=fit ?
      also:
        - V Vb O L2 X2 E2 V2 S2 / L2 (S2 X2-E2-V2) , V Vb O
        - pot să primesc înapoi banii dacă sandalele nu mi se potrivesc?
        - dacă sandalele nu mi se potrivesc, pot să primesc înapoi banii?
        - pot să primesc înapoi banii dacă nu mi se potrivesc sandalele?
        - dacă nu mi se potrivesc sandalele, pot să primesc înapoi banii?
        - primesc banii înapoi dacă sandalele nu mi se potrivesc?
    exception-or-requirement.1:
      say: X nu=not | O te=you+ACCUSATIVE | V@verb-after-clitics voi=FUTURE+i suna=call | L2 decât=only:decât>unless@unless-with(decât_dacă) dacă=if | V2 este=be | C2 urgent=urgent .
      not: decât dacă > dacă decât @word-before-word(decât,dacă) / decât că / decât @unless-with(decât_dacă)
    exception-or-requirement.2:
      say: V poți=can+you>may-allowed | Vb să=SUBJUNCTIVE împrumuți=borrow:a_împrumuta | O duba=van+DEFINITE mea=my | L2 atâta=as-long-as@as-long-as-with(atâta_timp_cât) timp=time cât=as-long-as+PART | V2 conduci=drive+you | M2 cu_atenție=carefully .
      also:
        - L2 V2 M2 , V Vb O
        - poți să împrumuți duba mea cât timp conduci cu atenție.
        - cât timp conduci cu atenție, poți să împrumuți duba mea.
      not: cât > ca / decât / cum @as-long-as-with(atâta_timp_cât)
    exception-or-requirement.3:
      say: X nu=not | V vom=FUTURE+we primi=receive>get | O [ o=INDEFINITE ] masă=table | L2 dacă=if>unless@unless-with(dacă_nu) | X2 nu=not | V2 avem=have+we | O2 rezervare=reservation .
      also:
        - L2 X2 V2 O2 , X V O
        - nu vom primi masă dacă nu avem o rezervare.
        - dacă nu avem o rezervare, nu vom primi masă.
        - nu vom primi o masă fără să avem rezervare.
        - nu vom primi o masă fără rezervare.
        - fără rezervare nu vom primi o masă.
        - nu vom primi masă fără o rezervare.
      not: dacă nu avem > dacă avem nu @negation-before-verb / dacă să nu avem @word-not-needed(să) / fără avem @unless-with(dacă_nu)
    exception-or-requirement.4:
      say: S orice=any:orice hostel=hostel | V este=be | C bun=good>fine-acceptable | L2 atâta_timp_cât=as-long-as@as-long-as-with(atâta_timp_cât) | V2 este=be | C2 curat=clean .
      also: L2 V2 C2 , S V C / V C S L2 V2 C2 / S , L2 V2 C2 , V C
    exception-or-requirement.5:
      say: S orchestra=orchestra+DEFINITE | V va=FUTURE cânta=play-music | P în_aer_liber=outdoors | L2 dacă=if>unless@unless-with(dacă_nu) | X2 nu=not | V2 este=be>exist | S2@existing-thing-after-verb furtună=storm .
      also: L2 X2 V2 S2 , S V P / S , L2 X2 V2 S2 , V P
    story.1:
      say: L2 dacă=if | V2 stai=stay:a_sta+you>babysit | M2 cu=with copilul=child+DEFINITE>babysit | T2 sâmbătă=saturday , | R îți=you+DATIVE | V@verb-after-clitics gătesc=cook+i | O cina=dinner+DEFINITE .
    story.2:
      say: S Nina=nina | V ezită=hesitate , | L2 pentru_că=because | T2 încă=still | V2 își=REFLEXIVE amintește=remember+she | O2 oribila=horrible+DEFINITE lui=his supă=soup de=of varză=cabbage .
    story.3:
      say: S eu=i și=and Sara=sara | V vom=FUTURE rata=miss-event | O concertul=concert+DEFINITE de=of jazz=jazz | L2 dacă=if>unless | X2 nu=not | O2 ne=we+ACCUSATIVE | V2@verb-after-clitics ajuți=help+you .
    story.4:
      say: V vin=come+i , | L2 atâta_timp_cât=as-long-as | V2 promiți=promise+you | V2b să=SUBJUNCTIVE nu=not gătești=cook !
    story.5:
      say: T sâmbătă=saturday , | S Omar=omar | V comandă=order | O pizza=pizza , | L2 iar=and:iar | S2 fiica=daughter+DEFINITE lui=his | V2 îi=she+DATIVE mulțumește=thank | M2 călduros=warmly:călduros | R2 Ninei=nina+DATIVE .
      clauses: 2=main
  questions:
    - Unde vor să meargă Omar și Sara? | La un concert. | La o nuntă. | La un restaurant.
    - Ce trebuie să promită Omar? | Să nu gătească. | Să nu întârzie. | Să nu cânte.

what-happened:
  title: Ce s-a întâmplat
  patterns:
    background-and-event:
      name: Ce se petrecea când s-a întâmplat ceva
      shape:
        - V O când a V S
        - în timp ce S V , S a V
      notes: background-and-event(călcam,a_sunat) imperfective-for-ongoing
      forms:
        - a călca → călcam, călcai, călca
        - a face → făceam, făceai, făcea
        - a dormi → dormeam, dormeai, dormea
    before-after-doing:
      name: O acțiune înainte sau după alta
      shape:
        - V înainte să V
        - după ce V , S V
      notes: before-with(înainte_să) after-with(după_ce)
      forms:
        - pleacă → înainte să plece
        - a plecat → după ce a plecat
  sentences:
    background-and-event.1:
      say: V călcam=iron-verb+i+IMPERFECT@background-and-event(călcam,a_sunat) | O o=INDEFINITE cămașă=shirt | L2 când=when-link | V2 a=PAST sunat=ring-verb | S2@new-subject-last telefonul=phone+DEFINITE .
      also: V O L2 S2 V2 / L2 (V2 S2) , V O
      not: călcam > eram călcând @form-needed(IMPERFECT) / calc @tense-matches-time / eram călcam @word-not-needed(eram)
    background-and-event.2:
      say: S Nina=nina | V s-a=REFLEXIVE+PAST lovit=hurt-injure:a_se_lovi | P la=at încheietură=wrist | L2 în_timp_ce=while | V2 juca=play+she+IMPERFECT@imperfective-for-ongoing | O2 tenis=tennis .
      also:
        - L2 V2 O2 , S V P / S , L2 V2 O2 , V P / L2 S V2 O2 , V P
        - Nina s-a lovit la încheietură jucând tenis.
        - jucând tenis, Nina s-a lovit la încheietură.
      not: juca > joacă @tense-matches-time / jucând / jucat @form-needed(IMPERFECT)
    background-and-event.3:
      say: V traversam=cross+we+IMPERFECT@background-and-event(traversam,s-a_oprit) | O podul=bridge+DEFINITE | L2 când=when-link | V2 s-a=REFLEXIVE+PAST oprit=stop | S2@new-subject-last motorul=engine+DEFINITE .
      also: V O L2 S2 V2 / L2 (V2 S2) , V O
    background-and-event.4:
      say: L2 în_timp_ce=while | S2 toată_lumea=everyone | V2 dormea=sleep+IMPERFECT@background-and-event(dormea,a_intrat) , | S un=INDEFINITE spărgător=burglar | V a=PAST intrat=enter | P în=into casă=house .
      also: L2 (S2 V2) , (S V P / V S P / V P S / P V S) / (S V P / V S P / P V S) L2 (S2 V2)
      not: dormea > dormeau @verb-agrees / doarme @tense-matches-time / dormind @form-needed(IMPERFECT)
    background-and-event.5:
      say: O ce=what | V făceați=do+you+POLITE+IMPERFECT@background-and-event(făceați,ați_auzit) | L2 când=when-link | V2 ați=PAST+you+POLITE auzit=hear | O2 explozia=explosion+DEFINITE ?
      also: L2 V2 O2 , O V
    before-after-doing.1:
      say: V spală=wash+IMPERATIVE ~-te=REFLEXIVE+you | O pe=on mâini=hand+PLURAL | L2 înainte=before@before-with(înainte_să) | V2 să=SUBJUNCTIVE atingi=touch+you | O2 rana=wound+DEFINITE .
      also: L2 V2 O2 , V O
      not: înainte să > înainte că / înainte ce / înainte @before-with(înainte_să)
    before-after-doing.2:
      say: L2 după=after@after-with(după_ce) ce=after+PART | V2 [ și-~=REFLEXIVE+DATIVE>her ] a=PAST despachetat=unpack | O2 valiza=suitcase+DEFINITE , | S Mia=mia | V a=PAST tras=pull>take@fixed-expression(a_trage_un_pui_de_somn) | O un=INDEFINITE pui_de_somn=nap .
      also: S V O L2 V2 O2 / S , L2 V2 O2 , V O / L2 S V2 O2 , V O
      not: după ce > după / după că / după să @after-with(după_ce)
    before-after-doing.3:
      say: V verific=check+i | T mereu=always | O prognoza=forecast+DEFINITE | L2 înainte=before@before-with(înainte_să) | V2 să=SUBJUNCTIVE merg=go+i | P2 la=to pescuit=fish-verb+SUPINE .
      also:
        - (T V O / V O T) L2 V2 P2 / L2 V2 P2 , (V T) O / T , L2 V2 P2 , V O
        - L2 V2 P2 , V O T / V T , L2 V2 P2 , O
    before-after-doing.4:
      say: L2 după=after@after-with(după_ce) ce=after+PART | V2 se=REFLEXIVE topește=melt | S2 untul=butter+DEFINITE , | V adaugă=add+IMPERATIVE | O celelalte=other:celălalt ingrediente=ingredient+PLURAL .
      also: L2 S2 V2 , V O / V O L2 (V2 S2)
      not: ce se topește > se topește @after-with(după_ce) / ce se topească @verb-form-after(după_ce,INDICATIVE) / ce topește se @pronoun-before-verb
    before-after-doing.5:
      say: V au=PAST+they discutat=discuss | O acordul=agreement+DEFINITE | L2 înainte=before@before-with(înainte_să) | V2 să=SUBJUNCTIVE ~-l=it+ACCUSATIVE semneze=sign .
      also: L2 V2 , V O
    story.1:
      say: S Leo=leo | V aștepta=wait+IMPERFECT | M cu=with Mia=mia | P la=at aeroport=airport | L2 când=when-link | V2 a=PAST+he observat=notice | O2 o=INDEFINITE problemă=problem .
    story.2:
      say: L2 înainte=before | V2 să=SUBJUNCTIVE plec=leave+i | P2 de=from:de acasă=home:acasă , | V mi-~=i+DATIVE>my am=PAST+i pus=put | O pașaportul=passport+DEFINITE | P într-un=in+INDEFINITE loc=place sigur=safe , | L3 dar=but | P3 unde=where ?
      clauses: 3=main
    story.3:
      say: L2 după_ce=after:după_ce | R2 i-~=he+DATIVE>his | V2@verb-after-clitics a=PAST scotocit=search-through | P2 prin=through toate=all bagajele=luggage+PLURAL+DEFINITE , | S Mia=mia | V a=PAST oftat=sigh | L3 și=and | V3 s-a=REFLEXIVE+PAST așezat=sit-down .
      clauses: 3=main
    story.4:
      say: S Leo=leo | T tocmai=just | V chema=call:a_chema+IMPERFECT | O un=INDEFINITE taxi=taxi | L2 când=when-link , | M2 deodată=suddenly , | S2 ea=she | V2 a=PAST chicotit=giggle .
    story.5:
      say: O ce=what | V ții=hold+you | P în=in cealaltă=other:celălalt mână=hand ?
  questions:
    - Unde era pașaportul? | În mâna lui Leo. | În bagajele lui Leo. | Acasă la Leo.
    - Ce făcea Leo când Mia a chicotit? | Chema un taxi. | Cumpăra un bilet. | Deschidea o valiză.

goals:
  title: Scopuri
  patterns:
    own-purpose:
      name: În ce scop faci ceva
      shape:
        - S V ca să V O
        - S V pentru a V O
      notes: purpose-with(ca_să) verb-form-after(să,SUBJUNCTIVE) verb-form-after(pentru_a,INFINITIVE)
      forms:
        - deschide → ca să deschidă
        - a confirma → pentru a confirma
    purpose-for-others:
      name: Când faci ceva pentru altcineva
      shape:
        - V ca să V S
        - V ca S să V
        - V ca să nu V
      notes: purpose-for-other-with(ca_să) word-before-word(să,nu)
      forms: ca să doarmă Sara, ca Sara să doarmă
  sentences:
    own-purpose.1:
      say: S Tom=tom | V strânge=save-money:a_strânge | O bani=money | L2 ca=so-that@purpose-with(ca_să) | V2 să=SUBJUNCTIVE deschidă=open | O2 un=INDEFINITE restaurant=restaurant .
      also:
        - S V O V2 O2 ~L2
        - L2 V2 O2 , S V O
        - S , L2 V2 O2 , V O
      not: ca să deschidă > ca să deschide @verb-form-after(să,SUBJUNCTIVE) / pentru să deschidă @purpose-with(ca_să) / ca deschidă @word-needed(să)
    own-purpose.2:
      say: V fac=do+i | O yoga=yoga | L2 ca=so-that@purpose-with(ca_să) | V2 să=SUBJUNCTIVE reduc=reduce+i | O2 stresul=stress+DEFINITE .
      also:
        - V O V2 O2 ~L2
        - L2 V2 O2 , V O
      not: ca să > că să / pentru să / pentru @purpose-with(ca_să)
    own-purpose.3:
      say: S Nina=nina | V învață=learn>study | M din_greu=hard-adv | L2 ca=so-that@purpose-with(ca_să) | V2 să=SUBJUNCTIVE obțină=get | O2 [ o=INDEFINITE ] bursă=scholarship .
      also:
        - S V M V2 O2 ~L2
        - L2 V2 O2 , S V M / S , L2 V2 O2 , V M
    own-purpose.4:
      say: V am=PAST+we urcat=climb | P pe=on deal=hill | L2 ca=so-that@purpose-with(ca_să) | V2 să=SUBJUNCTIVE privim=watch:a_privi+we | O2 răsăritul=sunrise+DEFINITE .
      also:
        - V P V2 O2 ~L2
        - L2 V2 O2 , V P
    own-purpose.5:
      say: V apăsați=press+IMPERATIVE+POLITE | O butonul=button+DEFINITE verde=green | L2 pentru=for>so-that@purpose-with(pentru_a) | V2@infinitive-first a=INFINITIVE confirma=confirm | O2 plata=payment+DEFINITE .
      also: L2 V2 O2 , V O
      not: a confirma > confirma @word-needed(a) / a confirmați / a confirmat @verb-form-after(pentru_a,INFINITIVE)
    purpose-for-others.1:
      say: V vorbiți=speak+IMPERATIVE+POLITE | M rar=slowly:rar , | L2 ca=so-that@purpose-for-other-with(ca_să) | V2 să=SUBJUNCTIVE pot=can+i | V2b traduce=translate+INFINITIVE | O2 totul=everything .
      also:
        - V M , V2 V2b O2 ~L2
        - L2 V2 V2b O2 , V M
    purpose-for-others.2:
      say: S Omar=omar | V a=PAST tras=pull>close | O draperiile=curtain:draperie+PLURAL+DEFINITE | L2 ca=so-that@purpose-for-other-with(ca_…_să) | S2 Sara=sara | V2 să=SUBJUNCTIVE poată=can | V2b dormi=sleep+INFINITIVE .
      also:
        - S V O L2 V2 (V2b S2) / L2 (S2 V2-V2b) , S V O
        - S V O V2 (V2b S2) ~L2
        - L2 V2 S2 V2b , S V O
      not: ca Sara să poată > ca să Sara poată @word-before-word(Sara,să) / ca Sara să poate @verb-form-after(să,SUBJUNCTIVE) / că Sara să poată @word-for-this-sense(ca,că)
    purpose-for-others.3:
      say: V țin=hold@present-for-future | S [ eu=i ] | O scara=ladder+DEFINITE , | L2 ca=so-that@purpose-for-other-with(ca_să) | V2 să=SUBJUNCTIVE nu=not cădeți=fall+you+POLITE .
      also:
        - (V S) O , V2 ~L2
        - S V O , L2 V2 / L2 V2 , (V S) O
      not: să nu cădeți > nu să cădeți @word-before-word(să,nu) / nu cădeți @word-needed(să) / să nu cazi @form-matches-listener
    purpose-for-others.4:
      say: V vorbim=speak+we | M în_șoaptă=whisper:în_șoaptă | L2 ca=so-that@purpose-for-other-with(ca_să) | V2@clause-after-main să=SUBJUNCTIVE nu=not ne=we+ACCUSATIVE audă=hear | S2 copiii=child+PLURAL+DEFINITE .
      also:
        - V M L2 S2 V2 / L2 (V2 S2) , V M
        - V M , V2 S2 ~L2
      not: să nu ne audă > să ne nu audă @word-before-word(nu,ne) / nu să ne audă @word-before-word(să,nu) / să nu ne aud @verb-form-after(să,SUBJUNCTIVE)
    purpose-for-others.5:
      say: S [ ea=she ] | V a=PAST desenat=draw | O o=INDEFINITE diagramă=diagram | L2 ca=so-that@purpose-for-other-with(ca_să) | V2@clause-after-main să=SUBJUNCTIVE înțeleagă=understand | S2 toată_lumea=everyone .
      also:
        - S V O L2 S2 V2 / L2 (V2 S2) , S V O
        - S V O , V2 S2 ~L2
    story.1:
      say: S Tom=tom | V își=REFLEXIVE+DATIVE>his vinde=sell | O duba=van+DEFINITE | L2 ca=so-that | V2 să=SUBJUNCTIVE cumpere=buy | O2 echipament=equipment | R2 pentru=for noul=new+DEFINITE lui=his restaurant=restaurant .
    story.2:
      say: T în=in prima=first seară=evening , | P în=in cartier=neighborhood | X nu=not | V este=be>exist | S@existing-thing-after-verb curent=electricity:curent .
    story.3:
      say: S domnul_Silva=mr-silva | V aduce=bring | O lumânări=candle+PLURAL | L2 ca=so-that | S2 Tom=tom | V2 să=SUBJUNCTIVE poată=can | V2b găti=cook .
    story.4:
      say: S singura=only-adj fereastră=window luminată=bright:luminat de_pe=on stradă=street | V atrage=attract | T curând=soon | O o=INDEFINITE mulțime=crowd de=of curioși=curious+PLURAL .
    story.5:
      say: T în=in seara=evening+DEFINITE următoare=next , | S Tom=tom | V stinge=turn-off | Sb el=he însuși=self | O luminile=light-lamp+PLURAL+DEFINITE .
  questions:
    - Ce își vinde Tom? | Duba. | Aragazul. | Apartamentul.
    - Ce îi atrage pe oameni la restaurant? | Lumina din fereastră. | Mirosul mâncării. | Prețurile mici.

passing-it-on:
  title: Dăm vestea mai departe
  patterns:
    reporting-statements:
      name: Cum relatezi ce a spus cineva
      shape: S a spus că S V
      notes: that-clause-with(că) reported-tense-stays
      forms:
        - „Sunt obosită.” → A spus că este obosită.
        - „Voi veni.” → A spus că va veni.
    question-inside:
      name: O întrebare în interiorul frazei
      shape:
        - V unde V S
        - S V dacă S V
      notes: indirect-question-with(dacă) reported-tense-stays verb-after-question-word
      forms:
        - Unde este gara? → Știți unde este gara?
        - Este gratuit? → A întrebat dacă este gratuit.
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V a=PAST spus=say | L2 că=that-clause | V2 este=be+she@reported-tense-stays | C2 epuizată=exhausted+FEMININE .
      clauses: 2=O
      not: că este > să este @word-for-this-sense(că,să) / este @word-needed(că) / că fie @verb-form-after(că,INDICATIVE)
    reporting-statements.2:
      say: S proprietarul=landlord+DEFINITE | R mi-~=i+DATIVE | V a=PAST spus=tell | L2 că=that-clause | P2 în=in chirie=rent-noun | V2@verb-after-opener este=be+PASSIVE@reported-tense-stays inclus=include | S2 [ și=also:și ] curentul=electricity:curent+DEFINITE .
      clauses: 2=O
      also: (S R V / R V S) L2 (P2 V2 S2 / S2 V2 P2 / V2 (S2 P2))
      not: mi-~ a spus că > m-~ a spus că @receiver-case(DATIVE) / mi-~ a spus ca / mi-~ a spus ce @that-clause-with(că)
    reporting-statements.3:
      say: S Nina=nina | V spune=say | L2 că=that-clause@that-clause-with(că) | V2 este=be+she | C2 alergică=allergic+FEMININE | M2@detail-after-description la=to arahide=peanut+PLURAL .
      clauses: 2=O
    reporting-statements.4:
      say: R mi-~=i+DATIVE | V@verb-after-clitics ai=PAST+you spus=tell | L2 că=that-clause | S2 sosul=sauce+DEFINITE | X2 nu=not | V2 e=be@reported-tense-stays | C2 picant=spicy !
      clauses: 2=O
      also: R V L2 X2 V2 C2 S2
    reporting-statements.5:
      say: S compania_aeriană=airline+DEFINITE | V a=PAST anunțat=announce | L2 că=that-clause | S2 zborul=flight+DEFINITE | V2 va=FUTURE@reported-tense-stays avea=have | O2 întârziere=delay>late .
      clauses: 2=O
      also: S V L2 V2 O2 S2
      not: va avea > va avut @verb-form-after(va,INFINITIVE) / vor avea @verb-agrees / să avea @reported-tense-stays
    question-inside.1:
      say: V știți=know+you+POLITE | P2 unde=where@indirect-question-with(unde) | V2 este=be | S2 cea_mai=SUPERLATIVE apropiată=near-adj farmacie=pharmacy ?
      clauses: 2=O
      also: P2 V2 S2 , V / S2 V P2 V2
      not: unde este > că unde este @word-not-needed(că) / dacă unde este @word-not-needed(dacă) / este unde @question-word-first
    question-inside.2:
      say: S Mia=mia | V a=PAST întrebat=ask | L2 dacă=whether@indirect-question-with(dacă) | S2 livrarea=delivery+DEFINITE | V2 este=be@reported-tense-stays | C2 gratuită=free-of-charge .
      clauses: 2=O
      also: S V L2 V2 (C2 S2)
      not: dacă > că / să / sau @indirect-question-with(dacă)
    question-inside.3:
      say: X nu=not | V ~-mi=REFLEXIVE+i amintesc=remember | M2 cât=how-much@indirect-question-with(cât) | V2 costă=cost | S2 asigurarea=insurance+DEFINITE .
      clauses: 2=O
      also: M2 V2 S2 X V / S2 X V M2 V2
      not: cât costă asigurarea > cât asigurarea costă @verb-after-question-word / câtă costă asigurarea @word-never-changes(cât) / dacă cât costă asigurarea @word-not-needed(dacă)
    question-inside.4:
      say: S profesoara=professor+FEMININE+DEFINITE | V a=PAST explicat=explain | M2 de_ce=why@indirect-question-with(de_ce) | V2 a=PAST eșuat=fail | S2 experimentul=experiment+DEFINITE .
      clauses: 2=O
      also: S V M2 S2 V2
    question-inside.5:
      say: V ați=CONDITIONAL+you+POLITE putea=can | Vb să=SUBJUNCTIVE verificați=check | L2 dacă=whether@indirect-question-with(dacă) | V2 a=PAST ajuns=arrive | S2 coletul=package+DEFINITE [ meu=my ] ?
      clauses: 2=O
      also: V Vb L2 S2 V2
    story.1:
      say: S Leo=leo | V îi=he+DATIVE spune=tell | R lui=DATIVE Tom=tom | L2 că=that-clause | T2 diseară=tonight | V2@verb-before-new-subject vine=come | S2@new-subject-last un=INDEFINITE critic=critic culinar=food:culinar celebru=famous .
      clauses: 2=O
    story.2:
      say: S Tom=tom | X nu=not | V știe=know | C2 cine=who | V2 este=be | S2 criticul=critic+DEFINITE , | L3 așa_că=so | S3 fiecare=every client=customer>guest | V3 primește=receive>get | O3 un=INDEFINITE desert=dessert gratuit=free-of-charge .
      clauses: 2=O 3=main
    story.3:
      say: T la=at miezul_nopții=midnight , | S Leo=leo | V sună=call | L2 și=and | V2 întreabă=ask | L3 dacă=whether | S3 seara=evening+DEFINITE | V3 a=PAST mers=go | M3 bine=well .
      clauses: 2=main 3=O2
    story.4:
      say: S toată_lumea=everyone | V a=PAST fost=be | C încântată=delighted , | L2 dar=but | S2 care=which dintre=among:dintre clienți=customer+PLURAL>guest | V2 era=be+IMPERFECT | C2 criticul=critic+DEFINITE ?
      clauses: 2=main
    story.5:
      say: 'X scuze=sorry , | V am=PAST+i încurcat=confuse-mix-up:a_încurca | O datele=date+PLURAL+DEFINITE : | S2 criticul=critic+DEFINITE | V2 vine=come | T2 mâine=tomorrow .'
      clauses: 2=main
  questions:
    - Ce îi oferă Tom fiecărui client? | Un desert. | O cafea. | O reducere.
    - De ce își cere Leo scuze? | A greșit ziua. | A uitat să plătească. | L-a trezit pe Tom.

at-work:
  title: La serviciu
  patterns:
    asking-someone-to:
      name: Cum îi ceri cuiva să facă ceva
      shape:
        - S a rugat O să V
        - S i-a spus R să V
      notes: ask-someone-with(să) verb-form-after(să,SUBJUNCTIVE)
      forms:
        - „Vino!” → I-a spus să vină.
        - „Nu pleca!” → I-a spus să nu plece.
    how-long-since:
      name: De cât timp și de când
      shape:
        - S V de T
        - S V de când V
      notes: present-for-continuing since-with(de)
      forms:
        - șase ani → lucrez de șase ani
        - marți → aștept de marți
  sentences:
    asking-someone-to.1:
      say: S doamna_Novak=ms-novak | V a=PAST rugat=ask-request ~-o=she+ACCUSATIVE@pronoun-repeats-noun(o) | O pe=OBJECT Mia=mia | V2 să=SUBJUNCTIVE@ask-someone-with(să) pregătească=prepare | O2 o=INDEFINITE prezentare=presentation .
      clauses: 2=Ob
      not: să pregătească > să pregătește / să pregăti @verb-form-after(să,SUBJUNCTIVE) / că pregătească @ask-someone-with(să)
    asking-someone-to.2:
      say: S șefa=boss+FEMININE+DEFINITE [ mea=my ] | R mi-~=i+DATIVE | V a=PAST spus=tell-instruct | V2 să=SUBJUNCTIVE@ask-someone-with(să) actualizez=update+i | O2 site-ul=website+DEFINITE .
      clauses: 2=O
      also: R V S V2 O2
    asking-someone-to.3:
      say: V vreți=want+you+POLITE | V2 să=SUBJUNCTIVE@ask-someone-with(să) particip=attend+i | O2 la=at ședință=meeting ?
      clauses: 2=O
      not: să particip > mă să particip @word-not-needed(mă) / că particip / particip @ask-someone-with(să)
    asking-someone-to.4:
      say: S Omar=omar | V [ le-~=they+DATIVE ] a=PAST spus=tell-instruct | R elevilor=student:elev+PLURAL+DATIVE [ săi=his:său ] | V2 să=SUBJUNCTIVE@ask-someone-with(să) nu=not ~-l=he+ACCUSATIVE întrerupă=interrupt .
      clauses: 2=O
      not: să nu ~-l întrerupă > nu să ~-l întrerupă @word-before-word(să,nu) / să nu întrerupă ~-l @pronoun-before-verb / să nu ~-l întrerupe @verb-form-after(să,SUBJUNCTIVE)
    asking-someone-to.5:
      say: V spuneți=tell-instruct+IMPERATIVE+POLITE>ask-request | R@pronoun-attached-after-verb ~-le=they+DATIVE , | X [ vă_rog=please ] , | V2 să=SUBJUNCTIVE@ask-someone-with(să) livreze=deliver | O2 marfa=goods+DEFINITE | T2 luni=monday .
      clauses: 2=O
      also: (X , V R / V R , X ,) V2 (O2 T2) / V R V2 (O2 T2) , X
    how-long-since.1:
      say: S Sara=sara | V lucrează=work@present-for-continuing | P la=at această=this clinică=clinic | T de=since:de>for-duration@since-with(de) șase=six ani=year+PLURAL .
      also:
        - S V T P / T (S V) P
        - S T V P
      not: de > de când / din / de pentru @since-with(de)
    how-long-since.2:
      say: T de=since:de@since-with(de) cât=how-much>how-long [ timp=time ] | V sunteți=be+you+POLITE@present-for-continuing | C jurnalist=journalist ?
      also: V C T
    how-long-since.3:
      say: V așteptăm=wait+we@present-for-continuing | O decizia=decision+DEFINITE dumneavoastră=your:dumneavoastră+POLITE | T de=since:de@since-with(de) marți=tuesday .
      also:
        - (T V) O
        - V T O
      not: de > din / de în / de când @since-with(de)
    how-long-since.4:
      say: S [ el=he ] | V este=be@present-for-continuing | C șomer=unemployed | L2 de=since@since-with(de_când) când=when-link | V2 s-a=REFLEXIVE+PAST închis=close | S2 fabrica=factory+DEFINITE .
      also:
        - S V C L2 S2 V2 / L2 (V2 S2) , S V C
        - S , L2 (V2 S2) , V C
      not: de când > din când / de că / când de @since-with(de_când)
    how-long-since.5:
      say: V analizez=analyze+i@present-for-continuing | O aceste=this+PLURAL rezultate=result+PLURAL | T de=since:de>for-duration@since-with(de) trei=three ore=hour+PLURAL .
      also:
        - (T V) O
        - V T O
    story.1:
      say: S doamna_Novak=ms-novak | V o=she+ACCUSATIVE roagă=ask-request | O pe=OBJECT Mia=mia | V2 să=SUBJUNCTIVE creeze=create>design-verb | O2 o=INDEFINITE siglă=logo | R2 pentru=for o=INDEFINITE brutărie=bakery .
      clauses: 2=Ob
    story.2:
      say: V desenez=draw+i | T de=since:de luni=monday încoace=since+PART | L2 și=and | S2 nicio=none>every idee=idea | X2 nu=not | V2 e=be | C2 bună=good>useless !
      clauses: 2=main
    story.3:
      say: S doamna_Novak=ms-novak | V respinge=reject | O zece=ten desene=drawing+PLURAL , | L2 dar=but | V2 se=REFLEXIVE uită=look>stare | M2 lung=long>stare | O2 la=at un=INDEFINITE simplu=plain cerc=circle maro=brown .
      clauses: 2=main
    story.4:
      say: V vreau=want+i | V2 să=SUBJUNCTIVE ~-i=he+DATIVE trimiteți=send+you+POLITE | R2 brutarului=baker+DATIVE | O2 acest=this fursec=cookie magnific=magnificent .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V dă_din_cap=nod:a_da_din_cap | L2 și=and | V2 îi=it+DATIVE mulțumește=thank | M2 în_gând=secretly:în_gând | R2 ceștii=cup+DATIVE de=of cafea=coffee | S3 care=RELATIVE | V3 a=PAST lăsat=leave-behind | O3 urma=mark+DEFINITE .
      clauses: 2=main 3=in-R2
  questions:
    - Cine are nevoie de o siglă? | Un brutar. | Un medic. | Un frizer.
    - De la ce a rămas cercul maro? | De la o ceașcă de cafea. | De la un pix stricat. | De la un fursec cu ciocolată.

then-and-now:
  title: Atunci și acum
  patterns:
    past-habits:
      name: Obiceiuri din trecut
      shape: pe vremuri S V O
      notes: past-habit-with(cântam) form-needed(IMPERFECT)
      forms:
        - a cânta → cântam, cântai, cânta
        - noi cântam, voi cântați, ei cântau
    start-stop-become:
      name: A începe, a înceta, a deveni
      shape:
        - S a început să V
        - S a încetat să V
        - S devine C
      notes: start-stop-with(a_începe_să) become-with(a_deveni)
      forms:
        - tușește → a început să tușească
        - tușește → nu mai tușește
  sentences:
    past-habits.1:
      say: T [ pe_vremuri=formerly ] | V cântam=play-music+i+IMPERFECT@past-habit-with(cântam) | O la=at flaut=flute | Tb în=in fiecare=every zi=day .
      also: T V Tb O / V T (O Tb) / T , Tb V O / V O Tb T
      not: cântam > cânt @tense-matches-time / cântat / cântând @form-needed(IMPERFECT)
    past-habits.2:
      say: T [ pe_vremuri=formerly ] , | S domnul_Silva=mr-silva | V proiecta=design-verb+IMPERFECT@past-habit-with(proiecta) | O motoare=engine+PLURAL pentru=for nave=ship+PLURAL .
      also: S V (T O) / S T V O
    past-habits.3:
      say: T [ pe_vremuri=formerly ] | V înotam=swim+we+IMPERFECT@past-habit-with(înotam) | P lângă=next-to>near cascadă=waterfall .
      also: V (T P) / P V T
      not: înotam > eram înotam @word-not-needed(eram) / înotat / înotând @form-needed(IMPERFECT)
    past-habits.4:
      say: V colecționați=collect+you+POLITE+IMPERFECT@past-habit-with(colecționați) | O cărți_poștale=postcard+PLURAL | T [ pe_vremuri=formerly ] ?
      also:
        - (T V) O
        - V T O
    past-habits.5:
      say: T [ pe_vremuri=formerly ] , | S părinții=parent+PLURAL+DEFINITE [ mei=my ] | X nu=not | V încuiau=lock+IMPERFECT@past-habit-with(încuiau) | O ușa=door+DEFINITE .
      also: S X V (O T) / S T X V O
      not: încuiau > încuia @verb-agrees / încuiat / încuind @form-needed(IMPERFECT)
    start-stop-become.1:
      say: S Mia=mia | V a=PAST început=start@start-stop-with(a_începe_să) | Vb să=SUBJUNCTIVE meargă=go | P la=to sală=gym:sală .
      not: să meargă > mergând / meargă @start-stop-with(a_începe_să) / să merge @verb-form-after(să,SUBJUNCTIVE)
    start-stop-become.2:
      say: S fiica=daughter+DEFINITE voastră=your:vostru | V a=PAST încetat=stop-doing@start-stop-with(a_înceta_să) | Vb să=SUBJUNCTIVE tușească=cough | T noaptea=night+DEFINITE ?
      also: V S Vb T / V Vb (T S) / S T V Vb
      not: să tușească > tușind / tușească @start-stop-with(a_înceta_să) / să tușește @verb-form-after(să,SUBJUNCTIVE)
    start-stop-become.3:
      say: S Nina=nina | V vrea=want | Vb să=SUBJUNCTIVE devină=become@become-with(a_deveni) | C cercetătoare=researcher+FEMININE | T după=after absolvire=graduation .
      also:
        - T , S V Vb C / S , T , V Vb C / S V Vb T C
        - S V T Vb C
    start-stop-become.4:
      say: V am=PAST+i încetat=stop-doing@start-stop-with(a_înceta_să) | Vb să=SUBJUNCTIVE mă=REFLEXIVE bărbieresc=shave | L2 pentru_că=because | V2 voiam=want+i+IMPERFECT | O2 barbă=beard .
      also: L2 V2 O2 , V Vb
    start-stop-become.5:
      say: S clima=climate+DEFINITE | P@place-after-subject din=from:din>in această=this regiune=region | V devine=become@become-with(devine) | C [ tot=all ] mai=COMPARATIVE>more uscată=dry .
      not: devine > se devine @word-not-needed(se) / devin @verb-agrees / devenind @simple-form-for-progress
    story.1:
      say: T pe_vremuri=formerly , | S domnul_Silva=mr-silva | V dansa=dance+IMPERFECT | M cu=with soția=wife+DEFINITE lui=his | P lângă=next-to fântână=fountain .
    story.2:
      say: L2 după_ce=after:după_ce | S2 ea=she | V2 a=PAST murit=die , | S el=he | X nu=not | V a=PAST mai=still:mai>stop-doing mers=go | P acolo=there | L3 și=and | V3 a=PAST început=start>become | V3b să=SUBJUNCTIVE se=REFLEXIVE simtă=feel | C3 singur=lonely .
      clauses: 3=main
    story.3:
      say: T într-o=in+INDEFINITE duminică=sunday , | S Omar=omar | O îl=he+ACCUSATIVE | V duce=take-somewhere | P acolo=there | L2 și=and | V2 începe=start | V2b să=SUBJUNCTIVE cânte=play-music | O2 melodia=melody+DEFINITE>song ei=her preferată=favorite .
      clauses: 2=main
    story.4:
      say: S fetița=daughter:fetiță+small+DEFINITE lui=GENITIVE Omar=omar | V îl=he+ACCUSATIVE prinde=catch>grab | M de=by:de mâini=hand+PLURAL | O pe=OBJECT domnul_Silva=mr-silva | L2 și=and | V2 dansează=dance+they | M2 împreună=together .
      clauses: 2=main
    story.5:
      say: S și=also:și soția=wife+DEFINITE mea=my | O mă=i+ACCUSATIVE | V călca=step-verb+IMPERFECT | P pe=on picioare=foot+PLURAL !
  questions:
    - Unde dansau domnul Silva și soția lui? | Lângă fântână. | Pe pod. | În grădina lor.
    - Cine dansează acum cu domnul Silva? | Fiica lui Omar. | Soția lui Omar. | Mama lui Omar.

the-news:
  title: Știrile
  patterns:
    what-was-done:
      name: Ce s-a făcut cu ceva
      shape: S a fost V de E
      notes: passive-with(a_fi) agent-with(de) verb-agrees-gender
      forms:
        - podul a fost construit
        - casa a fost construită
        - hoții au fost arestați
        - casele au fost construite
    people-in-general:
      name: Ce fac oamenii în general
      shape:
        - P se V M
        - se V S
      notes: people-in-general-with(se)
      forms:
        - oamenii gătesc → se gătește
        - oamenii mănâncă pește → se mănâncă pește
  sentences:
    what-was-done.1:
      say: S podul=bridge+DEFINITE vechi=old | V a=PAST fost=be+PASSIVE@passive-with(a_fost) avariat=damage-verb:a_avaria | E de=by:de@agent-with(de) furtună=storm .
      not: avariat de > avariată de @verb-agrees-gender / avariat cu / avariat din @agent-with(de)
    what-was-done.2:
      say: S doi=two bărbați=man+PLURAL | V au=PAST fost=be+PASSIVE@passive-with(au_fost) arestați=arrest+PLURAL | T ieri=yesterday | P la=at graniță=border .
      also:
        - S V P T / T , S V P / (T P) (S V) / T V (S P) / P V T S / P , S V T
        - V (S T P)
      not: fost arestați > fost arestat / fost arestate @word-agrees-with(arestați,bărbați) / arestați fost @word-before-word(fost,arestați)
    what-was-done.3:
      say: S biblioteca=library+DEFINITE | V va=FUTURE fi=be+PASSIVE@passive-with(va_fi) reconstruită=rebuild+FEMININE | T anul=year+DEFINITE viitor=next:viitor .
      also:
        - T (S V)
        - S T V
      not: fi reconstruită > fi reconstruit @verb-agrees-gender / reconstruită @word-needed(fi) / fost reconstruită @verb-form-after(va,INFINITIVE)
    what-was-done.4:
      say: S un=INDEFINITE păianjen=spider rar=rare | V a=PAST fost=be+PASSIVE@passive-with(a_fost) descoperit=discover | P într-o=in+INDEFINITE peșteră=cave .
      also:
        - P V S / V (S P)
        - P , S V
    what-was-done.5:
      say: X nu=not | V am=PAST+we fost=be+PASSIVE@passive-with(am_fost) avertizați=warn+PLURAL | M cu_privire_la=with-regard-to>about riscuri=risk+PLURAL .
      also: M X V
    people-in-general.1:
      say: P în=in India=india | V se=IMPERSONAL>people@people-in-general-with(se) gătește=cook | M cu=with multe=many condimente=spice+PLURAL diferite=different .
      also:
        - V (M P)
        - în India gătești cu multe condimente diferite.
      not: se gătește > gătește se @pronoun-before-verb / se gătești / își gătești @people-in-general-with(se_gătește)
    people-in-general.2:
      say: V@verb-before-new-subject se=IMPERSONAL>people@people-in-general-with(se) risipește=waste | S o=INDEFINITE cantitate=amount uriașă=huge de=of mâncare=food .
      also:
        - S V
        - se risipește o uriașă cantitate de mâncare.
        - o uriașă cantitate de mâncare se risipește.
      not: se risipește > se risipesc @verb-agrees / risipește se @pronoun-before-verb / este risipește @people-in-general-with(se)
    people-in-general.3:
      say: X nu=not | V trebuie=must>should | Vb să=SUBJUNCTIVE crezi=believe+you>believe+one-general@people-in-general-with(să_crezi) | O orice=any:orice>every titlu=headline [ de=of ziar=newspaper ] .
      also:
        - să nu crezi orice titlu de ziar.
        - trebuie să nu crezi orice titlu de ziar.
    people-in-general.4:
      say: M cum=how | V se=IMPERSONAL>people@people-in-general-with(se) sărbătorește=celebrate | T de_obicei=usually>normally | S o=INDEFINITE nuntă=wedding | P aici=here ?
      also: M V (T S P) / P M V (T S) / T , M V (S P) / (T P) M V S
    people-in-general.5:
      say: P în=in satele=village+PLURAL+DEFINITE de_pe=on coastă=coast>coastal | V se=IMPERSONAL>people@people-in-general-with(se) mănâncă=eat | T în_general=generally | S mai=COMPARATIVE>more mult=much pește=fish .
      also:
        - T , P V S / P , T , V S / T , V S P / V T S P / P V S , T
        - V S P , T / (V T) P S
      not: se mănâncă > se mănânc @verb-agrees / mănâncă se @pronoun-before-verb / este mănâncă @people-in-general-with(se)
    story.1:
      say: S lumea=world+DEFINITE>people | V citește=read | T rar=rarely | O articolele=article+PLURAL+DEFINITE serioase=serious ale=POSSESSIVE lui=GENITIVE Leo=leo despre=about economie=economy .
    story.2:
      say: T într-o_zi=one-day , | S el=he | V se=REFLEXIVE urcă=climb | P într-un=in+INDEFINITE copac=tree | L2 ca=so-that | V2 să=SUBJUNCTIVE salveze=rescue | O2 un=INDEFINITE papagal=parrot | L3 și=and | X3 nu=not | V3 mai=still:mai poate=can | V3b coborî=descend .
      clauses: 3=main
    story.3:
      say: S papagalul=parrot+DEFINITE | V zboară=fly | P acasă=home:acasă , | L2 dar=but | S2 Leo=leo | V2 este=be+PASSIVE salvat=rescue | E2 de=by:de pompieri=firefighter+PLURAL .
      clauses: 2=main
    story.4:
      say: T în=in dimineața=morning+DEFINITE următoare=next , | S fotografia=photo+DEFINITE lui=his | V este=be+PASSIVE tipărită=print | P în=in toate=all>every ziarele=newspaper+PLURAL+DEFINITE .
    story.5:
      say: T după=after zece=ten ani=year+PLURAL , | V sunt=be+i | Tb în_sfârșit=finally | C vedetă=celebrity !
  questions:
    - Despre ce sunt articolele lui Leo? | Despre economie. | Despre animale sălbatice. | Despre oameni celebri.
    - Ce se întâmplă cu papagalul? | Zboară acasă. | Îl prind pompierii. | Rămâne în copac.

guessing:
  title: Presupuneri
  patterns:
    what-may-be:
      name: Ce ar putea fi adevărat
      shape:
        - s-ar putea să V
        - S ar putea V
      notes: possibility-with(s-ar_putea_să) word-never-changes(s-ar_putea)
      forms:
        - este → s-ar putea să fie
        - nu ajungem → s-ar putea să nu ajungem
    must-or-seems:
      name: Ce trebuie să fie sau pare adevărat
      shape:
        - S trebuie să fie C
        - S pare C
      notes: deduction-with(trebuie_să_fie) seeming-with(a_părea)
      forms:
        - este fals → trebuie să fie fals
        - el pare, ei par
  sentences:
    what-may-be.1:
      say: S cheile=key+PLURAL+DEFINITE | V ar=CONDITIONAL putea=can>may@possibility-with(ar_putea) | Vb fi=be+INFINITIVE | P în=in rucsacul=backpack+DEFINITE tău=your .
      also:
        - P V Vb S
        - V Vb (P S)
    what-may-be.2:
      say: V s-ar=REFLEXIVE+CONDITIONAL putea=may@possibility-with(s-ar_putea) | Vb să=SUBJUNCTIVE aveți=have+you+POLITE | O o=INDEFINITE infecție=infection ușoară=mild .
      also: s-ar putea să aveți o ușoară infecție.
      not: s-ar putea să > v-ați putea să @word-never-changes(s-ar_putea) / s-ar putea că @word-for-this-sense(să,că) / s-ar putea @word-needed(să)
    what-may-be.3:
      say: V@verb-before-new-subject s-ar=REFLEXIVE+CONDITIONAL putea=may@possibility-with(s-ar_putea) | Vb să=SUBJUNCTIVE fie=be>exist | S@existing-thing-after-verb viscol=snowstorm | T la_noapte=tonight:la_noapte .
      also:
        - T V Vb S / V Vb T S
        - V T Vb S
      not: să fie > să este / să fost @verb-form-after(să,SUBJUNCTIVE) / fie @word-needed(să)
    what-may-be.4:
      say: X nu=not | V mâncați=eat+IMPERATIVE+PLURAL | O ciupercile=mushroom+PLURAL+DEFINITE acelea=that+PLURAL , | L2 [ pentru_că=because ] | V2 ar=CONDITIONAL putea=can+they>may@possibility-with(ar_putea) | V2b fi=be+INFINITIVE | C2 otrăvitoare=poisonous .
      also: L2 V2 V2b C2 , X V O
    what-may-be.5:
      say: V s-ar=REFLEXIVE+CONDITIONAL putea=may@possibility-with(s-ar_putea) | Vb să=SUBJUNCTIVE nu=not ajungem=reach+we | P în=in port=harbor | T înainte=before de=of apus=sunset .
      also: V Vb T P / T V Vb P
      not: să nu ajungem > nu să ajungem @word-before-word(să,nu) / că nu ajungem @word-for-this-sense(să,că) / nu ajungem @word-needed(să)
    must-or-seems.1:
      say: V trebuie=must>must-deduction@deduction-with(trebuie_să) | Vb să=SUBJUNCTIVE fiți=be+you+POLITE | C foarte=very mândră=proud+FEMININE | M@detail-after-description de=of fiica=daughter+DEFINITE dumneavoastră=your:dumneavoastră+POLITE .
      not: să fiți > să sunteți @verb-form-after(să,SUBJUNCTIVE) / fiți @word-needed(să) / să fii @form-matches-listener
    must-or-seems.2:
      say: S doamna_Novak=ms-novak | V pare=seem@seeming-with(pare) | C mulțumită=satisfied+FEMININE | M@detail-after-description de=of>with progresele=progress+PLURAL+DEFINITE mele=my .
    must-or-seems.3:
      say: V@verb-before-new-subject trebuie=must>must-deduction@deduction-with(trebuie_să) | Vb să=SUBJUNCTIVE fie=be>exist | S@existing-thing-after-verb o=INDEFINITE greșeală=mistake | P în=in aceste=this+PLURAL calcule=calculation+PLURAL .
      also: P V Vb S / V Vb P S
      not: să fie > să este / să fost @verb-form-after(să,SUBJUNCTIVE) / fie @word-needed(să)
    must-or-seems.4:
      say: S prețurile=price+PLURAL+DEFINITE | P@place-after-subject [ de=LINKER ] la=at acest=this hotel=hotel | V par=seem@seeming-with(par) | C rezonabile=reasonable .
      also:
        - V C S P
        - la acest hotel, prețurile par rezonabile.
        - prețurile par rezonabile la acest hotel.
      not: par rezonabile > pare rezonabile @verb-agrees / par rezonabil / par rezonabili @adjective-agrees
    must-or-seems.5:
      say: S brățara=bracelet+DEFINITE aceasta=this+FEMININE | V este=be | C foarte=very ieftină=cheap , | L2 deci=so:deci | V2 trebuie=must>must-deduction@deduction-with(trebuie_să) | V2b să=SUBJUNCTIVE fie=be | C2 falsă=fake .
      clauses: 2=main
      also: V C S , L2 V2 V2b C2
    story.1:
      say: S Sara=sara | V vine=come | P acasă=home:acasă | L2 și=and | V2 găsește=find | P2 pe=on masă=table | O2 un=INDEFINITE obiect=object negru=black și=and ciudat=strange .
      clauses: 2=main
    story.2:
      say: V se=REFLEXIVE gândește=think:a_se_gândi+she | L2 că=that-clause | V2 ar=CONDITIONAL putea=can>may | V2b fi=be+INFINITIVE | C2 o=INDEFINITE piatră=rock | M2 pentru=for lecția=lesson+DEFINITE lui=GENITIVE Omar=omar despre=about vulcani=volcano+PLURAL .
      clauses: 2=O
    story.3:
      say: S asta=this:asta | V trebuie=must>must-deduction | Vb să=SUBJUNCTIVE aibă=have>be | O un=one milion=million de=of ani=year+PLURAL !
    story.4:
      say: S Omar=omar | V pare=seem | C stânjenit=embarrassed | L2 și=and | V2 pune=put | M2 în_tăcere=silently>quietly | O2 o=INDEFINITE lumânare=candle | P2 deasupra=on:deasupra .
      clauses: 2=main
    story.5:
      say: S Sara=sara | O îl=he+ACCUSATIVE | V sărută=kiss | L2 și=and | V2 mănâncă=eat | M2 cu_curaj=bravely | O2 o=INDEFINITE bucată=piece din=of:din tortul=cake+DEFINITE ei=her aniversar=birthday:aniversar .
      clauses: 2=main
  questions:
    - Ce crede Sara că este obiectul? | O piatră. | O pălărie. | O jucărie.
    - Ce este de fapt obiectul? | Un tort. | O lampă. | O pâine.

obstacles:
  title: Piedici
  patterns:
    too-or-enough:
      name: Prea mult sau destul
      shape:
        - S este prea C pentru …
        - S este destul de C ca să V
      notes: too-much-with(prea) enough-with(destul_de)
      forms:
        - mare → destul de mare
        - timp → destul timp
        - răbdare → destulă răbdare
    against-expectation:
      name: Când ceva este totuși adevărat
      shape:
        - deși S V , S V
        - S V , deși V
      notes: although-with(deși) linker-first
  sentences:
    too-or-enough.1:
      say: S strada=street+DEFINITE aceasta=this+FEMININE | V este=be | C prea=too@too-much-with(prea) îngustă=narrow | M@detail-after-description pentru=for [ un=INDEFINITE ] autobuz=bus .
      also:
        - M , S V C / V C S M
        - strada aceasta este mult prea îngustă pentru un autobuz.
      not: prea îngustă > îngustă prea @word-before-word(prea,îngustă) / prea de îngustă @word-not-needed(de) / prea mult îngustă @word-not-needed(mult)
    too-or-enough.2:
      say: S cuțitul=knife+DEFINITE | X nu=not | V este=be | C destul=enough@enough-with(destul_de) de=LINKER ascuțit=sharp | L2 [ ca=so-that ] | V2 să=SUBJUNCTIVE taie=cut | O2 ananasul=pineapple+DEFINITE .
      also: X V C S L2 V2 O2
      not: destul de > destul @word-needed(de) / destulă de @word-never-changes(destul_de) / de destul @word-before-word(destul,de)
    too-or-enough.3:
      say: X nu=not | V am=have+i | O destulă=enough@enough-with(destulă) răbdare=patience | L2 [ ca=so-that ] | V2 să=SUBJUNCTIVE joc=play+i | O2 șah=chess .
      also:
        - L2 V2 O2 X V O
        - nu am răbdare destulă ca să joc șah.
      not: destulă > destul / destule @word-agrees-with(destulă,răbdare) / destulă de @word-not-needed(de)
    too-or-enough.4:
      say: P în=in ocean=ocean | V este=be>exist | S@existing-thing-after-verb prea=too@too-much-with(prea) mult=much plastic=plastic .
      also: V S P / S V P
    too-or-enough.5:
      say: S fiul=son+DEFINITE dumneavoastră=your:dumneavoastră+POLITE | V este=be | C destul=enough@enough-with(destul_de) de=LINKER mare=big>old | L2 [ ca=so-that ] | V2 să=SUBJUNCTIVE călătorească=travel | M2 singur=alone ?
      also: V (S C) L2 V2 M2
    against-expectation.1:
      say: L2 deși=although@although-with(deși) | S2 poteca=path+DEFINITE | V2 era=be+IMPERFECT | C2 abruptă=steep , | V am=PAST+we ajuns=reach | P în=in vârf=top .
      also: V P , L2 (S2 V2-C2) / L2 V2 C2 S2 , V P
      not: deși > deși că @word-not-needed(că) / în_ciuda @word-for-this-sense(deși,în_ciuda) / chiar @although-with(deși)
    against-expectation.2:
      say: L2 deși=although@although-with(deși) | V2 este=be+she | C2 talentată=talented+FEMININE , | X nu=not | V are=have+she | O [ prea=too ] multă=much încredere=confidence [ în=in sine=self:sine ] .
      also:
        - X V O , L2 V2 C2
        - deși este talentată, nu prea are multă încredere în sine.
        - deși este talentată, nu prea are încredere în sine.
        - nu prea are multă încredere în sine, deși este talentată.
        - nu prea are încredere în sine, deși este talentată.
      not: deși este > deși fie / deși să fie @verb-form-after(deși,INDICATIVE) / deși că este @word-not-needed(că)
    against-expectation.3:
      say: V îmi=i+DATIVE>my iubesc=love+i | O profesia=profession+DEFINITE , | L2 deși=although@although-with(deși) | V2 este=be | T2 adesea=often:adesea | C2 stresantă=stressful .
      also:
        - V O , L2 (T2 V2 C2 / V2 C2 T2) / L2 (V2 T2) C2 , V O
        - L2 V2 C2 T2 , V O
    against-expectation.4:
      say: L2 deși=although@although-with(deși) | V2 se=RECIPROCAL ceartă=argue+they | T2 des=often , | V se=RECIPROCAL>each-other respectă=respect-verb+they | O [ unul_pe_altul=each-other ] .
      also: V O , L2 V2 T2
      not: deși > deși că @word-not-needed(că) / în_ciuda @word-for-this-sense(deși,în_ciuda) / deși să @word-not-needed(să)
    against-expectation.5:
      say: O m-~=i+ACCUSATIVE | V@verb-after-clitics a=PAST+he recunoscut=recognize , | L2 deși=although@although-with(deși) | V2 purtam=wear+i+IMPERFECT | O2 cască=helmet .
      also: L2 V2 O2 , O V
    story.1:
      say: S restaurantul=restaurant+DEFINITE lui=GENITIVE Tom=tom | V este=be | C prea=too mic=small | M@detail-after-description pentru=for petrecerea=party+DEFINITE de=of ziua=day+DEFINITE>birthday Ninei=nina+GENITIVE .
    story.2:
      say: L2 deși=although | V2 are=have+he | O2 destulă=enough mâncare=food | R2 pentru=for toată_lumea=everyone , | V are=have+he | O doar=only douăsprezece=twelve scaune=chair+PLURAL .
    story.3:
      say: L2 deși=although | V2 urăște=hate | O2 muzica=music+DEFINITE tare=loud:tare , | S domnul_Silva=mr-silva | V își=REFLEXIVE+DATIVE>his oferă=offer | M cu_generozitate=generously | O grădina=garden+DEFINITE .
    story.4:
      say: T la=at miezul_nopții=midnight , | S studenții=student+PLURAL+DEFINITE | V sunt=be | C prea=too obosiți=tired | L2 ca=so-that | V2 să=SUBJUNCTIVE mai=still:mai danseze=dance , | L3 iar=and:iar | S3 muzica=music+DEFINITE | V3 se=REFLEXIVE oprește=stop .
      clauses: 3=main
    story.5:
      say: O@fragment-alone doar=only încă=still>more un=one cântec=song , | X vă_rog=please , | L2 și=and | M2@fragment-alone puțin=a-little mai=COMPARATIVE>more tare=loudly !
      clauses: 2=main
  questions:
    - Ce nu îi ajunge lui Tom? | Scaunele. | Mâncarea. | Farfuriile.
    - Cine mai vrea muzică la miezul nopții? | Domnul Silva. | Nina. | Studenții.
