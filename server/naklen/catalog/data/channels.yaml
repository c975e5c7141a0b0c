# Channels in display order. White text on `color` has a contrast of at least 4.5.

- {id: bein-sports, name: beIN SPORTS, short_name: beIN, platform: beIN, color: "#5C2D91", page_url: https://beinsports.com.tr/, aliases: [beIN, beIN Sport]}
- {id: bein-sports-1, name: beIN SPORTS 1, short_name: beIN 1, platform: beIN, color: "#5C2D91", page_url: https://beinsports.com.tr/, aliases: [beIN Sport 1]}
- {id: bein-sports-2, name: beIN SPORTS 2, short_name: beIN 2, platform: beIN, color: "#5C2D91", page_url: https://beinsports.com.tr/, aliases: [beIN Sport 2]}
- {id: bein-sports-3, name: beIN SPORTS 3, short_name: beIN 3, platform: beIN, color: "#5C2D91", page_url: https://beinsports.com.tr/, aliases: [beIN Sport 3]}
- {id: bein-sports-4, name: beIN SPORTS 4, short_name: beIN 4, platform: beIN, color: "#5C2D91", page_url: https://beinsports.com.tr/, aliases: [beIN Sport 4]}
- {id: bein-sports-5, name: beIN SPORTS 5, short_name: beIN 5, platform: beIN, color: "#5C2D91", page_url: https://beinsports.com.tr/, aliases: [beIN Sport 5]}
- {id: bein-sports-max-1, name: beIN SPORTS MAX 1, short_name: beIN MAX 1, platform: beIN, color: "#5C2D91", page_url: https://beinsports.com.tr/, aliases: [beIN Sport Max 1]}
- {id: bein-sports-max-2, name: beIN SPORTS MAX 2, short_name: beIN MAX 2, platform: beIN, color: "#5C2D91", page_url: https://beinsports.com.tr/, aliases: [beIN Sport Max 2]}
- {id: bein-sports-haber, name: beIN SPORTS HABER, short_name: beIN Haber, platform: beIN, color: "#5C2D91", is_free_to_air: true, page_url: https://beinsports.com.tr/}
- {id: bein-connect, name: beIN CONNECT, short_name: CONNECT, platform: beIN, color: "#5C2D91", page_url: https://beinsports.com.tr/, aliases: [Bein Sports beIN Connect, beIN Sports Connect]}
- {id: tod, name: TOD, short_name: TOD, platform: beIN, color: "#5C2D91", aliases: [TOD TV]}

- {id: s-sport, name: S Sport, short_name: S Sport, platform: S Sport, color: "#8A5A00", page_url: https://www.ssport.tv/, aliases: [S Sport 1, SSport, S Sport Yayınları]}
- {id: s-sport-2, name: S Sport 2, short_name: S Sport 2, platform: S Sport, color: "#8A5A00", page_url: https://www.ssport.tv/, aliases: [S Sport2, SSport 2]}
- {id: s-sport-plus, name: S Sport Plus, short_name: S Sport+, platform: S Sport, color: "#8A5A00", page_url: https://www.ssport.tv/, aliases: [SSport Plus]}

# `trt` stands for a rights rule, which does not say that a match is on a free-to-air channel.
- {id: trt, name: TRT, short_name: TRT, platform: TRT, color: "#C8161D", page_url: https://www.trtspor.com.tr/}
- {id: trt-1, name: TRT 1, short_name: TRT 1, platform: TRT, color: "#C8161D", is_free_to_air: true, page_url: https://www.trt1.com.tr/, aliases: [TRT1]}
- {id: trt-spor, name: TRT Spor, short_name: TRT Spor, platform: TRT, color: "#116B39", is_free_to_air: true, page_url: https://www.trtspor.com.tr/, aliases: [TRT 3 / TRT Spor, TRT 3]}
- {id: trt-spor-yildiz, name: TRT Spor Yıldız, short_name: TRT Yıldız, platform: TRT, color: "#7A2A8C", is_free_to_air: true, page_url: https://www.trtspor.com.tr/, aliases: [TRT Spor 2]}
- {id: trt-avaz, name: TRT Avaz, short_name: TRT Avaz, platform: TRT, color: "#00708A", is_free_to_air: true}
- {id: trt-kurdi, name: TRT Kurdî, short_name: TRT Kurdî, platform: TRT, color: "#A04A00", is_free_to_air: true}
- {id: trt-turk, name: TRT Türk, short_name: TRT Türk, platform: TRT, color: "#C8161D", is_free_to_air: true}

- {id: tabii, name: tabii, short_name: tabii, platform: tabii, color: "#007A55", page_url: https://www.tabii.com/, aliases: [tabii TV]}
- {id: tabii-spor, name: tabii Spor, short_name: tabii Spor, platform: tabii, color: "#007A55", page_url: https://www.tabii.com/}
- {id: tabii-spor-1, name: tabii Spor 1, short_name: tabii 1, platform: tabii, color: "#007A55", page_url: https://www.tabii.com/}
- {id: tabii-spor-2, name: tabii Spor 2, short_name: tabii 2, platform: tabii, color: "#007A55", page_url: https://www.tabii.com/}
- {id: tabii-spor-3, name: tabii Spor 3, short_name: tabii 3, platform: tabii, color: "#007A55", page_url: https://www.tabii.com/}
- {id: tabii-spor-4, name: tabii Spor 4, short_name: tabii 4, platform: tabii, color: "#007A55", page_url: https://www.tabii.com/}
- {id: tabii-spor-5, name: tabii Spor 5, short_name: tabii 5, platform: tabii, color: "#007A55", page_url: https://www.tabii.com/}
- {id: tabii-spor-6, name: tabii Spor 6, short_name: tabii 6, platform: tabii, color: "#007A55", page_url: https://www.tabii.com/}
- {id: tabii-spor-7, name: tabii Spor 7, short_name: tabii 7, platform: tabii, color: "#007A55", page_url: https://www.tabii.com/}
- {id: tabii-spor-8, name: tabii Spor 8, short_name: tabii 8, platform: tabii, color: "#007A55", page_url: https://www.tabii.com/}

- {id: a-spor, name: A Spor, short_name: A Spor, platform: atv, color: "#2E7031", is_free_to_air: true, page_url: https://www.aspor.com.tr/, aliases: [ASpor]}
- {id: atv, name: atv, short_name: atv, platform: atv, color: "#B84A00", is_free_to_air: true, page_url: https://www.atv.com.tr/}
- {id: a2, name: a2, short_name: a2, platform: atv, color: "#B84A00", is_free_to_air: true}
- {id: tv8, name: TV8, short_name: TV8, platform: TV8, color: "#B3261E", is_free_to_air: true, page_url: https://www.tv8.com.tr/, aliases: [TV 8]}
- {id: tv8-5, name: "TV8,5", short_name: "TV8,5", platform: TV8, color: "#B3261E", is_free_to_air: true, page_url: https://www.tv8.com.tr/, aliases: ["TV 8,5", TV8 Buçuk]}
- {id: ht-spor, name: HT Spor, short_name: HT Spor, platform: HT Spor, color: "#B5121B", is_free_to_air: true, page_url: https://www.htspor.com/canli-yayin, aliases: [HTSpor]}
- {id: sports-tv, name: Sports TV, short_name: Sports TV, platform: Sports TV, color: "#1D4F91", is_free_to_air: true}
- {id: ekol-sports, name: Ekol Sports, short_name: Ekol, platform: Ekol Sports, color: "#33475B", is_free_to_air: true, aliases: [Ekol Spor]}
- {id: fb-tv, name: FB TV, short_name: FB TV, platform: FB TV, color: "#163962", is_free_to_air: true, page_url: https://www.fenerbahce.org/fbtv/, aliases: [FBTV, Fenerbahçe TV]}
- {id: gs-tv, name: GS TV, short_name: GS TV, platform: GS TV, color: "#A90432", aliases: [GSTV, Galatasaray TV]}

- {id: tivibu-spor, name: Tivibu Spor, short_name: Tivibu, platform: Tivibu, color: "#0068B3", page_url: https://www.tivibu.com.tr/, aliases: [Tivibu]}
- {id: tivibu-spor-1, name: Tivibu Spor 1, short_name: Tivibu 1, platform: Tivibu, color: "#0068B3", page_url: https://www.tivibu.com.tr/}
- {id: tivibu-spor-2, name: Tivibu Spor 2, short_name: Tivibu 2, platform: Tivibu, color: "#0068B3", page_url: https://www.tivibu.com.tr/}
- {id: tivibu-spor-3, name: Tivibu Spor 3, short_name: Tivibu 3, platform: Tivibu, color: "#0068B3", page_url: https://www.tivibu.com.tr/}
- {id: tivibu-spor-4, name: Tivibu Spor 4, short_name: Tivibu 4, platform: Tivibu, color: "#0068B3", page_url: https://www.tivibu.com.tr/}
- {id: spor-smart, name: Spor Smart, short_name: Spor Smart, platform: D-Smart, color: "#B34700", page_url: https://www.dsmart.com.tr/, aliases: [Smart Spor, Smart Spor HD, Spor Smart 1, Smart Spor 1]}
- {id: spor-smart-2, name: Spor Smart 2, short_name: Smart 2, platform: D-Smart, color: "#B34700", page_url: https://www.dsmart.com.tr/, aliases: [Smart Spor 2]}
- {id: eurosport-1, name: Eurosport 1, short_name: Eurosport, platform: Eurosport, color: "#1B2A6B", aliases: [Eurosport]}
- {id: eurosport-2, name: Eurosport 2, short_name: Eurosp. 2, platform: Eurosport, color: "#1B2A6B"}
- {id: nba-tv, name: NBA TV, short_name: NBA TV, platform: NBA, color: "#1D428A"}
- {id: w-sport, name: W-Sport, short_name: W-Sport, platform: W-Sport, color: "#8E2463"}

# Streaming services.
- {id: prime-video, name: Prime Video, short_name: Prime, platform: Prime Video, color: "#0B6BA8", aliases: [Amazon Prime, Amazon Prime Video]}
- {id: exxen, name: Exxen, short_name: Exxen, platform: Exxen, color: "#6B5B00", aliases: [Exxen Spor]}
- {id: hbo-max, name: HBO Max, short_name: HBO Max, platform: HBO Max, color: "#2B2F9E"}
- {id: euroleague-tv, name: EuroLeague TV, short_name: EL TV, platform: EuroLeague TV, color: "#B8430B"}
- {id: fiba-tv, name: FIBA TV, short_name: FIBA TV, platform: FIBA TV, color: "#37474F", aliases: [Courtside 1891]}
- {id: tff-youtube, name: TFF YouTube, short_name: TFF YT, platform: YouTube, color: "#CC0000", is_free_to_air: true}
- {id: tbf-tv, name: TBF TV, short_name: TBF TV, platform: YouTube, color: "#CC0000", is_free_to_air: true, aliases: [TBF TV YouTube, TBF YouTube]}
- {id: tvf-voleybol-tv, name: TVF Voleybol TV, short_name: Voley TV, platform: YouTube, color: "#CC0000", is_free_to_air: true, aliases: [Voleybol TV, TVF Voleybol TV YouTube]}
- {id: bcl-youtube, name: FIBA Şampiyonlar Ligi YouTube, short_name: BCL YT, platform: YouTube, color: "#CC0000", is_free_to_air: true}
- {id: euroleague-women-youtube, name: EuroLeague Women YouTube, short_name: ELW YT, platform: YouTube, color: "#CC0000", is_free_to_air: true}
- {id: usl-youtube, name: USL Championship YouTube, short_name: USL YT, platform: YouTube, color: "#CC0000", is_free_to_air: true}
- {id: a-leagues-youtube, name: A-Leagues YouTube, short_name: A-Lg. YT, platform: YouTube, color: "#CC0000", is_free_to_air: true}
- {id: lba-youtube, name: İtalya Basketbol Ligi YouTube, short_name: LBA YT, platform: YouTube, color: "#CC0000", is_free_to_air: true}
- {id: plk-youtube, name: Polonya Basketbol Ligi YouTube, short_name: PLK YT, platform: YouTube, color: "#CC0000", is_free_to_air: true}
- {id: dfb-youtube, name: DFB YouTube, short_name: DFB YT, platform: YouTube, color: "#CC0000", is_free_to_air: true, aliases: [Almanya FF YouTube, German Football YouTube]}
- {id: fff-youtube, name: Fransa Futbol Federasyonu YouTube, short_name: FFF YT, platform: YouTube, color: "#CC0000", is_free_to_air: true, aliases: [Fransa FF YouTube]}
- {id: bfu-youtube, name: Bulgaristan Futbol Federasyonu YouTube, short_name: BFU YT, platform: YouTube, color: "#CC0000", is_free_to_air: true, aliases: [Bulgaristan FF YouTube]}
- {id: idman-tv-youtube, name: İdman TV YouTube, short_name: İdman YT, platform: YouTube, color: "#CC0000", is_free_to_air: true}
- {id: sorkhabi-youtube, name: Sorkhabi YouTube, short_name: Sorkhabi, platform: YouTube, color: "#CC0000", is_free_to_air: true}

# Azerbaijan's channels. Whether a match reaches Türkiye unencrypted varies, so a listing must say so.
- {id: cbc-sport, name: CBC Sport, short_name: CBC Sport, platform: Azerbaycan, color: "#0F5E8C"}
- {id: idman-tv, name: İdman TV, short_name: İdman TV, platform: Azerbaycan, color: "#1B6B4A", aliases: [İdman, İdman Azerbaycan]}
- {id: ictimai-tv, name: İçtimai TV, short_name: İçtimai, platform: Azerbaycan, color: "#1F4E9E", aliases: [İctimai]}
- {id: aztv, name: AzTV, short_name: AzTV, platform: Azerbaycan, color: "#14578F"}
- {id: medeniyet-tv, name: Medeniyet TV, short_name: Medeniyet, platform: Azerbaycan, color: "#7A3B1E", aliases: [Mədəniyyət TV]}
