# Turkish clubs.

- {id: ziraat-bankkart-volleyball, sport_id: volleyball, name: Ziraat Bankkart, short_name: Ziraat, abbreviation: ZİR, country_code: TR, colors: ["#D2122E", "#FFFFFF"], aliases: [Ziraat Bankası]}
- {id: halkbank-volleyball, sport_id: volleyball, name: Halkbank, abbreviation: HLK, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"]}
- {id: fenerbahce-volleyball, sport_id: volleyball, name: Fenerbahçe, abbreviation: FB, country_code: TR, colors: ["#163962", "#FFED00"], aliases: [Fenerbahçe Medicana]}
- {id: galatasaray-volleyball, sport_id: volleyball, name: Galatasaray, abbreviation: GS, country_code: TR, colors: ["#A90432", "#FDB912"], aliases: [Galatasaray HDI Sigorta]}
- {id: arkas-spor-volleyball, sport_id: volleyball, name: Arkas Spor, short_name: Arkas, abbreviation: ARK, country_code: TR, colors: ["#14284B", "#FFFFFF"]}
- {id: spor-toto-volleyball, sport_id: volleyball, name: Spor Toto, abbreviation: STO, country_code: TR, colors: ["#D2122E", "#FFFFFF"]}
- {id: istanbul-genclik-volleyball, sport_id: volleyball, name: İstanbul Gençlik, abbreviation: İGS, country_code: TR, colors: ["#14284B", "#FFFFFF"], aliases: [İstanbul Gençlik Spor]}
- {id: bursa-buyuksehir-belediyespor-volleyball, sport_id: volleyball, name: Bursa Büyükşehir Belediyespor, short_name: Bursa BB, abbreviation: BBB, country_code: TR, colors: ["#00843D", "#FFFFFF"]}
- {id: altekma-volleyball, sport_id: volleyball, name: Altekma, abbreviation: ALT, country_code: TR, colors: ["#14284B", "#FFD200"]}
- {id: cizre-belediyespor-volleyball, sport_id: volleyball, name: Cizre Belediyespor, short_name: Cizre, abbreviation: CİZ, country_code: TR, colors: ["#00843D", "#D2122E"], aliases: [Cizre Bld.]}
