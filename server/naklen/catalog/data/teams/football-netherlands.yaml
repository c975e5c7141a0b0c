# Dutch clubs.

- {id: ajax, name: Ajax, abbreviation: AJA, country_code: NL, colors: ["#D2122E", "#FFFFFF"], aliases: [Ajax Amsterdam]}
- {id: psv, name: PSV, abbreviation: PSV, country_code: NL, colors: ["#ED1C24", "#FFFFFF"], aliases: [PSV Eindhoven]}
- {id: feyenoord, name: Feyenoord, abbreviation: FEY, country_code: NL, colors: ["#E2001A", "#111111"], aliases: [Feyenoord Rotterdam]}
- {id: az-alkmaar, name: AZ Alkmaar, abbreviation: AZ, country_code: NL, colors: ["#DB0021", "#FFFFFF"], aliases: [AZ, Alkmaar]}
- {id: twente, name: Twente, abbreviation: TWE, country_code: NL, colors: ["#D2122E", "#FFFFFF"], aliases: [FC Twente '65]}
- {id: utrecht, name: Utrecht, abbreviation: UTR, country_code: NL, colors: ["#D2122E", "#FFFFFF"]}
- {id: ado-den-haag, name: ADO Den Haag, short_name: Den Haag, abbreviation: ADO, country_code: NL, colors: ["#00843D", "#FFD200"]}
- {id: groningen, name: Groningen, abbreviation: GRO, country_code: NL, colors: ["#00843D", "#FFFFFF"]}
- {id: fortuna-sittard, name: Fortuna Sittard, short_name: Sittard, abbreviation: FOR, country_code: NL, colors: ["#FFD200", "#00843D"], aliases: [F. Sittard]}
- {id: go-ahead-eagles, name: Go Ahead Eagles, short_name: GA Eagles, abbreviation: GAE, country_code: NL, colors: ["#D2122E", "#FFD200"]}
- {id: nec-nijmegen, name: NEC Nijmegen, short_name: NEC, abbreviation: NEC, country_code: NL, colors: ["#D2122E", "#00843D"], aliases: [Nijmegen]}
- {id: pec-zwolle, name: PEC Zwolle, short_name: Zwolle, abbreviation: PEC, country_code: NL, colors: ["#0B4EA2", "#FFFFFF"]}
- {id: excelsior, name: Excelsior, abbreviation: EXC, country_code: NL, colors: ["#111111", "#D2122E"], aliases: [SBV Excelsior]}
- {id: cambuur, name: Cambuur, abbreviation: CAM, country_code: NL, colors: ["#FFD200", "#0B4EA2"], aliases: [SC Cambuur-Leeuwarden, SC Cambuur]}
- {id: heerenveen, name: Heerenveen, abbreviation: HEE, country_code: NL, colors: ["#0B4EA2", "#FFFFFF"], aliases: [SC Heerenveen]}
- {id: sparta-rotterdam, name: Sparta Rotterdam, abbreviation: SPA, country_code: NL, colors: ["#D2122E", "#FFFFFF"]}
- {id: telstar, name: Telstar, abbreviation: TEL, country_code: NL, colors: ["#FFFFFF", "#0B4EA2"], aliases: [Telstar 1963]}
- {id: willem-ii, name: Willem II, abbreviation: WIL, country_code: NL, colors: ["#D2122E", "#14284B"], aliases: [Willem II Tilburg]}
