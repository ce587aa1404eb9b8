<!doctype html>
<title>Image renderer</title>
<script type="module" src="./main.ts"></script>
