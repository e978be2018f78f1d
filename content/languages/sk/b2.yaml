imagining:
  title: Predstavy
  patterns:
    unreal-condition:
      name: Predstava inej situácie
      shape:
        - keby som V+l , V+l by som O
        - S by V+l , keby S V+l
      notes: unreal-condition-with(keby) unreal-result-with(by) past-form-for-unreal
      forms:
        - keby som mal, keby si mal, keby mal
        - kúpil by som, kúpil by si, kúpil by
    making-wishes:
      name: Želania
      shape:
        - kiežby S V+l
        - S by si želal , aby S V+l
      notes: wish-with(kiežby) wish-with(želal_by_si) past-form-for-unreal
  sentences:
    unreal-condition.1:
      say: L2 keby=if:keby@unreal-condition-with(keby) | V2b som=AUXILIARY+i | V2@verb-after-clitics mala=have@past-form-for-unreal | O2 viac=more času=time , | V naučila=learn | Vb by=CONDITIONAL@unreal-result-with(by) som=AUXILIARY+i sa=REFLEXIVE | O ďalší=other:ďalší jazyk=language .
      also:
        - (V Vb O / O Vb V) , L2 V2b V2 O2
        - L2 V2b V2 O2 , O Vb V
      not: by som sa > som by sa / by sa som @clitic-cluster / som sa @unreal-result-with(by)
    unreal-condition.2:
      say: O čo=what | Vb by=CONDITIONAL@unreal-result-with(by) si=AUXILIARY+you | V@verb-after-clitics robil=do , | L2 keby=if:keby@unreal-condition-with(keby) | V2b si=AUXILIARY+you | V2@verb-after-clitics bol=be | C2 milionárom=millionaire+INSTRUMENTAL ?
      also: L2 V2b V2 C2 , O Vb V
      not: keby si bol > keby budeš @past-form-for-unreal / keby bol si @clitic-second / keby by si bol @word-not-needed(by)
    unreal-condition.3:
      say: L2 keby=if:keby@unreal-condition-with(keby) | V2b sme=AUXILIARY+we>our | V2@verb-after-clitics mali=have>be | O2 vyššie=high+COMPARATIVE platy=salary+PLURAL , | V kúpili=buy | Vb by=CONDITIONAL sme=AUXILIARY+we [ si=REFLEXIVE ] | O väčší=big+COMPARATIVE byt=apartment .
      also:
        - (V Vb O / O Vb V) , L2 V2b V2 O2
        - L2 V2b V2 O2 , O Vb V
    unreal-condition.4:
      say: S cyklisti=cyclist+PLURAL | Vb by=CONDITIONAL@unreal-result-with(by) sa=REFLEXIVE | V cítili=feel:cítiť_sa | C bezpečnejšie=safe+COMPARATIVE , | L2 keby=if:keby | V2 mal=have@past-form-for-unreal | S2 tento=this tunel=tunnel | O2 lepšie=good+COMPARATIVE osvetlenie=lighting .
      also:
        - S Vb V C , L2 S2 V2 O2 / L2 (V2 S2) O2 , (S Vb V / V Vb S) C
        - L2 (V2 S2) O2 , S Vb C V / S Vb , L2 (V2 S2) O2 , V C
      not: mal > má / mať @past-form-for-unreal / by mal @word-not-needed(by)
    unreal-condition.5:
      say: L2 keby=if:keby@unreal-condition-with(keby) | V2 zmizli=disappear | S2 včely=bee+PLURAL , | S mnohé=many:mnohý druhy=species+PLURAL rastlín=plant+PLURAL+GENITIVE | Vb by=CONDITIONAL | V neprežili=not+survive .
      also:
        - L2 (V2 S2) , (S Vb V / V Vb S) / S Vb V , L2 (V2 S2)
        - S Vb , L2 (V2 S2) , V
    making-wishes.1:
      say: X@particle-first(kiežby) kiežby=OPTATIVE>wish@wish-with(kiežby) | Vb som=AUXILIARY+i | V@verb-after-clitics mal=have@past-form-for-unreal | T ráno=in+morning | O viac=more energie=energy .
      also: X Vb (T V O / V O T)
      not: som mal > mám / som mať @past-form-for-unreal / mal som @clitic-second
    making-wishes.2:
      say: X@particle-first(kiežby) kiežby=OPTATIVE>wish@wish-with(kiežby) | S [ moja=my ] spolubývajúca=roommate:spolubývajúca | V nechrápala=not+snore | M tak=so-degree hlasno=loudly .
      also:
        - X S M V
        - X V S M / X M V S
      not: nechrápala > nechrápe / nechrápať @past-form-for-unreal / nechrápal @verb-agrees-gender
    making-wishes.3:
      say: S Sára=sara | Vb by=CONDITIONAL si=REFLEXIVE | V želala=wish@wish-with(želala_by_si) , | L2 aby=so-that | V2 mala=have+she>be | P2 v=in>at nemocnici=hospital | O2 flexibilnejší=flexible+COMPARATIVE rozvrh=schedule .
      clauses: 2=O
      also: S Vb V , L2 (P2 V2 O2 / V2 O2 P2)
    making-wishes.4:
      say: X@particle-first(kiežby) kiežby=OPTATIVE>wish@wish-with(kiežby) | Vb si=AUXILIARY+you | V@verb-after-clitics mohol=can | Vc vidieť=see | O túto=this dúhu=rainbow | M s=with nami=we .
      also:
        - X Vb (V (Vc O M) / O V Vc M / M V Vc O)
        - X Vb (O M) V Vc / X Vb O V M Vc
      not: si mohol > môžeš @past-form-for-unreal / mohol si @clitic-second / si mohla @form-matches-listener
    making-wishes.5:
      say: V želáte=wish+you:vy@wish-with(želať_si) | Vb si=REFLEXIVE | T niekedy=ever , | L2 aby=so-that | V2b ste=AUXILIARY+you:vy | V2@verb-after-clitics bývali=live | P2 na=on>in tichom=quiet predmestí=suburb ?
      clauses: 2=O
      also:
        - T Vb V , L2 V2b V2 P2
        - (V Vb T / T Vb V) , L2 V2b P2 V2
    story.1:
      say: S unavený=tired a=and zachmúrený=gloomy Tom=tom | V šúpe=peel | O zemiaky=potato+PLURAL | P vo=in svojej=his:svoj horúcej=hot kuchyni=kitchen .
    story.2:
      say: X@particle-first(kiežby) kiežby=OPTATIVE>wish | Vb som=AUXILIARY+i | V@verb-after-clitics mal=have | M namiesto=instead-of reštaurácie=restaurant | O@focus-last jachtu=yacht .
    story.3:
      say: L2 keby=if:keby | V2b si=AUXILIARY+you | V2@verb-after-clitics mal=have | O2 jachtu=yacht , | O čo=what | Vb by=CONDITIONAL si=AUXILIARY+you | T celý=whole>all deň=day | V@focus-last robil=do ?
    story.4:
      say: V doplavil=sail:doplaviť_sa | Vb by=CONDITIONAL som=AUXILIARY+i sa=REFLEXIVE | P na=to:na ostrov=island | L2 a=and | V2 varil=cook | R2 dedinčanom=for+villager+PLURAL | O2 rybací=fish:rybací guláš=stew .
      clauses: 2=main
    story.5:
      say: X gratulujem=congratulations , | T práve=just | Vb si=AUXILIARY+you | V@verb-after-clitics otvoril=open | O ďalšiu=other:ďalší reštauráciu=restaurant !
  questions:
    - Čo robí Tom, kým sníva? | Šúpe zemiaky. | Umýva riad. | Pečie chlieb.
    - Čo by Tom robil na ostrove? | Varil by ľuďom. | Spal by na pláži. | Staval by dom.

regrets:
  title: Ľútosť
  patterns:
    unreal-past:
      name: Predstava inej minulosti
      shape:
        - keby som bol V+l , bol by som V+l O
        - keby som V+l , V+l by som O
      notes: unreal-past-with(bol_by) unreal-condition-with(keby) clitic-second
      forms:
        - stihol by som → bol by som stihol
        - stihla by → bola by stihla
        - stihli by sme → boli by sme stihli
    past-mistakes:
      name: Čo sa malo urobiť
      shape:
        - mal som V+ť O
        - S nemal V+ť O
      notes: should-have-with(mal_som) verb-form-after(mal_som,INFINITIVE)
      forms:
        - dnes by som mal → včera som mal
        - mal som, mala som, mali sme
  sentences:
    unreal-past.1:
      say: L2 keby=if:keby | V2b som=AUXILIARY+i | V2@verb-after-clitics [ bola=be+PAST_PERFECT ] odišla=leave | T2 skôr=earlier>early , | V bola=be+PAST_PERFECT@unreal-past-with(bola_by_som) | Vb by=CONDITIONAL som=AUXILIARY+i | Vc stihla=catch-transport | O vlak=train .
      also:
        - L2 V2b (V2 T2) , (V Vb (Vc O) / O Vb V Vc) / (V Vb (Vc O) / O Vb V Vc) , L2 V2b (V2 T2)
        - L2 V2b (V2 T2) , (Vc Vb O / O Vb Vc) / (Vc Vb O / O Vb Vc) , L2 V2b (V2 T2) ~V
        - keby som bola skôr odišla, bola by som stihla vlak.
        - keby som bola skôr odišla, bola by som vlak stihla.
        - keby som bola skôr odišla, stihla by som vlak.
        - bola by som stihla vlak, keby som bola skôr odišla.
        - stihla by som vlak, keby som bola skôr odišla.
      not: by som stihla > som by stihla @clitic-cluster / som stihla @unreal-result-with(by) / by som stihnúť @past-form-for-unreal
    unreal-past.2:
      say: L2 keby=if:keby | V2b si=AUXILIARY+you | V2@verb-after-clitics [ bol=be+PAST_PERFECT@unreal-past-with(keby_si_bol) ] dodržal=follow:dodržať | O2 recept=recipe , | S palacinky=pancake+PLURAL | Vb by=CONDITIONAL sa=REFLEXIVE | V nepripálili=not+burn-intransitive .
      also:
        - L2 V2b V2 O2 , V Vb S / S Vb V , L2 V2b (V2 O2)
        - keby si bol recept dodržal, palacinky by sa nepripálili.
        - palacinky by sa nepripálili, keby si bol recept dodržal.
      not: by sa nepripálili > sa by nepripálili @clitic-cluster / nepripálili by sa @clitic-second / by sa nepripália @past-form-for-unreal
    unreal-past.3:
      say: V boli=be+PAST_PERFECT@unreal-past-with(boli_by_sme) | Vb by=CONDITIONAL sme=AUXILIARY+we | Vc prišli=arrive | T skôr=earlier>soon , | L2 keby=if:keby | V2b sme=AUXILIARY+we [ si=REFLEXIVE ] | V2@verb-after-clitics [ boli=be+PAST_PERFECT ] vybrali=choose | O2 inú=other trasu=route .
      also:
        - L2 V2b V2 O2 , V Vb Vc T
        - Vc Vb T , L2 V2b V2 O2 / L2 V2b V2 O2 , Vc Vb T ~V
        - V Vb T Vc , L2 V2b V2 O2 / L2 V2b V2 O2 , V Vb T Vc
    unreal-past.4:
      say: L2 keby=if:keby | V2 nepriletel=not+come:priletieť | S2 vrtuľník=helicopter , | S námorníci=sailor+PLURAL | Vb by=CONDITIONAL sa=REFLEXIVE | V [ boli=be+PAST_PERFECT@unreal-past-with(boli_by) ] utopili=drown .
      also:
        - L2 S2 V2 , S Vb V / S Vb V , L2 (V2 S2)
        - S Vb , L2 (V2 S2) , V
      not: by sa boli utopili > sa boli utopili @unreal-result-with(by) / by sa boli utopiť @past-form-for-unreal / by sa bol utopil @verb-agrees
    unreal-past.5:
      say: V bola=be+PAST_PERFECT+she@unreal-past-with(bola_by) | Vb by=CONDITIONAL | Vc dala=give>resign | O výpoveď=resign+PART , | L2 keby=if:keby | R2 jej=she+DATIVE | S2 zamestnávateľ=employer | V2 platil=pay:platiť | O2 viac=more ?
      also:
        - V Vb Vc O , L2 R2 (S2 (V2 O2) / V2 S2 O2) / L2 R2 S2 (V2 O2) , V Vb Vc O
        - Vc Vb O , L2 R2 S2 (V2 O2) / L2 R2 S2 (V2 O2) , Vc Vb O ~V
        - L2 R2 V2 S2 O2 , V Vb Vc O
    past-mistakes.1:
      say: V mal=should:mať+PAST@should-have-with(mal_som) | Vb som=AUXILIARY+i [ si=REFLEXIVE ] | O zmluvu=contract | Vc prečítať=read:prečítať | M@focus-last pozornejšie=carefully:pozorne+COMPARATIVE .
      also:
        - V Vb (O Vc M) / O Vb V (Vc M)
        - M Vb V (Vc O)
      not: prečítať > prečítal / prečítam / prečítaný @verb-form-after(mal_som,INFINITIVE)
    past-mistakes.2:
      say: T pred=before užitím=take-medicine:užiť+VERBAL_NOUN tohto=this lieku=medication | Vb ste=AUXILIARY+you:vy sa=REFLEXIVE | V@verb-after-clitics mali=should:mať+PAST@should-have-with(mali_ste) | Vc poradiť=consult | O s=with lekárom=doctor .
      also:
        - V Vb (Vc O T) / T Vb V O Vc / O Vb V Vc T
        - O Vb (T V) Vc
    past-mistakes.3:
      say: V nemali=not+should:mať+PAST@should-have-with(nemali_sme) | Vb sme=AUXILIARY+we | Vc minúť=spend | O všetky=all [ svoje=our:svoj ] úspory=savings | M na=on nábytok=furniture .
      also:
        - V Vb (Vc O M) / M Vb V Vc O / O Vb V Vc M
        - O Vb V M Vc
      not: sme minúť > sme minuli / sme minieme @verb-form-after(nemali_sme,INFINITIVE) / minúť sme @clitic-second
    past-mistakes.4:
      say: S výrobca=manufacturer | V mal=should:mať+PAST@should-have-with(mal) | Vb upozorniť=warn | O zákazníkov=customer+PLURAL | Ob na=on>about chybné=faulty káble=cable+PLURAL .
      also:
        - S V (Vb O Ob) / Ob V S (Vb O) / S O V Vb Ob
        - O V S (Vb Ob) / Ob S V (Vb O)
      not: mal upozorniť > mal upozornil / mal upozorní @verb-form-after(mal,INFINITIVE) / mala upozorniť @noun-gender(výrobca,MASCULINE)
    past-mistakes.5:
      say: V mala=should:mať+PAST@should-have-with(mala_som) | Vb som=AUXILIARY+i | O na=on>to jej=her kritiku=criticism | Vc reagovať=respond | M@focus-last pokojnejšie=calmly+COMPARATIVE ?
      also: V Vb (O Vc M) / O Vb V Vc M
    story.1:
      say: S pán_Silva=mr-silva | Vb sa=REFLEXIVE | V vráti=return | P z=from dlhej=long cesty=trip | L2 a=and | V2 nájde=find | O2 svoju=his:svoj záhradu=garden | C2 plnú=full buriny=of+weed .
      clauses: 2=main
    story.2:
      say: X prepáčte=sorry , | V nemal=not+should:mať+PAST | Vb som=AUXILIARY+i | Vc zanedbať=neglect | O vašu=your:váš záhradu=garden .
    story.3:
      say: T potom=then | V objavia=discover+they | P za=behind živým_plotom=hedge | O@focus-last obrovskú=enormous tekvicu=pumpkin .
    story.4:
      say: L2 keby=if:keby | V2b som=AUXILIARY+i | P2 tu=here | V2@focus-last bol=be , | V bol=be+PAST_PERFECT | Vb by=CONDITIONAL som=AUXILIARY+i | O túto=this rastlinu=plant | Vc vytrhol=remove:vytrhnúť | M spolu=together s=with burinou=weed .
    story.5:
      say: S tekvica=pumpkin | V vyhrá=win | O cenu=prize | L2 a=and | S2 Omar=omar | V2b sa=REFLEXIVE>self | T2 teraz=now | M2 hrdo=proudly | V2 nazýva=call-name:nazývať | C2 záhradníkom=gardener .
      clauses: 2=main
  questions:
    - Kde rastie tekvica? | Za živým plotom. | Pri bráne. | Pod lavičkou.
    - Prečo tekvica prežila? | Omar zanedbal záhradu. | Omar ju denne polieval. | Pán Silva ju prikryl.

getting-things-done:
  title: Vybavovanie
  patterns:
    having-things-done:
      name: Dať si niečo urobiť
      shape:
        - S dal V+ť O
        - dal som si V+ť O
      notes: have-done-with(dať) verb-form-after(dať,INFINITIVE)
    making-and-letting:
      name: Prinútiť niekoho alebo mu niečo dovoliť
      shape:
        - S prinúti O V+ť
        - S dovolí R V+ť
      notes: causative-with(prinútiť) permission-with(dovoliť) verb-takes-case(dovoliť,DATIVE)
  sentences:
    having-things-done.1:
      say: V dal=give>CAUSATIVE@have-done-with(dať) | Vb som=AUXILIARY+i [ si=REFLEXIVE ] | Vc opraviť=repair | O notebook=laptop | P v=in>at obchode=store blízko=near trhu=market .
      also:
        - V Vb (Vc O P) / O Vb V Vc P / P Vb V Vc O
        - O Vb V P Vc
      not: opraviť > opravil / opravím / opravenie @verb-form-after(dať,INFINITIVE)
    having-things-done.2:
      say: T budúci=next týždeň=week | Vb [ si=REFLEXIVE ] | V@verb-after-clitics dáme=give+we>CAUSATIVE+we@have-done-with(dať) | Vc vymaľovať=paint | O strop=ceiling | P v=in kuchyni=kitchen .
      also:
        - T Vb V (Vc O P) / O P Vb V Vc T / V Vb (T Vc O P / Vc O P T) / P Vb T V Vc O / O P Vb (T V) Vc
        - V Vb (T Vc P O / Vc T (O P) / Vc P O T / T O P Vc)
    having-things-done.3:
      say: P kde=where | Vb [ si=REFLEXIVE ] | V@verb-after-clitics môžem=can+i | Vc dať=give>CAUSATIVE@have-done-with(dať) | Vd preložiť=translate | O diplom=diploma | M do=into angličtiny=english ?
      also:
        - P Vb (V (Vc O) Vd M / V Vc Vd M O / O V Vc Vd M)
        - P Vb (V (Vc O) / O V Vc) M Vd / P Vb V Vc M Vd O
      not: dať preložiť > dám preložiť @verb-form-after(môžem,INFINITIVE) / dať preložím / dať preložil @verb-form-after(dať,INFINITIVE)
    having-things-done.4:
      say: T pred=before zimou=winter | Vb by=CONDITIONAL ste=AUXILIARY+you:vy [ si=REFLEXIVE ] | V@verb-after-clitics mali=should | Vc dať=give>CAUSATIVE@have-done-with(dať) | Vd vyčistiť=clean-verb | O komín=chimney .
      also:
        - T Vb V (Vc O) Vd / V Vb (T Vc (Vd O) / Vc (Vd O T) / O (T Vc-Vd)) / O Vb V (T Vc-Vd)
        - O Vb T V Vc Vd / O Vb V Vc T Vd / V Vb T O Vc Vd / T Vb O V Vc Vd
    having-things-done.5:
      say: S pani_Nováková=ms-novak | V dala=give>CAUSATIVE@have-done-with(dať) | M na=for:na konferenciu=conference | Vb vytlačiť=print | O nové=new brožúry=brochure+PLURAL .
      also:
        - S V (M Vb O) / M (V S) Vb O / S M V Vb O
        - O M (S V) Vb / O (S V) (Vb M)
      not: vytlačiť > vytlačila / vytlačí / vytlačenie @verb-form-after(dať,INFINITIVE)
    making-and-letting.1:
      say: S klient=client | O nás=we+ACCUSATIVE | V prinútil=CAUSATIVE@causative-with(prinútiť) | M trikrát=three+time-occasion:-krát | Vb zmeniť=change | Ob dizajn=design .
      also:
        - S O (V (M Vb Ob) / M V Vb Ob) / M O S V Vb Ob
        - M O V S Vb Ob / Ob O S V (Vb M)
      not: nás prinútil > nám prinútil @verb-takes-case(prinútiť,ACCUSATIVE) / nás urobil / nás robil @causative-with(prinútiť)
    making-and-letting.2:
      say: S [ moja=my ] domáca=landlady | R mi=i+DATIVE | V dovoľuje=let:dovoľovať@permission-with(dovoľovať) | Vb odkladať=keep-store | O@object-after-verb bicykel=bicycle | P do=into>in pivnice=cellar .
      also:
        - S R V (Vb O P) / O R S V Vb P
        - P R S V Vb O / O R S V P Vb
      not: mi dovoľuje > ma dovoľuje / ja dovoľuje @verb-takes-case(dovoľovať,DATIVE) / dovoľuje mi @clitic-second
    making-and-letting.3:
      say: S táto=this melódia=melody | O ma=i+ACCUSATIVE | T vždy=always | V prinúti=CAUSATIVE@causative-with(prinútiť) | Vb myslieť=think:myslieť | Ob na=on>about [ moju=my ] manželku=wife .
      also:
        - T O S V Vb Ob / S O V T Vb Ob
        - S O T V Ob Vb / Ob O S T V Vb
    making-and-letting.4:
      say: X [ prosím=please ] , | V nedovoľ=not+let+IMPERATIVE@permission-with(dovoliť) | R [ svojmu=your:svoj ] psovi=dog+DATIVE | Vb hrýzť=chew | O@object-after-verb koberec=rug .
      also:
        - V , X , R Vb O / V R , X , Vb O / V R Vb O , X
        - X , (V R O Vb / R V (Vb O)) / V , X , R O Vb / V R O Vb , X
        - R , X , V (Vb O)
      not: hrýzť > hryzie / hrýzol / hryz @verb-form-after(dovoliť,INFINITIVE)
    making-and-letting.5:
      say: S Sára=sara a=and Omar=omar | T včera=yesterday | V dovolili=let@permission-with(dovoliť) | R [ svojej=their:svoj ] dcére=daughter+DATIVE | Vb ozdobiť=decorate | O@object-after-verb tortu=cake .
      also:
        - (T (S V) R / S V (T R) / S T R V) Vb O / S V R Vb O T
        - Omar a Sára včera dovolili svojej dcére ozdobiť tortu.
        - S V R T Vb O / (T (S V) / S (T V)) R O Vb
        - včera Omar a Sára dovolili svojej dcére ozdobiť tortu.
        - Omar a Sára dovolili včera svojej dcére ozdobiť tortu.
    story.1:
      say: S Omar=omar | Vb si=REFLEXIVE | V dá=give>CAUSATIVE | M na=for:na školský=school:školský koncert=concert | Vc vyčistiť=clean-verb | O svoj=his:svoj jediný=only-adj oblek=suit .
    story.2:
      say: T pred=before odchodom=leave:odchod | V dovolí=let+he | R dcére=daughter+DATIVE , | L2 aby=so-that | E2 mu=he+DATIVE>his | P2 na=on kolenách=lap:kolená | V2 jedla=eat | O2 čerešne=cherry+PLURAL .
      clauses: 2=O
    story.3:
      say: P na=on saku=jacket | Vb sa=REFLEXIVE | E mu=he+DATIVE>his | V@verb-before-new-subject objaví=appear | S@new-subject-last červená=red škvrna=stain | L2 a=and | S2 Sára=sara | O2 ho=he | V2 prinúti=CAUSATIVE | M2 nehybne=still-motionless+ADVERBIAL | V2b stáť=stand .
      clauses: 2=main
    story.4:
      say: M pokojne=calmly | R mu=he+DATIVE | P na=on>over škvrnu=stain | V pripne=pin-verb+she | O tulipán=tulip .
    story.5:
      say: P na=on>at koncerte=concert | S kolegovia=colleague+PLURAL | V hovoria=say:hovoriť , | L2 že=that-clause | T2 ešte=yet nikdy=never | V2 nevyzeral=not+look-seem+he | C2 tak=so-degree elegantne=elegant+ADVERBIAL .
      clauses: 2=O
  questions:
    - Od čoho je škvrna? | Od čerešní. | Od paradajkovej polievky. | Od červenej farby.
    - Ako Sára vyrieši problém? | Zakryje škvrnu. | Operie sako. | Požičia si oblek.

cause-and-effect:
  title: Príčina a následok
  patterns:
    degree-and-result:
      name: Aký silný je účinok
      shape:
        - S je taký C , že S V
        - S V tak M , že S V
        - toľko S , že S V
      notes: degree-result-with(taký_…_že) degree-result-with(tak_…_že) adjective-agrees
      forms:
        - taký slaný, taká slaná, také slané
        - tak rýchlo
        - toľko ľudí
    growing-together:
      name: Dve veci, ktoré sa menia spolu
      shape: čím M V , tým M V
      notes: the-more-with(čím,tým) form-needed(COMPARATIVE) comparison-first
      forms:
        - veľa → viac
        - málo → menej
        - dlho → dlhšie
        - veľký → väčší
  sentences:
    degree-and-result.1:
      say: S polievka=soup | V bola=be+PAST | C taká=such>so-degree@degree-result-with(taká_…_že) slaná=salty , | L2 že=that-clause | O2 ju=she>it | S2 nikto=nobody | V2 nemohol=not+can | V2b jesť=eat .
      also:
        - S V C , L2 (O2 V2 (S2 V2b) / S2 O2 V2 V2b)
        - (V C S / C V S) , L2 O2 S2 V2 V2b / S V C , L2 O2 S2 V2b V2
      not: taká slaná , že > taký slaná , že @adjective-agrees / taká slaná , ako / príliš slaná , že @fixed-pair(taká,že)
    degree-and-result.2:
      say: S hmla=fog | V bola=be+PAST | C taká=such>so-degree@degree-result-with(taká_…_že) hustá=dense , | L2 že=that-clause | V2b sme=AUXILIARY+we | V2@verb-after-clitics nevideli=not+see | O2 most=bridge .
      also: (S V C / V C S) , L2 V2b (V2 O2)
      not: že sme nevideli > že nevideli sme @clitic-second / ako sme nevideli / čo sme nevideli @fixed-pair(taká,že)
    degree-and-result.3:
      say: V hovorila=speak+she | M tak=so-degree@degree-result-with(tak_…_že) sebaisto=confidently , | L2 že=that-clause | S2 investori=investor+PLURAL | V2 verili=believe | O2 každému=every slovu=word+DATIVE .
      also:
        - M V , L2 S2 V2 O2
        - (V M) , L2 (S2 O2 V2 / O2 (S2 V2))
      not: tak > taká / taký / také @word-for-this-sense(tak,taký)
    degree-and-result.4:
      say: V bol=be+PAST | S@clitic-second [ to=it ] | C taký=such@degree-result-with(taký_…_že) vyčerpávajúci=exhausting deň=day , | L2 že=that-clause | V2b som=AUXILIARY+i | V2@verb-after-clitics zaspala=fall-asleep | T2 pri=at večeri=dinner .
      also:
        - (V S) C , L2 V2b (V2 T2)
        - deň bol taký vyčerpávajúci, že som zaspala pri večeri.
        - deň bol taký vyčerpávajúci, že som pri večeri zaspala.
    degree-and-result.5:
      say: A@topic-first uchádzačov=candidate+PLURAL+GENITIVE | V bolo=exist+PAST | S@focus-last toľko=so-degree+many:toľko@degree-result-with(toľko_…_že) , | L2 že=that-clause | S2 pohovory=job-interview+PLURAL | V2 trvali=last-verb | T2@duration-after-verb celý=whole>all týždeň=week .
      also:
        - V S A , L2 S2 V2 T2
        - (A V S / V S A / S A V) , L2 (S2 V2) T2
    growing-together.1:
      say: M2@comparison-first čím=LINKER@the-more-with(čím,tým) viac=more | V2 cvičím=practice-verb+i , | M@comparison-first tým=LINKER sebaistejšie=confidently+COMPARATIVE | V@subject-in-verb hovorím=speak+i .
      also: V M , M2 V2
      not: tým sebaistejšie > tým sebaisto @form-needed(COMPARATIVE) / čím sebaistejšie / ten sebaistejšie @fixed-pair(čím,tým)
    growing-together.2:
      say: C2@comparison-first čím=LINKER@the-more-with(čím,tým) väčší=big+COMPARATIVE | V2 [ je=be ] | S2 úver=loan , | C@comparison-first tým=LINKER vyššie=high+COMPARATIVE | V@verb-before-subject-after(tým) [ sú=be ] | S mesačné=monthly splátky=payment:splátka+PLURAL .
      also:
        - S V C , C2 V2 S2
        - čím je úver väčší, tým sú mesačné splátky vyššie.
        - čím je úver väčší, tým vyššie sú mesačné splátky.
        - čím väčší je úver, tým sú mesačné splátky vyššie.
        - čím je väčší úver, tým sú vyššie mesačné splátky.
        - mesačné splátky sú tým vyššie, čím je úver väčší.
      not: väčší > veľký / najväčší @form-needed(COMPARATIVE) / väčšia @adjective-agrees
    growing-together.3:
      say: M2@comparison-first čím=LINKER@the-more-with(čím,tým) viac=more | V2b si=REFLEXIVE>your | V2@verb-after-clitics šúchate=rub+you:vy | O2 oči=eye+PLURAL , | M@comparison-first tým=LINKER viac=more | O@pronoun-before-verb [ vás=you:vy@clitic-second ] | V budú=FUTURE+they svrbieť=itch .
      also:
        - M2 V2b O2 V2 , M O V
        - čím viac si šúchate oči, tým vás budú viac svrbieť.
    growing-together.4:
      say: O2@comparison-first čím=LINKER@the-more-with(čím,tým) menej=less plastov=plastic+PLURAL | V2 používame=use+we , | M@comparison-first tým=LINKER menej=less | V škodíme=harm-verb+we | O životnému_prostrediu=environment+DATIVE .
      also:
        - O2 V2 , M O V / O V M , O2 V2
        - čím menej používame plastov, tým menej škodíme životnému prostrediu.
        - čím používame menej plastov, tým menej škodíme životnému prostrediu.
        - V O M , O2 V2
      not: tým menej > tým málo / tým najmenej @form-needed(COMPARATIVE) / ten menej @fixed-pair(čím,tým)
    growing-together.5:
      say: T2@comparison-first čím=LINKER@the-more-with(čím,tým) dlhšie=long-time+COMPARATIVE | V2 trvalo=last-verb | S2 sucho=drought , | C@comparison-first tým=LINKER drahšia=expensive+COMPARATIVE | V@verb-before-subject-after(tým) bola=be>become | S pšenica=wheat .
      also:
        - T2 (V2 S2) , C (V S) / S V C , T2 (V2 S2)
        - čím dlhšie trvalo sucho, tým bola pšenica drahšia.
        - čím dlhšie sucho trvalo, tým bola pšenica drahšia.
    story.1:
      say: S mačka=cat pána_Silvu=mr-silva+GENITIVE | V vylezie=climb | P na=on>up borovicu=pine-tree | M tak=so-degree vysoko=high-adv , | L2 že=that-clause | O2@pronoun-early na=on ňu=she>it | S2 nikto=nobody | V2 nedočiahne=not+reach:dočiahnuť .
    story.2:
      say: M2@comparison-first čím=LINKER hlasnejšie=loudly+COMPARATIVE | S2 susedia=neighbor+PLURAL | V2 kričia=shout , | M@comparison-first tým=LINKER ďalej=far+COMPARATIVE | P po=along:po konári=branch | V@subject-in-verb lezie=crawl+it .
    story.3:
      say: S Leo=leo | V vylezie=climb | P na=on strom=tree , | L2 ale=but | V2 dostane=get>become | O2 taký=such>so-degree strach=fear>scared , | L3 že=that-clause | V3b sa=REFLEXIVE | V3@verb-after-clitics nemôže=not+can+he | V3c pohnúť=move .
      clauses: 2=main 3=under-2
    story.4:
      say: S mačka=cat | V zívne=yawn , | V2 prekročí=step-verb:prekročiť+over | O2 ho=he | L3 a=and | V3 zlezie=descend | M3 na=for:na večeru=dinner .
      clauses: 2=main 3=main
    story.5:
      say: S pán_Silva=mr-silva | V prinesie=bring | O rebrík=ladder | L2 a=and | V2 sľúbi=promise , | L3 že=that-clause | O3 to=it | V3 nepovie=not+tell | R3 žiadnemu=none>any novinárovi=journalist+DATIVE .
      clauses: 2=main 3=O2
  questions:
    - Prečo sa Leo prestane hýbať? | Bojí sa. | Je zranený. | Zachytil sa mu kabát.
    - Kto nakoniec potrebuje rebrík? | Leo. | Mačka. | Susedovo dieťa.

in-what-order:
  title: V akom poradí
  patterns:
    earlier-past:
      name: Čo sa stalo ešte predtým
      shape:
        - keď S V+l , S už V+l
        - S V+l , že V+l O
      notes: earlier-past-with(už) perfective-for-whole
    time-limits:
      name: Kedy sa niečo začne alebo skončí
      shape:
        - len čo S V , S V
        - S V , kým S ne+V
      notes: as-soon-as-with(len_čo) until-with(kým) empty-negative(kým)
  sentences:
    earlier-past.1:
      say: L2 keď=when-link | V2b som=AUXILIARY+i | V2@verb-after-clitics dorazil=reach | P2 na=to:na veľvyslanectvo=embassy , | T už=already@earlier-past-with(už) | V bolo=be+it | C zatvorené=close+PARTICIPLE .
      also:
        - L2 V2b (V2 P2) , (T V) C
        - (T V) C , L2 V2b (V2 P2)
        - keď som dorazil, veľvyslanectvo už bolo zatvorené.
        - keď som dorazil, veľvyslanectvo bolo už zatvorené.
        - keď som dorazil, bolo už veľvyslanectvo zatvorené.
        - veľvyslanectvo už bolo zatvorené, keď som dorazil.
        - veľvyslanectvo bolo už zatvorené, keď som dorazil.
      not: bolo > bude @tense-matches-time / bol / bola @verb-agrees-gender
    earlier-past.2:
      say: S Mia=mia | Vb si=REFLEXIVE | V uvedomila=realize , | L2 že=that-clause | M2@manner-before-verb zle=bad+ADVERBIAL>misunderstand | V2 pochopila=understand:pochopiť+she>misunderstand+she@perfective-for-whole | O2 klientovu=client+POSSESSIVE otázku=question .
      clauses: 2=O
      also: S Vb V , L2 (M2 V2 O2)
      not: pochopila > pochopil @verb-agrees-gender / mala pochopila @word-not-needed(mala) / pochopiť @form-needed(PAST)
    earlier-past.3:
      say: L2 keď=when-link | V2 prišiel=arrive | S2 inštalatér=plumber , | O@topic-first únik_vody=leak-noun | Vb sme=AUXILIARY+we | T už=already@earlier-past-with(už) | V mali=have>PAST_PERFECT | Vc opravený=fix+PARTICIPLE .
      also:
        - L2 (V2 S2) , (O Vb (T V) Vc / (T Vb V / V Vb T) (O Vc)) / (O Vb (T V) Vc / T Vb V (O Vc)) , L2 (V2 S2)
        - V Vb T (O Vc) , L2 (V2 S2)
      not: opravený > opravíme @form-needed(PARTICIPLE) / opravené / opravená @adjective-agrees
    earlier-past.4:
      say: V použila=use:použiť | Vb si=AUXILIARY+you | T niekedy=ever | O mikroskop=microscope | Tb predtým=before:predtým@earlier-past-with(predtým) , | L2 ako=than>before | V2b si=AUXILIARY+you | V2@verb-after-clitics začala=start | V2c študovať=study | O2 biológiu=biology ?
      also: V Vb O T Tb , L2 V2b V2 V2c O2 / Tb , L2 V2b V2 V2c O2 , (V Vb T / Vb T V) O / V Vb (T Tb) , L2 V2b V2 V2c O2 , O
    earlier-past.5:
      say: S cestujúci=passenger+PLURAL | V boli=be+PAST | C rozzúrení=furious , | L2 pretože=because | E2 im=they+DATIVE>their | V2@verb-before-new-subject zmizli=vanish@perfective-for-whole | S2@new-subject-last veci=belongings .
      also:
        - S V C , L2 E2 S2 V2 / L2 E2 V2 S2 , (S V) C
        - L2 E2 S2 V2 , (S V) C
    time-limits.1:
      say: V zavolám=call+i+FUTURE | R ti=you+DATIVE , | L2 len_čo=as-soon-as@as-soon-as-with(len_čo) | V2b [ sa=REFLEXIVE ] | V2@verb-after-clitics skončí=end-verb | S2 seminár=seminar .
      also: V R , L2 V2b S2 V2 / L2 V2b (V2 S2) , V R
      not: sa skončí > skončí sa @clitic-second / sa bude skončiť @perfective-for-whole / sa skončil @tense-matches-time
    time-limits.2:
      say: O@topic-first zmes=mixture | M jemne=gently | V miešaj=stir+IMPERATIVE , | L2 kým=until@until-with(kým) | V2 nebude=not+be+FUTURE>become@empty-negative(kým) | C2 hladká=smooth .
      also: (O M V) , L2 V2 C2 / (M V) , L2 (O V2) C2 / L2 (O V2) C2 , M V
    time-limits.3:
      say: L2 len_čo=as-soon-as@as-soon-as-with(len_čo) | V2b sa=REFLEXIVE | V2@verb-after-clitics objavila=appear | S2 dirigentka=conductor:dirigentka , | S publikum=audience | V začalo=begin | Vb tlieskať=clap .
      also:
        - L2 V2b (V2 S2) , (S V) Vb / S V Vb , L2 V2b (V2 S2)
        - S , L2 V2b (V2 S2) , V Vb
    time-limits.4:
      say: V nemôžeme=not+can+we | Vb začať=start | O projekt=project , | L2 kým=until@until-with(kým) | V2 nedostaneme=not+receive+we>receive+we@empty-negative(kým) | O2 platbu=payment .
      also:
        - (V (Vb O) / O V Vb) , L2 V2 O2 / L2 V2 O2 , (V (Vb O) / O V Vb)
        - (V (Vb O) / O (V Vb)) , L2 (O2 V2) / L2 (O2 V2) , (V (Vb O) / O (V Vb))
      not: kým nedostaneme > do nedostaneme @until-with(kým) / kým nedostali @tense-matches-time / kým nedostať @verb-agrees
    time-limits.5:
      say: S chodci=pedestrian+PLURAL | M trpezlivo=patiently | V čakali=wait , | L2 kým=until@until-with(kým) | P2 [ na=on semafore=traffic-light ] | V2@verb-before-new-subject nenaskočila=not+become:naskočiť>become@empty-negative(kým) | S2@new-subject-last zelená=green .
      also:
        - S (M V) , L2 (P2 V2 S2 / V2 (P2 S2)) / L2 (P2 V2) S2 , S (M V)
        - M (S V) , L2 P2 V2 S2 / L2 V2 S2 P2 , S (M V)
      not: kým > do / počas / pred @until-with(kým)
    story.1:
      say: S Nina=nina | V pracovala=work | O na=on diplomovke=thesis , | L2 až=until:až kým=until | V2b sa=REFLEXIVE | E2 jej=she+DATIVE>her | T2 na=on>at úsvite=dawn | M2 zrazu=suddenly | V2 nepokazil=not+break-down>break-down@empty-negative(kým) | S2@new-subject-last notebook=laptop .
    story.2:
      say: T nikdy=never | Vb si=REFLEXIVE | V@verb-after-clitics neurobila=not+make+she | O zálohu=backup , | L2 a=and tak=so:tak | M2@manner-before-verb v=in slzách=tear+PLURAL | V2 zavolala=call+she | R2 Tomovi=tom+DATIVE .
      clauses: 2=main
    story.3:
      say: L2 len_čo=as-soon-as | O2@topic-before-comment tú=that správu=news | V2 počul=hear+he , | V priniesol=bring+he | R jej=she+DATIVE | O vytlačenú=print+PARTICIPLE kópiu=copy .
    story.4:
      say: V zabudla=forget+she , | L2 že=that-clause | R2 mu=he+DATIVE | T2 v=on:v nedeľu=sunday | V2 poslala=send+she | O2 pracovnú_verziu=draft .
      clauses: 2=O
    story.5:
      say: O@emphasis-first ničomu=nothing+DATIVE | Vb som=AUXILIARY+i | V@verb-after-clitics nerozumel=not+understand , | L2 ale=but | M2@manner-before-verb hrdo=proudly | O2 ju=she>it | V2@verb-after-clitics ukazujem=show:ukazovať+i | R2 každému=every zákazníkovi=customer+DATIVE !
      clauses: 2=main
  questions:
    - Na čo Nina zabudla? | Že Tom má pracovnú verziu. | Na svoje heslo. | Na dátum skúšky.
    - Čo robí Tom s diplomovkou? | Ukazuje ju zákazníkom. | Opravuje v nej chyby. | Píše si na ňu recepty.

making-a-case:
  title: Argumenty
  patterns:
    adding-a-point:
      name: Ako pridať silnejší argument
      shape:
        - S je nielen C , ale aj C
        - S V nielen O , ale aj O
      notes: not-only-with(nielen,ale_aj) particle-before-focus(nielen)
    one-or-none:
      name: Jedno z dvoch alebo ani jedno
      shape:
        - buď … , alebo …
        - S ne+V ani O , ani O
      notes: either-or-with(buď_…_alebo) neither-nor-with(ani) negative-concord(ani)
  sentences:
    adding-a-point.1:
      say: S tento=this byt=apartment | V je=be | C nielen=not+only@not-only-with(nielen,ale_aj) útulný=cozy , | L@fixed-pair(nielen,ale_aj) ale=but | Cb aj=also cenovo_dostupný=affordable .
      also: tento byt je nielen cenovo dostupný, ale aj útulný.
      not: ale aj > a aj / ale ani / alebo aj @fixed-pair(nielen,ale_aj)
    adding-a-point.2:
      say: S slnečná=solar energia=energy | V je=be | C nielen=not+only@not-only-with(nielen,ale_aj) čistejšia=clean+COMPARATIVE , | L@fixed-pair(nielen,ale_aj) ale=but | Cb aj=also lacnejšia=cheap+COMPARATIVE | M ako=than uhlie=coal .
      also:
        - S V C M , L Cb
        - slnečná energia je nielen lacnejšia, ale aj čistejšia ako uhlie.
        - slnečná energia je nielen lacnejšia ako uhlie, ale aj čistejšia.
    adding-a-point.3:
      say: L@fixed-pair(nielenže,ale_aj) nielenže=not+only+that-clause@not-only-with(nielenže,ale_aj) | Vb ste=AUXILIARY+you:vy | V@verb-after-clitics odhalili=identify | O problém=problem , | L2 ale=but | V2 našli=find | V2b [ ste=AUXILIARY+you:vy ] | X2@particle-before-focus(aj) aj=also | O2 riešenie=solution .
      clauses: 2=main
      also:
        - L Vb (V O) , L2 (V2 V2b X2 O2 / X2 V2b V2 O2)
        - L Vb (V O) , L2 X2 O2 V2b V2
    adding-a-point.4:
      say: S vakcíny=vaccine+PLURAL | V chránia=protect | O nielen=not+only@not-only-with(nielen,ale_aj) naše=our deti=child+PLURAL , | L@fixed-pair(nielen,ale_aj) ale=but | Ob [ aj=also ] celú=whole komunitu=community .
      also: nielen naše deti, ale aj celú komunitu chránia vakcíny.
      not: ale aj celú komunitu > ale ani celú komunitu / alebo aj celú komunitu @fixed-pair(nielen,ale_aj) / ale aj celá komunita @object-case(ACCUSATIVE)
    adding-a-point.5:
      say: V je=be+she | C nielen=not+only@not-only-with(nielen,ale_aj) moja=my kolegyňa=colleague:kolegyňa , | L@fixed-pair(nielen,ale_aj) ale=but | Cb aj=also [ moja=my ] najbližšia=close-adj+SUPERLATIVE priateľka=friend:priateľka .
      not: ale aj > a aj / ale ani / alebo aj @fixed-pair(nielen,ale_aj)
    one-or-none.1:
      say: O@topic-first konferenciu=conference | V môžeme=can+we | L@either-or-with(buď_…_alebo) [ buď=either ] | Vb odložiť=postpone , | Lb@fixed-pair(buď,alebo) alebo=or@either-or-with(buď_…_alebo) | Ob [ ju=she>it ] | Vc usporiadať=hold-event | M online=online .
      also: (O V) L (Vb , Lb Ob Vc M / Vc M , Lb Ob Vb) / (V L) (Vb O) , Lb Ob Vc M / L O V Vb , Lb Ob Vc M / V L Vb O , Lb Vc Ob M / V L Vc O M , Lb Ob Vb
      not: alebo > ani / a / ale @fixed-pair(buď,alebo)
    one-or-none.2:
      say: M@topic-first na=for:na hádku=argument-quarrel | V nemám=not+have+i@negative-concord(ani) | O ani=neither čas=time , | Ob ani=nor@neither-nor-with(ani) energiu=energy .
      also:
        - na hádku nemám čas ani energiu.
        - nemám čas ani energiu na hádku.
        - V O , Ob M / V M O , Ob
        - na hádku nemám ani energiu, ani čas.
        - nemám ani energiu, ani čas na hádku.
        - nemám na hádku čas ani energiu.
        - nemám energiu ani čas na hádku.
        - na hádku nemám energiu ani čas.
        - V M Ob , O / O , Ob (M V)
      not: nemám > mám @negative-concord(ani) / nie mám @negative-in-verb / nemať @verb-agrees
    one-or-none.3:
      say: O@topic-first [ svoju=your:svoj ] žiadosť=application | V môžete=can+you:vy | Vb podať=submit | L@either-or-with(buď_…_alebo) [ buď=either ] | M online=online , | Lb@fixed-pair(buď,alebo) alebo=or@either-or-with(buď_…_alebo) | Mb osobne=in-person .
      also: (O V Vb / V (O Vb)) L (M , Lb Mb / Mb , Lb M)
    one-or-none.4:
      say: S ani=neither@neither-nor-with(ani) predajca=seller , | Sb ani=nor výrobca=manufacturer | V neodpovedali=not+answer@negative-concord(ani) | O na=on moju=my sťažnosť=complaint .
      also:
        - (S , Sb / Sb , S) (V O) / O V (S , Sb / Sb , S) / O S , Sb V
        - predajca ani výrobca neodpovedali na moju sťažnosť.
        - predajca ani výrobca na moju sťažnosť neodpovedali.
        - na moju sťažnosť neodpovedali predajca ani výrobca.
        - výrobca ani predajca neodpovedali na moju sťažnosť.
      not: neodpovedali > odpovedali @negative-concord(ani) / nie odpovedali @negative-in-verb / neodpovedala @verb-agrees
    one-or-none.5:
      say: L@either-or-with(buď_…_alebo) buď=either@fixed-pair(buď,alebo) | V je=be | S tento=this teplomer=thermometer | C pokazený=faulty:pokazený , | L2 alebo=or | V2 máš=have+you | O2 vysokú=high horúčku=fever .
      clauses: 2=main
      also:
        - L S V C , L2 V2 O2 / L V2 O2 , L2 (V S) C / S V L C , L2 V2 O2
        - S V C , L2 V2 O2 ~L
    story.1:
      say: S Tomov=tom+POSSESSIVE nový=new dezert=dessert | V obsahuje=contain | O nielen=not+only broskyne=peach+PLURAL , | L@fixed-pair(nielen,ale_aj) ale=but | Ob aj=also olivy=olive+PLURAL .
    story.2:
      say: S ani=neither Mia=mia , | Sb ani=nor Leo=leo | V nedokážu=not+can:dokázať | Vb zjesť=eat:zjesť | O viac=more ako=than jednu=one lyžičku=spoonful .
    story.3:
      say: X úprimne=frankly povedané=say+PARTICIPLE , | V musíš=must+you | L@either-or-with(buď_…_alebo) buď=either | Vb zmeniť=change | O recept=recipe , | L2 alebo=or | V2b si=REFLEXIVE | V2@verb-after-clitics nájsť=find | O2 odvážnejších=brave+COMPARATIVE priateľov=friend+PLURAL .
      clauses: 2=main
    story.4:
      say: S trochu=slightly urazený=offended Tom=tom | V pridá=add | O ocot=vinegar | L2 a=and | V2 podáva=serve | O2 dezert=dessert | C2 ako=as šalát=salad .
      clauses: 2=main
    story.5:
      say: S priatelia=friend+PLURAL | O všetko=everything | V zjedia=eat:zjesť | L2 a=and | V2 nazvú=call-name | O2 ho=he | C2 géniom=genius+INSTRUMENTAL .
      clauses: 2=main
  questions:
    - Čo Tom pridá do jedla? | Ocot. | Med. | Smotanu.
    - Čo hovoria Mia a Leo na šalát? | Veľmi im chutí. | Je príliš kyslý. | Je príliš sladký.

adding-detail:
  title: Podrobnosti
  patterns:
    owner-or-place:
      name: Opis podľa vlastníka alebo miesta
      shape:
        - S V O , ktorého S V
        - S V O , kde S V
      notes: whose-with(ktorého) relative-word-form where-clause-with(kde)
      forms:
        - muž, ktorého dcéra
        - žena, ktorej dcéra
        - ľudia, ktorých dcéra
    extra-information:
      name: Doplnenie len tak mimochodom
      shape:
        - S , ktorý V … , V O
        - S V P , kde V …
      notes: extra-information relative-word-form
  sentences:
    owner-or-place.1:
      say: V mám=have+i | O kolegyňu=colleague:kolegyňa , | S2 ktorej=whose-link:ktorej@whose-with(ktorej) dcéra=daughter | V2 hrá=play-music | O2 na=on violončele=cello .
      clauses: 2=in-O
      not: ktorej > ktorého / ktorá / ktorú @relative-word-form
    owner-or-place.2:
      say: S toto=this | V je=be | C [ tá=that ] chalupa=cottage , | P2 kde=where-link@where-clause-with(kde) | V2b sme=AUXILIARY+we | M2 spolu=together | V2 strávili=spend-time | O2 [ naše=our ] prvé=first leto=summer .
      clauses: 2=in-C
      also:
        - S V C , P2 V2b V2 (M2 O2)
        - S V C , P2 V2b O2 V2 M2
    owner-or-place.3:
      say: S cestujúci=passenger+PLURAL , | S2 ktorých=whose-link:ktorých@whose-with(ktorých) lety=flight+PLURAL | V2 boli=be>PASSIVE zrušené=cancel+PARTICIPLE , | V dostanú=receive+FUTURE | O odškodné=compensation .
      clauses: 2=in-S
      also:
        - O V S , S2 V2
        - O V S , S2 V2
      not: ktorých > ktorí / ktoré / ktorého @relative-word-form
    owner-or-place.4:
      say: V poznáte=know:poznať+you:vy | O [ nejaké=some ] miesto=place , | P2 kde=where-link@where-clause-with(kde) | V2b si=REFLEXIVE | V2@verb-after-clitics môžem=can+i | V2c prenajať=rent-verb | O2 skúter=scooter ?
      clauses: 2=in-O
      also: V O , P2 V2b V2 O2 V2c
      not: kde si môžem > kde môžem si @clitic-second / ktoré si môžem / čo si môžem @where-clause-with(kde)
    owner-or-place.5:
      say: S Leo=leo | V robil=do>interview-verb rozhovor=interview-verb+PART | O s=with autorom=author , | S2 ktorého=whose-link@whose-with(ktorého) prvý=first román=novel | V2b sa=REFLEXIVE | V2 stal=become | C2 bestsellerom=bestseller .
      clauses: 2=in-O
      also: S O , S2 V2b V2 C2 , V
    extra-information.1:
      say: S [ môj=my ] sused=neighbor , | S2 ktorý=RELATIVE@extra-information | V2 je=be | C2 inžinier=engineer na_dôchodku=retired , | R mi=i+DATIVE>my | V opravil=repair | O@object-after-verb ďalekohľad=telescope .
      clauses: 2=in-S
      also:
        - O R V S , S2 V2 C2 / S , S2 V2 C2 , V R O
        - S , C2 , R V O / O R V S , C2 ~S2 ~V2
      not: ktorý > kto @relative-with(ktorý) / ktorého / ktorá @relative-word-form
    extra-information.2:
      say: S starý=old mlyn=mill , | S2 ktorý=RELATIVE@extra-information | V2 bol=be+PAST | T2 [ celé=whole>for ] desaťročia=decade+PLURAL | C2 prázdny=empty , | V je=be | T teraz=now | C múzeom=museum+INSTRUMENTAL .
      clauses: 2=in-S
      also:
        - S , S2 (V2 (T2 C2) / T2 V2 C2) , (V T) C / T V S , S2 V2 (T2 C2) , C
        - T V C S , S2 V2 T2 C2
    extra-information.3:
      say: S pani_Nováková=ms-novak , | S2 ktorá=RELATIVE@extra-information | T2 málokedy=seldom | O2 niekoho=someone>anyone | V2 pochváli=praise , | V nazvala=call-name | O moju=my skicu=sketch | C majstrovským_dielom=masterpiece+INSTRUMENTAL .
      clauses: 2=in-S
      also:
        - S , S2 (T2 O2 V2) , (V O) C
        - O V S , S2 T2 O2 V2 , C
      not: ktorá > kto @relative-with(ktorá) / ktorý / ktorú @relative-word-form
    extra-information.4:
      say: S táto=this látka=fabric , | O2 ktorú=RELATIVE+ACCUSATIVE@extra-information | V2b som=AUXILIARY+i | V2@verb-after-clitics kúpil=buy | P2 v=in Indii=india , | V bola=be>PASSIVE | Vb farbená=dye+PARTICIPLE | M ručne=by+hand:ručne .
      clauses: 2=in-S
      also: S , O2 V2b (V2 P2) , V (Vb M)
      not: ktorú > ktorá / ktorý / ktorej @relative-word-form
    extra-information.5:
      say: S Leo=leo | Vb sa=REFLEXIVE | T často=often | V vracia=return:vracať_sa | P do=to Káhiry=cairo , | P2 kde=where-link@extra-information | T2 kedysi=once-formerly | V2 študoval=study+he | O2 žurnalistiku=journalism .
      clauses: 2=in-P
      also:
        - (S Vb (T V) / T Vb S V) P , P2 (T2 V2) O2 / P , P2 T2 V2 O2 , Vb S (T V)
        - S Vb V T P , P2 V2 O2 T2 / T Vb V S P , P2 T2 V2 O2 / S Vb P , P2 T2 V2 O2 , (T V)
    story.1:
      say: S Mia=mia , | S2 ktorá=RELATIVE | V2 zbožňuje=adore | O2 staré=old knihy=book+PLURAL , | V nájde=find | P na=on>at trhu=market | Pb v=in jednej=one z=of nich=they | O@focus-last fotografiu=photo:fotografia .
      clauses: 2=in-S
    story.2:
      say: V@verb-before-new-subject je=exist>show | P na=on nej=she>it | S@existing-thing-after-verb mladá=young žena=woman | Pb na=on verande=porch domu=of+house , | P2 kde=where-link | V2 býva=live | S2@new-subject-last pán_Silva=mr-silva .
      clauses: 2=in-Pb
    story.3:
      say: S Mia=mia | V prinesie=bring | O fotografiu=photo:fotografia | R pánovi_Silvovi=mr-silva+DATIVE , | S2 ktorý=RELATIVE | O2@pronoun-early na=on>at ňu=she>it | M2 mlčky=silently>in+silence | V2 hľadí=gaze .
      clauses: 2=in-R
    story.4:
      say: S toto=this | V je=be | C moja=my manželka=wife , | O2 ktorej=whose-link:ktorej obľúbenú=favorite knihu=book | V2b som=AUXILIARY+i | T2 pred=ago štyridsiatimi=forty rokmi=year+PLURAL | R2 niekomu=someone+DATIVE | V2@focus-last požičal=lend .
      clauses: 2=in-C
    story.5:
      say: T nasledujúce=next:nasledujúci ráno=morning | V nájde=find+he | O tú=that knihu=book | P na=on svojej=his:svoj verande=porch | M aj=also s=with odkazom=note od=from:od Mie=mia .
  questions:
    - Čo sa kedysi stalo s knihou? | Pán Silva ju niekomu požičal. | Jeho manželka ju predala. | Vzal ju zlodej.
    - Čo nájde pán Silva nasledujúce ráno? | Obľúbenú knihu svojej manželky. | Ďalšiu fotografiu. | Starý list.

decisions:
  title: Rozhodnutia
  patterns:
    action-left-out:
      name: Keď jeden dej nahradíme alebo vynecháme
      shape:
        - namiesto toho , aby V+l , S V
        - S V bez toho , aby V+l
      notes: instead-with(namiesto) without-doing-with(bez) verb-form-after(aby,PAST)
    preferring-an-action:
      name: Čo robíme radšej
      shape:
        - S radšej V , ako V
        - radšej V , ako by som V+l
      notes: preference-with(radšej) than-with(ako)
      forms: rád → radšej → najradšej
  sentences:
    action-left-out.1:
      say: L2 namiesto=instead-of@instead-with(namiesto) [ toho=it+GENITIVE ] , aby=so-that | V2b som=AUXILIARY+i [ si=REFLEXIVE ] | V2@verb-after-clitics kúpila=buy | O2 nový=new notebook=laptop , | V opravila=repair | Vb som=AUXILIARY+i | O [ ten=that ] starý=old .
      also:
        - L2 V2b V2 O2 , Vb V O / V Vb O , L2 V2b V2 O2
        - opravila som ten starý notebook namiesto toho, aby som si kúpila nový.
        - namiesto toho, aby som kúpila nový notebook, opravila som si ten starý.
        - opravila som si ten starý namiesto toho, aby som kúpila nový notebook.
        - opravila som si ten starý notebook namiesto toho, aby som kúpila nový.
        - namiesto toho, aby som si kúpila nový, opravila som ten starý notebook.
        - namiesto toho, aby som kúpila nový notebook, som si opravila ten starý.
      not: kúpila > kúpiť / kúpim @verb-form-after(aby,PAST) / kúpil @form-matches-speaker
    action-left-out.2:
      say: V podpísal=sign+he | O nájomnú_zmluvu=lease | L2 bez=without@without-doing-with(bez_toho) toho=it+GENITIVE , aby=so-that | V2b sa=REFLEXIVE | V2@verb-after-clitics poradil=consult | O2 s=with právnikom=lawyer .
      also:
        - (V O) L2 V2b (V2 O2) / L2 V2b V2 O2 , V O
        - L2 V2b V2 O2 , O V
      not: sa poradil > sa poradiť / sa poradí @verb-form-after(aby,PAST) / poradil sa @clitic-second
    action-left-out.3:
      say: V mali=should | Vb by=CONDITIONAL sme=AUXILIARY+we | Vc spolupracovať=cooperate | L2 namiesto=instead-of@instead-with(namiesto) [ toho=it+GENITIVE ] , aby=so-that | V2b sme=AUXILIARY+we sa=REFLEXIVE | O2 [ navzájom=each-other ] | V2 obviňovali=blame .
      also: V Vb Vc L2 V2b V2 O2 / L2 V2b (O2 V2) , (V Vb) Vc
    action-left-out.4:
      say: V rozumieš=understand+you | O tomuto=this filmu=movie+DATIVE | M [ aj=also ] bez=without@without-doing-with(bez) čítania=read+VERBAL_NOUN titulkov=subtitle+PLURAL ?
      also: (V O M)
      not: čítania > čítať / čítanie / čítaš @preposition-takes-case(bez,GENITIVE)
    action-left-out.5:
      say: L2 namiesto=instead-of@instead-with(namiesto) [ toho=it+GENITIVE ] , aby=so-that | O2@topic-before-comment [ svoj=their:svoj ] klavír=piano | V2 predali=sell , | V darovali=donate+they | O ho=he>it | R škole=to+school+DATIVE .
      also:
        - L2 (O2 V2) , (V O) R / (O2 V) R L2 O V2
        - L2 (O2 V2) , R O V / V R O2 L2 O V2
    preferring-an-action.1:
      say: M@preference-with(radšej) radšej=gladly+COMPARATIVE>prefer@form-of-word(rád,radšej) | V pôjdem=go+i>walk+i | Mb pešo=walk+PART , | L2 ako=than | V2b by=CONDITIONAL som=AUXILIARY+i | V2@verb-after-clitics cestovala=take-transport | M2 preplneným=crowded autobusom=bus+INSTRUMENTAL .
      also:
        - V M Mb , L2 V2b V2 M2
        - (M V) Mb , L2 V2b M2 V2 / L2 V2b V2 M2 , (M V) Mb
        - (M V) Mb L2 M2 ~V2b ~V2
        - radšej by som cestovala pešo ako preplneným autobusom.
      not: radšej > rada / najradšej @form-needed(COMPARATIVE) / lepšia @preference-with(radšej)
    preferring-an-action.2:
      say: V chceš=want+you | M@preference-with(radšej) radšej=gladly+COMPARATIVE>prefer@form-of-word(rád,radšej) | Vb krájať=chop | O cibuľu=onion , | L2 alebo=or | V2 šúpať=peel | O2 zemiaky=potato+PLURAL ?
      clauses: 2=main
      also:
        - (V M) (Vb O , L2 V2 O2 / V2 O2 , L2 Vb O)
        - V Vb O , L2 M V2 O2
    preferring-an-action.3:
      say: S mnohí=many:mnohý zamestnanci=employee+PLURAL | M radšej=gladly+COMPARATIVE>prefer@preference-with(radšej) | V pracujú=work | P doma=at+home:doma , | L2 ako=than | V2b by=CONDITIONAL | T2 každý=every deň=day | V2 dochádzali=commute .
      also:
        - S (M V) P , L2 V2b (T2 V2)
        - S M P V , L2 V2b (T2 V2)
    preferring-an-action.4:
      say: M@preference-with(radšej) radšej=gladly+COMPARATIVE>prefer@form-of-word(rád,radšej) | V prídeme=lose:prísť_o+we | O o=about>PART peniaze=money , | L2 ako=than | V2b by=CONDITIONAL sme=AUXILIARY+we | V2@verb-after-clitics klamali=deceive | O2 [ svojich=our:svoj ] klientov=client+PLURAL .
      also:
        - (M V) O , L2 V2b (V2 O2)
        - L2 V2b V2 O2 , (M V) O
      not: ako > že / od / čo @than-with(ako)
    preferring-an-action.5:
      say: S Sára=sara | O@topic-before-comment problémy=problem+PLURAL | M radšej=gladly+COMPARATIVE>prefer@preference-with(radšej) | V rieši=solve , | L2 ako=than | V2b by=CONDITIONAL sa=REFLEXIVE | O2 na=on>about ne=they | V2 sťažovala=complain .
      also: S (O M V) , L2 V2b (O2 V2)
      not: radšej > rada / najradšej @form-needed(COMPARATIVE) / lepšia @preference-with(radšej)
    story.1:
      say: S prestížna=prestigious nemocnica=hospital v=in Kanade=canada | V ponúkne=offer | R Sáre=sara+DATIVE | O dobre_platené=well-paid miesto=place>job riaditeľky=director:riaditeľka .
    story.2:
      say: L2 namiesto=instead-of toho=it+GENITIVE , aby=so-that | V2 oslavovala=celebrate , | M bez=without slova=word | V zametá=sweep+she | O terasu=terrace .
    story.3:
      say: X úprimne=frankly povedané=say+PARTICIPLE , | M@preference-with(radšej) radšej=gladly+COMPARATIVE>prefer | V budem=FUTURE+i liečiť=treat-medically | O pacientov=patient+PLURAL | L2 ako=than | T2 celý=whole>all deň=day | V2 sedieť=sit | P2 na=on>in poradách=meeting+PLURAL .
    story.4:
      say: L tak=then:tak | V zostaňme=stay+we+IMPERATIVE | P v=in meste=town , | P2 kde=where-link | V2 si=be+you | C2 šťastná=happy .
      clauses: 2=in-P
    story.5:
      say: E Sáre=sara+DATIVE | Vb sa=REFLEXIVE | V@verb-after-clitics uľaví=be+relieved:uľaviť_sa | L2 a=and | S2 Omar=omar | V2b sa=REFLEXIVE | V2 prizná=confess , | L3 že=that-clause | X3 aj_tak=anyway | V3 stratil=lose+he | O3 ich=their pasy=passport+PLURAL .
      clauses: 2=main 3=O2
  questions:
    - Prečo Sára to miesto nechce? | Radšej lieči pacientov. | Plat je nízky. | V Kanade je príliš zima.
    - K čomu sa Omar prizná? | Stratil pasy. | Kúpil letenky. | Bojí sa lietať.

in-a-meeting:
  title: Na porade
  patterns:
    said-or-believed:
      name: Čo sa hovorí alebo predpokladá
      shape:
        - S je vraj C
        - očakáva sa , že S V
      notes: hearsay-with(vraj) hearsay-with(údajne) people-in-general-with(sa)
    recommending-and-insisting:
      name: Odporúčanie a naliehanie
      shape:
        - odporúčam , aby ste V+li O
        - S trvá na tom , aby S V+l
      notes: ask-someone-with(aby) verb-form-after(aby,PAST) clitic-second
  sentences:
    said-or-believed.1:
      say: S nová=new riaditeľka=director:riaditeľka | V je=be | X vraj=EVIDENTIAL>say@hearsay-with(vraj) | C veľmi=very náročná=demanding .
      also:
        - X (S V) C / S X V C
        - nová riaditeľka je, hovorí sa, veľmi náročná.
        - nová riaditeľka, hovorí sa, je veľmi náročná.
      not: je vraj > je hovorená / sa hovorí @hearsay-with(vraj) / vraj @word-needed(je)
    said-or-believed.2:
      say: V očakáva=expect | Vb sa=REFLEXIVE@people-in-general-with(sa) , | L2 že=that-clause | S2 naše=our zisky=profit+PLURAL | T2 budúci=next rok=year | M2 výrazne=significantly | V2 stúpnu=rise+FUTURE .
      clauses: 2=S
      also: V Vb , L2 (S2 (T2 M2 V2) / T2 (S2 M2 V2)) / T2 Vb V , L2 S2 M2 V2
      not: očakáva sa > sa očakáva @clitic-second / očakávajú sa / očakávať sa @people-in-general-with(očakáva_sa)
    said-or-believed.3:
      say: V predpokladá=believe:predpokladať@hearsay-with(predpokladá_sa) | Vb sa=REFLEXIVE , | L2 že=that-clause | O2@topic-first požiar=fire-blaze | V2@verb-before-new-subject spôsobil=cause | S2@new-subject-last chybný=faulty kábel=cable .
      clauses: 2=S
      also:
        - V Vb , L2 S2 V2 O2
        - V Vb , L2 S2 O2 V2
    said-or-believed.4:
      say: S [ tieto=this ] dve=two korporácie=corporation+PLURAL | X údajne=EVIDENTIAL>report-verb@hearsay-with(údajne) | V plánujú=plan-verb | O zlúčenie=merger .
      also:
        - X (S V) O / S V X O
        - O X V S
    said-or-believed.5:
      say: V odhaduje=estimate | Vb sa=REFLEXIVE@people-in-general-with(sa) , | L2 že=that-clause | S2 projekt=project | V2 potrvá=take-time:potrvať+FUTURE | T2@duration-after-verb desaťročie=decade .
      clauses: 2=S
      also: S2 , V Vb , V2 T2 ~L2
      not: sa , že > sa , aby / sa , čo @that-clause-with(že) / sa @word-needed(že)
    recommending-and-insisting.1:
      say: V odporúčam=recommend+i | R [ vám=you:vy+DATIVE ] , | L2 aby=so-that>that-clause@ask-someone-with(aby) | V2b ste=AUXILIARY+you:vy [ si=REFLEXIVE ] | V2@verb-after-clitics urobili=make | O2 zálohu=backup [ svojich=your:svoj ] údajov=of+data .
      clauses: 2=O
      also:
        - V R , L2 V2b O2 V2
        - odporúčam vám urobiť si zálohu svojich údajov.
        - odporúčam vám, urobte si zálohu svojich údajov.
      not: urobili > urobíte / urobiť / urobte @verb-form-after(aby,PAST)
    recommending-and-insisting.2:
      say: S pani_Nováková=ms-novak | V trvá=insist na=on tom=it+LOCATIVE , | L2 aby=so-that>that-clause@ask-someone-with(aby) | V2 bol=be | S2 každý=every zamestnanec=employee | C2 dochvíľny=punctual .
      clauses: 2=O
      also: S V , L2 S2 V2 C2
      not: bol > je / byť / bude @verb-form-after(aby,PAST)
    recommending-and-insisting.3:
      say: V navrhujem=suggest+i , | L2 aby=so-that>that-clause@verb-form-after(aby,PAST) | V2b sme=AUXILIARY+we | O2@topic-before-comment reklamnú=advertising:reklamný kampaň=campaign | V2 odložili=postpone | T2@focus-last na=on>until jar=spring .
      clauses: 2=O
      also:
        - V , L2 V2b V2 O2 T2
        - V , L2 V2b (T2 V2 O2 / V2 T2 O2)
    recommending-and-insisting.4:
      say: S robotníci=worker+PLURAL | V žiadali=demand , | L2 aby=so-that>that-clause@ask-someone-with(aby) | R2 [ im=they+DATIVE>their ] | S2 firma=company | V2 zvýšila=raise:zvýšiť | O2 mzdy=wage+PLURAL .
      clauses: 2=O
      also:
        - S V , L2 R2 S2 O2 V2
        - S V , L2 R2 V2 S2 O2
      not: zvýšila > zvýši / zvýšiť @verb-form-after(aby,PAST) / zvýšili @verb-agrees
    recommending-and-insisting.5:
      say: V odporúčate=recommend+you:vy | R [ mi=i+DATIVE ] , | L2 aby=so-that>that-clause@ask-someone-with(aby) | V2b som=AUXILIARY+i [ si=REFLEXIVE ] | V2@verb-after-clitics hľadal=look-for | O2 iného=other dodávateľa=supplier ?
      clauses: 2=O
      also: V R , L2 V2b O2 V2
    story.1:
      say: S nový=new klient=client , bohatý=wealthy bankár=banker , | X vraj=EVIDENTIAL>say | V neznáša=hate | O čakanie=wait+VERBAL_NOUN .
    story.2:
      say: V trvám=insist+i na=on tom=it+LOCATIVE , | L2 aby=so-that>that-clause | V2b ste=AUXILIARY+you:vy | P2 tu=here | T2 zajtra=tomorrow | V2 boli=be | T2b@focus-last presne=precisely o=at:o deviatej=nine:deviaty+oclock .
      clauses: 2=O
    story.3:
      say: S Mia=mia | V mešká=be+late:meškať>arrive+late-adv | T@duration-after-verb dvadsať=twenty minút=minute+PLURAL | L2 a=and | M2@manner-before-verb nervózne=nervously | V2 vojde=enter | P2 do=into prázdnej=empty zasadačky=conference-room .
      clauses: 2=main
    story.4:
      say: V prišli=lose:prísť_o | Vb sme=AUXILIARY+we | M pre=because-of mňa=i | O o=about>PART klienta=client ?
    story.5:
      say: V čakáme=wait+we>expect | O ho=he | T o=at:o desiatej=ten:desiaty , | L2 ale=but | V2 povedala=say | V2b som=AUXILIARY+i | O2 o=at:o deviatej=nine:deviaty , | L3 lebo=because:lebo | O3 vás=you:vy | M3 dobre=well | V3 poznám=know:poznať+i .
      clauses: 2=main 3=under-2
  questions:
    - Koľko Mia mešká? | Dvadsať minút. | Päť minút. | Hodinu.
    - Prečo tam klient nie je? | Stretnutie sa začína neskôr. | Už odišiel. | Zmeškal vlak.

two-sides:
  title: Dve strany
  patterns:
    contrasting-facts:
      name: Dva fakty v protiklade
      shape: S V , zatiaľ čo S V
      notes: whereas-with(zatiaľ_čo) parallel-halves
    despite-obstacles:
      name: Čo platí napriek prekážke
      shape:
        - napriek M S V
        - S V , aj keby S V+l
        - S V , aj keď S V
      notes: despite-with(napriek) preposition-takes-case(napriek,DATIVE) even-if-with(aj_keby)
      forms:
        - dážď → napriek dažďu
        - problémy → napriek problémom
  sentences:
    contrasting-facts.1:
      say: S Omar=omar | V je=be | C optimista=optimist , | L2 zatiaľ_čo=whereas@whereas-with(zatiaľ_čo) | S2 jeho=his manželka=wife | V2 je=be | C2 pesimistka=pessimist:pesimistka .
      also:
        - L2 S V C , S2 V2 C2 / L2 S2 V2 C2 , S V C
        - S V C , L2 S2 C2 ~V2
        - S2 V2 C2 , L2 S V C
      not: zatiaľ_čo > zatiaľ / počas / napriek @whereas-with(zatiaľ_čo)
    contrasting-facts.2:
      say: S@emphasis-first ja=i | V mám=have>like rada=like | O súčasnú=contemporary architektúru=architecture , | L2 kým=whereas:kým@whereas-with(kým) | S2 [ môj=my ] starší=old+COMPARATIVE>older-brother brat=older-brother:brat | V2 uprednostňuje=prefer | O2 stredoveké=medieval hrady=castle+PLURAL .
      also:
        - L2 S V O , S2 V2 O2 / L2 S2 V2 O2 , S V O / S2 V2 O2 , L2 S V O
        - V O , L2 S2 V2 O2 ~S
    contrasting-facts.3:
      say: S mestská=urban populácia=population:populácia | V rastie=grow , | L2 zatiaľ_čo=whereas@whereas-with(zatiaľ_čo) | S2 vidiecka=rural [ populácia=population:populácia ] | V2b sa=REFLEXIVE | V2 zmenšuje=shrink .
      also: L2 S V , S2 V2b V2 / S2 V2b V2 , L2 S V / L2 (S2 V2b) V2 , S V / S V , L2 V2b S2 V2
      not: zatiaľ_čo > zatiaľ / počas / namiesto @whereas-with(zatiaľ_čo)
    contrasting-facts.4:
      say: S@emphasis-first ty=you | V máš=have | O pevný=fixed plat=salary , | L2 kým=whereas:kým@whereas-with(kým) | S2 môj=my príjem=income | V2b sa=REFLEXIVE | T2 každý=every mesiac=month | V2 mení=change-intransitive .
      also:
        - V O , L2 S2 V2b (T2 V2) ~S
        - S V O , L2 S2 V2b V2 T2 / L2 S V O , S2 V2b (T2 V2) / L2 (S2 V2b) (T2 V2) , S V O / S2 V2b (T2 V2) , L2 S V O
        - S V O , L2 V2b S2 (T2 V2)
      not: kým > počas / napriek / ktorý @whereas-with(kým)
    contrasting-facts.5:
      say: S sovy=owl+PLURAL | T zvyčajne=usually | V lovia=hunt | Tb@focus-last v=at:v noci=night , | L2 zatiaľ_čo=whereas@whereas-with(zatiaľ_čo) | S2 orly=eagle+PLURAL | V2 [ lovia=hunt ] | T2@focus-last cez=through>in deň=daytime .
      also:
        - S V T Tb , L2 S2 V2 T2 / L2 S (T V) Tb , S2 V2 T2 / S2 V T2 , L2 S (T V2) Tb / T S V Tb , L2 S2 V2 T2
        - S2 T V T2 , L2 S V2 Tb / L2 S2 V T2 , S (T V2) Tb
    despite-obstacles.1:
      say: M napriek=despite@despite-with(napriek) silnému=heavy-intense dažďu=rain+DATIVE | V dobehla=finish:dobehnúť+she | O [ svoj=her:svoj ] prvý=first maratón=marathon .
      also: (M V O)
      not: silnému dažďu > silný dážď / silného dažďa / silným dažďom @preposition-takes-case(napriek,DATIVE)
    despite-obstacles.2:
      say: V budem=FUTURE+i | Vb písať=write | M ďalej=far+COMPARATIVE>continue , | L2 aj=also>even-if@even-if-with(aj_keby) keby=if:keby>even-if | O2@topic-before-comment môj=my román=novel | S2 nikto=nobody | V2 nevydal=not+publish .
      also:
        - (V (Vb M) / Vb V M) , L2 (O2 S2 V2 / S2 (O2 V2)) / L2 (O2 S2 V2 / S2 (O2 V2)) , V (Vb M)
        - (V (Vb M) / M V Vb) , L2 (O2 (V2 S2) / S2 (O2 V2)) / L2 O2 V2 S2 , V (Vb M)
      not: nevydal > vydal @negative-concord(nikto) / nevydá / nevydať @verb-form-after(keby,PAST)
    despite-obstacles.3:
      say: M napriek=despite@despite-with(napriek) [ svojmu=his:svoj ] skromnému=modest-small dôchodku=pension+DATIVE | T vždy=always | Mb štedro=generously | V pomáha=help:pomáhať+he | R susedom=neighbor+PLURAL+DATIVE .
      also: M (T Mb V R) / (T Mb V R / R T (Mb V) / T V R Mb) M
    despite-obstacles.4:
      say: O@topic-first pravidlá=rule+PLURAL | V musíte=must+you-plural | Vb dodržiavať=obey:dodržiavať , | L2 aj=also>even-if@even-if-with(aj_keď) keď=when-link>even-if | V2b sa=REFLEXIVE | V2@verb-after-clitics zdajú=seem+they | C2 absurdné=absurd .
      also:
        - V (Vb O) , L2 V2b V2 C2 / L2 V2b V2 C2 , (O V Vb / V (Vb O))
        - O , L2 V2b V2 C2 , V Vb / O Vb V , L2 V2b V2 C2
    despite-obstacles.5:
      say: M napriek=despite@despite-with(napriek) niekoľkým=several neúspechom=setback+PLURAL+DATIVE | V vidíme=see+we>be+we | O výsledok=outcome | T stále=still | C@focus-last optimisticky=optimistic+ADVERBIAL .
      also:
        - M (V O T) C / (V O T) C M / O (V M) T C
        - O M T V C / V O M T C
      not: neúspechom > neúspechy / neúspechov / neúspechmi @preposition-takes-case(napriek,DATIVE)
    story.1:
      say: S Nina=nina | V chce=want | Vb pozorovať=watch:pozorovať | O hviezdy=star+PLURAL , | L2 zatiaľ_čo=whereas | S2 Leo=leo | V2 chce=want | V2b zostať=stay | P2 pri=at>next-to kozube=fireplace .
    story.2:
      say: P@topic-first na=on>up ten=that kopec=hill | V pôjdem=go+i+FUTURE , | L2 aj=also>even-if keby=if:keby>even-if | V2b som=AUXILIARY+i | V2@verb-after-clitics musela=must | V2c ísť=go | M2 sama=alone .
    story.3:
      say: M napriek=despite ľadovému=icy vetru=wind | R jej=she+DATIVE>her | S Leo=leo | V nesie=carry | O@object-after-verb ďalekohľad=telescope | L2 a=and | T2@frequency-before-verb neustále=constantly | V2 šomre=grumble .
      clauses: 2=main
    story.4:
      say: P na=on>at vrchole=top | Vb sa=REFLEXIVE | V@verb-after-clitics pozrie=look:pozrieť_sa+he | O do=into>through ďalekohľadu=telescope | L2 a=and | V2 zhíkne=gasp | M2 od=from:od>in úžasu=amazement .
      clauses: 2=main
    story.5:
      say: T o=after:o dve=two hodiny=hour+PLURAL neskôr=later | S Nina=nina | M zúfalo=desperately | V chce=want | Vb ísť=go | P domov=home , | L2 zatiaľ_čo=whereas | S2 Leo=leo | V2 odmieta=refuse:odmietať | V2b odísť=leave .
  questions:
    - Čo robí Leo cestou hore? | Nesie ďalekohľad. | Spieva pieseň. | Fotografuje.
    - Kto chce ísť nakoniec domov? | Nina. | Leo. | Obaja.
