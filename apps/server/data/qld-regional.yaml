# The minister appoints each district's show day yearly, so no date follows from an earlier one.
state: QLD

sources:
  qld-show-list: >-
    https://www.qld.gov.au/recreation/travel/holidays/show (State of Queensland, CC BY 4.0), in the copy of 13
    November 2026 kept by github.com/Mottalib-10M/aupublicholidays.com. It ends at 2027.
  qld-government: >-
    https://www.qld.gov.au/recreation/travel/holidays/public, as transcribed by
    github.com/Mottalib-10M/aupublicholidays.com.

holidays:
  - key: show
    name: Whitsunday Show
    tier: regional
    regions: [airlie-beach]
    dates:
      - { date: 2026-06-19, source: qld-show-list }
      - { date: 2027-06-18, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Atherton Show
    tier: regional
    regions: [atherton]
    dates:
      - { date: 2026-06-30, source: qld-show-list }
      - { date: 2027-06-29, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Burdekin Show
    tier: regional
    regions: [ayr]
    dates:
      - { date: 2026-06-24, source: qld-show-list }
      - { date: 2027-06-23, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Ekka show holiday
    tier: regional
    regions: [beaudesert, gatton, gladstone, kingaroy, logan, moreton-bay, redland]
    dates:
      - { date: 2026-08-10, source: qld-show-list }
      - { date: 2027-08-09, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Callide Valley Show
    tier: regional
    regions: [biloela]
    dates:
      - { date: 2026-05-15, source: qld-show-list }
      - { date: 2027-05-14, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Bowen Show
    tier: regional
    regions: [bowen]
    dates:
      - { date: 2026-06-23, source: qld-show-list }
      - { date: 2027-06-22, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Ekka show holiday
    tier: regional
    regions: [brisbane]
    dates:
      - { date: 2026-08-12, source: qld-show-list }
      - { date: 2027-08-11, source: qld-show-list }
      - { date: 2028-08-16, source: qld-government }

  - key: show
    name: Bundaberg Show
    tier: regional
    regions: [bundaberg]
    dates:
      - { date: 2026-05-28, source: qld-show-list }
      - { date: 2027-05-27, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Cairns Show
    tier: regional
    regions: [cairns, mareeba]
    dates:
      - { date: 2026-07-17, source: qld-show-list }
      - { date: 2027-07-16, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Maleny Show
    tier: regional
    regions: [caloundra]
    dates:
      - { date: 2026-05-29, source: qld-show-list }
      - { date: 2027-05-28, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Charters Towers Show
    tier: regional
    regions: [charters-towers]
    dates:
      - { date: 2026-07-28, source: qld-show-list }
      - { date: 2027-07-27, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Chinchilla Show
    tier: regional
    regions: [chinchilla]
    dates:
      - { date: 2026-05-22, source: qld-show-list }
      - { date: 2027-05-21, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Dalby Show
    tier: regional
    regions: [dalby]
    dates:
      - { date: 2026-04-10, source: qld-show-list }
      - { date: 2027-04-09, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Emerald Show
    tier: regional
    regions: [emerald]
    dates:
      - { date: 2026-06-03, source: qld-show-list }
      - { date: 2027-06-02, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Fraser Coast Show
    tier: regional
    regions: [fraser-coast]
    dates:
      - { date: 2026-05-22, source: qld-show-list }
      - { date: 2027-05-21, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Gold Coast Show
    tier: regional
    regions: [gold-coast]
    dates:
      - { date: 2026-08-28, source: qld-show-list }
      - { date: 2027-08-27, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Goondiwindi Show
    tier: regional
    regions: [goondiwindi]
    dates:
      - { date: 2026-05-01, source: qld-show-list }
      - { date: 2027-04-30, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Gympie Show
    tier: regional
    regions: [gympie]
    dates:
      - { date: 2026-05-15, source: qld-show-list }
      - { date: 2027-05-14, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Ingham Show
    tier: regional
    regions: [ingham]
    dates:
      - { date: 2026-06-26, source: qld-show-list }
      - { date: 2027-06-25, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Innisfail Show
    tier: regional
    regions: [innisfail]
    dates:
      - { date: 2026-07-10, source: qld-show-list }
      - { date: 2027-07-09, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Ipswich Show
    tier: regional
    regions: [ipswich]
    dates:
      - { date: 2026-05-15, source: qld-show-list }
      - { date: 2027-05-14, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Longreach Show
    tier: regional
    regions: [longreach]
    dates:
      - { date: 2026-05-22, source: qld-show-list }
      - { date: 2027-05-21, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Mackay Show
    tier: regional
    regions: [mackay]
    dates:
      - { date: 2026-06-18, source: qld-show-list }
      - { date: 2027-06-17, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Sunshine Coast Show
    tier: regional
    regions: [maroochy]
    dates:
      - { date: 2026-06-12, source: qld-show-list }
      - { date: 2027-06-11, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Clermont Show Day
    tier: regional
    regions: [moranbah]
    dates:
      - { date: 2026-05-27, source: qld-show-list }
      - { date: 2027-05-26, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Mount Isa Show
    tier: regional
    regions: [mount-isa]
    dates:
      - { date: 2026-06-19, source: qld-show-list }
      - { date: 2027-06-18, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Noosa Show
    tier: regional
    regions: [noosa]
    dates:
      - { date: 2026-09-11, source: qld-show-list }
      - { date: 2027-09-10, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Mossman Show
    tier: regional
    regions: [port-douglas]
    dates:
      - { date: 2026-07-20, source: qld-show-list }
      - { date: 2027-07-19, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Rockhampton Show
    tier: regional
    regions: [rockhampton]
    dates:
      - { date: 2026-06-11, source: qld-show-list }
      - { date: 2027-06-10, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Roma Show
    tier: regional
    regions: [roma]
    dates:
      - { date: 2026-05-08, source: qld-show-list }
      - { date: 2027-05-07, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Stanthorpe Show
    tier: regional
    regions: [stanthorpe]
    dates:
      - { date: 2026-01-30, source: qld-show-list }
      - { date: 2027-01-29, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Toowoomba Royal Show
    tier: regional
    regions: [toowoomba]
    dates:
      - { date: 2026-03-27, source: qld-show-list }
      - { date: 2027-04-16, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Townsville Show
    tier: regional
    regions: [townsville]
    dates:
      - { date: 2026-07-06, source: qld-show-list }
      - { date: 2027-07-05, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Warwick Show
    tier: regional
    regions: [warwick]
    dates:
      - { date: 2026-03-20, source: qld-show-list }
      - { date: 2027-03-19, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Weipa Fishing Classic
    tier: regional
    regions: [weipa]
    dates:
      - { date: 2026-06-08, source: qld-show-list }
      - { date: 2027-06-07, source: qld-show-list }
      - { year: 2028, source: qld-show-list }

  - key: show
    name: Rockhampton Show
    tier: regional
    regions: [yeppoon]
    dates:
      - { date: 2026-06-12, source: qld-show-list }
      - { date: 2027-06-11, source: qld-show-list }
      - { year: 2028, source: qld-show-list }
