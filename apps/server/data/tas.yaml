state: TAS

sources:
  worksafe-tasmania: >-
    https://worksafe.tas.gov.au/topics/laws-and-compliance/public-holidays, as transcribed by
    github.com/kd-011/au-bizdays (November 2026) and, for 2026 and 2027, github.com/zarusirig/paycalculatoraustralia.
  act-section-4: >-
    Computed from the Statutory Holidays Act 2000 (Tas) s 4(a). The WorkSafe table prints 1 January 2028, a Saturday,
    without the substitute Monday; the Act prevails.
  amendment-act-2026: >-
    Computed from the Statutory Holidays Amendment Act 2026 (Tas), as reported by
    github.com/Mottalib-10M/aupublicholidays.com and github.com/zarusirig/paycalculatoraustralia.
  easter-tuesday-list: >-
    https://worksafe.tas.gov.au/topics/laws-and-compliance/public-holidays, as transcribed by
    github.com/zarusirig/paycalculatoraustralia (October 2026).
  act-section-6: >-
    Computed from the Statutory Holidays Act 2000 (Tas) s 6, as reported by
    github.com/zarusirig/paycalculatoraustralia.

holidays:
  - key: new-years-day
    name: New Year's Day
    tier: national
    dates:
      - { date: 2026-01-01, source: worksafe-tasmania }
      - { date: 2027-01-01, source: worksafe-tasmania }

  - key: new-years-day-weekday
    name: New Year's Day holiday
    tier: national
    dates:
      - { date: 2028-01-03, source: act-section-4 }

  - key: australia-day
    name: Australia Day
    tier: national
    dates:
      - { date: 2026-01-26, source: worksafe-tasmania }
      - { date: 2027-01-26, source: worksafe-tasmania }
      - { date: 2028-01-26, source: worksafe-tasmania }

  - key: eight-hours-day
    name: Eight Hours Day
    tier: state
    dates:
      - { date: 2026-03-09, source: worksafe-tasmania }
      - { date: 2027-03-08, source: worksafe-tasmania }
      - { date: 2028-03-13, source: worksafe-tasmania }

  - key: good-friday
    name: Good Friday
    tier: national
    dates:
      - { date: 2026-04-03, source: worksafe-tasmania }
      - { date: 2027-03-26, source: worksafe-tasmania }
      - { date: 2028-04-14, source: worksafe-tasmania }

  - key: easter-sunday
    name: Easter Sunday
    tier: state
    dates:
      - { date: 2027-03-28, source: amendment-act-2026 }
      - { date: 2028-04-16, source: amendment-act-2026 }

  - key: easter-monday
    name: Easter Monday
    tier: national
    dates:
      - { date: 2026-04-06, source: worksafe-tasmania }
      - { date: 2027-03-29, source: worksafe-tasmania }
      - { date: 2028-04-17, source: worksafe-tasmania }

  - key: easter-tuesday
    name: Easter Tuesday
    tier: state
    limit:
      kind: sectorOnly
      detail: For the state public sector only.
    dates:
      - { date: 2026-04-07, source: easter-tuesday-list }
      - { date: 2027-03-30, source: easter-tuesday-list }
      - { date: 2028-04-18, source: act-section-6 }

  - key: anzac-day
    name: Anzac Day
    tier: national
    dates:
      - { date: 2026-04-25, source: worksafe-tasmania }
      - { date: 2027-04-25, source: worksafe-tasmania }
      - { date: 2028-04-25, source: worksafe-tasmania }

  - key: kings-birthday
    name: King's Birthday
    tier: state
    dates:
      - { date: 2026-06-08, source: worksafe-tasmania }
      - { date: 2027-06-14, source: worksafe-tasmania }
      - { date: 2028-06-12, source: worksafe-tasmania }

  - key: christmas-day
    name: Christmas Day
    tier: national
    dates:
      - { date: 2026-12-25, source: worksafe-tasmania }
      - { date: 2027-12-25, source: worksafe-tasmania }
      - { date: 2028-12-25, source: worksafe-tasmania }

  - key: boxing-day
    name: Boxing Day
    tier: national
    dates:
      - { date: 2028-12-26, source: worksafe-tasmania }

  - key: christmas-day-weekday
    name: Christmas Day holiday
    tier: national
    dates:
      - { date: 2027-12-27, source: worksafe-tasmania }

  - key: boxing-day-weekday
    name: Boxing Day holiday
    tier: national
    dates:
      - { date: 2026-12-28, source: worksafe-tasmania }
      - { date: 2027-12-28, source: worksafe-tasmania }
