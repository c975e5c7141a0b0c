# Turkish women's sides.

- {id: galatasaray-women, name: Galatasaray, abbreviation: GS, gender: women, country_code: TR, colors: ["#A90432", "#FDB912"]}
- {id: fenerbahce-women, name: Fenerbahçe, abbreviation: FB, gender: women, country_code: TR, colors: ["#163962", "#FFED00"]}
- {id: besiktas-women, name: Beşiktaş, abbreviation: BJK, gender: women, country_code: TR, colors: ["#111111", "#FFFFFF"]}
- {id: trabzonspor-women, name: Trabzonspor, abbreviation: TS, gender: women, country_code: TR, colors: ["#7A1433", "#6CB7E6"]}
- {id: ankara-bb-fomget-women, name: Ankara BB Fomget, short_name: Fomget, abbreviation: FOM, gender: women, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"], aliases: [ABB Fomget]}
- {id: alg-spor-women, name: ALG Spor, abbreviation: ALG, gender: women, country_code: TR, colors: ["#D2122E", "#FFFFFF"], aliases: [Gaziantep ALG Spor]}
- {id: amedspor-women, name: Amedspor, abbreviation: AMD, gender: women, country_code: TR, colors: ["#00843D", "#D2122E"]}
- {id: hakkarigucu-women, name: Hakkarigücü, abbreviation: HAK, gender: women, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"]}
