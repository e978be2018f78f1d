# Words that the rules below would get wrong.
μια: mya
ποιος: pyos
ποια: pya
ποιο: pyo
ποιον: pyon
πιο: pyo
πια: pya
"γι'": "y'"
στούντιο: stoudio
στούντιό: stoudio
συγγνώμη: sighnomi
κουκουβάγιες: koukouvayes

# Before another vowel, γι and γυ are just y.
-υγιει-: iyii
-γιαί-: yie
-για-: ya
-γιά-: ya
-γιου-: you
-γιού-: you
-γιο-: yo
-γιό-: yo
-γυα-: ya

# αυ and ευ end in f before a voiceless sound, and in v elsewhere.
-αυτ-: aft
-αύτ-: aft
-αυθ-: afth
-αυξ-: afks
-αύξ-: afks
-αυσ-: afs
-αύσ-: afs
-ευτ-: eft
-εύτ-: eft
-ευθ-: efth
-εύθ-: efth
-ευκ-: efk
-εύκ-: efk
-ευξ-: efks
-εύξ-: efks
-ευπ-: efp
-ευσ-: efs
-εύσ-: efs
-ευφ-: ef
-ευχ-: efkh
-εύχ-: efkh
-αυ-: av
-αύ-: av
-ευ-: ev
-εύ-: ev

# Two letters, one vowel.
-ου-: ou
-ού-: ou
-αι-: e
-αί-: e
-ει-: i
-εί-: i
-οι-: i
-οί-: i
-υι-: i

# The single vowels come next, so that the rules after them can look at the sound beside a consonant.
-α-: a
-ά-: a
-ε-: e
-έ-: e
-η-: i
-ή-: i
-ι-: i
-ί-: i
-ϊ-: i
-ΐ-: i
-υ-: i
-ύ-: i
-ϋ-: i
-ο-: o
-ό-: o
-ω-: o
-ώ-: o

# μπ, ντ and γκ keep their nasal after a vowel, and lose it elsewhere.
-μπτ-: mpt
-aμπ-: amb
-eμπ-: emb
-iμπ-: imb
-oμπ-: omb
-uμπ-: umb
-μπ-: b
-aντ-: and
-eντ-: end
-iντ-: ind
-oντ-: ond
-uντ-: und
-ντ-: d
-aγκ-: ang
-eγκ-: eng
-iγκ-: ing
-oγκ-: ong
-γκ-: g
-γγ-: ng
-γχ-: nkh
-γξ-: nks

# γ is y before e and i.
-γe-: ye
-γi-: yi
-γ-: gh
-δ-: dh
-χ-: kh
-ξ-: ks
-τζ-: dz
-σμ-: zm
-σβ-: zv

# A double consonant is said once.
-ββ-: v
-κκ-: k
-λλ-: l
-μμ-: m
-νν-: n
-ππ-: p
-ρρ-: r
-σσ-: s
-ττ-: t
