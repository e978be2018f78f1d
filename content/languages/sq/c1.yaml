emphasis:
  title: Theksimi
  patterns:
    singling-out:
      name: Të veçosh një njeri a send
      shape:
        - ishte S ai / ajo që V …
        - pikërisht P V …
      notes: single-out-with(ishte_…_ajo_që) single-out-with(pikërisht) verb-agrees
      forms:
        - Nina e gjeti → ishte Nina ajo që e gjeti
        - ju më qetësuat → ishit ju që më qetësuat
    leading-up:
      name: T'i hapësh rrugë thelbit
      shape:
        - ajo që V … është C
        - e vetmja gjë që V është C
      notes: lead-up-with(ajo_që) focus-last
  sentences:
    singling-out.1:
      say: V@single-out-with(ishte_…_ajo_që) ishte=be+IMPERFECT | S Nina=nina | C ajo=that@single-out-with(ishte_…_ajo_që) | S2 që=RELATIVE | V2 [ e=OBJECT ] gjeti=find+AORIST | O2 fosilin=fossil | P2 afër=near urës=bridge së=LINKER vjetër=old .
      clauses: 2=in-C
      also:
        - (S V) C S2 V2 (O2 P2)
        - fosilin afër urës së vjetër e gjeti Nina.
        - (S V) S2 V2 (O2 P2) ~C
        - C S2 V2 (O2 P2) V S
      not: ajo që > ai që @word-agrees-with(ajo,Nina) / ajo kush @word-for-this-sense(që,kush) / ajo se @word-for-this-sense(që,se)
    singling-out.2:
      say: V@single-out-with(është_…_ajo_që) është=be | S thjeshtësia=simplicity e=of këtij=this dizajni=design | C ajo=that@single-out-with(është_…_ajo_që) | S2 që=RELATIVE | O2 e=it | V2 bën=make | C2 kaq=so-degree:kaq të=LINKER bukur=beautiful .
      clauses: 2=in-C
      also:
        - S V C S2 O2 V2 C2
        - (S V) S2 O2 V2 C2 ~C
        - C S2 O2 V2 C2 V S
      not: ajo që > ai që @word-agrees-with(ajo,thjeshtësia) / ajo kush @word-for-this-sense(që,kush) / ajo @word-needed(që)
    singling-out.3:
      say: V@single-out-with(ishit_…_që) ishit=be+IMPERFECT@verb-agrees | S ju=you:ju | S2 që=RELATIVE | O2 më=i+ACCUSATIVE | V2 qetësuat=reassure+AORIST | L3 kur=when-link | V3 doja=want+i+IMPERFECT | V3b ta=SUBJUNCTIVE+OBJECT mbyllja=close | O3 studion=studio .
      clauses: 2=in-S 3=under-2
      also:
        - S V S2 O2 V2 L3 V3 V3b O3 / L3 V3 V3b O3 , (V S) S2 O2 V2
        - S O2 V2 L3 V3 V3b O3 / L3 V3 V3b O3 , (S O2-V2) ~V ~S2
      not: ishit ju > ishte ju / ishin ju @verb-agrees / ishit juve @subject-case(NOMINATIVE)
    singling-out.4:
      say: P@emphasis-first pikërisht=precisely@single-out-with(pikërisht) në=in Tokio=tokyo | V@verb-after-focus bashkëpunuam=collaborate+we+AORIST | T për_herë_të_parë=first-time | M në=in>on një=INDEFINITE projekt=project të=LINKER madh=large .
      also:
        - P (T V M / V M T) / (T V) M P
        - T P V M / V M T P / V T P M
    singling-out.5:
      say: V@single-out-with(është_…_ajo_që) është=be | S sarkazma=sarcasm e_tij=his , | X@aside-after-phrase jo=not:jo kritika=criticism , | C ajo=that@single-out-with(është_…_ajo_që) | S2 që=RELATIVE | V2 [ i=OBJECT ] fyen=offend | O2 kolegët=colleague .
      clauses: 2=in-C
      also:
        - S , X , V C S2 V2 O2 / (V S) C S2 V2 O2 , X
        - V S , X , S2 V2 O2 / S , X , V S2 V2 O2 / (V S) S2 V2 O2 , X ~C
        - C S2 V2 O2 V S , X
    leading-up.1:
      say: S ajo=that@lead-up-with(ajo_që) | S2 që=RELATIVE>what | V2 më=i+DATIVE duhet=need | V është=be | C@focus-last një=INDEFINITE dhomë=room e=LINKER gjerë=spacious me=with ajrim=ventilation të=LINKER mirë=good .
      clauses: 2=in-S
      also: C V S S2 V2
      not: ajo që > që / ajo se / ajo kush @lead-up-with(ajo_që)
    leading-up.2:
      say: S ajo=that@lead-up-with(ajo_që) | O2 që=RELATIVE>what | V2 admirojmë=admire+we | M2 më_shumë=more>most | P2 te=at>about Nina=nina | V është=be | C@focus-last qëndresa=resilience [ e_saj=her ] në=in kohë=times-period të=LINKER vështira=difficult .
      clauses: 2=in-S
      also:
        - S O2 (V2 P2 M2 / M2 V2 P2 / P2 V2 M2) V C / C V S O2 V2 M2 P2 / P2 , S O2 V2 M2 V C
        - C V S O2 V2 P2 M2
    leading-up.3:
      say: S ajo=that@lead-up-with(ajo_që) | S2 që=RELATIVE>what | V2 [ i=OBJECT ] shqetëson=worry-someone | O2 studiuesit=researcher | V është=be | C@focus-last humbja=loss e=of biodiversitetit=biodiversity në=in lumenjtë=river tanë=our .
      clauses: 2=in-S
      also: C V S S2 V2 O2
      not: është humbja > janë humbja @verb-agrees / humbja @word-needed(është) / është humbjen @complement-case(NOMINATIVE)
    leading-up.4:
      say: S e_vetmja=only-adj>all@lead-up-with(e_vetmja_gjë_që) gjë=thing | O2 që=RELATIVE | V2 dua=want+i | T2 pas=after një=INDEFINITE mbledhjeje=meeting të=LINKER mërzitshme=tedious | V është=be | C@focus-last një=INDEFINITE shëtitje=walk-noun freskuese=refreshing .
      clauses: 2=in-S
      also:
        - T2 , S O2 V2 V C / C V S O2 V2 T2 / T2 , C V S O2 V2
        - S O2 T2 V2 V C
      not: që dua > dua @word-needed(që) / çfarë dua @word-for-this-sense(që,çfarë) / se dua @word-for-this-sense(që,se)
    leading-up.5:
      say: S ajo=that@lead-up-with(ajo_që) | O2 që=RELATIVE>what | V2 duhet=should | V2b të=SUBJUNCTIVE bëni=do+you:ju | T2 së_pari=first-adv | V është=be | V3 të=SUBJUNCTIVE hiqni_nga_priza=unplug | O3 çdo=every pajisje=appliance në=in kuzhinë=kitchen .
      clauses: 2=in-S 3=C
      also:
        - T2 , S O2 V2 V2b V V3 O3 / S O2 (T2 V2) V2b V V3 O3
        - S O2 V2 V2b V T2 V3 O3
    story.1:
      say: T çdo=every mëngjes=morning , | S zoti_Silva=mr-silva | V zbulonte=discover+IMPERFECT | L2 se=that-clause | P2 nga=from kopshti=garden i_tij=his | V2@verb-before-new-subject ishte=PAST_PERFECT zhdukur=disappear | S2@new-subject-last edhe=also>other një=one fidan=seedling .
      clauses: 2=O
    story.2:
      say: V jam=be+i | C i=LINKER sigurt=certain | L2 se=that-clause | V2@single-out-with(është_…_ai_që) është=be | S2 qeni=dog juaj=your:juaj | C2 ai=that | S3 që=RELATIVE | V3 po=PROGRESSIVE më=i+DATIVE>my shkatërron=destroy | O3 perimet=vegetable .
      clauses: 2=O 3=in-C2
    story.3:
      say: S Tomi=tom | V pranoi=agree-consent+AORIST | M pa_dëshirë=reluctantly | Vb të=SUBJUNCTIVE kalonte=spend-time | O një=INDEFINITE natë=night të=LINKER ftohtë=chilly | V2 duke=GERUND ruajtur=watch:ruaj | O2 kopshtin=garden | M2 bashkë=together me=with të=he .
    story.4:
      say: S ajo=that | O2 që=RELATIVE>what | V2 panë=see+they+AORIST | T2 në=in>at mesnatë=midnight | V ishte=be+IMPERFECT | C një=INDEFINITE ushtri=army kërmijsh=snail+ABLATIVE | S3 që=RELATIVE | V3 marshonte=march-verb | P3 drejt=toward maruleve=lettuce .
      clauses: 2=in-S 3=in-C
    story.5:
      say: T të_nesërmen=next:e_nesërme+day , | S qeni=dog | V mori=receive+AORIST | O një=INDEFINITE ndjesë=apology zyrtare=formal dhe=and një=INDEFINITE kockë=bone gjigante=enormous .
  questions:
    - Kush po i shkatërronte perimet? | Kërmijtë. | Pëllumbat. | Qeni i Tomit.
    - Çfarë mori qeni përveç ndjesës? | Një kockë. | Një top. | Një batanije.

whatever-happens:
  title: Çfarëdo që të ndodhë
  patterns:
    no-matter-how:
      name: Kur shkalla nuk ka rëndësi
      shape:
        - sado C që të V S , S V
        - sado që të V , S V
      notes: no-matter-with(sado) opener-first(sado) verb-form-after(sado,SUBJUNCTIVE)
    covering-every-case:
      name: Të përfshish çdo rast të mundshëm
      shape:
        - çfarëdo / kudo që të V , S V
        - V apo jo , S V
      notes: no-matter-with(çfarëdo) whether-or-not-with(apo_jo) subjunctive-for-unreal
      forms:
        - çfarë → çfarëdo
        - kush → kushdo
        - ku → kudo
        - cili → cilido
  sentences:
    no-matter-how.1:
      say: C2@opener-first(sado) sado=no-matter@no-matter-with(sado) e=LINKER lodhur=tired | V2 [ që=that-clause:që ] të=SUBJUNCTIVE jetë=be , | S Sara=sara | V sillet=act:sillem>be | T gjithmonë=always | Mb me_takt=tactful | M me=with pacientët=patient [ e_saj=her ] .
      also:
        - (C2 V2 , S / C2 V2 S , / S , C2 V2 ,) (V T) Mb M / S (V T) Mb M , C2 V2
        - C2 V2 , S (V T) M Mb / C2 V2 , S V Mb T M / C2 V2 S , (V T) M Mb
        - sado që të jetë e lodhur, Sara sillet gjithmonë me takt me pacientët e saj.
        - S , C2 V2 , (V T) M Mb / S (V T) M Mb , C2 V2
      not: sado e > kudo e / aq e @no-matter-with(sado) / e sado @word-before-word(sado,e)
    no-matter-how.2:
      say: O2@opener-first(sado) sado=no-matter@no-matter-with(sado) lajka=flattery>flatter | V2 [ që=that-clause:që ] të=SUBJUNCTIVE më=i+DATIVE bësh=make+you>flatter , | V nuk=not [ do=FUTURE të=SUBJUNCTIVE ] ta=you+OBJECT jap=give+i>lend [ hua=loan:hua>lend ] | O makinën=car [ time=my ] .
      also:
        - O2 V2 , O V / (V O) , O2 V2
        - sado që të më bësh lajka, nuk do të ta jap hua makinën time.
        - nuk do të ta jap hua makinën time, sado që të më bësh lajka.
        - sado që të më bësh lajka, makinën time nuk do të ta jap hua.
        - sado lajka që të më bësh, nuk do të ta jap makinën time hua.
      not: bësh > bën / bëre / bërë @verb-form-after(të,SUBJUNCTIVE)
    no-matter-how.3:
      say: T2@opener-first(sado) sado=no-matter@no-matter-with(sado) shpesh=often | V2 [ që=that-clause:që ] ta=SUBJUNCTIVE+OBJECT pastrojmë=clean-verb+we | O2 ballkonin=balcony , | S pëllumbat=pigeon | V kthehen=return | T gjithmonë=always .
      also:
        - T2 V2 O2 , (S T V) / S (V T) , T2 V2 O2
        - S , T2 V2 O2 , (V T)
        - sado që ta pastrojmë shpesh ballkonin, pëllumbat kthehen gjithmonë.
        - pëllumbat kthehen gjithmonë, sado që ta pastrojmë shpesh ballkonin.
    no-matter-how.4:
      say: S një=INDEFINITE gazetar=journalist | V duhet=must | Vb të=SUBJUNCTIVE verifikojë=check:verifikoj | O çdo=every thashethem=rumor , | C2@opener-first(sado) sado=no-matter@no-matter-with(sado) i=LINKER besueshëm=plausible | V2 [ që=that-clause:që ] të=SUBJUNCTIVE tingëllojë=sound-verb+it .
      also: C2 V2 , S V Vb O
      not: të tingëllojë > të tingëlloi / të tingëlluar @verb-form-after(të,SUBJUNCTIVE) / tingëllojë @word-needed(të)
    no-matter-how.5:
      say: C2@opener-first(sado) sado=no-matter@no-matter-with(sado) e=LINKER frikshme=daunting | V2 [ që=that-clause:që ] të=SUBJUNCTIVE duket=seem | S2 detyra=task , | S këto=this gra=woman+PLURAL | V do=FUTURE ta=SUBJUNCTIVE+it përfundojnë=finish .
      also:
        - S V , C2 V2 S2 / S , C2 V2 S2 , V
        - sado që të duket e frikshme detyra, këto gra do ta përfundojnë.
    covering-every-case.1:
      say: S2@opener-first(çfarëdo) çfarëdo=whatever@no-matter-with(çfarëdo) | V2 [ që=that-clause:që ] të=SUBJUNCTIVE ndodhë=happen | P2 në=in>at punë=work-noun , | V mund=can | Vb të=SUBJUNCTIVE më=i+DATIVE hapësh=open+you>confide | T gjithmonë=always | O zemrën=heart>confide .
      also: S2 V2 P2 , (T V Vb O / V T Vb O / V Vb O T) / (T V Vb O / V T Vb O / V Vb O T / V Vb T O) , S2 V2 P2
      not: çfarëdo > kushdo / asgjë / diçka @no-matter-with(çfarëdo)
    covering-every-case.2:
      say: S2@opener-first(kushdo) kushdo=whoever@no-matter-with(kushdo) që=that-clause:që | V2 [ e=OBJECT ] projektoi=design-verb+AORIST | O2 këtë=this mekanizëm=mechanism gjenial=ingenious , | V dinte=know+IMPERFECT | O shumë=much | M për=about orët=clock .
      clauses: 2=S
      also: S2 V2 O2 , M V O
      not: kushdo > këdo / kujtdo @subject-case(NOMINATIVE) / kudo @word-for-this-sense(kushdo,kudo)
    covering-every-case.3:
      say: V duhet=must | Vb ta=SUBJUNCTIVE+OBJECT paguajmë=pay+we | O faturën=invoice , | V2@verb-first-in-condition na=we+DATIVE pëlqen=like | X2@whether-or-not-with(apo_jo) apo=or:apo>whether@whether-or-not-with(apo_jo) jo=not:jo | S2 rezultati=result .
      also:
        - (V-Vb O) , (V2 X2 S2 / V2 S2 X2 / S2 V2 X2) / V2 (X2 S2) , (V-Vb O)
        - S2 V2 X2 , (V-Vb O)
      not: apo jo > apo nuk @word-for-this-sense(jo,nuk) / dhe jo / jo apo @whether-or-not-with(apo_jo)
    covering-every-case.4:
      say: P2@opener-first(kudo) kudo=wherever@no-matter-with(kudo) | V2 [ që=that-clause:që ] të=SUBJUNCTIVE shkojë=go , | S Mia=mia | V merr=take | M [ me=with vete=self ] | O një=INDEFINITE bllok_skicash=sketchbook dhe=and disa=a-few lapsa=pencil .
      also:
        - (P2 V2 , S / P2 V2 S , / S , P2 V2 ,) V (M O) / S V (M O) P2 V2
        - kudo që të shkojë, Mia merr me vete disa lapsa dhe një bllok skicash.
        - kudo që Mia të shkojë, merr me vete një bllok skicash dhe disa lapsa.
        - Mia merr me vete disa lapsa dhe një bllok skicash kudo që të shkojë.
    covering-every-case.5:
      say: O2@opener-first(cilindo) cilindo=whichever@no-matter-with(cilindo) itinerar=itinerary | V2 [ që=that-clause:që ] të=SUBJUNCTIVE zgjidhni=choose+you:ju , | V do=FUTURE të=SUBJUNCTIVE kaloni=spend-time+you:ju | O dy=two net=night+PLURAL | P në=in>on gadishull=peninsula .
      also: O2 V2 , (V P O / P V O) / V (O P) , O2 V2
    story.1:
      say: S Omari=omar | V i=DATIVE premtoi=promise+AORIST | R vajzës=daughter | L2 se=that-clause | V2 do=FUTURE të=SUBJUNCTIVE luante=play-music+he | O2 kitarë=guitar | P2 në=in>at festën=party e_saj=her , | S3@opener-first(çfarëdo) çfarëdo=whatever | V3 që=that-clause:që të=SUBJUNCTIVE ndodhte=happen .
      clauses: 2=O 3=under-2
    story.2:
      say: T atë=that ditë=day | V nuk=not e=OBJECT gjeti=find+he+AORIST dot=can:dot | O kitarën=guitar , | M2@opener-first(sado) sado=no-matter që=that-clause:që | V2 e=it kërkoi=search+AORIST .
    story.3:
      say: V2@verb-first-in-condition ke=have+you apo=or:apo>whether nuk=not ke=have | O2 instrument=instrument , | S dhjetë=ten fëmijë=child | V po=PROGRESSIVE presin=expect | O një=INDEFINITE koncert=concert .
    story.4:
      say: S ai=he | V shpërndau=hand-out+AORIST | O tenxhere=pot e=and:e lugë=spoon druri=wood>wooden | L2 dhe=and | S2 koncerti=concert spontan=spontaneous | V2 pati=have+AORIST>be | O2 një=INDEFINITE sukses=success të=LINKER jashtëzakonshëm=phenomenal .
      clauses: 2=main
    story.5:
      say: S kjo=this>that | V është=be | C gjëja=thing më=SUPERLATIVE e=LINKER mirë=good | S2 që=RELATIVE | V2 ka=PERFECT dalë=exit>come | T2 ndonjëherë=ever | P2 nga=from>out tenxheret=pot e_tua=your .
      clauses: 2=in-C
  questions:
    - Cili ishte problemi i Omarit? | Kishte humbur kitarën. | Kishte lënduar dorën. | Kishte harruar këngët.
    - Çfarë bënë fëmijët me tenxheret? | Bënë muzikë. | Gatuan supë. | Ndërtuan një kullë.

hindsight:
  title: Duke parë pas
  patterns:
    another-present:
      name: Si do ta ndryshonte të sotmen një e shkuar tjetër
      shape: po të kisha V … , tani do të V …
      notes: mixed-condition unreal-past-with(po_të_kisha) unreal-result-with(do_të)
      forms: po të kishte përfunduar → sot do të ishte
    deducing-the-past:
      name: Të marrësh me mend çfarë ka ndodhur
      shape:
        - S duhet të ketë V O
        - S mund të ketë V O
        - S nuk mund të ketë V
      notes: past-deduction-with(duhet_të_ketë) possibility-with(mund) verb-form-after(ketë,PARTICIPLE)
      forms:
        - ka ngrënë → duhet të ketë ngrënë
        - kam humbur → mund të kem humbur
        - janë kthyer → mund të jenë kthyer
  sentences:
    another-present.1:
      say: L2 [ po=if:po ] | V2 ta=SUBJUNCTIVE+OBJECT kisha=PAST_PERFECT+i@mixed-condition karikuar=charge-battery | O2 telefonin=phone | T2 mbrëmë=last-night , | T tani=now | V nuk=not do=CONDITIONAL të=SUBJUNCTIVE ishim=be+we | C [ të=LINKER ] humbur=lost .
      also:
        - L2 V2 (O2 T2) , (T V C / V T C / V C T) / (T V-C) , L2 V2 (O2 T2)
        - V T C , L2 V2 (O2 T2) / T2 L2 V2 O2 , T V C
        - V C T , L2 V2 (O2 T2)
      not: ishim > jemi @unreal-result-with(do_të_ishim) / ishte / isha @verb-agrees
    another-present.2:
      say: L2 [ po=if:po ] | V2 të=SUBJUNCTIVE kishe=PAST_PERFECT+you@mixed-condition veshur=wear | O2 këpucë=shoe më=COMPARATIVE të=LINKER mira=good , | T tani=now | V nuk=not do=CONDITIONAL të=SUBJUNCTIVE kishe=have+you | O flluska=blister .
      also:
        - L2 V2 O2 , V (O T) / (T V-O) , L2 V2 O2
        - V T O , L2 V2 O2
        - V O T , L2 V2 O2
      not: kishe veshur > ke veshur / kesh veshur @unreal-past-with(po_të_kishe) / kishe vesh @verb-form-after(kishe,PARTICIPLE)
    another-present.3:
      say: T sot=today | S [ ai=he ] | V do=CONDITIONAL të=SUBJUNCTIVE ishte=be | C marangoz=carpenter , | L2 po=if:po | V2 ta=SUBJUNCTIVE+OBJECT kishte=PAST_PERFECT+he@mixed-condition përfunduar=finish | O2 praktikën=apprenticeship .
      also:
        - S (T V C / V T C / V C T) , L2 V2 O2 / L2 V2 O2 , (T S V C / S T V C / S V T C / S V C T)
        - S , L2 V2 O2 , (T V C / V T C / V C T)
      not: ishte > jetë / është @unreal-result-with(do_të_ishte) / ishin @verb-agrees
    another-present.4:
      say: L2 [ po=if:po ] | V2 të=SUBJUNCTIVE mos=not:mos [ e=OBJECT ] kishin=PAST_PERFECT+they@mixed-condition çuar_dëm=squander | O2 trashëgiminë=inheritance , | V do=CONDITIONAL ta=SUBJUNCTIVE+OBJECT zotëronin=own-verb+they | T ende=still | O pemishten=orchard .
      also: L2 V2 O2 , (V T O) / (V T O) , L2 V2 O2
    another-present.5:
      say: X [ a=QUESTION ] | V@verb-before-subject-after(a) do=CONDITIONAL të=SUBJUNCTIVE ishte=be | S@subject-after-verb Sara=sara | C mjeke=doctor+FEMININE | T sot=today , | L2 sikur=if:sikur | S2 prindërit=parent [ e_saj=her ] | V2 të=SUBJUNCTIVE mos=not:mos kishin=PAST_PERFECT@mixed-condition sakrifikuar=sacrifice-verb | M2 aq=so-degree [ shumë=much ] ?
      also: (X V (S C T) / S X V (C T) / T X V S C / T S X V C / S T X V C) , L2 S2 V2 M2 / L2 S2 V2 M2 , (X V (S C T) / S X V (C T) / T S X V C / S T X V C)
    deducing-the-past.1:
      say: S dikush=someone | V duhet=must-deduction@past-deduction-with(duhet_të_ketë) | Vb ta=SUBJUNCTIVE+OBJECT ketë=PERFECT ngrënë=eat | O tortën=cake , | L2 sepse=because | V2 ka=exist | O2@existing-thing-after-verb thërrime=crumb | P2 kudo=everywhere .
      also: (S V Vb O / O V Vb S / V Vb S O / O S V Vb) , L2 (V2 O2 P2 / P2 V2 O2 / V2 P2 O2)
      not: ketë ngrënë > ka ngrënë @verb-form-after(të,SUBJUNCTIVE) / jetë ngrënë @auxiliary-choice(ha,kam) / ketë hëngri @verb-form-after(ketë,PARTICIPLE)
    deducing-the-past.2:
      say: S pasaporta=passport [ jote=your ] | V nuk=not mund=can@past-deduction-with(nuk_mund_të_ketë) | Vb të=SUBJUNCTIVE ketë=PERFECT skaduar=expire , | L2 sepse=because | O2 e=it | V2@verb-after-clitics rinovove=renew+you+AORIST | T2 vetëm=only vitin=year e=LINKER kaluar=last-previous .
      also: (S V-Vb) , L2 (O2-V2 T2)
      not: ketë skaduar > ka skaduar @verb-form-after(të,SUBJUNCTIVE) / kenë skaduar @verb-agrees / ketë skadoi @verb-form-after(ketë,PARTICIPLE)
    deducing-the-past.3:
      say: V mund=may@past-deduction-with(mund_të_kem) | Vb ta=SUBJUNCTIVE+OBJECT kem=PERFECT+i humbur=misplace | O kuponin=receipt | L2 ndërsa=while | V2 [ po=PROGRESSIVE ] rregulloja=tidy-verb+i+IMPERFECT | O2 zyrën=office .
      also: O V Vb L2 V2 O2 / L2 V2 O2 , (V-Vb O)
    deducing-the-past.4:
      say: S radiatorët=radiator | V janë=be | C të=LINKER ftohtë=cold , | L2 pra=so:pra | S2 ngrohja=heating | V2 duhet=must-deduction@past-deduction-with(duhet_të_jetë) | V2b të=SUBJUNCTIVE jetë=PERFECT fikur=turn-off>stop | T2 gjatë=during natës=night .
      clauses: 2=main
      also:
        - S V C , L2 (S2 V2-V2b T2)
        - V C S , L2 (S2 V2-V2b T2)
    deducing-the-past.5:
      say: S alpinistët=mountaineer | V mund=may@past-deduction-with(mund_të_jenë) | Vb të=SUBJUNCTIVE jenë=PERFECT kthyer_mbrapsht=turn-back | M për_shkak_të=because-of terrenit=terrain të=LINKER vështirë=difficult .
      also:
        - (M S) V Vb
        - M V Vb S / V Vb S M
      not: jenë > janë @verb-form-after(të,SUBJUNCTIVE) / kenë @auxiliary-choice(kthehem,jam) / jetë @verb-agrees
    story.1:
      say: S Mia=mia | V gjeti=find+AORIST | O një=INDEFINITE buqetë=bouquet me=with>of manushaqe=violet | P te=at dera=door e=of studios=studio , | L2 por=but | V2 nuk=not kishte=exist+IMPERFECT | O2 asnjë=none pusullë=note .
      clauses: 2=main
    story.2:
      say: S ndonjë=any adhurues=admirer i=LINKER ndrojtur=timid | V duhet=must-deduction | Vb t'i=SUBJUNCTIVE+they ketë=PERFECT lënë=leave-behind | R për=for ty=you | L2 dhe=and | V2 t'ia=SUBJUNCTIVE+PART ketë=PERFECT mbathur=run-away .
      clauses: 2=main
    story.3:
      say: L2 po=if:po | V2 të=SUBJUNCTIVE kisha=PAST_PERFECT+i ardhur=come | P2 në=to punë=work-noun | T2 në_kohë=on-time , | V do=CONDITIONAL ta=SUBJUNCTIVE+OBJECT dija=know+i | C3 kush=who | V3 është=be .
      clauses: 3=O
    story.4:
      say: S ato=they | V hamendësuan=speculate+AORIST | T gjithë=all ditën=day , | L2 derisa=until | S2 Omari=omar | V2 hyri_me_vrap=rush-in+AORIST , | V3 duke=GERUND kërkuar=look-for | O3 dhuratën=gift e_tij=his për=for Sarën=sara .
      clauses: 3=under-2
    story.5:
      say: V duhet=must-deduction | Vb t'i=SUBJUNCTIVE+OBJECT kem=PERFECT+i lënë=leave-behind | O lulet=flower | P këtu=here | L2 ndërsa=while | V2 lidhja=tie+i+IMPERFECT | O2 këpucën=shoe>shoelace !
  questions:
    - Për kë ishin në të vërtetë lulet? | Për Sarën. | Për Mian. | Për Ninën.
    - Pse i kishte lënë Omari, me sa duket, lulet në tokë? | Për të lidhur këpucën. | Për t'iu përgjigjur telefonit. | Për të kërkuar çelësat.

saying-it-briefly:
  title: Ta thuash shkurt
  patterns:
    act-after-act:
      name: Të lidhësh shkurt një veprim me tjetrin
      shape:
        - pasi V O , S V O
        - me të V O , S V
        - i / e C … , S V
      notes: after-with(pasi) after-with(me_të) shared-subject
      forms:
        - shqyrtoi → pasi shqyrtoi
        - mblodhën → me të mbledhur
        - u rrit → i rritur, e rritur
    accompanying-circumstance:
      name: Të shtosh çfarë ndodh njëkohësisht
      shape:
        - S V … , duke V O
        - S V … , me O C
      notes: accompanying-with(duke) verb-form-after(duke,PARTICIPLE) accompanying-with(me)
      forms:
        - kujtoj → duke kujtuar
        - ankohem → duke u ankuar
  sentences:
    act-after-act.1:
      say: L2 pasi=after:pasi@after-with(pasi) | V2 shqyrtoi_imtësisht=scrutinize+AORIST | O2 çdo=every faqe=page të=of kontratës=contract , | S zonja_Novak=ms-novak | T më_në_fund=finally | O e=it | V nënshkroi=sign+AORIST .
      also:
        - L2 V2 O2 , (T S O V / S O V T) / (S , L2 V2 O2 , / L2 S V2 O2 ,) (T O-V) / (S T) O V , L2 V2 O2 / S O V T , L2 V2 O2
        - zonja Novak shqyrtoi imtësisht çdo faqe të kontratës, pastaj më në fund e nënshkroi.
        - L2 V2 O2 , T O V S / T S O V , L2 V2 O2
      not: pasi > pas / pastaj / duke @after-with(pasi)
    act-after-act.2:
      say: V2@infinitive-first e=LINKER+FEMININE rritur=grow-up+PARTICIPLE@shared-subject | P2 në=in Kanada=canada , | V jam=be+i | C [ e=LINKER ] mësuar=accustomed | M me=with>to dimra=winter të=LINKER gjatë=long [ dhe=and ] të=LINKER ftohtë=cold .
      also:
        - e rritur në Kanada, jam e mësuar me dimra të ftohtë dhe të gjatë.
        - e rritur në Kanada, jam mësuar me dimra të gjatë e të ftohtë.
      not: e rritur > i rritur @form-matches-speaker / e rritem / e rrita @form-needed(PARTICIPLE)
    act-after-act.3:
      say: L2 pasi=after:pasi@after-with(pasi) | V2 rinovuam=renovate+AORIST | O2 kuzhinën=kitchen , | V@verb-before-new-subject nuk=not>none na=we+DATIVE>have mbetën=remain+AORIST | S para=money | M për=for mobilie=furniture të=LINKER reja=new .
      also: V S M , L2 V2 O2 / L2 V2 O2 , M V S
    act-after-act.4:
      say: L2 me=with>as-soon-as@after-with(me_të) | V2@infinitive-first të=NOMINALIZER mbledhur=collect+PARTICIPLE | O2 mjaft=enough mostra=specimen , | S studiueset=researcher+FEMININE | V u=REFLEXIVE kthyen=return+AORIST | P në=to laborator=laboratory .
      also:
        - S , L2 V2 O2 , V P / S V P L2 V2 O2
        - me të mbledhur mostra mjaft, studiueset u kthyen në laborator.
      not: të mbledhur > të mblodhën / të mbledhin @verb-form-after(me_të,PARTICIPLE) / mbledhur @word-needed(të)
    act-after-act.5:
      say: V2@infinitive-first i=LINKER+MASCULINE mashtruar=cheat-swindle+PARTICIPLE@shared-subject | T2 një_herë=once , | S Tomi=tom | T tani=now | V është=be | C mosbesues=wary | M ndaj=to:ndaj>of ofertave=offer-noun jashtëzakonisht=unusually të=LINKER lira=cheap .
      also:
        - V2 T2 , (T S V / S V T) C M / S , V2 T2 , (T V) C M / T2 V2 , S (T V) C M
        - V2 T2 , S V C T M
        - T2 V2 , T S V C M
      not: i mashtruar > e mashtruar @adjective-agrees / i mashtroi / i mashtron @form-needed(PARTICIPLE)
    accompanying-circumstance.1:
      say: S Leo=leo | V vrapoi=run+AORIST | P përgjatë=along peronit=platform , | V2 duke=GERUND@accompanying-with(duke) shtrënguar=clutch | O2 biletën=ticket | P2 në=in njërën=one dorë=hand .
      also: S V P , V2 P2 O2 / V2 (O2 P2) , S V P / S , V2 (O2 P2) , V P
      not: duke shtrënguar > duke shtrëngon / duke shtrëngoi @verb-form-after(duke,PARTICIPLE) / duke të shtrënguar @word-not-needed(të)
    accompanying-circumstance.2:
      say: V prisnim=wait+we+IMPERFECT | O autobusin=bus e=LINKER fundit=last , | M me=with@accompanying-with(me) gishtat=finger të=LINKER mpirë=numb nga=from>because-of të_ftohtët=cold-noun .
      also: M , V O
      not: me gishtat > duke gishtat @word-for-this-sense(me,duke) / me gishtave @preposition-takes-case(me,ACCUSATIVE) / gishtat me @word-before-noun(me)
    accompanying-circumstance.3:
      say: S dy=two miqtë=friend e=LINKER moshuar=elderly | V rrinin_ulur=sit+IMPERFECT | P në=in kopsht=garden , | V2 duke=GERUND@accompanying-with(duke) kujtuar=reminisce | O2 rininë=youth [ e_tyre=their ] .
      also:
        - V2 O2 , S V P / S , V2 O2 , V P / P (V S) , V2 O2
        - V2 O2 , P (V S)
    accompanying-circumstance.4:
      say: V nuk=not [ mund=can | Vb të=SUBJUNCTIVE ] përqendrohem=concentrate+i | P në=in>on punë=work-noun | M me=with@accompanying-with(me) makinat=car | S2 që=RELATIVE | V2 u_bien_borive=honk | P2 jashtë=outside-of dritares=window [ sime=my ] .
      clauses: 2=in-M
      also:
        - M S2 (V2 P2) , V Vb P
        - V Vb P M S2 P2 V2
    accompanying-circumstance.5:
      say: S pasagjerët=passenger | V zbritën=descend+AORIST>leave | P nga=from treni=train mbytës=stuffy , | V2 duke=GERUND@accompanying-with(duke) u=REFLEXIVE ankuar=complain>grumble | M2 për=about vonesën=delay e=LINKER gjatë=long .
      also: V2 M2 , S V P / S , V2 M2 , V P
      not: duke u ankuar > u duke ankuar @word-before-word(duke,u) / duke ankohen @verb-form-after(duke,PARTICIPLE) / duke ankuar @word-needed(u)
    story.1:
      say: L2 pasi=after:pasi | V2 mbylli=close+AORIST | O2 restorantin=restaurant | T2 atë=that natë=night , | S Tomi=tom | V dëgjoi=hear+AORIST | O diçka=something | S3 që=RELATIVE | V3 shushurinte=rustle | P3 midis=between>among kutive=box .
      clauses: 3=in-O
    story.2:
      say: V u=REFLEXIVE afrua_vjedhurazi=creep+he+AORIST | P drejt=toward zhurmës=noise , | M me=with zemrën=heart | S2 që=RELATIVE | V2 i=he+DATIVE rrihte_fort=pound-beat | Mb dhe=and me=with një=INDEFINITE tigan=frying-pan në=in dorë=hand .
      clauses: 2=in-M
    story.3:
      say: M në_vend_të=instead-of një=INDEFINITE hajduti=thief , | V gjeti=find+he+AORIST | O një=INDEFINITE kotele=kitten endacake=stray | S2 që=RELATIVE | V2 po=PROGRESSIVE brente=gnaw | O2 një=INDEFINITE copë=piece bukë=bread .
      clauses: 2=in-O
    story.4:
      say: L2 pasi=after:pasi | V2 hëngri=eat+AORIST | O2 peshkun=fish më=SUPERLATIVE të=LINKER mirë=good të=of Tomit=tom , | E mysafiren=guest e=LINKER vogël=small | V e=OBJECT zuri_gjumi=fall-asleep+AORIST | P në=in kapelën=hat e_tij=his .
    story.5:
      say: T tani=now | S gustatorja=gourmet e=LINKER vockël=tiny | V darkon=dine | P atje=there | Tb çdo=every mbrëmje=evening | L2 dhe=and | V2 nuk=not ka=PERFECT paguar=pay | T2 kurrë=never | O2 asnjë=none faturë=bill .
      clauses: 2=main
  questions:
    - Kush e bënte zhurmën? | Një kotele. | Një hajdut. | Një iriq.
    - Ku e zuri gjumi mysafiren? | Në kapelën e Tomit. | Në një kuti. | Në tigan.

reports:
  title: Raportet
  patterns:
    naming-an-action:
      name: Të flasësh për veprimin si për një send
      shape:
        - V+imi i … V O
        - V+ja e … V O
      notes: action-as-noun-with(-im) action-as-noun-with(-je) possession-with(i)
      forms:
        - restauroj urën → restaurimi i urës
        - shemb teatrin → shembja e teatrit
    formal-links:
      name: Të lidhësh mendimet në stil zyrtar
      shape:
        - për shkak të M , S V
        - në përputhje me M , S V
      notes: formal-link-with(duke_pasur_parasysh) formal-link-with(në_lidhje_me) preposition-takes-case(për_shkak_të,GENITIVE)
      forms:
        - defekti → për shkak të defektit
        - fatura → në lidhje me faturën
        - kostoja → për sa i përket kostos
  sentences:
    naming-an-action.1:
      say: S restaurimi=restoration@action-as-noun-with(-im) i=of urës=bridge+GENITIVE së=LINKER vjetër=old | V do=FUTURE të=SUBJUNCTIVE zgjasë=take-time | T@duration-after-verb të_paktën=at-least dy=two vjet=year .
      also:
        - (V T) S
        - restaurimi i urës së vjetër do të zgjasë dy vjet të paktën.
      not: restaurimi i urës > restaurimi urën @form-needed(GENITIVE) / restaurimi e urës @word-agrees-with(i,restaurimi) / restauroj i urës @action-as-noun-with(-im)
    naming-an-action.2:
      say: S shembja=demolition@action-as-noun-with(-je) e=of teatrit=theater+GENITIVE | V shkaktoi=provoke+AORIST | O një=INDEFINITE valë=wave ankesash=complaint+ABLATIVE nga=from banorët=resident vendës=local .
      not: shembja e teatrit > shembja teatrin @form-needed(GENITIVE) / shembja i teatrit @word-agrees-with(e,shembja) / shemb e teatrit @action-as-noun-with(-je)
    naming-an-action.3:
      say: S kontrollimi=inspection:kontrollim@action-as-noun-with(-im) i=LINKER rregullt=regular i=of pajisjeve=equipment | V ul=reduce | M ndjeshëm=substantially | O gjasat=likelihood për=for>of [ një=INDEFINITE ] aksident=accident .
      also: S (M V O / V O M)
    naming-an-action.4:
      say: S bashkëpunimi=collaboration@action-as-noun-with(-im) ynë=our me=with universitetin=university | V çoi=lead-to+AORIST | O në=to zbulimin=discovery e=of një=INDEFINITE specieje=species të=LINKER re=new .
      not: zbulimin > zbuloj / zbuluar @action-as-noun-with(-im) / zbulimi @preposition-takes-case(në,ACCUSATIVE)
    naming-an-action.5:
      say: S pezullimi=suspension@action-as-noun-with(-im) i=of linjës=service-transport së=of tragetit=ferry | V ka=PERFECT lënë=leave-in-state | O disa=a-few fshatra=village | C krejtësisht=completely të=LINKER izoluara=isolated .
      also:
        - S V C O
        - pezullimi i linjës së tragetit ka lënë disa fshatra të izoluara krejtësisht.
    formal-links.1:
      say: M duke_pasur_parasysh=in-view-of@formal-link-with(duke_pasur_parasysh) dëmtimet=damage strukturore=structural , | S biblioteka=library | V do=FUTURE të=SUBJUNCTIVE mbetet=remain | C [ e=LINKER ] mbyllur=closed | T për_një_kohë_të_pacaktuar=indefinitely .
      also:
        - M , S V T C / S V C T , M / S , M , V C T
        - S V T C , M / S , M , V T C
    formal-links.2:
      say: V [ po=PROGRESSIVE ] [ ju=you:ju+DATIVE ] shkruaj=write+i | M në_lidhje_me=with-regard-to@formal-link-with(në_lidhje_me) faturën=invoice | O2 që=RELATIVE | V2 dërguat=send+you:ju+AORIST | T2 javën=week e=LINKER kaluar=last-previous .
      clauses: 2=in-M
      also:
        - V M O2 T2 V2
        - po shkruaj në lidhje me faturën që ju dërguat javën e kaluar.
      not: faturën > fatura / faturës @preposition-takes-case(në_lidhje_me,ACCUSATIVE) / të faturën @word-not-needed(të)
    formal-links.3:
      say: M për_shkak_të=owing-to@formal-link-with(për_shkak_të) një=INDEFINITE defekti=malfunction+GENITIVE teknik=technical , | V [ na=we+DATIVE ] u=REFLEXIVE desh=must+AORIST | Vb ta=SUBJUNCTIVE+OBJECT shtynim=postpone | O takimin=appointment tuaj=your:juaj .
      also:
        - (V-Vb O) M / M , O V Vb
        - O V Vb M
      not: për_shkak_të një defekti > për_shkak_të një defekt @preposition-takes-case(për_shkak_të,GENITIVE) / sepse një defekti @word-for-this-sense(për_shkak_të,sepse) / prandaj një defekti @formal-link-with(për_shkak_të)
    formal-links.4:
      say: M në_përputhje_me=in-accordance-with@formal-link-with(në_përputhje_me) rregullat=rule e=LINKER reja=new , | S të_gjithë=all aplikantët=applicant | V duhet=must | Vb të=SUBJUNCTIVE plotësojnë=meet-satisfy | O të_njëjtat=same kritere=criterion .
      also: S V Vb O , M / S , M , V Vb O
    formal-links.5:
      say: M për_sa_i_përket=in-terms-of@formal-link-with(për_sa_i_përket) kostos=cost-noun+DATIVE , | S dallimi=difference midis=between dy=two varianteve=option | V është=be | C i=LINKER papërfillshëm=negligible .
      also:
        - S V C M / S , M , V C
        - M , V C S
      not: kostos > kostoja / koston / kosto @preposition-takes-case(për_sa_i_përket,DATIVE)
    story.1:
      say: S raporti=report i=of Ninës=nina | V tregoi=show+AORIST | L2 se=that-clause | S2 heqja=removal e=of bimësisë=vegetation së=LINKER egër=wild | V2 ishte=be+IMPERFECT | C2 e=LINKER dëmshme=detrimental | M2 për=for>to bletët=bee e=of qytetit=town .
      clauses: 2=O
    story.2:
      say: M duke_pasur_parasysh=in-view-of këto=this rezultate=result , | V rekomandoj=recommend+i | O krijimin=create+VERBAL_NOUN e=of një=INDEFINITE livadhi=meadow | P2 ku=where-link>where | V2 të=SUBJUNCTIVE harlisen=flourish:harlisem | S2 lulet_e_egra=wildflower .
      clauses: 2=in-O
    story.3:
      say: M për_shkak_të=owing-to kufizimeve=constraint financiare=financial , | S bashkia=town:bashki | V mundi=can+AORIST | Vb të=SUBJUNCTIVE ofronte=offer | O vetëm=only një=INDEFINITE çmim=prize për=for kopshtin=garden me=with më_shumë=more>most bletë=bee .
    story.4:
      say: T pas=after një=INDEFINITE kontrolli=inspection metodik=methodical të=of dyzet=forty kopshteve=garden , | S juria=judge-contest:juri | V njoftoi=announce+AORIST | O vendimin=decision .
    story.5:
      say: C@topic-first fitues=winner | V doli=turn-out+AORIST>be | S@new-subject-last Omari=omar , | S2 i_cili=RELATIVE | X2 thjesht=simply | V2 kishte=PAST_PERFECT harruar=forget | V2b ta=SUBJUNCTIVE+OBJECT priste=cut | O2 barin=grass | T2 që_nga=since prilli=april .
      clauses: 2=in-S
  questions:
    - Pse nuk krijoi bashkia një livadh? | I mungonin paratë. | I mungonte toka. | Dyshonte te raporti.
    - Pse fitoi Omari? | Nuk e kishte prerë barin. | Kishte mbjellë trëndafila. | Kishte blerë bletë.

careful-claims:
  title: Pohime të matura
  patterns:
    tendencies-and-appearances:
      name: Prirjet dhe përshtypjet
      shape:
        - S priret të V
        - S duket se V
        - S ka gjasa të V
      notes: tendency-with(prirem_të) seeming-with(duket_se)
    partial-denial:
      name: Të mohosh vetëm një pjesë të mendimit
      shape:
        - S nuk V domosdo / gjithmonë C
        - jo gjithçka V C
        - nuk është se V …
      notes: partial-denial-with(nuk_…_domosdo) partial-denial-with(nuk_është_se) word-for-this-sense(jo,nuk)
  sentences:
    tendencies-and-appearances.1:
      say: S njerëzit=people me=with punë=job sedentare=sedentary | V priren=tend@tendency-with(priren_të) | Vb të=SUBJUNCTIVE vuajnë=suffer | M nga=from dhimbja=pain e=of shpinës=back-body dhe=and lodhja=fatigue .
      also: njerëzit me punë sedentare priren të vuajnë nga lodhja dhe dhimbja e shpinës.
      not: priren të vuajnë > priret të vuajnë @verb-agrees / priren vuajnë @word-needed(të) / priren të vuajtur @verb-form-after(të,SUBJUNCTIVE)
    tendencies-and-appearances.2:
      say: S ilaçi=medicine i=LINKER ri=new | V duket=seem@seeming-with(duket_se) | L2 se=that-clause | V2 [ e=OBJECT ] lehtëson=alleviate | O2 dhimbjen=pain | L3 pa=without | V3@infinitive-first shkaktuar=cause | O3 efekte_anësore=side-effect serioze=serious .
      clauses: 2=C 3=under-2
      also: V L2 S V2 O2 L3 V3 O3
      not: duket se > duket të @that-clause-with(se) / duken se @verb-agrees / duhet se @word-for-this-sense(duket,duhet)
    tendencies-and-appearances.3:
      say: V prirem=tend+i@tendency-with(prirem_të) | Vb t'i=SUBJUNCTIVE+DATIVE besoj=trust | R intuitës=intuition+DATIVE [ sime=my ] | L2 kur=when-link | V2 duhet=must | V2b të=SUBJUNCTIVE vendos=decide+i | M2 shpejt=quickly .
      also: L2 V2 V2b M2 , V Vb R
    tendencies-and-appearances.4:
      say: S kjo=this pikturë=painting | V duket=seem@seeming-with(duket_se) | L2 se=that-clause | V2 paraqet=portray | O2 një=INDEFINITE familje=family fshatarësh=peasant+ABLATIVE | S3 që=RELATIVE | V3 kthehet=return | P3 nga=from arat=field .
      clauses: 2=C 3=in-O2
      also: V L2 S V2 O2 S3 V3 P3
      not: se paraqet > se paraqesë @verb-form-after(se,INDICATIVE) / sa paraqet @that-clause-with(se) / se paraqesin @verb-agrees
    tendencies-and-appearances.5:
      say: S nxënësit=student:nxënës | V kanë=have>be | O më_shumë=more gjasa=likelihood>likely@tendency-with(kanë_gjasa_të) | Vb të=SUBJUNCTIVE ëndërrojnë_me_sy_hapur=daydream | L2 kur=when-link | S2 mësimet=lesson | V2 janë=be | C2 të=LINKER gjata=long dhe=and monotone=monotonous .
      also:
        - L2 S2 V2 C2 , S V O Vb / S , L2 S2 V2 C2 , V O Vb
        - nxënësit kanë më shumë gjasa të ëndërrojnë me sy hapur kur mësimet janë monotone dhe të gjata.
        - kur mësimet janë monotone dhe të gjata, nxënësit kanë më shumë gjasa të ëndërrojnë me sy hapur.
        - L2 V2 C2 S2 , S V O Vb / S V O Vb L2 V2 C2 S2
    partial-denial.1:
      say: S materialet=material e=LINKER shtrenjta=expensive | V nuk=not janë=be | X domosdo=necessarily@partial-denial-with(nuk_…_domosdo) | C më=more:më të=LINKER qëndrueshme=durable | M se=than ato=that>material të=LINKER lira=cheap .
      not: nuk janë > jo janë @word-for-this-sense(nuk,jo) / janë nuk @negation-before-verb / nuk është @verb-agrees
      also: materialet e shtrenjta jo domosdo janë më të qëndrueshme se ato të lira.
    partial-denial.2:
      say: V nuk=not@partial-denial-with(nuk_është_se) është=be | L2 se=that-clause | V2 jam=be+i | C2 cinike=cynical ; | X3 thjesht=simply | V3@verb-before-new-subject më=i+DATIVE duhen=need | S3 prova=evidence të=LINKER besueshme=credible .
      clauses: 2=C 3=main
      also: V L2 V2 C2 ; V3 X3 S3
      not: është se > është të / është sa / janë se @fixed-expression(nuk_është_se)
    partial-denial.3:
      say: S jo=not:jo@partial-denial-with(jo_gjithçka) gjithçka=everything | O2 që=RELATIVE | S2 një=INDEFINITE kompani=company | V2 mund=can | V2b të=SUBJUNCTIVE bëjë=do | M2 ligjërisht=legally | V është=be | C etike=ethical .
      clauses: 2=in-S
      also: S O2 (S2 V2-V2b M2) V C / S O2 S2 V2 M2 V2b V C
      not: jo gjithçka > mos gjithçka @word-for-this-sense(jo,mos) / gjithçka jo @word-before-word(jo,gjithçka) / pa gjithçka @partial-denial-with(jo_gjithçka)
    partial-denial.4:
      say: V nuk=not jemi=be+we | M@detail-before-description plotësisht=entirely@partial-denial-with(nuk_…_plotësisht) | C të=LINKER bindur=convinced | L2 se=that-clause | S2 përparësitë=advantage | V2 peshojnë_më_shumë=outweigh | M2 se=than mangësitë=drawback .
      clauses: 2=O
      also:
        - V C M L2 S2 V2 M2
        - V C M L2 V2 S2 M2 / V M C L2 V2 S2 M2
    partial-denial.5:
      say: S ekspertët=expert më=most:më të=LINKER ditur=knowledgeable | V nuk=not janë=be | T gjithmonë=always@partial-denial-with(nuk_…_gjithmonë) | C mësuesit=teacher më=SUPERLATIVE të=LINKER mirë=good .
      also: V T S C
    story.1:
      say: M i=LINKER merakosur=apprehensive , | S Leo=leo | V i=DATIVE kërkoi=ask-request+AORIST | R Sarës=sara | O një=INDEFINITE mendim=opinion të=LINKER sinqertë=candid për=about>of kapitullin=chapter e=LINKER parë=first të=of romanit=novel të_tij=his .
    story.2:
      say: V nuk=not është=be | L2 se=that-clause | S2 kapitulli=chapter | V2 është=be | C2 i=LINKER keq=bad , | L3 por=but | S3 heroina=heroine jote=your | V3 priret=tend | V3b të=SUBJUNCTIVE jetë=be | C3 tmerrësisht=terribly sarkastike=sarcastic .
      clauses: 2=C 3=main
    story.3:
      say: S kjo=this>that | V nuk=not është=be | X domosdo=necessarily | C e_metë=flaw , | L2 sepse=because | S2 ajo=she | X2 edhe=also | V2 shpëton=save | O2 jetë=life | T2 çdo=every ditë=day .
    story.4:
      say: S Sara=sara | V vazhdoi=continue+AORIST | Vb të=SUBJUNCTIVE lexonte=read | L2 dhe=and | V2 zbuloi=discover+AORIST | L3 se=that-clause | S3 heroina=heroine | V3 kishte=have+IMPERFECT | O3 një=INDEFINITE burrë=husband harraq=forgetful me=with kitarë=guitar .
      clauses: 2=main 3=O2
    story.5:
      say: X po_ta_mendosh_mirë=on-reflection , | S ajo=she | V duket=seem | C një=INDEFINITE grua=woman shumë=very e=LINKER mprehtë=perceptive , me=with durim=patience të=LINKER pamasë=immense .
  questions:
    - Çfarë kritikon Sara në fillim? | Sarkazmën e heroinës. | Ngjarjet e ngadalta. | Përshkrimet e gjata.
    - Pse ndërron mendje Sara? | Njeh veten te heroina. | Leo e rishkruan kapitullin. | Omari e lavdëron librin.

negotiating:
  title: Negociatat
  patterns:
    setting-terms:
      name: Të caktosh kushtet e një marrëveshjeje
      shape: S V O , me kusht që S të V
      notes: provided-with(me_kusht_që) verb-form-after(me_kusht_që,SUBJUNCTIVE)
    taking-precautions:
      name: Të marrësh masa për çdo të papritur
      shape:
        - S V O , në rast se S V
        - S duhet të V ; përndryshe , S V
      notes: in-case-with(në_rast_se) otherwise-with(përndryshe)
  sentences:
    setting-terms.1:
      say: V do=FUTURE ta=SUBJUNCTIVE+OBJECT nënshkruajmë=sign+we | O kontratën=contract | L2 me_kusht_që=on-condition-that@provided-with(me_kusht_që) | S2 [ ju=you:ju ] | V2 të=SUBJUNCTIVE riparoni=repair | O2 tubacionet=plumbing .
      also: O V L2 S2 V2 O2 / L2 S2 V2 O2 , (V O)
      not: të riparoni > riparoni / riparuat / të riparuar @verb-form-after(me_kusht_që,SUBJUNCTIVE)
    setting-terms.2:
      say: V do=FUTURE ta=SUBJUNCTIVE+OBJECT ndërroj=swap+i | O turnin=shift | M me=with ty=you , | L2 me_kusht_që=provided-that@provided-with(me_kusht_që) | V2 t'i=SUBJUNCTIVE+DATIVE thuash=tell+you | T2 paraprakisht=beforehand | R2 menaxheres=manager+FEMININE .
      also:
        - (V O M / V M O / O V M) , L2 (V2 T2 R2) / L2 (V2 T2 R2) , V O M
        - L2 (V2 T2 R2) , (V M O / O V M)
    setting-terms.3:
      say: S vizitorët=visitor | V mund=may-allowed | Vb të=SUBJUNCTIVE hyjnë=enter | P në=into laborator=laboratory | L2 me_kusht_që=on-condition-that@provided-with(me_kusht_që) | V2 të=SUBJUNCTIVE zbatojnë=comply+they | O2 rregullat=rule e=of sigurisë=safety .
      also:
        - L2 V2 O2 , S V Vb P / S , L2 V2 O2 , V Vb P / P S V Vb L2 V2 O2
        - P V Vb S L2 V2 O2
    setting-terms.4:
      say: S [ ajo=she ] | V ia=DATIVE+OBJECT la_trashëgim=bequeath+AORIST | O shtëpinë=house | R qytetit=town+DATIVE , | L2 me_kusht_që=on-condition-that@provided-with(me_kusht_që) | V2 të=SUBJUNCTIVE bëhej=become+it+IMPERFECT | C2 bibliotekë=library .
      also:
        - (S V R O / O S V R / S O V R) , L2 V2 C2 / L2 V2 C2 , S V (O R)
        - (S R V O / R S V O) , L2 V2 C2
      not: të bëhej > bëhej / të bërë @verb-form-after(me_kusht_që,SUBJUNCTIVE) / të bëheshin @verb-agrees
    setting-terms.5:
      say: S banka=bank | V do=FUTURE ta=SUBJUNCTIVE+OBJECT financojë=finance-verb | O projektin=project , | L2 me_kusht_që=provided-that@provided-with(me_kusht_që) | V2@verb-before-new-subject ta=SUBJUNCTIVE+it mbikëqyrë=oversee | S2@new-subject-last një=INDEFINITE inxhinier=engineer me_përvojë=experienced .
      also:
        - S V O , L2 S2 V2 / L2 (V2 S2) , S V O
        - (O S) V , L2 (V2 S2)
      not: ta mbikëqyrë > ta mbikëqyr / ta mbikëqyri / ta mbikëqyrur @verb-form-after(me_kusht_që,SUBJUNCTIVE)
    taking-precautions.1:
      say: V mbani=keep+IMPERATIVE | O një=INDEFINITE kopje=copy të=of marrëveshjes=agreement , | L2 në_rast_se=in-case@in-case-with(në_rast_se) | S2 sipërmarrësi=contractor | V2 ndërron_mendje=change-mind .
      also: V O , L2 V2 S2 / L2 (S2 V2) , V O
      not: ndërron_mendje > ndërrojë_mendje / ndërruar_mendje @verb-form-after(në_rast_se,INDICATIVE) / ndërrojnë_mendje @verb-agrees
    taking-precautions.2:
      say: V duhet=must | Vb ta=SUBJUNCTIVE+OBJECT konfirmojmë=confirm+we | O rezervimin=booking | T sot=today ; | L2 përndryshe=otherwise@otherwise-with(përndryshe) , | V2 [ do=FUTURE të=SUBJUNCTIVE ] humbim=forfeit+we | O2 kaparin=deposit .
      clauses: 2=main
      also: (V-Vb O T) ; L2 , V2 O2
      not: përndryshe > prandaj / megjithëse / përveç @otherwise-with(përndryshe)
    taking-precautions.3:
      say: V kam=PERFECT+i sjellë=bring | O disa=a-few mostra=sample , | L2 në_rast_se=in-case@in-case-with(në_rast_se) | S2 klientët=client | V2 duan=want | V2b të=SUBJUNCTIVE krahasojnë=compare | O2 ngjyrat=color .
      also: L2 S2 V2 V2b O2 , V O / V O , L2 V2 S2 V2b O2
    taking-precautions.4:
      say: P në=in>at këtë=this treg=market | V duhet=must | Vb të=SUBJUNCTIVE bësh_pazar=haggle+you ; | L2 përndryshe=otherwise@otherwise-with(përndryshe) , | V2 do=FUTURE të=SUBJUNCTIVE paguash=pay+you | O2 dyfishin=twice:dyfish .
      clauses: 2=main
      also: V Vb P ; L2 , V2 O2
      not: përndryshe > sesa / sikur / derisa @otherwise-with(përndryshe)
    taking-precautions.5:
      say: X [ ju_lutem=please ] , | V formuloni=formulate+IMPERATIVE | M qartë=clearly | O kërkesat=requirement [ tuaja=your:juaj ] ; | L2 përndryshe=otherwise@otherwise-with(përndryshe) , | V2 do=FUTURE të=SUBJUNCTIVE ketë=exist | O2@existing-thing-after-verb keqkuptime=misunderstanding | T2 që_në=since:që_në>from fillim=outset .
      clauses: 2=main
      also: (X , V (M O) / V (M O) , X / V , X , (M O)) ; L2 , (V2 O2 T2 / T2 V2 O2 / V2 T2 O2)
    story.1:
      say: S Mia=mia | V donte=want+IMPERFECT | Vb të=SUBJUNCTIVE merrte_me_qira=rent-verb | O punishten=workshop bosh=empty të=of zotit_Silva=mr-silva , | L2 por=but | V2 druhej=fear-verb+IMPERFECT | L3 se=that-clause | S3 çmimi=price | V3 do=FUTURE të=SUBJUNCTIVE ishte=be | C3 i=LINKER papërballueshëm=prohibitive .
      clauses: 2=main 3=O2
    story.2:
      say: S ajo=she | V përgatiti=prepare+AORIST | O një=INDEFINITE fjalim=speech të=LINKER përpunuar=elaborate , | L2 në_rast_se=in-case | V2 do=FUTURE t'i=SUBJUNCTIVE+she duhej=must | V2b të=SUBJUNCTIVE bënte_pazar=haggle | M2 me=with të=he .
    story.3:
      say: V mund=may-allowed | Vb ta=SUBJUNCTIVE+it përdorni=use+you:ju | M falas=for-free , | L2 me_kusht_që=on-condition-that | T2 të_dielave=sunday | V2 të=SUBJUNCTIVE pini=drink+you:ju | O2 çaj=tea | M2 me=with mua=i .
    story.4:
      say: V duhet=must | Vb të=SUBJUNCTIVE më=i lini=let+you:ju | V2 ta=SUBJUNCTIVE+OBJECT sjell=bring | S2 unë=i | O2 tortën=cake ; | L3 përndryshe=otherwise , | V3 nuk=not mund=can | V3b ta=SUBJUNCTIVE+OBJECT pranoj=accept+i | O3 ofertën=offer-noun tuaj=your:juaj .
      clauses: 2=C 3=main
    story.5:
      say: S çaji=tea i_tyre=their i=of së_dielës=sunday | V u=REFLEXIVE bë=become+AORIST | C i_vetmi=only-adj takim=appointment | P2 ku=where-link | S2 Mia=mia | V2 nuk=not vonohej=late:vonohem+IMPERFECT | T2 kurrë=never .
      clauses: 2=in-C
  questions:
    - Çfarë kërkon zoti Silva në këmbim? | Shoqëri të dielave. | Ndihmë në kopsht. | Një qira të vogël.
    - Për çfarë këmbëngul Mia? | Të sjellë tortën. | Të lyejë muret. | Të nënshkruajë një kontratë.

drama:
  title: Drama
  patterns:
    instant-succession:
      name: Një ngjarje menjëherë pas tjetrës
      shape:
        - sapo kishte V … , kur S V
        - pa V mirë … , S V
      notes: as-soon-as-with(sapo_…_kur) as-soon-as-with(pa_…_mirë) verb-form-after(pa,PARTICIPLE)
    not-until-then:
      name: Të theksosh sa vonë ndodh diçka
      shape:
        - vetëm pasi V , S V
        - vetëm kur V S , S V O
      notes: only-after-with(vetëm_pasi) only-after-with(vetëm_kur) subjunctive-for-future(kur)
  sentences:
    instant-succession.1:
      say: L2 pa=without>no-sooner@as-soon-as-with(pa_…_mirë) | V2@infinitive-first hipur=climb:hipi+PARTICIPLE | M2 mirë=well>no-sooner | P2 në=into kanoe=canoe , | S [ ajo=it ] | V nisi=begin+AORIST | Vb të=SUBJUNCTIVE fundosej=sink-verb .
      also:
        - S V Vb L2 V2 M2 P2
        - L2 V2 P2 M2 , S V Vb
      not: pa hipur > pa hipëm / pa hipim @verb-form-after(pa,PARTICIPLE) / nuk hipur @as-soon-as-with(pa_…_mirë)
    instant-succession.2:
      say: S stuhia=storm | T@marker-before-verb(sapo) sapo=no-sooner@as-soon-as-with(sapo_…_kur) | V kishte=PAST_PERFECT arritur=reach | P në=to qytet=town , | L2 [ kur=when-link>than ] | S2 dritat=light-lamp | V2 nisën=begin+AORIST | V2b të=SUBJUNCTIVE dridheshin=flicker .
      also: (S T V P / T V S P / T V P S / T S V P) , L2 (S2 V2-V2b)
      not: kur > sesa / sa / nëse @fixed-pair(sapo,kur)
    instant-succession.3:
      say: T@marker-before-verb(sapo) sapo=just>hardly@as-soon-as-with(sapo_…_kur) | V [ e=OBJECT ] kisha=PAST_PERFECT+i hapur=open | O portën=gate , | L2 [ kur=when-link ] | O2 më=i+ACCUSATIVE | V2@verb-after-clitics sulmoi=attack+AORIST | S2@new-subject-last një=INDEFINITE patë=goose e=LINKER egërsuar=ferocious .
      also: T V O , L2 S2 O2 V2
      not: kisha hapur > kem hapur @tense-matches-time / kisha hap @verb-form-after(kisha,PARTICIPLE) / isha hapur @auxiliary-choice(hap,kam)
    instant-succession.4:
      say: T@marker-before-verb(sapo) sapo=no-sooner@as-soon-as-with(sapo_…_kur) | V i=OBJECT kishin=PAST_PERFECT+they blerë=buy | O aksionet=share-stock , | L2 [ kur=when-link>than ] | S2 çmimi=price | V2 ra_me_shpejtësi=plummet+AORIST .
      also:
        - (T-V O) , L2 (S2 V2)
        - sapo kishin blerë aksionet, kur çmimi ra me shpejtësi.
        - sapo kishin blerë aksionet, kur ra me shpejtësi çmimi.
    instant-succession.5:
      say: S Tomi=tom | T@marker-before-verb(sapo) sapo=just>barely@as-soon-as-with(sapo_…_kur) | V [ e=OBJECT ] kishte=PAST_PERFECT vënë=put | O peshkun=fish | P mbi=on tavolinë=table , | L2 [ kur=when-link ] | S2 macja=cat | V2 iu=it+REFLEXIVE sul=pounce+AORIST .
      also: (S T V / T V S / T S V) (O P) , L2 (S2 V2)
    not-until-then.1:
      say: L2 vetëm=only@only-after-with(vetëm_pasi) pasi=after:pasi | V2 pagova=pay+i+AORIST , | V [ e=it ] kuptova=realize+i+AORIST | C3@opener-first(sa) [ se=that-clause ] sa=how:sa naiv=naive | V3 kisha=PAST_PERFECT+i qenë=be .
      clauses: 3=O
      also:
        - V C3 V3 L2 V2 / V L2 V2 C3 V3
        - C3 V3 , V L2 V2
      not: vetëm pasi > vetëm pas / vetëm pastaj / vetme pasi @only-after-with(vetëm_pasi)
    not-until-then.2:
      say: L2 vetëm=only>not@only-after-with(vetëm_kur) kur=when-link>until | V2 u=REFLEXIVE davarit=clear-disperse+AORIST | S2 mjegulla=fog , | V e=OBJECT pamë=see+we+AORIST | O siluetën=silhouette e=of kështjellës=castle .
      also:
        - L2 S2 V2 , V O / (V O) L2 (S2 V2)
        - vetëm kur u davarit mjegulla, pamë siluetën e kështjellës.
        - vetëm kur mjegulla u davarit, pamë siluetën e kështjellës.
        - pamë siluetën e kështjellës vetëm kur u davarit mjegulla.
        - pamë siluetën e kështjellës vetëm kur mjegulla u davarit.
    not-until-then.3:
      say: T@emphasis-first vetëm=only@only-after-with(vetëm_pas) pas=after një=INDEFINITE hetimi=investigation të=LINKER gjatë=long | S drejtori=director | V pranoi=admit+AORIST | L2 se=that-clause | V2 kishte=PAST_PERFECT marrë=take | O2 ryshfete=bribe .
      clauses: 2=O
      also: (T V S / S T V / S V T) L2 V2 O2 / S V L2 V2 O2 T
      not: pas një hetimi > pasi një hetimi @word-for-this-sense(pas,pasi) / pas një hetim / pas një hetimin @preposition-takes-case(pas,ABLATIVE)
    not-until-then.4:
      say: S këto=this fara=seed | V nuk=not [ do=FUTURE të=SUBJUNCTIVE ] mbijnë=sprout | L2 derisa=until@only-after-with(nuk_…_derisa) | S2 toka=soil | V2 të=SUBJUNCTIVE jetë=be | M2@detail-before-description mjaftueshëm=sufficiently>enough | C2 e=LINKER ngrohtë=warm .
      also:
        - S V L2 (S2 V2) (M2 C2) / L2 S2 V2 (M2 C2) , S V
        - S V L2 V2 (M2 C2) S2
        - L2 V2 S2 (M2 C2) , S V / L2 V2 (M2 C2) S2 , S V
      not: të jetë > të është / ishte @subjunctive-for-future(derisa) / të jenë @verb-agrees
    not-until-then.5:
      say: L2 vetëm=only@only-after-with(vetëm_kur) kur=when-link | V2 [ të=SUBJUNCTIVE ] arrini=reach+you-plural | P2 në=to majë=summit , | V do=FUTURE ta=SUBJUNCTIVE+OBJECT shihni=see+you-plural | O gjithë=whole panoramën=panorama .
      also:
        - (V O) L2 V2 P2
        - L2 V2 P2 , O V
        - vetëm kur arrini në majë, do ta shihni të gjithë panoramën.
        - do ta shihni të gjithë panoramën vetëm kur arrini në majë.
    story.1:
      say: S Leo=leo | T@marker-before-verb(sapo) sapo=no-sooner | V kishte=PAST_PERFECT arritur=reach | P te=at ura=bridge , | L2 kur=when-link>than | V2 pa=see+he+AORIST | O2 një=INDEFINITE dorë=hand të=LINKER vogël=small | P2 në=in lumë=river .
    story.2:
      say: V u=REFLEXIVE hodh=plunge+he+AORIST | M instinktivisht=instinctively | P në=into ujin=water e=LINKER akullt=icy | L2 dhe=and | V2 luftoi=fight+AORIST | M2 ashpër=fiercely | M2b kundër=against rrymës=current-water .
      clauses: 2=main
    story.3:
      say: L2 vetëm=only pasi=after:pasi | V2 u=REFLEXIVE kthye=return+he+AORIST>back | M2 me=with not=swim+VERBAL_NOUN , | V vuri_re=notice+he+AORIST | L3 se=that-clause | V3 kishte=PAST_PERFECT shpëtuar=rescue | O3 një=INDEFINITE kukull=doll të=LINKER madhe=large .
      clauses: 3=O
    story.4:
      say: S situata=situation | V dukej=seem+IMPERFECT | C qesharake=ludicrous , | L2 derisa=until | S2 vajza=daughter e=LINKER vogël=small e=of Sarës=sara | V2 erdhi=come+AORIST | M2 duke=GERUND vrapuar=run | P2 drejt=toward tij=he | M2b me=with lot=tear në=in sy=eye .
    story.5:
      say: V e=OBJECT ka=PERFECT+she kërkuar=search | O atë=that kukull=doll | T gjithë=all ditën=day , | L2 prandaj=so | T2 tani=now | V2 je=be+you | C2 heroi=hero i_saj=her .
      clauses: 2=main
  questions:
    - Çfarë nxori Leo nga lumi? | Një kukull. | Një fëmijë. | Një qen.
    - Kush u gëzua më shumë nga shpëtimi? | Vajza e Sarës. | Motra e vogël e Tomit. | Shefja e Mias.

likeness:
  title: Ngjashmëria
  patterns:
    imagined-likeness:
      name: Të krahasosh me diçka të përfytyruar
      shape:
        - S V … sikur të V …
        - S V … sikur të kishte V …
      notes: as-if-with(sikur) past-form-for-unreal
      forms:
        - janë → sikur të ishin
        - kam thënë → sikur të kisha thënë
    drawing-a-parallel:
      name: Të heqësh një paralele
      shape: ashtu si S V O , ashtu edhe S V O
      notes: just-as-with(ashtu_si) correlative-opens-main(ashtu) parallel-halves
  sentences:
    imagined-likeness.1:
      say: S [ ai=he ] | V u=DATIVE+PLURAL flet=speak>talk | R kolegëve=colleague+DATIVE | L2 sikur=as-if@as-if-with(sikur) | V2 [ të=SUBJUNCTIVE ] ishin=be+they+IMPERFECT | C2 vartësit=subordinate e_tij=his .
      also:
        - (R S) V L2 V2 C2
        - ai u flet kolegëve sikur janë vartësit e tij.
      not: sikur të ishin > nëse të ishin @as-if-with(sikur) / sikur të janë @verb-form-after(të,SUBJUNCTIVE) / sikur të ishte @verb-agrees
    imagined-likeness.2:
      say: S [ ajo=she ] | V buzëqeshi=smile+AORIST | M me_vetëkënaqësi=smugly , | L2 sikur=as-if@as-if-with(sikur) | V2 ta=SUBJUNCTIVE+OBJECT kishte=PAST_PERFECT+she ditur=know | O2 përgjigjen=answer-noun | T2 që_në=since:që_në>from fillim=beginning .
      also: S (V M) , L2 (V2 O2 T2) / L2 V2 (O2 T2) , S V M
    imagined-likeness.3:
      say: M pse=why | V [ po=PROGRESSIVE ] më=i+ACCUSATIVE shikon=look+you | L2 sikur=as-if@as-if-with(sikur) | V2 [ të=SUBJUNCTIVE ] kisha=PAST_PERFECT+i thënë=say | O2 diçka=something pa_takt=insensitive ?
      not: sikur të kisha > nëse të kisha / sepse të kisha @as-if-with(sikur) / sikur të isha @auxiliary-choice(them,kam)
    imagined-likeness.4:
      say: S lavatriçja=washing-machine e=LINKER vjetër=old | V gjëmon=rumble | L2 sikur=as-if@as-if-with(sikur) | V2@verb-before-new-subject [ të=SUBJUNCTIVE ] kalonte=pass+IMPERFECT | S2 një=INDEFINITE tren=train | P2 përmes=through kuzhinës=kitchen .
      also:
        - S V L2 (S2 V2 P2)
        - V S L2 (S2 V2 P2)
    imagined-likeness.5:
      say: V e=OBJECT përdorim=use+we | O ujin=water | L2 sikur=as-if@as-if-with(sikur) | S2 burimet=resource e=of planetit=planet tonë=our | V2 [ të=SUBJUNCTIVE ] ishin=be+IMPERFECT | C2 të=LINKER pakufishme=limitless .
      also:
        - (V O) L2 (S2 V2-C2)
        - përdorim ujin sikur burimet e planetit tonë të ishin të pakufishme.
        - përdorim ujin sikur të ishin të pakufishme burimet e planetit tonë.
      not: të ishin > ishin të @word-before-word(të,ishin) / të ishte / të ishim @verb-agrees
    drawing-a-parallel.1:
      say: L2 ashtu_si=just-as@just-as-with(ashtu_si) | S2 vrapuesi=runner | V2 ka=have nevojë=necessity:nevojë>need | O2 për=for qëndrueshmëri=stamina , | L [ ashtu=thus ] | X [ edhe=also ] | S shkrimtari=writer | V ka=have nevojë=necessity:nevojë>need | O për=for durim=patience .
      also:
        - X S V O , L2 S2 V2 O2
        - L2 (S2 V2) O2 , L (X-S V) O / X S V O , L2 V2 S2 O2
      not: ashtu_si > aq / përveç / sesa @just-as-with(ashtu_si)
    drawing-a-parallel.2:
      say: M ashtu_si=just-as@just-as-with(ashtu_si) një=INDEFINITE këngë=song , | X [ edhe=also>thus ] | S një=INDEFINITE aromë=smell-noun e=LINKER njohur=familiar | V mund=can | Vb të=SUBJUNCTIVE ngjallë=evoke | O kujtime=memory-recollection .
      also: X S , M , V Vb O / X S V Vb O , M
    drawing-a-parallel.3:
      say: L2 ashtu_si=just-as@just-as-with(ashtu_si) | S2 parazitët=parasite | V2 dobësojnë=weaken | O2 pemën=tree , | L [ ashtu=thus ] | X [ edhe=also ] | S mashtrimi=deceit | V dobëson=weaken | O miqësinë=friendship .
      also:
        - X S V O , L2 S2 V2 O2
        - L2 (S2 V2) O2 , L (X-S V) O / X S V O , L2 V2 S2 O2
      not: ashtu edhe > aq edhe / sa edhe / sepse edhe @fixed-pair(ashtu_si,ashtu_edhe)
    drawing-a-parallel.4:
      say: L2 ashtu_si=just-as@just-as-with(ashtu_si) | S2 [ unë=i ] | V2 mësova=learn+AORIST | P2 nga=from paraardhësja=predecessor+FEMININE ime=my , | L [ ashtu=thus ] | X edhe=also | S ju=you:ju | V do=FUTURE të=SUBJUNCTIVE mësoni=learn | P prej=from:prej meje=i+ABLATIVE .
      also:
        - L2 (S2 V2) P2 , L (X-S V) P / X S V P , L2 (S2 V2) P2
        - L2 (S2 V2) P2 , L S V P / S V P , L2 (S2 V2) P2 ~X
        - L2 (S2 V2) P2 , L V P / V P , L2 (S2 V2) P2 ~X ~S
    drawing-a-parallel.5:
      say: S fëmijët=child | V mbështeten=rely | O te=at>on prindërit=parent | M për=for siguri=reassurance , | L2 ashtu_si=just-as@just-as-with(ashtu_si) | S2 bimët=plant | V2 [ mbështeten=rely ] | O2 te=at>on drita=light .
      also:
        - (S V M O / M S V O / S M V O) , L2 S2 V2 O2 / L2 S2 V2 O2 , S V (O M)
        - S V (O M) , L2 V2 S2 O2 / L2 V2 S2 O2 , S V (O M)
      not: ashtu_si > aq / sesa / sepse @just-as-with(ashtu_si)
    story.1:
      say: S praktikantja=apprentice e=LINKER re=new e=of Tomit=tom | V nguli_sytë=stare+AORIST | P te=at salca=sauce e=LINKER djegur=burn | L2 sikur=as-if | V2 të=SUBJUNCTIVE kishte=PAST_PERFECT ardhur=come | S2 fundi=end>end-verb i=of botës=world .
    story.2:
      say: L2 ashtu_si=just-as | S2 fëmija=child | V2 mëson=learn | V2b të=SUBJUNCTIVE ecë=walk | M2 duke=GERUND>by rënë=fall , | L ashtu=thus | X edhe=also | S kuzhinieri=cook-noun | V mëson=learn | M nga=from>through gabimet=mistake .
    story.3:
      say: S ai=he | V nxori=take-out+AORIST | O një=INDEFINITE tigan=frying-pan krejtësisht=completely të=LINKER zi=black , | V2 duke=GERUND e=it mbajtur=hold | L3 sikur=as-if | V3 të=SUBJUNCTIVE ishte=be | C3 një=INDEFINITE xhevahir=gem i=LINKER çmuar=precious .
      clauses: 3=under-2
    story.4:
      say: O këtë=this+ACCUSATIVE | V e=OBJECT dogja=burn+i+AORIST | T ditën=day time=my të=LINKER parë=first si=as kuzhinier=cook-noun | L2 dhe=and | E2 zjarrfikësve=firefighter+DATIVE | V2 iu=DATIVE+REFLEXIVE desh=must+AORIST | V2b të=SUBJUNCTIVE vinin=come | T2 dy_herë=twice .
      clauses: 2=main
    story.5:
      say: S ajo=she | V qeshi=laugh+AORIST | L2 e=and:e | V2 nisi=begin+AORIST | M2 përsëri=again , | L3 dhe=and | T3 tani=now | P3 mbi=over sobë=stove | V3@verb-before-new-subject varen=hang | S3@new-subject-last dy=two tiganë=frying-pan të=LINKER zinj=black .
      clauses: 2=main 3=main
  questions:
    - Pse ishte e mërzitur praktikantja? | Kishte djegur një salcë. | Kishte thyer një pjatë. | Tomi i kishte bërtitur.
    - Kush e kishte prishur tiganin e vjetër? | Tomi. | Omari. | Nina.

degrees:
  title: Shkallët
  patterns:
    even-less-likely:
      name: Të përjashtosh diçka edhe më pak të mundshme
      shape:
        - S nuk V O , e jo më O
        - S mezi V O , e jo më të V
      notes: let-alone-with(e_jo_më) repeat-left-out
    correcting-an-impression:
      name: Të ndreqësh një përshtypje të gabuar
      shape:
        - S jo vetëm që nuk V , por V
        - S nuk V aq … sa …
      notes: far-from-with(jo_vetëm_që_nuk) not-so-much-with(jo_aq_…_sa)
  sentences:
    even-less-likely.1:
      say: S Omari=omar | X mezi=barely | V zien=boil | O një=INDEFINITE vezë=egg , | L2 e_jo_më=let-alone@let-alone-with(e_jo_më) | V2 të=SUBJUNCTIVE përgatitë=prepare | O2 një=INDEFINITE darkë=dinner të=LINKER ndërlikuar=complicate>elaborate .
      clauses: 2=main
      also: X V O S , L2 V2 O2
      not: e_jo_më të > e_jo_më nuk të @word-not-needed(nuk) / e_jo_më @word-needed(të) / aq të @let-alone-with(e_jo_më)
    even-less-likely.2:
      say: V nuk=not kam=have+i | O kohë=time | Vb të=SUBJUNCTIVE lexoj=read | X [ as=neither>even ] | Ob përmbledhjen=synopsis , | Oc@let-alone-with(e_jo_më) e_jo_më=let-alone@let-alone-with(e_jo_më) gjithë=whole skenarin=screenplay .
      also:
        - V (X O) Vb Ob , Oc
        - X Ob V O Vb , Oc
      not: skenarin > skenari / skenarit / skenarëve @object-case(ACCUSATIVE)
    even-less-likely.3:
      say: V nuk=not [ mund=can | Vb të=SUBJUNCTIVE ] përballojmë=afford+we | O [ as=neither>even ] një=INDEFINITE apartament=apartment në=in periferi=suburb>suburban , | Ob@let-alone-with(e_jo_më) e_jo_më=let-alone@let-alone-with(e_jo_më) një=INDEFINITE shtëpi=house në=in>on breg=waterfront .
      also: O V Vb , Ob
      not: e_jo_më > jo_vetëm / sesa / përderisa @let-alone-with(e_jo_më)
    even-less-likely.4:
      say: S as=neither>even një=INDEFINITE profesionist=professional-noun | V nuk=not [ do=CONDITIONAL të=SUBJUNCTIVE ] mund=can | Vb të=SUBJUNCTIVE punonte=work | M me=with kaq=so-degree:kaq>such saktësi=precision , | Sb@let-alone-with(e_jo_më) e_jo_më=let-alone@let-alone-with(e_jo_më) një=INDEFINITE amator=amateur .
      also:
        - S , Sb , V Vb M / M V Vb S , Sb
        - S M V Vb , Sb / V Vb M S , Sb
    even-less-likely.5:
      say: S [ ai=he ] | V nuk=not tregoi=show+AORIST | T kurrë=never | O pendesë=remorse , | L2 e_jo_më=let-alone@let-alone-with(e_jo_më) | V2 të=SUBJUNCTIVE kërkonte_falje=apologize | M2 për=for sjelljen=behavior e_tij=his të=LINKER pafalshme=inexcusable .
      clauses: 2=main
      also:
        - S (T V O / V O T) , L2 V2 M2 / S (V T) O M2 , L2 V2
        - T S V O , L2 V2 M2
    correcting-an-impression.1:
      say: S fshatarët=villager | X@particle-before-focus(jo_vetëm_që) jo_vetëm_që=not:jo+only>far-from@far-from-with(jo_vetëm_që_nuk) | V nuk=not ishin=be+IMPERFECT | C armiqësorë=hostile , | L2 por=but | O2 na=we+ACCUSATIVE | V2@verb-after-clitics ftuan=invite+AORIST | V3 të=SUBJUNCTIVE hanim=eat>meal | M3 [ bashkë=together>share ] me=with ta=they>their .
      clauses: 2=main 3=C2
      also: X (S V) C , L2 O2 V2 V3 M3 / X V C , L2 S O2 V2 V3 M3
      not: por > ose / sepse / sesa @fixed-pair(jo_vetëm_që,por)
    correcting-an-impression.2:
      say: S vlera=value e=of kësaj=this unaze=ring | V nuk=not është=be | C aq=so-degree@not-so-much-with(jo_aq_…_sa) financiare=financial | Cb sa=as:sa sentimentale=sentimental .
      not: sa > si / që / nga @fixed-pair(aq,sa)
    correcting-an-impression.3:
      say: S këto=this procedura=procedure burokratike=bureaucratic | X@particle-before-focus(jo_vetëm_që) jo_vetëm_që=not:jo+only>far-from@far-from-with(jo_vetëm_që_nuk) | V nuk=not kursejnë=save-economize | O kohë=time , | L2 por=but | V2 [ na=we+DATIVE>our ] [ e=OBJECT ] ndërlikojnë=complicate | M2 pa_masë=enormously | O2 punën=work-noun .
      clauses: 2=main
      also: (S X) V O , L2 V2 (M2 O2) / X V O , L2 S V2 (M2 O2)
    correcting-an-impression.4:
      say: S suksesi=success i_saj=her | V nuk=not vjen=come | M aq=so-degree@not-so-much-with(jo_aq_…_sa) nga=from fati=luck | Mb sa=as:sa nga=from puna=work-noun e=LINKER ndërgjegjshme=conscientious .
      not: aq > ashtu / tepër / sa @fixed-pair(aq,sa)
    correcting-an-impression.5:
      say: S libri=book juaj=your:juaj | X@particle-before-focus(jo_vetëm_që) jo_vetëm_që=not:jo+only>far-from@far-from-with(jo_vetëm_që_nuk) | V nuk=not është=be | C sipërfaqësor=superficial , | L2 por=but | V2 shtron=raise-question | O2 pyetje=question të=LINKER thella=profound për=about padrejtësinë=injustice .
      clauses: 2=main
      also: X S V C , L2 V2 O2 / X V C , L2 S V2 O2
    story.1:
      say: T para=before ligjëratës=lecture së_saj=her të=LINKER parë=first publike=public , | S Nina=nina | V nuk=not mund=can | Vb të=SUBJUNCTIVE çlodhej=relax , | L2 e_jo_më=let-alone | V2 të=SUBJUNCTIVE flinte=sleep .
      clauses: 2=main
    story.2:
      say: V nuk=not kam=have+i>be | O frikë=fear>afraid | M aq=so-degree nga=from të_folurit=speak+VERBAL_NOUN | Mb sa=as:sa nga=from pyetjet=question e=of atij=that profesori=professor ekscentrik=eccentric .
    story.3:
      say: X@comment-first për=for>to dëshpërimin=dismay e_saj=her , | S profesori=professor | V ndenji=stay+AORIST | C i=LINKER vrenjtur=frown | T gjatë_gjithë=throughout ligjëratës=lecture | L2 dhe=and | T2 pastaj=then | V2 ngriti=raise+AORIST | O2 dorën=hand .
      clauses: 2=main
    story.4:
      say: S ai=he | X@particle-before-focus(jo_vetëm_që) jo_vetëm_që=not:jo+only>far-from | V nuk=not e=OBJECT kritikoi=criticize+AORIST | O studimin=study-noun>research e_saj=her , | L2 por=but | O2 e=it | V2@verb-after-clitics quajti=call-name+AORIST | C2 të=LINKER mprehtë=insightful | L3 dhe=and | V3 i=she+DATIVE ofroi=offer+AORIST | O3 bashkëpunim=collaboration>collaborate .
      clauses: 2=main 3=main
    story.5:
      say: V ishte=PAST_PERFECT+he vrenjtur=frown | L2 vetëm=only sepse=because | V2 i=OBJECT kishte=PAST_PERFECT lënë=leave-behind | O2 syzet=glasses | P2 në=in>on tren=train .
  questions:
    - Çfarë i ofroi profesori Ninës? | Të punonte me të. | T'ia botonte ligjëratën. | T'ia ndreqte gabimet.
    - Pse kishte ndenjur i vrenjtur profesori? | Nuk i kishte syzet. | Nuk dëgjonte mirë. | I dhimbte koka.
