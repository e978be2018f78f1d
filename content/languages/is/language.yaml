name: Íslenska
tag: is-IS
direction: ltr
spacing: words
capitals: standard
alphabet: a-z áðéíóúýþæö
quotes: „ “
readings: none
dictionary: is
accepted-words: >-
  Anki Leós Mía Míu Novak Premium Silva Tom Toms afmælisköku afmæliskökunni afturbeygt aldingarðsins ananasinn
  andlagsins appi appinu appið appsins atviksmynd auglýsingaherferðinni aukasetning aukasetningar aukasetningu aukateppi
  aðalatburðinum aðalatburðurinn aðalsetning aðalsetningarinnar aðalsetningin aðalsetningu aðalsetningunni biddu birgi
  blanda brúðarkjóll brúðkaupsafmælið burðarvirki bændafjölskyldu dauðlanga djasstónleikunum drambsömu dúndra
  eftirréttina eftirrétturinn eignarendingu eignarmynd eldhúsloftið endurgreiðum endurskrifar fagmál ferjusiglinga
  ferðahandbók ferðahandbókina fiskipottrétt fiskrétt fjallvegurinn fjárfestarnir fjóluvönd fljótfærnislegri flughræddur
  flækingskettling forgrunn frakka frakkar frakki frakkinn framhaldsstig frumlagi frumlaginu frumlagið frumlagsins
  fulllært fulllærð fylgiorð fylgiorðin fylgiorðum gerandafall gerandann gerandanum gerundium gervifrumlag
  graskersplantan grátbáðu gítarsnilling gölluðu hanna heimsending heimsendingin hjólreiðamönnum hlustunaræfingar
  hrelling hreyfingarsagnir hríðfalla hugvitssamlegur hvatningarháttur hárgreiðslumaður háskólanemarnir hávaðasamur
  innborguninni innifela innskráning innskráningar járnsvölum kanóinn karlkynsorði kekkjalaus kk kryddum kurteisisorð
  kurteisisorðið kvenhetjan kvenhetjunnar kvenhetjunni kvenkynsendingu kvenkynsorði kvk kyrrsetustörfum kálsúpunni
  lautarferð lautarferðinni leigusalinn lestarstöð lestarstöðina loftlausa lykilorðinu magnorðið matargagnrýnandi
  matreiðslukeppni metsala minjagripirnir miðaldakastala mállíkan mállíkana mállíkön mánaðargreiðslurnar mánaðarlegur
  mælandans móðurmálshafi nafnorðaflokkur neitunarsögn niðurníddur nostur nostursamur notkunarmælingar notkunarskilmálar
  námsleiðina núliðin núliðinni núllstilla nútímabyggingarlist ofmetur orðabókarmynd paraðu persónuvernd
  persónuverndarstefna pottréttur prufutímanum regnkápa rútínu safnritinu safnvörðurinn sagnfylling samningsskyldur
  samviskusamri setningakraftur siðlegur sjávarsíða skildagatíð skissa skissubók skissuna skriffinnskulegur skrælir
  skólatónleikana skýjaafrit smákaka smáplanta smáplantan snekkja spurnarliðurinn stafsetningarvillur steikarpanna
  steikarpönnunni stressandi strætóbílstjórinn stundvísir svartsýnismaður svefnskortur sviptifall sáttfúsari
  sætisnúmerið síðarnefndur sólundum súpukeppninni talgervilsins talhraði talningarorð talæfingar tedrykkja tedrykkjan
  tengiorð tengiorðið tengiorðs tengisérhljóð tilvitnunarorð tilvísunarorðs tilvísunarsetning tilvísunarsetningin
  tilvísunarsetningu tilvísunarsetningunni tregafullur tungumálapar tímaliður tímaorð tómatsúpu
  tónfallið túlípani uppbyggðir uppfærðu upprifjunum uppáhaldsbók uppáhaldsbókina varapott varfærnar verknaðarheiti
  verslunarstjóranum verðlaunapeningnum verðlaunapeningur vespa veðurfræðilegur veðurspána villiblóm villts vistaðrar
  vitsmunalegur viturlegur viðbótarvextir viðskeytt vísindakona vísindakonurnar yfirborðskenndur yfirfarin áherslulaus
  áhersluorð ársáskrift ásökunarorðs æfingadagar íhuguðum óafsakanlegri óafsakanlegur ólokin ómerkjanleg ómerkjanlegur
  ónærgætinn ónærgætið óræðs óskháttur ótiltekið óundirbúnu öryggisreglunum útdráttinn útgangspunkturinn útprentað
  útsettara útsettur þolandann þolandanum þrífum þáliðin
reviews: 1
order:
  any=who,what,which,whose,where,where-to,where-from,when,why,how,how-many,how-much,how-long: question-word-first
  any=RELATIVE,where-link: relative-after-noun
  S=PLACEHOLDER: placeholder-subject(það)
  S: thing-after-experiencer subject-after-verb-in-question subject-after-verb-second subject-first subject-before-verb subject-after-verb subject-before-complement
  V=exist: verb-first-in-question verb-before-new-subject
  V: verb-first-in-command verb-first-in-question verb-after-question-word verb-first-after-clause verb-second verb-after-subject verb-after-experiencer verb-after-linker verb-first-no-subject verb-after-opener verb-before-object verb-before-clause
  Vb: second-verb-follows
  O: object-after-receiver object-before-receiver object-after-verb object-after-subject
  R: receiver-before-object receiver-after-object receiver-after-verb
  C: complement-after-object complement-after-verb complement-first complement-after-subject
  E: experiencer-first experiencer-before-verb subject-after-verb-in-question subject-after-verb-second experiencer-after-verb
  T=often,always,never,sometimes,ever,already,still,yet,usually,seldom,rarely,normally,generally: frequency-after-verb
  T: time-first time-after-verb time-before-verb
  P: place-first place-before-time place-after-verb place-after-subject place-before-verb
  M=than: standard-after-adjective
  M: manner-first manner-after-object detail-after-description detail-before-description manner-after-verb manner-before-verb
  L: linker-between-clauses linker-opens-sentence linker-first linker-after-verb
  X=PLACEHOLDER: placeholder-subject(það)
  X=not: negation-after-verb negation-first negation-before-denied negation-before-verb
  X=please: courtesy-last courtesy-before-verb
  X=yes,no,sorry,excuse-me,thank-you,congratulations: response-first
  X=mia,ms-novak,nina,sara,leo,mr-silva,omar,tom: address-first address-last
  X=probably,perhaps,unfortunately,of-course,admittedly,frankly,with-all-due-respect: comment-first
  X: adverb-after-verb adverb-before-verb
