# Together these keep a fight in progress at every minute of the day.
ufc: &card {format: bouts, is_daily: true, athlete_count: 120, times: 03:00 04:00 05:00 06:00 07:00, venues: [Las Vegas]}
pfl: {<<: *card, athlete_count: 72, times: 00:00 01:00 02:00, venues: [Chicago]}
other-mma: {<<: *card, athlete_count: 72, times: 08:00 09:00 10:00 11:00, venues: [Saitama]}
one-championship: {<<: *card, times: 12:00 13:00 14:00 15:00 16:00, venues: [Bangkok]}
oktagon: {<<: *card, athlete_count: 48, times: 17:00 18:00, venues: [Praha]}
ksw: {<<: *card, athlete_count: 48, times: 19:00 20:00, venues: [Warszawa]}
cage-warriors: {<<: *card, athlete_count: 72, times: 21:00 22:00 23:00, venues: [London]}
