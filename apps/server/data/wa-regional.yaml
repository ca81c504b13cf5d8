# The regional King's Birthday is proclaimed yearly. Whether it continues after the 2028 reform is unknown, so the
# 2028 row replaces nothing.
state: WA

sources:
  wa-government: >-
    https://www.wa.gov.au/service/employment/workplace-arrangements/public-holidays-western-australia, as transcribed
    by github.com/zarusirig/paycalculatoraustralia and github.com/edithatogo/fyi-cli. No regional date after 2026 was
    published in September 2026.

holidays:
  - key: kings-birthday
    name: King's Birthday (local date)
    tier: regional
    regions: [karratha, port-hedland]
    dates:
      - { date: 2026-08-03, source: wa-government, replaces: kings-birthday }
      - { year: 2027, source: wa-government, replaces: kings-birthday }
      - year: 2028
        source: wa-government
        unconfirmed: It is not yet known whether there will be one.
