# Portuguese clubs.

- {id: benfica, name: Benfica, abbreviation: SLB, country_code: PT, colors: ["#E30613", "#FFFFFF"], aliases: [Sport Lisboa e Benfica, SL Benfica]}
- {id: porto, name: Porto, abbreviation: FCP, country_code: PT, colors: ["#00428C", "#FFFFFF"]}
- {id: sporting-lizbon, name: Sporting Lizbon, name_en: Sporting CP, short_name: Sporting, abbreviation: SCP, country_code: PT, colors: ["#008057", "#FFFFFF"], aliases: [Sporting Clube de Portugal, Sporting Lisbon]}
- {id: braga, name: Braga, abbreviation: BRA, country_code: PT, colors: ["#D2122E", "#FFFFFF"], aliases: [Sporting Clube de Braga, Sporting Braga, SC Braga]}
- {id: vitoria-guimaraes, name: Vitória Guimarães, short_name: Guimarães, abbreviation: VSC, country_code: PT, colors: ["#111111", "#FFFFFF"], aliases: [Vitória SC, V. Guimarães]}
- {id: academico-de-viseu, name: Académico de Viseu, short_name: Ac. Viseu, abbreviation: ACV, country_code: PT, colors: ["#111111", "#FFFFFF"], aliases: [Académico Viseu]}
- {id: nacional, name: Nacional, abbreviation: NAC, country_code: PT, colors: ["#111111", "#FFFFFF"], aliases: [CD Nacional]}
- {id: santa-clara, name: Santa Clara, abbreviation: SCL, country_code: PT, colors: ["#D2122E", "#FFFFFF"], aliases: [CD Santa Clara]}
- {id: estrela-amadora, name: Estrela Amadora, short_name: Estrela, abbreviation: EST, country_code: PT, colors: ["#D2122E", "#00843D"], aliases: [CF Estrela da Amadora, Estrela da Amadora]}
- {id: maritimo, name: Marítimo, abbreviation: MAR, country_code: PT, colors: ["#00843D", "#D2122E"], aliases: [CS Marítimo]}
- {id: casa-pia, name: Casa Pia, abbreviation: CAS, country_code: PT, colors: ["#111111", "#FFFFFF"], aliases: [Casa Pia AC]}
- {id: alverca, name: Alverca, abbreviation: ALV, country_code: PT, colors: ["#0B4EA2", "#D2122E"]}
- {id: arouca, name: Arouca, abbreviation: ARO, country_code: PT, colors: ["#FFD200", "#0B4EA2"]}
- {id: famalicao, name: Famalicão, abbreviation: FAM, country_code: PT, colors: ["#14284B", "#FFFFFF"]}
- {id: estoril, name: Estoril, abbreviation: EPR, country_code: PT, colors: ["#FFD200", "#0B4EA2"], aliases: [GD Estoril Praia, Estoril Praia]}
- {id: gil-vicente, name: Gil Vicente, abbreviation: GIL, country_code: PT, colors: ["#D2122E", "#0B4EA2"]}
- {id: moreirense, name: Moreirense, abbreviation: MOR, country_code: PT, colors: ["#00843D", "#FFFFFF"]}
- {id: rio-ave, name: Rio Ave, abbreviation: RAV, country_code: PT, colors: ["#00843D", "#FFFFFF"]}
