# A non-metropolitan council may replace Melbourne Cup Day. Its request is due at least 90 days ahead of the Cup.
state: VIC

sources:
  business-victoria: >-
    https://business.vic.gov.au/business-information/public-holidays/victorian-non-metropolitan-public-holidays-2026
    (update of 3 August 2026), as transcribed by github.com/zarusirig/paycalculatoraustralia. No list for a later year
    was found.

holidays:
  - key: local-holiday
    name: Bendigo Cup Day
    tier: regional
    regions: [bendigo]
    dates:
      - { date: 2026-10-28, source: business-victoria, replaces: melbourne-cup }
      - { year: 2027, source: business-victoria, replaces: melbourne-cup }
      - { year: 2028, source: business-victoria, replaces: melbourne-cup }

  - key: local-holiday
    name: Local public holiday
    tier: regional
    regions: [elsewhere-in-victoria]
    dates:
      - year: 2026
        source: business-victoria
        replaces: melbourne-cup
        unconfirmed: Some councils hold one instead of Cup Day.
      - year: 2027
        source: business-victoria
        replaces: melbourne-cup
        unconfirmed: Some councils hold one instead of Cup Day.
      - year: 2028
        source: business-victoria
        replaces: melbourne-cup
        unconfirmed: Some councils hold one instead of Cup Day.

  - key: local-holiday
    name: Geelong Cup Day
    tier: regional
    regions: [geelong]
    dates:
      - { date: 2026-10-21, source: business-victoria, replaces: melbourne-cup }
      - { year: 2027, source: business-victoria, replaces: melbourne-cup }
      - { year: 2028, source: business-victoria, replaces: melbourne-cup }

  - key: local-holiday
    name: Local public holiday
    tier: regional
    regions: [kyneton]
    dates:
      - { date: 2026-11-04, source: business-victoria, replaces: melbourne-cup }
      - { year: 2027, source: business-victoria, replaces: melbourne-cup }
      - { year: 2028, source: business-victoria, replaces: melbourne-cup }

  - key: local-holiday
    name: Warrnambool Cup Day
    tier: regional
    regions: [moyne, warrnambool]
    dates:
      - { date: 2026-05-07, source: business-victoria, replaces: melbourne-cup }
      - { year: 2027, source: business-victoria, replaces: melbourne-cup }
      - { year: 2028, source: business-victoria, replaces: melbourne-cup }

  - key: local-holiday
    name: Nhill Show Day
    tier: regional
    regions: [nhill]
    dates:
      - { date: 2026-10-15, source: business-victoria, replaces: melbourne-cup }
      - { year: 2027, source: business-victoria, replaces: melbourne-cup }
      - { year: 2028, source: business-victoria, replaces: melbourne-cup }

  - key: local-holiday
    name: Local public holiday
    tier: regional
    regions: [numurkah]
    dates:
      - { date: 2026-10-21, source: business-victoria, replaces: melbourne-cup }
      - { year: 2027, source: business-victoria, replaces: melbourne-cup }
      - { year: 2028, source: business-victoria, replaces: melbourne-cup }

  - key: local-holiday
    name: Wodonga Gold Cup Day
    tier: regional
    regions: [wodonga]
    dates:
      - { date: 2026-11-27, source: business-victoria, replaces: melbourne-cup }
      - { year: 2027, source: business-victoria, replaces: melbourne-cup }
      - { year: 2028, source: business-victoria, replaces: melbourne-cup }
