# The AFL Grand Final holiday follows the football fixture; no calendar rule gives its date.
state: VIC

sources:
  business-victoria: >-
    https://business.vic.gov.au/business-information/public-holidays, as transcribed by github.com/kd-011/au-bizdays
    (November 2026) and, for 2026 and 2027, github.com/zarusirig/paycalculatoraustralia.
  afl-report: >-
    github.com/kd-011/au-bizdays alone reports a Grand Final on 2 October 2027. A court calendar cited by
    github.com/Mottalib-10M/aupublicholidays.com shows the holiday on 24 September, as provisional. Business Victoria
    had no date in September 2026.

holidays:
  - key: new-years-day
    name: New Year's Day
    tier: national
    dates:
      - { date: 2026-01-01, source: business-victoria }
      - { date: 2027-01-01, source: business-victoria }
      - { date: 2028-01-01, source: business-victoria }

  - key: new-years-day-weekday
    name: New Year's Day holiday
    tier: national
    dates:
      - { date: 2028-01-03, source: business-victoria }

  - key: australia-day
    name: Australia Day
    tier: national
    dates:
      - { date: 2026-01-26, source: business-victoria }
      - { date: 2027-01-26, source: business-victoria }
      - { date: 2028-01-26, source: business-victoria }

  - key: labour-day
    name: Labour Day
    tier: state
    dates:
      - { date: 2026-03-09, source: business-victoria }
      - { date: 2027-03-08, source: business-victoria }
      - { date: 2028-03-13, source: business-victoria }

  - key: good-friday
    name: Good Friday
    tier: national
    dates:
      - { date: 2026-04-03, source: business-victoria }
      - { date: 2027-03-26, source: business-victoria }
      - { date: 2028-04-14, source: business-victoria }

  - key: easter-saturday
    name: Easter Saturday
    tier: state
    dates:
      - { date: 2026-04-04, source: business-victoria }
      - { date: 2027-03-27, source: business-victoria }
      - { date: 2028-04-15, source: business-victoria }

  - key: easter-sunday
    name: Easter Sunday
    tier: state
    dates:
      - { date: 2026-04-05, source: business-victoria }
      - { date: 2027-03-28, source: business-victoria }
      - { date: 2028-04-16, source: business-victoria }

  - key: easter-monday
    name: Easter Monday
    tier: national
    dates:
      - { date: 2026-04-06, source: business-victoria }
      - { date: 2027-03-29, source: business-victoria }
      - { date: 2028-04-17, source: business-victoria }

  - key: anzac-day
    name: Anzac Day
    tier: national
    dates:
      - { date: 2026-04-25, source: business-victoria }
      - { date: 2027-04-25, source: business-victoria }
      - { date: 2028-04-25, source: business-victoria }

  - key: kings-birthday
    name: King's Birthday
    tier: state
    dates:
      - { date: 2026-06-08, source: business-victoria }
      - { date: 2027-06-14, source: business-victoria }
      - { date: 2028-06-12, source: business-victoria }

  - key: afl-grand-final
    name: AFL Grand Final Friday
    tier: state
    dates:
      - { date: 2026-09-25, source: business-victoria }
      - date: 2027-10-01
        source: afl-report
        unconfirmed: Reported date, not yet confirmed by the government.
      - { year: 2028, source: business-victoria }

  - key: melbourne-cup
    name: Melbourne Cup Day
    tier: state
    dates:
      - { date: 2026-11-03, source: business-victoria }
      - { date: 2027-11-02, source: business-victoria }
      - { date: 2028-11-07, source: business-victoria }

  - key: christmas-day
    name: Christmas Day
    tier: national
    dates:
      - { date: 2026-12-25, source: business-victoria }
      - { date: 2027-12-25, source: business-victoria }
      - { date: 2028-12-25, source: business-victoria }

  - key: boxing-day
    name: Boxing Day
    tier: national
    dates:
      - { date: 2026-12-26, source: business-victoria }
      - { date: 2027-12-26, source: business-victoria }
      - { date: 2028-12-26, source: business-victoria }

  - key: christmas-day-weekday
    name: Christmas Day holiday
    tier: national
    dates:
      - { date: 2027-12-27, source: business-victoria }

  - key: boxing-day-weekday
    name: Boxing Day holiday
    tier: national
    dates:
      - { date: 2026-12-28, source: business-victoria }
      - { date: 2027-12-28, source: business-victoria }
