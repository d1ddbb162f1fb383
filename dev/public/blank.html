<!doctype html>
<!-- Browser tests seed storage from this page, which does not start the app. -->
<title>Plumslip</title>
