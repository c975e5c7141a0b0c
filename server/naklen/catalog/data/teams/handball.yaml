# Turkish clubs and the main European ones.

- {id: besiktas-handball, sport_id: handball, name: Beşiktaş, abbreviation: BJK, country_code: TR, colors: ["#111111", "#FFFFFF"], aliases: [BJK]}
- {id: spor-toto-handball, sport_id: handball, name: Spor Toto, abbreviation: STO, country_code: TR, colors: ["#D2122E", "#FFFFFF"]}
- {id: nilufer-belediyespor-handball, sport_id: handball, name: Nilüfer Belediyespor, short_name: Nilüfer, abbreviation: NİL, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"], aliases: [Nilüfer Bld.]}
- {id: beykoz-belediyespor-handball, sport_id: handball, name: Beykoz Belediyespor, short_name: Beykoz, abbreviation: BEY, country_code: TR, colors: ["#FFD200", "#111111"], aliases: [Beykoz Bld.]}
- {id: sakarya-buyuksehir-belediyespor-handball, sport_id: handball, name: Sakarya Büyükşehir Belediyespor, short_name: Sakarya BB, abbreviation: SAK, country_code: TR, colors: ["#00843D", "#111111"]}
- {id: trabzonspor-handball, sport_id: handball, name: Trabzonspor, abbreviation: TS, country_code: TR, colors: ["#7A1433", "#6CB7E6"]}
- {id: istanbul-genclik-handball, sport_id: handball, name: İstanbul Gençlik, abbreviation: İGS, country_code: TR, colors: ["#14284B", "#FFFFFF"]}
- {id: barcelona-handball, sport_id: handball, name: Barcelona, abbreviation: BAR, country_code: ES, colors: ["#004D98", "#A50044"], aliases: [Barça]}
- {id: magdeburg-handball, sport_id: handball, name: Magdeburg, abbreviation: SCM, country_code: DE, colors: ["#00843D", "#D2122E"], aliases: [SC Magdeburg]}
- {id: kiel-handball, sport_id: handball, name: Kiel, abbreviation: THW, country_code: DE, colors: ["#111111", "#FFFFFF"], aliases: [THW Kiel]}
- {id: fuchse-berlin-handball, sport_id: handball, name: Füchse Berlin, abbreviation: BER, country_code: DE, colors: ["#00843D", "#FFFFFF"]}
- {id: paris-saint-germain-handball, sport_id: handball, name: Paris Saint-Germain, short_name: PSG, abbreviation: PSG, country_code: FR, colors: ["#004170", "#DA291C"]}
- {id: nantes-handball, sport_id: handball, name: Nantes, abbreviation: NAN, country_code: FR, colors: ["#5B2C86", "#FFD200"], aliases: [HBC Nantes]}
- {id: veszprem-handball, sport_id: handball, name: Veszprém, abbreviation: VES, country_code: HU, colors: ["#D2122E", "#FFFFFF"]}
- {id: kielce-handball, sport_id: handball, name: Kielce, abbreviation: KIE, country_code: PL, colors: ["#FFD200", "#0B4EA2"], aliases: [Industria Kielce]}
- {id: aalborg-handball, sport_id: handball, name: Aalborg, abbreviation: AAL, country_code: DK, colors: ["#D2122E", "#FFFFFF"], aliases: [Aalborg Håndbold]}
