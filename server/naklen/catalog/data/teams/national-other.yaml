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

- {id: bosna-hersek-basketball, sport_id: basketball, name: Bosna-Hersek, name_en: Bosnia and Herzegovina, abbreviation: BIH, kind: national, country_code: BA, colors: ["#0B4EA2", "#FFD200"]}
- {id: finlandiya-basketball, sport_id: basketball, name: Finlandiya, name_en: Finland, abbreviation: FIN, kind: national, country_code: FI, colors: ["#0B4EA2", "#FFFFFF"]}
- {id: gurcistan-basketball, sport_id: basketball, name: Gürcistan, name_en: Georgia, abbreviation: GEO, kind: national, country_code: GE, colors: ["#D2122E", "#FFFFFF"]}
- {id: hirvatistan-basketball, sport_id: basketball, name: Hırvatistan, name_en: Croatia, abbreviation: CRO, kind: national, country_code: HR, colors: ["#D2122E", "#FFFFFF"]}
- {id: karadag-basketball, sport_id: basketball, name: Karadağ, name_en: Montenegro, abbreviation: MNE, kind: national, country_code: ME, colors: ["#D2122E", "#C9A227"]}
- {id: polonya-basketball, sport_id: basketball, name: Polonya, name_en: Poland, abbreviation: POL, kind: national, country_code: PL, colors: ["#D2122E", "#FFFFFF"]}

- {id: almanya-women, name: Almanya, name_en: Germany, abbreviation: GER, kind: national, gender: women, country_code: DE, colors: ["#111111", "#FFFFFF"]}
- {id: belcika-women, name: Belçika, name_en: Belgium, abbreviation: BEL, kind: national, gender: women, country_code: BE, colors: ["#D2122E", "#111111"]}
- {id: cekya-women, name: Çekya, name_en: Czechia, abbreviation: CZE, kind: national, gender: women, country_code: CZ, colors: ["#D2122E", "#0B4EA2"]}
- {id: danimarka-women, name: Danimarka, name_en: Denmark, abbreviation: DEN, kind: national, gender: women, country_code: DK, colors: ["#D2122E", "#FFFFFF"]}
- {id: fransa-women, name: Fransa, name_en: France, abbreviation: FRA, kind: national, gender: women, country_code: FR, colors: ["#14284B", "#FFFFFF"]}
- {id: galler-women, name: Galler, name_en: Wales, abbreviation: WAL, kind: national, gender: women, country_code: GB-WLS, colors: ["#D2122E", "#00843D"]}
- {id: hirvatistan-women, name: Hırvatistan, name_en: Croatia, abbreviation: CRO, kind: national, gender: women, country_code: HR, colors: ["#D2122E", "#FFFFFF"]}
- {id: hollanda-women, name: Hollanda, name_en: Netherlands, abbreviation: NED, kind: national, gender: women, country_code: NL, colors: ["#F47920", "#FFFFFF"]}
- {id: ingiltere-women, name: İngiltere, name_en: England, abbreviation: ENG, kind: national, gender: women, country_code: GB-ENG, colors: ["#FFFFFF", "#14284B"]}
- {id: ispanya-women, name: İspanya, name_en: Spain, abbreviation: ESP, kind: national, gender: women, country_code: ES, colors: ["#D2122E", "#FFD200"]}
- {id: italya-women, name: İtalya, name_en: Italy, abbreviation: ITA, kind: national, gender: women, country_code: IT, colors: ["#0B4EA2", "#FFFFFF"]}
- {id: norvec-women, name: Norveç, name_en: Norway, abbreviation: NOR, kind: national, gender: women, country_code: "NO", colors: ["#D2122E", "#14284B"]}
- {id: portekiz-women, name: Portekiz, name_en: Portugal, abbreviation: POR, kind: national, gender: women, country_code: PT, colors: ["#D2122E", "#00843D"]}
- {id: sirbistan-women, name: Sırbistan, name_en: Serbia, abbreviation: SRB, kind: national, gender: women, country_code: RS, colors: ["#D2122E", "#FFFFFF"]}
- {id: yunanistan-women, name: Yunanistan, name_en: Greece, abbreviation: GRE, kind: national, gender: women, country_code: GR, colors: ["#0B4EA2", "#FFFFFF"]}

- {id: almanya-handball, sport_id: handball, name: Almanya, name_en: Germany, abbreviation: GER, kind: national, country_code: DE, colors: ["#111111", "#FFFFFF"]}
- {id: arjantin-handball, sport_id: handball, name: Arjantin, name_en: Argentina, abbreviation: ARG, kind: national, country_code: AR, colors: ["#6CABDD", "#FFFFFF"]}
- {id: brezilya-handball, sport_id: handball, name: Brezilya, name_en: Brazil, abbreviation: BRA, kind: national, country_code: BR, colors: ["#FFD200", "#00843D"]}
- {id: danimarka-handball, sport_id: handball, name: Danimarka, name_en: Denmark, abbreviation: DEN, kind: national, country_code: DK, colors: ["#D2122E", "#FFFFFF"]}
- {id: fransa-handball, sport_id: handball, name: Fransa, name_en: France, abbreviation: FRA, kind: national, country_code: FR, colors: ["#14284B", "#FFFFFF"]}
- {id: hirvatistan-handball, sport_id: handball, name: Hırvatistan, name_en: Croatia, abbreviation: CRO, kind: national, country_code: HR, colors: ["#D2122E", "#FFFFFF"]}
- {id: ispanya-handball, sport_id: handball, name: İspanya, name_en: Spain, abbreviation: ESP, kind: national, country_code: ES, colors: ["#D2122E", "#FFD200"]}
- {id: isvec-handball, sport_id: handball, name: İsveç, name_en: Sweden, abbreviation: SWE, kind: national, country_code: SE, colors: ["#FFD200", "#0B4EA2"]}
- {id: izlanda-handball, sport_id: handball, name: İzlanda, name_en: Iceland, abbreviation: ISL, kind: national, country_code: IS, colors: ["#0B4EA2", "#D2122E"]}
- {id: japonya-handball, sport_id: handball, name: Japonya, name_en: Japan, abbreviation: JPN, kind: national, country_code: JP, colors: ["#14284B", "#FFFFFF"]}
- {id: katar-handball, sport_id: handball, name: Katar, name_en: Qatar, abbreviation: QAT, kind: national, country_code: QA, colors: ["#7A1433", "#FFFFFF"]}
- {id: macaristan-handball, sport_id: handball, name: Macaristan, name_en: Hungary, abbreviation: HUN, kind: national, country_code: HU, colors: ["#D2122E", "#00843D"]}
- {id: misir-handball, sport_id: handball, name: Mısır, name_en: Egypt, abbreviation: EGY, kind: national, country_code: EG, colors: ["#D2122E", "#111111"]}
- {id: norvec-handball, sport_id: handball, name: Norveç, name_en: Norway, abbreviation: NOR, kind: national, country_code: "NO", colors: ["#D2122E", "#14284B"]}
- {id: portekiz-handball, sport_id: handball, name: Portekiz, name_en: Portugal, abbreviation: POR, kind: national, country_code: PT, colors: ["#D2122E", "#00843D"]}
- {id: slovenya-handball, sport_id: handball, name: Slovenya, name_en: Slovenia, abbreviation: SVN, kind: national, country_code: SI, colors: ["#0B4EA2", "#00843D"]}

- {id: almanya-handball-women, sport_id: handball, name: Almanya, name_en: Germany, abbreviation: GER, kind: national, gender: women, country_code: DE, colors: ["#111111", "#FFFFFF"]}
- {id: danimarka-handball-women, sport_id: handball, name: Danimarka, name_en: Denmark, abbreviation: DEN, kind: national, gender: women, country_code: DK, colors: ["#D2122E", "#FFFFFF"]}
- {id: fransa-handball-women, sport_id: handball, name: Fransa, name_en: France, abbreviation: FRA, kind: national, gender: women, country_code: FR, colors: ["#14284B", "#FFFFFF"]}
- {id: macaristan-handball-women, sport_id: handball, name: Macaristan, name_en: Hungary, abbreviation: HUN, kind: national, gender: women, country_code: HU, colors: ["#D2122E", "#00843D"]}
- {id: norvec-handball-women, sport_id: handball, name: Norveç, name_en: Norway, abbreviation: NOR, kind: national, gender: women, country_code: "NO", colors: ["#D2122E", "#14284B"]}

- {id: abd-volleyball, sport_id: volleyball, name: ABD, name_en: USA, abbreviation: USA, kind: national, country_code: US, colors: ["#14284B", "#D2122E"]}
- {id: almanya-volleyball, sport_id: volleyball, name: Almanya, name_en: Germany, abbreviation: GER, kind: national, country_code: DE, colors: ["#111111", "#FFFFFF"]}
- {id: arjantin-volleyball, sport_id: volleyball, name: Arjantin, name_en: Argentina, abbreviation: ARG, kind: national, country_code: AR, colors: ["#6CABDD", "#FFFFFF"]}
- {id: belcika-volleyball, sport_id: volleyball, name: Belçika, name_en: Belgium, abbreviation: BEL, kind: national, country_code: BE, colors: ["#D2122E", "#111111"]}
- {id: bulgaristan-volleyball, sport_id: volleyball, name: Bulgaristan, name_en: Bulgaria, abbreviation: BUL, kind: national, country_code: BG, colors: ["#00843D", "#D2122E"]}
- {id: cekya-volleyball, sport_id: volleyball, name: Çekya, name_en: Czechia, abbreviation: CZE, kind: national, country_code: CZ, colors: ["#D2122E", "#0B4EA2"]}
- {id: cin-volleyball, sport_id: volleyball, name: Çin, name_en: China, abbreviation: CHN, kind: national, country_code: CN, colors: ["#D2122E", "#FFD200"]}
- {id: hollanda-volleyball, sport_id: volleyball, name: Hollanda, name_en: Netherlands, abbreviation: NED, kind: national, country_code: NL, colors: ["#F47920", "#FFFFFF"]}
- {id: japonya-volleyball, sport_id: volleyball, name: Japonya, name_en: Japan, abbreviation: JPN, kind: national, country_code: JP, colors: ["#14284B", "#FFFFFF"]}
- {id: kanada-volleyball, sport_id: volleyball, name: Kanada, name_en: Canada, abbreviation: CAN, kind: national, country_code: CA, colors: ["#D2122E", "#FFFFFF"]}
- {id: sirbistan-volleyball, sport_id: volleyball, name: Sırbistan, name_en: Serbia, abbreviation: SRB, kind: national, country_code: RS, colors: ["#D2122E", "#FFFFFF"]}
- {id: slovenya-volleyball, sport_id: volleyball, name: Slovenya, name_en: Slovenia, abbreviation: SVN, kind: national, country_code: SI, colors: ["#0B4EA2", "#00843D"]}
- {id: ukrayna-volleyball, sport_id: volleyball, name: Ukrayna, name_en: Ukraine, abbreviation: UKR, kind: national, country_code: UA, colors: ["#FFD200", "#0B4EA2"]}

- {id: almanya-volleyball-women, sport_id: volleyball, name: Almanya, name_en: Germany, abbreviation: GER, kind: national, gender: women, country_code: DE, colors: ["#111111", "#FFFFFF"]}
- {id: arjantin-volleyball-women, sport_id: volleyball, name: Arjantin, name_en: Argentina, abbreviation: ARG, kind: national, gender: women, country_code: AR, colors: ["#6CABDD", "#FFFFFF"]}
- {id: belcika-volleyball-women, sport_id: volleyball, name: Belçika, name_en: Belgium, abbreviation: BEL, kind: national, gender: women, country_code: BE, colors: ["#D2122E", "#111111"]}
- {id: bulgaristan-volleyball-women, sport_id: volleyball, name: Bulgaristan, name_en: Bulgaria, abbreviation: BUL, kind: national, gender: women, country_code: BG, colors: ["#00843D", "#D2122E"]}
- {id: cekya-volleyball-women, sport_id: volleyball, name: Çekya, name_en: Czechia, abbreviation: CZE, kind: national, gender: women, country_code: CZ, colors: ["#D2122E", "#0B4EA2"]}
- {id: fransa-volleyball-women, sport_id: volleyball, name: Fransa, name_en: France, abbreviation: FRA, kind: national, gender: women, country_code: FR, colors: ["#14284B", "#FFFFFF"]}
- {id: kanada-volleyball-women, sport_id: volleyball, name: Kanada, name_en: Canada, abbreviation: CAN, kind: national, gender: women, country_code: CA, colors: ["#D2122E", "#FFFFFF"]}
- {id: slovenya-volleyball-women, sport_id: volleyball, name: Slovenya, name_en: Slovenia, abbreviation: SVN, kind: national, gender: women, country_code: SI, colors: ["#0B4EA2", "#00843D"]}
- {id: ukrayna-volleyball-women, sport_id: volleyball, name: Ukrayna, name_en: Ukraine, abbreviation: UKR, kind: national, gender: women, country_code: UA, colors: ["#FFD200", "#0B4EA2"]}
