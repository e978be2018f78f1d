people-and-things:
  title: Menschen und Dinge
  patterns:
    one-who-does:
      name: Beschreiben, was jemand oder etwas tut
      shape:
        - S V O , der … V
        - S , die … V , V C
      notes: relative-after-noun relative-word-form verb-last-in-subclause
      forms:
        - der Mann, der …
        - die Frau, die …
        - das Kind, das …
        - die Leute, die …
    thing-acted-on:
      name: Beschreiben, was mit etwas gemacht wird
      shape: S , den S … V , V C
      notes: relative-word-form object-case(ACCUSATIVE) verb-last-in-subclause
      forms:
        - der Kuchen, den …
        - die Halskette, die …
        - das Dokument, das …
        - die Souvenirs, die …
  sentences:
    one-who-does.1:
      say: S ich=i | V kenne=know-person | O einen=INDEFINITE+ACCUSATIVE Mechaniker=mechanic , | S2 der=RELATIVE+NOMINATIVE@relative-word-form | O2 alte=old Motorräder=motorcycle+PLURAL | V2 repariert=repair .
      clauses: 2=in-O
      also: O , S2 O2 V2 , V S / O V S , S2 O2 V2
      not: der > den / die @relative-word-form / wer @word-for-this-sense(der,wer)
    one-who-does.2:
      say: S die=DEFINITE Frau=woman , | S2 die=RELATIVE@relative-with(die) | P2 oben=upstairs | V2 wohnt=live:wohnen , | V ist=be | C Architektin=architect:die_Architektin .
      clauses: 2=in-S
      also: C V S , S2 P2 V2
      not: die oben wohnt > die wohnt oben @verb-last-in-subclause / der oben wohnt @relative-word-form / wer oben wohnt @word-for-this-sense(die,wer)
    one-who-does.3:
      say: V ist=be | S das=this:das | C die=DEFINITE Fähre=ferry , | S2 die=RELATIVE@relative-with(die) | P2 zur=to+DEFINITE Insel=island | V2 fährt=go:fahren ?
      clauses: 2=in-C
      also: S V C , S2 P2 V2
    one-who-does.4:
      say: S wir=we | V brauchen=need | O Freiwillige=volunteer+PLURAL , | S2 die=RELATIVE+PLURAL@relative-word-form | O2 zwei=two Sprachen=language+PLURAL | M2 fließend=fluently | V2 sprechen=speak .
      clauses: 2=in-O
      also: S V O , S2 M2 O2 V2 / O , S2 (O2 M2) V2 , V S
    one-who-does.5:
      say: S meine=my Nachbarn=neighbor+PLURAL | V haben=have | O einen=INDEFINITE+ACCUSATIVE Welpen=puppy , | S2 der=RELATIVE+NOMINATIVE@relative-word-form | T2 die=DEFINITE ganze=whole>all Nacht=night | V2 bellt=bark .
      clauses: 2=in-O
      also: O , S2 T2 V2 , V S
      not: der > den / dem / das @relative-word-form
    thing-acted-on.1:
      say: S der=DEFINITE Kuchen=pie , | O2 den=RELATIVE+ACCUSATIVE@relative-word-form | S2 Tom=tom | V2 gebacken=bake+PARTICIPLE hat=have>PERFECT , | V ist=be | C lecker=delicious .
      clauses: 2=in-S
      also: (C V S / S V C) , O2 S2 V2
      not: den Tom > der Tom / das Tom @relative-word-form / Tom @word-needed(den)
    thing-acted-on.2:
      say: S ich=i | V kann=can | O das=DEFINITE Dokument=document , | O2 das=RELATIVE@relative-with(das) | S2 Sie=you:Sie+POLITE | V2 geschickt=send+PARTICIPLE haben=have>PERFECT , | X nicht=not | Vb öffnen=open .
      clauses: 2=in-O
      also:
        - S V O X Vb , O2 S2 V2 / O , O2 S2 V2 , V S X Vb / S V X O Vb , O2 S2 V2
        - O V S X Vb , O2 S2 V2
      not: das Sie geschickt haben > Sie geschickt haben @word-needed(das) / das Sie haben geschickt @verb-last-in-subclause / dass Sie geschickt haben @word-for-this-sense(das,dass)
    thing-acted-on.3:
      say: S Sara=sara | V trägt=wear | O die=DEFINITE Halskette=necklace , | O2 die=RELATIVE@relative-with(die) | S2 Omar=omar | R2 ihr=she+DATIVE | V2 geschenkt=give:schenken+PARTICIPLE hat=have>PERFECT .
      clauses: 2=in-O
      also: S V O , O2 R2 S2 V2 / O , O2 (S2 R2) V2 , V S
    thing-acted-on.4:
      say: S der=DEFINITE Buchhalter=accountant , | O2 den=RELATIVE+ACCUSATIVE@relative-word-form | S2 wir=we | V2 eingestellt=hire+PARTICIPLE haben=have>PERFECT , | V ist=be | C sehr=very zuverlässig=reliable .
      clauses: 2=in-S
      also:
        - C V S , O2 S2 V2
        - S V C , O2 S2 V2
      not: den > der / dem @relative-word-form / wen @word-for-this-sense(den,wen)
    thing-acted-on.5:
      say: P wo=where | V sind=be | S die=DEFINITE Souvenirs=souvenir+PLURAL , | O2 die=RELATIVE+PLURAL@relative-with(die) | S2 du=you | V2 gekauft=buy+PARTICIPLE hast=have>PERFECT ?
      clauses: 2=in-S
    story.1:
      say: S Mia=mia | V kann=can | O die=DEFINITE Handschuhe=glove+PLURAL | X nicht=not | Vb finden=find , | O2 die=RELATIVE | S2 sie=she | T2 letzten=last-previous Winter=winter | V2 gestrickt=knit+PARTICIPLE hat=have>PERFECT .
      clauses: 2=in-O
    story.2:
      say: S sie=she | V fragt=ask | O Herrn_Silva=mr-silva , den=DEFINITE Nachbarn=neighbor , | S2 der=RELATIVE | O2 alles=everything | V2 bemerkt=notice .
      clauses: 2=in-O
    story.3:
      say: S ich=i | V kenne=know-person | O eine=INDEFINITE Diebin=thief:die_Diebin , | S2 die=RELATIVE | O2 weiche=soft , warme=warm Dinge=thing+PLURAL | V2 stiehlt=steal .
      clauses: 2=in-O
    story.4:
      say: P in=in seinem=his Keller=basement | V schlafen=sleep | S drei=three winzige=tiny Kätzchen=kitten+PLURAL | Pb auf=on den=DEFINITE Handschuhen=glove+PLURAL .
    story.5:
      say: S Mia=mia | V verzeiht=forgive | O der=DEFINITE+DATIVE Katzenmutter=cat+mother | L2 und=and | V2 bringt=bring | R2 ihr=she+DATIVE | X2 auch_noch=also | O2 einen=INDEFINITE Schal=scarf .
      clauses: 2=main
  questions:
    - Wo sind die Handschuhe? | In einem Keller. | In einem Garten. | Unter einem Bett.
    - Was bringt Mia der Katzenmutter? | Einen Schal. | Etwas Milch. | Ein Kissen.

arrangements:
  title: Absprachen
  patterns:
    real-condition:
      name: Eine Bedingung nennen
      shape:
        - wenn S … V , V S …
        - S V … , wenn S … V
      notes: condition-with(wenn) verb-last-after(wenn) verb-first-after-clause present-for-future
    exception-or-requirement:
      name: Die einzige Ausnahme oder Voraussetzung nennen
      shape:
        - S V , es sei denn , S V …
        - S V , solange S … V
      notes: unless-with(es_sei_denn) as-long-as-with(solange) verb-last-after(solange)
  sentences:
    real-condition.1:
      say: L2 wenn=if@condition-with(wenn) | S2 es=it+PLACEHOLDER | T2 morgen=tomorrow | V2 regnet=rain-verb , | V sagen=cancel | S wir=we | O das=DEFINITE Picknick=picnic | Vb ab=cancel+PART .
      also:
        - (S V O / O V S) Vb , L2 S2 T2 V2
        - S V O , L2 S2 T2 V2 , Vb / S V , L2 S2 T2 V2 , O Vb
        - regnet es morgen, sagen wir das Picknick ab.
      not: sagen wir > wir sagen @verb-first-after-clause / sagt wir @verb-agrees / absagen wir @split-verb(absagen)
    real-condition.2:
      say: L2 wenn=if@condition-with(wenn) | S2 Sie=you:Sie+POLITE | O2 sich=REFLEXIVE+register | T2 heute=today | V2 anmelden=register , | V bekommen=get | S Sie=you:Sie+POLITE | O [ einen=INDEFINITE ] Rabatt=discount .
      also: (S V O / O V S) , L2 S2 O2 T2 V2 / S V , L2 S2 O2 T2 V2 , O
      not: heute anmelden , bekommen Sie > heute anmelden , Sie bekommen @verb-first-after-clause / heute anmeldest , bekommen Sie / heute anmelden , bekommt Sie @verb-agrees
    real-condition.3:
      say: V rufen=call+IMPERATIVE | S@subject-after-verb Sie=you:Sie+POLITE | O mich=i+ACCUSATIVE | T sofort=immediately | Vb an=call+PART , | L2 wenn=if@condition-with(wenn) | S2 die=DEFINITE Schmerzen=pain+PLURAL | C2 schlimmer=bad:schlimm+COMPARATIVE | V2 werden=become .
      also:
        - L2 S2 C2 V2 , V S O T Vb
        - werden die Schmerzen schlimmer, rufen Sie mich sofort an.
        - V S O , L2 S2 C2 V2 , T Vb
    real-condition.4:
      say: L2 wenn=if@condition-with(wenn) | S2 Leo=leo | O2 sein=his Visum=visa | V2 bekommt=get , | V fliegt=fly | S er=he | P nach=to:nach Indien=india .
      also:
        - Leo fliegt, wenn er sein Visum bekommt, nach Indien.
        - Leo fliegt nach Indien, wenn er sein Visum bekommt.
        - wenn er sein Visum bekommt, fliegt Leo nach Indien.
        - nach Indien fliegt Leo, wenn er sein Visum bekommt.
        - bekommt Leo sein Visum, fliegt er nach Indien.
      not: wenn > ob @word-for-this-sense(wenn,ob) / wann @word-for-this-sense(wenn,wann) / dass @condition-with(wenn)
    real-condition.5:
      say: V kann=can | S ich=i | O mein=my Geld=money>refund | Vb zurückbekommen=back+get , | L2 wenn=if@condition-with(wenn) | S2 die=DEFINITE Sandalen=sandal+PLURAL | X2 nicht=not | V2 passen=fit ?
      also:
        - L2 S2 X2 V2 , V S O Vb / V S , L2 S2 X2 V2 , O Vb
        - S V O Vb , L2 S2 X2 V2
    exception-or-requirement.1:
      say: S ich=i | V rufe=call | O dich=you+ACCUSATIVE | X nicht=not | Vb an=call+PART , | L2 es_sei_denn=unless@unless-with(es_sei_denn) , | S2 es=it | V2 ist=be | C2 dringend=urgent .
      clauses: 2=main
      also: O V S X Vb , L2 , S2 V2 C2
      not: es ist dringend > es dringend ist @verb-second / ist es dringend @linker-between-clauses / es sein dringend @verb-agrees
    exception-or-requirement.2:
      say: S du=you | V kannst=can>may-allowed | O meinen=my+ACCUSATIVE Lieferwagen=van | Vb ausleihen=borrow , | L2 solange=as-long-as@as-long-as-with(solange) | S2 du=you | M2 vorsichtig=carefully | V2 fährst=drive .
      also:
        - L2 S2 M2 V2 , V S O Vb / O V S Vb , L2 S2 M2 V2 / S V , L2 S2 M2 V2 , O Vb
        - S V O , L2 S2 M2 V2 , Vb
      not: vorsichtig fährst > fährst vorsichtig @verb-last-after(solange) / vorsichtig fahren @verb-agrees / vorsichtig fahrst @stem-changes(fahren)
    exception-or-requirement.3:
      say: S wir=we | V bekommen=get | O keinen=none Tisch=table , | L2 es_sei_denn=unless@unless-with(es_sei_denn) , | S2 wir=we | V2 haben=have | O2 eine=INDEFINITE Reservierung=reservation .
      clauses: 2=main
    exception-or-requirement.4:
      say: S jedes=every>any Hostel=hostel | V ist=be | C in_Ordnung=fine-acceptable , | L2 solange=as-long-as@as-long-as-with(solange) | S2 es=it | C2 sauber=clean | V2 ist=be .
      also: L2 S2 C2 V2 , V S C / C V S , L2 S2 C2 V2 / S V , L2 S2 C2 V2 , C
      not: es sauber ist > es ist sauber / ist es sauber @verb-last-after(solange) / er sauber ist @noun-gender(Hostel,NEUTER)
    exception-or-requirement.5:
      say: S das=DEFINITE Orchester=orchestra | V spielt=play-music | P im_Freien=outdoors , | L2 es_sei_denn=unless@unless-with(es_sei_denn) , | S2 es=it>exist+PLACEHOLDER | V2 gibt=exist | O2 [ einen=INDEFINITE ] Sturm=storm .
      clauses: 2=main
      also: P V S , L2 , S2 V2 O2
    story.1:
      say: L2 wenn=if | S2 du=you | T2 am=at+DEFINITE Samstag=saturday | V2 babysittest=babysit , | V koche=cook | S ich=i | R dir=you+DATIVE | O ein=INDEFINITE Abendessen=dinner .
    story.2:
      say: S Nina=nina | V zögert=hesitate , | L2 weil=because | S2 sie=she | O2 sich=REFLEXIVE+remember | T2 noch=still | O2b an=at seine=his schreckliche=horrible Kohlsuppe=cabbage+soup | V2 erinnert=remember .
    story.3:
      say: S Sara=sara und=and ich=i | V verpassen=miss-event | O das=DEFINITE Jazzkonzert=jazz+concert , | L2 wenn=if>unless | S2 du=you | X2 nicht=not | V2 hilfst=help .
    story.4:
      say: S ich=i | V komme=come , | L2 solange=as-long-as | S2 du=you | V2 versprichst=promise , | X3 nicht=not | V3 zu=INFINITIVE kochen=cook !
      clauses: 3=O2
    story.5:
      say: T am=at+DEFINITE Samstag=saturday | V bestellt=order | S Omar=omar | O Pizza=pizza , | L2 und=and | S2 seine=his Tochter=daughter | V2 dankt=thank | O2 Nina=nina | M2 herzlich=warmly .
      clauses: 2=main
  questions:
    - Wohin wollen Omar und Sara gehen? | In ein Konzert. | Zu einer Hochzeit. | In ein Restaurant.
    - Was muss Omar versprechen? | Nicht zu kochen. | Nicht zu spät zu kommen. | Nicht zu singen.

what-happened:
  title: Was passiert ist
  patterns:
    background-and-event:
      name: Sagen, was gerade im Gange war, als etwas geschah
      shape:
        - S V gerade … , als S … V
        - während S … V , V S
      notes: progressive-with(gerade) when-with(als) verb-last-after(während)
      forms:
        - klingeln → klingelte
        - schlafen → schlief
        - betreten → betrat
    before-after-doing:
      name: Sagen, was vorher oder nachher geschieht
      shape:
        - S V … , bevor S … V
        - nachdem S … V , V S
      notes: before-with(bevor) after-with(nachdem) verb-last-in-subclause
      forms:
        - vor dem Essen → bevor ich esse
        - nach dem Essen → nachdem ich gegessen habe
        - nachdem ich gegessen hatte, ging ich
  sentences:
    background-and-event.1:
      say: S ich=i | V bügelte=iron-verb+PAST | T gerade=just>PROGRESSIVE@progressive-with(gerade) | O ein=INDEFINITE Hemd=shirt , | L2 als=when-link:als@when-with(als) | S2 das=DEFINITE Telefon=phone | V2 klingelte=ring-verb+PAST .
      also:
        - L2 S2 V2 , V S T O
        - ich bügelte ein Hemd, als das Telefon klingelte.
        - als das Telefon klingelte, bügelte ich ein Hemd.
        - als ich ein Hemd bügelte, klingelte das Telefon.
        - gerade bügelte ich ein Hemd, als das Telefon klingelte.
        - als ich gerade ein Hemd bügelte, klingelte das Telefon.
        - gerade als ich ein Hemd bügelte, klingelte das Telefon.
        - das Telefon klingelte, als ich gerade ein Hemd bügelte.
        - das Telefon klingelte, als ich ein Hemd bügelte.
        - das Telefon klingelte, gerade als ich ein Hemd bügelte.
      not: als das Telefon klingelte > wann das Telefon klingelte @word-for-this-sense(als,wann) / als klingelte das Telefon @verb-last-after(als) / als das Telefon klingelt @tense-matches-time
    background-and-event.2:
      say: S Nina=nina | V verletzte=hurt-injure+PAST | R sich=REFLEXIVE>her | O das=DEFINITE Handgelenk=wrist , | L2 während=while@background-and-event(während,verletzte) | S2 sie=she | O2 Tennis=tennis | V2 spielte=play+PAST .
      also:
        - L2 S2 O2 V2 , V (S R) O / S V R , L2 S2 O2 V2 , O / O V (S R) , L2 S2 O2 V2
        - während Nina Tennis spielte, verletzte sie sich das Handgelenk.
      not: Tennis spielte > spielte Tennis @verb-last-after(während) / Tennis spielend war @simple-form-for-progress / Tennis spielt @tense-matches-time
    background-and-event.3:
      say: S wir=we | V überquerten=cross+PAST | T gerade=just>PROGRESSIVE@progressive-with(gerade) | O die=DEFINITE Brücke=bridge , | L2 als=when-link:als | S2 der=DEFINITE Motor=engine | V2 ausging=stop:ausgehen+PAST .
      also:
        - L2 S2 V2 , V S (T O) / (T V S O / S V O T) , L2 S2 V2
        - wir überquerten die Brücke, als der Motor ausging.
        - als der Motor ausging, überquerten wir die Brücke.
        - O V S T , L2 S2 V2
    background-and-event.4:
      say: L2 während=while@background-and-event(während,betrat) | S2 alle=everyone | V2 schliefen=sleep+PAST , | V betrat=enter+PAST | S ein=INDEFINITE Einbrecher=burglar | O das=DEFINITE Haus=house .
      also:
        - S V O , L2 S2 V2 / S V , L2 S2 V2 , O
        - O V S , L2 S2 V2
      not: betrat ein Einbrecher > ein Einbrecher betrat @verb-first-after-clause / betretete ein Einbrecher @stem-changes(betreten) / betrat einen Einbrecher @subject-case(NOMINATIVE)
    background-and-event.5:
      say: O was=what | V machten=do+PAST | S Sie=you:Sie+POLITE | T [ gerade=just>PROGRESSIVE@progressive-with(gerade) ] , | L2 als=when-link:als | S2 Sie=you:Sie+POLITE | O2 die=DEFINITE Explosion=explosion | V2 hörten=hear+PAST ?
      also: L2 S2 O2 V2 , O V S T
    before-after-doing.1:
      say: V wasch=wash+IMPERATIVE | R [ dir=you+DATIVE>your ] | O die=DEFINITE Hände=hand+PLURAL , | L2 bevor=before:bevor@before-with(bevor) | S2 du=you | O2 die=DEFINITE Wunde=wound | V2 berührst=touch .
      also: L2 S2 O2 V2 , V R O / V R , L2 S2 O2 V2 , O
      not: bevor du die Wunde berührst > vor du die Wunde berührst @word-for-this-sense(bevor,vor) / bevor du berührst die Wunde @verb-last-after(bevor) / bevor du die Wunde berühren @verb-agrees
    before-after-doing.2:
      say: L2 nachdem=after:nachdem@after-with(nachdem) | S2 Mia=mia | O2 ihren=her Koffer=suitcase | V2 ausgepackt=unpack+PARTICIPLE hatte=have>PAST_PERFECT , | V machte=make+PAST>take | S sie=she | O ein=INDEFINITE kurzes=short Nickerchen=nap .
      also:
        - nachdem sie ihren Koffer ausgepackt hatte, machte Mia ein kurzes Nickerchen.
        - Mia machte ein kurzes Nickerchen, nachdem sie ihren Koffer ausgepackt hatte.
        - Mia machte, nachdem sie ihren Koffer ausgepackt hatte, ein kurzes Nickerchen.
      not: nachdem > nach @word-for-this-sense(nachdem,nach) / danach @word-for-this-sense(nachdem,danach) / nachher @word-for-this-sense(nachdem,nachher)
    before-after-doing.3:
      say: S ich=i | V prüfe=check | T immer=always | O die=DEFINITE Wettervorhersage=forecast , | L2 bevor=before:bevor@before-with(bevor) | S2 ich=i | V2 angeln=fish-verb gehe=go .
      also: L2 S2 V2 , V S (T O) / (S V O T / O V S T / T V S O) , L2 S2 V2 / T L2 S2 V2 , V S O / S V , L2 S2 V2 , T O / S V T , L2 S2 V2 , O
      not: ich angeln gehe > ich gehe angeln / gehe ich angeln @verb-last-after(bevor) / angeln gehen @word-needed(ich)
    before-after-doing.4:
      say: L2 nachdem=after:nachdem@after-with(nachdem) | S2 die=DEFINITE Butter=butter | V2 geschmolzen=melt+PARTICIPLE ist=be>PERFECT , | V füge=add+IMPERATIVE | O die=DEFINITE anderen=other Zutaten=ingredient+PLURAL | Vb hinzu=add+PART .
      also: V O Vb , L2 S2 V2 / V , L2 S2 V2 , O Vb
    before-after-doing.5:
      say: S sie=they | V besprachen=discuss+PAST | O den=DEFINITE+ACCUSATIVE Vertrag=contract>agreement , | L2 bevor=before:bevor@before-with(bevor) | S2 sie=they | O2 ihn=he+ACCUSATIVE>it | V2 unterschrieben=sign+PAST .
      also:
        - L2 S2 O2 V2 , V S O / O V S , L2 S2 O2 V2
        - bevor sie den Vertrag unterschrieben, besprachen sie ihn.
    story.1:
      say: S Leo=leo | V wartete=wait+PAST | M mit=with Mia=mia | P am=at+DEFINITE Flughafen=airport , | L2 als=when-link:als | S2 er=he | O2 ein=INDEFINITE Problem=problem | V2 bemerkte=notice+PAST .
    story.2:
      say: L2 bevor=before:bevor | S2 ich=i | O2 das=DEFINITE Haus=house>home | V2 verließ=leave+PAST , | V@verb-first-after-clause habe=have>PERFECT | S@subject-after-verb-second ich=i | O meinen=my Pass=passport | P an=at>in einen=INDEFINITE sicheren=safe Ort=place | Vb gelegt=put+PARTICIPLE , | L3 aber=but | P3 wohin=where-to>where ?
      clauses: 3=main
    story.3:
      say: L2 nachdem=after:nachdem | S2 Mia=mia | O2 sein=his ganzes=whole>all Gepäck=luggage | V2 durchsucht=search-through+PARTICIPLE hatte=have>PAST_PERFECT , | V seufzte=sigh+PAST | S sie=she | L3 und=and | V3 setzte=sit-down+PAST sich=REFLEXIVE .
      clauses: 3=main
    story.4:
      say: S Leo=leo | V rief=call:rufen+PAST | T gerade=just>PROGRESSIVE | O ein=INDEFINITE Taxi=taxi , | L2 als=when-link:als | S2 sie=she | M2 plötzlich=suddenly | V2 kicherte=giggle+PAST .
    story.5:
      say: O was=what | V hältst=hold | S du=you | X denn=PARTICLE | P in=in der=DEFINITE anderen=other Hand=hand ?
  questions:
    - Wo war der Pass? | In Leos Hand. | In Leos Gepäck. | Bei Leo zu Hause.
    - Was machte Leo gerade, als Mia kicherte? | Er rief ein Taxi. | Er kaufte ein Ticket. | Er öffnete einen Koffer.

goals:
  title: Ziele
  patterns:
    own-purpose:
      name: Sagen, wozu man etwas tut
      shape:
        - S V … , um … zu V
        - um … zu V , V S
      notes: purpose-with(um_…_zu) infinitive-last shared-subject
      forms:
        - eröffnen → um zu eröffnen
        - abbauen → um abzubauen
    purpose-for-others:
      name: Etwas tun, damit andere etwas können
      shape: S V … , damit S … V
      notes: purpose-for-other-with(damit) verb-last-after(damit)
  sentences:
    own-purpose.1:
      say: S Tom=tom | V spart=save-money | O [ Geld=money ] , | L2 um=so-that:um_…_zu@purpose-with(um_…_zu) | O2 ein=INDEFINITE Restaurant=restaurant | V2 zu=INFINITIVE eröffnen=open:eröffnen .
      also: L2 O2 V2 , V S O
      not: um > für / zu / damit @purpose-with(um_…_zu)
    own-purpose.2:
      say: S ich=i | V mache=do | O Yoga=yoga , | L2 um=so-that:um_…_zu@purpose-with(um_…_zu) | O2 Stress=stress | V2 abzubauen=reduce:abbauen+INFINITIVE@split-verb(abbauen) .
      also: L2 O2 V2 , V S O / O V S , L2 O2 V2 / S V , L2 O2 V2 , O
      not: abzubauen > abbauen / abbaue @fixed-pair(um,zu) / zu abbauen @word-before-word(ab,zu)
    own-purpose.3:
      say: S Nina=nina | V lernt=learn>study | M fleißig=hard-adv , | L2 um=so-that:um_…_zu@purpose-with(um_…_zu) | O2 ein=INDEFINITE Stipendium=scholarship | V2 zu=INFINITIVE bekommen=get .
      also:
        - L2 O2 V2 , V S M / M V S , L2 O2 V2
        - S V , L2 O2 V2 , M
    own-purpose.4:
      say: S wir=we | V sind=be>PERFECT | P auf=on den=DEFINITE+ACCUSATIVE Hügel=hill | Vb gestiegen=climb:steigen+PARTICIPLE , | L2 um=so-that:um_…_zu@purpose-with(um_…_zu) | O2 den=DEFINITE+ACCUSATIVE Sonnenaufgang=sunrise | V2 zu=INFINITIVE sehen=see>watch .
      also: L2 O2 V2 , V S P Vb / P V S Vb , L2 O2 V2 / S V , L2 O2 V2 , P Vb
    own-purpose.5:
      say: V drücken=press+IMPERATIVE | S@subject-after-verb Sie=you:Sie+POLITE | O die=DEFINITE grüne=green Taste=button , | L2 um=so-that:um_…_zu@purpose-with(um_…_zu) | O2 die=DEFINITE Zahlung=payment | V2 zu=INFINITIVE bestätigen=confirm .
      also: L2 O2 V2 , V S O / V S , L2 O2 V2 , O
      not: die Zahlung zu bestätigen > zu bestätigen die Zahlung @infinitive-last / die Zahlung bestätigen @fixed-pair(um,zu) / die Zahlung zu bestätigt @verb-form-after(zu,INFINITIVE)
    purpose-for-others.1:
      say: V sprechen=speak+IMPERATIVE | S@subject-after-verb Sie=you:Sie+POLITE | M langsam=slowly , | L2 damit=so-that@purpose-for-other-with(damit) | S2 ich=i | O2 alles=everything | V2 übersetzen=translate kann=can .
      also: L2 S2 O2 V2 , V S M
      not: damit > um / für / um zu @purpose-for-other-with(damit)
    purpose-for-others.2:
      say: S Omar=omar | V schloss=close+PAST | O die=DEFINITE Vorhänge=curtain+PLURAL , | L2 damit=so-that@purpose-for-other-with(damit) | S2 Sara=sara | V2 schlafen=sleep konnte=can+PAST .
      also: L2 S2 V2 , V S O / O V S , L2 S2 V2 / S V , L2 S2 V2 , O
      not: schlafen konnte > konnte schlafen @verb-last-after(damit) / zu schlafen konnte @plain-verb-with(können) / schlafen können @verb-agrees
    purpose-for-others.3:
      say: S ich=i | V halte=hold | O die=DEFINITE Leiter=ladder , | L2 damit=so-that@purpose-for-other-with(damit) | S2 Sie=you:Sie+POLITE | X2 nicht=not | V2 fallen=fall .
      also: L2 S2 X2 V2 , V S O / O V S , L2 S2 X2 V2 / S V , L2 S2 X2 V2 , O
      not: damit Sie nicht fallen > damit Sie fallen nicht @verb-last-after(damit) / um Sie nicht fallen @purpose-for-other-with(damit) / damit Sie nicht fällst @verb-agrees
    purpose-for-others.4:
      say: S wir=we | V flüstern=whisper , | L2 damit=so-that@purpose-for-other-with(damit) | S2 die=DEFINITE Kinder=child+PLURAL | O2 uns=we+ACCUSATIVE | X2 nicht=not | V2 hören=hear .
      also: S V , L2 O2 S2 X2 V2 / L2 (S2 O2) X2 V2 , V S
    purpose-for-others.5:
      say: S sie=she | V zeichnete=draw+PAST | O ein=INDEFINITE Diagramm=diagram , | L2 damit=so-that@purpose-for-other-with(damit) | S2 alle=everyone | O2 [ es=it ] | V2 verstehen=understand konnten=can+PAST .
      also: (S V O / O V S) , L2 (O2 S2) V2 / L2 (S2 O2) V2 , V S O
    story.1:
      say: S Tom=tom | V verkauft=sell | O seinen=his Lieferwagen=van , | L2 um=so-that:um_…_zu | O2 die=DEFINITE Ausstattung=equipment:die_Ausstattung für=for sein=his neues=new Restaurant=restaurant | V2 zu=INFINITIVE kaufen=buy .
    story.2:
      say: T am=at+DEFINITE ersten=first Abend=evening | V gibt=exist | S es=it>exist+PLACEHOLDER | P im=in+DEFINITE Viertel=neighborhood | O keinen=none Strom=electricity .
    story.3:
      say: S Herr_Silva=mr-silva | V bringt=bring | O Kerzen=candle+PLURAL , | L2 damit=so-that | S2 Tom=tom | V2 kochen=cook kann=can .
    story.4:
      say: S das=DEFINITE einzige=only-adj helle=bright Fenster=window in=in der=DEFINITE Straße=street | V lockt=attract | T bald=soon | O eine=INDEFINITE neugierige=curious Menschenmenge=crowd | Vb an=attract+PART .
    story.5:
      say: T am=at+DEFINITE nächsten=next Abend=evening | V schaltet=turn-off | S Tom=tom | O das=DEFINITE Licht=light-lamp | X selbst=self | Vb aus=turn-off+PART .
  questions:
    - Was verkauft Tom? | Seinen Lieferwagen. | Seinen Herd. | Seine Wohnung.
    - Was lockt die Leute ins Restaurant? | Das Licht im Fenster. | Der Duft des Essens. | Die niedrigen Preise.

passing-it-on:
  title: Weitersagen
  patterns:
    reporting-statements:
      name: Wiedergeben, was jemand gesagt hat
      shape: S hat gesagt , dass S … V
      notes: that-clause-with(dass) reported-tense-stays verb-last-after(dass)
      forms:
        - „Ich bin müde.“ → Sie hat gesagt, dass sie müde ist.
        - „Ich bin müde.“ → Sie sagte, sie sei müde.
    question-inside:
      name: Eine Frage in einen Satz einbauen
      shape:
        - S V , wo S … V
        - S V , ob S … V
      notes: indirect-question-order indirect-question-with(ob) verb-last-in-subclause
      forms:
        - Wo ist sie? → …, wo sie ist
        - Kommt er? → …, ob er kommt
  sentences:
    reporting-statements.1:
      say: S Sara=sara | V hat=have>PERFECT | Vb gesagt=say+PARTICIPLE , | L2 dass=that-clause | S2 sie=she | C2 erschöpft=exhausted | V2 ist=be@reported-tense-stays .
      clauses: 2=O
      also:
        - L2 S2 C2 V2 , V S Vb
        - Sara hat gesagt, sie ist erschöpft.
        - sie ist erschöpft, hat Sara gesagt.
      not: erschöpft ist > ist erschöpft @verb-last-after(dass) / erschöpft bin / erschöpft sein @verb-agrees
    reporting-statements.2:
      say: S der=DEFINITE Vermieter=landlord | V hat=have>PERFECT | R mir=i+DATIVE | Vb gesagt=tell+PARTICIPLE , | L2 dass=that-clause | S2 Strom=electricity | P2 in=in der=DEFINITE+DATIVE Miete=rent-noun | V2 enthalten=include+PARTICIPLE ist=be@reported-tense-stays .
      clauses: 2=O
      also:
        - (S V R / R V S) Vb , L2 (S2 P2) V2 / L2 (S2 P2) V2 , V (S R) Vb
        - der Vermieter hat mir gesagt, Strom ist in der Miete enthalten.
        - der Vermieter hat mir gesagt, in der Miete ist Strom enthalten.
        - Strom ist in der Miete enthalten, hat mir der Vermieter gesagt.
        - Strom ist in der Miete enthalten, hat der Vermieter mir gesagt.
    reporting-statements.3:
      say: S Nina=nina | V sagt=say , | L2 dass=that-clause@that-clause-with(dass) | S2 sie=she | M2 gegen=against Erdnüsse=peanut+PLURAL | C2 allergisch=allergic | V2 ist=be .
      clauses: 2=O
      also:
        - S V , L2 S2 C2 (M2 V2) / L2 S2 (M2 C2) V2 , V S
        - Nina sagt, sie ist gegen Erdnüsse allergisch.
        - Nina sagt, sie ist allergisch gegen Erdnüsse.
        - sie ist gegen Erdnüsse allergisch, sagt Nina.
        - sie ist allergisch gegen Erdnüsse, sagt Nina.
      not: dass > das @word-for-this-sense(dass,das) / was / als @that-clause-with(dass)
    reporting-statements.4:
      say: S du=you | V hast=have>PERFECT | R mir=i+DATIVE | Vb gesagt=tell+PARTICIPLE , | L2 dass=that-clause | S2 die=DEFINITE Soße=sauce | X2 nicht=not | C2 scharf=spicy | V2 ist=be@reported-tense-stays !
      clauses: 2=O
      also:
        - R V S Vb , L2 S2 X2 C2 V2 / L2 S2 X2 C2 V2 , V S R Vb
        - du hast mir gesagt, die Soße ist nicht scharf!
        - die Soße ist nicht scharf, hast du mir gesagt!
      not: nicht scharf ist > ist nicht scharf / nicht ist scharf @verb-last-after(dass) / nicht scharf sind @verb-agrees
    reporting-statements.5:
      say: S die=DEFINITE Fluggesellschaft=airline | V teilte=announce+PAST | Vb mit=announce+PART , | L2 dass=that-clause@that-clause-with(dass) | S2 der=DEFINITE Flug=flight | O2 Verspätung=delay>late | V2 haben=have>be werde=FUTURE+SUBJUNCTIVE@hearsay-with(werde) .
      clauses: 2=O
      also:
        - L2 S2 O2 V2 , V S Vb
        - die Fluggesellschaft teilte mit, der Flug werde Verspätung haben.
        - der Flug werde Verspätung haben, teilte die Fluggesellschaft mit.
    question-inside.1:
      say: V wissen=know | S Sie=you:Sie+POLITE , | P2 wo=where | S2 die=DEFINITE nächste=near-adj+SUPERLATIVE Apotheke=pharmacy | V2 ist=be@indirect-question-order ?
      clauses: 2=O
      also: S V , P2 S2 V2
      not: die nächste Apotheke ist > ist die nächste Apotheke @indirect-question-order / die nächste Apotheke @word-needed(ist) / die nächste Apotheke sind @verb-agrees
    question-inside.2:
      say: S Mia=mia | V hat=have>PERFECT | Vb gefragt=ask+PARTICIPLE , | L2 ob=whether@indirect-question-with(ob) | S2 die=DEFINITE Lieferung=delivery | C2 kostenlos=free-of-charge | V2 ist=be .
      clauses: 2=O
      also: L2 S2 C2 V2 , V S Vb
      not: ob > wenn @word-for-this-sense(ob,wenn) / dass @indirect-question-with(ob) / ob dass @word-not-needed(dass)
    question-inside.3:
      say: S ich=i | V weiß=know>remember | X@negation-after-verb nicht=not mehr=more , | O2 wie_viel=how-much | S2 die=DEFINITE Versicherung=insurance | V2 kostet=cost@indirect-question-order .
      clauses: 2=O
      also: O2 S2 V2 , V S X
      not: die Versicherung kostet > kostet die Versicherung @indirect-question-order / die Versicherung kosten / die Versicherung kostest @verb-agrees
    question-inside.4:
      say: S die=DEFINITE Professorin=professor:die_Professorin | V hat=have>PERFECT | Vb erklärt=explain+PARTICIPLE , | M2 warum=why | S2 das=DEFINITE Experiment=experiment | V2 gescheitert=fail+PARTICIPLE ist=be>PERFECT@indirect-question-order .
      clauses: 2=O
      also: M2 S2 V2 , V S Vb
    question-inside.5:
      say: V könnten=can+SUBJUNCTIVE | S Sie=you:Sie+POLITE | Vb nachsehen=check:nachsehen , | L2 ob=whether@indirect-question-with(ob) | S2 mein=my Paket=package | V2 angekommen=arrive+PARTICIPLE ist=be>PERFECT ?
      clauses: 2=O
    story.1:
      say: S Leo=leo | V erzählt=tell:erzählen | R Tom=tom , | L2 dass=that-clause | T2 heute_Abend=tonight | S2 ein=INDEFINITE berühmter=famous Restaurantkritiker=restaurant+critic | V2 kommt=come .
      clauses: 2=O
    story.2:
      say: S Tom=tom | V weiß=know | X@negation-after-verb nicht=not , | C2 wer=who | S2 der=DEFINITE Kritiker=critic | V2 ist=be , | L3 deshalb=so | V3 bekommt=get | S3 jeder=every Gast=guest | O3 ein=INDEFINITE kostenloses=free-of-charge Dessert=dessert .
      clauses: 2=O 3=main
    story.3:
      say: T um=at:um Mitternacht=midnight | V ruft=call | S Leo=leo | Vb an=call+PART | L2 und=and | V2 fragt=ask , | L3 ob=whether | S3 der=DEFINITE Abend=evening | M3 gut=well | V3 gelaufen=run+PARTICIPLE>go ist=be>PERFECT .
      clauses: 2=main 3=O2
    story.4:
      say: S alle=everyone | V waren=be+PAST | C begeistert=delighted , | L2 aber=but | S2 welcher=which Gast=guest | V2 war=be+PAST | C2 der=DEFINITE Kritiker=critic ?
      clauses: 2=main
    story.5:
      say: X tut_mir_leid=sorry:tut_mir_leid , | S ich=i | V habe=have>PERFECT | O das=DEFINITE Datum=date | Vb verwechselt=confuse-mix-up+PARTICIPLE , | S2 die=DEFINITE Kritikerin=critic:die_Kritikerin | V2 kommt=come | T2 erst=only:erst morgen=tomorrow .
      clauses: 2=main
  questions:
    - Was bekommt jeder Gast von Tom? | Ein Dessert. | Einen Kaffee. | Einen Rabatt.
    - Warum entschuldigt sich Leo? | Er hat sich im Tag geirrt. | Er hat vergessen zu bezahlen. | Er hat Tom geweckt.

at-work:
  title: Bei der Arbeit
  patterns:
    asking-someone-to:
      name: Jemanden um etwas bitten oder zu etwas auffordern
      shape:
        - S V O , … zu V
        - S möchte , dass S … V
      notes: ask-someone-with(zu) infinitive-last ask-someone-with(dass)
      forms:
        - liefern → zu liefern
        - vorbereiten → vorzubereiten
    how-long-since:
      name: Sagen, wie lange und seit wann
      shape: S V seit T
      notes: since-with(seit) present-for-continuing preposition-takes-case(seit,DATIVE)
      forms:
        - ein Jahr → seit einem Jahr
        - sechs Jahre → seit sechs Jahren
  sentences:
    asking-someone-to.1:
      say: S Frau_Novak=ms-novak | V hat=have>PERFECT | O Mia=mia | Vb gebeten=ask-request+PARTICIPLE , | O2 eine=INDEFINITE Präsentation=presentation | V2 vorzubereiten=prepare+INFINITIVE@ask-someone-with(zu) .
      clauses: 2=Ob
      not: vorzubereiten > vorbereiten / vorbereitet @ask-someone-with(zu) / zu vorbereiten @word-before-word(vor,zu)
    asking-someone-to.2:
      say: S meine=my Chefin=boss:die_Chefin | V hat=have>PERFECT | O mich=i+ACCUSATIVE | Vb aufgefordert=tell-instruct+PARTICIPLE , | O2 die=DEFINITE Website=website | V2 zu=INFINITIVE@ask-someone-with(zu) aktualisieren=update .
      clauses: 2=Ob
      also: O V S Vb , O2 V2
      not: die Website zu aktualisieren > zu aktualisieren die Website @infinitive-last / die Website aktualisieren @word-needed(zu) / die Website zu aktualisiere @verb-form-after(zu,INFINITIVE)
    asking-someone-to.3:
      say: V möchten=want:möchten | S Sie=you:Sie+POLITE , | L2 dass=that-clause@ask-someone-with(dass) | S2 ich=i | O2 an=at@verb-takes-preposition(teilnehmen,an) der=DEFINITE+DATIVE Besprechung=meeting | V2 teilnehme=attend ?
      clauses: 2=O
      also: S V , L2 S2 O2 V2
      not: dass ich > mich / ich @word-needed(dass) / dass mich @subject-case(NOMINATIVE)
    asking-someone-to.4:
      say: S Omar=omar | V forderte=tell-instruct+PAST | O seine=his Schüler=student:der_Schüler+PLURAL | Vb auf=tell-instruct+PART , | O2 ihn=he+ACCUSATIVE | X2 nicht=not | V2 zu=INFINITIVE@ask-someone-with(zu) unterbrechen=interrupt .
      clauses: 2=Ob
    asking-someone-to.5:
      say: V bitten=ask-request+IMPERATIVE | S@subject-after-verb Sie=you:Sie+POLITE | O sie=they | X@adverb-after-verb [ doch=SOFTENER>please ] , | O2 die=DEFINITE Ware=goods | T2 am=at+DEFINITE Montag=monday | V2 zu=INFINITIVE@ask-someone-with(zu) liefern=deliver .
      clauses: 2=Ob
      also: V S O X , T2 O2 V2
    how-long-since.1:
      say: S Sara=sara | V arbeitet=work@present-for-continuing | T seit=since>for-duration@since-with(seit) sechs=six Jahren=year+PLURAL+DATIVE | P in=in dieser=this Klinik=clinic .
      also: T V S P / P V S T / S V P T
      not: seit sechs Jahren > seit sechs Jahre @preposition-takes-case(seit,DATIVE) / von sechs Jahren / vor sechs Jahren @since-with(seit)
    how-long-since.2:
      say: T wie_lange=how-long | V sind=be@present-for-continuing | S Sie=you:Sie+POLITE | X [ schon=already ] | C Journalist=journalist ?
      also: T X V S C
    how-long-since.3:
      say: S wir=we | V warten=wait@present-for-continuing | T seit=since@since-with(seit) Dienstag=tuesday | O auf=on>for@verb-takes-preposition(warten,auf) Ihre=your:Ihr+POLITE Entscheidung=decision .
      also: T V S O / O V S T / S V O T
      not: warten seit > sind wartend seit @present-for-continuing / warten von @since-with(seit) / wartet seit @verb-agrees
    how-long-since.4:
      say: S er=he | V ist=be@present-for-continuing | C arbeitslos=unemployed , | L2 seit=since@since-with(seit) | S2 die=DEFINITE Fabrik=factory | V2 geschlossen=close+PARTICIPLE hat=have>PERFECT .
      also: L2 S2 V2 , V S C / C V S , L2 S2 V2 / S V , L2 S2 V2 , C
    how-long-since.5:
      say: S ich=i | V analysiere=analyze@present-for-continuing | O diese=this Ergebnisse=result+PLURAL | T seit=since>for-duration@since-with(seit) drei=three Stunden=hour+PLURAL .
      also: T V S O / O V S T / S V T O
      not: seit drei Stunden > vor drei Stunden / von drei Stunden @since-with(seit) / drei Stunden seit @word-before-noun(seit)
    story.1:
      say: S Frau_Novak=ms-novak | V bittet=ask-request | O Mia=mia , | O2 ein=INDEFINITE Logo=logo für=for eine=INDEFINITE Bäckerei=bakery | V2 zu=INFINITIVE entwerfen=design-verb .
      clauses: 2=Ob
    story.2:
      say: S ich=i | V zeichne=draw | T seit=since Montag=monday , | L2 und=and | S2 jede=every Idee=idea | V2 ist=be | C2 unbrauchbar=useless !
      clauses: 2=main
    story.3:
      say: S Frau_Novak=ms-novak | V lehnt=reject | O zehn=ten Zeichnungen=drawing+PLURAL | Vb ab=reject+PART , | V2 starrt=stare | L2 aber=but | P2 auf=on>at einen=INDEFINITE schlichten=plain braunen=brown Kreis=circle .
      clauses: 2=main
    story.4:
      say: S ich=i | V möchte=want:möchten , | L2 dass=that-clause | S2 Sie=you:Sie+POLITE | R2 dem=DEFINITE+DATIVE Bäcker=baker | O2 diesen=this großartigen=magnificent Keks=cookie | V2 schicken=send .
      clauses: 2=O
    story.5:
      say: S Mia=mia | V nickt=nod | L2 und=and | V2 dankt=thank | M2 heimlich=secretly | O2 der=DEFINITE+DATIVE Kaffeetasse=coffee+cup , | S3 die=RELATIVE | O3 den=DEFINITE Abdruck=mark | V3 hinterlassen=leave-behind:hinterlassen+PARTICIPLE hat=have>PERFECT .
      clauses: 2=main 3=in-O2
  questions:
    - Wer braucht ein Logo? | Ein Bäcker. | Ein Arzt. | Ein Friseur.
    - Woher stammt der braune Kreis? | Von einer Kaffeetasse. | Von einem kaputten Stift. | Von einem Schokoladenkeks.

then-and-now:
  title: Früher und heute
  patterns:
    past-habits:
      name: Über frühere Gewohnheiten sprechen
      shape:
        - früher hat S … Vb
        - S V früher …
      notes: past-habit-with(früher) subject-after-verb-second
      forms:
        - ich spiele → früher habe ich gespielt
        - er entwirft → früher entwarf er
    start-stop-become:
      name: Anfangen, aufhören und werden
      shape:
        - S hat angefangen , … zu V
        - S wird C
      notes: start-stop-with(anfangen) verb-linker(zu) become-with(werden)
      forms:
        - anfangen → hat angefangen
        - aufhören → hat aufgehört
        - werden → wird, wurde, ist geworden
  sentences:
    past-habits.1:
      say: T früher=formerly+HABITUAL@past-habit-with(früher) | V habe=have>PERFECT | S ich=i | Tb jeden=every Tag=day | O Flöte=flute | Vb gespielt=play-music+PARTICIPLE .
      also:
        - (S V T Tb O / O V S T Tb / Tb V S T O) Vb
        - (T V S O Tb / S V T O Tb) Vb
      not: früher habe ich > früher ich habe @subject-after-verb-second / bevor habe ich @past-habit-with(früher) / früher bin ich @auxiliary-choice(spielen,haben)
    past-habits.2:
      say: S Herr_Silva=mr-silva | V entwarf=design-verb+PAST | T früher=formerly+HABITUAL@past-habit-with(früher) | O Motoren=engine+PLURAL für=for Schiffe=ship+PLURAL .
      also: T V S O / O V S T
      not: entwarf > entwirft @tense-matches-time / entwerfte @stem-changes(entwerfen) / entwarfen @verb-agrees
    past-habits.3:
      say: T früher=formerly+HABITUAL@past-habit-with(früher) | V sind=be>PERFECT | S wir=we | P in_der_Nähe=near des=DEFINITE+GENITIVE Wasserfalls=waterfall | Vb geschwommen=swim+PARTICIPLE .
      also: (S V T P / P V S T) Vb
    past-habits.4:
      say: V haben=have>PERFECT | S Sie=you:Sie+POLITE | T früher=formerly+HABITUAL@past-habit-with(früher) | O Postkarten=postcard+PLURAL | Vb gesammelt=collect+PARTICIPLE ?
      also: S V T O Vb
      not: Postkarten gesammelt > gesammelt Postkarten @second-verb-last / Postkarten sammeln / Postkarten zu sammeln @form-needed(PARTICIPLE)
    past-habits.5:
      say: T früher=formerly+HABITUAL@past-habit-with(früher) | V haben=have>PERFECT | S meine=my Eltern=parent | O ihre=their Tür=door | X nicht=not | Vb abgeschlossen=lock+PARTICIPLE .
      also: (S V (T O) / O V S T) X Vb / (S V T / T V S) X O Vb
    start-stop-become.1:
      say: S Mia=mia | V hat=have>PERFECT | Vb angefangen=start+PARTICIPLE@start-stop-with(anfangen) , | P2 ins=into+DEFINITE Fitnessstudio=gym | V2 zu=INFINITIVE gehen=go .
      clauses: 2=O
      also: S V P2 V2 Vb
      not: zu gehen > gehen / gehend @verb-linker(zu) / zu geht @verb-form-after(zu,INFINITIVE)
    start-stop-become.2:
      say: V hat=have>PERFECT | S eure=your:euer Tochter=daughter | Vb aufgehört=stop-doing+PARTICIPLE@start-stop-with(aufhören) , | T2 nachts=at+night | V2 zu=INFINITIVE husten=cough ?
      clauses: 2=O
      also: V S T2 (Vb V2) / S V Vb , T2 V2
    start-stop-become.3:
      say: S Nina=nina | V will=want | T nach=after dem=DEFINITE+DATIVE Abschluss=graduation | C Forscherin=researcher:die_Forscherin | Vb werden=become@become-with(werden) .
      also: (T V S C / C V S T) Vb
      not: werden > bekommen @word-for-this-sense(werden,bekommen) / zu werden @plain-verb-with(wollen) / geworden @form-needed(INFINITIVE)
    start-stop-become.4:
      say: S ich=i | V habe=have>PERFECT | Vb aufgehört=stop-doing+PARTICIPLE@start-stop-with(aufhören) , | V2 mich=REFLEXIVE zu=INFINITIVE rasieren=shave , | L3 weil=because | S3 ich=i | O3 einen=INDEFINITE Bart=beard | V3 wollte=want+PAST .
      clauses: 2=O
      also: L3 S3 O3 V3 , V S Vb , V2 / S V , L3 S3 O3 V3 , Vb , V2
    start-stop-become.5:
      say: S das=DEFINITE Klima=climate | P@place-after-subject in=in dieser=this Region=region | V wird=become@become-with(werden) | C trockener=dry+COMPARATIVE .
      also: P V S C / S V P C / C V S P
      not: wird > bekommt @word-for-this-sense(werden,bekommen) / werden / wirst @verb-agrees
    story.1:
      say: T früher=formerly+HABITUAL | V tanzte=dance+PAST | S Herr_Silva=mr-silva | M mit=with seiner=his Frau=wife:die_Frau | P am=at+DEFINITE>next-to Brunnen=fountain .
    story.2:
      say: L2 nachdem=after:nachdem | S2 sie=she | V2 gestorben=die+PARTICIPLE war=be>PAST_PERFECT , | V ging=go+PAST | S er=he | X nicht=not mehr=more>stop-doing | P dorthin=there:dorthin | L3 und=and | V3 wurde=become+PAST | C3 einsam=lonely .
      clauses: 3=main
    story.3:
      say: T eines=one Sonntags=sunday | V bringt=take-somewhere | S Omar=omar | O ihn=he | P dorthin=there:dorthin | L2 und=and | V2 fängt=start | V2b an=start+PART , | O3 ihr=her Lieblingslied=favorite+song | V3 zu=INFINITIVE spielen=play-music .
      clauses: 2=main 3=O2
    story.4:
      say: S Omars=omar+GENITIVE kleine=small Tochter=daughter | V ergreift=grab | O Herrn_Silvas=mr-silva+GENITIVE Hände=hand+PLURAL , | L2 und=and | S2 sie=they | V2 tanzen=dance .
      clauses: 2=main
    story.5:
      say: S meine=my Frau=wife:die_Frau | V ist=be>PERFECT | R mir=i+DATIVE>my | X auch=also | T immer=always+HABITUAL | P auf=on die=DEFINITE Füße=foot+PLURAL | Vb getreten=step-verb+PARTICIPLE !
  questions:
    - Wo haben Herr Silva und seine Frau früher getanzt? | Am Brunnen. | Auf der Brücke. | In ihrem Garten.
    - Wer tanzt jetzt mit Herrn Silva? | Omars Tochter. | Omars Frau. | Omars Mutter.

the-news:
  title: Nachrichten
  patterns:
    what-was-done:
      name: Sagen, was mit etwas gemacht wurde
      shape: S wurde … Vb
      notes: passive-with(werden) second-verb-last agent-with(von)
      forms:
        - wird gebaut
        - wurde gebaut
        - ist gebaut worden
    people-in-general:
      name: Sagen, was man allgemein tut
      shape:
        - man V …
        - P V man …
      notes: people-in-general-with(man) verb-agrees
      forms:
        - er kocht → man kocht
        - er isst → man isst
  sentences:
    what-was-done.1:
      say: S die=DEFINITE alte=old Brücke=bridge | V wurde=PASSIVE+PAST@passive-with(werden) | M durch=by@agent-with(durch) den=DEFINITE+ACCUSATIVE Sturm=storm | Vb beschädigt=damage-verb+PARTICIPLE .
      also: M V S Vb / Vb V S M
      not: durch den Sturm beschädigt > durch den Sturm beschädigen @form-needed(PARTICIPLE) / bei den Sturm beschädigt @agent-with(durch) / durch der Sturm beschädigt @preposition-takes-case(durch,ACCUSATIVE)
    what-was-done.2:
      say: T gestern=yesterday | V wurden=PASSIVE+PAST@passive-with(werden) | P an=at der=DEFINITE+DATIVE Grenze=border | S zwei=two Männer=man+PLURAL | Vb festgenommen=arrest+PARTICIPLE .
      also: (T V S P / S V (T P) / P V (T S)) Vb
      not: wurden > wurde @verb-agrees / worden @passive-with(wurden) / werden @tense-matches-time
    what-was-done.3:
      say: S die=DEFINITE Bibliothek=library | V wird=PASSIVE@passive-with(werden) | T nächstes=next Jahr=year | Vb wiederaufgebaut=rebuild+PARTICIPLE .
      also: T V S Vb / Vb V S T
    what-was-done.4:
      say: P in=in einer=INDEFINITE+DATIVE Höhle=cave | V ist=be>PERFECT | S eine=INDEFINITE seltene=rare Spinne=spider | Vb entdeckt=discover+PARTICIPLE worden=PASSIVE+PARTICIPLE@passive-with(worden) .
      also: S V P Vb
      not: entdeckt worden > entdeckt geworden @word-for-this-sense(worden,geworden) / worden entdeckt @main-verb-before-helper / entdecken worden @form-needed(PARTICIPLE)
    what-was-done.5:
      say: S wir=we | V wurden=PASSIVE+PAST@passive-with(werden) | X nicht=not | O vor=before>about@verb-takes-preposition(warnen,vor) den=DEFINITE+DATIVE Risiken=risk+PLURAL | Vb gewarnt=warn+PARTICIPLE .
      also: (S V O / O V S) X Vb / S V X Vb O
    people-in-general.1:
      say: P in=in Indien=india | V kocht=cook | S man=one-general>people+one-general@people-in-general-with(man) | M mit=with vielen=many verschiedenen=different Gewürzen=spice+PLURAL .
      also: S V P M / M V S P
      not: kocht man > kochen man @verb-agrees / man kocht @subject-after-verb-second / kocht Mann @word-for-this-sense(man,Mann)
    people-in-general.2:
      say: S man=one-general>people+one-general@people-in-general-with(man) | V verschwendet=waste | O riesige=huge Mengen=amount+PLURAL [ an=at>of ] Essen=food .
      also: O V S
    people-in-general.3:
      say: S man=one-general@people-in-general-with(man) | V sollte=should | X nicht=not | O jeder=every+DATIVE Schlagzeile=headline | Vb glauben=believe .
      also: X O V S Vb / O V S X Vb
      not: man sollte > man sollten / man solltest @verb-agrees / Mann sollte @word-for-this-sense(man,Mann)
    people-in-general.4:
      say: M wie=how | V feiert=celebrate | S man=one-general>people+one-general@people-in-general-with(man) | P hier=here | T normalerweise=normally | O [ eine=INDEFINITE ] Hochzeit=wedding ?
      also: M V S (P T O)
    people-in-general.5:
      say: P in=in Küstendörfern=coast+village+PLURAL | V isst=eat | S man=one-general>people+one-general@people-in-general-with(man) | T in_der_Regel=generally | O mehr=more Fisch=fish .
      also:
        - S V (P T) O / T V S P O / O V S T P
        - O V S P T
      not: isst man > essen man / esst man @verb-agrees / man isst @subject-after-verb-second
    story.1:
      say: O@emphasis-first Leos=leo+GENITIVE ernste=serious Artikel=article+PLURAL über=about die=DEFINITE Wirtschaft=economy | V lesen=read | S die=DEFINITE Leute=people | T nur=only selten=rarely .
    story.2:
      say: T eines_Tages=one-day | V klettert=climb | S er=he | P auf=on einen=INDEFINITE Baum=tree , | L2 um=so-that:um_…_zu | O2 einen=INDEFINITE Papagei=parrot | V2 zu=INFINITIVE retten=rescue , | L3 und=and | V3 kommt=come>can+descend | X3 nicht=not mehr=more | V3b herunter=down:herunter>descend .
      clauses: 3=main
    story.3:
      say: S der=DEFINITE Papagei=parrot | V fliegt=fly | P nach_Hause=to+home , | L2 aber=but | S2 Leo=leo | V2 wird=PASSIVE | E2@doer-after-verb von=by:von der=DEFINITE Feuerwehr=firefighter:die_Feuerwehr | V2b gerettet=rescue+PARTICIPLE .
      clauses: 2=main
    story.4:
      say: T am=at+DEFINITE nächsten=next Morgen=morning | V wird=PASSIVE | S sein=his Foto=photo | P in=in jeder=every Zeitung=newspaper | Vb abgedruckt=print:abdrucken+PARTICIPLE .
    story.5:
      say: T nach=after zehn=ten Jahren=year+PLURAL | V bin=be | S ich=i | Tb endlich=finally | C eine=INDEFINITE Berühmtheit=celebrity !
  questions:
    - Worum geht es in Leos Artikeln? | Um die Wirtschaft. | Um wilde Tiere. | Um berühmte Leute.
    - Was passiert mit dem Papagei? | Er fliegt nach Hause. | Die Feuerwehr fängt ihn ein. | Er bleibt auf dem Baum.

guessing:
  title: Vermutungen
  patterns:
    what-may-be:
      name: Sagen, was sein könnte
      shape:
        - S könnte … Vb
        - vielleicht V S …
      notes: possibility-with(könnte) second-verb-last possibility-with(vielleicht)
      forms:
        - kann → könnte
        - können → könnten
    must-or-seems:
      name: Sagen, was so sein muss oder so scheint
      shape:
        - S muss C sein
        - S scheint C zu sein
      notes: deduction-with(müssen) seeming-with(scheinen) verb-linker(zu)
  sentences:
    what-may-be.1:
      say: S die=DEFINITE Schlüssel=key+PLURAL | V könnten=may+SUBJUNCTIVE@possibility-with(könnten) | P in=in deinem=your+DATIVE Rucksack=backpack | Vb sein=be .
      also: P V S Vb
      not: in deinem Rucksack sein > in deinem Rucksack ist @one-verb-changes / in deinem Rucksack zu sein @plain-verb-with(können) / sein in deinem Rucksack @second-verb-last
    what-may-be.2:
      say: X vielleicht=perhaps>may@possibility-with(vielleicht) | V haben=have | S Sie=you:Sie+POLITE | O eine=INDEFINITE leichte=mild Infektion=infection .
      also:
        - S V X O
        - O V S X
      not: haben Sie > Sie haben @subject-after-verb-second / habt Sie / hast Sie @verb-agrees
    what-may-be.3:
      say: T heute_Abend=tonight | V könnte=may+SUBJUNCTIVE@possibility-with(könnte) | S es=it>exist+PLACEHOLDER | O einen=INDEFINITE+ACCUSATIVE Schneesturm=snowstorm | Vb geben=exist .
      also: (S V (T O) / O V S T) Vb
      not: einen Schneesturm geben > geben einen Schneesturm @second-verb-last / einen Schneesturm zu geben @plain-verb-with(können) / ein Schneesturm geben @verb-takes-case(es_gibt,ACCUSATIVE)
    what-may-be.4:
      say: V esst=eat+IMPERATIVE+PLURAL | O diese=this>that Pilze=mushroom+PLURAL | X nicht=not , | L2 [ denn=because:denn ] | S2 sie=they | V2 könnten=may+SUBJUNCTIVE@possibility-with(könnten) | C2 giftig=poisonous | V2b sein=be .
      clauses: 2=main
      also:
        - V X O , L2 S2 V2 C2 V2b
        - diese Pilze könnten giftig sein, esst sie nicht.
    what-may-be.5:
      say: X vielleicht=perhaps>may@possibility-with(vielleicht) | V erreichen=reach | S wir=we | O den=DEFINITE+ACCUSATIVE Hafen=harbor | Xb nicht=not | T vor=before Sonnenuntergang=sunset .
      also: (S V (O X) / O V S X / X V S O) (Xb T) / (T V S O / S V O T / O V S T) X Xb / (X V S T / T V S X / S V (X T)) (Xb O) / (X V S / S V X) Xb T O
    must-or-seems.1:
      say: S Sie=you:Sie+POLITE | V müssen=must-deduction@deduction-with(müssen) | C sehr=very stolz=proud | M auf=on>of Ihre=your:Ihr+POLITE Tochter=daughter | Vb sein=be .
      also:
        - S V C Vb M / (S V M / M V S) C Vb
        - C M V S Vb
    must-or-seems.2:
      say: S Frau_Novak=ms-novak | V scheint=seem@seeming-with(scheinen) | M mit=with meinen=my Fortschritten=progress+PLURAL | C zufrieden=satisfied | Vb [ zu=INFINITIVE sein=be ] .
      also: S V C (M Vb) / M V S C Vb
      not: zu sein > sein @word-needed(zu) / sein zu @word-before-word(zu,sein) / zu sind @verb-form-after(zu,INFINITIVE)
    must-or-seems.3:
      say: P in=in diesen=this Berechnungen=calculation+PLURAL | V muss=must-deduction@deduction-with(müssen) | S ein=INDEFINITE Fehler=mistake | Vb sein=be>exist .
      also: S V P Vb
      not: ein Fehler sein > sein ein Fehler @second-verb-last / ein Fehler zu sein @plain-verb-with(müssen) / einen Fehler sein @subject-case(NOMINATIVE)
    must-or-seems.4:
      say: S die=DEFINITE Preise=price+PLURAL | P@place-after-subject in=in diesem=this Hotel=hotel | V scheinen=seem@seeming-with(scheinen) | C angemessen=reasonable | Vb [ zu=INFINITIVE sein=be ] .
      also: (P V S / S V P) C Vb
      not: scheinen angemessen > scheint angemessen @verb-agrees / scheinen angemessene @word-never-changes(angemessen) / angemessen scheinen @verb-second
    must-or-seems.5:
      say: S dieses=this Armband=bracelet | V ist=be | C sehr=very billig=cheap , | L2 also=so:also | V2 muss=must-deduction@deduction-with(müssen) | S2 es=it | C2 unecht=fake | V2b sein=be .
      clauses: 2=main
      also: S V C , S2 V2 L2 C2 V2b
    story.1:
      say: S Sara=sara | V kommt=come | P nach_Hause=to+home | L2 und=and | V2 findet=find | P2 auf=on dem=DEFINITE Tisch=table | O2 einen=INDEFINITE seltsamen=strange schwarzen=black Gegenstand=object .
      clauses: 2=main
    story.2:
      say: S sie=she | V denkt=think , | L2 dass=that-clause | S2 es=it | C2 ein=INDEFINITE Stein=rock für=for Omars=omar+GENITIVE Unterricht=lesson über=about Vulkane=volcano+PLURAL | V2 sein=be könnte=may .
      clauses: 2=O
    story.3:
      say: S das=this:das | V muss=must-deduction | C eine=one Million=million Jahre=year+PLURAL alt=old | Vb sein=be !
    story.4:
      say: S Omar=omar | V wirkt=seem:wirken | C verlegen=embarrassed | L2 und=and | V2 steckt=put:stecken | M2 still=quietly:still | O2 eine=INDEFINITE Kerze=candle | P2 darauf=on+it .
      clauses: 2=main
    story.5:
      say: S Sara=sara | V küsst=kiss | O ihn=he | L2 und=and | V2 isst=eat | M2 tapfer=bravely | O2 ein=INDEFINITE Stück=piece von=of ihrem=her Geburtstagskuchen=birthday+cake .
      clauses: 2=main
  questions:
    - Wofür hält Sara den Gegenstand? | Für einen Stein. | Für einen Hut. | Für ein Spielzeug.
    - Was ist der Gegenstand wirklich? | Ein Kuchen. | Eine Lampe. | Ein Brot.

obstacles:
  title: Hindernisse
  patterns:
    too-or-enough:
      name: Sagen, dass etwas zu viel oder genug ist
      shape:
        - S V zu C
        - S V C genug , um … zu V
      notes: too-much-with(zu) enough-with(genug) fixed-pair(um,zu)
      forms:
        - schmal → zu schmal
        - alt → alt genug
        - Geduld → genug Geduld
    against-expectation:
      name: Sagen, dass etwas trotzdem gilt
      shape:
        - obwohl S … V , V S
        - S V , obwohl S … V
      notes: although-with(obwohl) verb-last-after(obwohl) verb-first-after-clause
  sentences:
    too-or-enough.1:
      say: S diese=this Straße=street | V ist=be | C zu=too@too-much-with(zu) schmal=narrow | M für=for einen=INDEFINITE+ACCUSATIVE Bus=bus .
      also:
        - S V M C / M V S C / C M V S
        - C V S M
      not: zu schmal > schmal zu @word-before-word(zu,schmal) / zu mehr schmal @word-not-needed(mehr) / zu schmale @word-never-changes(schmal)
    too-or-enough.2:
      say: S das=DEFINITE Messer=knife | V ist=be | X nicht=not | C scharf=sharp genug=enough@enough-with(genug) , | L2 um=so-that:um_…_zu | O2 die=DEFINITE Ananas=pineapple | V2 zu=INFINITIVE schneiden=cut .
      also:
        - L2 O2 V2 , V S X C
        - C V S X , L2 O2 V2
        - das Messer ist nicht scharf genug, die Ananas zu schneiden.
      not: scharf genug > genug scharf @word-before-word(scharf,genug) / scharfes genug / scharfe genug @word-never-changes(scharf)
    too-or-enough.3:
      say: S ich=i | V habe=have | X nicht=not | O genug=enough@enough-with(genug) Geduld=patience , | L2 [ um=so-that:um_…_zu ] | O2 Schach=chess | V2 zu=INFINITIVE spielen=play .
      also:
        - L2 O2 V2 , V S X O
        - ich habe nicht Geduld genug, um Schach zu spielen.
        - O V S X , L2 O2 V2
    too-or-enough.4:
      say: P im=in+DEFINITE Ozean=ocean | V gibt=exist | S es=it>exist+PLACEHOLDER | O zu=too@too-much-with(zu) viel=much Plastik=plastic .
      also: S V (O P) / O V S P
      not: zu viel > viel zu @word-before-word(zu,viel) / zu viele @word-for-this-sense(viel,viele) / zu sehr @word-for-this-sense(viel,sehr)
    too-or-enough.5:
      say: V ist=be | S Ihr=your:Ihr+POLITE Sohn=son | C alt=old genug=enough@enough-with(genug) , | L2 [ um=so-that:um_…_zu ] | M2 allein=alone | V2 zu=INFINITIVE reisen=travel ?
      also: S V C , L2 M2 V2
    against-expectation.1:
      say: L2 obwohl=although@although-with(obwohl) | S2 der=DEFINITE Weg=path | C2 steil=steep | V2 war=be+PAST , | V haben=have>PERFECT | S wir=we | O den=DEFINITE+ACCUSATIVE Gipfel=top | Vb erreicht=reach+PARTICIPLE .
      also:
        - (S V O / O V S) Vb , L2 S2 C2 V2 / S V , L2 S2 C2 V2 , O Vb
        - S V O , L2 S2 C2 V2 , Vb
      not: steil war , haben wir > war steil , haben wir @verb-last-after(obwohl) / steil war , wir haben @verb-first-after-clause / steil war , sind wir @auxiliary-choice(erreichen,haben)
    against-expectation.2:
      say: L2 obwohl=although@although-with(obwohl) | S2 sie=she | C2 begabt=talented | V2 ist=be , | V hat=have | S sie=she | X nicht=not | O viel=much Selbstvertrauen=confidence .
      also: (S V X O / O V S X) , L2 S2 C2 V2 / S V , L2 S2 C2 V2 , X O
    against-expectation.3:
      say: S ich=i | V liebe=love | O meinen=my+ACCUSATIVE Beruf=profession , | L2 obwohl=although@although-with(obwohl) | S2 er=he>it | T2 oft=often | C2 stressig=stressful | V2 ist=be .
      also: L2 S2 T2 C2 V2 , V S O / O V S , L2 S2 T2 C2 V2
      not: obwohl > trotz @word-for-this-sense(obwohl,trotz) / sogar @although-with(obwohl) / obwohl dass @word-not-needed(dass)
    against-expectation.4:
      say: L2 obwohl=although@although-with(obwohl) | S2 sie=they | T2 oft=often | V2 streiten=argue , | V respektieren=respect-verb | S sie=they | O einander=each-other .
      also:
        - S V O , L2 S2 T2 V2
        - S V , L2 S2 T2 V2 , O
    against-expectation.5:
      say: S er=he | V hat=have>PERFECT | O mich=i+ACCUSATIVE | Vb erkannt=recognize+PARTICIPLE , | L2 obwohl=although@although-with(obwohl) | S2 ich=i | O2 einen=INDEFINITE+ACCUSATIVE Helm=helmet | V2 trug=wear+PAST .
      also: L2 S2 O2 V2 , V S O Vb / S V O , L2 S2 O2 V2 , Vb / O V S Vb , L2 S2 O2 V2
      not: ich einen Helm trug > ich trug einen Helm / trug ich einen Helm @verb-last-after(obwohl) / ich einen Helm tragte @stem-changes(tragen)
    story.1:
      say: S Toms=tom+GENITIVE Restaurant=restaurant | V ist=be | C zu=too klein=small | M für=for Ninas=nina+GENITIVE Geburtstagsparty=birthday+party .
    story.2:
      say: L2 obwohl=although | S2 er=he | O2 genug=enough Essen=food | R2 für=for alle=everyone | V2 hat=have , | V hat=have | S er=he | O nur=only zwölf=twelve Stühle=chair+PLURAL .
    story.3:
      say: L2 obwohl=although | S2 Herr_Silva=mr-silva | O2 laute=loud Musik=music | V2 hasst=hate , | V bietet=offer | S er=he | M großzügig=generously | O seinen=his Garten=garden | Vb an=offer+PART .
    story.4:
      say: T um=at:um Mitternacht=midnight | V sind=be | S die=DEFINITE Studenten=student+PLURAL | C zu=too müde=tired | M zum=to+DEFINITE Tanzen=dance+VERBAL_NOUN , | L2 und=and | S2 die=DEFINITE Musik=music | V2 hört=stop:aufhören | V2b auf=stop:aufhören+PART .
      clauses: 2=main
    story.5:
      say: O@fragment-alone nur=only noch=still>more ein=one Lied=song , | X bitte=please , | L2 und=and | M2@fragment-alone ein_bisschen=a-little lauter=loudly+COMPARATIVE !
      clauses: 2=main
  questions:
    - Was fehlt Tom für die Party? | Stühle. | Essen. | Teller.
    - Wer will um Mitternacht noch mehr Musik? | Herr Silva. | Nina. | Die Studenten.
