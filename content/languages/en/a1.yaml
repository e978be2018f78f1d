first-sentences:
  title: First sentences
  patterns:
    who-does-what:
      name: Who does what
      shape: S V O
      notes: subject-before-verb object-after-verb verb-agrees
      forms:
        - I drink → she drinks
        - we buy → he buys
    who-someone-is:
      name: Who someone is
      shape: S V C
      notes: be-for-identity(be) complement-after-verb verb-agrees
      forms:
        - I → am
        - he, she, it → is
        - we, you, they → are
  sentences:
    who-does-what.1:
      say: S Mia=mia | V drinks=drink@verb-agrees | O tea=tea .
      not: drinks tea > tea drinks @object-after-verb / drink tea @verb-agrees / drinking tea @present-for-habit
    who-does-what.2:
      say: S I=i | V speak=speak | O English=english .
      not: I speak > speak I @subject-before-verb / I speaks @verb-agrees / I am speak @word-not-needed(am)
    who-does-what.3:
      say: S we=we | V need=need | O a=INDEFINITE@indefinite-new(a) taxi=taxi .
      not: need a taxi > a taxi need @object-after-verb / need taxi a @word-before-noun(a) / needs a taxi @verb-agrees
    who-does-what.4:
      say: S Omar=omar | V buys=buy@verb-agrees | O bread=bread .
      not: Omar buys bread > buys Omar bread @subject-before-verb / Omar bread buys @object-after-verb / Omar buy bread @verb-agrees
    who-does-what.5:
      say: S the=DEFINITE children=child+PLURAL | V eat=eat@verb-agrees | O apples=apple .
      also: children eat apples.
      not: eat apples > apples eat @object-after-verb / eats apples @verb-agrees / are eat apples @word-not-needed(are)
    who-someone-is.1:
      say: S Sara=sara | V is=be@be-for-identity(is) | C a=INDEFINITE doctor=doctor .
      not: is a doctor > a doctor @word-needed(is) / a doctor is @complement-after-verb / are a doctor @verb-agrees
    who-someone-is.2:
      say: S I=i | V am=be@verb-agrees | C a=INDEFINITE student=student .
      not: am a > a @word-needed(am) / is a @verb-agrees / am @word-needed(a)
    who-someone-is.3:
      say: S he=he | V is=be@be-for-identity(is) | C a=INDEFINITE teacher=teacher .
      not: is a teacher > a teacher is @complement-after-verb / a teacher @word-needed(is) / am a teacher @verb-agrees
    who-someone-is.4:
      say: S we=we | V are=be@verb-agrees | C neighbors=neighbor+PLURAL@plural-form .
      not: are neighbors > neighbors @word-needed(are) / is neighbors @verb-agrees / are a neighbors @word-not-needed(a)
    who-someone-is.5:
      say: S you=you | V are=be@verb-agrees | C an=INDEFINITE@form-by-next-sound(an) artist=artist !
      not: are an > is an @verb-agrees / an @word-needed(are) / are a @form-by-next-sound(an)
    story.1:
      say: S Tom=tom and=and Mia=mia | V are=be | C neighbors=neighbor .
    story.2:
      say: S Tom=tom | V cooks=cook | O a=INDEFINITE fish=fish .
    story.3:
      say: S Mia=mia | V opens=open | O the=DEFINITE window=window .
    story.4:
      say: S a=INDEFINITE cat=cat | V steals=steal | O the=DEFINITE fish=fish !
    story.5:
      say: S Tom=tom and=and Mia=mia | V laugh=laugh .
    story.6:
      say: S they=they | V eat=eat | O bread=bread .
    story.7:
      say: T now=now | S they=they | V are=be | C friends=friend .
  questions:
    - Who opens the window? | Mia. | Tom. | The cat.
    - What do Tom and Mia eat? | Bread. | Fish. | Apples.

daily-life:
  title: Daily life
  patterns:
    saying-when:
      name: Saying when
      shape:
        - S V O T
        - T , S V O
      notes: time-after-verb time-first present-for-habit
      forms:
        - morning → in the morning
        - Sunday → on Sundays
        - nine o'clock → at nine o'clock
        - night → at night
    saying-where:
      name: Saying where
      shape: S V P
      notes: place-after-verb place-marker(at) be-for-state(be)
      forms:
        - home → at home
        - the table → on the table
        - the bed → under the bed
  sentences:
    saying-when.1:
      say: S Nina=nina | V runs=run | T in=in@time-marker(in) the=DEFINITE morning=morning .
      also: T , S V
      not: in the morning > the morning in @word-before-noun(in) / at the morning / on the morning @time-marker(in)
    saying-when.2:
      say: S I=i | V work=work | T today=today .
      also: T S V
      not: today > in today @word-not-needed(in) / at today @word-not-needed(at) / the today @word-not-needed(the)
    saying-when.3:
      say: S the=DEFINITE bank=bank | V opens=open | T at=at@time-marker(at) nine=nine [ o'clock=oclock ] .
      also: T , S V
      not: at nine o'clock > nine o'clock at @word-before-noun(at) / in nine o'clock / on nine o'clock @time-marker(at)
    saying-when.4:
      say: S we=we | V play=play | O soccer=soccer | T on=on@time-marker(on) Sundays=sunday+PLURAL .
      also:
        - T , S V O
        - we play soccer Sundays.
        - Sundays we play soccer.
      not: soccer on Sundays > on Sundays soccer @object-after-verb / soccer in Sundays / soccer at Sundays @time-marker(on)
    saying-when.5:
      say: S he=he | V writes=write | T at=at@time-marker(at) night=night .
      also: T , S V
      not: at night > night at @word-before-noun(at) / on night / in night @time-marker(at)
    saying-where.1:
      say: S Sara=sara | V works=work | P at=at@place-marker(at) a=INDEFINITE hospital=hospital .
      not: works at a hospital > at a hospital works @place-after-verb / works a hospital at @word-before-noun(at) / works a hospital @word-needed(at)
    saying-where.2:
      say: S I=i | V live=live | P near=near@place-marker(near) the=DEFINITE river=river .
      not: live near the river > near the river live @place-after-verb / live the river near @word-before-noun(near) / live near of the river @word-not-needed(of)
    saying-where.3:
      say: S the=DEFINITE keys=key | V are=be@be-for-state(are) | P on=on@place-marker(on) the=DEFINITE table=table .
      also: P V S
      not: are on the table > on the table are @place-after-verb / are the table on @word-before-noun(on) / is on the table @verb-agrees
    saying-where.4:
      say: S the=DEFINITE cat=cat | V sleeps=sleep | P under=under@place-marker(under) the=DEFINITE bed=bed .
      also:
        - P , S V
        - P V S
      not: under the bed > the bed under @word-before-noun(under) / under of the bed @word-not-needed(of) / under to the bed @word-not-needed(to)
    saying-where.5:
      say: S we=we | V are=be@be-for-state(are) | P at=at@place-marker(at) home=home .
      also: we are home.
      not: are at home > at home @word-needed(are) / at home are @place-after-verb / are on home @place-marker(at)
    story.1:
      say: S Omar=omar | V works=work | P at=at a=INDEFINITE school=school .
    story.2:
      say: T today=today | S he=he | V wakes_up=wake-up | Tb late=late-adv .
    story.3:
      say: S he=he | V eats=eat | O breakfast=breakfast | P on=on the=DEFINITE bus=bus .
    story.4:
      say: T at=at eight=eight o'clock=oclock | S he=he | V is=be | P in=in the=DEFINITE classroom=classroom .
    story.5:
      say: L but=but | S the=DEFINITE children=child+PLURAL | V are=be not=not | P there=there .
    story.6:
      say: S Sara=sara | V calls=call | T at=at nine=nine o'clock=oclock .
    story.7:
      say: X@address-first Omar=omar , | S today=today | V is=be | C a=INDEFINITE holiday=holiday !
  questions:
    - Where does Omar eat breakfast? | On the bus. | At home. | At school.
    - When does Sara call? | At nine o'clock. | At eight o'clock. | At night.

yes-and-no:
  title: Yes and no
  patterns:
    saying-no:
      name: Saying no
      shape:
        - S do not V O
        - S does not V O
        - S is not C
      notes: negation-with(not) helper-carries-tense(do) plain-verb-with(does)
      forms:
        - I eat → I do not eat
        - she drinks → she does not drink
        - we are → we are not
    yes-no-questions:
      name: Asking for a yes or a no
      shape:
        - do S Vb O ?
        - does S Vb O ?
        - is S P ?
      notes: verb-first-in-question helper-carries-tense(do) plain-verb-with(does)
      forms:
        - you speak → do you speak?
        - it stops → does it stop?
        - he is → is he?
  sentences:
    saying-no.1:
      say: S I=i | V do=AUXILIARY@helper-carries-tense(do) not=not@negation-with(not) eat=eat | O meat=meat .
      not: do not eat > not eat @helper-carries-tense(do) / not do eat @word-before-word(do,not) / does not eat @verb-agrees
    saying-no.2:
      say: S Mia=mia | V does=AUXILIARY@helper-carries-tense(does) not=not drink=drink@plain-verb-with(does) | O coffee=coffee .
      not: does not drink > does not drinks @plain-verb-with(does) / do not drink @verb-agrees / not drinks @helper-carries-tense(does)
    saying-no.3:
      say: X@response-first sorry=sorry , | S I=i | V do=AUXILIARY not=not@negation-with(not) understand=understand .
      also: S V , X
      not: do not > not / no @helper-carries-tense(do) / not do @word-before-word(do,not)
    saying-no.4:
      say: S we=we | V are=be not=not@negation-with(not) | C tourists=tourist .
      not: are not > not are @word-before-word(are,not) / do not / not @word-needed(are)
    saying-no.5:
      say: S the=DEFINITE phone=phone | V is=be not=not@negation-with(not) | P in=in the=DEFINITE bag=bag .
      not: is not > not is @word-before-word(is,not) / does not / not @word-needed(is)
    yes-no-questions.1:
      say: V do=AUXILIARY@helper-carries-tense(do) | S you=you | Vb speak=speak | O English=english ?
      not: do you speak > speak you / are you speak @helper-carries-tense(do) / does you speak @verb-agrees
    yes-no-questions.2:
      say: V do=AUXILIARY@helper-carries-tense(do) | S you=you | Vb need=need | O help=help-noun ?
      not: do you need > need you / are you need @helper-carries-tense(do) / do you needs @plain-verb-with(do)
    yes-no-questions.3:
      say: V does=AUXILIARY@helper-carries-tense(does) | S the=DEFINITE train=train | Vb stop=stop@plain-verb-with(does) | P here=here ?
      not: does the train stop > does the train stops @plain-verb-with(does) / do the train stop @verb-agrees / stops the train @helper-carries-tense(does)
    yes-no-questions.4:
      say: V@verb-first-in-question is=be | S Leo=leo | P at=at the=DEFINITE hotel=hotel ?
      not: is Leo > does Leo @be-for-state(is) / does Leo is @word-not-needed(does) / are Leo @verb-agrees
    yes-no-questions.5:
      say: V do=AUXILIARY@helper-carries-tense(do) | S they=they | Vb know=know | O the=DEFINITE address=address ?
      not: do they know > know they / are they know @helper-carries-tense(do) / does they know @verb-agrees
    story.1:
      say: S the=DEFINITE cat=cat | V does=AUXILIARY not=not eat=eat , | L2 and=and | S2 Mr._Silva=mr-silva | V2 calls=call | O2 Sara=sara .
      clauses: 2=main
    story.2:
      say: V does=AUXILIARY | S the=DEFINITE cat=cat | Vb need=need | O medicine=medicine ?
    story.3:
      say: X@response-first sorry=sorry , | S I=i | V do=AUXILIARY not=not know=know .
    story.4:
      say: T in=in the=DEFINITE evening=evening , | S Sara=sara | V sees=see | O Tom=tom and=and the=DEFINITE cat=cat | P in=in the=DEFINITE garden=garden .
    story.5:
      say: X@address-first Tom=tom , | V do=AUXILIARY | S you=you | Vb feed=feed | O the=DEFINITE cat=cat ?
    story.6:
      say: X@response-first yes=yes , | L and=and | S Mia=mia | V feeds=feed | O the=DEFINITE cat=cat | Xb@particle-last(too) too=also .
    story.7:
      say: X@address-first Mr._Silva=mr-silva , | S the=DEFINITE cat=cat | V does=AUXILIARY not=not need=need | O a=INDEFINITE doctor=doctor !
  questions:
    - Where does Sara see the cat? | In the garden. | Under the bed. | Near the river.
    - Who feeds the cat? | Tom and Mia. | Sara and Omar. | Leo and Nina.

family:
  title: Family
  patterns:
    having-something:
      name: Saying what you have
      shape:
        - S have O
        - S has O
        - S do not have O
      notes: have-with(have) verb-agrees
      forms:
        - I have → she has
        - she has → she does not have
    whose-it-is:
      name: Saying whose it is
      shape:
        - S V my …
        - S V Sara's …
      notes: owner-before-thing possession-with('s)
      forms:
        - Sara → Sara's
        - I → my
        - you → your
        - he → his
        - she → her
        - we → our
        - they → their
  sentences:
    having-something.1:
      say: S Tom=tom | V has=have@have-with(has) | O a=INDEFINITE dog=dog .
      not: has a dog > have a dog @verb-agrees / a dog has @object-after-verb / is have a dog @have-with(has)
    having-something.2:
      say: S I=i | V have=have@have-with(have) | O an=INDEFINITE@form-by-next-sound(an) older_brother=older-brother .
      not: have an > has an @verb-agrees / am have an @word-not-needed(am) / have a @form-by-next-sound(an)
    having-something.3:
      say: V do=AUXILIARY | S you=you | Vb have=have@have-with(have) | O children=child+PLURAL ?
      not: do you have > are you have @helper-carries-tense(do) / do you has @plain-verb-with(do) / does you have @verb-agrees
    having-something.4:
      say: S they=they | V have=have@have-with(have) | O a=INDEFINITE daughter=daughter .
      not: have a daughter > has a daughter @verb-agrees / a daughter have @object-after-verb / are have a daughter @word-not-needed(are)
    having-something.5:
      say: S we=we | V do=AUXILIARY not=not have=have@have-with(have) | O a=INDEFINITE car=car .
      not: do not have > not have / are not have @helper-carries-tense(do) / do not has @plain-verb-with(do)
    whose-it-is.1:
      say: S this=this | V is=be | C my=my@owner-before-thing family=family .
      not: my family > family my @owner-before-thing / I family @possession-with(my) / the my family @word-not-needed(the)
    whose-it-is.2:
      say: S Omar=omar | V is=be | C Sara's=sara+POSSESSIVE@possession-with('s) husband=husband .
      also: Sara's husband is Omar.
      not: Sara's husband > husband Sara's @owner-before-thing / Sara husband / Sara husband's @possession-with('s)
    whose-it-is.3:
      say: V is=be | S this=this | C your=your@owner-before-thing umbrella=umbrella ?
      not: your umbrella > umbrella your @owner-before-thing / you umbrella @possession-with(your) / the your umbrella @word-not-needed(the)
    whose-it-is.4:
      say: S her=her@owner-before-thing mother=mother | V is=be | C a=INDEFINITE nurse=nurse .
      not: her mother > mother her @owner-before-thing / she mother / hers mother @possession-with(her)
    whose-it-is.5:
      say: S our=our@owner-before-thing parents=parent+PLURAL | V have=have | O a=INDEFINITE farm=farm .
      not: our parents > parents our @owner-before-thing / we parents @possession-with(our) / ours parents @word-never-changes(our)
    story.1:
      say: S Mia=mia | V finds=find | O a=INDEFINITE photo=photo | P in=in Mr._Silva's=mr-silva+POSSESSIVE book=book .
    story.2:
      say: P in=in the=DEFINITE photo=photo , | S a=INDEFINITE young=young man=man | V is=be | Pb on=on a=INDEFINITE motorcycle=motorcycle .
    story.3:
      say: V is=be | S this=this | C your=your son=son ?
    story.4:
      say: X@response-first no=no , | S that=that | V is=be | C me=i !
    story.5:
      say: S the=DEFINITE motorcycle=motorcycle | V is=be | P in=in my=my garage=garage , | L2 and=and | S2 I=i | V2 have=have | O2 the=DEFINITE key=key .
      clauses: 2=main
    story.6:
      say: V do=AUXILIARY | S you=you | Vb have=have | O time=time | T today=today ?
    story.7:
      say: T in=in the=DEFINITE afternoon=afternoon , | S the=DEFINITE neighbors=neighbor | V see=see | O Mia=mia and=and Mr._Silva=mr-silva | P on=on the=DEFINITE motorcycle=motorcycle !
  questions:
    - Where does Mia find the photo? | In a book. | In a bag. | In the garage.
    - Who is the man in the photo? | Mr. Silva. | Mr. Silva's son. | Sara's husband.

at-home:
  title: At home
  patterns:
    describing-things:
      name: What something is like
      shape:
        - S V C
        - V S C ?
      notes: complement-after-verb word-needed(be) word-never-changes(small)
      forms: it is small → they are small
    what-is-there:
      name: Saying what is in a place
      shape:
        - there is S P
        - there are S P
        - is there S P ?
      notes: existence-with(there_is) existing-thing-after-verb verb-agrees
      forms:
        - there is a cup → there are cups
        - there is milk → there is no milk
  sentences:
    describing-things.1:
      say: S the=DEFINITE kitchen=kitchen | V is=be@word-needed(is) | C small=small .
      not: is small > small @word-needed(is) / small is @complement-after-verb / is a small @word-not-needed(a)
    describing-things.2:
      say: S the=DEFINITE water=water | V is=be@word-needed(is) | C cold=cold .
      not: is cold > cold / has cold @word-needed(is) / cold is @complement-after-verb
    describing-things.3:
      say: S your=your house=house | V is=be@word-needed(is) | C beautiful=beautiful !
      not: is beautiful > beautiful @word-needed(is) / are beautiful @verb-agrees / is a beautiful @word-not-needed(a)
    describing-things.4:
      say: V are=be | S the=DEFINITE towels=towel | C clean=clean@word-never-changes(clean) ?
      not: are the towels clean > are the towels cleans @word-never-changes(clean) / is the towels clean @verb-agrees / are clean the towels @subject-before-complement
    describing-things.5:
      say: S I=i | V am=be@word-needed(am) | C very=very@word-before-word(very,tired) tired=tired .
      not: am very tired > very tired @word-needed(am) / am tired very @word-before-word(very,tired) / is very tired @verb-agrees
    what-is-there.1:
      say: X@placeholder-subject(there) there=PLACEHOLDER | V is=be>exist@existence-with(there_is) | S@existing-thing-after-verb a=INDEFINITE tree=tree | P in=in the=DEFINITE garden=garden .
      also:
        - P , X V S
        - in the garden is a tree.
        - a tree is in the garden.
        - the garden has a tree.
      not: there is > there has / has @existence-with(there_is) / there are @verb-agrees
    what-is-there.2:
      say: X@placeholder-subject(there) there=PLACEHOLDER | V are=be>exist@existence-with(there_are) | S@existing-thing-after-verb cups=cup+PLURAL | P on=on the=DEFINITE shelf=shelf .
      also:
        - P , X V S
        - on the shelf are cups.
        - cups are on the shelf.
      not: there are > there have / have @existence-with(there_are) / there be @verb-agrees
    what-is-there.3:
      say: V is=be>exist@existence-with(there_is) | X@placeholder-subject(there) there=PLACEHOLDER | S@existing-thing-after-verb a=INDEFINITE shower=shower | P in=in the=DEFINITE bathroom=bathroom ?
      also:
        - P , V X S
        - is a shower in the bathroom?
        - has the bathroom a shower?
      not: is there > are there @verb-agrees / does there / has there @existence-with(there_is)
    what-is-there.4:
      say: X@placeholder-subject(there) there=PLACEHOLDER | V is=be>exist | S@existing-thing-after-verb no=none@absence-with(there_is_no) milk=milk | P in=in the=DEFINITE fridge=fridge .
      also:
        - P , X V S
        - no milk is in the fridge.
        - the fridge has no milk.
      not: is no > no is / has no @absence-with(there_is_no) / are no @verb-agrees
    what-is-there.5:
      say: X@placeholder-subject(there) there=PLACEHOLDER | V is=be>exist@existence-with(there_is) | S@existing-thing-after-verb a=INDEFINITE mouse=mouse | P in=in my=my room=room !
      also:
        - P , X V S
        - a mouse is in my room!
        - in my room is a mouse!
        - my room has a mouse!
      not: there is > there @word-needed(is) / there has @existence-with(there_is) / there are @verb-agrees
    story.1:
      say: S Mia's=mia+POSSESSIVE apartment=apartment | V is=be | C nice=nice , | L2 but=but | X2@placeholder-subject(there) there=PLACEHOLDER | V2 are=be>exist | S2@existing-thing-after-verb no=none chairs=chair .
      clauses: 2=main
    story.2:
      say: S today=today | V is=be | C her=her birthday=birthday , | L2 and=and | S2 she=she | V2 is=be | C2 alone=alone .
      clauses: 2=main
    story.3:
      say: T in=in the=DEFINITE evening=evening , | S she=she | V hears=hear | O a=INDEFINITE noise=noise .
    story.4:
      say: X@placeholder-subject(there) there=PLACEHOLDER | V are=be>exist | S@existing-thing-after-verb people=people | P at=at the=DEFINITE door=door !
    story.5:
      say: S they=they | V are=be | C her=her neighbors=neighbor .
    story.6:
      say: S Tom=tom | V brings=bring | O a=INDEFINITE cake=cake , | L2 and=and | S2 everyone=everyone | V2 brings=bring | O2 a=INDEFINITE chair=chair .
      clauses: 2=main
    story.7:
      say: T now=now | S the=DEFINITE apartment=apartment | V is=be | C full=full , | L2 and=and | S2 Mia=mia | V2 is=be | C2 happy=happy .
      clauses: 2=main
  questions:
    - Who is at the door? | Mia's neighbors. | Mia's parents. | Mia's older brother.
    - What does everyone bring? | A chair. | A cup. | A book.

food:
  title: Food
  patterns:
    liking-things:
      name: Saying what you like
      shape:
        - S like O
        - S does not like O
        - do S like O ?
      notes: like-with(like) no-article
      forms: I like → she likes
    wanting-and-ordering:
      name: Wanting and ordering
      shape:
        - S want O
        - S would like O , please
      notes: want-with(want) request-with(would_like)
      forms: I want → I would like
  sentences:
    liking-things.1:
      say: S I=i | V like=like@like-with(like) | O chocolate=chocolate@no-article .
      not: I like > me like / me likes @like-with(like) / I likes @verb-agrees
    liking-things.2:
      say: V do=AUXILIARY | S you=you | Vb like=like@like-with(like) | O cheese=cheese@no-article ?
      not: do you like > like you @helper-carries-tense(do) / does you like @verb-agrees / do you likes @plain-verb-with(do)
    liking-things.3:
      say: S my=my daughter=daughter | V does=AUXILIARY not=not like=like@like-with(like) | O vegetables=vegetable@no-article .
      not: does not like > does not likes @plain-verb-with(does) / not likes @helper-carries-tense(does) / do not like @verb-agrees
    liking-things.4:
      say: S we=we | V like=like@like-with(like) | O this=this restaurant=restaurant .
      not: we like > us likes @like-with(like) / we likes @verb-agrees / we like of @verb-takes-direct-object(like)
    liking-things.5:
      say: S the=DEFINITE children=child+PLURAL | V love=love@like-with(love) | O ice_cream=ice-cream@no-article .
      also: children love ice cream.
      not: love ice_cream > ice_cream love @object-after-verb / loves ice_cream @verb-agrees / love of ice_cream @verb-takes-direct-object(love)
    wanting-and-ordering.1:
      say: S I=i | V want=want@want-with(want) | O a=INDEFINITE sandwich=sandwich .
      not: want > want to @verb-takes-direct-object(want) / wants @verb-agrees / am want @word-not-needed(am)
    wanting-and-ordering.2:
      say: V do=AUXILIARY | S you=you | Vb want=want@want-with(want) | O sugar=sugar ?
      not: do you want > want you / are you want @helper-carries-tense(do) / do you wants @plain-verb-with(do)
    wanting-and-ordering.3:
      say: S she=she | V does=AUXILIARY not=not want=want@want-with(want) | O rice=rice .
      not: does not want > does not wants @plain-verb-with(does) / not wants @helper-carries-tense(does) / do not want @verb-agrees
    wanting-and-ordering.4:
      say: S I=i | V would=CONDITIONAL@request-with(would_like) like=like>want | O a=INDEFINITE salad=salad , | X@courtesy-last please=please .
      also:
        - X , S V O
        - I would like a salad.
      not: would like > like would @word-before-word(would,like) / would likes / would to like @plain-verb-with(would)
    wanting-and-ordering.5:
      say: S we=we | V would=CONDITIONAL@request-with(would_like) like=like>want | O juice=juice , | X@courtesy-last please=please .
      also:
        - X , S V O
        - we would like juice.
      not: would like > would liking / would to like @plain-verb-with(would) / like would @word-before-word(would,like)
    story.1:
      say: S Sara=sara | V is=be | C hungry=hungry | L2 and=and | V2 wants=want | O2 soup=soup .
      clauses: 2=main
    story.2:
      say: S Omar=omar | V cooks=cook , | L2 but=but | S2 his=his soup=soup | V2 is=be | C2 very=very salty=salty .
      clauses: 2=main
    story.3:
      say: V do=AUXILIARY | S you=you | Vb like=like | O my=my soup=soup ?
    story.4:
      say: S I=i | V like=like | O the=DEFINITE bowl=bowl .
    story.5:
      say: S Omar=omar | V tastes=taste-verb | O the=DEFINITE soup=soup | L2 and=and | V2 calls=call | O2 a=INDEFINITE restaurant=restaurant .
      clauses: 2=main
    story.6:
      say: S we=we | V would=CONDITIONAL like=like>want | O a=INDEFINITE pizza=pizza , | X@courtesy-last please=please .
    story.7:
      say: S the=DEFINITE waiter=waiter | T@frequency-before-verb already=already | V knows=know | O their=their address=address .
  questions:
    - What does Sara like? | The bowl. | The soup. | The bread.
    - What does Omar order? | A pizza. | A salad. | Rice.

shopping:
  title: Shopping
  patterns:
    what-kind:
      name: Saying what kind
      shape:
        - S V a white …
        - S V new …
      notes: adjective-before-noun word-never-changes(new)
      forms:
        - a shirt → a white shirt
        - a new shoe → new shoes
    counting-and-amounts:
      name: Counting and amounts
      shape:
        - S V three …
        - S V two bottles of …
      notes: word-before-noun(three) plural-form
      forms:
        - one egg → six eggs
        - stores → many stores
        - money → a little money
  sentences:
    what-kind.1:
      say: S I=i | V want=want | O a=INDEFINITE white=white@adjective-before-noun shirt=shirt .
      not: a white shirt > a shirt white @adjective-before-noun / white a shirt @word-before-word(a,white) / a white of shirt @word-not-needed(of)
    what-kind.2:
      say: S Nina=nina | V needs=need | O new=new@adjective-before-noun shoes=shoe .
      not: new shoes > shoes new @adjective-before-noun / news shoes @word-never-changes(new) / a new shoes @word-not-needed(a)
    what-kind.3:
      say: V do=AUXILIARY | S you=you | Vb have=have | O a=INDEFINITE big=big@adjective-before-noun box=box ?
      not: a big box > a box big / box a big @adjective-before-noun / big a box @word-before-word(a,big)
    what-kind.4:
      say: S she=she | V likes=like | O the=DEFINITE red=red@adjective-before-noun dress=dress .
      not: the red dress > dress the red / the dress the red @adjective-before-noun / red the dress @word-before-word(the,red)
    what-kind.5:
      say: S that=that | V is=be | C a=INDEFINITE good=good@adjective-before-noun price=price .
      also: that price is good.
      not: a good price > a price good @adjective-before-noun / good a price @word-before-word(a,good) / a well price @word-for-this-sense(good,well)
    counting-and-amounts.1:
      say: S Tom=tom | V buys=buy | O three=three@word-before-noun(three) tomatoes=tomato+PLURAL@plural-form .
      not: three tomatoes > three tomato @plural-form / tomatoes three @word-before-noun(three) / three of tomatoes @word-not-needed(of)
    counting-and-amounts.2:
      say: S we=we | V need=need | O six=six@word-before-noun(six) eggs=egg+PLURAL@plural-form .
      not: six eggs > six egg @plural-form / eggs six @word-before-noun(six) / six of eggs @word-not-needed(of)
    counting-and-amounts.3:
      say: S I=i | V would=CONDITIONAL like=like>want | O two=two bottles=bottle+PLURAL@plural-form of=of@word-needed(of) water=water .
      also: I would like two water bottles.
      not: two bottles of > two bottle of @plural-form / two bottles @word-needed(of) / bottles two of @word-before-noun(two)
    counting-and-amounts.4:
      say: X@placeholder-subject(there) there=PLACEHOLDER | V are=be>exist | S@existing-thing-after-verb many=many@word-before-noun(many) stores=store+PLURAL@plural-form | P on=on this=this street=street .
      also:
        - P , X V S
        - on this street are many stores.
        - many stores are on this street.
      not: many stores > many store @plural-form / much stores @word-for-this-sense(many,much) / many of stores @word-not-needed(of)
    counting-and-amounts.5:
      say: S I=i | V have=have | O a_little=a-little@word-before-noun(a_little) money=money .
      not: a_little money > a_few money @word-for-this-sense(a_little,a_few) / a_little moneys @word-never-changes(money) / a_little of money @word-not-needed(of)
    story.1:
      say: S Leo=leo | V wants=want | O a=INDEFINITE new=new coat=coat .
    story.2:
      say: S he=he and=and Mia=mia | V are=be | P in=in an=INDEFINITE expensive=expensive store=store .
    story.3:
      say: S Leo=leo | V tries_on=try-on | O five=five black=black coats=coat+PLURAL and=and four=four blue=blue coats=coat+PLURAL .
    story.4:
      say: S he=he | V does=AUXILIARY not=not like=like | O these=this+PLURAL coats=coat .
    story.5:
      say: T then=then | S he=he | V sees=see | O a=INDEFINITE brown=brown coat=coat | P on=on a=INDEFINITE chair=chair .
    story.6:
      say: S I=i | V want=want | O this=this beautiful=beautiful coat=coat !
    story.7:
      say: X@address-first Leo=leo , | S that=that | V is=be | C your=your old=old coat=coat .
  questions:
    - How many black coats does Leo try on? | Five. | Four. | Two.
    - Which coat does Leo like? | His old coat. | A blue coat. | Mia's coat.

getting-to-know-you:
  title: Getting to know you
  patterns:
    asking-what-who:
      name: Asking what and who
      shape:
        - what do S Vb ?
        - what is S ?
        - who V O ?
      notes: question-word-first verb-after-question-word
      forms:
        - you study → what do you study?
        - it means → what does it mean?
        - she has → who has?
    asking-where-when:
      name: Asking where and when
      shape:
        - where do S Vb ?
        - when does S Vb ?
        - where is S ?
      notes: question-word-first verb-after-question-word subject-after-verb-in-question
      forms:
        - you live → where do you live?
        - it starts → when does it start?
        - it is → where is it?
  sentences:
    asking-what-who.1:
      say: O@question-word-first what=what | V do=AUXILIARY@helper-carries-tense(do) | S you=you | Vb study=study ?
      not: what do you study > what you study / what study you @helper-carries-tense(do) / do you study what @question-word-first
    asking-what-who.2:
      say: C@question-word-first what=what | V is=be | S your=your name=name ?
      not: what is your name > what your name is @verb-after-question-word / how is your name @word-for-this-sense(what,how) / what your name @word-needed(is)
    asking-what-who.3:
      say: C@question-word-first who=who | V is=be | S that=that tall=tall woman=woman ?
      not: who is > is who @question-word-first / who @word-needed(is) / who are @verb-agrees
    asking-what-who.4:
      say: O@question-word-first what=what | V does=AUXILIARY@helper-carries-tense(does) | S this=this word=word | Vb mean=mean ?
      not: does this word mean > means this word / this word means @helper-carries-tense(does) / does this word means @plain-verb-with(does)
    asking-what-who.5:
      say: S@question-word-first who=who | V has=have | O a=INDEFINITE question=question ?
      not: who has > who have @verb-agrees / who is has @word-not-needed(is) / has who @question-word-first
    asking-where-when.1:
      say: P@question-word-first where=where | V do=AUXILIARY@helper-carries-tense(do) | S you=you | Vb live=live ?
      not: where do you live > where you live / where are you live @helper-carries-tense(do) / do you live where @question-word-first
    asking-where-when.2:
      say: T@question-word-first when=when | V does=AUXILIARY@helper-carries-tense(does) | S the=DEFINITE party=party | Vb start=start ?
      not: does the party start > starts the party @helper-carries-tense(does) / does the party starts @plain-verb-with(does) / do the party start @verb-agrees
    asking-where-when.3:
      say: P@question-word-first where=where | V is=be | S the=DEFINITE restroom=restroom ?
      not: is the restroom > the restroom is @verb-after-question-word / the restroom / does the restroom @word-needed(is)
    asking-where-when.4:
      say: T@question-word-first when=when | V does=AUXILIARY@helper-carries-tense(does) | S the=DEFINITE library=library | Vb close=close ?
      not: does the library close > closes the library / the library close @helper-carries-tense(does) / does the library closes @plain-verb-with(does)
    asking-where-when.5:
      say: P@question-word-first where=where | V are=be | S our=our guests=guest ?
      not: are our guests > our guests are @verb-after-question-word / is our guests @verb-agrees / do our guests @word-needed(are)
    story.1:
      say: S Leo=leo | V talks=talk | M with=with a=INDEFINITE woman=woman | P on=on the=DEFINITE train=train .
    story.2:
      say: P where=where | V do=AUXILIARY | S you=you | Vb work=work ?
    story.3:
      say: S I=i | V work=work | P in=in an=INDEFINITE office=office | Pb near=near the=DEFINITE old=old bridge=bridge .
    story.4:
      say: S my=my younger_sister=younger-sister | V works=work | P there=there | X@particle-last(too) too=also , | L2 and=and | S2 her=her boss=boss | V2 is=be | C2 very=very strict=strict !
      clauses: 2=main
    story.5:
      say: C what=what | V is=be | S your=your younger_sister's=younger-sister+POSSESSIVE name=name ?
    story.6:
      say: S her=her name=name | V is=be | C Mia=mia .
    story.7:
      say: S I=i | V am=be | C her=her very=very strict=strict boss=boss .
  questions:
    - Where is the office? | Near the bridge. | Near the library. | Near the hotel.
    - Who is the woman on the train? | Mia's boss. | Mia's doctor. | Mia's neighbor.

in-town:
  title: In town
  patterns:
    going-and-coming:
      name: Going to and coming from a place
      shape:
        - S V to …
        - S V from …
        - S V from … to …
      notes: destination-marker(to) source-marker(from) place-after-verb
      forms: I go → he goes
    giving-instructions:
      name: Giving instructions
      shape:
        - V O , please
        - do not V O
      notes: command-form verb-first-in-command negative-command-with(do_not)
      forms:
        - you wait → wait!
        - you forget → do not forget!
  sentences:
    going-and-coming.1:
      say: S Tom=tom | V goes=go | P to=to@destination-marker(to) the=DEFINITE market=market .
      also: Tom goes to market.
      not: to the market > the market / at the market @destination-marker(to) / the market to @word-before-noun(to)
    going-and-coming.2:
      say: S this=this train=train | V comes=come | P from=from@source-marker(from) Paris=paris .
      not: from Paris > Paris from @word-before-noun(from) / of Paris / Paris @source-marker(from)
    going-and-coming.3:
      say: V does=AUXILIARY | S this=this bus=bus | Vb go=go | P to=to@destination-marker(to) the=DEFINITE airport=airport ?
      not: go to > go / go at @destination-marker(to) / goes to @plain-verb-with(does)
    going-and-coming.4:
      say: S we=we | V go=go | P to=to@destination-marker(to) the=DEFINITE beach=beach | T on=on Saturdays=saturday+PLURAL .
      also:
        - T , S V P
        - S V T P
        - we go to the beach Saturdays.
        - Saturdays we go to the beach.
      not: go to the beach > go the beach @destination-marker(to) / to the beach go @place-after-verb / go the beach to @word-before-noun(to)
    going-and-coming.5:
      say: S I=i | V walk=walk | P from=from@source-marker(from) the=DEFINITE station=station | Pb to=to@destination-marker(to) the=DEFINITE office=office .
      also:
        - S V Pb P
        - P , S V Pb
      not: from the station > of the station / since the station @source-marker(from) / the station from @word-before-noun(from)
    giving-instructions.1:
      say: V open=open+IMPERATIVE@command-form | O the=DEFINITE door=door , | X@courtesy-last please=please .
      also: X V O
      not: open the door > the door open @verb-first-in-command / to open the door / opens the door @command-form
    giving-instructions.2:
      say: V turn=turn+IMPERATIVE@command-form | P right=right-direction | Pb at=at the=DEFINITE corner=corner .
      also: Pb , V P
      not: turn > to turn / turns / turning @command-form
    giving-instructions.3:
      say: V look=look+IMPERATIVE@command-form | O at=at@verb-takes-preposition(look,at) the=DEFINITE map=map .
      not: look at > look @verb-takes-preposition(look,at) / looks at / looking at @command-form
    giving-instructions.4:
      say: V do=AUXILIARY@negative-command-with(do_not) not=not forget=forget+IMPERATIVE | O your=your ticket=ticket !
      not: do not forget > not forget / no forget / does not forget @negative-command-with(do_not)
    giving-instructions.5:
      say: V wait=wait+IMPERATIVE@command-form | P here=here , | X@courtesy-last please=please .
      also: X V P
      not: wait > to wait / waits / waiting @command-form
    story.1:
      say: S Mia=mia | V goes=go | P to=to the=DEFINITE park=park | M with=with Tom's=tom+POSSESSIVE dog=dog .
    story.2:
      say: S she=she | V forgets=forget | O the=DEFINITE way=way-route home=home | L2 and=and | V2 calls=call | O2 Tom=tom .
      clauses: 2=main
    story.3:
      say: V do=AUXILIARY not=not worry=worry+IMPERATIVE , | V2 follow=follow+IMPERATIVE | O2 the=DEFINITE dog=dog .
      clauses: 2=main
    story.4:
      say: S the=DEFINITE dog=dog | V runs=run | P from=from the=DEFINITE park=park | Pb to=to the=DEFINITE market=market .
    story.5:
      say: P there=there | S the=DEFINITE dog=dog | V sits=sit | L2 and=and | V2 looks=look | O2 at=at a=INDEFINITE big=big bone=bone .
      clauses: 2=main
    story.6:
      say: S Mia=mia | V waits=wait | T@duration-after-verb ten=ten minutes=minute | L2 and=and | T2 then=then | V2 buys=buy | O2 the=DEFINITE bone=bone .
      clauses: 2=main
    story.7:
      say: T now=now | S the=DEFINITE dog=dog | V remembers=remember | O the=DEFINITE way=way-route home=home !
  questions:
    - Where does the dog run? | To the market. | To the station. | To the beach.
    - What does Mia buy? | A bone. | A map. | A ticket.

free-time:
  title: Free time
  patterns:
    being-able:
      name: Saying what you can do
      shape:
        - S can V O
        - S cannot V
        - can S Vb ?
      notes: ability-with(can) plain-verb-with(can) word-never-changes(can)
      forms:
        - he swims → he can swim
        - can → cannot
    how-often:
      name: Saying how often
      shape:
        - S T V O
        - S V O T
      notes: frequency-before-verb time-after-verb present-for-habit
      forms:
        - I read → I often read
        - I read → I read every day
  sentences:
    being-able.1:
      say: S I=i | V can=can@ability-with(can) swim=swim .
      not: can swim > can to swim / can swimming @plain-verb-with(can) / swim can @word-before-word(can,swim)
    being-able.2:
      say: S Omar=omar | V can=can@ability-with(can) play=play-music@plain-verb-with(can) | O [ the=DEFINITE ] guitar=guitar .
      also: Omar plays the guitar.
      not: can play > can plays / can to play @plain-verb-with(can) / cans play @word-never-changes(can)
    being-able.3:
      say: V can=can@ability-with(can) | S you=you | Vb dance=dance@plain-verb-with(can) ?
      not: can you dance > can you to dance / can you dancing @plain-verb-with(can) / can dance you @subject-after-verb-in-question
    being-able.4:
      say: S my=my father=father | V cannot=can+not@negation-with(cannot) sing=sing@plain-verb-with(cannot) .
      not: cannot sing > cannot sings / cannot to sing @plain-verb-with(cannot) / sing cannot @word-before-word(cannot,sing)
    being-able.5:
      say: S we=we | V can=can@ability-with(can) come=come | T tomorrow=tomorrow .
      also: T S V
      not: can come > can to come / can coming @plain-verb-with(can) / come can @word-before-word(can,come)
    how-often.1:
      say: S Leo=leo | T@frequency-before-verb often=often | V travels=travel@present-for-habit .
      also:
        - S V T
        - T S V
      not: often travels > often travel @verb-agrees / often traveling @present-for-habit / in often travels @word-not-needed(in)
    how-often.2:
      say: S I=i | V read=read@present-for-habit | T every=every day=day .
      also: T S V
      not: every day > day every @word-before-noun(every) / every days @number-takes-form(every,SINGULAR) / at every day @word-not-needed(at)
    how-often.3:
      say: S we=we | T@frequency-before-verb sometimes=sometimes | V watch=watch | O old=old movies=movie .
      also:
        - T S V O
        - S V O T
      not: sometimes watch > watch sometimes @frequency-before-verb / sometimes watching @present-for-habit / sometimes watches @verb-agrees
    how-often.4:
      say: S she=she | T@frequency-before-verb always=always | V listens=listen | O to=to@verb-takes-preposition(listen,to) music=music | P in=in the=DEFINITE car=car .
      also: P , S T V O
      not: always listens to > listens to always @frequency-before-verb / always listen to @verb-agrees / always listens @verb-takes-preposition(listen,to)
    how-often.5:
      say: S they=they | V play=play | O tennis=tennis | T@duration-after-verb once=once a=INDEFINITE>every@fixed-expression(once_a_week) week=week .
      also: T , S V O
      not: once a week > a week once / one a week / once the week @fixed-expression(once_a_week)
    story.1:
      say: S Nina=nina | T@frequency-before-verb often=often | V goes=go | P to=to the=DEFINITE river=river , | L2 but=but | S2 she=she | V2 cannot=can+not swim=swim .
      clauses: 2=main
    story.2:
      say: S Mr._Silva=mr-silva | V swims=swim | P there=there | T every=every morning=morning .
    story.3:
      say: V can=can | S you=you | Vb teach=teach | O me=i ?
    story.4:
      say: 'X@response-first yes=yes , | L but=but | S I=i | V need=need | O help=help-noun | Xb@particle-last(too) too=also : | S2 I=i | V2 cannot=can+not send=send | O2 photos=photo .'
      clauses: 2=main
    story.5:
      say: S they=they | V practice=practice-verb | M together=together | T every=every Saturday=saturday .
    story.6:
      say: T now=now | S Nina=nina | V can=can swim=swim .
    story.7:
      say: L and=and | S Mr._Silva=mr-silva | V sends=send | O twenty=twenty photos=photo of=of his=his cat=cat | T every=every day=day !
  questions:
    - How often do Nina and Mr. Silva practice together? | Every Saturday. | Every morning. | Every Sunday.
    - What is in Mr. Silva's photos? | His cat. | His garden. | The river.
