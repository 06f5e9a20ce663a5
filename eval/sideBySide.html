<!doctype html>
<html lang="zh-Hant">
    <meta charset="utf-8" />
    <title>Scripts side by side</title>
    <style>
        body {
            font: 16px/1.7 sans-serif;
            margin: 2em;
        }
        article {
            display: grid;
            grid-template-columns: 1fr 1fr;
            gap: 3em;
        }
        p {
            white-space: pre-wrap;
        }
    </style>
    {{#episodes}}
    <h1>{{id}} {{title}}</h1>
    <p>{{background.experience}}</p>
    <article>
        {{#arms}}
        <section>
            <h2>{{name}} {{error}}</h2>
            {{#script.sections}}
            <h3>{{heading}}</h3>
            <p>{{body}}</p>
            {{/script.sections}} {{#passages}}
            <p><mark>{{kind}}</mark> {{quote}} ({{reason}})</p>
            {{/passages}}
        </section>
        {{/arms}}
    </article>
    {{/episodes}}
</html>
