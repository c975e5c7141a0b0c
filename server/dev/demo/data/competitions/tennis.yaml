australian-open: &grand_slam {format: knockout, athlete_count: 32, weeks: [2, 4], times: 03:30 11:00, venues: [Melbourne]}
roland-garros: {<<: *grand_slam, weeks: [21, 23], times: 13:00 21:00, venues: [Paris]}
wimbledon: {<<: *grand_slam, weeks: [26, 28], times: 13:00 18:30, venues: [London]}
us-open: {<<: *grand_slam, weeks: [35, 37], times: 02:00 19:00, venues: [New York]}

# Together these keep a match in play at every minute of the day.
atp-masters-1000: &tour {format: tour, athlete_count: 40, is_daily: true, times: 12:00 18:00, venues: [Madrid, Roma, Monte Carlo, Paris]}
wta-1000: {<<: *tour, times: 14:00 20:00, venues: [Doha, Dubai, Madrid, Roma]}
atp-500: {<<: *tour, times: 16:00 22:00, venues: [Rotterdam, Barcelona, Hamburg, Basel]}
wta-500: {<<: *tour, times: 00:00 06:00, venues: [Monterrey, Guadalajara, San Diego]}
atp-250: {<<: *tour, times: 02:00 08:00, venues: [Auckland, Brisbane, Adelaide]}
wta-250: {<<: *tour, times: 04:00 10:00, venues: [Hobart, Osaka, Hong Kong]}
