# National teams of the other sports, and women's national teams.

- {id: turkiye-women, name: Türkiye, abbreviation: TUR, kind: national, gender: women, country_code: TR, colors: ["#E30A17", "#FFFFFF"], aliases: [Turkey]}

- {id: turkiye-basketball, sport_id: basketball, name: Türkiye, abbreviation: TUR, kind: national, country_code: TR, colors: ["#E30A17", "#FFFFFF"], aliases: [Turkey, 12 Dev Adam]}
- {id: almanya-basketball, sport_id: basketball, name: Almanya, name_en: Germany, abbreviation: GER, kind: national, country_code: DE, colors: ["#111111", "#FFFFFF"]}
- {id: abd-basketball, sport_id: basketball, name: ABD, name_en: USA, abbreviation: USA, kind: national, country_code: US, colors: ["#14284B", "#D2122E"], aliases: [United States, Amerika Birleşik Devletleri, Amerika]}
- {id: fransa-basketball, sport_id: basketball, name: Fransa, name_en: France, abbreviation: FRA, kind: national, country_code: FR, colors: ["#14284B", "#FFFFFF"]}
- {id: ispanya-basketball, sport_id: basketball, name: İspanya, name_en: Spain, abbreviation: ESP, kind: national, country_code: ES, colors: ["#D2122E", "#FFD200"]}
- {id: italya-basketball, sport_id: basketball, name: İtalya, name_en: Italy, abbreviation: ITA, kind: national, country_code: IT, colors: ["#0B4EA2", "#FFFFFF"]}
- {id: letonya-basketball, sport_id: basketball, name: Letonya, name_en: Latvia, abbreviation: LVA, kind: national, country_code: LV, colors: ["#7A1433", "#FFFFFF"]}
- {id: litvanya-basketball, sport_id: basketball, name: Litvanya, name_en: Lithuania, abbreviation: LTU, kind: national, country_code: LT, colors: ["#FFD200", "#00843D"]}
- {id: sirbistan-basketball, sport_id: basketball, name: Sırbistan, name_en: Serbia, abbreviation: SRB, kind: national, country_code: RS, colors: ["#D2122E", "#FFFFFF"]}
- {id: slovenya-basketball, sport_id: basketball, name: Slovenya, name_en: Slovenia, abbreviation: SVN, kind: national, country_code: SI, colors: ["#0B4EA2", "#00843D"]}
- {id: yunanistan-basketball, sport_id: basketball, name: Yunanistan, name_en: Greece, abbreviation: GRE, kind: national, country_code: GR, colors: ["#0B4EA2", "#FFFFFF"]}

- {id: turkiye-basketball-women, sport_id: basketball, name: Türkiye, abbreviation: TUR, kind: national, gender: women, country_code: TR, colors: ["#E30A17", "#FFFFFF"], aliases: [Turkey, Potanın Perileri]}
- {id: almanya-basketball-women, sport_id: basketball, name: Almanya, name_en: Germany, abbreviation: GER, kind: national, gender: women, country_code: DE, colors: ["#111111", "#FFFFFF"]}
- {id: abd-basketball-women, sport_id: basketball, name: ABD, name_en: USA, abbreviation: USA, kind: national, gender: women, country_code: US, colors: ["#14284B", "#D2122E"], aliases: [United States, Amerika Birleşik Devletleri, Amerika]}
- {id: avustralya-basketball-women, sport_id: basketball, name: Avustralya, name_en: Australia, abbreviation: AUS, kind: national, gender: women, country_code: AU, colors: ["#FFD200", "#00843D"]}
- {id: belcika-basketball-women, sport_id: basketball, name: Belçika, name_en: Belgium, abbreviation: BEL, kind: national, gender: women, country_code: BE, colors: ["#D2122E", "#111111"]}
- {id: fransa-basketball-women, sport_id: basketball, name: Fransa, name_en: France, abbreviation: FRA, kind: national, gender: women, country_code: FR, colors: ["#14284B", "#FFFFFF"]}
- {id: ispanya-basketball-women, sport_id: basketball, name: İspanya, name_en: Spain, abbreviation: ESP, kind: national, gender: women, country_code: ES, colors: ["#D2122E", "#FFD200"]}

- {id: turkiye-volleyball, sport_id: volleyball, name: Türkiye, abbreviation: TUR, kind: national, country_code: TR, colors: ["#E30A17", "#FFFFFF"], aliases: [Turkey, Filenin Efeleri]}
- {id: brezilya-volleyball, sport_id: volleyball, name: Brezilya, name_en: Brazil, abbreviation: BRA, kind: national, country_code: BR, colors: ["#FFD200", "#00843D"]}
- {id: fransa-volleyball, sport_id: volleyball, name: Fransa, name_en: France, abbreviation: FRA, kind: national, country_code: FR, colors: ["#14284B", "#FFFFFF"]}
- {id: italya-volleyball, sport_id: volleyball, name: İtalya, name_en: Italy, abbreviation: ITA, kind: national, country_code: IT, colors: ["#0B4EA2", "#FFFFFF"]}
- {id: polonya-volleyball, sport_id: volleyball, name: Polonya, name_en: Poland, abbreviation: POL, kind: national, country_code: PL, colors: ["#D2122E", "#FFFFFF"]}

- {id: turkiye-volleyball-women, sport_id: volleyball, name: Türkiye, abbreviation: TUR, kind: national, gender: women, country_code: TR, colors: ["#E30A17", "#FFFFFF"], aliases: [Turkey, Filenin Sultanları]}
- {id: abd-volleyball-women, sport_id: volleyball, name: ABD, name_en: USA, abbreviation: USA, kind: national, gender: women, country_code: US, colors: ["#14284B", "#D2122E"], aliases: [United States, Amerika Birleşik Devletleri, Amerika]}
- {id: brezilya-volleyball-women, sport_id: volleyball, name: Brezilya, name_en: Brazil, abbreviation: BRA, kind: national, gender: women, country_code: BR, colors: ["#FFD200", "#00843D"]}
- {id: cin-volleyball-women, sport_id: volleyball, name: Çin, name_en: China, abbreviation: CHN, kind: national, gender: women, country_code: CN, colors: ["#D2122E", "#FFD200"]}
- {id: hollanda-volleyball-women, sport_id: volleyball, name: Hollanda, name_en: Netherlands, abbreviation: NED, kind: national, gender: women, country_code: NL, colors: ["#F47920", "#FFFFFF"]}
- {id: italya-volleyball-women, sport_id: volleyball, name: İtalya, name_en: Italy, abbreviation: ITA, kind: national, gender: women, country_code: IT, colors: ["#0B4EA2", "#FFFFFF"]}
- {id: japonya-volleyball-women, sport_id: volleyball, name: Japonya, name_en: Japan, abbreviation: JPN, kind: national, gender: women, country_code: JP, colors: ["#14284B", "#FFFFFF"]}
- {id: polonya-volleyball-women, sport_id: volleyball, name: Polonya, name_en: Poland, abbreviation: POL, kind: national, gender: women, country_code: PL, colors: ["#D2122E", "#FFFFFF"]}
- {id: sirbistan-volleyball-women, sport_id: volleyball, name: Sırbistan, name_en: Serbia, abbreviation: SRB, kind: national, gender: women, country_code: RS, colors: ["#D2122E", "#FFFFFF"]}

- {id: turkiye-handball, sport_id: handball, name: Türkiye, abbreviation: TUR, kind: national, country_code: TR, colors: ["#E30A17", "#FFFFFF"], aliases: [Turkey]}

- {id: turkiye-handball-women, sport_id: handball, name: Türkiye, abbreviation: TUR, kind: national, gender: women, country_code: TR, colors: ["#E30A17", "#FFFFFF"], aliases: [Turkey]}
