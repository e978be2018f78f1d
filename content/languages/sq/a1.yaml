first-sentences:
  title: Fjalitë e para
  patterns:
    who-does-what:
      name: Kush çfarë bën
      shape:
        - S V O
        - V O
      notes: object-after-verb verb-agrees subject-in-verb
      forms:
        - unë flas → ai, ajo flet → ne flasim
        - unë blej → ai, ajo blen → ata blejnë
    who-someone-is:
      name: Kush është dikush
      shape:
        - S V C
        - V C
      notes: be-for-identity(jam) no-article subject-in-verb
      forms:
        - unë jam, ti je, ai është
        - ne jemi, ju jeni, ata janë
        - mjek → mjeke
  sentences:
    who-does-what.1:
      say: S Mia=mia | V pi=drink@verb-agrees | O çaj=tea .
      also: V O S / O V S
      not: pi > pimë / pinë / pini @verb-agrees
    who-does-what.2:
      say: S [ unë=i ] | V flas=speak+i@verb-agrees | O anglisht=english .
      also: V O S / O V S
      not: flas > flet / flasim / flasin @verb-agrees
      notes: subject-in-verb
    who-does-what.3:
      say: S [ ne=we ] | V kemi=have+we@verb-agrees nevojë=necessity:nevojë>need | O për=for@verb-takes-preposition(kam_nevojë,për) [ një=INDEFINITE ] taksi=taxi .
      also: V O S / O V S
      not: kemi nevojë për > kanë nevojë për / kam nevojë për @verb-agrees / kemi nevojë me @verb-takes-preposition(kam_nevojë,për)
    who-does-what.4:
      say: S Omari=omar | V blen=buy@verb-agrees | O bukë=bread .
      also: V O S / O V S
      not: blen > blej / blejmë / blejnë @verb-agrees
    who-does-what.5:
      say: S fëmijët=child+PLURAL+DEFINITE@definite-ending | V hanë=eat@verb-agrees | O mollë=apple .
      also: V O S / O V S
      not: hanë > ha / hamë / hani @verb-agrees
    who-someone-is.1:
      say: S Sara=sara | V është=be@be-for-identity(është) | C mjeke=doctor+FEMININE@no-article .
      also: V C S / C V S
      not: është > jam / je / janë @verb-agrees
    who-someone-is.2:
      say: S [ unë=i ] | V jam=be+i@verb-agrees | C studente=student+FEMININE@form-matches-speaker .
      also: V C S / C V S
      not: jam studente > është studente / je studente @verb-agrees / jam student @form-matches-speaker
    who-someone-is.3:
      say: S [ ai=he ] | V është=be@be-for-identity(është) | C mësues=teacher@no-article .
      also: V C S / C V S
      not: është mësues > mësues @word-needed(është) / jam mësues / janë mësues @verb-agrees
    who-someone-is.4:
      say: S [ ne=we ] | V jemi=be+we@verb-agrees | C fqinj=neighbor+PLURAL .
      also: V C S / C V S
      not: jemi > jam / janë / është @verb-agrees
    who-someone-is.5:
      say: S [ ti=you ] | V je=be+you@verb-agrees | C artiste=artist+FEMININE@form-matches-listener !
      also: V C S / C V S
      not: je > jam / është / janë @verb-agrees
    story.1:
      say: S Tomi=tom dhe=and Mia=mia | V janë=be | C fqinj=neighbor .
    story.2:
      say: S Tomi=tom | V gatuan=cook | O një=INDEFINITE peshk=fish .
    story.3:
      say: S Mia=mia | V hap=open | O dritaren=window+DEFINITE .
    story.4:
      say: S një=INDEFINITE mace=cat | V e=OBJECT@pronoun-repeats-noun(e) vjedh=steal | O peshkun=fish+DEFINITE !
    story.5:
      say: S Tomi=tom dhe=and Mia=mia | V qeshin=laugh .
    story.6:
      say: S ata=they | V hanë=eat | O bukë=bread .
    story.7:
      say: T tani=now | S ata=they | V janë=be | C miq=friend+PLURAL .
  questions:
    - Kush e hap dritaren? | Mia. | Tomi. | Macja.
    - Çfarë hanë Tomi dhe Mia? | Bukë. | Peshk. | Mollë.

daily-life:
  title: Jeta e përditshme
  patterns:
    saying-when:
      name: Të thuash kur
      shape:
        - S V O T
        - T S V O
      notes: time-after-verb time-first present-for-habit
      forms:
        - mëngjes → në mëngjes
        - ora nëntë → në orën nëntë
        - e diel → të dielave
        - natë → natën
    saying-where:
      name: Të thuash ku
      shape: S V P
      notes: place-after-verb place-marker(në) preposition-takes-case(afër,ABLATIVE)
      forms:
        - shtëpia → në shtëpi
        - tavolina → mbi tavolinë
        - krevati → nën krevat
        - lumi → afër lumit
  sentences:
    saying-when.1:
      say: S Nina=nina | V vrapon=run | T në=in@time-marker(në) mëngjes=morning .
      also: (S V T)
      not: në mëngjes > mëngjes në @word-before-noun(në) / mbi mëngjes @word-for-this-sense(në,mbi) / mëngjes @word-needed(në)
    saying-when.2:
      say: S [ unë=i ] | V punoj=work+i | T sot=today .
      also: (S V T)
      not: punoj sot > punoj në sot @word-not-needed(në) / punon sot / punojnë sot @verb-agrees
    saying-when.3:
      say: S banka=bank+DEFINITE | V hapet=open:hapem | T në=at:në@time-marker(në) [ orën=oclock ] nëntë=nine .
      also: S (V T) / T (S V) / V T S
      not: në orën nëntë > në nëntë orën @word-before-word(orën,nëntë) / në ora nëntë @preposition-takes-case(në,ACCUSATIVE) / mbi orën nëntë @word-for-this-sense(në,mbi)
    saying-when.4:
      say: S [ ne=we ] | V luajmë=play+we | O futboll=soccer | T të_dielave=sunday+PLURAL@time-case(ABLATIVE) .
      also:
        - (S T) V O / S V T O
        - O V T
      not: të_dielave > në të_dielave @word-not-needed(në) / mbi të_dielave @word-not-needed(mbi) / e_diela @time-case(ABLATIVE)
    saying-when.5:
      say: S [ ai=he ] | V shkruan=write | T natën=night+ACCUSATIVE@time-case(ACCUSATIVE) .
      also: (S V T)
      not: natën > nata / natës @time-case(ACCUSATIVE) / te natën @word-not-needed(te)
    saying-where.1:
      say: S Sara=sara | V punon=work | P në=in>at@place-marker(në) [ një=INDEFINITE ] spital=hospital .
      also: P (V S) / S P V / V P S
      not: në një spital > një spital @word-needed(në) / një spital në @word-before-noun(në) / në një spitali @preposition-takes-case(në,ACCUSATIVE)
    saying-where.2:
      say: S [ unë=i ] | V jetoj=live+i | P afër=near lumit=river+ABLATIVE@preposition-takes-case(afër,ABLATIVE) .
      also: P (V S) / V P S
      not: afër lumit > afër lumi / afër lumin @preposition-takes-case(afër,ABLATIVE) / lumit afër @word-before-noun(afër)
    saying-where.3:
      say: S çelësat=key+PLURAL+DEFINITE | V janë=be | P mbi=on@place-marker(mbi) tavolinë=table .
      also: P V S / V P S
      not: mbi tavolinë > tavolinë mbi @word-before-noun(mbi) / mbi tavolinës @preposition-takes-case(mbi,ACCUSATIVE) / tavolinë @word-needed(mbi)
    saying-where.4:
      say: S macja=cat+DEFINITE | V fle=sleep | P nën=under@place-marker(nën) krevat=bed .
      also: P (V S) / S P V / V P S
      not: nën krevat > krevat nën @word-before-noun(nën) / nën krevati / nën krevatit @preposition-takes-case(nën,ACCUSATIVE)
    saying-where.5:
      say: S [ ne=we ] | V jemi=be+we | P në=in>at@place-marker(në) shtëpi=home .
      also: P V S / V P S / S P V
    story.1:
      say: S Omari=omar | V punon=work | P në=in>at një=INDEFINITE shkollë=school .
    story.2:
      say: T sot=today | S ai=he | V zgjohet=wake-up | Tb vonë=late-adv .
    story.3:
      say: O mëngjesin=breakfast+DEFINITE | V e=OBJECT@pronoun-repeats-noun(e) ha=eat+he | P në=in>on autobus=bus .
    story.4:
      say: T në=at:në orën=oclock tetë=eight | V është=be+he | P në=in klasë=classroom .
    story.5:
      say: L por=but | S fëmijët=child+PLURAL | V nuk=not janë=be | P atje=there .
    story.6:
      say: S Sara=sara | V telefonon=call | T në=at:në orën=oclock nëntë=nine .
    story.7:
      say: X Omar=omar , | T sot=today | V është=be | C ditë_pushimi=holiday !
  questions:
    - Ku e ha Omari mëngjesin? | Në autobus. | Në shtëpi. | Në shkollë.
    - Kur telefonon Sara? | Në orën nëntë. | Në orën tetë. | Natën.

yes-and-no:
  title: Po dhe jo
  patterns:
    saying-no:
      name: Të thuash jo
      shape:
        - S nuk V O
        - S nuk V C
      notes: negation-with(nuk) negation-before-verb
      forms:
        - ha → nuk ha
        - jemi → nuk jemi
    yes-no-questions:
      name: Pyetje me po ose jo
      shape:
        - a V S O ?
        - S V O ?
      notes: question-with(a) question-by-intonation polite-you(ju)
      forms:
        - ti flet → a flet?
        - ju flisni → a flisni?
  sentences:
    saying-no.1:
      say: S [ unë=i ] | V nuk=not@negation-before-verb ha=eat | O mish=meat .
      also:
        - S O V / V O S
        - O (S V)
      not: nuk ha > ha nuk @negation-before-verb / jo ha @word-for-this-sense(nuk,jo) / mos ha @word-for-this-sense(nuk,mos)
    saying-no.2:
      say: S Mia=mia | V nuk=not@negation-before-verb pi=drink | O kafe=coffee .
      also: (S O) V / V O S / O V S
      not: nuk pi > pi nuk @negation-before-verb / jo pi @word-for-this-sense(nuk,jo) / nuk pinë @verb-agrees
    saying-no.3:
      say: X më_falni=sorry , | V nuk=not@negation-before-verb kuptoj=understand+i .
      also: V , X
      not: nuk kuptoj > kuptoj nuk @negation-before-verb / jo kuptoj @word-for-this-sense(nuk,jo) / mos kuptoj @word-for-this-sense(nuk,mos)
      notes: subject-in-verb
    saying-no.4:
      say: S [ ne=we ] | V nuk=not@negation-before-verb jemi=be+we | C turistë=tourist+PLURAL .
      also: V C S / S C V
      not: nuk jemi > jemi nuk @negation-before-verb / jo jemi @word-for-this-sense(nuk,jo) / nuk @word-needed(jemi)
    saying-no.5:
      say: S telefoni=phone+DEFINITE | V nuk=not@negation-before-verb është=be | P në=in çantë=bag .
      also: P (V S) / V (P S)
    yes-no-questions.1:
      say: X [ a=QUESTION@question-with(a) ] | V flisni=speak+you:ju+POLITE@polite-you(flisni) | O anglisht=english ?
      also: O X V
      not: a flisni > flisni a @question-particle-first(a) / a flet @polite-you(flisni) / a flasin @verb-agrees
      notes: subject-in-verb
    yes-no-questions.2:
      say: X [ a=QUESTION@question-with(a) ] | V ke=have+you nevojë=necessity:nevojë>need | O për=for ndihmë=help-noun ?
      also: O X V
      not: a ke > ke a @question-particle-first(a) / a keni @form-matches-listener / a je @fixed-expression(kam_nevojë)
    yes-no-questions.3:
      say: X [ a=QUESTION@question-with(a) ] | V@verb-before-subject-after(a) ndalon=stop | S treni=train+DEFINITE | P këtu=here ?
      also: (X-V S P)
      not: a ndalon > ndalon a @question-particle-first(a) / a ndalojnë @verb-agrees / a është ndalon @word-not-needed(është)
    yes-no-questions.4:
      say: X [ a=QUESTION@question-with(a) ] | V@verb-before-subject-after(a) është=be | S Leo=leo | P në=in>at hotel=hotel ?
      also: X V P S / S X V P / P X V S / S P V
    yes-no-questions.5:
      say: X [ a=QUESTION@question-with(a) ] | V@verb-before-subject-after(a) e=OBJECT@pronoun-repeats-noun(e) dinë=know+they | S [ ata=they ] | O adresën=address+DEFINITE ?
      also:
        - (X-V S O)
        - a dinë ata adresën?
        - ata a dinë adresën?
      not: a e dinë > e a dinë @question-particle-first(a) / a dinë e @pronoun-before-verb / a e di @verb-agrees
    story.1:
      say: S macja=cat | V nuk=not ha=eat | L2 dhe=and | S2 zoti_Silva=mr-silva | V2 i=DATIVE@pronoun-repeats-noun(i) telefonon=call | R2 Sarës=sara+DATIVE .
      clauses: 2=main
    story.2:
      say: X a=QUESTION | V@verb-before-subject-after(a) ka=have nevojë=necessity:nevojë>need | S macja=cat | O për=for ilaçe=medicine+PLURAL ?
    story.3:
      say: X më_falni=sorry , | V nuk=not e=it di=know+i .
    story.4:
      say: T në=in mbrëmje=evening , | S Sara=sara | V sheh=see | O Tomin=tom dhe=and macen=cat | P në=in kopsht=garden .
    story.5:
      say: X Tom=tom , | Xb a=QUESTION | V@verb-before-subject-after(a) e=OBJECT ushqen=feed | S ti=you | O macen=cat ?
    story.6:
      say: X po=yes , | V@verb-before-new-subject e=it>cat ushqen=feed | S@new-subject-last edhe=also Mia=mia .
    story.7:
      say: X zoti_Silva=mr-silva , | S macja=cat | V nuk=not ka=have nevojë=necessity:nevojë>need | O për=for mjek=doctor !
  questions:
    - Ku e sheh Sara macen? | Në kopsht. | Nën krevat. | Afër lumit.
    - Kush e ushqen macen? | Tomi dhe Mia. | Sara dhe Omari. | Leo dhe Nina.

family:
  title: Familja
  patterns:
    having-something:
      name: Të thuash çfarë ke
      shape:
        - S V O
        - S nuk V O
      notes: have-with(kam) verb-agrees
      forms:
        - unë kam, ti ke, ai ka
        - ne kemi, ju keni, ata kanë
    whose-it-is:
      name: Të thuash i kujt është
      shape:
        - S V … im / ime
        - S V … i / e …
      notes: owner-after-thing possessive-agrees possession-with(i) owner-case(GENITIVE)
      forms:
        - djali im, familja ime
        - djali yt, çadra jote
        - Sara → burri i Sarës, nëna e Sarës
        - Tomi → qeni i Tomit
  sentences:
    having-something.1:
      say: S Tomi=tom | V ka=have@have-with(ka) | O [ një=INDEFINITE ] qen=dog .
      also: V O S
      not: ka > kam / ke / kanë @verb-agrees
    having-something.2:
      say: S [ unë=i ] | V kam=have+i@have-with(kam) | O [ një=INDEFINITE ] vëlla=older-brother:vëlla [ më=COMPARATIVE ] të=LINKER@modifier-linker(të) madh=big>older-brother .
      not: kam > ka / kemi @verb-agrees / jam @have-with(kam)
    having-something.3:
      say: X [ a=QUESTION ] | V keni=have+you:ju+POLITE@polite-you(keni) | O fëmijë=child+PLURAL ?
      also: O X V
      not: a keni > a ke @polite-you(keni) / keni a @question-particle-first(a) / a kanë @verb-agrees
    having-something.4:
      say: S [ ata=they ] | V kanë=have+they@have-with(kanë) | O një=INDEFINITE vajzë=daughter .
      also:
        - V O S
        - ata kanë vajzë.
      not: kanë > ka / kemi / keni @verb-agrees
    having-something.5:
      say: S [ ne=we ] | V nuk=not kemi=have+we@have-with(kemi) | O makinë=car@no-article .
      also: S O V / V O S
    whose-it-is.1:
      say: S kjo=this | V është=be | C familja=family+DEFINITE ime=my+FEMININE@possessive-agrees .
      also: C V S
      not: familja ime > ime familja @word-after-noun(ime) / familja im @possessive-agrees / familje ime @form-needed(DEFINITE)
    whose-it-is.2:
      say: S Omari=omar | V është=be | C burri=husband+DEFINITE i=of@possession-with(i) Sarës=sara+GENITIVE@owner-case(GENITIVE) .
      also: C V S / V C S
      not: burri i Sarës > Sarës burri @owner-after-thing / burri e Sarës @word-agrees-with(i,burri) / burri i Sara @owner-case(GENITIVE)
    whose-it-is.3:
      say: X [ a=QUESTION ] | V@verb-before-subject-after(a) është=be | S kjo=this | C çadra=umbrella+DEFINITE jote=your+FEMININE@possessive-agrees ?
      also: S X V C / X V C S / C X V S
      not: çadra jote > jote çadra @word-after-noun(jote) / çadra yt @possessive-agrees / çadër jote @form-needed(DEFINITE)
    whose-it-is.4:
      say: S nëna=mother+DEFINITE e_saj=her@possessive-agrees | V është=be | C infermiere=nurse+FEMININE .
      also: V C S / C V S
      not: nëna e_saj > e_saj nëna @word-after-noun(e_saj) / nëna i_saj @possessive-agrees / nënë e_saj @form-needed(DEFINITE)
    whose-it-is.5:
      say: S prindërit=parent+PLURAL+DEFINITE tanë=our+PLURAL@possessive-agrees | V kanë=have | O [ një=INDEFINITE ] fermë=farm .
      also: V O S
    story.1:
      say: S Mia=mia | V gjen=find | O një=INDEFINITE fotografi=photo | P në=in librin=book e=of zotit_Silva=mr-silva+GENITIVE .
    story.2:
      say: P në=in fotografi=photo | V@verb-before-new-subject është=be | S@existing-thing-after-verb një=INDEFINITE burrë=man i=LINKER ri=young | Pb mbi=on motoçikletë=motorcycle .
    story.3:
      say: S ky=this | V është=be | C djali=son juaj=your:juaj ?
    story.4:
      say: X jo=no , | S ai=that | V jam=be | C unë=i !
    story.5:
      say: S motoçikleta=motorcycle | V është=be | P në=in garazhin=garage tim=my | L2 dhe=and | O2 çelësin=key+DEFINITE | V2 e=OBJECT kam=have | S2@focus-last unë=i .
      clauses: 2=main
    story.6:
      say: X a=QUESTION | V keni=have+you:ju | O kohë=time | T sot=today ?
    story.7:
      say: T pasdite=afternoon , | S fqinjët=neighbor+PLURAL | V shohin=see | O Mian=mia dhe=and zotin_Silva=mr-silva | P mbi=on motoçikletë=motorcycle !
  questions:
    - Ku e gjen Mia fotografinë? | Në një libër. | Në një çantë. | Në garazh.
    - Kush është burri në fotografi? | Zoti Silva. | Djali i zotit Silva. | Burri i Sarës.

at-home:
  title: Në shtëpi
  patterns:
    describing-things:
      name: Si është diçka
      shape: S V i / e / të C
      notes: adjective-agrees modifier-linker(i) complement-after-verb
      forms:
        - uji → i ftohtë
        - kuzhina → e vogël
        - peshqirët → të pastër
    what-is-there:
      name: Të thuash çfarë ka në një vend
      shape:
        - P ka O
        - P nuk ka O
      notes: existence-with(ka) absence-with(nuk_ka) word-never-changes(ka) place-first
  sentences:
    describing-things.1:
      say: S kuzhina=kitchen+DEFINITE | V është=be | C e=LINKER+FEMININE@word-agrees-with(e,kuzhina) vogël=small .
      also: V C S / C V S
      not: e vogël > i vogël / të vogël @word-agrees-with(e,kuzhina) / vogël @word-needed(e)
    describing-things.2:
      say: S uji=water+DEFINITE | V është=be | C i=LINKER+MASCULINE@word-agrees-with(i,uji) ftohtë=cold .
      also: V C S / C V S
      not: i ftohtë > e ftohtë / të ftohta @adjective-agrees / ftohtë i @word-before-word(i,ftohtë)
    describing-things.3:
      say: S shtëpia=house juaj=your:juaj+POLITE | V është=be | C e=LINKER+FEMININE@word-agrees-with(e,shtëpia) bukur=beautiful !
      also: V C S / C V S
    describing-things.4:
      say: X [ a=QUESTION ] | V@verb-before-subject-after(a) janë=be | C të=LINKER+PLURAL@word-agrees-with(të,peshqirët) pastër=clean | S peshqirët=towel+PLURAL+DEFINITE ?
      also:
        - X V S C / S X V C / X C V S
        - a janë pastër peshqirët?
        - a janë peshqirët pastër?
        - peshqirët a janë pastër?
      not: të pastër > i pastër / e pastër @word-agrees-with(të,peshqirët) / pastër të @word-before-word(të,pastër)
    describing-things.5:
      say: S [ unë=i ] | V jam=be+i | C shumë=very e=LINKER+FEMININE@form-matches-speaker lodhur=tired .
      also:
        - C V S / V C S
        - unë jam e lodhur shumë.
        - unë jam lodhur shumë.
      not: shumë e lodhur > shumë i lodhur @form-matches-speaker / e shumë lodhur @word-before-word(shumë,e) / shumë të lodhur @adjective-agrees
    what-is-there.1:
      say: P në=in kopsht=garden | V ka=exist@existence-with(ka) | O@existing-thing-after-verb një=INDEFINITE pemë=tree .
      also:
        - V (O P)
        - në kopsht është një pemë.
        - është një pemë në kopsht.
        - një pemë është në kopsht.
      not: ka > kanë / kam @word-never-changes(ka) / është ka @word-not-needed(është)
      notes: impersonal-no-subject
    what-is-there.2:
      say: P në=in>on raft=shelf | V ka=exist@word-never-changes(ka) | O@existing-thing-after-verb filxhanë=cup+PLURAL .
      also: V (O P) / O V P
      not: ka > kanë @word-never-changes(ka) / është @existence-with(ka) / ata ka @impersonal-no-subject
    what-is-there.3:
      say: X [ a=QUESTION ] | V ka=exist@existence-with(ka) | O@existing-thing-after-verb dush=shower | P në=in banjë=bathroom ?
      also: P X V O / X V P O / O X V P
    what-is-there.4:
      say: P në=in frigorifer=fridge | V nuk=not>none@absence-with(nuk_ka) ka=exist | O@existing-thing-after-verb qumësht=milk .
      also: V (O P) / O V P
      not: nuk ka > ka nuk @negation-before-verb / ka jo / jo ka @absence-with(nuk_ka)
    what-is-there.5:
      say: P në=in dhomën=room+DEFINITE time=my | V ka=exist@existence-with(ka) | O@existing-thing-after-verb një=INDEFINITE mi=mouse !
      also: V (O P)
      not: ka një mi > kanë një mi @word-never-changes(ka) / ka mi një @word-before-noun(një) / ka një miu @form-needed(INDEFINITE)
    story.1:
      say: S apartamenti=apartment i=of Mias=mia | V është=be | C i=LINKER këndshëm=nice , | L2 por=but | V2 nuk=not>none ka=exist | O2 karrige=chair .
      clauses: 2=main
    story.2:
      say: T sot=today | S ajo=she | V ka=have>be | O ditëlindjen=birthday | L2 dhe=and | V2 është=be | C2 vetëm=alone .
      clauses: 2=main
    story.3:
      say: T në=in mbrëmje=evening | V dëgjon=hear+she | O një=INDEFINITE zhurmë=noise .
    story.4:
      say: P te=at dera=door | V ka=exist | O@existing-thing-after-verb njerëz=people !
    story.5:
      say: V janë=be+they | C fqinjët=neighbor+PLURAL e_saj=her .
    story.6:
      say: S Tomi=tom | V sjell=bring | O një=INDEFINITE tortë=cake | L2 dhe=and | S2 secili=everyone:secili | V2 sjell=bring | O2 një=INDEFINITE karrige=chair .
      clauses: 2=main
    story.7:
      say: T tani=now | S apartamenti=apartment | V është=be | C plot=full | L2 dhe=and | S2 Mia=mia | V2 është=be | C2 e=LINKER lumtur=happy .
      clauses: 2=main
  questions:
    - Kush është te dera? | Fqinjët e Mias. | Prindërit e Mias. | Vëllai i madh i Mias.
    - Çfarë sjell secili? | Një karrige. | Një filxhan. | Një libër.

food:
  title: Ushqimi
  patterns:
    liking-things:
      name: Të thuash çfarë të pëlqen
      shape:
        - E më / të / i pëlqen S
        - E më / të / i pëlqejnë S
      notes: liked-thing-is-subject(pëlqen) experiencer-case(DATIVE) definite-for-general
      forms:
        - mua më, ty të, atij i pëlqen
        - neve na, juve ju, atyre u pëlqen
        - më pëlqen djathi → më pëlqejnë perimet
    wanting-and-ordering:
      name: Të kërkosh dhe të porositësh
      shape:
        - S V O
        - do të doja O , ju lutem
      notes: want-with(dua) request-with(do_të_doja) stem-changes(dua)
      forms:
        - unë dua, ti do, ai do
        - ne duam, ju doni, ata duan
        - dua → do të doja
        - duam → do të donim
  sentences:
    liking-things.1:
      say: E [ mua=i+DATIVE ] | V më=i+DATIVE@pronoun-before-verb pëlqen=like@liked-thing-is-subject(pëlqen) | S@thing-after-experiencer çokollata=chocolate+DEFINITE@definite-for-general .
      also: (E V S)
      not: më pëlqen > pëlqen më @pronoun-before-verb / më pëlqej @liked-thing-is-subject(pëlqen) / pëlqen @word-needed(më)
    liking-things.2:
      say: X [ a=QUESTION ] | E@pronoun-before-verb të=you+DATIVE | V@verb-after-clitics pëlqen=like@liked-thing-is-subject(pëlqen) | S@thing-after-experiencer djathi=cheese+DEFINITE@definite-for-general ?
      also: S X E V
      not: të pëlqen djathi > ti pëlqen djathi @experiencer-case(DATIVE) / pëlqen të djathi @pronoun-before-verb / të pëlqejnë djathi @verb-agrees
    liking-things.3:
      say: E vajzës=daughter+DATIVE@experiencer-case(DATIVE) sime=my | V nuk=not i=DATIVE@pronoun-repeats-noun(i) pëlqejnë=like+PLURAL@liked-thing-is-subject(pëlqejnë) | S@thing-after-experiencer perimet=vegetable+PLURAL+DEFINITE .
      also: (E V S)
      not: nuk i pëlqejnë > nuk i pëlqen @liked-thing-is-subject(pëlqejnë) / i nuk pëlqejnë @word-before-word(nuk,i) / nuk pëlqejnë @pronoun-repeats-noun(i)
    liking-things.4:
      say: E [ neve=we+DATIVE ] | V na=we+DATIVE@pronoun-before-verb pëlqen=like@liked-thing-is-subject(pëlqen) | S@thing-after-experiencer ky=this restorant=restaurant .
      also: (E V S)
      not: na pëlqen > na pëlqejmë / na pëlqejnë @liked-thing-is-subject(pëlqen) / pëlqen na @pronoun-before-verb
    liking-things.5:
      say: E fëmijëve=child+PLURAL+DATIVE@experiencer-case(DATIVE) | V u=DATIVE+PLURAL@pronoun-repeats-noun(u) pëlqen=like>love | M shumë=much>love | S@thing-after-experiencer akullorja=ice-cream+DEFINITE .
      also: (E V-M S) / E V S M / S V E M
    wanting-and-ordering.1:
      say: S [ unë=i ] | V dua=want+i@want-with(dua) | O [ një=INDEFINITE ] sanduiç=sandwich .
      also: O V S / V O S
      not: dua > do / duam / duan @verb-agrees
    wanting-and-ordering.2:
      say: X [ a=QUESTION ] | V doni=want+you:ju+POLITE@want-with(doni) | O sheqer=sugar ?
      also: O X V
      not: a doni > a do @polite-you(doni) / a duan @verb-agrees / doni a @question-particle-first(a)
    wanting-and-ordering.3:
      say: S [ ajo=she ] | V nuk=not do=want@stem-changes(dua) | O oriz=rice .
      also: S O V / V O S / O V S
      not: nuk do > nuk dua / nuk duan @verb-agrees / do nuk @negation-before-verb
    wanting-and-ordering.4:
      say: V [ do=CONDITIONAL të=SUBJUNCTIVE ] doja=want+i@request-with(do_të_doja) | O [ një=INDEFINITE ] sallatë=salad , | X [ ju_lutem=please ] .
      also:
        - X , V O / V , X , O
        - dua një sallatë, ju lutem.
        - ju lutem, dua një sallatë.
        - O V , X
      not: do të doja > të do doja @word-before-word(do,të) / do doja të @word-before-word(të,doja) / dua të doja @word-never-changes(do)
    wanting-and-ordering.5:
      say: S [ ne=we ] | V [ do=CONDITIONAL të=SUBJUNCTIVE ] donim=want+we@request-with(do_të_donim) | O lëng_frutash=juice , | X [ ju_lutem=please ] .
      also:
        - X , S V O / S V , X , O
        - O V S , X
    story.1:
      say: S Sara=sara | V ka=have>be | O uri=hunger>hungry | L2 dhe=and | V2 do=want | O2 supë=soup .
      clauses: 2=main
    story.2:
      say: S Omari=omar | V gatuan=cook , | L2 por=but | S2 supa=soup e_tij=his | V2 është=be | C2 shumë=very e=LINKER kripur=salty .
      clauses: 2=main
    story.3:
      say: X a=QUESTION | E@pronoun-before-verb të=you+DATIVE | V@verb-after-clitics pëlqen=like | S@thing-after-experiencer supa=soup ime=my ?
    story.4:
      say: E@pronoun-before-verb më=i+DATIVE | V@verb-after-clitics pëlqen=like | S@thing-after-experiencer tasi=bowl .
    story.5:
      say: S Omari=omar | V e=OBJECT provon=taste-verb | O supën=soup | L2 dhe=and | V2 i=DATIVE telefonon=call | R2 një=INDEFINITE restoranti=restaurant+DATIVE .
      clauses: 2=main
    story.6:
      say: V do=CONDITIONAL të=SUBJUNCTIVE donim=want+we | O një=INDEFINITE picë=pizza , | X ju_lutem=please .
    story.7:
      say: S kamerieri=waiter | V e=OBJECT di=know | T tashmë=already | O adresën=address e_tyre=their .
  questions:
    - Çfarë i pëlqen Sarës? | Tasi. | Supa. | Buka.
    - Çfarë porosit Omari? | Një picë. | Një sallatë. | Oriz.

shopping:
  title: Blerjet
  patterns:
    what-kind:
      name: Të thuash çfarë lloji
      shape: V O i / e / të …
      notes: adjective-after-noun modifier-linker(të) adjective-agrees
      forms:
        - një këmishë e bardhë → dua një këmishë të bardhë
        - një çmim i mirë → dua një çmim të mirë
        - i ri, e re → të rinj, të reja
    counting-and-amounts:
      name: Numrat dhe sasitë
      shape:
        - S V dy / gjashtë O
        - S V shumë / pak O
      notes: word-before-noun(shumë) plural-form
      forms:
        - një dyqan → shumë dyqane
        - tre libra, tri domate
        - ujë → dy shishe ujë
  sentences:
    what-kind.1:
      say: S [ unë=i ] | V dua=want+i | O [ një=INDEFINITE ] këmishë=shirt të=LINKER@modifier-linker(të) bardhë=white@adjective-after-noun .
      also: O V S
      not: këmishë të bardhë > të bardhë këmishë @adjective-after-noun / këmishë bardhë @word-needed(të) / këmishë i bardhë @adjective-agrees
    what-kind.2:
      say: S Nina=nina | V ka=have nevojë=necessity:nevojë>need | O për=for këpucë=shoe+PLURAL të=LINKER reja=new+PLURAL@adjective-agrees .
      also: V O S / O V S
      not: këpucë të reja > të reja këpucë @adjective-after-noun / këpucë të rinj @adjective-agrees / këpucë reja @word-needed(të)
    what-kind.3:
      say: X [ a=QUESTION ] | V keni=have+you:ju | O [ një=INDEFINITE ] kuti=box të=LINKER madhe=big+FEMININE@adjective-agrees ?
      also: O X V
      not: kuti të madhe > kuti të madh @noun-gender(kuti,FEMININE) / të madhe kuti @adjective-after-noun / kuti madhe @word-needed(të)
    what-kind.4:
      say: E [ asaj=she+DATIVE ] | V i=she+DATIVE pëlqen=like | S@thing-after-experiencer fustani=dress+DEFINITE i=LINKER@word-agrees-with(i,fustani) kuq=red@adjective-after-noun .
      also: (E V S)
      not: fustani i kuq > fustani e kuqe @adjective-agrees / i kuq fustani @adjective-after-noun / fustani kuq @word-needed(i)
    what-kind.5:
      say: S [ ky=this>that ] | V është=be | C [ një=INDEFINITE ] çmim=price i=LINKER@modifier-linker(i) mirë=good@adjective-after-noun .
      also: V C S / C V S
    counting-and-amounts.1:
      say: S Tomi=tom | V blen=buy | O tri=three+FEMININE@word-agrees-with(tri,domate) domate=tomato+PLURAL .
      also: V O S / O V S
      not: tri domate > tri domatja @plural-form / tri e domate @word-not-needed(e) / tri domatesh @object-case(ACCUSATIVE)
    counting-and-amounts.2:
      say: E@pronoun-before-verb na=we+DATIVE | V@verb-after-clitics duhen=need+PLURAL@liked-thing-is-subject(duhen) | S@thing-after-experiencer gjashtë=six@word-before-noun(gjashtë) vezë=egg+PLURAL .
      also: S E V
      not: duhen gjashtë vezë > duhet gjashtë vezë @verb-agrees / duhen gjashtë veza @plural-form / duhen gjashtë të vezë @word-not-needed(të)
    counting-and-amounts.3:
      say: V [ do=CONDITIONAL të=SUBJUNCTIVE ] doja=want+i | O dy=two@word-before-noun(dy) shishe=bottle+PLURAL ujë=water .
      also: O V
      not: dy shishe ujë > dy ujë shishe @word-before-word(shishe,ujë) / shishe dy ujë @word-before-noun(dy) / dy shishe të ujë @word-not-needed(të)
    counting-and-amounts.4:
      say: P në=in>on këtë=this rrugë=street | V ka=exist | O@existing-thing-after-verb shumë=many dyqane=store+PLURAL@plural-form .
      also: V (O P) / O V P
      not: dyqane > dyqan / dyqani @plural-form / dyqanet @form-needed(INDEFINITE)
    counting-and-amounts.5:
      say: S [ unë=i ] | V kam=have+i | O pak=a-little@word-before-noun(pak) para=money .
      also: O V S / V O S
    story.1:
      say: S Leo=leo | V do=want | O një=INDEFINITE pallto=coat të=LINKER re=new .
    story.2:
      say: S ai=he dhe=and Mia=mia | V janë=be | P në=in një=INDEFINITE dyqan=store të=LINKER shtrenjtë=expensive .
    story.3:
      say: S Leo=leo | V provon=try-on | O pesë=five pallto=coat të=LINKER zeza=black dhe=and katër=four pallto=coat blu=blue .
    story.4:
      say: S këto=this+PLURAL pallto=coat | V nuk=not i=he+DATIVE pëlqejnë=like .
    story.5:
      say: T pastaj=then | V sheh=see+he | O një=INDEFINITE pallto=coat kafe=brown | P mbi=on një=INDEFINITE karrige=chair .
    story.6:
      say: V dua=want+i | O këtë=this pallto=coat të=LINKER bukur=beautiful !
    story.7:
      say: X Leo=leo , | S ajo=that | V është=be | C palltoja=coat jote=your e=LINKER vjetër=old .
  questions:
    - Sa pallto të zeza provon Leo? | Pesë. | Katër. | Dy.
    - Cila pallto i pëlqen Leos? | Palltoja e tij e vjetër. | Një pallto blu. | Palltoja e Mias.

getting-to-know-you:
  title: Të njihemi
  patterns:
    asking-what-who:
      name: Të pyesësh çfarë dhe kush
      shape:
        - çfarë V S ?
        - kush V O ?
      notes: question-word-first verb-after-question-word
    asking-where-when:
      name: Të pyesësh ku dhe kur
      shape:
        - ku V S ?
        - kur V S ?
      notes: question-word-first verb-after-question-word subject-after-verb
  sentences:
    asking-what-who.1:
      say: O çfarë=what@question-word-first | V studion=study+you | S [ ti=you ] ?
      also: S O V
      not: çfarë studion ti > çfarë ti studion @verb-after-question-word / çfarë a studion ti @word-not-needed(a) / çfarë studioj ti @verb-agrees
    asking-what-who.2:
      say: M si=how>what@word-for-this-sense(si,çfarë) | V quheni=call-name:quhem+POLITE>name | S [ ju=you:ju>your ] ?
      also: S M V
      not: si quheni > kush quheni @word-for-this-sense(si,kush) / si quhesh @polite-you(quheni) / si është quheni @word-not-needed(është)
    asking-what-who.3:
      say: C kush=who@question-word-first | V është=be | S ajo=that grua=woman e=LINKER gjatë=tall ?
      also: S C V
      not: kush është > kush @word-needed(është) / kush a është @word-not-needed(a) / kë është @complement-case(NOMINATIVE)
    asking-what-who.4:
      say: O çfarë=what@question-word-first | V do_të_thotë=mean | S kjo=this fjalë=word ?
      also: S O V
    asking-what-who.5:
      say: S kush=who@question-word-first | V ka=have | O [ ndonjë=any ] pyetje=question ?
      also: O S V
      not: kush ka > kë ka @subject-case(NOMINATIVE) / kush kam @verb-agrees / kush a ka @word-not-needed(a)
    asking-where-when.1:
      say: P ku=where@question-word-first | V jeton=live+you | S [ ti=you ] ?
      also: S P V
      not: ku jeton ti > ku ti jeton @verb-after-question-word / ku a jeton ti @word-not-needed(a) / ku jetoj ti @verb-agrees
    asking-where-when.2:
      say: T kur=when@question-word-first | V fillon=start | S festa=party+DEFINITE ?
      also: S T V
      not: fillon festa > festa fillon @verb-after-question-word / a fillon festa @word-not-needed(a) / fillojnë festa @verb-agrees
    asking-where-when.3:
      say: P ku=where@question-word-first | V është=be | S tualeti=restroom+DEFINITE ?
      also: S P V
      not: është tualeti > tualeti është @verb-after-question-word / janë tualeti @verb-agrees / është tualetin @subject-case(NOMINATIVE)
    asking-where-when.4:
      say: T kur=when@question-word-first | V mbyllet=close:mbyllem | S biblioteka=library+DEFINITE ?
      also: S T V
    asking-where-when.5:
      say: P ku=where@question-word-first | V janë=be | S mysafirët=guest+PLURAL [ tanë=our ] ?
      also: S P V
      not: ku janë > ku është @verb-agrees / janë ku @question-word-first / ku a janë @word-not-needed(a)
    story.1:
      say: S Leo=leo | V bisedon=talk | M me=with një=INDEFINITE grua=woman | P në=in>on tren=train .
    story.2:
      say: P ku=where | V punoni=work+you:ju ?
    story.3:
      say: V punoj=work+i | P në=in një=INDEFINITE zyrë=office | Pb afër=near urës=bridge së=LINKER vjetër=old .
    story.4:
      say: S edhe=also motra=younger-sister:motër ime=my e=LINKER vogël=small>younger-sister | V punon=work | P atje=there | L2 dhe=and | S2 shefja=boss+FEMININE e_saj=her | V2 është=be | C2 shumë=very e=LINKER rreptë=strict !
      clauses: 2=main
    story.5:
      say: M si=how>what | V quhet=call-name:quhem>name | S motra=younger-sister:motër juaj=your:juaj e=LINKER vogël=small>younger-sister ?
    story.6:
      say: V quhet=call-name:quhem+she>name | C Mia=mia .
    story.7:
      say: S unë=i | V jam=be | C shefja=boss+FEMININE e_saj=her shumë=very e=LINKER rreptë=strict .
  questions:
    - Ku është zyra? | Afër urës. | Afër bibliotekës. | Afër hotelit.
    - Kush është gruaja në tren? | Shefja e Mias. | Mjekja e Mias. | Fqinja e Mias.

in-town:
  title: Në qytet
  patterns:
    going-and-coming:
      name: Të shkosh diku dhe të vish nga diku
      shape:
        - S V në P
        - S V nga P
      notes: destination-marker(në) source-marker(nga) preposition-takes-case(nga,NOMINATIVE)
      forms:
        - tregu → në treg, nga tregu
        - zyra → në zyrë, nga zyra
    giving-instructions:
      name: Të japësh udhëzime
      shape:
        - V O
        - V+ni O , ju lutem
        - mos V O
      notes: command-form negative-command-with(mos) form-matches-listener
      forms:
        - hap → hap! hapni!
        - shikoj → shiko! shikoni!
        - pres → prit! prisni!
        - harroj → mos harro!
  sentences:
    going-and-coming.1:
      say: S Tomi=tom | V shkon=go | P në=to@destination-marker(në) treg=market .
      also: P V S / V (P S)
      not: në treg > treg @word-needed(në) / treg në @word-before-noun(në) / në tregu @preposition-takes-case(në,ACCUSATIVE)
    going-and-coming.2:
      say: S ky=this tren=train | V vjen=come | P nga=from@source-marker(nga) Parisi=paris+NOMINATIVE@preposition-takes-case(nga,NOMINATIVE) .
      also: P V S / V P S
      not: nga Parisi > nga Parisit / nga Parisin @preposition-takes-case(nga,NOMINATIVE) / nga Paris @form-needed(DEFINITE)
    going-and-coming.3:
      say: X [ a=QUESTION ] | V@verb-before-subject-after(a) shkon=go | S ky=this autobus=bus | P në=to@destination-marker(në) aeroport=airport ?
      also: S X V P / X V P S / P X V S / S P V
    going-and-coming.4:
      say: T të_shtunave=saturday+PLURAL | S [ ne=we ] | V shkojmë=go+we | P në=to@destination-marker(në) plazh=beach .
      also: S V (P T) / S T V P / P V T
      not: në plazh > në plazhi / në plazhit @preposition-takes-case(në,ACCUSATIVE) / plazh në @word-before-noun(në)
    going-and-coming.5:
      say: S [ unë=i ] | V eci=walk+i | P nga=from@source-marker(nga) stacioni=station+NOMINATIVE | Pb [ deri=until:deri ] në=to@destination-marker(në) zyrë=office .
      also: P Pb S V / S P Pb V / S V Pb P
      not: stacioni > stacionit / stacionin @preposition-takes-case(nga,NOMINATIVE) / stacion @form-needed(DEFINITE)
    giving-instructions.1:
      say: V hapni=open+IMPERATIVE+POLITE@command-form | O derën=door+ACCUSATIVE@object-case(ACCUSATIVE) , | X [ ju_lutem=please ] .
      also: X , V O / V , X , O
      not: hapni derën > hap derën @polite-you(hapni) / hapin derën @command-form / hapni dera @object-case(ACCUSATIVE)
    giving-instructions.2:
      say: V kthehuni=turn+IMPERATIVE+POLITE@command-form | P djathtas=right-direction | Pb te=at qoshja=corner+DEFINITE .
      also: Pb V P / V Pb P
      not: kthehuni > kthehu @polite-you(kthehuni) / kthehem / kthehet @command-form
    giving-instructions.3:
      say: V shiko=look+IMPERATIVE@command-form | O hartën=map+ACCUSATIVE@object-case(ACCUSATIVE) .
      also: O V
      not: shiko hartën > shikoni hartën @form-matches-listener / shikoj hartën @command-form / shiko hartës @object-case(ACCUSATIVE)
    giving-instructions.4:
      say: V mos=not:mos@negative-command-with(mos) e=OBJECT@pronoun-repeats-noun(e) harro=forget+IMPERATIVE | O biletën=ticket+ACCUSATIVE !
      also:
        - O V
        - mos harro biletën!
      not: mos e harro > nuk e harro / jo e harro @negative-command-with(mos) / e mos harro @word-before-word(mos,e)
    giving-instructions.5:
      say: V prisni=wait+IMPERATIVE+PLURAL@command-form | P këtu=here , | X [ ju_lutem=please ] .
      also: X , V P / V , X , P / P V , X
    story.1:
      say: S Mia=mia | V shkon=go | P në=to park=park | M me=with qenin=dog e=of Tomit=tom .
    story.2:
      say: S ajo=she | V harron=forget | O rrugën=way-route e=of shtëpisë=home | L2 dhe=and | V2 i=DATIVE telefonon=call | R2 Tomit=tom+DATIVE .
      clauses: 2=main
    story.3:
      say: V mos=not:mos u=REFLEXIVE shqetëso=worry+IMPERATIVE , | V2 ndiq=follow+IMPERATIVE | O2 qenin=dog .
      clauses: 2=main
    story.4:
      say: S qeni=dog | V vrapon=run | P nga=from parku=park | Pb në=to treg=market .
    story.5:
      say: P atje=there | S qeni=dog | V ulet=sit-down>sit | L2 dhe=and | V2 shikon=look | O2 një=INDEFINITE kockë=bone të=LINKER madhe=big .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V pret=wait | T@duration-after-verb dhjetë=ten minuta=minute | L2 dhe=and | T2 pastaj=then | V2 e=OBJECT blen=buy | O2 kockën=bone .
      clauses: 2=main
    story.7:
      say: T tani=now | S qeni=dog | V e=OBJECT mban_mend=remember | O rrugën=way-route e=of shtëpisë=home !
  questions:
    - Ku vrapon qeni? | Në treg. | Në stacion. | Në plazh.
    - Çfarë blen Mia? | Një kockë. | Një hartë. | Një biletë.

free-time:
  title: Koha e lirë
  patterns:
    being-able:
      name: Të thuash çfarë mund të bësh
      shape:
        - S di të V
        - S mund të V
      notes: skill-or-possibility(di,mund) verb-form-after(të,SUBJUNCTIVE) word-never-changes(mund)
      forms:
        - unë notoj → di të notoj
        - ti kërcen → di të kërcesh
        - ai këndon → di të këndojë
        - ne vijmë → mund të vijmë
    how-often:
      name: Të thuash sa shpesh
      shape:
        - S V T O
        - T S V O
      notes: frequency-after-verb time-first present-for-habit
      forms:
        - ditë → çdo ditë
        - javë → një herë në javë
  sentences:
    being-able.1:
      say: S [ unë=i ] | V di=know>can@skill-or-possibility(di,mund) | Vb të=SUBJUNCTIVE@verb-linker(të) notoj=swim+i .
      also: V Vb S
      not: të notoj > notoj @word-needed(të) / të notojë @verb-agrees / notoj të @word-before-word(të,notoj)
    being-able.2:
      say: S Omari=omar | V di=know>can@skill-or-possibility(di,mund) | Vb të=SUBJUNCTIVE luajë=play-music@verb-form-after(të,SUBJUNCTIVE) | O [ në=in ] kitarë=guitar .
      also: V Vb O S
      not: të luajë > të luan @verb-form-after(të,SUBJUNCTIVE) / të luaj @verb-agrees / luajë @word-needed(të)
    being-able.3:
      say: X [ a=QUESTION ] | V di=know>can@skill-or-possibility(di,mund) | Vb të=SUBJUNCTIVE kërcesh=dance+you@verb-form-after(të,SUBJUNCTIVE) ?
      also: Vb X V
      not: të kërcesh > të kërcen @verb-form-after(të,SUBJUNCTIVE) / kërcesh @word-needed(të) / të kërcejnë @verb-agrees
    being-able.4:
      say: S babai=father im=my | V nuk=not di=know>can@skill-or-possibility(di,mund) | Vb të=SUBJUNCTIVE këndojë=sing .
      also: V Vb S
    being-able.5:
      say: S [ ne=we ] | V mund=can@word-never-changes(mund) | Vb të=SUBJUNCTIVE vijmë=come+we | T nesër=tomorrow .
      also: (S T V-Vb)
      not: mund të vijmë > dimë të vijmë @skill-or-possibility(di,mund) / mund të vij @verb-agrees / të mund vijmë @word-before-word(mund,të)
    how-often.1:
      say: S Leo=leo | V udhëton=travel@present-for-habit | T shpesh=often .
      also: (S V T)
      not: udhëton shpesh > udhëton i shpeshtë @form-of-word(i_shpeshtë,shpesh) / udhëton në shpesh @word-not-needed(në) / udhëtoj shpesh @verb-agrees
    how-often.2:
      say: S [ unë=i ] | V lexoj=read+i | T çdo=every@word-before-noun(çdo) ditë=day .
      also: (S V T)
      not: çdo ditë > ditë çdo @word-before-noun(çdo) / çdo dita / çdo ditën @form-needed(INDEFINITE)
    how-often.3:
      say: T nganjëherë=sometimes | S [ ne=we ] | V shikojmë=watch+we@present-for-habit | O filma=movie+PLURAL të=LINKER vjetër=old .
      also: S T V O / S V (T O)
    how-often.4:
      say: S [ ajo=she ] | V dëgjon=listen@present-for-habit | T gjithmonë=always | O muzikë=music | P në=in makinë=car .
      also: S (T V O / V O T) P / (P S) (V T O / T V O / V O T) / T S V O P / S V O P T
      not: gjithmonë muzikë > gjithmonë te muzikë @verb-takes-direct-object(dëgjoj) / çdo gjithmonë muzikë @word-not-needed(çdo) / në gjithmonë muzikë @word-not-needed(në)
    how-often.5:
      say: S [ ata=they ] | V luajnë=play+they | O tenis=tennis | T një_herë=once në=in>every@time-marker(në) javë=week .
      also:
        - (S T) V O / S V T O
        - O V T
      not: një_herë në javë > një_herë javë @word-needed(në) / një_herë javë në @word-before-noun(në) / një_herë në java @preposition-takes-case(në,ACCUSATIVE)
    story.1:
      say: S Nina=nina | V shkon=go | T shpesh=often | P te=to lumi=river , | L2 por=but | V2 nuk=not di=know+she>can | V2b të=SUBJUNCTIVE notojë=swim .
      clauses: 2=main
    story.2:
      say: S zoti_Silva=mr-silva | V noton=swim | P atje=there | T çdo=every mëngjes=morning .
    story.3:
      say: X a=QUESTION | V mund=can | Vb të=SUBJUNCTIVE më=i+ACCUSATIVE mësoni=teach+you:ju ?
    story.4:
      say: X po=yes , | L por=but | S edhe=also unë=i | V kam=have nevojë=necessity:nevojë>need | O për=for ndihmë=help-noun , | V2 nuk=not di=know>can | V2b të=SUBJUNCTIVE dërgoj=send+i | O2 fotografi=photo .
      clauses: 2=main
    story.5:
      say: S ata=they | V ushtrohen=practice-verb | M bashkë=together | T çdo=every të_shtunë=saturday .
    story.6:
      say: T tani=now | S Nina=nina | V di=know>can | Vb të=SUBJUNCTIVE notojë=swim .
    story.7:
      say: L kurse=whereas>and | S zoti_Silva=mr-silva | V dërgon=send | T çdo=every ditë=day | O njëzet=twenty fotografi=photo të=of maces=cat së_tij=his !
  questions:
    - Sa shpesh ushtrohen bashkë Nina dhe zoti Silva? | Çdo të shtunë. | Çdo mëngjes. | Çdo të diel.
    - Çfarë del në fotografitë e zotit Silva? | Macja e tij. | Kopshti i tij. | Lumi.
