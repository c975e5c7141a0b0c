nfl:
  teams: Seattle Seahawks navy/green, Philadelphia Eagles teal/grey, Buffalo Bills blue/red, Los Angeles Rams blue/yellow, Kansas City Chiefs red/gold, Detroit Lions sky/grey, Denver Broncos orange/navy, New England Patriots navy/red, Baltimore Ravens purple/black, San Francisco 49ers red/gold, Green Bay Packers green/yellow, Houston Texans navy/red, Chicago Bears navy/orange, Jacksonville Jaguars teal/gold, Los Angeles Chargers sky/yellow, Pittsburgh Steelers black/yellow, Minnesota Vikings purple/yellow, Tampa Bay Buccaneers red/grey, Dallas Cowboys navy/grey, Cincinnati Bengals orange/black, Indianapolis Colts blue/white, Washington Commanders claret/gold, Atlanta Falcons red/black, Carolina Panthers sky/black, Miami Dolphins teal/orange, New Orleans Saints gold/black, Arizona Cardinals red/white, New York Giants blue/red, Cleveland Browns brown/orange, Las Vegas Raiders black/grey, Tennessee Titans navy/sky, New York Jets green/white
  days: sun
  times: 21:00 23:25
  round_count: 17

# Together these keep a game in play at every minute of the day.
ncaa-football:
  teams: Ohio State red/grey, Georgia red/black, Oregon green/yellow, Texas orange/white, Indiana claret/white, Alabama claret/white, Notre Dame navy/gold, Miami orange/green, Michigan navy/yellow, Penn State navy/white, LSU purple/gold, USC claret/gold, Oklahoma claret/white, Clemson orange/purple, Washington purple/gold, Utah red/white
  is_daily: true
  times: 00:00 06:00
  round_count: 12
cfl:
  teams: Saskatchewan Roughriders green/white, Montreal Alouettes navy/red, BC Lions orange/black, Hamilton Tiger-Cats black/yellow, Calgary Stampeders red/white, Winnipeg Blue Bombers blue/gold, Toronto Argonauts navy/sky, Edmonton Elks green/yellow
  is_daily: true
  is_calendar_year: true
  times: "03:00"
  round_count: 18
other-american-football:
  teams: Panasonic Impulse blue/white @JP, Fujitsu Frontiers red/white @JP, Obic Seagulls navy/orange @JP, Tokyo Gas Creators blue/red @JP, Nojima Sagamihara Rise navy/sky @JP, IBM BigBlue blue/white @JP, Sekisui Challengers red/black @JP, Elecom Kobe Finies navy/white @JP
  is_daily: true
  times: 09:00 12:00
korumali-futbol-ligi:
  teams: Boğaziçi Sultans navy/sky, İTÜ Hornets yellow/navy, Koç Rams red/white, ODTÜ Falcons red/white, Gazi Warriors navy/white, Yeditepe Eagles blue/green, Hacettepe Red Deers purple/red, Sakarya Tatankaları green/black
  is_daily: true
  times: 15:00 18:00
ufl:
  teams: DC Defenders red/white, St. Louis Battlehawks blue/grey, Birmingham Stallions red/gold, Dallas Renegades sky/black, Houston Gamblers black/red, Columbus Aviators navy/sky, Louisville Kings green/black, Orlando Storm purple/orange
  is_daily: true
  is_calendar_year: true
  times: "21:00"
  round_count: 10
