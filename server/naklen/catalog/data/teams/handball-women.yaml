# Turkish women's sides.

- {id: bursa-buyuksehir-belediyespor-handball-women, sport_id: handball, name: Bursa Büyükşehir Belediyespor, short_name: Bursa BB, abbreviation: BBB, gender: women, country_code: TR, colors: ["#00843D", "#FFFFFF"]}
- {id: kastamonu-belediyespor-handball-women, sport_id: handball, name: Kastamonu Belediyespor, short_name: Kastamonu, abbreviation: KAS, gender: women, country_code: TR, colors: ["#D2122E", "#111111"], aliases: [Kastamonu Bld.]}
- {id: yalikavak-handball-women, sport_id: handball, name: Yalıkavak, abbreviation: YAL, gender: women, country_code: TR, colors: ["#00843D", "#FFFFFF"], aliases: [Yalıkavakspor, Armada Praxis Yalıkavak]}
- {id: uskudar-belediyespor-handball-women, sport_id: handball, name: Üsküdar Belediyespor, short_name: Üsküdar, abbreviation: ÜSK, gender: women, country_code: TR, colors: ["#00843D", "#FFFFFF"], aliases: [Üsküdar Bld.]}
- {id: yenimahalle-belediyespor-handball-women, sport_id: handball, name: Yenimahalle Belediyespor, short_name: Yenimahalle, abbreviation: YEN, gender: women, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"], aliases: [Yenimahalle Bld.]}
- {id: konyaalti-belediyespor-handball-women, sport_id: handball, name: Konyaaltı Belediyespor, short_name: Konyaaltı, abbreviation: KON, gender: women, country_code: TR, colors: ["#0B4EA2", "#FFFFFF"], aliases: [Konyaaltı Bld.]}
