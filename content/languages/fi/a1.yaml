first-sentences:
  title: Ensimmäiset lauseet
  patterns:
    who-does-what:
      name: Kuka tekee mitä
      shape: S V O
      notes: subject-before-verb verb-agrees whole-or-partial-object
      forms:
        - minä puhun, sinä puhut, hän puhuu
        - me puhumme, te puhutte, he puhuvat
        - leipä → leipää
        - taksi → taksin
    who-someone-is:
      name: Kuka joku on
      shape: S V C
      notes: be-for-identity(olla) verb-agrees
      forms:
        - minä olen, sinä olet, hän on
        - me olemme, te olette, he ovat
  sentences:
    who-does-what.1:
      say: S Mia=mia | V juo=drink@verb-agrees | O teetä=tea+PARTITIVE@partitive-amount(-tä) .
      also: O S V
      not: juo teetä > juon teetä / juoda teetä @verb-agrees / juo tee @object-case(PARTITIVE)
    who-does-what.2:
      say: S [ minä=i ] | V puhun=speak+i@verb-agrees | O englantia=english+PARTITIVE@verb-takes-case(puhua,PARTITIVE) .
      also: O S V
      not: puhun englantia > puhuu englantia / puhua englantia @verb-agrees / puhun englanti @verb-takes-case(puhua,PARTITIVE)
    who-does-what.3:
      say: S [ me=we ] | V tarvitsemme=need+we@verb-agrees | O taksin=taxi+OBJECT@whole-or-partial-object .
      not: tarvitsemme > tarvitsen / tarvitsee / tarvitsevat @verb-agrees
    who-does-what.4:
      say: S Omar=omar | V ostaa=buy@verb-agrees | O leipää=bread+PARTITIVE@partitive-amount(-ä) .
      also: O S V
      not: ostaa leipää > ostan leipää / ostavat leipää @verb-agrees / ostaa leipä @object-case(PARTITIVE)
    who-does-what.5:
      say: S lapset=child+PLURAL | V syövät=eat@verb-agrees | O omenoita=apple+PLURAL+PARTITIVE@partitive-amount(-ita) .
      also: O S V
      not: syövät > syön / syömme / syödä @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V on=be@be-for-identity(on) | C lääkäri=doctor .
      not: on lääkäri > lääkäri @word-needed(on) / olen lääkäri / ovat lääkäri @verb-agrees
    who-someone-is.2:
      say: S [ minä=i ] | V olen=be+i@verb-agrees | C opiskelija=student .
      not: olen > on / olet / olla @verb-agrees
    who-someone-is.3:
      say: S hän=he | V on=be@be-for-identity(on) | C opettaja=teacher .
      not: on opettaja > opettaja @word-needed(on) / olet opettaja / ovat opettaja @verb-agrees
    who-someone-is.4:
      say: S [ me=we ] | V olemme=be+we@verb-agrees | C naapureita=neighbor+PLURAL+PARTITIVE@plural-form .
      not: olemme naapureita > ovat naapureita / olen naapureita @verb-agrees / olemme naapuria @plural-form
    who-someone-is.5:
      say: S [ sinä=you ] | V olet=be+you@verb-agrees | C taiteilija=artist !
    story.1:
      say: S Tom=tom ja=and Mia=mia | V ovat=be | C naapureita=neighbor+PLURAL .
    story.2:
      say: S Tom=tom | V paistaa=fry>cook | O kalaa=fish .
    story.3:
      say: S Mia=mia | V avaa=open | O ikkunan=window .
    story.4:
      say: S kissa=cat | V varastaa=steal | O kalan=fish !
    story.5:
      say: S Tom=tom ja=and Mia=mia | V nauravat=laugh .
    story.6:
      say: S he=they | V syövät=eat | O leipää=bread .
    story.7:
      say: T nyt=now | S he=they | V ovat=be | C ystäviä=friend+PLURAL .
  questions:
    - Kuka avaa ikkunan? | Mia. | Tom. | Kissa.
    - Mitä Tom ja Mia syövät? | Leipää. | Kalaa. | Omenoita.

daily-life:
  title: Arki
  patterns:
    saying-when:
      name: Milloin jotakin tapahtuu
      shape:
        - S V T
        - T S V
      notes: time-after-verb time-first
      forms:
        - aamu → aamulla
        - yö → yöllä
        - sunnuntai → sunnuntaisin
    saying-where:
      name: Missä jokin on
      shape:
        - S V P+ssa/ssä
        - S V P+lla/llä
      notes: place-after-verb place-marker(-ssa) place-marker(-lla) vowel-harmony
      forms:
        - sairaala → sairaalassa
        - pöytä → pöydällä
        - sänky → sängyn alla
        - koti → kotona
  sentences:
    saying-when.1:
      say: S Nina=nina | V juoksee=run | T aamulla=morning+in@time-case(ADESSIVE) .
      also:
        - T S V
        - T V S
      not: aamulla > aamu / aamussa @time-case(ADESSIVE) / aamullä @vowel-harmony
    saying-when.2:
      say: S [ minä=i ] | V työskentelen=work+i | T tänään=today@word-never-changes(tänään) .
      also: T S V
    saying-when.3:
      say: S pankki=bank | V aukeaa=open:aueta | T [ kello=oclock ] yhdeksältä=nine+at@time-case(ABLATIVE) .
      also:
        - T S V
        - T V S
      not: yhdeksältä > yhdeksässä / yhdeksällä @time-case(ABLATIVE) / yhdeksälta @vowel-harmony
    saying-when.4:
      say: S [ me=we ] | V pelaamme=play+we | O jalkapalloa=soccer | T sunnuntaisin=sunday+every@time-marker(-sin) .
      also: S V T O / T S V O / O S V T
      not: sunnuntaisin > sunnuntai / sunnuntailla / sunnuntaissa @form-of-word(sunnuntai,sunnuntaisin)
    saying-when.5:
      say: S hän=he | V kirjoittaa=write | T yöllä=night+at@time-case(ADESSIVE) .
      also: T S V
      not: yöllä > yö / yönä @time-case(ADESSIVE) / yölla @vowel-harmony
    saying-where.1:
      say: S Sara=sara | V työskentelee=work | P sairaalassa=hospital+in@location-case(INESSIVE) .
      also: P S V
      not: sairaalassa > sairaala / sairaalaan @location-case(INESSIVE) / sairaalassä @vowel-harmony
    saying-where.2:
      say: S [ minä=i ] | V asun=live+i | P joen=river+GENITIVE lähellä=near@postposition-takes-case(lähellä,GENITIVE) .
      also: P S V
      not: joen > joki / joelle @postposition-takes-case(lähellä,GENITIVE) / joken @stem-changes(joki)
    saying-where.3:
      say: S avaimet=key+PLURAL | V ovat=be | P pöydällä=table+on@location-case(ADESSIVE) .
      also:
        - P V S
        - P S V
      not: pöydällä > pöytä / pöydälle @location-case(ADESSIVE) / pöytällä @stem-changes(pöytä)
    saying-where.4:
      say: S kissa=cat | V nukkuu=sleep | P sängyn=bed+GENITIVE alla=under@postposition-takes-case(alla,GENITIVE) .
      also: P (S V)
      not: sängyn alla > alla sänky / sänky alla / sängyssä alla @postposition-takes-case(alla,GENITIVE)
    saying-where.5:
      say: S [ me=we ] | V olemme=be+we | P kotona=home+at@form-of-word(koti,kotona) .
      also: P S V
    story.1:
      say: S Omar=omar | V työskentelee=work | P koulussa=school+in .
    story.2:
      say: T tänään=today | S hän=he | V herää=wake-up | Tb myöhään=late-adv .
    story.3:
      say: S hän=he | V syö=eat | O aamiaista=breakfast | P bussissa=bus+in .
    story.4:
      say: T kello=oclock kahdeksan=eight | S hän=he | V on=be | P luokassa=classroom+in .
    story.5:
      say: L mutta=but | S lapset=child+PLURAL | V eivät=not ole=be | P siellä=there .
    story.6:
      say: S Sara=sara | V soittaa=call | T kello=oclock yhdeksän=nine .
    story.7:
      say: X Omar=omar , | T tänään=today | V on=be | S vapaapäivä=holiday !
  questions:
    - Missä Omar syö aamiaista? | Bussissa. | Kotona. | Koulussa.
    - Milloin Sara soittaa? | Kello yhdeksän. | Kello kahdeksan. | Yöllä.

yes-and-no:
  title: Kyllä ja ei
  patterns:
    saying-no:
      name: Kieltäminen
      shape: S ei V O
      notes: negative-verb(ei) verb-form-after(ei,STEM)
      forms:
        - syön → en syö
        - en, et, ei, emme, ette, eivät
        - on → ei ole
    yes-no-questions:
      name: Kyllä vai ei?
      shape: V+ko/kö S O ?
      notes: question-with(-ko) verb-first-in-question vowel-harmony
      forms:
        - puhutte → puhutteko
        - pysähtyy → pysähtyykö
        - on → onko
  sentences:
    saying-no.1:
      say: S [ minä=i ] | V en=not+i@negative-verb(en) syö=eat | O lihaa=meat+PARTITIVE@negation-case(PARTITIVE) .
      also:
        - O S V
        - en minä syö lihaa.
      not: en syö > ei syö / ei syön @person-ending-on(ei) / en syön @verb-form-after(en,STEM)
    saying-no.2:
      say: S Mia=mia | V ei=not@negative-verb(ei) juo=drink | O kahvia=coffee+PARTITIVE .
      also:
        - O S V
        - ei Mia juo kahvia.
      not: ei juo kahvia > en juo kahvia @verb-agrees / ei juo kahvi / ei juo kahvin @negation-case(PARTITIVE)
    saying-no.3:
      say: X anteeksi=sorry , | S [ minä=i ] | V en=not+i@negative-verb(en) ymmärrä=understand .
      also:
        - S V , X
        - anteeksi, en minä ymmärrä.
      not: en ymmärrä > en ymmärrän / en ymmärtää @verb-form-after(en,STEM) / ei ymmärrä @person-ending-on(ei)
    saying-no.4:
      say: S [ me=we ] | V emme=not+we@negative-verb(emme) ole=be | C turisteja=tourist+PLURAL .
      also: emme me ole turisteja.
      not: emme ole > ei olemme @person-ending-on(ei) / emme olemme / emme on @verb-form-after(emme,STEM)
    saying-no.5:
      say: S puhelin=phone | V ei=not@negative-verb(ei) ole=be | P laukussa=bag+in .
      also:
        - P S V
        - ei puhelin ole laukussa.
    yes-no-questions.1:
      say: V puhutteko=speak+you+QUESTION@question-with(-ko) | S [ te=you:te+POLITE@polite-you(te) ] | O englantia=english ?
      not: puhutteko > puhuttekö @vowel-harmony / puhuuko / puhuako @verb-agrees
    yes-no-questions.2:
      say: V tarvitsetko=need+you+QUESTION@question-with(-ko) | S [ sinä=you ] | O apua=help-noun ?
      not: tarvitsetko sinä > sinä tarvitsetko @verb-first-in-question / tarvitsetkö sinä @vowel-harmony / tarvitseeko sinä @verb-agrees
    yes-no-questions.3:
      say: V pysähtyykö=stop+QUESTION@question-with(-kö) | S juna=train | P täällä=here ?
      also: V P S
      not: pysähtyykö juna > juna pysähtyykö @verb-first-in-question / pysähtyyko juna @vowel-harmony / pysähdytkö juna @verb-agrees
    yes-no-questions.4:
      say: V onko=be+QUESTION@question-with(-ko) | S Leo=leo | P hotellissa=hotel+in ?
      not: onko Leo > Leo onko @verb-first-in-question / onkö Leo @vowel-harmony / ovatko Leo @verb-agrees
    yes-no-questions.5:
      say: V tietävätkö=know+QUESTION@question-with(-kö) | S he=they | O osoitteen=address ?
    story.1:
      say: S kissa=cat | V ei=not syö=eat , | L2 ja=and | S2 herra_Silva=mr-silva | V2 soittaa=call | R2 Saralle=sara+to .
      clauses: 2=main
    story.2:
      say: V tarvitseeko=need+QUESTION | S kissa=cat | O lääkettä=medicine ?
    story.3:
      say: X valitettavasti=unfortunately>sorry | V en=not+i tiedä=know .
    story.4:
      say: T illalla=evening+in | S Sara=sara | V näkee=see | O Tomin=tom ja=and kissan=cat | P puutarhassa=garden+in .
    story.5:
      say: X Tom=tom , | V ruokitko=feed+QUESTION | S sinä=you | O kissaa=cat ?
    story.6:
      say: X kyllä=yes , | L ja=and | S myös=also Mia=mia | V ruokkii=feed | O kissaa=cat .
    story.7:
      say: X herra_Silva=mr-silva , | S kissa=cat | V ei=not tarvitse=need | O lääkäriä=doctor !
  questions:
    - Missä Sara näkee kissan? | Puutarhassa. | Sängyn alla. | Joen lähellä.
    - Ketkä ruokkivat kissaa? | Tom ja Mia. | Sara ja Omar. | Leo ja Nina.

family:
  title: Perhe
  patterns:
    having-something:
      name: Mitä jollakulla on
      shape:
        - E+lla/llä on S
        - E+lla/llä ei ole S+a/ä
      notes: have-as-existence(on) experiencer-case(ADESSIVE) negation-case(PARTITIVE)
      forms:
        - minä → minulla
        - me → meillä
        - he → heillä
        - on auto → ei ole autoa
    whose-it-is:
      name: Kenen jokin on
      shape:
        - S V minun C+ni
        - S V …n C
      notes: owner-before-thing owner-case(GENITIVE) possessive-ending
      forms:
        - Sara → Saran
        - minun äitini, sinun äitisi, hänen äitinsä
        - meidän äitimme, teidän äitinne, heidän äitinsä
  sentences:
    having-something.1:
      say: E Tomilla=tom+at@experiencer-case(ADESSIVE) | V on=be>have@have-as-existence(on) | S koira=dog .
      not: Tomilla > Tomia / Tomille / Tomissa @experiencer-case(ADESSIVE)
    having-something.2:
      say: E minulla=i+at@experiencer-case(ADESSIVE) | V on=be>have@have-as-existence(on) | S isoveli=older-brother .
      not: minulla on > minä on / minulle on @experiencer-case(ADESSIVE) / minulla olen @word-never-changes(on)
    having-something.3:
      say: V onko=be+QUESTION>have@have-as-existence(on) | E@pronoun-early teillä=you:te+POLITE+at@polite-you(te) | S lapsia=child+PLURAL+PARTITIVE ?
      not: onko teillä > onko te / onko teille @experiencer-case(ADESSIVE) / oletteko teillä @word-never-changes(on)
    having-something.4:
      say: E heillä=they+at@experiencer-case(ADESSIVE) | V on=be>have@have-as-existence(on) | S tytär=daughter .
    having-something.5:
      say: E meillä=we+at | V ei=not ole=be>have@absence-with(ei_ole) | S autoa=car+PARTITIVE@negation-case(PARTITIVE) .
      also:
        - S E V
        - ei meillä ole autoa.
        - ei meillä autoa ole.
      not: ei ole autoa > ei ole auto / ei ole auton @negation-case(PARTITIVE) / emme ole autoa @word-never-changes(ei_ole)
    whose-it-is.1:
      say: S tämä=this | V on=be | C [ minun=my ] perheeni=family+my@possessive-ending .
      not: minun perheeni > minä perheeni / minua perheeni @owner-case(GENITIVE) / minun perheesi @fixed-pair(minun,-ni)
    whose-it-is.2:
      say: S Omar=omar | V on=be | C Saran=sara+GENITIVE@owner-case(GENITIVE) aviomies=husband .
      also: C V S
      not: Saran aviomies > aviomies Saran @owner-before-thing / Sara aviomies / Saraa aviomies @owner-case(GENITIVE)
    whose-it-is.3:
      say: V onko=be+QUESTION | S tämä=this | C [ sinun=your ] sateenvarjosi=umbrella+your@possessive-ending ?
      not: sinun sateenvarjosi > sinä sateenvarjosi @owner-case(GENITIVE) / sinun sateenvarjoni / sinun sateenvarjonsa @fixed-pair(sinun,-si)
    whose-it-is.4:
      say: S hänen=her äitinsä=mother+her@possessive-ending | V on=be | C sairaanhoitaja=nurse .
      not: hänen äitinsä > hän äitinsä @owner-case(GENITIVE) / hänen äitini / hänen äitisi @fixed-pair(hänen,-nsä)
    whose-it-is.5:
      say: E [ meidän=our ] vanhemmillamme=parent+PLURAL+at+our@possessive-ending | V on=be>have | S maatila=farm .
    story.1:
      say: S Mia=mia | V löytää=find | O valokuvan=photo | P herra_Silvan=mr-silva+GENITIVE kirjasta=book+from .
    story.2:
      say: P valokuvassa=photo+in | S nuori=young mies=man | V istuu=sit>be | Pb moottoripyörän=motorcycle selässä=back-body+in>on .
    story.3:
      say: V onko=be+QUESTION | S tämä=this | C teidän=your:teidän+POLITE poikanne=son+your ?
    story.4:
      say: X ei=no , | S se=it>that | V olen=be | C minä=i !
    story.5:
      say: S moottoripyörä=motorcycle | V on=be | P autotallissani=garage+in+my , | L2 ja=and | E2 minulla=i+at | V2 on=be>have | S2 avain=key .
      clauses: 2=main
    story.6:
      say: V onko=be+QUESTION>have | E@pronoun-early teillä=you:te+POLITE+at | T tänään=today | S aikaa=time ?
    story.7:
      say: T iltapäivällä=afternoon+in | S naapurit=neighbor+PLURAL | V näkevät=see | O Mian=mia ja=and herra_Silvan=mr-silva | P moottoripyörän=motorcycle selässä=back-body+in>on !
  questions:
    - Mistä Mia löytää valokuvan? | Kirjasta. | Laukusta. | Autotallista.
    - Kuka valokuvan mies on? | Herra Silva. | Herra Silvan poika. | Saran aviomies.

at-home:
  title: Kotona
  patterns:
    describing-things:
      name: Millainen jokin on
      shape: S V C
      notes: complement-after-verb adjective-agrees
      forms:
        - pyyhe on puhdas
        - vesi on puhdasta
        - pyyhkeet ovat puhtaita
    what-is-there:
      name: Mitä jossakin on
      shape:
        - P on S
        - P ei ole S+a/ä
      notes: place-first existence-with(on) negation-case(PARTITIVE)
      forms:
        - on kuppi → on kuppeja
        - on puu → ei ole puuta
  sentences:
    describing-things.1:
      say: S keittiö=kitchen | V on=be | C pieni=small@adjective-agrees .
      not: pieni > pienet / pieniä / pienen @adjective-agrees
    describing-things.2:
      say: S vesi=water | V on=be | C kylmää=cold+PARTITIVE@adjective-agrees .
      not: kylmää > kylmät / kylmiä / kylmän @adjective-agrees
    describing-things.3:
      say: S [ teidän=your:teidän+POLITE ] talonne=house+your | V on=be | C kaunis=beautiful@adjective-agrees !
      also: C S V
    describing-things.4:
      say: V ovatko=be+QUESTION | S pyyhkeet=towel+PLURAL | C puhtaita=clean+PLURAL+PARTITIVE@adjective-agrees ?
      not: puhtaita > puhdas / puhdasta / puhtaan @adjective-agrees
    describing-things.5:
      say: S [ minä=i ] | V olen=be+i | C hyvin=very@word-before-word(hyvin,väsynyt) väsynyt=tired@adjective-agrees .
      not: hyvin väsynyt > väsynyt hyvin @word-before-word(hyvin,väsynyt) / hyvä väsynyt @word-for-this-sense(hyvin,hyvä) / hyvin väsyneet @adjective-agrees
    what-is-there.1:
      say: P puutarhassa=garden+in | V on=exist@existence-with(on) | S@existing-thing-after-verb puu=tree .
      not: puutarhassa on > puutarhaan on / puutarhaa on @location-case(INESSIVE) / puutarhassa ovat @existence-with(on)
    what-is-there.2:
      say: P hyllyllä=shelf+on | V on=exist@word-never-changes(on) | S@existing-thing-after-verb kuppeja=cup+PLURAL+PARTITIVE@partitive-amount(-ja) .
      also: S V P
      not: on kuppeja > ovat kuppeja @word-never-changes(on) / on kuppien / on kupin @form-needed(PARTITIVE)
    what-is-there.3:
      say: V onko=exist+QUESTION@existence-with(on) | P kylpyhuoneessa=bathroom+in | S@existing-thing-after-verb suihku=shower ?
    what-is-there.4:
      say: P jääkaapissa=fridge+in | V ei=not>none ole=exist@absence-with(ei_ole) | S@new-subject-last maitoa=milk+PARTITIVE@negation-case(PARTITIVE) .
      also:
        - S V P
        - ei jääkaapissa ole maitoa.
        - S P V
      not: ole maitoa > ole maito / ole maidon @negation-case(PARTITIVE) / on maitoa @verb-form-after(ei,STEM)
    what-is-there.5:
      say: P [ minun=my ] huoneessani=room+in+my | V on=exist@existence-with(on) | S@existing-thing-after-verb hiiri=mouse !
      not: huoneessani > huoneeseeni / huonettani / huoneestani @location-case(INESSIVE)
    story.1:
      say: S Mian=mia+GENITIVE asunto=apartment | V on=be | C kiva=nice , | L2 mutta=but | P2 siellä=there | V2 ei=not>none ole=exist | S2 tuoleja=chair+PLURAL .
      clauses: 2=main
    story.2:
      say: T tänään=today | V on=be | S hänen=her syntymäpäivänsä=birthday+her , | L2 ja=and | S2 hän=she | V2 on=be | C2 yksin=alone .
      clauses: 2=main
    story.3:
      say: T illalla=evening+in | S hän=she | V kuulee=hear | O äänen=noise .
    story.4:
      say: P ovella=door+at | V on=exist | S ihmisiä=people !
    story.5:
      say: S he=they | V ovat=be | C hänen=her naapureitaan=neighbor+PLURAL+her .
    story.6:
      say: S Tom=tom | V tuo=bring | O kakun=cake , | L2 ja=and | S2 jokainen=everyone:jokainen | V2 tuo=bring | O2 tuolin=chair .
      clauses: 2=main
    story.7:
      say: T nyt=now | S asunto=apartment | V on=be | C täynnä=full , | L2 ja=and | S2 Mia=mia | V2 on=be | C2 onnellinen=happy .
      clauses: 2=main
  questions:
    - Kuka on ovella? | Mian naapurit. | Mian vanhemmat. | Mian isoveli.
    - Mitä jokainen tuo? | Tuolin. | Kupin. | Kirjan.

food:
  title: Ruoka
  patterns:
    liking-things:
      name: Mistä pidät
      shape: S V O+sta/stä
      notes: verb-takes-case(pitää,ELATIVE) stem-changes(pitää) verb-takes-case(rakastaa,PARTITIVE)
      forms:
        - pitää → pidän, pidät, pitää
        - suklaa → pidän suklaasta
        - jäätelö → rakastan jäätelöä
    wanting-and-ordering:
      name: Haluaminen ja tilaaminen
      shape:
        - S haluaa O
        - haluaisin O , kiitos
      notes: want-with(haluta) request-with(-isi-) whole-or-partial-object
      forms:
        - haluan → haluaisin
        - salaatti → salaatin
        - mehu → mehua
  sentences:
    liking-things.1:
      say: S [ minä=i ] | V pidän=like+i | O suklaasta=chocolate+ELATIVE@verb-takes-case(pitää,ELATIVE) .
      also: O S V
      not: suklaasta > suklaa / suklaassa / suklaalle @verb-takes-case(pitää,ELATIVE)
    liking-things.2:
      say: V pidätkö=like+you+QUESTION | S [ sinä=you ] | O juustosta=cheese+ELATIVE@verb-takes-case(pitää,ELATIVE) ?
      not: juustosta > juusto / juustolta @verb-takes-case(pitää,ELATIVE) / juustostä @vowel-harmony
    liking-things.3:
      say: S [ minun=my ] tyttäreni=daughter+my | V ei=not pidä=like | O vihanneksista=vegetable+PLURAL+ELATIVE@verb-takes-case(pitää,ELATIVE) .
      also:
        - O S V
        - ei minun tyttäreni pidä vihanneksista.
    liking-things.4:
      say: S [ me=we ] | V pidämme=like+we | O tästä=this+ELATIVE@word-agrees-with(tästä,ravintolasta) ravintolasta=restaurant+ELATIVE@verb-takes-case(pitää,ELATIVE) .
      also: O S V
      not: tästä ravintolasta > tämä ravintolasta / tätä ravintolasta @word-agrees-with(tästä,ravintolasta) / tämä ravintola @verb-takes-case(pitää,ELATIVE)
    liking-things.5:
      say: S lapset=child+PLURAL | V rakastavat=love | O jäätelöä=ice-cream+PARTITIVE@verb-takes-case(rakastaa,PARTITIVE) .
      also: O S V
      not: jäätelöä > jäätelöstä / jäätelö / jäätelön @verb-takes-case(rakastaa,PARTITIVE)
    wanting-and-ordering.1:
      say: S [ minä=i ] | V haluan=want+i@want-with(haluta) | O voileivän=sandwich+OBJECT@whole-or-partial-object .
      not: haluan voileivän > haluaa voileivän @verb-agrees / haluan voileipä @object-marker(-n) / haluan voileipän @stem-changes(voileipä)
    wanting-and-ordering.2:
      say: V haluatteko=want+you+QUESTION@want-with(haluta) | S [ te=you:te+POLITE ] | O sokeria=sugar+PARTITIVE@partitive-amount(-a) ?
      not: sokeria > sokeri / sokerista / sokerille @object-case(PARTITIVE)
    wanting-and-ordering.3:
      say: S hän=she | V ei=not halua=want@want-with(haluta) | O riisiä=rice+PARTITIVE .
      also:
        - O S V
        - ei hän halua riisiä.
      not: halua riisiä > haluaa riisiä @verb-form-after(ei,STEM) / halua riisi / halua riisin @negation-case(PARTITIVE)
    wanting-and-ordering.4:
      say: S [ minä=i ] | V haluaisin=want+CONDITIONAL+i@request-with(-isi-) | O salaatin=salad+OBJECT , | X [ kiitos=thank-you>please ] .
      not: haluaisin salaatin > haluaisi salaatin @verb-agrees / haluaisin salaatti @object-marker(-n) / haluaisin salaattin @stem-changes(salaatti)
    wanting-and-ordering.5:
      say: S [ me=we ] | V haluaisimme=want+CONDITIONAL+we@request-with(-isi-) | O mehua=juice+PARTITIVE , | X [ kiitos=thank-you>please ] .
    story.1:
      say: S Sara=sara | V on=be | C nälkäinen=hungry | L2 ja=and | V2 haluaa=want | O2 keittoa=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V laittaa_ruokaa=cook , | L2 mutta=but | S2 hänen=his keittonsa=soup+his | V2 on=be | C2 hyvin=very suolaista=salty .
      clauses: 2=main
    story.3:
      say: V pidätkö=like+you+QUESTION | O keitostani=soup+ELATIVE+my ?
    story.4:
      say: V pidän=like+i | O kulhosta=bowl+ELATIVE .
    story.5:
      say: S Omar=omar | V maistaa=taste-verb | O keittoa=soup | L2 ja=and | V2 soittaa=call | P2 ravintolaan=restaurant+to .
      clauses: 2=main
    story.6:
      say: V haluaisimme=want+CONDITIONAL+we | O pizzan=pizza , | X kiitos=thank-you>please .
    story.7:
      say: S tarjoilija=waiter | V tietää=know | T jo=already | O heidän=their osoitteensa=address+their .
  questions:
    - Mistä Sara pitää? | Kulhosta. | Keitosta. | Leivästä.
    - Mitä Omar tilaa? | Pizzan. | Salaatin. | Riisiä.

shopping:
  title: Ostoksilla
  patterns:
    what-kind:
      name: Millaisesta on kyse
      shape: S V O
      notes: adjective-before-noun adjective-agrees
      forms:
        - valkoinen paita → valkoisen paidan
        - uusi kenkä → uudet kengät
        - punainen mekko → punaisesta mekosta
    counting-and-amounts:
      name: Luvut ja määrät
      shape: S V kolme O+a/ä
      notes: number-takes-form(kolme,PARTITIVE) singular-after-number
      forms:
        - tomaatti → kolme tomaattia
        - kauppa → monta kauppaa
        - raha → vähän rahaa
  sentences:
    what-kind.1:
      say: S [ minä=i ] | V haluan=want+i | O valkoisen=white+OBJECT@adjective-agrees paidan=shirt+OBJECT .
      not: valkoisen paidan > paidan valkoisen @adjective-before-noun / valkoinen paidan / valkoiset paidan @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V tarvitsee=need | O uudet=new+PLURAL@adjective-agrees kengät=shoe+PLURAL .
      not: uudet > uusi / uuden / uutta @adjective-agrees
    what-kind.3:
      say: V onko=be+QUESTION>have | E@pronoun-early teillä=you:te+POLITE+at | S isoa=big+PARTITIVE@adjective-agrees laatikkoa=box+PARTITIVE ?
    what-kind.4:
      say: S hän=she | V pitää=like | O punaisesta=red+ELATIVE@adjective-agrees mekosta=dress+ELATIVE .
      also: O S V
      not: punaisesta > punainen / punaisen / punaista @adjective-agrees
    what-kind.5:
      say: S se=it>that | V on=be | C hyvä=good@adjective-before-noun hinta=price .
      also:
        - se hinta on hyvä.
        - C S V
      not: hyvä > hyvät / hyvää @adjective-agrees / hyvin @word-for-this-sense(hyvä,hyvin)
    counting-and-amounts.1:
      say: S Tom=tom | V ostaa=buy | O kolme=three tomaattia=tomato+PARTITIVE@number-takes-form(kolme,PARTITIVE) .
      not: tomaattia > tomaatti @number-takes-form(kolme,PARTITIVE) / tomaatit / tomaatteja @singular-after-number
    counting-and-amounts.2:
      say: S [ me=we ] | V tarvitsemme=need+we | O kuusi=six kananmunaa=egg+PARTITIVE@number-takes-form(kuusi,PARTITIVE) .
      not: kananmunaa > kananmuna / kananmunan @number-takes-form(kuusi,PARTITIVE) / kananmunat @singular-after-number
    counting-and-amounts.3:
      say: S [ minä=i ] | V haluaisin=want+CONDITIONAL+i | O kaksi=two pulloa=bottle+PARTITIVE@number-takes-form(kaksi,PARTITIVE) vettä=water+PARTITIVE .
      also:
        - minä haluaisin vettä kaksi pulloa.
        - vettä minä haluaisin kaksi pulloa.
      not: pulloa vettä > pullot vettä @singular-after-number / pulloa vesi / pulloa veden @number-takes-form(pullo,PARTITIVE)
    counting-and-amounts.4:
      say: P tällä=this+on kadulla=street+on | V on=exist | S monta=many kauppaa=store+PARTITIVE@number-takes-form(monta,PARTITIVE) .
    counting-and-amounts.5:
      say: E minulla=i+at | V on=be>have | S vähän=a-little rahaa=money+PARTITIVE@number-takes-form(vähän,PARTITIVE) .
      also: minulla on rahaa vähän.
      not: rahaa > raha / rahan / rahat @number-takes-form(vähän,PARTITIVE)
    story.1:
      say: S Leo=leo | V haluaa=want | O uuden=new takin=coat .
    story.2:
      say: S hän=he ja=and Mia=mia | V ovat=be | P kalliissa=expensive kaupassa=store+in .
    story.3:
      say: S Leo=leo | V sovittaa=try-on | O viittä=five mustaa=black takkia=coat ja=and neljää=four sinistä=blue takkia=coat .
    story.4:
      say: S hän=he | V ei=not pidä=like | O näistä=this+PLURAL takeista=coat+PLURAL+ELATIVE .
    story.5:
      say: T sitten=then | S hän=he | V näkee=see | P tuolilla=chair+on | O ruskean=brown takin=coat .
    story.6:
      say: V haluan=want+i | O tämän=this kauniin=beautiful takin=coat !
    story.7:
      say: X Leo=leo , | S tuo=that | V on=be | C sinun=your vanha=old takkisi=coat+your .
  questions:
    - Kuinka montaa mustaa takkia Leo sovittaa? | Viittä. | Neljää. | Kahta.
    - Mistä takista Leo pitää? | Omasta vanhasta takistaan. | Sinisestä takista. | Mian takista.

getting-to-know-you:
  title: Tutustuminen
  patterns:
    asking-what-who:
      name: Mikä ja kuka?
      shape:
        - mitä S V ?
        - mikä/kuka S on ?
      notes: question-word-first subject-before-verb
      forms:
        - mikä → mitä
        - kuka → kenellä
    asking-where-when:
      name: Missä ja milloin?
      shape:
        - missä S V ?
        - milloin S V ?
      notes: question-word-first subject-before-verb
  sentences:
    asking-what-who.1:
      say: O mitä=what+PARTITIVE@object-case(PARTITIVE) | S [ sinä=you ] | V opiskelet=study+you ?
      not: mitä sinä opiskelet > mikä sinä opiskelet @object-case(PARTITIVE) / mitä sinä opiskeletko @word-not-needed(-ko) / mitä sinä opiskelee @verb-agrees
    asking-what-who.2:
      say: C mikä=what@complement-case(NOMINATIVE) | S [ teidän=your:teidän+POLITE ] nimenne=name+your | V on=be ?
      also: C V S
      not: mikä > kuka @word-for-this-sense(mikä,kuka) / minkä / mitä @complement-case(NOMINATIVE)
    asking-what-who.3:
      say: C kuka=who@animate-or-thing(kuka,mikä) | S tuo=that pitkä=tall nainen=woman | V on=be ?
      also: C V S
    asking-what-who.4:
      say: O mitä=what+PARTITIVE@verb-takes-case(tarkoittaa,PARTITIVE) | S tämä=this sana=word | V tarkoittaa=mean ?
      also: O V S
      not: mitä > mikä / minkä / mistä @verb-takes-case(tarkoittaa,PARTITIVE)
    asking-what-who.5:
      say: E kenellä=who+at@experiencer-case(ADESSIVE) | V on=be>have | S@thing-after-experiencer kysymys=question ?
      not: kenellä > kuka / ketä @experiencer-case(ADESSIVE) / kukalla @stem-changes(kuka)
    asking-where-when.1:
      say: P missä=where@location-case(INESSIVE) | S [ sinä=you ] | V asut=live+you ?
      not: missä > mihin / mistä / mikä @location-case(INESSIVE)
    asking-where-when.2:
      say: T milloin=when | S juhlat=party | V alkavat=start ?
      also: T V S
      not: milloin juhlat alkavat > kun juhlat alkavat @word-for-this-sense(milloin,kun) / milloin juhlat alkavatko / milloin alkavatko juhlat @word-not-needed(-ko)
    asking-where-when.3:
      say: P missä=where@location-case(INESSIVE) | S vessa=restroom | V on=be ?
      also: P V S
      not: missä vessa on > mihin vessa on / minne vessa on @location-case(INESSIVE) / missä onko vessa @word-not-needed(-ko)
    asking-where-when.4:
      say: T milloin=when | S kirjasto=library | V menee_kiinni=close:mennä_kiinni ?
      also: T V S
      not: milloin > kun @word-for-this-sense(milloin,kun) / mitä @word-for-this-sense(milloin,mitä) / kuka @word-for-this-sense(milloin,kuka)
    asking-where-when.5:
      say: P missä=where@location-case(INESSIVE) | S [ meidän=our ] vieraamme=guest+PLURAL+our | V ovat=be ?
      also: P V S
    story.1:
      say: S Leo=leo | V juttelee=talk | P junassa=train+in | M erään=INDEFINITE naisen=woman kanssa=with .
    story.2:
      say: P missä=where | S te=you:te+POLITE | V työskentelette=work ?
    story.3:
      say: V työskentelen=work+i | P toimistossa=office+in | Pb vanhan=old sillan=bridge lähellä=near .
    story.4:
      say: S myös=also pikkusiskoni=younger-sister+my | V työskentelee=work | P siellä=there , | L2 ja=and | S2 hänen=her pomonsa=boss+her | V2 on=be | C2 hyvin=very ankara=strict !
      clauses: 2=main
    story.5:
      say: C mikä=what | S pikkusiskonne=younger-sister+your nimi=name | V on=be ?
    story.6:
      say: S hänen=her nimensä=name+her | V on=be | C Mia=mia .
    story.7:
      say: S minä=i | V olen=be | C hänen=her hyvin=very ankara=strict pomonsa=boss+her .
  questions:
    - Missä toimisto on? | Sillan lähellä. | Kirjaston lähellä. | Hotellin lähellä.
    - Kuka junassa oleva nainen on? | Mian pomo. | Mian lääkäri. | Mian naapuri.

in-town:
  title: Kaupungilla
  patterns:
    going-and-coming:
      name: Mihin ja mistä
      shape:
        - S V P+lle
        - S V P+sta/lta
      notes: destination-marker(-lle) source-marker(-sta) place-after-verb
      forms:
        - asemalle → asemalla → asemalta
        - toimistoon → toimistossa → toimistosta
    giving-instructions:
      name: Ohjeiden antaminen
      shape:
        - V O !
        - V+kaa/kää O !
        - älä V O !
      notes: command-form negative-command-with(älä) form-matches-listener
      forms:
        - katson → katso!
        - katsoa → katsokaa!
        - unohda! → älä unohda!
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V menee=go | P torille=market+to@destination-case(ALLATIVE) .
      also: P S V
      not: torille > tori / torissa / torin @destination-case(ALLATIVE)
    going-and-coming.2:
      say: S tämä=this juna=train | V tulee=come | P Pariisista=paris+from@source-case(ELATIVE) .
      also: P (S V)
      not: Pariisista > Pariisi / Pariisilta / Pariisia @source-case(ELATIVE)
    going-and-coming.3:
      say: V meneekö=go+QUESTION | S tämä=this bussi=bus | P lentokentälle=airport+to@destination-case(ALLATIVE) ?
      not: lentokentälle > lentokenttä / lentokentässä @destination-case(ALLATIVE) / lentokenttälle @stem-changes(lentokenttä)
    going-and-coming.4:
      say: S [ me=we ] | V menemme=go+we | T lauantaisin=saturday+every | P rannalle=beach+to@destination-case(ALLATIVE) .
      also:
        - S V P T / T S V P / P S V T
        - S T V P
      not: rannalle > ranta / rannan @destination-case(ALLATIVE) / rantalle @stem-changes(ranta)
    going-and-coming.5:
      say: S [ minä=i ] | V kävelen=walk+i | P asemalta=station+from@source-case(ABLATIVE) | Pb toimistoon=office+to@destination-case(ILLATIVE) .
      also: S V Pb P / P S V Pb / Pb S V P / P Pb S V
    giving-instructions.1:
      say: V avatkaa=open+IMPERATIVE+POLITE@command-form | O ovi=door@object-case(NOMINATIVE) , | X [ olkaa_hyvä=please+POLITE ] .
      also: X , V O / V , X , O
      not: avatkaa ovi > avata ovi @command-form / avaa ovi @form-matches-listener / avatkaa oven @object-case(NOMINATIVE)
    giving-instructions.2:
      say: V kääntykää=turn+IMPERATIVE+POLITE@command-form | P kulmasta=corner+from | Pb oikealle=right-direction .
      also: V Pb P / P V Pb
      not: kääntykää > kääntyä @command-form / kääntykaa @vowel-harmony / käännykää @stem-changes(kääntyä)
    giving-instructions.3:
      say: V katso=look+IMPERATIVE@command-form | O karttaa=map+PARTITIVE@verb-takes-case(katsoa,PARTITIVE) .
      not: katso karttaa > katsoa karttaa / katsoo karttaa @command-form / katso kartan @verb-takes-case(katsoa,PARTITIVE)
    giving-instructions.4:
      say: V älä=not+IMPERATIVE@negative-command-with(älä) unohda=forget | O lippuasi=ticket+PARTITIVE+your !
      not: älä unohda > ei unohda @negative-command-with(älä) / älä unohtaa / älä unohdat @verb-form-after(älä,STEM)
    giving-instructions.5:
      say: V odottakaa=wait+IMPERATIVE+POLITE@command-form | P täällä=here , | X [ olkaa_hyvät=please+PLURAL ] .
      also: X , V P / V , X , P
    story.1:
      say: S Mia=mia | V menee=go | P puistoon=park+to | M Tomin=tom+GENITIVE koiran=dog kanssa=with .
    story.2:
      say: S hän=she | V unohtaa=forget | O tien=way-route kotiin=home+to | L2 ja=and | V2 soittaa=call | R2 Tomille=tom+to .
      clauses: 2=main
    story.3:
      say: V älä=not+IMPERATIVE huolehdi=worry , | V2 seuraa=follow+IMPERATIVE | O2 koiraa=dog .
      clauses: 2=main
    story.4:
      say: S koira=dog | V juoksee=run | P puistosta=park+from | Pb torille=market+to .
    story.5:
      say: P siellä=there | S koira=dog | V istuu=sit | L2 ja=and | V2 katsoo=look | O2 isoa=big luuta=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V odottaa=wait | T kymmenen=ten minuuttia=minute | L2 ja=and | V2 ostaa=buy | T2 sitten=then | O2 luun=bone .
      clauses: 2=main
    story.7:
      say: T nyt=now | S koira=dog | V muistaa=remember | O tien=way-route kotiin=home+to !
  questions:
    - Mihin koira juoksee? | Torille. | Asemalle. | Rannalle.
    - Mitä Mia ostaa? | Luun. | Kartan. | Lipun.

free-time:
  title: Vapaa-aika
  patterns:
    being-able:
      name: Mitä osaat tai voit tehdä
      shape:
        - S osaa V
        - S voi V
      notes: skill-or-possibility(osata,voida) verb-form-after(osata,INFINITIVE)
      forms:
        - uin → osaan uida
        - tulemme → voimme tulla
    how-often:
      name: Kuinka usein
      shape: S V T O
      notes: frequency-after-verb present-for-habit
      forms:
        - aina, usein, joskus
        - päivä → joka päivä
        - viikko → kerran viikossa
  sentences:
    being-able.1:
      say: S [ minä=i ] | V osaan=can:osata+i@skill-or-possibility(osata,voida) uida=swim+INFINITIVE .
      also: uida minä osaan.
      not: osaan uida > osaan uin @verb-form-after(osata,INFINITIVE) / osaa uida @verb-agrees / tiedän uida @word-for-this-sense(osata,tietää)
    being-able.2:
      say: S Omar=omar | V osaa=can:osata@ability-with(osata) soittaa=play-music+INFINITIVE | O kitaraa=guitar .
      also:
        - O S V
        - Omar osaa kitaraa soittaa.
      not: soittaa > pelata @word-for-this-sense(soittaa,pelata) / soita / soitan @verb-form-after(osata,INFINITIVE)
    being-able.3:
      say: V osaatko=can:osata+you+QUESTION@ability-with(osata) | S [ sinä=you ] | Vb tanssia=dance+INFINITIVE ?
      not: tanssia > tanssit / tanssii / tanssitko @verb-form-after(osata,INFINITIVE)
    being-able.4:
      say: S [ minun=my ] isäni=father+my | V ei=not osaa=can:osata@ability-with(osata) laulaa=sing+INFINITIVE .
      also:
        - laulaa minun isäni ei osaa.
        - ei minun isäni osaa laulaa.
    being-able.5:
      say: S [ me=we ] | V voimme=can+we@skill-or-possibility(osata,voida) | Vb tulla=come+INFINITIVE | T huomenna=tomorrow .
      also: T S V Vb / S V T Vb
      not: voimme tulla > voimme tulemme / voimme tule @verb-form-after(voida,INFINITIVE) / voivat tulla @verb-agrees
    how-often.1:
      say: S Leo=leo | V matkustaa=travel@present-for-habit | T usein=often .
      also: T S V / S T V
    how-often.2:
      say: S [ minä=i ] | V luen=read+i | T joka=every@word-never-changes(joka) päivä=day .
      also: T S V
      not: joka päivä > päivä joka @word-before-noun(joka) / joka päivät / kaikki päivä @fixed-expression(joka_päivä)
    how-often.3:
      say: S [ me=we ] | V katsomme=watch+we@present-for-habit | T joskus=sometimes | O vanhoja=old elokuvia=movie+PLURAL .
      also:
        - T S V O / S V O T / O S V T
        - S T V O
    how-often.4:
      say: S hän=she | V kuuntelee=listen@present-for-habit | T aina=always | O musiikkia=music | P autossa=car+in .
      also:
        - S V (T P) O / S V O T P / P S V T O / T P S V O
        - S T V (O P) / S V O P T / T S V O P / P S V O T / P S T V O / O S V T P
      not: aina musiikkia > koskaan musiikkia @word-for-this-sense(aina,koskaan) / aina musiikki / aina musiikille @verb-takes-case(kuunnella,PARTITIVE)
    how-often.5:
      say: S he=they | V pelaavat=play | O tennistä=tennis | T kerran=once viikossa=week+in@time-case(INESSIVE) .
      also: T S V O / S V T O / O S V T
      not: viikossa > viikko / viikkoa / viikolle @time-case(INESSIVE)
    story.1:
      say: S Nina=nina | V käy=go:käydä | T usein=often | P joella=river+at , | L2 mutta=but | S2 hän=she | V2 ei=not osaa=can:osata uida=swim .
      clauses: 2=main
    story.2:
      say: S herra_Silva=mr-silva | V ui=swim | P siellä=there | T joka=every aamu=morning .
    story.3:
      say: V voitteko=can+you+POLITE+QUESTION | Vb opettaa=teach | O minua=i ?
    story.4:
      say: "X kyllä=yes , | L mutta=but | S minäkin=i+also | V tarvitsen=need | O apua=help-noun : | V2 en=not+i osaa=can:osata lähettää=send | O2 valokuvia=photo+PLURAL ."
      clauses: 2=main
    story.5:
      say: S he=they | V harjoittelevat=practice-verb | M yhdessä=together | T joka=every lauantai=saturday .
    story.6:
      say: T nyt=now | S Nina=nina | V osaa=can:osata uida=swim .
    story.7:
      say: L ja=and | S herra_Silva=mr-silva | V lähettää=send | T joka=every päivä=day | O kaksikymmentä=twenty valokuvaa=photo kissastaan=cat+of+his !
  questions:
    - Kuinka usein Nina ja herra Silva harjoittelevat yhdessä? | Joka lauantai. | Joka aamu. | Joka sunnuntai.
    - Mikä herra Silvan valokuvissa näkyy? | Hänen kissansa. | Hänen puutarhansa. | Joki.
