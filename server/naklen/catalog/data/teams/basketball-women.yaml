# Turkish women's sides.

- {id: fenerbahce-basketball-women, sport_id: basketball, name: Fenerbahçe, abbreviation: FB, gender: women, country_code: TR, colors: ["#163962", "#FFED00"], aliases: [Fenerbahçe Opet]}
- {id: galatasaray-basketball-women, sport_id: basketball, name: Galatasaray, abbreviation: GS, gender: women, country_code: TR, colors: ["#A90432", "#FDB912"], aliases: [Galatasaray Çağdaş Faktoring]}
- {id: besiktas-basketball-women, sport_id: basketball, name: Beşiktaş, abbreviation: BJK, gender: women, country_code: TR, colors: ["#111111", "#FFFFFF"], aliases: [Beşiktaş BOA]}
- {id: cbk-mersin-basketball-women, sport_id: basketball, name: ÇBK Mersin, abbreviation: ÇBK, gender: women, country_code: TR, colors: ["#F47920", "#14284B"], aliases: [ÇİMSA ÇBK Mersin]}
- {id: emlak-konut-basketball-women, sport_id: basketball, name: Emlak Konut, abbreviation: EML, gender: women, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"]}
- {id: botas-basketball-women, sport_id: basketball, name: Botaş, abbreviation: BOT, gender: women, country_code: TR, colors: ["#D2122E", "#FFFFFF"]}
- {id: ogm-ormanspor-basketball-women, sport_id: basketball, name: OGM Ormanspor, short_name: Ormanspor, abbreviation: OGM, gender: women, country_code: TR, colors: ["#00843D", "#FFFFFF"], aliases: [OGM Orman]}
- {id: kayseri-basketbol-basketball-women, sport_id: basketball, name: Kayseri Basketbol, short_name: Kayseri, abbreviation: KAY, gender: women, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"], aliases: [Kayseri Basket, Melikgazi Kayseri Basketbol]}
- {id: nesibe-aydin-basketball-women, sport_id: basketball, name: Nesibe Aydın, abbreviation: NES, gender: women, country_code: TR, colors: ["#14284B", "#F47920"]}
