# Each constructor has two athletes.
formula-1: &weekend
  format: meetings
  teams: McLaren orange/black @GB, Mercedes teal/black @DE, Ferrari red/yellow @IT, Red Bull Racing navy/red @AT, Williams blue/white @GB, Aston Martin green/yellow @GB, Racing Bulls white/blue @IT, Haas white/red @US, Audi grey/red @DE, Alpine blue/pink @FR, Cadillac black/white @US
  athlete_count: 22
  days: fri sat sun
  times: 17:00 13:30
  venues: [Bahreyn GP, Suudi Arabistan GP, Türkiye GP, Miami GP, Emilia-Romagna GP, Monako GP, Barselona GP, Kanada GP, Portekiz GP, Fransa GP, Avusturya GP, Britanya GP, Almanya GP, Belçika GP, Macaristan GP, Hollanda GP, İtalya GP, İspanya GP, Azerbaycan GP, Singapur GP, ABD GP, São Paulo GP, Katar GP, Abu Dabi GP]
  has_history: true
formula-2: &junior
  <<: *weekend
  teams: Invicta Racing yellow/black @GB, Campos Racing orange/black @ES, Prema Racing red/white @IT, ART Grand Prix white/red @FR, MP Motorsport orange/white @NL, Rodin Motorsport white/black @NZ
  athlete_count: 12
  times: 15:00 11:30
  has_history: false
formula-3: {<<: *junior, times: 10:00 07:30}
f1-academy: {<<: *junior, times: 19:30 09:00}
motogp: &motorcycles
  <<: *weekend
  teams: Ducati Lenovo red/white @IT, Aprilia Racing black/red @IT, Gresini Racing sky/red @IT, Red Bull KTM orange/navy @AT, VR46 Racing yellow/black @IT, Monster Yamaha blue/black @JP, Honda HRC red/blue @JP, Pramac Racing purple/blue @IT, Trackhouse blue/black @US, Tech3 orange/black @FR
  athlete_count: 20
  times: 15:00 11:45
  venues: [Katar GP, Tayland GP, Hindistan GP, Türkiye GP, İspanya GP, Fransa GP, Katalonya GP, İtalya GP, Macaristan GP, Çekya GP, Hollanda GP, Almanya GP, Britanya GP, Aragón GP, San Marino GP, Avusturya GP, Endonezya GP, Malezya GP, Brezilya GP, Arjantin GP, Portekiz GP, Valensiya GP]
moto2: &support
  <<: *motorcycles
  teams: KTM Ajo orange/navy @FI, Aspar Team sky/white @ES, Intact GP blue/white @DE, MSi Racing black/red @ES, Honda Team Asia red/white @JP
  athlete_count: 10
  times: 13:15 10:50
  has_history: false
moto3: {<<: *support, times: 12:00 09:00}
world-supersport:
  <<: *support
  teams: Ten Kate Racing blue/white @NL, Evan Bros blue/yellow @IT, Orelac Racing green/black @ES, PTR Triumph black/yellow @GB, Feel Racing red/white @IT
  venues: &superbike_circuits [Portimão, Assen, Most, Misano, Donington Park, Magny-Cours, Jerez]
  round_count: 12

# Together these keep a session running at every minute of the day.
indycar: &daily
  format: meetings
  teams: Chip Ganassi Racing red/white, Team Penske red/black, Arrow McLaren orange/black, Andretti Global navy/red, Meyer Shank Racing pink/black
  athlete_count: 10
  is_daily: true
  times: 00:00 22:00
  venues: [St. Petersburg, Long Beach, Indianapolis, Detroit, Road America, Laguna Seca]
  round_count: 18
nascar:
  <<: *daily
  teams: Hendrick Motorsports blue/white, Joe Gibbs Racing black/red, Team Penske, 23XI Racing red/black, RFK Racing navy/white
  times: 02:00 04:00
  venues: [Daytona, Las Vegas, Phoenix, Bristol, Talladega, Charlotte, Sonoma]
wec:
  <<: *daily
  teams: Ferrari AF Corse red/yellow @IT, Toyota Racing red/black @JP, Cadillac Jota gold/white @US, BMW M Team WRT white/blue @DE, Peugeot grey/green @FR
  times: 06:00 08:00
  venues: [Fuji, Lusail, Sakhir]
formula-e:
  <<: *daily
  teams: Porsche purple/black @DE, Jaguar Racing black/gold @GB, Nissan red/white @JP, Mahindra Racing red/grey @IN, Envision Racing green/blue @GB
  times: 10:00 12:00
  venues: [Tokyo E-Prix, Şanghay E-Prix, Cidde E-Prix, Berlin E-Prix, Monako E-Prix]
world-superbike:
  <<: *daily
  teams: Aruba.it Ducati red/white @IT, BMW Motorrad white/blue @DE, Pata Yamaha blue/white @JP, Bimota red/white @IT, Puccetti Kawasaki green/black @IT
  times: 14:00 16:00
  venues: *superbike_circuits
dtm:
  <<: *daily
  teams: Manthey yellow/green, Schubert Motorsport white/red, Winward Racing blue/white, Abt Sportsline red/black, Grasser Racing green/black @AT
  times: 18:00 20:00
  venues: [Hockenheimring, Nürburgring, Zandvoort, Norisring, Red Bull Ring]
