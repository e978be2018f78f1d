labels:
  DEFINITE: tiyak
  INDEFINITE: di-tiyak
  SINGULAR: isahan
  PLURAL: maramihan
  DUAL: dalawahan
  MASCULINE: panlalaki
  FEMININE: pambabae
  NEUTER: walang kasarian
  COMMON_GENDER: karaniwang kasarian
  ANIMATE: may buhay
  INANIMATE: walang buhay
  NOUN_CLASS: uri ng pangngalan
  CLASSIFIER: salitang pambilang
  FIRST_PERSON: unang panauhan
  SECOND_PERSON: ikalawang panauhan
  THIRD_PERSON: ikatlong panauhan
  INCLUSIVE: kasama ang kausap
  EXCLUSIVE: di-kasama ang kausap
  SUBJECT: simuno
  OBJECT: layon
  TOPIC: paksa
  FOCUS: pokus
  EMPHASIS: diin
  CONTRAST: pagkakaiba
  NOMINATIVE: nominatibo
  ACCUSATIVE: akusatibo
  GENITIVE: henitibo
  DATIVE: datibo
  INSTRUMENTAL: instrumental
  LOCATIVE: lokatibo
  PREPOSITIONAL: preposisyonal
  ABLATIVE: ablatibo
  VOCATIVE: pantawag
  PARTITIVE: partitibo
  ERGATIVE: tagaganap
  OBLIQUE: di-tuwiran
  COMITATIVE: kasama
  ABESSIVE: nang wala
  INESSIVE: sa loob
  ELATIVE: mula sa loob
  ILLATIVE: papasok sa
  ADESSIVE: nasa, sa may
  ALLATIVE: patungo sa
  SUPERESSIVE: sa ibabaw
  SUBLATIVE: patungo sa ibabaw
  DELATIVE: mula, tungkol sa
  ESSIVE: bilang
  TRANSLATIVE: nagiging
  TERMINATIVE: hanggang
  POSSESSIVE: paari
  CONSTRUCT: nakaugnay na pangngalan
  EZAFE: patinig na pang-ugnay
  PRESENT: pangkasalukuyan
  PAST: pangnagdaan
  FUTURE: panghinaharap
  PERFECT: perpekto
  PAST_PERFECT: mas naunang nagdaan
  IMPERFECT: patuloy na pangnagdaan
  AORIST: payak na pangnagdaan
  PROGRESSIVE: nagaganap
  HABITUAL: nakagawian
  PERFECTIVE: naganap
  IMPERFECTIVE: nagaganap o nauulit
  EXPERIENTIAL: naranasan na
  RESULTATIVE: resulta
  DURATIVE: patuloy na kalagayan
  CHANGE_OF_STATE: bagong kalagayan
  DIRECTIONAL: direksiyon
  INDICATIVE: indikatibo
  SUBJUNCTIVE: subhuntibo
  CONDITIONAL: kondisyonal
  IMPERATIVE: pautos
  JUSSIVE: di-tuwirang pautos
  OPTATIVE: pahiling
  VOLITIONAL: balak
  NECESSITATIVE: pangangailangan
  POTENTIAL: kakayahan
  EVIDENTIAL: nabalitaan o nahinuha
  PRESUMPTIVE: palagay
  INFINITIVE: pawatas
  SUPINE: supino
  STEM: salitang-ugat
  PARTICIPLE: pandiwari
  GERUND: herundiyo
  CONVERB: pandiwang pang-ugnay
  VERBAL_NOUN: pangngalang-diwa
  ATTRIBUTIVE: anyong panlarawan
  ADVERBIAL: anyong pang-abay
  PASSIVE: balintiyak
  CAUSATIVE: pagpapagawa
  REFLEXIVE: sa sarili
  RECIPROCAL: sa isa't isa
  APPLICATIVE: para sa iba
  ACTOR_VOICE: pokus sa tagaganap
  OBJECT_VOICE: pokus sa layon
  LOCATIVE_VOICE: pokus sa direksiyon
  COMPARATIVE: pahambing
  SUPERLATIVE: pasukdol
  FAMILIAR: pamilyar
  POLITE: magalang
  HONORIFIC: may pagpipitagan
  HUMBLE: mapagkumbaba
  SOFTENER: pampalumanay
  QUESTION: pananong
  RELATIVE: pamanggit
  LINKER: pang-angkop
  QUOTATIVE: pananda ng sinabi
  NOMINALIZER: bumubuo ng pangngalan
  NEGATIVE: pananggi
  AUXILIARY: pantulong na pandiwa
  COPULA: pangawing
  PLACEHOLDER: panghalili
  IMPERSONAL: walang panauhan
  PARTICLE: kataga
  PART: kabilang bahagi

notes:
  subject-first: Karaniwang nasa unahan ng sugnay ang simuno, kaya alam agad ng kausap kung sino o ano ang tinutukoy.
  subject-before-verb: Nauuna ang simuno sa pandiwa. Sinasabi muna kung sino o ano, saka ang ginagawa.
  subject-after-verb-second: Kapag iba ang nasa unahan ng pangungusap, nananatiling pangalawa ang pandiwa at napupunta sa likod nito ang simuno.
  subject-after-verb: Nauuna ang pandiwa, at sumusunod ang simuno para sabihin kung sino o ano ang tinutukoy.
  subject-after-verb-in-question: Sa tanong, napupunta ang simuno sa likod ng pandiwa, o ng pantulong na pandiwa kung mayroon.
  subject-before-complement: Banggitin muna ang tao o bagay, saka sabihin kung ano ito o ang katangian nito.
  subject-after-complement: Nauuna ang paglalarawan, at sumusunod ang tao o bagay na inilalarawan.
  new-subject-last: Inilalagay sa hulihan ang simunong bago pa sa kausap.
  existing-thing-after-verb: Para sabihing may isang bagay, unahin ang pandiwa, saka banggitin ang bagay.
  placeholder-subject: Pinupunan ng $1 ang puwesto ng simuno sa tabi ng pandiwa, pero wala itong tinutukoy.
  verb-after-subject: Sumusunod ang pandiwa sa simuno. Sinasabi muna kung sino o ano, saka ang kilos o kalagayan.
  verb-second: Sa pangunahing sugnay, pangalawa ang pandiwa, alinmang parirala ang mauna.
  verb-last: Nasa hulihan ng sugnay ang pandiwa. Nauuna rito ang sino, ano, saan at kailan.
  verb-last-after: Pagkatapos ng $1, napupunta ang pandiwa sa hulihan ng sugnay.
  verb-last-in-subclause: Sa sugnay na nakadepende sa iba, nasa hulihan ang pandiwa.
  verb-first: Karaniwang nasa unahan ng sugnay ang pandiwa. Sinasabi muna ang nangyayari, saka kung sino ang sangkot.
  verb-first-no-subject: Walang binabanggit na simuno rito, kaya puwedeng magsimula agad sa pandiwa ang sugnay.
  verb-first-after-clause: Sakop ng pambungad na sugnay ang unang puwesto, kaya kasunod agad nito ang pangunahing pandiwa.
  verb-first-in-question: Kapag nauuna ang pandiwa, hudyat ito ng tanong na masasagot ng oo o hindi.
  verb-first-in-command: Nagsisimula sa pandiwa ang utos, kaya naririnig agad ng kausap ang dapat gawin.
  verb-after-question-word: Nauuna ang pananong, at kasunod agad nito ang pandiwa.
  verb-after-opener: Panimula ang unang parirala, at sumusunod ang pandiwa para sabihin ang nangyayari.
  verb-after-linker: Nasa unahan ng sugnay ang pang-ugnay, at sumusunod ang pandiwa gaya sa karaniwang pahayag.
  verb-before-object: Nauuna ang pandiwa, saka ang mga salitang bumubuo sa kahulugan nito.
  verb-after-object: Nauuna ang mga salitang bumubuo sa kahulugan ng pandiwa, saka ang pandiwa.
  verb-before-clause: Nauuna ang pandiwa, at kasunod nito ang sugnay na bumubuo sa diwa.
  verb-before-new-subject: Kapag may ipinakikilalang bagong tao o bagay ang pangungusap, nauuna rito ang pandiwa.
  verb-before-subject-after: Kapag nagsisimula sa $1 ang sugnay, nauuna ang pandiwa sa simuno.
  verb-first-in-condition: Kapag inuna ang pandiwa, nagiging kondisyon ang sugnay na ito kahit walang pang-ugnay.
  verb-after-experiencer: Nauuna ang taong nakadarama, nangangailangan o nagtataglay, saka ang pandiwa.
  second-verb-last: Unang bahagi lang ng pandiwa ang nasa bandang unahan. Napupunta ang iba sa hulihan ng sugnay.
  second-verb-follows: Nangunguna ang unang pandiwa, at sumusunod ang bahaging bumubuo sa kahulugan nito.
  helper-before-verb: Nauuna ang pantulong na pandiwa sa pandiwang nagsasaad ng kilos.
  helper-after-verb: Nauuna ang kilos. Sumusunod ang pantulong na pandiwa para isaad ang panahon, kakayahan, pangangailangan o saloobin.
  main-verb-before-helper: Nauuna sa pantulong na pandiwa ang pandiwang nagsasaad ng kilos.
  verbs-together: Magkakatabi ang mga bahagi ng pandiwa at itinuturing na iisa.
  verbs-in-time-order: Sinusundan ng magkakasunod na pandiwa ang takbo ng pangyayari. Ang unang nangyari ang unang sinasabi.
  result-after-verb: Nauuna ang kilos, at sumusunod ang salita para sa resulta o direksiyon nito.
  object-after-verb: Sumusunod ang layon sa pandiwa. Sinasabi muna ang kilos, saka kung sino o ano ang tumatanggap nito.
  object-before-verb: Nauuna ang layon sa pandiwa. Sinasabi muna kung sino o ano ang apektado, saka ang kilos.
  object-between-verbs: Nasa pagitan ng dalawang bahagi ng pandiwa ang layon.
  object-after-subject: Karaniwang binabanggit muna ang kumikilos bago ang tao o bagay na apektado.
  object-after-receiver: Sabihin muna kung sino ang tumatanggap, saka kung ano ang tinatanggap.
  object-before-receiver: Banggitin muna ang ibinibigay, saka kung kanino o saan ito mapupunta.
  object-before-verb-with: Inuuna ng $1 ang layon sa pandiwa, na siyang nagsasabi kung ano ang ginagawa rito.
  receiver-before-object: Nauuna ang taong tumatanggap sa bagay na ibinibigay, ipinapakita o sinasabi.
  receiver-after-object: Banggitin muna ang bagay, saka ang taong tatanggap nito.
  receiver-after-verb: Sumusunod sa pandiwa ang taong pinatutungkulan ng kilos.
  receiver-before-verb: Nauuna sa pandiwa ang taong pinatutungkulan ng kilos.
  pronoun-before-verb: Nauuna sa pandiwa ang maikli at walang diing panghalip, kahit sa likod nito ilalagay ang pangngalan.
  pronoun-attached-after-verb: Sa anyong ito ng pandiwa, sumusunod at dumidikit dito ang maikling panghalip.
  pronoun-early: Alam na ang tinutukoy ng maikling panghalip, kaya nauuna ito sa mga bagong detalye.
  clitic-second: Hindi puwedeng mauna sa sugnay ang maiikli at walang diing salita. Kasunod agad ang mga ito ng unang salita o parirala.
  clitic-cluster: Dumidikit sa sinusundang salita ang maiikli at walang diing salita, at may takdang pagkakasunod-sunod ang mga ito.
  complement-after-verb: Pagkatapos ng pandiwa sinasabi kung ano ang isang tao o bagay, o kung nagiging ano ito.
  complement-before-verb: Bago ang pandiwa sinasabi kung ano ang isang tao o bagay, o kung nagiging ano ito.
  complement-after-subject: Sumusunod ang paglalarawan sa tao o bagay na inilalarawan.
  complement-first: Nasa unahan ng sugnay ang paglalarawan, dahil ito ang pangunahing gustong sabihin.
  complement-after-object: Banggitin muna ang layon, saka kung ano ito, nagiging ano ito, o ano ang tawag dito.
  topic-first: Binabanggit muna ang paksa ng pangungusap, saka ang sinasabi tungkol dito.
  topic-before-comment: Nauuna ang paksa sa sinasabi tungkol dito, kahit may ibang panimulang salita.
  subject-after-topic: Itinatakda ng paksa ang pinag-uusapan, at tinutukoy naman ng simuno kung sino o ano ang mahalaga roon.
  focus-before-verb: Nasa mismong unahan ng pandiwa ang bago o pinakamahalagang impormasyon.
  verb-after-focus: Kasunod agad ng mga salitang binibigyang-diin ang pandiwa.
  focus-last: Nauuna ang alam na, at inilalagay sa hulihan ang bago o mahalaga.
  emphasis-first: Kapag inilipat sa unahan ang parirala, nabibigyang-diin ito o naibubukod sa iba.
  experiencer-first: Nauuna ang taong nakadarama, nangangailangan o nagtataglay, kahit hindi siya ang simuno.
  experiencer-before-verb: Binabanggit muna ang tao bago ang salita para sa nadarama, kailangan o taglay niya.
  experiencer-after-verb: Nauuna ang damdamin, pangangailangan o kalagayan, saka ang taong nakararanas nito.
  thing-after-experiencer: Binabanggit muna ang tao, saka ang taglay, gusto o kailangan niya.
  doer-after-verb: Sumusunod sa pandiwa ang gumagawa ng kilos, kahit iba ang pinag-uusapan sa pangungusap.
  doer-before-verb: Nauuna sa pandiwa ang gumagawa ng kilos, kahit hindi siya ang simuno.
  time-first: Puwedeng mauna sa sugnay ang panahon, bilang tagpuan ng lahat ng kasunod.
  time-before-verb: Sabihin muna ang panahon, saka ang nangyayari o ang kalagayan.
  time-after-verb: Sumusunod sa pandiwa ang panahon, maliban kung inuuna ito bilang tagpuan.
  time-after-subject: Nasa bandang unahan ang panahon, kasunod agad ng tao o bagay na pinag-uusapan.
  time-before-place: Kapag parehong binabanggit, karaniwang nauuna ang panahon sa lugar.
  frequency-before-verb: Nauuna sa pangunahing pandiwa ang maiikling salitang nagsasabi kung gaano kadalas o kung nangyari na.
  frequency-after-verb: Sumusunod sa pandiwang may panahunan ang maiikling salitang nagsasabi kung gaano kadalas o kung nangyari na.
  duration-after-verb: Pagkatapos ng pandiwa sinasabi kung gaano katagal o ilang beses nangyayari ang isang bagay.
  place-first: Puwedeng mauna sa sugnay ang lugar, bilang tagpuan ng naroon o nangyayari doon.
  place-after-verb: Nauuna ang pandiwa, at sumusunod ang lugar para sabihin kung saan, papunta saan o mula saan.
  place-before-verb: Bago ang pandiwa sinasabi kung saan, papunta saan o mula saan.
  place-before-time: Karaniwang nauuna ang lugar sa panahon. Saan muna, saka kailan.
  place-after-subject: Banggitin muna ang tao o bagay, saka sabihin kung nasaan.
  destination-after-verb: Sumusunod sa pandiwa ang lugar na hinahantungan, bilang bunga ng kilos.
  manner-after-verb: Banggitin muna ang kilos, saka idagdag kung paano, bakit, gaano o sino ang kasama.
  manner-before-verb: Bago ang pandiwa sinasabi kung paano, bakit, gaano o sino ang kasama.
  manner-after-object: Magkasama ang pandiwa at ang layon nito, at sumusunod ang iba pang detalye.
  manner-after-subject: Dahil inalis ang pandiwa, kasunod agad ng simuno ang mga salitang nagsasabi kung paano.
  manner-first: Puwedeng mauna sa sugnay ang sanhi o kalagayan, bilang konteksto ng kasunod.
  detail-before-description: Nauuna sa paglalarawan ang mga salitang sumusukat o naglilimita rito.
  detail-after-description: Ibigay muna ang paglalarawan, saka ang mga salitang sumusukat o naglilimita rito.
  detail-between-verbs: Nasa pagitan ng dalawang bahagi ng pandiwa ang mga detalye ng kilos.
  coverb-before-verb: Paghahanda ang pariralang may $1, kaya nauuna ito sa pangunahing kilos o paglalarawan.
  standard-before-adjective: Banggitin muna ang pinaghahambingan, saka ang katangiang inihahambing.
  standard-after-adjective: Banggitin muna ang katangian, saka ang pinaghahambingan.
  comparison-first: Kapag sabay na nagbabago ang dalawang bagay, nagsisimula ang bawat bahagi sa mga salitang nagsasaad ng dagdag o bawas.
  long-phrase-last: Puwedeng ihuli ang mahabang parirala o pahabol, para manatiling buo ang pinakadiwa ng pangungusap.
  question-word-first: Nasa unahan ng sugnay ang pananong, kaya alam agad ng kausap ang itinatanong.
  question-word-in-place: Hindi lumilipat sa unahan ang pananong. Naroon ito sa puwesto ng magiging sagot.
  question-word-before-verb: Nasa mismong unahan ng pandiwa ang pananong, kung saan naroon ang diin.
  question-particle-first: Nasa unahan ng sugnay ang $1 at ginagawa itong tanong.
  question-particle-last: Hudyat ng tanong ang $1 sa hulihan. Hindi nagbabago ang ayos ng ibang salita.
  question-particle-after-focus: Bumubuo ng tanong ang $1, at kasunod agad ito ng salitang itinatanong.
  negation-before-verb: Nauuna ang pananggi sa pandiwang itinatanggi nito.
  negation-after-verb: Sumusunod ang pananggi sa pandiwang may panahunan.
  negation-before-verb-in-subclause: Sa sugnay na nakadepende sa iba, nauuna ang pananggi sa pandiwa.
  negation-before-denied: Nasa mismong unahan ng bahaging itinatanggi ang pananggi.
  negation-after-denied: Banggitin muna ang bagay o katangian, saka ito sundan ng pananggi.
  negation-first: Nasa unahan ng sugnay ang pananggi at itinatanggi nito ang kasunod.
  negation-last: Nasa hulihan ang pananggi at itinatanggi nito ang naunang sinabi.
  verb-after-negation: Nauuna ang pananggi, at sumusunod ang pandiwang itinatanggi nito.
  adverb-before-verb: Nauuna sa kilos o paglalarawan ang maikling salitang naglilimita o nagbibigay-kulay sa pahayag.
  adverb-after-verb: Sumusunod sa pandiwang may panahunan ang maikling salitang naglilimita o nagbibigay-kulay sa pahayag.
  comment-first: Puwedeng mauna ang salitang nagsasaad ng pananaw ng nagsasalita sa buong pahayag.
  particle-first: Nasa unahan ng sugnay ang $1 at ipinahihiwatig nito kung anong uri ng mensahe ang kasunod.
  particle-second: Hindi puwedeng mauna sa sugnay ang $1. Sumusunod ito sa unang salita o parirala.
  particle-last: Nasa hulihan ang $1 at binibigyang-kulay nito ang lahat ng naunang sinabi.
  particle-before-focus: Nasa mismong unahan ng mga salitang itinatampok ang $1. Mag-iiba ang kahulugan kapag inilipat ito.
  particle-after-focus: Kasunod agad ng mga salitang itinatampok ang $1. Mag-iiba ang kahulugan kapag inilipat ito.
  marker-before-verb: Nauuna sa pandiwa ang $1 para ipakita kung kailan nangyayari ang kilos o nasa anong yugto na ito.
  marker-after-verb: Sumusunod sa pandiwa ang $1 para ipakita kung tapos na, nagaganap o magaganap pa lang ang kilos.
  response-first: Nauuna ang pagbati, reaksiyon o maikling sagot, hiwalay sa kasunod na pangungusap.
  address-first: Nakukuha ang pansin ng kausap kapag inuna ang pangalan niya. Hiwalay ito sa mismong pangungusap.
  address-last: Puwedeng idagdag sa hulihan ang pangalan ng kausap kapag buo na ang mensahe.
  courtesy-before-verb: Nauuna sa pandiwa ang magalang na salita, kaya malumanay ang pakiusap sa simula pa lang.
  courtesy-last: Nagiging magalang ang buong pangungusap dahil sa magalang na salita sa hulihan.
  tag-last: Hinihingi ng maikling tanong sa hulihan ang pagsang-ayon ng kausap.
  aside-after-phrase: Sumusunod ang isiningit na puna sa mga salitang tinutukoy nito. Buo ang pangungusap kahit wala ito.
  fragment-alone: Hindi kailangang buong pangungusap ang maikling sagot o bulalas. Malinaw na sa sitwasyon ang iba.
  linker-first: Nasa unahan ng sugnay ang pang-ugnay at ipinapakita nito ang kaugnayan sa ibang bahagi.
  linker-last: Nasa hulihan ng sugnay ang pang-ugnay at ikinakabit nito ang buong sugnay sa pangungusap.
  linker-between-clauses: Nasa pagitan ng dalawang magkapantay na pahayag ang salitang ito at pinag-uugnay ang mga iyon. May sariling ayos ang bawat isa.
  linker-opens-sentence: Ikinakabit ng pang-ugnay sa unahan ang pahayag na ito sa naunang sinabi.
  linker-after-subject: Nasa loob ng sugnay ang pang-ugnay na ito, kasunod ng tao o bagay na pinag-uusapan.
  linker-after-verb: Sumusunod sa pandiwa ang pang-ugnay na ito sa halip na mauna sa sugnay.
  linker-before-verb: Nauuna ang pang-ugnay na ito sa kilos o paglalarawang ipinapasok nito.
  linker-takes-first-place: Sakop ng $1 ang unang puwesto sa sugnay, kaya kasunod agad nito ang pandiwa.
  correlative-opens-main: Binabalikan ng $1 ang naunang sugnay at ipinapasok ang ibinubunga niyon.
  relative-word-first: Nasa unahan ng sugnay na naglalarawan ang salitang tumutukoy sa pangngalan, anuman ang gamit nito roon.
  opener-first: Nasa unahan ng sugnay ang $1, anuman ang gamit nito roon, kasama ang mga salitang kaugnay nito.
  relative-after-noun: Banggitin muna ang tao o bagay. Sumusunod ang sugnay na naglalarawan dito.
  relative-before-noun: Nauuna ang buong sugnay na naglalarawan, at sumusunod ang pangngalang inilalarawan.
  clause-before-main: Nauuna ang sugnay na nagbibigay ng konteksto, saka ang pangunahing punto.
  clause-after-main: Nauuna ang pangunahing punto, at sumusunod ang sugnay na ito para ipaliwanag o buuin iyon.
  content-before-verb: Nauuna ang sinasabi, iniisip o ninanais, at sumusunod ang pandiwang naglalahad nito.
  content-after-verb: Sumusunod ang sinasabi, iniisip o ninanais sa pandiwang nagpapakilala rito.
  quotative-after-quote: Isinasara ng $1 ang iniuulat na salita o iniisip, na parang binibigkas na panipi.
  converb-before-main: Nasa hulihan ng sugnay ang pandiwang ito sa anyong pang-ugnay, hudyat na kasunod pa ang pangunahing kilos.
  infinitive-last: Nasa hulihan ng pangkat nito ang pawatas, kasunod ng lahat ng salitang kaugnay nito.
  infinitive-first: Hindi nangangailangan ng sariling simuno ang anyong ito ng pandiwa. Nauuna ito sa pangkat nito, at sumusunod ang mga detalye.
  reporting-verb-after-quote: Pagkatapos ng sinipi, nauuna ang pandiwa ng pagsasabi sa nagsalita.
  subject-after-particle: Hindi puwedeng sundan agad ng pandiwa ang $1. Nauuna ang simuno, bilang pangngalan o nakakabit na panghalip.
  verb-after-clitics: Pumupuwesto muna ang maiikli at walang diing salita, at sumusunod sa mga ito ang pandiwa.
  adjective-before-noun: Nauuna ang pang-uri sa pangngalan nito.
  adjective-after-noun: Nauuna ang pangngalan, at sumusunod ang salitang naglalarawan dito.
  word-before-noun: Nauuna ang $1 sa pangngalang kaugnay nito.
  word-after-noun: Sumusunod ang $1 sa pangngalang kaugnay nito.
  word-before-word: Kapag magkasamang ginagamit, nauuna ang $1 sa $2.
  owner-before-thing: Binabanggit muna ang may-ari, saka ang pag-aari niya.
  owner-after-thing: Binabanggit muna ang bagay, saka kung kanino ito.
  definite-known: Ipinapakita ng $1 na alam ng kausap kung aling tao o bagay ang tinutukoy.
  indefinite-new: Ipinakikilala ng $1 ang tao o bagay na hindi pa alam ng kausap.
  definite-ending: Hulapi, at hindi hiwalay na salita, ang nagpapakitang tiyak at kilala na ang tinutukoy.
  definite-for-general: Nasa anyong tiyak ang pangngalang tumutukoy sa buong uri o sa pangkalahatang ideya.
  definite-repeated: Kapag tiyak ang pangngalan, may pananda rin ng pagiging tiyak ang salitang naglalarawan dito.
  no-article: Walang pantukoy ang pangngalan kapag tungkulin, materyal o uri ang tinutukoy, at hindi isang tiyak na bagay.
  partitive-amount: Tumutukoy ang $1 sa di-tiyak na dami ng isang bagay, hindi sa kabuuan nito.
  article-agrees: Nagbabago ang anyo ng pantukoy ayon sa pangngalan nito.
  adjective-agrees: Nagbabago ang anyo ng pang-uri ayon sa tao o bagay na inilalarawan.
  adjective-ending-after: Nakadepende ang hulapi ng pang-uri sa salitang nasa unahan nito. Dito, iyon ay ang $1.
  adjective-is-verb: Puwedeng magsilbing pandiwa ang mismong pang-uri, kaya hindi na kailangan ng pangawing.
  word-agrees-with: Nakabatay sa $2 ang anyo ng $1, at nagbabago ito kapag nagbago ang salitang iyon.
  noun-gender: Ang kasarian ng $1 ay $2, at dapat umayon dito ang mga kasamang salita.
  noun-class-agrees: Kabilang sa isang uri ang pangngalang $1, at may pananda ng uring iyon ang mga salitang tumutukoy rito.
  things-plural-as-singular: Kapag mga bagay at hindi mga tao ang tinutukoy ng maramihan, nananatiling isahan ang mga salitang umaayon dito.
  plural-form: Higit sa isa ang tinutukoy, kaya nasa anyong maramihan ang salita.
  plural-with: Ipinapakita ng $1 na higit sa isa ang tinutukoy.
  word-never-changes: Sa ganitong gamit, iisa ang anyo ng $1 at hindi ito umaayon sa ibang salita.
  doubling: Ang pag-uulit ng salita ay puwedeng magpakita ng pagkakaiba-iba o dalas, o magpatindi o magpagaan ng kahulugan.
  singular-after-number: Malinaw na sa bilang o sa salitang panukat kung ilan, kaya nananatiling isahan ang pangngalan.
  number-takes-form: Kapag may $1, nasa anyong $2 ang binibilang o sinusukat.
  dual-for-two: May sariling anyo para sa eksaktong dalawang tao o bagay, na iba sa maramihan.
  classifier-needed: Sa pagbilang o pagturo sa isang bagay, magdagdag ng salitang pambilang gaya ng $1.
  classifier-for-noun: May sariling salitang pambilang ang bawat uri ng bagay. Ang $1 ay para sa $2.
  preposition-takes-case: Pagkatapos ng $1, nasa anyong $2 ang pangngalan at ang mga kasama nitong salita.
  postposition-takes-case: Sumusunod ang $1 sa pangngalan, at nasa anyong $2 ang pangngalang iyon.
  verb-takes-case: Nasa anyong $2 ang tao o bagay na bumubuo sa diwa ng $1. Sabay na pag-aralan ang dalawa.
  subject-case: Nasa anyong $1 ang simuno, kaya kita ang gamit nito saanman ito ilagay.
  object-case: Nasa anyong $1 ang tao o bagay na tumatanggap ng kilos.
  receiver-case: Nasa anyong $1 ang taong binibigyan, pinapakitaan o sinasabihan.
  owner-case: Nasa anyong $1 ang nagmamay-ari.
  experiencer-case: Nasa anyong $1 ang taong nakadarama, nangangailangan o nagtataglay.
  complement-case: Sa pandiwang ito, nasa anyong $1 ang salitang nagsasabi kung ano o nagiging ano ang isang tao.
  location-case: Para sabihin kung nasaan o saan nangyayari ang isang bagay, gamitin ang anyong $1.
  destination-case: Para sabihin kung saan papunta, gamitin ang anyong $1.
  source-case: Para sabihin kung saan nagsisimula o nanggagaling, gamitin ang anyong $1.
  means-case: Nasa anyong $1 ang kasangkapan, sasakyan o kasama sa paggawa ng isang bagay.
  time-case: Nasa anyong $1 ang ganitong pagsasaad ng panahon.
  negation-case: Sa pangungusap na patanggi, nasa anyong $1 ang bagay na wala o itinatanggi.
  address-form: May natatanging anyo ang pangalan o titulo kapag tinatawag o kinakausap ang tao.
  specific-object-marked: May pananda ang layon kapag tiyak ang tinutukoy, at wala kapag kahit alin ay puwede.
  animate-object: Iba ang pananda ng layon na tao o hayop sa pananda ng layon na bagay.
  whole-or-partial-object: Ipinapakita ng anyo ng layon kung saklaw ng kilos ang kabuuan nito, o kung bahagya lang o hindi pa tapos ang kilos.
  ergative-doer: Sa ganitong pandiwa, may natatanging pananda ang gumawa kapag tapos na ang kilos.
  topic-marker: Pananda ng paksa ng pangungusap ang $1. Tungkol doon ang natitirang bahagi.
  subject-marker: Ang $1 ay pananda ng simuno, ang kumikilos, umiiral o inilalarawan.
  object-marker: Ang $1 ay pananda ng layon, ang tao o bagay na tumatanggap ng kilos.
  receiver-marker: Ipinapakita ng $1 kung kanino napupunta o para kanino ginagawa ang isang bagay.
  place-marker: Ipinapakita ng $1 kung nasaan ang isang tao o bagay.
  action-place-marker: Ipinapakita ng $1 kung saan nagaganap ang kilos, at hindi lang kung nasaan ang isang bagay.
  destination-marker: Ipinapakita ng $1 kung saan papunta.
  source-marker: Ipinapakita ng $1 kung saan nagsisimula o nanggagaling ang isang bagay.
  time-marker: Ipinapakita ng $1 kung kailan nangyayari ang isang bagay.
  means-marker: Pananda ng ginagamit na kasangkapan, sasakyan o paraan ang $1.
  position-noun: Nagsasaad ng posisyon ang $1, at isinasama ito sa pangngalan para sabihin kung nasaan mismo ang isang bagay.
  modifier-linker: Ikinakabit ng $1 ang paglalarawan sa salitang inilalarawan.
  possession-with: Pinag-uugnay ng $1 ang may-ari at ang pag-aari niya.
  possessive-ending: Ipinapakita ng hulapi sa bagay na pag-aari kung kanino ito.
  possessive-agrees: Umaayon sa bagay na pag-aari ang salitang nagsasabi kung kanino ito.
  own-possessive: Kapag ang may-ari ang simuno ng sugnay, gamitin ang $1.
  ezafe-link: May patinig na nagkakabit sa pangngalan at sa kasunod nitong paglalarawan o may-ari.
  construct-state: Magkadugtong ang dalawang pangngalan, ang bagay muna bago ang may-ari. Ang huli lang ang puwedeng may pantukoy.
  pronoun-in-word: Nakapaloob dito sa ibang salita ang panghalip, sa halip na nakahiwalay.
  pronoun-repeats-noun: Tumutukoy ang $1 sa tao o bagay na binabanggit din sa pangungusap. Parehong ginagamit ang dalawa sa kayariang ito.
  reflexive-verb: Sa kahulugang ito, may kasamang $1 ang pandiwa, na tumutukoy pabalik sa simuno.
  inclusive-we: Parehong tumutukoy sa grupo ng nagsasalita ang dalawa. Kasama ang kausap sa $1, at hindi naman sa $2.
  verb-agrees: Nagbabago ang anyo ng pandiwa ayon sa simuno nito.
  verb-agrees-gender: Ipinapakita rin ng anyong ito ng pandiwa ang kasarian ng simuno.
  verb-agrees-with-object: Sa kayariang ito, umaayon ang pandiwa sa tumatanggap ng kilos, hindi sa gumagawa.
  verb-form-after: Pagkatapos ng $1, nasa anyong $2 ang pandiwa.
  verb-form-before: Bago ang $1, nasa anyong $2 ang pandiwa.
  plain-verb-with: Nananatili sa payak na anyo ang pandiwang kasama ng $1, at walang idinaragdag dito.
  one-verb-changes: Isang pandiwa lang sa pangkat ang nagpapakita ng panauhan at panahunan. Hindi nagbabago ang isa.
  verb-linker: Ikinakabit ng $1 ang pandiwa sa salitang pinagbabatayan nito.
  auxiliary-forms-tense: Isinasama sa pangunahing pandiwa ang pantulong na $1 para mabuo ang anyong $2.
  auxiliary-choice: May sariling pantulong ang bawat pandiwa sa pangnagdaan. Ang $1 ay gumagamit ng $2.
  helper-carries-tense: Kailangan sa tanong at pagtanggi ang pantulong na $1, na siyang nagpapakita ng panahunan sa halip na ang pangunahing pandiwa.
  negative-verb: Pandiwang pananggi ang $1. Pandiwa na ito, pananggi pa.
  negative-in-verb: Nakapaloob na sa pandiwa ang pagtanggi, kaya hindi na kailangan ng hiwalay na salita.
  negative-concord: Hindi sapat ang $1 para tumanggi. Dapat patanggi rin ang pandiwa.
  single-negative: Patanggi na ang sugnay dahil sa $1, kaya hindi na nagdaragdag ng isa pang pananggi.
  split-verb: Iisang pandiwa ang $1 na may dalawang bahagi, na puwedeng magkahiwalay sa pangungusap.
  light-verb: Isinasama ang $1 sa isa pang salita para makabuo ng isang pandiwa. Nasa salitang iyon ang kahulugan.
  compound-verb-nuance: Kapag kasunod ng ibang pandiwa, nawawala ang sariling kahulugan ng $1 at ipinapakita nito ang pagkatapos, direksiyon o kung sino ang nakikinabang.
  perfective-for-whole: Ipinapakita ng anyong ito ng pandiwa na buo at tapos na ang kilos.
  imperfective-for-ongoing: Ipinapakita ng anyong ito ng pandiwa na nagaganap o nauulit ang kilos, nang hindi tinutukoy ang katapusan nito.
  perfect-for-result: Binabalikan ng anyong ito ang nangyari na pero may halaga pa rin ngayon.
  present-for-habit: Isinasaad ng anyong ito ng pandiwa ang palaging nangyayari o ang karaniwang totoo.
  present-for-future: Nagagamit para sa hinaharap ang anyong pangkasalukuyan kapag malinaw ang panahon sa pangungusap.
  present-for-continuing: Nasa anyong pangkasalukuyan ang nagsimula na noon at nagpapatuloy pa.
  perfect-for-continuing: Nasa anyong perpekto, at hindi pangkasalukuyan, ang nagsimula na noon at nagpapatuloy pa.
  tense-matches-time: Dapat tumugma ang panahunan ng pandiwa sa panahong isinasaad ng pangungusap.
  new-situation: Ipinapakita ng $1 na nagbago ang sitwasyon at iba na ito kaysa dati.
  lasting-state: Ipinapakita ng $1 ang kalagayang nagpapatuloy matapos ang kilos na nagdulot nito.
  subjunctive-for-unreal: May natatanging anyo ang pandiwa para sa ninanais, pinagdududahan o iniisip lang, at hindi inilalahad bilang totoo.
  hearsay-form: Ipinapakita ng anyong ito ng pandiwa na narinig o nahinuha lang ito ng nagsasalita, at hindi niya nakita.
  linking-verb-form: Iniuugnay ng anyong $1 ang kilos na ito sa kasunod na pandiwa, na nagpapakita ng panahunan ng dalawa.
  motion-verb-kind: Nag-iiba ang pandiwa ng pagpunta ayon sa paraan ng pagbiyahe, o kung minsan lang ito o paulit-ulit. Dito, kailangan ang $1.
  actor-voice: Sa anyong ito ng pandiwa, ang gumagawa ng kilos ang pokus ng pangungusap.
  object-voice: Sa anyong ito ng pandiwa, ang tumatanggap ng kilos ang pokus ng pangungusap.
  transitive-pair: Ang $1 ay para sa kusang nangyayari, at ang $2 ay kapag may gumagawa nito.
  be-for-identity: Ginagamit ang $1 para sabihin kung sino o ano ang isang tao o bagay.
  be-for-state: Isinasaad ng $1 ang kalagayan o kinaroroonan ng isang tao o bagay, hindi kung ano ito.
  animate-or-thing: Gamitin ang $1 sa may buhay at ang $2 sa mga bagay.
  vowel-harmony: Umaayon ang patinig ng hulapi o kataga sa mga naunang patinig.
  form-by-next-sound: Pinipili ang anyong $1 ayon sa unang tunog ng kasunod na salita.
  form-by-previous-sound: Pinipili ang anyong $1 ayon sa huling tunog bago ito.
  stem-changes: Nagbabago pati ang loob ng $1, hindi lang ang dulo, kaya isa-isang pag-aralan ang mga anyo nito.
  contraction: Kapag nagkatabi ang $1 at $2, nagiging iisang salita ang mga ito.
  polite-you: Magalang na pantawag sa kausap ang $1, gaya sa di-kakilala o nakatatanda.
  polite-ending: Nagpapakita ng paggalang sa kausap ang $1 nang hindi binabago ang kahulugan.
  honorific-form: Nagpapakita ng paggalang sa taong pinag-uusapan ang $1. Huwag itong gamitin sa sarili.
  humble-form: Mapagkumbabang pagtukoy sa sariling panig ang $1, kaya naipapakita ang paggalang sa iba.
  kin-term-as-pronoun: Tinatawag ang tao ayon sa edad at ugnayan. Dito, $1 ang ginagamit.
  subject-in-verb: Kita na sa anyo ng pandiwa kung sino ang tinutukoy, kaya idinaragdag lang ang panghalip bilang diin.
  left-unsaid: Hindi na binabanggit ang sinuman o anumang malinaw na sa sitwasyon.
  no-verb-be: Hindi kailangan dito ng pangawing. Sapat nang pagtabihin ang dalawang bahagi para mabuo ang pahayag.
  time-from-context: Hindi nagbabago ang pandiwa ayon sa panahon. Ang mga salitang pamanahon o ang sitwasyon ang nagsasabi kung kailan.
  impersonal-no-subject: Sitwasyong walang kumikilos ang inilalarawan ng pangungusap na ito, kaya wala itong simuno.
  no-linker-needed: Magkatabi lang ang mga sugnay. Kita sa ayos at kahulugan kung paano nag-uugnay ang mga ito.
  verb-singular-before-subject: Nananatiling isahan ang pandiwang nauuna sa simuno, ilan man ang tinutukoy. Sa kasarian lang ito umaayon.
  number-opposite-gender: May hulaping pambabae ang mga bilang na tatlo hanggang sampu kapag panlalaki ang pangngalan, at wala kapag pambabae.
  subjunctive-for-future: Pagkatapos ng $1, nasa subhuntibo ang mangyayari pa lang, hindi sa karaniwang pangkasalukuyan o panghinaharap.
  form-of-word: May sariling anyo ang $1 para sa gamit na ito, ang $2.
  person-ending-on: Dito, sa $1 ikinakabit ang hulaping nagpapakita kung sino ang tinutukoy.
  subject-as-owner: Sa ganitong sugnay, may pananda ng may-ari ang simuno, at may katugmang hulaping paari ang pandiwa.
  neutral-degree-word: Nagpapahiwatig ng paghahambing ang pang-uring nag-iisa. Ginagawa itong karaniwang pahayag ng $1, na hindi laging nagpapatindi.
  sums-up-before-verb: Sinasaklaw ng $1 ang lahat ng tao, bagay o pagkakataong nabanggit bago ito, at nauuna ito sa pandiwa.
  result-reachable: Sa pagitan ng kilos at ng resulta nito, sinasabi ng $1 kung maaabot ang resultang iyon.
  verb-partner-position: Karaniwang nasa mismong unahan ng pandiwa ang unlapi o salitang katambal nito. Napupunta ito sa likod kapag may pananggi, salitang may diin o utos.
  verb-marks-definite-object: Dalawa ang pangkat ng hulapi ng pandiwa. Ang isa ay para sa tiyak na layon, at ang isa ay kapag iba ang layon o wala nito.
  word-needed: Kulang ang kayariang ito kapag wala ang $1.
  word-not-needed: Sapat na ang ibang salita, kaya sobra na ang $1.
  fixed-pair: Magkapares ang $1 at $2. Kapag ginamit ang isa, kailangan din ang isa pa.
  fixed-expression: Nakagawiang pahayag ang $1. Pag-aralan ito nang buo, nang hindi binabago ang mga salita o ang ayos.
  verb-takes-preposition: Sa pamamagitan ng $2 ikinakabit ang $1 sa bumubuo sa diwa nito. Sabay na pag-aralan ang dalawa.
  verb-takes-direct-object: Tuwirang kumukuha ng layon ang $1, at walang pang-ugnay sa pagitan.
  word-for-this-sense: Ang $1 ang kailangan sa kahulugang ito. Sa ibang sitwasyon ginagamit ang kahawig nitong $2.
  form-needed: Kailangan sa kayariang ito ang anyong $1.
  form-matches-speaker: Nakadepende ang salitang ito sa nagsasalita, halimbawa kung lalaki siya o babae.
  form-matches-listener: Dapat bumagay ang anyo sa kausap, ayon sa kasarian, bilang at kung gaano mo siya kakilala.
  negation-with: Ginagawang patanggi ng $1 ang ganitong pangungusap.
  negation-around-verb: Dalawa ang bahagi ng pananggi. Nauuna sa pandiwa ang $1, at sumusunod naman ang $2.
  question-with: Kapag idinagdag ang $1, nagiging tanong na masasagot ng oo o hindi ang pahayag.
  question-by-intonation: Puwedeng kapareho ng sa pahayag ang ayos ng tanong. Sa tono o tandang pananong lang ito nakikilala.
  question-by-alternatives: Magtanong sa pamamagitan ng pagsasama ng anyong pasang-ayon at patanggi, gaya ng $1.
  have-with: Nagsasaad ng pagkakaroon ang $1. Ang may-ari ang simuno, at ang bagay ang layon.
  have-as-existence: Para isaad ang pagkakaroon, sabihing nasa may-ari o para sa kanya ang bagay, gamit ang $1.
  existence-with: Sinasabi ng $1 na umiiral o nasa isang lugar ang isang bagay.
  absence-with: Sinasabi ng $1 na wala roon ang isang bagay, o wala nito ang isang tao.
  like-with: Sa $1, ang taong may gusto ang simuno, at ang nagugustuhan niya ang layon.
  liked-thing-is-subject: Sa $1, ang bagay na gusto ang simuno, hindi ang taong may gusto.
  want-with: Sinasabi ng $1 kung ano ang gustong makuha o gawin ng isang tao.
  command-form: Sa pag-uutos, gamitin ang anyong pautos ng pandiwa. Hindi na kailangang banggitin ang kausap.
  negative-command-with: Para sabihing huwag gawin ang isang bagay, gamitin ang $1.
  suggestion-with: Ginagamit ang $1 sa pagyayayang gawin ang isang bagay nang magkasama.
  ability-with: Sinasabi ng $1 na kayang gawin ng isang tao ang isang bagay.
  skill-or-possibility: Ang $1 ay para sa natutuhang kasanayan, at ang $2 ay para sa ipinahihintulot ng pagkakataon.
  past-with: Ipinapakita ng $1 na nangyari na ang kilos.
  past-negation-with: Para sabihing hindi nangyari ang isang bagay, gamitin ang $1.
  future-with: Ipinapakita ng $1 na mangyayari pa lang ang kilos.
  plan-with: Ipinapakita ng $1 na binabalak gawin ang kilos.
  progressive-with: Ipinapakita ng $1 na nagaganap ang kilos sa panahong tinutukoy.
  simple-form-for-progress: Saklaw rin ng karaniwang anyo ng pandiwa ang kilos na nagaganap. Mapalilinaw ito ng salitang pamanahon.
  adverb-with: Dahil sa $1, nagsasaad ng paraan ng pagkilos ang isang paglalarawan.
  comparative-with: Ipinapakita ng $1 na nakahihigit sa isang katangian ang isa kaysa sa iba.
  than-with: Pananda ng pinaghahambingan ang $1.
  superlative-with: Tinutukoy ng $1 ang nangunguna sa lahat sa isang katangian.
  equality-with: Sinasabi ng $1 na magkapantay sa isang katangian ang dalawang tao o bagay.
  necessity-with: Sinasabi ng $1 na kailangang gawin ang isang bagay.
  advice-with: Inilalahad ng $1 ang kilos bilang mabuting gawin, hindi bilang tungkulin.
  reason-with: Pananda ng dahilan ang $1. Nasa kabilang bahagi ang ipinaliliwanag nito.
  contrast-with: Pinag-uugnay ng $1 ang dalawang kaisipan kapag salungat ang ikalawa sa ipinahihiwatig ng una.
  consequence-with: Iniuugnay ng $1 ang isang pangyayari sa bunga nito.
  request-with: Dahil sa $1, nagiging magalang na pakiusap ang utos.
  experience-with: Tinutukoy ng $1 kung naranasan na kahit minsan ang isang bagay.
  already-with: Sinasabi ng $1 na nangyari na ang isang bagay, marahil nang mas maaga sa inaasahan.
  still-with: Sinasabi ng $1 na nagpapatuloy at hindi nagbabago ang sitwasyon.
  not-yet-with: Ginagamit ang $1 kapag hindi pa nangyayari ang isang bagay pero inaasahan pa rin.
  that-clause-with: Dahil sa $1, nagiging laman ng sinasabi, iniisip o nalalaman ang isang buong pahayag.
  when-with: Ipinapakita ng $1 na ang isang pangyayari ang panahon kung kailan nagaganap ang isa pa.
  relative-with: Ikinakabit ng $1 sa pangngalan ang sugnay na naglalarawan, para matukoy kung alin ito.
  relative-word-form: Umaayon ang panghalip na pamanggit sa pangngalang inilalarawan, pero batay sa gamit nito sa sariling sugnay ang kaukulan nito.
  relative-by-verb-form: Sa anyong $1 ng pandiwa, nailalarawan ng buong sugnay ang pangngalan kahit walang panghalip na pamanggit.
  relative-correlative: Sinisimulan ng $1 ang sugnay na naglalarawan, at binabalikan ito ng $2 sa pangunahing sugnay.
  condition-with: Pananda ang $1 ng kondisyong posible talagang matupad. Nasa kabilang sugnay ang resulta.
  unless-with: Ipinapakita ng $1 ang tanging pagkakataong hindi magkakatotoo ang pangunahing pahayag.
  as-long-as-with: Sinasabi ng $1 na totoo ang isang bagay hangga't totoo ang isa pa.
  background-and-event: Ipinapakita ng $1 ang nagaganap noon, at ng $2 ang nangyari habang nagaganap iyon.
  before-with: Pananda ng nahuling kilos ang $1. Nauuna rito ang pangunahing pangyayari.
  after-with: Pananda ng kilos na unang natapos ang $1. Kasunod nito ang pangunahing pangyayari.
  purpose-with: Ipinapakita ng $1 kung para saan ang kilos, ang layuning gustong maabot.
  purpose-for-other-with: Pananda ang $1 ng layuning may sariling simuno. Kumikilos ang isang tao para may ibang mangyari.
  reported-tense-shifts: Kapag iniuulat ang sinabi noon, umuurong nang isang hakbang sa nakaraan ang pandiwa.
  reported-tense-stays: Nananatili sa iniuulat na salita ang panahunang orihinal na ginamit ng nagsalita.
  indirect-question-with: Pananda ang $1 ng tanong na nasa loob ng ibang pangungusap.
  indirect-question-order: Ang tanong sa loob ng ibang pangungusap ay may ayos ng pantulong na sugnay, hindi ng tuwirang tanong.
  ask-someone-with: Pananda ang $1 ng kilos na ipinakikiusap o iniuutos sa iba.
  duration-with: Ipinapakita ng $1 kung gaano katagal ang isang bagay.
  since-with: Binibilang ng $1 ang panahon mula nang magsimula ang isang bagay hanggang ngayon.
  past-habit-with: Isinasaad ng $1 ang palaging nangyayari noon, na maaaring hindi na ngayon.
  start-stop-with: Isinasama ang $1 sa kilos para sabihing nagsisimula, nagpapatuloy o tumitigil ito.
  become-with: Ipinapakita ng $1 ang pagbabago tungo sa bagong kalagayan.
  passive-with: Sa $1, tungkol ang pangungusap sa ginagawa sa isang tao o bagay. Puwedeng hindi banggitin ang gumagawa.
  agent-with: Pananda ng gumagawa ng kilos ang $1 kapag ang tumatanggap ng kilos ang pinag-uusapan.
  people-in-general-with: Tumutukoy ang $1 sa karaniwang ginagawa ng mga tao, nang walang pinangangalanan.
  possibility-with: Inilalahad ng $1 ang isang bagay bilang posible, hindi tiyak.
  deduction-with: Pananda ang $1 ng hinuha ng nagsasalita batay sa ebidensiya.
  seeming-with: Nagsasaad ng impresyon ang $1 nang hindi sinasabing totoo nga ito.
  too-much-with: Sinasabi ng $1 na lampas sa tama ang isang bagay.
  enough-with: Sinasabi ng $1 na umaabot sa kailangan ang isang bagay.
  although-with: May kinikilalang katotohanan ang $1, pero totoo pa rin ang pangunahing pahayag sa kabila nito.
  unreal-condition-with: Pananda ang $1 ng kondisyong nasa isip lang, hindi ang totoong kalagayan.
  unreal-result-with: Ipinapakita ng $1 ang mangyayari sana kung iba ang kalagayan.
  past-form-for-unreal: Dito, layo sa katotohanan at hindi nakaraang panahon ang ipinapakita ng anyong pangnagdaan.
  wish-with: Ipinahahayag ng $1 ang hiling na sana ay iba ang kalagayan.
  unreal-past-with: Naglalarawan ang $1 ng nakaraang hindi nangyari at hindi na mababago.
  should-have-with: Binabalikan ng $1 ang tama sanang gawin, at ipinahihiwatig na iba ang nangyari.
  have-done-with: Ipinapakita ng $1 na ang simuno ang nagpapagawa, at iba ang gumagawa.
  causative-with: Ipinapakita ng $1 na pinakikilos ng isang tao o bagay ang iba.
  permission-with: Ipinapakita ng $1 na pinapayagan ang isang tao na gawin ang isang bagay.
  degree-result-with: Iniuugnay ng $1 ang tindi ng isang bagay sa ibinubunga nito.
  the-more-with: Pananda ng isang pagbabago ang $1, at ng isa pang sumasabay rito ang $2.
  in-step-with: Ipinapakita ng $1 na sabay na nagbabago ang dalawang bagay.
  earlier-past-with: Ipinapakita ng $1 na nangyari na ito bago pa ang isa pang sandali sa nakaraan.
  as-soon-as-with: Ipinapakita ng $1 na kasunod agad ng isang pangyayari ang isa pa.
  until-with: Ipinapakita ng $1 kung hanggang kailan nagpapatuloy ang isang bagay.
  empty-negative: Sa $1, may pananggi ang pandiwa na bahagi lang ng kayarian at walang itinatanggi.
  not-only-with: Sinasabi ng $1 na hindi lang ang unang punto ang totoo, at may idinaragdag pa ang $2.
  either-or-with: Naglalahad ang $1 ng mga pagpipilian, at isa sa mga ito ang matutupad.
  neither-nor-with: Sa $1, isa-isang itinatanggi ang mga nabanggit na posibilidad.
  whose-with: Inilalarawan ng $1 ang isang tao o bagay sa pamamagitan ng pag-aari nito.
  where-clause-with: Inilalarawan ng $1 ang isang lugar sa pamamagitan ng nangyayari doon.
  extra-information: Dagdag na impormasyon lang ang bahaging ito. Hindi ito kailangan para malaman kung sino o ano ang tinutukoy.
  instead-with: Pananda ang $1 ng isinasantabi kapalit ng iba.
  without-doing-with: Pananda ang $1 ng kilos na hindi nangyayari habang nagaganap ang pangunahing kilos.
  preference-with: Tinitimbang ng $1 ang dalawang pagpipilian at ipinapakita kung alin ang mas gusto.
  hearsay-with: Ipinaparating ng $1 ang sinasabi o pinaniniwalaan, nang hindi tinitiyak na totoo ito.
  demand-takes-form: Hindi pa nangyayari ang iminumungkahi o hinihingi, kaya nasa anyong $1 ang pandiwa nito.
  whereas-with: Pinagtatabi ng $1 ang dalawang katotohanan para ipakita ang pagkakaiba.
  despite-with: Pananda ang $1 ng hadlang na hindi nakapagpapabago sa kinalalabasan.
  even-if-with: Nagpapalagay ng isang sitwasyon ang $1 at sinasabing hindi magbabago ang kalalabasan.
  single-out-with: Itinatampok ng $1 ang isang bahagi ng pangungusap. Ito, at wala nang iba.
  lead-up-with: Pinaghihintay ng bahaging may $1 ang kausap, at ibinibigay ng natitirang bahagi ang pinakapunto.
  no-matter-with: Iniiwang bukas ng $1 ang antas o pagpili. Pareho ang kalalabasan sa lahat ng pagkakataon.
  whether-or-not-with: Saklaw ng $1 ang dalawang posibilidad, at wala sa mga ito ang magpapabago sa kalalabasan.
  mixed-condition: Nagpapalagay ng ibang nakaraan ang kondisyon, at sinasabi ng resulta kung ano sana ang lagay ngayon.
  past-deduction-with: Sa $1, hinihinuha mula sa alam ngayon ang malamang na nangyari noon.
  accompanying-with: Pananda ang $1 ng kilos o kalagayang kasabay ng pangunahing kilos.
  shared-subject: Walang sariling simuno ang maikling sugnay na ito. Iisa ang simuno nito at ng pangunahing pandiwa.
  action-as-noun-with: Ginagawang pangngalan ng $1 ang kilos, kaya puwede itong maging simuno o layon.
  formal-link-with: Pormal na paraan ang $1 ng pagbanggit sa batayan o paksa ng isang pahayag.
  tendency-with: Sinasabi ng $1 na madalas mangyari ang isang bagay, pero hindi naman palagi.
  partial-denial-with: Isang bahagi o isang pakahulugan lang ng pahayag ang itinatanggi ng $1. Maaaring totoo pa rin ang iba.
  provided-with: Nagtatakda ng kondisyon ang $1. May bisa lang ang kasunduan kapag natupad ito.
  in-case-with: Pananda ang $1 ng posibleng mangyari na dapat paghandaan.
  otherwise-with: Ipinapasok ng $1 ang mangyayari kapag hindi ginawa ang kasasabi lang.
  only-after-with: Idinidiin ng $1 na sa puntong iyon lang nangyayari ang isang bagay, at hindi mas maaga.
  as-if-with: Inihahambing ng $1 ang sitwasyon sa isang bagay na nasa isip lang.
  just-as-with: Naghahalintulad ang $1. Ang totoo sa isa ay totoo rin sa isa pa.
  let-alone-with: Pinag-uugnay ng $1 ang dalawang bagay. Kung alanganin na ang isa, lalo pang malabo ang ikalawa.
  far-from-with: Itinatanggi ng $1 ang isang paglalarawan at ipinahihiwatig na mas totoo ang kabaligtaran.
  not-so-much-with: Tinitimbang ng $1 ang dalawang paglalarawan at isinasantabi ang isa para sa mas tumpak.
  double-negative: Pinawawalang-bisa rito ng dalawang pananggi ang isa't isa, kaya nagiging maingat o mariing pagsang-ayon ito.
  understatement-with: Matipid ang pagkakasabi sa $1, at ang kausap na ang uunawang mas matindi ang ibig sabihin.
  rhetorical-question: Hindi naghihintay ng sagot ang tanong na ito. Ipinahihiwatig nitong halata na ang sagot.
  parallel-halves: Magkapareho ang kayarian ng dalawang bahagi, kaya lumulutang ang mga salitang magkaiba.
  formal-duty-with: Sa pormal na teksto, itinatakda ng $1 ang obligasyon ng isang tao.
  formal-right-with: Sa pormal na teksto, isinasaad ng $1 ang karapatan ng isang tao.
  remote-condition-with: Pormal na inilalahad ng $1 ang sitwasyong malabo pero posibleng mangyari.
  extent-with: Tinutukoy ng $1 kung gaano katotoo ang isang bagay, hindi kung totoo ba ito.
  deny-inference-with: Tinatanggap ng $1 ang isang katotohanan pero itinatanggi ang kongklusyong maaaring mahinuha rito.
  soften-with: Ginagawang di-gaanong tuwiran ng $1 ang pahayag, para may puwang ang pananaw ng kausap.
  tactful-refusal-with: Sa $1, lumalabas na may panghihinayang o dala ng pagkakataon ang pagtanggi, at hindi dahil sa ayaw.
  literary-form: Pormal o pampanitikan ang $1. Mas simpleng anyo ang gamit sa araw-araw.
  foreshadow-with: Mula sa isang sandali sa nakaraan, tinatanaw ng $1 ang mangyayari pa lang noon.
  nested-clauses: Nasa loob ng isang sugnay ang isa pa. May sariling ayos ang bawat isa at nagsisilbing isang bahagi ng mas malaki.
  were-it-not-with: Ipinapalagay ng $1 na wala ang isang bagay, para ipakitang iyon ang nagpabago sa lahat.
  on-the-verge-with: Tinutukoy ng $1 ang sandali bago mismo mangyari ang isang bagay.
  nearly-with: Sinasabi ng $1 na muntik nang mangyari ang isang bagay pero hindi natuloy.
  repeat-left-out: Inaalis ang mga salitang mauulit lang. Nauunawaan na ang mga ito mula sa kabilang bahagi.
  stand-in-word: Humahalili ang $1 sa mga salitang nasabi na, para hindi na ulitin.
  former-latter-with: Tumutukoy ang $1 sa una sa dalawang nabanggit, at ang $2 sa ikalawa.
  respectively-with: Pinagpapares ng $1 ang dalawang listahan ayon sa pagkakasunod-sunod, una sa una at ikalawa sa ikalawa.
  concede-return-with: May tinatanggap na punto ang $1, at bumabalik ang $2 sa talagang gustong sabihin ng nagsasalita.
  all-the-more-with: Sinasabi ng $1 na lalo pang tumitindi ang isang bagay dahil sa isang partikular na dahilan.
