# The minister gazettes each show day. The July Fridays are a pattern, not a rule.
state: NT

sources:
  nt-government: >-
    https://nt.gov.au/nt-public-holidays, as transcribed by github.com/zarusirig/paycalculatoraustralia (September
    2026) and, for 2026, github.com/edithatogo/fyi-cli. Neither has 2028.

holidays:
  - key: show
    name: Alice Springs Show Day
    tier: regional
    regions: [alice-springs]
    dates:
      - { date: 2026-07-03, source: nt-government }
      - { date: 2027-07-02, source: nt-government }
      - { year: 2028, source: nt-government }

  - key: show
    name: Borroloola Show Day
    tier: regional
    regions: [borroloola]
    dates:
      - { date: 2026-08-14, source: nt-government }
      - { date: 2027-08-13, source: nt-government }
      - { year: 2028, source: nt-government }

  - key: show
    name: Darwin Show Day
    tier: regional
    regions: [darwin]
    dates:
      - { date: 2026-07-24, source: nt-government }
      - { date: 2027-07-23, source: nt-government }
      - { year: 2028, source: nt-government }

  - key: show
    name: Katherine Show Day
    tier: regional
    regions: [katherine]
    dates:
      - { date: 2026-07-17, source: nt-government }
      - { date: 2027-07-16, source: nt-government }
      - { year: 2028, source: nt-government }

  - key: show
    name: Tennant Creek Show Day
    tier: regional
    regions: [tennant-creek]
    dates:
      - { date: 2026-07-10, source: nt-government }
      - { date: 2027-07-09, source: nt-government }
      - { year: 2028, source: nt-government }
