# Turkish women's sides and their main European opponents.

- {id: vakifbank-volleyball-women, sport_id: volleyball, name: VakıfBank, abbreviation: VAK, gender: women, country_code: TR, colors: ["#FDB913", "#111111"]}
- {id: eczacibasi-volleyball-women, sport_id: volleyball, name: Eczacıbaşı, abbreviation: ECZ, gender: women, country_code: TR, colors: ["#F47920", "#FFFFFF"], aliases: [Eczacıbaşı Dynavit]}
- {id: fenerbahce-volleyball-women, sport_id: volleyball, name: Fenerbahçe, abbreviation: FB, gender: women, country_code: TR, colors: ["#163962", "#FFED00"], aliases: [Fenerbahçe Medicana]}
- {id: galatasaray-volleyball-women, sport_id: volleyball, name: Galatasaray, abbreviation: GS, gender: women, country_code: TR, colors: ["#A90432", "#FDB912"], aliases: [Galatasaray Daikin]}
- {id: besiktas-volleyball-women, sport_id: volleyball, name: Beşiktaş, abbreviation: BJK, gender: women, country_code: TR, colors: ["#111111", "#FFFFFF"]}
- {id: turk-hava-yollari-volleyball-women, sport_id: volleyball, name: Türk Hava Yolları, short_name: THY, abbreviation: THY, gender: women, country_code: TR, colors: ["#D2122E", "#FFFFFF"]}
- {id: zeren-spor-volleyball-women, sport_id: volleyball, name: Zeren Spor, short_name: Zeren, abbreviation: ZER, gender: women, country_code: TR, colors: ["#5B2C86", "#FFFFFF"]}
- {id: kuzeyboru-volleyball-women, sport_id: volleyball, name: Kuzeyboru, abbreviation: KUZ, gender: women, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"]}
- {id: nilufer-belediyespor-volleyball-women, sport_id: volleyball, name: Nilüfer Belediyespor, short_name: Nilüfer, abbreviation: NİL, gender: women, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"], aliases: [Nilüfer Bld.]}
- {id: aras-kargo-volleyball-women, sport_id: volleyball, name: Aras Kargo, abbreviation: ARS, gender: women, country_code: TR, colors: ["#D2122E", "#0B4EA2"]}
- {id: aydin-buyuksehir-belediyespor-volleyball-women, sport_id: volleyball, name: Aydın Büyükşehir Belediyespor, short_name: Aydın BB, abbreviation: AYD, gender: women, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"]}
- {id: goztepe-volleyball-women, sport_id: volleyball, name: Göztepe, abbreviation: GÖZ, gender: women, country_code: TR, colors: ["#FFD200", "#D2122E"]}
- {id: ilbank-volleyball-women, sport_id: volleyball, name: İlbank, abbreviation: İLB, gender: women, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"]}
- {id: bahcelievler-belediyespor-volleyball-women, sport_id: volleyball, name: Bahçelievler Belediyespor, short_name: Bahçelievler, abbreviation: BAH, gender: women, country_code: TR, colors: ["#14284B", "#FFFFFF"], aliases: [Bahçelievler Bld.]}
- {id: conegliano-volleyball-women, sport_id: volleyball, name: Conegliano, abbreviation: CON, gender: women, country_code: IT, colors: ["#FFD200", "#0B4EA2"], aliases: [Imoco Conegliano, Imoco Volley]}
- {id: scandicci-volleyball-women, sport_id: volleyball, name: Scandicci, abbreviation: SCA, gender: women, country_code: IT, colors: ["#14284B", "#FFFFFF"], aliases: [Savino Del Bene Scandicci]}
- {id: vero-volley-milano-volleyball-women, sport_id: volleyball, name: Vero Volley Milano, short_name: Milano, abbreviation: MIL, gender: women, country_code: IT, colors: ["#F4A6C0", "#14284B"]}
- {id: novara-volleyball-women, sport_id: volleyball, name: Novara, abbreviation: NOV, gender: women, country_code: IT, colors: ["#0B4EA2", "#FFFFFF"], aliases: [Igor Gorgonzola Novara]}
