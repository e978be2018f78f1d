米娅: Mǐyà
诺瓦克女士: Nuòwǎkè nǚshì
妮娜: Nīnà
萨拉: Sàlā
利奥: Lì'ào
席尔瓦先生: Xí'ěrwǎ xiānsheng
奥马尔: Àomǎ'ěr
汤姆: Tāngmǔ
开罗: Kāiluó
加拿大: Jiānádà
印度: Yìndù
巴黎: Bālí
东京: Dōngjīng
几: jǐ
一点: yìdiǎn
关于: guānyú
快要: kuàiyào
穿过: chuānguò
以后: yǐhòu
反对: fǎnduì
前: qián
所有: suǒyǒu
沿着: yánzhe
也: yě
虽然: suīrán
当中: dāngzhōng
和: hé
任何: rènhé
任何人: rènhé rén
任何事物: rènhé shìwù
绝非: juéfēi
周围: zhōuwéi
作为: zuòwéi
仿佛: fǎngfú
只要: zhǐyào
一……就: yī … jiù
在: zài
因为: yīnwèi
之前: zhīqián
后面: hòumiàn
之间: zhījiān
都: dōu
但是: dànshì
而是: érshì
由: yóu
恭喜: gōngxǐ
尽管: jǐnguǎn
向下: xiàng xià
期间: qījiān
互相: hùxiāng
八: bā
要么: yàome
够: gòu
甚至: shènzhì
即使: jíshǐ
每: měi
大家: dàjiā
一切: yíqiè
不好意思: bù hǎoyìsi
非但不: fēidàn bù
少数: shǎoshù
五: wǔ
为: wèi
长达: chángdá
四十: sìshí
四: sì
从: cóng
他: tā
她的: tā de
他的: tā de
怎么: zěnme
多久: duō jiǔ
多少: duōshao
然而: rán'ér
我: wǒ
如果: rúguǒ
在……里: zài … lǐ
按照: ànzhào
以防: yǐfáng
前面: qiánmiàn
就……而言: jiù … ér yán
鉴于: jiànyú
而不是: ér bú shì
到……里: dào … lǐ
它: tā
它的: tā de
从……来看: cóng … lái kàn
正如: zhèngrú
最少: zuì shǎo
更少: gèng shǎo
更别说: gèng bié shuō
像: xiàng
少: shǎo
很多: hěn duō
百万: bǎiwàn
更: gèng
最: zuì
多: duō
我的: wǒ de
附近: fùjìn
既不: jì bù
旁边: pángbiān
九: jiǔ
不: bù
无论: wúlùn
刚……就: gāng … jiù
没人: méi rén
没有: méiyǒu
也不: yě bù
什么也没: shénme yě méi
点: diǎn
的: de
在……上: zài … shàng
条件是: tiáojiàn shì
一: yī
人们: rénmen
只: zhǐ
或者: huòzhě
其他: qítā
否则: fǒuzé
我们的: wǒmen de
出: chū
外: wài
上方: shàngfāng
由于: yóuyú
自己的: zìjǐ de
请: qǐng
不少: bù shǎo
前提是: qiántí shì
自己: zìjǐ
好几: hǎojǐ
她: tā
自从: zìcóng
六: liù
所以: suǒyǐ
这么: zhème
为了: wèile
一些: yìxiē
有人: yǒu rén
某事物: mǒu shìwù
对不起: duìbuqǐ
这样: zhèyàng
十: shí
比: bǐ
谢谢: xièxie
那: nà
引出从句: yǐnchū cóngjù
他们的: tāmen de
然后: ránhòu
他们: tāmen
三十: sānshí
这: zhè
三: sān
通过: tōngguò
从头到尾: cóngtóu-dàowěi
到: dào
太: tài
朝: cháo
十二: shí'èr
二十: èrshí
两: liǎng
下面: xiàmiàn
除非: chúfēi
直到: zhídào
向上: xiàng shàng
很: hěn
我们: wǒmen
什么: shénme
无论什么: wúlùn shénme
什么时候: shénme shíhou
的时候: de shíhou
哪里: nǎlǐ
从哪里: cóng nǎlǐ
的地方: de dìfang
去哪里: qù nǎlǐ
而: ér
无论哪里: wúlùn nǎlǐ
是否: shìfǒu
哪: nǎ
无论哪个: wúlùn nǎge
当……时: dāng … shí
谁: shéi
无论谁: wúlùn shéi
谁的: shéi de
其: qí
为什么: wèishénme
跟: gēn
恕我直言: shù wǒ zhíyán
以内: yǐnèi
是的: shì de
你: nǐ
你们: nǐmen
你的: nǐ de
痛恨: tònghèn
接受: jiēshòu
累积: lěijī
行事: xíngshì
加: jiā
恪守: kèshǒu
佩服: pèifú
承认: chéngrèn
酷爱: kù'ài
影响: yǐngxiǎng
买得起: mǎideqǐ
同意: tóngyì
缓解: huǎnjiě
分配: fēnpèi
分析: fēnxī
宣布: xuānbù
回答: huídá
道歉: dàoqiàn
出现: chūxiàn
感激: gǎnjī
吵架: chǎojià
产生: chǎnshēng
逮捕: dàibǔ
问: wèn
请求: qǐngqiú
攻击: gōngjī
参加: cānjiā
吸引: xīyǐn
自动化: zìdònghuà
避免: bìmiǎn
看孩子: kān háizi
烤: kǎo
吠叫: fèijiào
是: shì
成为: chéngwéi
恳求: kěnqiú
开始: kāishǐ
相信: xiāngxìn
属于: shǔyú
遗赠: yízèng
指责: zhǐzé
刮: guā
煮: zhǔ
订: dìng
借用: jièyòng
出故障: chū gùzhàng
断: duàn
带来: dàilái
发愁: fāchóu
建立: jiànlì
烧: shāo
烧焦: shāojiāo
买: mǎi
打电话: dǎ diànhuà
称: chēng
安抚: ānfǔ
能: néng
取消: qǔxiāo
搬: bān
抓: zhuā
着火: zháohuǒ
赶上: gǎnshàng
引起: yǐnqǐ
庆祝: qìngzhù
改变: gǎibiàn
变: biàn
改变主意: gǎibiàn zhǔyi
充电: chōngdiàn
骗: piàn
检查: jiǎnchá
嚼: jiáo
选: xuǎn
切碎: qiēsuì
鼓掌: gǔzhǎng
清理: qīnglǐ
消散: xiāosàn
爬: pá
关: guān
攥: zuàn
合作: hézuò
收集: shōují
相撞: xiāngzhuàng
来: lái
通勤: tōngqín
比较: bǐjiào
抱怨: bàoyuàn
复杂化: fùzáhuà
遵守: zūnshǒu
专心: zhuānxīn
断定: duàndìng
纵容: zòngróng
坦白: tǎnbái
倾诉: qīngsù
确认: quèrèn
弄混: nònghùn
考虑: kǎolǜ
认为: rènwéi
咨询: zīxún
含有: hányǒu
继续: jìxù
做饭: zuòfàn
花费: huāfèi
咳嗽: késou
爬行: páxíng
创造: chuàngzào
蹑手蹑脚: nièshǒu-nièjiǎo
批评: pīpíng
哭: kū
切: qiē
损坏: sǔnhuài
跳舞: tiàowǔ
走神: zǒushén
欺骗: qīpiàn
决定: juédìng
谢绝: xièjué
装饰: zhuāngshì
送: sòng
要求: yāoqiú
拆除: chāichú
取决于: qǔjué yú
剥夺: bōduó
下来: xiàlái
描写: miáoxiě
设计: shèjì
破坏: pòhuài
去世: qùshì
减少: jiǎnshǎo
用餐: yòngcān
消失: xiāoshī
发现: fāxiàn
讨论: tǎolùn
散去: sànqù
做: zuò
捐: juān
画: huà
喝: hē
开车: kāichē
淹死: yānsǐ
染: rǎn
吃: chī
退去: tuìqù
回荡: huídàng
编辑: biānjí
效仿: xiàofǎng
结束: jiéshù
进入: jìnrù
估计: gūjì
唤起: huànqǐ
夸张: kuāzhāng
考察: kǎochá
开脱: kāituō
有: yǒu
出去: chūqù
预计: yùjì
过期: guòqī
解释: jiěshì
表达: biǎodá
编造: biānzào
失败: shībài
未能: wèi néng
摔倒: shuāidǎo
睡着: shuìzháo
怕: pà
喂: wèi
感到: gǎndào
假装: jiǎzhuāng
搏斗: bódòu
出资: chūzī
找到: zhǎodào
完成: wánchéng
名列: míngliè
钓鱼: diàoyú
合适: héshì
修好: xiūhǎo
奉承: fèngcheng
闪烁: shǎnshuò
茂盛生长: màoshèng shēngzhǎng
波动: bōdòng
飞: fēi
跟着: gēnzhe
听从: tīngcóng
意味着: yìwèizhe
丧失: sàngshī
忘: wàng
原谅: yuánliàng
表述: biǎoshù
皱眉: zhòuméi
炒: chǎo
履行: lǚxíng
倒吸一口气: dàoxī yì kǒu qì
聚集: jùjí
凝视: níngshì
得到: dédào
咯咯笑: gēgē xiào
给: gěi
啃: kěn
去: qù
出门: chūmén
逛街: guàngjiē
抓住: zhuāzhù
增长: zēngzhǎng
长大: zhǎngdà
发牢骚: fā láosāo
讲价: jiǎngjià
分发: fēnfā
递: dì
挂: guà
发生: fāshēng
危害: wēihài
讨厌: tǎoyàn
听见: tīngjiàn
帮: bāng
预示: yùshì
犹豫: yóuyù
妨碍: fáng'ài
雇: gù
打: dǎ
拿: ná
举行: jǔxíng
按喇叭: àn lǎba
挤作一团: jǐ zuò yì tuán
拥抱: yōngbào
捕猎: bǔliè
弄伤: nòngshāng
找出: zhǎochū
忽视: hūshì
包括: bāokuò
继承: jìchéng
坚持: jiānchí
启发: qǐfā
打断: dǎduàn
采访: cǎifǎng
邀请: yāoqǐng
熨: yùn
痒: yǎng
保留: bǎoliú
存放: cúnfàng
吻: wěn
织: zhī
知道: zhīdào
认识: rènshi
缺少: quēshǎo
哀叹: āitàn
降落: jiàngluò
持续: chíxù
笑: xiào
导致: dǎozhì
学: xué
离开: líkāi
留下: liúxià
使: shǐ
借给: jiè gěi
让: ràng
躺: tǎng
喜欢: xǐhuan
听: tīng
住: zhù
锁: suǒ
看: kàn
找: zhǎo
看起来: kàn qǐlái
失去: shīqù
输: shū
爱: ài
维护: wéihù
做到: zuòdào
行进: xíngjìn
可能: kěnéng
可以: kěyǐ
测量: cèliáng
调解: tiáojiě
见面: jiànmiàn
符合: fúhé
融化: rónghuà
提起: tíqǐ
放错: fàngcuò
错过: cuòguò
误解: wùjiě
动: dòng
倍增: bèizēng
必须: bìxū
一定: yídìng
需要: xūyào
疏于照料: shūyú zhàoliào
点头: diǎntóu
注意到: zhùyì dào
服从: fúcóng
得罪: dézuì
提供: tígōng
打开: dǎkāi
订购: dìnggòu
大于: dàyú
高估: gāogū
监督: jiāndū
拥有: yōngyǒu
收拾: shōushi
粉刷: fěnshuā
经过: jīngguò
付: fù
削皮: xiāo pí
栖息: qīxī
别上: biéshàng
打算: dǎsuàn
玩: wán
演奏: yǎnzòu
暴跌: bàodiē
跳进: tiàojìn
描绘: miáohuì
推迟: tuīchí
扑: pū
怦怦直跳: pēngpēng zhí tiào
练习: liànxí
夸: kuā
更喜欢: gèng xǐhuan
准备: zhǔnbèi
按: àn
印: yìn
延长: yáncháng
答应: dāying
发音: fāyīn
保护: bǎohù
证明: zhèngmíng
引发: yǐnfā
出版: chūbǎn
拉: lā
推: tuī
放: fàng
下雨: xiàyǔ
提高: tígāo
提出: tíchū
到达: dàodá
读: dú
意识到: yìshí dào
安慰: ānwèi
重建: chóngjiàn
训斥: xùnchì
收到: shōudào
认出: rènchū
建议: jiànyì
降低: jiàngdī
退还: tuìhuán
拒绝: jùjué
报名: bàomíng
遗憾: yíhàn
否决: fǒujué
放松: fàngsōng
依靠: yīkào
保持: bǎochí
记得: jìde
追忆: zhuīyì
除掉: chúdiào
续期: xùqī
装修: zhuāngxiū
租: zū
修: xiū
偿还: chánghuán
回复: huífù
报道: bàodào
救: jiù
反感: fǎngǎn
辞职: cízhí
尊重: zūnzhòng
回应: huíyìng
回来: huílái
修改: xiūgǎi
响: xiǎng
上升: shàngshēng
揉: róu
毁: huǐ
隆隆作响: lónglóng zuòxiǎng
跑: pǎo
跑掉: pǎodiào
冲进来: chōng jìnlái
沙沙作响: shāshā zuòxiǎng
牺牲: xīshēng
航行: hángxíng
挽救: wǎnjiù
节省: jiéshěng
攒: zǎn
说: shuō
审阅: shěnyuè
寻找: xúnzhǎo
翻遍: fānbiàn
看见: kànjiàn
好像: hǎoxiàng
卖: mài
发送: fāsòng
端上: duānshàng
调: tiáo
分享: fēnxiǎng
刮胡子: guā húzi
闪光: shǎnguāng
应该: yīnggāi
喊: hǎn
展示: zhǎnshì
缩减: suōjiǎn
叹气: tànqì
签: qiān
签署: qiānshǔ
唱歌: chànggē
烤焦: kǎojiāo
下沉: xiàchén
坐: zuò
坐下: zuòxià
扭曲: niǔqū
睡觉: shuìjiào
闻起来: wén qǐlái
微笑: wēixiào
打呼噜: dǎ hūlu
解决: jiějué
听起来: tīng qǐlái
猜: cāi
花: huā
度过: dùguò
发芽: fāyá
挥霍: huīhuò
站: zhàn
站起来: zhàn qǐlái
盯: dīng
待: dāi
偷: tōu
踩: cǎi
规定: guīdìng
搅拌: jiǎobàn
停: tíng
停止: tíngzhǐ
学习: xuéxí
提交: tíjiāo
资助: zīzhù
证实: zhèngshí
成功: chénggōng
屈服: qūfú
遭受: zāoshòu
足够: zúgòu
提议: tíyì
支持: zhīchí
生存: shēngcún
怀疑: huáiyí
换: huàn
扫: sǎo
游泳: yóuyǒng
服用: fúyòng
拿出: náchū
带: dài
耗时: hàoshí
乘坐: chéngzuò
说话: shuōhuà
尝: cháng
教: jiāo
充满: chōngmǎn
告诉: gàosu
吩咐: fēnfù
往往: wǎngwǎng
检验: jiǎnyàn
感谢: gǎnxiè
觉得: juéde
扔: rēng
整理: zhěnglǐ
系: jì
碰: pèng
翻译: fānyì
旅行: lǚxíng
治疗: zhìliáo
信任: xìnrèn
试: shì
试穿: shìchuān
转: zhuǎn
折返: zhéfǎn
关掉: guāndiào
原来: yuánlái
低估: dīgū
明白: míngbai
整理行李: zhěnglǐ xíngli
拔插头: bá chātóu
解开: jiěkāi
更新: gēngxīn
用: yòng
珍惜: zhēnxī
不见: bújiàn
证明正确: zhèngmíng zhèngquè
参观: cānguān
等: děng
醒: xǐng
走路: zǒulù
想要: xiǎng yào
警告: jǐnggào
洗: xǐ
浪费: làngfèi
削弱: xuēruò
穿戴: chuāndài
小声说话: xiǎoshēng shuōhuà
赢: yíng
希望: xīwàng
退出: tuìchū
想知道: xiǎng zhīdào
工作: gōngzuò
运转: yùnzhuǎn
担心: dānxīn
使担心: shǐ dānxīn
写: xiě
打哈欠: dǎ hāqian
能力: nénglì
事故: shìgù
会计: kuàijì
准确性: zhǔnquèxìng
地址: dìzhǐ
爱慕者: àimùzhě
好处: hǎochù
广告: guǎnggào
下午: xiàwǔ
敏捷: mǐnjié
协议: xiéyì
航空公司: hángkōng gōngsī
机场: jīchǎng
闹钟: nàozhōng
业余爱好者: yèyú àihàozhě
惊奇: jīngqí
数量: shùliàng
动物: dòngwù
脚踝: jiǎohuái
附楼: fùlóu
纪念日: jìniànrì
匿名: nìmíng
答案: dá'àn
选集: xuǎnjí
人类学: rénlèixué
公寓: gōngyù
掌声: zhǎngshēng
苹果: píngguǒ
电器: diànqì
申请人: shēnqǐngrén
申请: shēnqǐng
预约: yùyuē
学徒: xuétú
学徒期: xuétúqī
四月: sìyuè
天分: tiānfèn
建筑师: jiànzhùshī
建筑: jiànzhù
区域: qūyù
争吵: zhēngchǎo
扶手椅: fúshǒuyǐ
军队: jūnduì
文章: wénzhāng
文物: wénwù
画家: huàjiā
助理: zhùlǐ
注意力: zhùyìlì
观众: guānzhòng
真实性: zhēnshíxìng
作者: zuòzhě
背: bèi
背包: bēibāo
备份: bèifèn
包: bāo
面包师: miànbāoshī
面包店: miànbāodiàn
阳台: yángtái
银行: yínháng
银行家: yínhángjiā
地下室: dìxiàshì
篮子: lánzi
浴室: yùshì
海滩: hǎitān
胡子: húzi
床: chuáng
卧室: wòshì
蜜蜂: mìfēng
初学者: chūxuézhě
开头: kāitóu
行为: xíngwéi
钟: zhōng
随身物品: suíshēn wùpǐn
长椅: chángyǐ
受益人: shòuyìrén
畅销书: chàngxiāoshū
自行车: zìxíngchē
账单: zhàngdān
生物多样性: shēngwù duōyàngxìng
生物学: shēngwùxué
生日: shēngrì
毯子: tǎnzi
水泡: shuǐpào
船: chuán
身体: shēntǐ
骨头: gǔtou
书: shū
预订: yùdìng
边境: biānjìng
老板: lǎobǎn
瓶子: píngzi
底部: dǐbù
花束: huāshù
碗: wǎn
盒子: hézi
手镯: shǒuzhuó
树枝: shùzhī
面包: miànbāo
早饭: zǎofàn
简洁: jiǎnjié
贿赂: huìlù
桥: qiáo
宣传册: xuānchuáncè
预算: yùsuàn
楼: lóu
窃贼: qièzéi
公交车: gōngjiāochē
黄油: huángyóu
按钮: ànniǔ
买方: mǎifāng
卷心菜: juǎnxīncài
电线: diànxiàn
咖啡馆: kāfēiguǎn
蛋糕: dàngāo
灾难: zāinàn
计算: jìsuàn
宣传活动: xuānchuán huódòng
应聘者: yìngpìnzhě
蜡烛: làzhú
独木舟: dúmùzhōu
车: chē
木匠: mùjiang
胡萝卜: húluóbo
情况: qíngkuàng
城堡: chéngbǎo
猫: māo
山洞: shāndòng
天花板: tiānhuābǎn
名人: míngrén
地窖: dìjiào
大提琴: dàtíqín
世纪: shìjì
椅子: yǐzi
变化: biànhuà
章: zhāng
人物: rénwù
奶酪: nǎilào
樱桃: yīngtáo
国际象棋: guójì xiàngqí
孩子: háizi
烟囱: yāncōng
巧克力: qiǎokèlì
圆圈: yuánquān
说法: shuōfǎ
教室: jiàoshì
客户: kèhù
气候: qìhòu
诊所: zhěnsuǒ
钟表: zhōngbiǎo
衣柜: yīguì
打烊时间: dǎyàng shíjiān
煤炭: méitàn
海边: hǎibiān
大衣: dàyī
咖啡: kāfēi
寒冷: hánlěng
倒闭: dǎobì
同事: tóngshì
收藏: shōucáng
颜色: yánsè
商品: shāngpǐn
交流: jiāoliú
社区: shèqū
陪伴: péibàn
公司: gōngsī
赔偿: péicháng
比赛: bǐsài
投诉: tóusù
关注点: guānzhùdiǎn
音乐会: yīnyuèhuì
指挥: zhǐhuī
大会: dàhuì
会议室: huìyìshì
自信: zìxìn
猜测: cāicè
惊慌: jīnghuāng
限制: xiànzhì
协商: xiéshāng
大赛: dàsài
合同: hétong
承包商: chéngbāoshāng
厨师: chúshī
饼干: bǐnggān
烹饪: pēngrèn
副本: fùběn
仿制品: fǎngzhìpǐn
街角: jiējiǎo
企业: qǐyè
相关性: xiāngguānxìng
成本: chéngběn
小屋: xiǎowū
忠告: zhōnggào
国家: guójiā
乡下: xiāngxia
走向: zǒuxiàng
标准: biāozhǔn
评论家: pínglùnjiā
人群: rénqún
碎屑: suìxiè
杯子: bēizi
策展人: cèzhǎnrén
水流: shuǐliú
窗帘: chuānglián
顾客: gùkè
骑车的人: qí chē de rén
数据: shùjù
日期: rìqī
女儿: nǚ'ér
黎明: límíng
天: tiān
白天: báitiān
债务: zhàiwù
十年: shí nián
程度: chéngdù
延误: yánwù
送货: sònghuò
牙医: yáyī
定金: dìngjīn
嘲笑: cháoxiào
沙漠: shāmò
愿望: yuànwàng
办公桌: bàngōngzhuō
甜点: tiándiǎn
示意图: shìyìtú
差别: chābié
晚饭: wǎnfàn
毕业证: bìyèzhèng
主管: zhǔguǎn
折扣: zhékòu
碗碟: wǎndié
沮丧: jǔsàng
争议: zhēngyì
医生: yīshēng
文件: wénjiàn
狗: gǒu
洋娃娃: yángwáwa
门: mén
疑问: yíwèn
草稿: cǎogǎo
坏处: huàichù
图画: túhuà
连衣裙: liányīqún
司机: sījī
干旱: gānhàn
苦差事: kǔ chāishi
责任: zérèn
老鹰: lǎoyīng
耳朵: ěrduo
经济: jīngjì
鸡蛋: jīdàn
电: diàn
大象: dàxiàng
电梯: diàntī
大使馆: dàshǐguǎn
员工: yuángōng
雇主: gùzhǔ
尽头: jìntóu
结尾: jiéwěi
能量: néngliàng
发动机: fādòngjī
工程师: gōngchéngshī
英语: Yīngyǔ
入口: rùkǒu
信封: xìnfēng
环境: huánjìng
设备: shèbèi
晚上: wǎnshang
证据: zhèngjù
考试: kǎoshì
展览: zhǎnlǎn
经验: jīngyàn
实验: shíyàn
专家: zhuānjiā
爆炸: bàozhà
灭绝: mièjué
眼睛: yǎnjing
布料: bùliào
脸: liǎn
事实: shìshí
工厂: gōngchǎng
名声: míngshēng
家人: jiārén
农场: nóngchǎng
爸爸: bàba
疲劳: píláo
恐惧: kǒngjù
篱笆: líba
渡轮: dùlún
艺术节: yìshùjié
发烧: fāshāo
田地: tiándì
数字: shùzì
身影: shēnyǐng
决赛: juésài
手指: shǒuzhǐ
火灾: huǒzāi
消防员: xiāofángyuán
壁炉: bìlú
鱼: yú
滋味: zīwèi
缺点: quēdiǎn
航班: hángbān
洪水: hóngshuǐ
长笛: chángdí
雾: wù
食物: shíwù
食品添加剂: shípǐn tiānjiājì
脚: jiǎo
天气预报: tiānqì yùbào
化石: huàshí
喷泉: pēnquán
星期五: xīngqīwǔ
冰箱: bīngxiāng
朋友: péngyou
友谊: yǒuyì
水果: shuǐguǒ
懊恼: àonǎo
煎锅: jiānguō
家具: jiājù
未来: wèilái
狂风: kuángfēng
画廊: huàláng
车库: chēkù
花园: huāyuán
园丁: yuándīng
大蒜: dàsuàn
大门: dàmén
宝石: bǎoshí
天才: tiāncái
礼物: lǐwù
眼镜: yǎnjìng
手套: shǒutào
守门员: shǒuményuán
货物: huòwù
鹅: é
美食家: měishíjiā
毕业: bìyè
草: cǎo
不满: bùmǎn
客人: kèrén
旅游指南: lǚyóu zhǐnán
吉他: jítā
健身房: jiànshēnfáng
习惯: xíguàn
手: shǒu
幸福: xìngfú
港口: gǎngkǒu
帽子: màozi
头: tóu
新闻标题: xīnwén biāotí
心: xīn
暖气: nuǎnqì
树篱: shùlí
直升机: zhíshēngjī
头盔: tóukuī
帮助: bāngzhù
主人公: zhǔréngōng
英雄: yīngxióng
女主角: nǚzhǔjué
高速公路: gāosù gōnglù
小山: xiǎoshān
假日: jiàrì
家: jiā
蜂蜜: fēngmì
医院: yīyuàn
青年旅舍: qīngnián lǚshè
酒店: jiǔdiàn
小时: xiǎoshí
房子: fángzi
饥饿: jī'è
丈夫: zhàngfu
假说: jiǎshuō
冰: bīng
冰淇淋: bīngqílín
想法: xiǎngfǎ
怪癖: guàipǐ
病: bìng
收入: shōurù
感染: gǎnrǎn
配料: pèiliào
遗产: yíchǎn
不公: bùgōng
昆虫: kūnchóng
内部: nèibù
乐器: yuèqì
保险: bǎoxiǎn
意图: yìtú
利息: lìxī
中间人: zhōngjiānrén
直觉: zhíjué
调查: diàochá
投资人: tóuzīrén
铁: tiě
岛: dǎo
行程: xíngchéng
外套: wàitào
果酱: guǒjiàng
术语: shùyǔ
爵士乐: juéshìyuè
面试: miànshì
新闻学: xīnwénxué
记者: jìzhě
旅程: lǚchéng
欢乐: huānlè
评委: píngwěi
判断力: pànduànlì
果汁: guǒzhī
钥匙: yàoshi
种类: zhǒnglèi
厨房: chúfáng
小猫: xiǎomāo
窍门: qiàomén
刀: dāo
实验室: shíyànshì
不足: bùzú
梯子: tīzi
湖: hú
女房东: nǚ fángdōng
房东: fángdōng
语言: yǔyán
大腿: dàtuǐ
笔记本电脑: bǐjìběn diànnǎo
律师: lǜshī
漏水: lòushuǐ
租约: zūyuē
讲座: jiǎngzuò
课: kè
信: xìn
生菜: shēngcài
图书馆: túshūguǎn
生命: shēngmìng
光: guāng
灯: dēng
照明: zhàomíng
概率: gàilǜ
清单: qīngdān
贷款: dàikuǎn
标志: biāozhì
运气: yùnqi
行李: xíngli
故障: gùzhàng
恶意: èyì
男人: nánrén
经理: jīnglǐ
厂家: chǎngjiā
手稿: shǒugǎo
地图: dìtú
马拉松: mǎlāsōng
痕迹: hénjì
市场: shìchǎng
婚姻: hūnyīn
杰作: jiézuò
材料: cáiliào
事: shì
草地: cǎodì
饭: fàn
含义: hányì
肉: ròu
修理工: xiūlǐgōng
装置: zhuāngzhì
奖牌: jiǎngpái
药物: yàowù
药: yào
会议: huìyì
旋律: xuánlǜ
记性: jìxing
回忆: huíyì
菜单: càidān
合并: hébìng
可取之处: kěqǔ zhī chù
消息: xiāoxi
方法: fāngfǎ
研究方法: yánjiū fāngfǎ
显微镜: xiǎnwēijìng
中间: zhōngjiān
半夜: bànyè
牛奶: niúnǎi
磨坊: mòfáng
百万富翁: bǎiwàn fùwēng
头脑: tóunǎo
分钟: fēnzhōng
镜子: jìngzi
错误: cuòwù
误会: wùhuì
混合物: hùnhéwù
原型: yuánxíng
时刻: shíkè
星期一: xīngqīyī
钱: qián
月: yuè
月光: yuèguāng
早上: zǎoshang
妈妈: māma
摩托车: mótuōchē
山: shān
登山者: dēngshānzhě
老鼠: lǎoshǔ
嘴: zuǐ
电影: diànyǐng
博物馆: bówùguǎn
蘑菇: mógu
音乐: yīnyuè
谜团: mítuán
名字: míngzi
小睡: xiǎoshuì
必要性: bìyàoxìng
项链: xiàngliàn
邻居: línjū
街区: jiēqū
报纸: bàozhǐ
夜晚: yèwǎn
响声: xiǎngshēng
中午: zhōngwǔ
北方: běifāng
鼻子: bízi
怀念: huáiniàn
字条: zìtiáo
小说: xiǎoshuō
号码: hàomǎ
护士: hùshi
物体: wùtǐ
义务: yìwù
海洋: hǎiyáng
办公室: bàngōngshì
晚年: wǎnnián
哥哥: gēge
橄榄: gǎnlǎn
洋葱: yángcōng
看法: kànfǎ
乐观主义者: lèguān zhǔyìzhě
方案: fāng'àn
果园: guǒyuán
乐团: yuètuán
来历: láilì
结果: jiéguǒ
一开始: yì kāishǐ
外部: wàibù
猫头鹰: māotóuyīng
包裹: bāoguǒ
页: yè
疼痛: téngtòng
锅: guō
薄饼: báobǐng
全景: quánjǐng
寄生虫: jìshēngchóng
父母: fùmǔ
公园: gōngyuán
鹦鹉: yīngwǔ
部分: bùfen
参与者: cānyùzhě
聚会: jùhuì
一方: yì fāng
乘客: chéngkè
护照: hùzhào
过去: guòqù
意大利面: Yìdàlìmiàn
小路: xiǎolù
耐心: nàixīn
病人: bìngrén
付款: fùkuǎn
桃子: táozi
花生: huāshēng
梨: lí
农民: nóngmín
行人: xíngrén
铅笔: qiānbǐ
半岛: bàndǎo
退休金: tuìxiūjīn
人: rén
悲观主义者: bēiguān zhǔyìzhě
药店: yàodiàn
慈善家: císhànjiā
电话: diànhuà
照片: zhàopiàn
钢琴: gāngqín
野餐: yěcān
馅饼: xiànbǐng
块: kuài
鸽子: gēzi
药片: yàopiàn
松树: sōngshù
菠萝: bōluó
比萨: bǐsà
地方: dìfang
计划: jìhuà
飞机: fēijī
星球: xīngqiú
植物: zhíwù
塑料: sùliào
盘子: pánzi
站台: zhàntái
水管工: shuǐguǎngōng
水管: shuǐguǎn
人口: rénkǒu
门廊: ménláng
肖像: xiàoxiàng
可能性: kěnéngxìng
明信片: míngxìnpiàn
后人: hòurén
土豆: tǔdòu
精度: jīngdù
成见: chéngjiàn
前任: qiánrèn
汇报: huìbào
价格: jiàgé
打印机: dǎyìnjī
奖: jiǎng
问题: wèntí
程序: chéngxù
职业: zhíyè
专业人士: zhuānyè rénshì
教授: jiàoshòu
利润: lìrùn
盈利: yínglì
进步: jìnbù
项目: xiàngmù
提案: tí'àn
出版社: chūbǎnshè
南瓜: nánguā
小狗: xiǎogǒu
目的: mùdì
顾虑: gùlǜ
女王: nǚwáng
暖气片: nuǎnqìpiàn
雨: yǔ
彩虹: cǎihóng
雨衣: yǔyī
读者: dúzhě
原因: yuányīn
安全感: ānquángǎn
收据: shōujù
食谱: shípǔ
隐士: yǐnshì
和解: héjiě
退款: tuìkuǎn
地区: dìqū
言论: yánlùn
悔意: huǐyì
清除: qīngchú
房租: fángzū
维修: wéixiū
报告: bàogào
责备: zébèi
研究: yánjiū
研究人员: yánjiū rényuán
相似之处: xiāngsì zhī chù
居民: jūmín
韧性: rènxìng
资源: zīyuán
餐厅: cāntīng
修复: xiūfù
洗手间: xǐshǒujiān
米饭: mǐfàn
决裂: juéliè
权利: quánlì
戒指: jièzhi
风险: fēngxiǎn
河: hé
路: lù
石头: shítou
房间: fángjiān
室友: shìyǒu
路线: lùxiàn
日常生活: rìcháng shēnghuó
地毯: dìtǎn
传闻: chuánwén
跑步者: pǎobùzhě
安全: ānquán
水手: shuǐshǒu
沙拉: shālā
工资: gōngzī
买卖: mǎimai
盐: yán
样品: yàngpǐn
凉鞋: liángxié
三明治: sānmíngzhì
挖苦: wāku
星期六: xīngqīliù
酱汁: jiàngzhī
积蓄: jīxù
围巾: wéijīn
日程: rìchéng
奖学金: jiǎngxuéjīn
学校: xuéxiào
科学: kēxué
科学家: kēxuéjiā
小摩托: xiǎo mótuō
剧本: jùběn
座位: zuòwèi
秒: miǎo
种子: zhǒngzi
幼苗: yòumiáo
卖家: màijiā
研讨课: yántǎokè
续集: xùjí
班次: bāncì
挫折: cuòzhé
羞耻: xiūchǐ
股票: gǔpiào
架子: jiàzi
班: bān
轮船: lúnchuán
衬衫: chènshān
鞋: xié
鞋带: xiédài
淋浴: línyù
边: biān
副作用: fùzuòyòng
寂静: jìjìng
轮廓: lúnkuò
简约: jiǎnyuē
情形: qíngxing
草图: cǎotú
速写本: sùxiěběn
睡眠: shuìmián
片: piàn
气味: qìwèi
笑容: xiàoróng
蜗牛: wōniú
暴风雪: bàofēngxuě
肥皂: féizào
足球: zúqiú
沙发: shāfā
土壤: tǔrǎng
独处: dúchǔ
解决办法: jiějué bànfǎ
儿子: érzi
歌: gē
忧愁: yōuchóu
灵魂: línghún
汤: tāng
南方: nánfāng
纪念品: jìniànpǐn
物种: wùzhǒng
标本: biāoběn
演讲: yǎnjiǎng
拼写: pīnxiě
香料: xiāngliào
蜘蛛: zhīzhū
随性: suíxìng
勺子: sháozi
勺: sháo
春天: chūntiān
污渍: wūzì
楼梯: lóutī
耐力: nàilì
星星: xīngxing
状态: zhuàngtài
车站: chēzhàn
钢材: gāngcái
炖菜: dùncài
肚子疼: dùzi téng
商店: shāngdiàn
暴风雨: bàofēngyǔ
故事: gùshi
炉灶: lúzào
陌生人: mòshēngrén
街: jiē
力量: lìliàng
压力: yālì
长处: chángchù
学生: xuésheng
工作室: gōngzuòshì
下属: xiàshǔ
补贴: bǔtiē
字幕: zìmù
郊区: jiāoqū
糖: táng
西装: xīzhuāng
行李箱: xínglixiāng
夏天: xiàtiān
山顶: shāndǐng
星期天: xīngqītiān
日出: rìchū
日落: rìluò
供应商: gōngyìngshāng
暂停: zàntíng
毛衣: máoyī
梗概: gěnggài
桌子: zhuōzi
策略: cèlüè
才华: cáihuá
任务: rènwu
出租车: chūzūchē
茶: chá
老师: lǎoshī
眼泪: yǎnlèi
图纸: túzhǐ
望远镜: wàngyuǎnjìng
诱惑: yòuhuò
毅力: yìlì
承租人: chéngzūrén
网球: wǎngqiú
条款: tiáokuǎn
露台: lùtái
地形: dìxíng
剧院: jùyuàn
理论: lǐlùn
体温计: tǐwēnjì
论文: lùnwén
小偷: xiǎotōu
东西: dōngxi
口渴: kǒukě
票: piào
潮水: cháoshuǐ
时间: shíjiān
次: cì
时期: shíqī
胆怯: dǎnqiè
西红柿: xīhóngshì
语气: yǔqì
顶端: dǐngduān
游客: yóukè
毛巾: máojīn
小镇: xiǎozhèn
交通: jiāotōng
红绿灯: hónglǜdēng
火车: huǒchē
有轨电车: yǒuguǐ diànchē
旅人: lǚrén
树: shù
小事: xiǎoshì
卡车: kǎchē
实话: shíhuà
星期二: xīngqī'èr
郁金香: yùjīnxiāng
隧道: suìdào
雨伞: yǔsǎn
大学: dàxué
用处: yòngchù
疫苗: yìmiáo
山谷: shāngǔ
价值: jiàzhí
货车: huòchē
花瓶: huāpíng
蔬菜: shūcài
植被: zhíbèi
通风: tōngfēng
边缘: biānyuán
村子: cūnzi
村民: cūnmín
醋: cù
紫罗兰: zǐluólán
小提琴: xiǎotíqín
大师: dàshī
签证: qiānzhèng
来访: láifǎng
访客: fǎngkè
声音: shēngyīn
火山: huǒshān
志愿者: zhìyuànzhě
等待: děngdài
服务员: fúwùyuán
散步: sànbù
钱包: qiánbāo
洗衣机: xǐyījī
手表: shǒubiǎo
水: shuǐ
瀑布: pùbù
水边: shuǐbiān
浪潮: làngcháo
方式: fāngshì
网站: wǎngzhàn
婚礼: hūnlǐ
婚纱: hūnshā
杂草: zácǎo
星期: xīngqī
鲸鱼: jīngyú
小麦: xiǎomài
妻子: qīzi
野花: yěhuā
风: fēng
窗户: chuānghu
获胜者: huòshèngzhě
冬天: dōngtiān
女人: nǚrén
木材: mùcái
词: cí
工人: gōngrén
工作间: gōngzuòjiān
世界: shìjiè
伤口: shāngkǒu
手腕: shǒuwàn
作家: zuòjiā
游艇: yóutǐng
年: nián
瑜伽: yújiā
妹妹: mèimei
青春: qīngchūn
动物学: dòngwùxué
能够: nénggòu
荒唐: huāngtáng
额外: éwài
实惠: shíhuì
害怕: hàipà
惊呆: jīngdāi
过敏: guòmǐn
独自: dúzì
古老: gǔlǎo
每年: měi nián
古董: gǔdǒng
忐忑: tǎntè
艰苦: jiānkǔ
吃惊: chījīng
简朴: jiǎnpǔ
排斥: páichì
糟糕: zāogāo
漂亮: piàoliang
大: dà
黑色: hēisè
蓝色: lánsè
勇敢: yǒnggǎn
明亮: míngliàng
棕色: zōngsè
官僚: guānliáo
忙: máng
冷酷: lěngkù
坦率: tǎnshuài
确定: quèdìng
便宜: piányi
冷飕飕: lěngsōusōu
干净: gānjìng
明显: míngxiǎn
亲近: qīnjìn
关闭: guānbì
沿海: yánhǎi
认知: rènzhī
冷: lěng
舒服: shūfu
缓和: huǎnhé
认真: rènzhēn
当代: dāngdài
合同约定: hétong yuēdìng
方便: fāngbiàn
确信: quèxìn
正确: zhèngquè
适得其反: shìdé-qífǎn
温馨: wēnxīn
可信: kěxìn
拥挤: yōngjǐ
好奇: hàoqí
愤世嫉俗: fènshì-jísú
每天: měi tiān
危险: wēixiǎn
艰巨: jiānjù
亲爱: qīn'ài
好吃: hǎochī
开心: kāixīn
要求高: yāoqiú gāo
浓: nóng
破败: pòbài
详细: xiángxì
有害: yǒuhài
不同: bùtóng
困难: kùnnan
贬损: biǎnsǔn
遥远: yáoyuǎn
干燥: gānzào
耐用: nàiyòng
容易: róngyì
古怪: gǔguài
精致: jīngzhì
兴奋: xīngfèn
年迈: niánmài
优雅: yōuyǎ
尴尬: gāngà
知名: zhīmíng
空: kōng
精力充沛: jīnglì chōngpèi
巨大: jùdà
有权: yǒu quán
短暂: duǎnzàn
合乎道德: héhū dàodé
累坏: lèihuài
累人: lèirén
贵: guì
有经验: yǒu jīngyàn
假: jiǎ
熟悉: shúxi
有名: yǒumíng
迷人: mírén
有故障: yǒu gùzhàng
最喜欢: zuì xǐhuan
凶猛: xiōngměng
财务: cáiwù
第一: dì-yī
固定: gùdìng
灵活: línghuó
健忘: jiànwàng
落寞: luòmò
正式: zhèngshì
前者: qiánzhě
可观: kěguān
免费: miǎnfèi
新鲜: xīnxiān
油炸: yóuzhá
满: mǎn
愤怒: fènnù
今后: jīnhòu
慷慨: kāngkǎi
轻柔: qīngróu
真正: zhēnzhèng
高兴: gāoxìng
郁闷: yùmèn
好: hǎo
极大: jí dà
绿色: lǜsè
杂乱无章: záluàn-wúzhāng
无害: wúhài
傲慢: àomàn
重: zhòng
猛烈: měngliè
有帮助: yǒu bāngzhù
英勇: yīngyǒng
高: gāo
可怕: kěpà
有敌意: yǒu díyì
热: rè
人类: rénlèi
饿: è
冰冷: bīnglěng
无可挑剔: wúkě-tiāoti
难以察觉: nányǐ chájué
不可能: bù kěnéng
独立: dúlì
气愤: qìfèn
不可原谅: bùkě yuánliàng
从不出错: cóng bù chūcuò
精巧: jīngqiǎo
难以捉摸: nányǐ zhuōmō
不得体: bù détǐ
有见地: yǒu jiàndì
讽刺: fěngcì
与世隔绝: yǔshì-géjué
博学: bóxué
大型: dàxíng
最后: zuìhòu
上个: shàng ge
长久: chángjiǔ
迟到: chídào
后者: hòuzhě
懒: lǎn
很可能: hěn kěnéng
无穷无尽: wúqióng-wújìn
当地: dāngdì
孤独: gūdú
长: cháng
迷路: mílù
大声: dàshēng
低: dī
滑稽: huájī
抒情: shūqíng
大度: dàdù
绝妙: juémiào
主要: zhǔyào
已婚: yǐhūn
单薄: dānbó
中世纪: zhōngshìjì
忧伤: yōushāng
气象: qìxiàng
有条不紊: yǒutiáo-bùwěn
细致: xìzhì
轻微: qīngwēi
弄错: nòngcuò
现代: xiàndài
微薄: wēibó
单调: dāndiào
每月: měi yuè
天真: tiānzhēn
窄: zhǎi
近: jìn
必要: bìyào
微乎其微: wēihūqíwēi
新: xīn
下个: xià ge
不错: búcuò
吵: chǎo
发麻: fāmá
有义务: yǒu yìwù
不快: búkuài
老: lǎo
唯一: wéiyī
乐观: lèguān
丰盛: fēngshèng
橙色: chéngsè
华丽: huálì
过时: guòshí
辛苦: xīnkǔ
至关重要: zhìguān-zhòngyào
敏锐: mǐnruì
完美: wánměi
惊人: jīngrén
简单: jiǎndān
愉快: yúkuài
有毒: yǒu dú
受欢迎: shòu huānyíng
珍贵: zhēnguì
有声望: yǒu shēngwàng
深刻: shēnkè
高得吓人: gāo de xiàrén
骄傲: jiāo'ào
公开: gōngkāi
守时: shǒushí
安静: ānjìng
罕见: hǎnjiàn
生: shēng
准备好: zhǔnbèi hǎo
切合实际: qièhé shíjì
合理: hélǐ
红色: hóngsè
提神: tíshén
定期: dìngqī
可靠: kěkào
如释重负: rúshì-zhòngfù
了不起: liǎobuqǐ
响亮: xiǎngliàng
退休: tuìxiū
摇摇欲坠: yáoyáo-yùzhuì
对: duì
农村: nóngcūn
咸: xián
一样: yíyàng
尖刻: jiānkè
满意: mǎnyì
第二: dì-èr
久坐: jiǔzuò
明事理: míng shìlǐ
感性: gǎnxìng
严重: yánzhòng
锋利: fēnglì
短: duǎn
生病: shēngbìng
小: xiǎo
顺滑: shùnhuá
柔软: róuruǎn
太阳的: tàiyáng de
孤零零: gūlínglíng
宽敞: kuānchang
备用: bèiyòng
特别: tèbié
辣: là
即兴: jíxìng
陡: dǒu
不动: bú dòng
奇怪: qíguài
流浪: liúlàng
压力大: yālì dà
严格: yángé
结构性: jiégòuxìng
闷热: mēnrè
肤浅: fūqiǎn
多余: duōyú
惊讶: jīngyà
心照不宣: xīnzhào-bùxuān
有分寸: yǒu fēncun
有才华: yǒu cáihuá
技术: jìshù
乏味: fáwèi
第三: dì-sān
体贴: tǐtiē
腼腆: miǎntiǎn
小小的: xiǎoxiǎo de
累: lèi
感动: gǎndòng
清静: qīngjìng
凶险: xiōngxiǎn
真实: zhēnshí
无法: wúfǎ
不知道: bù zhīdào
不可思议: bùkě-sīyì
失业: shīyè
明确: míngquè
出乎意料: chūhū-yìliào
不太可能: bú tài kěnéng
令人不安: lìng rén bù'ān
少见: shǎojiàn
不高兴: bù gāoxìng
城市: chéngshì
紧急: jǐnjí
有用: yǒuyòng
没用: méiyòng
暖和: nuǎnhuo
警惕: jǐngtì
富有: fùyǒu
高薪: gāoxīn
白色: báisè
整个: zhěnggè
野生: yěshēng
明智: míngzhì
木制: mùzhì
值得: zhídé
年轻: niánqīng
国外: guówài
诚然: chéngrán
再次: zàicì
向前: xiàng qián
更加: gèngjiā
几乎: jīhū
已经: yǐjīng
总是: zǒngshì
反正: fǎnzhèng
起初: qǐchū
至少: zhìshǎo
当时: dāngshí
离去: líqù
回: huí
勉强: miǎnqiǎng
事先: shìxiān
误打误撞: wùdǎ-wùzhuàng
冷静: lěngjìng
小心: xiǎoxīn
清楚: qīngchu
完全: wánquán
不停: bùtíng
迫切: pòqiè
勤勤恳恳: qínqín-kěnkěn
早些时候: zǎo xiē shíhou
早: zǎo
轻松: qīngsōng
大大: dàdà
终究: zhōngjiū
曾经: céngjīng
到处: dàochù
恰好: qiàhǎo
远: yuǎn
奋力: fènlì
终于: zhōngyú
首先: shǒuxiān
第一次: dì-yī cì
流利: liúlì
以前: yǐqián
说实话: shuō shíhuà
一般: yìbān
轻轻: qīngqīng
乐意: lèyì
惬意: qièyì
努力: nǔlì
刚: gāng
这里: zhèlǐ
算不上: suànbushàng
歇斯底里: xiēsīdǐlǐ
马上: mǎshàng
当面: dāngmiàn
顺便说一句: shùnbiàn shuō yí jù
无限期: wúxiànqī
里面: lǐmiàn
本能: běnnéng
不可撤销: bùkě chèxiāo
刚刚: gānggāng
昨晚: zuówǎn
晚: wǎn
合法: héfǎ
早就: zǎojiù
久: jiǔ
紧张: jǐnzhāng
从不: cóng bù
还是: háishi
通常: tōngcháng
出了名: chūle míng
现在: xiànzài
当然: dāngrán
经常: jīngcháng
仔细想想: zǐxì xiǎngxiang
按时: ànshí
一次: yí cì
有一天: yǒu yì tiān
线上: xiànshàng
户外: hùwài
外面: wàimiàn
连夜: liányè
也许: yěxǔ
正好: zhènghǎo
大概: dàgài
自豪: zìháo
迅速: xùnsù
悄悄: qiāoqiāo
很少: hěn shǎo
相当: xiāngdāng
真的: zhēn de
不情愿: bù qíngyuàn
分别: fēnbié
右: yòu
暗暗: àn'àn
难得: nándé
显著: xiǎnzhù
默默: mòmò
只是: zhǐshì
稍微: shāowēi
慢: màn
得意: déyì
有时候: yǒushíhou
有些: yǒuxiē
很快: hěn kuài
还: hái
大幅: dàfú
突然: tūrán
偷偷: tōutōu
极其: jíqí
那里: nàlǐ
今天: jīntiān
一起: yìqǐ
明天: míngtiān
今晚: jīnwǎn
两次: liǎng cì
可惜: kěxī
异常: yìcháng
楼上: lóushàng
热情: rèqíng
眼巴巴: yǎnbābā
昨天: zuótiān
辆: liàng
孩子们: háizimen
苹果们: píngguǒmen
邻居们: línjūmen
个: ge
了: le
条: tiáo
偷走: tōuzǒu
跑步: pǎobù
里: lǐ
开门: kāimén
踢: tī
写作: xiězuò
上: shàng
起: qǐ
打来电话: dǎlái diànhuà
放假: fàngjià
别: bié
无: wú
没: méi
手机: shǒujī
您: nín
会: huì
吗: ma
张: zhāng
凉: liáng
真: zhēn
非常: fēicháng
棵: kē
一个人: yí ge rén
阵: zhèn
每个人: měi ge rén
把: bǎ
坐满: zuòmǎn
要: yào
想: xiǎng
份: fèn
本: běn
尝了尝: chángle cháng
件: jiàn
双: shuāng
价钱: jiàqian
鸡蛋们: jīdànmen
瓶: píng
二: èr
这些: zhèxiē
后来: hòulái
旧: jiù
叫: jiào
位: wèi
高个子: gāo gèzi
女士: nǚshì
意思: yìsi
关门: guānmén
聊天: liáotiān
就: jiù
趟: tàng
走: zǒu
开: kāi
一下: yíxià
路口: lùkǒu
往: wǎng
带着: dàizhe
着: zhe
根: gēn
想起: xiǎngqǐ
弹: tán
看书: kàn shū
她们: tāmen
周: zhōu
不过: búguò
发: fā
呢: ne
丢: diū
一座: yí zuò
街上: jiēshang
空荡荡: kōngdàngdàng
游客们: yóukèmen
这条: zhè tiáo
漂亮的: piàoliang de
一个: yí ge
连: lián
这时: zhè shí
过: guo
一套: yí tào
明年: míngnián
留学: liúxué
那个: nàge
结婚: jiéhūn
一顿: yí dùn
蒜蓉酱: suànróngjiàng
第二天: dì-èr tiān
烧糊: shāohú
位子: wèizi
正: zhèng
门口: ménkǒu
正在: zhèngzài
又: yòu
地: de
关上: guānshàng
您的: nín de
念: niàn
下: xià
帮忙: bāngmáng
赶紧: gǎnjǐn
舒舒服服: shūshū-fúfú
一条: yì tiáo
借: jiè
一篮: yì lán
这道: zhè dào
多了: duō le
这把: zhè bǎ
这副: zhè fù
那副: nà fù
全国: quánguó
来说: lái shuō
那么: nàme
这家: zhè jiā
全城: quánchéng
可是: kěshì
另外: lìngwài
十位: shí wèi
一模一样: yìmú-yíyàng
一件: yí jiàn
得: děi
留: liú
敷: fū
冰块: bīngkuài
上班: shàngbān
听我说: tīng wǒ shuō
办: bàn
休息: xiūxi
笑了笑: xiàole xiào
一面: yí miàn
家里: jiāli
顾客们: gùkèmen
坏: huài
吧: ba
接: jiē
挤: jǐ
犯: fàn
三个: sān ge
打了电话: dǎle diànhuà
被: bèi
去年: qùnián
大巴: dàbā
横穿: héngchuān
回到: huídào
请问: qǐngwèn
有点: yǒudiǎn
再: zài
另: lìng
一位: yí wèi
座位号: zuòwèihào
那位: nà wèi
对比: duìbǐ
两人: liǎng rén
车票: chēpiào
南: nán
这趟: zhè tàng
北: běi
推荐: tuījiàn
一家: yì jiā
从来: cónglái
见: jiàn
同: tóng
留着: liúzhe
一把: yì bǎ
陪着: péizhe
那天: nà tiān
弹起: tánqǐ
静静: jìngjìng
转身: zhuǎnshēn
进: jìn
屋: wū
一分钟: yì fēnzhōng
拿着: názhe
学会: xuéhuì
这个: zhège
一带: yídài
有趣: yǒuqù
那幅: nà fú
一篇: yì piān
读完: dúwán
问起: wènqǐ
可: kě
总: zǒng
啊: a
三趟: sān tàng
全: quán
师傅: shīfu
岛上: dǎo shàng
两种: liǎng zhǒng
一只: yì zhī
整夜: zhěngyè
个不停: ge bù tíng
打不开: dǎbukāi
发来: fālái
戴: dài
找不到: zhǎobudào
这位: zhè wèi
专: zhuān
软: ruǎn
三只: sān zhī
小奶猫: xiǎo nǎimāo
睡: shuì
它们的: tāmen de
享受: xiǎngshòu
加重: jiāzhòng
拿到: nádào
急事: jíshì
才: cái
提前: tíqián
那锅: nà guō
爵士: juéshì
向: xiàng
道谢: dàoxiè
过桥: guò qiáo
爆炸声: bàozhàshēng
先: xiān
完: wán
一会儿: yíhuìr
查: chá
加入: jiārù
签字: qiānzì
这份: zhè fèn
叹了口气: tànle kǒu qì
坐了下来: zuòle xiàlái
起来: qǐlái
减轻: jiǎnqīng
爬上: páshàng
以便: yǐbiàn
所有内容: suǒyǒu nèiróng
出来: chūlái
拉上: lāshàng
扶: fú
免得: miǎnde
摔下来: shuāi xiàlái
一张: yì zhāng
卖掉: màidiào
开业: kāiyè
停电: tíngdiàn
亮着: liàngzhe
电费: diànfèi
将: jiāng
晚点: wǎndiǎn
是不是: shì bu shì
美食: měishí
每位: měi wèi
一份: yí fèn
当晚: dàngwǎn
顺利: shùnlì
哪位: nǎ wèi
一场: yì chǎng
学生们: xuéshengmen
不要: búyào
不是: bú shì
送来: sònglái
当: dāng
一直: yìzhí
点钟: diǎnzhōng
每个: měi ge
十张: shí zhāng
图: tú
却: què
这块: zhè kuài
点了点头: diǎnle diǎn tóu
印子: yìnzi
咖啡杯: kāfēibēi
吹: chuī
你们的: nǐmen de
夜里: yèli
一名: yì míng
变得: biànde
越来越: yuè lái yuè
不再: bú zài
年幼: niányòu
跳起了舞: tiàoqǐle wǔ
那座: nà zuò
两名: liǎng míng
男子: nánzǐ
一种: yì zhǒng
告知: gàozhī
大量: dàliàng
村庄: cūnzhuāng
更多: gèng duō
那些: nàxiē
严肃: yánsù
下不来: xiàbulái
飞回: fēihuí
成: chéng
它们: tāmen
到不了: dàobuliǎo
上课: shàngkè
讲: jiǎng
一百万: yìbǎi wàn
上面: shàngmiàn
插: chā
一根: yì gēn
一块: yí kuài
切不动: qiēbudòng
而且: érqiě
压力很大: yālì hěn dà
热爱: rè'ài
办不了: bànbuliǎo
吵闹: chǎonào
借出: jièchū
跳不动: tiàobudòng
一首: yì shǒu
要是: yàoshi
一门: yì mén
假如: jiǎrú
种: zhǒng
精神: jīngshen
祝: zhù
工作时间: gōngzuò shíjiān
削: xiāo
一艘: yì sōu
整天: zhěngtiān
驾船: jià chuán
小岛: xiǎodǎo
炖: dùn
早点: zǎo diǎn
出发: chūfā
糊: hú
另一条: lìng yì tiáo
水手们: shuǐshǒumen
本来: běnlái
仔细: zǐxì
这种: zhè zhǒng
本该: běn gāi
当初: dāngchū
不该: bù gāi
该: gāi
有问题: yǒu wèntí
长途: chángtú
长满: zhǎngmǎn
丢下不管: diūxià bù guǎn
接着: jiēzhe
这棵: zhè kē
苗: miáo
拔掉: bádiào
获: huò
如今: rújīn
自称: zìchēng
店里: diàn lǐ
请人: qǐng rén
下周: xià zhōu
找人: zhǎo rén
改: gǎi
允许: yǔnxǔ
这段: zhè duàn
咬: yǎo
送去: sòngqù
干洗: gānxǐ
腿: tuǐ
别动: bié dòng
不慌不忙: bùhuāng-bùmáng
处: chù
一朵: yì duǒ
同事们: tóngshìmen
显得: xiǎnde
喝得下: hēdexià
看不见: kànbujiàn
以至于: yǐzhìyú
每一句话: měi yí jù huà
时: shí
整整: zhěngzhěng
一周: yì zhōu
练: liàn
越: yuè
月供: yuègōng
谁也: shéi yě
够不着: gòubuzháo
吓: xià
动弹不得: dòngtan bù dé
打了个哈欠: dǎle ge hāqian
身上: shēnshang
跨过去: kuà guòqù
下树: xià shù
搬来: bānlái
漏水的地方: lòushuǐ de dìfang
乘客们: chéngkèmen
启动: qǐdòng
绿: lǜ
于是: yúshì
哭着: kūzhe
听到: tīngdào
打印稿: dǎyìngǎo
看懂: kàndǒng
这套: zhè tào
不但: búdàn
太阳能: tàiyángnéng
清洁: qīngjié
不仅: bùjǐn
亲密: qīnmì
既: jì
精力: jīnglì
在线: zàixiàn
发高烧: fā gāoshāo
吃不下: chībuxià
几个: jǐ ge
当作: dàngzuò
端了上来: duānle shànglái
朋友们: péngyoumen
一干二净: yìgān-èrjìng
第一个: dì-yī ge
获得: huòdé
第一部: dì-yī bù
哪个: nǎge
空置: kōngzhì
几十年: jǐ shí nián
手工: shǒugōng
旧书: jiùshū
一本: yì běn
女子: nǚzǐ
那栋: nà dòng
别人: biérén
那本: nà běn
还有: hái yǒu
旧的: jiù de
代替: dàitì
这部: zhè bù
一所: yì suǒ
宁可: nìngkě
愿: yuàn
愿意: yuànyì
比起: bǐqǐ
亏: kuī
聘请: pìnqǐng
院长: yuànzhǎng
一言不发: yìyán-bùfā
打扫: dǎsǎo
看病: kànbìng
开会: kāihuì
咱们: zánmen
快乐: kuàilè
弄丢: nòngdiū
据说: jùshuō
要求很高: yāoqiú hěn gāo
据信: jù xìn
据报道: jù bàodào
两家: liǎng jiā
据估计: jù gūjì
活动: huódòng
工人们: gōngrénmen
等人: děng rén
整: zhěng
务必: wùbì
走进: zǒujìn
空无一人: kōng wú yì rén
了解: liǎojiě
每个月: měi ge yuè
夜间: yèjiān
跑完: pǎowán
第一场: dì-yī chǎng
遭遇: zāoyù
几次: jǐ cì
仍然: réngrán
就算: jiùsuàn
只能: zhǐ néng
寒风: hánfēng
刺骨: cìgǔ
扛: káng
一路: yílù
发着牢骚: fāzhe láosāo
透过: tòuguò
一看: yí kàn
两个: liǎng ge
一心: yìxīn
不肯: bù kěn
那块: nà kuài
正是: zhèng shì
如此: rúcǐ
美丽: měilì
良好: liánghǎo
河流: héliú
中: zhōng
开完: kāiwán
插头: chātóu
一棵: yì kē
敢肯定: gǎn kěndìng
就是: jiù shì
糟蹋: zāotà
陪: péi
守: shǒu
一夜: yí yè
竟: jìng
一支: yì zhī
大军: dàjūn
多么: duōme
不管: bùguǎn
核实: héshí
女性: nǚxìng
随时: suíshí
精巧的: jīngqiǎo de
懂: dǒng
喜不喜欢: xǐ bu xǐhuan
几支: jǐ zhī
两晚: liǎng wǎn
有没有: yǒu méiyǒu
十个: shí ge
木勺: mùsháo
分: fēn
这场: zhè chǎng
充了电: chōngle diàn
穿: chuān
做满: zuòmǎn
那片: nà piàn
险峻: xiǎnjùn
一束: yí shù
一整天: yì zhěng tiān
逐页: zhú yè
签了字: qiānle zì
漫长: màncháng
采集: cǎijí
后: hòu
报价: bàojià
一手: yì shǒu
奔跑: bēnpǎo
末班车: mòbānchē
冻: dòng
两位: liǎng wèi
窗外: chuāng wài
汽车: qìchē
按着喇叭: ànzhe lǎba
没法: méifǎ
一边: yìbiān
长时间: cháng shíjiān
走下: zǒuxià
打烊: dǎyàng
箱子: xiāngzi
握: wò
走去: zǒuqù
每晚: měi wǎn
账: zhàng
一波: yì bō
与: yǔ
促成: cùchéng
停运: tíngyùn
好几个: hǎojǐ ge
上周: shàng zhōu
特此: tècǐ
致函: zhìhán
不得不: bùdébù
相同: xiāngtóng
而言: ér yán
表明: biǎomíng
镇上: zhèn shàng
开辟: kāipì
一片: yí piàn
经费: jīngfèi
有限: yǒuxiàn
最多: zuì duō
设: shè
割: gē
背痛: bèitòng
似乎: sìhū
相似: xiāngsì
这幅: zhè fú
田间: tiánjiān
归来: guīlái
并非: bìngfēi
并: bìng
谈谈: tántan
倒: dào
一章: yì zhāng
不好: bù hǎo
毕竟: bìjìng
往下: wǎng xià
极有: jí yǒu
改成: gǎichéng
以为: yǐwéi
损失: sǔnshī
不然: bùrán
两倍: liǎng bèi
精心: jīngxīn
说辞: shuōcí
好意: hǎoyì
茶会: cháhuì
约会: yuēhuì
爬进: pájìn
扑了过来: pūle guòlái
上去: shàngqù
收受: shōushòu
温暖: wēnnuǎn
只有: zhǐyǒu
走到: zǒudào
游回来: yóu huílái
十分: shífēn
跑来: pǎolái
似的: shìde
不得体的话: bù détǐ de huà
那台: nà tái
用起水来: yòng qǐ shuǐ lái
地球: dìqiú
侵蚀: qīnshí
树木: shùmù
就像: jiù xiàng
阳光: yángguāng
世界末日: shìjiè mòrì
成长: chéngzhǎng
一口: yì kǒu
漆黑: qīhēi
捧: pěng
烧坏: shāohuài
重新: chóngxīn
两口: liǎng kǒu
煮不好: zhǔbuhǎo
买不起: mǎibuqǐ
达不到: dábudào
更何况: gèng hékuàng
从未: cóngwèi
表现出: biǎoxiàn chū
村民们: cūnmínmen
非但: fēidàn
敌意: díyì
反而: fǎn'ér
吃饭: chīfàn
这枚: zhè méi
与其说: yǔqí shuō
在于: zàiyú
金钱: jīnqián
不如说: bùrú shuō
感情: gǎnqíng
比如说: bǐrú shuō
来自: láizì
做不到: zuòbudào
提问: tíwèn
令: lìng
整场: zhěng chǎng
皱着眉: zhòuzhe méi
举起: jǔqǐ
时候: shíhou
不无: bùwú
但: dàn
时代: shídài
毫无: háo wú
对于: duìyú
内: nèi
三把: sān bǎ
实在: shízài
过人: guòrén
算: suàn
夹: jiā
谈不上: tánbushàng
谈: tán
来看: lái kàn
恐怕: kǒngpà
最大: zuì dà
两根: liǎng gēn
晚餐: wǎncān
满是: mǎn shì
专业: zhuānyè
通体: tōngtǐ
倒也: dào yě
全无: quán wú
切下: qiēxià
亲爱的: qīn'ài de
不曾: bùcéng
屈服于: qūfú yú
拖延: tuōyán
难事: nánshì
倘若: tǎngruò
挥霍掉: huīhuò diào
如何: rúhé
看待: kàndài
作品: zuòpǐn
再大: zài dà
怎能: zěn néng
难道: nándào
清洁的: qīngjié de
普通: pǔtōng
多年: duō nián
只需: zhǐ xū
几秒: jǐ miǎo
喧嚣: xuānxiāo
宁静: níngjìng
筹划: chóuhuà
理解: lǐjiě
相处: xiāngchǔ
他人: tārén
交: jiāo
一分: yì fēn
起身: qǐshēn
发言: fāyán
在座各位: zàizuò gèwèi
小时候: xiǎoshíhou
年少: niánshào
支撑: zhīchēng
年老: niánlǎo
雷鸣般: léimíng bān
过后: guòhòu
制订: zhìdìng
画好: huàhǎo
精细: jīngxì
使用: shǐyòng
予以: yǔyǐ
全体: quántǐ
均: jūn
须: xū
我方: wǒfāng
日: rì
付清: fùqīng
每笔: měi bǐ
账款: zhàngkuǎn
或: huò
放弃: fàngqì
享有: xiǎngyǒu
匿名权: nìmíngquán
如: rú
立即: lìjí
终止: zhōngzhǐ
若: ruò
万一: wànyī
一万: yíwàn
画作: huàzuò
真伪: zhēnwěi
全额: quán'é
交易: jiāoyì
托付: tuōfù
于: yú
供应: gōngyìng
早餐: zǎocān
醒来: xǐnglái
即刻: jíkè
照办: zhàobàn
大为吃惊: dàwéi chījīng
多大: duō dà
尚: shàng
噪声: zàoshēng
程度上: chéngdù shàng
自身: zìshēn
预报: yùbào
两件事: liǎng jiàn shì
相关: xiāngguān
另一件: lìng yí jiàn
某个: mǒu ge
代表: dàibiǎo
等于: děngyú
不能: bù néng
产自: chǎn zì
此地: cǐdì
仅凭: jǐn píng
看似: kànsì
每只: měi zhī
飞向: fēi xiàng
蓝花: lán huā
糖水: tángshuǐ
发表: fābiǎo
未必: wèibì
出于: chūyú
不必: búbì
是对的: shì duì de
会不会: huì bu huì
此事: cǐ shì
略有: lüè yǒu
不足以: bùzú yǐ
今年: jīnnián
贵方: guìfāng
为好: wéi hǎo
只可惜: zhǐ kěxī
排满: páimǎn
可怜: kělián
很遗憾: hěn yíhàn
自认为: zì rènwéi
主动提出: zhǔdòng tíchū
心领: xīnlǐng
不忍心: bù rěnxīn
占用: zhànyòng
唱哭: chàngkū
几分钟: jǐ fēnzhōng
湖水: húshuǐ
波光粼粼: bōguāng línlín
远处: yuǎnchù
钟声: zhōngshēng
立: lì
一栋: yí dòng
木楼梯: mù lóutī
屋外: wū wài
屋内: wū nèi
旅人们: lǚrénmen
围着: wéizhe
摇曳: yáoyè
烛火: zhúhuǒ
沉睡: chénshuì
高处: gāochù
孤零零的: gūlínglíng de
华丽的: huálì de
铁艺: tiěyì
弥漫: mímàn
咸味: xiánwèi
这件: zhè jiàn
一生: yìshēng
将会: jiāng huì
其中的: qízhōng de
料到: liàodào
那场: nà cháng
细雨: xìyǔ
百年一遇: bǎinián yí yù
共度: gòngdù
终将: zhōng jiāng
那晚: nà wǎn
换来: huànlái
河面: hémiàn
笼罩: lǒngzhào
雾气: wùqì
那部: nà bù
已: yǐ
九家: jiǔ jiā
退稿: tuìgǎo
殊不知: shūbùzhī
不出: bù chū
捡到: jiǎndào
附有: fùyǒu
以及: yǐjí
催要: cuīyào
卖给: mài gěi
这座: zhè zuò
古董钟: gǔdǒng zhōng
那个人: nàge rén
全部: quánbù
买下: mǎixià
那一章: nà yì zhāng
最爱: zuì'ài
不得不说: bùdébù shuō
仓促: cāngcù
未经: wèi jīng
长篇大论: chángpiān-dàlùn
居然: jūrán
将近: jiāngjìn
那条: nà tiáo
山路: shānlù
母亲: mǔqīn
毫不夸张地说: háo bù kuāzhāng de shuō
简直: jiǎnzhí
称之为: chēng zhī wéi
的话: dehuà
话: huà
塑造: sùzào
形象: xíngxiàng
细致入微: xìzhì-rùwēi
难相处: nán xiāngchǔ
笔下: bǐxià
随后: suíhòu
半句: bàn jù
列有: liè yǒu
错别字: cuòbiézì
要不是: yàobúshì
要不然: yàobùrán
那份: nà fèn
洗碗: xǐ wǎn
若非: ruòfēi
输掉: shūdiào
无非: wúfēi
濒临: bīnlín
之际: zhī jì
替: tì
还清: huánqīng
鱼类: yúlèi
正要: zhèng yào
即将: jíjiāng
差点: chàdiǎn
哭出来: kū chūlái
眼看就要: yǎnkàn jiù yào
安抚不了: ānfǔ bu liǎo
只好: zhǐhǎo
来到: láidào
滚烫: gǔntàng
这只: zhè zhī
视而不见: shì'érbújiàn
望: wàng
有些人: yǒuxiē rén
另一些人: lìng yìxiē rén
则: zé
规划: guīhuà
天赋: tiānfù
第一位: dì-yī wèi
第二位: dì-èr wèi
煽情: shānqíng
第三位: dì-sān wèi
本可以: běn kěyǐ
装病: zhuāngbìng
躲开: duǒkāi
懒散: lǎnsǎn
主楼: zhǔlóu
分开: fēnkāi
区别: qūbié
坦率的: tǎnshuài de
选择: xuǎnzé
攻读: gōngdú
煲汤: bāo tāng
信心十足: xìnxīn shízú
一大批: yí dà pī
珍稀: zhēnxī
惊恐: jīngkǒng
端: duān
归: guī
鲜花: xiānhuā
固然: gùrán
管用: guǎnyòng
许多: xǔduō
依然: yīrán
孤僻: gūpì
出言不逊: chūyán-búxùn
借口: jièkǒu
正因为: zhèng yīnwèi
无人: wú rén
屋里: wū lǐ
格外: géwài
因而: yīn'ér
尤为: yóuwéi
别的: biéde
这一座: zhè yí zuò
共进: gòng jìn
各位: gèwèi
久等: jiǔděng
初来: chū lái
调快: tiáokuài
始终: shǐzhōng
自家: zìjiā
技师: jìshī
致: zhì
函: hán
害得: hài de
与人: yǔ rén
理由: lǐyóu
店: diàn
镇: zhèn
肯定: kěndìng
略: lüè
国: guó
城: chéng
额: é
费: fèi
量: liàng
波: bō
夜: yè
声: shēng
痛: tòng
味: wèi
难: nán
达到: dádào
产: chǎn
自: zì
细: xì
不会: bú huì
