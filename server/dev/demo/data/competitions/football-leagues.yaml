super-lig:
  teams: Galatasaray, Fenerbahçe, Beşiktaş, Trabzonspor, Başakşehir orange/navy, Samsunspor red/white, Göztepe yellow/red, Konyaspor green/white, Çaykur Rizespor green/blue, Alanyaspor orange/green, Kocaelispor green/black, Gaziantep FK red/black, Kasımpaşa navy/white, Gençlerbirliği red/black, Eyüpspor purple/yellow, Erzurumspor blue/white, Amedspor green/red, Çorum FK red/black
  days: sat mon sun fri tue wed thu
  times: 20:00 17:00
  has_history: true
  has_previous_season: true
premier-league:
  teams: Arsenal red/white, Manchester City sky/white, Liverpool red/white, Chelsea blue/white, Manchester United red/black, Aston Villa claret/sky, Newcastle United black/white, Tottenham Hotspur white/navy, Brighton & Hove Albion blue/white, Bournemouth red/black, Crystal Palace blue/red, Brentford red/white, Fulham white/black, Everton blue/white, Nottingham Forest red/white, Sunderland red/white, Leeds United white/blue, Coventry City sky/white, Ipswich Town blue/white, Hull City orange/black
  days: sat sun mon fri tue wed thu
  times: 18:00 22:30
  has_history: true
la-liga:
  teams: Real Madrid white/gold, Barcelona blue/claret, Atlético Madrid red/white, Villarreal yellow/navy, Real Betis green/white, Athletic Club red/white, Real Sociedad blue/white, Celta Vigo sky/white, Valencia white/orange, Sevilla white/red, Getafe blue/white, Osasuna red/navy, Rayo Vallecano white/red, Espanyol blue/white, Alavés blue/white, Levante blue/claret, Elche white/green, Deportivo La Coruña blue/white, Racing Santander white/green, Málaga sky/white
  times: 23:00 18:15
  has_history: true
serie-a:
  teams: Inter blue/black, Napoli sky/white, Milan red/black, Juventus black/white, Roma claret/orange, Atalanta blue/black, Como blue/white, Bologna red/navy, Lazio sky/white, Fiorentina purple/white, Udinese black/white, Torino claret/white, Sassuolo green/black, Genoa red/navy, Parma yellow/blue, Cagliari red/navy, Lecce yellow/red, Venezia black/orange, Monza red/white, Frosinone yellow/blue
  days: sun sat mon fri tue wed thu
  times: 22:00 14:30
  has_history: true
bundesliga:
  teams: Bayern München red/white, Borussia Dortmund yellow/black, Bayer Leverkusen red/black, RB Leipzig white/red, Stuttgart white/red, Eintracht Frankfurt black/red, Hoffenheim blue/white, Freiburg red/black, Mainz 05 red/white, Borussia Mönchengladbach black/green, Augsburg red/green, Werder Bremen green/white, Union Berlin red/yellow, Köln white/red, Hamburger SV blue/white, Schalke 04 blue/white, Paderborn blue/black, Elversberg white/black
  times: 16:30 21:30
  has_history: true
ligue-1:
  teams: Paris Saint-Germain navy/red, Marseille white/sky, Monaco red/white, Lyon white/blue, Lille red/navy, Lens yellow/red, Strasbourg blue/white, Rennes red/black, Nice red/black, Toulouse purple/white, Brest red/white, Lorient orange/black, Paris FC navy/sky, Auxerre white/blue, Angers black/white, Le Havre sky/navy, Troyes blue/white, Le Mans red/yellow
  times: 22:45 19:00
  has_history: true
tff-1-lig:
  teams: Antalyaspor red/white, Kayserispor yellow/red, Fatih Karagümrük red/black, Bursaspor green/white, Bodrum FK green/white, Sivasspor red/white, Pendikspor red/white, Bandırmaspor claret/white, Iğdır FK green/white, Keçiörengücü purple/white, Boluspor red/white, Manisa FK black/white, İstanbulspor yellow/black, Vanspor red/black, Sarıyer navy/white, Ümraniyespor red/white
  times: 14:30 19:00
  has_history: true
eredivisie:
  teams: PSV red/white, Feyenoord red/white, Ajax white/red, AZ Alkmaar red/white, Twente red/white, Utrecht red/white, NEC Nijmegen red/green, Heerenveen blue/white, Groningen green/white, Go Ahead Eagles red/yellow, Sparta Rotterdam red/white, Fortuna Sittard yellow/green, PEC Zwolle blue/white, Excelsior red/black, ADO Den Haag green/yellow, Willem II red/blue
  days: &weekend sat sun fri mon
  times: 22:00 18:45
primeira-liga:
  teams: Sporting CP green/white, Porto blue/white, Benfica red/white, Braga red/white, Vitória Guimarães white/black, Famalicão blue/white, Gil Vicente red/blue, Estoril yellow/blue, Moreirense green/white, Santa Clara red/white, Rio Ave green/white, Arouca yellow/blue, Nacional black/white, Casa Pia black/white, Estrela da Amadora red/green, Alverca red/blue
  days: *weekend
  times: 23:15 21:00
championship:
  teams: West Ham United claret/sky, Wolverhampton Wanderers gold/black, Burnley claret/sky, Southampton red/white, Middlesbrough red/white, Millwall navy/white, Wrexham red/white, Norwich City yellow/green, Sheffield United red/white, Watford yellow/black, Derby County white/black, Stoke City red/white
  days: sat tue wed
  times: 22:45 18:00
la-liga-2:
  teams: Girona red/white, Mallorca red/black, Real Oviedo blue/white, Las Palmas yellow/blue, Almería red/white, Sporting Gijón red/white, Real Valladolid purple/white, Granada red/white, Cádiz yellow/blue, Eibar claret/blue, Leganés blue/white, Burgos white/black
  days: *weekend
  times: 22:30 16:00
serie-b:
  teams: Hellas Verona yellow/navy, Palermo pink/black, Cremonese grey/red, Pisa black/blue, Sampdoria blue/white, Empoli blue/white, Modena yellow/blue, Catanzaro yellow/red, Cesena white/black, Südtirol white/red, Avellino green/white, Padova white/red
  days: sat sun
  times: 17:00 19:15
bundesliga-2:
  teams: Wolfsburg green/white, St. Pauli brown/white, Heidenheim red/blue, Hertha BSC blue/white, Hannover 96 red/black, Kaiserslautern red/white, Darmstadt 98 blue/white, Nürnberg claret/white, Bochum blue/white, Karlsruher SC blue/white, Holstein Kiel blue/red, Magdeburg blue/white, Arminia Bielefeld blue/black, Dynamo Dresden yellow/black
  days: sat sun fri
  times: 15:00 20:30
belgian-pro-league:
  teams: Club Brugge blue/black, Union Saint-Gilloise yellow/blue, Anderlecht purple/white, Genk blue/white, Gent blue/white, Antwerp red/white, Standard Liège red/white, Charleroi black/white
  days: *weekend
  times: "22:45"
scottish-premiership:
  teams: Celtic green/white, Rangers blue/white, Hearts claret/white, Hibernian green/white, Aberdeen red/white, Motherwell orange/claret, Dundee United orange/black, Kilmarnock blue/white
  days: sat sun wed
  times: 18:00 15:30
austrian-bundesliga:
  teams: Salzburg white/red, Sturm Graz black/white, Rapid Wien green/white, LASK black/white, Austria Wien purple/white, Wolfsberger AC white/black
swiss-super-league:
  teams: Basel red/blue, Young Boys yellow/black, Lugano black/white, St. Gallen green/white, Servette claret/white, Zürich white/blue
greek-super-league:
  teams: Olympiakos red/white, PAOK black/white, AEK yellow/black, Panathinaikos green/white, Aris yellow/black, OFI white/black
  times: "20:30"
danish-superliga:
  teams: København white/blue, Midtjylland black/red, Brøndby yellow/blue, AGF white/navy, Nordsjælland red/yellow, Viborg green/white
eliteserien:
  teams: Bodø/Glimt yellow/black, Viking navy/white, Brann red/white, Molde blue/white, Rosenborg white/black, Tromsø red/white
  is_calendar_year: true
womens-super-lig:
  teams: Fenerbahçe yellow/navy, Galatasaray yellow/red, Beşiktaş black/white, Trabzonspor claret/sky, ABB Fomget blue/white, Amedspor green/red, Hakkarigücü green/white, Ünye Kadın purple/white
  days: sun sat wed
  times: 14:00 12:00
womens-super-league:
  teams: Chelsea, Arsenal, Manchester City, Manchester United, Tottenham Hotspur, Liverpool, Brighton & Hove Albion, Everton
  days: sun sat
  times: 15:00 17:00
liga-f:
  teams: Barcelona, Real Madrid, Atlético Madrid, Real Sociedad, Athletic Club, Sevilla, Espanyol, Granada
  days: sun sat
  times: 14:00 20:00

# Together these keep a match in play at every minute of the day.
brasileirao:
  teams: Flamengo red/black, Palmeiras green/white, Cruzeiro blue/white, Botafogo black/white, Fluminense claret/green, São Paulo white/red, Bahia blue/red, Corinthians white/black, Grêmio sky/black, Atlético Mineiro black/white, Internacional red/white, Santos white/black, Vasco da Gama black/white, Bragantino white/red, Vitória red/black, Coritiba green/white
  is_daily: true
  is_calendar_year: true
  times: 01:00 02:30
argentine-primera:
  teams: River Plate white/red, Boca Juniors navy/yellow, Racing Club sky/white, Estudiantes red/white, Rosario Central navy/yellow, Vélez Sarsfield white/blue, Independiente red/white, Lanús claret/white, San Lorenzo navy/red, Talleres navy/white, Huracán white/red, Newell's Old Boys red/black, Argentinos Juniors red/white, Belgrano sky/black, Banfield green/white, Tigre blue/red
  is_daily: true
  is_calendar_year: true
  times: "23:30"
mls:
  teams: Inter Miami pink/black, Los Angeles FC black/gold, Vancouver Whitecaps white/navy @CA, Seattle Sounders green/blue, FC Cincinnati orange/blue, Columbus Crew yellow/black, Philadelphia Union navy/gold, San Diego FC navy/orange, LA Galaxy white/navy, New York City sky/navy, Nashville SC yellow/navy, Portland Timbers green/gold, Orlando City purple/gold, Atlanta United red/black, Austin FC green/black, Chicago Fire red/sky, Minnesota United grey/sky, Toronto FC red/grey @CA
  is_daily: true
  is_calendar_year: true
  times: 03:30 05:00 06:30
  round_count: 34
usl-championship:
  teams: Louisville City purple/gold, Sacramento Republic claret/gold, Phoenix Rising red/black, New Mexico United yellow/black, San Antonio FC black/red, Orange County orange/black, Oakland Roots black/teal, Las Vegas Lights sky/yellow, El Paso Locomotive navy/sky, Monterey Bay navy/teal, Charleston Battery yellow/black, Tampa Bay Rowdies green/yellow
  is_daily: true
  is_calendar_year: true
  times: 06:00 07:00
a-league:
  teams: Melbourne City sky/white, Auckland FC blue/black @NZ, Sydney FC sky/navy, Melbourne Victory navy/white, Western Sydney Wanderers red/black, Adelaide United red/yellow, Newcastle Jets gold/navy, Macarthur FC black/white, Central Coast Mariners yellow/navy, Brisbane Roar orange/black, Wellington Phoenix yellow/black @NZ, Perth Glory purple/white
  is_daily: true
  times: 07:45 09:00 10:35
afc-champions-league:
  teams: Vissel Kobe claret/white @JP, Kashima Antlers red/navy @JP, Sanfrecce Hiroshima purple/white @JP, Machida Zelvia blue/gold @JP, Jeonbuk Hyundai green/yellow @KR, Ulsan HD blue/yellow @KR, FC Seoul red/black @KR, Pohang Steelers red/black @KR, Shanghai Port red/white @CN, Shanghai Shenhua blue/white @CN, Buriram United navy/white @TH, Johor Darul Ta'zim blue/red @MY
  is_daily: true
  times: 11:30 13:00
  round_count: 8
tff-2-lig:
  teams: Ankaragücü yellow/navy, Sakaryaspor green/black, Hatayspor claret/white, Şanlıurfaspor yellow/green, Elazığspor claret/white, Altınordu red/navy, Menemen FK yellow/navy, İskenderunspor orange/blue, Kastamonuspor red/black, İnegölspor claret/white, 1461 Trabzon claret/sky, Fethiyespor navy/white
  is_daily: true
  times: 14:00 15:30
tff-3-lig:
  teams: Eskişehirspor red/black, Karşıyaka green/red, Altay black/white, Kütahyaspor blue/navy, Balıkesirspor red/white, Zonguldakspor red/navy, Düzcespor red/navy, Uşakspor red/black, Tire 2021 yellow/red, Ayvalıkgücü red/white
  is_daily: true
  times: "15:00"
azerbaijan-premier-league:
  teams: Qarabağ black/white, Sabah pink/black, Zira black/white, Neftçi white/black, Turan Tovuz blue/white, Araz-Naxçıvan red/white, Sumqayıt blue/white, Qəbələ red/black, Kəpəz yellow/blue, Şamaxı black/red
  is_daily: true
  times: "17:00"
saudi-pro-league:
  teams: Al-Hilal blue/white, Al-Nassr yellow/blue, Al-Ahli green/white, Al-Ittihad yellow/black, Al-Qadsiah red/yellow, Al-Taawoun yellow/blue, Al-Ettifaq green/red, Al-Shabab white/black, Al-Fateh blue/green, Al-Khaleej yellow/green, Al-Fayha orange/blue, Neom blue/sky
  is_daily: true
  times: 18:30 20:15
ligue-2:
  teams: Saint-Étienne green/white, Nantes yellow/green, Metz claret/white, Reims red/white, Montpellier navy/orange, Red Star green/white, Guingamp red/black, Dunkerque blue/white, Annecy red/white, Rodez red/yellow, Grenoble blue/white, Nancy white/red, Clermont red/blue, Laval orange/black
  is_daily: true
  times: "22:00"
