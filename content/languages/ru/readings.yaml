# Words that are not said as they are spelled.
его: yevo
чьего: ch'yevo
сегодня: sevodnya
что: shto
чтобы: shtoby
что-то: shto-to
что-нибудь: shto-nibud'
ничто: nishto
конечно: koneshno
сердце: sertse
сердцем: sertsem

# The г of the endings -ого and -его is v. In these it is no ending, and stays g.
много: mnogo
многое: mnogoye
намного: namnogo
немного: nemnogo
-договор-: dogovor
-дорогой-: dorogoy
-ежегод-: yezhegod
-йогой-: yogoy
-логотип-: logotip
-переговор-: peregovor
-тревогой-: trevogoy
-оего-: oyevo
-его-: evo
-ого-: ovo

# After a consonant е is e; at the start and after a vowel or a sign it is ye.
-бе-: be
-ве-: ve
-ге-: ge
-де-: de
-же-: zhe
-зе-: ze
-ке-: ke
-ле-: le
-ме-: me
-не-: ne
-пе-: pe
-ре-: re
-се-: se
-те-: te
-фе-: fe
-хе-: khe
-це-: tse
-че-: che
-ше-: she
-ще-: shche
-е-: ye

-счё-: shcho
-счастл-: shchasl
-сч-: shch
-жч-: shch
-жё-: zho
-чё-: cho
-шё-: sho
-щё-: shcho
-гк-: khk
-гч-: khch
-здн-: zn
-стн-: sn
-чувств-: chustv
-х-: kh
-ц-: ts
-ь-: "'"
