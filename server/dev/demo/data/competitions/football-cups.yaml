champions-league:
  format: league_phase
  teams: Galatasaray @TR, Fenerbahçe @TR, Club Brugge, Olympiakos, Celtic, Bodø/Glimt, Slavia Praha red/white @CZ, Shakhtar Donetsk orange/black @UA
  teams_from: {premier-league: 5, la-liga: 5, bundesliga: 4, serie-a: 4, ligue-1: 4, primeira-liga: 3, eredivisie: 3}
  days: tue wed
  times: 23:00 20:45
  has_history: true
  has_previous_season: true
europa-league:
  format: league_phase
  teams: Aston Villa, Roma, Beşiktaş @TR, Real Sociedad, Stuttgart, Lille, Crystal Palace, Bologna, Braga, Eintracht Frankfurt, Celta Vigo, Rangers, PAOK, Salzburg, Anderlecht, AZ Alkmaar, Basel, Midtjylland, Genk, Young Boys, Ferencváros green/white @HU, Dinamo Zagreb blue/white @HR, Sparta Praha claret/white @CZ, Crvena zvezda red/white @RS
  days: thu
  times: 20:45 23:00
conference-league:
  format: league_phase
  teams: Brighton & Hove Albion, Fiorentina, Trabzonspor @TR, Freiburg, Strasbourg, Getafe, Başakşehir, Twente, AEK, Panathinaikos, Gent, København, Rapid Wien, Hearts, Lugano, Brann, Sturm Graz, Aberdeen, Legia Warszawa green/white @PL, Lech Poznań blue/white @PL, Dynamo Kyiv white/blue @UA, Rijeka white/sky @HR, Omonia green/white @CY, Celje navy/yellow @SI
  days: thu
  times: 23:00 20:45
turkiye-kupasi:
  format: groups
  teams_from: {super-lig: 18, tff-1-lig: 14}
  days: wed thu tue
  times: 20:30 15:30
  has_history: true
  has_previous_season: true
fa-cup: &england {format: knockout, teams_from: {premier-league: 20, championship: 12}, days: wed, times: "22:45"}
efl-cup: {<<: *england, days: tue}
copa-del-rey: {<<: *england, teams_from: {la-liga: 20, la-liga-2: 12}, days: thu}
coppa-italia: {<<: *england, teams_from: {serie-a: 20, serie-b: 12}}
dfb-pokal: {<<: *england, teams_from: {bundesliga: 18, bundesliga-2: 14}, days: tue}
coupe-de-france: {<<: *england, teams_from: {ligue-1: 18, ligue-2: 14}}
knvb-cup: {<<: *england, teams_from: {eredivisie: 16}, days: thu}
taca-de-portugal: {<<: *england, teams_from: {primeira-liga: 16}}
scottish-cup: {<<: *england, teams_from: {scottish-premiership: 8}}
womens-champions-league:
  format: groups
  teams: Lyon, Bayern München, Wolfsburg, Paris Saint-Germain, Juventus, Roma, Benfica, Twente, Fenerbahçe, Paris FC
  teams_from: {womens-super-league: 3, liga-f: 3}
  days: wed thu
  times: "20:45"
copa-libertadores:
  format: groups
  teams: Peñarol yellow/black @UY, Nacional Montevideo white/blue @UY, LDU Quito white/red @EC, Independiente del Valle black/blue @EC, Olimpia white/black @PY, Cerro Porteño red/blue @PY, Colo-Colo white/black @CL, Atlético Nacional green/white @CO
  teams_from: {brasileirao: 4, argentine-primera: 4}
  is_calendar_year: true
  days: wed thu
  times: "03:30"
uefa-youth-league:
  format: groups
  teams: Barcelona U19 blue/claret @ES, Real Madrid U19 white/gold @ES, Benfica U19 red/white @PT, Ajax U19 white/red @NL, Chelsea U19 blue/white @GB-ENG, Inter U19 blue/black @IT, Trabzonspor U19 claret/sky @TR, Galatasaray U19 yellow/red @TR, Salzburg U19 white/red @AT, Porto U19 blue/white @PT, PSV U19 red/white @NL, Arsenal U19 red/white @GB-ENG, Club Brugge U19 blue/black @BE, Atalanta U19 blue/black @IT, Marseille U19 white/sky @FR, Olympiakos U19 red/white @GR
  days: tue wed
  times: "16:00"
nations-league: &europe
  format: groups
  is_national: true
  teams: İspanya red/yellow @ES, Fransa navy/white @FR, İngiltere white/red @GB-ENG, Portekiz red/green @PT, Almanya white/black @DE, Hollanda orange/white @NL, İtalya blue/white @IT, Türkiye red/white @TR, Belçika red/black @BE, Hırvatistan red/white @HR, Norveç red/navy @NO, Danimarka red/white @DK, Sırbistan red/blue @RS, Çekya red/blue @CZ, Yunanistan blue/white @GR, Galler red/green @GB-WLS
  days: thu
  times: "22:45"
womens-nations-league: {<<: *europe, days: tue, times: "20:00"}
