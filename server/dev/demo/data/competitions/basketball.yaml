euroleague:
  teams: Fenerbahçe Beko yellow/navy @TR, Olympiakos, Panathinaikos, Real Madrid, Barcelona, Monaco, Valencia, Anadolu Efes navy/white @TR, Žalgiris green/white @LT, Crvena zvezda, Olimpia Milano, Dubai Basketball, Partizan, Bayern München, Virtus Bologna, Baskonia, Paris Basketball, ASVEL
  days: fri thu tue wed
  times: 20:45 22:30 21:15
basketbol-super-ligi:
  teams: Fenerbahçe Beko, Anadolu Efes, Beşiktaş black/white, Bahçeşehir Koleji navy/red, Türk Telekom sky/white, Galatasaray yellow/red, Trabzonspor claret/sky, Tofaş blue/green, Karşıyaka green/red, Bursaspor green/white, Merkezefendi green/white, Petkimspor navy/white, Manisa Basket green/white, Esenler Erokspor green/yellow
  days: sat sun mon
  times: 19:00 15:30 13:00
eurocup:
  format: groups
  teams: Beşiktaş, Bahçeşehir Koleji, Türk Telekom, Budućnost, Cedevita Olimpija, Reyer Venezia, Bourg-en-Bresse, Ulm, Aris, Manresa, Trento, Cluj-Napoca, Chemnitz, Lietkabelis claret/white @LT, Śląsk Wrocław green/white @PL, London Lions black/gold @GB
  days: tue wed
basketball-champions-league:
  format: groups
  teams: Unicaja, Tenerife, AEK, Galatasaray, Alba Berlin, Joventut, Tofaş, Rytas red/black @LT, Le Mans, Cholet, Würzburg, Trieste, Promitheas, Nymburk red/white @CZ, Karşıyaka, Igokea
  days: wed tue
fiba-europe-cup:
  format: groups
  teams: Bilbao Basket black/white @ES, PAOK, Murcia red/white @ES, Petkimspor, Dinamo Sassari, Peristeri, Reggiana, Dijon, Bursaspor, Porto blue/white @PT, Sporting CP green/white @PT, Anwil Włocławek blue/green @PL, Falco Szombathely yellow/black @HU, Rostock Seawolves navy/orange @DE, Zaragoza red/white @ES, Kalev white/blue @EE
  days: wed
turkish-basketball-cup: {format: groups, teams_from: {basketbol-super-ligi: 14, turkiye-basketbol-ligi: 2}, days: thu}
fiba-world-cup-qualifiers:
  format: groups
  is_national: true
  teams: Almanya white/black @DE, Türkiye red/white @TR, Sırbistan red/blue @RS, Fransa navy/white @FR, Yunanistan blue/white @GR, İspanya red/yellow @ES, Litvanya green/yellow @LT, İtalya blue/white @IT, Slovenya blue/green @SI, Finlandiya white/blue @FI, Letonya claret/white @LV, Polonya white/red @PL, Gürcistan white/red @GE, Hırvatistan red/white @HR, Karadağ red/gold @ME, Bosna-Hersek blue/yellow @BA
  days: mon
  times: "21:00"
womens-basketbol-super-ligi:
  teams: Fenerbahçe yellow/navy, Galatasaray, ÇBK Mersin orange/navy, Emlak Konut navy/white, Beşiktaş, Botaş red/white, Kayseri Basketbol yellow/red, Nesibe Aydın blue/white
  times: "16:00"
euroleague-women:
  teams: Fenerbahçe, USK Praha blue/yellow @CZ, Galatasaray, Schio orange/white @IT, Valencia, Bourges orange/black @FR
  days: wed thu
eurocup-women:
  teams: ÇBK Mersin, Villeneuve-d'Ascq red/white @FR, Avenida blue/white @ES, Emlak Konut, Sopron green/yellow @HU, Beşiktaş
  days: thu wed
liga-acb:
  teams: Real Madrid white/purple, Barcelona blue/claret, Valencia orange/black, Unicaja green/purple, Baskonia red/navy, Tenerife yellow/black, Joventut green/black, Manresa red/white
  days: sun sat
  times: 20:00 14:30
lega-basket:
  teams: Olimpia Milano red/white, Virtus Bologna black/white, Reyer Venezia claret/gold, Trento black/white, Trieste red/white, Tortona white/black, Reggiana red/white, Dinamo Sassari blue/white
  days: sun sat mon
  times: 22:00 19:00
greek-basket-league:
  teams: Olympiakos red/white, Panathinaikos green/white, AEK yellow/black, PAOK black/white, Aris yellow/black, Peristeri yellow/blue, Promitheas orange/black, Kolossos blue/white
  days: sat sun mon
basketball-bundesliga:
  teams: Bayern München red/white, Alba Berlin yellow/blue, Ulm orange/black, Würzburg red/white, Chemnitz red/orange, Bamberg red/grey
  times: "21:00"
aba-league:
  teams: Partizan black/white @RS, Crvena zvezda red/white @RS, Dubai Basketball black/gold @AE, Budućnost blue/white @ME, Cedevita Olimpija green/orange @SI, Cluj-Napoca black/white @RO, Igokea blue/white @BA, Zadar blue/white @HR
  days: sun mon sat

# Together these keep a game in play at every minute of the day.
nba:
  teams: Oklahoma City Thunder blue/orange, Denver Nuggets navy/gold, Houston Rockets red/black, New York Knicks blue/orange, San Antonio Spurs black/grey, Detroit Pistons red/blue, Boston Celtics green/white, Los Angeles Lakers purple/yellow, Cleveland Cavaliers claret/gold, Minnesota Timberwolves navy/green, Golden State Warriors blue/yellow, Orlando Magic blue/black, Philadelphia 76ers blue/red, Miami Heat red/black, Phoenix Suns purple/orange, Toronto Raptors red/black @CA, Atlanta Hawks red/yellow, LA Clippers navy/red, Milwaukee Bucks green/white, Portland Trail Blazers red/black, Dallas Mavericks blue/navy, Chicago Bulls red/black, Memphis Grizzlies sky/navy, Charlotte Hornets teal/purple, Indiana Pacers navy/yellow, Utah Jazz purple/white, Sacramento Kings purple/grey, New Orleans Pelicans navy/gold, Brooklyn Nets black/white, Washington Wizards navy/red
  is_daily: true
  times: 01:00 03:00 05:00
  round_count: 82
wnba:
  teams: Las Vegas Aces black/grey, Minnesota Lynx navy/green, New York Liberty teal/black, Indiana Fever navy/red, Phoenix Mercury purple/orange, Atlanta Dream red/sky, Seattle Storm green/yellow, Los Angeles Sparks purple/yellow, Chicago Sky sky/yellow, Dallas Wings navy/green
  is_daily: true
  is_calendar_year: true
  times: "01:00"
  round_count: 44
ncaa-basketball:
  teams: Duke blue/white, UConn navy/white, Kansas blue/red, Arizona red/navy, Gonzaga navy/red, Kentucky blue/white, Purdue gold/black, Michigan navy/yellow, UCLA sky/gold, North Carolina sky/white, Oregon green/yellow, San Diego State red/black
  is_daily: true
  times: 07:00 23:00
other-basketball:
  teams: Sydney Kings purple/gold @AU, Melbourne United navy/white @AU, Perth Wildcats red/black @AU, Adelaide 36ers navy/red @AU, Illawarra Hawks red/white @AU, New Zealand Breakers black/sky @NZ, Chiba Jets red/white @JP, Alvark Tokyo red/black @JP, Utsunomiya Brex navy/yellow @JP, Ryukyu Golden Kings gold/navy @JP, Seoul SK Knights red/orange @KR, Changwon LG Sakers yellow/red @KR
  is_daily: true
  times: 09:00 11:00 13:00
turkiye-basketbol-ligi:
  teams: Darüşşafaka green/black, Gaziantep Basketbol blue/white, Çayırova navy/white, Göztepe yellow/red, Konya BBSK green/white, MKE Ankaragücü yellow/navy, OGM Ormanspor green/white, Final Spor navy/orange, Harem Spor blue/white, Kipaş İstiklal red/white, Balıkesir BBSK red/white, TED Ankara Kolejliler navy/red
  is_daily: true
  times: 15:00 17:00
lnb-elite:
  teams: Monaco red/white, Paris Basketball black/red, ASVEL black/white, Bourg-en-Bresse red/white, Le Mans orange/white, Cholet red/white, Nanterre green/white, Strasbourg red/white, Dijon black/white, Limoges green/white, Nancy red/white, Chalon red/white, Saint-Quentin blue/white, Gravelines orange/blue, Boulazac blue/white, Le Portel green/white
  is_daily: true
  times: 19:00 21:00
