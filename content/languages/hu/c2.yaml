understatement:
  title: Enyhén szólva
  patterns:
    double-negative:
      name: Állítás az ellenkezőjének tagadásával
      shape:
        - S nem C+tlan
        - nem mondhatom , hogy nem V
      notes: double-negative negation-before-denied
      forms:
        - szokatlan → nem szokatlan
        - lehetetlen → nem lehetetlen
    dry-irony:
      name: Fanyar irónia
      shape:
        - S aligha C
        - S nem éppen C
        - S minden volt , csak nem C
      notes: understatement-with(aligha) understatement-with(nem_éppen)
  sentences:
    double-negative.1:
      say: X nem=not | C szokatlan=unusual@double-negative , | L2 hogy=that-clause | T2 az=DEFINITE évnek=year+of ebben=this+in a=DEFINITE szakában=time:szak+in | V2@verb-before-new-subject ingadoznak=fluctuate | S2 az=DEFINITE árak=price+PLURAL .
      clauses: 2=S
      also: X C , L2 (T2 V2 S2) / T2 X C , L2 (V2 S2)
      not: nem szokatlan > nincs szokatlan / ne szokatlan @negation-with(nem) / szokatlan nem @negation-before-denied
    double-negative.2:
      say: S [ a=DEFINITE ] javaslata=proposal+your+POLITE | X nem=not | V nélkülözi=lack:nélkülöz>without+be@double-negative | O az=DEFINITE erényeket=merit+PLURAL , | L2 de=but | O2@verb-partner-position reálisabb=realistic+COMPARATIVE költségvetést=budget | V2 igényel=need:igényel .
      clauses: 2=main
      also: (S X-V O) , L2 (O2 V2)
    double-negative.3:
      say: S a=DEFINITE két=two család=family kibékülése=reconciliation+POSSESSIVE | T [ még=even:még ] most=now | X sem=not:sem | C lehetetlen=impossible@double-negative .
      also: T X C S
      not: sem lehetetlen > is nem lehetetlen @contraction(is,nem) / sem nem lehetetlen @single-negative(sem) / sincs lehetetlen @no-verb-be
    double-negative.4:
      say: X nem=not | V mondhatom=say+can+i , | L2 hogy=that-clause | X2 nem=not>none@double-negative | V2 érzek=feel+i | O2 nosztalgiát=nostalgia | M2 [ az=DEFINITE ] egyetemi=university>student éveim=year+PLURAL+my iránt=toward:iránt .
      clauses: 2=O
      also: X V , L2 (X2-V2 O2 M2)
    double-negative.5:
      say: X nem=not | C ismeretlenek=know:ismer+NEGATIVE>unaware@double-negative | E előttünk=in-front+we | S egy=INDEFINITE ilyen=such fáradságos=arduous utazás=journey kockázatai=risk+PLURAL .
      also: (X-C E S)
      not: nem ismeretlenek > nem ismeretlen @adjective-agrees / nincsenek ismeretlenek @no-verb-be / ne ismeretlenek @negation-with(nem)
    dry-irony.1:
      say: S három=three esernyő=umbrella elvesztése=lose+VERBAL_NOUN | T egy=one hét=week alatt=during | X aligha=hardly-ironic@understatement-with(aligha) | C [ a=DEFINITE ] csalhatatlan=infallible emlékezet=memory bizonyítéka=proof .
      also: (S T) X C / X C S T
      not: aligha > alighogy @word-for-this-sense(aligha,alighogy) / nehezen / nincs @understatement-with(aligha)
    dry-irony.2:
      say: S a=DEFINITE repülőtér=airport és=and az=DEFINITE autópálya=highway közötti=between szállodánk=hotel+our | C minden=everything>anything-but@understatement-with(csak_nem) | V volt=be , | Cb@focus-last csak=only>anything-but nem=not nyugodt=tranquil .
      also:
        - C V S , Cb
        - a repülőtér és az autópálya közötti szállodánk minden volt, csak nyugodt nem.
        - az autópálya és a repülőtér közötti szállodánk minden volt, csak nem nyugodt.
        - az autópálya és a repülőtér közötti szállodánk minden volt, csak nyugodt nem.
    dry-irony.3:
      say: M [ az=DEFINITE ] üzenetedből=message+your+from ítélve=judging-by | S a=DEFINITE tömörség=brevity | X nem=not éppen=exactly:éppen@understatement-with(nem_éppen) | C a=DEFINITE legnagyobb=great-degree+SUPERLATIVE erősséged=strong-point+your .
      also: M X (S C) / S M X C / (S X) C M
      not: üzenetedből > üzenetedet / üzeneted / üzenetedben @postposition-takes-case(ítélve,ELATIVE)
    dry-irony.4:
      say: S két=two sárgarépa=carrot és=and egy=one hideg=cold krumpli=potato | X aligha=hardly-ironic@understatement-with(aligha) | C fejedelmi=opulent vacsora=dinner .
      also:
        - X C S
        - egy hideg krumpli és két sárgarépa aligha fejedelmi vacsora.
      not: aligha > alighogy @word-for-this-sense(aligha,alighogy) / aligha van @no-verb-be / nehezen @understatement-with(aligha)
    dry-irony.5:
      say: S [ a=DEFINITE ] szakmai=technical:szakmai zsargonnal=jargon+with teli=full:teli magyarázata=explanation+her | E egy=INDEFINITE kezdőnek=beginner+DATIVE | C minden=everything>anything-but@understatement-with(csak_nem) | V volt=be , | Cb@focus-last csak=only>anything-but nem=not hasznos=helpful .
      also:
        - (S E C-V) , Cb / S C V , Cb E
        - a szakmai zsargonnal teli magyarázata egy kezdőnek minden volt, csak hasznos nem.
        - egy kezdőnek a szakmai zsargonnal teli magyarázata minden volt, csak hasznos nem.
        - a szakmai zsargonnal teli magyarázata minden volt, csak hasznos nem egy kezdőnek.
    story.1:
      say: T többórás=hour:többórás+several aprólékos=painstaking munka=work-noun után=after | S Omar=omar | O@focus-before-verb egy=INDEFINITE teljesen=completely fekete=black születésnapi=birthday tortát=cake | V@verb-after-focus szolgált=serve | Vb fel=serve+PART | R Sárának=sara+DATIVE .
    story.2:
      say: X aligha=hardly-ironic | C remekmű=masterpiece , | L2 de=but | S2 a=DEFINITE közepe=middle+its | X2 nem=not | C2 teljesen=entirely íztelen=flavor:íztelen+without .
      clauses: 2=main
    story.3:
      say: S Omar=omar | M felháborodva=indignant | V megpróbált=try | Vb levágni=cut:levág | O egy=INDEFINITE szeletet=slice , | L2 mire=and:mire | S2 a=DEFINITE kés=knife | V2 eltört=break-intransitive .
      clauses: 2=main
    story.4:
      say: T aztán=then | V@verb-before-new-subject megérkezett=arrive:megérkezik | S Tom=tom | M egy=INDEFINITE kifogástalan=impeccable tortával=cake+with , | O2 amelyet=RELATIVE+ACCUSATIVE | S2 Sára=sara | T2 egy=one héttel=week korábban=earlier>beforehand | V2 rendelt=order .
      clauses: 2=in-M
    story.5:
      say: T tíz=ten év=year házasság=marriage után=after , | Xb@aside-after-phrase kedvesem=dear+my , | S ez=this a=DEFINITE csapás=calamity | X nem=not | V volt=be | C egészen=wholly váratlan=unexpected .
  questions:
    - Mi történt, amikor Omar megpróbált levágni egy szeletet? | Eltört a kés. | Leesett a tányér. | Megsérült az ujja.
    - Miért hozott Tom tortát? | Sára megrendelte. | Omar segítséget kért. | Megmaradt az étteremben.

speeches:
  title: Szónoklatok
  patterns:
    rhetorical-question:
      name: Kérdés, amely nem vár választ
      shape:
        - ki ne V+t volna ?
        - mit ér S ?
        - hogyan V+hatnék ?
      notes: rhetorical-question question-word-before-verb
    balanced-opposites:
      name: Ellentétek egyensúlyban
      shape:
        - S C , S viszont C
        - nem azért V , hogy … , hanem azért , hogy …
      notes: parallel-halves focus-before-verb
  sentences:
    rhetorical-question.1:
      say: S ki=who@rhetorical-question | X ne=not | V engedett=succumb volna=CONDITIONAL | T [ már=already>never ] | P közülünk=among+we | O a=DEFINITE kísértésnek=temptation+DATIVE , | L2 hogy=that-clause | V2 elhalasszon=postpone+SUBJUNCTIVE | O2 egy=INDEFINITE nehéz=difficult feladatot=task ?
      clauses: 2=in-O
      also: (S X V (T P O) / (P S) X V (T O)) , L2 (V2 O2)
      not: kísértésnek > kísértést / kísértéshez / kísértésre @verb-takes-case(enged,DATIVE)
    rhetorical-question.2:
      say: O mit=what@rhetorical-question | V gondol=think | T [ majd=later:majd ] | M rólunk=about+we | S az=DEFINITE utókor=posterity , | L2 ha=if | V2 elherdálunk=squander+we | O2 mindent=everything , | O3 amit=RELATIVE+ACCUSATIVE | V3 örököltünk=inherit+we ?
      clauses: 3=in-O2
      also: (O V (T M S) / S O V (T M)) , L2 (V2 O2) , O3 V3 / L2 (V2 O2) , O3 V3 , (O V (T M S) / S O V (T M)) / O V (T M) S , L2 O2 , O3 V3 , V2
    rhetorical-question.3:
      say: O mit=what@rhetorical-question | V ér=worth:ér>use-benefit | S a=DEFINITE nagy=great-degree tehetség=talent | M a=DEFINITE munka=work-noun befejezéséhez=finish+VERBAL_NOUN szükséges=necessary kitartás=tenacity nélkül=without ?
      also: (O-V S M)
      not: mit ér > mi ér @object-case(ACCUSATIVE) / mit éri @verb-marks-definite-object / amit ér @word-for-this-sense(mit,amit)
    rhetorical-question.4:
      say: M hogyan=how@rhetorical-question | V nézhetnék=condone+can+CONDITIONAL+i | Vb el=condone+PART | O [ egy=INDEFINITE ] ilyen=such szívtelen=callous viselkedést=behavior , | L2 miközben=while>and+nevertheless | C2 orvosnak=doctor+DATIVE | V2 nevezem=call-name+i | O2 magam=self ?
      also: (M-V-Vb O) , L2 (C2-V2 O2) / L2 (C2-V2 O2) , M V Vb O
      not: nézhetnék el > elnézhetnék @verb-partner-position / nézhetném el @verb-marks-definite-object / nézhatnék el @vowel-harmony
    rhetorical-question.5:
      say: X tényleg=really@rhetorical-question | O@verb-partner-position [ azt=that ] | V@verb-before-clause hiszik=believe+you-plural+POLITE , | L2 hogy=that-clause | S2 a=DEFINITE tiszta=clean víz=water | C2 csak=only [ egy=INDEFINITE ] árucikk=commodity , | M2 mint=like-similar bármely=any más=other:más ?
      clauses: 2=Ob
      also: O V X , L2 S2 C2 , M2 / X O V , L2 C2 S2 , M2
    balanced-opposites.1:
      say: S a=DEFINITE bizalom=trust-noun | T@focus-before-verb hosszú=long>many évek=year+PLURAL alatt=during | V@verb-after-focus épül=build:felépül | Vb [ fel=build:felépül+PART ] , | L2 de=but | T2@focus-before-verb másodpercek=second-time+PLURAL alatt=during@parallel-halves | V2@verb-after-focus vész=lose:elvész | V2b el=lose:elvész+PART .
      clauses: 2=main
      also:
        - T V Vb S , L2 T2 V2 V2b / S T2 V2 V2b , L2 T V Vb
        - a bizalom hosszú évek alatt épül fel, de másodpercek alatt elvész.
        - hosszú évek alatt épül fel a bizalom, de másodpercek alatt elvész.
      not: épül fel > épít fel @transitive-pair(épül,épít) / épülnek fel / épülni fel @verb-agrees
    balanced-opposites.2:
      say: S a=DEFINITE hírnév=fame | C hangos=loud és=and múlékony=ephemeral , | S2 az=DEFINITE igaz=genuine barátság=friendship | L2 viszont=whereas:viszont@parallel-halves | C2 csendes=quiet és=and tartós=lasting .
      clauses: 2=main
      also:
        - S C , L2 S2 C2 / S2 C2 , (S L2) C
        - a hírnév múlékony és hangos, az igaz barátság viszont tartós és csendes.
        - a hírnév múlékony és hangos, az igaz barátság viszont csendes és tartós.
        - a hírnév hangos és múlékony, az igaz barátság viszont tartós és csendes.
    balanced-opposites.3:
      say: X@negation-before-denied nem=not | M@focus-before-verb azért=so-that | V@verb-after-focus jöttünk=come+we , | L2 hogy=so-that | O2@focus-before-verb a=DEFINITE múltat=past-noun | V2@verb-after-focus sirassuk=lament+SUBJUNCTIVE , | L3 hanem=but-rather@parallel-halves [ azért=so-that ] , hogy=so-that | O3@focus-before-verb a=DEFINITE jövőre=future+for | V3@verb-after-focus készüljünk=prepare:készül+SUBJUNCTIVE .
      clauses: 3=beside-2
      also: X M V , L2 (O2 V2) , L3 (O3 V3)
      not: hanem > vagy / mint / habár @fixed-pair(nem,hanem)
    balanced-opposites.4:
      say: P a=DEFINITE magányban=solitude+in | O@focus-before-verb önmagamat=self:önmaga | V@verb-after-focus tanultam=learn+i | Vb [ meg=learn+PART ] | Vc megérteni=understand:megért , | P2 a=DEFINITE társaságban=companionship+in | L2@whereas-with(pedig) pedig=and:pedig@parallel-halves | O2@focus-last másokat=other:más+PLURAL .
      clauses: 2=main
      notes: repeat-left-out
      also:
        - P V Vb (Vc O) , P2 L2 O2 / O P V Vb Vc , O2 L2 P2 / P O , P2 L2 O2 V Vb Vc
        - a magányban megtanultam megérteni önmagamat, a társaságban pedig másokat.
        - a magányban megtanultam önmagamat megérteni, a társaságban pedig másokat.
    balanced-opposites.5:
      say: M minden=every új=new baráttal=friend+with | V@verb-after-opener csökkennek=diminish | S [ a=DEFINITE ] bánataink=sorrow+PLURAL+our , | L2 és=and | V2@parallel-halves sokasodnak=multiply@parallel-halves | S2 [ az=DEFINITE ] örömeink=joy+PLURAL+our .
      clauses: 2=main
      also: (M V S) , L2 (V2 S2) / M (V2 S2) , L2 (V S)
      not: csökkennek > csökkentik @transitive-pair(csökken,csökkent) / csökken / csökkenünk @verb-agrees
    story.1:
      say: S a=DEFINITE város=town | O@verb-partner-position azt=that | V tervezte=plan-verb , | L2 hogy=that-clause | V2 lebontja=demolish | O2 a=DEFINITE düledező=derelict régi=old hidat=bridge , | L3 ezért=so | S3 Silva_úr=mr-silva | M3@verb-partner-position szólásra=speak:szól+so-that | V3 emelkedett=rise>stand-up .
      clauses: 2=Ob 3=main
    story.2:
      say: S ki=who>which | X ne=not | V tanult=learn volna=CONDITIONAL | Vb meg=learn+PART | Pb önök=you-plural+POLITE közül=among:közül | T gyerekként=child+as | P azon=that+on a=DEFINITE hídon=bridge+on | Vc horgászni=fish-verb ?
    story.3:
      say: T ifjúságunkban=youth+our+in | S@focus-before-verb ő=it:ő | V@verb-after-focus támogatott=support | O minket=we+ACCUSATIVE , | T2 öregkorában=old-age+its+in | E2@focus-before-verb nekünk=we+DATIVE | V2@verb-after-focus kell=must | V2b támogatnunk=support | O2 őt=it:ő+ACCUSATIVE .
      clauses: 2=main
    story.4:
      say: T a=DEFINITE zúgó=resounding taps=applause után=after | S valaki=someone | V megkérdezte=ask , | T2 meddig=how-long | V2 tartana=take-time+CONDITIONAL | S2 a=DEFINITE javítás=repair-noun megtervezése=plan-verb:megtervez+VERBAL_NOUN .
      clauses: 2=O
    story.5:
      say: S Silva_úr=mr-silva | V elővette=take-out>take | P a=DEFINITE táskájából=bag+his+from | O az=DEFINITE aprólékos=meticulous tervrajzokat=technical-drawing+PLURAL , | O2 amelyeket=RELATIVE+PLURAL+ACCUSATIVE | T2@focus-before-verb húsz=twenty évvel=year korábban=earlier | V2@verb-after-focus fejezett=finish+he | V2b be=finish+PART .
      clauses: 2=in-O
  questions:
    - Mire emlékeztette Silva úr a hallgatóságát? | Arra, hogyan tanultak horgászni. | Az iskolába vezető útra. | Egy nagy árvízre.
    - Mi volt a táskájában? | A javítás tervrajzai. | Fényképek a feleségéről. | Egy kő a hídból.

contracts:
  title: Szerződések
  patterns:
    rights-and-duties:
      name: Jogok és kötelességek
      shape:
        - S jogosult V+ni O
        - S köteles V+ni O
        - E+nak joga van
      notes: formal-right-with(jogosult) formal-duty-with(köteles)
    remote-condition:
      name: Rendelkezés valószínűtlen esetre
      shape:
        - amennyiben S V , S V
        - M esetén S V
      notes: remote-condition-with(amennyiben) remote-condition-with(esetén)
      forms: ha → amennyiben
  sentences:
    rights-and-duties.1:
      say: S a=DEFINITE bérlő=tenant | C jogosult=entitled@formal-right-with(jogosult) | V használni=use+INFINITIVE | O a=DEFINITE kertet=garden , | L2 és=and | C2 köteles=obliged@formal-duty-with(köteles) | O2 [ azt=it ] | V2 karbantartani=maintain+INFINITIVE .
      clauses: 2=main
      also: (S C (V O) / (O S) C V) , L2 (C2 (O2 V2) / O2 (C2 V2))
      not: használni > használja / használjon / használat @verb-form-after(jogosult,INFINITIVE)
    rights-and-duties.2:
      say: S minden=all:minden alkalmazott=employee | C köteles=obliged>require@formal-duty-with(köteles) | V betartani=adhere+INFINITIVE | O a=DEFINITE laboratórium=laboratory szigorú=stringent biztonsági=safety szabályait=rule+PLURAL .
      also: S C O V / (S O) C V
      not: köteles betartani > kötelező betartani @word-for-this-sense(köteles,kötelező) / kötelesek betartani @adjective-agrees / köteles betartja @verb-form-after(köteles,INFINITIVE)
    rights-and-duties.3:
      say: S a=DEFINITE szerződés=contract | V kiköti=stipulate@formal-duty-with(kiköt) , | L2 hogy=that-clause | O2 minden=every számlát=invoice | T2 harminc=thirty napon=day belül=within | V2c ki=pay:kifizet+PART | V2 kell=must | V2b fizetnünk=pay:kifizet+we .
      clauses: 2=O
      also:
        - S V , L2 (O2 T2 V2c-V2-V2b)
        - a szerződés kiköti, hogy minden számlát harminc napon belül kell kifizetnünk.
        - a szerződés kiköti, hogy harminc napon belül kell kifizetnünk minden számlát.
    rights-and-duties.4:
      say: M egyedüli=sole:egyedüli örökösként=beneficiary+as | E [ önnek=you+POLITE+DATIVE ] | S@verb-partner-position joga=right-entitlement+your@formal-right-with(joga_van) | V van=exist>have | Vb elfogadni=accept vagy=or visszautasítani=refuse | O az=DEFINITE örökséget=inheritance .
      also:
        - (M E) (S V) (Vb O) / E S V Vb O M
        - egyedüli örökösként önnek joga van visszautasítani vagy elfogadni az örökséget.
    rights-and-duties.5:
      say: E minden=every résztvevőnek=participant+DATIVE | S@verb-partner-position joga=right-entitlement+POSSESSIVE@formal-right-with(joga_van) | V van=exist>have | O a=DEFINITE névtelenséghez=anonymity+to , | O2 amelyet=RELATIVE+ACCUSATIVE | S2 a=DEFINITE kutatók=researcher+PLURAL | C2 kötelesek=obliged+PLURAL>duty | V2 megvédeni=protect:megvéd .
      clauses: 2=in-O
      also: E (S V) O , O2 (S2 (C2 V2) / C2 (V2 S2))
      not: névtelenséghez > névtelenséget / névtelenségnek / névtelenségben @verb-takes-case(joga_van,ALLATIVE)
    remote-condition.1:
      say: L2 amennyiben=if:amennyiben@remote-condition-with(amennyiben) | S2 bármelyik=any fél=party-contract | X2 nem=not>fail-to | V2 teljesíti=fulfill | O2 [ a=DEFINITE ] szerződéses=contractual kötelezettségeit=obligation+PLURAL+its , | S a=DEFINITE megállapodás=agreement | T azonnal=immediately | V megszűnik=end-verb:megszűnik .
      also: L2 (S2 X2-V2 O2) , (S T-V) / (S T-V) , L2 (S2 X2-V2 O2)
      not: amennyiben > mennyiben @word-for-this-sense(amennyiben,mennyiben) / amennyit / esetén @remote-condition-with(amennyiben)
    remote-condition.2:
      say: L2 amennyiben=if:amennyiben@remote-condition-with(amennyiben) | X2 nem=not>fail-to | V2 fizeti=repay+you+POLITE | V2b vissza=repay+PART | T2 időben=on-time | O2 a=DEFINITE hitelt=loan , | S@focus-before-verb további=additional kamat=interest-money | V@verb-after-focus halmozódik=accrue | Vb fel=accrue+PART .
      also: L2 (X2 V2 (V2b T2 O2) / O2 X2 (V2-V2b T2) / X2 T2 V2 V2b O2 / O2 T2 X2 V2 V2b) , S V Vb / S V Vb , L2 (X2 V2 (V2b T2 O2) / O2 X2 (V2-V2b T2) / X2 T2 V2 V2b O2)
      not: amennyiben > mennyiben @word-for-this-sense(amennyiben,mennyiben) / amennyit / esetén @remote-condition-with(amennyiben)
    remote-condition.3:
      say: M@manner-first [ egy=INDEFINITE ] esetleges=possible:esetleges>unlikely jogvita=dispute esetén=case+in@remote-condition-with(esetén) | S@focus-before-verb független=independent szakértő=expert | V@verb-after-focus fog=FUTURE | Vb közvetíteni=mediate .
      also:
        - S V Vb M
        - esetleges jogvita esetén egy független szakértő fog közvetíteni.
        - egy független szakértő fog közvetíteni esetleges jogvita esetén.
      not: jogvita esetén > jogvita eseten @possessive-ending / jogvitát esetén @word-not-needed(-t) / jogvita amennyiben @word-for-this-sense(esetén,amennyiben)
    remote-condition.4:
      say: L2 amennyiben=if:amennyiben@remote-condition-with(amennyiben) | S2 [ bármilyen=any:bármilyen ] kétség=doubt-noun | V2 merülne=arise+CONDITIONAL | V2b fel=arise+PART | M2 a=DEFINITE festmény=painting eredetiségével=authenticity kapcsolatban=with-regard-to>about , | V visszatérítjük=refund-verb+we | O a=DEFINITE teljes=whole:teljes árat=price .
      also:
        - L2 (S2-V2-V2b M2) , (V O) / (V O) , L2 (S2-V2-V2b M2)
        - amennyiben bármilyen kétség felmerülne a festmény eredetiségével kapcsolatban, visszatérítjük a teljes árat.
        - amennyiben a festmény eredetiségével kapcsolatban bármilyen kétség felmerülne, visszatérítjük a teljes árat.
        - amennyiben bármilyen kétség felmerülne a festmény eredetiségével kapcsolatban, a teljes árat visszatérítjük.
        - amennyiben a festmény eredetiségével kapcsolatban bármilyen kétség felmerülne, a teljes árat visszatérítjük.
        - visszatérítjük a teljes árat, amennyiben bármilyen kétség felmerülne a festmény eredetiségével kapcsolatban.
    remote-condition.5:
      say: L2 amennyiben=if:amennyiben@remote-condition-with(amennyiben) | S2 a=DEFINITE vevők=buyer+PLURAL | V2 elállnának=withdraw+CONDITIONAL | O2 az=DEFINITE adásvételtől=sale+from , | M végérvényesen=irrevocably | V elveszítenék=forfeit+CONDITIONAL+they | O a=DEFINITE foglalót=deposit .
      also: L2 (S2 V2 O2) , (M-V O) / S2 (M-V O) , L2 (V2 O2) / M V O , L2 (S2 V2 O2) / L2 V2 O2 , S2 (M-V O) / S2 , L2 V2 O2 , (M-V O)
    story.1:
      say: L2 mielőtt=before:mielőtt | P2@verb-partner-position Miánál=mia+at | V2 hagyta=leave-behind volna=CONDITIONAL | O2 a=DEFINITE macskáját=cat+his , | S Silva_úr=mr-silva | V átadott=hand-verb | R neki=she+DATIVE | O egy=INDEFINITE részletes=detailed szerződést=contract .
    story.2:
      say: S a=DEFINITE macska=cat | C jogosult=entitled | M a=DEFINITE kanapéra=sofa+to , | S2 ön=you+POLITE | L2 pedig=and:pedig | C2 köteles=obliged | T2 ötkor=five+at | V2 felszolgálni=serve | O2 a=DEFINITE reggelit=breakfast .
      clauses: 2=main
    story.3:
      say: L2 amennyiben=if:amennyiben | S2 ön=you+POLITE | X2 nem=not>fail-to | V2 ébredne=wake-up+CONDITIONAL | V2b fel=wake-up+PART , | S a=DEFINITE macska=cat | T haladéktalanul=delay:haladéktalanul+without | V hangot=voice>express ad=give>express | O sérelmének=grievance+its .
    story.4:
      say: S Mia=mia | M szorgalmasan=diligently | V engedelmeskedett=obey , | L2 és=and | T2 egy=one egész=whole héten=week át=through:át | T2b egyszer=once>never | X2 sem=not:sem | V2 késett=late:elkésik+she | V2b el=late:elkésik+PART .
      clauses: 2=main
    story.5:
      say: L2 amikor=when-link | S2 Silva_úr=mr-silva | V2 visszatért=return , | S Mia=mia>her elképedt=astonished ügyfelei=client+PLURAL | V könyörögtek=beg | R neki=he+DATIVE , | L3 hogy=that-clause | V3 hosszabbítsa=prolong+IMPERATIVE | V3b meg=prolong+PART | O3 a=DEFINITE szerződést=contract .
      clauses: 3=O
  questions:
    - Mire kötelezte Miát a szerződés? | Hogy ötkor szolgálja fel a reggelit. | Hogy locsolja a kertet. | Hogy minden este telefonáljon.
    - Miért akarták az ügyfelek, hogy a szerződés érvényben maradjon? | Mia végre pontos volt. | Mia csökkentette az árait. | Szerettek a macskával játszani.

research:
  title: Kutatás
  patterns:
    to-what-extent:
      name: Mennyire igaz valami
      shape:
        - V , hogy milyen mértékben V S
        - S csak annyiban C , amennyiben …
      notes: extent-with(milyen_mértékben) question-word-before-verb fixed-pair(annyiban,amennyiben)
    denying-an-inference:
      name: Elhamarkodott következtetés elutasítása
      shape:
        - S még nem jelenti azt , hogy …
        - ebből nem következik , hogy …
      notes: deny-inference-with(még_nem_jelenti) deny-inference-with(nem_következik)
  sentences:
    to-what-extent.1:
      say: S a=DEFINITE tanulmány=study-noun | O@verb-partner-position [ azt=that ] | V vizsgálja=examine , | L2 [ hogy=that-clause ] | S2 az=DEFINITE alváshiány=lack-noun:alváshiány+sleep-noun | M2 milyen=which:milyen mértékben=extent+in@extent-with(milyen_mértékben) | V2@verb-after-focus befolyásolja=affect | O2 a=DEFINITE kognitív=cognitive képességeket=ability+PLURAL .
      clauses: 2=Ob
      also: (S O-V) , L2 (S2 M2-V2 O2)
      not: milyen mértékben > milyen mértékhez / milyen mérték / amilyen mértékben @fixed-expression(milyen_mértékben)
    to-what-extent.2:
      say: T még=yet | X nem=not | V tudjuk=know+we , | L2 [ hogy=that-clause ] | S2 a=DEFINITE zaj=noise | M2 milyen=which:milyen mértékben=extent+in@extent-with(milyen_mértékben) | V2@verb-after-focus akadályozza=hinder | O2 a=DEFINITE bálnák=whale+PLURAL közötti=between kommunikációt=communication .
      clauses: 2=O
      also: (T X-V) , L2 (S2 M2-V2 O2)
    to-what-extent.3:
      say: S egy=INDEFINITE hipotézis=hypothesis | M csak=only annyiban=extent:annyiban@fixed-pair(annyiban,amennyiben) | C hasznos=useful , | L2 amennyiben=as:amennyiben>that-clause@extent-with(amennyiben) | C2 tesztelhető=test-verb+can .
      also: M C S , L2 C2
      not: amennyiben > mennyiben / annál / amennyit @fixed-pair(annyiban,amennyiben)
    to-what-extent.4:
      say: V alábecsültem=underestimate+i , | L2 [ hogy=that-clause ] | S2 [ a=DEFINITE ] saját=own előfeltevéseim=preconception+PLURAL+my | M2 mennyire=how-much:mennyire>degree@extent-with(mennyire) | V2@verb-after-focus torzíthatják=skew+can | O2 az=DEFINITE eredményeket=result+PLURAL .
      clauses: 2=O
      also: V , L2 (S2 M2-V2 O2)
    to-what-extent.5:
      say: M milyen=which:milyen mértékben=extent+in@extent-with(milyen_mértékben) | V függ=depend | S [ az=DEFINITE ] előrejelzései=forecast+PLURAL+your pontossága=accuracy | O a=DEFINITE helyi=local meteorológiai=meteorological adatoktól=data+from ?
      also: (M-V S O)
      not: adatoktól > adatokat / adatokra / adatokból @verb-takes-preposition(függ,-tól)
    denying-an-inference.1:
      say: S [ a=DEFINITE ] két=two dolog=thing közötti=between korreláció=correlation | T [ még=yet ] | X nem=not | V jelenti=mean@deny-inference-with(nem_jelenti) | O [ azt=that ] , | L2 hogy=that-clause | S2 az=DEFINITE egyik=one:egyik | V2 okozza=cause | O2 a=DEFINITE másikat=other .
      clauses: 2=Ob
      also: S T X (V O) , L2 S2 (V2 O2)
      not: nem jelenti > nem jelent @verb-marks-definite-object / nem jelentik @verb-agrees / ne jelenti @negation-with(nem)
    denying-an-inference.2:
      say: S az=that>only+because , | L2 hogy=that-clause | S2 egy=INDEFINITE neves=eminent professzor=professor | V2 támogat=support | O2 egy=INDEFINITE elméletet=theory , | T [ még=yet ] | X nem=not | V jelenti=mean@deny-inference-with(még_nem_jelenti) | O [ azt=that ] , | L3 hogy=that-clause | S3 [ az=it ] | C3 helyes=correct [ is=also ] .
      clauses: 2=in-S 3=Ob
      also: S , L2 (S2 V2 O2) , T X (V O) , L3 S3 C3
    denying-an-inference.3:
      say: S a=DEFINITE változás=change-noun | C szinte=almost:szinte észrevehetetlen=imperceptible , | L2 de=but | M2 ebből=this+from | X2 nem=not | V2 következik=follow-logically@deny-inference-with(nem_következik) , | L3 hogy=that-clause | V3 figyelmen=attention>ignore kívül=outside-of>ignore hagyhatjuk=ignore+can+we+it .
      clauses: 2=main 3=S2
      also: (S C) , L2 (M2 X2-V2) , L3 V3
      not: ebből > ezt / ehhez / ebben @verb-takes-case(következik,ELATIVE)
    denying-an-inference.4:
      say: S az=that , | L2 hogy=that-clause | O2 ezeket=this+PLURAL a=DEFINITE leleteket=artifact+PLURAL | P2@focus-before-verb itt=here | V2@verb-after-focus találták=find+IMPERSONAL , | T [ még=yet ] | X nem=not | V bizonyítja=prove@deny-inference-with(még_nem_bizonyítja) , | L3 hogy=that-clause | P3@focus-before-verb itt=here [ is=also ] | V3@verb-after-focus készültek=make:készül+they .
      clauses: 2=in-S 3=O
      also: S , L2 P2 V2 O2 , T X V , L3 P3 V3
    denying-an-inference.5:
      say: M ilyen=such csekély=meager bizonyítékból=evidence+from | X nem=not | V lehet=may>can+one-general | O arra=that+to@verb-takes-case(következtet,SUBLATIVE) | Vb következtetni=conclude@deny-inference-with(nem_lehet_következtetni) , | L2 hogy=that-clause | S2 ez=this az=DEFINITE élelmiszer-adalék=food-additive | C2 ártalmatlan=harmless .
      clauses: 2=Ob
      also: (M X V (O Vb) / X V (M O Vb)) , L2 (S2 C2)
      not: arra > azt / ahhoz / abban @verb-takes-case(következtet,SUBLATIVE)
    story.1:
      say: S Nina=nina | O@verb-partner-position azt=that | V mérte=measure , | L2 hogy=that-clause | S2 a=DEFINITE szín=color | M2 milyen=which:milyen mértékben=extent+in | V2@verb-after-focus befolyásolja=influence-verb | O2 a=DEFINITE méhek=bee+PLURAL viselkedését=behavior .
      clauses: 2=Ob
    story.2:
      say: S az=DEFINITE eredményei=result+PLURAL+her | C egyértelműnek=unequivocal+DATIVE | V@verb-after-object tűntek=seem , | L2 hiszen=because:hiszen | S2 szinte=almost:szinte minden=every méh=bee | P2@focus-before-verb a=DEFINITE Sára=sara kerítése=fence melletti=next-to kék=blue virágokhoz=flower+PLURAL+to | V2@verb-after-focus repült=fly .
    story.3:
      say: S az=that>fact , | L2 hogy=that-clause | P2@focus-before-verb ott=there | V2@verb-after-focus gyülekeznek=gather+they , | T még=yet | X nem=not | V bizonyítja=prove , | L3 hogy=that-clause | V3 jobban=well+COMPARATIVE>prefer szeretik=like+they>prefer | O3 a=DEFINITE kéket=blue .
      clauses: 2=in-S 3=O
    story.4:
      say: V kiderült=turn-out , | L2 hogy=that-clause | S2 Sára=sara kislánya=daughter:kislánya+small | M2 suttyomban=surreptitiously | O2@focus-before-verb cukros=sugar vizet=water | V2@verb-after-focus szolgált=serve | V2b fel=serve+PART | R2 a=DEFINITE méheknek=bee+PLURAL+DATIVE .
      clauses: 2=S
    story.5:
      say: S Nina=nina | V átdolgozta=revise | O a=DEFINITE módszertanát=methodology+her , | L2 és=and | P2 a=DEFINITE megjelent=appear+PARTICIPLE>publish cikkben=article+in | V2 köszönetet=thank mondott=say>thank | R2 legfiatalabb=young+SUPERLATIVE kollégájának=colleague+her .
      clauses: 2=main
  questions:
    - Miért gyülekeztek a méhek a kerítésnél? | Egy gyerek cukros vizet adott nekik. | Jobban szerették a kék virágokat. | Ott nem fújt a szél.
    - Kinek mondott köszönetet Nina a cikkében? | Sára lányának. | A professzorának. | Silva úrnak.

diplomacy:
  title: Diplomácia
  patterns:
    softened-disagreement:
      name: Udvarias ellenvetés
      shape:
        - lehet , hogy … , de …
        - nem V+ne S ?
      notes: soften-with(talán) soften-with(-na/-ne)
      forms: segít → nem segítene?
    tactful-refusal:
      name: Tapintatos elutasítás
      shape:
        - szívesen V+nék , de sajnos …
        - nem áll módunkban Vb+ni
      notes: tactful-refusal-with(sajnos) tactful-refusal-with(nem_áll_módunkban)
  sentences:
    softened-disagreement.1:
      say: X@comment-first minden_tiszteletem_mellett=with-all-due-respect | O@focus-before-verb azon=that+on | V@verb-after-focus tűnődöm=wonder+i@soften-with(azon_tűnődöm) , | L2 [ hogy=that-clause ] | X2 nem=not | V2 lehet=be+may ~-e=whether | S2@subject-after-verb ez=this a=DEFINITE taktika=tactic | C2 némileg=somewhat kontraproduktív=counterproductive .
      clauses: 2=Ob
      also: X (O V) , L2 (S2 X2 V2 C2 / X2 V2 (S2 C2))
      not: azon > azt / arra / abban @verb-takes-case(tűnődik,SUPERESSIVE)
    softened-disagreement.2:
      say: V megértem=understand:megért+i | O [ a=DEFINITE ] bosszúságodat=frustration+your , | L2 de=but | X2 nem=not | V2 vagyok=be+i | C2 biztos=certain@soften-with(nem_vagyok_biztos) | M2 [ benne=it+in ] , | L3 hogy=that-clause | M3@focus-before-verb rosszindulatból=malice+because-of | V3@verb-after-focus cselekedett=act+he .
      clauses: 2=main 3=O2
      also:
        - (V O) , L2 X2 V2 (C2 M2) , L3 M3 V3
        - (V O) , L2 X2 C2 , L3 M3 V3 ~V2
      not: benne > róla / rajta / belőle @verb-takes-preposition(biztos,-ban/-ben)
    softened-disagreement.3:
      say: M [ könnyen=easily>quite-possibly ] | V lehet=may , | L2 hogy=that-clause | S2@verb-partner-position igazad=right-person+you | V2 van=be , | L3 de=but | X3 nem=not | V3 segítene=help+CONDITIONAL@soften-with(nem_segítene) | M3 többet=more | R3 [ nekünk=we+DATIVE ] | S3 egy=INDEFINITE békülékenyebb=conciliatory+COMPARATIVE hangnem=tone ?
      clauses: 2=S 3=main
      also: M V , L2 S2 V2 , L3 (X3 V3 (M3 R3 S3) / S3 X3 V3 (M3 R3))
    softened-disagreement.4:
      say: S [ mi=we ] | M@focus-before-verb kissé=slightly@soften-with(kissé) másképp=differently | V@verb-after-focus látjuk=see | O az=DEFINITE ügyet=matter , | L2 mivel=because:mivel | X2@negation-before-denied nem=not | S2@subject-before-complement a=DEFINITE jövedelmezőség=profitability | C2 az=DEFINITE egyetlen=sole szempontunk=concern+our .
      also: S (M-V O) , L2 (X2 S2) C2 / O S M V , L2 (X2 S2) C2 / L2 (X2 S2) C2 , S (M-V O)
    softened-disagreement.5:
      say: X talán=perhaps@soften-with(talán) | V tévedek=mistaken:téved+i , | L2 de=but | M2@verb-partner-position úgy=thus:úgy | V2 tűnik=seem , | L3 [ hogy=that-clause ] | S3 ezek=this+PLURAL a=DEFINITE számok=figure-number+PLURAL | X3 nem=not | V3 támasztják=substantiate | V3b alá=substantiate+PART | O3 [ az=DEFINITE ] állítását=claim-noun+your+POLITE .
      clauses: 2=main 3=S2
      also: X V , L2 M2 V2 , L3 (S3 X3-V3-V3b O3) / X V , L2 S3 , M2 V2 , L3 (X3-V3-V3b O3)
      not: nem támasztják alá > nem alátámasztják @verb-partner-position / nem támasztanak alá @verb-marks-definite-object / nem támasztja alá @verb-agrees
    tactful-refusal.1:
      say: L2 bármennyire=no-matter:bármennyire>although | X2 [ is=even:is ] | V2 értékelem=appreciate+i | O2 [ a=DEFINITE ] nagylelkű=generous ajánlatát=proposition+your+POLITE , | X sajnos=unfortunately>regret@tactful-refusal-with(sajnos) | Vc vissza=decline+PART | V kell=must | Vb utasítanom=decline+i .
      also: L2 (X2 V2) O2 , (X Vc-V-Vb) / X Vc V Vb O2 , L2 (X2 V2) / X Vc V Vb , L2 (X2 V2) O2 / L2 (X2 V2) , (X-Vc-V-Vb O2)
      not: sajnos > sajnál / sajnálatos / sajnálat @tactful-refusal-with(sajnos)
    tactful-refusal.2:
      say: V sajnáljuk=regret+we , | L2 [ hogy=that-clause ] | T2 idén=year:idén+this | X2 nem=not | V2 áll=stand>able módunkban=way+our+in>able+we@tactful-refusal-with(nem_áll_módunkban) | V2b támogatni=support>subsidize | O2 [ a=DEFINITE ] fesztiváljukat=festival+your+POLITE .
      clauses: 2=O
      also: V , L2 (T2 X2 V2 (V2b O2) / X2 V2 (T2 V2b O2) / (T2 O2) X2 V2 V2b)
      not: áll módunkban > állunk módunkban / áll módunkra / ül módunkban @fixed-expression(módjában_áll)
    tactful-refusal.3:
      say: V@emphasis-first meghat=touched:meghat+i | S [ a=DEFINITE ] bizalmatok=trust-noun+your , | L2 de=but | M2 inkább=prefer:inkább@tactful-refusal-with(inkább_nem) | X2 nem=not | V2 lennék=be+CONDITIONAL+i>act+i | C2 közvetítő=intermediary .
      clauses: 2=main
      also: (V S) , L2 (M2-X2-V2 C2)
    tactful-refusal.4:
      say: M szívesen=gladly | V szerkeszteném=edit+CONDITIONAL+i | O az=DEFINITE antológiát=anthology , | L2 de=but | X2 sajnos=unfortunately@tactful-refusal-with(sajnos) | C2 tele=full | V2 van=be | S2 [ a=DEFINITE ] naptáram=schedule:naptár+my .
      clauses: 2=main
      also: (M-V O) , L2 (X2 C2-V2 S2)
      not: szerkeszteném > szerkesztenék @verb-marks-definite-object / szerkeszteni / szerkesszem @form-needed(CONDITIONAL)
    tactful-refusal.5:
      say: L2 bár=although | X2 nem=not | V2 zárkózunk=averse:elzárkózik+we | V2b el=averse:elzárkózik+PART | O2 a=DEFINITE jövőbeli=future-adj együttműködéstől=collaboration+from , | O ezeket=this+PLURAL a=DEFINITE feltételeket=terms | Xb sajnos=unfortunately@tactful-refusal-with(sajnos) | X nem=not | V tudjuk=can+we | Vb elfogadni=accept .
      also: L2 (X2-V2-V2b O2) , (O Xb X-V-Vb) / (O Xb X-V-Vb) , L2 (X2-V2-V2b O2)
    story.1:
      say: S Omar=omar , | S2 aki=RELATIVE | C2 gitárvirtuóznak=virtuoso:gitárvirtuóz+guitar | V2 tartotta=consider-regard | O2 magát=self , | V felajánlotta=offer , | L3 hogy=that-clause | T3 minden=every este=evening | V3 játszik=play-music | P3 Tom=tom éttermében=restaurant+in .
      clauses: 2=in-S 3=O
    story.2:
      say: L2 bármennyire=no-matter:bármennyire>although | V2 értékelem=value-verb+i | X2 is=even:is | O2 az=DEFINITE ajánlatodat=offer-noun+your , | X nem=not | V foszthatom=deprive+can+i | Vb meg=deprive+PART | O a=DEFINITE családodat=family+your | M a=DEFINITE társaságodtól=companionship+your+from .
    story.3:
      say: S ez=this>that | C figyelmes=thoughtful | M tőled=you+from , | L2 de=but | X2 talán=perhaps | M2 kissé=slightly | V2 túlbecsülöd=overestimate+you | O2 az=DEFINITE áldozatunkat=sacrifice+our .
      clauses: 2=main
    story.4:
      say: S Tom=tom | T végül=finally:végül | V bevallotta=confess , | L2 hogy=that-clause | S2 Omar=omar mélabús=melancholy dalai=song+PLURAL | T2 egyszer=once | V2 megríkattak=cry:megríkat+CAUSATIVE | O2 két=two vendéget=customer:vendég .
      clauses: 2=O
    story.5:
      say: S Omar=omar | Tb most=now már=already | T@focus-before-verb csak=only zárórakor=closing-time+at | V@verb-after-focus játszik=play-music , | L2 és=and | S2 a=DEFINITE vendégek=guest+PLURAL | T2 perceken=minute+PLURAL belül=within | V2 szétszélednek=disperse .
      clauses: 2=main
  questions:
    - Miért mondott először nemet Tom? | Omar dalai megríkatták a vendégeket. | Omar túl sok pénzt kért. | Túl kicsi volt az étterem.
    - Mikor játszik most Omar? | Zárórakor. | Ebédidőben. | Csak születésnapokon.

literature:
  title: Irodalom
  patterns:
    setting-a-scene:
      name: A színhely megfestése
      shape:
        - P S V
        - S V P , s S V
      notes: place-first imperfective-for-ongoing literary-form(s)
      forms: és → s
    foreshadowing:
      name: Előreutalás
      shape:
        - nem is sejtette , hogy … fog Vb+ni
        - T majd V
      notes: foreshadow-with(majd) foreshadow-with(fog)
  sentences:
    setting-a-scene.1:
      say: S a=DEFINITE tó=lake | V csillámlott=shimmer@imperfective-for-ongoing | P a=DEFINITE holdfényben=moonlight+in , | L2 s=and:s@literary-form(s) | S2 [ egy=INDEFINITE ] távoli=distant harangszó=bell:harangszó | V2 visszhangzott=echo-verb | P2 a=DEFINITE völgyben=valley+in .
      clauses: 2=main
      also:
        - (S V P) , L2 (S2-V2 P2)
        - (S V P) , L2 P2 V2 S2
    setting-a-scene.2:
      say: P a=DEFINITE gyümölcsös=orchard végében=end+at | S@verb-partner-position [ egy=INDEFINITE ] rideg=austere ház=house | V állt=stand@imperfective-for-ongoing , | M rozoga=rickety falépcsővel=staircase:falépcső+wooden+with .
      also: P V S M / S V (P M) / V P S M / S M V P
      not: végében > végébe / végéből @location-case(INESSIVE) / végben @possessive-ending
    setting-a-scene.3:
      say: P odakint=outside-adv:odakint | S szélvihar=gale | V tombolt=blow:tombol@imperfective-for-ongoing , | L2 míg=while:míg | P2 odabent=inside-adv:odabent | S2 az=DEFINITE utazók=traveler+PLURAL | P2b@focus-before-verb egy=INDEFINITE pislákoló=flicker+PARTICIPLE gyertya=candle körül=around | V2@verb-after-focus kuporogtak=huddle .
      also: (P S-V) , L2 (P2 S2 P2b-V2) / P S V , L2 (P2 S2) V2 P2b / L2 P S V , (P2 S2 P2b-V2)
    setting-a-scene.4:
      say: P magasan=high-adv>high az=DEFINITE alvó=sleep+PARTICIPLE város=town fölött=over | S [ egy=INDEFINITE ] magányos=solitary bagoly=owl | V gubbasztott=perch@imperfective-for-ongoing | Pb egy=INDEFINITE díszes=ornate vaserkélyen=balcony:vaserkély+iron+on .
      also:
        - (P S-V Pb) / P Pb V S / (P S) Pb V
        - az alvó város fölött magasan egy magányos bagoly gubbasztott egy díszes vaserkélyen.
      not: fölött > fölé @word-for-this-sense(fölött,fölé) / fölül @word-for-this-sense(fölött,fölül) / fölöttük @word-after-noun(fölött)
    setting-a-scene.5:
      say: V@emphasis-first apadt=ebb@imperfective-for-ongoing | S a=DEFINITE víz=water>tide , | L2 s=and:s@literary-form(s) | E2 az=DEFINITE üres=empty kikötőnek=harbor+DATIVE | S2@verb-partner-position sós=salty>salt szaga=smell-noun+its>smell | V2 volt=exist>smell .
      clauses: 2=main
      also: (V S) , L2 (E2 S2-V2)
      not: kikötőnek > kikötő / kikötőt / kikötőhöz @owner-case(DATIVE)
    foreshadowing.1:
      say: X nem=not [ is=even:is ] | V sejtette=suspect:sejt+she>know+she , | L2 hogy=that-clause | S2 ez=this az=DEFINITE apróság=trifle | V2c meg=change+PART | V2 fogja=FUTURE@foreshadow-with(fog) | V2b változtatni=change | O2 [ az=DEFINITE ] élete=life+her menetét=course-direction .
      clauses: 2=O
      also:
        - X V , L2 (S2 V2c-V2-V2b O2)
        - nem is sejtette, hogy ez az apróság fogja megváltoztatni az élete menetét.
      not: fogja > fogta / fogná @foreshadow-with(fog) / fog @verb-marks-definite-object
    foreshadowing.2:
      say: T évekkel=year+PLURAL később=later | Tb [ majd=later:majd@foreshadow-with(majd) ] | V@verb-before-object felidézi=evoke+he>remember+he | O a=DEFINITE nő=woman>her kifürkészhetetlen=inscrutable mosolyát=smile-noun , | L2 és=and | T2 végre=finally | V2 megérti=understand:megért | O2 [ a=DEFINITE ] jelentését=meaning+its .
      clauses: 2=main
      also: (T (Tb V) O / Tb T V O) , L2 (T2 V2 O2)
    foreshadowing.3:
      say: T akkor=at-that-time [ még=yet@foreshadow-with(akkor_még) ] | S egyikünk=one:egyik+we>nobody+we | X sem=not:sem | V sejtette=suspect:sejt , | L2 hogy=that-clause | S2 a=DEFINITE szelíd=gentle eső=rain | O2@focus-before-verb az=DEFINITE évszázad=century árvizét=flood | V2@verb-after-focus jelzi=herald | V2b [ előre=herald+PART ] .
      clauses: 2=O
      also:
        - (T S-X-V) , L2 (S2 O2-V2-V2b)
        - (T S-X-V) , L2 S2 V2b V2 O2
      not: sem sejtette > sem nem sejtette @single-negative(sem) / sem sejtett @verb-marks-definite-object / ne sejtette @negation-with(sem)
    foreshadowing.4:
      say: S@focus-before-verb ez=this>it | V@verb-after-focus lett=become>be@foreshadow-with(lett) | C [ az=DEFINITE ] utolsó=last közös=together:közös nyaruk=summer+their | T a=DEFINITE családjaik=family+PLURAL+their közötti=between viszály=rift előtt=before .
      also: (S-V C T)
    foreshadowing.5:
      say: S az=DEFINITE idő=time | T végül=eventually@foreshadow-with(végül) | O@focus-before-verb engem=i+ACCUSATIVE | V@verb-after-focus igazolt=vindicate , | L2 de=but | T2 aznap=that:aznap este=evening | M2@focus-before-verb gúnnyal=derision+with | V2@verb-after-focus fogadták=receive:fogad+IMPERSONAL | O2 [ a=DEFINITE ] figyelmeztetésemet=warning+my .
      clauses: 2=main
      also:
        - ((S T) (O V) / T O V S) , L2 (T2 M2-V2 O2)
        - (S T) V , L2 (T2 M2-V2 O2) ~O
      not: engem igazolt > engem igazolta @verb-marks-definite-object / én igazolt @object-case(ACCUSATIVE) / engem igazoltam @verb-agrees
    story.1:
      say: S@verb-partner-position köd=fog | V ült=sit>lie | P a=DEFINITE folyón=river+on , | L2 s=and:s | S2 egy=INDEFINITE elárvult=forlorn alak=figure-person | V2 üldögélt=sit:üldögél , | O3@object-before-verb az=DEFINITE utolsó=last buszra=bus+for | V3@verb-after-object várva=wait+CONVERB .
      clauses: 2=main 3=under-2
    story.2:
      say: C@focus-before-verb Leó=leo | V@verb-after-focus volt=be | S az=it , | L2 s=and:s | O2@focus-before-verb azon=that+on a=DEFINITE regényen=novel+on | V2@verb-after-focus rágódott=brood , | O3 amelyet=RELATIVE+ACCUSATIVE | T3 már=already | S3 kilenc=nine kiadó=publisher | V3 elutasított=reject .
      clauses: 2=main 3=in-O2
    story.3:
      say: O a=DEFINITE kéziratot=manuscript | P@verb-partner-position a=DEFINITE padon=bench+on | V@verb-after-focus hagyta=leave-behind+he , | X2 nem=not is=even:is | V2 sejtve=suspect:sejt+CONVERB>know , | L3 hogy=that-clause | S3 az=it | T3 egy=one héten=week belül=within | V3 visszatér=return | T3b majd=later:majd .
      clauses: 3=O2
    story.4:
      say: S a=DEFINITE buszsofőr=driver:buszsofőr+bus | V megtalálta=find:megtalál+it , | T2 egy_éjszaka_alatt=overnight | V2 elolvasta=read:elolvas+it , | L3 és=and | V3 átadta=hand-verb+it | R3 a=DEFINITE lányának=daughter+his , | S4 aki=RELATIVE | C4 szerkesztő=editor | V4 volt=be .
      clauses: 2=main 3=main 4=in-R3
    story.5:
      say: S a=DEFINITE kézirat=manuscript>it | M@focus-before-verb egy=INDEFINITE szerződéssel=contract+with és=and a=DEFINITE sofőr=driver folytatást=sequel követelő=demand+PARTICIPLE üzenetével=note+with | V@verb-after-focus tért=return | Vb vissza=return+PART .
  questions:
    - Hol hagyta Leó a kéziratát? | Egy padon. | A buszon. | A könyvtárban.
    - Ki volt a szerkesztő? | A sofőr lánya. | A sofőr felesége. | Mia egyik barátja.

layers:
  title: Rétegek
  patterns:
    nested-clauses:
      name: Gondolat a gondolatban
      shape: V , hogy S , aki … V , V O
      notes: nested-clauses relative-after-noun that-clause-with(hogy)
    the-aside:
      name: Közbevetés
      shape:
        - S , meg kell mondani , V
        - S , aki mellesleg V , V
      notes: aside-after-phrase extra-information
  sentences:
    nested-clauses.1:
      say: V gyanítom=suspect+i , | L2 [ hogy=that-clause ] | S2 [ az=that ] a=DEFINITE férfi=man , | S3 aki=RELATIVE@nested-clauses | V3 eladta=sell | R3 nekünk=we+DATIVE | O3 ezt=this az=DEFINITE antik=antique órát=clock , | V2 kitalálta=fabricate | O2 az=DEFINITE egész=whole eredettörténetét=story:eredettörténet+origin+its .
      clauses: 2=O 3=in-S2
      also: V , L2 S2 , S3 (V3 R3 O3) , (V2 O2) / V , L2 O2 V2 S2 , S3 (V3 R3 O3)
      not: aki eladta > akit eladta @relative-word-form / ami eladta @animate-or-thing(aki,ami) / aki eladott @verb-marks-definite-object
    nested-clauses.2:
      say: S a=DEFINITE kurátor=curator | V beismerte=admit , | L2 [ hogy=that-clause ] | S2 a=DEFINITE váza=vase , | O3 amelyet=RELATIVE+ACCUSATIVE@nested-clauses | S3 a=DEFINITE múzeum=museum | V3 megvett=buy:megvesz , | C2 másolat=copy-imitation .
      clauses: 2=O 3=in-S2
      also: (S V) , L2 (S2 , O3 (S3 V3) , C2 / C2 S2 , O3 (S3 V3))
      not: amelyet > amely / amelyeket @relative-word-form / akit @animate-or-thing(akit,amelyet)
    nested-clauses.3:
      say: V tudod=know+you , | L2 [ hogy=that-clause ] | S2 a=DEFINITE sofőrök=driver+PLURAL , | S3 akiknek=whose-link+PLURAL@nested-clauses [ a=DEFINITE ] teherautói=truck+PLURAL | T3 tegnap=yesterday | V3 összeütköztek=collide , | T2 még=still:még | P2@verb-partner-position kórházban=hospital+in | V2 vannak=be ~-e=whether ?
      clauses: 2=O 3=in-S2
      also:
        - V , L2 S2 , S3 (T3 V3) , (T2 P2-V2) / V , L2 (T2 P2-V2) S2 , S3 (T3 V3)
        - tudod, hogy a sofőrök, akiknek tegnap összeütköztek a teherautói, még kórházban vannak-e?
        - tudod, hogy még kórházban vannak-e a sofőrök, akiknek tegnap összeütköztek a teherautói?
    nested-clauses.4:
      say: V örülök=glad:örül+i , | L2 hogy=that-clause | S2@focus-before-verb [ az=that ] a=DEFINITE fejezet=chapter | V2@verb-after-focus lett=become | C2 az=DEFINITE olvasók=reader+PLURAL kedvence=favorite , | O3 amelyet=RELATIVE+ACCUSATIVE@relative-with(amelyet) | S3 [ a=DEFINITE ] szerkesztőm=editor+my | C3 fölöslegesnek=superfluous+DATIVE | V3 tartott=consider-regard .
      clauses: 2=O 3=in-S2
      also: V , L2 S2 , O3 (S3 C3-V3) , (C2 V2) / V , L2 (S2-V2 C2) , O3 (S3 C3-V3)
    nested-clauses.5:
      say: S az=DEFINITE orvosok=doctor+PLURAL | O@verb-partner-position [ arra=that+to ] | V figyelmeztetnek=warn , | L2 hogy=that-clause | S2 [ azok=that+PLURAL>people ] , | S3 akik=RELATIVE+PLURAL@nested-clauses | M3@focus-before-verb túl=too keveset=little-amount | V3@verb-after-focus alszanak=sleep , | C2 hajlamosabbak=prone+COMPARATIVE | M2 a=DEFINITE fertőzésekre=infection+PLURAL+to .
      clauses: 2=Ob 3=in-S2
      also: (S O-V) , L2 (S2 , S3 M3 V3 , (C2 M2) / C2 M2 S2 , S3 M3 V3) / S V O , L2 S2 , S3 M3 V3 , C2 M2
      not: akik > aki / akiket @relative-word-form / kinek @relative-with(akik)
    the-aside.1:
      say: S a=DEFINITE döntés=decision , | X@aside-after-phrase meg=say:megmond+PART kell=must@extra-information mondani=say:megmond , | M@focus-before-verb túl=too gyorsan=quickly és=and [ mindenféle=any:mindenféle ] egyeztetés=consultation nélkül=without | V@verb-after-focus született=make:születik .
      also:
        - X , (S M-V) / (S M-V) , X
        - a döntés, meg kell mondani, túl gyorsan született, és mindenféle egyeztetés nélkül.
        - a döntés, meg kell mondani, mindenféle egyeztetés nélkül és túl gyorsan született.
      not: meg kell mondani > kell meg mondani / kell mondani meg @verb-partner-position / meg kell mond @verb-form-after(kell,INFINITIVE)
    the-aside.2:
      say: S [ a=DEFINITE ] bátyám=older-brother+my , | S2 aki=RELATIVE | X2 mellesleg=incidentally@extra-information | V2 ki_nem_állhatja=abhor | O2 a=DEFINITE hosszú=long beszédeket=speech+PLURAL , | T@focus-before-verb majdnem=almost két=two órán=hour át=through:át>for-duration | V@verb-after-focus beszélt=speak .
      clauses: 2=in-S
      also: S , S2 (X2 V2 O2) , T V / T V S , S2 X2 (V2 O2)
      not: mellesleg > mellett @word-for-this-sense(mellesleg,mellett) / mellékes @word-for-this-sense(mellesleg,mellékes) / mellé @word-for-this-sense(mellesleg,mellé)
    the-aside.3:
      say: S a=DEFINITE hegyi=mountain út=road , | L2 mint=as@extra-information | X2 bizonyára=probably:bizonyára | V2 emlékszik=remember+you+POLITE [ rá=it+to ] , | T télen=winter+in | M közismerten=notoriously | C alattomos=treacherous .
      also: S , L2 X2 V2 , (T M-C) / L2 X2 V2 , (S T M-C) / (S T M-C) , L2 X2 V2 / (S T) , L2 X2 V2 , M C
    the-aside.4:
      say: S az=DEFINITE anyjához=mother+her+to való=LINKER hasonlósága=resemblance+her , | X@aside-after-phrase [ és=and ] nem=not túlzok=exaggerate+i@extra-information , | C egyenesen=really:egyenesen kísérteties=uncanny .
      also: (S C) , X / X , (S C) / C , X , S
    the-aside.5:
      say: S [ a=DEFINITE ] módszerünk=method+our , | L2 [ már=already@extra-information ] ha=if | V2 lehet=may>can+one-general | C2 módszernek=method+DATIVE | V2b nevezni=call-name , | T eleinte=at-first | C meglehetősen=rather ötletszerű=haphazard | V volt=be .
      also: S , L2 (V2 C2) V2b , (T C-V) / (T S) , L2 (V2 C2) V2b , C V / (S T C-V) , L2 (V2 C2) V2b
      not: módszernek > módszer / módszerré / módszerrel @complement-case(DATIVE)
    story.1:
      say: S Leó=leo | O@verb-partner-position attól=that+from | V félt=fear-verb , | L2 hogy=that-clause | S2 a=DEFINITE barátai=friend+PLURAL+his , | S3 akik=RELATIVE+PLURAL | O3 a=DEFINITE szereplőit=character-story+PLURAL+his | V3 ihlették=inspire , | V2 zokon_veszik=resent | O2 a=DEFINITE portréjukat=portrait+their .
      clauses: 2=Ob 3=in-S2
    story.2:
      say: S a=DEFINITE regény=novel , | X@aside-after-phrase be=admit+PART kell=must ismerni=admit , | M részletesen=in-detail | V leírta=describe | O minden=all:minden hóbortjukat=idiosyncrasy+their .
    story.3:
      say: X@comment-first Leó=leo>his megrökönyödésére=consternation+to | S Novak_asszony=ms-novak , | Sb@aside-after-phrase a=DEFINITE gőgös=haughty királynő=queen modellje=model-original , | O@verb-partner-position találkozót=appointment:találkozó>see | V kért=ask-for>ask-request | R tőle=he+from .
    story.4:
      say: M@verb-partner-position úgy=thus:úgy | V gondolom=think+i , | L2 hogy=that-clause | S2 a=DEFINITE királynő=queen , | O3 akit=RELATIVE+ACCUSATIVE | S3 mindenki=everyone | C3 nehéz_természetűnek=difficult:nehéz_természetű | V3 nevez=call-name , | C2 az=DEFINITE egyetlen=sole józan=sensible szereplője=character-story+your .
      clauses: 2=O 3=in-S2
    story.5:
      say: T aztán=then | M egyetlen=sole szemrehányó=reproach szó=word nélkül=without | V@verb-before-object átadott=hand-verb+she | R neki=he+DATIVE | O egy=INDEFINITE listát=list negyven=forty helyesírási=spelling hibáról=mistake+about .
  questions:
    - Mit gondolt Novak asszony a királynőről? | Hogy józan. | Hogy kegyetlen. | Hogy unalmas.
    - Mit adott Leónak? | Egy hibalistát. | Az ügyvédje levelét. | Egy könyvet, hogy dedikálja.

near-misses:
  title: Hajszál híján
  patterns:
    deciding-factor:
      name: Amin minden múlt
      shape:
        - ha nem volna S , V+na
        - ha nincs S , V+t volna
        - M nélkül V+t volna
      notes: were-it-not-with(ha_nem_volna) were-it-not-with(nélkül)
    on-the-verge:
      name: Amihez már alig hiányzik valami
      shape:
        - S a P szélén áll
        - azon van , hogy V+jon
      notes: on-the-verge-with(szélén) on-the-verge-with(küszöbén) possessive-ending
      forms:
        - az összeomlás szélén
        - a megfejtés küszöbén
        - a sírás határán
  sentences:
    deciding-factor.1:
      say: L2 ha=if | X2 nem=not | V2 volna=be+CONDITIONAL@were-it-not-with(ha_nem_volna) | S2 az=DEFINITE éves=annual támogatás=subsidy , | S a=DEFINITE színház=theater | T [ már=already ] régen=long-ago | V bezárt=close:bezár volna=CONDITIONAL .
      also: L2 (X2-V2 S2) , (S T-V) / (S T-V) , L2 (X2-V2 S2)
      not: bezárt volna > bezár volna / bezárna volna @verb-form-before(volna,PAST) / bezárt lenne @word-for-this-sense(volna,lenne)
    deciding-factor.2:
      say: L2 ha=if | X2 nem=not | V2 lett=be volna=CONDITIONAL@were-it-not-with(ha_nem_lett_volna) | S2 [ a=DEFINITE ] bölcs=wise tanácsa=counsel+your+POLITE , | V aláírtam=sign+i volna=CONDITIONAL | O [ azt=that ] a=DEFINITE szerződést=contract .
      also: L2 (X2-V2 S2) , (V O) / (V O) , L2 (X2-V2 S2)
      not: lett volna > van volna / lesz volna / lenne volna @verb-form-before(volna,PAST)
    deciding-factor.3:
      say: L2 ha=if | X2 nem=not | V2 lenne=be+CONDITIONAL@were-it-not-with(ha_nem_lenne) | S2 a=DEFINITE mosogatás=wash:mosogat+dishes mindennapi=daily nyűge=drudgery , | C tökéletes=perfect | V@verb-after-object lenne=be+CONDITIONAL | S [ a=DEFINITE ] munkám=work-noun+my>job+my .
      also:
        - L2 (X2-V2 S2) , (C-V S) / (C-V S) , L2 (X2-V2 S2)
        - ha nem lenne a mindennapi mosogatás nyűge, tökéletes lenne a munkám.
        - ha nem lenne a mindennapi mosogatás nyűge, a munkám tökéletes lenne.
    deciding-factor.4:
      say: M [ a=DEFINITE ] kapusunk=goalkeeper+our figyelemre_méltó=remarkable fürgesége=agility nélkül=without@were-it-not-with(nélkül) | V elveszítettük=lose-game:elveszít+we volna=CONDITIONAL | O a=DEFINITE döntőt=final-match .
      also: (M V O)
      not: elveszítettük volna > elveszítettük volnánk @word-never-changes(volna) / elveszítjük volna @verb-form-before(volna,PAST) / elveszítettünk volna @verb-marks-definite-object
    deciding-factor.5:
      say: L2 ha=if | X2 nem=not | V2 volna=be+CONDITIONAL+he@were-it-not-with(ha_nem_volna) | C2 [ olyan=so-degree ] félénk=timid>timidity , | S mindenki=everyone | V tudna=know+CONDITIONAL | O [ a=DEFINITE ] zenei=music tehetségéről=aptitude+his+about .
      also: L2 X2 V2 C2 , (S-V O) / (S-V O) , L2 X2 V2 C2
    on-the-verge.1:
      say: S a=DEFINITE cég=company | P@verb-partner-position az=DEFINITE összeomlás=collapse-noun szélén=verge+on@on-the-verge-with(szélén) | V állt=stand>be , | L2 amikor=when-link | S2 egy=INDEFINITE jótevő=philanthropist | V2 kifizette=pay:kifizet | O2 [ az=DEFINITE ] adósságait=debt+PLURAL+its .
      also: (S P-V) , L2 (S2 V2 O2) / L2 (S2 V2 O2) , (S P-V)
      not: szélén > szélen @possessive-ending / szélét / széléről @location-case(SUPERESSIVE)
    on-the-verge.2:
      say: P ezekben=this+PLURAL+in a=DEFINITE folyókban=river+PLURAL+in | T egykor=formerly | S@focus-before-verb [ olyan=such:olyan ] halak=fish+PLURAL | V@verb-after-focus hemzsegtek=teem , | S2 amelyek=RELATIVE+PLURAL | T2 ma=today>now | P2@verb-partner-position a=DEFINITE kihalás=extinction szélén=verge+on@on-the-verge-with(szélén) | V2 állnak=stand>be .
      clauses: 2=in-S
      also: (P T S-V) , S2 (T2 P2-V2)
    on-the-verge.3:
      say: T [ már=already ] éppen=now:éppen | C azon=that+on>verge@on-the-verge-with(azon_van) | V@verb-after-focus voltam=be+i , | L2 hogy=that-clause | V2 megdorgáljam=rebuke+SUBJUNCTIVE+i | O2 [ az=DEFINITE ] asszisztensemet=assistant+my , | L3 amikor=when-link | V3 észrevettem=notice+i | O3 [ a=DEFINITE ] saját=own hibámat=mistake+my .
      clauses: 2=Cb
      also: T C V , L2 (V2 O2) , L3 (V3 O3) / L3 (V3 O3) , T C V , L2 (V2 O2)
      not: megdorgáljam > megdorgálni / megdorgáltam @form-needed(SUBJUNCTIVE) / megdorgáljak @verb-marks-definite-object
    on-the-verge.4:
      say: T többévi=year:többévi+several találgatás=conjecture után=after | S a=DEFINITE tudósok=scientist+PLURAL | P@verb-partner-position a=DEFINITE rejtély=mystery megfejtésének=unravel+VERBAL_NOUN küszöbén=verge:küszöb+on@on-the-verge-with(küszöbén) | V állnak=stand>be .
      also: (T S P-V)
      not: megfejtésének küszöbén > megfejteni küszöbén @form-needed(VERBAL_NOUN) / megfejtésének küszöbön @possessive-ending / megfejtését küszöbén @owner-case(DATIVE)
    on-the-verge.5:
      say: M@focus-before-verb annyira=so-degree:annyira | V@verb-after-focus örült=elated:örül+she | O a=DEFINITE hírnek=news+DATIVE , | L2 hogy=that-clause | P2@verb-partner-position a=DEFINITE sírás=cry+VERBAL_NOUN>tear határán=border+on>verge@on-the-verge-with(határán) | V2 volt=be+she .
      also: O M V , L2 P2 V2
    story.1:
      say: S Tom=tom | X már-már=almost:már-már>verge | V elaludt=fall-asleep , | L2 amikor=when-link | S2 a=DEFINITE kutyája=dog+his | M2 eszeveszetten=hysterically | V2b@verb-partner-position ugatni=bark | V2 kezdett=begin .
    story.2:
      say: L2 mivel=because:mivel | C2 képtelen=unable | V2 volt=be | V2b lecsillapítani=calm-verb | O2 az=DEFINITE állatot=animal , | M kelletlenül=reluctantly | V@verb-after-focus követte=follow+he+it | P az=DEFINITE étterembe=restaurant+to .
    story.3:
      say: P a=DEFINITE konyhában=kitchen+in | S egy=INDEFINITE megperzselt=singe+PARTICIPLE konyharuha=towel:konyharuha | X már-már=almost:már-már>about-to | V meggyulladt=catch-fire | Pb a=DEFINITE forró=hot tűzhelyen=stove+on .
    story.4:
      say: L2 ha=if | V2@verb-before-new-subject nincs=be+not | S2 a=DEFINITE hős=heroic:hős kutyája=dog+his , | S Tom=tom | O mindent=everything | V elveszített=lose volna=CONDITIONAL .
    story.5:
      say: S a=DEFINITE hős=hero-brave | L azonban=however | V ügyet_sem_vetett=ignore:ügyet_sem_vet | O a=DEFINITE tűzhelyre=stove , | L2 és=and | M2 vágyakozva=wistfully | V2 nézte=gaze | O2 a=DEFINITE hűtőszekrényt=refrigerator .
      clauses: 2=main
  questions:
    - Mi gyulladt meg kis híján? | Egy konyharuha. | Egy függöny. | Egy étlap.
    - Mi érdekelte valójában a kutyát? | A hűtőszekrény. | A füst. | Egy macska odakint.

economy:
  title: Takarékos fogalmazás
  patterns:
    leaving-out-repeats:
      name: Az ismétlődő rész elhagyása
      shape: S O V , S pedig O
      notes: repeat-left-out whereas-with(pedig) linker-after-subject
    former-and-latter:
      name: Visszautalás sorrendben
      shape:
        - az előbbi C , az utóbbi C
        - S és S O , illetve O V
      notes: former-latter-with(előbbi,utóbbi) respectively-with(illetve)
  sentences:
    leaving-out-repeats.1:
      say: S egyesek=some:egyes+people | P@focus-before-verb a=DEFINITE spontaneitásban=spontaneity+in | V@verb-after-focus találják=find:megtalál | Vb meg=find:megtalál+PART | O a=DEFINITE boldogságot=happiness , | S2 mások=other:más+PLURAL | L2 [ pedig=and:pedig@repeat-left-out ] | P2 a=DEFINITE gondosan=carefully:gondosan megtervezett=plan-verb:megtervez+PARTICIPLE napirendben=routine+in .
      clauses: 2=main
      also: (S O) P V Vb , S2 L2 P2 / S P , S2 L2 P2 V Vb O / O S P , S2 L2 P2 V Vb
      not: mások > másokat / másoknak / másokban @subject-case(NOMINATIVE)
    leaving-out-repeats.2:
      say: E [ a=DEFINITE ] húgomnak=younger-sister+my+DATIVE | M@focus-before-verb a=DEFINITE tudományhoz=science+for | V@verb-after-focus van=exist>have | S érzéke=knack+her , | E2 nekem=i+DATIVE | L2@whereas-with(pedig) [ pedig=and:pedig@repeat-left-out ] | M2@focus-last a=DEFINITE főzéshez=cooking+for .
      clauses: 2=main
      also: E (S V) M , E2 L2 M2
      not: nekem > én / engem / enyém @owner-case(DATIVE)
    leaving-out-repeats.3:
      say: S az=DEFINITE első=first kritikus=critic | C lírainak=lyrical+DATIVE | V nevezte=call-name | O a=DEFINITE regényt=novel , | S2 a=DEFINITE második=second | C2 érzelgősnek=sentimental:érzelgős+DATIVE@repeat-left-out , | S3 a=DEFINITE harmadik=third | L3 [ pedig=and:pedig ] | C3 unalmasnak=tedious+DATIVE .
      clauses: 2=main 3=main
      also: (S O) C V , S2 C2 , S3 L3 C3 / S C , S2 C2 , S3 L3 C3 V O / O S C , S2 C2 , S3 L3 C3 V
      not: érzelgősnek > érzelgőst / érzelgőssé @complement-case(DATIVE) / érzelgősnak @vowel-harmony
    leaving-out-repeats.4:
      say: R a=DEFINITE prezentációra=presentation+to | O@focus-before-verb két=two órát=hour | V@verb-after-focus szántunk=allot+we , | R2@topic-first a=DEFINITE kérdésekre=question+PLURAL+to | L2@whereas-with(pedig) [ pedig=and:pedig@repeat-left-out ] | O2@focus-last csak=only tíz=ten percet=minute .
      clauses: 2=main
      also: O V R , R2 L2 O2 / R O , R2 L2 O2 V
    leaving-out-repeats.5:
      say: V színlelhetett=feign+can+she volna=CONDITIONAL | O betegséget=illness , | L2 hogy=so-that | V2 elkerülje=avoid:elkerül+SUBJUNCTIVE | O2 az=DEFINITE értekezletet=meeting , | L3 de=but | X3 nem=not | V3 akart=want+she>choose+she@repeat-left-out .
      clauses: 3=main
      also: (V O) , L2 (V2 O2) , L3 X3 V3 / L2 (V2 O2) , (V O) , L3 X3 V3
    former-and-latter.1:
      say: V@verb-before-new-subject van=exist>have | S egy=INDEFINITE macskám=cat+my és=and egy=INDEFINITE kutyám=dog+my , | S2 [ az=DEFINITE ] előbbi=former-first@former-latter-with(előbbi,utóbbi) | C2 lusta=lazy , | S3 [ az=DEFINITE ] utóbbi=latter | L3 [ pedig=and:pedig ] | C3 energikus=energetic .
      clauses: 2=main 3=main
      also:
        - S V , S2 C2 , S3 L3 C3
        - van egy kutyám és egy macskám, az előbbi energikus, az utóbbi pedig lusta.
      not: előbbi > előbb / előtt / elöl @former-latter-with(előbbi,utóbbi)
    former-and-latter.2:
      say: P a=DEFINITE főépületben=building:főépület+main+in és=and a=DEFINITE melléképületben=annex+in | S@focus-before-verb húsz=twenty , illetve=respectively@respectively-with(illetve) tizenkét=twelve szoba=room | V@verb-after-focus van=exist>have .
      also:
        - S V P
        - a főépületben, illetve a melléképületben húsz és tizenkét szoba van.
        - a melléképületben és a főépületben tizenkét, illetve húsz szoba van.
        - a főépületben húsz, a melléképületben tizenkét szoba van.
        - a főépületben húsz, és a melléképületben tizenkét szoba van.
        - a főépületben húsz, illetve a melléképületben tizenkét szoba van.
    former-and-latter.3:
      say: L2 ha=if | V2b@verb-partner-position választanom=choose+i | V2 kell=must | O2 [ a=DEFINITE ] hízelgés=flattery és=and [ az=DEFINITE ] őszinte=candid kritika=criticism között=between , | O@focus-before-verb az=DEFINITE utóbbit=latter+ACCUSATIVE@former-latter-with(előbbi,utóbbi) | V@verb-after-focus választom=choose+i>prefer+i .
      also: L2 (O2 (V2 V2b)) , O V / O V , L2 (V2b V2 O2 / O2 V2 V2b)
      not: utóbbit > utóbbi @object-case(ACCUSATIVE) / utóbb / utána @former-latter-with(előbbi,utóbbi)
    former-and-latter.4:
      say: S [ a=DEFINITE ] fiuk=son+their és=and [ a=DEFINITE ] lányuk=daughter+their | O@focus-before-verb zoológiát=zoology , illetve=respectively@respectively-with(illetve) antropológiát=anthropology | V@verb-after-focus tanul=study .
      also:
        - O V S
        - a lányuk és a fiuk antropológiát, illetve zoológiát tanul.
        - a fiuk zoológiát, a lányuk antropológiát tanul.
        - a fiuk zoológiát, és a lányuk antropológiát tanul.
        - a fiuk zoológiát, illetve a lányuk antropológiát tanul.
    former-and-latter.5:
      say: O@object-before-verb a=DEFINITE fát=wood és=and az=DEFINITE acélt=steel is=also>both | V mérlegeltük=consider+we , | L2 de=but | S2@focus-before-verb csak=only az=DEFINITE utóbbi=latter@former-latter-with(előbbi,utóbbi) | V2@verb-after-focus volt=be | C2 kellően=sufficiently tartós=durable .
      clauses: 2=main
      also: (O V) , L2 (S2-V2 C2)
      not: utóbbi > utóbb / utána @former-latter-with(előbbi,utóbbi) / utóbbit @subject-case(NOMINATIVE)
    story.1:
      say: S Tom=tom és=and Omar=omar | V benevezett=take-part:benevez | O a=DEFINITE levesfőző=soup+cook versenyre=contest , | S2 az=DEFINITE előbbi=former-first | M2@manner-after-subject magabiztosan=confidently , | S3 az=DEFINITE utóbbi=latter | M3@manner-after-subject tévedésből=by-mistake .
      clauses: 2=main 3=main
    story.2:
      say: S Tom=tom | O@focus-before-verb ritka=rare fűszerek=spice+PLURAL tekintélyes=formidable gyűjteményét=collection | V@verb-after-focus hozta=bring , | S2 Omar=omar | L2 pedig=and:pedig | O2 egyetlen=sole hagymát=onion .
      clauses: 2=main
    story.3:
      say: X@comment-first mindenki=everyone ámulatára=amazement+to | S a=DEFINITE szakács=cook-noun és=and a=DEFINITE tanár=teacher | P@focus-before-verb a=DEFINITE második=second , illetve=respectively az=DEFINITE első=first helyen=place+on | V@verb-after-focus végzett=finish-rank .
    story.4:
      say: S Omar=omar | M@focus-before-verb döbbenten=aghast | V@verb-after-focus fedezte=discover | Vb fel=discover+PART , | L2 hogy=that-clause | O2@focus-before-verb Tom=tom tartalék=spare fazekát=pot | V2@verb-after-focus vitte=carry:visz+he | P2 a=DEFINITE zsűri=judge-contest:zsűri elé=in-front:elé>to .
      clauses: 2=O
    story.5:
      say: S Tom=tom | M nagylelkűen=magnanimous | V viselte=wear>be , | L2 hogy=that-clause | M2@focus-before-verb önmagától=self:önmaga+from | V2@verb-after-focus kapott=lose-game:kikap | V2b ki=lose-game:kikap+PART , | L3 így=so:így | S3 ő=he | V3 megtartotta=keep | O3 az=DEFINITE érmet=medal , | S4 Omar=omar | L4 pedig=and:pedig | O4 a=DEFINITE virágot=flower .
      clauses: 2=O 3=main 4=main
  questions:
    - Miért nyert Omar? | Tévedésből Tom levesét tálalta fel. | Ritka fűszereket használt. | A zsűri imádta a hagymát.
    - Mit tartott meg Omar? | A virágot. | Az érmet. | A fazekat.

the-last-word:
  title: Az utolsó szó
  patterns:
    conceding-then-returning:
      name: Elismerés, majd visszatérés a saját érvhez
      shape:
        - S ugyan C , de …
        - igaz , hogy … , mégis …
      notes: concede-return-with(ugyan,de) concede-return-with(igaz,mégis)
    all-the-more:
      name: Az ok, amely még tovább erősít
      shape:
        - S annál is C+bb , mert …
        - annál is inkább V , mert …
      notes: all-the-more-with(annál_is) form-needed(COMPARATIVE)
  sentences:
    conceding-then-returning.1:
      say: S a=DEFINITE módszer=method | X ugyan=admittedly:ugyan@concede-return-with(ugyan,de) | C elavult=outmoded , | L2 de=but | T2 még=still:még mindig=always>still | M2@focus-before-verb jobban=well+COMPARATIVE | V2@verb-after-focus működik=work-function , | M2b mint=than bármelyik=any másik=other .
      clauses: 2=main
      also: (S X C) , L2 T2 M2 V2 , M2b
      not: de > hanem @word-for-this-sense(de,hanem) / hogy / vagy @concede-return-with(ugyan,de)
    conceding-then-returning.2:
      say: C igaz=true@concede-return-with(igaz,mégis) , | L2 [ hogy=that-clause ] | S2 sok=many feladat=task | C2 automatizálható=automate+can , | S3 az=DEFINITE emberi=human ítélőképesség=judgment | L3 mégis=nevertheless>but | C3 elsődleges=paramount | V3 marad=remain .
      clauses: 2=S 3=main
      also: C , L2 (S2 C2) , ((S3 L3) C3 V3 / L3 C3 V3 S3 / L3 S3 V3 C3)
    conceding-then-returning.3:
      say: V lehet=may@concede-return-with(lehet,de) , | L2 hogy=that-clause | C2 remete=recluse , | L3 de=but | T3 [ még=yet ] soha=never | X3 nem=not | V3 tagadta=refuse:megtagad+he | V3b meg=refuse:megtagad+PART | O3 a=DEFINITE segítséget=help-noun>help | R3 egy=INDEFINITE szomszédtól=neighbor+from .
      clauses: 2=S 3=main
      also: V , L2 C2 , L3 (T3-X3-V3-V3b O3 R3)
      not: de > hanem @word-for-this-sense(de,hanem) / mint / ellenére @concede-return-with(lehet,de)
    conceding-then-returning.4:
      say: V elismerem=concede+i@concede-return-with(elismerem,de) , | L2 [ hogy=that-clause ] | C2 fáradt=tired | V2 voltál=be+you , | L3 de=but | S3 ez=this>that | X3 nem=not | C3 mentség=excuse-verb:mentség | M3 [ a=DEFINITE ] lekicsinylő=disparaging megjegyzéseidre=remark+PLURAL+your .
      clauses: 2=O 3=main
      also: V , L2 C2 V2 , L3 (S3 X3-C3 M3) / C2 V2 , V , L3 S3 X3 C3 M3
      not: de > hanem @word-for-this-sense(de,hanem) / mint / ellenére @concede-return-with(elismerem,de)
    conceding-then-returning.5:
      say: X persze=of-course@concede-return-with(persze,de) | V@verb-before-new-subject voltak=exist>have | S aggályaink=qualm+PLURAL+our , | L2 de=but | X2 [ attól=that+from>remain még=still:még>remain ] | C2 tény=fact , | L3 hogy=that-clause | S3 a=DEFINITE terv=plan | V3 sikerült=succeed .
      clauses: 2=main 3=S2
      also: (X V S) , L2 X2 C2 , L3 (S3 V3)
    all-the-more.1:
      say: S [ a=DEFINITE ] sikere=success+her | M annál=that+than>all-the-more@all-the-more-with(annál_is) [ is=also>all-the-more ] | C figyelemreméltóbb=remarkable+COMPARATIVE , | L2 mert=because | X2 nem=not>nobody | V2 volt=exist>have | S2 példaképe=model-original:példakép+her>emulate .
      also: (S M-C) , L2 (X2-V2 S2)
    all-the-more.2:
      say: S a=DEFINITE csend=silence | M annál=that+than>all-the-more@all-the-more-with(annál_is) [ is=also>all-the-more ] | C nyugtalanítóbb=unnerving+COMPARATIVE | V volt=be , | L2 mert=because | S2 a=DEFINITE ház=house | C2 tele=full | V2 volt=be | M2 gyerekekkel=child+PLURAL+with .
      also: (S M-C-V) , L2 (S2 C2-V2 M2) / S M C V , L2 (S2 M2-V2-C2)
      not: nyugtalanítóbb > nyugtalanító / legnyugtalanítóbb / több nyugtalanító @form-needed(COMPARATIVE)
    all-the-more.3:
      say: M annál=that+than>all-the-more@all-the-more-with(annál_is_inkább) [ is=also>all-the-more ] inkább=more:inkább>all-the-more | V értékelem=value-verb+i | O [ a=DEFINITE ] látogatását=visit-noun+your+POLITE , | L2 mert=because | S2 [ ön=you+POLITE ] | C2 olyan=so-degree elfoglalt=busy .
      also:
        - (M-V O) , L2 S2 C2 / V O , M , L2 S2 C2
        - annál is inkább értékelem a látogatását, mert ön nagyon elfoglalt.
        - a látogatását annál is inkább értékelem, mert ön nagyon elfoglalt.
        - értékelem a látogatását, annál is inkább, mert ön nagyon elfoglalt.
        - nagyon értékelem a látogatását, annál is inkább, mert ön olyan elfoglalt.
      not: inkább > nagyon / leginkább / sok @fixed-expression(annál_is_inkább)
    all-the-more.4:
      say: S a=DEFINITE hiba=mistake | M annál=that+than>all-the-more@all-the-more-with(annál_is) [ is=also>all-the-more ] | C ironikusabb=ironic+COMPARATIVE , | L2 mert=because | P2@focus-before-verb egy=INDEFINITE pontosságról=accuracy+about szóló=speak:szól+PARTICIPLE>about könyvben=book+in | V2@verb-after-focus szerepel=appear:szerepel .
      also: M C S , L2 P2 V2
      not: annál > minél / ahhoz / annyi @all-the-more-with(annál_is)
    all-the-more.5:
      say: M annál=that+than>all-the-more@all-the-more-with(annál_is_inkább) [ is=also>all-the-more ] inkább=more:inkább>all-the-more | S@verb-partner-position szükségünk=necessity+our>need+we | V van=exist>need | O erre=this+to a=DEFINITE könyvtárra=library , | L2 mert=because | V2@verb-before-new-subject nincs=exist+none | S2 másik=other | P2 a=DEFINITE környéken=vicinity+in .
      also: (M-S-V O) , L2 (V2 S2 P2) / (S V O / O S V) , M , L2 (V2-S2 P2)
    story.1:
      say: T tíz=ten évvel=year azután=after:azután , | L2 hogy=that-clause | P2@verb-partner-position a=DEFINITE városba=town+to | V2 érkezett=arrive , | S Mia=mia | V meghívta=invite | O az=DEFINITE összes=all barátját=friend+her | M vacsorára=dinner+to .
      clauses: 2=in-T
    story.2:
      say: T gyakran=often | V megvárattam=wait:megvárat+CAUSATIVE+i | X ugyan=admittedly:ugyan | O önöket=you-plural+POLITE , | L2 de=but | T2 ma_este=tonight | S2@focus-before-verb én=i | V2@verb-after-focus érkeztem=arrive | M2 elsőként=first+as .
      clauses: 2=main
    story.3:
      say: S a=DEFINITE barátságuk=friendship+your | M annál=that+than>all-the-more is=also>all-the-more | C értékesebb=precious+COMPARATIVE , | L2 mert=because | M2@focus-before-verb idegenként=stranger+as | V2@verb-after-focus jöttem=come+i | P2 ide=here:ide .
    story.4:
      say: M hallgatólagos=tacit megállapodás=agreement alapján=by:alapján | S senki=nobody | X sem=not:sem | V említette=mention , | L2 hogy=that-clause | S2 Leó=leo | M2 egy=one órával=hour | V2 előreállította=set-clock:előreállít+ahead | O2 Mia=mia>her karóráját=watch-noun .
      clauses: 2=O
    story.5:
      say: V lehet=may , | L2 hogy=that-clause | S2 ön=you+POLITE | X2 nem=not | T2 mindig=always | C2 pontos=punctual , | X2b@address-last kedves=dear Mia=mia , | L3 de=but | T3 mindig=always | C3 érdemes=worth | V3@verb-after-object volt=be | V3b várni=wait>wait-noun | O3 önre=you+POLITE .
      clauses: 2=S 3=main
  questions:
    - Mit ünnepelt Mia? | Hogy tíz éve él a városban. | A születésnapját. | Az új stúdióját.
    - Miért ő érkezett elsőként? | Leó átállította az óráját. | Taxival ment. | A többiek eltévedtek.
