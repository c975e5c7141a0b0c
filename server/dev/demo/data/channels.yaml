# A competition's channels, the preferred first. Without an entry, it has its sport's.
super-lig: &bein [bein-sports-1, bein-sports-2, bein-sports-3, bein-sports-4]
premier-league: [bein-sports-3, bein-sports-4, bein-sports-5]
ligue-1: &bein_abroad [bein-sports-4, bein-sports-5, bein-sports-max-1, bein-sports-max-2]
primeira-liga: *bein_abroad
tff-1-lig: [trt-spor, bein-sports-2, bein-sports-max-1]
champions-league: &uefa [trt-1, tabii-spor, tabii-spor-1, tabii-spor-2]
europa-league: *uefa
conference-league: *uefa
turkiye-kupasi: [a-spor, atv, a2]
nations-league: [tv8, tv8-5]
la-liga: &s_sport [s-sport, s-sport-2, s-sport-plus]
serie-a: *s_sport
bundesliga: *s_sport
bundesliga-2: *s_sport
eredivisie: *s_sport
saudi-pro-league: *s_sport
tff-2-lig: &federation [tff-youtube]
tff-3-lig: *federation
womens-super-lig: [trt-spor-yildiz, tff-youtube]
usl-championship: [usl-youtube]
euroleague: [s-sport, s-sport-2, euroleague-tv]
basketbol-super-ligi: [bein-sports-5, bein-sports-haber]
nba: [prime-video, nba-tv]
wnba: [nba-tv]
turkiye-basketbol-ligi: [tbf-tv]
basketball-champions-league: [bcl-youtube]
euroleague-women: [euroleague-women-youtube]
sultanlar-ligi: [trt-spor-yildiz, tvf-voleybol-tv]
efeler-ligi: [tvf-voleybol-tv]
ufc: *s_sport
nfl: *s_sport
motogp: *s_sport
formula-1: *bein

football: [spor-smart, spor-smart-2, tivibu-spor-1, tivibu-spor-2, tv8-5, exxen, ht-spor, tabii-spor-3, tabii-spor-4, bein-sports-max-2, ekol-sports]
basketball: [tivibu-spor-3, s-sport-plus, tabii-spor-5, fiba-tv, spor-smart-2, trt-spor]
volleyball: [trt-spor-yildiz, trt-spor, tabii-spor-6, tivibu-spor-4, w-sport]
tennis: [eurosport-1, eurosport-2, bein-sports-max-1, bein-connect]
handball: [sports-tv, tabii-spor-7, tabii-spor-8, ekol-sports]
mma: [eurosport-2, s-sport-plus, hbo-max]
american_football: [s-sport-plus, sports-tv, spor-smart-2]
motorsport: [eurosport-2, s-sport-2, bein-connect, hbo-max, tod, s-sport-plus]
