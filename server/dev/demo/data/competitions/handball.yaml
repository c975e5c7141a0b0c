ehf-champions-league:
  teams: Barcelona blue/claret @ES, Magdeburg, Füchse Berlin, Veszprém red/white @HU, Aalborg red/white @DK, Paris Saint-Germain navy/red @FR, Kielce yellow/blue @PL, Sporting CP green/white @PT
  days: wed thu
  times: 20:45 22:45
ehf-champions-league-women:
  teams: Győr green/white @HU, Metz yellow/blue @FR, Odense orange/black @DK, Esbjerg red/white @DK, Brest black/white @FR, CSM București blue/white @RO
ehf-european-league:
  teams: Flensburg, Kiel, Montpellier blue/white @FR, Porto blue/white @PT, Granollers white/black @ES, Beşiktaş
  days: tue
  times: 20:45 22:45
ehf-euro-women:
  is_national: true
  teams: Norveç red/navy @NO, Fransa, Danimarka, Macaristan, Almanya, Türkiye red/white @TR
  days: thu sun mon

# Together these keep a match in play at every minute of the day.
handball-world-championship:
  is_national: true
  teams: Danimarka red/white @DK, Fransa navy/white @FR, Almanya white/black @DE, Hırvatistan red/white @HR, İsveç yellow/blue @SE, Portekiz red/green @PT, İzlanda blue/red @IS, İspanya red/yellow @ES, Mısır red/black @EG, Macaristan red/green @HU, Norveç, Brezilya yellow/green @BR, Slovenya blue/green @SI, Arjantin sky/white @AR, Katar claret/white @QA, Japonya red/white @JP
  is_daily: true
  is_calendar_year: true
  times: 00:00 01:30 03:00 04:30
  round_count: 9
other-handball:
  teams: Zeekstar Tokyo navy/gold @JP, Toyoda Gosei Blue Falcon blue/white @JP, Brave Kings Kariya red/black @JP, Osaki Osol green/white @JP, Red Tornado Saga red/white @JP, Daido Phenix red/navy @JP, Ryukyu Corazon red/yellow @JP, Wakunaga Leolic blue/red @JP, Golden Wolves Fukuoka gold/black @JP, Earth Friends BM blue/green @JP, Doosan navy/white @KR, SK Hawks red/orange @KR, Incheon City blue/sky @KR, Hanam City green/navy @KR, Chungnam Province blue/yellow @KR, Sangmu Phoenix red/black @KR
  is_daily: true
  times: 06:00 07:30 09:00 10:30
womens-hentbol-super-ligi:
  teams: Bursa Büyükşehir Belediyespor green/white, Yalıkavakspor blue/white, Üsküdar Belediyespor green/white, Yenimahalle Belediyespor blue/white, Kastamonu Belediyespor red/black, Ortahisar Belediyespor claret/sky, Odunpazarı red/black, Göztepe yellow/red
  is_daily: true
  times: 12:00 13:30
hentbol-super-ligi:
  teams: Beşiktaş black/white, Nilüfer Belediyespor blue/green, Spor Toto red/white, Beykoz Belediyespor yellow/black, İstanbul Gençlik navy/white, Trabzonspor claret/sky, Köyceğiz Belediyespor orange/green, Mihalıççık Belediyespor red/white, Güneysu green/blue, Göztepe, Rize Belediyespor green/blue, Sakarya Büyükşehir Belediyespor green/black
  is_daily: true
  times: 15:00 16:30
ehf-european-cup:
  teams: AEK yellow/black @GR, Olympiakos red/white @GR, Alkaloid blue/white @MK, Ohrid blue/yellow @MK, Izviđač green/white @BA, Runar white/blue @NO, Drammen navy/white @NO, Minaur Baia Mare yellow/blue @RO, Tatabánya blue/white @HU, Celje yellow/blue @SI, Karviná green/black @CZ, Valur red/white @IS
  is_daily: true
  times: 18:00 19:30
handball-bundesliga:
  teams: Magdeburg green/red, Füchse Berlin green/white, Flensburg blue/red, Kiel white/black, Gummersbach blue/white, Melsungen red/white, Lemgo blue/white, Rhein-Neckar Löwen yellow/navy, Hannover-Burgdorf green/black, Hamburg navy/red, Göppingen green/white, Erlangen black/red, Stuttgart blue/white, Eisenach blue/white, Wetzlar green/white, Leipzig green/white
  is_daily: true
  times: 21:00 22:30
