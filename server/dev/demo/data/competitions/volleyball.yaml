sultanlar-ligi:
  teams: VakıfBank yellow/black, Fenerbahçe yellow/navy, Eczacıbaşı orange/white, Galatasaray yellow/red, Zeren Spor purple/white, Türk Hava Yolları red/white, Beşiktaş black/white, Nilüfer Belediyespor blue/green, Kuzeyboru blue/white, Aras Kargo red/navy, Göztepe yellow/red, İlbank blue/white
  days: sat sun mon tue fri wed
  times: "19:00"
cev-champions-league-women:
  teams: Conegliano, VakıfBank, Fenerbahçe, Scandicci, Eczacıbaşı, Vero Volley Milano, Rzeszów red/white @PL, Schwerin yellow/blue @DE
  days: wed thu tue
  times: "20:00"
cev-champions-league:
  teams: Perugia, Trentino, Ziraat Bankkart, Zawiercie green/yellow @PL, Halkbank, Berlin Recycling Volleys orange/black @DE
  days: wed thu tue
  times: "21:00"
cev-cup-women:
  teams: Novara, Galatasaray, Chieri, Türk Hava Yolları, Dresdner SC red/black @DE, Alba Blaj blue/white @RO
  days: tue wed thu
cev-cup:
  teams: Piacenza, Fenerbahçe, Resovia red/white @PL, Galatasaray, Tours blue/white @FR, Roeselare blue/white @BE
  days: thu wed
cev-challenge-cup-women:
  teams: Vallefoglia, Panathinaikos green/white @GR, Kuzeyboru, Potsdam red/white @DE
  days: wed tue
kupa-voley-women: {format: groups, teams_from: {sultanlar-ligi: 8}, days: thu}
kupa-voley: {format: groups, teams_from: {efeler-ligi: 8}, days: thu}
volleyball-club-world-championship-women:
  teams: Conegliano, Scandicci, Praia Clube yellow/black @BR, Osasco red/white @BR, Tianjin blue/white @CN, NEC Red Rockets red/white @JP
  is_calendar_year: true
  days: sun tue thu
  times: "15:00"

# Together these keep a match in play at every minute of the day.
volleyball-nations-league-women: &nations
  is_national: true
  teams: İtalya blue/white @IT, Brezilya yellow/green @BR, Türkiye red/white @TR, Polonya white/red @PL, Japonya red/black @JP, ABD navy/red @US, Çin red/yellow @CN, Sırbistan red/blue @RS, Almanya white/black @DE, Fransa navy/white @FR, Kanada red/white @CA, Hollanda orange/white @NL, Bulgaristan green/red @BG, Ukrayna yellow/blue @UA, Belçika red/black @BE, Çekya red/blue @CZ, Slovenya blue/green @SI, Arjantin sky/white @AR
  is_daily: true
  is_calendar_year: true
  times: 04:00 06:00 08:00
  round_count: 12
volleyball-nations-league: {<<: *nations, times: 00:00 02:00 10:00}
other-volleyball:
  teams: Suntory Sunbirds red/white @JP, Osaka Bluteon blue/white @JP, JTEKT Stings white/black @JP, Wolfdogs Nagoya red/black @JP, Hyundai Skywalkers black/sky @KR, Korean Air Jumbos sky/navy @KR, Samsung Bluefangs blue/white @KR, Woori Card blue/sky @KR
  is_daily: true
  times: "12:00"
efeler-ligi:
  teams: Ziraat Bankkart red/white, Halkbank blue/white, Fenerbahçe, Galatasaray, Spor Toto red/white, İstanbul Gençlik navy/white, Altekma blue/white, Arkas Spor navy/white, Bursa Büyükşehir Belediyespor green/white, Akkuş Belediyespor green/white, Cizre Belediyespor green/red, Gebze Belediyespor purple/white
  is_daily: true
  times: 14:00 16:00
serie-a1-women:
  teams: Conegliano yellow/blue, Scandicci blue/white, Vero Volley Milano pink/navy, Novara blue/pink, Chieri blue/white, Busto Arsizio red/white, Bergamo red/blue, Vallefoglia green/white, Firenze sky/white, Cuneo red/white, Macerata orange/black, Perugia black/red
  is_daily: true
  times: 18:00 20:00
superlega:
  teams: Perugia, Trentino yellow/navy, Civitanova red/white, Verona yellow/navy, Piacenza red/white, Modena yellow/blue, Allianz Milano blue/white, Monza navy/red, Padova black/white, Cisterna blue/white
  is_daily: true
  times: "22:00"
