first-sentences:
  title: Mga unang pangungusap
  patterns:
    who-does-what:
      name: Sino ang gumagawa ng ano
      shape:
        - V si S ng O
        - V ang S ng O
      notes: verb-first subject-marker(ang) subject-marker(si) object-marker(ng)
      forms:
        - Mia → si Mia
        - bata → ang bata
        - uminom → umiinom
        - kumain → kumakain
    who-someone-is:
      name: Pagsasabi kung sino ang isang tao
      shape: C S
      notes: complement-first no-verb-be
  sentences:
    who-does-what.1:
      say: V umiinom=drink@actor-voice | S si=SUBJECT@subject-marker(si) Mia=mia | O ng=OBJECT@object-marker(ng) tsaa=tea .
      also: V O S
      not: si Mia > Mia si @word-before-noun(si) / ni Mia @subject-marker(si) / Mia @word-needed(si)
    who-does-what.2:
      say: V nagsasalita=speak@actor-voice | S ako=i | O ng=OBJECT@object-marker(ng) Ingles=english .
      not: ako ng Ingles > ko ng Ingles @word-for-this-sense(ako,ko) / ako Ingles ng @word-before-noun(ng) / si ako ng Ingles @word-not-needed(si)
    who-does-what.3:
      say: V kailangan=need | E natin=we:natin+INCLUSIVE@inclusive-we(natin,namin) | O ng=OBJECT@object-marker(ng) taksi=taxi .
      not: natin ng taksi > namin ng taksi @inclusive-we(natin,namin) / natin taksi ng @word-before-noun(ng) / natin sa taksi @object-marker(ng)
    who-does-what.4:
      say: V bumibili=buy@actor-voice | S si=SUBJECT@subject-marker(si) Omar=omar | O ng=OBJECT tinapay=bread .
      also: V O S
      not: si Omar ng tinapay > ni Omar ng tinapay @subject-marker(si) / si Omar tinapay @word-needed(ng) / si Omar tinapay ng @word-before-noun(ng)
    who-does-what.5:
      say: V kumakain=eat@actor-voice | O ng=OBJECT mansanas=apple | S ang=SUBJECT@subject-marker(ang) mga=PLURAL@plural-with(mga) bata=child .
      also: V S O
      not: ang mga bata > si mga bata @word-for-this-sense(ang,si) / mga ang bata @word-before-word(ang,mga) / ang bata mga @word-before-noun(mga)
    who-someone-is.1:
      say: C doktor=doctor | S si=SUBJECT@subject-marker(si) Sara=sara .
      notes: no-verb-be
      not: si Sara > ni Sara @word-for-this-sense(si,ni) / Sara si @word-before-noun(si) / ng Sara @subject-marker(si)
    who-someone-is.2:
      say: C estudyante=student | S ako=i .
      notes: no-verb-be
      not: ako > si ako @word-not-needed(si) / sa ako @word-not-needed(sa) / ng ako @word-not-needed(ng)
    who-someone-is.3:
      say: C guro=teacher | S siya=he .
      notes: no-verb-be
      not: siya > si siya @word-not-needed(si) / ng siya @word-not-needed(ng) / sa siya @word-not-needed(sa)
    who-someone-is.4:
      say: C magkapitbahay=neighbor:magkapitbahay | S tayo=we:tayo+INCLUSIVE@inclusive-we(tayo,kami) .
      notes: no-verb-be
      not: tayo > kami @inclusive-we(tayo,kami) / natin @word-for-this-sense(tayo,natin) / si tayo @word-not-needed(si)
    who-someone-is.5:
      say: C pintor=artist | S ka=you@form-of-word(ikaw,ka) | X [ pala=EMPHASIS ] !
      notes: no-verb-be
      not: pintor ka pala > ka pintor pala @clitic-second / pintor pala ka @word-before-word(ka,pala) / pintor si ka pala @word-not-needed(si)
    story.1:
      say: C magkapitbahay=neighbor:magkapitbahay | S sina=SUBJECT+PLURAL Tom=tom at=and Mia=mia .
    story.2:
      say: V nagluto=cook | S si=SUBJECT Tom=tom | O ng=OBJECT isda=fish .
    story.3:
      say: V binuksan=open@object-voice | E ni=ERGATIVE Mia=mia | S ang=SUBJECT bintana=window .
    story.4:
      say: V ninakaw=steal:nakawin@object-voice | E ng=ERGATIVE isang=INDEFINITE pusa=cat | S ang=SUBJECT isda=fish !
    story.5:
      say: V tumawa=laugh | S sina=SUBJECT+PLURAL Tom=tom at=and Mia=mia .
    story.6:
      say: V kumain=eat | S sila=they | O ng=OBJECT tinapay=bread .
    story.7:
      say: T ngayon=now , | C@no-verb-be magkaibigan=friend:magkaibigan | X na=CHANGE_OF_STATE | S sila=they .
  questions:
    - Sino ang nagbukas ng bintana? | Si Mia. | Si Tom. | Ang pusa.
    - Ano ang kinain nina Tom at Mia? | Tinapay. | Isda. | Mansanas.

daily-life:
  title: Araw-araw na buhay
  patterns:
    saying-when:
      name: Pagsasabi kung kailan
      shape:
        - V S T
        - T , V S
      notes: time-after-verb time-marker(sa) imperfective-for-ongoing
      forms:
        - umaga → sa umaga
        - gabi → sa gabi
        - Linggo → tuwing Linggo
    saying-where:
      name: Pagsasabi kung saan
      shape:
        - V S sa P
        - nasa C S
      notes: action-place-marker(sa) place-marker(nasa) position-noun(ilalim)
      forms:
        - bahay → sa bahay
        - sa bahay → nasa bahay
  sentences:
    saying-when.1:
      say: V tumatakbo=run | S si=SUBJECT Nina=nina | T sa=in@time-marker(sa) umaga=morning .
      also: V T S / T , V S
      not: sa umaga > umaga sa @word-before-noun(sa) / nasa umaga / ang umaga @time-marker(sa)
    saying-when.2:
      say: V nagtatrabaho=work | S ako=i | T ngayon=today .
      also: T , V S / T S V
      not: ako ngayon > ngayon ako @clitic-second / ko ngayon @word-for-this-sense(ako,ko) / ako nasa ngayon @word-not-needed(nasa)
    saying-when.3:
      say: V nagbubukas=open:magbukas | S ang=SUBJECT bangko=bank | T nang=at:nang@time-marker(nang) alas-nuwebe=nine:nuwebe+oclock .
      also:
        - V T S
        - alas-nuwebe nagbubukas ang bangko.
        - T , V S
    saying-when.4:
      say: V naglalaro=play | S kami=we:kami+EXCLUSIVE@inclusive-we(tayo,kami) | O ng=OBJECT futbol=soccer | T tuwing=every:tuwing@time-marker(tuwing) Linggo=sunday .
      also: T , V S O / T S V O / V S T O
      not: kami ng futbol > tayo ng futbol @inclusive-we(tayo,kami) / namin ng futbol @word-for-this-sense(kami,namin) / ng futbol kami @clitic-second
    saying-when.5:
      say: V sumusulat=write | S siya=he | T sa=at@time-marker(sa) gabi=night .
      also: T , V S / T S V
      not: siya sa gabi > sa gabi siya @clitic-second / siya gabi sa @word-before-noun(sa) / siya nasa gabi @time-marker(sa)
    saying-where.1:
      say: V nagtatrabaho=work | S si=SUBJECT Sara=sara | P sa=at@action-place-marker(sa) ospital=hospital .
      also: V P S / P V S
      not: sa ospital > nasa ospital @action-place-marker(sa) / ospital sa @word-before-noun(sa) / ospital @word-needed(sa)
    saying-where.2:
      say: V nakatira=live:nakatira | S ako=i | P malapit=near:malapit sa=to@place-marker(sa) ilog=river .
      also:
        - P S V
        - malapit ako sa ilog nakatira.
    saying-where.3:
      say: C nasa=be:nasa+on@place-marker(nasa) mesa=table | S ang=SUBJECT [ mga=PLURAL ] susi=key .
      not: nasa mesa > mesa nasa @word-before-noun(nasa) / nasa sa mesa @word-not-needed(sa) / ng mesa @place-marker(nasa)
    saying-where.4:
      say: V natutulog=sleep | S ang=SUBJECT pusa=cat | P sa=at ilalim=under:ilalim@position-noun(ilalim) ng=of kama=bed .
      also: V P S / P V S
      not: sa ilalim ng kama > sa ilalim kama @word-needed(ng) / ilalim ng kama @word-needed(sa) / sa kama ilalim @position-noun(ilalim)
    saying-where.5:
      say: C nasa=be:nasa+at@place-marker(nasa) bahay=home | S kami=we:kami+EXCLUSIVE .
      not: nasa bahay kami > nasa kami bahay @word-before-noun(nasa) / nasa bahay tayo @inclusive-we(tayo,kami) / nasa ng bahay kami @word-not-needed(ng)
    story.1:
      say: V nagtatrabaho=work | S si=SUBJECT Omar=omar | P sa=at isang=INDEFINITE paaralan=school .
    story.2:
      say: T ngayon=today , | Tb tanghali=noon>late-adv | X na=already | S siya=he | V@verb-after-clitics nagising=wake-up .
    story.3:
      say: V kumain=eat | S siya=he | O ng=OBJECT almusal=breakfast | P sa=on bus=bus .
    story.4:
      say: T alas-otso=eight:otso+oclock , | C@no-verb-be nasa=be:nasa+in silid-aralan=classroom | X na=already | S siya=he .
    story.5:
      say: L pero=but | V wala=not:wala+exist | P roon=there | S ang=SUBJECT mga=PLURAL bata=child .
    story.6:
      say: V tumawag=call | S si=SUBJECT Sara=sara | T nang=at:nang alas-nuwebe=nine:nuwebe+oclock .
    story.7:
      say: X@address-first Omar=omar , | C pista_opisyal=holiday | T ngayon=today !
  questions:
    - Saan kumain ng almusal si Omar? | Sa bus. | Sa bahay. | Sa paaralan.
    - Kailan tumawag si Sara? | Alas-nuwebe. | Alas-otso. | Noong gabi.

yes-and-no:
  title: Oo at hindi
  patterns:
    saying-no:
      name: Pagsasabi ng hindi
      shape:
        - hindi V S
        - hindi ako V
        - wala P S
      notes: negation-with(hindi) clitic-second absence-with(wala)
      forms:
        - kumakain ako → hindi ako kumakain
        - nasa bag → wala sa bag
    yes-no-questions:
      name: Pagtatanong ng oo o hindi
      shape:
        - V ba S
        - V mo ba O
      notes: question-with(ba) particle-second(ba) clitic-cluster
      forms:
        - alam nila → alam ba nila
        - kailangan mo → kailangan mo ba
  sentences:
    saying-no.1:
      say: X hindi=not@negation-with(hindi) | S ako=i | V kumakain=eat | O ng=OBJECT karne=meat .
      not: hindi ako kumakain > hindi kumakain ako @clitic-second / wala ako kumakain @negation-with(hindi) / kumakain ako hindi @negation-first
    saying-no.2:
      say: X hindi=not@negation-with(hindi) | V umiinom=drink | O ng=OBJECT kape=coffee | S si=SUBJECT Mia=mia .
      also: X V S O
      not: hindi umiinom > umiinom hindi @negation-first / wala umiinom / huwag umiinom @negation-with(hindi)
    saying-no.3:
      say: X pasensiya_na=sorry [ po=POLITE@polite-ending(po) ] , | Xb hindi=not@negation-with(hindi) | E ko=i | V naiintindihan=understand .
      also:
        - Xb E V , X
        - pasensiya na, hindi ko po naiintindihan.
        - hindi ko po naiintindihan, pasensiya na.
    saying-no.4:
      say: X hindi=not@negation-with(hindi) | Xb [ po=POLITE@polite-ending(po) ] | S kami=we:kami+EXCLUSIVE | C [ mga=PLURAL ] turista=tourist .
      not: hindi po kami > hindi po tayo @inclusive-we(tayo,kami) / wala po kami @negation-with(hindi) / po hindi kami @particle-second(po)
    saying-no.5:
      say: V wala=not:wala+exist@absence-with(wala) | P sa=in bag=bag | S ang=SUBJECT telepono=phone .
      also: V S P
      not: wala sa bag > wala nasa bag @word-for-this-sense(sa,nasa) / wala bag sa @word-before-noun(sa) / wala bag @word-needed(sa)
    yes-no-questions.1:
      say: V nagsasalita=speak | X [ po=POLITE ] | Xb [ ba=QUESTION@question-with(ba) ] | S kayo=you:kayo+POLITE@polite-you(kayo) | O ng=OBJECT Ingles=english ?
      not: nagsasalita po ba kayo > ba nagsasalita po kayo @particle-second(ba) / nagsasalita kayo ba po @clitic-cluster / nagsasalita po ba ninyo @word-for-this-sense(kayo,ninyo)
    yes-no-questions.2:
      say: V kailangan=need | E mo=you | X [ ba=QUESTION@question-with(ba) ] | O ng=OBJECT tulong=help-noun ?
      not: kailangan mo ba > kailangan ba mo @word-before-word(mo,ba) / ba kailangan mo @particle-second(ba) / kailangan ikaw ba @word-for-this-sense(mo,ikaw)
    yes-no-questions.3:
      say: V humihinto=stop | X [ ba=QUESTION@question-with(ba) ] | P rito/dito=here@form-by-previous-sound(rito) | S ang=SUBJECT tren=train ?
      also:
        - humihinto ba ang tren dito?
        - humihinto ba dito ang tren?
        - dito ba humihinto ang tren?
    yes-no-questions.4:
      say: C nasa=be:nasa+at hotel=hotel | X [ ba=QUESTION@question-with(ba) ] | S si=SUBJECT Leo=leo ?
      not: nasa hotel ba > ba nasa hotel / nasa ba hotel @particle-second(ba) / hotel nasa ba @word-before-noun(nasa)
    yes-no-questions.5:
      say: V alam=know | X [ ba=QUESTION@question-with(ba) ] | E nila=they | S ang=SUBJECT address=address ?
      not: alam ba nila > ba alam nila @particle-second(ba) / alam ba sila @word-for-this-sense(nila,sila) / nila ba alam @clitic-second
    story.1:
      say: X hindi=not | V kumakain=eat | S ang=SUBJECT pusa=cat , | L2 kaya=so>and | V2 tumawag=call | S2 si=SUBJECT Ginoong_Silva=mr-silva | R2 kay=to:kay Sara=sara .
      clauses: 2=main
    story.2:
      say: V kailangan=need | X ba=QUESTION | E ng=ERGATIVE pusa=cat | O ng=OBJECT gamot=medicine ?
    story.3:
      say: X pasensiya_na=sorry po=POLITE , | Xb hindi=not | E ko=i | V alam=know .
    story.4:
      say: T kinagabihan=evening:kinagabihan , | V nakita=see | E ni=ERGATIVE Sara=sara | S si=SUBJECT Tom=tom at=and ang=SUBJECT pusa=cat | P sa=in hardin=garden .
    story.5:
      say: X@address-first Tom=tom , | V pinapakain=feed | E mo=you | Xb ba=QUESTION | S ang=SUBJECT pusa=cat ?
    story.6:
      say: X oo=yes , | L at=and | V pinapakain=feed | Xb din=also | E ni=ERGATIVE Mia=mia | S ang=SUBJECT pusa=cat .
    story.7:
      say: X@address-first Ginoong_Silva=mr-silva , | Xb hindi=not | Xc po=POLITE | V kailangan=need | E ng=ERGATIVE pusa=cat | O ng=OBJECT doktor=doctor !
  questions:
    - Saan nakita ni Sara ang pusa? | Sa hardin. | Sa ilalim ng kama. | Malapit sa ilog.
    - Sino ang nagpapakain sa pusa? | Sina Tom at Mia. | Sina Sara at Omar. | Sina Leo at Nina.

family:
  title: Pamilya
  patterns:
    having-something:
      name: Pagsasabi kung ano ang mayroon ka
      shape:
        - may O S
        - wala S+ng O
      notes: have-with(may) absence-with(wala)
      forms:
        - may kotse kami → wala kaming kotse
    whose-it-is:
      name: Pagsasabi kung kanino
      shape:
        - … ko
        - … ni …
      notes: owner-after-thing possession-with(ni)
      forms:
        - ako → ko
        - ikaw → mo
        - siya → niya
        - kami → namin
        - si Sara → ni Sara
  sentences:
    having-something.1:
      say: V may=have:may@have-with(may) | O aso=dog | S si=SUBJECT Tom=tom .
      not: may aso si Tom > may si Tom aso @word-before-noun(may) / may ng aso si Tom @word-not-needed(ng) / may aso ang Tom @word-for-this-sense(si,ang)
    having-something.2:
      say: V may=have:may@have-with(may) | O kuya=older-brother | S ako=i .
      not: kuya ako > ako kuya @word-before-noun(may) / kuya ko @word-for-this-sense(ako,ko) / ng kuya ako @word-not-needed(ng)
    having-something.3:
      say: V may=have:may@have-with(may) | O [ mga=PLURAL ] anak=child:anak | X [ po=POLITE ] | Xb [ ba=QUESTION ] | S kayo=you:kayo+POLITE ?
    having-something.4:
      say: V mayroon=have@have-with(mayroon) | S silang=they+LINKER | O anak_na_babae=daughter .
      not: silang > nilang @word-for-this-sense(sila,nila) / sila ang / sila sa @modifier-linker(-ng)
    having-something.5:
      say: V wala=not:wala+have@absence-with(wala) | S kaming=we:kami+LINKER | O kotse=car .
      not: wala kaming > hindi may kaming @absence-with(wala) / wala tayong @inclusive-we(tayo,kami) / wala naming @word-for-this-sense(kami,namin)
    whose-it-is.1:
      say: C ito=this | S ang=SUBJECT pamilya=family ko=my@owner-after-thing .
      also: pamilya ko ito.
      not: pamilya ko > ko pamilya @owner-after-thing / pamilya ako / pamilya ng ako @form-of-word(ako,ko)
    whose-it-is.2:
      say: C asawa=husband ni=of:ni@possession-with(ni) Sara=sara | S si=SUBJECT Omar=omar .
      also: asawa si Omar ni Sara.
      not: asawa ni Sara > ni Sara asawa @owner-after-thing / asawa ng Sara @word-for-this-sense(ni,ng) / asawa Sara @word-needed(ni)
    whose-it-is.3:
      say: C payong=umbrella mo=your@owner-after-thing | X [ ba=QUESTION ] | S ito=this ?
      not: payong mo > mo payong @owner-after-thing / payong ka / payong ikaw @form-of-word(ikaw,mo)
    whose-it-is.4:
      say: C nars=nurse | S ang=SUBJECT nanay=mother niya=her@owner-after-thing .
      not: nanay niya > niya nanay @owner-after-thing / nanay siya / nanay ni siya @form-of-word(siya,niya)
    whose-it-is.5:
      say: V may=have:may | O bukid=farm | S ang=SUBJECT [ mga=PLURAL ] magulang=parent namin=our:namin+EXCLUSIVE@owner-after-thing .
    story.1:
      say: V nakakita=find:makakita | S si=SUBJECT Mia=mia | O ng=OBJECT litrato=photo | P sa=in libro=book ni=of:ni Ginoong_Silva=mr-silva .
    story.2:
      say: P sa=in litrato=photo , | V nakasakay=take-transport:nakasakay>be | Pb sa=on motorsiklo=motorcycle | S ang=SUBJECT isang=INDEFINITE binata=young+man:binata .
    story.3:
      say: C anak=son:anak po=POLITE ba=QUESTION ninyo=your:ninyo+POLITE | S ito=this ?
    story.4:
      say: X hindi=no , | C ako=i | S iyan=that:iyan !
    story.5:
      say: C nasa=be:nasa+in garahe=garage ko=my | S ang=SUBJECT motorsiklo=motorcycle , | L2 at=and | C2 nasa=be:nasa+at>have akin=i | S2 ang=SUBJECT susi=key .
      clauses: 2=main
    story.6:
      say: V may=have:may | O oras=time | X ba=QUESTION | S kayo=you:kayo+POLITE | T ngayon=today ?
    story.7:
      say: T kinahapunan=afternoon:kinahapunan , | V nakita=see | E ng=ERGATIVE mga=PLURAL kapitbahay=neighbor | S sina=SUBJECT+PLURAL Mia=mia at=and Ginoong_Silva=mr-silva | P sakay=on:sakay ng=of motorsiklo=motorcycle !
  questions:
    - Saan nakita ni Mia ang litrato? | Sa libro. | Sa bag. | Sa garahe.
    - Sino ang lalaki sa litrato? | Si Ginoong Silva. | Ang anak ni Ginoong Silva. | Ang asawa ni Sara.

at-home:
  title: Sa bahay
  patterns:
    describing-things:
      name: Paglalarawan ng bagay
      shape: C ang S
      notes: complement-first no-verb-be subject-marker(ang)
    what-is-there:
      name: Pagsasabi kung ano ang nasa isang lugar
      shape:
        - may O sa P
        - walang O sa P
      notes: existence-with(may) absence-with(wala) place-marker(sa)
  sentences:
    describing-things.1:
      say: C maliit=small | S ang=SUBJECT@subject-marker(ang) kusina=kitchen .
      notes: no-verb-be
      not: ang kusina > kusina ang @word-before-noun(ang) / si kusina @word-for-this-sense(ang,si) / ng kusina @subject-marker(ang)
    describing-things.2:
      say: C malamig=cold | S ang=SUBJECT@subject-marker(ang) tubig=water .
      notes: no-verb-be
      not: ang tubig > tubig ang @word-before-noun(ang) / ng tubig @subject-marker(ang) / si tubig @word-for-this-sense(ang,si)
    describing-things.3:
      say: C maganda=beautiful | X [ po=POLITE ] | S ang=SUBJECT@subject-marker(ang) bahay=house ninyo=your:ninyo+POLITE@polite-you(ninyo) !
    describing-things.4:
      say: C malinis=clean | X [ ba=QUESTION ] | S ang=SUBJECT@subject-marker(ang) [ mga=PLURAL ] tuwalya=towel ?
      not: malinis ba ang mga > ba malinis ang mga @particle-second(ba) / malinis ba ng mga @subject-marker(ang) / malinis ba mga ang @word-before-word(ang,mga)
    describing-things.5:
      say: C pagod=tired na=LINKER pagod=tired>very@doubling | S ako=i .
      notes: no-verb-be
      not: ako > ko @word-for-this-sense(ako,ko) / ang ako @word-not-needed(ang) / si ako @word-not-needed(si)
    what-is-there.1:
      say: V may=exist@existence-with(may) | O@existing-thing-after-verb puno=tree | P sa=in hardin=garden .
      also:
        - P , V O
        - may puno ang hardin.
      not: may puno > puno may @word-before-noun(may) / may ang puno @word-not-needed(ang) / may ng puno @word-not-needed(ng)
    what-is-there.2:
      say: V may=exist@existence-with(may) | O@existing-thing-after-verb [ mga=PLURAL ] tasa=cup | P sa=on estante=shelf .
      also:
        - P , V O
        - may mga tasa ang estante.
      not: may mga tasa > may ang mga tasa @word-not-needed(ang) / may tasa mga @word-before-noun(mga) / mga tasa may @word-before-noun(may)
    what-is-there.3:
      say: V may=exist@existence-with(may) | O@existing-thing-after-verb shower=shower | X [ ba=QUESTION ] | P sa=in banyo=bathroom ?
      also:
        - P , V O X / P X , V O
        - may shower ba ang banyo?
      not: may shower ba > may ba shower @word-before-noun(may) / ba may shower @particle-second(ba) / may ang shower ba @word-not-needed(ang)
    what-is-there.4:
      say: V walang=none+exist+LINKER@absence-with(wala) | O@existing-thing-after-verb gatas=milk | P sa=in ref=fridge .
      also: P , V O
      not: walang gatas > hindi may gatas @absence-with(wala) / walang may gatas @word-not-needed(may) / gatas walang @word-before-noun(walang)
    what-is-there.5:
      say: V may=exist@existence-with(may) | O@existing-thing-after-verb daga=mouse | P sa=in kuwarto=room ko=my !
      also: P , V O
    story.1:
      say: C maganda=nice | S ang=SUBJECT apartment=apartment ni=of:ni Mia=mia , | L2 pero=but | V2 walang=none+exist+LINKER | O2 upuan=chair .
      clauses: 2=main
    story.2:
      say: C kaarawan=birthday niya=her | T ngayon=today , | L2 at=and | C2 mag-isa=alone | S2 siya=she .
      clauses: 2=main
    story.3:
      say: T kinagabihan=evening:kinagabihan , | V nakarinig=hear:makarinig | S siya=she | O ng=OBJECT ingay=noise .
    story.4:
      say: V may=exist | O@existing-thing-after-verb mga=PLURAL tao=person>people | P sa=at pinto=door !
    story.5:
      say: C mga=PLURAL kapitbahay=neighbor niya=her | S sila=they .
    story.6:
      say: V nagdala=bring | S si=SUBJECT Tom=tom | O ng=OBJECT cake=cake , | L2 at=and | V2 nagdala=bring | O2 ng=OBJECT upuan=chair | S2 ang=SUBJECT bawat_isa=everyone:bawat_isa .
      clauses: 2=main
    story.7:
      say: T ngayon=now , | C@no-verb-be puno=full | X na=CHANGE_OF_STATE | S ang=SUBJECT apartment=apartment , | L2 at=and | C2 masaya=happy | S2 si=SUBJECT Mia=mia .
      clauses: 2=main
  questions:
    - Sino ang nasa pinto? | Ang mga kapitbahay ni Mia. | Ang mga magulang ni Mia. | Ang kuya ni Mia.
    - Ano ang dala ng bawat isa? | Upuan. | Tasa. | Libro.

food:
  title: Pagkain
  patterns:
    liking-things:
      name: Pagsasabi ng nagugustuhan mo
      shape:
        - gusto E ng O
        - gusto E ang S
        - ayaw E ng O
      notes: experiencer-after-verb form-of-word(ako,ko) negative-verb(ayaw)
      forms:
        - ako → gusto ko
        - ikaw → gusto mo
        - gusto → ayaw
        - gusto → gustong-gusto
    wanting-and-ordering:
      name: Paghingi at pag-order
      shape:
        - gusto E ng O
        - gusto ko po sana ng O
      notes: want-with(gusto) soften-with(sana) polite-ending(po)
  sentences:
    liking-things.1:
      say: V gusto=like | E ko=i@form-of-word(ako,ko) | O ng=OBJECT tsokolate=chocolate .
      not: gusto ko ng > ko gusto ng @clitic-second / gusto akin ng @word-for-this-sense(ko,akin) / gusto ko ni @object-marker(ng)
    liking-things.2:
      say: V gusto=like | E mo=you@form-of-word(ikaw,mo) | X [ ba=QUESTION ] | O ng=OBJECT keso=cheese ?
      not: gusto mo ba > gusto ba mo @word-before-word(mo,ba) / gusto ikaw ba @form-of-word(ikaw,mo) / mo ba gusto @clitic-second
    liking-things.3:
      say: V ayaw=not:ayaw+like@negative-verb(ayaw) | E ng=ERGATIVE anak=daughter:anak ko=my | O ng=OBJECT gulay=vegetable .
      also: V O E
      not: ayaw ng anak ko > ayaw ni anak ko @word-for-this-sense(ng,ni) / ayaw gusto ng anak ko @negative-verb(ayaw) / ayaw ng ko anak @owner-after-thing
    liking-things.4:
      say: V gusto=like@liked-thing-is-subject(gusto) | E namin=we:namin+EXCLUSIVE | S ang=SUBJECT restawran=restaurant na=LINKER@modifier-linker(na) ito=this .
      not: gusto namin > gusto kami @form-of-word(kami,namin) / gusto natin @inclusive-we(natin,namin) / namin gusto @clitic-second
    liking-things.5:
      say: V gustong-gusto=love:gustong-gusto@doubling | E ng=ERGATIVE mga=PLURAL bata=child | S ang=SUBJECT sorbetes=ice-cream .
    wanting-and-ordering.1:
      say: V gusto=want@want-with(gusto) | E ko=i | O ng=OBJECT sandwich=sandwich .
      not: gusto ko ng sandwich > ko gusto ng sandwich @clitic-second / gusto ko sandwich ng @word-before-noun(ng) / gusto akin ng sandwich @word-for-this-sense(ko,akin)
    wanting-and-ordering.2:
      say: V gusto=want@want-with(gusto) | X [ po=POLITE ] | Xb [ ba=QUESTION ] | E ninyo=you:ninyo+POLITE@polite-you(ninyo) | O ng=OBJECT asukal=sugar ?
      also: V E X Xb O
      not: gusto po ba ninyo > ba gusto po ninyo @particle-second(ba) / gusto po ba inyo @word-for-this-sense(ninyo,inyo) / po gusto ba ninyo @particle-second(po)
    wanting-and-ordering.3:
      say: V ayaw=not:ayaw+want@negative-verb(ayaw) | E niya=she | O ng=OBJECT kanin=rice .
      not: ayaw niya > niya ayaw @clitic-second / ayaw kanya @word-for-this-sense(niya,kanya) / ayaw niya gusto @negative-verb(ayaw)
    wanting-and-ordering.4:
      say: V gusto=want | E ko=i | X [ po=POLITE ] | Xb [ sana=SOFTENER>please@soften-with(sana) ] | O ng=OBJECT salad=salad .
      also: V E Xb X O
      not: gusto ko po > gusto po ko @word-before-word(ko,po) / po gusto ko @particle-second(po) / gusto ako po @form-of-word(ako,ko)
    wanting-and-ordering.5:
      say: V gusto=want | X [ po=POLITE ] | Xb [ sana=SOFTENER>please@soften-with(sana) ] | E namin=we:namin+EXCLUSIVE | O ng=OBJECT juice=juice .
      also:
        - V X E Xb O
        - V Xb X E O
    story.1:
      say: C gutom=hungry | S si=SUBJECT Sara=sara | L2 at=and | V2 gusto=want | E2 niya=she | O2 ng=OBJECT sopas=soup .
      clauses: 2=main
    story.2:
      say: V nagluto=cook | S si=SUBJECT Omar=omar , | L2 pero=but | C2 napakaalat=very+salty | S2 ng=of sopas=soup niya=his .
      clauses: 2=main
    story.3:
      say: V gusto=like | E mo=you | X ba=QUESTION | S ang=SUBJECT sopas=soup ko=my ?
    story.4:
      say: V gusto=like | E ko=i | S ang=SUBJECT mangkok=bowl .
    story.5:
      say: V tinikman=taste-verb | E ni=ERGATIVE Omar=omar | S ang=SUBJECT sopas=soup | L2 at=and | V2 tumawag=call | P2 sa=to restawran=restaurant .
      clauses: 2=main
    story.6:
      say: V gusto=want | X po=POLITE | Xb sana=SOFTENER>please | E namin=we:namin | O ng=OBJECT pizza=pizza .
    story.7:
      say: V alam=know | X na=already | E ng=ERGATIVE waiter=waiter | S ang=SUBJECT address=address nila=their .
  questions:
    - Ano ang nagustuhan ni Sara? | Ang mangkok. | Ang sopas. | Ang tinapay.
    - Ano ang inorder ni Omar? | Pizza. | Salad. | Kanin.

shopping:
  title: Pamimili
  patterns:
    what-kind:
      name: Pagsasabi kung anong klase
      shape:
        - … -ng …
        - … na …
      notes: modifier-linker(-ng) modifier-linker(na) form-by-previous-sound(-ng)
      forms:
        - puti → puting polo
        - bago → bagong sapatos
        - malinis → malinis na tuwalya
    counting-and-amounts:
      name: Pagbilang at dami
      shape:
        - V S ng tatlong O
        - V S ng anim na O
      notes: modifier-linker(-ng) modifier-linker(na) singular-after-number
      forms:
        - dalawa → dalawang bote
        - anim → anim na itlog
        - marami → maraming tindahan
  sentences:
    what-kind.1:
      say: V gusto=want | E ko=i | O ng=OBJECT puting=white+LINKER@modifier-linker(-ng) polo=shirt .
      not: puting polo > puti polo / polo puting / puti ng polo @modifier-linker(-ng)
    what-kind.2:
      say: V kailangan=need | E ni=ERGATIVE Nina=nina | O ng=OBJECT bagong=new+LINKER@modifier-linker(-ng) sapatos=shoe .
      also: V O E
      not: bagong sapatos > bago sapatos / sapatos bagong / sapatos bago @modifier-linker(-ng)
    what-kind.3:
      say: V may=have:may | O malaking=big+LINKER@modifier-linker(-ng) kahon=box | X [ po=POLITE ] | Xb [ ba=QUESTION ] | S kayo=you:kayo+POLITE ?
    what-kind.4:
      say: V gusto=like | E niya=she | S ang=SUBJECT pulang=red+LINKER@modifier-linker(-ng) bestida=dress .
      not: pulang bestida > pula bestida / bestida pulang / bestida pula @modifier-linker(-ng)
    what-kind.5:
      say: C magandang=good:maganda+LINKER@modifier-linker(-ng) presyo=price | S iyan=that:iyan .
      not: magandang presyo > maganda presyo / presyo magandang @modifier-linker(-ng) / magandang ng presyo @word-not-needed(ng)
    counting-and-amounts.1:
      say: V bumibili=buy | S si=SUBJECT Tom=tom | O ng=OBJECT tatlong=three+LINKER@modifier-linker(-ng) kamatis=tomato .
      also: V O S
      not: tatlong kamatis > tatlo kamatis / tatlo mga kamatis @modifier-linker(-ng) / kamatis tatlong @word-before-noun(tatlong)
    counting-and-amounts.2:
      say: V kailangan=need | E natin=we:natin+INCLUSIVE | O ng=OBJECT anim=six na=LINKER@modifier-linker(na) itlog=egg .
      not: anim na itlog > anim itlog @word-needed(na) / anim ng itlog @form-by-previous-sound(na) / na anim itlog @modifier-linker(na)
    counting-and-amounts.3:
      say: V gusto=want | E ko=i | X [ po=POLITE ] | Xb [ sana=SOFTENER ] | O ng=OBJECT dalawang=two+LINKER@modifier-linker(-ng) bote=bottle ng=of tubig=water .
      also:
        - V E Xb X O
        - gusto ko po sana ng tubig, dalawang bote.
      not: dalawang bote > dalawa bote / dalawa ng bote @modifier-linker(-ng) / bote dalawang @word-before-noun(dalawang)
    counting-and-amounts.4:
      say: V maraming=many+LINKER@modifier-linker(-ng) | O@existing-thing-after-verb tindahan=store | P sa=on kalyeng=street+LINKER ito=this .
      also: P , V O
      not: maraming tindahan > marami tindahan @modifier-linker(-ng) / tindahan maraming @word-before-noun(maraming) / maraming ng tindahan @word-not-needed(ng)
    counting-and-amounts.5:
      say: V may=have:may | O kaunting=a-little+LINKER@modifier-linker(-ng) pera=money | S ako=i .
    story.1:
      say: V gusto=want | E ni=ERGATIVE Leo=leo | O ng=OBJECT bagong=new+LINKER coat=coat .
    story.2:
      say: C nasa=be:nasa+in mamahaling=expensive:mamahalin+LINKER tindahan=store | S@subject-after-complement sila=they>he ni=of:ni>and Mia=mia .
    story.3:
      say: V nagsukat=try-on | S si=SUBJECT Leo=leo | O ng=OBJECT limang=five+LINKER itim=black na=LINKER coat=coat at=and apat=four na=LINKER asul=blue na=LINKER coat=coat .
    story.4:
      say: X hindi=not | E niya=he | V gusto=like | S ang=SUBJECT mga=PLURAL coat=coat na=LINKER ito=this .
    story.5:
      say: T pagkatapos=then , | V nakakita=see:makakita | S siya=he | O ng=OBJECT kulay-kapeng=brown+LINKER coat=coat | P sa=on upuan=chair .
    story.6:
      say: V gusto=want | E ko=i | S ang=SUBJECT magandang=beautiful+LINKER coat=coat na=LINKER ito=this !
    story.7:
      say: X@address-first Leo=leo , | C lumang=old+LINKER coat=coat mo=your | S iyan=that:iyan .
  questions:
    - Ilang itim na coat ang isinukat ni Leo? | Lima. | Apat. | Dalawa.
    - Aling coat ang nagustuhan ni Leo? | Ang luma niyang coat. | Ang asul na coat. | Ang coat ni Mia.

getting-to-know-you:
  title: Pakikipagkilala
  patterns:
    asking-what-who:
      name: Pagtatanong ng ano at sino
      shape:
        - ano ang S
        - sino ang S
      notes: question-word-first subject-marker(ang)
    asking-where-when:
      name: Pagtatanong ng saan at kailan
      shape:
        - saan V S
        - nasaan ang S
        - kailan V S
      notes: question-word-first word-for-this-sense(nasaan,saan) clitic-second
      forms:
        - sa → saan
        - nasa → nasaan
  sentences:
    asking-what-who.1:
      say: C ano=what | S ang=SUBJECT@subject-marker(ang) pinag-aaralan=study:pag-aralan@object-voice | E mo=you ?
      not: pinag-aaralan mo > nag-aaral mo @object-voice / pinag-aaralan ka @word-for-this-sense(mo,ka) / mo pinag-aaralan @clitic-cluster
    asking-what-who.2:
      say: C ano=what | X [ po=POLITE ] | S ang=SUBJECT@subject-marker(ang) pangalan=name ninyo=your:ninyo+POLITE ?
      not: ang pangalan ninyo > ng pangalan ninyo @subject-marker(ang) / ang ninyo pangalan @owner-after-thing / ang pangalan kayo @form-of-word(kayo,ninyo)
    asking-what-who.3:
      say: C sino=who | S ang=SUBJECT@subject-marker(ang) matangkad=tall na=LINKER babaeng=woman+LINKER iyon=that ?
      also:
        - sino ang babaeng matangkad na iyon?
        - sino ang babaeng iyon na matangkad?
        - sino iyon, ang babaeng matangkad?
    asking-what-who.4:
      say: C ano=what | S ang=SUBJECT@subject-marker(ang) ibig_sabihin=mean ng=of salitang=word+LINKER ito=this ?
      not: ano ang > ano si / ano sa @subject-marker(ang) / sino ang @word-for-this-sense(ano,sino)
    asking-what-who.5:
      say: C sino=who | S ang=SUBJECT@subject-marker(ang) may=have:may tanong=question ?
      not: ang may tanong > may ang tanong @word-before-word(ang,may) / si may tanong @word-for-this-sense(ang,si) / ang tanong may @word-before-noun(may)
    asking-where-when.1:
      say: P saan=where | S ka=you@clitic-second | V nakatira=live:nakatira ?
      not: saan ka nakatira > saan nakatira ka @clitic-second / nasaan ka nakatira @word-for-this-sense(saan,nasaan) / saan mo nakatira @word-for-this-sense(ka,mo)
    asking-where-when.2:
      say: T kailan=when@question-word-first | V magsisimula=start | S ang=SUBJECT party=party ?
      also: T S V
      not: kailan > kapag @word-for-this-sense(kailan,kapag) / kailan ang @word-not-needed(ang) / sa kailan @word-not-needed(sa)
    asking-where-when.3:
      say: C nasaan=where:nasaan@word-for-this-sense(nasaan,saan) | S ang=SUBJECT banyo=restroom ?
      also: S , C
      not: ang banyo > ng banyo @subject-marker(ang) / si banyo @word-for-this-sense(ang,si) / banyo ang @word-before-noun(ang)
    asking-where-when.4:
      say: T kailan=when@question-word-first | V nagsasara=close:magsara | S ang=SUBJECT aklatan=library ?
      also: T S V
    asking-where-when.5:
      say: C nasaan=where:nasaan@word-for-this-sense(nasaan,saan) | S ang=SUBJECT [ mga=PLURAL ] bisita=guest natin=our:natin+INCLUSIVE ?
      also: S , C
      not: bisita natin > bisita namin @inclusive-we(natin,namin) / natin bisita @owner-after-thing / bisita tayo @form-of-word(tayo,natin)
    story.1:
      say: V nakipag-usap=talk | S si=SUBJECT Leo=leo | R sa=to>with isang=INDEFINITE babae=woman | P sa=on tren=train .
    story.2:
      say: P saan=where | X po=POLITE | S kayo=you:kayo+POLITE | V@verb-after-clitics nagtatrabaho=work ?
    story.3:
      say: V nagtatrabaho=work | S ako=i | P sa=in isang=INDEFINITE opisina=office | Pb malapit=near:malapit sa=to lumang=old+LINKER tulay=bridge .
    story.4:
      say: P doon=there | X din=also | Xb po=POLITE | V nagtatrabaho=work | S ang=SUBJECT aking=my:akin+LINKER nakababatang_kapatid_na_babae=younger-sister , | L2 at=and | C2 napakahigpit=very+strict | S2 ng=of boss=boss niya=her !
      clauses: 2=main
    story.5:
      say: C ano=what | S ang=SUBJECT pangalan=name ng=of kapatid=younger-sister:kapatid ninyo=your:ninyo+POLITE ?
    story.6:
      say: C Mia=mia | X po=POLITE | S ang=SUBJECT pangalan=name niya=her .
    story.7:
      say: C ako=i | S ang=SUBJECT napakahigpit=very+strict niyang=her+LINKER boss=boss .
  questions:
    - Nasaan ang opisina? | Malapit sa tulay. | Malapit sa aklatan. | Malapit sa hotel.
    - Sino ang babae sa tren? | Ang boss ni Mia. | Ang doktor ni Mia. | Ang kapitbahay ni Mia.

in-town:
  title: Sa bayan
  patterns:
    going-and-coming:
      name: Pagpunta at panggagaling sa isang lugar
      shape:
        - V S sa P
        - galing sa C S
      notes: destination-marker(sa) source-marker(galing) fixed-pair(mula,hanggang)
    giving-instructions:
      name: Pagbibigay ng utos
      shape:
        - V ka P
        - V mo ang S
        - huwag mong V ang S
      notes: verb-first-in-command request-with(paki-) negative-command-with(huwag)
      forms:
        - buksan → pakibuksan
        - tingnan → tingnan mo
        - maghintay → maghintay kayo
  sentences:
    going-and-coming.1:
      say: V pumupunta=go | S si=SUBJECT Tom=tom | P sa=to@destination-marker(sa) palengke=market .
      also: V P S / P V S
      not: sa palengke > nasa palengke @destination-marker(sa) / kay palengke @word-for-this-sense(sa,kay) / palengke sa @word-before-noun(sa)
    going-and-coming.2:
      say: C galing=come:galing@source-marker(galing) sa=from:sa Paris=paris | S ang=SUBJECT tren=train na=LINKER ito=this .
      also:
        - galing ang tren na ito sa Paris.
        - galing Paris ang tren na ito.
        - sa Paris galing ang tren na ito.
      not: galing sa Paris > galing nasa Paris @verb-takes-preposition(galing,sa) / galing Paris sa @word-before-noun(sa) / sa galing Paris @word-before-word(galing,sa)
    going-and-coming.3:
      say: V pumupunta=go | X [ ba=QUESTION ] | P sa=to@destination-marker(sa) paliparan=airport | S ang=SUBJECT bus=bus na=LINKER ito=this ?
      also: V X S P / P X V S
    going-and-coming.4:
      say: V pumupunta=go | S kami=we:kami+EXCLUSIVE | P sa=to@destination-marker(sa) dalampasigan=beach | T tuwing=every:tuwing Sabado=saturday .
      also: V S T P / T , V S P / T S V P / P S V T / T , P S V
      not: kami sa dalampasigan > sa dalampasigan kami @clitic-second / kami nasa dalampasigan @destination-marker(sa) / tayo sa dalampasigan @inclusive-we(tayo,kami)
    going-and-coming.5:
      say: V naglalakad=walk | S ako=i | P mula=from:mula@source-marker(mula) [ sa=at ] istasyon=station | Pb hanggang=until>to [ sa=to ] opisina=office .
      also:
        - V S Pb P / P , V S Pb / P Pb , V S
        - P Pb S V
    giving-instructions.1:
      say: V pakibuksan=please+open@request-with(paki-) | X [ po=POLITE ] | S ang=SUBJECT pinto=door .
      not: pakibuksan po ang > po pakibuksan ang @particle-second(po) / pakibuksan po si @word-for-this-sense(ang,si) / pakibinuksan po ang @plain-verb-with(paki-)
    giving-instructions.2:
      say: V lumiko=turn+IMPERATIVE@verb-first-in-command | X [ po=POLITE ] | S [ kayo=you:kayo+POLITE ] | M pakanan=right-direction | P sa=at kanto=corner .
      also:
        - V X S P M / P , V X S M / P X S V M
        - P X , V S M / M X S V P
    giving-instructions.3:
      say: V tingnan=look:tingnan+IMPERATIVE@object-voice | E [ mo=you ] | S ang=SUBJECT mapa=map .
      not: tingnan mo > tingnan ka @word-for-this-sense(mo,ka) / mo tingnan @clitic-second / tumingin mo @object-voice
    giving-instructions.4:
      say: X huwag=not:huwag+IMPERATIVE@negative-command-with(huwag) | E [ mong=you+LINKER ] | V kalimutan=forget:kalimutan | S ang=SUBJECT tiket=ticket [ mo=your ] !
      also: huwag mo kalimutan ang tiket!
      not: huwag mong kalimutan > hindi mong kalimutan / wala mong kalimutan @negative-command-with(huwag) / huwag kang kalimutan @word-for-this-sense(mo,ka)
    giving-instructions.5:
      say: V maghintay=wait+IMPERATIVE | X [ po=POLITE>please@polite-ending(po) ] | S [ kayo=you-plural ] | P rito/dito=here .
      also:
        - dito po kayo maghintay.
        - maghintay po kayo dito.
      not: maghintay po kayo > po maghintay kayo @particle-second(po) / maghintay po ninyo @word-for-this-sense(kayo,ninyo) / maghintay po ka @form-matches-listener
    story.1:
      say: V pumunta=go | S si=SUBJECT Mia=mia | P sa=to parke=park | M kasama=with ang=DEFINITE aso=dog ni=of:ni Tom=tom .
    story.2:
      say: V nakalimutan=forget | E niya=she | S ang=SUBJECT daan=way-route pauwi=home:pauwi | L2 at=and | V2 tumawag=call | S2 siya=she | R2 kay=to:kay Tom=tom .
      clauses: 2=main
    story.3:
      say: X huwag=not:huwag+IMPERATIVE | S kang=you+LINKER | V mag-alala=worry , | V2 sundan=follow+IMPERATIVE | E2 mo=you | S2 ang=SUBJECT aso=dog .
      clauses: 2=main
    story.4:
      say: V tumakbo=run | S ang=SUBJECT aso=dog | P mula=from:mula sa=at parke=park | Pb hanggang=until>to sa=to palengke=market .
    story.5:
      say: P doon=there , | V umupo=sit | S ang=SUBJECT aso=dog | L2 at=and | V2 tumingin=look | P2 sa=at isang=INDEFINITE malaking=big+LINKER buto=bone .
      clauses: 2=main
    story.6:
      say: V naghintay=wait | S si=SUBJECT Mia=mia | T nang=for-duration:nang sampung=ten+LINKER minuto=minute , | L2 saka=then:saka | E2 niya=she | V2 binili=buy:bilhin | S2 ang=SUBJECT buto=bone .
      clauses: 2=main
    story.7:
      say: T ngayon=now , | V naaalala=remember | X na=CHANGE_OF_STATE | E ng=ERGATIVE aso=dog | S ang=SUBJECT daan=way-route pauwi=home:pauwi !
  questions:
    - Saan tumakbo ang aso? | Sa palengke. | Sa istasyon. | Sa dalampasigan.
    - Ano ang binili ni Mia? | Buto. | Mapa. | Tiket.

free-time:
  title: Libreng oras
  patterns:
    being-able:
      name: Pagsasabi ng kaya mong gawin
      shape:
        - marunong S+ng V
        - puwede S+ng V
      notes: skill-or-possibility(marunong,puwede) verb-linker(-ng) verb-form-after(marunong,INFINITIVE)
      forms:
        - ako → marunong akong lumangoy
        - kami → puwede kaming pumunta
    how-often:
      name: Pagsasabi kung gaano kadalas
      shape:
        - madalas V S
        - lagi S+ng V
        - V S araw-araw
      notes: frequency-before-verb imperfective-for-ongoing doubling
      forms:
        - araw → araw-araw
        - gabi → gabi-gabi
  sentences:
    being-able.1:
      say: V marunong=can:marunong@skill-or-possibility(marunong,puwede) | S akong=i+LINKER@verb-linker(-ng) | Vb lumangoy=swim .
      not: akong lumangoy > kong lumangoy @word-for-this-sense(ako,ko) / lumangoy akong @clitic-second / akong lalangoy @verb-form-after(marunong,INFINITIVE)
    being-able.2:
      say: V marunong=can:marunong@ability-with(marunong) | Vb tumugtog=play-music | O ng=OBJECT gitara=guitar | S si=SUBJECT Omar=omar .
      also: V S Vb O / V Vb S O
      not: marunong tumugtog > marunong tutugtog / marunong tugtog @verb-form-after(marunong,INFINITIVE) / tumugtog marunong @helper-before-verb
    being-able.3:
      say: V marunong=can:marunong@ability-with(marunong) | S ka=you | X bang=QUESTION+LINKER | Vb sumayaw=dance ?
      not: ka bang sumayaw > bang ka sumayaw @word-before-word(ka,ba) / mo bang sumayaw @word-for-this-sense(ka,mo) / ka bang sasayaw @verb-form-after(marunong,INFINITIVE)
    being-able.4:
      say: X hindi=not | V marunong=can:marunong@ability-with(marunong) | Vb kumanta=sing | S ang=SUBJECT tatay=father ko=my .
      also: X V S Vb
    being-able.5:
      say: V puwede=can:puwede@skill-or-possibility(marunong,puwede) | S kaming=we:kami+LINKER | Vb pumunta=go>come | T bukas=tomorrow .
      also: T , V S Vb
      not: puwede kaming > marunong kaming @skill-or-possibility(marunong,puwede) / puwede tayong @inclusive-we(tayo,kami) / kaming puwede @clitic-second
    how-often.1:
      say: T madalas=often@frequency-before-verb | V maglakbay=travel | S si=SUBJECT Leo=leo .
      also: T S V
    how-often.2:
      say: V nagbabasa=read | S ako=i | T araw-araw=every+day@doubling .
      also: T , V S / T S V
      not: ako araw-araw > araw-araw ako @clitic-second / ko araw-araw @word-for-this-sense(ako,ko) / ako mga araw-araw @word-not-needed(mga)
    how-often.3:
      say: T minsan=sometimes@frequency-before-verb , | V nanonood=watch | S kami=we:kami+EXCLUSIVE | O ng=OBJECT [ mga=PLURAL ] lumang=old+LINKER pelikula=movie .
      also:
        - V S (T O)
        - minsan, nanonood kami ng lumang mga pelikula.
        - T S V O
        - nanonood kami minsan ng lumang mga pelikula.
        - nanonood kami ng lumang mga pelikula minsan.
      not: nanonood kami > nanonood tayo @inclusive-we(tayo,kami) / nanonood namin @word-for-this-sense(kami,namin) / panoorin kami @imperfective-for-ongoing
    how-often.4:
      say: T lagi=always@frequency-before-verb | S siyang=she+LINKER | V nakikinig=listen | O ng=OBJECT musika=music | P sa=in kotse=car .
      also:
        - T S V P O / P , T S V O
        - T S P V O
        - V S T (O P)
      not: lagi siyang nakikinig > lagi nakikinig siyang / siyang lagi nakikinig @clitic-second / lagi niyang nakikinig @word-for-this-sense(siya,niya)
    how-often.5:
      say: V naglalaro=play@imperfective-for-ongoing | S sila=they | O ng=OBJECT tenis=tennis | T minsan=once sa=in isang=one+LINKER>every linggo=week .
      also: V S T O / T , V S O / T S V O
    story.1:
      say: T madalas=often | V pumunta=go | S si=SUBJECT Nina=nina | P sa=to ilog=river , | L2 pero=but | X2 hindi=not | S2 siya=she | V2 marunong=can:marunong | V2b lumangoy=swim .
      clauses: 2=main
    story.2:
      say: V lumalangoy=swim | P roon=there | S si=SUBJECT Ginoong_Silva=mr-silva | T tuwing=every:tuwing umaga=morning .
    story.3:
      say: V puwede=can:puwede | X po=POLITE | Xb ba=QUESTION | E ninyo=you:ninyo+POLITE | S akong=i+LINKER | Vb turuan=teach ?
    story.4:
      say: X oo=yes , | L pero=but | V kailangan=need | E ko=i | Xb rin=also | O ng=OBJECT tulong=help-noun ; | X2 hindi=not | S2 ako=i | V2 marunong=can:marunong | V2b magpadala=send:magpadala | O2 ng=OBJECT litrato=photo .
      clauses: 2=main
    story.5:
      say: M magkasama=together | S silang=they+LINKER | V nagsasanay=practice-verb | T tuwing=every:tuwing Sabado=saturday .
    story.6:
      say: T ngayon=now , | V marunong=can:marunong | X nang=CHANGE_OF_STATE+LINKER | Vb lumangoy=swim | S si=SUBJECT Nina=nina .
    story.7:
      say: L at=and | T araw-araw=every+day , | V nagpapadala=send:magpadala | S si=SUBJECT Ginoong_Silva=mr-silva | O ng=OBJECT dalawampung=twenty+LINKER litrato=photo ng=of pusa=cat niya=his !
  questions:
    - Gaano kadalas magsanay sina Nina at Ginoong Silva? | Tuwing Sabado. | Tuwing umaga. | Tuwing Linggo.
    - Ano ang nasa mga litrato ni Ginoong Silva? | Ang pusa niya. | Ang hardin niya. | Ang ilog.
